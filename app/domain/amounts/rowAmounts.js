import { cached } from '../helpers.js'
import { anyOfList, keyTerms, pattern, sharedCount } from '../words/index.js'
import { midpoint } from './amount.js'
import {
  ABOUT,
  BREAK,
  countsPieces,
  EACH,
  followedBy,
  isForEach,
  isMeasuring,
  isPack,
  isPackUnit,
  isShare,
  isSize,
  nameAfter,
  namesPack,
  ownBatchTest,
  possibleAmounts,
  precededBy,
  standsAlone,
} from './aroundAmounts.js'
import { relativeError } from './numbers.js'
import { isCountable } from './plurals.js'
import { isMeat } from './staples.js'
import { convertQuantity, unitInfo, unitKey } from './units.js'

const follows = role => ({ scaling: 'follows', role })
const fixed = role => ({ scaling: 'fixed', role })
const UNSURE = { scaling: 'unsure', role: 'other' }

const ADJECTIVES = anyOfList('size', 'warmth', 'cut', 'form', 'quality', 'asides', 'heaped', 'level')
const PLUS = `(?:\\+|${anyOfList('plus')})`
const afterPlus = precededBy`${PLUS} ?${ABOUT}`
const afterOr = precededBy`${anyOfList('or')} ${ABOUT}`
const afterArticle = precededBy`${anyOfList('articles', 'fillers')} `
const opensClause = precededBy`(?:^|${BREAK}|[-–] |${anyOfList('about', 'inAll')}|[~≈]) ?${ABOUT}`
const endsClause = followedBy`\.?(?: ?(?:${ADJECTIVES}|${anyOfList('inAll')})){0,3} ?(?:$|${BREAK}|${PLUS}|${anyOfList('or')} \d)`
const leadsToCount = precededBy`(?:^|${BREAK}|${PLUS}|${anyOfList('about', 'or', 'and', 'of', 'withAnother')}|[~≈]) ?`
const saysTotal = followedBy`\.?(?: [a-z]+)?,? ${anyOfList('inAll')}`
const afterTotal = precededBy`${anyOfList('inAll')}[ :]{0,2}(?:[a-z]+ )?${ABOUT}`
const eachInClause = followedBy`[^,;()\d]{0,30}?${EACH}`
const isSizeWord = followedBy` ${anyOfList('size')}`
const STARTS_WITH_PACK = pattern()`^${anyOfList('packs')}(?: |$)`
const PACKED = pattern()`${anyOfList('packs', 'packed')}`
const CUT_OF_MEAT = pattern()`${anyOfList('meatCuts')}|\b(?:filets?|steaks?)\b`

// In grams. A steak or a fillet can weigh this much, so "4 fillets, 6 oz" may be of one or of all.
const LARGEST_PORTION = 500
// How far two kitchens' measures of one amount lie apart: an Australian tablespoon is 20 ml.
const LOOSELY = 0.4

const inUnit = (unit, amount) => convertQuantity(midpoint(amount), amount.unit, unit, 'US')
const isNear = (amount, other, times = 1) => {
  const size = inUnit(other.unit, amount)
  return size !== null && relativeError(size, midpoint(other) * times) <= LOOSELY / 2
}

/** Whether a weight and a volume could be of the same food. "1 lb crystal malt (60L)" gives a colour. */
function isLikelyDensity(one, other) {
  const [grams, millilitres] = ['g', 'ml'].map(unit => inUnit(unit, one) ?? inUnit(unit, other))
  return !grams || !millilitres || (grams / millilitres > 0.02 && grams / millilitres < 5)
}

/** Whether a row's own amount is the size of one pack, as in "400 g tin tomatoes". */
export const isOnePack = ({ quantity, unit, name }) =>
  Boolean(quantity) && isPackUnit(unit) && STARTS_WITH_PACK.test(name)

const mentions = (row, name) => sharedCount(keyTerms(name), keyTerms(row.name)) > 0

