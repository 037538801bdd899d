import { bread, cooked, revise, setIngredient, stamp } from '../../../test/builders/index.js'
import { restoreRevision } from '../history/index.js'
import { LIMITS } from '../recipe/index.js'
import { copyDocument } from './copyDocument.js'
import { deviceFacts } from './device.js'
import { readDocument } from './readDocument.js'
import { writeDocument } from './writeDocument.js'

const idsOf = ({ id, revisions, sessions }) => [id, ...[...revisions, ...sessions].map(item => item.id)]

test('a copy has new ids, the same shape of history and its own title', () => {
  const start = cooked(bread(), { rating: 4, notificationId: 'reminder' })
  const branch = revise(start, setIngredient('salt', { quantity: 8 }))
  const original = revise(branch, () => ({}), {
    from: start.currentRevisionId,
    mergedRevisionId: branch.currentRevisionId,
  })

  const copy = copyDocument({ ...original, shelf: 2 }, stamp(), { withSessions: true })

  const [first, second, third] = copy.revisions
  expect(idsOf(original).filter(id => JSON.stringify(copy).includes(id))).toEqual([])
  expect(third).toMatchObject({ id: copy.currentRevisionId, parentRevisionId: first.id, mergedRevisionId: second.id })
  expect([copy, ...copy.revisions].map(({ title }) => title)).toEqual(['Bread (copy)', 'Bread', 'Bread', 'Bread'])
  expect(copy.sessions).toMatchObject([{ revisionId: first.id, recipeId: copy.id, rating: 4, notificationId: null }])
  expect(copy.shelf).toBe(2)
  expect(deviceFacts(copy).notificationIds).toEqual({})
})

test('a copy keeps its title through a save, a Restore and a file, until it is renamed', () => {
  const copy = copyDocument(revise(bread(), setIngredient('salt', { quantity: 8 })), stamp(), {})
  const restored = restoreRevision(copy, copy.revisions[0].id, stamp())
  const later = [revise(copy, () => ({ servings: 2 })), restored, revise(copy, () => ({ title: 'Rye' }))]
  for (const documents of [later, later.map(document => readDocument(writeDocument(document)))]) {
    expect(documents.map(({ title }) => title)).toEqual(['Bread (copy)', 'Bread (copy)', 'Rye'])
  }
})

test('no two copies have one title, nor a copy of a copy', () => {
  const first = copyDocument(bread(), stamp(), {})
  const second = copyDocument(bread(), stamp(), { takenTitles: [first.title] })
  const third = copyDocument(second, stamp(), { takenTitles: [first.title, second.title] })
  expect([second.title, third.title]).toEqual(['Bread (copy 2)', 'Bread (copy 3)'])
})

test('a duplicate leaves the sessions behind', () => {
  expect(copyDocument(cooked(bread()), stamp(), { withSessions: false }).sessions).toEqual([])
})

test('the longest title still reads back', () => {
  const copy = copyDocument(bread({ title: '🍞'.repeat(LIMITS.title) }), stamp(), { withSessions: true })
  expect(readDocument(writeDocument(copy)).title).toBe(`${'🍞'.repeat(LIMITS.title - 7)} (copy)`)
})
