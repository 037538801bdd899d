import { widestWord } from '../type/wrapParagraph.js'
import { bar, block, findBaseline, labelMarks, ruledOff, textLines } from './textLines.js'

// In ems.
const CHANGE_GUTTER = 0.65
const BOX_GUTTER = 1.3
const BOX = 0.72
const AMOUNT_GAP = 0.7
const WIDEST_AMOUNT = 6
const NUMBER_SCALE = 1.2
const NUMBER_GAP = 0.7
const GROUP_SCALE = 0.88

/** Where a row's own text may start, past the change bars and tick boxes. */
export const gutterWidth = ({ size, hasMarks, hasBoxes }) =>
  size * ((hasMarks ? CHANGE_GUTTER : 0) + (hasBoxes ? BOX_GUTTER : 0))

/** The lines of an ingredient or step: its text from `x`, whatever `lead` puts before that, and its remark below. */
export function rowLines(row, text, { x, width }, style, lead = () => []) {
  const { size } = style
  const box = { x, width: width - x }
  const lines = textLines(text, style, box)
  if (!lines.length) lines.push({ height: size * style.spacing, marks: [] })
  const y = findBaseline(lines[0].height, size)
  lines[0].marks.unshift(...lead(y))
  if (style.hasBoxes) {
    const side = size * BOX
    lines[0].marks.push({
      kind: 'box',
      x: gutterWidth(style) - size * BOX_GUTTER,
      y: y + size * 0.06 - side,
      width: side,
      height: side,
    })
  }
  if (row.remark) lines.push(...textLines(row.remark, style, { ...box, size: style.smallSize, spacing: 1.3 }))
  if (row.isMarked) for (const line of lines) line.marks.push(bar(0, 0, size * 0.2, line.height, 'ink'))
  return lines
}

/** The width of the amounts' column in ems. An amount too long for it runs on into its name instead. */
function amountColumn(rows, room) {
  const limit = Math.min(WIDEST_AMOUNT, room * 0.45 - AMOUNT_GAP)
  return Math.max(0, ...rows.map(row => row.amount.width).filter(width => width <= limit))
}

export function drawRule(width, style) {
  const x = style.hasMarks ? style.size * CHANGE_GUTTER : 0
  return { x, width: width - x, space: style.rowSpace, weight: 0.4, ink: 'rule' }
}

/** Makers of the blocks of rows that stand `space` apart, and of the headings over them. */
export function underHeadings(groups, width, style, space, rowBlock) {
  const rule = drawRule(width, style)
  const gap = Math.max(style.size * 0.9, space * 1.6)
  const groupBlock = heading => {
    const box = { x: rule.x, width: rule.width, size: style.headingSize * GROUP_SCALE, spacing: 1.2 }
    const lines = ruledOff(textLines(heading, style, box), { ...rule, ink: 'accent' })
    return block('group', lines, { gap, keepsWithNext: true })
  }
  return groups.flatMap(({ heading, rows }) => [
    ...(heading ? [() => groupBlock(heading)] : []),
    ...rows.map((row, index) => () => rowBlock(row, index || heading ? space : gap * 1.5, heading?.text)),
  ])
}

/** The widest word of these paragraphs, in ems, of those that the page could hold. */
const widestOf = (paragraphs, { textWidth, size }, atLeast = 0) =>
  paragraphs.reduce((ems, paragraph) => (paragraph ? widestWord(paragraph, textWidth / size, ems) : ems), atLeast)

function headingsNeed(groups, style) {
  const headings = groups.map(group => group.heading)
  return (widestOf(headings, style) * style.headingSize * GROUP_SCALE + drawRule(0, style).x) / style.size
}

/** The ems that a column needs to break no word: with names `aligned` past the amounts, or `runIn` after them. */
export function ingredientNeeds(groups, style) {
  const rows = groups.flatMap(group => group.rows)
  const gutter = gutterWidth(style) / style.size
  const name = widestOf(
    rows.map(row => row.name),
    style,
  )
  const word = widestOf(
    rows.flatMap(row => [row.amount, row.remark]),
    style,
    name,
  )
  return {
    aligned: gutter + amountColumn(rows, Infinity) + AMOUNT_GAP + name,
    runIn: Math.max(gutter + word, headingsNeed(groups, style)),
  }
}

function stepIndent(groups, style) {
  const widestNumber = groups.at(-1)?.rows.at(-1).number
  return gutterWidth(style) + (widestNumber ? (widestNumber.width * NUMBER_SCALE + NUMBER_GAP) * style.size : 0)
}

/** The ems that the steps need to break no word, or `atLeast`. */
export function stepsNeed(groups, atLeast, style) {
  const indent = stepIndent(groups, style) / style.size
  const texts = groups.flatMap(group => group.rows.map(row => row.text))
  return Math.max(indent + widestOf(texts, style, atLeast - indent), headingsNeed(groups, style))
}

/** A list of functions that each make a block, so that only rows that reach a page of this width are wrapped to it. */
export function ingredientBlocks(groups, width, style) {
  const { size } = style
  const gutter = gutterWidth(style)
  const allRows = groups.flatMap(group => group.rows)
  const column = amountColumn(allRows, (width - gutter) / size)
  const nameX = gutter + (column ? (column + AMOUNT_GAP) * size : 0)
  const nameRoom = (width - nameX) / size
  const isSqueezed = row => widestOf([row.name, row.remark], style, nameRoom) > nameRoom + 1e-6
  // Where most rows have no amount, indenting them all past an empty column would waste it.
  const isSparse = allRows.filter(row => row.amount.width).length < allRows.length / 2
  // A few rows may run on among aligned ones; more would look ragged.
  const allRunIn = allRows.filter(isSqueezed).length > allRows.length / 10
  const runsIn = row => allRunIn || row.amount.width > column || (isSparse && !row.amount.width) || isSqueezed(row)
  const rule = drawRule(width, style)

  const rowBlock = (row, gap, group) => {
    const lines = runsIn(row)
      ? rowLines(row, row.runIn(), { x: gutter, width }, style)
      : rowLines(row, row.name, { x: nameX, width }, style, y => labelMarks(row.amount, { x: gutter, y, size }))
    return block('ingredient', ruledOff(lines, rule), { id: row.id, gap, group })
  }
  return underHeadings(groups, width, style, style.rowSpace, rowBlock)
}

export function stepBlocks(groups, width, style) {
  const numberSize = style.size * NUMBER_SCALE
  const x = stepIndent(groups, style)
  const numberEnd = x - style.size * NUMBER_GAP
  const stepBlock = (step, gap, group) => {
    const lead = y =>
      step.number ? labelMarks(step.number, { x: numberEnd, y, size: numberSize, anchor: 'right' }) : []
    return block('step', rowLines(step, step.text, { x, width }, style, lead), { id: step.id, gap, group })
  }
  return underHeadings(groups, width, style, style.stepSpace, stepBlock)
}
