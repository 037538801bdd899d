import { bread, ingredient, revise, setIngredient, step } from '../../../test/builders/index.js'
import { currentRevision } from '../history/index.js'
import { choosePair, neighbouringPairs, revisionsBetween } from './choosePair.js'
import { compareRevisions } from './compareRevisions.js'
import { describeRow, spell } from './describeRow.js'
import { digestChanges, fitDigest } from './digest.js'
import { listChanges, makeOutline } from './outline.js'
import { attributeChanges, findFork } from './sinceFork.js'
import { speakRow } from './speakRow.js'
import { writeComparison } from './writeComparison.js'

const first = bread()
const [loaf] = first.revisions
const [flour, water, salt] = loaf.ingredients
const [mix, bake] = loaf.steps
const changedBy = fields => compareRevisions(loaf, { ...loaf, ...fields })

describe('the digest', () => {
  test.each([
    [{}, []],
    [
      { ingredients: [{ ...flour, quantity: 520 }, water, salt], steps: [mix, step('Fold.'), bake] },
      ['flour 500→520 g', 'step “Fold.” added'],
    ],
    [
      { ingredients: [flour, { ...water, name: 'milk', note: 'warm' }, ingredient(1, '', 'egg')] },
      ['water→milk', 'milk now “warm”', 'salt removed', '1 egg added'],
    ],
    [{ ingredients: [salt, flour, water], steps: [bake, mix] }, ['ingredients reordered', '1 step moved']],
    [{ ingredients: loaf.ingredients.map(row => ({ ...row, group: 'Dough' })) }, ['heading “Dough” added']],
    [
      {
        steps: [
          { ...mix, text: 'Knead.' },
          { ...bake, text: bake.text.replace('40', '45') },
        ],
      },
      ['bake 40→45 minutes', 'step 1 reworded'],
    ],
    [
      { title: 'Rye', servings: 6, tags: ['rye'] },
      ['renamed to “Rye”', 'servings 8→6', 'tagged rye', 'untagged baking'],
    ],
  ])('says what changed: %#', (fields, phrases) => {
    expect(digestChanges(changedBy(fields))).toEqual(phrases)
  })

  test('tells two flours apart by their group', () => {
    const [levain, dough] = ['Levain', 'Dough'].map(group => ingredient(50, 'g', 'flour', { group }))
    const sides = [levain, { ...levain, quantity: 60 }].map(row => ({ ...loaf, ingredients: [row, dough] }))
    expect(digestChanges(compareRevisions(...sides))).toEqual(['flour (Levain) 50→60 g'])
  })

  test('keeps right-to-left names from turning an arrow round', () => {
    const sides = [500, 520].map(quantity => ({ ...loaf, ingredients: [{ ...flour, name: 'دقيق', quantity }] }))
    expect(digestChanges(compareRevisions(...sides))).toEqual(['\u200e\u2068دقيق\u2069 500→520 g'])
  })

  test.each([
    [200, 'flour 500→520 g · salt removed · step “Fold.” added'],
    [44, 'flour 500→520 g · salt removed · +1 more'],
    [30, 'flour 500→520 g · +2 more'],
    [10, '3 changes'],
  ])('is cut at a whole change to fit %i', (length, text) => {
    expect(fitDigest(['flour 500→520 g', 'salt removed', 'step “Fold.” added'], length)).toBe(text)
  })
})

describe('the outline', () => {
  const comparison = changedBy({ ingredients: [flour, water, { ...salt, group: 'Crust' }] })
  const read = options => makeOutline(comparison, options).map(({ text, section }) => text ?? `(${section})`)

  test('folds unchanged runs until they are opened', () => {
    expect(read({ changesOnly: true })).toEqual([
      'Ingredients',
      '2 unchanged ingredients',
      'Crust',
      '(ingredients)',
      'Steps',
      '2 unchanged steps',
    ])
    const unfolded = new Set([makeOutline(comparison, { changesOnly: true }).at(-1).key])
    expect(read({ changesOnly: true, unfolded }).slice(-3)).toEqual(['Steps', '(steps)', '(steps)'])
  })

  test('otherwise has every section', () => {
    expect(read({ changesOnly: false }).filter(text => /^\w/.test(text))).toEqual([
      'Title',
      'Servings',
      'Tags',
      'Ingredients',
      'Crust',
      'Steps',
    ])
  })
})

test('a long step can be cut down to the words round its edit', () => {
  const text = `${'Stir the pot slowly. '.repeat(5)}Add salt. ${'Wait for a while. '.repeat(5)}`
  const sides = [text, text.replace('salt', 'miso')].map(own => ({ ...loaf, steps: [{ ...mix, text: own }] }))
  const { words } = describeRow('steps', compareRevisions(...sides).steps[0], { context: 14 })
  expect(spell(words)).toBe('… slowly. Add saltmiso. Wait for a … ')
})

