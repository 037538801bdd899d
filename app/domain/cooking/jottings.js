import { ascending } from '../helpers.js'
import { MARK_LIMITS, readMarks, setMark } from '../history/index.js'
import { fits } from '../recipe/index.js'
import { calendarDay, formatDayAndTime, formatTime } from '../words/index.js'
import { changeLiveSession } from './sessions.js'

// Lines written at the counter, each with its time and the step that was in hand.

const NONE = []

/** A cook's jottings, earliest first, as `{ id, text, jottedAt, stepId? }`. */
export function listJottings(session) {
  if (!session.markVersions) return NONE
  return [...readMarks(session, 'jotting')]
    .map(([id, jotting]) => ({ ...jotting, id }))
    .sort((a, b) => ascending(a.jottedAt, b.jottedAt))
}

/** Why this can't be jotted down, or null. */
export function checkJotting(text) {
  if (!text.trim()) return 'Write what you noticed.'
  return fits(text.trim(), MARK_LIMITS.summary) ? null : `A jotting can have up to ${MARK_LIMITS.summary} characters.`
}

/** Adds a jotting, or rewords the one of that `id`, of which the form has `seen` these versions. */
export function saveJotting(document, sessionId, { id, text, stepId, jottedAt, seen }, stamp) {
  if (checkJotting(text)) throw new Error(checkJotting(text))
  const value = { text: text.trim(), jottedAt: jottedAt ?? stamp.now.toISOString(), ...(stepId && { stepId }) }
  return changeLiveSession(document, sessionId, cook => setMark(cook, { kind: 'jotting', on: id, value, seen }, stamp))
}

/** To undo it, save the jotting again. */
export const deleteJotting = (document, sessionId, id, stamp) =>
  changeLiveSession(document, sessionId, cook => setMark(cook, { kind: 'jotting', on: id, value: null }, stamp))

/** Each jotting with a `caption` such as "14:20, step 3". It has the weekday if the cook ran over several. */
export function captionJottings(session, revision, locale) {
  const jottings = listJottings(session)
  const isOneDay = jottings.every(({ jottedAt }) => calendarDay(jottedAt) === calendarDay(jottings[0].jottedAt))
  return jottings.map(jotting => {
    const number = revision?.steps.findIndex(({ id }) => id === jotting.stepId) + 1
    const when = (isOneDay ? formatTime : formatDayAndTime)(jotting.jottedAt, locale)
    return { ...jotting, caption: number ? `${when}, step ${number}` : when }
  })
}
