import { cookedAt, isFinished } from '../history/index.js'

const NO_TICKS = { checkedIngredientIds: [], checkedStepIds: [] }

const isOpen = session => session.state === 'cooking'

export const sessionOf = (document, sessionId) => document.sessions.find(({ id }) => id === sessionId)

/** The cook that is under way, if there is one. */
export const openSessionOf = document => document.sessions.find(isOpen)

/** The cooks that can carry notes, latest first. */
export const finishedSessionsOf = document =>
  document.sessions.filter(isFinished).sort((a, b) => Date.parse(cookedAt(b)) - Date.parse(cookedAt(a)))

export const replaceSession = (document, session) => ({
  ...document,
  sessions: document.sessions.map(other => (other.id === session.id ? session : other)),
})

// Another tab or a second tap may have closed the cook already; then nothing changes.
function changeOpenSession(document, sessionId, fields) {
  const session = sessionOf(document, sessionId)
  return session && isOpen(session) ? replaceSession(document, { ...session, ...fields }) : document
}

/** `ticks` is `{ checkedIngredientIds, checkedStepIds }`. */
export const recordTicks = (document, sessionId, { checkedIngredientIds, checkedStepIds }) =>
  changeOpenSession(document, sessionId, { checkedIngredientIds, checkedStepIds })

export const abandonCook = (document, sessionId) =>
  changeOpenSession(document, sessionId, { ...NO_TICKS, state: 'abandoned' })

/** Opens a cook of the revision. A recipe has one open cook, so any other is abandoned. */
export function startCook(document, revisionId, { now, newId, authorLabel }) {
  const session = {
    id: newId(),
    recipeId: document.id,
    revisionId,
    ...(authorLabel && { authorLabel }),
    startedAt: now.toISOString(),
    finishedAt: null,
    ...NO_TICKS,
    state: 'cooking',
    reminderAt: null,
    notificationId: null,
    notes: '',
    rating: null,
  }
  const cleared = document.sessions.filter(isOpen).reduce((result, { id }) => abandonCook(result, id), document)
  return { ...cleared, sessions: [...cleared.sessions, session] }
}

/** `reminderAt` is a date or null. With `notify`, this device is to hold a notification under the session's id. */
export const finishCook = (document, sessionId, { reminderAt, notify }, { now }) =>
  changeOpenSession(document, sessionId, {
    state: 'awaiting_notes',
    finishedAt: now.toISOString(),
    reminderAt: reminderAt?.toISOString() ?? null,
    notificationId: notify ? sessionId : null,
  })
