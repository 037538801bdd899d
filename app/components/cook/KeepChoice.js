import { useMemo } from 'react'
import { StyleSheet, View } from 'react-native'

import { useStore } from '../../context/StoreContext'
import { planChanges } from '../../domain/cooking'
import { revisionLabel } from '../../domain/history'
import { colors, radius, space } from '../../style/tokens'
import Segmented from '../core/Segmented'
import Text from '../core/Text'

const OPTIONS = [
  { value: false, label: 'One-off try' },
  { value: true, label: 'Current recipe' },
]

/** What keeping the cook's changes would do, or null if there are none. The caller must be an observer. */
export function useChangePlan(document, session) {
  const { changes, services } = useStore()
  const made = changes.of(session)
  return useMemo(
    () => (made.length ? planChanges(document, session.revisionId, made, services.device) : null),
    [document, session, made, services],
  )
}

function outcomeOf({ same, line, current, next, phrases, nextPhrases, isCarried }, asCurrent) {
  const recipe = line.kind === 'variant' ? `“${line.name}”` : 'the recipe'
  const counts = same ? `That is just what ${revisionLabel(same)} says, so this cook counts for it.` : ''
  const tried = counts || 'Saved in the history as a one-off try, which gets this cook’s rating.'
  if (!next) return same === current ? counts : `${tried} ${revisionLabel(current)} has these changes already.`
  if (!asCurrent) return `${tried} ${revisionLabel(current)} stays current.`
  const result = `The next revision of ${recipe} will be ${revisionLabel(current)} with: ${nextPhrases.join(' · ')}.`
  if (isCarried) return `${result} ${counts || 'What you cooked is saved too, and gets this cook’s rating.'}`
  // A one-off try brings its own changes along.
  if (String(nextPhrases) !== String(phrases)) return `${result} It gets this cook’s rating.`
  return `Saved as the next revision of ${recipe}, which gets this cook’s rating.`
}

/** Shows a cook's changes, and asks whether they become the current recipe. `plan` is from `useChangePlan`. */
export default function KeepChoice({ plan, scale, asCurrent, onChange }) {
  return (
    <>
      <View style={styles.changes}>
        <Text variant='label'>{scale === 1 ? 'You changed' : 'You changed, at the recipe’s own batch'}</Text>
        {plan.phrases.map((phrase, at) => (
          <Text key={at}>{phrase}</Text>
        ))}
      </View>
      {plan.next && <Segmented label='Keep the changes as' options={OPTIONS} value={asCurrent} onChange={onChange} />}
      <Text variant='small' tone='muted' aria-live='polite'>
        {outcomeOf(plan, asCurrent)}
      </Text>
    </>
  )
}

const styles = StyleSheet.create({
  changes: { padding: space.md, borderRadius: radius.card, backgroundColor: colors.changedTint },
})
