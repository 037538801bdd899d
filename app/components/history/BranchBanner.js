import { observer } from 'mobx-react-lite'

import { useStore } from '../../context/StoreContext'
import { currentRevision, revisionLabel } from '../../domain/history'
import Button from '../core/Button'
import Notice from '../core/Notice'
import { credit } from './byline'

/** Reports open branches, one pair at a time: the current revision and the branch shown, or else the newest. */
export default observer(function BranchBanner({ document, revision }) {
  const { history } = useStore()
  const current = currentRevision(document)
  const branches = history.branchesToReport(document)
  const branch = revision === current ? branches[0] : branches.find(head => head === revision)
  if (!branch) return null
  const other = revision === current ? branch : current
  return (
    <Notice
      icon='source-branch'
      title={`This recipe has ${branches.length + 1} branches`}
      message={`This one, ${credit(revision)}, doesn’t have the changes in ${credit(other)}.`}
      onDismiss={() => history.dismissBranches(document)}
    >
      <Button title='Combine' variant='primary' onPress={() => history.beginCombine(document, branch)} />
      <Button
        title='Compare'
        variant='quiet'
        label={`Compare with ${revisionLabel(other)}`}
        onPress={() => history.compare(document, [current, branch])}
      />
      <Button title='Keep this one' variant='quiet' onPress={() => history.keep(document, revision, other)} />
    </Notice>
  )
})
