import { SIGN_ROOM, signMarks } from '../layout/signs.js'
import { block, inColumns, ruledOff, textLines, withLead } from '../layout/textLines.js'
import { widestWord } from '../type/wrapParagraph.js'

// In ems. The widths past which a cell, a row's head and a column's head wrap.
const EASY_CELL = 7
const EASY_HEAD = 11
const EASY_TOP = 4
const CELL_GAP = 0.4
const DETAIL_SCALE = 0.88
const SMALLEST = 6.5

const sum = numbers => numbers.reduce((a, b) => a + b, 0)

/** The ems in which none of these cells breaks a word, and most need only a line. Details may take several. */
function widthOf(cells, easy, limit) {
  let ems = 1
  for (const { text, detail } of new Set(cells)) {
    ems = widestWord(text, limit, Math.max(ems, Math.min(text.width, easy)))
    ems = Math.max(ems, widestWord(detail, limit) * DETAIL_SCALE, Math.min(detail.width / 1.8, easy))
  }
  return ems + 0.05
}

/** The columns in as few runs as hold them, each about as full as the next. */
function intoParts(widths, room) {
  const within = limit => {
    const parts = []
    let used = Infinity
    widths.forEach((width, at) => {
      if (used + width > limit) {
        parts.push([])
        used = 0
      }
      parts.at(-1).push(at)
      used += width
    })
    return parts
  }
  const fewest = within(room).length
  let limit = room
  while (fewest > 1 && limit > room / 2 && within(limit - 1).length === fewest) limit--
  return within(limit)
}

/** `grid` is `{ heads, rows }`, with rows of `{ id, head, cells }`. `room` and all widths are in ems. */
function plan(grid, room) {
  const { heads, rows } = grid
  const headCells = rows.map(({ head }) => head)
  const headWidth = Math.min(widthOf(headCells, Math.min(EASY_HEAD, room / 4), room) + CELL_GAP, room / 2)
  const widths = heads.map((head, at) => {
    const ems = Math.max(
      widthOf([head], EASY_TOP, room),
      widthOf(
        rows.map(({ cells }) => cells[at]),
        EASY_CELL,
        room,
      ),
    )
    return Math.min(SIGN_ROOM + ems + CELL_GAP, room - headWidth)
  })
  const parts = intoParts(widths, room - headWidth)
  const linesIn = ({ text, detail }, ems) => Math.ceil(text.width / ems) + Math.ceil(detail.width / ems)
  const rowHeight = (part, cells, least) =>
    0.3 + part.reduce((most, at) => Math.max(most, linesIn(cells[at], widths[at] - SIGN_ROOM)), least)
  const heightOf = part =>
    2 + rowHeight(part, heads, 1) + sum(rows.map(({ head, cells }) => rowHeight(part, cells, linesIn(head, headWidth))))
  return { ...grid, headWidth, widths, parts, height: sum(parts.map(heightOf)) }
}

const upright = ({ tries, rows }) => ({ heads: tries.map(({ head }) => head), rows })

const turned = ({ tries, rows }) => ({
  heads: rows.map(({ head }) => head),
  rows: tries.map((one, at) => ({ ...one, cells: rows.map(({ cells }) => cells[at]) })),
})

/**
 * What `describeTable` gave, as parts of `{ columnHeads, rows }`: the tries across the top, or down the side if that
 * takes fewer parts. Columns that the page can't hold go on in a further part, beside the same rows.
 */
export function tableParts(table, style) {
  const { textWidth, rowSpace } = style
  const size = Math.min(Math.max(8, style.size * 0.78), Math.max(SMALLEST, textWidth / 24))
  const room = textWidth / size
  const [across, down] = [upright, turned].map(gridOf => plan(gridOf(table), room))
  const turns = down.parts.length < across.parts.length && (down.parts.length === 1 || down.height < across.height)
  const { heads, rows, headWidth, widths, parts } = turns ? down : across

  function cellLines({ text, detail, sign }, x, width) {
    const box = { x: x * size, width: (width - CELL_GAP) * size, spacing: 1.3 }
    const lead = y => signMarks(sign, box.x - size * 0.75, y, size)
    const lines = withLead(textLines(text, style, { ...box, size }), { ...box, size }, lead)
    return [...lines, ...textLines(detail, style, { ...box, size: size * DETAIL_SCALE })]
  }

  return parts.map(part => {
    // What is left over is shared out, so that every part is as wide as the page.
    const spare = (room - headWidth - sum(part.map(at => widths[at]))) / (part.length + 1)
    const spans = [headWidth, ...part.map(at => widths[at])].map(width => width + spare)
    const boxes = part.map((at, place) => ({ at, x: sum(spans.slice(0, place + 1)), width: spans[place + 1] }))
    const rowLines = (head, cells, rule) => {
      const columns = boxes.map(({ at, x, width }) => cellLines(cells[at], x + SIGN_ROOM, width - SIGN_ROOM))
      const lines = inColumns([head ? cellLines(head, 0, spans[0]) : [], ...columns])
      return ruledOff(lines, { width: textWidth, space: rowSpace, ...rule })
    }
    const rowBlock = ({ id, head, cells }) =>
      block('tableRow', rowLines(head, cells, { weight: 0.4, ink: 'rule' }), { id, gap: rowSpace })
    return {
      columnHeads: block('columnHeads', rowLines(null, heads, { weight: 0.9, ink: 'ink' })),
      rows: rows.map(rowBlock),
    }
  })
}
