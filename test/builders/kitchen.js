// Recipes with much waiting in them, for timers.
import { ingredient, recipe, step } from './index.js'

const under = (group, rows) => rows.map(row => ({ ...row, group }))

export const sourdough = () =>
  recipe({
    title: 'Two-day sourdough',
    ingredients: [
      ...under('Levain', [
        ingredient(20, 'g', 'starter'),
        ingredient(50, 'g', 'bread flour'),
        ingredient(55, 'g', 'water'),
      ]),
      ...under('Dough', [
        ingredient(450, 'g', 'bread flour'),
        ingredient(60, 'g', 'rye flour'),
        ingredient(370, 'g', 'water'),
        ingredient(11, 'g', 'salt'),
      ]),
    ],
    steps: [
      ...under('Levain', [step('Stir the starter with the flour and water. Let it rise for 4–6 hours.')]),
      ...under('Make the dough', [
        step('Mix the flour with the water, and rest for half an hour.'),
        step('Work in the levain and the salt. Bulk ferment 4 hours 30 minutes.'),
        step('Shape, and cold proof for 14 hours.'),
      ]),
      ...under('Next day', [
        step('Bake at 250 °C for 20 minutes covered, then 20-25 minutes uncovered.'),
        step('Cool for 1 hour.'),
      ]),
    ],
  })

export const chicken = () =>
  recipe({
    title: 'Roast chicken',
    ingredients: [ingredient(1, '', 'chicken'), ingredient(800, 'g', 'potatoes')],
    steps: [step('Roast the chicken for 1 hour 10 minutes.'), step('Boil the potatoes for 15 minutes.')],
  })

export const crumble = () =>
  recipe({
    title: 'Plum crumble',
    ingredients: [ingredient(600, 'g', 'plums')],
    steps: [step('Halve the plums.'), step('Bake for 35–40 minutes.')],
  })
