import { cooked, ingredient, recipe, revise, setIngredient, stamp, step } from '../../test/builders/index.js'
import { bakersPercentages, defaultBaseIds, guessParts, scaleAmount } from './amounts/index.js'
import { asCounted, compareDoughs, describeDough, setPart, spellBase } from './compare/index.js'
import { knownWeights, readBatch } from './cooking/index.js'
import { currentRevision } from './history/index.js'
import {
  chartStory,
  makeTable,
  sayVerdict,
  showCell,
  tellStory,
  whatMadeADifference,
  writeTriesCsv,
} from './tries/index.js'

/** "Levain: 100 g flour; 100 g water" for each group. A note follows " / ". */
const rowsOf = (...groups) =>
  groups.flatMap(text => {
    const [, group, list] = /^(?:(.*?): )?(.*)$/.exec(text)
    return list.split('; ').map(line => {
      const [, quantity, unit = '', name, note = ''] =
        /^(?:([\d.]+) (?:(g|l|ml|cups?|tbsp|tsp) )?)?(.*?)(?: \/ (.*))?$/.exec(line)
      return ingredient(quantity ? Number(quantity) : null, unit, name, { note, ...(group && { group }) })
    })
  })
const bake = (...groups) => recipe({ ingredients: rowsOf(...groups) })
const described = (document, options) => describeDough(document, currentRevision(document), options)
const figuresOf = (...given) =>
  described(...given)
    .figures.map(({ text }) => text)
    .join(' | ')
const percentsOf = content =>
  [...bakersPercentages(content, defaultBaseIds(content)).percents.values()].map(({ quantity }) => quantity)

const LEVAIN = 'Levain: 90 g flour; 90 g water; 20 g starter'
const DOUGH = 'Dough: 900 g flour; 650 g water; 20 g salt'
const LOAF = '500 g flour; 350 g water'

