import { cached, cookingKey, ingredientsKey, rowKey } from '../content/index.js'
import { cooksMadeFrom, cooksOf } from '../history/index.js'
import { findMeasures, isRestated } from '../measures/index.js'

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
export function repeatOf(document, content, parent) {
  if (parent && isSameTry(parent, content)) return null
  const alike = document.revisions.filter(revision => isSameTry(revision, content))
  const cooked = alike.filter(({ id }) => cooksMadeFrom(document, id).sessions.length)
  const choices = cooked.length ? cooked : alike
  const revision = choices.findLast(other => cookingKey(other) === cookingKey(content)) ?? choices.at(-1)
  return revision ? { revision, cooks: cooksOf(document, revision.id) } : null
}
