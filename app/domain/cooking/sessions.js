import { deviceFacts, isCookedByYou, isYours, withDevice } from '../files/index.js'
import { groupBy } from '../helpers.js'
import {
  byCookedAt,
  cookName,
  findRevision,
  isFinished,
  isScale,
  MARK_LIMITS,
  sessionsWithDeleted,
} from '../history/index.js'

const NO_TICKS = { checkedIngredientIds: [], checkedStepIds: [] }

// A row is named by its section of the revision, "ingredients" or "steps", since ids are unique only within one.
const TICKED_IDS = { ingredients: 'checkedIngredientIds', steps: 'checkedStepIds' }

export const hasTick = (session, section, rowId) => session[TICKED_IDS[section]].includes(rowId)

/** A session's two lists of ticked ids, for the rows of the revision where `isTicked(section, rowId, index)`. */
export function tickedIds(revision, isTicked) {
  const tickedIn = section => revision[section].map(({ id }) => id).filter((id, at) => isTicked(section, id, at))
  return { checkedIngredientIds: tickedIn('ingredients'), checkedStepIds: tickedIn('steps') }
}

const isOpen = session => session.state === 'cooking'
const isYoursAndOpen = (document, session) => isOpen(session) && isYours(document, session.id)

export const findSession = (document, sessionId) => document.sessions.find(({ id }) => id === sessionId)

/** Your cook that is under way, if there is one. */
export const findOpenSession = document => document.sessions.find(session => isYoursAndOpen(document, session))

/** The cook that was under way when a `backup` of this recipe was made, unless the recipe knows of it. */
export function findMissedOpenCook(document, backup) {
  const open = findOpenSession(backup)
  return open && sessionsWithDeleted(document).every(({ id }) => id !== open.id) ? open : undefined
}

/** The cooks that can carry notes, latest first. */
export const finishedSessions = document => document.sessions.filter(isFinished).sort((a, b) => byCookedAt(b, a))

/** "You", a name, or "Someone else". */
export const whoCooked = (document, session) =>
  isCookedByYou(document, session) ? 'You' : cookName(session) || 'Someone else'

/** The finished sessions of each person who has cooked it, by `whoCooked`. */
export const sessionsByCook = document =>
  groupBy(document.sessions.filter(isFinished), session => whoCooked(document, session))

/** The recipe with only one person's sessions, or the recipe itself if they have none. */
export function cookedBy(document, person) {
  const sessions = person && sessionsByCook(document).get(person)
  return sessions ? { ...document, sessions } : document
}

export const replaceSession = (document, session) => ({
  ...document,
  sessions: document.sessions.map(other => (other.id === session.id ? session : other)),
})

const changeSessionIf = isThere => (document, sessionId, change) => {
  const session = findSession(document, sessionId)
  if (!session || !isThere(session)) throw new Error('That session is no longer here.')
  const changed = change(session)
  return changed === session ? document : replaceSession(document, changed)
}

/** Returns the document itself if `change` returns the session itself. Throws if the cook has gone meanwhile. */
export const changeFinishedSession = changeSessionIf(isFinished)

/** The same for a cook that may still be under way. */
export const changeLiveSession = changeSessionIf(session => isFinished(session) || isOpen(session))

// Another tab or a second tap may have closed the cook already; then nothing changes.
function changeOpenSession(document, sessionId, change) {
  const session = findSession(document, sessionId)
  return session && isOpen(session) ? replaceSession(document, change(session)) : document
}

/** What was cooked: a revision, times `scale`. Either may be left as it is. */
function cookedAs(document, session, { revisionId = session.revisionId, scale }) {
  if (!findRevision(document, revisionId)) throw new Error('That revision isn’t in this recipe.')
  if (scale === undefined) return { ...session, revisionId }
  if (!isScale(scale)) throw new Error(`A batch can be up to ${MARK_LIMITS.scale} times smaller or larger.`)
  const { scale: earlier, ...whole } = session
  return { ...whole, revisionId, ...(scale !== 1 && { scale }) }
}

export function newSession(document, revisionId, scale, { now, newId, authorLabel }) {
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
  return cookedAs(document, session, { scale })
}

/** `ticks` is `{ checkedIngredientIds, checkedStepIds }`. */
export const recordTicks = (document, sessionId, { checkedIngredientIds, checkedStepIds }) =>
  changeOpenSession(document, sessionId, session => ({ ...session, checkedIngredientIds, checkedStepIds }))

/** Moves the ticks of a cook under way between two contents that read alike, whose rows may have other ids. */
export const withTicksMoved = (document, sessionId, from, to) =>
  changeOpenSession(document, sessionId, session => ({
    ...session,
    ...tickedIds(to, (list, _, at) => hasTick(session, list, from[list][at].id)),
  }))

/** Sets the `scale`, the `revisionId` or both of a cook that is under way. */
export const recordCooked = (document, sessionId, cooked) =>
  changeOpenSession(document, sessionId, session => cookedAs(document, session, cooked))

export const abandonCook = (document, sessionId) =>
  changeOpenSession(document, sessionId, ({ markVersions, ...session }) => ({
    ...session,
    ...NO_TICKS,
    state: 'abandoned',
  }))

/** Opens a cook of the revision. You have one open cook of a recipe, so any other of yours is abandoned. */
export function startCook(document, revisionId, stamp, { scale } = {}) {
  const cleared = document.sessions
    .filter(session => isYoursAndOpen(document, session))
    .reduce((result, { id }) => abandonCook(result, id), document)
  return { ...cleared, sessions: [...cleared.sessions, newSession(document, revisionId, scale, stamp)] }
}

/** `reminderAt` is a date or null. With `notify`, this device is to hold a notification under the session's id. */
export function finishCook(document, sessionId, { reminderAt, notify }, { now }) {
  const finished = changeOpenSession(document, sessionId, session => ({
    ...session,
    state: 'awaiting_notes',
    finishedAt: now.toISOString(),
    reminderAt: reminderAt?.toISOString() ?? null,
  }))
  if (finished === document || !notify) return finished
  const held = { ...deviceFacts(document).notificationIds, [sessionId]: sessionId }
  const waiting = finished.sessions.filter(({ id, state }) => state === 'awaiting_notes' && held[id])
  return withDevice(finished, { notificationIds: Object.fromEntries(waiting.map(({ id }) => [id, held[id]])) })
}
