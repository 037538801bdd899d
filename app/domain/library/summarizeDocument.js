import {
  cookedTogether,
  findOpenSession,
  listIdeas,
  listJottings,
  listTestSheets,
  oncePerBake,
} from '../cooking/index.js'
import { deviceFacts, isYours } from '../files/index.js'
import { cached } from '../helpers.js'
import {
  bestRated,
  cookedAt,
  currentRevision,
  isFinished,
  listTastings,
  listVariants,
  mainLine,
  tallyForTry,
  testerOf,
} from '../history/index.js'
import { summarizePhotos } from '../photos/index.js'
import { searchableTexts } from '../recipe/index.js'

const later = (a, b) => (a > b ? a : b)

/** The words of the description, the source and their like, once each. */
const otherWordsOf = ({ title, tags, ...rest }) =>
  [...new Set(searchableTexts('recipe', rest).join(' ').match(/\S+/g))].join(' ')

// The bound keeps one endless word from overflowing the stack, and from filling the index.
const wordsIn = text => text.toLowerCase().match(/[^\s.,;:!?()"“”。，、]{1,200}/g) ?? []
const wordsSaidOf = cached(session =>
  wordsIn(
    [...listTastings(session).map(({ notes }) => notes), ...listJottings(session).map(({ text }) => text)].join(' '),
  ),
)
const onceEach = words => [...new Set(words)].join(' ')

/** The rating of the main line's keeper, or else the best that any revision has. Null until a cook is rated. */
function ratingOf(document) {
  const tallyFor = revisionId => tallyForTry(document, revisionId)
  const [keeperId] = bestRated(
    mainLine(document).keepers.map(({ id }) => id),
    tallyFor,
  )
  const bestId =
    keeperId ??
    bestRated(
      document.sessions.map(({ revisionId }) => revisionId),
      tallyFor,
    )[0]
  return bestId ? { average: tallyFor(bestId).average, isKeeper: Boolean(keeperId) } : null
}

/** All that the Library shows of a recipe, small enough to index. */
export function summarizeDocument(document) {
  const { id, title, tags, updatedAt, revisions, sessions } = document
  const { notificationIds } = deviceFacts(document)
  const cookedDates = sessions.filter(session => isFinished(session) && !testerOf(session)).map(cookedAt)
  const current = currentRevision(document)
  const otherWords = otherWordsOf(current)
  const noteWords = onceEach(sessions.flatMap(wordsSaidOf))
  const ideaWords = onceEach(listIdeas(document).flatMap(({ text }) => wordsIn(text)))
  const variants = listVariants(document).map(({ name, current }) => ({ name, revisionId: current.id }))
  const rating = ratingOf(document)
  const sentOutAt = listTestSheets(document).at(-1)?.sentAt
  return {
    id,
    title,
    tags,
    ingredientNames: [...new Set(current.ingredients.map(({ name }) => name))],
    ...(otherWords && { otherWords }),
    ...(noteWords && { noteWords }),
    ...(ideaWords && { ideaWords }),
    ...(variants.length > 0 && { variants }),
    ...(sentOutAt && { sentOutAt }),
    ...(rating && { rating }),
    ...summarizePhotos(document),
    revisionCount: revisions.length,
    updatedAt,
    lastCookedAt: cookedDates.reduce(later, null),
    cookingSince: findOpenSession(document)?.startedAt ?? null,
    awaitingNotes: sessions
      .filter(session => session.state === 'awaiting_notes' && isYours(document, session.id))
      .filter(oncePerBake())
      .map(session => ({
        sessionId: session.id,
        reminderAt: session.reminderAt,
        notificationId: notificationIds[session.id] ?? null,
        ...(cookedTogether(document, session).length > 0 && { isBake: true }),
      })),
  }
}
