import { FIGURE, measureAt, saysHowMuch, unitAfter } from '../../amounts/index.js'
import { cached } from '../../helpers.js'
import { LIMITS } from '../../recipe/index.js'

export const DIGIT = new RegExp(FIGURE)

// A number that is joined to a word, or goes on in a way that has no sure reading: "7up", "5-spice", "1, 5 kg",
// "1kg200", "1 l 1/2 de lait". But "2large eggs" has only lost a space in copying.
const GOES_ON = /^(?:['"″”′:/]|[-‐‑][\p{L}\d]|[.,_] ?\d|(?![x×]\b|[x×]\d|[a-z]{4})[a-z])/u
const GOES_ON_AFTER_UNIT = /^(?:\d{2,3}(?: |$)| (?:1\/2|½) (?:of |de |d['’]))/

// The narrower of the limits on a quantity and on servings.
const isKitchenSized = value => value === 0 || (value >= 1 / LIMITS.fineness && value <= LIMITS.servings)

/** In a line, a stop after a unit is the unit's. */
function withRest({ unit, size }, text, end) {
  const stop = unit && text[end] === '.' && text.slice(0, end).endsWith(unit) ? '.' : ''
  return { unit: unit + stop, size, rest: text.slice(end + stop.length).trim() }
}

/** The unit that `text` starts with, as `{ unit, size, rest }`, where `size` is a word such as "heaped". */
export function takeUnit(text) {
  const unit = unitAfter(text, 0, 1)
  return unit?.isAmount ? withRest({ unit: unit.written, size: unit.adjective }, text, unit.end) : null
}

/**
 * The amount that `text` starts with, as `{ quantity, quantityMax?, unit, size, isLength, rest }`. Null where there is
 * none, or where the number might not be the amount.
 */
export const takeAmount = cached(text => {
  const measure = measureAt(text, 0)
  if (!measure || measure.isUnsure || measure.isHyphenated) return null
  const { quantity, quantityMax, unit, adjective, kind, word, end } = measure
  const isLength = kind === 'length' && Boolean(unit) && measure.text.endsWith(unit) && /\p{L}/u.test(unit)
  // "3 sets of ribs" are three.
  const isAmount = isLength || kind === 'count' || saysHowMuch(text, measure)
  // "Quarter pounder" is a name, and "a cup of" has a reader of its own.
  const isWord = word && ((!unit && quantity < 1 && !word.includes(' ')) || /^an?$|^[^a-z]/.test(word))
  const goesOn = (unit ? GOES_ON_AFTER_UNIT : GOES_ON).test(text.slice(end))
  if (!isAmount || isWord || goesOn || ![quantity, quantityMax ?? quantity].every(isKitchenSized)) return null
  const taken =
    kind === 'count' ? [{ unit: '', size: '' }, text, end - unit.length] : [{ unit, size: adjective }, text, end]
  return { quantity, ...(quantityMax && { quantityMax }), isLength, ...withRest(...taken) }
})
