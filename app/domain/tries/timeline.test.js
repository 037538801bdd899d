import { manyBranches } from '../../../test/builders/histories.js'
import { bread, cooked, ingredient, revise, setIngredient, stamp } from '../../../test/builders/index.js'
import { addTry, bestRatedRevisions } from '../history/index.js'
import { spanRevisions } from '../history/lookup.js'
import { layOutTimeline } from '../history/timelineLanes.js'
import { remarksOn } from './describeStory.js'
import { markMatches, matchesIn, searchTimeline } from './searchTimeline.js'
import { compareChapter, tellStory } from './story.js'
import { chartStory, sayVerdict, spellLevel, storyBases } from './storyChart.js'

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

  test.each([
    ['8 g', ['8 g', '8g'], ['380 g', '0.8 g', '1/8 g', '8 garlic cloves', '8 eggs in a jug', '80 g']],
    ['8', ['8 g', 'at 8.'], ['380 g', '8.5 g']],
    ['1,5 kg', ['1.5 kg'], ['11.5 kg', '105 kg']],
    ['8 min', ['8 minutes'], ['18 minutes']],
    ['230 c', ['230 °C'], ['230 cookies']],
    ['2 eggs', ['2 large eggs'], ['12 eggs']],
    ['(a+', ['(a+b)'], ['aa']],
  ])('“%s” finds %j but not %j', (query, hits, misses) => {
    const noted = [...hits, ...misses].reduce(
      (held, changeSummary) => revise(held, () => ({}), { changeSummary }),
      bread(),
    )
    const entries = searchTimeline(noted, layOutTimeline(noted).entries, { query })
    expect(entries.flatMap(({ revision }) => revision.changeSummary || []).reverse()).toEqual(hits)
  })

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
  expect(bestRatedRevisions(rate(bread(), null))).toEqual([])
  const document = rate(revise(rate(revise(rate(bread(), 5, 2), salt(8)), 4, 4), salt(6)), 4)
  expect(bestRatedRevisions(document).map(({ number }) => number)).toEqual([2, 3])
})

