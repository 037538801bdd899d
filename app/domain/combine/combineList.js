import { diff3Merge } from 'node-diff3'

import { combineRow, wordingOf } from './combineRow.js'
import { isAgreed, partOf, sideToTake } from './threeWay.js'

/** Rows moved in different parts of the list on each side; null if the moves touch. */
function joinMoves({ left, right, bases }) {
  if (!isAgreed(bases)) return null
  const regions = diff3Merge(left, bases[0], right)
  const ids = regions.flatMap(({ ok }) => ok)
  return regions.every(({ ok }) => ok) && ids.length === left.length && new Set(ids).size === ids.length ? ids : null
}

function orderShared(list, sides, shared, choose) {
  const orders = partOf(sides, rows => rows.map(({ id }) => id).filter(id => shared.has(id)))
  const settled = orders[sideToTake(orders)] ?? joinMoves(orders)
  const rowsOf = ids => ids.map(id => shared.get(id))
  if (settled) return rowsOf(settled)
  return choose({ key: `${list}/order`, field: 'order', list, left: rowsOf(orders.left), right: rowsOf(orders.right) })
}

/** A row that one side lacks: it was added, or removed, or removed on one side and changed on the other. */
function combineLoneRow(list, rows, choose) {
  const { left, right, bases } = rows
  const row = left ?? right
  if (!bases.some(Boolean)) return row
  const wordings = partOf(rows, version => wordingOf(list, version))
  const side = sideToTake(wordings)
  if (side) return rows[side]
  const base = isAgreed(wordings.bases) ? bases[0] : undefined
  return choose({ key: `${list}/${row.id}`, field: 'row', list, row, base, left, right })
}

/** One side's own rows, under the id of the shared row that they follow; null for the top of the list. */
function ownRowsAfter(rows, shared, keep) {
  const runs = new Map([[null, []]])
  let after = null
  for (const { id } of rows) {
    if (shared.has(id)) runs.set((after = id), [])
    else runs.get(after).push(keep(id))
  }
  return runs
}

// Rows that carry on the heading above come before any that start another, or the heading would be split in two.
function weave(above, runs) {
  const kept = runs.map(run => run.filter(Boolean))
  const cuts = kept.map(run => run.findIndex(row => row.group !== above?.group)).map(at => (at < 0 ? Infinity : at))
  return [...kept.flatMap((run, at) => run.slice(0, cuts[at])), ...kept.flatMap((run, at) => run.slice(cuts[at]))]
}

/** The ingredients or the steps. `sideOrder` says whose rows come first where both sides added some in one place. */
export function combineList(list, revisions, sideOrder, choose) {
  const sides = partOf(revisions, revision => revision[list])
  const byId = partOf(sides, rows => new Map(rows.map(row => [row.id, row])))
  const versionsOf = id => partOf(byId, rows => rows.get(id))
  const shared = new Map(
    sides.left.filter(({ id }) => byId.right.has(id)).map(({ id }) => [id, combineRow(list, versionsOf(id), choose)]),
  )
  const runs = sideOrder.map(side =>
    ownRowsAfter(sides[side], shared, id => combineLoneRow(list, versionsOf(id), choose)),
  )
  const rowsAfter = row =>
    weave(
      row,
      runs.map(run => run.get(row?.id ?? null)),
    )
  return [...rowsAfter(null), ...orderShared(list, sides, shared, choose).flatMap(row => [row, ...rowsAfter(row)])]
}
