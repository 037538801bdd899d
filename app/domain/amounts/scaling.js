import { anyOfList, pattern } from '../words/index.js'
import { bothEnds, mapAmount, meantBy } from './amount.js'
import { formatAmount } from './formatQuantity.js'
import { pickHandiest } from './kitchenMeasures.js'
import { relativeError, tidy, toFigures } from './numbers.js'
import { scanAmounts } from './scanAmounts.js'
import { ownWay, showAmount } from './showAmount.js'
import { convertQuantity, showsFractions, unitInfo } from './units.js'

const asScale = factor => (factor > 0 && Number.isFinite(factor) ? tidy(factor) : null)

/**
 * The factor at which these ingredients together come to the amount that the cook has: "I have 380 g of flour". A range
 * counts by its upper end, so that there is enough. Null where an ingredient has no amount in such a unit.
 */
export function scaleForAmount(ingredients, { quantity, unit }, region) {
  const needs = ingredients.map(row => convertQuantity(meantBy(bothEnds(row)[1], row.unit), row.unit, unit, region))
  return needs.includes(null) ? null : asScale(quantity / needs.reduce((sum, need) => sum + need, 0))
}

const BEFORE_KIND = pattern()`${anyOfList('beforeKindNumber')} ?$`
const AND = pattern()`${anyOfList('and')}|&`
const AFTER_KIND = pattern()`^[ -]?${anyOfList('afterKindNumber')}`

/** Whether a number in an ingredient's words says how much, and not what kind: "00 flour", "type 405", "5 spice". */
export function saysHowMuch(text, { kind, isAmount, start, end, word, quantity }) {
  if (kind !== 'number') return isAmount
  // "Half and half" is a cream, and 五香粉 a spice.
  const isName = word
    ? text[end] !== ' ' || (quantity < 1 && !word.includes(' ') && AND.test(text))
    : /^0\d/.test(text.slice(start))
  return !isName && !BEFORE_KIND.test(text.slice(0, start)) && !AFTER_KIND.test(text.slice(end))
}

/** The amounts in the name of a row that has no quantity of its own, as in "pasta: 800g". */
export const amountsInName = ({ quantity, name }) =>
  quantity == null ? scanAmounts(name).filter(measure => saysHowMuch(name, measure)) : []

export const hasAmountInName = row => amountsInName(row).length > 0

// A typed amount may be rounded by this much on its way back.
const TOLERANCE = 0.02

/** The shortest decimal that is within half a percent of `value`, and not the amount that the cook changed. */
function sensibleDecimal(value, former) {
  if (Number(value.toFixed(2)) === value) return value
  const fewest = Math.max(2, String(Math.round(value)).length)
  const isGood = rounded => rounded !== former && relativeError(rounded, value) <= 0.005
  return [0, 1, 2, 3].map(more => toFigures(value, fewest + more)).find(isGood) ?? value
}

/** A kitchen's fraction close to `value`, and not the amount that the cook changed; or undefined. */
function sensibleFraction(value, former) {
  const isGood = rounded => rounded !== former && relativeError(rounded, value) <= TOLERANCE
  return [1, 2, 4, 3, 8, 6].map(parts => Math.round(value * parts) / parts).find(isGood)
}

/** The amount in a single cup, spoon or count, if one is close enough to both its ends. */
function inOneMeasure(amount, former) {
  const way = ownWay({ quantity: 1, unit: amount.unit })
  const [low, high] = bothEnds(amount).map(end => {
    const size = convertQuantity(end, amount.unit, way.unit)
    const close = way.near(size).filter(one => one.parts.length === 1 && relativeError(one.size, size) <= TOLERANCE)
    return size && close.length ? pickHandiest(close, size).parts[0] : null
  })
  if (!low || low.unit !== high?.unit) return null
  if (relativeError(convertQuantity(low.quantity, low.unit, amount.unit), former) === 0) return null
  return mapAmount(amount, end => meantBy((end === amount.quantity ? low : high).quantity, low.unit), low.unit)
}

/**
 * An amount that was typed at a batch of `scale`, as the recipe's own batch would have it: 590 g at ×0.76 is 776 g.
 * Given the row's `written` amount, a metric one takes that unit, and rounding never undoes the change. If the typed
 * amount is the written one as this batch shows it, the written one comes back.
 */
export function atOwnBatch(typed, scale, written, region) {
  if (typed.quantity == null || scale === 1) return typed
  const isMetric = unit => !showsFractions(unit)
  const converts = written?.quantity != null && convertQuantity(1, typed.unit, written.unit, region) !== null
  const unit = converts && isMetric(typed.unit) && isMetric(written.unit) ? written.unit : typed.unit
  const exact = mapAmount(typed, end => tidy(convertQuantity(meantBy(end, typed.unit), typed.unit, unit) / scale), unit)
  const former = converts
    ? bothEnds(written).map(end => convertQuantity(meantBy(end, written.unit), written.unit, unit, region))
    : []
  const isAsShown = converts && showAmount(written, { scale }).text === `≈ ${formatAmount(typed)}`
  if (isAsShown || bothEnds(exact).every((end, at) => relativeError(end, former[at]) === 0)) {
    return mapAmount(typed, end => bothEnds(written)[end === typed.quantity ? 0 : 1], written.unit)
  }
  const isCounted = !isMetric(unit) && unitInfo(unit)?.id !== 'lb'
  const round = end => (isCounted && sensibleFraction(end, former[0])) || sensibleDecimal(end, former[0])
  return (isCounted && inOneMeasure(exact, former[0])) || mapAmount(exact, round)
}
