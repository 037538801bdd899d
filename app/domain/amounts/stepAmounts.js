import { cached } from '../helpers.js'
import { anyOfList, matchAt, pattern, splitSurely } from '../words/index.js'
import { bothEnds, meantBy } from './amount.js'
import {
  ABOUT,
  countsPieces,
  EACH,
  followedBy,
  isForEach,
  isMeasuring,
  isPack,
  isShare,
  isSize,
  nameAfter,
  nameBefore,
  namesPack,
  namesVessel,
  ownBatchTest,
  possibleAmounts,
  precededBy,
} from './aroundAmounts.js'
import { namedRows } from './namedRows.js'
import { isCountable } from './plurals.js'
import { judgeRow } from './rowAmounts.js'
import { scanAmounts } from './scanAmounts.js'
import { isWater } from './staples.js'
import { convertQuantity, unitInfo } from './units.js'

// "1 cup (120 g) plus 2 tbsp" and "two 14-oz cans" are each of one thing.
const JOINT = pattern()`^\.?\)? ?(?:[(（/|+x×-]|${anyOfList('plus', 'or', 'minus')})? ?${ABOUT}$`
const IN_BRACKETS = pattern()`^\.?[,;] ${ABOUT}$`
const afterBracket = precededBy`\(${ABOUT}`
const saysRemaining = precededBy`${anyOfList('remaining')} (?:[a-z]+ )?`
const afterThe = precededBy`${anyOfList('fillers')} `
const isOfTheWhole = followedBy` (?:${anyOfList('of')} )?${anyOfList('fillers')}`
const listsFoods = followedBy`\.? ${anyOfList('each')},? (?:${anyOfList('of')} )?(?!${anyOfList('prepositions', 'and')})(?:[^\s\d.,]+ ){0,2}[^\s\d.,]+(?:,| ${anyOfList('and')}| &) \D`
const isAtATime = followedBy`[^,;.\d]{0,40}?(?<!${anyOfList('articles')} |\bone )${anyOfList('atATime')}`
const FOR_EACH = pattern('g')`${EACH}`
const CLAUSE_END = pattern(
  'g',
)`[;；]|${anyOfList('then', 'until')}|[,，](?! ?(?:${anyOfList('and')} )?${ABOUT}[\d¼-¾⅐-⅞])`
const NEW_THOUGHT = pattern('g')`[;；]|${anyOfList('then')}`
const isPortioned = precededBy`${anyOfList('portioning')}(?: (?!${anyOfList('and')})[^\s,]{1,20}){0,4} `
const goesOnOnePiece = followedBy`[^,;.\d]{0,50}${anyOfList('onePiece')}`
const afterOnePiece = precededBy`${anyOfList('onePiece')}[^,;.\d]{0,20}`
const REPEATS = pattern()`${anyOfList('repeating')}`
const REPEATS_WITH_REST = pattern()`${anyOfList('repeating')}[^.]{0,40}${anyOfList('remaining', 'each')}`
const ARTICLE = pattern()`^${anyOfList('articles', 'oneMore')}$`
const isInAside = precededBy`\([^()]{0,60}`
const afterPreposition = precededBy`${anyOfList('prepositions', 'to', 'from', 'of', 'by')} `

// A step may round what the list says by this much.
const LEEWAY = 0.05
// Up to this share of an ingredient, what is placed or spooned may be for one piece of many.
const SMALL_SHARE = 1 / 4
// How many characters away a word can bear on an amount.
const REACH = 160

function chainUp(text, measures) {
  const chains = []
  for (const measure of measures) {
    const last = chains.at(-1)?.at(-1)
    const between = last && measure.start - last.end < 24 && text.slice(last.end, measure.start)
    const isJoined = between && (JOINT.test(between) || (IN_BRACKETS.test(between) && afterBracket(text, last)))
    if (isJoined && chains.at(-1).length < 6) chains.at(-1).push(measure)
    else chains.push([measure])
  }
  return chains
}

// The "each" of "3 minutes on each side" or "1 tsp each" is that number's.
const isTakenBy =
  at =>
  ({ kind, start, end }) =>
    kind === 'time' ? at - end < 12 && start - at < 12 : kind !== 'number' && at >= end && at - end < 3

/** Whether the sentence gives this amount to each piece: "top each with…", "…on each tortilla". */
function isNearEach(sentence, { start, end }) {
  const [from, to] = [Math.max(0, start - REACH), end + REACH]
  const near = sentence.slice(from, to)
  const reaches = (regExp, one, other) => (matchAt(regExp, near, one)?.index ?? Infinity) >= other
  return [...near.matchAll(FOR_EACH)].some(
    ({ index: at }) =>
      (at < start - from ? reaches(NEW_THOUGHT, at, start - from) : reaches(CLAUSE_END, end - from, at)) &&
      !scanAmounts(near).some(isTakenBy(at)),
  )
}

