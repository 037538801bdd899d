import { bothEnds, scaleAmount } from './amount.js'
import { formatAmount, formatFactor, formatQuantity } from './formatQuantity.js'
import {
  countsNear,
  metricNear,
  ouncesNear,
  pickHandiest,
  poundsNear,
  scoopsNear,
  SMALLEST_SPOON,
  weighedNear,
} from './kitchenMeasures.js'
import { fractionNear, relativeError } from './numbers.js'
import { wordFor } from './plurals.js'
import { convertQuantity, REFERENCE_UNITS, unitInfo } from './units.js'

const US_SCOOPS = { cup: 'cup', tbsp: 'tbsp', tsp: 'tsp' }
// Under this many ounces, a US cook too weighs in grams.
const FEWEST_OUNCES = 0.98
// Both ends of a range share a unit where neither strays further than this.
const RANGE_TOLERANCE = 0.06

// A way to measure is `{ unit, near }`: `near(size)` gives the measures close to a size in that unit.
const inScoops = names => ({ unit: 'tsp', near: size => scoopsNear(size, names) })
const IN_POUNDS = { unit: 'oz', near: poundsNear }

/** How to measure an amount in the chosen `units`; null if it is in them already, or doesn't convert. */
function convertedWay({ quantity, quantityMax, unit }, { units, region }) {
  const info = unitInfo(unit)
  if (!info || !['metric', 'us'].includes(units) || [units, 'both'].includes(info.system)) return null
  const reference = REFERENCE_UNITS[info.kind]
  if (convertQuantity(1, unit, reference, region) === null) return null
  if (units === 'metric') return { unit: reference, near: size => metricNear(size, info.kind) }
  if (info.kind === 'volume') return inScoops(US_SCOOPS)
  return convertQuantity(quantity || quantityMax, unit, 'oz') >= FEWEST_OUNCES ? IN_POUNDS : null
}

/** How to measure a share of the `written` amount, in its own kind of unit. */
export function ownWay(written, units) {
  const { unit } = written
  const info = unitInfo(unit)
  if (info?.system === 'metric') return { unit, near: size => weighedNear(size, unit) }
  if (info?.id === 'lb') return IN_POUNDS
  if (info?.id === 'cup') return inScoops({ ...US_SCOOPS, cup: unit })
  if (info?.spoons) {
    const hasCups = info.spoons.tsp === US_SCOOPS.tsp && units !== 'metric'
    return inScoops({ ...info.spoons, [info.id]: unit, ...(hasCups && { cup: 'cup' }) })
  }
  const isDecimal = bothEnds(written).some(end => end % 1 && !fractionNear(end))
  if (info?.id === 'oz' && !isDecimal)
    return { unit, near: size => [...ouncesNear(size, unit), ...countsNear(size, unit)] }
  return { unit, near: size => countsNear(size, unit, isDecimal) }
}

/** The best measure for each end, in one unit if there is one that serves both. */
function measureEnds(sizes, { near }) {
  const choices = sizes.map(near)
  const best = choices.map((measures, end) => pickHandiest(measures, sizes[end]))
  if (sizes.length === 1) return best
  const closeOn = (end, unit) =>
    [best[end], ...choices[end]].find(
      ({ parts, size }) =>
        parts.length === 1 && parts[0].unit === unit && relativeError(size, sizes[end]) <= RANGE_TOLERANCE,
    )
  const shared = best.map(({ parts }) => sizes.map((_, end) => closeOn(end, parts[0].unit)))
  return shared.find(ends => ends.every(Boolean) && ends[0].size !== ends[1].size) ?? best
}

function writeMeasures(measures, decimalMark, spell) {
  const write = part => {
    const count = part.quantityMax ?? part.quantity
    return spell(formatQuantity(part, { decimalMark }), wordFor(count, part.unit), count)
  }
  const [low, high = low] = measures.map(({ parts }) => parts)
  const texts = [low, high].map(parts => parts.map(write).join(parts[0].unit === 'lb' ? ' ' : ' + '))
  if (texts[0] === texts[1]) return texts[0]
  const sharesUnit = low.length + high.length === 2 && low[0].unit === high[0].unit
  return sharesUnit ? write({ ...low[0], quantityMax: high[0].quantity }) : texts.join(' to ')
}

const spaced = (figures, unit) => `${figures} ${unit ?? ''}`.trim()

/**
 * `showAmount`, with a way to `spell(figures, unit, count)` each part. An amount that isn't as written also has its
 * `figures`, which are its text without "≈", the `measures` of its ends, and the `count` that a noun must agree with.
 */
export function measureOut(amount, { scale = 1, units = 'asWritten', region, decimalMark } = {}, spell = spaced) {
  const asWritten = formatAmount(amount, { decimalMark })
  if (!amount.quantity && !amount.quantityMax) return { text: asWritten, written: null }
  const scaled = scaleAmount(amount, scale)
  const converted = convertedWay(scaled, { units, region })
  if (!converted && scale === 1) return { text: asWritten, written: null }

  const way = converted ?? ownWay(amount, units)
  const sizes = [...new Set(bothEnds(scaled))]
    .filter(Boolean)
    .map(end => convertQuantity(end, amount.unit, way.unit, region))
  const measures = measureEnds(sizes, way)
  const isExact = !converted && measures.every(({ size }, end) => relativeError(size, sizes[end]) === 0)
  const isTrace = way.unit === 'tsp' && sizes.at(-1) < SMALLEST_SPOON * 0.75
  const bound = isTrace ? 'under ' : amount.quantity !== 0 ? '' : spell === spaced ? 'up to ' : '0–'
  const figures = bound + writeMeasures(measures, decimalMark, spell)
  return {
    text: isExact || isTrace ? figures : `≈ ${figures}`,
    written: isExact ? null : scale === 1 ? asWritten : `${asWritten} ${formatFactor(scale, decimalMark)}`,
    figures,
    measures,
    count: measures.at(-1).size,
  }
}

/**
 * An amount as a cook measures it at a batch of `scale`, in the `units` chosen in Settings: `{ text, written }`.
 * A converted or rounded `text` starts with "≈", and then `written` has what it stands for ("400 ml", "1 cup ×⅓"), to
 * be shown beside it so that two amounts never look alike. Otherwise `written` is null.
 */
export function showAmount(amount, options) {
  const { text, written } = measureOut(amount, options)
  return { text, written }
}

/** Whether an amount is a share in cups or spoons, which reads as a measure and never as a decimal. */
export function isScoopShare({ divided, unit }) {
  const info = divided && unitInfo(unit)
  return Boolean(info?.spoons) || info?.id === 'cup'
}

/** As `showAmount`, for any amount or share. A rounded share of cups or spoons stands for its division: "1/7 of 1 tsp". */
export function showShare(share, options = {}) {
  if (!isScoopShare(share)) return showAmount(share, options)
  const { amount, by } = share.divided
  const shown = showAmount(amount, { ...options, scale: 1 / by })
  const isPart = shown.written && by > 1 && Number.isInteger(by)
  return isPart
    ? { ...shown, written: `1/${by} of ${formatAmount(amount, { decimalMark: options.decimalMark })}` }
    : shown
}
