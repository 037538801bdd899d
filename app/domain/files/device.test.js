import { bread, cooked } from '../../../test/builders/index.js'
import { summarizeDocument } from '../library/index.js'
import { deviceFacts, isYours } from './device.js'
import { readDocument, readStoredDocument } from './readDocument.js'
import { writeDocument, writeStoredDocument } from './writeDocument.js'

const reminderAt = '2025-03-02T08:00:00.000Z'
const waiting = { state: 'awaiting_notes', reminderAt }
const recipe = [waiting, waiting, waiting].reduce(cooked, bread())
const [reminded, badged, merged] = recipe.sessions
const storedByFirstRelease = JSON.stringify({
  ...recipe,
  sessions: [{ ...reminded, notificationId: 'reminder-7' }, badged, merged],
  quietSessionIds: [merged.id],
})

test('a file stored by version 1.0 keeps its reminders and badges, before and after it is saved again', () => {
  const opened = readStoredDocument(storedByFirstRelease)
  for (const document of [opened, readStoredDocument(writeStoredDocument({ ...opened }))]) {
    expect(summarizeDocument(document).awaitingNotes).toEqual([
      { sessionId: reminded.id, reminderAt, notificationId: 'reminder-7' },
      { sessionId: badged.id, reminderAt, notificationId: null },
    ])
    expect(document.sessions.map(({ id }) => isYours(document, id))).toEqual([true, true, false])
  }
})

test('not even a careless export holds what belongs to this device', () => {
  const document = readStoredDocument(storedByFirstRelease)
  for (const write of [writeDocument, JSON.stringify]) expect(JSON.parse(write(document))).toEqual(recipe)
})

test('a stored file that is imported elsewhere brings none of it', () => {
  const stored = writeStoredDocument(readStoredDocument(storedByFirstRelease))
  for (const text of [stored, storedByFirstRelease]) expect(readDocument(text)).toEqual(recipe)
})

test('a damaged part costs only itself', () => {
  const thisDevice = { notificationIds: 7, theirIds: [merged.id] }
  const document = readStoredDocument(JSON.stringify({ ...recipe, thisDevice }))
  expect(deviceFacts(document)).toEqual({ notificationIds: {}, theirIds: [merged.id] })
})
