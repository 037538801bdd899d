import { cached, groupBy } from '../helpers.js'
import { anyOfList, pattern } from '../words/index.js'
import { bothEnds } from './amount.js'
import { ingredientsOfStep } from './amountsInWords.js'
import { countsPieces, isMeasuring, possibleAmounts } from './aroundAmounts.js'
import { defaultBaseIds } from './base.js'
import { toStep } from './numbers.js'
import { countParts } from './parts.js'
import { byWeight } from './rowAmounts.js'
import { hasAmountInName } from './scaling.js'
import { scanAmounts } from './scanAmounts.js'
import { isBesideDough, isFlour, isLeaven, isOtherLiquid, isWater, starterWord } from './staples.js'
import { gramsOf, isSlight, roughGrams, sumOf } from './weights.js'

/** The rows that a dish is made of, which leaves out its parts, and `weigh(row, pick)` for the grams used of one. */
function countRows(content, region) {
  const { parts, usedOf } = countParts(content, region)
  const isPart = new Set(parts.map(({ row }) => row))
  return {
    parts,
    rows: content.ingredients.filter(row => !isPart.has(row)),
    weigh: (row, pick) => gramsOf(row, region, pick) * usedOf(row),
    isUnweighed: row => gramsOf(row, region) === null && Boolean(row.quantity || hasAmountInName(row)),
  }
}

function addUp(rows, { weigh, isUnweighed }) {
  const [quantity, quantityMax] = [0, 1].map(end => {
    const grams = sumOf(rows, row => weigh(row, amount => bothEnds(amount)[end]))
    // Half a gram was written so. Other fractions are left over from ounces or cups.
    return toStep(grams, grams < 100 || grams % 0.5 === 0 ? 0.1 : 1)
  })
  return { quantity, ...(quantityMax !== quantity && { quantityMax }), unit: 'g', leftOut: rows.filter(isUnweighed) }
}

/** What the ingredients weigh together, as an amount in grams, with `leftOut`: those that have an amount but no weight. */
export function totalWeight(content, region) {
  const counted = countRows(content, region)
  return addUp(counted.rows, counted)
}

/** The flours of a bake, whichever of them the percentages start from, and what the cook has counted in with them. */
function findFlours(content, baseIds) {
  const usual = new Set(defaultBaseIds(content))
  const flours = content.ingredients.filter(row => usual.has(row.id) && isFlour(row))
  const chosen = content.ingredients.filter(row => baseIds.includes(row.id))
  const isDry = row => !isWater(row) && !starterWord(row) && !isOtherLiquid(row)
  return new Set([...flours, ...(chosen.some(isFlour) ? chosen.filter(isDry) : [])])
}

/** The rows that go into the dough: no topping, no flour for dusting, and no pot of water to boil the bagels in. */
function keepDough(rows, flours) {
  const flourGrams = sumOf([...flours], row => roughGrams(row))
  const floured = new Set([...flours].map(row => row.group))
  const isPot = row => isWater(row) && !floured.has(row.group) && roughGrams(row) > 1.5 * flourGrams
  const pots = new Set(rows.filter(isPot).map(row => row.group))
  return rows.filter(row => flours.has(row) || !(isBesideDough(row) || pots.has(row.group)))
}

const divides = ({ text }) => possibleAmounts(text).some(one => !isMeasuring(one.unit) && countsPieces(text, one))

/** Toppings under no heading: the rows at the list's end that the steps name only once the dough is in pieces. */
function findAddedLater(content, flours) {
  const { ingredients, steps = [] } = content
  const named = steps.map(step => ingredientsOfStep(content, step))
  const mixed = named.findIndex(rows => rows.some(row => flours.has(row)))
  const divided = steps.findIndex((step, at) => at >= mixed && divides(step))
  if (mixed < 0 || divided < 0) return new Set()
  const [early, late] = [named.slice(0, divided + 1), named.slice(divided + 1)].map(some => new Set(some.flat()))
  const last = ingredients.findLastIndex(row => early.has(row) || flours.has(row) || isLeaven(row))
  return new Set(ingredients.slice(last + 1).filter(row => late.has(row) && !isWater(row)))
}

/** As `totalWeight`, of the dough alone, with the rows that stay `beside` it. Null for a dish that is no bake. */
export function doughWeight(content, region) {
  const counted = countRows(content, region)
  const flours = findFlours(content, [])
  if ([...flours].every(isBesideDough)) return null
  const later = findAddedLater(content, flours)
  const dough = new Set(keepDough(counted.rows, flours).filter(row => !later.has(row)))
  return { ...addUp([...dough], counted), beside: counted.rows.filter(row => row.quantity && !dough.has(row)) }
}

