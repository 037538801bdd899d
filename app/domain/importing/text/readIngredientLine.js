import { findUnit, measureAt, unitBefore, unitInfo } from '../../amounts/index.js'
import { anyOfList, pattern } from '../../words/index.js'
import { DIGIT, takeAmount, takeUnit } from './amounts.js'
import { restoreEscapes, shelterEscapes, withoutMarkup } from './markup.js'
import { amountInCells } from './tables.js'

// Longer than any line with an amount at its end, and short enough that looking for one stays quick.
const LONGEST_SEARCHED = 300
const MOST_MEASURES = 8

const BRACKET = /^[(（[]((?:[^()（）[\]]|[(（[][^()（）[\]]*[)）\]])*)[)）\]]/
const ABOUT = `(?:${anyOfList('about', 'heaped')}|optional:|[~≈]) ?`
const LEADING_ABOUT = pattern()`^${ABOUT}`
const TRAILING_ABOUT = pattern()`(?:^|[ ,:])${ABOUT}$`
const PART_OF = pattern('u')`^((?:[\p{L}-]+ ){0,3}${anyOfList('partsOfFruit')}) ${anyOfList('of', 'from')} `
const OF = pattern()`^${anyOfList('of')} ?(?:${anyOfList('articles', 'fillers')} )?(?=\S)`
const ARTICLE = pattern()`^${anyOfList('articles')} `
const JOINT = pattern()`^(?:[/|+]|${anyOfList('plus', 'or', 'and', 'minus')} |[-–] )? ?`
const LEADS_ON = pattern()`(?:${anyOfList('of', 'from', 'to', 'and', 'or', 'plus', 'prepositions', 'beforeKindNumber')} |[*×/+\d.-])$`
const SOLD_BY_LENGTH = pattern()`^(?:[/(]|${anyOfList('soldByLength', 'of')})`
const NOTE_START = pattern(
  'g',
)`[,;，；、。]| [-–—|/] | (?=${anyOfList('noteStarts', 'plus')}|for \w+ing\b|${anyOfList('withAnother')} (?:${ABOUT})?[\d¼-¾⅐-⅞])`
// What stands before the comma in "skinless, boneless thighs" is no name yet.
const ADJECTIVE = String.raw`(?:[\w-]+[^e\W]ed|${anyOfList('size', 'warmth', 'cut', 'form', 'quality', 'heaped')})`
const ADJECTIVES = pattern()`^${ADJECTIVE}(?:,? ${ADJECTIVE}){0,4}$`
// Nor is it where two words with one ending stand before a noun with a capital: "kalte, gewürfelte Butter".
const DECLINED = /^\p{Ll}+(e[rsn]?), \p{Ll}+\1 \p{Lu}/u
// In "whey, kefir, or water" the commas are part of the name.
const CHOICES = /^(?:[\p{L}’'-]+(?: [\p{L}’'-]+){0,3}, ){1,4}(?:[\p{L}’'-]+ ){0,2}or \p{L}+/u
const PREPARED =
  /, .*(?:ed|ly|en|\b(?:to|for|as|in|at|plus|more|less|about|like|cut|ground|torn|whole|fresh))\b|^[^,]*, or /i

const tidy = text => text.replace(/^[\s,;:，；：、。=|]+/, '').replace(/[\s,;:，；：、=|]{1,9}$/, '')

/** Takes the brackets out of a name, but for a plural ending, as in "Karotte(n)". */
function takeBrackets(text, notes) {
  let kept = ''
  let from = 0
  for (const { index } of text.matchAll(/[(（[]/g)) {
    if (index < from || (/\p{L}/u.test(text[index - 1] ?? '') && /^\(\p{Ll}{1,3}\)/u.test(text.slice(index)))) continue
    const [whole, inner] = BRACKET.exec(text.slice(index)) ?? [text.slice(index), text.slice(index + 1)]
    kept += text.slice(from, index)
    notes.push(inner)
    from = index + whole.length
  }
  return (kept + text.slice(from)).replace(/ +/g, ' ')
}

const isOpen = text => text.split(/[(（[]/).length > text.split(/[)）\]]/).length

function nameAndNotes(text, notes) {
  const choices = CHOICES.exec(text)?.[0]
  const atLeast = (choices && !PREPARED.test(choices) ? choices : (DECLINED.exec(text)?.[0] ?? '')).length
  const cut = [...text.slice(0, LONGEST_SEARCHED).matchAll(NOTE_START)].find(({ index }) => {
    const before = text.slice(0, index)
    const isDecimal = /^\d,\d/.test(text.slice(index - 1))
    if (index < atLeast || isDecimal || isOpen(before)) return false
    return /\p{L}/u.test(takeBrackets(before, [])) && !ADJECTIVES.test(before)
  })
  const name = tidy(takeBrackets(text.slice(0, cut?.index), notes))
  const after = cut ? text.slice(cut.index + cut[0].length).trim() : ''
  const bracket = BRACKET.exec(after)
  notes.push(bracket?.[0] === after ? bracket[1] : after)
  return name.replace(/^(.* )?([^ .]{4,})\.$/, '$1$2')
}

/** Moves what follows an amount and measures it again, as "/7oz" or "(2 sticks)" do, to the notes. */
function pastOtherMeasures(text, notes) {
  const bracket = BRACKET.exec(text)
  if (notes.length > MOST_MEASURES) return text
  if (bracket) {
    notes.push(bracket[1])
    return pastOtherMeasures(text.slice(bracket[0].length).trim(), notes)
  }
  const [joint] = JOINT.exec(text)
  const other = takeAmount(text.slice(joint.length))
  if (!other || !(other.unit || /[/|]/.test(joint)) || (!joint && !unitInfo(other.unit))) return text
  const taken = text.slice(0, text.length - other.rest.length).trim()
  if (joint || !notes.length || notes.at(-1).length > 20) notes.push(taken.replace(/^[-–/|] ?/, ''))
  else notes.push(`${notes.pop()} ${taken}`)
  return pastOtherMeasures(other.rest, notes)
}

// The size of each, in "2 x 400g tins", "1 14-ounce can" and "2 - 8 oz packages".
function pastPackSize(text, notes) {
  const sized = text.replace(/^(?:[x×]|[-–]) ?(?=[\d ])/i, '').trim()
  const size = measureAt(sized, 0)
  if (!size?.figures || !(size.kind === 'length' ? /\p{L}/u.test(size.unit) : unitInfo(size.unit))) return sized
  const [, taken, rest] = new RegExp(`^(.{${size.end}}\\.?)(.*)`).exec(sized)
  notes.push(taken)
  return rest.trim()
}

function amountFirst(text) {
  const notes = []
  const opening = BRACKET.exec(text) ?? PART_OF.exec(text) ?? LEADING_ABOUT.exec(text)
  if (opening) notes.push(opening[1] ?? opening[0])
  let amount = takeAmount(text.slice(opening?.[0].length).trim())
  if (!amount) return null
  // "1 gr. Zwiebel" is a large onion, and "4 ¼ inch thick steaks" are four.
  if (amount.unit === 'gr.' && amount.quantity < 5)
    return { amount: { ...amount, unit: '' }, rest: `gr. ${amount.rest}`, notes }
  if (amount.isLength && !SOLD_BY_LENGTH.test(amount.rest)) return null
  let rest = pastOtherMeasures(amount.unit ? amount.rest : pastPackSize(amount.rest, notes), notes)
  const late = !amount.unit && takeUnit(rest)
  // "1 500 g" may be one of 500 g, or 1500 g, and "1 2 cup" has lost a sign.
  if (!amount.unit && !late && /^(?:\d{3}(?!\d)|\d (?:cup|t[a-z]*sp))/i.test(amount.rest)) return null
  if (late) [amount, rest] = [{ ...amount, ...late }, pastOtherMeasures(late.rest, notes)]
  // In "4 cloves, ground" the unit is the name.
  if (amount.unit && !unitInfo(amount.unit) && /^(?:,|$)/.test(rest)) {
    return { amount: { ...amount, unit: '', size: '' }, rest: `${amount.size} ${amount.unit}${rest}`.trim(), notes }
  }
  // "½ cup water 125 ml"
  const [last, number] = / (\d[\d.,]{0,6} ?\p{L}{1,2})$/u.exec(rest) ?? []
  if (last && amount.unit && /^[\p{L} -]+$/u.test(rest.slice(0, -last.length)) && takeAmount(number)?.unit) {
    rest = `${rest.slice(0, -last.length)}, ${number}`
  }
  return { amount, rest: tidy(rest).replace(OF, ''), notes }
}

// "Pinch of salt" has a unit and no number.
function unitFirst(text) {
  const article = ARTICLE.exec(text)?.[0] ?? ''
  const measure = takeUnit(text.slice(article.length))
  const list = findUnit(measure?.unit)?.list
  if (!measure?.rest || !(list === 'pinches' || OF.test(measure.rest) || (article && unitInfo(measure.unit))))
    return null
  const isOne = article && !['pinches', 'pieces'].includes(list)
  return { amount: { ...measure, quantity: isOne ? 1 : null }, rest: measure.rest.replace(OF, ''), notes: [] }
}

/** "milk 0,5 l", "Pasta: 320 g | 11 oz", "醤油 小さじ1/4". The line's first number has to be the amount. */
function amountLast(text) {
  const at = text.search(DIGIT)
  if (at < 1 || text.length > LONGEST_SEARCHED || text.includes('*')) return null
  let amount = takeAmount(text.slice(at))
  let before = text.slice(0, at)
  if (!amount || amount.isLength) return null
  const notes = []
  const spoon = !amount.unit && unitBefore(text, at)
  if (spoon?.isAmount) [amount, before] = [{ ...amount, unit: spoon.written }, before.slice(0, spoon.start)]
  const about = TRAILING_ABOUT.exec(before)
  if (about) [notes[0], before] = [tidy(about[0]), `${before.slice(0, about.index)}${/^[,:]/.exec(about[0]) ?? ''} `]
  const isBracketed = /[(（] ?$/.test(before) && /^[)）]/.test(amount.rest) && amount.unit
  if (isBracketed) [amount, before] = [{ ...amount, rest: amount.rest.slice(1).trim() }, before.replace(/[(（] ?$/, '')]
  const times = / [x×] ?$/.exec(before)
  if (times) before = `${before.slice(0, times.index)}:`
  const isSetOff = /(?:[:：=\t]| [-–—]|\.\.|…) ?$/.test(before)
  if (isOpen(before) || (!isSetOff && (!amount.unit || LEADS_ON.test(before) || /[a-z]$/i.test(before)))) return null
  const after = pastOtherMeasures(amount.rest, notes)
  const name = tidy(before.replace(/(?: [-–—]|\.{2,}|…+) ?$/, ''))
  if (/^[^,;，；。.]/.test(after) || !/\p{L}/u.test(name) || /,.*,|, \w+ \w+/.test(name)) return null
  return { amount, rest: name, notes, lastNote: after.replace(/^\./, '') }
}

// A baker's "Water 750 g 75%" or "Salt (2%) 20 g".
const PERCENT = /(?: [-–|])? \(?(\d{1,3}(?:[.,]\d{1,2})? ?%)\)?(?= |$)/

function amountLastWithPercent(text) {
  const [all, percent] = PERCENT.exec(` ${text}`) ?? []
  const read = all && amountLast(` ${text}`.replace(all, '').trim())
  return read?.amount.unit ? { ...read, notes: [percent, ...read.notes] } : null
}

/** A word joiner, which can't be seen. In shared text it marks where a name and a note start. */
export const STARTS_PART = '\u2060'

const MARKED = /^([^\u2060]*?) ?\u2060([^\u2060]+?)(?:, \u2060([^\u2060]+))?$/
const DOTTED = /^([^·]*?) ?· ([^·]+?)(?: · ([^]+))?$/

// "2 glugs · oil, good · for frying" sets the amount, name and note apart, so that nothing needs guessing.
function setApart(text, pattern) {
  const [, amountText, name, note = ''] = pattern.exec(text) ?? []
  if (!name) return null
  const [, number = '', unit] = /^([\d¼-¾⅐-⅞](?:[\d¼-¾⅐-⅞./–]| 1\/16)*(?= |$))? ?([^]*)$/.exec(amountText)
  if (!number) return /^$|^\([^]*\)$/.test(unit) && { amount: { quantity: null }, unit: unit.slice(1, -1), name, note }
  // Read as litres, "1.125" is a decimal.
  const amount = takeAmount(`${number} l`)
  // Someone may have made it "1 1/2 cups" or "2 to 3" since, and the line then reads as any other.
  const typed = takeAmount(amountText) ?? amount
  const isAsWritten = amount && typed.quantity === amount.quantity && typed.quantityMax === amount.quantityMax
  return isAsWritten && { amount, unit, name, note }
}

// Posts put an emoji where others put a bullet. Before a word, only one that pictures nothing is taken for it.
const EMOJI_BULLET = /^(?:[\p{So}\p{Sk}→\ufe0f\u200d]{1,12} *(?=[\d¼-¾⅐-⅞])|[🔸🔹🔺🔻▶►➡→👉➖◆✨⭐]\ufe0f? *(?=\p{L}))/u

function partsOf(written) {
  const whole = written.replaceAll(STARTS_PART, '')
  const apart = (whole !== written && setApart(written, MARKED)) || (whole.includes('· ') && setApart(whole, DOTTED))
  if (apart) return apart
  const line = whole.replace(EMOJI_BULLET, '')
  const [text, labelled] = [line, line.replace(/\t+/g, ': ')].map(one => one.replace(/\s+/g, ' '))
  const read =
    amountInCells(line) ??
    amountFirst(text) ??
    unitFirst(text) ??
    amountLast(labelled) ??
    amountLastWithPercent(labelled)
  const { amount = { quantity: null, unit: '' }, rest = text, notes = [], lastNote = '' } = read ?? {}
  const name = nameAndNotes(rest, notes)
  const note = [amount.size ?? '', ...notes, lastNote].map(tidy).filter(Boolean).join(', ')
  return name || read ? { amount, unit: amount.unit, name, note } : { amount, unit: '', name: text, note: '' }
}

/** `readIngredientLine` for a line whose markup has been dealt with. */
export function readPlainIngredient(line) {
  const { amount, unit, name, note } = partsOf(line.trim())
  const { quantity, quantityMax } = amount
  const [plainUnit, plainName, plainNote] = [unit, name, note].map(text => restoreEscapes(text.trim()))
  return { quantity, ...(quantityMax && { quantityMax }), unit: plainUnit, name: plainName, note: plainNote }
}

/**
 * `{ quantity, quantityMax, unit, name, note }`, with `quantityMax` only for a range. A number that might not be the
 * amount stays in the name. The name is empty for an amount alone, such as "200g".
 */
export const readIngredientLine = text =>
  readPlainIngredient(withoutMarkup(shelterEscapes(text)).replace(/^\s*(?:[-*+–]\s|[•▢☐◦▪●・])/, ''))
