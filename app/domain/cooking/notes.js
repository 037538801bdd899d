import { deepEqual } from 'fast-equals'
import * as v from 'valibot'

import { joinNotes, withoutNotes } from '../merge/index.js'
import { replaceSession, sessionOf } from './sessions.js'

const written = { notes: v.string(), rating: v.nullable(v.picklist([1, 2, 3, 4, 5])) }
const date = v.pipe(v.string(), v.isoTimestamp())
const draftSchema = v.object({
  ...written,
  basis: v.object({ ...written, notedAt: v.nullable(date), supersedes: v.array(date) }),
})

export const isNotesDraft = stored => v.is(draftSchema, stored)

const basisOf = ({ notes, rating, notedAt, supersedes }) => ({
  notes,
  rating,
  notedAt: notedAt ?? null,
  supersedes: supersedes ?? [],
})

/** What the notes form edits. Its `basis` is the session's notes as the cook first saw them. */
export const draftNotes = session => ({ notes: session.notes, rating: session.rating, basis: basisOf(session) })

export const areNotesEdited = ({ notes, rating, basis }) => notes !== basis.notes || rating !== basis.rating

function versionOf({ notes, rating, basis }, now) {
  const supersedes = [...basis.supersedes, basis.notedAt].filter(Boolean)
  // A version is known by its time, so it can't reuse one. Counting on from the latest instead would give two devices
  // with slow clocks the same time for different notes.
  let time = now.getTime()
  while (supersedes.includes(new Date(time).toISOString())) time++
  return { notes, rating, notedAt: new Date(time).toISOString(), ...(supersedes.length > 0 && { supersedes }) }
}

/** Saves drafted notes and marks the cook "noted". Notes that a merge brought in since the draft began are kept too. */
export function noteCook(document, sessionId, draft, { now }) {
  const session = sessionOf(document, sessionId)
  const addsNothing = !areNotesEdited(draft) || !areNotesEdited({ ...draft, basis: session })
  if (session.state === 'noted' && addsNothing) return document
  const version = versionOf(draft, now)
  const notes = deepEqual(basisOf(session), draft.basis) ? version : joinNotes(session, version)
  return replaceSession(document, { ...withoutNotes(session), ...notes, state: 'noted', notificationId: null })
}
