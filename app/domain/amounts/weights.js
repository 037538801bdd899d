import { amountOf, mapAmount, meantBy, midpoint } from './amount.js'
import { byWeight, judgeRow } from './rowAmounts.js'
import { isFlour, isWater } from './staples.js'
import { convertQuantity, findUnit, REFERENCE_UNITS, unitInfo } from './units.js'

const FLOUR_DENSITY = 0.55
const SLIGHT = 0.04

// About what one of each sort of unsized unit weighs, in grams.
const ROUGH_SIZES = { cupfuls: 200, pounds: 500, spoonfuls: 10 }
export const roughSize = unit => unitInfo(unit)?.size ?? ROUGH_SIZES[findUnit(unit)?.list]
export const isVolume = unit => unitInfo(unit)?.kind === 'volume' || findUnit(unit)?.list === 'cupfuls'

/** Good enough to tell a main ingredient from a minor one, and never shown. One piece counts as `perPiece`. */
export const roughGrams = (row, perPiece = 1) =>
  midpoint(row) * (roughSize(row.unit) ?? perPiece) * (isVolume(row.unit) && isFlour(row) ? FLOUR_DENSITY : 1)

/** Whether a row can do without a weight beside so many `grams`: a pinch or a spoon of yeast can, but not an egg. */
export const isSlight = (row, grams) =>
  findUnit(row.unit)?.list === 'pinches' || roughGrams(row, Infinity) <= grams * SLIGHT

/** An amount of this ingredient in another unit, or null. A millilitre of water counts as a gram. */
export function sizeIn(unit, row, value, region) {
  const quantity = meantBy(value, row.unit)
  const converted = convertQuantity(quantity, row.unit, unit, region)
  if (converted !== null) return converted
  const [from, to] = [row.unit, unit].map(text => REFERENCE_UNITS[unitInfo(text)?.kind])
  if (!from || !to || !isWater(row)) return null
  return convertQuantity(convertQuantity(quantity, row.unit, from, region), to, unit, region)
}

/** `byWeight`, where water's words may give a volume instead: "1 cup (250 ml)", "1 cup plus 2 tbsp". */
export function asWeighed(row) {
  if (byWeight(row) !== row || !row.quantity || !isWater(row) || unitInfo(row.unit)?.system === 'metric')
    return byWeight(row)
  const volumes = judgeRow(row).filter(({ kind }) => kind === 'volume')
  const metric = volumes.find(({ role, unit }) => role === 'again' && unitInfo(unit).system === 'metric')
  if (metric) return { ...row, ...amountOf(metric) }
  const rest = volumes.find(({ role }) => role === 'rest')
  return rest ? mapAmount(row, end => end + convertQuantity(rest.quantity, rest.unit, row.unit)) : row
}

/** What a row weighs, by its amount or a weight in brackets; or null. `pick` chooses within a range. */
export function gramsOf(written, region, pick = midpoint) {
  const row = asWeighed(written)
  return row.quantity == null ? null : sizeIn('g', row, pick(row), region)
}

export const sumOf = (items, sizeOf) => items.reduce((sum, item) => sum + sizeOf(item), 0)
