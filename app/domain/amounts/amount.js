import { fractionNear, relativeError, tidy, toFigures } from './numbers.js'
import { showsFractions, unitFor, unitInfo, unitKey } from './units.js'

// An amount is `{ quantity, quantityMax, unit }`, such as an ingredient. Only a range has a `quantityMax`.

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

/** The amount with `change` applied to both ends of its range, in `unit`. Its other fields are kept. */
export function mapAmount({ quantityMax, ...amount }, change, unit = amount.unit) {
  const quantity = change(amount.quantity)
  const upper = quantityMax == null ? quantity : change(quantityMax)
  return { ...amount, quantity, ...(upper !== quantity && { quantityMax: upper }), unit: unitFor(upper, unit) }
}

/** The amount times `factor`, unrounded. It scales what the cook sees: 0.333 cup shows as ⅓, so ×3 is 1 cup. */
export function scaleAmount(amount, factor) {
  if (amount.quantity == null || factor === 1) return amount
  return mapAmount(amount, value => tidy(meantBy(value, amount.unit) * factor))
}
