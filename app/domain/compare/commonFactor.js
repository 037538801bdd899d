import { hasAmountInName } from '../amounts/index.js'
import { pairedEnds } from './amountChange.js'

// Other apps write a third as 0.333, so an amount may be this far from what it stands for.
const ROUNDING = 0.0007
const ROUNDING_SHARE = 0.005

/**
 * The one factor by which every amount on both sides grew or shrank, or null. One amount alone is no batch. Rows that
 * only one side has are not looked at.
 */
export function commonFactor({ ingredients }) {
  const ends = []
  for (const { left, right, status } of ingredients) {
    if (!left || !right) continue
    if (!left.quantity && !right.quantity) {
      // An amount written into the name ("about 500 g potatoes") can't be checked.
      if (hasAmountInName(left) || hasAmountInName(right)) return null
      continue
    }
    const paired = status === 'changed' && pairedEnds(left, right)
    if (!paired) return null
    ends.push(...paired)
  }
  if (ends.length < 4) return null
  const [from, to] = ends.reduce((largest, pair) => (pair[0] > largest[0] ? pair : largest))
  const factor = to / from
  const isScaled = factor > 0 && Number.isFinite(factor) && Math.abs(factor - 1) > ROUNDING
  return isScaled && ends.every(pair => isScaledBy(factor, ...pair)) ? factor : null
}

export const isScaledBy = (factor, from, to) =>
  Math.abs(from * factor - to) <= Math.min(ROUNDING * (1 + factor), ROUNDING_SHARE * to)
