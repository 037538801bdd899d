import { combineRevisions } from '../combine/index.js'
import { compareRevisions, digestChanges, fitDigest } from '../compare/index.js'
import { addRevision, addTry, findHomeLine, findLine, findRevision, tallyForRevision } from '../history/index.js'
import {
  LIMITS,
  LISTS,
  matchRows,
  revisionContent,
  rowHeading,
  tryKeyWith,
  underHeading,
  withLeftIds,
} from '../recipe/index.js'
import { applyChanges, withChange, writtenRow } from './changes.js'
import { correctCook } from './log.js'
import { findSession, recordCooked, withTicksMoved } from './sessions.js'

// Turns what a cook did differently into a revision, so that the cook and its rating belong to what was really cooked.

const phrasesOf = (from, to, options) => digestChanges(compareRevisions(from, to), options)

const UNSAVED = { now: new Date(0), newId: () => '00000000-0000-4000-8000-000000000000' }

/**
 * What was really `cooked`. A row that was left out and surely typed again ("sea salt" for "salt") is that row, in its
 * place. `typed` is the same under the ids that the cook ticked.
 */
function settleChanges(base, changes) {
  const written = applyChanges(base, changes)
  const [typed, cooked] = [{ ...written }, { ...written }]
  for (const list of LISTS) {
    const pairs = matchRows(list, base[list], written[list]).filter(({ how }) => how === 'retyped')
    if (!pairs.length) continue
    const settled = withLeftIds(written[list], pairs)
    const kept = new Set(settled.map(({ id }) => id))
    const placed = settled.map(row => {
      const old = writtenRow(base, list, row.id)
      return { list, row: old ? underHeading(list, row, rowHeading(list, old)) : row }
    })
    const skipped = base[list].filter(({ id }) => !kept.has(id)).map(row => ({ list, row, isSkipped: true }))
    const typedRows = new Map(settled.map(({ id }, at) => [id, written[list][at]]))
    cooked[list] = applyChanges(base, [...placed, ...skipped])[list]
    typed[list] = cooked[list].map(({ id }) => typedRows.get(id))
  }
  return { typed, cooked }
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

/** The line's current revision with the changes made to an older one carried over. */
function carriedOver(document, base, cooked, current) {
  if (base === current) return cooked
  const tried = addTry(document, cooked, { parentRevisionId: base.id }, UNSAVED)
  const content = combined(tried, UNSAVED.newId(), current.id)
  return { ...revisionContent(current), ...Object.fromEntries(LISTS.map(list => [list, content[list]])) }
}

/**
 * What keeping a cook's changes to a revision would do; null if they come to nothing.
 *
 * - `cooked` is what was really cooked, and `phrases` says how it differs.
 * - `same` is a revision that says the same already, if there is one.
 * - `current` is the current revision of the `line`. `next` is what would follow it, should the cook so choose, with
 *   `nextPhrases` for how it differs; or null if `current` has it all. It `isCarried` if it isn't what was cooked.
 */
export function planChanges(document, revisionId, changes, options) {
  const base = findRevision(document, revisionId)
  const { typed, cooked } = settleChanges(base, changes)
  const tryKey = tryKeyWith(document, cooked)
  const cooksAlike = (left, right) => tryKey(left) === tryKey(right)
  if (cooksAlike(base, cooked)) return null
  const line = findHomeLine(document, revisionId)
  const { current } = line
  const same = [[current], line.revisions, document.revisions]
    .map(revisions => revisions.findLast(revision => cooksAlike(revision, cooked)))
    .find(Boolean)
  const carried = same === current ? current : carriedOver(document, base, cooked, current)
  const next = cooksAlike(carried, current) ? null : carried
  return {
    typed,
    cooked,
    phrases: phrasesOf(base, cooked, options),
    same,
    line,
    current,
    next,
    nextPhrases: next ? phrasesOf(current, next, options) : [],
    isCarried: Boolean(next) && !cooksAlike(next, cooked),
  }
}

/** Unsaved `changes` to one revision, for a cook that now counts for another. None if that one is what they come to. */
export function moveChanges(document, from, toId, changes) {
  const [cooked, to] = [applyChanges(from, changes), findRevision(document, toId)]
  const tryKey = tryKeyWith(document, cooked)
  if (tryKey(cooked) === tryKey(to)) return []
  return changes.reduce((moved, change) => withChange(to, moved, change), [])
}

/** What a cook's new try starts from. One that corrects this cook's own try takes its place, beside it. */
function startOfTry(document, session) {
  const base = findRevision(document, session.revisionId)
  const [cook, another] = tallyForRevision(document, base.id).sessions
  const isCorrected = findLine(document, base.id).kind === 'try' && cook === session && !another
  return (isCorrected && findRevision(document, base.parentRevisionId)) || base
}

function addRevisions(document, session, plan, asCurrent, stamp, options) {
  const { cooked, same, current, next, isCarried } = plan
  const origin = (parentRevisionId, phrases) => ({
    parentRevisionId,
    changeSummary: fitDigest(phrases, LIMITS.changeSummary),
  })
  const goOn = from => addRevision(from, next, origin(current.id, plan.nextPhrases), stamp)
  const goesOn = asCurrent && next
  if (goesOn && !isCarried) {
    const revised = goOn(document)
    return [revised, revised.revisions.at(-1)]
  }
  const start = startOfTry(document, session)
  const tried = same ? document : addTry(document, cooked, origin(start.id, phrasesOf(start, cooked, options)), stamp)
  return [goesOn ? goOn(tried) : tried, same ?? tried.revisions.at(-1)]
}

/**
 * Moves a cook, under way or finished, to a revision that has its `changes`: a one-off try, or with `asCurrent` the next
 * revision of its line. The changes are those made to `revisionId`, so a cook that has left it stays as it is.
 */
export function keepChanges(document, sessionId, { revisionId, changes, asCurrent }, stamp, options) {
  const session = findSession(document, sessionId)
  const plan = session?.revisionId === revisionId && planChanges(document, revisionId, changes, options)
  if (!plan || session.state === 'abandoned') return document
  const [revised, revision] = addRevisions(document, session, plan, asCurrent, stamp, options)
  if (session.state !== 'cooking') return correctCook(revised, sessionId, { revisionId: revision.id }, stamp)
  return withTicksMoved(recordCooked(revised, sessionId, { revisionId: revision.id }), sessionId, plan.typed, revision)
}
