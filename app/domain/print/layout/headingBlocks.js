import { measureParagraph } from '../type/measureParagraph.js'
import { wrapParagraph } from '../type/wrapParagraph.js'
import { block, ruledOff, textLines } from './textLines.js'

/** Grand on a full sheet, modest on a card, and smaller for a title that would otherwise pass two lines. */
function titleSize(title, { width, height }, { size: base, titleShare }) {
  const smallest = base * 1.25
  let size = Math.min(base * 2.9, Math.max(base * 1.7, height * titleShare), width / 5)
  while (size > smallest && wrapParagraph(title, width / size).length > 2) size = Math.max(smallest, size * 0.92)
  return size
}

export function mastheadBlocks({ title, facts, remarks }, area, style) {
  const { width } = area
  const { size, smallSize } = style
  const titleLines = textLines(title, style, { width, size: titleSize(title, area, style), spacing: 1.15 })
  const parts = [
    { role: 'title', lines: titleLines, gap: 0 },
    { role: 'facts', lines: textLines(facts, style, { width, spacing: 1.35 }), gap: size * 0.2 },
    ...remarks.map(remark => ({
      role: 'remark',
      lines: textLines(remark, style, { width, size: smallSize, spacing: 1.35 }),
      gap: size * 0.15,
    })),
  ].filter(part => part.lines.length)
  const rule = { width, space: style.sectionSpace * 0.5, weight: Math.max(0.75, size * 0.09), ink: 'accent' }
  return parts.map(({ role, lines, gap }, index) =>
    block(role, index === parts.length - 1 ? ruledOff(lines, rule) : lines, { gap }),
  )
}

export const headnoteBlocks = (lines, width, style) =>
  lines.map(
    ({ text, startsParagraph, isSmall }) =>
      () =>
        block('headnote', textLines(text, style, { width, size: isSmall ? style.smallSize : style.size }), {
          gap: startsParagraph ? style.stepSpace : 0,
        }),
  )

export function headingBlock(text, width, style) {
  const paragraph = measureParagraph([style.voices.heading(text)])
  const size = Math.min(style.headingSize, Math.max(style.size, width / paragraph.width))
  const lines = textLines(paragraph, style, { width, size, spacing: (style.headingSize * 1.3) / size })
  return block('heading', lines)
}
