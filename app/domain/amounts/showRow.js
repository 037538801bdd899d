import { anyOfList, matchAt, pattern } from '../words/index.js'
import { mapAmount, midpoint } from './amount.js'
import { amountsInWords } from './amountsInWords.js'
import { isMeasuring, nameAfter, saysAbout, standsAlone } from './aroundAmounts.js'
import { formatQuantity } from './formatQuantity.js'
import { convertHeats } from './heats.js'
import { countedNoun, wordFor } from './plurals.js'
import { FIGURE } from './readNumber.js'
import { byWeight, isOnePack } from './rowAmounts.js'
import { measureOut } from './showAmount.js'
import { isPiecewise } from './stepAmounts.js'
import { convertQuantity, unitInfo, unitKey } from './units.js'

/**
 * A piece of a name, note or step as it is shown.
 *
 * @typedef Run
 * @property text What stands for the stored text from `start` to `end`.
 * @property amount The AmountInWords that it shows, if the batch isn't ×1.
 * @property isChanged It is an amount that was scaled or converted.
 * @property isAside The app added it: "[for ×1]", "(≈ 220 °C)".
 */

const FOR_ONE_BATCH = '[for\u00a0×1]'

/** The text as runs, with these `edits` in it. Of two that overlap, the first stands. */
function runsOf(text, edits) {
  const runs = []
  let at = 0
  const keepUpTo = end => end > at && runs.push({ text: text.slice(at, end), start: at, end })
  for (const edit of edits.sort((a, b) => a.start - b.start || a.end - b.end)) {
    if (edit.start < at) continue
    keepUpTo(edit.start)
    runs.push(edit)
    at = edit.end
  }
  keepUpTo(text.length)
  return runs
}

export const spellRuns = runs => runs.map(({ text }) => text).join('')

const aside = (at, text) => ({ text: ` ${text}`, start: at, end: at, isAside: true })

function agreeing(text, at, count) {
  const noun = count && countedNoun(text, at)
  return noun ? [{ ...noun, text: wordFor(count, noun.text) }] : []
}

const inOwnUnits = options => ({ ...options, units: 'asWritten' })
const isIn = (units, { unit }) => unitInfo(unit)?.system === units

/** "2 × 400 g": a batch takes more packs, not bigger ones. */
function measurePacks(size, options) {
  const packs = measureOut({ quantity: 1, unit: '' }, options)
  return { ...packs, text: options.scale === 1 ? size : `${packs.text} × ${size}`, written: null }
}

function spellLike(amount) {
  const isUnitFirst = amount.unit && amount.text.startsWith(amount.unit) && !amount.word
  const gap = amount.word || !amount.unit ? amount.lead || ' ' : amount.lead
  return (figures, unit) => (isUnitFirst ? unit + figures : figures + (unit && gap) + unit)
}

/** An amount among words, spelt as it was there: "560g", "2 heaped tsp", "小さじ2". */
function measureInWords(text, amount, options) {
  if (amount.role === 'pack') return measurePacks(amount.text, options)
  const spell = spellLike(amount)
  // Three heaped teaspoons are no tablespoon.
  const shown = amount.hedge
    ? measureOut({ ...amount, unit: '' }, options, (figures, _, count) => spell(figures, wordFor(count, amount.unit)))
    : measureOut(amount, options, spell)
  if (shown.count === undefined) return { text: amount.text }
  return saysAbout(text, amount) || options.isForKeeps ? { ...shown, text: shown.figures } : shown
}

/** The edits that set an `amount` of a text `to` another, or give it a `scale`, with any noun that it counts. */
export function restateAmount(text, amount, { to, scale, decimalMark }) {
  const count = to && (to.quantityMax ?? to.quantity)
  const unit = to && wordFor(count, unitKey(to.unit) === unitKey(amount.unit) ? amount.unit : to.unit)
  const shown = to
    ? { text: spellLike(amount)(formatQuantity(to, { decimalMark }), unit), count }
    : measureInWords(text, amount, { scale, decimalMark, isForKeeps: true })
  const { start, end } = amount
  return [{ start, end, text: shown.text }, ...(amount.unit || unit ? [] : agreeing(text, end, shown.count))]
}

export const withEdits = (text, edits) => spellRuns(runsOf(text, edits))

/** A volume of an ingredient whose weight is given, as a weight: ½ cup is 60 g where the list has "1 cup (120 g)". */
function weighed(amount, { ingredients }) {
  const [row, other] = ingredients.filter(({ id }) => amount.ingredientIds.includes(id))
  const isOfRow = row && !other && amount.field === 'text' && unitInfo(row.unit)?.kind === 'volume'
  const share = isOfRow && byWeight(row) !== row && convertQuantity(1, amount.unit, row.unit) / midpoint(row)
  // In ounces, so that it is shown as any converted amount is.
  const ounces = share && convertQuantity(share * midpoint(byWeight(row)), 'g', 'oz')
  return ounces ? mapAmount(amount, end => end * ounces, 'oz') : amount
}

