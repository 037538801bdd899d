import {
  atOwnBatch,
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
  showAmount,
  totalWeight,
} from '../amounts/index.js'
import { listNames } from '../compare/index.js'
import { isScale, MARK_LIMITS } from '../history/index.js'
import { fold } from '../words/index.js'
import { findChange, problemWith, withChange, writtenRow } from './changes.js'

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

/** The amount that the cook typed for a change, if they typed it at this batch. */
export const typedAt = (change, scale) => (change?.typed?.scale === scale ? change.typed.amount : undefined)

const ONE_MEASURE = /^(?:≈ )?([\p{N}.,–⁄/]+)(?: ([^\p{N}]+))?$/u

/** An amount at a batch as the two texts of a form. A measure in two parts ("2 tbsp + 2 tsp") takes the smaller unit. */
function amountTexts(amount, scale, { decimalMark }) {
  const written = shown => ({ quantity: formatQuantity(shown, { decimalMark }), unit: shown.unit })
  if (scale === 1 || !bothEnds(amount)[1]) return written(amount)
  const { text } = showAmount(amount, { scale, decimalMark })
  const [, quantity, unit = ''] = text.match(ONE_MEASURE) ?? []
  if (quantity) return { quantity, unit }
  const scaled = scaleAmount(amount, scale)
  const smaller = text.split(' ').at(-1)
  const [low, high] = bothEnds(scaled).map(end => convertQuantity(end, scaled.unit, smaller))
  return written(low === null ? scaled : { quantity: low, quantityMax: high > low ? high : null, unit: smaller })
}

/** What the form for changing a row starts with: its texts, with the amount as it stands at this batch. */
export function rowTexts({ list, row, typed }, scale, device = {}) {
  if (list === 'steps') return { text: row.text }
  const amount = typedAt({ typed }, scale)
  return { ...amountTexts(amount ?? row, amount ? 1 : scale, device), name: row.name, note: row.note }
}

function readAmount(texts, known, written, scale, device) {
  // An amount that reads as it did is not worked out again from its own rounded text.
  const same = known.find(change => {
    const { quantity, unit } = rowTexts(change, scale, device)
    return quantity === texts.quantity && unit === texts.unit
  })
  if (same) return { own: same.row, typed: same.typed }
  const { amount: quantities, problem } = parseTyped(texts.quantity, device.decimalMark)
  if (problem) return { problem }
  const amount = { ...quantities, unit: texts.unit }
  return { own: atOwnBatch(amount, scale, written, device.region), typed: { amount, scale } }
}

/**
 * Takes in the `texts` typed for a `row` of a `list` at a batch of `scale`. The row is the revision's, or a new one.
 * Gives the new `changes`, or a `problem` as `{ field, message }`.
 */
export function readChange(revision, changes, { list, row, texts: untrimmed, scale }, device = {}) {
  const texts = Object.fromEntries(Object.entries(untrimmed).map(([key, text]) => [key, text.trim()]))
  let change = { list, row: { ...row, text: texts.text } }
  if (list === 'ingredients') {
    const written = writtenRow(revision, list, row.id)
    const known = [findChange(changes, list, row.id), written && { list, row: written }].filter(Boolean)
    const { own, typed, problem } = readAmount(texts, known, written, scale, device)
    if (problem) return { problem: { field: 'quantity', message: problem } }
    const { quantityMax, ...rest } = row
    const amount = { quantity: own.quantity, ...(own.quantityMax && { quantityMax: own.quantityMax }), unit: own.unit }
    change = { list, row: { ...rest, ...amount, name: texts.name, note: texts.note }, ...(typed && { typed }) }
  }
  return checked(revision, withChange(revision, changes, change))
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
