import { remember } from '../../helpers.js'
import { capitalized, plainTerms } from '../../words/index.js'
import { byLetter } from './arrangeBook.js'

const inOrder = (items, locale) => byLetter(items, locale).flatMap(group => group.items)

/**
 * All that the index could say, in order: each title as `{ key, name, page }`, and each of the recipes' `foods` as
 * `{ key, name, recipes }` with such titles under it. A `key` is what the book keeps to strike a line out.
 */
export function listIndex(recipes, locale) {
  const foods = new Map()
  const titles = inOrder(recipes, locale).map(({ indexKey, name, page, foods: own }) => {
    for (const food of own) {
      const key = plainTerms(food)
      const heading = remember(foods, key, () => ({ key, name: capitalized(food.toLowerCase()), recipes: [] }))
      heading.recipes.push({ key: `${key}/${indexKey}`, name, page })
    }
    return { key: `/${indexKey}`, name, page }
  })
  // "Yogurt" over nothing but the recipe "Yogurt" would say it twice.
  const addsNothing = ({ key, recipes }) => recipes.every(({ name }) => plainTerms(name) === key)
  return inOrder([...[...foods.values()].filter(food => !addsNothing(food)), ...titles], locale)
}

/** A food goes with the last recipe under it. */
export function withoutStruckOut(index, struckOut) {
  const struck = new Set(struckOut)
  const stands = ({ key }) => !struck.has(key)
  return index
    .filter(stands)
    .map(line => (line.recipes ? { ...line, recipes: line.recipes.filter(stands) } : line))
    .filter(line => line.recipes?.length !== 0)
}
