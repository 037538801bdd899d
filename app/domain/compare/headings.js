import { groupRows, rowHeading } from '../recipe/index.js'

/** Each row's run of one heading, by its index in the list. */
const runsAt = (list, rows) => groupRows(list, rows).flatMap(run => run.rows.map(() => run))

/** Rows that only this side has go with the shared row above them under their heading, or else the first below. */
function addFollowers(rows, runs, indexKey, changeOf) {
  const ordered = rows.filter(row => row[indexKey] !== null).sort((a, b) => a[indexKey] - b[indexKey])
  const isShared = row => row.left && row.right
  const leaders = new Map()
  for (const row of ordered.filter(isShared).reverse()) leaders.set(runs[row[indexKey]], row)
  for (const row of ordered) {
    const run = runs[row[indexKey]]
    if (isShared(row)) leaders.set(run, row)
    else changeOf.get(leaders.get(run))?.rows.push(row)
  }
}

/**
 * The headings that were renamed, added or removed, among the aligned `rows` of two lists, as
 * `{ status, from, to, rows }`. A row that only passed from one lasting heading to another is in none of them.
 */
export function findHeadingChanges(list, rows, left, right) {
  const [leftRuns, rightRuns] = [left, right].map(side => runsAt(list, side))
  const lasting = new Set()
  const crossings = new Map(leftRuns.map(run => [run, new Map()]))
  for (const row of rows) {
    if (!row.left || !row.right) continue
    const [from, to] = [leftRuns[row.leftIndex], rightRuns[row.rightIndex]]
    if (!row.fields.includes('group')) lasting.add(from).add(to)
    else if (crossings.get(from).has(to)) crossings.get(from).get(to).push(row)
    else crossings.get(from).set(to, [row])
  }

  const changes = []
  const changeOf = new Map()
  const all = [...crossings].flatMap(([from, ways]) => [...ways].map(([to, crossed]) => ({ from, to, crossed })))
  // Where a heading's rows went several ways, the heading went with most of them.
  for (const { from, to, crossed } of all.sort((a, b) => b.crossed.length - a.crossed.length)) {
    const [isGone, isNew] = [from, to].map(run => run.group !== '' && !lasting.has(run))
    const isRenamed = isGone && isNew
    if (!isRenamed && (!(isGone || isNew) || crossed.every(row => row.moved))) continue
    if (isGone) lasting.add(from)
    if (isNew) lasting.add(to)
    const change = {
      status: isRenamed ? 'changed' : isNew ? 'added' : 'removed',
      from: rowHeading(list, crossed[0].left),
      to: rowHeading(list, crossed[0].right),
      rows: [...crossed],
    }
    changes.push(change)
    for (const row of crossed) changeOf.set(row, change)
  }
  addFollowers(rows, leftRuns, 'leftIndex', changeOf)
  addFollowers(rows, rightRuns, 'rightIndex', changeOf)
  return changes
}
