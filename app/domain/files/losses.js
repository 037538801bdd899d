import { deepEqual } from 'fast-equals'

import {
  cookedAt,
  listOpinions,
  MARK_LIMITS,
  readMark,
  sessionsWithDeleted,
  setMark,
  splitParagraphs,
  withSessions,
} from '../history/index.js'
import { withTheirs } from './acceptMerge.js'
import { isYours } from './device.js'

function keepsText(yours, theirs) {
  const kept = new Set(splitParagraphs(theirs?.notes ?? '').map(paragraph => paragraph.trim()))
  return splitParagraphs(yours.notes).every(paragraph => kept.has(paragraph.trim()))
}

const keepsRating = (yours, theirs) => !yours.rating || yours.rating === theirs?.rating

/**
 * What a merge's change to one cook takes from this device's own notes and tastings, each as
 * `{ sessionId, tastingId, yours, theirs }`. `tastingId` is absent for the cook's own notes, and `theirs` is what would
 * stand instead, or null where nothing would.
 */
export function lossesIn(local, { before, after }) {
  if (!before) return []
  return listOpinions(before)
    .filter(({ on }) => isYours(local, on ?? before.id))
    .map(({ kind, on, value }) => ({
      sessionId: before.id,
      ...(on && { tastingId: on }),
      yours: value,
      theirs: after ? readMark(after, kind, on) : null,
    }))
    .filter(({ yours, theirs }) => !keepsText(yours, theirs) || !keepsRating(yours, theirs))
}

function restore(session, { tastingId, yours, theirs }, stamp) {
  // Where only the rating was at stake, the words that the other added stay.
  const notes = theirs && keepsText(yours, theirs) ? theirs.notes : yours.notes
  const value = { ...yours, notes, rating: yours.rating ?? theirs?.rating ?? null }
  return setMark(session, { kind: tastingId ? 'tasting' : 'notes', on: tastingId, value }, stamp)
}

/**
 * What the file says beyond yours, as a tasting of its own. It may well be your own opinion, edited on another device, so
 * beside a rating of yours it counts only if it differs and the cook was asked. Otherwise the other rating is told in words.
 */
function addTheirs(session, { yours, theirs }, { id, wasAsked }, { now }) {
  const known = new Set(splitParagraphs(yours.notes).map(paragraph => paragraph.trim()))
  const added = splitParagraphs(theirs.notes).filter(paragraph => !known.has(paragraph.trim()))
  const other = theirs.rating === yours.rating ? null : theirs.rating
  const rating = wasAsked || !yours.rating ? other : null
  const notes = [...added, ...(other && !rating ? [`Rated ${other} of 5 in the file.`] : [])].join('\n\n')
  const tasting = {
    name: 'From a merged file',
    tastedAt: cookedAt(session),
    ...theirs,
    rating,
    notes: notes.length > MARK_LIMITS.notes ? added.join('\n\n') : notes,
  }
  if (!tasting.notes && !tasting.rating) return session
  return setMark(session, { kind: 'tasting', on: id, value: tasting }, { now })
}

/**
 * A merged recipe with each of its `losses` settled by the `answers`, which are `{ loss, keep }` with `keep` as "yours",
 * "theirs" or "both". A loss that nobody was asked about keeps both. What is kept is a new edit, so it stays at the
 * next swap too.
 */
export function settleLosses(document, losses, answers, stamp) {
  if (!losses.length) return document
  const byId = new Map(sessionsWithDeleted(document).map(session => [session.id, session]))
  const addedIds = []
  for (const loss of losses) {
    const keep = answers.find(answer => deepEqual(answer.loss, loss))?.keep ?? 'both'
    let session = byId.get(loss.sessionId)
    if (keep === 'both' && loss.theirs) {
      addedIds.push(stamp.newId())
      session = addTheirs(
        restore(session, { ...loss, theirs: null }, stamp),
        loss,
        { id: addedIds.at(-1), wasAsked: answers.length > 0 },
        stamp,
      )
    } else if (keep !== 'theirs') session = restore(session, loss, stamp)
    byId.set(session.id, session)
  }
  return withTheirs(withSessions(document, [...byId.values()]), addedIds)
}
