import TinyQueue from 'tinyqueue'

import { ascending } from '../helpers.js'
import { listParentIds } from './ancestry.js'

/** Oldest first. Ties go by id, so that every device finds the same order. */
export const byCreation = (a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt) || ascending(a.id, b.id)

/** Sorts revisions by `compare`, but holds each back until those of its parents that are in the list have come. */
export function parentsFirst(revisions, compare) {
  const childrenOf = new Map(revisions.map(({ id }) => [id, []]))
  const parentsToCome = new Map()
  for (const revision of revisions) {
    const parentIds = listParentIds(revision).filter(id => childrenOf.has(id))
    parentIds.forEach(id => childrenOf.get(id).push(revision))
    parentsToCome.set(revision, parentIds.length)
  }
  const ready = new TinyQueue(
    revisions.filter(revision => !parentsToCome.get(revision)),
    compare,
  )
  const sorted = []
  while (ready.length) {
    sorted.push(ready.pop())
    for (const child of childrenOf.get(sorted.at(-1).id)) {
      parentsToCome.set(child, parentsToCome.get(child) - 1)
      if (!parentsToCome.get(child)) ready.push(child)
    }
  }
  return sorted
}
