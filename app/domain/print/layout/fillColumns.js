import { linesHeight } from './textLines.js'

// `rows` is `{ count, at(index), splits(index) }`, and a cursor is the `{ index, line }` that comes next.

const EPSILON = 1e-6
// How much taller the columns may grow to keep a group of ingredients in one of them.
const UNEVENNESS_FOR_A_GROUP = 1.2

/** What must share a column with a block: for a heading, the row under it, or that row's first line if it splits. */
function companyOf(rows, index) {
  if (!rows.at(index).keepsWithNext) return 0
  const next = rows.at(index + 1)
  return next.gap + (rows.splits(index + 1) ? next.lines[0].height : next.height + companyOf(rows, index + 1))
}

function linesWithin(lines, height) {
  let count = 0
  for (let used = 0; count < lines.length && used + lines[count].height <= height + EPSILON; count++) {
    used += lines[count].height
  }
  return count
}

/** With `mustAdvance`, the column takes something even where that breaks a rule, since no page has more room. */
function fillColumn(rows, from, height, mustAdvance) {
  const pieces = []
  let { index, line } = from
  let used = 0
  for (; index < rows.count; index++, line = 0) {
    const block = rows.at(index)
    const y = pieces.length ? used + block.gap : 0
    const lines = line ? block.lines.slice(line) : block.lines
    const isStuck = mustAdvance && !pieces.length
    let count = lines.length
    if (y + (line ? linesHeight(lines) : block.height) + companyOf(rows, index) > height + EPSILON) {
      if (!isStuck && !line && !rows.splits(index)) break
      count = Math.max(linesWithin(lines, height - y), isStuck ? 1 : 0)
      // A heading too tall for any page saves its last line to go with its row.
      if (block.keepsWithNext && count === lines.length && (count > 1 || !isStuck)) count--
    }
    if (!count) break
    const taken = count < lines.length ? lines.slice(0, count) : lines
    pieces.push({ block, lines: taken, y })
    used = y + linesHeight(taken)
    if (count < lines.length) return { pieces, height: used, next: { index, line: line + count } }
  }
  return { pieces, height: used, next: { index, line } }
}

function fillEach(rows, from, count, height, mustAdvance) {
  const columns = []
  let next = from
  while (columns.length < count && next.index < rows.count) {
    const column = fillColumn(rows, next, height, mustAdvance && !columns.length)
    if (!column.pieces.length) break
    columns.push(column)
    next = column.next
  }
  return { columns, next }
}

const holdsAll = (rows, from, count, height) => fillEach(rows, from, count, height).next.index === rows.count

/** The column up to the last group heading in it, or null if that would leave it empty. */
function withoutLastGroup({ pieces }, from) {
  const count = pieces.findLastIndex(piece => piece.block.keepsWithNext)
  if (count < 1) return null
  const { y, lines } = pieces[count - 1]
  return {
    pieces: pieces.slice(0, count),
    height: y + linesHeight(lines),
    next: { index: from.index + count, line: 0 },
  }
}

/** Makes the first column as short as the others allow, then does the same with the rest. */
function balance(rows, from, count, height) {
  if (from.index === rows.count) return []
  let enough = height
  for (let tooShort = 0; count > 1 && enough - tooShort > 0.5;) {
    const middle = (enough + tooShort) / 2
    if (holdsAll(rows, from, count, middle)) enough = middle
    else tooShort = middle
  }
  const first = fillColumn(rows, from, enough)
  const tolerated = Math.min(height, enough * UNEVENNESS_FOR_A_GROUP)
  const cutsGroup = first.next.index < rows.count && rows.at(first.next.index).group
  const shorter = cutsGroup && withoutLastGroup(first, from)
  if (shorter && holdsAll(rows, shorter.next, count - 1, tolerated)) {
    return [shorter, ...balance(rows, shorter.next, count - 1, tolerated)]
  }
  return [first, ...balance(rows, first.next, count - 1, enough)]
}

/** Fills up to `count` columns from the cursor, evenly when the rows end in them. Returns `{ columns, next }`. */
export function fillColumns(rows, from, { count, height, mustAdvance }) {
  if (count === 1 || !holdsAll(rows, from, count, height)) return fillEach(rows, from, count, height, mustAdvance)
  return { columns: balance(rows, from, count, height), next: { index: rows.count, line: 0 } }
}
