import { measurePage, POINTS_PER_MM } from '../presets/papers.js'
import { runningHeight } from './runningBlocks.js'
import { linesHeight } from './textLines.js'

// Letters may stand a little outside their line, and italics outside their width. In ems.
const OVERSHOOT = 0.15

const OTHER_SIDE = { left: 'right', right: 'left', middle: 'middle' }

/**
 * The pages being filled. Positions given to it are from the text area's left edge and the page's top. The `binding`, in
 * points, is left free at the right. The first page has no header.
 */
export function createSheets(layout, style, setup) {
  const { headerFooter } = layout.show
  const { hasHeader = headerFooter, hasFooter = headerFooter, binding = 0, pageLimit = Infinity } = setup
  const paper = measurePage(layout)
  const margin = layout.marginMm * POINTS_PER_MM + style.size * OVERSHOOT
  const running = runningHeight(style)
  const firstTop = margin + style.size * OVERSHOOT * 2
  const topOf = page => (page && hasHeader ? Math.max(firstTop, margin + running) : firstTop)
  const bottom = paper.height - margin - (hasFooter ? running : 0)
  const textWidth = paper.width - margin * 2 - binding
  const across = (x, width) => margin + (style.rtl ? textWidth - x - width : x)
  const pages = []

  function place(page, { role, id }, lines, { x, y, width }) {
    const marks = []
    let top = y
    for (const line of lines) {
      for (const mark of line.marks) {
        const anchor = style.rtl ? OTHER_SIDE[mark.anchor] : mark.anchor
        marks.push({ ...mark, x: across(x + mark.x, mark.width), y: top + mark.y, anchor })
      }
      top += line.height
    }
    if (marks.some(({ column }) => column)) marks.sort((a, b) => (a.column ?? 0) - (b.column ?? 0))
    while (pages.length <= page) pages.push([])
    pages[page].push({ role, id, x: across(x, width), y, width, height: linesHeight(lines), marks })
  }

  return {
    pages,
    paper,
    pageLimit,
    hasHeader,
    hasFooter,
    place,
    topOf,
    bottom,
    width: textWidth,
    emptyHeight: bottom - topOf(1),
    headerTop: margin,
    footerBottom: paper.height - margin,
  }
}
