import { convertQuantity, isUnitWord, parseQuantity, unitInfo } from '../../amounts/index.js'
import { LIMITS } from '../../recipe/index.js'
import { anyWord } from './markup.js'

const D = '[0-9０-９٠-٩۰-۹]'
const GLYPH = '[¼-¾⅐-⅞]'
const FRACTION = `${D}+ ?[/⁄∕／] ?${D}+`
const AND = '(?: and | ?[&+] ?|[ -])'
const NUMBER = `(?:(?:${D}+${AND})?${FRACTION}|(?:${D}+${AND}?)?${GLYPH}|[1-9]\\d? 000|${D}+(?:[.,．]${D}+)*|[.,]${D}+)`
const THROUGH = ' ?(?:[-‐-―−~〜～]|to|or|bis|oder|à|ou) ?'
const QUANTITY = new RegExp(`^(${NUMBER})(?:${THROUGH}(${NUMBER}))?`, 'i')
export const DIGIT = new RegExp(`${D}|${GLYPH}`)

const NUMBER_WORDS = 'one two three four five six seven eight nine ten eleven twelve'.split(' ')
const SPELLED = new RegExp(
  `^(${NUMBER_WORDS.join('|')}|half an?) (?!(?:and|or|to|half|third|quarter|hundred|dozen)s?\\b)`,
  'i',
)
// Numbers that are part of a name, or measure something else than how much.
const NO_AMOUNT = /^(?:[%°'"″”′:/]| [%°]|[-‐‑][\p{L}\d]| ?(?:spice|up|grain|percent|minutes?|mins?|hours?|days?)\b)/iu
// The number goes on in a way that has no sure reading: "1, 5 kg" before its unit, "1kg200" and "1 l 1/2 de lait" after.
const GOES_ON = /^(?:[.,_] ?\d| ?\p{L}{1,2}\d{2,3}(?: |$)| ?\p{L}+ (?:1\/2|½) (?:of |de |d['’]))/u
const LENGTH = /^ ?(?:cm|mm|in\.|inch(?:es)?|in(?=[ /]))(?!\p{L})/iu

const SIZE = new RegExp(
  `^${anyWord(`heaped heaping level rounded scant generous good packed large lg big medium med md small sm thin thick
    geh\\. gestr\\. gehäufte[rns]? gestrichene[rns]? große[rns]? kleine[rns]? gr\\. kl\\.`)} `,
  'i',
)
const WORD = '[a-zà-öø-ÿа-яё]+(?:\\([a-z]{1,2}\\)|/[ens]{1,2}\\b)?\\.?'
const UNIT_SHAPES = [3, 2, 1].map(count => new RegExp(`^${WORD}(?: ${WORD}){${count - 1}}(?!-?['’a-zà-öø-ÿа-яё])`, 'i'))
const UNSPACED = /^[\u3040-\u30ff\u3400-\u9fff]{1,6}/

function unitAt(text) {
  const run = UNSPACED.exec(text)?.[0]
  const candidates = run
    ? [...run].map((sign, at) => run.slice(0, run.length - at))
    : UNIT_SHAPES.map(shape => shape.exec(text)?.[0])
  return candidates.find(words => words && isUnitWord(words.replace(/[(/]\S*$/, '')))
}

/** The unit that `text` starts with, as `{ unit, size, rest }`, where `size` is a word such as "heaped". */
export function takeUnit(text) {
  const size = SIZE.exec(text)?.[0] ?? ''
  const sized = size && unitAt(text.slice(size.length))
  const unit = sized || unitAt(text)
  if (!unit) return null
  return { unit, size: sized ? size.trim() : '', rest: text.slice(unit.length + (sized ? size.length : 0)).trim() }
}

// "1.500 g" is a kilogram and a half and "1,125 kg" a little over one, in any country. "1.125 g" could be either.
function withoutGrouping(number, unit) {
  if (!/^[1-9]\d{0,2}[., ]\d{3}$/.test(number)) return number
  const id = unitInfo(unit)?.id
  if (id && !['mg', 'g', 'ml'].includes(id) && !number.includes(' ')) return number.replace(',', '.')
  return id && number.endsWith('0') ? number.replace(/\D/, '') : null
}

// The narrower of the limits on a quantity and on servings.
const isKitchenSized = value => value === 0 || (value >= 1 / LIMITS.fineness && value <= LIMITS.servings)

function quantityOf(ends, unit) {
  const plain = ends
    .filter(Boolean)
    .map(end => withoutGrouping(end.replace(/ and | ?[&+] ?/i, ' ').replace(/-(?=\D)/, ''), unit))
  // "00" is a flour, and "11/2" is likely 1½ that lost its space.
  if (plain.includes(null) || /^(?:0\d|\d\d ?[/⁄∕／] ?\d$)/.test(plain[0])) return null
  try {
    const read = parseQuantity(plain.join(' to '))
    return Object.values(read).every(isKitchenSized) ? read : null
  } catch {
    return null
  }
}

function takeNumber(text) {
  const [withHalf, whole] = /^(\d+) and a half/i.exec(text) ?? []
  if (withHalf) return { ends: [`${whole}½`], rest: text.slice(withHalf.length) }
  const written = QUANTITY.exec(text)
  if (written) return { ends: written.slice(1), rest: text.slice(written[0].length) }
  const spelled = SPELLED.exec(text)
  if (!spelled) return null
  const value = NUMBER_WORDS.indexOf(spelled[1].toLowerCase()) + 1 || 0.5
  return { ends: [String(value)], rest: text.slice(spelled[1].length) }
}

/** The upper end of "750 g - 1 kg" in its first unit. Nothing for "1 cup - 250 ml", which says one amount twice. */
function inFirstUnit([low, unit], [high, highUnit]) {
  const [from, to] = [quantityOf([low], unit), quantityOf([high], highUnit)]
  const isOneSystem = from && to && unitInfo(unit) && unitInfo(unit).system === unitInfo(highUnit)?.system
  const upper = isOneSystem && convertQuantity(to.quantity, highUnit, unit)
  return upper > from?.quantity * 1.01 && upper ? String(Number(upper.toFixed(4))) : undefined
}

// "200g-250g" and "1 tsp to 2 tsp" name their unit twice, and "1 cup and a half" goes on after it.
function withSecondNumber(ends, measure) {
  const half = measure && /^\d+$/.test(ends[0]) && !ends[1] && /^(?:and a half|et demie?)\b ?/i.exec(measure.rest)
  if (half) return [[`${ends[0]}½`], { ...measure, rest: measure.rest.slice(half[0].length) }]
  const through = measure && !ends[1] && /^(?:[-–~〜～]|to |bis ) ?/.exec(measure.rest)
  const upper = through && takeNumber(measure.rest.slice(through[0].length))
  const again = upper && !upper.ends[1] && takeUnit(upper.rest.trim())
  const isSame = again && (unitInfo(again.unit) ?? again.unit) === (unitInfo(measure.unit) ?? measure.unit)
  if (isSame) return [[ends[0], upper.ends[0]], again]
  const converted = again && inFirstUnit([ends[0], measure.unit], [upper.ends[0], again.unit])
  return converted ? [[ends[0], converted], { ...measure, rest: again.rest }] : [ends, measure]
}

/**
 * The amount that `text` starts with, as `{ quantity, quantityMax?, unit, size, rest }`. Null where there is none, or
 * where the number might not be the amount.
 */
export function takeAmount(text) {
  const number = takeNumber(text)
  if (!number || NO_AMOUNT.test(number.rest) || GOES_ON.test(number.rest)) return null
  const length = LENGTH.exec(number.rest)?.[0]
  const [ends, measure] = length
    ? [number.ends, { unit: length.trim(), size: '', rest: number.rest.slice(length.length).trim() }]
    : withSecondNumber(number.ends, takeUnit(number.rest.trim()))
  // "405er" and "7up" are names, but "2large eggs" has only lost a space in copying.
  if (!measure && /^(?![x×])[a-z]|^x[a-z]/i.test(number.rest) && !/^[a-z]{4}/.test(number.rest)) return null
  const quantity = quantityOf(ends, measure?.unit ?? '')
  return (
    quantity && {
      ...quantity,
      isLength: Boolean(length),
      ...(measure ?? { unit: '', size: '', rest: number.rest.trim() }),
    }
  )
}
