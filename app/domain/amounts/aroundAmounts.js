import { anyOfList, LETTER, matchAt, pattern } from '../words/index.js'
import { isCountable } from './plurals.js'
import { numberAt } from './readNumber.js'
import { saysHowMuch } from './scaling.js'
import { scanAmounts } from './scanAmounts.js'
import { findUnit } from './units.js'

// What the words round an amount say of it, in a row and in a step alike. Each test looks only a few words away.

/** Makes a template into a test of what a text has just before a measure. */
export function precededBy(...template) {
  const regExp = pattern('y')`(?<=${String.raw(...template)})`
  return (text, { start }) => matchAt(regExp, text, start) !== null
}

/** The same for what it has just after. */
export function followedBy(...template) {
  const regExp = pattern('y')(...template)
  return (text, { end }) => matchAt(regExp, text, end) !== null
}

/** For patterns: "about ", if it is there; what parts clauses; and the short gap that ends an amount. */
export const ABOUT = `(?:(?:${anyOfList('about', 'heaped')}|[~≈]) ?)?`
export const BREAK = '[,;:()[\\]|/，；：（）、。\\n]'
const GAP = '\\.?[)）]? ?'

export const EACH = `(?!${anyOfList('notEach')})${anyOfList('each')}(?<!${anyOfList('notEach')})`

const STOP = anyOfList('prepositions', 'and', 'to', 'until', 'then', 'from', 'of', 'about', 'plus')
const WORD = `(?!${STOP})${LETTER}[^\\s\\d,.;:!?()[\\]]{0,30}`
const ADJECTIVE = `(?:[a-z]{3,20}ed|${anyOfList('size', 'warmth', 'cut', 'form', 'quality')})`
const LEAD_IN = `(?:${anyOfList('of', 'fillers', 'articles', 'remaining', 'further', 'each', 'packs')},? ?){0,5}`
const UNSPACED = '[\\u3041-\\u30ff\\u3400-\\u9fff]'
const NAME_AFTER = pattern(
  'y',
)`${GAP}${LEAD_IN}((?:${ADJECTIVE}(?:,| ${anyOfList('and')}) ){0,3}${WORD}(?: ${WORD}){0,5}|${UNSPACED}{1,5})`
const NAME_BEFORE = pattern(
  'y',
)`(?<=((?:(?<!${LETTER})${WORD} ){0,2}(?<!${LETTER})${WORD})(?: ?\(|:| [-–]|,) ?${ABOUT}|(${UNSPACED}{1,4}) ?[(（：]?${ABOUT})`

/** The words for what an amount is of, as `{ name, end }`: "warm water" after "50 g of the". */
export function nameAfter(text, { end, unit }) {
  // The stop of "1 tbsp. Dijon" is the unit's, and that of "6 pieces. Top" the sentence's.
  const isShortForm = unit && !isCountable(unit) && findUnit(unit)?.system !== 'metric'
  if (!isShortForm && /^\. [A-Z]/.test(text.slice(end, end + 3))) return { name: '', end }
  const [all = '', name = ''] = matchAt(NAME_AFTER, text, end) ?? []
  return { name, end: end + all.length }
}

/** The same where the name comes first: "olive oil (2 tbsp)", "盐 3g". */
export function nameBefore(text, { start }) {
  const [, spaced, unspaced = ''] = matchAt(NAME_BEFORE, text, start) ?? []
  return spaced ?? unspaced
}

const startsCode = precededBy`[$€£#] ?|\d ?(?:[x×*]|-? ?${anyOfList('by')}-?) ?|[a-z]-`
const endsCode = followedBy`-${LETTER}|(?!x )[a-z]|-? ?(?:[x×*]|${anyOfList('by')})[ -]?\d+(?!\d| ?-?[a-z]{1,2}\b|[ -]ounce)| ?[$€£]`

// "2. Cream the butter" and "Step 2: Mix".
const numbersAStep = followedBy`[.:] ?(?:${LETTER}|${UNSPACED})`

function isCount(text, measure) {
  if ([startsCode, endsCode].some(test => test(text, measure))) return false
  if (numbersAStep(text, measure) && !countsPieces(text, measure)) return false
  const from = Math.max(0, measure.start - 12)
  const near = { ...measure, start: measure.start - from, end: measure.end - from }
  return saysHowMuch(text.slice(from, measure.end + 14), near)
}

// What is left of "2-21/2 lb" or "Add1 3/4 cups", where a space was lost.
const isFragment = precededBy`\d/|${LETTER}{2}\d (?=\d/\d|[¼-¾⅐-⅞])`
const isCutShort = followedBy`(?<=\d)/\d`

