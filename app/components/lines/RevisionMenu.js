import { useState } from 'react'

import { useStore } from '../../context/StoreContext'
import {
  checkVariantName,
  isCurrent,
  isKeeper,
  isSummaryEdited,
  MARK_LIMITS,
  revisionInWords,
  revisionName,
  revisionSummary,
  savedSummary,
} from '../../domain/history'
import { LIMITS } from '../../domain/recipe'
import Button from '../core/Button'
import Field from '../core/Field'
import Sheet from '../core/Sheet'
import { useSheetForm } from '../core/useSheetForm'
import SubmittingField from '../editor/SubmittingField'
import IdeasSheet from '../ideas/IdeasSheet'
import RecipeMenu from '../library/RecipeMenu'
import VariantNameSheet from './VariantNameSheet'

const tooLong = (text, limit) => ([...text.trim()].length > limit ? `This can have up to ${limit} characters.` : null)

const problemsIn = ({ name = '', summary = '' }) => ({
  name: tooLong(name, MARK_LIMITS.name),
  summary: tooLong(summary, LIMITS.changeSummary),
})

function LabelForm({ document, revision, onClose }) {
  const { history } = useStore()
  const { typed, type, submit, isSaving } = useSheetForm(`labels/${revision.id}`, {
    problemOf: fields => Object.values(problemsIn(fields)).find(Boolean),
    // Only what was typed in is saved, so that the other field can't undo what a merge brings meanwhile.
    save: fields => history.relabel(document, revision, fields),
    close: onClose,
  })
  const problems = problemsIn(typed)
  return (
    <>
      <Field
        label='Name'
        placeholder='Such as “Christmas loaf”'
        value={typed.name ?? revisionName(document, revision)}
        error={problems.name}
        returnKeyType='done'
        submitBehavior='submit'
        onChangeText={name => type({ name })}
        onSubmitEditing={submit}
      />
      <SubmittingField
        multiline
        label='Change summary'
        value={typed.summary ?? revisionSummary(document, revision)}
        error={problems.summary}
        hint={
          isSummaryEdited(document, revision)
            ? `First saved as “${savedSummary(revision)}”`
            : 'A corrected summary shows as edited.'
        }
        enterKeyHint='done'
        onChangeText={summary => type({ summary })}
        onSubmitEditing={submit}
      />
      <Button title='Save' variant='primary' busy={isSaving} onPress={submit} />
    </>
  )
}

/** The Recipe screen's menu: what can be done with the revision shown, then with the whole recipe. */
export default function RevisionMenu({ document, revision }) {
  const { cooking, history } = useStore()
  const [sheet, setSheet] = useState(null)
  const close = () => setSheet(null)
  const label = revisionInWords(revision)
  const isPinned = isKeeper(document, revision.id)
  const items = [
    { label: 'Ideas to try next', icon: 'lightbulb-outline', onPress: () => setSheet('ideas') },
    {
      label: 'Cook versions side by side',
      icon: 'ab-testing',
      onPress: () => cooking.begin(document.id, revision.id, { isSideBySide: true }),
    },
    {
      label: isPinned ? `Take ${label} off as the favourite` : `Make ${label} the favourite`,
      icon: isPinned ? 'heart-off-outline' : 'heart-outline',
      onPress: () => history.setKeeper(document, revision, !isPinned),
    },
    { label: `Name ${label} or correct its summary`, icon: 'tag-outline', onPress: () => setSheet('labels') },
    { label: `Start a variation from ${label}`, icon: 'source-branch', onPress: () => setSheet('variant') },
    !isCurrent(document, revision.id) && {
      label: `Restore ${label}`,
      icon: 'restore',
      onPress: () => history.restore(document, revision),
    },
  ]
  return (
    <>
      <RecipeMenu recipe={document} firstItems={items.filter(Boolean)} />
      <IdeasSheet visible={sheet === 'ideas'} document={document} revision={revision} onClose={close} />
      <Sheet visible={sheet === 'labels'} title={`Name and summary of ${label}`} onClose={close}>
        <LabelForm document={document} revision={revision} onClose={close} />
      </Sheet>
      <VariantNameSheet
        visible={sheet === 'variant'}
        about={revision.id}
        title='Start a variation'
        message={`A variation is another take on the dish, with its own name and history. It starts as ${label}. The main recipe stays as it is.`}
        action='Start the variation'
        check={name => checkVariantName(document, name)}
        onSave={name => history.startVariant(document, revision, name)}
        onClose={close}
      />
    </>
  )
}
