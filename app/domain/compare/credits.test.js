import fc from 'fast-check'

import { caseCount } from '../../../test/builders/generate.js'
import { bread, ingredient, revise, setIngredient, step } from '../../../test/builders/index.js'
import { ancestorIds, findRevision } from '../history/index.js'
import { compareBy } from './compareBy.js'
import { compareRevisions } from './compareRevisions.js'
import { creditText } from './credits.js'
import { basisProblem, portionName } from './explain.js'
import { listChanges } from './outline.js'
import { attributeChanges, findFork } from './sinceFork.js'

const salt = quantity => setIngredient('salt', { quantity })
const seeds = ({ ingredients }) => ({ ingredients: [...ingredients, ingredient(30, 'g', 'seeds')] })

/** Each save is `[change, parent's number, author, merged parent's number]`. */
const history = (saves, start = bread()) =>
  saves.reduce((document, [change, parent, authorLabel, merged]) => {
    const [from, mergedRevisionId] = [parent, merged].map(number => document.revisions[number - 1]?.id)
    return revise(document, change, { from, mergedRevisionId, authorLabel })
  }, start)

function editsBetween(document, numbers, basis = { kind: 'written' }) {
  const [left, right] = numbers.map(number => document.revisions[number - 1])
  const ancestor = findFork(document, { left, right })
  if (!ancestor) return []
  const editsOf = attributeChanges(document, ancestor, { left, right }, basis)
  return listChanges(compareBy(basis, compareRevisions(left, right), left, right)).flatMap(editsOf)
}

const credits = (...args) => editsBetween(...args).map(edit => creditText(edit.credits))
const rename = () => ({ title: 'Loaf' })

test('a change is credited to the revision that made it, not to the last of its branch', () => {
  const document = history([
    [salt(12), 1, 'B'],
    [rename, 1, 'B'],
    [seeds, 2, 'A'],
    [setIngredient('seeds', { quantity: 40 }), 4, 'B'],
  ])
  expect(credits(document, [3, 5])).toEqual([
    'Changed in r3 by B',
    'Changed in r2 by B',
    'Added in r4 by A, changed in r5 by B',
  ])
})

test('a change that was undone gets no credit, nor does a combine that passed one on', () => {
  const undone = history([
    [rename, 1],
    [salt(15), 1],
    [salt(10), 3],
    [salt(11), 4, 'A'],
    [salt(12), 5, 'B'],
  ])
  expect(credits(undone, [2, 6]).at(-1)).toBe('Changed in r5 by A and in r6 by B')
  const combined = history([
    [rename, 1],
    [salt(12), 1, 'B'],
    [seeds, 1, 'A'],
    [salt(12), 4, 'A', 3],
  ])
  expect(credits(combined, [2, 5]).slice(1)).toEqual(['Changed in r3 by B', 'Added in r4 by A'])
})

test('per serving, doubling the batch earns no credit, and an ancestor without servings loses none', () => {
  const double = ({ ingredients }) => ({
    servings: 16,
    ingredients: ingredients.map(row => ({ ...row, quantity: row.quantity * 2 })),
  })
  const doubled = history([
    [rename, 1],
    [salt(12), 1, 'B'],
    [double, 3, 'A'],
  ])
  expect(credits(doubled, [2, 4], { kind: 'serving' }).at(-1)).toBe('Changed in r3 by B')

  const serves = change => revision => ({ ...change(revision), servings: 4 })
  const document = history(
    [
      [serves(seeds), 1, 'A'],
      [serves(salt(12)), 1, 'B'],
    ],
    bread({ servings: null }),
  )
  expect(editsBetween(document, [2, 3], { kind: 'serving' })).toMatchObject([
    { row: { left: { quantity: 2.5 }, right: { quantity: 3 } }, credits: [{ revisions: [{ number: 3 }] }] },
    { side: 'left', row: { status: 'added', right: { quantity: 7.5 } }, credits: [{ revisions: [{ number: 2 }] }] },
  ])
})

