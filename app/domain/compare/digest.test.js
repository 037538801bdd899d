import { ingredient, step } from '../../../test/builders/index.js'
import { amountChange } from './amountChange.js'
import { compareRevisions } from './compareRevisions.js'
import { digestChanges } from './digest.js'

const loaf = {
  title: 'Loaf',
  tags: [],
  servings: null,
  ingredients: [
    ingredient(1000, 'g', 'flour'),
    ingredient(755, 'g', 'water'),
    ingredient(200, 'g', 'starter'),
    ingredient(20, 'g', 'salt'),
  ],
  steps: [step('Mix in 700 g water.'), step('Bulk ferment 6 hours.'), step('Bake at 245 °C for 40 minutes.')],
}

/** The digest of the loaf with these quantities (or fields) and step texts, each in its order. */
function digest(amounts, texts = []) {
  const fieldsOf = amount => (typeof amount === 'number' ? { quantity: amount } : amount)
  const ingredients = loaf.ingredients.map((row, at) => ({ ...row, ...fieldsOf(amounts[at]) }))
  const steps = loaf.steps.map((row, at) => ({ ...row, text: texts[at] ?? row.text }))
  return digestChanges(compareRevisions(loaf, { ...loaf, ingredients, steps })).join(' · ')
}

test.each([
  [[null, 'Bulk ferment 5 hours.', 'Bake at 260 °C for 40 minutes.'], 'bulk ferment 6→5 hours · bake 245→260 °C'],
  [[null, null, 'Bake at 260 °C for 35 minutes.'], 'bake 245→260 °C, 40→35 minutes'],
  [[null, 'Bulk ferment in the warm for 90 minutes.'], 'bulk ferment 6 hours→90 minutes · step 2 reworded'],
  [[null, 'Bulk ferment 360 minutes.'], 'step 2: 6 hours→360 minutes'],
])('numbers in steps are named: %j', (texts, words) => expect(digest([], texts)).toBe(words))

test.each([
  [[500, 378, 100, 11], '×½ · salt +10%'],
  [[333, 252, 67, 6], '×⅓ · salt −10%'],
  [[333, 270, 60, 7], '×⅓ · water +7% · starter −10% · salt +5%'],
  [[500, 378, 110, 9], '×½ · starter +10% · salt −10%'],
  [[1100, 800, 210, 21], 'flour 1000→1100 g · water 755→800 g · starter 200→210 g · salt 20→21 g'],
  [[2000, 1510, 400], '×2 · salt still 20 g'],
  [[2000, 1510, 400, { quantity: 2, unit: 'tbsp' }], '×2 · salt 20 g→2 tbsp'],
  [[null, 1510, 400, 40], 'water 755→1510 g · starter 200→400 g · salt 20→40 g'],
  [[2000, 1510], 'flour 1000→2000 g · water 755→1510 g'],
  [[null, null, { name: 'yeast', quantity: 7 }], '200 g starter→7 g yeast'],
])('amounts of %j read “%s”', (amounts, words) => expect(digest(amounts)).toBe(words))

test('an amount in a step that follows the batch is not told again', () => {
  expect(digest([500, 377.5, 100, 10], ['Mix in 350 g water.'])).toBe('×½')
})

test.each([
  [10, 'g', 1e308, 'g'],
  [1e308, 'kg', 10, 'g'],
  [0, 'g', 10, 'g'],
])('from %d %s to %d %s there is no percentage to give', (from, fromUnit, to, toUnit) => {
  const [left, right] = [ingredient(from, fromUnit, 'salt'), ingredient(to, toUnit, 'salt')]
  expect(amountChange({ left, right, fields: ['quantity'] }).difference).toBe('')
})

test('an amount that changed in its row and in a step is told once', () => {
  const withButter = grams => ({
    ...loaf,
    ingredients: [{ ...loaf.ingredients[0], name: 'butter', quantity: grams }],
    steps: [{ ...loaf.steps[0], text: `Melt ${grams} g butter.` }],
  })
  expect(digestChanges(compareRevisions(withButter(200), withButter(250)))).toEqual(['butter 200→250 g'])
})
