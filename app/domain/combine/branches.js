import { contentKey, LISTS } from '../content/index.js'
import { ancestryOf, byCreation, currentRevision, headsOf, parentIdsOf, revisionOf } from '../history/index.js'

const familyOf = revision => parentIdsOf(revision).sort().join()

// Equal for revisions between which a comparison finds no change.
const keyOf = revision => contentKey(revision) + JSON.stringify(LISTS.map(list => revision[list].map(row => row.id)))

function findOpenBranches(revisions, current) {
  const heads = new Set(headsOf(revisions))
  const others = [...heads].filter(head => head !== current).sort(byCreation)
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
 * The heads that differ from the current revision and from each other, newest first. When two cooks made the same
 * revision from the same parents and work went on from one, its twin holds nothing to combine and doesn't count.
 * Callers share the list, so none may change it.
 */
export function openBranchesOf(document) {
  const { revisions } = document
  const current = currentRevision(document)
  if (found.get(revisions)?.current !== current)
    found.set(revisions, { current, open: findOpenBranches(revisions, current) })
  return found.get(revisions).open
}

/** Whether the left is current and the right is still outside it. A kept address may name a pair combined since. */
export const canCombine = (document, leftId, rightId) =>
  leftId === document.currentRevisionId &&
  Boolean(revisionOf(document, rightId)) &&
  !ancestryOf(document, leftId).has(rightId)
