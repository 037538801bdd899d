import { againstBase, matchShares, perServing, withScaledWords } from '../amounts/index.js'
import { haveLikeBases } from './chosenBase.js'
import { compareRevisions } from './compareRevisions.js'

const MEASURES = {
  written: content => content,
  serving(content, { servingsIn, choices, decimalMark }) {
    const servings = servingsIn ? servingsIn(content) : content.servings
    if (!servings) return null
    const options = { scale: 1 / servings, choices, decimalMark }
    const ingredients = content.ingredients.map(row => withScaledWords(content, 'ingredients', row, options))
    return perServing({ ...content, servings, ingredients })
  },
  base: (content, { baseIdsIn, notParts, region }) => againstBase({ ...content, notParts }, baseIdsIn(content), region),
}

/** The content with its amounts in a basis of `{ kind: 'written' | 'serving' | 'base', servingsIn, baseIdsIn, notParts, region }`, or null. */
export const measuredBy = (basis, content) => MEASURES[basis.kind](content, basis)

/**
 * A comparison of `left` and `right` as `written`, with its ingredients compared again in another basis; null if
 * either side can't be measured that way, or if their bases are unlike. An equal share is no change,
 * whatever its unit. Each of those rows also has itself as `written`.
 */
export function compareBy(basis, written, left, right) {
  if (basis.kind === 'written') return written
  const sides = [left, right].map(content => measuredBy(basis, content))
  if (sides.includes(null) || (basis.kind === 'base' && !haveLikeBases(left, right, basis))) return null
  const pairs = written.ingredients.map(row =>
    matchShares(sides[0].ingredients[row.leftIndex], sides[1].ingredients[row.rightIndex], basis.region),
  )
  const shares = sides.map((side, at) => {
    const byId = new Map(pairs.map(pair => [pair[at]?.id, pair[at]]))
    return { number: [left, right][at].number, ingredients: side.ingredients.map(({ id }) => byId.get(id)), steps: [] }
  })
  const { ingredients } = compareRevisions(...shares)
  const { changeCount, ...sections } = written
  return {
    ...sections,
    ingredients: ingredients.map((row, index) => ({ ...row, written: written.ingredients[index] })),
  }
}
