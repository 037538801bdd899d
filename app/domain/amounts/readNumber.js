import { anyOfList, LANGUAGES, LETTER, listWords, matchAt, patternFor, readEntries } from '../words/index.js'
import { parseQuantity } from './parseQuantity.js'

const { raw } = String

const counted = (list, from, by) => readEntries(list).flatMap((words, at) => words.map(word => [word, from + at * by]))
const ARTICLES = new Set(listWords('articles', 'oneMore'))
const WORDS = new Map([
  ...[...ARTICLES].map(word => [word, 1]),
  ...LANGUAGES.flatMap(({ numbers = {}, tens }) => [
    ...Object.entries(numbers).flatMap(([first, list]) => counted(list, Number(first), 1)),
    ...counted(tens, 20, 10),
  ]),
])
const isHan = word => word >= '\u4e00'
const HAN = [...WORDS.keys()].filter(word => isHan(word) && WORDS.get(word) >= 1).join('')

/** For a pattern: a digit of any script that cooks write in, or a fraction's glyph. */
export const FIGURE = '[0-9０-９٠-٩۰-۹¼-¾⅐-⅞]'
const D = '[0-9０-９٠-٩۰-۹]'
const SLASH = ' ?[/⁄∕／] ?'
const PLUS = raw`(?: ${anyOfList('and')} | ?[&+] ?|[ \u00a0-])`
// "200/180" and "10/15" are two numbers each.
const FRACTION = raw`(?:${D}${SLASH}${D}{1,2}|1[1-5]/16|1/\d{3})(?!${D}|[.,]\d)`
const FIGURES = raw`(?:${D}{1,9}${PLUS})?${FRACTION}|(?:${D}{1,9}${PLUS}?)?[¼-¾⅐-⅞]|${D}+(?:[.,．]${D}+){0,3}|[.,]\d+`

// German joins some units to their number: "Viertelstunde", "zweimal".
const JOINED = LANGUAGES.flatMap(({ units }) => readEntries(units.hours).concat(readEntries(units.times))).flat()
const LATIN = patternFor([...WORDS.keys()].flatMap(word => (isHan(word) ? [] : `${word}*`)))
const ENDS = `(?=[ -]|${JOINED.filter(word => word.length > 2).join('|')})`
const SPELLED = `${anyOfList('tens')}[ -](?!${anyOfList('articles')})${LATIN}${ENDS}|${LATIN}${ENDS}`
const UNREAD = anyOfList('unreadNumbers')
const OTHER_HAN = [...WORDS.keys()].filter(word => isHan(word) && !HAN.includes(word)).join('')

// A number starts no further into a word, another number or a time of day. "20x30" is two.
const NUMBER =
  raw`(?<!${D}|\d[.,:])(?:(?<!(?!x)${LETTER})(${FIGURES})|` +
  raw`(${SPELLED}|(?<![${HAN}])[${HAN}]+|[${OTHER_HAN}])(?![ -]?${UNREAD}))`
const [ANYWHERE, HERE] = ['gi', 'iy'].map(flags => new RegExp(NUMBER, flags))
const AFTER_UNREAD = new RegExp(`${UNREAD}(?: ${anyOfList('and')})? ?$`, 'i')
const FRACTION_JOINT = new RegExp(`${PLUS}(?=${FRACTION}|[¼-¾⅐-⅞])`, 'i')

function readFigures(figures) {
  if (/^\d+$/.test(figures)) return Number(figures)
  try {
    return parseQuantity(figures.replace(FRACTION_JOINT, ' '), figures.includes(',') ? ',' : '.').quantity
  } catch {
    return NaN
  }
}

function readWord(word) {
  if (WORDS.has(word)) return WORDS.get(word)
  if (!isHan(word)) return word.split(/[ -]/).reduce((sum, part) => sum + WORDS.get(part), 0)
  // Two ten five is 25.
  const digits = [...word].map(sign => WORDS.get(sign))
  const ten = digits.indexOf(10)
  return ten < 0 || ten > 1 ? NaN : 10 * (digits[ten - 1] ?? 1) + (digits[ten + 1] ?? 0)
}

function read(regExp, text, from) {
  const match = matchAt(regExp, text, from)
  if (!match) return null
  const [written, figures] = match
  const [start, end] = [match.index, match.index + written.length]
  if (figures) return { start, end, figures, quantity: readFigures(figures) }
  const word = written.toLowerCase()
  const quantity = AFTER_UNREAD.test(text.slice(Math.max(0, start - 14), start)) ? NaN : readWord(word)
  return { start, end, word, quantity, isArticle: ARTICLES.has(word), isHan: isHan(word) }
}

/**
 * The first number from this place on, as `{ start, end, quantity }` with its `figures` or its `word`; or null. A quantity
 * that can't be read is NaN. "1,500" is read as 1.5, for its unit to settle.
 */
export const nextNumber = (text, from) => read(ANYWHERE, text, from)

/** The same for a number that starts exactly here. */
export const numberAt = (text, at) => read(HERE, text, at)
