import {
  ancestorIds,
  findHomeLine,
  findRevision,
  isCurrent,
  listParentIds,
  mainLine,
  nearestCommonAncestors,
} from '../history/index.js'
import { contentKey } from '../recipe/index.js'

const familyOf = revision => listParentIds(revision).sort().join()

/** For each revision, the last one that it shares with `current`. None past a join, which may have undone the other side. */
function forksFrom(document, current) {
  const shared = ancestorIds(document, current.id)
  const forks = new Map()
  for (const revision of document.revisions) {
    const inherited = revision.mergedRevisionId ? undefined : forks.get(revision.parentRevisionId)
    forks.set(revision.id, shared.has(revision.id) ? revision : inherited)
  }
  return forks
}

function findOpenBranches(document, { revisions, current, heads: allHeads }) {
  const heads = new Set(allHeads)
  const others = allHeads.filter(head => head !== current)
  if (!others.length) return []
  const builtOn = new Map(others.map(head => [familyOf(head), new Set()]))
  for (const revision of revisions) if (!heads.has(revision)) builtOn.get(familyOf(revision))?.add(contentKey(revision))
  const seen = new Set([contentKey(current)])
  const forks = forksFrom(document, current)
  const open = []
  for (const head of others.reverse()) {
    const key = contentKey(head)
    const isUnchanged = forks.get(head.id) && contentKey(forks.get(head.id)) === key
    if (isUnchanged || seen.has(key) || builtOn.get(familyOf(head)).has(key)) continue
    seen.add(key)
    open.push(head)
  }
  return open
}

const found = new WeakMap()

/**
 * The heads of a revision's line, by default the main one, that differ from its current revision and from each other,
 * newest first. A head holds nothing to combine, and doesn't count, if it reads as the revision where the two parted, or
 * if work went on from a copy of it, as when two cooks made the same revision from the same parents.
 * Callers share the list, so none may change it.
 */
export function openBranches(document, revisionId) {
  const line = findHomeLine(document, revisionId)
  if (!found.has(line)) found.set(line, findOpenBranches(document, line))
  return found.get(line)
}

/** Whether the left is current in its line and the right is still outside it. A kept address may name a pair combined since. */
export const canCombine = (document, leftId, rightId) =>
  isCurrent(document, leftId) && Boolean(findRevision(document, rightId)) && !ancestorIds(document, leftId).has(rightId)

/** The main line's current revision, if it has changes that this variant has yet to be offered; otherwise null. */
export function mainChangesFor(document, variant) {
  const { current } = mainLine(document)
  const ancestors = nearestCommonAncestors(document, variant.current.id, current.id)
  return [variant.current, ...ancestors].some(known => contentKey(known) === contentKey(current)) ? null : current
}
