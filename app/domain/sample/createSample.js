import { draftNotes, finishCook, noteCook, startCook } from '../cooking/index.js'
import { addRevision, createDocument } from '../history/index.js'
import { ROW_ORDER, TRIES, WEEKEND_LOAF } from './weekendLoaf.js'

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

function addCook(document, written, stamp) {
  const started = startCook(document, document.currentRevisionId, stamp)
  const session = started.sessions.at(-1)
  const finished = finishCook(started, session.id, { reminderAt: null }, stamp)
  return noteCook(finished, session.id, { ...draftNotes(session), ...written }, stamp)
}

/** A recipe with a history to explore: six tries over the last two months, their ratings, and an open branch. */
export function createSample({ now, newId }) {
  const stampAt = daysAgo => ({ now: new Date(now - daysAgo * DAY_MS), newId })
  const rowsOfTries = []
  let document
  for (const { daysAgo, fromNumber = rowsOfTries.length, changeSummary, rows, cooks } of TRIES) {
    rowsOfTries.push(applyTry(rowsOfTries[fromNumber - 1] ?? {}, rows, newId))
    const content = contentFrom(rowsOfTries.at(-1))
    const origin = { parentRevisionId: document?.revisions[fromNumber - 1].id, changeSummary }
    document = document
      ? addRevision(document, content, origin, stampAt(daysAgo))
      : createDocument(content, changeSummary, stampAt(daysAgo))
    for (const [index, written] of cooks.entries())
      document = addCook(document, written, stampAt(daysAgo - 1 - 7 * index))
  }
  return document
}
