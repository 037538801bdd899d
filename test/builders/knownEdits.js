// Edits whose truth is known without asking the app. A row's `food` says what it really is, whatever its id and name.
import { readDocument, readRecipeText } from '../../app/domain/index.js'
import { ingredient, newId, step } from './index.js'
import { recipeFolder } from './recipeFolder.js'

const OWN_RECIPES = [
  `Loaf\nIngredients\n500 g bread flour\n350 g water\n10 g salt\n1 tsp yeast\nMethod\nMix the bread flour, water, salt and yeast.
  \nLet it rise for 2 hours.`,
  `Pancakes\nServes 4\nIngredients\n220 g flour\n2 eggs\n300 ml milk\n1 tbsp sugar\n1 pinch salt\nMethod\nWhisk the eggs and milk into the flour.
  \nAdd the sugar, and fry for 2 minutes a side.`,
  `Curry\nServes 4\nIngredients\n600 g chicken thighs\n400 g tomatoes\n2 onions\n1 tsp cumin\n1 tsp turmeric\n2 tsp coriander\n½ tsp cayenne
  6 cardamom pods\nMethod\nFry the onions with the cumin.\nAdd the chicken thighs and tomatoes, and simmer for 40 minutes.`,
  `Soup\nServes 4\nIngredients\n1.5 l water\n500 g leeks\n300 g potatoes\n30 g butter\n6 g salt\nMethod\nSoften the leeks in the butter.
  \nAdd the potatoes and boil for 20 minutes.`,
  `Cookies\nMakes 24 cookies\nIngredients\n2¼ cups flour\n1 cup butter\n¾ cup sugar\n2 eggs\n1 tsp baking soda\n2 cups chocolate chips\nMethod
  Cream the butter and sugar.\nStir in the rest, and chill for 1 hour.`,
  `Rührkuchen\nZutaten\n250 g Butter\n200 g Zucker\n4 Eier\n500 g Mehl\n1 Pck. Backpulver\n125 ml Milch\nZubereitung\nButter und Zucker 5 Minuten rühren.
  \nMehl und Milch unterheben.`,
]

const OVENS = [
  heat => [`Bake at ${heat}°C (${heat - 20}°C fan).`],
  heat => [`Heat the oven to ${heat}C/${heat - 20}C fan/gas ${(heat - 100) / 20 + 1}.`],
  heat => [`Bake at ${heat}/${heat - 20}°C fan.`],
  heat => [`Preheat to ${heat * 2 - 10}°F.`, `Bake at ${heat * 2 - 10}°F until golden.`],
]

// No edit here could scale an amount that is written into a name.
const isPlain = ({ quantity, name }) => quantity || !/[\p{N}一二两三半]/u.test(name)

// Of two rows with one name, nobody could say which was typed again.
const singular = ({ name }) => name.toLowerCase().replace(/s$/, '')
const editableRows = ({ ingredients }) =>
  ingredients.filter(row => row.quantity && ingredients.filter(other => singular(other) === singular(row)).length === 1)

/** A few recipes of each sort, and any real ones that have three measured ingredients. */
export function startingRecipes(real = recipeFolder().map(({ text }) => readDocument(text).revisions.at(-1))) {
  const measured = real.filter(content => editableRows(content).length >= 3)
  return [...OWN_RECIPES.map(text => readRecipeText(text)), ...measured].map((content, at) => {
    const oven = at % OVENS.length
    const { title, servings, yieldUnit } = content
    const ingredients = content.ingredients.filter(isPlain).map(row => ({ ...row, id: newId(), food: newId() }))
    const steps = [
      ...content.steps.map(({ text }) => step(text)),
      ...OVENS[oven](180).map(text => ({ ...step(text), oven })),
    ]
    return { title, servings, yieldUnit, tags: [], ingredients, steps, heat: 180 }
  })
}

// A cook rounds to the gram where a gram doesn't matter.
const written = (size, unit) =>
  ['g', 'ml'].includes(unit) && size >= 100 ? Math.round(size) : Number(size.toPrecision(9))