/** A bare number, or a count of cloves, sticks or cans. */
function judgeCount(row, text, measure, { next, isFirst }) {
  if (countsPieces(text, measure)) return isShare(measure) ? null : UNSURE
  const { name } = nameAfter(text, measure)
  const countsPacks = next && next.start - measure.end <= 4 && isSize(text, next)
  const isOfThings = measure.unit || countsPacks || isSizeWord(text, measure) || name.split(' ').some(isCountable)
  if (isFirst && row.quantity == null) {
    // "A squeeze or two".
    if (measure.word && !measure.unit && afterOr(text, measure)) return UNSURE
    const isAlone = opensClause(text, measure) && (measure.start === 0 || endsClause(text, measure))
    return isOfThings || isAlone ? follows('own') : measure.word ? null : UNSURE
  }
  if (isShare(measure) && !isOfThings) return null
  if (isOfThings && (measure.unit || leadsToCount(text, measure))) return follows('other')
  // "Hormel Cure 81 Ham" is a brand.
  if (text !== row.name && mentions(row, name) && (leadsToCount(text, measure) || !/^[A-Z]/.test(name)))
    return follows('other')
  return opensClause(text, measure) && !measure.word ? UNSURE : null
}

/** A weight or volume by itself, in a row that counts things. It may be that of one of them, or of all. */
function judgeAmongCounted(row, measure, sizes) {
  if (row.quantity > 1 && sizes.some(size => isNear(measure, size, row.quantity) && !isNear(measure, size)))
    return follows('again')
  if (sizes.some(size => isNear(measure, size))) return fixed('size')
  if (isPack(row.unit) || (!row.unit && PACKED.test(row.name)))
    return isPackUnit(measure.unit) && !sizes.length ? fixed('size') : UNSURE
  const isPortion = CUT_OF_MEAT.test(row.name) ? measure.value <= LARGEST_PORTION : isMeat(row)
  if (measure.kind !== 'mass') return follows('again')
  if (row.quantity > 1 && isPortion) return UNSURE
  return { ...follows('again'), isOfOne: row.quantity === 1 && measure.value > LARGEST_PORTION }
}

function judgeMeasured(row, text, measure, { previous, isFirst, sizes, isOnly, isAfterPacks }) {
  const isCounted = row.quantity != null && !isMeasuring(row.unit)
  const isBare = endsClause(text, measure)
  if (isSize(text, measure) && !(isBare && isMeasuring(row.unit) && !previous)) {
    const hasCount = isCounted || isOnePack(row) || previous?.scaling === 'follows' || afterArticle(text, measure)
    return !hasCount && namesPack(text, measure) ? follows('pack') : fixed('size')
  }
  if (countsPieces(text, measure) && isBare && !opensClause(text, measure)) return UNSURE
  if (isFirst && row.quantity == null) return follows('own')
  if (saysTotal(text, measure) || afterTotal(text, measure)) return follows('again')
  if (afterPlus(text, measure)) return follows(isBare ? 'rest' : 'other')
  if (isBare && !isLikelyDensity(row, measure)) return UNSURE
  const isOfRow = isBare || (opensClause(text, measure) && mentions(row, nameAfter(text, measure).name))
  if (isOnePack(row) && isNear(measure, row)) return fixed('size')
  // "1 boneless 3 lb roast".
  if (isCounted && text === row.name && !isBare && !opensClause(text, measure) && !leadsToCount(text, measure))
    return fixed('size')
  // "Or 20 g dried" is another food's weight.
  if (afterOr(text, measure) && !standsAlone(text, measure)) return follows('other')
  if (isCounted && !afterOr(text, measure) && (isOfRow || text === row.name))
    return judgeAmongCounted(row, measure, sizes)
  if (!isOfRow || !(opensClause(text, measure) || afterOr(text, measure) || text === row.name)) return follows('other')
  const size = row.quantity ? inUnit(row.unit, measure) : null
  if (size === null && isAfterPacks && isPackUnit(measure.unit)) return UNSURE
  // In the row's own unit, another number is another amount.
  const leeway = unitKey(measure.unit) === unitKey(row.unit) ? 0 : LOOSELY
  if (size === null || relativeError(size, midpoint(row)) <= leeway) return follows('again')
  // "2 lb chicken breasts (6 oz)", "2½ cups milk (2 boxes, 8 oz)".
  return (isOnly || isAfterPacks) && size < midpoint(row) && !afterOr(text, measure) ? UNSURE : follows('other')
}

