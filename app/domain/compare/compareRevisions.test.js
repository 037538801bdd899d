import fc from 'fast-check'

import { bread, ingredient, step } from '../../../test/builders/index.js'
import { recipeFolder } from '../../../test/builders/recipeFolder.js'
import { readDocument } from '../files/index.js'
import { readsTheSame } from '../recipe/content.js'
import { revisionContent } from '../recipe/index.js'
import { compareRevisions } from './compareRevisions.js'
import { describeRow, spell, wordsOn } from './describeRow.js'
import { listChanges } from './outline.js'
import { takeBack } from './takeBack.js'

const [loaf] = bread().revisions
const withSteps = letters => ({ ...loaf, steps: [...letters].map(id => ({ id, text: `Step ${id}` })) })
const SIGNS = { added: '+', removed: '-', changed: '~', same: '' }
const sketch = rows => rows.map(({ id, status, moved }) => SIGNS[status] + (moved ? '^' : '') + id).join(' ')

test.each([
  ['an inserted step alone', 'abc', 'axbc', 'a +x b c'],
  ['a removed step where it stood', 'abcd', 'acd', 'a -b c d'],
  ['a removal before the addition in its place', 'abc', 'axc', 'a -b +x c'],
  ['one move, not the rows it passed', 'abcd', 'bcda', 'b c d ^a'],
  ['a removed row that followed a moved one', 'axbc', 'bca', '-x b c ^a'],
])('marks %s', (_, left, right, expected) => {
  expect(sketch(compareRevisions(withSteps(left), withSteps(right)).steps)).toBe(expected)
})

test('rows match by id, never by text', () => {
  const { steps } = compareRevisions({ ...loaf, steps: [step('Mix.')] }, { ...loaf, steps: [step('Mix.')] })
  expect(steps.map(row => row.status)).toEqual(['removed', 'added'])
})

test.each([
  [{ quantity: 0 }, ['quantity']],
  [{ quantityMax: 3 }, ['quantity']],
  [{ unit: 'g', name: 'cream' }, ['unit', 'name']],
  [{ note: 'cold', group: 'Filling' }, ['note', 'group']],
  [{ name: 'cre\u0300me', group: '', unknown: 1 }, []],
])('an ingredient given %j changes in %j', (change, fields) => {
  const row = ingredient(null, '', 'crème')
  const sides = [row, { ...row, ...change }].map(side => ({ ...loaf, ingredients: [side] }))
  expect(compareRevisions(...sides).ingredients[0]).toMatchObject({
    fields,
    status: fields.length ? 'changed' : 'same',
  })
  expect(readsTheSame(...sides)).toBe(!fields.length)
})

test('a moved row says where from, and still shows its edit', () => {
  const right = withSteps('bcda')
  right.steps[3].text = 'Step a, gently'
  const row = compareRevisions(withSteps('abcd'), right).steps[3]
  expect(describeRow('steps', row, {})).toMatchObject({
    remarks: ['Moved from step 1'],
    words: [{ text: 'Step a' }, { status: 'added', text: ', gently' }],
  })
  const [flour, water, salt] = loaf.ingredients
  const [moved] = compareRevisions(loaf, { ...loaf, ingredients: [salt, flour, water] }).ingredients
  expect(describeRow('ingredients', moved, {}).remarks).toEqual(['Moved up from below “water”'])
})

test('the title, servings and tags are compared, and the order of tags is no change', () => {
  const left = { ...loaf, tags: ['a', 'b'] }
  expect(compareRevisions(left, { ...loaf, title: 'Rye', servings: null, tags: ['c', 'a'] })).toMatchObject({
    title: { status: 'changed' },
    servings: { status: 'removed' },
    tags: { added: ['c'], removed: ['b'] },
    changeCount: 3,
  })
  expect(compareRevisions(left, { ...left, tags: ['b', 'a'] }).changeCount).toBe(0)
})

test('taking back one change leaves the others, and fields that the app doesn’t know', () => {
  const [flour, water, salt] = loaf.ingredients
  const wetter = { ...water, quantity: 380 }
  const right = { ...loaf, ingredients: [{ ...flour, quantity: 520, group: 'Dough', brand: 'Mill' }, wetter] }
  const comparison = compareRevisions(loaf, right)
  const [flourKey, , saltKey] = listChanges(comparison).map(({ key }) => key)
  expect(takeBack(comparison, [flourKey, saltKey]).ingredients).toEqual([{ ...flour, brand: 'Mill' }, wetter, salt])
})

