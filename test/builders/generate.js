import { cooked, ingredient, recipe, revise, step } from './index.js'

const FOODS = 'flour water salt butter sugar milk eggs yeast honey rye oats cream lemon thyme garlic onion'.split(' ')
const UNITS = ['g', 'g', 'ml', 'cup', 'tsp', 'tbsp', '']
const WORDS = `stir the until golden fold gently into a warm bowl and rest for minutes bake simmer over low heat with
  whisk smooth cover dough pan oven season to taste slice thinly drain then`.split(/\s+/)

/** A seeded source of whole numbers below `limit`. */
export function seeded(seed) {
  let state = seed
  return limit => {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0
    return Math.floor((state / 2 ** 32) * limit)
  }
}

/** A plausible history of any size: each revision changes one amount and one word, and every third is cooked. */
export function generateRecipe({ revisions = 5, ingredients = 8, steps = 8, seed = 1 } = {}) {
  const below = seeded(seed)
  const pick = items => items[below(items.length)]
  const sentence = length => Array.from({ length }, () => pick(WORDS)).join(' ')
  const changeOne = (rows, change) => {
    const chosen = below(rows.length)
    return rows.map((row, index) => (index === chosen ? { ...row, ...change(row) } : row))
  }
  let document = recipe({
    title: `${pick(FOODS)} and ${pick(FOODS)} loaf ${seed}`,
    tags: [pick(FOODS)],
    servings: 4,
    ingredients: Array.from({ length: ingredients }, () => ingredient(1 + below(500), pick(UNITS), pick(FOODS))),
    steps: Array.from({ length: steps }, () => step(`${sentence(8 + below(20))}.`)),
  })
  for (let number = 2; number <= revisions; number++) {
    const change = parent => ({
      ingredients: changeOne(parent.ingredients, ({ quantity }) => ({ quantity: quantity + 1 + below(20) })),
      steps: changeOne(parent.steps, ({ text }) => ({ text: text.replace(/\w+/, pick(WORDS)) })),
    })
    document = revise(document, change, { changeSummary: sentence(4) })
    if (number % 3 === 0) document = cooked(document, { rating: 1 + below(5), notes: sentence(10) })
  }
  return document
}

/** Two revisions, the second with two words changed in every one of its steps. */
export const generateRewording = steps =>
  revise(generateRecipe({ revisions: 1, steps }), parent => ({
    steps: parent.steps.map(row => ({ ...row, text: row.text.replace(/^\w+(.*?)\w+\.$/, 'Now$1briskly.') })),
  }))

/** How many cases a long property test tries: all of them in a full run, and a fifth in a quick one. */
export const caseCount = all => (process.env.QUICK_TESTS ? all / 5 : all)
