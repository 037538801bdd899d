import { wrapParagraph } from '../type/wrapParagraph.js'

// A block is lines that stay together, a line is `{ height, marks }`, and a mark is a thing drawn: text, a filled
// `bar`, a tick `box` or a `star`. Marks are placed from the line's top left corner, in points.

// Arabic, Thai and emoji reach higher and lower than Latin letters.
const FALLBACK_SPACING = 1.45

export const baselineOf = (height, size) => height / 2 + size * 0.3

/** `x` and `width` bound the ink. `anchor` is the edge that holds still, since the text may come out narrower. */
const textMark = (paragraph, { runs, width }, { x, y, size, anchor = 'left' }) => ({
  kind: 'text',
  x: anchor === 'right' ? x - width * size : x,
  y,
  width: width * size,
  size,
  anchor,
  runs,
  rtl: paragraph.rtl,
  fonts: paragraph.fonts,
})

/** A mark for a paragraph that is known to fit on one line. */
export const labelMarks = (paragraph, place) =>
  wrapParagraph(paragraph, Infinity).map(line => textMark(paragraph, line, place))

export const bar = (x, y, width, height, ink) => ({ kind: 'bar', x, y, width, height, ink })

export function textLines(paragraph, style, { x = 0, width, size = style.size, spacing = style.spacing }) {
  // Sizes go by half points, which the page's drawing can state exactly.
  size = Math.floor(size * 2) / 2
  const height = size * (paragraph.hasFallback ? Math.max(spacing, FALLBACK_SPACING) : spacing)
  // A right-to-left page is laid out from the left and mirrored when done.
  const start = paragraph.rtl && !style.rtl ? { x: x + width, anchor: 'right' } : { x }
  const place = { ...start, y: baselineOf(height, size), size }
  return wrapParagraph(paragraph, width / size).map(line => ({ height, marks: [textMark(paragraph, line, place)] }))
}

/** Draws a rule under the last line, `space` below it. */
export function ruledOff(lines, { x = 0, width, space, weight, ink }) {
  const last = lines.at(-1)
  if (!last) return lines
  const rule = bar(x, last.height + space, width, weight, ink)
  return [...lines.slice(0, -1), { height: rule.y + weight, marks: [...last.marks, rule] }]
}

export const heightOf = lines => lines.reduce((sum, line) => sum + line.height, 0)

/** `gap` is the space above it, unless it starts a column. */
export const block = (role, lines, fields) => ({ role, gap: 0, lines, height: heightOf(lines), ...fields })
