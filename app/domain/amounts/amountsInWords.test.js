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

test.each([
  ['Levain', 'Mix the flour and water.', 'ab'],
  ['Make the dough', 'Mix the flour and water.', 'cde'],
  [undefined, 'Mix the flour and water.', 'abcde'],
  [undefined, 'Levain: mix the flour and water.', 'ab'],
  [undefined, 'For the dough, warm the water.', 'e'],
  ['Levain', 'Add a little bread flour, and the salt.', 'cf'],
  ['Levain', 'Warm 350 g water for later.', 'e'],
  ['Levain and dough', 'Warm the water.', 'be'],
])('under the heading %s, “%s” names %s', (group, text, ids) => {
  const ingredients = [
    [50, 'rye flour', 'Levain'],
    [50, 'water', 'Levain'],
    [400, 'bread flour', 'For the dough'],
    [100, 'spelt flour', 'For the dough'],
    [350, 'water', 'For the dough'],
    [10, 'salt', 'For the dough'],
  ].map(([quantity, name, heading], at) => ({ id: 'abcdef'[at], quantity, unit: 'g', name, note: '', group: heading }))
  expect(ingredientsOfStep({ ingredients }, { text, group }).map(({ id }) => id)).toEqual([...ids])
})

test('a step may call for a whole heading, but naming what is already made doesn’t', () => {
  const ingredients = ['Sponge flour', 'Sponge yeast', 'Dough flour', 'Dough salt'].map(id => {
    const [group, name] = id.split(' ')
    return { ...row(10, 'g', name), id, group }
  })
  const steps = [
    'Stir the sponge together.',
    'Add everything for the dough and mix until no flour is left.',
    'Shape the dough.',
  ].map((text, id) => ({ id, text }))
  expect(steps.map(step => ingredientsOfStep({ ingredients, steps }, step).map(({ id }) => id))).toEqual([
    ['Sponge flour', 'Sponge yeast'],
    ['Dough flour', 'Dough salt'],
    [],
  ])
})
