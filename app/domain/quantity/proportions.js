import { fold } from '../text/index.js'
import { convertQuantity, unitInfo } from './units.js'

export const PERCENT = '%'

const FLOUR = /flour|semolina|mehl|farin[ae]|harina|farinha|мука|面粉|麵粉|筋粉|麦粉|力粉/
export const isFlour = ({ name }) => FLOUR.test(fold(name))

const REFERENCE_UNITS = { mass: 'g', volume: 'ml' }

const middleOf = ({ quantity, quantityMax }) => (quantity + (quantityMax ?? quantity)) / 2

/** An ingredient's size in grams or millilitres, or null if it isn't measured that way. */
const sizeOf = (ingredient, kind) =>
  ingredient.quantity ? convertQuantity(middleOf(ingredient), ingredient.unit, REFERENCE_UNITS[kind]) : null

function baseOf({ ingredients }) {
  const largest = (rows, kind) => rows.reduce((best, row) => (sizeOf(row, kind) > sizeOf(best, kind) ? row : best))
  for (const kind of Object.keys(REFERENCE_UNITS)) {
    const measured = ingredients.filter(row => sizeOf(row, kind))
    if (!measured.length) continue
    const most = largest(measured, kind)
    const flours = measured.filter(isFlour)
    // A spoon of flour doesn't make a stew a bake.
    const isBake = flours.reduce((sum, row) => sum + sizeOf(row, kind), 0) >= sizeOf(most, kind) / 4
    return isBake ? flours : [most]
  }
  return ingredients.filter(row => row.quantity).slice(0, 1)
}

/**
 * The ingredients that the others are measured against, until the cook chooses: the flours, as bakers do, or else the
 * largest by weight or volume. Given several contents, it serves them all.
 */
export const defaultBaseIds = (...contents) => {
  const bases = contents.map(baseOf).filter(rows => rows.length)
  const flours = bases.filter(rows => isFlour(rows[0]))
  const inAll = ({ id }) => contents.every(({ ingredients }) => ingredients.some(row => row.id === id && row.quantity))
  const chosen = flours.length ? flours.flat() : (bases.findLast(rows => inAll(rows[0])) ?? bases.flat())
  return [...new Set(chosen.map(row => row.id))]
}

/** The base ingredients added up, as an amount; null if there is nothing to add or their units don't convert. */
export function baseTotal({ ingredients }, baseIds) {
  const ids = new Set(baseIds)
  const rows = ingredients.filter(row => ids.has(row.id) && row.quantity)
  if (!rows.length) return null
  const unit = REFERENCE_UNITS[unitInfo(rows[0].unit)?.kind] ?? rows[0].unit
  const sizes = rows.map(row => convertQuantity(middleOf(row), row.unit, unit))
  return sizes.includes(null) ? null : { quantity: sizes.reduce((sum, size) => sum + size), unit }
}

// Enough figures to show any change that a cook could make, and few enough to drop the noise of division.
const settle = value => Number(value.toPrecision(9))

const withAmount = (ingredient, unit, measure) => ({
  ...ingredient,
  unit,
  quantity: settle(measure(ingredient.quantity)),
  ...(ingredient.quantityMax != null && { quantityMax: settle(measure(ingredient.quantityMax)) }),
})

/** The ingredient with its amount as a percentage of `total`, in the unit '%'; null where it doesn't convert. */
export function percentOfBase(ingredient, total) {
  if (!total || convertQuantity(ingredient.quantity, ingredient.unit, total.unit) === null) return null
  return withAmount(
    ingredient,
    PERCENT,
    value => (100 * convertQuantity(value, ingredient.unit, total.unit)) / total.quantity,
  )
}

const mapAmounts = (content, change) => ({
  ...content,
  ingredients: content.ingredients.map(row => (row.quantity == null ? row : change(row))),
})

/** The content with its amounts for one serving, or null if it has no servings. */
export const perServing = content =>
  content.servings ? mapAmounts(content, row => withAmount(row, row.unit, value => value / content.servings)) : null

/**
 * The content with its amounts as percentages of the base, or null if it has no such base. What doesn't convert
 * (eggs against grams of flour) is given per fixed amount of the base instead, so that it still follows the batch.
 */
export function againstBase(content, baseIds) {
  const total = baseTotal(content, baseIds)
  if (!total) return null
  const isMeasured = unitInfo(total.unit) !== null
  const per = isMeasured ? `per ${total.unit === 'g' ? 'kg' : 'litre'}` : `per 1 ${total.unit}`.trim()
  const share = (isMeasured ? 1000 : 1) / total.quantity
  return mapAmounts(
    content,
    row => percentOfBase(row, total) ?? withAmount(row, `${row.unit} ${per}`.trim(), value => value * share),
  )
}
