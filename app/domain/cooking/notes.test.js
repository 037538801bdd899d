import { bread, cooked, stamp } from '../../../test/builders/index.js'
import { readDocument, writeDocument } from '../document/index.js'
import { mergeDocuments } from '../merge/index.js'
import { draftNotes, noteCook } from './notes.js'

const awaiting = () => cooked(bread(), { state: 'awaiting_notes', notificationId: 'pending', oven: 'gas' })
const only = document => document.sessions[0]
const draft = (document, fields) => ({ ...draftNotes(only(document)), ...fields })
const save = (document, drafted, when = stamp()) => noteCook(document, only(document).id, drafted, when)
const note = (document, fields, when) => save(document, draft(document, fields), when)
const merge = (local, sent) => mergeDocuments(local, readDocument(writeDocument(sent))).document

test('saving marks the cook noted, drops its reminder and keeps unknown fields', () => {
  const now = new Date('2025-06-10T12:00Z')
  expect(only(note(awaiting(), { notes: 'Dense.', rating: 4 }, { now }))).toMatchObject({
    state: 'noted',
    notes: 'Dense.',
    rating: 4,
    notedAt: now.toISOString(),
    notificationId: null,
    oven: 'gas',
  })
})

test('saving nothing still settles a waiting cook, and changes no noted one', () => {
  const noted = note(awaiting(), {})
  expect(only(noted).state).toBe('noted')
  expect(note(noted, {})).toBe(noted)
})

test('saving one draft twice, as a double tap does, saves it once', () => {
  const document = awaiting()
  const typed = draft(document, { notes: 'Dense.' })
  const saved = save(document, typed)
  expect(save(saved, typed)).toBe(saved)
})

test('an edit wins over the notes it was made from, even if the clock went back', () => {
  const first = note(awaiting(), { notes: 'Dense.', rating: 2 })
  const edited = note(first, { notes: 'Fine once cool.', rating: 4 }, { now: new Date(0) })
  for (const merged of [merge(first, edited), merge(edited, first)]) {
    expect(only(merged)).toMatchObject({ notes: 'Fine once cool.', rating: 4 })
  }
})

test("an edit of two cooks' joined notes wins over each", () => {
  const shared = awaiting()
  const [mine, theirs] = [note(shared, { notes: 'Dense.' }), note(shared, { notes: 'Salty.' })]
  const edited = note(merge(mine, theirs), { notes: 'Dense and salty.' })
  expect(only(edited)).not.toHaveProperty('noteVersions')
  expect(only(merge(merge(edited, mine), theirs)).notes).toBe('Dense and salty.')
})

test('notes that a merge brings while the cook is typing are not overwritten', () => {
  const shared = awaiting()
  const typing = draft(shared, { notes: 'Dense.' })
  const merged = merge(shared, note(shared, { notes: 'Salty.', rating: 3 }))
  expect(only(save(merged, typing))).toMatchObject({ notes: 'Salty.\n\nDense.', rating: 3 })
})
