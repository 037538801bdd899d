import { compareRevisions, digestChanges, fitDigest } from '../compare/index.js'
import {
  addTry,
  amountChoices,
  findHomeLine,
  findLine,
  findRevision,
  setMark,
  tallyForRevision,
} from '../history/index.js'
import { LIMITS, LISTS, matchRows, rowHeading, tryKeyWith, underHeading, withLeftIds } from '../recipe/index.js'
import { applyChanges, withChange, writtenRow } from './changes.js'
import { findFollowed } from './decide.js'
import { correctCook } from './log.js'
import { findSession, recordCooked, replaceSession, withTicksMoved } from './sessions.js'

// Turns what a cook did differently into a revision, so that the cook and its rating belong to what was really cooked.

/**
 * What was really `cooked`. A row that was left out and surely typed again ("sea salt" for "salt") is that row, in its
 * place. `typed` is the same under the ids that the cook ticked.
 */
function settleChanges(base, changes, options) {
  const written = applyChanges(base, changes, options)
  const [typed, cooked] = [{ ...written }, { ...written }]
  for (const list of LISTS) {
    const pairs = matchRows(list, base[list], written[list]).filter(({ how }) => how === 'retyped')
    if (!pairs.length) continue
    const settled = withLeftIds(written[list], pairs)
    const kept = new Set(settled.map(({ id }) => id))
    const placed = settled.map(row => {
      const old = writtenRow(base, list, row.id)
      return { list, row: old ? underHeading(list, row, rowHeading(list, old)) : row }
    })
    const skipped = base[list].filter(({ id }) => !kept.has(id)).map(row => ({ list, row, isSkipped: true }))
    const typedRows = new Map(settled.map(({ id }, at) => [id, written[list][at]]))
    cooked[list] = applyChanges(base, [...placed, ...skipped], options)[list]
    typed[list] = cooked[list].map(({ id }) => typedRows.get(id))
  }
  return { typed, cooked }
}

/** Unsaved `changes` to one revision, for a cook that now counts for another. None if that one is what they come to. */
export function moveChanges(document, from, toId, changes) {
  const [cooked, to] = [applyChanges(from, changes), findRevision(document, toId)]
  const tryKey = tryKeyWith(document, cooked)
  if (tryKey(cooked) === tryKey(to)) return []
  return changes.reduce((moved, change) => withChange(to, moved, change), [])
}

/** What a cook's new try starts from. One that corrects this cook's own try takes its place, beside it. */
function startOfTry(document, session) {
  const base = findRevision(document, session.revisionId)
  const [cook, another] = tallyForRevision(document, base.id).sessions
  const isCorrected = findLine(document, base.id).kind === 'try' && cook === session && !another
  return (isCorrected && findRevision(document, base.parentRevisionId)) || base
}

/** The recipe with a revision that says what was `cooked`: one that it has already, or else a new one-off try. */
function withCooked(document, session, cooked, cooksAlike, stamp, options) {
  const line = findHomeLine(document, session.revisionId)
  const same = [[line.current], line.revisions, document.revisions]
    .map(revisions => revisions.findLast(cooksAlike))
    .find(Boolean)
  if (same) return [document, same]
  const start = startOfTry(document, session)
  const changeSummary = fitDigest(digestChanges(compareRevisions(start, cooked), options), LIMITS.changeSummary)
  const tried = addTry(document, cooked, { parentRevisionId: start.id, changeSummary, isSummaryMade: true }, stamp)
  return [tried, tried.revisions.at(-1)]
}

/**
 * Moves a cook, under way or finished, to a revision that has its `changes`, and leaves the recipe as it is. The changes
 * are those made to `revisionId`, so a cook that has left it stays where it is.
 */
export function recordChanges(document, sessionId, { revisionId, changes }, stamp, options) {
  const session = findSession(document, sessionId)
  if (!changes.length || session?.revisionId !== revisionId || session.state === 'abandoned') return document
  const base = findRevision(document, revisionId)
  const { typed, cooked } = settleChanges(base, changes, { ...options, choices: amountChoices(document) })
  const tryKey = tryKeyWith(document, cooked)
  const cooksAlike = revision => tryKey(revision) === tryKey(cooked)
  if (cooksAlike(base)) return document
  const [revised, revision] = withCooked(document, session, cooked, cooksAlike, stamp, options)
  const moved =
    session.state === 'cooking'
      ? withTicksMoved(recordCooked(revised, sessionId, { revisionId: revision.id }), sessionId, typed, revision)
      : correctCook(revised, sessionId, { revisionId: revision.id }, stamp)
  // A revision that was there already doesn't tell what the cook set out to follow.
  const [followed, cook] = [findFollowed(document, session), findSession(moved, sessionId)]
  if (findFollowed(moved, cook) === followed) return moved
  return replaceSession(moved, setMark(cook, { kind: 'changedFrom', value: followed.id }, stamp))
}
