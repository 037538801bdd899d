import { ingredient, newId, recipe, revise, step } from '../../../test/builders/index.js'
import { combineRevisions, describeCollision } from '../combine/index.js'
import { currentRevision } from '../history/index.js'
import { compareRevisions } from './compareRevisions.js'
import { digestChanges } from './digest.js'
import { listChanges, makeOutline } from './outline.js'
import { speakRow } from './speakRow.js'
import { takeBack } from './takeBack.js'

describe.each([
  ['ingredients', name => ingredient(1, 'g', name), row => row.name],
  ['steps', step, row => row.text],
])('headings over %s', (list, make, wordOf) => {
  const ids = {}
  const rowOf = (word, group) => ({ ...make(word), id: (ids[word[0]] ??= newId()), ...(group && { group }) })
  /** "a Dough: b c -: d". A row is known by its first letter, and "-:" ends a heading. */
  function rowsOf(text) {
    let group
    return text.split(' ').flatMap(word => {
      if (!word.endsWith(':')) return rowOf(word, group)
      group = word === '-:' ? undefined : word.slice(0, -1)
      return []
    })
  }
  const spell = ({ [list]: rows }) =>
    rows.map((row, at) => (row.group === rows[at - 1]?.group ? '' : `${row.group ?? '-'}: `) + wordOf(row)).join(' ')
  const compare = (...sides) =>
    compareRevisions(...sides.map(text => currentRevision(recipe({ [list]: rowsOf(text) }))))
  const keysOf = (comparison, wanted) => listChanges(comparison).flatMap(entry => (wanted(entry) ? entry.key : []))

  test.each([
    ['A: a b c B: d', 'Z: a b c B: d', 'heading A→Z', 'Heading, renamed from A to Z'],
    ['a b c d', 'a b Z: c d', 'heading “Z” added', 'Heading, added: Z'],
    ['A: a B: b c', 'A: a b c', 'heading “B” removed', 'Heading, removed: B'],
  ])('%s to %s is one change, and can be taken back', (left, right, phrase, speech) => {
    const comparison = compare(left, right)
    const [change, ...others] = listChanges(comparison)
    expect([comparison.changeCount, others, digestChanges(comparison)]).toEqual([1, [], [phrase]])
    expect(speakRow(change.section, change.row, {})).toBe(speech)
    expect(spell(takeBack(comparison, [change.key]))).toBe(left)
  })

  test('a row that passes a lasting heading is the change', () => {
    const comparison = compare('A: a b B: c d', 'A: a B: b c d')
    expect(listChanges(comparison).map(({ row }) => [wordOf(row.right), row.fields])).toEqual([['b', ['group']]])
  })

  test('taking back a renamed heading, or rows under it, never splits the group', () => {
    const comparison = compare('A: a b c d', 'Z: a bb x d')
    const isHeading = ({ section }) => section === 'heading'
    expect(comparison.changeCount).toBe(4)
    expect(spell(takeBack(comparison, keysOf(comparison, isHeading)))).toBe('A: a bb x d')
    expect(
      spell(
        takeBack(
          comparison,
          keysOf(comparison, entry => !isHeading(entry)),
        ),
      ),
    ).toBe('Z: a b c d')
    expect(makeOutline(comparison, { changesOnly: false }).filter(({ type }) => type === 'group')).toEqual([])
  })

  function fork(base, left, right) {
    const first = recipe({ [list]: rowsOf(base) })
    const edit = (document, text) =>
      revise(document, () => ({ [list]: rowsOf(text) }), { from: first.currentRevisionId })
    const document = edit(edit(first, left), right)
    const sides = document.revisions.slice(1)
    return { sides, combine: choices => combineRevisions(document, sides[0].id, sides[1].id, choices) }
  }

  test.each([
    ['A: a b c', 'Z: a b c', 'A: a x b c y', 'Z: a x b c y'],
    ['A: a b c', 'A: a c', 'Z: a b c', 'Z: a c'],
    ['a b c', 'a b x c', 'a Z: b c', 'a Z: b x c'],
  ])('%s, changed to %s and to %s, combines as %s', (base, left, right, combined) => {
    expect(spell(fork(base, left, right).combine().content)).toBe(combined)
  })

  test('two new names for a heading are one question', () => {
    const { sides, combine } = fork('A: a b c', 'Y: a x b c', 'Z: a b c')
    const [collision, ...others] = combine().collisions
    expect(others).toEqual([])
    expect(describeCollision(collision, sides, {})).toMatchObject({ was: 'A', left: 'Y', right: 'Z' })
    expect(spell(combine({ [collision.key]: 'right' }).content)).toBe('Z: a x b c')
  })
})
