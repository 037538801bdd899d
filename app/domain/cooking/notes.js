import { parseISO } from 'date-fns/parseISO'
import * as v from 'valibot'

import { cookedAt, furtherTastings, seenVersions, setMark } from '../history/index.js'
import { calendarDay } from '../words/index.js'
import { changeFinishedSession } from './sessions.js'

export const OPINION_SHAPE = { notes: v.string(), rating: v.nullable(v.picklist([1, 2, 3, 4, 5])) }
const date = v.pipe(v.string(), v.isoTimestamp())
const draftSchema = v.object({
  ...OPINION_SHAPE,
  basis: v.object({ ...OPINION_SHAPE, notedAt: v.nullable(date), supersedes: v.array(date) }),
})

const tastingDraftSchema = v.object({
  ...OPINION_SHAPE,
  id: v.pipe(v.string(), v.uuid()),
  name: v.string(),
  tastedAt: date,
  day: v.string(),
  seen: v.array(date),
})

export const isNotesDraft = stored => v.is(draftSchema, stored)
export const isTastingDraft = stored => v.is(tastingDraftSchema, stored)

const FIRST_DAY = '1900-01-01'

/** The time `at`, moved to a chosen `day` such as "2025-03-01" but never past `now`: `{ date }` or `{ problem }`. */
function readDay(day, at, now) {
  const date = new Date(at)
  if (day === calendarDay(date)) return { date }
  const chosen = parseISO(day)
  if (Number.isNaN(chosen.getTime()) || day < FIRST_DAY)
    return { problem: 'Give a day, a month and a four-digit year.' }
  if (chosen > now) return { problem: 'That day hasn’t come yet.' }
  date.setFullYear(chosen.getFullYear(), chosen.getMonth(), chosen.getDate())
  return { date: date > now ? now : date }
}

/** What the notes form edits. Its `basis` is the session's notes as the cook first saw them. */
export function draftNotes(session) {
  const { notes, rating, notedAt = null } = session
  const supersedes = seenVersions(session, 'notes').filter(time => time !== notedAt)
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
    const seen = [
      ...new Set([...seenVersions(basis, 'notes'), ...(sawAll ? seenVersions(session, 'notes') : [])]),
    ].sort()
    const isEdited = areNotesEdited({ notes, rating, basis })
    const saved = isEdited ? setMark(session, { kind: 'notes', value, seen }, stamp) : session
    return value && saved.state !== 'noted' ? { ...saved, state: 'noted' } : saved
  })

/** "Nothing to say": the cook awaits no notes any more, and can still be given some. */
export const skipNotes = (document, sessionId) =>
  changeFinishedSession(document, sessionId, session =>
    session.state === 'noted' ? session : { ...session, state: 'noted' },
  )

/**
 * What the form of a further tasting edits: `{ id, name, tastedAt, rating, notes, seen }`. Without `tastingId` it is a
 * new one, dated now and under the author's name.
 */
export function draftTasting(session, tastingId, { now, newId, authorLabel = '' }) {
  const tasting = furtherTastings(session).find(({ id }) => id === tastingId)
  if (tasting) return { ...tasting, seen: seenVersions(session, 'tasting', tastingId) }
  return { id: newId(), name: authorLabel, tastedAt: now.toISOString(), rating: null, notes: '', seen: [] }
}

/** The day on which a finished cook is said to have been, read as `readDay` does. None of its tastings may be earlier. */
export function readCookDay(day, at, now, session) {
  const read = readDay(day, at, now)
  const [first] = session && day !== calendarDay(at) ? furtherTastings(session) : []
  return read.date && first && day > calendarDay(first.tastedAt) ? { problem: 'It had been tasted by then.' } : read
}

/** A drafted tasting of a cook, with its `day`, as `{ problems }` by field and, if there are none, the `tasting` to save. */
export function checkTasting({ day, ...draft }, session, now) {
  const { date, problem } = readDay(day, draft.tastedAt, now)
  const isEarly = !problem && day < calendarDay(cookedAt(session))
  const problems = {
    day: isEarly ? 'It hadn’t been cooked yet on that day.' : problem,
    notes: isBlankOpinion(draft) ? 'Give a rating or write a note.' : undefined,
  }
  return problems.day || problems.notes
    ? { problems }
    : { problems, tasting: { ...draft, tastedAt: date.toISOString() } }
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
