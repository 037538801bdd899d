import { deepEqual } from 'fast-equals'

import { ascending, cached } from '../helpers.js'
import {
  authorsIn,
  changedMarks,
  findRevision,
  furtherTastings,
  isFinished,
  joinMarks,
  sessionsWithDeleted,
  withNewestCurrent,
  withSessions,
} from '../history/index.js'
import { sparingPhotos } from '../photos/index.js'
import { isYours, setApart } from './device.js'
import { lossesIn } from './losses.js'
import { mergeRevisions } from './mergeRevisions.js'
import { mergeSessions } from './mergeSessions.js'
import { uniteFields } from './uniteFields.js'

const SETTLED = [
  'title',
  'tags',
  'updatedAt',
  'createdAt',
  'currentRevisionId',
  'revisions',
  'sessions',
  'deletedSessions',
  'markVersions',
]

const byStart = (a, b) => Date.parse(a.startedAt) - Date.parse(b.startedAt) || ascending(a.id, b.id)

function newTastingsIn({ before, after }) {
  const known = new Set(furtherTastings(before).map(({ id }) => id))
  return furtherTastings(after).flatMap(tasting => (known.has(tasting.id) ? [] : { ...tasting, sessionId: after.id }))
}

/** The finished cooks that differ, each as `{ before, after }` with nothing for a side that lacks it. */
function changedCooks(local, document) {
  const [held, merged] = [local, document].map(
    ({ sessions }) => new Map(sessions.filter(isFinished).map(session => [session.id, session])),
  )
  return [...new Set([...held.keys(), ...merged.keys()])]
    .map(id => ({ before: held.get(id), after: merged.get(id) }))
    .filter(({ before, after }) => before !== after)
}

/** What `mergeDocuments` gives, for a `document` that has already been merged from `local`. */
export function listArrivals(local, document) {
  const changes = changedCooks(local, document)
  const updates = changes.filter(({ before, after }) => before && after)
  const known = new Set(authorsIn(local).map(({ id }) => id))
  return {
    document,
    newRevisions: document.revisions.slice(local.revisions.length),
    newCooks: changes.flatMap(({ before, after }) => (before ? [] : after)),
    updatedCooks: updates.map(({ after }) => after),
    deletedCooks: changes.flatMap(({ before, after }) => (after ? [] : before)),
    newTastings: updates.flatMap(newTastingsIn),
    changedMarks: changedMarks(local, document),
    arrivedIds: authorsIn(document).flatMap(({ id }) => (known.has(id) ? [] : id)),
    losses: changes.flatMap(change => lossesIn(local, change)),
  }
}

/** Whether the file names another current revision, knowing of this device's. */
const disputesCurrent = ({ currentRevisionId }, incoming) =>
  incoming.currentRevisionId !== currentRevisionId && Boolean(findRevision(incoming, currentRevisionId))

/**
 * Unites two copies of one recipe. Returns the `document`, which is `local` itself when nothing changes, and what the
 * file brought: `newRevisions`, `newCooks`, `updatedCooks`, `deletedCooks`, `newTastings` of cooks that were here, and
 * the recipe's `changedMarks`. `losses` are the notes and ratings of this device that it replaces or removes.
 * `arrivedIds` are for `acceptMerge`. Throws if the file was altered.
 */
export function mergeDocuments(local, incoming) {
  if (local.id !== incoming.id) throw new Error('This file holds a different recipe, so it can’t be merged.')
  const shared = sparingPhotos(local, setApart(incoming).shared, id => isYours(local, id))
  const [revisions, cooks] = [mergeRevisions(local, shared), mergeSessions(local, shared)]
  const marked = joinMarks(local, shared)
  const joined = { ...uniteFields(marked, shared, SETTLED), revisions }
  const movesOn = revisions.length > local.revisions.length || marked !== local || disputesCurrent(local, shared)
  const united = movesOn ? withNewestCurrent(joined) : joined
  const updatedAt = [local.updatedAt, shared.updatedAt].sort().at(-1)
  const isSame = deepEqual(united, local) && deepEqual(cooks, sessionsWithDeleted(local))
  return listArrivals(local, isSame ? local : withSessions({ ...united, updatedAt }, cooks.sort(byStart)))
}

/** Gives a function that merges `incoming` into a recipe, and works that out again only once the recipe has changed. */
export const prepareMerge = incoming => cached(local => mergeDocuments(local, incoming))
