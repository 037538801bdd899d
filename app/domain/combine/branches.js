import { contentKey, LISTS } from '../content/index.js'
import { ancestryOf, homeLineOf, isCurrent, parentIdsOf, revisionOf } from '../history/index.js'

const familyOf = revision => parentIdsOf(revision).sort().join()

// Equal for revisions between which a comparison finds no change.
const keyOf = revision => contentKey(revision) + JSON.stringify(LISTS.map(list => revision[list].map(row => row.id)))

function findOpenBranches({ revisions, current, heads: allHeads }) {
  const heads = new Set(allHeads)
  const others = allHeads.filter(head => head !== current)
  if (!others.length) return []
  const builtOn = new Map(others.map(head => [familyOf(head), new Set()]))
  for (const revision of revisions) if (!heads.has(revision)) builtOn.get(familyOf(revision))?.add(keyOf(revision))
  const seen = new Set([keyOf(current)])
  const open = []
  for (const head of others.reverse()) {
    const key = keyOf(head)
    if (seen.has(key) || builtOn.get(familyOf(head)).has(key)) continue
    seen.add(key)
    open.push(head)
  }
  return open
}

const found = new WeakMap()

/**
 * The heads of one line, the main one unless a revision of another is given, that differ from its current revision
 * and from each other, newest first. When two cooks made the same
 * revision from the same parents and work went on from one, its twin holds nothing to combine and doesn't count.
 * Callers share the list, so none may change it.
 */
export function openBranchesOf(document, revisionId) {
  const line = homeLineOf(document, revisionId)
  if (!found.has(line)) found.set(line, findOpenBranches(line))
  return found.get(line)
}

/** Whether the left is current in its line and the right is still outside it. A kept address may name a pair combined since. */
export const canCombine = (document, leftId, rightId) =>
  isCurrent(document, leftId) && Boolean(revisionOf(document, rightId)) && !ancestryOf(document, leftId).has(rightId)
