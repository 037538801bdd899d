import { furtherTastings, markVersions, seenVersions, splitParagraphs } from '../history/index.js'
import { isIdFromText } from './idFrom.js'

// What version 1.1 left in recipes with no field to say so. Nothing else reads the app's own words back.

const IMPORTED_RATING = /^Rating(?: in Paprika| at the source)?: .*\n?/gm
const TOLD_RATING = /^Rated [1-5] of 5 in the file\.$/
const MERGED_NAME = 'From a merged file'

/** A description without the line in which Import put another app's rating. */
export const withoutImportedRating = description => description.replace(IMPORTED_RATING, '')

/**
 * Whether these notes of a cook, or this tasting, were last written by a merge and not by hand. Version 1.1 wrote them
 * again unasked, at the same moment as it added the file's as a tasting, so they look like a correction and are none.
 */
export function wasRewrittenByMerge(session, kind, on) {
  const others = (session.markVersions ?? []).filter(version => version.kind === 'tasting' && version.on !== on)
  return markVersions(session, kind, on).some(({ at }) => others.some(other => other.at === at))
}

/** The ids of the tastings that version 1.1 added at each swap, and that only repeat one of the two `sides`. */
export function findRepeatedTastings(session, kind, on, sides) {
  const rewrittenAt = seenVersions(session, kind, on)
  const said = new Set(sides.flatMap(({ notes }) => splitParagraphs(notes)).map(paragraph => paragraph.trim()))
  const isFromMerge = ({ id, name }) =>
    id !== on &&
    !isIdFromText(id) &&
    (name === MERGED_NAME || sides.some(side => side.name === name)) &&
    markVersions(session, 'tasting', id).every(({ at, supersedes }) => !supersedes && rewrittenAt.includes(at))
  const repeats = ({ notes, rating }) =>
    (!rating || sides.some(side => side.rating === rating)) &&
    splitParagraphs(notes).every(paragraph => said.has(paragraph.trim()) || TOLD_RATING.test(paragraph))
  return furtherTastings(session).flatMap(tasting => (isFromMerge(tasting) && repeats(tasting) ? tasting.id : []))
}
