import { parseQuantity } from './parseQuantity.js'

const { raw } = String

const counted = (words, from = 1, by = 1) => words.split(' ').map((word, at) => [word, from + at * by])

const WORDS = new Map([
  ...counted('one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen'),
  ...counted('twenty thirty forty fifty sixty seventy eighty ninety', 20, 10),
  ...counted('zwei drei vier fünf sechs sieben acht neun zehn elf zwölf', 2),
  ...counted('zwanzig dreißig vierzig fünfzig sechzig', 20, 10),
  ['fünfzehn', 15],
  ...['a', 'an', 'ein', 'eine', 'einer', 'einen'].map(word => [word, 1]),
  ...['half', 'a half', 'half a', 'half an', 'halbe', 'halben', '半'].map(word => [word, 0.5]),
  ...['quarter of an', 'quarter', 'viertel'].map(word => [word, 0.25]),
  ...['three quarters of an', 'three-quarters of an', 'dreiviertel'].map(word => [word, 0.75]),
  ...['anderthalb', 'eineinhalb'].map(word => [word, 1.5]),
  ['zweieinhalb', 2.5],
])
const HAN_DIGITS = new Map([...counted('一 二 三 四 五 六 七 八 九'), ['两', 2], ['兩', 2]])

const DIGITS = '[0-9０-９]{1,9}'
const FRACTION = raw`(?:[¼-¾⅐-⅞]|${DIGITS}[/⁄]${DIGITS})`
const FIGURES = raw`(?:${DIGITS}(?:[ \u00a0-]| and )?)??${FRACTION}|${DIGITS}(?:[.,．]${DIGITS}| 000(?!\d)){0,3}|\.\d+`
const LATIN = [...WORDS.keys()].filter(word => word !== '半').sort((a, b) => b.length - a.length)
const SPELLED = raw`(?:${LATIN.join('|')})(?:(?<=ty)[ -](?:${LATIN.join('|')}))?(?=[ -]|mal|stunde)`
const HAN = '[一二两兩三四五六七八九十]+|半'

// A number starts no further into a word, another number or a time of day.
const NUMBER = raw`(?<![\d０-９]|\d[.,:])(?:(?<![a-wyzà-ÿ])(${FIGURES})|(?<![a-zß-ÿ]|hundred |hundred and )(${SPELLED})|(?<![第百零一二三四五六七八九十])(${HAN}))`
const ANYWHERE = new RegExp(NUMBER, 'gi')
const HERE = new RegExp(NUMBER, 'iy')

function readFigures(figures) {
  if (/^\d+ 000$/.test(figures)) return { quantity: Number(figures.replace(' ', '')) }
  if (/^[1-9]\d{0,2}[.,]\d{3}$/.test(figures))
    return { quantity: Number(figures.replace(/\D/, '')), mayBeDecimal: true }
  if (/^\d+$/.test(figures)) return { quantity: Number(figures) }
  try {
    return { quantity: parseQuantity(figures.replace(' and ', ' ')).quantity }
  } catch {
    return { quantity: NaN }
  }
}

function readWords(words) {
  const [tens, ones] = words.split(/[ -]/)
  return WORDS.get(words) ?? WORDS.get(tens) + WORDS.get(ones)
}

function readHan(numeral) {
  const [tens, ones] = numeral.split('十')
  if (ones === undefined) return HAN_DIGITS.get(tens) ?? WORDS.get(tens) ?? NaN
  return 10 * (tens ? HAN_DIGITS.get(tens) : 1) + (ones ? HAN_DIGITS.get(ones) : 0)
}

function read(pattern, text, from) {
  pattern.lastIndex = from
  const match = pattern.exec(text)
  if (!match) return null
  const [, figures, words, han] = match
  const place = { start: match.index, end: pattern.lastIndex }
  if (figures) return { ...place, ...readFigures(figures) }
  return { ...place, quantity: han ? readHan(han) : readWords(words.toLowerCase()), word: han ?? words.toLowerCase() }
}

/**
 * The first number from this place on, as `{ start, end, quantity }`, or null. One that is spelled out has its `word`.
 * "1,500" reads as thousands and is flagged `mayBeDecimal`. A quantity that can't be read is NaN.
 */
export const nextNumber = (text, from) => read(ANYWHERE, text, from)

/** The same for a number that starts exactly here. */
export const numberAt = (text, at) => read(HERE, text, at)

export const isArticle = word => /^(?:an?|ein.{0,2})$/.test(word)

/** Every number of a text, with a unit or without. */
export function numbersIn(text) {
  const numbers = []
  for (let number = nextNumber(text, 0); number; number = nextNumber(text, number.end)) {
    if (!isArticle(number.word)) numbers.push(number)
  }
  return numbers
}
