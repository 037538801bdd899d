import {
  bothEnds,
  convertQuantity,
  findMeasures,
  mayRestate,
  meantBy,
  REFERENCE_UNITS,
  sameMeasure,
  sizeKeys,
  unitFor,
  wordsAround,
} from '../amounts/index.js'
import { cached, groupBy } from '../helpers.js'
import { rowKey } from './content.js'

// A pint's size depends on the country, so it converts only to quarts and gallons.
const COMMON_UNITS = [...Object.values(REFERENCE_UNITS), 'pint']

/** An ingredient's name or note, blind to capitals and spacing. */
export const plainWords = text => text.normalize().toLowerCase().replace(/\s+/g, ' ').trim()

const nameKey = cached(({ name }) => plainWords(name))

const ingredientKey = cached(written => {
  const row = { ...written, name: nameKey(written), note: plainWords(written.note ?? '') }
  if (!row.quantity) return rowKey('ingredients', row)
  const common = COMMON_UNITS.find(unit => convertQuantity(1, row.unit, unit) !== null)
  const sizeOf = end => (common ? convertQuantity(meantBy(end, row.unit), row.unit, common) : end)
  const [quantity, quantityMax] = bothEnds(row).map(end => Number(sizeOf(end).toPrecision(7)))
  return rowKey('ingredients', { ...row, quantity, quantityMax, unit: common ?? unitFor(1, row.unit) })
})

/** A step as its `words`, and for each of its numbers the `sizes` that it is given as: two in "375°F (190°C)". */
const shapeOf = cached(({ text }) => {
  const measures = findMeasures(text)
  const words = [...wordsAround(text, measures), ...measures.map(({ kind }) => kind)].join('\0')
  return { words, sizes: measures.map(sizeKeys) }
})

/** Whether two steps have numbers, and differ at most in how those are written. */
export function isRestated(left, right) {
  const [lefts, rights] = [left, right].map(({ text }) => findMeasures(text))
  const isAlike = lefts.length > 0 && shapeOf(left).words === shapeOf(right).words
  return isAlike && lefts.every((measure, at) => sameMeasure(measure, rights[at]))
}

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

/** A text that is equal for the same ingredients in any order, however they are written: 500 g or 0.5 kg. */
export const ingredientsKey = cached(({ ingredients }) => {
  // Two of one name keep their order, which is all that tells the dough's sugar from the topping's.
  const namesakes = [...groupBy(ingredients, nameKey).values()]
  return namesakes
    .map(rows => rows.map(ingredientKey).join(''))
    .sort()
    .join('')
})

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
 * "375°F (190°C)" for either half of that, or lists the ingredients in another order.
 */
export const tryKey = ({ revisions }, content) => keysAmong(revisions)(content)
