import { bylineLines } from '../layout/noteBlocks.js'
import { photoRows } from '../layout/photoBlocks.js'
import { SIGN_ROOM, signMarks } from '../layout/signs.js'
import { bar, block, blocksHeight, labelMarks, movedTo, textLines, withLead } from '../layout/textLines.js'

// In ems.
const LABEL_SCALE = 1.25
const LABEL_GAP = 0.9
const NARROWEST_TEXT = 12
const NOTE_INDENT = 0.9
// A try that takes less of a page than this is never parted from its cooks.
const SHORT = 1 / 3

const spaced = ({ gap, lines }) => [{ height: gap, marks: [] }, ...lines]

/** Makers of the blocks of each try: its label at the left, and beside that its changes, and then its cooks. */
export function entryBlocks(entries, { style, sheets }) {
  const { size, smallSize, textWidth, stepSpace, rowSpace } = style
  const labelSize = size * LABEL_SCALE
  const labelLine = { size, spacing: Math.max(style.spacing, LABEL_SCALE * 1.1) }
  const labelRoom = entries.reduce((ems, { label }) => Math.max(ems, label.width), 1.4) * labelSize + LABEL_GAP * size
  // A narrow page has the label on a line of its own.
  const x = textWidth - labelRoom < NARROWEST_TEXT * size ? 0 : labelRoom
  const box = { x, width: textWidth - x }

  function tryBlock({ id, label, headline, byline, changes, steps, tastings }, at) {
    const top = textLines(headline, style, box)
    const lines = [
      ...(x
        ? withLead(top, labelLine, y => labelMarks(label, { x: 0, y, size: labelSize }))
        : [...textLines(label, style, { ...box, size: labelSize }), ...top]),
      ...textLines(byline, style, { ...box, size: smallSize }),
      ...textLines(changes, style, box),
    ]
    const rule = { height: stepSpace * 1.1, marks: [bar(0, 0, textWidth, 0.4, 'line')] }
    const keepsWithNext = steps.length + tastings.length > 0
    return block('try', at ? [rule, ...lines] : lines, { id, gap: stepSpace * 1.1, keepsWithNext })
  }

  function stepBlock({ mark, text }, group) {
    const room = SIGN_ROOM * smallSize
    const lines = textLines(text, style, { x: x + room, width: box.width - room, size: smallSize })
    const signed = withLead(lines, { ...style, size: smallSize }, y => signMarks(mark, x, y, smallSize))
    return block('edit', signed, { gap: rowSpace, group })
  }

  function tastingBlock(tasting, group) {
    const indent = NOTE_INDENT * size
    const width = box.width - indent
    const lines = movedTo(x + indent, [
      ...bylineLines(tasting, width, { ...style, size: smallSize }),
      ...textLines(tasting.notes, style, { width }),
    ])
    for (const line of lines) line.marks.push(bar(x, 0, 1.2, line.height, 'rule'))
    return block('cook', lines, { gap: stepSpace * 0.6, group })
  }

  return entries.flatMap((entry, at) => {
    const head = tryBlock(entry, at)
    const rest = [
      ...entry.steps.map(step => stepBlock(step, entry.name)),
      ...entry.tastings.map(tasting => tastingBlock(tasting, entry.name)),
      ...photoRows(entry.photos, { ...box, across: 3 }, { style, sheets }).map(lines =>
        block('photos', lines, { gap: stepSpace * 0.8, group: entry.name }),
      ),
    ]
    const blocks =
      blocksHeight([head, ...rest]) < sheets.emptyHeight * SHORT
        ? [block('try', [...head.lines, ...rest.flatMap(spaced)], { id: entry.id, gap: head.gap })]
        : [head, ...rest]
    return blocks.map(made => () => made)
  })
}