/** How much of a row a measure is, by whichever of the row's measures it converts to; or null. */
function shareOfRow(row, measure) {
  const amounts = judgeRow(row)
  const given = [row, ...amounts.filter(({ role }) => role === 'own' || role === 'again')]
  for (const whole of given.filter(({ quantity }) => quantity)) {
    const inItsUnit = ({ quantity, unit }) =>
      // "4 cloves" of "4 garlic cloves".
      !isMeasuring(unit) && !isMeasuring(whole.unit) && !(unit && whole.unit)
        ? quantity
        : convertQuantity(meantBy(quantity, unit), unit, whole.unit, 'US')
    const size = inItsUnit(measure)
    if (size === null) continue
    const [low, high] = bothEnds(whole).map(end => meantBy(end, whole.unit))
    const more = amounts.reduce((sum, one) => sum + (one.role === 'rest' ? inItsUnit(one) : 0), 0)
    return size >= low && size <= high + more ? 1 : size / (high + more)
  }
  return null
}

const isWhole = share => share !== null && Math.abs(share - 1) <= LEEWAY

/** The rows that these measures are of, and their `share` of those rows together, which is null if it can't be told. */
function findShare(rows, measures) {
  const shares = rows.map(row => measures.map(measure => shareOfRow(row, measure)).find(Boolean) ?? null)
  if (shares.some(isWhole)) return { rows: rows.filter((_, at) => isWhole(shares[at])), share: 1 }
  const holding = rows.filter((_, at) => !(shares[at] > 1))
  const share = shares.includes(null) ? null : 1 / shares.reduce((sum, one) => sum + 1 / one, 0)
  return { rows: holding.length ? holding : rows, share }
}

function findRows(ingredients, sentence, chain) {
  const after = nameAfter(sentence, chain.at(-1))
  // The 3 of "3 Slice onions" numbers its step, and that of "3 Eier trennen" counts.
  const [word] = after.name.split(' ')
  if (chain.at(-1).kind === 'number' && /^[A-Z]/.test(word) && !namedRows(ingredients, word).score) return []
  const [following, preceding] = [after.name, nameBefore(sentence, chain[0])].map(name => namedRows(ingredients, name))
  // In "flour, 2 cups of stock" the name before is another's. Where words have no spaces, only a match can tell.
  const isLeading = after.name && (after.name < '\u3041' || following.score >= preceding.score)
  const isEnclosed = afterBracket(sentence, chain[0]) && /^\.?\)/.test(sentence.substr(chain.at(-1).end, 2))
  return (isLeading && !(isEnclosed && preceding.score) ? following : preceding).rows
}

/** Where a step turns to one piece of many, as "Take one ball" does; or Infinity. "On one side" and "one egg" don't. */
function turnsToOnePiece(ingredients, text) {
  const isPiece = measure => {
    if (!measure.word || measure.word >= '\u3041' || measure.quantity !== 1 || ARTICLE.test(measure.word)) return false
    if (afterPreposition(text, measure) || isInAside(text, measure)) return false
    if (measure.unit)
      return !isMeasuring(measure.unit) && !isPack(measure.unit) && !findRows(ingredients, text, [measure]).length
    const { name } = nameAfter(text, measure)
    return Boolean(name) && !namedRows(ingredients, name.split(' ').at(-1)).score
  }
  return possibleAmounts(text).find(isPiece)?.start ?? Infinity
}

// Water is used without being listed, so a cup of it "for steam" need be none of a dough's 700 g.
const mayBeOtherWater = (rows, chain) =>
  rows.every(row => row.quantity && isWater(row)) && !chain.some(({ unit }) => unitInfo(unit)?.system === 'metric')

/** The `scaling` of a chain of measures, apart from any sizes in it; or null for a number that is no amount. */
function judgeChain({ sentence, pieceFrom, hasOwnBatch }, chain, { rows, share }) {
  const [first, last] = [chain[0], chain.at(-1)]
  const repeats = first.start > pieceFrom
  const isBare = chain.every(({ kind }) => kind === 'number')
  const isCount = !chain.some(({ unit }) => isMeasuring(unit))
  const isOne = isCount && first.word && first.quantity <= 1
  if (isShare(first) && isBare && (share !== 1 || isOfTheWhole(sentence, first))) return null
  if (isCount && namesVessel(sentence, last)) return first.word ? null : 'fixed'
  const isOfSeveral = isMeasuring(last.unit) && listsFoods(sentence, last)
  const isPlainlyEach = [first, last].some(measure => isForEach(sentence, measure)) && !isOfSeveral
  if (isPlainlyEach || isAtATime(sentence, last)) return isOne || (isBare && !rows.length) ? null : 'fixed'
  const isForPiece = isNearEach(sentence, { start: first.start, end: last.end }) && !isOfSeveral
  if (countsPieces(sentence, first) && !isOne && share !== 1) return isForPiece ? 'fixed' : 'unsure'
  if (!rows.length) return isBare || isOne ? null : isForPiece ? 'fixed' : 'unsure'
  if (first.isUnsure || chain.some(hasOwnBatch)) return 'unsure'
  if (share === 1 && afterThe(sentence, first)) return 'follows'
  if (isForPiece) return share === 1 ? 'unsure' : isOne ? null : 'fixed'
  if (share > 1) return 'unsure'
  const isPlaced = isPortioned(sentence, first) || goesOnOnePiece(sentence, last) || afterOnePiece(sentence, first)
  if (isOne && isPlaced) return null
  if (share === 1 || saysRemaining(sentence, first)) return 'follows'
  if (isOne) return null
  if (isCount) return share === null && isBare ? 'unsure' : isPlaced || repeats ? 'unsure' : 'follows'
  if (share === null && mayBeOtherWater(rows, chain) && !isOfTheWhole(sentence, last)) return 'unsure'
  return repeats || (isPlaced && !(share > SMALL_SHARE)) ? 'unsure' : 'follows'
}

