import { oneLine } from '../../words/index.js'
import { measureParagraph } from '../type/measureParagraph.js'
import { cutWithin } from '../type/wrapParagraph.js'
import { bar, findBaseline, labelMarks } from './textLines.js'

const LINE_SPACING = 1.45

/** Cards come apart, so each says whose it is whatever the switch. */
export const isHeaded = ({ show, paper }) => show.headerFooter || paper === 'Card4x6'

/** The room that a header or a footer takes, with the space that parts it from the text. */
export const runningHeight = ({ runningSize, runningSpace }) => runningSize * (LINE_SPACING + runningSpace)

// Only here is a title ever shortened: the first page has it whole.
export function runningTitle(title, room, voice) {
  const whole = measureParagraph([voice(oneLine(title))])
  if (whole.width <= room) return whole
  const kept = room > 3 ? `${whole.text.slice(0, cutWithin(whole, 0, room - 1.2)).trimEnd()}…` : ''
  return measureParagraph([voice(kept)])
}

function runningLine(title, ending, width, { runningSize: size, voices }) {
  const height = size * LINE_SPACING
  const y = findBaseline(height, size)
  const end = measureParagraph([voices.quiet(ending)])
  const start = runningTitle(title, width / size - end.width - 1.5, voices.aside)
  const marks = [...labelMarks(start, { x: 0, y, size }), ...labelMarks(end, { x: width, y, size, anchor: 'right' })]
  return { height, marks }
}

/** Puts a ruled line with a title at one end and a few words at the other over a page's text. */
export function addHeader({ sheets, style }, page, title, ending) {
  const { width } = sheets
  const { height, marks } = runningLine(title, ending, width, style)
  const lines = [{ height: height + 2, marks: [...marks, bar(0, height + 1.5, width, 0.5, 'line')] }]
  sheets.place(page, { role: 'header' }, lines, { x: 0, y: sheets.headerTop, width })
  sheets.pages[page].unshift(sheets.pages[page].pop())
}

export function addFooter({ sheets }, page, line) {
  sheets.place(page, { role: 'footer' }, [line], { x: 0, y: sheets.footerBottom - line.height, width: sheets.width })
}

/** Names and numbers the pages of a finished flow. The first has no header, so its footer carries the title. */
export function addRunningText(flow, { title, label }) {
  const { pages, width, hasHeader, hasFooter } = flow.sheets
  pages.forEach((_, page) => {
    const count = `${page + 1} of ${pages.length}`
    const ending = [!page && label, `Page ${count}`].filter(Boolean).join(' · ')
    if (hasFooter) addFooter(flow, page, runningLine(page ? '' : title, ending, width, flow.style))
    if (hasHeader && page) addHeader(flow, page, title, hasFooter ? label : count)
  })
}
