import { bothEnds, isMultiple, mapAmount, meantBy, scaleAmount } from './amount.js'
import { baseTotal } from './base.js'
import { fractionNear, plainFactor, relativeError, toFigures, toStep } from './numbers.js'
import { countParts } from './parts.js'
import { convertQuantity, PERCENT, REFERENCE_UNITS, showsFractions, unitInfo } from './units.js'
import { asWeighed, sizeIn } from './weights.js'

// Enough figures to show any change that a cook could make, and few enough to drop the noise of division.
const settle = value => toFigures(value, 9)

/** The ingredient with its amount as a percentage of a `baseTotal`, in the unit '%'; null where it doesn't convert. */
export function percentOfBase(row, total, region) {
  if (!total || row.quantity == null || sizeIn(total.unit, row, 1, region) === null) return null
  return mapAmount(row, value => settle((100 * sizeIn(total.unit, row, value, region)) / total.quantity), PERCENT)
}

/** A share that remembers how it was `divided`, so that it can be shown as a kitchen measure. */
const divide = (row, by) => ({
  ...mapAmount(row, value => settle(meantBy(value, row.unit) / by)),
  divided: { amount: row, by },
})

// A share of a metric amount remembers how many grams or millilitres were `weighed`, since those get rounded.
function withWeighed(share, { quantity, unit }) {
  const info = unitInfo(unit)
  return info?.system === 'metric' ? { ...share, weighed: quantity * info.size } : share
}

const sharing = change => row => (row.quantity == null ? row : withWeighed(change(row), row))

const mapAmounts = (content, shareOf) => ({ ...content, ingredients: content.ingredients.map(shareOf) })

/** The content with its amounts for one serving, or null if it has no servings. */
export const perServing = content =>
  content.servings
    ? mapAmounts(
        content,
        sharing(row => divide(row, content.servings)),
      )
    : null

const PER_METRIC = { g: 'kg', ml: 'litre' }
const PER_US = { g: 'lb', ml: 'cup' }

/** A share that is given per so much of the base, given `per` another amount of it. Any other comes back as it is. */
export function sharePer(share, per) {
  const size = share?.per && per && share.per !== per && convertQuantity(1, share.per, per)
  if (!size) return share
  const { amount, by } = share.divided
  return { ...divide(share, size), divided: { amount, by: by * size }, per }
}

/**
 * The content's `base`, and `shareOf(row)`, which gives an amount as a percentage of it; null if it has no such base.
 * What doesn't convert (eggs against grams of flour) is given `per` kg, litre, cup or unit of the base instead, so that it
 * still follows the batch. A weight in brackets is the row's weight, and a part's rows count as far as they are used.
 */
export function sharesOfBase(content, baseIds, region) {
  const base = baseTotal(content, baseIds, region)
  if (!base) return null
  const { usedOf } = countParts(content, region)
  const asUsed = row => scaleAmount(base.unit === 'g' ? asWeighed(row) : row, usedOf(row))
  const lead = asUsed(content.ingredients.find(row => row.quantity && baseIds.includes(row.id)))
  const per = (unitInfo(lead.unit)?.system === 'us' ? PER_US : PER_METRIC)[base.unit] ?? (base.unit || 'piece')
  const count = convertQuantity(base.quantity, base.unit, per) ?? base.quantity
  const shareOf = row => {
    const percent = percentOfBase(row, base, region)
    if (!percent) return { ...divide(row, count), per }
    return { ...percent, isBase: baseIds.includes(row.id), isByVolume: base.isByVolume }
  }
  return { base, shareOf: row => sharing(shareOf)(asUsed(row)) }
}

/** The content with its amounts as `sharesOfBase` gives them, and its `base`; null if it has none. */
export function againstBase(content, baseIds, region) {
  const shares = sharesOfBase(content, baseIds, region)
  return shares && { ...mapAmounts(content, shares.shareOf), base: shares.base }
}

/** A share as it is read: a kitchen fraction if it is one, else three figures or tenths. */
function roundShare(share) {
  const keepsFractions = showsFractions(share.unit)
  const round = value =>
    (keepsFractions && fractionNear(value)?.value) || (value >= 10 ? toStep(value, 0.1) : toFigures(value, 3))
  return mapAmount(share, round)
}

const inUnit = (share, unit, region) => mapAmount(share, end => convertQuantity(end, share.unit, unit, region), unit)

// A share of 0.125 kg reads better as 125 g, and one of 0.0833 cup as 4 tsp.
function readableUnit({ quantity, unit }) {
  const info = unitInfo(unit)
  if (info?.system === 'metric') return quantity < 1 && info.size > 1 ? REFERENCE_UNITS[info.kind] : unit
  if (info?.id === 'lb') return quantity < 1 ? 'oz' : unit
  if (info?.id === 'tbsp') return quantity < 1 / 2 ? info.spoons.tsp : unit
  if (info?.id !== 'cup' || quantity >= 1 / 4) return unit
  return settle(quantity * 16) % 1 === 0 || quantity >= 1 / 8 ? 'tbsp' : 'tsp'
}

// Shares closer than this differ only by how someone rounded an amount.
const SAME_SHARE = 0.001
/** Whether two shares in one unit, of sizes `from` and `to`, differ only by rounding: a third of 400 g is written 133 g. */
export function isSameShare(from, to, [fromWeighed, toWeighed]) {
  if (relativeError(from, to) <= SAME_SHARE) return true
  const factor = toWeighed / to / (fromWeighed / from)
  return isMultiple(plainFactor(factor), fromWeighed, toWeighed)
}

/**
 * One ingredient's shares on two sides, rounded for reading and in one unit where they convert. Equal shares come out
 * as the very same amount. Either side may be missing.
 */
export function matchShares(leftShare, right, region) {
  const left = sharePer(leftShare, right?.per)
  const readable = share => (share?.quantity == null ? share : roundShare(inUnit(share, readableUnit(share))))
  const to = readable(right)
  const converts = to?.quantity != null && left && convertQuantity(left.quantity, left.unit, to.unit, region) !== null
  if (!converts) return [readable(left), to]
  const from = inUnit(left, to.unit, region)
  const exact = bothEnds(inUnit(right, to.unit))
  const isSame = bothEnds(from).every((end, at) => isSameShare(end, exact[at], [left.weighed, right.weighed]))
  const { quantity, quantityMax, divided } = isSame ? to : roundShare(from)
  return [{ ...left, quantity, quantityMax, divided, unit: to.unit }, to]
}

/**
 * Baker's percentages, as `{ percents, isByVolume }`, or null where the base has no total. `percents` maps the id of
 * each ingredient that has one to a rounded amount in the unit '%'. They are the same at every batch.
 */
export function bakersPercentages(content, baseIds, region) {
  const shares = againstBase(content, baseIds, region)
  if (!shares) return null
  const rows = shares.ingredients.filter(row => row.quantity != null && !row.per)
  return { percents: new Map(rows.map(row => [row.id, roundShare(row)])), isByVolume: shares.base.isByVolume }
}
