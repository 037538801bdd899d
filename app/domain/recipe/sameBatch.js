import {
  defaultBaseIds,
  findUnit,
  followsBatch,
  isFlour,
  isMeat,
  isSeasoning,
  isStock,
  isWater,
  pairedEnds,
  plainFactor,
  roughGrams,
  withAmountFromName,
} from '../amounts/index.js'
import { cached, groupBy } from '../helpers.js'
import { matchRows } from './pairRows.js'

export const SAME_BATCH = Object.freeze({ factor: 1, isSure: true })

// A little more flour and water is a change to the recipe, unless all the rest went along. This much more is a batch.
const OTHER_BATCH = 1.25
// A cook who scales by eye strays this far: 2 onions for 1¾.
const BY_EYE = 1.15
const LARGEST_GUESS = 12
// A batch can leave this share of its weight as it was, since nobody doubles the oil for the pan.
const LEFT_BEHIND = 0.15

/** Ten peppercorns aren't ten times an onion, so what is counted has one weight however many there are. */
function weigh(row) {
  const list = findUnit(row.unit)?.list
  const counted = list === 'pinches' ? 1 : list === 'packs' ? 300 : isMeat(row) ? 500 : isSeasoning(row) ? 20 : 60
  return roughGrams(row, 0) || counted
}

function measurePair(left, right) {
  const [from, to] = [left, right].map(withAmountFromName)
  const [before, after] = pairedEnds(from, to)?.[0] ?? []
  return before && after ? { from, to, ratio: after / before, weight: Math.min(weigh(from), weigh(to)) } : []
}

// Most rows are shared by many revisions.
const measureUnchanged = cached(row => measurePair(row, row))

/** The rows that both have, with amounts that compare, as `{ from, to, ratio, weight }`. */
function measureRows(earlier, later) {
  return matchRows('ingredients', earlier.ingredients, later.ingredients).flatMap(({ left, right, how }) => {
    if (how === 'unsure') return []
    return left === right ? measureUnchanged(left) : measurePair(left, right)
  })
}

const gapBetween = (a, b) => Math.max(a / b, b / a)
const ROUNDING = 1.02
const follows = (factor, { from, to, ratio }) => gapBetween(ratio, factor) < ROUNDING && followsBatch(factor, from, to)
const totalWeight = rows => rows.reduce((sum, { weight }) => sum + weight, 0)
const shareWhere = (rows, test) => totalWeight(rows.filter(test)) / totalWeight(rows) || 0

/** The factors that the most rows changed by, by number and by weight together, the likeliest first. */
function commonestFactors(rows, foods) {
  const heaviestFirst = [...rows].sort((a, b) => b.weight - a.weight)
  const candidates = [...groupBy(heaviestFirst, ({ ratio }) => ratio.toPrecision(3)).values()]
    .sort((a, b) => b.length - a.length)
    .slice(0, 8)
    .flatMap(([{ ratio }]) => {
      // Beside an exact doubling, 702 g for 700 g is no batch of ×2.006.
      const plain = plainFactor(ratio, 0.015)
      return rows.some(row => plainFactor(row.ratio) === plain) ? plain : [plain, plainFactor(ratio)]
    })
    .filter(factor => gapBetween(factor, 1) > 1.001)
  const score = factor => {
    const followers = new Set(rows.filter(row => follows(factor, row)))
    return followers.size / rows.length + shareWhere(foods, row => followers.has(row))
  }
  return candidates
    .map(factor => ({ factor, score: score(factor) }))
    .sort((a, b) => b.score - a.score)
    .map(({ factor }) => factor)
}

