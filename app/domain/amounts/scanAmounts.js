import { cached } from '../helpers.js'
import { anyOfList, matchAt, pattern } from '../words/index.js'
import { toFigures } from './numbers.js'
import { nextNumber, numberAt } from './readNumber.js'
import { unitAfter, unitBefore } from './readUnit.js'
import { withOtherForms } from './restated.js'
import { findUnit } from './units.js'

/**
 * The one reader of numbers in a cook's text, be it an ingredient's line, a note or a step. Each that it finds is:
 *
 * @typedef Measure
 * @property kind 'mass', 'volume', 'time', 'temperature' and so on; an unsized unit's id; or 'number' with no unit.
 * @property start Where its `text` starts, and `end` where it ends.
 * @property quantity As written, with a range's `quantityMax`, in its `unit`. `unitId` names that in any language.
 * @property value With `valueMax`, the same in grams, millilitres, minutes, millimetres or °C, so that one kind compares.
 * @property isAmount It says how much of an ingredient.
 * @property isUnsure It has two readings, as "1.125 g" has, and so no quantity.
 * @property forms Itself, and any other ways in which the text gives it: "350°F (175°C)" is one measure in two forms.
 */

const RANGE_MARK = pattern('y')` ?(?:[-‐-―−~～〜]|-?${anyOfList('to', 'or')}-?) ?`
const BETWEEN = pattern()`${anyOfList('between')} $`
const FROM = pattern()`${anyOfList('from')} $`
const AND = pattern('y')`,?(?: ${anyOfList('and')})? ?`
const OF = pattern('y')` ${anyOfList('of')} `
// "½ a cup", "¾ of an inch".
const OF_A = pattern('y')`(?: ${anyOfList('of')})? ${anyOfList('articles')}(?= )`
const ONE_MORE = pattern()`${anyOfList('oneMore')}`
const BY = pattern('y')` ?(?:[x×*]|${anyOfList('by')}) ?`
const SLASH = /[/⁄]/y
const SPACE = /[ \u00a0\u202f](?=\d{3}(?![\d.,/]))/y
const AND_A_HALF = pattern('y')` ?${anyOfList('andAHalf')}`
const GLUED_MINUTES = /(?:(?<=h) )?([0-5]\d)m?(?![\da-z]| ?[-–°℃])/iy
const MINUS = pattern()`(?<=[a-z] |\(|${anyOfList('to')})[-−]$|${anyOfList('minus')} ?$`

// Enough to hide a float's noise, so that 0.1 hours is 6 minutes.
const rounded = value => toFigures(value, 12)
const valueIn = (unit, quantity) => rounded(unit.id === '°F' ? ((quantity - 32) * 5) / 9 : quantity * unit.size)
const quantityIn = (unit, value) => rounded(unit.id === '°F' ? (value * 9) / 5 + 32 : value / unit.size)

/** A comparable `value` as a quantity of the unit that `measure` is written in. */
export const inWrittenUnit = ({ unitId, unitSize }, value) => quantityIn({ id: unitId, size: unitSize }, value)

const leadUpTo = (text, at) => text.slice(Math.max(0, at - 10), at)
const isPackAt = (text, at) => unitAfter(text, at + (text[at] === '.'))?.list === 'packs'

/** What `read` finds after the `mark` that stands at this place. */
function after(mark, text, at, read) {
  const match = matchAt(mark, text, at)
  const number = match && numberAt(text, at + match[0].length)
  return number && read(text, number)
}

const isShortTime = unit => unit?.kind === 'time' && unit.id !== 'days' && /^.{1,3}s?$/.test(unit.written)

/** As `after` an amount, and past the full stop of "1 hr. 15 min.". That of "1 hr. 15 minutes later" ends a sentence. */
function following(mark, text, { unit, end }, read) {
  if (text[end] !== '.' || !isShortTime(unit)) return after(mark, text, end, read)
  const next = after(mark, text, end + 1, read)
  return next && (!next.unit || isShortTime(next.unit)) ? next : null
}

// Words for numbers have other uses: "a second bowl", "in a cup", "十分" for "very".
function takesUnit(text, { word, isArticle, isHan }, unit) {
  if (isHan) return unit.isAmount || (unit.kind === 'time' && (unit.written.length > 1 || unit.id !== 'minutes'))
  if (isArticle && unit.kind !== 'time')
    return Boolean(unit.system && !ONE_MORE.test(word) && matchAt(OF, text, unit.end))
  return !word || (unit.written.length > 2 && !(isArticle && unit.id === 'seconds'))
}

const isCountedInThousands = unit => ['mg', 'g', 'ml', 'W'].includes(unit?.id)

