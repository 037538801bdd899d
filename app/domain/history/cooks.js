export const isFinished = session => session.state === 'awaiting_notes' || session.state === 'noted'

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

/** Of items in any order, the one whose tally has the highest average, then the most ratings, then the last. */
export function bestRated(items, tallyFor) {
  const rated = items.map(item => ({ item, ...tallyFor(item) })).filter(({ average }) => average)
  return rated.sort((a, b) => a.average - b.average || a.ratings.length - b.ratings.length).at(-1)?.item
}

export const bestRevisionOf = document => bestRated(document.revisions, ({ id }) => cooksOf(document, id))
