import { findMeasures } from '../amounts/index.js'
import { cached } from '../helpers.js'
import { tallyForRevision, tallyForTry } from '../history/index.js'
import { cookingKey, ingredientsKey, isRestated, rowKey } from '../recipe/index.js'

// The save sheet asks again at each letter of the summary.
const measuresOf = cached(({ text }) => findMeasures(text))

function isSameStep(left, right) {
  if (rowKey('steps', left) === rowKey('steps', right)) return true
  return isRestated(left, right, measuresOf) && rowKey('steps', left) === rowKey('steps', { ...right, text: left.text })
}

/** Whether two contents cook alike, though one says 0.5 kg for 500 g, or 1½ hours for 90 minutes. */
const isSameTry = (left, right) =>
  ingredientsKey(left) === ingredientsKey(right) &&
  left.steps.length === right.steps.length &&
  left.steps.every((row, at) => isSameStep(row, right.steps[at]))

/**
 * The earlier try that a draft's `content` repeats, as `{ revision, cooks }`, or null. Leaving the ingredients and
 * steps of its `parent` alone is no repeat.
 */
export function findRepeatedTry(document, content, parent) {
  if (parent && isSameTry(parent, content)) return null
  const alike = document.revisions.filter(revision => isSameTry(revision, content))
  const cooked = alike.filter(({ id }) => tallyForRevision(document, id).sessions.length)
  const choices = cooked.length ? cooked : alike
  const revision = choices.findLast(other => cookingKey(other) === cookingKey(content)) ?? choices.at(-1)
  return revision ? { revision, cooks: tallyForTry(document, revision.id) } : null
}
