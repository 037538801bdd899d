import { LIMITS } from '../content/index.js'
import { isYours, withoutDevice } from '../document/index.js'
import { authorsIn, withNewIds } from '../marks/index.js'
import { withTheirs } from './acceptMerge.js'

const SUFFIX = ' (copy)'
const LINKS = ['parentRevisionId', 'mergedRevisionId', 'restoredFromId']

const asCopy = title =>
  [...title]
    .slice(0, LIMITS.title - SUFFIX.length)
    .join('')
    .trimEnd() + SUFFIX

/** A recipe of its own with the same history and marks. Rows keep their ids, which only ever match within one recipe. */
export function copyDocument({ deletedSessions, ...original }, { now, newId }, { withSessions }) {
  const recipeId = newId()
  const ids = new Map(original.revisions.map(({ id }) => [id, newId()]))
  const copyRevision = revision => ({
    ...revision,
    ...Object.fromEntries(LINKS.filter(link => ids.has(revision[link])).map(link => [link, ids.get(revision[link])])),
    ...(revision.id === original.currentRevisionId && { title: asCopy(revision.title) }),
    id: ids.get(revision.id),
    recipeId,
  })
  const copySession = session => ({
    ...withNewIds(session, ids),
    id: newId(),
    recipeId,
    revisionId: ids.get(session.revisionId),
  })
  const copy = {
    ...withNewIds(withoutDevice(original), ids),
    id: recipeId,
    title: asCopy(original.title),
    updatedAt: now.toISOString(),
    currentRevisionId: ids.get(original.currentRevisionId),
    revisions: original.revisions.map(copyRevision),
    sessions: withSessions ? original.sessions.map(copySession) : [],
  }
  // Revisions, cooks and tastings keep their order, and stay whose they were.
  const ownedIn = document => [...document.revisions, ...authorsIn(document)]
  const sources = ownedIn(original)
  const theirs = ownedIn(copy).filter((_, at) => !isYours(original, sources[at].id))
  return withTheirs(
    copy,
    theirs.map(({ id }) => id),
  )
}
