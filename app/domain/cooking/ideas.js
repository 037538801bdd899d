import { idFrom } from '../files/index.js'
import { ascending, cached } from '../helpers.js'
import {
  findRevision,
  listTastings,
  MARK_LIMITS,
  markVersions,
  readMarks,
  setMark,
  setMarks,
  tallyForTry,
} from '../history/index.js'
import { fits } from '../recipe/index.js'
import { anyOfList, fold, oneLine, pattern, splitSurely } from '../words/index.js'

// "To try next": a recipe's lasting list of ideas.

const NONE = []

const readIdeas = cached(document => {
  const triedIn = readMarks(document, 'ideaTried')
  return [...readMarks(document, 'idea')]
    .map(([id, { text, addedAt }]) => {
      const revision = findRevision(document, triedIn.get(id))
      return { id, text, addedAt, ...(revision && { revision, score: tallyForTry(document, revision.id).average }) }
    })
    .sort((a, b) => ascending(a.addedAt, b.addedAt) || ascending(a.id, b.id))
})

/** Oldest first, as `{ id, text, addedAt }`. One that is ticked off has the `revision` that tried it, and its `score`. */
export const listIdeas = document => (document.markVersions ? readIdeas(document) : NONE)

export const openIdeas = document => listIdeas(document).filter(({ revision }) => !revision)

/** Why this can't be an idea, or null. */
export function checkIdea(text) {
  if (!oneLine(text)) return 'Say what you would try.'
  return fits(oneLine(text), MARK_LIMITS.name) ? null : `An idea can have up to ${MARK_LIMITS.name} characters.`
}

/** Adds or rewords ideas, given as `{ id, text }` with any `addedAt` and the versions that were `seen`. */
export function saveIdeas(document, ideas, stamp) {
  const edits = ideas.map(({ id, text, seen, addedAt }, at) => {
    if (checkIdea(text)) throw new Error(checkIdea(text))
    // A millisecond apart, so that those added together keep their order.
    const value = { text: oneLine(text), addedAt: addedAt ?? new Date(stamp.now.getTime() + at).toISOString() }
    return { kind: 'idea', on: id, value, seen }
  })
  return setMarks(document, edits, stamp)
}

/** To undo it, save the idea again. */
export const deleteIdea = (document, id, stamp) => setMark(document, { kind: 'idea', on: id, value: null }, stamp)

/** Ticks ideas off as tried in a revision, or with null puts them back on the list. */
export const tickIdeas = (document, ids, revisionId, stamp) =>
  setMarks(
    document,
    ids.map(on => ({ kind: 'ideaTried', on, value: revisionId })),
    stamp,
  )

const NEXT_TIME = pattern()`${anyOfList('nextTime')}`
const LEAD = pattern()`^${anyOfList('nextTime')}\s*[:,：，–—-]?\s*`
const TO_TRY = pattern()`^${anyOfList('toTry')}`
const BULLET = /^[-*•]\s+/
const MOST_OFFERED = 8

/** The sentences of a note that look ahead. A bare "Next time:" leads the lines under it, down to a blank one. */
function sentencesAhead(notes) {
  return notes.split(/\n\s*\n/).flatMap(paragraph => {
    let isLed = false
    return splitSurely(paragraph).flatMap(written => {
      const sentence = oneLine(written).replace(BULLET, '')
      const text = sentence.replace(LEAD, '').replace(/[.。…]+$/, '')
      if (sentence && !text && LEAD.test(sentence)) isLed = true
      const isAhead = isLed || NEXT_TIME.test(sentence) || TO_TRY.test(sentence)
      return isAhead && !checkIdea(text) ? text.replace(/^\p{Ll}(?!\p{Lu})/u, letter => letter.toUpperCase()) : []
    })
  })
}

/**
 * What a cook's notes and tastings offer for the list, as `{ id, text }`. The id comes from the words, so a sentence that
 * was taken once isn't offered again, however it has been edited since, and two devices that take it have one idea.
 */
export function ideasInNotes(document, session) {
  const known = new Set(openIdeas(document).map(({ text }) => fold(text)))
  return listTastings(session)
    .flatMap(({ notes }) => sentencesAhead(notes))
    .filter(text => !known.has(fold(text)) && known.add(fold(text)))
    .slice(0, MOST_OFFERED)
    .map(text => ({ id: idFrom(`idea ${session.id} ${fold(text)}`), text }))
    .filter(({ id }) => !markVersions(document, 'idea', id).length)
}
