import { amountKey, followsBatch, isFlour, scaleAmount } from '../amounts/index.js'
import { groupBy } from '../helpers.js'
import { areToldApart, matchRows } from './pairRows.js'
import { findBatch } from './sameBatch.js'

/**
 * The one answer to "what took its place?" between two contents, as ingredients `{ left, right, isSure }`. It is sure of a
 * food typed over another, and of the only row that came if it is as much as the only one that went. An equal amount among
 * several, a flour for a flour, or 80 g of honey for 100 g of sugar only may be a swap. `factor` is the batch, if known.
 */
export function findSwaps(left, right, factor) {
  const pairs = matchRows('ingredients', left.ingredients, right.ingredients)
  const typedOver = pairs.filter(({ how }) => how === 'substituted').map(pair => ({ ...pair, isSure: true }))
  const paired = new Set(pairs.flatMap(pair => [pair.left, pair.right]))
  const [gone, come] = [left, right].map(side => side.ingredients.filter(row => row.quantity && !paired.has(row)))
  if (!gone.length || !come.length) return typedOver

  const batch = factor ?? findBatch(left, right).factor
  const byAmount = groupBy(come, row => amountKey(row))
  const flour = come.find(isFlour)
  const isOneForOne = gone.length === 1 && come.length === 1
  const retyped = gone.flatMap(row => {
    const equal = byAmount.get(amountKey(scaleAmount(row, batch)))?.shift()
    const other = equal || (isFlour(row) && flour) || (gone.length === 1 && come[0])
    if (!other || areToldApart(row, other)) return []
    return { left: row, right: other, isSure: isOneForOne && followsBatch(batch, row, other) }
  })
  return [...typedOver, ...retyped]
}
