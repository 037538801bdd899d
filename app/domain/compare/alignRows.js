import { longestRise } from '../words/index.js'

const NO_FIELDS = Object.freeze([])

const loneRow = (status, left, right, leftIndex, rightIndex) => ({
  id: (left ?? right).id,
  status,
  moved: false,
  left,
  right,
  leftIndex,
  rightIndex,
  fields: NO_FIELDS,
})

function pairedRow(left, right, leftIndex, rightIndex, markChanges) {
  const row = { id: right.id, status: 'same', moved: false, left, right, leftIndex, rightIndex, fields: NO_FIELDS }
  if (left !== right) markChanges(row)
  return row
}

/** The left places of the rows that stayed, chosen as they would be with the sides swapped. */
function stayedBackwards(order) {
  const mirrored = order.map((_, at) => at).sort((a, b) => order[a] - order[b])
  return longestRise(mirrored).map(at => order[at])
}

/** Adds the rows between the lists' shared ends, which run from `start` up to `leftEnd` and `rightEnd`. */
function alignMiddle(rows, left, right, { start, leftEnd, rightEnd, isBackwards }, markChanges) {
  const unmatched = new Map()
  for (let index = start; index < leftEnd; index++) unmatched.set(left[index].id, index)
  const origins = []
  const order = []
  let isReordered = false
  for (let index = start; index < rightEnd; index++) {
    const { id } = right[index]
    const origin = unmatched.get(id)
    origins.push(origin)
    if (origin === undefined) continue
    unmatched.delete(id)
    if (order.length && origin < order[order.length - 1]) isReordered = true
    order.push(origin)
  }

  const stayed = isReordered ? (isBackwards ? stayedBackwards : longestRise)(order) : order
  let nextStayed = 0
  const addRemovedFrom = from => {
    for (let index = from, end = stayed[nextStayed] ?? leftEnd; index < end; index++) {
      if (unmatched.has(left[index].id)) rows.push(loneRow('removed', left[index], null, index, null))
    }
  }
  addRemovedFrom(start)
  for (let index = start; index < rightEnd; index++) {
    const origin = origins[index - start]
    if (origin === undefined) {
      rows.push(loneRow('added', null, right[index], null, index))
      continue
    }
    const row = pairedRow(left[origin], right[index], origin, index, markChanges)
    rows.push(row)
    if (origin === stayed[nextStayed]) {
      nextStayed++
      if (stayed[nextStayed] !== origin + 1) addRemovedFrom(origin + 1)
      continue
    }
    row.moved = true
    row.movedUp = origin > stayed[nextStayed]
    row.movedPast = left[row.movedUp ? stayed.findLast(at => at < origin) : stayed.find(at => at > origin)]
  }
}

/**
 * Matches two lists by id. Rows come in the right side's order, a removed one where it used to stand.
 * `markChanges` is called with each row whose two sides may differ. Of two rows that changed places either can be
 * called moved, so a comparison that `isBackwards`, with the newer side on the left, takes the one that it would forwards.
 */
export function alignRows(left, right, markChanges, isBackwards) {
  const rows = []
  let leftEnd = left.length
  let rightEnd = right.length
  let start = 0
  for (const most = Math.min(leftEnd, rightEnd); start < most; start++) {
    const before = left[start]
    const after = right[start]
    if (before !== after && before.id !== after.id) break
    rows[start] = pairedRow(before, after, start, start, markChanges)
  }
  if (start === leftEnd && start === rightEnd) return rows
  while (leftEnd > start && rightEnd > start && left[leftEnd - 1].id === right[rightEnd - 1].id) {
    leftEnd--
    rightEnd--
  }
  alignMiddle(rows, left, right, { start, leftEnd, rightEnd, isBackwards }, markChanges)
  for (; leftEnd < left.length; leftEnd++, rightEnd++) {
    rows.push(pairedRow(left[leftEnd], right[rightEnd], leftEnd, rightEnd, markChanges))
  }
  return rows
}