describe('for any two revisions', () => {
  const rowsOf = fields =>
    fc.shuffledSubarray([...'abcdefghi']).chain(ids => fc.tuple(...ids.map(id => fields.map(own => ({ id, ...own })))))
  const content = fc.record(
    {
      title: fc.constantFrom('Bread', 'Rye bread'),
      tags: fc.subarray(['quick', 'vegan']),
      servings: fc.constantFrom(null, 0, 4),
      ingredients: rowsOf(
        fc.constantFrom(
          { quantity: 1, unit: 'g', name: 'salt', note: '' },
          { quantity: 1, quantityMax: 2, unit: 'g', name: 'salt', note: '', group: 'Dough' },
          { quantity: null, unit: '', name: 'sea salt', note: 'fine' },
        ),
      ),
      steps: rowsOf(fc.constantFrom({ text: 'Mix well.' }, { text: 'Mix very well.' })),
    },
    { noNullPrototype: true },
  )
  const check = holds =>
    fc.assert(
      fc.property(content, content, fc.infiniteStream(fc.boolean()), (left, right, coins) =>
        holds(compareRevisions(left, right), left, right, coins),
      ),
      { seed: 3, numRuns: 400 },
    )
  const keysOf = comparison => listChanges(comparison).map(({ key }) => key)

  test('taking back every change gives the left, and none the right', () =>
    check((comparison, left, right) => {
      expect(takeBack(comparison, keysOf(comparison))).toEqual(left)
      expect(takeBack(comparison, [])).toEqual(right)
    }))

  test('taking back some changes leaves exactly the others', () =>
    check((_, ...drawn) => {
      // Whether a heading is a change of its own depends on how many rows it has left; headings.test.js has those.
      const ungrouped = side => ({ ...side, ingredients: side.ingredients.map(({ group, ...row }) => row) })
      const [left, right, coins] = [ungrouped(drawn[0]), ungrouped(drawn[1]), drawn[2]]
      const comparison = compareRevisions(left, right)
      const picked = keysOf(comparison).filter(() => coins.next().value)
      const edits = own => listChanges(own).filter(({ row }) => row.status !== 'same')
      const remaining = compareRevisions(left, takeBack(comparison, picked))
      const unpicked = edits(comparison).filter(({ key }) => !picked.includes(key))
      expect(new Set(edits(remaining).map(({ key }) => key))).toEqual(new Set(unpicked.map(({ key }) => key)))
    }))

  test('swapping sides swaps added and removed', () =>
    check((comparison, left, right) => {
      const swapped = compareRevisions(right, left)
      const OPPOSITE = { added: 'removed', removed: 'added', changed: 'changed', same: 'same' }
      for (const list of ['ingredients', 'steps']) {
        expect(new Map(swapped[list].map(row => [row.id, row.status]))).toEqual(
          new Map(comparison[list].map(row => [row.id, OPPOSITE[row.status]])),
        )
      }
      expect([swapped.tags.added, swapped.tags.removed]).toEqual([comparison.tags.removed, comparison.tags.added])
    }))

  test('the moves are the fewest possible', () =>
    check(({ steps }, _, right) => {
      const shared = steps.filter(row => row.left && row.right)
      const isInOrder = rows => rows.every((row, at) => !at || rows[at - 1].leftIndex < row.leftIndex)
      const everyChoice = shared.reduce((choices, row) => choices.flatMap(rows => [rows, [...rows, row]]), [[]])
      const stayed = shared.filter(row => !row.moved)
      expect(isInOrder(stayed)).toBe(true)
      expect(stayed).toHaveLength(Math.max(...everyChoice.filter(isInOrder).map(rows => rows.length)))
      expect(steps.flatMap(row => row.right ?? [])).toEqual(right.steps)
    }))

  test('the quick check agrees with the count of changes', () =>
    check((comparison, left, right) => {
      expect(comparison.changeCount).toBe(listChanges(comparison).length)
      expect(readsTheSame(left, right)).toBe(comparison.changeCount === 0)
      expect(readsTheSame(left, structuredClone(left))).toBe(true)
    }))
})

for (const { name, text } of recipeFolder()) {
  test(`every pair of ${name} is spelled and taken back exactly`, () => {
    const { revisions } = readDocument(text)
    for (const [left, right] of revisions.flatMap(one => revisions.map(other => [one, other]))) {
      const comparison = compareRevisions(left, right)
      for (const row of comparison.steps.filter(({ words }) => words)) {
        expect(['left', 'right'].map(side => spell(wordsOn(side, row.words)))).toEqual([row.left.text, row.right.text])
      }
      const keys = listChanges(comparison).map(({ key }) => key)
      expect(takeBack(comparison, keys)).toEqual(revisionContent(left))
    }
  })
}
