import * as v from 'valibot'

import { furtherTastingsOf, seenOf, setMark } from '../marks/index.js'
import { changeFinishedSession } from './sessions.js'

const written = { notes: v.string(), rating: v.nullable(v.picklist([1, 2, 3, 4, 5])) }
const date = v.pipe(v.string(), v.isoTimestamp())
const draftSchema = v.object({
  ...written,
  basis: v.object({ ...written, notedAt: v.nullable(date), supersedes: v.array(date) }),
})

export const isNotesDraft = stored => v.is(draftSchema, stored)

/** What the notes form edits. Its `basis` is the session's notes as the cook first saw them. */
export function draftNotes(session) {
  const { notes, rating, notedAt = null } = session
  const supersedes = seenOf(session, 'notes').filter(time => time !== notedAt)
  return { notes, rating, basis: { notes, rating, notedAt, supersedes } }
}

export const areNotesEdited = ({ notes, rating, basis }) => notes !== basis.notes || rating !== basis.rating

export const isBlankOpinion = ({ notes, rating }) => !notes.trim() && !rating

/**
 * Saves drafted notes and marks the cook "noted"; a blank form clears them and marks nothing. Notes that a merge brought
 * in since the draft began are kept too.
 */
export const noteCook = (document, sessionId, { notes, rating, basis }, stamp) =>
  changeFinishedSession(document, sessionId, session => {
    const value = isBlankOpinion({ notes, rating }) ? null : { notes, rating }
    const sawAll = !areNotesEdited({ ...session, basis })
    const seen = [...new Set([...seenOf(basis, 'notes'), ...(sawAll ? seenOf(session, 'notes') : [])])].sort()
    const isEdited = areNotesEdited({ notes, rating, basis })
    const saved = isEdited ? setMark(session, { kind: 'notes', value, seen }, stamp) : session
    return value && saved.state !== 'noted' ? { ...saved, state: 'noted' } : saved
  })

/**
 * What the form of a further tasting edits: `{ id, name, tastedAt, rating, notes, seen }`. Without `tastingId` it is a
 * new one, dated now and under the author's name.
 */
export function draftTasting(session, tastingId, { now, newId, authorLabel = '' }) {
  const tasting = furtherTastingsOf(session).find(({ id }) => id === tastingId)
  if (tasting) return { ...tasting, seen: seenOf(session, 'tasting', tastingId) }
  return { id: newId(), name: authorLabel, tastedAt: now.toISOString(), rating: null, notes: '', seen: [] }
}

/** Adds or edits a tasting. One with neither notes nor a rating is no tasting. */
export const saveTasting = (document, sessionId, { id, seen, name, tastedAt, rating, notes }, stamp) =>
  changeFinishedSession(document, sessionId, session => {
    const value = isBlankOpinion({ notes, rating }) ? null : { name: name.trim(), tastedAt, rating, notes }
    return setMark(session, { kind: 'tasting', on: id, value, seen }, stamp)
  })

/** To undo it, save the tasting again, without `seen`. */
export const deleteTasting = (document, sessionId, tastingId, stamp) =>
  changeFinishedSession(document, sessionId, session =>
    setMark(session, { kind: 'tasting', on: tastingId, value: null }, stamp),
  )