describe('a story', () => {
  const saltStory = (document, number = document.revisions.length) =>
    tellStory(document, idOf(document, number), document.revisions[0].ingredients[2].id)
  const lastStory = document =>
    tellStory(document, document.currentRevisionId, document.revisions.at(-1).ingredients.at(-1).id)
  const verdict = (document, options) => sayVerdict(chartStory(document, lastStory(document), options), options)
  /** Each try is a change, then its cooks' ratings. */
  const rated = (start, ...tries) =>
    tries.reduce(
      (document, [change, ...ratings]) =>
        ratings.reduce((all, rating) => cooked(all, { rating }), revise(document, change)),
      start,
    )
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

  test('a renamed heading is no chapter, but a move to another heading is', () => {
    const under =
      (...groups) =>
      ({ ingredients }) => ({ ingredients: ingredients.map((row, at) => ({ ...row, group: groups[at] })) })
    const renamed = [[under('Sponge', 'Dough', 'Dough')], [under('Sponge', 'Teig', 'Teig')], [flour(520)]]
    const document = historyOf(...renamed, [under('Sponge', 'Sponge', 'Teig')], [salt(8)])
    const numbers = ({ chapters }) => chapters.map(({ revision }) => revision.number)
    expect(numbers(saltStory(document))).toEqual([6, 1])
    expect(numbers(tellStory(document, idOf(document, 6), document.revisions[0].ingredients[1].id))).toEqual([5, 1])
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
    const { chapters } = tellStory(document, document.currentRevisionId, yeast.id)
    const statuses = chapters.map(chapter => compareChapter('ingredients', chapter).status)
    expect(statuses).toEqual(['added', 'removed', 'added'])
    expect(tellStory(document, idOf(document, 1), yeast.id)).toBeNull()
  })

  test('tells of salt that came back as a new row, and not of the sugar that honey replaced', () => {
    const without = ({ ingredients }) => ({ ingredients: ingredients.slice(0, 2) })
    const again = ({ ingredients }) => ({ ingredients: [...ingredients, ingredient(8, 'g', 'salt')] })
    expect(told(lastStory(historyOf([without], [again])))).toEqual([
      [3, undefined, 8],
      [2, 10, undefined],
      [1, undefined, 10],
    ])
    const honey = lastStory(historyOf([setIngredient('salt', { name: 'honey', quantity: 60 })]))
    expect(honey.chapters).toMatchObject([{ row: { name: 'honey' }, before: undefined, replaced: { name: 'salt' } }])
  })

  test('says when a change came with the whole batch, or in place of another ingredient', () => {
    const double = ({ ingredients }) => ({
      ingredients: ingredients.map(row => ({ ...row, quantity: row.quantity * 2 })),
    })
    const document = historyOf([setIngredient('salt', { name: 'miso' })], [double])
    const { chapters } = lastStory(document)
    expect(chapters.map(chapter => remarksOn(document, 'ingredients', chapter))).toEqual([
      ['The batch was scaled ×2'],
      ['In place of 10 g salt'],
    ])
  })

  describe('is charted', () => {
    const drawn = (document, basis) =>
      chartStory(document, saltStory(document), { basis }).points.map(({ value, isDrawn }) =>
        isDrawn ? value.low : null,
      )

    test('in one unit, with a gap where it doesn’t convert or is blank', () => {
      const document = historyOf([salt(0.008, 'kg')], [salt(2, 'tsp')], [salt(null)], [salt(0)], [salt(9)])
      expect(drawn(document, 'amount')).toEqual([10, 8, null, null, 0, 9])
    })

    test('per serving and as a percentage of the flour', () => {
      const document = historyOf([flour(1000)], [() => ({ servings: 4 })])
      expect(storyBases(document, saltStory(document))).toEqual(['amount', 'serving', 'percent'])
      expect(drawn(document, 'serving')).toEqual([1.25, 1.25, 2.5])
      expect(drawn(document, 'percent')).toEqual([2, 1, 1])
    })

    test('with no dent from a cook who made half a batch', () => {
      const document = cooked(historyOf([salt(8)]), { rating: 5, scale: 0.5 })
      expect([drawn(document, 'amount'), verdict(document)]).toEqual([[10, 8], '8 g got 5 of 5 stars'])
    })

    test('without what overflows', () => {
      expect(drawn(historyOf([salt(1e308, 'kg')], [salt(1e308)]), 'amount')).toEqual([10, null, 1e308])
      expect(drawn(historyOf([salt(1e308)], [salt(9)]), 'percent')).toEqual([2, null, 1.8])
    })

    test('never for a whole step, and not as a percentage of itself', () => {
      const document = bread({ servings: null })
      const [{ id, ingredients, steps }] = document.revisions
      expect(storyBases(document, tellStory(document, id, steps[0].id))).toEqual([])
      expect(storyBases(document, tellStory(document, id, ingredients[0].id))).toEqual(['amount'])
    })
  })

  describe('names the best', () => {
    const same = () => ({})
    const inCups = [setIngredient('flour', { quantity: 3, unit: 'cups' }), 3]

    test.each([
      [
        'over equal amounts in two units',
        [
          [salt(8), 5],
          [salt(6), 4],
          [salt(0.008, 'kg'), 4],
        ],
        {},
        '0.008 kg rated best: 4.5',
      ],
      [
        'as a tie',
        [
          [same, 4, 5, 3],
          [salt(8), 4],
        ],
        {},
        '10 g and 8 g tie for best: 4',
      ],
      [
        'in a unit that has gone',
        [
          [salt(1.5, 'tsp'), 5, 5],
          [salt(6), 3],
        ],
        {},
        '1½ tsp rated best: 5',
      ],
      [
        'before the row was overwritten',
        [
          [same, 5],
          [setIngredient('salt', { name: 'honey' }), 3],
        ],
        {},
        'Using salt instead rated best: 5',
      ],
      [
        'in the chosen units',
        [
          [salt(400, 'ml'), 5],
          [salt(375, 'ml'), 3],
        ],
        { units: 'us' },
        '≈ 1⅔ cups (400 ml) rated best: 5',
      ],
      ['by volume', [inCups, [salt(1, 'tbsp'), 4]], { basis: 'percent' }, '2.08% by volume of the flour rated best: 4'],
    ])('%s', (_, tries, options, words) => {
      expect(verdict(rated(bread(), ...tries), options)).toMatch(`${words} of 5 stars`)
    })

    test('from every branch, and says which tries lie on another', () => {
      const first = rated(bread(), [salt(12), 5, 4], [salt(11), 2])
      const document = cooked(revise(first, salt(9), { from: idOf(first, 1) }), { rating: 3 })
      const { points, levels } = chartStory(document, lastStory(document))
      expect(verdict(document)).toBe('12 g rated best: 4.5 of 5 stars, the average of 2 sessions')
      expect(points.map(({ isElsewhere }) => isElsewhere)).toEqual([false, true, true, false])
      expect(levels.map(({ value }) => value.low)).toEqual([12, 9, 11, 10])
    })

    test('from a one-off try, unless it has lost its cook', () => {
      const plain = bread()
      const [r1] = plain.revisions
      const tried = [8, 9].reduce(
        (held, grams) => addTry(held, { ...r1, ...salt(grams)(r1) }, { parentRevisionId: r1.id }, stamp()),
        plain,
      )
      const document = cooked(tried, { revisionId: idOf(tried, 3), rating: 4 })
      const { levels } = chartStory(document, tellStory(document, r1.id, r1.ingredients[2].id))
      expect(levels).toMatchObject([
        { value: { low: 9 }, isOneOff: true },
        { value: { low: 10 }, isOneOff: false },
      ])
    })
  })

  test('of a number has only that number’s changes, and all its tries', () => {
    const bake =
      text =>
      ({ steps }) => ({ steps: [steps[0], { ...steps[1], text }] })
    const document = rated(
      bread(),
      [bake('Bake at 250 °C for 40 minutes.'), 3],
      [bake('Bake for ½ hour at 250 °C, until dark.'), 5],
      [bake('Bake for 30 minutes at 240 °C.'), 4],
    )
    const story = tellStory(document, document.currentRevisionId, document.revisions[0].steps[1].id, '9')
    expect(story.chapters.map(({ revision }) => revision.number)).toEqual([3, 1])
    expect(sayVerdict(chartStory(document, story))).toBe(
      '30 minutes rated best: 4.5 of 5 stars, the average of 2 sessions',
    )
  })
})

