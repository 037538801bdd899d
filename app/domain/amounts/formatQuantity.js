import { fractionNear, tidy } from './numbers.js'
import { showsFractions } from './units.js'

// Up to three decimals are what someone wrote; more are left over from a division, and three figures will do.
function rounded(value) {
  const written = Number(value.toFixed(3))
  if (written === tidy(value)) return written
  return value >= 100 ? Math.round(value) : Number(value.toPrecision(3))
}

function formatNumber(value, unit, { decimalMark = '.', exact = false }) {
  const fraction = showsFractions(unit) && fractionNear(value)
  if (fraction && (!exact || fraction.value === value)) return fraction.text
  return String(exact ? value : rounded(value)).replace('.', decimalMark)
}

/** "1½", "2–3", or "" for a blank. With `exact`, two different values never look alike. */
export function formatQuantity({ quantity, quantityMax, unit }, options = {}) {
  return [quantity, quantityMax]
    .filter(value => value != null)
    .map(value => formatNumber(value, unit, options))
    .join('–')
}

/** "1½ tsp". */
export const formatAmount = (amount, options) => `${formatQuantity(amount, options)} ${amount.unit ?? ''}`.trim()

/** "×1½". */
export const formatFactor = (factor, decimalMark) =>
  `×${formatQuantity({ quantity: factor, unit: '' }, { decimalMark })}`
