import { deepEqual } from 'fast-equals'

import { ascending } from '../helpers.js'
import {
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

/** All the cooks of both files, deleted ones included. */
export function mergeSessions(local, incoming) {
  const byId = new Map(sessionsWithDeleted(local).map(session => [session.id, session]))
  for (const sent of sessionsWithDeleted(incoming).filter(({ state }) => state !== 'cooking')) {
    const held = byId.get(sent.id)
    byId.set(sent.id, held ? joinSession(held, sent) : { ...sent, notificationId: null })
  }
  return [...byId.values()]
}
