import { useStore } from '../../context/StoreContext'
import { currentRevision, revisionLabel } from '../../domain/history'
import Button from '../core/Button'
import Notice from '../core/Notice'

/** Shows only while `revision` isn't the current one. */
export default function OlderRevisionNotice({ document, revision, onPick }) {
  const { history } = useStore()
  const current = currentRevision(document)
  if (revision === current) return null
  return (
    <Notice
      icon='history'
      title={`${revisionLabel(revision)} is read-only`}
      message={`The current revision is ${revisionLabel(current)}.`}
    >
      <Button title='Back to current' variant='primary' onPress={() => onPick(current.id)} />
      <Button title='Restore' icon='restore' variant='quiet' onPress={() => history.restore(document, revision)} />
    </Notice>
  )
}