// The measures of "1 cup (about 240 ml)" are less than this far apart.
const BESIDE = 12
const areBeside = (one, next) => next?.start - one?.end < BESIDE

/** Whether an amount needs no converting, since it is given in these `units` too. */
function isRestated(amount, { before, next }, { units, isMeasured }) {
  if (amount.field === 'text') return amount.otherUnits.some(unit => isIn(units, { unit }))
  const beside = [areBeside(before, amount) && before, areBeside(amount, next) && next]
  return (amount.role === 'again' && isMeasured) || beside.some(other => isIn(units, other))
}

/** "[for ×1]", after the words for what the amount is of. */
function markUnsure(text, amount, { next }) {
  if (areBeside(amount, next) && next.scaling === 'unsure') return []
  const { name, end } = nameAfter(text, amount)
  const place = /^[a-zà-ž]/i.test(name) && !(next?.start < end) ? end : amount.end
  return [{ ...aside(place, FOR_ONE_BATCH), amount }]
}

const ARTICLE_BEFORE = pattern('y')`(?<=(${anyOfList('articles')} ))`
const ARTICLE_AFTER = pattern('y')`(?: ${anyOfList('of')})? ${anyOfList('articles')}(?= )`
const FIGURE_AFTER = pattern('y')` ${FIGURE}`
const SHORT_FORM_STOP = /\.(?= [a-z])/y

/** An amount's place, with the words that go when its number changes: "a ½ cup", "½ of a lemon", "2 tbsp. oil". */
function placeOf(text, { start, end, quantity, unit, role }, { scales }) {
  // Among several batches the fraction still stands, and so does its article.
  const losesArticle = quantity < 1 && scales.length === 1
  const before = (losesArticle || role === 'pack') && matchAt(ARTICLE_BEFORE, text, start)?.[1]
  const after = (unit || losesArticle) && matchAt(unit ? SHORT_FORM_STOP : ARTICLE_AFTER, text, end)?.[0]
  return { start: start - (before || '').length, end: end + (after || '').length }
}

function follow(content, text, amount, options) {
  const { scales, units } = options
  const source = amount.shows ?? (units === 'metric' && isIn('us', amount) ? weighed(amount, content) : amount)
  const shown = scales.map(scale => measureInWords(text, source, { ...options, scale }))
  const spelt = shown.map(one => one.text).join(' | ')
  if (spelt === amount.text) return []
  const place = placeOf(text, amount, options)
  const isCount = (!amount.unit || amount.role === 'pack') && scales.length === 1
  return [
    { ...place, text: spelt, isChanged: options.isScaled || !amount.shows },
    // "2 1/4-oz envelopes" would be read as two and a quarter.
    ...(!amount.unit && matchAt(FIGURE_AFTER, text, place.end) ? [aside(place.end, '×')] : []),
    ...(isCount ? agreeing(text, place.end, shown[0].count) : []),
    // "2 ducks, 10 lb" would be taken for two large ones.
    ...(amount.isOfOne && options.isScaled ? [aside(place.end, 'in all')] : []),
  ]
}

function editsIn(content, text, amounts, options) {
  const edits = amounts.flatMap((amount, at) => {
    const around = { before: amounts[at - 1], next: amounts[at + 1] }
    const run = { text: amount.text, start: amount.start, end: amount.end, ...(options.isScaled && { amount }) }
    if (amount.scaling === 'unsure' && options.isScaled) return [run, ...markUnsure(text, amount, around)]
    if (amount.scaling !== 'follows') return run
    const how = isRestated(amount, around, options) ? inOwnUnits(options) : options
    const [changed, ...others] = follow(content, text, amount, how)
    return [{ ...run, ...changed }, ...others]
  })
  return [...edits, ...convertHeats(text, options.units).map(heat => aside(heat.end, `(${heat.text})`))]
}

/** The row's second measure, where it suits the cook's units better than its first: in Metric, a weight before a volume. */
function betterMeasure(row, amounts, units) {
  const own = unitInfo(row.unit)
  if (!own || own.system === units || units === 'asWritten') return undefined
  const others = amounts.filter(({ role, scaling }) => role === 'again' && scaling === 'follows')
  const weights = units === 'metric' ? others.filter(({ kind }) => kind === 'mass') : []
  return (
    weights.find(other => isIn(units, other)) ??
    others.find(other => isIn(units, other) && own.system !== 'both') ??
    (own.kind === 'volume' ? weights[0] : undefined)
  )
}

