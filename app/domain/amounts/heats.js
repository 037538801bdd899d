import { anyOfList, pattern } from '../words/index.js'
import { nameMeasures } from './nameMeasures.js'
import { toStep } from './numbers.js'
import { isConversion } from './restated.js'
import { inWrittenUnit, scanAmounts } from './scanAmounts.js'

const SCALES = { metric: { unitId: '°C', unitSize: 1, dial: 10 }, us: { unitId: '°F', unitSize: 1, dial: 25 } }
// In °C. No dial is marked below this.
const COOLEST_OVEN = 90
const READING = pattern()`${anyOfList('until', 'insides', 'thermometers')}`

const isOven = ({ topic, value, before }) => value >= COOLEST_OVEN && topic === 'bake' && !READING.test(before)

/**
 * Each heat that a text doesn't give in these `units`, as the `text` to put at its `end`: "≈ 220 °C" for "425°F". An oven's
 * is a mark on its dial, and any other is to the degree.
 */
export function convertHeats(text, units) {
  const scale = SCALES[units]
  const heatsOf = ({ forms }) => forms.filter(({ kind }) => kind === 'temperature')
  const all = scale ? scanAmounts(text).flatMap(heatsOf) : []
  if (all.every(({ unitId }) => unitId === scale.unitId)) return []
  const measures = nameMeasures(text).filter(({ kind }) => kind === 'temperature')
  return measures.flatMap((measure, at) => {
    const heats = heatsOf(measure)
    const near = measures.slice(Math.max(0, at - 2), at + 3).flatMap(heatsOf)
    if (heats.some(heat => heat.unitId === scale.unitId || near.some(other => isConversion(heat, other)))) return []
    const round = value =>
      String(toStep(inWrittenUnit(scale, value), isOven(measure) ? scale.dial : 1)).replace('-', '−')
    const write = ({ value, valueMax, isFan }) =>
      `${[...new Set([value, valueMax].map(round))].join('–')}\u00a0${scale.unitId}${isFan ? ' fan' : ''}`
    return { end: measure.end, text: `≈\u00a0${heats.map(write).join(', ')}` }
  })
}
