import { deepEqual } from 'fast-equals'

import {
  cookedAt,
  furtherTastings,
  listOpinions,
  markVersions,
  readMark,
  sessionsWithDeleted,
  setMark,
  setMarks,
  splitParagraphs,
  withSessions,
} from '../history/index.js'
import { withTheirs } from './acceptMerge.js'
import { isYours } from './device.js'
import { idFrom, isIdFromText } from './idFrom.js'
import { findRepeatedTastings, wasRewrittenByMerge } from './olderData.js'

const kindAtStake = ({ tastingId }) => (tastingId ? 'tasting' : 'notes')
const cooksById = document => new Map(sessionsWithDeleted(document).map(session => [session.id, session]))

/** The paragraphs of one opinion that another lacks. */
function paragraphsBeyond(opinion, other) {
  const known = new Set(splitParagraphs(other?.notes ?? '').map(paragraph => paragraph.trim()))
  return splitParagraphs(opinion.notes).filter(paragraph => !known.has(paragraph.trim()))
}

const keepsText = (yours, theirs) => !paragraphsBeyond(yours, theirs).length
const keepsRating = (yours, theirs) => !yours.rating || yours.rating === theirs?.rating

const answerTimes = (session, on) => readMark(session, 'answered', on) ?? []

/** Whether the notes or the tasting stand as they do because somebody was asked, and chose so. */
const standsByAnswer = (session, kind, on) =>
  markVersions(session, kind, on).every(({ at, value }) => !value || answerTimes(session, on).includes(at))

/** Whether all of yours is still with the cook: in theirs, or in a tasting that "Keep both" has put beside it. */
function isKept({ yours, theirs }, session) {
  const kept = [theirs, ...furtherTastings(session).filter(({ id }) => isIdFromText(id))]
  const notes = kept.map(opinion => opinion.notes).join('\n\n')
  return keepsText(yours, { notes }) && kept.some(opinion => keepsRating(yours, opinion))
}

/**
 * What a merge's change to one cook takes from this device's own notes and tastings, each as
 * `{ sessionId, tastingId, yours, theirs, isAnswered }`. `tastingId` is absent for the cook's own notes, and `theirs` is
 * what would stand instead, or null where nothing would. It `isAnswered` if theirs was chosen on another device.
 */
export function lossesIn(local, { before, after }) {
  if (!before) return []
  return listOpinions(before)
    .filter(({ kind, on }) => kind === kindAtStake({ tastingId: on }) && isYours(local, on ?? before.id))
    .map(({ kind, on, value }) => ({
      sessionId: before.id,
      ...(on && { tastingId: on }),
      yours: value,
      theirs: after ? readMark(after, kind, on) : null,
    }))
    .filter(loss => !loss.theirs || !isKept(loss, after))
    .map(loss =>
      loss.theirs && standsByAnswer(after, kindAtStake(loss), loss.tastingId) ? { ...loss, isAnswered: true } : loss,
    )
}

/**
 * The losses of a merge with your own backup, less its corrections. 3 stars changed to 5 is a correction. 4 stars here
 * and 5 there, each given without seeing the other, is still a loss, and so is a deletion.
 */
export function lossesBeyondCorrections(local, { document, losses }) {
  const [held, merged] = [local, document].map(cooksById)
  return losses.filter(loss => {
    const [kind, on, after] = [kindAtStake(loss), loss.tastingId, merged.get(loss.sessionId)]
    const own = markVersions(held.get(loss.sessionId), kind, on)
    const stillStands = markVersions(after, kind, on).some(version => own.some(mine => deepEqual(mine, version)))
    return !loss.theirs || stillStands || (!loss.isAnswered && wasRewrittenByMerge(after, kind, on))
  })
}

/** Writes `value` as a new edit, and records that this edit is an answer. */
function keepAsAnswer(session, loss, value, stamp) {
  const [kind, on] = [kindAtStake(loss), loss.tastingId]
  const kept = setMark(session, { kind, on, value }, stamp)
  const times = [...answerTimes(session, on), ...markVersions(kept, kind, on).map(({ at }) => at)]
  return setMark(kept, { kind: 'answered', on, value: times }, { now: stamp.now })
}

/** Where only the rating was at stake, the words that the other added stay. */
const yoursKept = ({ yours, theirs }) => ({
  ...yours,
  notes: theirs && keepsText(yours, theirs) ? theirs.notes : yours.notes,
  rating: yours.rating ?? theirs?.rating ?? null,
})

/** What an `opinion` says beyond the one that stands, as the edit that adds it as a tasting; or nothing. */
function asTasting(session, { tastingId }, opinion, standing, name) {
  const notes = paragraphsBeyond(opinion, standing).join('\n\n')
  const rating = opinion.rating === standing.rating ? null : opinion.rating
  if (!notes && !rating) return undefined
  const value = { name, tastedAt: cookedAt(session), ...opinion, rating, notes }
  // Two devices that give the same answer add the same tasting.
  return { kind: 'tasting', on: idFrom(JSON.stringify([tastingId ?? session.id, rating, notes])), value }
}

function withoutRepeats(session, loss, stamp) {
  const { tastingId, yours, theirs } = loss
  const ids = theirs ? findRepeatedTastings(session, kindAtStake(loss), tastingId, [yours, theirs]) : []
  return setMarks(
    session,
    ids.map(on => ({ kind: 'tasting', on, value: null })),
    stamp,
  )
}

/** The cook with one loss settled, and the `tasting` that is then to be added, if any. */
function settle(session, loss, keep, stamp) {
  const { yours, theirs, isAnswered } = loss
  if (keep === 'theirs') return { session }
  // An answer is never written over by another, or two devices that each keep their own would ask for ever.
  if (isAnswered) return { session, tasting: asTasting(session, loss, yours, theirs, 'Before a merge') }
  if (keep === 'yours' || !theirs) return { session: keepAsAnswer(session, loss, yoursKept(loss), stamp) }
  const tasting = asTasting(session, loss, theirs, yours, 'From a merged file')
  return { session: keepAsAnswer(session, loss, yours, stamp), tasting }
}

/**
 * A merged recipe with each of its `losses` settled by the `answers`, which are `{ loss, keep }` with `keep` as "yours",
 * "theirs" or "both". A loss that nobody was asked about keeps both.
 */
export function settleLosses(document, losses, answers, stamp) {
  if (!losses.length) return document
  const byId = cooksById(document)
  const theirIds = []
  for (const loss of losses) {
    const keep = answers.find(answer => deepEqual(answer.loss, loss))?.keep ?? 'both'
    const { session, tasting } = settle(withoutRepeats(byId.get(loss.sessionId), loss, stamp), loss, keep, stamp)
    if (tasting && !loss.isAnswered) theirIds.push(tasting.on)
    byId.set(session.id, tasting ? setMark(session, tasting, { now: stamp.now }) : session)
  }
  return withTheirs(withSessions(document, [...byId.values()]), theirIds)
}
