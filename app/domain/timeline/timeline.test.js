import { manyBranches } from '../../../test/builders/histories.js'
import { bread, cooked, ingredient, revise, setIngredient } from '../../../test/builders/index.js'
import { bestRevisionsOf } from '../history/index.js'
import { formatAmount } from '../quantity/index.js'
import { chartAmounts, measuresOf } from './amounts.js'
import { layOutTimeline } from './lanes.js'
import { compareChapter } from './oneRow.js'
import { markMatches, matchesIn, searchTimeline } from './search.js'
import { storyOf } from './story.js'

const salt = (quantity, unit = 'g') => setIngredient('salt', { quantity, unit })
const flour = quantity => setIngredient('flour', { quantity })
const idOf = (document, number) => number && document.revisions[number - 1].id

/** Each entry is a change, then the numbers of its parents if it isn't made from the current revision. */
const historyOf = (...saves) =>
  saves.reduce(
    (document, [change, from, merged]) =>
      revise(document, change, { from: idOf(document, from), mergedRevisionId: idOf(document, merged) }),
    bread(),
  )

describe('lanes', () => {
  const drawn = document => layOutTimeline(document).entries.map(({ revision, ...lanes }) => [revision.number, lanes])

  test('a branch leaves the main line and is combined back', () => {
    expect(drawn(historyOf([salt(8)], [salt(6), 1], [salt(7), 2, 3]))).toEqual([
      [4, { lane: 0, down: [], passing: [], on: [0, 1] }],
      [3, { lane: 1, down: [1], passing: [0], on: [1] }],
      [2, { lane: 0, down: [0], passing: [1], on: [0] }],
      [1, { lane: 0, down: [0, 1], passing: [], on: [] }],
    ])
  })

  test('many tries from one revision need two lanes', () => {
    const tries = Array.from({ length: 30 }, (_, grams) => [salt(grams), 1])
    expect(layOutTimeline(historyOf(...tries)).laneCount).toBe(2)
  })

  test('branches past the fifth share the last lane, which runs until the last of them has joined', () => {
    const [tries, line] = [drawn(manyBranches(7)).slice(0, 7), drawn(manyBranches(7)).slice(7)]
    expect(tries.map(([, { lane }]) => lane)).toEqual([1, 2, 3, 4, 5, 5, 5])
    expect(line.slice(-3)).toEqual([
      [3, { lane: 0, down: [0, 5], passing: [5], on: [0] }],
      [2, { lane: 0, down: [0, 5], passing: [5], on: [0] }],
      [1, { lane: 0, down: [0, 5], passing: [], on: [] }],
    ])
  })
})

describe('search', () => {
  const second = cooked(revise(bread(), salt(8), { changeSummary: 'Less sharp' }), { notes: 'Crème on top' })
  const third = revise(second, ({ ingredients }) => ({ ingredients: ingredients.slice(1) }), { authorLabel: 'Home' })
  const document = cooked(third, { state: 'abandoned' })
  const found = (query, cookedOnly) =>
    searchTimeline(document, layOutTimeline(document).entries, { query, cookedOnly }).map(e => e.revision.number)

  test.each([
    ['SHARP', [2]],
    ['salt', [2, 1]],
    ['flour', [3, 1]],
    ['creme salt', [2]],
    ['home', [3]],
    ['r3', [3]],
    ['yeast', []],
    ['500', [3, 1]],
    ['8g', [2]],
    ['  ', [3, 2, 1]],
  ])('“%s” finds %j', (query, numbers) => expect(found(query)).toEqual(numbers))

  const spell = runs => runs.map(({ status, text }) => (status === 'found' ? `[${text}]` : text)).join('')

  test('marks the letters that it found, whatever folding did to their length', () => {
    expect(spell(markMatches('Große Cre\u0300me, 250 g 面粉', 'grosse creme 250 粉'))).toBe(
      '[Große] [Cre\u0300me], [250] g 面[粉]',
    )
  })

  test('shows the changed step and the far end of a long note that it found', () => {
    const reworded = revise(bread(), ({ steps }) => ({ steps: [{ ...steps[0], text: 'Bulk ferment 5 hours.' }] }))
    const noted = cooked(reworded, { notes: `${'Nothing to say. '.repeat(900)}Too dense.` })
    const matches = matchesIn(noted, noted.revisions[1], 'dense bulk 230')
    expect(matches.map(({ label, runs }) => `${label}: ${spell(runs)}`)).toEqual([
      'Step 1: [Bulk] ferment 5 hours.',
      'Step 2, removed: Bake at [230] °C for 40 minutes.',
      expect.stringMatching(/^Notes: ….{0,45} Too \[dense]\.$/),
    ])
  })

  test('only finished cooks count as cooked', () => expect(found('', true)).toEqual([2]))
})

