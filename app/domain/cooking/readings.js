import { convert } from 'convert'

import { findUnit, formatQuantity, unitKey } from '../amounts/index.js'
import { idFrom } from '../files/index.js'
import { ascending, cached } from '../helpers.js'
import { byCookedAt, readMarks, setMarks } from '../history/index.js'
import { fold, isolate, oneLine } from '../words/index.js'
import { changeLiveSession } from './sessions.js'
import { formatWait } from './timers.js'

/**
 * A named number of one cook: the room at 21 °C, a rise of 5 h 10, or a score of the cook's own, such as crumb 4 of 5.
 *
 * @typedef Reading
 * @property id It comes from the name, so "Room" and "room" are one reading, in every cook and on every device.
 * @property quantity In its `unit`. A time is in minutes, and a score has what it is `outOf` instead.
 */

const NONE = []
export const HEATS = ['°C', '°F']
export const TIME = 'minutes'

export const readingId = name => idFrom(`reading ${fold(oneLine(name))}`)

const readReadings = cached(session =>
  [...readMarks(session, 'reading')]
    .map(([id, reading]) => ({ ...reading, id }))
    .sort((a, b) => ascending(fold(a.name), fold(b.name))),
)

/** A cook's readings, by name. */
export const listReadings = session => (session.markVersions ? readReadings(session) : NONE)

export const findReading = (session, id) => listReadings(session).find(reading => reading.id === id)

/** Of each name that these cooks have, the latest reading. The names last used come first. */
export function latestReadings(sessions) {
  const latest = new Map()
  const having = sessions.filter(session => listReadings(session).length > 0)
  for (const session of having.sort((a, b) => byCookedAt(b, a))) {
    for (const reading of listReadings(session)) if (!latest.has(reading.id)) latest.set(reading.id, reading)
  }
  return [...latest.values()]
}

/** Sets readings, given as `{ name, value }` with the versions that were `seen`. A null value deletes one. */
export function saveReadings(document, sessionId, readings, stamp) {
  const edits = readings.map(({ name, id = readingId(name), value, seen }) => ({
    ...{ kind: 'reading', on: id, seen },
    value: value && { name: oneLine(name), ...value },
  }))
  return changeLiveSession(document, sessionId, session => setMarks(session, edits, stamp))
}

function converted({ quantity, unit, outOf }, lead) {
  if (outOf || lead.outOf) return (quantity * lead.outOf) / outOf
  if (HEATS.includes(unit) && HEATS.includes(lead.unit)) return convert(quantity, unit[1]).to(lead.unit[1])
  const [from, to] = [unit, lead.unit].map(written => findUnit(written))
  return from && from.kind === to?.kind && from.isRegional === to.isRegional ? (quantity * from.size) / to.size : NaN
}

/**
 * A reading in the unit of the `lead`, or as it is if the two don't convert. It gains no figures that weren't
 * measured, so 70 °F is 21 °C.
 */
export function inUnitOf(lead, reading) {
  const { unit, outOf } = lead
  if (unitKey(reading.unit) === unitKey(unit) && reading.outOf === outOf) return { ...reading, unit }
  const exact = converted(reading, lead)
  if (Number.isNaN(exact)) return reading
  const rounded = HEATS.includes(unit)
    ? exact.toFixed(Number.isInteger(reading.quantity) ? 0 : 1)
    : exact.toPrecision(3)
  return { ...reading, unit, outOf, quantity: Number(rounded) + 0 }
}

/** "21 °C", "5 h 10 min" or "4 of 5". */
export function spellReading({ quantity, unit, outOf }, { decimalMark } = {}) {
  if (unit === TIME) return formatWait(Math.round(quantity * 60)) || '0 min'
  // Thermometers and scales show decimals.
  const number = formatQuantity({ quantity, unit: 'g' }, { decimalMark })
  return outOf ? `${number} of ${outOf}` : `${number}${unit === '%' ? '' : ' '}${isolate(unit)}`.trim()
}

/** "room 21 °C" for each of a cook's readings. */
export const sayReadings = (session, options) =>
  listReadings(session).map(reading => `${isolate(reading.name)} ${spellReading(reading, options)}`)
