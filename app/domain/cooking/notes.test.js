import { bread, cooked, stamp } from '../../../test/builders/index.js'
import { mergeDocuments, readDocument, writeDocument } from '../files/index.js'
import { draftNotes, isNotesDraft, noteCook } from './notes.js'

const awaiting = () => cooked(bread(), { state: 'awaiting_notes', oven: 'gas' })
const only = document => document.sessions[0]
const draft = (document, fields) => ({ ...draftNotes(only(document)), ...fields })
const save = (document, drafted, when = stamp()) => noteCook(document, only(document).id, drafted, when)
const note = (document, fields, when) => save(document, draft(document, fields), when)
const merge = (local, sent) => mergeDocuments(local, readDocument(writeDocument(sent))).document

test('saving marks the cook noted and keeps unknown fields', () => {
  const now = new Date('2025-06-10T12:00Z')
  expect(only(note(awaiting(), { notes: 'Dense.', rating: 4 }, { now }))).toMatchObject({
    state: 'noted',
    notes: 'Dense.',
    rating: 4,
    notedAt: now.toISOString(),
    oven: 'gas',
  })
})

test('an empty form marks no cook as noted, and clears what a noted one had', () => {
  const document = awaiting()
  expect(note(document, {})).toBe(document)
  expect(note(document, { notes: ' \n' })).toBe(document)
  const noted = note(document, { notes: 'Dense.', rating: 2 })
  expect(note(noted, {})).toBe(noted)
  expect(only(merge(note(noted, { rating: null }), noted))).toMatchObject({ notes: 'Dense.', rating: null })
  expect(writeDocument(merge(note(noted, { notes: '', rating: null }), noted))).not.toContain('Dense')
})

test('an edit replaces notes that came with no time, and their old file doesn’t bring them back', () => {
  const undated = cooked(bread(), { notes: 'Dense.', rating: 2 })
  const edited = note(undated, { notes: 'Fine.' })
  expect(merge(edited, undated)).toBe(edited)
  expect(only(merge(undated, edited)).notes).toBe('Fine.')
})

test('a draft kept by version 1.0 replaces the notes it was begun from, and no others', () => {
  const notedAt = '2025-03-01T16:00:00.000Z'
  const start = cooked(bread(), { notes: 'Dense.', rating: 2, notedAt })
  const kept = { notes: 'Fine.', rating: 4, basis: { notes: 'Dense.', rating: 2, notedAt, supersedes: [] } }
  expect(isNotesDraft(kept)).toBe(true)
  expect(only(save(start, kept))).toMatchObject({ notes: 'Fine.', rating: 4, supersedes: [notedAt] })
  expect(only(save(note(start, { notes: 'Salty.' }), kept)).notes).toBe('Salty.\n\nFine.')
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
