import { deepEqual } from 'fast-equals'

import { ascending, cached } from '../helpers.js'
import {
  authorsIn,
  changedMarks,
  furtherTastings,
  joinMarks,
  sessionsWithDeleted,
  withNewestCurrent,
  withSessions,
} from '../history/index.js'
import { setApart } from './device.js'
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

/**
 * Unites two copies of one recipe. Returns the `document`, which is `local` itself when nothing changes, and what the
 * file brought: `newRevisions`, `newCooks`, `updatedCooks`, `deletedCooks`, `newTastings` of cooks that were here, and
 * the recipe's `changedMarks`. `losses` are the notes and ratings of this device that it replaces or removes.
 * `arrivedIds` are for `acceptMerge`. Throws if the file was altered.
 */
export function mergeDocuments(local, incoming) {
  if (local.id !== incoming.id) throw new Error('This file holds a different recipe, so it can’t be merged.')
  const { shared } = setApart(incoming)
  const { revisions, arrived: newRevisions } = mergeRevisions(local, shared)
  const { all, changes } = mergeSessions(local, shared)
  const united = withNewestCurrent({ ...uniteFields(joinMarks(local, shared), shared, SETTLED), revisions })
  const updatedAt = [local.updatedAt, shared.updatedAt].sort().at(-1)
  const isSame = deepEqual(united, local) && deepEqual(all, sessionsWithDeleted(local))
  const document = isSame ? local : withSessions({ ...united, updatedAt }, all.sort(byStart))
  const updates = changes.filter(({ before, after }) => before && after)
  const known = new Set(authorsIn(local).map(({ id }) => id))
  return {
    document,
    newRevisions,
    newCooks: changes.flatMap(({ before, after }) => (before ? [] : after)),
    updatedCooks: updates.map(({ after }) => after),
    deletedCooks: changes.flatMap(({ before, after }) => (after ? [] : before)),
    newTastings: updates.flatMap(newTastingsIn),
    changedMarks: changedMarks(local, document),
    arrivedIds: authorsIn(document).flatMap(({ id }) => (known.has(id) ? [] : id)),
    losses: changes.flatMap(change => lossesIn(local, change)),
  }
}

/** Gives a function that merges `incoming` into a recipe, and works that out again only once the recipe has changed. */
export const prepareMerge = incoming => cached(local => mergeDocuments(local, incoming))
