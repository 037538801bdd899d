import { deepEqual } from 'fast-equals'

import { isFinished } from '../history/index.js'
import { ascending } from '../text/index.js'
import { joinNotes, sameNotes, withoutNotes } from './joinNotes.js'

const RANK = { cooking: 0, abandoned: 0, awaiting_notes: 1, noted: 2 }

// Two devices can each finish a cook that was shared while open. Whichever merges, the same values must win.
function joinFacts(held, sent) {
  const lead = RANK[held.state] - RANK[sent.state] || ascending(held.finishedAt ?? '', sent.finishedAt ?? '')
  if (lead) return lead > 0 ? { ...sent, ...held } : { ...held, ...sent }
  const greater = Object.entries(sent).filter(([field, value]) => JSON.stringify(value) > JSON.stringify(held[field]))
  return { ...sent, ...held, ...Object.fromEntries(greater) }
}

function joinSession(held, sent) {
  if (!isFinished(sent) || RANK[sent.state] < RANK[held.state]) return held
  const facts = joinFacts(withoutNotes(held), withoutNotes(sent))
  const joined = {
    ...facts,
    ...joinNotes(sent.state === held.state ? held : sent, sent),
    notificationId: facts.state === held.state ? held.notificationId : null,
  }
  return deepEqual(withoutNotes(joined), withoutNotes(held)) && sameNotes(joined, held) ? held : joined
}

/** Returns all `sessions`, the finished cooks that `arrived`, and the finished ones here that were `updated`. */
export function mergeSessions(local, incoming) {
  const byId = new Map(local.sessions.map(session => [session.id, session]))
  const arrived = []
  const updated = []
  for (const sent of incoming.sessions.filter(({ state }) => state !== 'cooking')) {
    const held = byId.get(sent.id)
    const session = held ? joinSession(held, sent) : { ...sent, notificationId: null }
    byId.set(session.id, session)
    if (session === held || !isFinished(session)) continue
    if (held && isFinished(held)) updated.push(session)
    else arrived.push(session)
  }
  return { sessions: [...byId.values()], arrived, updated }
}
