import { bread, cooked, stamp } from '../../../test/builders/index.js'
import { deviceFacts, readDocument, writeDocument } from '../files/index.js'
import { abandonCook, findOpenSession, finishCook, finishedSessions, recordTicks, startCook } from './sessions.js'

function ticked(stampFields) {
  const recipe = bread()
  const started = startCook(recipe, recipe.currentRevisionId, stamp(stampFields))
  const { id } = findOpenSession(started)
  const ticks = { checkedIngredientIds: [recipe.revisions[0].ingredients[0].id], checkedStepIds: [] }
  return { document: recordTicks(started, id, ticks), id, ticks }
}

test('an open cook is a valid record that names its cook only when known', () => {
  const { document, ticks } = ticked({ authorLabel: 'Cook A' })
  expect(readDocument(writeDocument(document)).sessions).toEqual(document.sessions)
  expect(document.sessions[0]).toMatchObject({ state: 'cooking', authorLabel: 'Cook A', finishedAt: null, ...ticks })
  expect(ticked({ authorLabel: '' }).document.sessions[0]).not.toHaveProperty('authorLabel')
})

test('starting again leaves one cook open', () => {
  const { document } = ticked()
  const twoOpen = cooked(document, { state: 'cooking' })
  const { sessions } = startCook(twoOpen, document.currentRevisionId, stamp())
  expect(sessions.map(({ state }) => state)).toEqual(['abandoned', 'abandoned', 'cooking'])
})

test('abandoning throws the ticks away', () => {
  const { document, id } = ticked()
  expect(abandonCook(document, id).sessions[0]).toMatchObject({ state: 'abandoned', checkedIngredientIds: [] })
})

test('finishing keeps the ticks and awaits notes, with or without a reminder', () => {
  const { document, id, ticks } = ticked()
  const now = new Date('2025-06-10T12:00Z')
  const finish = reminder => finishCook(document, id, reminder, { now }).sessions[0]
  expect(finish({ reminderAt: new Date('2025-06-10T13:00Z'), notify: true })).toMatchObject({
    ...ticks,
    state: 'awaiting_notes',
    finishedAt: '2025-06-10T12:00:00.000Z',
    reminderAt: '2025-06-10T13:00:00.000Z',
  })
  const notified = notify => deviceFacts(finishCook(document, id, { notify }, { now })).notificationIds
  expect([true, false].map(notified)).toEqual([{ [id]: id }, {}])
  expect(finish({ reminderAt: null })).toMatchObject({
    state: 'awaiting_notes',
    reminderAt: null,
    notificationId: null,
  })
})

test('a finished cook can no longer be ticked, finished or abandoned', () => {
  const { document, id, ticks } = ticked()
  const finished = finishCook(document, id, {}, stamp())
  expect(recordTicks(finished, id, ticks)).toBe(finished)
  expect(finishCook(finished, id, {}, stamp())).toBe(finished)
  expect(abandonCook(finished, id)).toBe(finished)
})

test('finished cooks are listed latest first', () => {
  const document = [{ notes: 'first' }, { state: 'abandoned' }, { notes: 'second' }, { state: 'cooking' }].reduce(
    (result, fields) => cooked(result, fields),
    bread(),
  )
  expect(finishedSessions(document).map(({ notes }) => notes)).toEqual(['second', 'first'])
})
