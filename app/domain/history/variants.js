import { clip, fold, oneLine } from '../words/index.js'
import { addRevision } from './addRevision.js'
import { ancestorIds } from './ancestry.js'
import { isKeeper, pinKeeper, unpinKeeper } from './keepersAndNames.js'
import { findLine, followsParent, lineName, listLines, mainLine, withMainCurrent } from './lines.js'
import { findRevision } from './lookup.js'
import { MARK_LIMITS } from './marks/kinds.js'
import { readMark, setMark } from './marks/marks.js'
import { tallyForRevision } from './ratings.js'

// A name can be longer than a summary.
const quoted = name => `“${clip(oneLine(name), 80)}”`

/** Why a variant can't have this name, or null. `variantId` is the one that is being renamed. */
export function checkVariantName(document, name, variantId) {
  if (!oneLine(name)) return 'Give the variation a name.'
  if ([...oneLine(name)].length > MARK_LIMITS.name) return `A name can have up to ${MARK_LIMITS.name} characters.`
  const others = listLines(document).filter(line => line.kind !== 'try' && !line.isPutAway && line.id !== variantId)
  const namesake = others.find(line => fold(lineName(line)) === fold(oneLine(name)))
  return namesake ? `This recipe already has “${lineName(namesake)}”.` : null
}

export function renameVariant(document, variantId, name, stamp) {
  const problem = checkVariantName(document, name, variantId)
  if (problem) throw new Error(problem)
  return setMark(document, { kind: 'variantName', on: variantId, value: oneLine(name) }, stamp)
}

/** As `addRevision`, but the revision starts a variant called `origin.variantName`. */
export function addVariant(document, content, origin, stamp) {
  const variantId = stamp.newId()
  const named = renameVariant(document, variantId, origin.variantName, stamp)
  return addRevision(named, content, { ...origin, variantId }, stamp)
}

const startOf = (parentRevisionId, variantName) => ({
  parentRevisionId,
  variantName,
  changeSummary: `Started ${quoted(variantName)}`,
  isSummaryMade: true,
})

/** Starts a variant whose first revision reads as this one does. */
export const startVariant = (document, revisionId, name, stamp) =>
  addVariant(document, findRevision(document, revisionId), startOf(revisionId, name), stamp)

/**
 * Moves a head, with the revisions that lead only to it, out of its line and into a new variant. Closing the branch
 * with a revision instead would record its changes as undone, and the next Combine would take them out of the variant.
 */
export function keepAsVariant(document, headId, name, stamp) {
  const { heads, current, revisions } = findLine(document, headId)
  const otherIds = [current, ...heads].map(({ id }) => id).filter(id => id !== headId)
  const [own, shared] = [ancestorIds(document, headId), ancestorIds(document, otherIds)]
  if (!otherIds.length || shared.has(headId)) throw new Error('That branch is no longer open.')
  const variantId = stamp.newId()
  const leaving = new Map(revisions.filter(({ id }) => own.has(id) && !shared.has(id)).map(each => [each.id, each]))
  // The others follow their parents.
  const needsMark = revision =>
    !followsParent(revision, leaving.get(revision.parentRevisionId)) || readMark(document, 'line', revision.id)
  const moved = [...leaving.values()]
    .filter(needsMark)
    .reduce(
      (held, { id }) => setMark(held, { kind: 'line', on: id, value: variantId }, stamp),
      renameVariant(document, variantId, name, stamp),
    )
  return withMainCurrent(moved)
}

function variantOf(document, variantId) {
  const line = listLines(document).find(({ id, kind }) => id === variantId && kind === 'variant')
  if (!line) throw new Error('That variation is no longer here.')
  return line
}

export const putAway = (document, variantId, stamp) =>
  setMark(document, { kind: 'putAway', on: variantId, value: variantOf(document, variantId).current.id }, stamp)

/** A one-off try that is put away comes out again once a cook counts for it. */
export const isTryPutAway = (document, { id }) =>
  findLine(document, id).kind === 'try' &&
  findLine(document, id).isPutAway &&
  !tallyForRevision(document, id).sessions.length

export const putTryAway = (document, { id }, stamp) =>
  setMark(document, { kind: 'putAway', on: findLine(document, id).id, value: id }, stamp)

export const bringBack = (document, variantId, stamp) =>
  setMark(document, { kind: 'putAway', on: variantId, value: null }, stamp)

/**
 * The main line goes on with a variant's current content, and the variant is put away. With `formerName`, what was the
 * main recipe goes on as a variant of that name. Both are ordinary revisions, so they merge like any other.
 */
export function makeMain(document, variantId, { formerName }, stamp) {
  const { name, current: taken } = variantOf(document, variantId)
  const former = mainLine(document).current
  const changeSummary = `Made ${quoted(name)} the main recipe`
  const origin = { parentRevisionId: former.id, mergedRevisionId: taken.id, changeSummary, isSummaryMade: true }
  // Read from the recipe as it was, since pinning the new main revision unpins the former.
  const withPinMoved = (held, { id }) =>
    isKeeper(document, id) ? pinKeeper(unpinKeeper(held, id, stamp), held.revisions.at(-1).id, stamp) : held
  const made = withPinMoved(addRevision(putAway(document, variantId, stamp), taken, origin, stamp), taken)
  if (formerName === undefined) return made
  // With the new main recipe as its second parent, it is later offered only what changes from here on.
  const start = { ...startOf(former.id, formerName), mergedRevisionId: made.currentRevisionId }
  return withPinMoved(addVariant(made, former, start, stamp), former)
}
