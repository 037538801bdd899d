import { measureParagraph } from '../type/measureParagraph.js'
import { cutWithin } from '../type/wrapParagraph.js'
import { bar, baselineOf, block, labelMarks } from './lines.js'

const LINE_SPACING = 1.45

/** The room that a header or a footer takes, with the space that parts it from the text. */
export const runningHeight = ({ runningSize }) => runningSize * (LINE_SPACING + 1.3)

// Only here is a title ever shortened: the first page has it whole.
function runningTitle(title, room, voice) {
  const whole = measureParagraph([voice(title.replace(/\s+/g, ' ').trim())])
  if (whole.width <= room) return whole
  const kept = room > 3 ? `${whole.text.slice(0, cutWithin(whole, 0, room - 1.2)).trimEnd()}…` : ''
  return measureParagraph([voice(kept)])
}

function runningLine(title, ending, width, { runningSize: size, voices }) {
  const height = size * LINE_SPACING
  const y = baselineOf(height, size)
  const end = measureParagraph([voices.quiet(ending)])
  const start = runningTitle(title, width / size - end.width - 1.5, voices.aside)
  const marks = [...labelMarks(start, { x: 0, y, size }), ...labelMarks(end, { x: width, y, size, anchor: 'right' })]
  return { height, marks }
}

export function headerBlock({ title, label }, width, style) {
  const { height, marks } = runningLine(title, label, width, style)
  return block('header', [{ height: height + 2, marks: [...marks, bar(0, height + 1.5, width, 0.5, 'line')] }])
}

/** The first page has no header, so its footer names the recipe and the revision. */
export function footerBlock({ title, label }, { page, pageCount }, width, style) {
  const count = `Page ${page + 1} of ${pageCount}`
  const line = page ? runningLine('', count, width, style) : runningLine(title, `${label} · ${count}`, width, style)
  return block('footer', [line])
}
