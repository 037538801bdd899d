import { mastheadBlocks } from '../layout/headingBlocks.js'
import { bylineLines } from '../layout/noteBlocks.js'
import { finishPrint, openFlow, readySection } from '../layout/openFlow.js'
import { commonRatio, photoRows } from '../layout/photoBlocks.js'
import { ruleForWriting } from '../layout/pourRecipe.js'
import { addRunningText, isHeaded } from '../layout/runningBlocks.js'
import { keyBlock, SIGN_ROOM, signMarks } from '../layout/signs.js'
import { block, inColumns, labelMarks, movedTo, ruledOff, textLines, withLead } from '../layout/textLines.js'
import { PRINT_RANGES, readLayout } from '../presets/layoutSchema.js'
import { describeComparison } from './describeComparison.js'

// In ems. Where a column would be narrower, the type gets smaller.
const NARROWEST_COLUMN = 11
const COLUMN_GAP = 1.6
const NUMBER_GAP = 0.55

/** The two columns: their `width`, and `across`, which joins the lines of each into those of one row. */
function columnsOf({ textWidth, size }) {
  const width = (textWidth - COLUMN_GAP * size) / 2
  return { width, across: ([left, right]) => inColumns([left, movedTo(textWidth - width, right)]) }
}

function cardLines({ mark, number, text, remark }, { width, numberWidth }, style) {
  const { size } = style
  const signRoom = SIGN_ROOM * size
  const x = signRoom + (numberWidth && (numberWidth + NUMBER_GAP) * size)
  const box = { x, width: width - x }
  const lines = withLead(textLines(text, style, box), style, y => [
    ...signMarks(mark, 0, y, size),
    ...(number ? labelMarks(number, { x: signRoom + numberWidth * size, y, size, anchor: 'right' }) : []),
  ])
  return [...lines, ...textLines(remark, style, { ...box, size: style.smallSize })]
}

function itemBlocks(items, style) {
  const { size, smallSize, textWidth, rowSpace } = style
  const { width, across } = columnsOf(style)
  const cards = items.flatMap(({ cells = [] }) => cells.flat())
  const numberWidth = cards.reduce((widest, { number }) => Math.max(widest, number?.width ?? 0), 0)
  const space = numberWidth ? style.stepSpace * 0.6 : rowSpace
  const ruled = lines => ruledOff(lines, { width: textWidth, space, weight: 0.4, ink: 'rule' })
  const whole = { x: SIGN_ROOM * size, width: textWidth - SIGN_ROOM * size }
  return items.map(({ type, key, cells, text }) => () => {
    if (type === 'fold') {
      const lines = textLines(text, style, { width: textWidth, size: smallSize, align: 'middle' })
      return block('fold', ruled(lines), { gap: space })
    }
    if (type !== 'row') return block('group', textLines(text, style, whole), { gap: size * 0.6, keepsWithNext: true })
    const columns = cells.map(own => own.flatMap(card => cardLines(card, { width, numberWidth }, style)))
    return block('compared', ruled(across(columns)), { id: key, gap: space })
  })
}

/** What is known of each revision, a line beside its like. */
function sideBlocks(sides, style) {
  const { size, smallSize, headingSize } = style
  const { width, across } = columnsOf(style)
  const box = { x: SIGN_ROOM * size, width: width - SIGN_ROOM * size }
  const row = linesOf => block('side', across(sides.map(linesOf)))
  return [
    row(({ title }) => textLines(title, style, { ...box, size: headingSize, spacing: 1.3 })),
    row(({ remarks }) => remarks.flatMap(remark => textLines(remark, style, { ...box, size: smallSize }))),
    row(({ summary }) => textLines(summary, style, box)),
  ].filter(({ lines }) => lines.length)
}

