import {
  amountOf,
  convertQuantity,
  followsBatch,
  pairedEnds,
  shownAmount,
  withScaledWords,
} from '../../amounts/index.js'
import { carryEdits } from '../../combine/index.js'
import { withAmountUsed } from '../../cooking/index.js'
import { findBatch, ingredientKey, LISTS, matchRows, wordingKey } from '../../recipe/index.js'
import { readRecipeText } from '../text/readRecipeText.js'

// What a tester changed in their copy of the recipe. That copy and the one that was sent are read alike, so that whatever
// writing and reading do to a row, they do to both.

// 1 lb for 450 g is the same amount in other units.
const CONVERTED = 0.03

export const readRows = (text, newId) => readRecipeText(text.replace(/≈\s?/g, ''), { newId })

const wordsOf = row => wordingKey(row.text ?? `${row.name} ${row.note}`)

/** How many rows only one of two contents has. */
export function countDiffering(...contents) {
  const [left, right] = contents.map(
    ({ ingredients, steps }) => new Set([...ingredients.map(ingredientKey), ...steps.map(wordsOf)]),
  )
  return new Set([...left, ...right]).size * 2 - left.size - right.size
}

const isNear = (from, to, factor, region) =>
  Boolean(pairedEnds(from, to, region)?.every(([was, is]) => Math.abs(is - was * factor) <= CONVERTED * is))

/** Whether an amount is the one that was sent, perhaps times a `factor` or in the tester's own units. */
export const isAsSent = (sent, theirs, factor, region) =>
  followsBatch(factor, sent, theirs) || (sent.unit !== theirs.unit && isNear(sent, theirs, factor, region))

/** Which of `lefts` each of `rights` is. With `byPlace`, one that stands just where another has gone was typed over it. */
function pairUp(list, lefts, rights, byPlace) {
  const pairs = new Map(matchRows(list, lefts, rights).map(({ left, right }) => [right, left]))
  const taken = new Set(pairs.values())
  for (const [at, right] of byPlace ? rights.entries() : []) {
    if (pairs.has(right) || (at && !pairs.has(rights[at - 1]))) continue
    const left = lefts[lefts.indexOf(pairs.get(rights[at - 1])) + 1]
    if (left && !taken.has(left)) taken.add(pairs.set(right, left).get(right))
  }
  return pairs
}

/**
 * The `changes` to a revision that make the recipe that was `sent` into `theirs`, and the `scale` that they cooked at. Rows
 * that they left as they were stay as the revision has them. An excerpt leaves nothing out.
 */
export function editedChanges(revision, sent, theirs, { isExcerpt, region, ...sheet }) {
  const batch = isExcerpt ? {} : findBatch(sent, theirs)
  const factor = batch.isSure ? batch.factor : 1
  const scale = sheet.scale * factor
  const unscaled = (content, list, row, by) =>
    by === 1 ? row : withScaledWords(content, list, row, { scale: 1 / by, region })
  const used = (row, amount) => withAmountUsed(revision, row, amountOf(amount), { scale, region })

  function changeTo(list, written, from, to) {
    const [base, edited] = [unscaled(sent, list, from, sheet.scale), unscaled(theirs, list, to, scale)]
    const isReworded = wordsOf(from) !== wordsOf(to) && wordsOf(base) !== wordsOf(edited)
    const keys = !isReworded ? [] : list === 'steps' ? ['text'] : ['name', 'note']
    // A row that was read in other parts than it was written in is taken whole.
    const isDividedAlike = list === 'steps' || Boolean(written.note) === Boolean(from.note)
    const reworded = key => (isDividedAlike ? carryEdits(written[key], base[key], edited[key]) : edited[key])
    const row = { ...written, ...Object.fromEntries(keys.map(key => [key, reworded(key)])) }
    if (list === 'steps' || isAsSent(from, to, factor, region)) return isReworded ? { list, row } : []
    const shown = shownAmount(written, { ...sheet, region })
    if (isAsSent(shown, from, 1, region)) return used(row, to)
    // Of "2 tbsp + 2 tsp", only the first part is read as the amount.
    const [was, is] = [from, to].map(one => one.quantity && convertQuantity(one.quantity, one.unit, shown.unit, region))
    const isInParts = !isReworded && was && is && shown.quantity > was
    return isInParts
      ? used(row, { quantity: convertQuantity(shown.quantity - was + is, shown.unit, to.unit, region), unit: to.unit })
      : used({ ...row, name: edited.name, note: edited.note }, to)
  }

  const changes = LISTS.flatMap(list => {
    const writtenAs =
      sent[list].length === revision[list].length
        ? new Map(sent[list].map((row, at) => [row, revision[list][at]]))
        : pairUp(list, revision[list], sent[list])
    const isWhole = !isExcerpt && theirs[list].length >= sent[list].length / 2
    const sentAs = pairUp(list, sent[list], theirs[list], isWhole)
    let afterId = null
    const made = theirs[list].flatMap(to => {
      const [from, place] = [sentAs.get(to), isWhole && { afterId }]
      const written = writtenAs.get(from)
      afterId = (written ?? to).id
      if (written) return changeTo(list, written, from, to)
      if (from && wordsOf(from) === wordsOf(to)) return []
      const row = unscaled(theirs, list, to, scale)
      return { ...(list === 'steps' ? { list, row } : used(row, to)), ...place }
    })
    const kept = new Set(sentAs.values())
    const gone = isWhole ? sent[list].filter(row => !kept.has(row) && writtenAs.has(row)) : []
    return [...made, ...gone.map(row => ({ list, row: writtenAs.get(row), isSkipped: true }))]
  })
  return { changes, scale }
}
