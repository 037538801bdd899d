export const isFinished = session => session.state === 'awaiting_notes' || session.state === 'noted'

const tallies = new WeakMap()
const NEVER_COOKED = { sessions: [], ratings: [], average: null }

function tally(sessions) {
  const byRevision = new Map()
  for (const session of sessions.filter(isFinished)) {
    if (!byRevision.has(session.revisionId))
      byRevision.set(session.revisionId, { sessions: [], ratings: [], average: null })
    const cooks = byRevision.get(session.revisionId)
    cooks.sessions.push(session)
    if (session.rating) cooks.ratings.push(session.rating)
  }
  for (const cooks of byRevision.values()) {
    if (cooks.ratings.length) cooks.average = cooks.ratings.reduce((sum, rating) => sum + rating) / cooks.ratings.length
  }
  return byRevision
}

/** The finished cooks made from a revision, as `{ sessions, ratings, average }`. */
export function cooksOf({ sessions }, revisionId) {
  if (!tallies.has(sessions)) tallies.set(sessions, tally(sessions))
  return tallies.get(sessions).get(revisionId) ?? NEVER_COOKED
}
