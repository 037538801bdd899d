import { defaultBaseIds } from '../quantity/index.js'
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

/**
 * The batch that a revision was scaled to, as `{ factor, rows }`, or null. The `rows` that merely followed it must be
 * most of the amounts, and the servings or the base must be among them: twice the salt and yeast is no double batch.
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
  for (const factor of leads.map(factorBetween)) {
    if (!(factor > 0 && factor < Infinity) || isScaledBy(factor, 1, 1)) continue
    const rows = measured.filter(row => ends.get(row)?.every(pair => followsBatch(factor, ...pair)))
    if (rows.length > 1 && rows.length * 2 > measured.length) return { factor, rows: new Set(rows) }
  }
  return null
}
