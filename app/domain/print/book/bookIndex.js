import { remember } from '../../helpers.js'
import { capitalized, plainTerms } from '../../words/index.js'
import { byLetter } from './arrangeBook.js'
import { kindOfFood } from './mainIngredients.js'

const inOrder = (items, locale) => byLetter(items, locale).flatMap(group => group.items)

// “Shell Pasta” loses a capital, but “rote Beete” doesn't.
const headingOf = food => capitalized(food === capitalized(food) ? food.toLowerCase() : food)

/**
 * All that the index could say, in order: each title as `{ key, name, page }`, and each of the recipes' `foods` as
 * `{ key, name, recipes }` with such titles under it. A `key` is what the book keeps to strike a line out.
 */
export function listIndex(recipes, locale) {
  const named = new Map(recipes.flatMap(recipe => recipe.foods).map(food => [plainTerms(food), food]))
  const foods = new Map()
  const titles = inOrder(recipes, locale).map(({ indexKey, name, page, foods: own }) => {
    // “Grape tomatoes” go under “Tomatoes”, where the book has that heading.
    const broad = own.map(food => named.get(plainTerms(kindOfFood(food))) ?? food)
    for (const [key, food] of new Map(broad.map(one => [plainTerms(one), one]))) {
      const heading = remember(foods, key, () => ({ key, name: headingOf(food), recipes: [] }))
      heading.recipes.push({ key: `${key}/${indexKey}`, name, page })
    }
    return { key: `/${indexKey}`, name, page }
  })
  // “Beef Goulash” alone needs no “Beef” over it.
  const tellsMore = ({ key, recipes: under }) => under.some(({ name }) => !`${plainTerms(name)} `.startsWith(`${key} `))
  return inOrder([...[...foods.values()].filter(tellsMore), ...titles], locale)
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
