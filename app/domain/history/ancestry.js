import { findRevision } from './lookup.js'

export const listParentIds = revision => [revision.parentRevisionId, revision.mergedRevisionId].filter(Boolean)

/** Of these revisions, those that none of them names as a parent. */
export function findHeads(revisions) {
  const parents = new Set(revisions.flatMap(listParentIds))
  return revisions.filter(revision => !parents.has(revision.id))
}

/** The ids of a revision, or of a list of them, and of all that they descend from, through either parent. */
export function ancestorIds(document, revisionIds) {
  const found = new Set([revisionIds].flat())
  for (const id of found) listParentIds(findRevision(document, id)).forEach(parentId => found.add(parentId))
  return found
}

/** Usually one revision; several when both cooks combined the same branches; none for unrelated roots. */
export function nearestCommonAncestors(document, leftId, rightId) {
  const left = ancestorIds(document, leftId)
  const right = ancestorIds(document, rightId)
  return findHeads(document.revisions.filter(({ id }) => left.has(id) && right.has(id)))
}
