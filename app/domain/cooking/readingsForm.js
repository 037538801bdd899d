import { measureAt } from '../amounts/index.js'
import { seenVersions } from '../history/index.js'
import { fits, LIMITS } from '../recipe/index.js'
import { anyOfList, oneLine, pattern } from '../words/index.js'
import { findReading, HEATS, latestReadings, readingId, spellReading, TIME } from './readings.js'

const SCORE = pattern()`^(\d{1,3}(?:[.,]\d\d?| ?½)?) ?(?:(?:/|${anyOfList('outOf')}) ?([1-9]\d{0,2})(?: ${anyOfList('stars')})?|${anyOfList('stars')}|★)$`
const ALL_STARS = 5
const SIGNED = pattern()`^(?:[~≈]|${anyOfList('about')})? ?(?:\+|([-−]))? ?(.*)$`

/** "5:10 h" is hours and minutes, and "45m" minutes: nothing in a kitchen is measured in metres. "pH 4.2" has its unit first. */
const inUsualForm = text =>
  text
    .replace(/^(\d\d?):([0-5]\d) ?h$/, '$1 h $2')
    .replace(/^(\d+) ?m$/, '$1 min')
    .replace(/^(pH|[x×]) ?([\d.,]+)$/i, '$2 $1')

function readScore(quantity, outOf) {
  return quantity >= 0 && quantity <= outOf
    ? { value: { quantity, unit: '', outOf } }
    : { problem: `A score out of ${outOf} runs from 0 to ${outOf}.` }
}

/**
 * What was typed for a reading, as `{ value }` or `{ problem }`. A bare number is in the unit of the `last` reading of
 * that name, so that "22" is enough once the room has been "21 °C".
 */
function readReading(typed, last) {
  const [, sign, unsigned] = SIGNED.exec(oneLine(typed))
  const text = inUsualForm(unsigned)
  const score = SCORE.exec(text)
  const measure = fits(text, LIMITS.unit) && measureAt(score?.[1] ?? text, 0)
  const rest = measure && !score ? text.slice(measure.end).trim().replace(/\.$/, '') : ''
  if (measure?.isUnsure) return { problem: 'Write it without a thousands separator.' }
  if (!measure || measure.quantityMax || /\d/.test(rest) || (rest && measure.kind !== 'number'))
    return { problem: 'Give one number, such as 21 °C, 840 g, 5 h 10 or 4 of 5.' }

  const { kind, unitId } = measure
  const quantity = (sign ? -measure.quantity : measure.quantity) + 0
  const isBare = kind === 'number' && !rest
  if (score || (isBare && last?.outOf)) return readScore(quantity, score ? Number(score[2] ?? ALL_STARS) : last.outOf)
  if (kind === 'time')
    return sign ? { problem: 'A time can’t be below 0.' } : { value: { quantity: measure.value, unit: TIME } }
  if (isBare && last?.unit === TIME) return { problem: 'Say hours or minutes, as in 5 h 10 or 40 min.' }
  if (kind === 'degrees' && !HEATS.includes(last?.unit)) return { problem: 'Add C or F.' }
  if (isBare || kind === 'degrees') return { value: { quantity, unit: last?.unit ?? '' } }
  // "21 C" is cups in a list of ingredients, but nobody takes a reading in cups.
  const heat = HEATS.find(id => id === unitId || id[1] === (rest || measure.unit).toUpperCase())
  return { value: { quantity, unit: heat ?? (rest || measure.unit) } }
}

/** "room 21 °C", typed all in the first field. "Loaf 2" could be a name, so the number needs its unit. */
function inTwoParts(row) {
  if (oneLine(row.text) || !fits(row.name, 2 * LIMITS.unit)) return row
  const words = oneLine(row.name).split(/ [-–=] |:? /)
  for (let at = 1; at < words.length; at++) {
    const text = words.slice(at).join(' ')
    const { value } = readReading(text)
    if (value?.unit || value?.outOf) return { name: words.slice(0, at).join(' '), text }
  }
  return row
}

/** What the form opens with: a field for each name that this recipe's cooks have used, filled in where this cook has it. */
export const readingFields = (document, session, options) =>
  latestReadings(document.sessions).map(latest => {
    const { id } = latest
    const own = findReading(session, id)
    const last = own ?? latest
    const text = own ? spellReading(own, options) : ''
    return { id, name: last.name, text, last, isTaken: Boolean(own), seen: seenVersions(session, 'reading', id) }
  })

/**
 * What was `typed`, as `{ name, text }` under a field's id or any new key, gives the `readings` to save. An emptied
 * field deletes its reading. `problems` maps keys to `{ part, message }`.
 */
export function readReadingFields(fields, typed) {
  const [readings, problems] = [new Map(), new Map()]
  for (const [key, row] of Object.entries(typed)) {
    const own = fields.find(({ id }) => id === key)
    const { name, text } = own ? row : inTwoParts(row)
    const id = own?.id ?? readingId(name)
    const field = own ?? fields.find(other => other.id === id)
    if (own ? text === own.text : !oneLine(name + text)) continue
    const { value = null, problem } = own && !oneLine(text) ? {} : readReading(text, field?.last)
    const refuse = (part, message) => problems.set(key, { part, message })
    if (!oneLine(name)) refuse('name', 'Say what you measured.')
    else if (!own && !fits(oneLine(name), LIMITS.unit))
      refuse('name', `A name can have up to ${LIMITS.unit} characters.`)
    else if (problem) refuse('text', problem)
    else if (!own && (readings.has(id) || oneLine((typed[id] ?? field)?.text ?? '')))
      refuse('name', 'There is a reading of that name already.')
    else if (value || !readings.has(id)) readings.set(id, { id, name, value, seen: field?.seen })
  }
  return { readings: [...readings.values()], problems }
}
