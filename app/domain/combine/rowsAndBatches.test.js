import fc from 'fast-check'

import { caseCount } from '../../../test/builders/generate.js'
import { bread, ingredient, newId, revise, setIngredient, step } from '../../../test/builders/index.js'
import { formatAmount } from '../amounts/index.js'
import { collisionChoices, combineRevisions } from './combineRevisions.js'
import { describeCollision } from './describeCollision.js'
import { openBranches } from './openBranches.js'

const inTurn = changes => revision => changes.reduce((held, change) => ({ ...held, ...change(held) }), revision)
const add =
  (...row) =>
  ({ ingredients }) => ({ ingredients: [...ingredients, ingredient(...row)] })
const addStep =
  (text, at) =>
  ({ steps }) => ({ steps: steps.toSpliced(at, 0, step(text)) })
const times =
  factor =>
  ({ ingredients, servings }) => ({
    servings: servings * factor,
    ingredients: ingredients.map(row => ({ ...row, quantity: row.quantity * factor })),
  })
const remove = name => revision => ({ ingredients: revision.ingredients.filter(row => row.name !== name) })
const salt = quantity => setIngredient('salt', { quantity })
const lineOf = row => `${formatAmount(row)} ${row.name}`
const lines = ({ ingredients }) => ingredients.map(lineOf).join(', ')

function fork(mine, theirs, start = bread()) {
  const document = revise(revise(start, inTurn(mine)), inTurn(theirs), { from: start.currentRevisionId })
  const sides = document.revisions.slice(1)
  const combine = choices => combineRevisions(document, sides[0].id, sides[1].id, choices)
  const { collisions, content } = combine()
  const questions = collisions.map(collision => {
    const words = describeCollision(collision, sides, {})
    return `${words.subject}: ${collisionChoices(collision)
      .map(choice => words[choice])
      .join(' | ')}`
  })
  const taking = choice => combine(Object.fromEntries(collisions.map(({ key }) => [key, choice]))).content
  return { document, sides, combine, questions, content, taking }
}

describe('a row that both sides added', () => {
  test('is there once, with the other new rows in order round it', () => {
    const { content } = fork(
      [add(7, 'g', 'yeast'), addStep('Shape.', 1), addStep('Score it.', 2)],
      [add(7, 'g', 'Yeast', { note: 'dried' }), addStep('Fold twice.', 1), addStep('Shape', 2)],
    )
    expect(lines(content)).toBe('500 g flour, 350 g water, 10 g salt, 7 g Yeast')
    expect(content.steps.slice(1, -1).map(({ text }) => text)).toEqual(['Fold twice.', 'Shape.', 'Score it.'])
  })

  test('is a question if the amounts differ, and both can stay', () => {
    const { questions, taking } = fork([add(7, 'g', 'yeast')], [add(5, 'g', 'yeast')])
    expect(questions).toEqual(['yeast: added by both: 7 g yeast | 5 g yeast | Keep both'])
    expect(lines(taking('right'))).toMatch(/salt, 5 g yeast$/)
    expect(lines(taking('both'))).toMatch(/salt, 7 g yeast, 5 g yeast$/)
  })

  test('leaves no branch to report, if that is all', () => {
    expect(openBranches(fork([add(7, 'g', 'yeast')], [add(7, 'g', 'yeast')]).document)).toEqual([])
  })
})

test('a row that was deleted and typed again is the row that the other side changed', () => {
  const { questions, taking } = fork([remove('salt'), add(12, 'g', 'salt')], [salt(8)])
  expect(questions).toEqual(['salt: amount: 12 g | 8 g'])
  expect(lines(taking('right'))).toBe('500 g flour, 350 g water, 8 g salt')
})

test('one side’s amount is never put with the ingredient that the other put in its place', () => {
  const { questions, taking } = fork([salt(8)], [setIngredient('salt', { name: 'miso' })])
  expect(questions).toEqual(['salt: 8 g salt | 10 g miso | Both changes: 8 g miso'])
  expect(lines(taking('left'))).toMatch(/8 g salt$/)
})

