import { bread, ingredient, revise, setIngredient } from '../../../test/builders/index.js'
import { makeTable, showCell } from './table.js'

const start = bread({ servings: 6, ingredients: [ingredient(500, 'g', 'flour'), ingredient(400, 'g', 'water')] })

const batch = (servings, flour, water) => revision => ({
  servings,
  ingredients: [flour, water].map((quantity, at) => ({ ...revision.ingredients[at], quantity })),
})

function waterIn(basis, ...batches) {
  const document = batches.reduce((held, change) => revise(held, change), start)
  return makeTable(document, { basis })
    .rows.find(({ name }) => name === 'water')
    ?.cells.map(cell => showCell(cell).text)
}

// A third of 400 g is written 133 g, which is 79.6% of 167 g, and 66.5 g a serving.
test.each([
  ['percent', ['80%', '80%', '75%']],
  ['serving', ['66.7 g', '66.7 g', '62.5 g']],
])('rounding in a smaller batch is no other value, by %s', (basis, texts) => {
  const third = batch(2, 167, 133)
  expect(waterIn(basis, third)).toBeUndefined()
  expect(waterIn(basis, third, batch(6, 500, 375))).toEqual(texts)
})

test('a small change at the same batch is one', () => {
  expect(waterIn('percent', batch(6, 500, 402))).toEqual(['80%', '80.4%'])
})

test('an untouched row’s share follows the flour, or the servings', () => {
  expect(waterIn('percent', setIngredient('flour', { quantity: 800 }))).toEqual(['80%', '50%'])
  const forMore = revision => ({ ...setIngredient('flour', { quantity: 800 })(revision), servings: 8 })
  expect(waterIn('serving', forMore)).toEqual(['66.7 g', '50 g'])
})
