import { sameContent } from '../compare/index.js'
import { byCreation, currentRevision, headsOf, parentIdsOf } from '../history/index.js'

const familyOf = revision => parentIdsOf(revision).sort().join()

/**
 * The heads that differ from the current revision and from each other, newest first. When two cooks made the same
 * revision from the same parents and work went on from one, its twin holds nothing to combine and doesn't count.
 */
export function openBranchesOf(document) {
  const heads = new Set(headsOf(document.revisions))
  const current = currentRevision(document)
  const others = [...heads].filter(head => head !== current).sort(byCreation)
  if (!others.length) return []
  const builtOn = new Map(others.map(head => [familyOf(head), []]))
  for (const revision of document.revisions) if (!heads.has(revision)) builtOn.get(familyOf(revision))?.push(revision)
  const open = []
  for (const head of others.reverse()) {
    if (![current, ...open, ...builtOn.get(familyOf(head))].some(known => sameContent(known, head))) open.push(head)
  }
  return open
}
