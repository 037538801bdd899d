import { ascending } from '../../helpers.js'
import { KINDS, markKind } from './kinds.js'
import { allMarkVersions, markVersions, readMark, readMarks, setMark, withVersions } from './marks.js'
import { versionTime } from './versions.js'

const NONE = []

/** A cook's further tastings, earliest first, as `{ id, name, tastedAt, rating, notes }`. */
export function furtherTastings(session) {
  if (!session.markVersions) return NONE
  return [...readMarks(session, 'tasting')]
    .map(([id, tasting]) => ({ ...tasting, id }))
    .sort((a, b) => ascending(a.tastedAt, b.tastedAt))
}

/** Who cooked a session that was logged for them, or null. Its `authorLabel` is whoever logged it. */
export const testerOf = session => (session.markVersions ? readMark(session, 'tester') : null)

/** The name of whoever cooked it, or ''. */
export const cookName = session => testerOf(session) || (session.authorLabel ?? '')

/** When a cook was first put on record, whatever its date was corrected to. */
export const recordedAt = session => session.firstFinishedAt ?? session.finishedAt ?? session.startedAt

function movedTo(session, date) {
  const took = Date.parse(session.finishedAt ?? session.startedAt) - Date.parse(session.startedAt)
  const startedAt = new Date(Date.parse(date) - took).toISOString()
  return { startedAt, finishedAt: date, firstFinishedAt: recordedAt(session) }
}

/** Writes a cook's corrections into its plain fields, so that no reader needs to know of them. */
export function withCorrections(session) {
  if (!session.markVersions) return session
  const [date, revisionId, scale] = ['date', 'revision', 'scale'].map(kind => readMark(session, kind))
  return { ...session, ...(date && movedTo(session, date)), ...(revisionId && { revisionId }), ...(scale && { scale }) }
}

const isDeletion = ({ kind }) => kind === 'deleted'
const editTimesOf = session =>
  allMarkVersions(session)
    .filter(version => !isDeletion(version))
    .map(versionTime)

/** A deletion lists the edits that it has seen. Any other edit of the cook, or an undo, beats it. */
function isDeleted(session) {
  if (!session.markVersions) return false
  const deletions = markVersions(session, 'deleted').map(({ value }) => value)
  if (!deletions.length || deletions.includes(null)) return false
  const seen = new Set(deletions.flat())
  return editTimesOf(session).every(time => seen.has(time))
}

const OPINIONS = Object.keys(KINDS).filter(kind => KINDS[kind].isOpinion)

/** The opinions that a cook holds, such as its notes and tastings, as `{ kind, on, value }`. */
export const listOpinions = session =>
  OPINIONS.flatMap(kind => [...readMarks(session, kind)].map(([on, value]) => ({ kind, on, value })))

/** Deletes the cook's notes and tastings, and then the cook. */
export function markDeleted(session, stamp) {
  const blank = listOpinions(session).reduce((cook, mark) => setMark(cook, { ...mark, value: null }, stamp), session)
  return setMark(blank, { kind: 'deleted', value: editTimesOf(blank) }, stamp)
}

/** Every cook that a recipe knows of. A deleted one stays on record, blank, so that no older file brings it back. */
export const sessionsWithDeleted = ({ sessions, deletedSessions }) =>
  deletedSessions ? [...sessions, ...deletedSessions] : sessions

/** Every cook and tasting that a recipe knows of, deleted or not, as `{ id, authorLabel }`. */
export const authorsIn = document =>
  sessionsWithDeleted(document).flatMap(session => [
    session,
    ...(session.markVersions ?? [])
      .filter(({ kind }) => kind === 'tasting')
      .map(({ on, value, authorLabel }) => ({ id: on, authorLabel: value ? authorLabel : undefined })),
  ])

/** The recipe with these cooks, each in the list that it belongs to. */
export function withSessions({ deletedSessions, ...document }, all) {
  const deleted = all.filter(isDeleted)
  if (!deleted.length) return { ...document, sessions: all }
  return { ...document, sessions: all.filter(session => !isDeleted(session)), deletedSessions: deleted }
}

export const hasOwnWords = ({ markVersions = NONE }) =>
  markVersions.some(({ kind, value }) => value && markKind(kind)?.isOwnWords)

/**
 * The recipe to share without notes and ratings. It holds no deletion of a cook either, so merging it erases none.
 * A kind of mark that this version doesn't know stays behind too, since it might be an opinion.
 */
export function withoutOpinions({ deletedSessions, ...document }, { withOwnWords } = {}) {
  const isFact = version => {
    // A cover that is a session's photo would tell which picture stayed behind.
    if (version.kind === 'cover' && version.value) return Boolean(readMark(document, 'picture', version.value))
    const kind = markKind(version.kind)
    return kind && !kind.isOpinion && (withOwnWords || !kind.isOwnWords) && !isDeletion(version)
  }
  const bare = holder => withVersions(holder, allMarkVersions(holder).filter(isFact))
  // Without its tester's name, a session would pass for that of whoever logged it.
  const unsigned = ({ authorLabel, ...session }) => session
  return { ...bare(document), sessions: document.sessions.map(cook => bare(testerOf(cook) ? unsigned(cook) : cook)) }
}