export const times = (row, factor) => ({
  ...row,
  quantity: row.quantity && written((row.unrounded ?? row.quantity) * factor, row.unit),
  unrounded: row.quantity && (row.unrounded ?? row.quantity) * factor,
  ...(row.quantityMax && { quantityMax: written(row.quantityMax * factor, row.unit) }),
})

const replaced = ({ ingredients }, row, ...others) => ({
  ingredients: ingredients.flatMap(one => (one === row ? others : one)),
})
const retyped = (content, row, fields) => ({
  ingredients: [...replaced(content, row).ingredients, { ...row, ...fields, id: newId() }],
})
const NEW_FOODS = ['quince', 'kumquats', 'sorghum', 'physalis', 'medlars', 'rowan', 'sloes', 'damsons']
const newFood = ({ ingredients }) =>
  NEW_FOODS.find(name => !ingredients.some(row => row.name.toLowerCase().includes(name)))

function substitute(content, row, isTypedOver) {
  const fields = { name: newFood(content), food: newId() }
  const steps = content.steps.map(one => ({ ...one, text: one.text.replaceAll(` ${row.name} `, ` ${fields.name} `) }))
  return { ...(isTypedOver ? replaced(content, row, { ...row, ...fields }) : retyped(content, row, fields)), steps }
}

/**
 * Each takes the content, one of its measured rows and a way to `pick`. It gives the fields that differ, with the `count`
 * of decisions that it is and any batch's `factor`.
 */
export const EDITS = {
  scale({ ingredients, servings, yieldUnit }, row, pick) {
    const factor = pick([2, 3, 1.5, 0.5, 1 / 3])
    const scaled = servings && (yieldUnit || pick([true, false])) ? servings * factor : servings
    return { ingredients: ingredients.map(one => times(one, factor)), servings: scaled, count: 1, factor }
  },
  resize: (content, row, pick) => ({ ...replaced(content, row, times(row, pick([0.5, 0.8, 1.2, 2]))), count: 1 }),
  respell(content, row) {
    const amount =
      row.unit === 'g' && !row.quantityMax ? { quantity: row.quantity / 1000, unrounded: undefined, unit: 'kg' } : {}
    return {
      ...replaced(content, row, { ...row, ...amount, name: row.name[0].toUpperCase() + row.name.slice(1) }),
      count: 0,
    }
  },
  retype: (content, row) => ({ ...retyped(content, row), count: 0 }),
  retypeResized: (content, row) => ({ ...retyped(content, row, times(row, 0.8)), count: 1 }),
  retypeReworded: (content, row) => ({ ...retyped(content, row, { name: `chilled ${row.name}` }), count: 1 }),
  typeOver: (content, row) => ({ ...substitute(content, row, true), count: 1 }),
  swap: (content, row) => ({ ...substitute(content, row, false), count: 1 }),
  remove: (content, row) => ({ ...replaced(content, row), count: 1 }),
  add: content => ({
    ingredients: [...content.ingredients, ingredient(37, 'g', newFood(content), { food: newId() })],
    count: 1,
  }),
  oven({ steps, heat }) {
    const heated = steps.filter(({ oven }) => oven !== undefined)
    const texts = OVENS[heated[0].oven](heat + 20)
    return {
      steps: steps.map(one => ({ ...one, text: texts[heated.indexOf(one)] ?? one.text })),
      heat: heat + 20,
      count: 1,
    }
  },
  reword: ({ steps: [first, ...rest] }) => ({
    steps: [{ ...first, text: `${first.text} Take care.` }, ...rest],
    count: 1,
  }),
}

/** Makes an edit of one of these `kinds`, as `{ content, kind, row, count, factor }`. `below` is a seeded source. */
export function makeEdit(content, below, kinds = Object.keys(EDITS)) {
  const pick = items => items[below(items.length)]
  const kind = pick(kinds)
  const rows = editableRows(content)
  if (rows.length < 3 && !['add', 'oven'].includes(kind)) return makeEdit(content, below, ['add', 'oven'])
  const row = pick(rows)
  const { count, factor = 1, ...fields } = EDITS[kind](content, row, pick)
  return { content: { ...content, ...fields }, kind, row, count, factor }
}
