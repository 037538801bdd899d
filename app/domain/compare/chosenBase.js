import { baseIdsFor, baseTotal, convertQuantity, defaultBaseIds, isFlour } from '../amounts/index.js'
import { cached } from '../helpers.js'
import { markVersions, readMarks, setMark } from '../history/index.js'
import { findBatch, howAlike, isSubstitution, matchRows } from '../recipe/index.js'

// The cook's own base is a mark on each ingredient that they counted in or left out.
const KIND = 'flour'

const withChoices = (document, choices, stamp) =>
  choices.reduce((marked, [on, value]) => setMark(marked, { kind: KIND, on, value }, stamp), document)

/** A dish keeps the main ingredient that it started with, though its tomatoes may come to outweigh its beef. */
function usualBaseIds({ revisions: [first] }, content) {
  const own = defaultBaseIds(content)
  if (content.ingredients.some(row => own.includes(row.id) && isFlour(row))) return own
  const main = first.ingredients.filter(row => defaultBaseIds(first).includes(row.id) && !isFlour(row))
  const kept = matchRows('ingredients', main, content.ingredients).filter(({ right }) => right.quantity)
  return kept.length ? kept.map(({ right }) => right.id) : own
}

/** Each choice, with the `row` that it was made for: the last saved under that id by then. */
const chosenRows = cached(document =>
  [...readMarks(document, KIND)].map(([id, counts]) => {
    const { at } = markVersions(document, KIND, id).at(-1)
    const rows = document.revisions.map(({ ingredients }) => ingredients.find(row => row.id === id))
    const row = rows.findLast((one, index) => one && document.revisions[index].createdAt <= at) ?? rows.find(Boolean)
    return { id, counts, row }
  }),
)

const knownBases = cached(document =>
  cached(ingredients => {
    // Seeds that were typed over the rye flour don't count as it did. The flour of an older revision still does.
    const holds = ({ id, row: chosen }) =>
      ingredients.some(
        row => row.id === id && (!isSubstitution('ingredients', chosen, row) || (isFlour(chosen) && isFlour(row))),
      )
    const choices = new Map(chosenRows(document).flatMap(choice => (holds(choice) ? [[choice.id, choice.counts]] : [])))
    return baseIdsFor(choices, { ingredients }, usualBaseIds(document, { ingredients }))
  }),
)

/** The ids of the ingredients that one revision's percentages start from: the cook's choice, or the default. */
export const chosenBaseIds = (document, { ingredients }) => knownBases(document)(ingredients)

/** The same for a comparison of several. */
export const baseIdsAcross = (document, contents) => [...new Set(contents.flatMap(one => chosenBaseIds(document, one)))]

// Rye for wheat leaves the loaf's percentages comparable, but not if starch makes up part of the weight.
const LIKE_TOTAL = 0.1

/**
 * Whether the percentages of two contents can be set side by side: 70% by weight is not 70% by volume, and 2% of a
 * loaf's flour is not 2% of the rice flour in a loaf that is half starch. `baseIdsIn` gives a content's base.
 */
export function haveLikeBases(left, right, { baseIdsIn, region }) {
  const [from, to] = [left, right].map(content => baseTotal(content, baseIdsIn(content), region))
  if (!from || !to || convertQuantity(1, from.unit, to.unit) !== 1) return false
  const [lefts, rights] = [left, right].map(one => one.ingredients.filter(({ id }) => baseIdsIn(one).includes(id)))
  const likenesses = new Set(lefts.flatMap(row => rights.map(other => howAlike('ingredients', row, other))))
  if (likenesses.has('same') || likenesses.has('reworded')) return true
  // "Rice flour" for "flour" may be only part of what took its place, unless nothing else came.
  if (likenesses.has('related') && left.ingredients.length - lefts.length === right.ingredients.length - rights.length)
    return true
  return Math.abs(to.quantity / from.quantity / findBatch(left, right).factor - 1) <= LIKE_TOTAL
}

export const hasOwnBase = document => readMarks(document, KIND).size > 0

/** The recipe with one ingredient counted into, or left out of, the base that these `contents` have now. */
export function countInBase(document, contents, { id, counts }, stamp) {
  const others = baseIdsAcross(document, contents).filter(other => other !== id)
  return withChoices(document, [...others.map(other => [other, true]), [id, counts]], stamp)
}

/** The recipe with the default base again. */
export function resetBase(document, stamp) {
  const cleared = [...readMarks(document, KIND).keys()].map(id => [id, null])
  return withChoices(document, cleared, stamp)
}

/** The rows that the cook says are no parts, though named like a heading: each id with the name that it had then. */
export const notPartsOf = cached(document => readMarks(document, 'notPart'))

/** A content with those answers, for its totals and percentages. */
export const asCounted = (document, content) => ({ ...content, notParts: notPartsOf(document) })

export const setPart = (document, row, isPart, stamp) =>
  setMark(document, { kind: 'notPart', on: row.id, value: isPart ? null : row.name }, stamp)
