import { batchBetween } from '../history/index.js'
import { sayCount } from '../words/index.js'
import { compareRevisions } from './compareRevisions.js'
import { findChanges } from './digest.js'

/**
 * "3 changes", or '' for none, where a comparison of this `pair` has so many `marked` rows. One decision can mark several,
 * as when a step repeats the water's amount: "1 change, in 2 places". One row can also hold two, as a bake's time and
 * heat. It reads the same with the sides swapped.
 */
export function countChanges(document, pair, marked) {
  if (!marked) return ''
  const [older, newer] = [pair.left, pair.right].sort((a, b) => a.number - b.number)
  const written = compareRevisions(older, newer)
  const changes = findChanges(written, { batch: batchBetween(document, older, newer) })
  const total = least => changes.reduce((sum, { count }) => sum + Math.max(count, least), 0)
  // A new title changes nothing in the dish, but is a change here. Shares may leave a decision unmarked, as they do a batch.
  const count = Math.max(Math.min(total(1), marked), marked === written.changeCount ? total(0) : 0) || marked
  return sayCount(count, 'change') + (count === marked ? '' : `, in ${sayCount(marked, 'place')}`)
}
