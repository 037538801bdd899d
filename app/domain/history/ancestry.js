import { revisionOf } from './lookup.js'

export const parentIdsOf = revision => [revision.parentRevisionId, revision.mergedRevisionId].filter(Boolean)

/** Of these revisions, those that none of them names as a parent. */
export function headsOf(revisions) {
  const parents = new Set(revisions.flatMap(parentIdsOf))
  return revisions.filter(revision => !parents.has(revision.id))
}

/** The ids of a revision, or of a list of them, and of all that they descend from, through either parent. */
export function ancestryOf(document, revisionIds) {
  const found = new Set([revisionIds].flat())
  for (const id of found) parentIdsOf(revisionOf(document, id)).forEach(parentId => found.add(parentId))
  return found
}

/** Usually one revision; several when both cooks combined the same branches; none for unrelated roots. */
export function nearestCommonAncestors(document, leftId, rightId) {
  const left = ancestryOf(document, leftId)
  const right = ancestryOf(document, rightId)
  return headsOf(document.revisions.filter(({ id }) => left.has(id) && right.has(id)))
}
