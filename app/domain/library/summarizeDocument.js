import { cookedAt, isFinished } from '../history/index.js'

const later = (a, b) => (a > b ? a : b)

/** All that the Library shows of a recipe, small enough to index. */
export function summarizeDocument({ id, title, tags, updatedAt, revisions, sessions, quietSessionIds }) {
  const quiet = new Set(quietSessionIds)
  const cookedDates = sessions.filter(isFinished).map(cookedAt)
  return {
    id,
    title,
    tags,
    revisionCount: revisions.length,
    updatedAt,
    lastCookedAt: cookedDates.reduce(later, null),
    awaitingNotes: sessions
      .filter(session => session.state === 'awaiting_notes' && !quiet.has(session.id))
      .map(({ id: sessionId, reminderAt, notificationId }) => ({ sessionId, reminderAt, notificationId })),
  }
}
