import {
  cookedAt,
  cookedScale,
  findLine,
  findRevision,
  isFinished,
  isKeeper,
  listOpinions,
  listParentIds,
  markDeleted,
  markVersions,
  readMark,
  sessionsWithDeleted,
  setMark,
  setMarks,
  tallyForRevision,
  testerOf,
  withCorrections,
  withSessions,
} from '../history/index.js'
import { draftNotes, noteCook } from './notes.js'
import { changeFinishedSession, findSession, newSession } from './sessions.js'

// Putting the record right: a cook made without Cook Mode, a correction, a deletion.

/** A blank name makes it your own again. Nobody is reminded to rate what someone else cooked. */
function withTester(session, name, stamp) {
  if (name === undefined) return session
  const named = setMark(session, { kind: 'tester', value: name.trim() || null }, stamp)
  return testerOf(named) && named.state !== 'noted' ? { ...named, state: 'noted' } : named
}

/**
 * Records a cook that is already over: yours, or that of the person named as `tester`. `date` is a Date. The new cook is
 * the last of `sessions`.
 */
export function logCook(document, { revisionId, date, scale, tester, notes = '', rating = null }, stamp) {
  const at = date.toISOString()
  const session = {
    ...newSession(document, revisionId, scale, stamp),
    startedAt: at,
    finishedAt: at,
    state: 'awaiting_notes',
  }
  const logged = { ...document, sessions: [...document.sessions, withTester(session, tester, stamp)] }
  return noteCook(logged, session.id, { ...draftNotes(session), notes, rating }, stamp)
}

/** Corrects any of a finished cook's `date` (a Date), `revisionId`, `scale` and `tester`. Only what differs counts as edited. */
export const correctCook = (document, sessionId, { date, revisionId, scale, tester }, stamp) =>
  changeFinishedSession(document, sessionId, session => {
    if (revisionId && !findRevision(document, revisionId)) throw new Error('That revision isn’t in this recipe.')
    const edits = [
      { kind: 'date', value: date?.toISOString(), was: cookedAt(session) },
      { kind: 'revision', value: revisionId, was: session.revisionId },
      { kind: 'scale', value: scale, was: cookedScale(session) },
    ].filter(({ value, was }) => value !== undefined && value !== was)
    // Whoever names the revision that they cooked changed nothing in it.
    if (edits.some(({ kind }) => kind === 'revision')) edits.push({ kind: 'changedFrom', value: null })
    return withTester(edits.length ? withCorrections(setMarks(session, edits, stamp)) : session, tester, stamp)
  })

const withChanged = (document, sessionId, change) =>
  withSessions(
    document,
    sessionsWithDeleted(document).map(session => (session.id === sessionId ? change(session) : session)),
  )

/** Deletes a finished cook with its notes and tastings. Keep the session as it was, for `undoDeleteCook`. */
export function deleteCook(document, sessionId, stamp) {
  const session = findSession(document, sessionId)
  return session && isFinished(session) ? withChanged(document, sessionId, cook => markDeleted(cook, stamp)) : document
}

/** The one-off try that only this cook gives a reason to keep, if there is one. */
export function findOwnTry(document, session) {
  const revision = findRevision(document, session.revisionId)
  const isUsed =
    isKeeper(document, revision.id) ||
    tallyForRevision(document, revision.id).sessions.some(({ id }) => id !== session.id) ||
    document.revisions.some(other => listParentIds(other).includes(revision.id))
  return findLine(document, revision.id).kind === 'try' && !isUsed ? revision : undefined
}

/** Brings back a deleted cook. Its words have left the file, so they come from `original`, the session as it was. */
export function undoDeleteCook(document, original, stamp) {
  // Someone else's tasting comes back under their name.
  const rewrite = (cook, mark) =>
    setMark(cook, mark, { ...stamp, authorLabel: markVersions(original, mark.kind, mark.on).at(-1).authorLabel })
  return withChanged(document, original.id, session =>
    listOpinions(original)
      .filter(({ kind, on }) => !readMark(session, kind, on))
      .reduce(rewrite, setMark(session, { kind: 'deleted', value: null }, stamp)),
  )
}
