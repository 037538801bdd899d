import { diff3Merge } from 'node-diff3'

import { idsUnderChangedHeadings } from '../compare/index.js'
import { groupRows, rowHeading, rowKey, underHeading } from '../recipe/index.js'
import { combineFields } from './combineFields.js'
import { isAgreed, mapSides, sideToTake } from './threeWay.js'

/** Rows moved in different parts of the list on each side; null if the moves touch. */
function joinMoves({ left, right, bases }) {
  if (!isAgreed(bases)) return null
  const regions = diff3Merge(left, bases[0], right)
  const ids = regions.flatMap(({ ok }) => ok)
  return regions.every(({ ok }) => ok) && ids.length === left.length && new Set(ids).size === ids.length ? ids : null
}

function orderShared(list, sides, shared, ask) {
  const orders = mapSides(sides, rows => rows.map(({ id }) => id).filter(id => shared.has(id)))
  const settled = orders[sideToTake(orders)] ?? joinMoves(orders)
  const rowsOf = ids => ids.map(id => shared.get(id))
  if (settled) return rowsOf(settled)
  const options = { left: rowsOf(orders.left), right: rowsOf(orders.right) }
  return options[ask({ key: `${list}/order`, field: 'order', list, ...options })]
}

/** The rows that both sides have, by id. A heading that each renamed its own way is one question, not one a row. */
function combineShared(list, ids, versionsOf, regrouped, ask) {
  const answers = new Map()
  const combine = id => {
    const versions = versionsOf(id)
    return combineFields(list, versions, (field, options) => {
      const collision = { key: `${list}/${id}/${field}`, field, list, row: versions.left, ...options }
      if (field !== 'group' || !regrouped.left.has(id) || !regrouped.right.has(id)) return ask(collision)
      const names = JSON.stringify([options.base, options.left, options.right].map(row => row && rowHeading(list, row)))
      if (!answers.has(names)) answers.set(names, ask({ ...collision, isHeading: true }))
      return answers.get(names)
    })
  }
  return new Map(ids.map(id => [id, combine(id)]))
}

/** A row that one side lacks: it was added, or removed, or removed on one side and changed on the other. */
function combineLoneRow(list, rows, isRegrouped, ask) {
  const { left, right, bases } = rows
  const row = left ?? right
  if (!bases.some(Boolean)) return row
  // A new name for the heading above it is no change to the row.
  const wordings = mapSides(
    rows,
    version => version && rowKey(list, isRegrouped ? underHeading(list, version, '') : version),
  )
  const base = isAgreed(wordings.bases) ? bases[0] : undefined
  return rows[sideToTake(wordings) ?? ask({ key: `${list}/${row.id}`, field: 'row', list, row, base, left, right })]
}

/** A side's own rows go with their neighbours under a heading that the other side changed: the new names, by id. */
function followedHeadings(list, rows, shared, regroupedByOther) {
  const names = new Map()
  for (const run of groupRows(list, rows)) {
    let leader = run.rows.find(({ id }) => shared.has(id))?.id
    for (const { id } of run.rows) {
      if (shared.has(id)) leader = id
      else if (regroupedByOther.has(leader)) names.set(id, rowHeading(list, shared.get(leader)))
    }
  }
  return names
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
export function combineList(list, revisions, sideOrder, ask) {
  const sides = mapSides(revisions, revision => revision[list])
  const byId = mapSides(sides, rows => new Map(rows.map(row => [row.id, row])))
  const versionsOf = id => mapSides(byId, rows => rows.get(id))
  const regroupedOn = side =>
    new Set(sides.bases.flatMap(base => [...idsUnderChangedHeadings(list, base, sides[side])]))
  const regrouped = { left: regroupedOn('left'), right: regroupedOn('right') }
  const sharedIds = [...byId.left.keys()].filter(id => byId.right.has(id))
  const shared = combineShared(list, sharedIds, versionsOf, regrouped, ask)
  const runs = sideOrder.map(side => {
    const names = followedHeadings(list, sides[side], shared, regrouped[side === 'left' ? 'right' : 'left'])
    return ownRowsAfter(sides[side], shared, id => {
      const row = combineLoneRow(list, versionsOf(id), regrouped[side].has(id), ask)
      return row && names.has(id) ? underHeading(list, row, names.get(id)) : row
    })
  })
  const rowsAfter = row =>
    weave(
      row,
      runs.map(run => run.get(row?.id ?? null)),
    )
  return [...rowsAfter(null), ...orderShared(list, sides, shared, ask).flatMap(row => [row, ...rowsAfter(row)])]
}