/** The measures that share out the row's amount, and so neither repeat it nor add to it: "700 g water (650 g + 50 g)". */
function findPortions(row, text, measures) {
  const alike = row.quantity && isMeasuring(row.unit) ? measures.filter(one => inUnit(row.unit, one)) : []
  const sizes = alike.map(one => inUnit(row.unit, one))
  const errorOf = size => relativeError(size, midpoint(row))
  const error = errorOf(sizes.reduce((sum, size) => sum + size, 0))
  const isSum = error < 0.02 && sizes.every(size => errorOf(size) > error)
  return new Set(isSum && !alike.some(one => isSize(text, one) || isForEach(text, one)) ? alike : [])
}

/**
 * The amounts in an ingredient's name and note, each a Measure with its `field`, its `scaling` and its `role`:
 *
 * - `own`: the amount of a row that has no quantity, as in "pasta: 800g".
 * - `again`: the row's amount in another measure, "(280 g)".
 * - `rest`: more of the row's amount, "plus 2 tbsp".
 * - `size`: of one of the things that the row counts, "(14 oz)".
 * - `pack`: the size of a single pack. A batch takes more packs, and leaves the size.
 * - `other`: anything else, such as "or 1 tsp dried".
 */
export const judgeRow = cached(row => {
  const amounts = []
  const fields = ['name', 'note'].map(field => [field, row[field] ?? '', possibleAmounts(row[field] ?? '')])
  const isOnly = fields.flatMap(([, , measures]) => measures).length === 1
  for (const [field, text, measures] of fields) {
    const hasOwnBatch = measures.length > 0 && ownBatchTest(text)
    const portions = findPortions(row, text, measures)
    measures.forEach((measure, at) => {
      const last = amounts.at(-1)
      const context = {
        isOnly,
        isAfterPacks: isPack(last?.unit) && last.quantity > 1,
        isFirst: !amounts.some(({ scaling }) => scaling === 'follows'),
        sizes: amounts.filter(({ role }) => role === 'size'),
        previous: last?.field === field && !isMeasuring(last.unit) && measure.start - last.end <= 4 ? last : undefined,
        next: measures[at + 1],
      }
      const verdict = portions.has(measure) ? follows('other') : judge(row, text, measure, context)
      const isApart = verdict?.scaling === 'follows' && hasOwnBatch(measure)
      if (verdict) amounts.push({ ...measure, field, ...(isApart ? UNSURE : verdict) })
    })
  }
  return amounts
})

function judge(row, text, measure, context) {
  const isMeasure = isMeasuring(measure.unit)
  if (isForEach(text, measure)) return fixed(isMeasure && !isMeasuring(row.unit) ? 'size' : 'other')
  if (eachInClause(text, measure) && !isSize(text, measure)) return fixed('other')
  if (measure.isUnsure) return isMeasure ? UNSURE : null
  return (isMeasure ? judgeMeasured : judgeCount)(row, text, measure, context)
}

const inGrams = ({ value, valueMax }) => [value, valueMax]
const ends = ({ quantity, quantityMax = quantity }) => [quantity, quantityMax ?? quantity]

/** Both ends of a row's weight in grams, where its words add to what its amount says. */
function givenWeight(row) {
  const amounts = judgeRow(row)
  const isWeight = role => amount => amount.role === role && amount.kind === 'mass'
  const rest = amounts.find(({ role }) => role === 'rest')
  const more = (rest && inUnit(row.unit, rest)) ?? 0
  if (unitInfo(row.unit)?.kind === 'mass')
    return more ? ends(row).map(end => convertQuantity(end + more, row.unit, 'g')) : null
  const weights = amounts.filter(isWeight('again'))
  const weight = weights.find(({ unit }) => unitInfo(unit).system === 'metric') ?? weights[0]
  // After "plus 2 tbsp" a weight is of both parts, and before it of the first.
  if (weight && rest && amounts.indexOf(weight) < amounts.indexOf(rest))
    return inGrams(weight).map(end => end * (1 + more / midpoint(row)))
  if (weight) return inGrams(weight)
  const size = !isMeasuring(row.unit) && amounts.find(isWeight('size'))
  return size ? inGrams(size).map((end, at) => end * ends(row)[at]) : null
}

/** The row with its weight as its amount, where its words give one: 280 g for "2¼ cups flour (280 g)". */
export const byWeight = cached(row => {
  const [quantity, upper] = (row.quantity && givenWeight(row)) || []
  if (!quantity) return row
  const { quantityMax, ...rest } = row
  return { ...rest, quantity, ...(upper > quantity && { quantityMax: upper }), unit: 'g' }
})
