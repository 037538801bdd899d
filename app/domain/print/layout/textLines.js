import { widestWord, wrapParagraph } from '../type/wrapParagraph.js'

// A block is lines that stay together, a line is `{ height, marks }`, and a mark is a thing drawn: text, a filled
// `bar`, a tick `box`, a `star`, `dots`, a `shape` or a `photo`.
// Marks are placed from the line's top left corner, in points.

// Arabic, Thai and emoji reach higher and lower than Latin letters.
const FALLBACK_SPACING = 1.45

/** How far along a line of text each anchor lies. */
export const ANCHORS = { left: 0, middle: 0.5, right: 1 }

export const findBaseline = (height, size) => height / 2 + size * 0.3

/** `x` and `width` bound the ink. `anchor` is the edge that holds still, since the text may come out narrower. */
const textMark = (paragraph, { runs, width, fonts = paragraph.fonts }, { x, y, size, anchor = 'left' }) => ({
  kind: 'text',
  x: x - width * size * ANCHORS[anchor],
  y,
  width: width * size,
  size,
  anchor,
  runs,
  rtl: paragraph.rtl,
  fonts,
})

/** A mark for a paragraph that is known to fit on one line. */
export const labelMarks = (paragraph, place) =>
  wrapParagraph(paragraph, Infinity).map(line => textMark(paragraph, line, place))

export const bar = (x, y, width, height, ink) => ({ kind: 'bar', x, y, width, height, ink })

/**
 * A paragraph as lines within a box, at its `align`ed edge or 'middle'. Where the box is too narrow for a word that the
 * page's text could hold, the type gets smaller, so only a word wider than the page is ever broken.
 */
export function textLines(paragraph, style, { x = 0, width, size = style.size, spacing = style.spacing, align }) {
  const word = widestWord(paragraph, style.textWidth / Math.min(size, style.size), width / size)
  // Sizes go by half points, which the page's drawing can state exactly.
  size = Math.floor(Math.min(size, width / word + 1e-9) * 2) / 2
  const height = size * (paragraph.hasFallback ? Math.max(spacing, FALLBACK_SPACING) : spacing)
  // A right-to-left page is laid out from the left and mirrored when done.
  const anchor = align ?? (paragraph.rtl && !style.rtl ? 'right' : 'left')
  const place = { x: x + width * ANCHORS[anchor], anchor, y: findBaseline(height, size), size }
  return wrapParagraph(paragraph, width / size).map(line => ({ height, marks: [textMark(paragraph, line, place)] }))
}

/**
 * Puts the marks that `lead` gives for a baseline before the first line. That is as tall as type of this `size` needs,
 * even where the text is empty or had to be smaller.
 */
export function withLead([first = { height: 0, marks: [] }, ...rest], { size, spacing }, lead) {
  const height = Math.max(first.height, size * spacing)
  const y = findBaseline(height, size)
  return [{ height, marks: [...lead(y), ...first.marks.map(mark => ({ ...mark, y }))] }, ...rest]
}

/** The cells of a table's row, each a list of lines at its own `x`, as one list of lines. */
export function sideBySide(cells) {
  const count = Math.max(0, ...cells.map(lines => lines.length))
  return Array.from({ length: count }, (_, at) => {
    const lines = cells.map(cell => cell[at]).filter(Boolean)
    return { height: Math.max(...lines.map(line => line.height)), marks: lines.flatMap(line => line.marks) }
  })
}

/** As `sideBySide`, but drawn a cell at a time, so that a PDF's text can be searched and copied. */
export const inColumns = cells =>
  sideBySide(
    cells.map((lines, column) =>
      lines.map(line => ({ ...line, marks: line.marks.map(mark => ({ ...mark, column })) })),
    ),
  )

/** Lines that were made from the left edge, moved to a column's. */
export const movedTo = (x, lines) =>
  lines.map(line => ({ ...line, marks: line.marks.map(mark => ({ ...mark, x: mark.x + x })) }))

/** Draws a rule under the last line, `space` below it. */
export function ruledOff(lines, { x = 0, width, space, weight, ink }) {
  const last = lines.at(-1)
  if (!last) return lines
  const rule = bar(x, last.height + space, width, weight, ink)
  return [...lines.slice(0, -1), { height: rule.y + weight, marks: [...last.marks, rule] }]
}

/** Whether a word on these pages was too wide for them, and so was given a hyphen. */
export const breaksAWord = pages =>
  pages.some(blocks => blocks.some(({ marks }) => marks.some(({ runs }) => runs?.at(-1)?.isAdded)))

export const linesHeight = lines => lines.reduce((sum, line) => sum + line.height, 0)

/** The height of some blocks, with the space above each. */
export const blocksHeight = blocks => blocks.reduce((sum, { height, gap }) => sum + height + gap, 0)

/** `gap` is the space above it, unless it starts a column. */
export const block = (role, lines, fields) => ({ role, gap: 0, lines, height: linesHeight(lines), ...fields })