test('each credit names a revision of that side that made that change, and no change lacks one', () => {
  const at = (rows, number) => rows[number % rows.length]
  const EDITS = [
    (a, b) => revision => setIngredient(at(revision.ingredients, a).name, { quantity: 10 + (b % 3) })(revision),
    () => seeds,
    a =>
      ({ ingredients }) => ({ ingredients: ingredients.filter((row, place) => !place || row !== at(ingredients, a)) }),
    () =>
      ({ ingredients: [first, ...rest] }) => ({ ingredients: [...rest, first] }),
  ]
  const saves = fc.array(fc.tuple(fc.nat(3), fc.nat(9), fc.nat(9), fc.nat(3)), { minLength: 3, maxLength: 10 })
  let checked = 0
  const holds = list => {
    const document = history(list.map(([kind, a, b, back], turn) => [EDITS[kind](a, b), Math.max(1, turn + 1 - back)]))
    const tips = { left: list.length, right: list.length + 1 }
    for (const { side, row, credits } of editsBetween(document, Object.values(tips))) {
      expect(credits).not.toEqual([])
      for (const { verb, revisions } of credits) {
        for (const revision of revisions) {
          const own = compareRevisions(findRevision(document, revision.parentRevisionId), revision).ingredients
          const hasMade = ({ id, status, moved }) => (verb === 'moved' ? moved : id === row.id && status === verb)
          expect(own.some(hasMade)).toBe(true)
          expect(ancestorIds(document, document.revisions[tips[side] - 1].id)).toContain(revision.id)
          checked++
        }
      }
    }
  }
  const numRuns = caseCount(2000)
  fc.assert(fc.property(saves, holds), { seed: 13, numRuns })
  expect(checked).toBeGreaterThan(numRuns / 2)
})

test.each([
  [8, '', 'serving'],
  [24, 'cookies', 'cookie'],
  [2, 'small loaves', 'small loaf'],
  [1, 'loaf', 'loaf'],
  [6, 'sandwiches', 'sandwich'],
  [4, 'jars of jam', 'piece'],
  [12, 'Brötchen', 'piece'],
])('one of %d %s is a %s', (servings, yieldUnit, portion) => {
  expect(portionName({ servings, yieldUnit })).toBe(portion)
})

test('muffins are not set against loaves one for one', () => {
  const [left, right] = history(
    [[() => ({ servings: 12, yieldUnit: 'muffins' }), 1]],
    bread({ servings: 1, yieldUnit: 'loaf' }),
  ).revisions
  expect(basisProblem({ kind: 'serving' }, { left, right })).toMatch(/^r1 counts loaf and r2 muffins/)
})

describe('moved steps', () => {
  const start = bread({ steps: ['Mix.', 'Rest.', 'Fold.', 'Shape.', 'Proof.', 'Bake.'].map(step) })
  const move =
    (from, to) =>
    ({ steps }) => {
      const moved = steps.filter((_, at) => at !== from)
      moved.splice(to, 0, steps[from])
      return { steps: moved }
    }
  const reword = place => revision => ({
    steps: revision.steps.map((row, at) => (at === place ? { ...row, text: `${row.text} Gently.` } : row)),
  })

  test.each([
    [2, 3],
    [3, 2],
  ])('each author has their own move, with r%d on the left', (...numbers) => {
    const saves = [
      [move(0, 1), 1, 'Ana'],
      [move(4, 3), 1, 'Ben'],
    ]
    expect(credits(history(saves, start), numbers).sort()).toEqual(['Moved in r2 by Ana', 'Moved in r3 by Ben'])
  })

  test('a move is told as its author made it, and swapping sides changes neither the rows nor the count', () => {
    const place = fc.nat(5)
    const edit = fc.oneof(
      fc.tuple(place, place).map(places => move(...places)),
      place.map(reword),
    )
    const edits = fc.array(edit, { minLength: 1, maxLength: 3 })
    const all = changes => revision => changes.reduce((held, change) => ({ ...held, ...change(held) }), revision)
    const holds = (anas, bens) => {
      const document = history(
        [
          [all(anas), 1, 'Ana'],
          [all(bens), 1, 'Ben'],
        ],
        start,
      )
      const [r1, ana, ben] = document.revisions
      const marked = pair =>
        listChanges(compareRevisions(...pair))
          .map(({ key }) => key)
          .sort()
      expect(marked([ben, ana])).toEqual(marked([ana, ben]))
      for (const [left, right] of [
        [ana, ben],
        [ben, ana],
      ]) {
        const editsOf = attributeChanges(document, r1, { left, right }, { kind: 'written' })
        for (const change of listChanges(compareRevisions(left, right)).filter(({ row }) => row.moved)) {
          const moves = editsOf(change).filter(({ row }) => row.moved)
          expect(moves).not.toEqual([])
          for (const { side, row, credits } of moves) {
            const author = { left, right }[side]
            const at = (revision, { id }) => revision.steps.findIndex(other => other.id === id)
            const isAbove = revision => at(revision, row) < at(revision, row.movedPast)
            expect([isAbove(r1), isAbove(author)]).toEqual([!row.movedUp, row.movedUp])
            expect([row.leftIndex, row.rightIndex]).toEqual([at(r1, row), at(author, row)])
            expect(credits.at(-1)).toMatchObject({ verb: 'moved', revisions: [author] })
          }
        }
      }
    }
    fc.assert(fc.property(edits, edits, holds), { seed: 5, numRuns: caseCount(1500) })
  })
})
