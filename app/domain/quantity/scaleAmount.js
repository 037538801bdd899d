import { fractionNear, tidy } from './numbers.js'
import { mapAmount } from './mapAmount.js'
import { showsFractions } from './units.js'

/** Scales what the cook sees: 0.333 cup shows as ⅓, so three times it is 1 cup, not 0.999. */
export function scaleAmount(amount, factor) {
  if (amount.quantity == null || factor === 1) return amount
  const meant = value => (showsFractions(amount.unit) && fractionNear(value)?.value) || value
  return mapAmount(amount, value => tidy(meant(value) * factor), amount.unit)
}