function tastingBlocks(sides, style) {
  const { width, across } = columnsOf(style)
  const x = SIGN_ROOM * style.size
  const linesOf = tasting =>
    tasting
      ? movedTo(x, [
          ...bylineLines(tasting, width - x, { ...style, size: style.smallSize }),
          ...textLines(tasting.notes, style, { width: width - x }),
        ])
      : []
  const length = Math.max(...sides.map(({ tastings }) => tastings.length))
  return Array.from({ length }, (_, at) => () => {
    const lines = across(sides.map(({ tastings }) => linesOf(tastings[at])))
    return block('cook', lines, { gap: style.stepSpace })
  })
}

/** Each side's photos in its own column, so many `across`. */
function photoBlocks(photosBySide, across, flow) {
  const { style } = flow
  const columns = columnsOf(style)
  const x = SIGN_ROOM * style.size
  const ratio = commonRatio(photosBySide.flat())
  const rows = photosBySide.map(photos => photoRows(photos, { x, width: columns.width - x, across, ratio }, flow))
  return Array.from({ length: Math.max(...rows.map(({ length }) => length)) }, (_, at) =>
    block('photos', columns.across(rows.map(own => own[at] ?? [])), { gap: style.size * 0.25 }),
  )
}

function headsBlock(sides, style) {
  const { width, across } = columnsOf(style)
  const box = { x: SIGN_ROOM * style.size, width: width - SIGN_ROOM * style.size, size: style.smallSize }
  const rule = { width, space: style.rowSpace, weight: 0.9, ink: 'ink' }
  return block('columnHeads', across(sides.map(({ label }) => ruledOff(textLines(label, style, box), rule))))
}

/**
 * Two revisions side by side, as a print. `view` is `{ document, pair, comparison, editsOf, notes }`, as for
 * `writeComparison`, with its `wording`. `options` are `{ changesOnly, hasNotes, locale, decimalMark }`.
 */
export function layOutComparison(view, preset, options = {}) {
  const layout = readLayout(preset)
  const content = describeComparison(view, layout, options)
  const room = openFlow(content, layout).sheets.width / (NARROWEST_COLUMN * 2 + COLUMN_GAP)
  const size = Math.min(layout.fontPt, Math.max(PRINT_RANGES.fontPt.min, Math.floor(room)))
  const flow = openFlow(content, layout, { size, hasHeader: isHeaded(layout) })
  const { sheets, style } = flow

  const key = keyBlock(
    content.signs.map(sign => [sign, sign]),
    sheets.width,
    style,
  )
  flow.pour(readySection(mastheadBlocks(content.masthead, { width: sheets.width, height: sheets.emptyHeight }, style)))
  if (key.lines.length) flow.pour(readySection([key]), { gap: style.rowSpace * 2 })
  flow.pour(readySection(sideBlocks(content.sides, style)))
  const [firstPhotos, morePhotos] = [[0, 1], [1]].map(span => content.sides.map(({ photos }) => photos.slice(...span)))
  flow.pour(readySection(photoBlocks(firstPhotos, 1, flow)), { gap: style.stepSpace })
  const columnHeads = headsBlock(content.sides, style)
  for (const { heading, items } of content.sections.filter(({ items }) => items.length)) {
    const blocksAt = () => itemBlocks(items, style)
    // The recipe's own fields stand right under the names of the two sides, and need no heads of their own.
    if (heading) flow.pour({ heading, columnHeads, blocksAt })
    else flow.pour({ blocksAt }, { gap: style.stepSpace })
  }
  if (content.sides.some(({ tastings }) => tastings.length)) {
    flow.pour({ heading: 'Tasting notes', columnHeads, blocksAt: () => tastingBlocks(content.sides, style) })
  }
  if (morePhotos.flat().length)
    flow.pour({ ...readySection(photoBlocks(morePhotos, 2, flow), 'More photos'), columnHeads })
  if (layout.show.writingLines) ruleForWriting(flow)
  addRunningText(flow, content)

  const adjustments = size < layout.fontPt ? [`Set in ${size} pt, so that two revisions fit side by side.`] : []
  return finishPrint(flow, { title: content.title, label: content.label, fontPt: size, adjustments })
}
