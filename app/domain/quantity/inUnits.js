import { convertQuantity, unitInfo } from './units.js'
import { mapAmount } from './mapAmount.js'
import { tidy } from './numbers.js'

const metric = (large, small) => [
  { unit: large, from: 1, steps: [0.01] },
  { unit: small, from: 100, steps: [5] },
  { unit: small, from: 10, steps: [1] },
  { unit: small, from: 0, steps: [0.1] },
]

// The marks on a kitchen's scales, cups and spoons, in the order that a cook would reach for them.
const MEASURES = {
  metric: { mass: metric('kg', 'g'), volume: metric('l', 'ml') },
  us: {
    mass: [
      { unit: 'lb', from: 1, steps: [1 / 4] },
      { unit: 'oz', from: 1 / 4, steps: [1 / 4] },
      { unit: 'oz', from: 2, steps: [0.1] },
      { unit: 'oz', from: 0.17, steps: [0.01] },
    ],
    volume: [
      { unit: 'cup', from: 1 / 4, steps: [1 / 4, 1 / 3] },
      { unit: 'fl oz', from: 4, steps: [1 / 4] },
      { unit: 'tbsp', from: 1, steps: [1 / 2] },
      { unit: 'tsp', from: 1 / 8, steps: [1 / 4] },
    ],
  },
}

// How far a rounded amount may stray. Cups are coarse: 250 ml is "1 cup" in every cookbook.
const TOLERANCE = { mass: 0.03, volume: 0.06 }

function nearestMark(value, steps) {
  const marks = steps.map(step => tidy(Math.round(value / step) * step))
  return marks.sort((a, b) => Math.abs(a - value) - Math.abs(b - value))[0]
}

/** The amount for display in 'metric' or 'us' units. It stays as written where no measure comes close enough. */
export function inUnits(amount, system) {
  const info = unitInfo(amount.unit)
  if (!MEASURES[system] || !info || amount.quantity == null || [system, 'both'].includes(info.system)) return amount
  const ends = [amount.quantity, amount.quantityMax].filter(Boolean)
  if (!ends.length || info.isRegional) return amount

  for (const { unit, from, steps } of MEASURES[system][info.kind]) {
    const converted = value => convertQuantity(value, amount.unit, unit)
    const measured = value => nearestMark(converted(value), steps)
    const fits = value =>
      measured(value) >= from && Math.abs(measured(value) / converted(value) - 1) <= TOLERANCE[info.kind]
    if (ends.every(fits)) return mapAmount(amount, measured, unit)
  }
  return amount
}