function judgeSentence(ingredients, sentence, measures, pieceFrom) {
  const context = { sentence, pieceFrom, hasOwnBatch: ownBatchTest(sentence) }
  return chainUp(
    sentence,
    measures.filter(measure => !opensWithVerb(sentence, measure)),
  ).flatMap(chain => {
    const isCounted = !isMeasuring(chain[0].unit)
    const hasSize = chain.some(measure => isSize(sentence, measure)) || isPack(chain[0].unit)
    const sizes = chain.filter(({ unit }) => isMeasuring(unit) && (hasSize || chain[0].kind === 'number'))
    const amounts = chain.filter(measure => !sizes.includes(measure))
    const named = findRows(ingredients, sentence, chain)
    const found = findShare(named, amounts)
    const ingredientIds = found.rows.map(row => row.id)
    const scaling = amounts.length ? judgeChain(context, isCounted ? chain : amounts, found) : null
    // "Add a 400 g tin of tomatoes" is for one batch, though its size is for any.
    const isLonePack = !amounts.length && named.length > 0 && namesPack(sentence, chain.at(-1))
    const otherUnits = chain.map(({ unit }) => unit)
    return chain.flatMap(measure => {
      if (isLonePack && measure === chain[0])
        return { ...measure, scaling: 'unsure', role: 'pack', ingredientIds, otherUnits }
      if (sizes.includes(measure)) return { ...measure, scaling: 'fixed', role: 'size', ingredientIds: [], otherUnits }
      const role = scaling === 'follows' && found.share === 1 ? 'again' : 'other'
      return scaling ? { ...measure, scaling, role, ingredientIds, otherUnits } : []
    })
  })
}

// "3 Slice the onions" is the third step.
const opensSentence = precededBy`^|[.!] |\n`
const opensWithVerb = (text, { start, unit }) =>
  /^[A-Z].*[^s]$/.test(unit) && isCountable(unit) && !isMeasuring(unit) && opensSentence(text, { start })

const moved = (measure, by) => ({ ...measure, start: measure.start + by, end: measure.end + by })

function judgeText(ingredients, text, isOfOnePiece) {
  const measures = possibleAmounts(text)
  if (!measures.length) return measures
  const pieceFrom = isOfOnePiece || REPEATS.test(text) ? -1 : turnsToOnePiece(ingredients, text)
  let [start, next] = [0, 0]
  return splitSurely(text).flatMap(sentence => {
    const [from, own] = [start, []]
    start += sentence.length
    while (measures[next]?.start < start) own.push(moved(measures[next++], -from))
    const judged = own.length ? judgeSentence(ingredients, sentence, own, pieceFrom - from) : []
    return judged.map(amount => ({ ...moved(amount, from), field: 'text' }))
  })
}

const judges = [false, true].map(isOfOnePiece =>
  cached(ingredients => cached(text => judgeText(ingredients, text, isOfOnePiece))),
)

/**
 * As `judgeRow`, for a step's text. Each amount has the `ingredientIds` of the rows that it may be of, and the `otherUnits`
 * in which the step gives it.
 */
export const judgeStep = (ingredients, text, isOfOnePiece = false) => judges[Number(isOfOnePiece)](ingredients)(text)

// How many steps back "repeat with the rest" is taken to reach.
const LONGEST_ROUND = 5

const findRounds = cached(steps =>
  steps.flatMap(({ text }, at) =>
    REPEATS_WITH_REST.test(text) ? [steps.slice(Math.max(0, at - LONGEST_ROUND), at)] : [],
  ),
)

const piecewiseIds = cached(steps =>
  cached(ingredients => {
    const repeated = findRounds(steps).flatMap(round => {
      const first = round.findLastIndex(({ text }) => turnsToOnePiece(ingredients, text) < Infinity)
      return first < 0 ? [] : round.slice(first + 1)
    })
    return new Set(repeated.map(({ id }) => id))
  }),
)

/** Whether a step stands between "Take one ball" and "Repeat with the rest". */
export const isPiecewise = ({ ingredients, steps }, { id }) =>
  Boolean(steps) && piecewiseIds(steps)(ingredients).has(id)