/** "1.500 g" is a kilogram and a half and "1,125 kg" a little over one, in any country. "1.125 g" could be either. */
function settleGrouping({ figures, quantity }, unit) {
  if (!/^[1-9]\d{0,2}[.,]\d{3}$/.test(figures) || (unit && !isCountedInThousands(unit))) return quantity
  return unit && figures.endsWith('0') ? Number(figures.replace(/\D/, '')) : NaN
}

/** "1 000 g" is a kilogram and "2 400 g tins" are two tins, but "1 500 g" could be either sort. */
function withSpacedThousands(text, number) {
  const rest = /^[1-9]\d?$/.test(number.figures) && after(SPACE, text, number.end, (_, next) => next)
  const unit = rest && unitAfter(text, rest.end)
  if (!isCountedInThousands(unit) || isPackAt(text, unit.end)) return number
  const isSure = rest.figures[0] === '0' || text[number.end] !== ' '
  return { ...number, end: rest.end, quantity: isSure ? number.quantity * 1000 + rest.quantity : NaN }
}

function withHalf(text, amount) {
  const half = Number.isInteger(amount.quantity) && matchAt(AND_A_HALF, text, amount.end)
  return half ? { ...amount, quantity: amount.quantity + 0.5, end: amount.end + half[0].length } : amount
}

/** A number with its unit, if it has one. */
function readPlain(text, written) {
  const number = withHalf(text, withSpacedThousands(text, written))
  const article = number.figures && number.quantity < 1 && matchAt(OF_A, text, number.end)
  const found = unitAfter(text, number.end + (article ? article[0].length : 0), number.quantity)
  const unit = found && takesUnit(text, number, found) ? found : undefined
  const amount = { ...number, quantity: settleGrouping(number, unit), unit, end: unit?.end ?? number.end }
  const sign = unit?.kind === 'temperature' && MINUS.exec(leadUpTo(text, number.start))
  if (sign) return { ...amount, quantity: -amount.quantity, start: number.start - sign[0].length }
  // "An hour and a half", "1時間半", but the 半 of "100克半肥" is no number.
  return unit?.kind === 'time' || (unit && text[amount.end] === ' ') ? withHalf(text, amount) : amount
}

/** The same, taking in a smaller unit that follows: "2 lb 4 oz", "1 hour and 30 minutes", "1h30". */
function readAmount(text, number) {
  const amount = readPlain(text, number)
  const { unit, quantity, end } = amount
  if (!Number.isInteger(quantity) || !(unit?.system || unit?.kind === 'time')) return amount
  const rest = following(AND, text, amount, readPlain)
  // "1 cup 200 ml" says one amount twice, and "1 kg, 200 g" may be of two things.
  const isKin = rest?.unit?.kind === unit.kind && (rest.unit.system === unit.system || rest.unit.spoons)
  const isJoined = isKin && (!unit.system || unit.id === 'lb' || !text.slice(end, rest.start).trim())
  const more = isJoined && rest.unit.size < unit.size && (rest.quantity * rest.unit.size) / unit.size
  if (more && more < 1) return { ...amount, quantity: quantity + more, end: rest.end }
  const glued = unit.id === 'hours' && matchAt(GLUED_MINUTES, text, end)
  return glued ? { ...amount, quantity: quantity + glued[1] / 60, end: end + glued[0].length } : amount
}

const NO_UNIT = { id: '', kind: 'number', size: 1, written: '' }

function makeMeasure(text, low, high = low, unit = low.unit ?? high.unit ?? NO_UNIT) {
  const highUnit = high.unit ?? unit
  const [value, valueMax] = [valueIn(unit, low.quantity), valueIn(highUnit, high.quantity)]
  const [start, end] = [unit.start ?? low.start, high.end]
  const quantityMax = highUnit.id === unit.id ? high.quantity : toFigures(quantityIn(unit, valueMax), 7)
  const { adjective = '', hedge = '', lead = '', isHyphenated = false } = unit
  // What is left of "20–30 minutes" without its unit. Some can't do without it.
  const standsAlone = !high.word && !hedge && highUnit.id === unit.id && end === highUnit.end
  const written = text.slice(start, end)
  return {
    // A pint's size depends on where the cook lives, so it compares only with its own sort.
    kind: unit.isRegional ? 'regional volume' : unit.kind,
    ...{ start, end, text: written, quantity: low.quantity, ...(valueMax > value && { quantityMax }), value, valueMax },
    ...{ unit: unit.written, unitId: unit.id, unitSize: unit.size, adjective, hedge, lead, isHyphenated },
    figures: standsAlone ? written.slice(0, -highUnit.written.length).replace(/[^\d０-９¼-¾⅐-⅞]+$/, '') : null,
    word: low.word,
    isAmount: Boolean(unit.isAmount),
    isUnsure: !(value <= valueMax && valueMax < Infinity),
  }
}

