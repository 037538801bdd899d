import { pageSizeOf, POINTS_PER_MM } from '../presets/papers.js'
import { heightOf } from './lines.js'
import { runningHeight } from './runningBlocks.js'

// Letters may stand a little outside their line, and italics outside their width. In ems.
const OVERSHOOT = 0.15

const OTHER_SIDE = { left: 'right', right: 'left' }

/** The pages being filled. Positions given to it are from the text area's left edge and the page's top. */
export function createSheets(layout, style, pageLimit) {
  const paper = pageSizeOf(layout)
  const margin = layout.marginMm * POINTS_PER_MM + style.size * OVERSHOOT
  const running = layout.show.headerFooter ? runningHeight(style) : 0
  const firstTop = margin + style.size * OVERSHOOT * 2
  const topOf = page => (page ? Math.max(firstTop, margin + running) : firstTop)
  const bottom = paper.height - margin - running
  const across = (x, width) => (style.rtl ? paper.width - margin - x - width : margin + x)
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
    while (pages.length <= page) pages.push([])
    pages[page].push({ role, id, x: across(x, width), y, width, height: heightOf(lines), marks })
  }

  return {
    pages,
    pageLimit,
    place,
    topOf,
    bottom,
    width: paper.width - margin * 2,
    emptyHeight: bottom - topOf(1),
    headerTop: margin,
    footerBottom: paper.height - margin,
  }
}
