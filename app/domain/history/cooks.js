export const isFinished = session => session.state === 'awaiting_notes' || session.state === 'noted'

export const cookedAt = session => session.finishedAt ?? session.startedAt

/** Finished sessions as `{ sessions, ratings, average }`. */
export function tallyOf(sessions) {
  const ratings = sessions.map(({ rating }) => rating).filter(Boolean)
  return { sessions, ratings, average: ratings.length ? ratings.reduce((a, b) => a + b) / ratings.length : null }
}

const tallies = new WeakMap()
const NEVER_COOKED = tallyOf([])

function tallyByRevision(sessions) {
  const byRevision = new Map()
  for (const session of sessions.filter(isFinished)) {
    if (!byRevision.has(session.revisionId)) byRevision.set(session.revisionId, [])
    byRevision.get(session.revisionId).push(session)
  }
  return new Map([...byRevision].map(([revisionId, cooks]) => [revisionId, tallyOf(cooks)]))
}

/** The tally of the finished cooks made from a revision. */
export function cooksOf({ sessions }, revisionId) {
  if (!tallies.has(sessions)) tallies.set(sessions, tallyByRevision(sessions))
  return tallies.get(sessions).get(revisionId) ?? NEVER_COOKED
}

/** For tallies: the highest average first, then the most ratings. */
export const bestFirst = (a, b) => (b.average ?? 0) - (a.average ?? 0) || b.ratings.length - a.ratings.length

/** The best rated, and of equals the newest; none until a cook is rated. */
export const bestRevisionOf = document =>
  document.revisions
    .filter(({ id }) => cooksOf(document, id).average)
    .sort((a, b) => bestFirst(cooksOf(document, a.id), cooksOf(document, b.id)) || b.number - a.number)[0]
