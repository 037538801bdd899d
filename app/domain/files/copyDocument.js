import { authorsIn, currentRevision, valueFingerprint, withNewIds } from '../history/index.js'
import { LIMITS } from '../recipe/index.js'
import { withTheirs } from './acceptMerge.js'
import { isYoursForGood, withoutDevice } from './device.js'
import { idFrom } from './idFrom.js'

const SUFFIX = / \(copy(?: \d+)?\)$/
const LINKS = ['parentRevisionId', 'mergedRevisionId', 'restoredFromId']

/** "Bread (copy)", or "Bread (copy 2)" and so on where that is `taken`. */
function freeTitle(title, taken) {
  const letters = [...title.replace(SUFFIX, '')]
  for (let count = 1; ; count++) {
    const suffix = count > 1 ? ` (copy ${count})` : ' (copy)'
    const free =
      letters
        .slice(0, LIMITS.title - suffix.length)
        .join('')
        .trimEnd() + suffix
    if (!taken.has(free)) return free
  }
}

/** An id for a file's copy that is the same at each import, so that an import which is run again finds it. */
export const idForCopy = ({ id, revisions, sessions, markVersions }) =>
  idFrom(valueFingerprint(['copy', id, revisions.map(revision => revision.id), sessions, markVersions]))

/**
 * A recipe of its own with the same history and marks, under a title that none of `takenTitles` has. Rows keep their
 * ids, which only ever match within one recipe.
 */
export function copyDocument({ deletedSessions, ...original }, { now, newId }, { id, withSessions, takenTitles = [] }) {
  const title = freeTitle(original.title, new Set([original.title, ...takenTitles]))
  const recipeId = id ?? newId()
  const ids = new Map(original.revisions.map(({ id }) => [id, newId()]))
  const copyRevision = revision => ({
    ...revision,
    ...Object.fromEntries(LINKS.filter(link => ids.has(revision[link])).map(link => [link, ids.get(revision[link])])),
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
    title,
    titleAsCopy: { of: currentRevision(original).title, title },
    updatedAt: now.toISOString(),
    currentRevisionId: ids.get(original.currentRevisionId),
    revisions: original.revisions.map(copyRevision),
    sessions: withSessions ? original.sessions.map(copySession) : [],
  }
  // Revisions, cooks and tastings keep their order, and stay whose they were.
  const ownedIn = document => [...document.revisions, ...authorsIn(document)]
  const sources = ownedIn(original)
  const theirs = ownedIn(copy).filter((_, at) => !isYoursForGood(original, sources[at].id))
  return withTheirs(
    copy,
    theirs.map(({ id }) => id),
  )
}
