import { fractionNear, relativeError, toFigures, toStep } from './numbers.js'
import { convertQuantity, REFERENCE_UNITS, unitInfo } from './units.js'

// A measure is what a cook reaches for: one or two `{ quantity, unit }` parts, with the `size` that they add up to, in
// the unit that was asked for. Each function here gives the measures near a size; `pickHandiest` picks among them.

// Two scoops are worth the trouble only where one would be this much further off.
const SECOND_SCOOP = 0.02
// Few kitchens have a spoon for sixteenths.
const SIXTEENTH_MORE = 0.13

export const SMALLEST_SPOON = 1 / 16
const TEASPOONS = { cup: 48, tbsp: 3, tsp: 1 }

const single = (quantity, unit, size = quantity) => ({ parts: [{ quantity, unit }], size, trouble: 0 })

const costOf = (measure, size) => relativeError(measure.size, size) + measure.trouble

/** The measure that is closest to `size` for the least trouble. Of equals, the first. */
export const pickHandiest = (measures, size) =>
  measures.reduce((best, measure) => (costOf(measure, size) < costOf(best, size) ? measure : best))

/** Cups and spoons for a size in teaspoons. `names` has the words for `tsp`, `tbsp` and, where cups are used, `cup`. */
export function scoopsNear(size, names) {
  const scoop = (quantity, id) => single(quantity, names[id], quantity * TEASPOONS[id])
  const both = (first, second, trouble = SECOND_SCOOP) => ({
    parts: [...first.parts, ...second.parts],
    size: first.size + second.size,
    trouble,
  })
  const [cups, tablespoons] = [size / TEASPOONS.cup, size / TEASPOONS.tbsp]
  const cupsBy = round => [4, 3].map(n => round(cups * n) / n).flatMap(count => (count ? scoop(count, 'cup') : []))
  const topUps = [...[1, 2, 3].map(n => scoop(n, 'tbsp')), ...[1, 2, 4, 5].map(n => scoop(n, 'tsp'))]
  const usesCups = names.cup && cups > 0.2
  const usesTablespoons = tablespoons > 0.8 && (!usesCups || tablespoons < 8)
  const wholeTablespoons = Math.floor(tablespoons)
  const rest = toStep(size - wholeTablespoons * TEASPOONS.tbsp, tablespoons < 2 ? 1 / 4 : tablespoons < 4 ? 1 / 2 : 1)
  const eighths = Math.floor(size * 8) / 8
  return [
    usesCups && cupsBy(Math.round),
    usesTablespoons && scoop(toStep(tablespoons, 1 / 2), 'tbsp'),
    size < 6 && scoop(toStep(size, size < 3 ? 1 / 8 : 1 / 4) || SMALLEST_SPOON, 'tsp'),
    size < 1 / 8 && scoop(SMALLEST_SPOON, 'tsp'),
    usesCups && cupsBy(Math.floor).flatMap(cup => topUps.map(spoons => both(cup, spoons))),
    usesTablespoons && wholeTablespoons && rest && both(scoop(wholeTablespoons, 'tbsp'), scoop(rest, 'tsp')),
    eighths && size < 1 && both(scoop(eighths, 'tsp'), scoop(SMALLEST_SPOON, 'tsp'), SIXTEENTH_MORE),
  ]
    .flat()
    .filter(Boolean)
}

/** Quarters of an ounce, or a decimal where those are too coarse. */
export const ouncesNear = (size, unit) => [
  single(toStep(size, 1 / 4), unit),
  { ...single(toFigures(size, 2), unit), trouble: 0.03 },
]

/** Pounds and ounces for a size in ounces. */
export function poundsNear(size) {
  if (size < 8) return ouncesNear(size, 'oz')
  const ounces = toStep(size, size < 32 ? 1 / 2 : 1)
  const parts = [
    { quantity: Math.floor(ounces / 16), unit: 'lb' },
    { quantity: ounces % 16, unit: 'oz' },
  ]
  return [{ parts: parts.filter(part => part.quantity), size: ounces, trouble: 0 }]
}

/** A round metric amount for a size in grams or millilitres that came from another system. */
export function metricNear(size, kind) {
  const rounded = size < 10 ? toFigures(size, 2) : toStep(size, size < 100 ? 1 : size < 1000 ? 5 : 10)
  if (rounded < 1000) return [single(rounded, REFERENCE_UNITS[kind])]
  return [single(rounded / 1000, kind === 'mass' ? 'kg' : 'l', rounded)]
}

/** What a scale can weigh, for a size in a metric `unit`: nobody weighs 116.7 g or 5.32 g, or thinks of 0.333 kg. */
export function weighedNear(size, unit) {
  const { kind, size: unitSize } = unitInfo(unit)
  const small = unitSize > 1 ? REFERENCE_UNITS[kind] : unit
  const exact = convertQuantity(size, unit, small)
  const rounded = exact < 1 ? toFigures(exact, 2) : toStep(exact, exact < 10 ? 0.1 : exact < 25 ? 0.5 : 1)
  const inUnit = convertQuantity(rounded, small, unit)
  return [size < 1 ? single(rounded, small, inUnit) : single(inUnit, unit)]
}

/** A share of something that has no smaller measure, such as eggs or cans. `isDecimal` keeps a cook's own decimals. */
export function countsNear(size, unit, isDecimal) {
  if (fractionNear(size)) return [single(fractionNear(size).value, unit)]
  if (isDecimal || size < 0.1)
    return [single(size >= 100 ? Math.round(size) : toFigures(size, isDecimal ? (size < 1 ? 2 : 3) : 1), unit)]
  const steps = size < 1 ? [1 / 4, 1 / 3, 1 / 6, 1 / 8] : size < 10 ? [1 / 4, 1 / 3] : [1]
  return steps.map(step => single(toStep(size, step), unit))
}
