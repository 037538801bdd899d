import { observer } from 'mobx-react-lite'

import { useStore } from '../../context/StoreContext'
import { revisionLabel } from '../../domain'
import ChangeList from '../compare/ChangeList'
import Button from '../core/Button'
import Notice from '../core/Notice'
import Sheet from '../core/Sheet'
import Text from '../core/Text'
import SubmittingField from './SubmittingField'

const Review = observer(function Review({ draft }) {
  const { drafts } = useStore()
  // The sheet leaves its portal a render after the review ends.
  if (!draft.reviewed) return null
  const { makesRevision, branchesFrom, problem } = draft.plan
  const parent = revisionLabel(draft.parent)
  const save = () => problem || drafts.save(draft)
  return (
    <>
      {branchesFrom && (
        <Notice
          icon='source-branch'
          message={`This starts a branch from ${parent} and becomes current. ${revisionLabel(branchesFrom)} stays in the history.`}
        />
      )}
      {draft.comparison.changeCount > 0 ? (
        <ChangeList comparison={draft.comparison} />
      ) : (
        <Text tone='muted'>Nothing differs from {parent}.</Text>
      )}
      <SubmittingField
        multiline
        label='Change summary'
        value={draft.summary}
        onChangeText={draft.typeSummary}
        onSubmitEditing={save}
        error={problem}
        hint={makesRevision ? null : 'Write one to make a revision all the same.'}
        selectTextOnFocus={draft.typedSummary === undefined}
        enterKeyHint='done'
      />
      <Button
        title={makesRevision ? 'Save revision' : 'Close the Editor'}
        variant='primary'
        busy={draft.isSaving}
        onPress={save}
      />
    </>
  )
})

/** Shows the changes about to be frozen, and offers their digest as the summary. */
export default observer(function SaveSheet({ draft }) {
  return (
    <Sheet visible={Boolean(draft.reviewed)} title='Save a revision' onClose={() => draft.review(null)}>
      <Review draft={draft} />
    </Sheet>
  )
})
