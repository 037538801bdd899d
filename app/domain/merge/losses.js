import { isYours } from '../document/index.js'
import { allSessionsOf, markOf, opinionsOf, paragraphsOf, setMark, withSessions } from '../marks/index.js'

function keepsText(yours, theirs) {
  const kept = new Set(paragraphsOf(theirs?.notes ?? '').map(paragraph => paragraph.trim()))
  return paragraphsOf(yours.notes).every(paragraph => kept.has(paragraph.trim()))
}

const keepsRating = (yours, theirs) => !yours.rating || yours.rating === theirs?.rating

/**
 * What a merge's change to one cook takes from this device's own notes and tastings, each as
 * `{ sessionId, tastingId, yours, theirs }`. `tastingId` is absent for the cook's own notes, and `theirs` is what would
 * stand instead, or null where nothing would.
 */
export function lossesIn(local, { before, after }) {
  if (!before) return []
  return opinionsOf(before)
    .filter(({ on }) => isYours(local, on ?? before.id))
    .map(({ kind, on, value }) => ({
      sessionId: before.id,
      ...(on && { tastingId: on }),
      yours: value,
      theirs: after ? markOf(after, kind, on) : null,
    }))
    .filter(({ yours, theirs }) => !keepsText(yours, theirs) || !keepsRating(yours, theirs))
}

function restore(session, { tastingId, yours, theirs }, stamp) {
  // Where only the rating was at stake, the words that the other added stay.
  const notes = theirs && keepsText(yours, theirs) ? theirs.notes : yours.notes
  const value = { ...yours, notes, rating: yours.rating ?? theirs?.rating ?? null }
  return setMark(session, { kind: tastingId ? 'tasting' : 'notes', on: tastingId, value }, stamp)
}

/** A merged recipe with these of its `losses` written again. That is a new edit, so they stay at the next swap too. */
export function keepYours(document, losses, stamp) {
  if (!losses.length) return document
  const byId = new Map(allSessionsOf(document).map(session => [session.id, session]))
  for (const loss of losses) byId.set(loss.sessionId, restore(byId.get(loss.sessionId), loss, stamp))
  return withSessions(document, [...byId.values()])
}
