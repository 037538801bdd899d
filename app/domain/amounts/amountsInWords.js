import { groupBy } from '../helpers.js'
import { anyOfList, pattern, plainTerms } from '../words/index.js'
import { nameAfter } from './aroundAmounts.js'
import { foodsNamedIn, headingOf, headingsNamedIn } from './namedRows.js'
import { judgeRow } from './rowAmounts.js'
import { isPiecewise, judgeStep } from './stepAmounts.js'

const LONGEST_WORD = 24

/**
 * The one answer to "does this number follow the batch?", for a `row` of a content's `list`. Times, heats, lengths and
 * numbers that are no amounts aren't given at all. Each of the rest, in reading order, is a Measure with:
 *
 * @typedef AmountInWords
 * @property field 'name', 'note' or 'text', in which it has its `start` and `end`.
 * @property scaling 'follows', 'fixed' or 'unsure'.
 * @property role As `judgeRow` lists them. In a step, 'again' is the whole of an ingredient, and 'other' may be a part.
 * @property ingredientIds The rows that it is of: one, or several that the words don't tell apart, or none.
 * @property key Its name among the row's `choices`, which stays the same when the number itself is edited.
 * @property isChosen The cook has said whether it follows: `choices` maps a row's id to `{ [key]: follows }`.
 */
export function amountsInWords(content, list, row, choices) {
  const judged = list === 'steps' ? judgeStep(content.ingredients, row.text, isPiecewise(content, row)) : judgeRow(row)
  const chosen = choices?.get(row.id) ?? {}
  const alike = groupBy(judged, amount => {
    const [word] = plainTerms(nameAfter(row[amount.field], amount).name).split(' ')
    return `${amount.field} ${amount.unitId} ${word.slice(0, LONGEST_WORD)}`
  })
  // With a like amount added or removed, an answer lapses, and so never passes to another.
  const keys = new Map(
    [...alike].flatMap(([place, all]) =>
      all.map((one, at) => [one, `${place} ${at + 1}${all.length > 1 ? `/${all.length}` : ''}`]),
    ),
  )
  return judged.map(amount => {
    const key = keys.get(amount)
    const isChosen = typeof chosen[key] === 'boolean' && !amount.isUnsure
    const scaling = isChosen ? (chosen[key] ? 'follows' : 'fixed') : amount.scaling
    return { ingredientIds: amount.role === 'other' ? [] : [row.id], ...amount, scaling, key, isChosen }
  })
}

/** The ingredients that a step names one by one. Of two rows of one name, its amount or its heading may say which. */
function rowsNamedBy(ingredients, step, likelyHeading = null) {
  const measured = new Set(judgeStep(ingredients, step.text).flatMap(({ ingredientIds }) => ingredientIds))
  const isMeasured = row => measured.has(row.id)
  const heading = headingOf(ingredients, step) ?? likelyHeading
  const prefer = (rows, isMeant) => (rows.some(isMeant) ? rows.filter(isMeant) : rows)
  const foods = foodsNamedIn(ingredients, step.text, heading)
  const named = new Set(foods.flat())
  const meant = new Set(foods.flatMap(rows => prefer(prefer(rows, isMeasured), ({ group }) => group === heading)))
  return ingredients.filter(row => (named.has(row) ? meant.has(row) : isMeasured(row)))
}

const WHOLE_GROUP = pattern()`${anyOfList('wholeGroup')}`

/**
 * The ingredients that a step names, in the list's order. "Everything for the dough" is all of that heading, and so is
 * "stir the sponge together" where nothing has touched the sponge yet.
 */
export function ingredientsOfStep({ ingredients, steps = [] }, step) {
  const earlier = steps.slice(
    0,
    Math.max(
      0,
      steps.findIndex(({ id }) => id === step.id),
    ),
  )
  const isUntouched = heading =>
    !earlier.some(({ text }) => headingsNamedIn(ingredients, text).includes(heading)) &&
    ![step, ...earlier].some(one => rowsNamedBy(ingredients, one).some(({ group }) => group === heading))
  const clauses = step.text.split(/[.,;。，]/).filter(clause => WHOLE_GROUP.test(clause))
  const whole = new Set([
    ...clauses.flatMap(clause => headingsNamedIn(ingredients, clause)),
    ...headingsNamedIn(ingredients, step.text).filter(isUntouched),
  ])
  const named = new Set(rowsNamedBy(ingredients, step, whole.size === 1 ? [...whole][0] : null))
  return ingredients.filter(row => named.has(row) || whole.has(row.group))
}

const AROUND = 30

/** An amount with a few words on each side, as written: “…then add 50 g of the water and…”. */
export function quoteAmount(row, { field, start, end }) {
  const text = row[field]
  const before = start > AROUND ? `…${text.slice(start - AROUND, start).replace(/^\S* /, '')}` : text.slice(0, start)
  const after = text.length - end > AROUND ? `${text.slice(end, end + AROUND).replace(/ \S*$/, '')}…` : text.slice(end)
  return `“${before}${text.slice(start, end)}${after}”`
}
