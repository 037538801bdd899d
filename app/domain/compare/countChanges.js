import { batchBetween } from '../history/index.js'
import { sayCount } from '../words/index.js'
import { compareRevisions } from './compareRevisions.js'
import { findChanges } from './digest.js'

/**
 * "3 changes", or '' for none, where a comparison of this `pair` has so many `marked` rows. One decision can mark several,
 * as when a step repeats the water's amount: "1 change, in 2 places". It reads the same with the sides swapped.
 */
export function countChanges(document, pair, marked) {
  if (marked < 2) return marked ? '1 change' : ''
  const [older, newer] = [pair.left, pair.right].sort((a, b) => a.number - b.number)
  const changes = findChanges(compareRevisions(older, newer), { batch: batchBetween(document, older, newer) })
  // A new title changes nothing in the dish, but is a change here.
  const count = changes.reduce((sum, change) => sum + Math.max(change.count, 1), 0)
  return count && count < marked ? `${sayCount(count, 'change')}, in ${marked} places` : sayCount(marked, 'change')
}