/** Whether two numbers with a dash or "to" between them are the ends of a range. */
function isRange(text, low, high) {
  const [unit, highUnit] = [low.unit, high.unit ?? NO_UNIT]
  if ((high.isArticle && !high.unit) || (low.word && !low.unit && high.figures)) return false
  // "From 200 to 230 °C" turns an oven up.
  if (highUnit.kind === 'temperature' && FROM.test(leadUpTo(text, low.start))) return false
  if (unit && unit.kind !== 'degrees') {
    // "1 cup - 250 ml" says one amount twice.
    const isKin = unit.kind === highUnit.kind && (unit.system === highUnit.system || unit.spoons || highUnit.spoons)
    return isKin && valueIn(highUnit, high.quantity) > valueIn(unit, low.quantity) + 0.01 * Math.abs(low.quantity)
  }
  // "2 - 8 oz packages" are two of them.
  const spread = Number.isInteger(low.quantity) && low.quantity <= 12 && highUnit.system && high.quantity / low.quantity
  const isCounted = spread > 2 && (isPackAt(text, high.end) || (highUnit.id === 'oz' && spread >= 4))
  return !isCounted && !(unit && !['degrees', 'temperature'].includes(highUnit.kind))
}

/** Nobody bakes for ⅔ of a minute: "2/3 minutes" is a range, as "10/15 minutes" is. */
function readSlashed(text, low) {
  const [, from, to] = (low.unit?.kind === 'time' && /^([2-9])\/(\d+)$/.exec(low.figures)) || []
  if (from && (low.figures !== '3/4' || low.unit.id === 'minutes'))
    return makeMeasure(text, { ...low, quantity: Number(from) }, { ...low, quantity: Number(to) })
  const high = !low.unit && low.figures && after(SLASH, text, low.end, readAmount)
  if (!high) return null
  // The first of "200/180°C fan" is a heat of its own, and that of "350/180°C" is in the other scale.
  if (high.unit?.kind !== 'temperature') return makeMeasure(text, low, high)
  const gap = low.quantity / high.quantity
  const id = gap > 1.6 ? '°F' : gap < 1 / 1.6 ? '°C' : high.unit.id
  return makeMeasure(text, low, low, { ...high.unit, id, written: id })
}

/** "1 hour and 15 to 25 minutes" says its hour once, for both ends. */
function readSharedLead(text, number) {
  const lead = readPlain(text, number)
  const from = Number.isInteger(lead.quantity) && following(AND, text, lead, readPlain)
  const to = from && !from.unit && after(RANGE_MARK, text, from.end, readPlain)
  if (to?.unit?.kind !== 'time' || to.unit.size >= lead.unit.size) return null
  const [low, high] = [from, to].map(({ quantity, end }) => ({
    ...lead,
    quantity: lead.quantity + (quantity * to.unit.size) / lead.unit.size,
    end,
  }))
  return low.quantity < high.quantity && high.quantity < lead.quantity + 1 ? makeMeasure(text, low, high) : null
}

function readMeasure(text, number) {
  const low = readAmount(text, number)
  const isTime = low.unit?.kind === 'time'
  const special = readSlashed(text, low) || (isTime && readSharedLead(text, number))
  if (special) return special
  const high =
    following(RANGE_MARK, text, low, readAmount) ??
    (BETWEEN.test(leadUpTo(text, low.start)) && after(AND, text, low.end, readAmount))
  const leading = (!low.unit && !low.word && unitBefore(text, low.start)) || undefined
  if (high && (isTime || !low.isArticle) && isRange(text, low, high) && !(leading && high.unit)) {
    const range = makeMeasure(text, low, high, low.unit?.kind === 'degrees' ? high.unit : leading)
    if (!range.isUnsure || !high.unit) return range
  }
  if (low.isArticle && !low.unit) return null
  // The first of "20 x 30 cm".
  const side = !low.unit && after(BY, text, low.end, readAmount)?.unit
  return makeMeasure(text, low, low, side?.kind === 'length' ? side : leading)
}

/** The measure that starts exactly at this place, without its other forms; or null. */
export function measureAt(text, at) {
  const number = numberAt(text, at)
  return number && readMeasure(text, number)
}

/** Every number of a text, in order, as a Measure. Callers share the list, so none may change it. */
export const scanAmounts = cached(text => {
  const measures = []
  for (let number = nextNumber(text, 0), measure; number; number = nextNumber(text, (measure ?? number).end)) {
    measure = readMeasure(text, number)
    if (measure) measures.push(measure)
  }
  return withOtherForms(text, measures)
})

// Before these, "one" is an article as often as a number: "on one sheet", "放入一个碗".
const COUNTED = ['packs', 'pinches', 'pieces', 'counts']
const isMeasured = ({ kind, word, quantity, unit, isUnsure }) =>
  kind !== 'number' && !isUnsure && !(word && quantity === 1 && COUNTED.includes(findUnit(unit)?.list))

/** Those that surely measure something, and so can be compared and followed. */
export const findMeasures = text => scanAmounts(text).filter(isMeasured)