test('a sentence that each put in a different step is a question', () => {
  const oil =
    at =>
    ({ steps }) => ({ steps: steps.with(at, { ...steps[at], text: `${steps[at].text} Oil the tin.` }) })
  const { questions, taking } = fork([oil(0)], [oil(1)])
  expect(questions).toEqual([expect.stringMatching(/^Which step says “Oil the tin.”/)])
  expect(taking('right').steps.map(({ text }) => text.includes('Oil'))).toEqual([false, true])
})

describe('against a doubled batch', () => {
  test('an addition is offered scaled', () => {
    const { questions, taking } = fork([times(2)], [add(7, 'g', 'yeast')])
    expect(questions).toEqual(['yeast: amount: 14 g | 7 g'])
    expect(lines(taking('left'))).toBe('1000 g flour, 700 g water, 20 g salt, 14 g yeast')
  })

  test('also where the recipe has a single amount', () => {
    const start = bread({ servings: null, ingredients: [ingredient(500, 'g', 'flour')] })
    const against = quantity => fork([setIngredient('flour', { quantity })], [add(7, 'g', 'yeast')], start).questions
    expect([against(1000), against(520)]).toEqual([['yeast: amount: 14 g | 7 g'], []])
  })

  test('so is a changed amount, also when the batch was adjusted as it was doubled', () => {
    const { questions, taking } = fork([times(2), setIngredient('water', { quantity: 720 })], [salt(12)])
    expect(questions).toEqual(['salt: amount: 20 g | 24 g | 12 g'])
    expect(lines(taking('right'))).toBe('1000 g flour, 720 g water, 24 g salt')
  })

  test('a removal, and an addition or a change in the same proportion, need no question', () => {
    const { content } = fork([times(2), add(14, 'g', 'yeast')], [remove('salt'), add(7, 'g', 'yeast')])
    expect(lines(content)).toBe('1000 g flour, 700 g water, 14 g yeast')
    expect(fork([times(2), salt(24)], [salt(12)]).questions).toEqual([])
  })

  test('the yield follows the batch', () => {
    const loaves = () => ({ yieldUnit: 'loaves' })
    const start = bread({ servings: 1, yieldUnit: 'loaf' })
    expect(fork([times(2), loaves], [remove('salt')], start).content).toMatchObject({
      servings: 2,
      yieldUnit: 'loaves',
    })
  })

  test('a tripled one is a single question', () => {
    const { questions, taking } = fork([times(2)], [times(3)])
    expect(questions).toEqual(['Batch size: ×2 | ×3'])
    expect([lines(taking('right')), taking('right').servings]).toEqual(['1500 g flour, 1050 g water, 30 g salt', 24])
  })
})

describe('a new name against a new amount', () => {
  const start = bread({ ingredients: [ingredient(500, 'g', 'flour'), ingredient(2, '', 'eggs')] })
  const against = name => fork([setIngredient('eggs', { name })], [setIngredient('eggs', { quantity: 3 })], start)

  test.each(['egg yolks', 'yolks', 'small eggs', 'eggs, whites only'])(
    'asks about %s, and offers the two together',
    name => {
      const { questions, taking } = against(name)
      expect(questions).toEqual([`${name}: 2 ${name} | 3 eggs | Both changes: 3 ${name}`])
      expect(['left', 'right', 'both'].map(choice => lineOf(taking(choice).ingredients[1]))).toEqual([
        `2 ${name}`,
        '3 eggs',
        `3 ${name}`,
      ])
    },
  )

  test('needs no question for a capital, or where the amount only followed the batch', () => {
    expect(lines(against('Eggs').content)).toBe('500 g flour, 3 Eggs')
    const { content } = fork([setIngredient('eggs', { name: 'yolks' })], [times(2)], start)
    expect(lines(content)).toBe('1000 g flour, 4 yolks')
  })
})