/** What stands before an ingredient's name at each batch, and the second measure that it has changed places with. */
function leadOf(row, amounts, options) {
  const { scales, units, used } = options
  const atEach = (amount, how) => scales.map(scale => measureOut(amount, { ...how, scale }))
  if (used) {
    const { swapped } = leadOf(row, amounts, { ...options, used: undefined })
    const isInItsUnit = swapped && unitKey(swapped.unit) === unitKey(used.unit)
    return { leads: [measureOut(used, { ...inOwnUnits(options), scale: 1 })], swapped: isInItsUnit && swapped }
  }
  if (options.isAsWritten) return { leads: atEach(row, options) }
  if (isOnePack(row)) {
    const { text } = measureOut(row, { ...inOwnUnits(options), scale: 1 })
    return { leads: scales.map(scale => measurePacks(text, { ...options, scale })) }
  }
  const better = betterMeasure(row, amounts, units)
  if (!better) return { leads: atEach(row, options) }
  // Turned round, "1 cup plus 2 tbsp (225 g)" and "450 g (2 cups chopped)" would say something else.
  const canLead = standsAlone(row[better.field], better) && !amounts.some(({ role }) => role === 'rest')
  return canLead ? { leads: atEach(better, options), swapped: better } : { leads: atEach(row, inOwnUnits(options)) }
}

/** What stands before an ingredient's name, as an amount in one unit: "2 tbsp + 2 tsp" is 8 tsp. */
export function shownAmount(row, { scale = 1, units = 'asWritten', ...given }) {
  const options = { ...given, scale, scales: [scale], units }
  const { leads, swapped } = isOnePack(row)
    ? { leads: [measureOut(row, inOwnUnits(options))] }
    : leadOf(row, amountsInWords({}, 'ingredients', row, given.choices), options)
  const { measures } = leads[0]
  const source = swapped ?? row
  const unit = measures ? measures[0].parts.at(-1).unit : source.unit
  const [quantity, upper] = measures
    ? measures.map(({ parts }) => parts.reduce((sum, part) => sum + convertQuantity(part.quantity, part.unit, unit), 0))
    : [source.quantity, source.quantityMax]
  return {
    quantity,
    ...(upper > quantity && { quantityMax: upper }),
    unit: measures ? wordFor(upper ?? quantity, unit) : unit,
  }
}

function makeRow(content, list, row, given) {
  const { scale = 1, scales = [scale], units = 'asWritten' } = given
  const isScaled = scales.some(one => one !== 1)
  const isAsWritten = units === 'asWritten' && !isScaled
  const options = { ...given, scales, units, isScaled, isAsWritten, isMeasured: isMeasuring(row.unit) }
  const amounts = isAsWritten ? [] : amountsInWords(content, list, row, given.choices)
  const { leads, swapped } = list === 'steps' ? {} : leadOf(row, amounts, options)
  const { quantity, quantityMax, unit } = row
  const runsIn = (field, more = []) => {
    const own = amounts
      .filter(amount => amount.field === field)
      .map(amount => {
        if (amount !== swapped) return amount
        const { text } = measureOut(row, { ...inOwnUnits(options), scale: 1 })
        return { ...amount, shows: { ...amount, quantity, quantityMax, unit, text, lead: ' ', hedge: '' } }
      })
    return runsOf(row[field], isAsWritten ? [] : [...editsIn(content, row[field], own, options), ...more])
  }
  if (list === 'steps') return { text: runsIn('text') }
  const isCounted = leads.length === 1 && leads[0].count && (!unit || isOnePack(row))
  return {
    amounts: leads.map(({ text, written }) => ({ text, written })),
    name: runsIn('name', isCounted ? agreeing(row.name, 0, leads[0].count) : []),
    note: runsIn('note'),
  }
}

// A tick or a print setting shows the same rows again, at the same batch.
const lastShown = new WeakMap()

/**
 * A row of a content's `list` as every screen and page shows it: a step as `{ text }`, and an ingredient as
 * `{ amounts, name, note }`. The texts are Runs, and `amounts` has one of `showAmount` for each batch.
 *
 * `options` are those of `showAmount`, and any of:
 * - `choices`: as for `amountsInWords`.
 * - `scales`: several batches side by side, in place of `scale`. An amount among words is then "280 g | 560 g".
 * - `used`: an amount that the cook typed at this batch, in place of the row's own.
 */
export function showRow(content, list, row, options = {}) {
  const key = JSON.stringify([options, options.choices?.get(row.id), list === 'steps' && isPiecewise(content, row)])
  const last = lastShown.get(row)
  if (last?.key === key && last.ingredients === content.ingredients) return last.shown
  const shown = makeRow(content, list, row, options)
  lastShown.set(row, { key, ingredients: content.ingredients, shown })
  return shown
}

/** What `showRow` puts before an ingredient's name. */
export const showOwnAmount = (row, options) => showRow({ ingredients: [row] }, 'ingredients', row, options).amounts[0]

/** The row with the amounts in its words as `showRow` has them, but with no "≈" or remark: a text to store or compare. */
export function withScaledWords(content, list, row, options) {
  const { amounts, ...fields } = showRow(content, list, row, { ...options, used: row, isForKeeps: true })
  const texts = Object.entries(fields).map(([field, runs]) => [field, spellRuns(runs.filter(run => !run.isAside))])
  return texts.every(([field, text]) => text === row[field]) ? row : { ...row, ...Object.fromEntries(texts) }
}