test('a screen reader hears each edit of a step, punctuation included', () => {
  const { steps } = changedBy({ steps: [{ ...mix, text: 'Mix everything, and rest for two hours.' }] })
  expect(steps.map(row => speakRow('steps', row, {}))).toEqual([
    'Step 1, changed: comma added, “an hour” replaced by “two hours”. It now reads: Mix everything, and rest for two hours.',
    'Step 2, removed: Bake at 230 °C for 40 minutes.',
  ])
})

describe('with two branches', () => {
  const addHoney = parent => ({
    ingredients: [...setIngredient('salt', { quantity: 8 })(parent).ingredients, ingredient(1, 'tbsp', 'honey')],
  })
  const dropWater = () => ({
    ingredients: [flour, { ...salt, quantity: 12 }],
    steps: [mix, { ...bake, text: 'Bake at 230 °C for 45 minutes.' }],
  })
  let document = revise(first, addHoney, { changeSummary: 'sweeter' })
  document = revise(document, () => ({ servings: 6 }))
  document = revise(document, dropWater, { from: loaf.id, authorLabel: 'Cook A' })
  const [r1, r2, r3, r4] = document.revisions
  const pair = { left: r3, right: r4 }
  const editsBetween = (left, right, history = document) => {
    const editsOf = attributeChanges(history, r1, { left, right }, { kind: 'written' })
    return listChanges(compareRevisions(left, right)).map(change =>
      editsOf(change).map(({ side, row }) => `${side} ${row.moved ? 'moved' : row.status}`),
    )
  }

  test('the default pair is a revision and its parent', () => {
    expect(choosePair(document, {})).toEqual({ left: r1, right: currentRevision(document) })
    expect(choosePair(document, { leftId: 'gone', rightId: r3.id })).toEqual({ left: r2, right: r3 })
    expect(choosePair(document, { rightId: r1.id })).toEqual({ left: r1, right: r2 })
    expect(choosePair(first, {})).toBeNull()
  })

  test('stepping visits each save beside its parent', () => {
    expect(neighbouringPairs(document, { left: r2, right: r3 })).toEqual({
      earlier: { leftId: r1.id, rightId: r2.id },
      later: { leftId: r1.id, rightId: r4.id },
    })
    expect(neighbouringPairs(document, { left: r2, right: r1 }).earlier).toBeNull()
    expect(neighbouringPairs(document, pair).later).toBeNull()
  })

  test('only revisions on the way count as in between', () => {
    expect(revisionsBetween(document, { left: r1, right: r3 })).toEqual([r2])
    expect(revisionsBetween(document, { left: r1, right: r4 })).toEqual([])
  })

  test('there is a fork only when neither descends from the other', () => {
    expect([pair, { left: r3, right: r1 }, { left: r2, right: r2 }].map(own => findFork(document, own))).toEqual([
      r1,
      null,
      null,
    ])
  })

  test('each change is put down to the side that made it', () => {
    expect(editsBetween(r3, r4)).toEqual([
      ['left changed'],
      ['right removed'],
      ['left changed', 'right changed'],
      ['left added'],
      ['right changed'],
    ])
  })

  test('two rows changing places are put down to the side that reordered them', () => {
    const wider = revise(document, () => ({ steps: [bake, mix] }), { from: r1.id })
    const reordered = wider.revisions.at(-1)
    expect([editsBetween(reordered, r1, wider), editsBetween(r1, reordered, wider)]).toEqual([
      [['left moved']],
      [['right moved']],
    ])
  })

  test('the comparison can be written out as text', () => {
    const editsOf = attributeChanges(document, r1, pair, { kind: 'written' })
    const view = { document, pair, comparison: compareRevisions(r3, r4), editsOf, notes: ['A note.'] }
    expect(writeComparison(view, { locale: 'en-GB' }).replace(/\d+ Mar 2025/g, 'date')).toBe(`Bread: r3→r4, 5 changes
r3, date
r4, date, Cook A
A note.

Servings
~ 8→6 servings
  Changed in r3

Ingredients
− 350 g water
  Removed in r4 by Cook A
~ 10→8 g salt (−20%)
  Changed in r2
~ 10→12 g salt (+20%)
  Changed in r4 by Cook A
+ 1 tbsp honey
  Added in r2

Steps
~ Step 2
  Was: Bake at 230 °C for 40 minutes.
  Now: Bake at 230 °C for 45 minutes.
  Changed in r4 by Cook A`)
  })
})
