import { textsOf } from '../content/index.js'
import { openSessionOf } from '../cooking/index.js'
import { deviceOf, isYours } from '../document/index.js'
import { cookedAt, currentRevision, isFinished } from '../history/index.js'

const later = (a, b) => (a > b ? a : b)

/** The words of the description, the source and their like, once each. */
const otherWordsOf = ({ title, tags, ...rest }) =>
  [...new Set(textsOf('recipe', rest).join(' ').match(/\S+/g))].join(' ')

/** All that the Library shows of a recipe, small enough to index. */
export function summarizeDocument(document) {
  const { id, title, tags, updatedAt, revisions, sessions } = document
  const { notificationIds } = deviceOf(document)
  const cookedDates = sessions.filter(isFinished).map(cookedAt)
  const current = currentRevision(document)
  const otherWords = otherWordsOf(current)
  return {
    id,
    title,
    tags,
    ingredientNames: [...new Set(current.ingredients.map(({ name }) => name))],
    ...(otherWords && { otherWords }),
    revisionCount: revisions.length,
    updatedAt,
    lastCookedAt: cookedDates.reduce(later, null),
    cookingSince: openSessionOf(document)?.startedAt ?? null,
    awaitingNotes: sessions
      .filter(session => session.state === 'awaiting_notes' && isYours(document, session.id))
      .map(({ id: sessionId, reminderAt }) => ({
        sessionId,
        reminderAt,
        notificationId: notificationIds[sessionId] ?? null,
      })),
  }
}
