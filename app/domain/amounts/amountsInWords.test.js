import { amountsInWords, byWeight, ingredientsOfStep } from './index.js'

const row = (quantity, unit, name, note = '') => ({ id: name, quantity, unit, name, note })

test.each([
  [row(2.25, 'cups', 'flour', '280 g'), 280],
  [row(1.5, 'cups', 'blueberries (7 ½ oz/213 g)'), 213],
  [row(2, 'tins', 'tomatoes', '400 g each'), 800],
  [row(1, 'cup', 'sugar', '200 g, plus 2 tbsp'), 225],
  [row(1, 'cup', 'sugar', 'plus 2 tbsp, 225 g'), 225],
])('%j weighs %d g', (written, grams) => expect(byWeight(written)).toMatchObject({ quantity: grams, unit: 'g' }))

test.each([
  row(500, 'g', 'flour', '4 cups'),
  row(1, 'tsp', 'yeast', 'dissolved in 50 g water'),
  row(4, '', 'steaks', '8 oz'),
])('%j gives no other weight', written => expect(byWeight(written)).toBe(written))

const content = {
  ingredients: [
    row(650, 'g', 'water'),
    row(100, 'g', 'sugar'),
    row(50, 'g', 'brown sugar'),
    row(1, 'tsp', 'baking powder'),
    row(4, '', 'chicken thighs'),
    { ...row(20, 'g', 'water'), id: 'water for the glaze' },
  ],
}

test('an amount in a step knows its row, and whether it is all of it', () => {
  const step = { id: 'mix', text: 'Mix 600 g of the water with 50 g brown sugar for 5 minutes.' }
  expect(amountsInWords(content, 'steps', step)).toMatchObject([
    { text: '600 g', role: 'other', ingredientIds: ['water'] },
    { text: '50 g', role: 'again', ingredientIds: ['brown sugar'] },
  ])
})

test.each([
  ['Rub the chicken with the brown sugar.', ['brown sugar', 'chicken thighs']],
  ['Roast on a baking sheet until brown.', []],
  ['Add the sugar to 650 g water.', ['water', 'sugar']],
  ['Boil the water.', ['water', 'water for the glaze']],
  ['Pour in the sugar mixture.', []],
])('“%s” names %j', (text, ids) => expect(ingredientsOfStep(content, { text }).map(({ id }) => id)).toEqual(ids))
