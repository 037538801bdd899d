import { combineRevisions } from '../combine/index.js'
import { compareRevisions, describeChanges } from '../compare/index.js'
import { isYours } from '../files/index.js'
import { ascending, cached } from '../helpers.js'
import {
  addRevision,
  addTry,
  ancestorIds,
  bestFirst,
  bestRated,
  cookedAt,
  cookScore,
  findHomeLine,
  findLine,
  findRevision,
  readMark,
  setMark,
  tallyForTry,
} from '../history/index.js'
import { LISTS, revisionContent, tryKey, tryKeyWith, withRetypedRows } from '../recipe/index.js'
import { cookedTogether } from './bakes.js'
import { tickIdeas } from './ideas.js'
import { changeFinishedSession, findSession, finishedSessions, whoCooked } from './sessions.js'
import { keepOnly, splitChanges } from './splitChanges.js'

// After tasting: which of a cook's changes go into the recipe.

const [COOKED_ID, RIVAL_ID] = ['0', 'f'].map(digit => `${digit.repeat(8)}-0000-4000-8000-000000000000`)
// Each costs a Combine, and an older question is asked once these are answered.
const MOST_WEIGHED = 6

/** The revision that a cook set out to follow. It is the one cooked, unless something was changed on the way. */
export function findFollowed(document, session) {
  let revision = findRevision(document, readMark(session, 'changedFrom')) ?? findRevision(document, session.revisionId)
  while (findLine(document, revision.id).kind === 'try' && revision.parentRevisionId)
    revision = findRevision(document, revision.parentRevisionId)
  return revision
}

/** The cook wins a collision, with any amount made to fit a recipe that has been resized since. */
const cooksChoice = ({ scaling }) => (scaling?.side === 'left' ? scaling.option : 'left')

function combined(document, cookedId, currentId, choices = {}) {
  const { content, collisions } = combineRevisions(document, cookedId, currentId, choices)
  if (content) return content
  // A choice can raise another collision.
  const answers = Object.fromEntries(collisions.map(collision => [collision.key, cooksChoice(collision)]))
  return combined(document, cookedId, currentId, { ...choices, ...answers })
}

/** The `current` revision with all that the cook changed in the one `followed`, which may be an older one. */
function carryOver(document, followed, cooked, current) {
  const withUnsaved = (held, content, id) =>
    addTry(held, content, { parentRevisionId: followed.id }, { now: new Date(0), newId: () => id })
  const combine = (held, id) => combined(withUnsaved(held, cooked, COOKED_ID), COOKED_ID, id)
  // A recipe on another branch is taken as an edit of the one followed, or that branch's changes would pass for the cook's.
  const rows =
    followed === current
      ? cooked
      : ancestorIds(document, current.id).has(followed.id)
        ? combine(document, current.id)
        : combine(withUnsaved(document, current, RIVAL_ID), RIVAL_ID)
  const content = { ...revisionContent(current), ...Object.fromEntries(LISTS.map(list => [list, rows[list]])) }
  return LISTS.reduce((held, list) => withRetypedRows(list, current, held), content)
}

/**
 * What a cook changed that the recipe still lacks, or null. `changes` are those of `splitChanges`, against the `current`
 * revision of the `line` that was followed.
 */
export function offerChanges(document, session, options) {
  const [followed, cooked] = [findFollowed(document, session), findRevision(document, session.revisionId)]
  const line = findHomeLine(document, followed.id)
  const { current } = line
  if ([followed, current].some(other => tryKey(document, other) === tryKey(document, cooked))) return null
  const comparison = compareRevisions(current, carryOver(document, followed, cooked, current))
  const changes = splitChanges(comparison, options, whoCooked(document, session))
  return changes.length ? { session, cooked, line, current, comparison, changes } : null
}

/** The current revision's content with these of an offer's changes. */
export const withKept = ({ comparison, changes }, kept) =>
  kept.length === changes.length
    ? comparison.right
    : keepOnly(
        comparison,
        kept.flatMap(({ keys }) => keys),
      )

/** Whether you have rated a cook, and have yet to say what to keep of it. */
export const isUndecided = (document, session) =>
  cookScore(session) !== null && isYours(document, session.id) && readMark(session, 'decided') !== session.revisionId

