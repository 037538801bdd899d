import { findMeasures, mayRestate } from '../measures/index.js'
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

const sizeOf = ({ value, valueMax }) => `${value}–${valueMax}`

/** A step as its `words`, and for each of its numbers the `sizes` that it is given as: two in "375°F (190°C)". */
const shapeOf = cached(({ text }) => {
  const measures = findMeasures(text)
  const parts = measures.map(({ start, kind }, at) => `${text.slice(measures[at - 1]?.end, start)}\0${kind}\0`)
  const sizes = measures.map(({ forms }) => [...new Set(forms.map(sizeOf))].sort())
  return { words: (parts.join('') + text.slice(measures.at(-1)?.end)).normalize(), sizes }
})

/** What a number alone stands for, where the same words have also been saved with that number in two units. */
function restatementsIn(revisions) {
  const restated = new Map()
  const read = new Set()
  for (const { steps } of revisions) {
    for (const row of steps) {
      if (read.has(row.text)) continue
      read.add(row.text)
      if (!mayRestate(row.text)) continue
      const { words, sizes } = shapeOf(row)
      sizes.forEach((both, at) => {
        const halves = both.length > 1 ? both.map(size => `${words}${at} ${size}`) : []
        for (const half of halves) if (!restated.has(half)) restated.set(half, both)
      })
    }
  }
  return restated
}

const ingredientsKey = cached(({ ingredients }) => ingredients.map(ingredientKey).join(''))

const keysAmong = cached(revisions => {
  const restated = restatementsIn(revisions)
  const stepKey = cached(row => {
    const { words, sizes } = shapeOf(row)
    const meant = sizes.map((size, at) => restated.get(`${words}${at} ${size}`) ?? size)
    return rowKey('steps', { ...row, text: words + meant.join(' ') })
  })
  return cached(content => `${ingredientsKey(content)}\n${content.steps.map(stepKey).join('')}`)
})

/**
 * Like `cookingKey`, but also equal where one of a recipe's revisions says 0.5 kg for 500 g, 1½ hours for 90 minutes, or
 * "375°F (190°C)" for either half of that.
 */
export const tryKey = ({ revisions }, content) => keysAmong(revisions)(content)