describe('a new note', () => {
  const start = bread({
    ingredients: [
      ingredient(2, 'cups', 'flour'),
      ingredient(2, '', 'eggs'),
      ingredient(400, 'g', 'beans', { note: 'tinned' }),
    ],
  })
  const against = (name, mine, theirs = { quantity: 3 }) =>
    fork([setIngredient(name, mine)], [setIngredient(name, theirs)], start)

  test('against a new amount is a question, whose answers are either row or the two together', () => {
    const { questions, taking } = against('eggs', { note: 'yolks only' })
    expect(questions).toEqual(['eggs: 2 eggs, yolks only | 3 eggs | Both changes: 3 eggs, yolks only'])
    expect(['left', 'right', 'both'].map(choice => taking(choice).ingredients[1])).toMatchObject([
      { quantity: 2, note: 'yolks only' },
      { quantity: 3, note: '' },
      { quantity: 3, note: 'yolks only' },
    ])
  })

  test.each([
    ['eggs', 'nur Eigelb', 1],
    ['eggs', '只用蛋黄', 1],
    ['eggs', 'large', 1],
    ['eggs', 'cold, whites only', 1],
    ['flour', 'sifted', 1],
    ['beans', 'dried', 1],
    ['beans', '', 1],
    ['beans', 'Tinned.', 0],
    ['beans', 'tinned, roughly chopped', 0],
    ['eggs', 'at room temperature, beaten', 0],
    ['flour', 'chilled', 0],
  ])('on %s, “%s” raises %i', (name, note, count) => expect(against(name, { note }).questions).toHaveLength(count))

  test('stays with its own amount and its own ingredient', () => {
    expect(against('eggs', { note: 'yolks only', quantity: 5 }).questions).toEqual([
      'eggs: 5 eggs, yolks only | 3 eggs',
    ])
    expect(against('eggs', { note: 'yolks only' }, { name: 'bananas' }).questions).toEqual([
      'eggs: 2 eggs, yolks only | 2 bananas',
    ])
  })

  test('needs no question where both wrote it, or the amount only followed the batch', () => {
    const note = 'yolks only'
    expect(against('eggs', { note }, { note, quantity: 3 }).content.ingredients[1]).toMatchObject({ quantity: 3, note })
    const { content } = fork([setIngredient('eggs', { note })], [times(2)], start)
    expect(content.ingredients[1]).toMatchObject({ quantity: 4, note })
  })
})

test('with no question, each amount is one side’s, at one batch, and no row or sentence is there more often', () => {
  const NAMES = ['flour', 'water', 'salt', 'yeast', 'honey', 'butter']
  const SENTENCES = ['Oil the tin.', 'Fold 3 times.', 'Fold 4 times.', 'Cool on a rack.']
  const replace = (list, at, change) => revision => ({
    [list]: revision[list].map((row, place, rows) => (place === at % rows.length ? { ...row, ...change(row) } : row)),
  })
  const EDITS = [
    (a, b) => add(5 + (b % 2), 'g', NAMES[a]),
    (a, b) => replace('ingredients', a, () => ({ quantity: 101 + 17 * b })),
    (a, b) => replace('ingredients', a, () => ({ name: NAMES[b] })),
    a => replace('ingredients', a, () => ({ id: newId() })),
    a => remove(NAMES[a]),
    (a, b) => addStep(SENTENCES[b % 4], a % 3),
    (a, b) => replace('steps', a, ({ text }) => ({ text: `${text} ${SENTENCES[b % 4]}` })),
  ]
  const edits = fc.array(fc.tuple(fc.nat(EDITS.length - 1), fc.nat(5), fc.nat(5)), { minLength: 1, maxLength: 2 })
  const changes = list => list.map(([kind, a, b]) => EDITS[kind](a, b))
  const piecesOf = ({ ingredients, steps }) => [
    ...ingredients.map(({ name }) => name),
    ...steps.flatMap(({ text }) => text.split(/(?<=\.) /)),
  ]
  const count = (content, piece) => piecesOf(content).filter(other => other === piece).length
  const start = revise(bread(), inTurn([add(20, 'g', 'oil'), add(30, 'g', 'seeds')]))
  const root = bread({ ingredients: start.revisions[1].ingredients })
  let settled = 0
  const holds = (mine, theirs, factor) => {
    const { sides, content } = fork([...changes(mine), times(factor)], changes(theirs), root)
    if (!content) return
    settled++
    const written = [sides[0], times(factor)(sides[1])].flatMap(({ ingredients }) => ingredients.map(lineOf))
    for (const row of content.ingredients) expect(written).toContain(lineOf(row))
    for (const piece of piecesOf(content)) {
      expect(count(content, piece)).toBeLessThanOrEqual(Math.max(...sides.map(side => count(side, piece))))
    }
  }
  const numRuns = caseCount(2000)
  fc.assert(fc.property(edits, edits, fc.constantFrom(1, 1, 2), holds), { seed: 13, numRuns })
  expect(settled).toBeGreaterThan(numRuns / 3)
})