/** Records that the cook has been asked about these changes, and has answered. */
export const markDecided = (document, sessionId, stamp) =>
  changeFinishedSession(document, sessionId, session =>
    setMark(session, { kind: 'decided', value: session.revisionId }, stamp),
  )

/**
 * Saves the `kept` changes of an offer, if there are any, as the next revision. Throws if the recipe has moved on since
 * the offer was made, or the newer revision would be undone.
 */
export function decideChanges(document, offer, kept, stamp, options) {
  const { session, cooked, current } = offer
  const decided = markDecided(document, session.id, stamp)
  if (!kept.length) return decided
  const content = withKept(offer, kept)
  const keyFor = tryKeyWith(document, content)
  const now = findHomeLine(document, current.id).current
  if (keyFor(now) === keyFor(content)) return decided
  if (now.id !== current.id || findSession(document, session.id).revisionId !== cooked.id)
    throw new Error('The recipe has changed meanwhile. Have another look.')
  // Joining a try of another branch would close that branch too.
  const isOwnTry =
    findLine(document, cooked.id).kind === 'try' && ancestorIds(document, current.id).has(cooked.parentRevisionId)
  const origin = {
    parentRevisionId: current.id,
    mergedRevisionId: isOwnTry && kept.length === offer.changes.length ? cooked.id : undefined,
    changeSummary: describeChanges(document, current, { ...content, parentRevisionId: current.id }, options),
    isSummaryMade: true,
  }
  // Keeping one version of a bake answers for its rivals too.
  const rivals = cookedTogether(decided, session).filter(cook => isUndecided(decided, cook))
  const settled = rivals.reduce((result, { id }) => markDecided(result, id, stamp), decided)
  return addRevision(settled, content, origin, stamp)
}

/** A revision just saved ticks off the ideas that it tries, and answers for the cook whose notes were applied in it. */
export function closeLoop(document, { sessionId, triedIdeaIds }, stamp) {
  const ticked = tickIdeas(document, triedIdeaIds, document.revisions.at(-1).id, stamp)
  const session = findSession(document, sessionId)
  return session && isUndecided(document, session) ? markDecided(ticked, sessionId, stamp) : ticked
}

function findOffer(document, line, options) {
  const tallyFor = ({ revisionId }) => tallyForTry(document, revisionId)
  const recipe = tallyForTry(document, line.current.id)
  const seen = new Set([recipe])
  // The latest cook of a try speaks for it.
  const latest = finishedSessions(document).filter(session => {
    const followed = findFollowed(document, session)
    if (followed.id === session.revisionId || findHomeLine(document, followed.id) !== line) return false
    const isNew = cookScore(session) !== null && !seen.has(tallyFor(session))
    return isNew && seen.add(tallyFor(session))
  })
  const isAbove = session => recipe.average && !bestRated([tallyFor(session), recipe], one => one).includes(recipe)
  const better = latest.filter(isAbove).sort((a, b) => bestFirst(tallyFor(a), tallyFor(b)))
  // The versions of a bake were finished at one moment, and its winner is asked about first.
  const undecided = latest
    .filter(session => isUndecided(document, session))
    .sort((a, b) => ascending(cookedAt(b), cookedAt(a)) || cookScore(b) - cookScore(a))
  for (const session of new Set([...undecided.slice(0, MOST_WEIGHED), ...better.slice(0, MOST_WEIGHED)])) {
    const offer = offerChanges(document, session, options)
    if (!offer) continue
    const scores = better.includes(session) ? { tried: tallyFor(session).average, recipe: recipe.average } : null
    return { ...offer, isUndecided: undecided.includes(session), scores }
  }
  return null
}

const NO_OPTIONS = {}
const openOffers = cached(document => cached(line => cached(options => findOffer(document, line, options))))

/**
 * The offer that the recipe should mention, in the line of this revision, or null: the latest that `isUndecided`, or else
 * the best try that was rated above the recipe. One that was has both `scores`, as `{ tried, recipe }`.
 */
export const findOpenOffer = (document, revisionId, options = NO_OPTIONS) =>
  openOffers(document)(findHomeLine(document, revisionId))(options)
