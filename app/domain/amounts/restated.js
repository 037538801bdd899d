import { anyOfList, matchAt, pattern } from '../words/index.js'
import { FIGURE } from './readNumber.js'

// One measure is often given several ways: "350°F (175°C)", "200C/180C fan/gas 6", "1 lb (450 g)".

const IN_OTHER_WORDS = pattern()`^ ?[(（/|] ?(?:~|${anyOfList('about')} ?)?$|^ ${anyOfList('or')} $`
const AMONG_HEATS = pattern()`^(?:[\s,;:()（）/|=~–-]|${anyOfList('fan', 'amongHeats', 'or', 'about')})+$`
const FAN = pattern()`${anyOfList('fan')}`
const FAN_BEFORE = pattern()`${anyOfList('fan')}[ :]+$`
const FAN_AFTER = pattern(
  'y',
)`[ ,(]*(?:${anyOfList('amongHeats')} ){0,3}${anyOfList('fan')}(?:[ -]${anyOfList('amongHeats')})*`
const METRIC = ['°C', 'mm', 'cm', 'g', 'kg', 'ml', 'l']
// In °C: how far apart two scales' round figures lie, and how much cooler a fan oven is set.
const ROUNDING = 15
const FAN_ALLOWANCE = 45

const isHeat = ({ kind, unitId }) => kind === 'temperature' || unitId === 'gas mark'

/** Whether two are as near as a kitchen's conversions come. Within one system they are exact: 50 minutes is no hour. */
export function isConversion(one, other) {
  if (other.kind !== one.kind || other.unitId === one.unitId) return false
  const gap = Math.abs(other.value - one.value)
  if (one.kind === 'temperature') return gap <= ROUNDING
  const isConverted = METRIC.includes(one.unitId) !== METRIC.includes(other.unitId)
  return gap <= (isConverted ? 0.3 : 0.001) * Math.max(other.value, one.value)
}

/** `next` as a further form of the measure that `forms` give so far, or null if it is something else. */
function asNextForm(text, forms, next) {
  const [first, last] = [forms[0], forms.at(-1)]
  const between = text.slice(last.end, next.start)
  if (between.length > 40 || first.isUnsure || next.isUnsure) return null
  if (!isHeat(first))
    return forms.length === 1 && IN_OTHER_WORDS.test(between) && isConversion(first, next) ? next : null
  if (!AMONG_HEATS.test(between)) return null
  if ([last, next].some(({ kind }) => kind === 'setting')) return isHeat(next) && next.kind !== last.kind ? next : null
  // The 160 of "180°C (160 fan)" is in the scale before it.
  const value = last.value + (next.quantity - last.quantity) * (last.unitId === '°F' ? 5 / 9 : 1)
  const { kind, unit, unitId } = last
  const heat = ['number', 'degrees'].includes(next.kind)
    ? { ...next, kind, unit, unitId, value, valueMax: value }
    : next
  const isFanned = FAN.test(text.slice(Math.max(0, first.start - 12), next.start)) || matchAt(FAN_AFTER, text, next.end)
  const isFanHeat = isFanned && heat.kind === kind && Math.abs(heat.value - last.value) <= FAN_ALLOWANCE
  return isFanHeat || isConversion(last, heat) ? heat : null
}

/** Marks the forms that are for a fan oven: the cooler ones, or all where they are alike. */
function withFans(forms) {
  const hottest = Math.max(...forms.map(({ kind, value }) => (kind === 'temperature' ? value : 0)))
  const isCooler = ({ kind, value }) => kind === 'temperature' && value < hottest - 9
  return forms.map(form => ({ ...form, isFan: forms.some(isCooler) ? isCooler(form) : form.kind === 'temperature' }))
}

function joinForms(text, written, from) {
  let [start, end] = [written[0].start, written.at(-1).end]
  if (isHeat(written[0])) {
    start -= FAN_BEFORE.exec(text.slice(Math.max(from, start - 14), start))?.[0].length ?? 0
    end += matchAt(FAN_AFTER, text, end)?.[0].length ?? 0
  } else if (written.length === 1) return { ...written[0], forms: written }
  if (/[(（][^)）]*$/.test(text.slice(start, end)) && /[)）]/.test(text.charAt(end))) end++
  const forms = FAN.test(text.slice(start, end)) ? withFans(written) : written
  // A metric form gives the value, whichever comes first, and an ordinary oven's before a fan's.
  const rank = ({ kind, unitId, isFan }) => (kind === 'setting' ? 4 : 0) + (isFan ? 2 : 0) + !METRIC.includes(unitId)
  const { kind, value, valueMax } = forms.reduce((best, form) => (rank(form) < rank(best) ? form : best))
  const lead = forms.find(form => form.kind === kind)
  return { ...lead, start, end, text: text.slice(start, end), value, valueMax, forms }
}

/** The `measures` of a text, with those that say one thing joined as its `forms`. */
export function withOtherForms(text, measures) {
  const runs = []
  for (const measure of measures) {
    const form = runs.length > 0 && runs.at(-1).length < 6 && asNextForm(text, runs.at(-1), measure)
    if (form) runs.at(-1).push(form)
    else runs.push([measure])
  }
  const joined = []
  for (const forms of runs) joined.push(joinForms(text, forms, joined.at(-1)?.end ?? 0))
  return joined
}

const TWO_FIGURES = pattern()`${FIGURE}[^.]{0,16}(?:[(（/|]|${anyOfList('or', 'fan', 'gasMarks')})[^.]{0,16}?${FIGURE}`

/** Whether a text might give a measure twice. It is far cheaper than reading it. */
export const mayRestate = text => TWO_FIGURES.test(text)

const sizeKey = ({ kind, value, valueMax, hedge, isFan }) => `${value}–${valueMax} ${kind} ${isFan ? 'fan' : hedge}`

/** A text for each size that a measure is given as, whatever its units: two for "375°F (190°C)". */
export const sizeKeys = ({ forms }) => [...new Set(forms.map(sizeKey))].sort()

/** Whether two measures say the same: one gives no size that the other doesn't. */
export function sameMeasure(left, right) {
  const [fewer, more] = [left, right].map(sizeKeys).sort((a, b) => a.length - b.length)
  return fewer.every(key => more.includes(key))
}

/** The text before, between and after its `measures`, which must be in order. */
export const textsAround = (text, measures) =>
  [...measures, { start: text.length }].map(({ start }, at) => text.slice(measures[at - 1]?.end, start))

// The full stop of "10 Min. anbraten" and the spaces of "炖 40 分钟" belong to how the number is written.
const EDGES = /^(?:\.(?= \p{Ll}))? | $/gu

/** `textsAround`, blind to how the numbers are written. */
export const wordsAround = (text, measures) =>
  textsAround(text, measures).map(part => part.replace(EDGES, '').normalize())
