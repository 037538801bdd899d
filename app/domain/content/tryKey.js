import { findMeasures } from '../measures/index.js'
import { convertQuantity, endsOf, meantBy, REFERENCE_UNITS, unitFor } from '../quantity/index.js'
import { cached, rowKey } from './content.js'

// A pint's size depends on the country, so it converts only to quarts and gallons.
const COMMON_UNITS = [...Object.values(REFERENCE_UNITS), 'pint']

/** A text that is equal for two ingredients that differ at most in how the amount is written: 500 g and 0.5 kg. */
export const ingredientKey = cached(row => {
  if (!row.quantity) return rowKey('ingredients', row)
  const common = COMMON_UNITS.find(unit => convertQuantity(1, row.unit, unit) !== null)
  const sizeOf = end => (common ? convertQuantity(meantBy(end, row.unit), row.unit, common) : end)
  const [quantity, quantityMax] = endsOf(row).map(end => Number(sizeOf(end).toPrecision(7)))
  return rowKey('ingredients', { ...row, quantity, quantityMax, unit: common ?? unitFor(1, row.unit) })
})

const stepKey = cached(row => {
  const measures = findMeasures(row.text)
  const parts = measures.map(({ start, kind, forms }, at) => {
    const values = new Set(forms.map(({ value, valueMax }) => `${value}–${valueMax}`))
    return `${row.text.slice(measures[at - 1]?.end, start)}\0${kind} ${[...values].sort()}\0`
  })
  return rowKey('steps', { ...row, text: parts.join('') + row.text.slice(measures.at(-1)?.end) })
})

/** Like `cookingKey`, but also equal where one says 0.5 kg for 500 g, or 1½ hours for 90 minutes. */
export const tryKey = cached(
  ({ ingredients, steps }) => `${ingredients.map(ingredientKey).join('')}\n${steps.map(stepKey).join('')}`,
)
