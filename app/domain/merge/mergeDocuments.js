import { deepEqual } from 'fast-equals'

import { byCreation, headsOf } from '../history/index.js'
import { ascending } from '../text/index.js'
import { mergeRevisions, withFieldsOf } from './mergeRevisions.js'
import { mergeSessions } from './mergeSessions.js'

const byStart = (a, b) => Date.parse(a.startedAt) - Date.parse(b.startedAt) || ascending(a.id, b.id)

/**
 * Unites two copies of one recipe. Returns the `document`, which is `local` itself when nothing changes, with the
 * `newRevisions`, `newCooks` and `updatedCooks` that the file brought. Throws if the file was altered.
 */
export function mergeDocuments(local, incoming) {
  if (local.id !== incoming.id) throw new Error('This file holds a different recipe, so it can’t be merged.')
  const { revisions, arrived: newRevisions } = mergeRevisions(local, incoming)
  const { sessions, arrived: newCooks, updated: updatedCooks } = mergeSessions(local, incoming)
  const current = headsOf(revisions).sort(byCreation).at(-1)
  const { filePath, quietSessionIds, ...shared } = incoming
  const united = {
    ...withFieldsOf(shared, local),
    title: current.title ?? local.title,
    tags: current.tags ?? local.tags,
    currentRevisionId: current.id,
    revisions,
    sessions,
  }
  const document = deepEqual(united, local)
    ? local
    : { ...united, sessions: sessions.sort(byStart), updatedAt: [local.updatedAt, incoming.updatedAt].sort().at(-1) }
  return { document, newRevisions, newCooks, updatedCooks }
}