describe('hydration, prefermented flour and total weight', () => {
  test.each([
    '200 g levain',
    '200 g ripe levain (from above)',
    'all of the levain',
    '1 levain',
    '120 g levain; 80 g levain',
  ])('count a levain once, called “%s”', used => {
    // 750 g of water in 1000 g of flour, of which the levain has 100 g.
    for (const groups of [
      [LEVAIN, `${DOUGH}; ${used}`],
      [`${DOUGH}; ${used}`, LEVAIN.replace('Levain', 'For the levain build')],
    ])
      expect(figuresOf(bake(...groups))).toBe('75% | 10% | 1770 g')
  })

  test.each([
    ['75% | 10% | 1770 g', LEVAIN, DOUGH],
    // Half of it: 700 in 950.
    ['73.7% | 5.3% | 1670 g', LEVAIN, `${DOUGH}; 100 g levain`],
    ['73.7% | 5.3% | 1670 g', LEVAIN, `${DOUGH}; half of the levain`],
    [
      '75% | 10% | 1770 g',
      'Levain 1: 20 g flour; 20 g water; 10 g levain',
      'Levain 2: 75 g flour; 75 g water; 50 g levain',
      `${DOUGH}; 200 g levain`,
    ],
    // 400 in 550.
    ['72.7% | 9.1% | 950 g', `${LOAF}; 100 g starter`],
    ['72.7% | 9.1% | 950 g', `${LOAF}; 100 g starter / 20%`],
    ['72.7% | 9.1% | 950 g', `${LOAF}; 100 g starter / fed with 50% rye`],
    // 410 in 600.
    ['68.3% | 16.7% | 1010 g', `${LOAF}; 160 g stiff starter / at 60% hydration`],
    ['68.3% | 16.7% | 1010 g', `${LOAF}; 160 g biga (60%)`],
    ['68.3% | 16.7% | 1010 g', '500 g Mehl; 350 g Wasser; 160 g Roggensauerteig / TA 160'],
    ['70% | 860 g', '500 g farina; 350 g acqua; 10 g lievito di birra'],
    ['75% | 16.7% | 1050 g', 'Day 1: 100 g flour; 100 g water; 0.25 tsp yeast', `Day 2: ${LOAF}`],
    ['75% | 16.7% | 1050 g', 'Poolish: 100 g flour; 100 g water; 0.25 tsp yeast', `Dough: ${LOAF}; 200 g poolish`],
    // Cooked, not fermented: 475 in 525.
    ['90.5% | 1000 g', 'Tangzhong: 25 g flour; 125 g water', `Dough: ${LOAF}; 150 g tangzhong from above`],
    ['70% | 2850 g', `Dough: ${LOAF}`, 'In the pot: 2 l water'],
    ['70% | 895 g', `Dough: ${LOAF}; 30 g flour / for dusting`, 'Egg wash: 15 g water'],
    ['70% | 850 g', '500 g flour / plus extra for dusting; 350 g boiling water'],
    ['66.7% | 600 g', '3 cups flour / 360 g; 1 cup water (240 g)'],
    ['62.5% | 650 g', '400 g flour; 1 cup water / 250 ml'],
    ['66.5% | 666 g', '400 g flour; 1 cup water / plus 2 tbsp'],
    ['70% | 850 g', '500 g flour; 350 g water / 325 g + 25 g'],
    ['75% | 875 g', '500 g flour; 350 g water / plus 25 g'],
    // Water doesn't say how wet a brioche or a cake is.
    ['787 g', '500 g flour; 30 g water; 250 g eggs; 7 g yeast'],
    ['720 g', '200 g flour; 200 g sugar; 80 g oil; 240 g water'],
    // A cup is 236.6 g.
    ['78.9% | 537 g', '300 g flour; 1 cup water'],
    ['1520 g', '1000 g beef; 20 g flour; 500 ml water'],
    ['', '3 cups flour; 1 cup water'],
  ])('are %s: %#', (figures, ...groups) => expect(figuresOf(bake(...groups))).toBe(figures))

  test.each([
    ['100 g starter', 'The starter is taken as half water.'],
    ['100 g starter / 100% hydration'],
    ['100 g stiff starter', 'No hydration until the note of “stiff starter” gives its own, such as “50% hydration”.'],
    ['1 cup starter', 'No hydration, since “starter” isn’t weighed.'],
    ['100 g whole milk; 20 g milk powder', 'Hydration leaves out whole milk.'],
  ])('say what they take “%s” for', (more, ...remarks) =>
    expect(described(bake(`${LOAF}; ${more}`)).remarks).toEqual(remarks),
  )

  test.each([0.3, 2, 7.5])('are the same shares at ×%d', factor => {
    const rows = rowsOf(LEVAIN, `${DOUGH}; 100 g levain`).map(row => scaleAmount(row, factor))
    expect(figuresOf(recipe({ ingredients: rows }))).toBe(`73.7% | 5.3% | ${Math.round(1670 * factor)} g`)
  })
})

describe('a part', () => {
  test.each([
    [`Dough: ${LOAF}; 50 g butter`, 'Butter: 250 g cold butter'],
    ['Marinade: 30 g soy sauce', 'Sauce: 100 g stock'],
    [`Bread: ${LOAF}; 100 g starter`, 'Starter: 200 g melon'],
    ['Levain: 90 g flour; 90 g water; 20 g levain', DOUGH],
    ['Rye levain: 90 g rye; 90 g water; 9 g levain', 'Wheat levain: 90 g flour; 90 g water; 9 g levain'],
  ])('is not every row that resembles a heading: %#', (...groups) => expect(guessParts(rowsOf(...groups))).toEqual([]))

  test('has percentages of what is used of it', () => {
    const rows = rowsOf('Poolish: 500 g flour; 500 g water', `${DOUGH}; 200 g poolish`)
    expect(percentsOf({ ingredients: rows })).toEqual([10, 10, 90, 65, 2, 20])
  })

  test('counts as well as its group if the cook says so, until the row is renamed', () => {
    const first = bake(LEVAIN, `${DOUGH}; 100 g levain`)
    const told = setPart(first, currentRevision(first).ingredients.at(-1), false, stamp())
    expect(figuresOf(told)).toBe('76.2% | 14.3% | 1870 g')
    expect(percentsOf(asCounted(told, currentRevision(told)))[0]).toBe(9.09)
    expect(figuresOf(revise(told, setIngredient('levain', { name: 'levain from above' })))).toMatch(/1670 g$/)
  })
})

