import { againstBase, perServing } from '../quantity/index.js'
import { compareRevisions } from './compareRevisions.js'

const MEASURES = {
  written: content => content,
  serving: perServing,
  base: (content, { baseIds }) => againstBase(content, baseIds),
}

/** The content with its amounts in a basis of `{ kind: 'written' | 'serving' | 'base', baseIds }`, or null. */
export const measuredBy = (basis, content) => MEASURES[basis.kind](content, basis)

/**
 * A comparison of `left` and `right` as `written`, with its ingredients compared again in another basis; null if
 * either side can't be measured that way. Each of those rows keeps its `written` twin.
 */
export function compareBy(basis, written, left, right) {
  if (basis.kind === 'written') return written
  const sides = [left, right].map(content => measuredBy(basis, content))
  if (sides.includes(null)) return null
  const { ingredients } = compareRevisions(...sides.map(side => ({ ingredients: side.ingredients, steps: [] })))
  const { changeCount, ...sections } = written
  return {
    ...sections,
    ingredients: ingredients.map((row, index) => ({ ...row, written: written.ingredients[index] })),
  }
}