test('the best revision has the highest average, and of a tie the most rated comes first', () => {
  const rate = (document, ...ratings) => ratings.reduce((result, rating) => cooked(result, { rating }), document)
  expect(bestRevisionsOf(rate(bread(), null))).toEqual([])
  const document = rate(revise(rate(revise(rate(bread(), 5, 2), salt(8)), 4, 4), salt(6)), 4)
  expect(bestRevisionsOf(document).map(({ number }) => number)).toEqual([2, 3])
})

describe('a story', () => {
  const saltStory = (document, number = document.revisions.length) =>
    storyOf(document, idOf(document, number), document.revisions[0].ingredients[2].id)
  const told = story =>
    story.chapters.map(({ revision, before, row }) => [revision.number, before?.quantity, row?.quantity])

  test('tells only the changes to its row, on the way to the revision shown', () => {
    const document = historyOf([salt(6)], [flour(520)], [salt(8)], [salt(12), 1])
    expect(told(saltStory(document, 4))).toEqual([
      [4, 6, 8],
      [2, 10, 6],
      [1, undefined, 10],
    ])
    expect(told(saltStory(document)).map(([number]) => number)).toEqual([5, 1])
  })

  test('gives a change the ratings of every revision that kept it', () => {
    const document = cooked(revise(cooked(historyOf([salt(8)]), { rating: 5 }), flour(520)), { rating: 4 })
    expect(saltStory(document).chapters.map(({ cooks }) => cooks.average)).toEqual([4.5, null])
  })

  test('follows both parents of a Combine, which has a chapter only if it overruled one', () => {
    const numbers = document => told(saltStory(document)).map(([number]) => number)
    expect(numbers(historyOf([flour(520)], [salt(6), 1], [salt(6), 2, 3]))).toEqual([3, 1])
    expect(told(saltStory(historyOf([salt(8)], [salt(6), 1], [salt(8), 2, 3])))[0]).toEqual([4, 6, 8])
  })

  test('tells of a row that was added, removed and brought back', () => {
    const yeast = ingredient(7, 'g', 'yeast')
    const [add, remove] = [[yeast], []].map(ingredients => [() => ({ ingredients })])
    const document = historyOf([salt(8)], add, remove, [() => ({})], add)
    const { chapters } = storyOf(document, document.currentRevisionId, yeast.id)
    const statuses = chapters.map(chapter => compareChapter('ingredients', chapter).status)
    expect(statuses).toEqual(['added', 'removed', 'added'])
    expect(storyOf(document, idOf(document, 1), yeast.id)).toBeNull()
  })

  describe('is charted', () => {
    const amounts = (document, measure) =>
      chartAmounts(document, saltStory(document), measure).points.map(({ amount }) => amount && formatAmount(amount))

    test('in one unit, with a gap where it doesn’t convert or is blank', () => {
      const document = historyOf([salt(0.008, 'kg')], [salt(2, 'tsp')], [salt(null)], [salt(0)], [salt(9)])
      expect(amounts(document, 'amount')).toEqual(['10 g', '8 g', null, null, '0 g', '9 g'])
    })

    test('per serving and as a percentage of the flour', () => {
      const document = historyOf([flour(1000)], [() => ({ servings: 4 })])
      expect(measuresOf(document, saltStory(document))).toEqual(['amount', 'serving', 'percent'])
      expect(amounts(document, 'serving')).toEqual(['1.25 g', '1.25 g', '2.5 g'])
      const { points, baseNames } = chartAmounts(document, saltStory(document), 'percent')
      expect([points.map(({ amount }) => amount.quantity), baseNames]).toEqual([[2, 1, 1], ['flour']])
    })

    test('with the ratings that each amount got', () => {
      const first = cooked(historyOf([salt(8)]), { rating: 5 })
      const document = cooked(revise(revise(first, salt(6)), salt(0.008, 'kg')), { rating: 4 })
      const { levels } = chartAmounts(document, saltStory(document), 'amount')
      expect(levels.map(({ revisions, cooks }) => [revisions.map(({ number }) => number), cooks.average])).toEqual([
        [[2, 4], 4.5],
        [[1], null],
        [[3], null],
      ])
    })

    test('never for a step, and not as a percentage of itself', () => {
      const document = bread({ servings: null })
      const [{ id, ingredients, steps }] = document.revisions
      expect(measuresOf(document, storyOf(document, id, steps[0].id))).toEqual([])
      expect(measuresOf(document, storyOf(document, id, ingredients[0].id))).toEqual(['amount'])
    })
  })
})
