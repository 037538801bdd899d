import { longestRise } from './longestRise.js'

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

function pairedRow(left, right, leftIndex, rightIndex, moved, kind) {
  const row = { id: right.id, status: 'same', moved, left, right, leftIndex, rightIndex, fields: NO_FIELDS }
  if (kind.isIdentical(left, right)) return row
  row.fields = kind.changedFields(left, right)
  if (row.fields.length) {
    row.status = 'changed'
    kind.addWords(row)
  }
  return row
}

/** Matches two lists by id. Rows come in the right side's order, a removed one where it used to stand. */
export function alignRows(left, right, kind) {
  const rows = []
  const most = Math.min(left.length, right.length)
  let start = 0
  for (; start < most && left[start].id === right[start].id; start++) {
    rows.push(pairedRow(left[start], right[start], start, start, false, kind))
  }
  if (start === left.length && start === right.length) return rows

  const unmatched = new Map()
  for (let index = start; index < left.length; index++) unmatched.set(left[index].id, index)
  const origins = []
  const order = []
  let isReordered = false
  for (let index = start; index < right.length; index++) {
    const origin = unmatched.get(right[index].id)
    origins.push(origin)
    if (origin === undefined) continue
    unmatched.delete(right[index].id)
    if (origin < order[order.length - 1]) isReordered = true
    order.push(origin)
  }

  const stayed = isReordered ? longestRise(order) : order
  let nextStayed = 0
  const addRemovedFrom = from => {
    for (let index = from, end = stayed[nextStayed] ?? left.length; index < end; index++) {
      if (unmatched.has(left[index].id)) rows.push(loneRow('removed', left[index], null, index, null))
    }
  }
  addRemovedFrom(start)
  for (let index = start; index < right.length; index++) {
    const origin = origins[index - start]
    if (origin === undefined) {
      rows.push(loneRow('added', null, right[index], null, index))
      continue
    }
    const moved = origin !== stayed[nextStayed]
    const row = pairedRow(left[origin], right[index], origin, index, moved, kind)
    rows.push(row)
    if (moved) {
      row.movedUp = origin > stayed[nextStayed]
      row.movedPast = left[row.movedUp ? stayed.findLast(at => at < origin) : stayed.find(at => at > origin)]
      continue
    }
    nextStayed++
    addRemovedFrom(origin + 1)
  }
  return rows
}
