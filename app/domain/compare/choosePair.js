import { ancestorIds, currentRevision, findRevision } from '../history/index.js'

/** A revision beside its parent. A second root has none, so it stands beside the revision numbered before it. */
function pairAt({ revisions }, index) {
  if (index < 1 || index >= revisions.length) return null
  const { id, parentRevisionId } = revisions[index]
  return { leftId: parentRevisionId ?? revisions[index - 1].id, rightId: id }
}

/**
 * The two revisions to compare, given the ids asked for, either of which may be absent or unknown: by default the
 * current one and its parent. Null for a recipe with one revision.
 */
export function choosePair(document, { leftId, rightId }) {
  if (document.revisions.length < 2) return null
  const right = findRevision(document, rightId) ?? currentRevision(document)
  const left = findRevision(document, leftId)
  if (left) return { left, right }
  const pair = pairAt(document, Math.max(1, document.revisions.indexOf(right)))
  return { left: findRevision(document, pair.leftId), right: findRevision(document, pair.rightId) }
}

/** The ids of the pair before and the pair after, or null at either end. Stepping visits every save once. */
export function neighbouringPairs(document, { left, right }) {
  const index = Math.max(document.revisions.indexOf(left), document.revisions.indexOf(right))
  return { earlier: pairAt(document, index - 1), later: pairAt(document, index + 1) }
}

/** The revisions on the way from one to the other, oldest first: those that only one of the two descends from. */
export function revisionsBetween(document, { left, right }) {
  const [inLeft, inRight] = [left, right].map(({ id }) => ancestorIds(document, id))
  return document.revisions.filter(({ id }) => inLeft.has(id) !== inRight.has(id) && id !== left.id && id !== right.id)
}
