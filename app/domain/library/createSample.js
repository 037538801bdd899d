import {
  draftNotes,
  draftTasting,
  finishCook,
  markDecided,
  noteCook,
  saveIdeas,
  saveTasting,
  startCook,
  tickIdeas,
} from '../cooking/index.js'
import { addRevision, addTry, addVariant, createDocument, pinKeeper } from '../history/index.js'
import { NEXT_IDEA, ROW_ORDER, TRIES, WEEKEND_LOAF } from './weekendLoaf.js'

const DAY_MS = 24 * 60 * 60 * 1000

function applyTry(rows, changes, newId) {
  const changed = Object.entries(changes).map(([key, change]) => [
    key,
    change && { ...(rows[key] ?? { id: newId() }), ...change },
  ])
  return { ...rows, ...Object.fromEntries(changed) }
}

function contentFrom(rows) {
  const listed = keys => keys.map(key => rows[key]).filter(Boolean)
  const ingredients = listed(ROW_ORDER.ingredients).map(row => ({ note: '', ...row }))
  return { ...WEEKEND_LOAF, ingredients, steps: listed(ROW_ORDER.steps) }
}

function addCook(document, { twoDaysOn, ...written }, stamp) {
  const started = startCook(document, document.revisions.at(-1).id, stamp)
  const session = started.sessions.at(-1)
  const finished = finishCook(started, session.id, { reminderAt: null }, stamp)
  const noted = noteCook(finished, session.id, { ...draftNotes(session), ...written }, stamp)
  if (!twoDaysOn) return noted
  const later = { ...stamp, now: new Date(stamp.now.getTime() + 2 * DAY_MS) }
  return saveTasting(noted, session.id, { ...draftTasting(session, null, later), ...twoDaysOn }, later)
}

function addIdea(document, text, stamp, triedInId) {
  const id = stamp.newId()
  return tickIdeas(saveIdeas(document, [{ id, text }], stamp), [id], triedInId, stamp)
}

/** A recipe with a history to explore: two months of rated tries, with a keeper, a variant and an improvised cook. */
export function createSample({ now, newId }) {
  const stampAt = daysAgo => ({ now: new Date(now - daysAgo * DAY_MS), newId })
  const rowsOfTries = []
  let document
  for (const { daysAgo, fromNumber = rowsOfTries.length, changeSummary, variantName, rows, cooks, ...flags } of TRIES) {
    rowsOfTries.push(applyTry(rowsOfTries[fromNumber - 1] ?? {}, rows, newId))
    const content = contentFrom(rowsOfTries.at(-1))
    const origin = { parentRevisionId: document?.revisions[fromNumber - 1].id, changeSummary, variantName }
    const add = variantName ? addVariant : flags.isImprovised ? addTry : addRevision
    const stamp = stampAt(daysAgo)
    document = document ? add(document, content, origin, stamp) : createDocument(content, changeSummary, stamp)
    if (flags.isKeeper) document = pinKeeper(document, document.revisions.at(-1).id, stamp)
    for (const [index, written] of cooks.entries())
      document = addCook(document, written, stampAt(daysAgo - 1 - 7 * index))
    if (flags.isImprovised) document = markDecided(document, document.sessions.at(-1).id, stampAt(daysAgo - 1))
    if (flags.idea) document = addIdea(document, flags.idea, stamp, document.revisions.at(-1).id)
  }
  return addIdea(document, NEXT_IDEA, stampAt(1), null)
}
