import { observer } from 'mobx-react-lite'
import { useState } from 'react'
import { useWindowDimensions } from 'react-native'

import { useStore } from '../../context/StoreContext'
import { findHomeLine, revisionInWords } from '../../domain/history'
import { findRepeatedTry, ratingText } from '../../domain/tries'
import { capitalized } from '../../domain/words'
import ChangeList from '../compare/ChangeList'
import TickRow from '../cook/TickRow'
import Button from '../core/Button'
import Field from '../core/Field'
import Notice from '../core/Notice'
import Sheet from '../core/Sheet'
import SwitchRow from '../core/SwitchRow'
import Text from '../core/Text'
import SaveQuestions from './SaveQuestions'
import SubmittingField from './SubmittingField'

// The field comes first, clear of any keyboard. What would push the button out of sight goes below it. These are heights.
const ROOM_FOR_FORM = 330
const ROOM_FOR_CHANGES = 460
const ROOM_FOR_QUESTION = 100
const ROOM_FOR_IDEA = 60

const VariantChoice = observer(function VariantChoice({ draft, error, onSubmit }) {
  const { variantName } = draft
  const line = findHomeLine(draft.document, draft.parent.id)
  return (
    <>
      <SwitchRow
        label='Save as a new variation'
        hint={
          line.kind === 'variant'
            ? `Otherwise it goes into “${line.name}”.`
            : 'Another take on the dish, kept beside the main recipe.'
        }
        value={variantName !== undefined}
        onChange={isOn => draft.nameVariant(isOn ? '' : undefined)}
      />
      {variantName !== undefined && (
        <Field
          label='Variation name'
          placeholder='Such as “Gluten-free”'
          value={variantName}
          error={error}
          hint='The main recipe stays as it is.'
          autoFocus={!variantName}
          returnKeyType='done'
          submitBehavior='submit'
          onChangeText={draft.nameVariant}
          onSubmitEditing={onSubmit}
        />
      )}
    </>
  )
})

const TriedIdeas = observer(function TriedIdeas({ draft }) {
  return (
    <>
      <Text variant='label' tone='muted'>
        Does it try {draft.ideas.length > 1 ? 'any of your ideas' : 'your idea'}?
      </Text>
      {draft.ideas.map(idea => (
        <TickRow
          key={idea.id}
          label={idea.text}
          ticked={draft.triedIdeaIds.includes(idea.id)}
          onChange={isOn => draft.tickIdea(idea, isOn)}
        />
      ))}
    </>
  )
})

const SaveButton = observer(function SaveButton({ draft, ...props }) {
  return <Button variant='primary' busy={draft.isSaving} {...props} />
})

const Review = observer(function Review({ draft }) {
  const { drafts, services } = useStore()
  const { height, fontScale } = useWindowDimensions()
  // It never turns back, or the button would move from under the tap that takes the focus away.
  const [hadKeyboard, setHadKeyboard] = useState(false)
  // Nor does it move when one answer raises another question.
  const [askedAtFirst] = useState(() => (draft.reviewed ? draft.settled.questions.length : 0))
  const [wasTried, setTried] = useState(false)
  // The sheet leaves its portal a render after the review ends.
  if (!draft.reviewed) return null
  const { makesRevision, mayBeVariant, branchesFrom, problem, nameProblem } = draft.plan
  const { content, questions } = draft.settled
  const parent = revisionInWords(draft.settled.parent)
  const room = height / fontScale - ROOM_FOR_FORM
  const asksFirst = !hadKeyboard && !draft.startsVariant && askedAtFirst * ROOM_FOR_QUESTION <= room
  const roomLeft = room - askedAtFirst * ROOM_FOR_QUESTION - draft.ideas.length * ROOM_FOR_IDEA
  const ticksFirst = !hadKeyboard && !draft.startsVariant && roomLeft >= 0
  const showsFirst = roomLeft >= ROOM_FOR_CHANGES && !askedAtFirst
  const ideas = makesRevision && draft.ideas.length > 0 && <TriedIdeas draft={draft} />
  const asked = questions.length > 0 && <SaveQuestions questions={questions} onAnswer={draft.answer} />
  const datedHint = draft.isSummaryDated ? 'You have changed the recipe since you wrote this.' : null
  const repeat = findRepeatedTry(draft.document, content, draft.parent)
  const save = () => {
    setTried(Boolean(nameProblem))
    if (!problem && !nameProblem) drafts.save(draft)
  }
  const changes =
    draft.comparison.changeCount > 0 ? (
      <ChangeList comparison={draft.comparison} />
    ) : (
      <Text tone='muted'>Nothing differs from {parent}.</Text>
    )
  return (
    <>
      {branchesFrom && (
        <Notice
          icon='source-branch'
          message={`This starts a branch from ${parent} and becomes current. ${capitalized(revisionInWords(branchesFrom))} stays in the history.`}
        />
      )}
      {repeat && (
        <Notice
          icon='history'
          message={`Same ingredients and steps as ${revisionInWords(repeat.revision)}: ${ratingText(repeat.cooks, services.device.decimalMark)}.`}
        />
      )}
      <SubmittingField
        multiline
        label='Change summary'
        value={draft.summary}
        onChangeText={draft.typeSummary}
        onSubmitEditing={save}
        onFocus={() => setHadKeyboard(true)}
        error={problem}
        hint={makesRevision ? datedHint : 'Write one to make a revision all the same.'}
        selectTextOnFocus={draft.typedSummary === undefined}
        enterKeyHint='done'
      />
      {mayBeVariant && <VariantChoice draft={draft} error={wasTried ? nameProblem : null} onSubmit={save} />}
      {asksFirst && asked}
      {ticksFirst && ideas}
      {showsFirst && changes}
      <SaveButton draft={draft} title={makesRevision ? 'Save revision' : 'Close the Editor'} onPress={save} />
      {!asksFirst && asked}
      {!ticksFirst && ideas}
      {!showsFirst && changes}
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
