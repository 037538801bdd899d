import { cached } from '../helpers.js'
import { anyOfList, pattern } from '../words/index.js'
import { midpoint } from './amount.js'
import { countParts } from './parts.js'
import { amountsInName, hasAmountInName } from './scaling.js'
import { isFlour, isMeat, isSeasoning, isStock, isWater, useOfFlour } from './staples.js'
import { convertQuantity, findUnit, REFERENCE_UNITS, unitInfo } from './units.js'
import { asWeighed, gramsOf, isVolume, roughGrams, roughSize, sizeIn } from './weights.js'

// A spoon of flour doesn't make a stew a bake, nor a knob of butter a pot of rice a dish of butter.
const LEAST_SHARE = 1 / 5

/** The row with the first weight or volume in its name as its amount, if it has none: "about 1 kg potatoes". */
export function withAmountFromName(row) {
  const { quantity, unit } = amountsInName(row).find(({ unit, isUnsure }) => roughSize(unit) && !isUnsure) ?? {}
  return unit ? { ...row, quantity, unit } : row
}

function largestOf(rows) {
  const sizes = rows.map(row => roughGrams(row))
  return rows[sizes.indexOf(Math.max(...sizes))]
}

function floursOf(ingredients) {
  const flours = ingredients.filter(row => (row.quantity || hasAmountInName(row)) && isFlour(row))
  const largest = largestOf(flours)
  const dough = flours.filter(row => useOfFlour(row) === 'dough' || (row === largest && useOfFlour(row) === 'unclear'))
  return dough.length ? dough : flours.filter(row => useOfFlour(row) === 'beside')
}

const ONLY_A_SIZE = pattern()`^${anyOfList('size', 'quality')}?$`
const isCounted = ({ unit }) => ONLY_A_SIZE.test(unit) || findUnit(unit)?.list === 'pieces'

/**
 * The counted ingredient that may be the main one, as `{ row, grams }`. Its weight is unknown, so `grams` is what a
 * measured one needs to outweigh it: much against meat or fish, and little against a food that is listed first.
 */
function countedMainOf(measured) {
  const meat = measured.find(row => isCounted(row) && isMeat(row))
  if (meat) return { row: meat, grams: 750 }
  const [first] = measured
  return isCounted(first) && !isSeasoning(first) ? { row: first, grams: 100 } : { grams: 0 }
}

function findBase(written) {
  if (!written.some(row => row.quantity)) return []
  const ingredients = written.map(asWeighed).map(withAmountFromName)
  const measured = ingredients.filter(row => row.quantity)
  const flours = floursOf(ingredients)
  const flourGrams = flours.reduce((sum, row) => sum + roughGrams(row), 0)
  const counted = countedMainOf(measured)
  if (flourGrams >= Math.max(roughGrams(largestOf(measured)), counted.grams) * LEAST_SHARE) return flours

  const foods = measured.filter(row => !isWater(row) && !isStock(row) && roughSize(row.unit))
  const largest = largestOf(foods.length ? foods : measured)
  const heaviest = largestOf(foods.filter(row => unitInfo(row.unit)?.kind === 'mass'))
  const main = heaviest && roughGrams(heaviest) >= roughGrams(largest) * LEAST_SHARE ? heaviest : largest
  return [counted.grams > roughGrams(main) ? counted.row : main]
}

const knownBase = cached(findBase)

const idsOf = rows => rows.map(row => row.id)

/** The ingredients that the others are measured against, until the cook chooses: the dough's flours, or else the main one. */
export const defaultBaseIds = ({ ingredients }) => idsOf(knownBase(ingredients))

/**
 * The base, given the cook's `choices`: a map from an ingredient's id to whether it counts. A base of flour takes in
 * every flour of the dough that the cook hasn't declined, such as one added later.
 */
export function baseIdsFor(choices, content, usual = defaultBaseIds(content)) {
  const undeclined = ids => ids.filter(id => choices.get(id) !== false)
  const chosen = content.ingredients.filter(row => choices.get(row.id))
  if (!chosen.length) return undeclined(usual)
  const flours = idsOf(floursOf(content.ingredients))
  const isUsual = usual.every(id => flours.includes(id) && choices.get(id) !== false)
  return [...new Set([...idsOf(chosen), ...(chosen.some(isFlour) || isUsual ? undeclined(flours) : [])])]
}

/**
 * The base ingredients added up, as `{ quantity, unit, isByVolume }`. Null if there is nothing to add, or if one of them
 * can't be added: its unit doesn't convert, or its amount is in its name. Of a part, only what is used counts.
 */
export function baseTotal(content, baseIds, region) {
  const named = content.ingredients.filter(row => baseIds.includes(row.id))
  const written = named.filter(row => row.quantity)
  const rows = written.every(row => gramsOf(row, region) !== null) ? written.map(asWeighed) : written
  if (!rows.length || named.some(hasAmountInName)) return null
  const lead = rows.length > 1 ? (rows.find(row => !isWater(row)) ?? rows[0]) : rows[0]
  const kind = unitInfo(lead.unit)?.kind
  const unit = kind && convertQuantity(1, lead.unit, REFERENCE_UNITS[kind], region) ? REFERENCE_UNITS[kind] : lead.unit
  const sizes = rows.map(row => sizeIn(unit, row, midpoint(row), region))
  if (sizes.includes(null)) return null
  const { usedOf } = countParts(content, region)
  const quantity = sizes.reduce((sum, size, at) => sum + size * usedOf(rows[at]), 0)
  return quantity ? { quantity, unit, isByVolume: isVolume(unit) } : null
}