/** Whether these rows are a batch of this `factor`: 'sure', 'likely' or neither. */
function weighUp(factor, rows, foods, left, right) {
  const hasStayed = ({ ratio }) => Math.log(ratio) / Math.log(factor) < 0.5
  const isAsItWas = row => hasStayed(row) && gapBetween(row.ratio, 1) < BY_EYE
  const isNear = ({ ratio }) => gapBetween(ratio, factor) <= Math.min(BY_EYE, gapBetween(factor, 1) ** 0.25)
  const followers = rows.filter(isNear).length
  const moved = rows.filter(row => !hasStayed(row)).length
  const servingsAgree = Boolean(left.servings && right.servings) && isNear({ ratio: right.servings / left.servings })
  const isLarge = gapBetween(factor, 1) >= OTHER_BATCH
  const isNearlyAll = followers === rows.length || followers >= Math.max(3, rows.length * 0.75)

  const baseIds = defaultBaseIds(left)
  const flours = rows.filter(({ from }) => baseIds.includes(from.id) && isFlour(from))
  if (shareWhere(flours, isAsItWas) > 0.5 || !(isLarge || isNearlyAll)) return null
  // One amount by itself may be a batch only in a recipe that has no other.
  const measured = left.ingredients.filter(row => row.quantity)
  if (moved === 1 && !servingsAgree) return isLarge && measured.length === 1 ? 'likely' : null

  const stayed = Math.max(shareWhere(rows, hasStayed), shareWhere(foods, hasStayed))
  const mayStay = servingsAgree && followers >= rows.length * 0.6 ? 1 / 3 : LEFT_BEHIND
  const isBulk = stayed <= mayStay && shareWhere(foods, isNear) > 0.5
  // Two rows of many can change alike by chance, and so can the few that are left when the rest were swapped.
  const isNoChance =
    followers + servingsAgree > 1 &&
    (servingsAgree || followers > 2 || (moved >= measured.length / 2 && gapBetween(factor, 1) >= 1.5))
  if (isBulk && isNoChance) return 'sure'
  const isMostlyMoved = (shareWhere(rows, isAsItWas) <= 0.5 || servingsAgree || isNearlyAll) && moved >= rows.length / 2
  return (isBulk || isMostlyMoved) && gapBetween(factor, 1) <= LARGEST_GUESS ? 'likely' : null
}

/** The commonest edit, which `weighUp` would never take for a batch: one amount of several, for the same servings. */
function isOneRowApart(left, right) {
  const changed = right.ingredients.filter((row, at) => row !== left.ingredients[at])
  return (
    changed.length <= 1 && left.servings === right.servings && left.ingredients.filter(row => row.quantity).length > 1
  )
}

/**
 * The one answer to "which batch?" from two contents alone: `right` is `left` times `factor` only if the bulk of it changed
 * by that. So doubled spices, or more eggs and milk for the same flour, are `SAME_BATCH`. Where much but not all of it
 * followed, the factor is a guess and not `isSure`.
 */
export function findBatch(left, right) {
  const rows = left.ingredients === right.ingredients || isOneRowApart(left, right) ? [] : measureRows(left, right)
  if (rows.every(({ ratio }) => ratio === 1)) return SAME_BATCH
  // Water outweighs everything in a soup, and would speak for it alone.
  const solids = rows.filter(({ to }) => !isWater(to) && !isStock(to))
  const foods = solids.length ? solids : rows
  for (const [at, factor] of commonestFactors(rows, foods).slice(0, 3).entries()) {
    const verdict = weighUp(factor, rows, foods, left, right)
    if (verdict) return { factor, isSure: verdict === 'sure' && !at }
  }
  return SAME_BATCH
}

/** The factor by which every amount of `left` became that of `right`, which may be 1; or undefined. */
export function findWholeBatch(left, right) {
  // Most pairs of a history differ in their first few rows already.
  const early = left.ingredients.slice(0, 4).flatMap((row, at) => {
    const other = right.ingredients[at]
    return row.quantity && other?.id === row.id && other.unit === row.unit ? other.quantity / row.quantity : []
  })
  if (early.some(ratio => gapBetween(ratio, early[0]) > ROUNDING ** 2)) return undefined
  const rows = measureRows(left, right)
  const isAlike =
    rows.length >= left.ingredients.filter(row => row.quantity).length * 0.75 &&
    rows.every(({ ratio }) => gapBetween(ratio, rows[0].ratio) < ROUNDING ** 2)
  const { factor, isSure } = isAlike ? findBatch(left, right) : {}
  return isSure && rows.every(row => follows(factor, row)) ? factor : undefined
}
