import { cached, groupBy } from '../helpers.js'
import { anyOfFolded, fold, keyTerms, pattern, sharedCount } from '../words/index.js'
import { midpoint } from './amount.js'
import { isMeasuring } from './aroundAmounts.js'
import { amountsInName } from './scaling.js'
import { headWords, isFlour, isWater, starterWord } from './staples.js'
import { gramsOf, isSlight, roughGrams, sumOf } from './weights.js'

// A part is a row that stands for what another heading makes: "200 g levain", in a recipe with a "Levain" group.

const OPENERS = pattern('g')`${anyOfFolded('groupOpeners', 'ingredientCaptions')}`
const ASIDES = pattern('g')`${anyOfFolded('ofPart', 'warmth', 'cut')}`
const DISH_PART = pattern()`${anyOfFolded('dishParts', 'loneParts')}`

const readName = cached(name => {
  const head = headWords(name).replace(ASIDES, ' ').trim()
  return { terms: keyTerms(head), starter: starterWord({ name: head }), isOfDish: DISH_PART.test(head) }
})

const covers = (name, other) => sharedCount(other.terms, name.terms) === other.terms.size

/** The groups that could make something. A "Butter" heading over a block of butter only says what it holds. */
function listMakers(groups) {
  return [...groups].flatMap(([heading, rows]) => {
    const name = readName(fold(heading).replace(OPENERS, ' ').trim())
    const isFood = !name.starter && !name.isOfDish && rows.some(row => covers(readName(row.name), name))
    // A starter without flour is a first course.
    return !name.terms.size || isFood || (name.starter && !rows.some(isFlour)) ? [] : { ...name, heading, rows }
  })
}

function findMaker(row, makers) {
  const name = readName(row.name)
  const isNamed = maker =>
    name.starter && maker.starter
      ? name.starter.includes(maker.starter) || maker.starter.includes(name.starter)
      : covers(name, maker) && covers(maker, name)
  const named = makers.filter(isNamed)
  const own = named.findIndex(({ heading }) => heading === row.group)
  // Under "Levain 2", a little levain comes from the jar, and much of it from "Levain 1".
  const isFedOn = ({ rows }) => roughGrams(row) * 2 >= sumOf(rows, one => roughGrams(one))
  const others = own < 0 ? named : named.slice(0, own).filter(one => !row.quantity || covers(name, one) || isFedOn(one))
  const scores = others.map(({ terms }) => sharedCount(terms, name.terms))
  return others[scores.lastIndexOf(Math.max(...scores))]
}

/** The rows that are named like a heading, as `{ row, heading, rows }` with the `rows` under that heading. */
export const guessParts = cached(ingredients => {
  const makers = listMakers(groupBy(ingredients, ({ group }) => (typeof group === 'string' ? group : '')))
  return (makers.length ? ingredients : []).flatMap(row => {
    const maker = !isFlour(row) && !isWater(row) && findMaker(row, makers)
    return maker ? { row, heading: maker.heading, rows: maker.rows } : []
  })
})

/** What its group has `made`, in grams, and the `share` of that which a part takes: null if that can't be told. */
function measurePart({ row, rows }, takers, region) {
  const made = sumOf(rows, one => gramsOf(one, region))
  const grams = gramsOf(row, region)
  if (grams === null) {
    const said = row.quantity ? midpoint(row) : amountsInName(row).find(({ quantity }) => quantity < 1)?.quantity
    return { made, share: isMeasuring(row.unit) || said > 1 ? null : (said ?? 1 / takers) }
  }
  const unweighed = rows.filter(one => one.quantity && gramsOf(one, region) === null)
  const isWhole = rows.every(one => gramsOf(one, region) !== null)
  if (!isWhole && grams >= made) return { made, share: 1 }
  return { made, share: made && unweighed.every(one => isSlight(one, made)) ? grams / made : null }
}

/**
 * A content's `parts`, each with what its group has `made` and its `share` of that, and `usedOf(row)`, the share of any
 * row that ends up in the dish. `notParts` maps the id of a row to the name under which the cook said that it is none.
 */
export function countParts({ ingredients, notParts }, region) {
  const found = guessParts(ingredients).filter(({ row }) => notParts?.get(row.id) !== row.name)
  const takers = groupBy(found, ({ heading }) => heading)
  const parts = found.map(part => ({ ...part, ...measurePart(part, takers.get(part.heading).length, region) }))
  const byHeading = groupBy(parts, ({ heading }) => heading)
  const used = new Map()
  function usedOf({ group }) {
    if (!byHeading.has(group)) return 1
    if (!used.has(group)) {
      // Set first, in case two groups name each other.
      used.set(group, 1)
      const taking = byHeading.get(group)
      used.set(
        group,
        sumOf(taking, ({ row, share }) => (share ?? 1 / taking.length) * usedOf(row)),
      )
    }
    return used.get(group)
  }
  return { parts, usedOf }
}
