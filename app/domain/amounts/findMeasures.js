import { isArticle, nextNumber, numberAt } from './readNumber.js'
import { matchAt, unitAfter, unitBefore } from './readUnit.js'

const RANGE_MARK = / ?[-‐‑–—~～〜] ?| (?:to|or|bis|oder) |-to-| ?(?:[到至]|から) ?/iy
const BETWEEN_MARK = / (?:and|und) /iy
const BY = / ?[x×*] ?| by /iy
const AND_A_HALF = / and a half|[个個]?半/iy
const AND = /(?: and| und)? ?/iy
const GLUED_MINUTES = /(?:(?<=h) )?([0-5]\d)m?(?![\da-z]| ?[-–°℃])/iy
const MINUS = /(?<=[a-z] |[(至到])(?:[-−]|minus )$|零下 ?$/i
const IN_OTHER_WORDS = / ?[(（/|] ?(?:~|about |ca\. |约)?| or /iy
const FAN = / (?:fan|convection|umluft)/iy

// Enough to hide a float's noise, so that 0.1 hours is 6 minutes.
const rounded = value => Number(value.toPrecision(12))

const valueIn = (unit, quantity) => rounded(unit.id === '°F' ? ((quantity - 32) * 5) / 9 : quantity * unit.size)

/** A comparable `value` as a quantity of the unit that `measure` is written in. */
export const inWrittenUnit = (measure, value) =>
  rounded(measure.unitId === '°F' ? (value * 9) / 5 + 32 : value / measure.unitSize)

/** A weight or volume as `{ quantity, quantityMax, unit }`, in the unit that it is written in. */
export function asAmount(measure) {
  const [quantity, upper] = [measure.value, measure.valueMax].map(value => inWrittenUnit(measure, value))
  return { quantity, ...(upper !== quantity && { quantityMax: upper }), unit: measure.unit }
}

// Words for numbers have other uses: "a second bowl", "one time", "十分" for "very".
function takesUnit({ word, mayBeDecimal }, { kind, id, written }) {
  if (mayBeDecimal) return ['g', 'ml', 'mg', 'W'].includes(id)
  if (!word) return true
  if (word >= '\u4e00') return kind === 'time' ? !['分', '日'].includes(written) : ['勺', '斤'].includes(id)
  if (written.length < 3) return false
  return !isArticle(word) || (kind === 'time' && id !== 'seconds')
}

/** What `read` finds after the `mark` that stands at this place. */
function after(mark, text, at, read) {
  const match = matchAt(mark, text, at)
  const number = match && numberAt(text, at + match[0].length)
  return number && read(text, number)
}

function addHalf(text, amount) {
  const half = matchAt(AND_A_HALF, text, amount.end)
  return half ? { ...amount, quantity: amount.quantity + 0.5, end: amount.end + half[0].length } : amount
}

/** A number with its unit, if it has one. */
function readPlain(text, written) {
  const number = addHalf(text, written)
  const unit = unitAfter(text, number.end, number.quantity)
  if (!unit || !takesUnit(number, unit)) return number
  const amount = { ...number, unit, end: unit.end }
  const sign = unit.kind === 'temperature' && MINUS.exec(text.slice(Math.max(0, number.start - 9), number.start))
  if (sign) return { ...amount, quantity: -amount.quantity, start: number.start - sign[0].length }
  return unit.kind === 'time' ? addHalf(text, amount) : amount
}

const NEXT_SMALLER = { days: 'hours', hours: 'minutes', minutes: 'seconds', lb: 'oz' }

/** The same, taking in a smaller unit that follows: "1 hour 30 minutes", "1h30". */
function readAmount(text, number) {
  const amount = readPlain(text, number)
  const { unit, quantity, end } = amount
  if (!NEXT_SMALLER[unit?.id]) return amount
  const rest = after(AND, text, end, readPlain)
  const more = rest?.unit?.id === NEXT_SMALLER[unit.id] && (rest.quantity * rest.unit.size) / unit.size
  if (more && more < 1) return { ...amount, quantity: quantity + more, end: rest.end, isCompound: true }
  const glued = unit.id === 'hours' && matchAt(GLUED_MINUTES, text, end)
  return glued
    ? { ...amount, quantity: quantity + glued[1] / 60, end: end + glued[0].length, isCompound: true }
    : amount
}

function measureOf(text, low, high = low, unit = high.unit) {
  const lowUnit = low.unit?.kind === unit.kind ? low.unit : unit
  const [value, valueMax] = [valueIn(lowUnit, low.quantity), valueIn(unit, high.quantity)]
  if (!(value <= valueMax && valueMax < Infinity)) return null
  const [start, end] = [unit.start ?? low.start, high.end]
  const written = text.slice(start, end)
  // What is left of "20–30 minutes" without its unit. Some can't do without it.
  const { isGenerous = false } = unit
  const standsAlone = !high.word && !high.isCompound && !isGenerous && lowUnit.id === unit.id && end === unit.end
  const figures = standsAlone ? written.slice(0, -unit.written.length).replace(/[^\d０-９¼-¾⅐-⅞]+$/, '') : null
  const units = { unit: unit.written, unitId: unit.id, unitSize: unit.size }
  return { kind: unit.kind, start, end, text: written, figures, ...units, value, valueMax, isGenerous }
}

const canOpenRange = (low, high) =>
  !low.unit || low.unit.kind === high.unit.kind || (low.unit.kind === 'degrees' && high.unit.kind === 'temperature')

function readMeasure(text, number) {
  const low = readAmount(text, number)
  const lead = text.slice(Math.max(0, low.start - 9), low.start)
  const high = after(/between |zwischen /i.test(lead) ? BETWEEN_MARK : RANGE_MARK, text, low.end, readAmount)
  // "From 200 to 230 °C" turns an oven up.
  const isMove = high?.unit?.kind === 'temperature' && /(?:from|von) $/i.test(lead)
  const range = high?.unit && !isMove && canOpenRange(low, high) && measureOf(text, low, high)
  if (range) return range
  if (low.unit) return measureOf(text, low)
  if (low.word || low.mayBeDecimal) return null
  const leading = unitBefore(text, low.start)
  if (leading) return measureOf(text, low, high && !high.word ? high : low, leading)
  // The first of "20 x 30 cm".
  const side = after(BY, text, low.end, readAmount)?.unit
  return side?.kind === 'length' ? measureOf(text, low, low, side) : null
}

const METRIC = ['°C', 'mm', 'cm', 'g', 'kg', 'ml', 'l']

/** Whether two are as near as a kitchen's conversions come. Within one system they are exact: 50 minutes is no hour. */
function isRestatement(one, other) {
  if (other.kind !== one.kind || other.unitId === one.unitId) return false
  const gap = Math.abs(other.value - one.value)
  if (one.kind === 'temperature') return gap <= 15
  const isConverted = METRIC.includes(one.unitId) !== METRIC.includes(other.unitId)
  return gap <= (isConverted ? 0.3 : 0.001) * Math.max(other.value, one.value)
}

const OTHER_FIGURE = new RegExp(`(?:${IN_OTHER_WORDS.source})[.\\d０-９¼-¾⅐-⅞]`, 'i')

/** Whether a text might give a measure again in figures. It is far cheaper than reading it. */
export const mayRestate = text => OTHER_FIGURE.test(text)

/** "350°F (175°C)" is one measure in two `forms`. The metric one gives its value, whichever comes first. */
function withOtherForm(text, measure) {
  const other = after(IN_OTHER_WORDS, text, measure.end, readMeasure)
  const isBracketed = other && /[(（]/.test(text.slice(measure.end, other.start))
  const isOtherOven = isBracketed && matchAt(FAN, text, other.end)
  if (!other || isOtherOven || !isRestatement(measure, other)) return { ...measure, forms: [measure] }
  const end = other.end + (isBracketed && /[)）]/.test(text.charAt(other.end)))
  const { value, valueMax } = METRIC.includes(other.unitId) ? other : measure
  return { ...measure, end, text: text.slice(measure.start, end), value, valueMax, forms: [measure, other] }
}

/** The measured numbers of a text, in order and not yet named. */
export function findMeasures(text) {
  const measures = []
  let number = nextNumber(text, 0)
  while (number) {
    const measure = readMeasure(text, number)
    if (measure) measures.push(withOtherForm(text, measure))
    number = nextNumber(text, measure ? measures.at(-1).end : number.end)
  }
  return measures
}

const sizeOf = ({ value, valueMax, isGenerous }) => `${value}–${valueMax}${isGenerous ? '+' : ''}`
const isEqual = (a, b) => sizeOf(a) === sizeOf(b)

/** A text for each size that a measure is given as, whatever its units: two for "375°F (190°C)". */
export const sizeKeys = ({ forms }) => [...new Set(forms.map(sizeOf))].sort()

/** Whether two measures say the same, however they are written. */
export function sameMeasure(left, right) {
  if (left.kind !== right.kind) return false
  const pairs = left.forms.flatMap(a => right.forms.map(b => [a, b]))
  const inOneUnit = pairs.filter(([a, b]) => a.unitId === b.unitId)
  return inOneUnit.length ? inOneUnit.every(pair => isEqual(...pair)) : pairs.some(pair => isEqual(...pair))
}

/** The text before, between and after its `measures`, which must be in order. */
export const textsAround = (text, measures) =>
  [...measures, { start: text.length }].map(({ start }, at) => text.slice(measures[at - 1]?.end, start))

// The full stop of "10 Min. anbraten" and the spaces of "炖 40 分钟" belong to how the number is written.
const EDGES = /^(?:\.(?= \p{Ll}))? | $/gu

/** `textsAround`, blind to how the numbers are written. */
export const wordsAround = (text, measures) =>
  textsAround(text, measures).map(part => part.replace(EDGES, '').normalize())

/** Whether two steps have numbers, and differ at most in how those are written. `read` gives a step's measures. */
export function isRestated(left, right, read = ({ text }) => findMeasures(text)) {
  const [lefts, rights] = [left, right].map(read)
  if (!lefts.length || lefts.length !== rights.length) return false
  const isEach = lefts.every((measure, at) => sameMeasure(measure, rights[at]))
  return isEach && wordsAround(left.text, lefts).join('\0') === wordsAround(right.text, rights).join('\0')
}
