import { widestWord, wrapParagraph } from '../type/wrapParagraph.js'
import { drawRule, gutterWidth, rowLines, underHeadings } from './rowBlocks.js'
import { block, ruledOff, sideBySide, textLines } from './textLines.js'

// In ems.
const NARROWEST_NAMES = 8
const CELL_GAP = 1.2
const EASY_CELL = 5.5

/**
 * The `{ x, width }` of each column of figures, and the width left for the names. Where the figures would squeeze the
 * names, they go on a line of their own, which holds as many as it can.
 */
function planTable({ groups, batches }, style) {
  const { size, textWidth } = style
  const rows = groups.flatMap(group => group.rows)
  const figures = [...[...rows, ...batches.figures].map(row => row.cells), batches.total?.cells ?? []]
  const measure = (table, widthOf) =>
    batches.heads.map((_, at) => Math.max(...table.map(cells => (cells[at] ? widthOf(cells[at]) : 0))))
  const spanOf = ems => ems.reduce((sum, em) => sum + em + CELL_GAP, 0) * size
  const unbroken = cell => Math.max(0, ...wrapParagraph(cell, Infinity).map(line => line.width))
  const words = measure([batches.heads, ...figures], cell => widestWord(cell, textWidth / size))
  const whole = measure([batches.heads, ...figures], unbroken)
  const wholeFigures = measure(figures, unbroken).map((em, at) => Math.max(em, words[at]))
  const names = rows.reduce((ems, row) => widestWord(row.name, textWidth / size, ems), NARROWEST_NAMES)
  const room = textWidth - gutterWidth(style)

  // The heads wrap before an amount is parted from its unit.
  const choices = [
    whole.map(em => Math.max(em, EASY_CELL)),
    whole,
    wholeFigures,
    whole.map((em, at) => Math.max(words[at], em / 2)),
  ]
  const beside = choices.find(ems => spanOf(ems) <= room - names * size)
  const ems = beside ?? [...choices.slice(1), words].find(choice => spanOf(choice) <= room)
  if (!ems) return { namesWidth: textWidth, columns: null }
  const columns = ems.map((em, at) => ({ x: textWidth - spanOf(ems.slice(at)) + CELL_GAP * size, width: em * size }))
  return { namesWidth: textWidth - (beside ? spanOf(ems) : 0), columns, isBeside: Boolean(beside) }
}

/** The ingredients as a table: a percentage and an amount for each batch, then the totals and what they leave out. */
export function batchSection(content, style) {
  const { groups, batches } = content
  const { namesWidth, columns, isBeside } = planTable(content, style)
  const gutter = gutterWidth(style)
  const width = style.textWidth
  const rule = drawRule(width, style)
  const heavyRule = { ...rule, weight: 0.9, ink: 'ink' }

  const withCells = (nameLines, cells, size) => {
    const cellLines = cells.map((cell, at) =>
      textLines(cell, style, { x: gutter, width: width - gutter, ...columns?.[at], size, align: 'right' }),
    )
    if (isBeside) return sideBySide([nameLines, ...cellLines])
    return [...nameLines, ...(columns ? sideBySide(cellLines) : cellLines.flat())]
  }
  const rowBlock = (row, gap, group) => {
    const lines = withCells(rowLines(row, row.name, { x: gutter, width: namesWidth }, style), row.cells)
    return block('ingredient', ruledOff(lines, rule), { id: row.id, gap, group })
  }
  const totalBlock = ({ name, cells }, under) => {
    const lines = withCells(textLines(name, style, { x: gutter, width: namesWidth - gutter }), cells)
    return block('total', ruledOff(lines, under), { gap: style.rowSpace * 2 })
  }
  const footnoteBlock = text =>
    block('footnote', textLines(text, style, { ...rule, size: style.smallSize }), { gap: style.rowSpace * 2 })

  const heads = ruledOff(withCells([], batches.heads, style.smallSize), heavyRule)
  return {
    heading: 'Ingredients',
    columnHeads: block('columnHeads', heads),
    blocksAt: () => [
      ...underHeadings(groups, width, style, style.rowSpace, rowBlock),
      ...(batches.total ? [() => totalBlock(batches.total, heavyRule)] : []),
      ...batches.figures.map(figure => () => totalBlock(figure, rule)),
      ...batches.footnotes.map(text => () => footnoteBlock(text)),
    ],
  }
}
