import { fractionNear, relativeError, tidy, toFigures } from './numbers.js'
import { wordFor } from './plurals.js'
import { convertQuantity, showsFractions, unitInfo, unitKey } from './units.js'

// An amount is `{ quantity, quantityMax, unit }`, such as an ingredient. Only a range has a `quantityMax`.

export const amountOf = ({ quantity, quantityMax, unit }) => ({ quantity, quantityMax, unit })

export const bothEnds = ({ quantity, quantityMax }) => [quantity, quantityMax ?? quantity]

export const midpoint = ({ quantity, quantityMax }) => (quantity + (quantityMax ?? quantity)) / 2

/** The number that a cook reads: a third for the 0.333 that other apps write. */
export function meantBy(value, unit) {
  const fraction = showsFractions(unit) && fractionNear(value)?.value
  // A longer decimal that only happens to lie near a fraction means itself.
  return fraction && (Number(value.toFixed(3)) === value || relativeError(fraction, value) < 0.0005) ? fraction : value
}

/** The one answer to "the same amount?": a text that is equal for 500 g and 0.5 kg, or for 2 Stk and 2 Stk. */
export function amountKey(amount) {
  const { size = 1, kind = unitKey(amount.unit), isRegional } = unitInfo(amount.unit) ?? {}
  if (amount.quantity == null) return unitKey(amount.unit)
  const sizes = bothEnds(amount).map(end => toFigures(meantBy(end, amount.unit) * size, 7))
  return `${sizes.join('–')} ${isRegional ? 'regional ' : ''}${kind}`
}

export const sameAmount = (left, right) => amountKey(left) === amountKey(right)

// A cook writes a third of 500 g as 165 g.
const ROUNDING = 0.015

/**
 * Whether `to` is `from` times `factor`, as near as a cook writes it. Nobody rounds what comes out even: twice 350 g is
 * not 710 g. And the nearer the factor is to 1, the less rounding can explain.
 */
export function isMultiple(factor, from, to) {
  const error = relativeError(to, from * factor)
  const smaller = factor > 1 ? to / factor : from * factor
  const room = Math.abs(Math.log(factor)) / 8
  return error <= Math.min(tidy(smaller) % 1 ? ROUNDING : 0, room) + 1e-7
}

/** Both ends of two amounts in the right one's unit, as `[from, to]` pairs; null where they can't be set side by side. */
export function pairedEnds(left, right, region) {
  if (left.quantity == null || right.quantity == null) return null
  const from = bothEnds(left).map(end => convertQuantity(meantBy(end, left.unit), left.unit, right.unit, region))
  return from[0] === null ? null : bothEnds(right).map((to, index) => [from[index], meantBy(to, right.unit)])
}

/** Whether an amount did no more than follow a batch of this `factor`, in whatever unit. */
export function followsBatch(factor, from, to) {
  const ends = factor !== 1 && pairedEnds(from, to)
  // In grams or millilitres, since 0.71 kg is no rounder than 710 g.
  const { system, size } = unitInfo(to.unit) ?? {}
  const small = system === 'metric' ? size : 1
  return ends ? ends.every(pair => isMultiple(factor, ...pair.map(end => end * small))) : sameAmount(from, to)
}

/** The amount with `change` applied to both ends of its range, in `unit`. Its other fields are kept. */
export function mapAmount({ quantityMax, ...amount }, change, unit = amount.unit) {
  const quantity = change(amount.quantity)
  const upper = quantityMax == null ? quantity : change(quantityMax)
  return { ...amount, quantity, ...(upper !== quantity && { quantityMax: upper }), unit: wordFor(upper, unit) }
}

/** The amount times `factor`, unrounded. It scales what the cook sees: 0.333 cup shows as ⅓, so ×3 is 1 cup. */
export function scaleAmount(amount, factor) {
  if (amount.quantity == null || factor === 1) return amount
  return mapAmount(amount, value => tidy(meantBy(value, amount.unit) * factor))
}