/** The measures that may say how much or how many. A time, a heat, a length, a price and the 9 of "9x13" never do. */
export const possibleAmounts = text =>
  scanAmounts(text)
    .filter(measure => measure.isAmount || (measure.kind === 'number' && isCount(text, measure)))
    .flatMap(({ forms }) => forms)
    .map(form => (isFragment(text, form) || isCutShort(text, form) ? { ...form, isUnsure: true } : form))

/** Whether a unit is a weight or a volume, or a kitchen's own cup, spoon or pound. */
export function isMeasuring(unit) {
  const found = findUnit(unit)
  return Boolean(found?.system) || ['spoonfuls', 'cupfuls', 'pounds'].includes(found?.list)
}

export const isPack = unit => findUnit(unit)?.list === 'packs'

/** Whether a pack may be sold by this unit. Nobody buys a tin of two tablespoons. */
export const isPackUnit = unit => isMeasuring(unit) && !findUnit(unit).spoons && findUnit(unit).id !== 'cup'

export const namesPack = followedBy`${GAP}(?:${ADJECTIVE} )?${anyOfList('packs')}`
export const namesVessel = followedBy`${GAP}(?:${WORD} ){0,3}${anyOfList('vessels')}`
const namesShape = followedBy`${GAP}-?${anyOfList('shapes')}`
const afterVessel = precededBy`${anyOfList('vessels', 'packs')} ?\(${ABOUT}`
const afterShape = precededBy`${anyOfList('shapes')} ${anyOfList('of')} ${ABOUT}`
const afterTimes = precededBy`(?:\d|\b) ?[x×] ?`

/** Whether a weight or volume is the size of a pack, a pan or a piece: "a 14-ounce can", "2 x 400 g", "60 g balls". */
export const isSize = (text, measure) =>
  isMeasuring(measure.unit) &&
  (measure.isHyphenated ||
    [namesPack, namesVessel, namesShape, afterVessel, afterShape, afterTimes].some(test => test(text, measure)))

const eachAfter = followedBy`${GAP}(?:[*×] ?)?(?:${EACH}|${anyOfList('atATime')})| ?= ?\d`
const slashAfter = followedBy`/ ?(?:${LETTER}|${UNSPACED})`
// "10 g/litre" is a rate, and "1 litre/four cups" isn't.
const isRate = (text, measure) => slashAfter(text, measure) && !numberAt(text, measure.end + 1)
const eachBefore = precededBy`${EACH}(?: ${anyOfList('noteStarts')})?[ *×]{0,3}${ABOUT}|\d ?[a-z.]{1,12} ?= ?`

/** Whether an amount is plainly for one piece, or half of a rate: "60 g each", "per 100 g", "1 cup = 240 ml". */
export const isForEach = (text, measure) => [eachAfter, isRate, eachBefore].some(test => test(text, measure))

const FOR = `(?:${anyOfList('forBatch')}) (?:${anyOfList('articles')} )?${ABOUT}`
const afterFor = precededBy`${FOR}`
const opensWithFor = precededBy`(?:^|[;:(.\n]) ?${FOR}`
const OTHER_BATCH = pattern()`${anyOfList('otherBatch')}`
const MAY_SAY_BATCH = pattern()`${anyOfList('forBatch', 'otherBatch')}`
// How many characters may part "4 tsp" from the 2 of "sugar for 2 loaves".
const BATCH_REACH = 24

/**
 * For a sentence or a note, a test of whether a measure in it is written for a batch of its own: "For one loaf, use 350 g",
 * "or 4 tsp for 2 cups of rice", "if doubling, use 3 eggs".
 */
export function ownBatchTest(text) {
  if (!MAY_SAY_BATCH.test(text)) return () => false
  const sizes = scanAmounts(text).filter(
    one => (one.isAmount || ['number', 'length'].includes(one.kind)) && afterFor(text, one),
  )
  const from = Math.min(
    sizes.find(one => opensWithFor(text, one))?.start ?? Infinity,
    OTHER_BATCH.exec(text)?.index ?? Infinity,
  )
  const starts = new Set(sizes.map(({ start }) => start))
  return ({ start, end }) => {
    const [gap] = /^[^,;:()\d]*/.exec(text.slice(end, end + BATCH_REACH))
    return start >= from || starts.has(start) || [...gap].some((_, at) => starts.has(end + at + 1))
  }
}

/** Whether a count is of the pieces that something is cut or made into. */
export const countsPieces = precededBy`${anyOfList('beforePieces')}:? ?(?:${anyOfList('fillers')} )?${ABOUT}`

/** Whether a bare number is a share of something, and so true of any batch: "half the butter", "cut in half". */
export const isShare = ({ kind, quantity }) => kind === 'number' && quantity < 1

export const saysAbout = precededBy`(?:${anyOfList('about')}|[~≈]) ?`

/** Whether no words follow an amount in its clause. */
export const standsAlone = followedBy`\.? ?(?:$|${BREAK})`
