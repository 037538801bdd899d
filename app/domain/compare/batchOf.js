import { defaultBaseIds } from '../amounts/index.js'
import { pairedEnds } from './amountChange.js'
import { commonFactor, isScaledBy } from './commonFactor.js'

// Half of 355 g is written 178 g, and that is no change to the recipe.
const isRoundedFrom = (exact, to) => exact % 1 !== 0 && Math.abs(to - exact) <= Math.min(0.5, exact / 100)

export const followsBatch = (factor, from, to) =>
  isScaledBy(factor, from, to) || isRoundedFrom(from * factor, to) || isRoundedFrom(to / factor, from)

/** The factor between two amounts, as a plain fraction if rounding explains the rest: 400→133 g is a third. */
function factorBetween([from, to]) {
  const plain = Math.round((to / from) * 24) / 24
  return plain && followsBatch(plain, from, to) ? plain : to / from
}

// Amounts that all grew or shrank by this much are another batch, however roughly they were scaled.
const ROUGHLY = 1.3
// Nobody scales this far by eye.
const ROUGHEST = 12

const gapOf = (a, b) => Math.max(a / b, b / a)

/** Whether `factor` is another batch, and most of the `ratios` by which amounts changed are roughly that. */
export function isRoughBatch(factor, ratios) {
  const follows = ratio => gapOf(ratio, factor) < ROUGHLY && gapOf(ratio, 1) >= ROUGHLY
  return (
    follows(factor) && gapOf(factor, 1) <= ROUGHEST && ratios.filter(follows).length > Math.max(1, ratios.length / 2)
  )
}

/**
 * The batch that a revision was scaled to, as `{ factor, rows }`, or null. `rows` are those that merely followed it.
 * Most amounts must have, if only roughly, and the servings or the base with them: twice the salt and yeast is no double
 * batch.
 */
export function batchOf(comparison) {
  const measured = comparison.ingredients.filter(({ left, right }) => left?.quantity && right?.quantity)
  const common = commonFactor(comparison)
  if (common) return { factor: common, rows: new Set(measured) }
  if (measured.filter(({ status }) => status === 'changed').length * 2 <= measured.length) return null

  const ends = new Map(measured.map(row => [row, pairedEnds(row.left, row.right)]))
  const baseIds = defaultBaseIds(comparison.left)
  const { left, right } = comparison.servings
  const leads = [
    [left, right],
    ...measured.filter(({ id }) => baseIds.includes(id)).map(row => ends.get(row)?.[0] ?? []),
  ]
  const ratios = measured.map(row => ends.get(row)?.[0] ?? []).map(([from, to]) => to / from)
  const batches = leads
    .map(factorBetween)
    .filter(factor => factor > 0 && factor < Infinity && !isScaledBy(factor, 1, 1))
    .map(factor => ({
      factor,
      rows: new Set(measured.filter(row => ends.get(row)?.every(pair => followsBatch(factor, ...pair)))),
    }))
    .filter(({ factor, rows }) => rows.size > Math.max(1, measured.length / 2) || isRoughBatch(factor, ratios))
  return batches.sort((a, b) => b.rows.size - a.rows.size)[0] ?? null
}
