import { fillColumns } from './fillColumns.js'
import { headingBlock } from './headingBlocks.js'

/** A section's blocks at any column width, each made when first asked for. */
function blocksByWidth(blocksAt) {
  const known = new Map()
  return width => {
    if (!known.has(width)) {
      const makers = blocksAt(width)
      const made = []
      known.set(width, { count: makers.length, at: index => (made[index] ??= makers[index]()) })
    }
    return known.get(width)
  }
}

const columnWidthOf = ({ width, columns = 1, columnGap = 0 }) => (width - columnGap * (columns - 1)) / columns

/** A row is split only when it is taller, with the heading that it must stay under, than an empty page. */
function isTallerThan(height, blocks, index) {
  const row = blocks.at(index)
  const above = index > 0 && blocks.at(index - 1)
  return row.height + (above.keepsWithNext ? above.height + row.gap : 0) > height
}

/**
 * Pours a section on to the sheets from `start`, which is `{ page, y }`, and returns where it ends.
 * `blocksAt(width)` gives a function for each block, to make it. A table's `columnHeads` are a block to repeat on each
 * page, as the `heading` is. `frameOn(page)` gives the `{ x, width, columns?, columnGap? }` that it may use there,
 * unless a block `spansPage`.
 */
export function flowSection({ heading, columnHeads, blocksAt, frameOn }, start, sheets, style) {
  let { page, y } = start
  let cursor = { index: 0, line: 0 }
  let splitRow = null
  // Heads that would take most of a page can't be on every one.
  const repeatsHeads = columnHeads?.height < sheets.emptyHeight / 3
  const headsHeight = repeatsHeads ? columnHeads.height + style.rowSpace : 0
  const once = columnHeads && !repeatsHeads ? [() => columnHeads] : []
  const blocksOf = blocksByWidth(width => [...once, ...blocksAt(width)])
  for (let hasBegun = false; ; y = sheets.topOf(++page)) {
    if (page >= sheets.pageLimit) return { page, y }
    const frame = frameOn(page)
    const width = columnWidthOf(frame)
    const blocks = blocksOf(width)
    if (!blocks.count) return start
    const rows = {
      count: blocks.count,
      // The rest of a split row keeps the lines that it had, even on a wider page.
      at: index => (index === cursor.index && splitRow) || blocks.at(index),
      splits: index =>
        isTallerThan(sheets.emptyHeight - headsHeight, blocksOf(columnWidthOf(frameOn(page + 1))), index),
    }
    const fill = (top, mustAdvance) =>
      fillColumns(rows, cursor, { count: frame.columns ?? 1, height: sheets.bottom - top, mustAdvance })

    const wording = hasBegun ? `${rows.at(cursor.index).group ?? heading}, continued` : heading
    let title = heading && headingBlock(wording, frame.width, style)
    let top = y + (title ? title.height + style.headingSpace : 0) + headsHeight
    let filled = fill(top, false)
    if (!filled.columns.length && y === sheets.topOf(page)) {
      // Better a page without the section's heading than a row cut in two to make room for it.
      const wouldFitNext = page > 0 && frameOn(page + 1).width > frame.width && !rows.splits(cursor.index)
      title = null
      top = y + headsHeight
      filled = fill(top, !wouldFitNext)
    }
    if (!filled.columns.length) continue

    if (title) sheets.place(page, title, title.lines, { x: frame.x, y, width: frame.width })
    if (repeatsHeads) sheets.place(page, columnHeads, columnHeads.lines, { ...frame, y: top - headsHeight })
    filled.columns.forEach(({ pieces }, column) => {
      const x = frame.x + column * (width + (frame.columnGap ?? 0))
      for (const { block, lines, y: down } of pieces) {
        const across = block.spansPage ? { x: 0, width: sheets.width } : { x, width }
        sheets.place(page, block, lines, { ...across, y: top + down })
      }
    })
    hasBegun = true
    splitRow = filled.next.line ? rows.at(filled.next.index) : null
    cursor = filled.next
    if (cursor.index === rows.count) return { page, y: top + Math.max(...filled.columns.map(column => column.height)) }
  }
}