describe('shares in a story', () => {
  const rated = (start, ...tries) =>
    tries.reduce(
      (document, [change, rating]) => cooked(revise(document, change), { rating }),
      cooked(start, { rating: 3 }),
    )
  const tried = (document, place, basis) =>
    chartStory(document, tellStory(document, idOf(document, 1), document.revisions[0].ingredients[place].id), { basis })
  const levels = ({ levels }) => levels.map(level => [spellLevel(level), spanRevisions(level.revisions)])
  const grams =
    (...amounts) =>
    ({ ingredients }) => ({ ingredients: ingredients.map((row, at) => ({ ...row, quantity: amounts[at] })) })

  test('a batch that was rounded to the gram is no other try', () => {
    const document = rated(bread(), [grams(167, 117, 3), 5], [grams(500, 353, 10), 2])
    expect(levels(tried(document, 1, 'percent'))).toEqual([
      ['70%', 'r1–r2'],
      ['70.6%', 'r3'],
    ])
  })

  test('are for one of what the recipe makes, in one unit, and leave out another yield', () => {
    const cookies = bread({ servings: 20, yieldUnit: 'cookies' })
    const document = rated(cookies, [salt(2, 'oz'), 4], [() => ({ servings: 2, yieldUnit: 'trays' }), null])
    const tries = tried(document, 2, 'serving')
    expect(sayVerdict(tries)).toBe('2.83 g per cookie rated best: 4 of 5 stars')
    expect(spanRevisions(tries.unknown)).toBe('r3')
  })
})

test('a change and a step’s number follow the chosen units', () => {
  const pour =
    text =>
    ({ steps }) => ({ steps: [{ ...steps[0], text }] })
  const document = historyOf([flour(1200)], [pour('Pour in 400 ml milk.')])
  const { id, ingredients, steps } = document.revisions[2]
  const us = { units: 'us' }
  const [chapter] = tellStory(document, id, ingredients[0].id).chapters
  expect(remarksOn(document, 'ingredients', chapter, us)).toEqual(['≈ 1 lb 1½ oz→≈ 2 lb 10 oz'])
  const { levels } = chartStory(document, tellStory(document, id, steps[0].id, '8'))
  expect(spellLevel(levels[0], us)).toBe('≈ 1⅔ cups (400 ml)')
})
