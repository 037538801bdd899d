import { groupBy } from '../helpers.js'
import { tryKey } from '../recipe/index.js'
import { findLine } from './lines.js'
import { findRevision } from './lookup.js'
import { cookName, furtherTastings } from './marks/cookMarks.js'
import { isScale } from './marks/kinds.js'

export const isFinished = session => session.state === 'awaiting_notes' || session.state === 'noted'

export const cookedAt = session => session.finishedAt ?? session.startedAt

/** An order for cooks: the earliest first. */
export const byCookedAt = (a, b) => Date.parse(cookedAt(a)) - Date.parse(cookedAt(b))

/** The batch that was cooked, as a factor. Another app may have kept something else under that name. */
export const cookedScale = ({ scale }) => (isScale(scale) ? scale : 1)

/**
 * All that was said of a cook, as `{ id, name, tastedAt, rating, notes }`: its own notes if it has any, under the
 * cook's id, and then its further tastings.
 */
export function listTastings(session) {
  const { id, rating, notes } = session
  const own =
    rating || notes.trim() ? [{ id, name: cookName(session), tastedAt: cookedAt(session), rating, notes }] : []
  return [...own, ...furtherTastings(session)]
}

const meanOf = numbers => (numbers.length ? numbers.reduce((a, b) => a + b) / numbers.length : null)

/** A score to one decimal: "4.5". */
export const formatScore = (score, decimalMark = '.') => String(Number(score.toFixed(1))).replace('.', decimalMark)

/** The mean of a cook's tastings, or null if none has a rating. */
export const cookScore = session =>
  meanOf([session, ...furtherTastings(session)].map(({ rating }) => rating).filter(Boolean))

/** Finished cooks, each counted once, as `{ sessions, ratings, average }`. `ratings` has a score for each rated one. */
export function tallyCooks(cooks) {
  const sessions = [...new Set(cooks)]
  const ratings = sessions.map(cookScore).filter(Boolean)
  return { sessions, ratings, average: meanOf(ratings) }
}

const NEVER_COOKED = tallyCooks([])

function talliesBy(keyOf) {
  const known = new WeakMap()
  return (document, revisionId) => {
    const { revisions, sessions } = document
    if (known.get(sessions)?.revisions !== revisions) {
      const groups = groupBy(sessions.filter(isFinished), session => keyOf(document, session.revisionId))
      known.set(sessions, { revisions, tallies: new Map([...groups].map(([key, cooks]) => [key, tallyCooks(cooks)])) })
    }
    const { tallies } = known.get(sessions)
    return (tallies.size > 0 && tallies.get(keyOf(document, revisionId))) || NEVER_COOKED
  }
}

/**
 * `(document, revisionId)` gives the tally of the cooks that count for a revision: those of any revision with the same
 * ingredients and steps. Such revisions share one tally, and each cook's `revisionId` says where it came from.
 */
export const tallyForTry = talliesBy((document, revisionId) => tryKey(document, findRevision(document, revisionId)))

/** The same, for only the cooks made from that very revision. */
export const tallyForRevision = talliesBy((_, revisionId) => revisionId)

// Means of the same ratings can differ in their last digits with the order of adding.
const levelOf = ({ average }) => Math.round((average ?? 0) * 1e9)

/** An order for tallies: the highest average first, and of equals the one with the most rated cooks. */
export const bestFirst = (a, b) => levelOf(b) - levelOf(a) || b.ratings.length - a.ratings.length

/**
 * The one rule for "best": the items whose tally has the highest average, in the order of `bestFirst`. More than one is
 * a tie, however often each was cooked. None until a cook is rated.
 */
export function bestRated(items, tallyFor) {
  const rated = items.map(item => ({ item, tally: tallyFor(item) })).filter(({ tally }) => tally.average)
  const top = rated.reduce((most, { tally }) => Math.max(most, levelOf(tally)), 0)
  return rated
    .filter(({ tally }) => levelOf(tally) === top)
    .sort((a, b) => bestFirst(a.tally, b.tally))
    .map(({ item }) => item)
}

/**
 * The best of these revisions. Those with the same ingredients and steps don't tie: the newest stands for them, and the
 * main line's before any other's, since a variant starts as a copy.
 */
export function bestRatedRevisions(document, revisions = document.revisions) {
  const onMain = revisions.filter(({ id }) => findLine(document, id).kind === 'main')
  const newest = new Map([...revisions, ...onMain].map(revision => [tallyForTry(document, revision.id), revision]))
  const newestFirst = [...newest.values()].sort((a, b) => b.number - a.number)
  return bestRated(newestFirst, ({ id }) => tallyForTry(document, id))
}