const amounts =
  (...quantities) =>
  revision => ({
    ingredients: revision.ingredients.map((row, at) => ({ ...row, quantity: quantities[at] })),
  })
const reword =
  (...texts) =>
  revision => ({
    steps: revision.steps.map((row, at) => ({ ...row, text: texts[at] ?? row.text })),
  })

test.each([
  [[1000, 720, 18], ['yeast: amount: 12 g | 6 g']],
  [[250, 185, 6], ['yeast: amount: 3 g | 6 g']],
  [[500, 480, 14], []],
])('a batch that was scaled roughly, to %j, is still another batch', (quantities, questions) => {
  expect(fork([amounts(...quantities)], [add(6, 'g', 'yeast')]).questions).toEqual(questions)
})

test('an amount that was written into a step for the other batch is offered scaled', () => {
  const { questions, taking } = fork([times(2)], [addStep('Brush with 20 g butter and 1–2 tsp milk for 2 minutes.', 2)])
  expect(questions).toHaveLength(1)
  expect(taking('left').steps[2].text).toBe('Brush with 40 g butter and 2–4 tsp milk for 2 minutes.')
  expect(taking('right').steps[2].text).toBe('Brush with 20 g butter and 1–2 tsp milk for 2 minutes.')
})

test.each([
  ['instant yeast', 'dried yeast', 1],
  ['Hefe', 'Trockenhefe', 1],
  ['sea salt flakes', 'dried dill', 0],
])('%s added by one and %s by the other raise %d questions', (mine, theirs, count) => {
  const start = bread({ ingredients: [ingredient(500, 'g', 'flour')] })
  expect(fork([add(7, 'g', mine)], [add(7, 'g', theirs)], start).questions).toHaveLength(count)
})

test('a sentence that one moved to another step and the other took out does not come back unasked', () => {
  const start = bread({ steps: [step('Mix the dough. Add the salt.'), step('Knead well.')] })
  const { questions, taking } = fork(
    [reword('Mix the dough.', 'Add the salt. Knead well.')],
    [reword('Mix the dough.')],
    start,
  )
  expect(questions).toEqual([
    '“Add the salt.”: moved by one, changed by the other: Add the salt. Knead well. | Knead well.',
  ])
  expect(taking('right').steps.map(({ text }) => text)).toEqual(['Mix the dough.', 'Knead well.'])
})

describe('an amount that is scaled to the other side’s batch', () => {
  test('takes its weight in brackets with it', () => {
    const { questions, taking } = fork([times(2)], [add(1, 'tbsp', 'honey', { note: '21 g' })])
    expect(questions).toEqual(['honey: 2 tbsp honey, 42 g | 1 tbsp honey, 21 g'])
    expect(taking('left').ingredients.at(-1)).toMatchObject({ quantity: 2, note: '42 g' })
  })

  test('is scaled in the step that repeats it, too', () => {
    const { questions, taking } = fork(
      [times(2), reword('Mix 20 g salt into 700 g water.')],
      [setIngredient('water', { quantity: 370 }), reword('Mix 10 g salt into 370 g water.')],
      bread({ steps: [step('Mix 10 g salt into 350 g water.')] }),
    )
    expect(questions[1]).toBe('Step 1: Mix 20 g salt into 700 g water. | Mix 20 g salt into 740 g water.')
    const { ingredients, steps } = taking('right')
    expect([ingredients[1].quantity, steps[0].text]).toEqual([740, 'Mix 20 g salt into 740 g water.'])
  })
})
