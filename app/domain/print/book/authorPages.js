import { readySection } from '../layout/openFlow.js'
import { block, blocksHeight, textLines } from '../layout/textLines.js'
import { measureParagraph } from '../type/measureParagraph.js'
import { openingBlock } from './displayPages.js'

// In ems: about 80 letters.
const EASY_LINE = 34

/** A paragraph's lines in the pieces that a page may end between, so that no line is left alone at either end. */
const unparted = lines =>
  lines.length < 4 ? [lines] : [lines.slice(0, 2), ...lines.slice(2, -2).map(line => [line]), lines.slice(-2)]

/** The author's text in the middle of the page's width. Line breaks are kept, and a blank line leaves a space. */
export function proseBlocks(text, style, { voice = style.voices.plain, ems = EASY_LINE, ...type } = {}) {
  const width = Math.min(style.textWidth, ems * style.size)
  const box = { x: (style.textWidth - width) / 2, width, ...type }
  return text.split(/\n\s*\n/).flatMap(passage =>
    passage
      .split('\n')
      .flatMap(paragraph => unparted(textLines(measureParagraph([voice(paragraph)]), style, box)))
      .filter(lines => lines.length)
      .map((lines, at) => block('prose', lines, { gap: at ? 0 : style.stepSpace * 1.4 })),
  )
}

/** Pours blocks with this `share` of the page's spare height above them. */
function pourLowered(flow, blocks, share) {
  const { end, sheets } = flow
  flow.end = { ...end, y: end.y + Math.max(0, sheets.bottom - end.y - blocksHeight(blocks)) * share }
  flow.pour(readySection(blocks))
}

export function pourDedication(flow, text) {
  const { style } = flow
  const type = { voice: style.voices.dedication, size: style.headingSize, align: 'middle', ems: 24 }
  pourLowered(flow, proseBlocks(text, style, type), 0.3)
}

export function pourCopyright(flow, text) {
  const { style } = flow
  pourLowered(flow, proseBlocks(text, style, { voice: style.voices.quiet, size: style.smallSize, align: 'middle' }), 1)
}

export function pourIntroduction(flow, text) {
  flow.pour(readySection([openingBlock(flow, 'Introduction')]))
  flow.pour(readySection(proseBlocks(text, flow.style)))
}
