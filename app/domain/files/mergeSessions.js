import { deepEqual } from 'fast-equals'

import { ascending } from '../helpers.js'
import {
  isDeleted,
  isFinished,
  joinMarks,
  recordedAt,
  sessionsWithDeleted,
  withCorrections,
  withMarksFrom,
} from '../history/index.js'
import { uniteFields } from './uniteFields.js'

const RANK = { cooking: 0, abandoned: 0, awaiting_notes: 1, noted: 2 }
const MARKED = ['notes', 'rating', 'notedAt', 'supersedes', 'noteVersions', 'markVersions']

// Two devices can each finish a cook that was shared while open. One record of it is taken whole, the same on both.
function joinFacts(held, sent) {
  const lead = RANK[held.state] - RANK[sent.state] || ascending(recordedAt(held), recordedAt(sent))
  if (!lead) return uniteFields(held, sent, MARKED)
  const [kept, { scale, firstFinishedAt, ...other }] = lead > 0 ? [held, sent] : [sent, held]
  return { ...other, ...kept }
}

function joinSession(held, sent) {
  if (!isFinished(sent) || deepEqual(held, sent)) return held
  const joined = withCorrections(withMarksFrom(joinMarks(held, sent), joinFacts(held, sent)))
  return deepEqual(joined, withMarksFrom(held, held)) ? held : joined
}

const counts = session => Boolean(session) && isFinished(session) && !isDeleted(session)

/**
 * Returns `all` the cooks of both files, deleted ones included, and the `changes` among those that count, each as
 * `{ before, after }` with nothing for a side on which it doesn't.
 */
export function mergeSessions(local, incoming) {
  const byId = new Map(sessionsWithDeleted(local).map(session => [session.id, session]))
  const changes = []
  for (const sent of sessionsWithDeleted(incoming).filter(({ state }) => state !== 'cooking')) {
    const held = byId.get(sent.id)
    const session = held ? joinSession(held, sent) : { ...sent, notificationId: null }
    if (session === held) continue
    byId.set(session.id, session)
    const [before, after] = [held, session].map(cook => (counts(cook) ? cook : undefined))
    if (before || after) changes.push({ before, after })
  }
  return { all: [...byId.values()], changes }
}
