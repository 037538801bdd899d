import { normalizeDigits, numericQuantity } from 'numeric-quantity'

import { anyOfList, pattern } from '../words/index.js'

const LONGEST = 60
const RANGE_MARK = pattern()` ?(?:[-~〜]|${anyOfList('to')}) ?`
const NUMBER = /^(?:\d+[.,]?\d*|[.,]\d+|(?:\d+ )?\d+\/\d+)$/
const THOUSANDS = /^[1-9]\d{0,2}(?:[., '’]\d{3})+(?:[.,]\d+)?$/
const HINT = 'Use a number such as 2, 1½ or 2-3.'

function normalize(text) {
  // The space keeps "1½" from becoming "11/2".
  const plain = text.replace(/\p{No}[\p{No}⁄/]*/gu, ' $&').normalize('NFKC')
  return normalizeDigits(plain)
    .replace(/\s+/g, ' ')
    .replace(/ ?[⁄∕/] ?/g, '/')
    .replace(/[‐-―−]/g, '-')
    .replace(/٫/g, '.')
    .trim()
}

// "1-1/2" is one and a half, since no range runs from 1 down to ½.
const joinMixedNumbers = text =>
  text.replace(/(^|[^\d.,/])([1-9]\d*) ?- ?(\d+)\/(\d+)/g, (all, before, whole, numerator, denominator) =>
    Number(numerator) < Number(denominator) ? `${before}${whole} ${numerator}/${denominator}` : all,
  )

function parseNumber(text, decimalMark) {
  if (THOUSANDS.test(text)) {
    const [whole, decimals, ...more] = text.split(/[.,]/)
    if (!decimals || more.length || /\D/.test(whole)) throw new Error('Write it without a thousands separator.')
    if (text[whole.length] !== (decimalMark === ',' ? ',' : '.')) {
      const small = String(Number(`${whole}.${decimals}`)).replace('.', decimalMark)
      throw new Error(`Did you mean ${whole}${decimals} or ${small}? Type the one you meant.`)
    }
  }
  if (!NUMBER.test(text)) throw new Error(HINT)
  const read = numericQuantity(text.replace(/[.,]$/, '').replace(',', '.'), { round: false, verbose: true })
  const { value, whole = 0, numerator, denominator } = read
  if (denominator === 0) throw new Error("A fraction can't have 0 below the line.")
  // One division, so that "5/3" and "1 2/3" are the very same number.
  return denominator ? (whole * denominator + numerator) / denominator : value
}

/** Reads a typed quantity. `quantityMax` is there only for a range. Throws an error that names the cause. */
export function parseQuantity(text, decimalMark = '.') {
  if (text.trim().length > LONGEST) throw new Error('That is too long for a quantity.')
  const plain = normalize(text)
  if (!plain) return { quantity: null }
  if (/^- ?[\d.,]/.test(plain)) throw new Error("A quantity can't be below 0.")
  if (!/\d/.test(plain) && /\p{L}/u.test(plain))
    throw new Error('Use a number, or leave it blank and put words in the note.')

  const ends = joinMixedNumbers(plain).split(RANGE_MARK)
  if (ends.some(end => /\p{L}/u.test(end))) throw new Error('Type only the number here; the unit has its own field.')
  if (ends.length > 2 || ends.includes('')) throw new Error('A range has two ends, such as 2-3.')
  const [quantity, quantityMax = quantity] = ends.map(end => parseNumber(end, decimalMark))
  if (quantityMax < quantity) throw new Error('Put the smaller number of a range first.')
  return quantityMax === quantity ? { quantity } : { quantity, quantityMax }
}
