import { unitFor } from './units.js'

/** The amount with `change` applied to both ends of its range, in `unit`. Its other fields are kept. */
export function mapAmount({ quantityMax, ...amount }, change, unit) {
  const quantity = change(amount.quantity)
  const upper = quantityMax == null ? quantity : change(quantityMax)
  return { ...amount, quantity, ...(upper !== quantity && { quantityMax: upper }), unit: unitFor(upper, unit) }
}