const HYDRATION = anyOfList('hydration')
const [HYDRATION_BEFORE, HYDRATION_AFTER] = [
  pattern()`${HYDRATION}[^\d,;)]{0,10}$`,
  pattern()`^[^\d,;(]{0,4}${HYDRATION}`,
]
const DOUGH_YIELD = pattern()`${anyOfList('doughYield')}:? ?([12]\d\d)\b`
const STIFF = pattern()`${anyOfList('stiff')}`
// A bare "20%" beside a starter is its share of the flour. None is that dry.
const DRIEST = 45

/** The water for each gram of flour that a starter's words give: undefined if they don't, and null for only "stiff". */
const saidWetness = cached(text => {
  const isMeant = ({ kind, start, end, quantity }) =>
    kind === 'percent' &&
    (HYDRATION_BEFORE.test(text.slice(0, start)) ||
      HYDRATION_AFTER.test(text.slice(end)) ||
      (quantity >= DRIEST && /^ ?(?:$|[,;)）])/.test(text.slice(end))))
  const said = scanAmounts(text).find(isMeant)
  if (said?.quantity) return (said.value + said.valueMax) / 200
  const [, doughYield] = DOUGH_YIELD.exec(text) ?? []
  if (doughYield) return doughYield / 100 - 1
  return STIFF.test(text) ? null : undefined
})

const wetnessOf = ({ name, note = '' }) => saidWetness(`${name}, ${note}`)

/** The flours that ferment before the dough is mixed: under a heading such as "Poolish", or a lesser one that has leaven. */
function findPrefermented(rows, flours, weigh) {
  const groups = [...groupBy(rows, row => row.group ?? '')]
  const half = sumOf([...flours], weigh) / 2
  return groups.flatMap(([heading, own]) => {
    const floured = own.filter(row => flours.has(row))
    const isAhead = starterWord({ name: heading }) || sumOf(floured, weigh) < half
    return groups.length > 1 && isAhead && own.some(isLeaven) ? floured : []
  })
}

const EGG_GRAMS = 50

/** Whether water says how wet this is. It doesn't in a brioche, which has more egg and milk, nor in a cake or a pastry. */
function goesByWater(rows, flours) {
  const gramsWhere = test =>
    sumOf(
      rows.filter(row => row.quantity && test(row)),
      row => roughGrams(byWeight(row), isOtherLiquid(row) ? EGG_GRAMS : 1),
    )
  if (gramsWhere(isOtherLiquid) > gramsWhere(isWater)) return false
  const isDry = row => flours.has(row)
  return rows.some(isLeaven) || gramsWhere(row => !isDry(row) && !isWater(row)) <= gramsWhere(isDry) / 2
}

/**
 * A dough's `hydration` and `prefermented` flour, in percent of all its flour, a starter's included. `halves` are the
 * starters taken as half water, and `uncounted` the liquids that aren't in the figure. Where one row keeps them from being
 * known, it is given alone, as `unweighed` or as a `stiff` starter. Null for what is no dough of flour and water.
 */
export function doughFigures(content, baseIds, region) {
  const { rows: all, parts, weigh, isUnweighed } = countRows(content, region)
  const flours = findFlours(content, baseIds)
  for (const { row } of parts) flours.delete(row)
  if ([...flours].every(isBesideDough)) return null
  const rows = keepDough(all, flours).filter(row => row.quantity || hasAmountInName(row))
  const [waters, starters] = [rows.filter(row => isWater(row) && !starterWord(row)), rows.filter(starterWord)]
  if (!waters.length || !goesByWater(rows, flours)) return null

  const dry = sumOf([...flours], weigh)
  const isOfFigure = row => flours.has(row) || waters.includes(row)
  const unweighed =
    [...flours, ...waters].find(isUnweighed) ??
    starters.find(row => isUnweighed(row) && !isSlight(row, dry)) ??
    parts.find(part => part.share === null && part.rows.some(isOfFigure))?.row
  if (unweighed || !dry) return unweighed ? { unweighed } : null
  const stiff = starters.find(row => wetnessOf(row) === null && !isSlight(row, dry))
  if (stiff) return { stiff }

  const inStarters = sumOf(starters, row => weigh(row) / (1 + (wetnessOf(row) ?? 1)))
  const percent = grams => Math.round((1000 * grams) / (dry + inStarters)) / 10
  const counted = new Set([...waters, ...starters].filter(row => !isUnweighed(row)))
  return {
    hydration: percent(sumOf([...counted], weigh) - inStarters),
    prefermented: percent(inStarters + sumOf(findPrefermented(content.ingredients, flours, weigh), weigh)),
    halves: starters.filter(row => counted.has(row) && wetnessOf(row) == null),
    uncounted: [...all.filter(row => row.quantity && isWater(row)), ...rows.filter(isOtherLiquid), ...starters].filter(
      row => !counted.has(row),
    ),
  }
}