test('percentages use a weight in brackets, unless a flour lacks one', () => {
  const rows = '2.25 cups flour / 280 g; 1 cup butter (227 g)'
  expect(percentsOf({ ingredients: rowsOf(rows) })).toEqual([100, 81.1])
  expect(percentsOf({ ingredients: rowsOf(`${rows}; 1.75 cups rye`) })).toEqual([56.3, 25, 43.8])
})

test('the base names a flour once, and its heading only where that tells it from another', () => {
  const ingredients = rowsOf('Sponge: 100 g bread flour', 'Dough: 350 g Bread flour; 50 g rye')
  const ids = ingredients.map(({ id }) => id)
  expect(spellBase({ ingredients }, ids)).toBe('Bread flour + rye')
  expect(spellBase({ ingredients }, ids.slice(1))).toBe('Bread flour (Dough) + rye')
})

test('a batch comes from a total weight, or from pieces of the dough alone', () => {
  const { total, pieces } = knownWeights({
    ingredients: rowsOf(LEVAIN, `${DOUGH}; 200 g levain; 1 egg`, 'Topping: 230 g cheese'),
  })
  expect(readBatch(total.rows, { quantity: '3', unit: 'kg' })).toEqual({ scale: 1.5 })
  expect(readBatch(pieces.rows, { count: '3', quantity: '295', unit: 'g' })).toEqual({ scale: 0.5 })
  expect(pieces.hint).toBe('At ×1 the dough weighs 1770 g, without egg, cheese.')
  for (const count of ['', '0', '2.5', '2-3', 'x'])
    expect(readBatch(pieces.rows, { count, quantity: '295', unit: 'g' }).field).toBe('count')
  expect(knownWeights({ ingredients: rowsOf('3 cups flour; 200 g water') })).toBeNull()
})

describe('hydration over several tries', () => {
  const first = cooked(bake(`${LOAF}; 100 g starter; 10 g salt`), { rating: 3 })
  const wetter = cooked(revise(first, setIngredient('water', { quantity: 390 })), { rating: 5 })
  const doubled = revise(wetter, ({ ingredients }) => ({ ingredients: ingredients.map(row => scaleAmount(row, 2)) }))
  const document = cooked(revise(doubled, setIngredient('starter', { quantity: 1, unit: 'cup' })))

  test('has a row in Tries and the CSV, and is no second change', () => {
    const { rows, columns } = makeTable(document)
    const { cells } = rows.find(({ name }) => name === 'Hydration')
    expect(cells.map(cell => showCell(cell).text)).toEqual(['72.7%', '80%', 'Not known'])
    expect(writeTriesCsv(wetter)).toContain('"Hydration, % (starter taken as half water)",72.7,80\r\n')
    expect(
      whatMadeADifference(document, columns).single.map(({ changes }) => changes.map(({ phrase }) => phrase)),
    ).toEqual([['water 350→390 g']])
  })

  test('has a story, in which a bigger batch is no chapter', () => {
    const story = tellStory(document, doubled.currentRevisionId, 'hydration')
    expect(story.chapters.map(({ revision, row }) => [revision.number, row.quantity])).toEqual([
      [2, 80],
      [1, 72.7],
    ])
    const chart = chartStory(document, story, { basis: 'amount' })
    expect(sayVerdict(chart)).toMatch(/^80% rated best/)
    expect(chart.unknown).toEqual([currentRevision(document)])
    expect(tellStory(document, document.currentRevisionId, 'hydration')).toBeNull()
  })

  test('is compared', () => {
    const [left, right] = document.revisions
    expect(compareDoughs(document, { left, right })).toEqual([
      'Hydration 72.7%→80%.',
      'Prefermented flour 9.1% in both.',
      'Total weight 960 g→1000 g.',
      'The starter is taken as half water.',
    ])
  })
})

test('a pizza’s pieces leave out toppings that have no heading', () => {
  const { pieces } = knownWeights({
    ingredients: rowsOf(`${LOAF}; 10 g salt; 400 g tomatoes; 300 g mozzarella`),
    steps: ['Mix the flour, water and salt.', 'Divide into 4 balls.', 'Top with tomatoes, mozzarella and salt.'].map(
      text => step(text),
    ),
  })
  expect(pieces.hint).toBe('At ×1 the dough weighs 860 g, without tomatoes, mozzarella.')
})
