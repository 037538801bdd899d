import { cached, cookingKey, ingredientKey, rowKey } from '../content/index.js'
import { cooksMadeFrom, cooksOf } from '../history/index.js'
import { findMeasures, sameMeasure } from '../measures/index.js'
import { withNumbers } from './rows.js'

const inStep = (lefts, rights, isSame) =>
  lefts.length === rights.length && lefts.every((left, at) => isSame(left, rights[at]))

const isSameIngredient = (left, right) => ingredientKey(left) === ingredientKey(right)

// The save sheet asks again at each letter of the summary.
const measuresOf = cached(({ text }) => findMeasures(text))

function isSameStep(left, right) {
  if (rowKey('steps', left) === rowKey('steps', right)) return true
  const [lefts, rights] = [left, right].map(measuresOf)
  if (!inStep(lefts, rights, sameMeasure)) return false
  const text = withNumbers({ text: right.text, numbers: rights.entries() }, at => lefts[at].text)
  return rowKey('steps', left) === rowKey('steps', { ...right, text })
}

/** Whether two contents cook alike, though one says 0.5 kg for 500 g, or 1½ hours for 90 minutes. */
const isSameTry = (left, right) =>
  inStep(left.ingredients, right.ingredients, isSameIngredient) && inStep(left.steps, right.steps, isSameStep)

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
