import { bread, cooked } from '../../../test/builders/index.js'
import { withDevice } from '../files/index.js'
import { summarizeDocument } from './summarizeDocument.js'

test('a new recipe has one revision and was never cooked', () => {
  const document = bread()
  expect(summarizeDocument(document)).toEqual({
    id: document.id,
    title: 'Bread',
    tags: ['baking'],
    ingredientNames: ['flour', 'water', 'salt'],
    photoKeys: [],
    revisionCount: 1,
    updatedAt: document.updatedAt,
    lastCookedAt: null,
    cookingSince: null,
    awaitingNotes: [],
  })
})

test('"last cooked" is the latest finished cook, in whatever order they are listed', () => {
  const document = [
    { finishedAt: '2025-05-02T00:00:00.000Z', state: 'awaiting_notes' },
    { finishedAt: '2025-05-01T00:00:00.000Z' },
    { finishedAt: '2025-05-03T00:00:00.000Z', state: 'abandoned' },
    { finishedAt: null, startedAt: '2025-05-04T00:00:00.000Z', state: 'cooking' },
  ].reduce(cooked, bread())
  expect(summarizeDocument(document).lastCookedAt).toBe('2025-05-02T00:00:00.000Z')
})

test('a cook under way shows only if it is yours', () => {
  const document = cooked(bread(), { state: 'cooking' })
  const [{ id, startedAt }] = document.sessions
  expect(summarizeDocument(document).cookingSince).toBe(startedAt)
  expect(summarizeDocument(withDevice(document, { theirIds: [id] })).cookingSince).toBeNull()
})

test('someone else’s cook raises no badge', () => {
  const awaiting = { state: 'awaiting_notes', notificationId: 'n1' }
  const document = cooked(cooked(bread(), awaiting), awaiting)
  const [mine, theirs] = document.sessions
  expect(summarizeDocument(withDevice(document, { theirIds: [theirs.id] })).awaitingNotes).toEqual([
    { sessionId: mine.id, reminderAt: null, notificationId: 'n1' },
  ])
})
