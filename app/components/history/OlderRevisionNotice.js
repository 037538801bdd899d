import { useStore } from '../../context/StoreContext'
import { currentRevision, revisionLabel } from '../../domain'
import Button from '../core/Button'
import Notice from '../core/Notice'

/** Shows only while `revision` isn't the current one. */
export default function OlderRevisionNotice({ document, revision, onPick }) {
  const { drafts, history } = useStore()
  const current = currentRevision(document)
  if (revision === current) return null
  return (
    <Notice
      icon='history'
      title={`${revisionLabel(revision)} is read-only`}
      message={`The current revision is ${revisionLabel(current)}. Editing this one starts a branch.`}
    >
      <Button title='Back to current' variant='primary' onPress={() => onPick(current.id)} />
      <Button title='Restore' onPress={() => history.restore(document, revision)} />
      <Button
        title='Edit from this revision'
        onPress={() => drafts.open({ recipeId: document.id, parentRevisionId: revision.id })}
      />
    </Notice>
  )
}
