import {
  bothEnds,
  byWeight,
  convertQuantity,
  defaultBaseIds,
  doughWeight,
  formatAmount,
  formatQuantity,
  isFlour,
  parseQuantity,
  scaleAmount,
  scaleForAmount,
  shownAmount,
  spellRuns,
  totalWeight,
  unitKey,
} from '../amounts/index.js'
import { listNames } from '../compare/index.js'
import { isScale, MARK_LIMITS } from '../history/index.js'
import { isSubstitution } from '../recipe/index.js'
import { fold } from '../words/index.js'
import { applyChanges, findChange, problemWith, withChange, writtenRow } from './changes.js'
import { typedAt, withAmountUsed, wordsAtBatch, wordsAtOwnBatch } from './usedAmounts.js'

// What a cook types at the counter: a batch, or what they really used.

/**
 * What a batch can be worked out from, as `{ id, label, rows }`. The flour in the cupboard has to do for the sponge and
 * the dough, so rows of one name come together, as do all the flours, where their units add up.
 */
export function knownIngredients(content, region) {
  const rows = content.ingredients.filter(row => bothEnds(row)[1] > 0)
  const addUp = some => some.every(({ unit }) => convertQuantity(1, unit, some[0].unit, region) !== null)
  const byName = new Map()
  for (const row of rows) byName.set(fold(row.name), [...(byName.get(fold(row.name)) ?? []), row])
  const items = [...byName.values()].flatMap(named =>
    addUp(named)
      ? { id: named[0].id, label: named[0].name, rows: named }
      : named.map(row => ({ id: row.id, label: `${row.name} (${formatAmount(row)})`, rows: [row] })),
  )
  const flours = items.filter(item => isFlour(item.rows[0]))
  const allFlour = { id: 'flour', label: 'All the flour', rows: flours.flatMap(item => item.rows) }
  return flours.length > 1 && addUp(allFlour.rows) ? [...items, allFlour] : items
}

/**
 * What a batch can be weighed by: its `total`, or the dough that is cut into `pieces`. Each has `rows` for `readBatch`, and
 * a `hint` of what it takes in. Null unless the flour, or the main ingredient, is weighed.
 */
export function knownWeights(content, { region, decimalMark } = {}) {
  const total = totalWeight(content, region)
  const baseIds = defaultBaseIds(content)
  if (!total.quantity || total.leftOut.some(row => baseIds.includes(row.id))) return null
  const describe = (subject, { leftOut, beside = [], ...weight }) => {
    const without = listNames([...leftOut, ...beside])
    const hint = `At ×1 ${subject} weighs ${formatAmount(weight, { decimalMark })}${without && `, without ${without}`}.`
    // With the low end of a range, no piece falls short.
    return { rows: [{ quantity: weight.quantity, unit: 'g' }], hint }
  }
  const dough = doughWeight(content, region)
  return { total: describe('it all', total), pieces: dough ? describe('the dough', dough) : describe('it all', total) }
}

function parseTyped(text, decimalMark) {
  try {
    return { amount: parseQuantity(text, decimalMark) }
  } catch ({ message }) {
    return { problem: message }
  }
}

/**
 * `{ scale }` for a typed `quantity` and `unit` of these rows together, times any `count` of pieces, or with no rows for a
 * factor. Otherwise a `problem`, with its `field` if that isn't the quantity.
 */
export function readBatch(rows, typed, { decimalMark, region } = {}) {
  const pieces = parseTyped(typed.count ?? '1', decimalMark).amount
  if (!pieces?.quantity || pieces.quantity % 1 || pieces.quantityMax)
    return { problem: 'Use a whole number.', field: 'count' }
  const { amount, problem } = parseTyped(typed.quantity, decimalMark)
  if (problem) return { problem }
  if (!amount.quantity || amount.quantityMax) return { problem: 'Use one number above 0.' }
  const unit = typed.unit?.trim()
  const [row] = rows
  const scaleFor = some => scaleForAmount(some, { quantity: amount.quantity * pieces.quantity, unit }, region)
  const scale = row ? (scaleFor(rows.map(byWeight)) ?? scaleFor(rows)) : amount.quantity
  if (scale === null) return { problem: `Give it ${row.unit ? `in ${row.unit}` : 'with no unit'}, as the recipe does.` }
  return isScale(scale) ? { scale } : { problem: `A batch can be up to ${MARK_LIMITS.scale} times smaller or larger.` }
}

