import { bread, ingredient, recipe, revise, setIngredient, stamp } from '../../../test/builders/index.js'
import { batchesAmong, setBatch } from '../history/index.js'
import { listDifferences } from './describeTable.js'
import { makeTable, markCell, showCell } from './table.js'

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

const differences = ({ columns, rows }, reference) =>
  columns.map(column => listDifferences(column, rows, columns[reference]).map(({ text }) => text))

test('without a reference, each try is told against the one before it', () => {
  const table = makeTable(revise(revise(start, batch(6, 500, 380)), batch(6, 520, 380)))
  expect(differences(table)).toEqual([
    [],
    ['water: 380 g, instead of 400 g', 'Hydration: 76%, instead of 80%'],
    ['flour: 520 g, instead of 500 g', 'Hydration: 73.1%, instead of 76%'],
  ])
  expect(differences(table, 0)[2]).toHaveLength(3)
})

test('a row that may be there under another name says which, and isn’t marked', () => {
  const retyped = revise(start, ({ ingredients }) => ({
    ingredients: [ingredient(500, 'g', 'bread flour'), ingredients[1]],
  }))
  const table = makeTable(retyped)
  const { cells } = table.rows.find(({ name }) => name === 'flour')
  expect([showCell(cells[1]), markCell(...cells)]).toEqual([{ text: 'Maybe', detail: 'as bread flour' }, 'unknown'])
  expect(differences(table)[1]).toEqual(['bread flour: 500 g, perhaps the flour'])
})

test('amounts wait on a batch that is in doubt, until the cook says', () => {
  const rows = [ingredient(500, 'g', 'beef'), ingredient(400, 'g', 'tomatoes'), ingredient(200, 'g', 'carrots')]
  const stew = revise(recipe({ ingredients: rows }), () => ({
    ingredients: [{ ...rows[0], quantity: 1000 }, { ...rows[1], quantity: 800 }, rows[2]],
  }))
  const waiting = makeTable(stew, { atOneBatch: true })
  expect(batchesAmong(stew, stew.revisions)).toEqual([stew.revisions[1]])
  expect(new Set(waiting.rows.map(({ cells }) => markCell(...cells)))).toEqual(new Set(['unknown']))
  const told = makeTable(setBatch(stew, stew.currentRevisionId, 2, stamp()), { atOneBatch: true })
  expect(differences(told)[1]).toEqual(['Recipe’s own batch: ×1, instead of ×½', 'carrots: 200 g, instead of 400 g'])
})