/**
 * What the form for changing a row of what is `cooked` starts with: its words at the batch, and its amount in the unit
 * shown. `options` are those of `showRow`.
 */
export function rowTexts(cooked, change, options) {
  const { list, row } = change
  const words = Object.fromEntries(
    wordsAtBatch(cooked, list, row, options).map(([field, runs]) => [field, spellRuns(runs)]),
  )
  if (list === 'steps') return words
  const amount = typedAt(change, options.scale) ?? shownAmount(row, options)
  return { quantity: formatQuantity(amount, options), unit: amount.unit, ...words }
}

function readIngredient(revision, opened, texts, options) {
  const { list, row } = opened
  const { amount: quantities, problem } = parseTyped(texts.quantity, options.decimalMark)
  const written = writtenRow(revision, list, row.id)
  // An amount that reads as it did is not worked out again from its own rounded text.
  const same = [opened, written && { list, row: written }].filter(Boolean).find(change => {
    const { quantity, unit } = rowTexts(revision, change, options)
    return quantity === texts.quantity && unit === texts.unit
  })
  if (problem && !same) return { problem: { field: 'quantity', message: problem } }
  const typed = { ...scaleAmount(row, options.scale), name: texts.name, note: texts.note }
  const measured = row.quantity === null ? { ...typed, ...quantities, unit: texts.unit } : typed
  const reworded = { ...row, ...wordsAtOwnBatch(revision, list, row, measured, options) }
  // Honey typed beside the sugar's 200 g is 200 g of honey, though the row was written as a cup.
  const isInOtherMeasure =
    written?.quantity &&
    unitKey(texts.unit) !== unitKey(written.unit) &&
    !convertQuantity(1, texts.unit, written.unit, options.region)
  if (!problem && isInOtherMeasure && isSubstitution(list, written, reworded))
    return { change: withAmountUsed(revision, reworded, { ...quantities, unit: texts.unit }, options) }
  if (same === opened) return { change: { list, row: reworded, ...(opened.typed && { typed: opened.typed }) } }
  const used = { ...options, retyped: ['name', 'note'].filter(field => reworded[field] !== row[field]) }
  if (same) return { change: { list, row: withAmountUsed(revision, reworded, written, { ...used, scale: 1 }).row } }
  return { change: withAmountUsed(revision, reworded, { ...quantities, unit: texts.unit }, used) }
}

/**
 * Takes in the `texts` typed over `rowTexts` for a `row` of a `list`, which is as it is being cooked, or a new one.
 * Gives the new `changes`, or a `problem` as `{ field, message }`.
 */
export function readChange(revision, changes, { list, row, texts: untrimmed, scale }, shown = {}) {
  const texts = Object.fromEntries(Object.entries(untrimmed).map(([key, text]) => [key, text.trim()]))
  const options = { ...shown, scale }
  const cooked = applyChanges(revision, changes, { ...shown, keepsSkipped: true })
  const { change, problem } =
    list === 'steps'
      ? { change: { list, row: { ...row, ...wordsAtOwnBatch(cooked, list, row, { ...row, ...texts }, options) } } }
      : readIngredient(revision, { ...findChange(changes, list, row.id), list, row }, texts, options)
  return problem ? { problem } : checked(revision, withChange(revision, changes, change))
}

/** Leaves a row out, with the same result as `readChange`. */
export const skipRow = (revision, changes, list, row) =>
  checked(
    revision,
    withChange(revision, changes, { list, row: writtenRow(revision, list, row.id) ?? row, isSkipped: true }),
  )

function checked(revision, changes) {
  const problem = problemWith(revision, changes)
  return problem ? { problem } : { changes }
}
