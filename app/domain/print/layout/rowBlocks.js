import { widestWord } from '../type/wrapParagraph.js'
import { bar, block, findBaseline, labelMarks, ruledOff, textLines } from './textLines.js'

// In ems.
const CHANGE_GUTTER = 0.65
const BOX_GUTTER = 1.3
const BOX = 0.72
const AMOUNT_GAP = 0.7
const WIDEST_AMOUNT = 6
const LEAST_INDENT = 1
const NUMBER_SCALE = 1.2
const NUMBER_GAP = 0.7
const GROUP_SCALE = 0.88
// An amount on a line of its own looks as bad as this many more lines of names.
const STACKING_COST = 3

/** Where a row's own text may start, past the change bars and tick boxes. */
export const gutterWidth = ({ size, hasMarks, hasBoxes }) =>
  size * ((hasMarks ? CHANGE_GUTTER : 0) + (hasBoxes ? BOX_GUTTER : 0))

/** An ingredient's or step's lines: any `over` it, its text from `x` after what `lead` puts there, and its remark. */
export function rowLines(row, text, { x, width, over = [] }, style, lead = () => []) {
  const { size } = style
  const box = { x, width: width - x }
  const lines = [...over, ...textLines(text, style, box)]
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

// In eighths of an em, so that a list of any length has few indents to choose from.
const indentPast = ({ amount }) => amount.width && Math.floor((amount.width + AMOUNT_GAP) * 8) / 8

/**
 * The ems from the amounts' edge to the names', up to `most`, that keep a list `room` wide shortest. An amount that is
 * too long for it stands over its name.
 */
function namesIndent(rows, room, most) {
  const needs = rows.map(indentPast)
  if (!needs.some(Boolean)) return 0
  const costOf = indent =>
    rows.reduce(
      (sum, { name }, at) => sum + Math.ceil(name.width / (room - indent)) + (needs[at] > indent ? STACKING_COST : 0),
      0,
    )
  const [best] = [...new Set(needs)]
    .filter(indent => indent > 0 && indent <= Math.min(most, room / 2, WIDEST_AMOUNT * 2))
    .map(indent => ({ indent, cost: costOf(indent) }))
    .sort((a, b) => a.cost - b.cost || b.indent - a.indent)
  return best?.indent ?? Math.max(0, Math.min(LEAST_INDENT, most))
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

/** The ems that a column needs to break no word: with names `aligned` past the amounts, or `stacked` under them. */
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
  const amount = Math.max(0, ...rows.map(indentPast).filter(ems => ems <= WIDEST_AMOUNT + AMOUNT_GAP))
  return {
    aligned: gutter + amount + name,
    stacked: Math.max(gutter + word, headingsNeed(groups, style)),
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
  const room = (width - gutter) / size
  const word = widestOf(
    allRows.flatMap(row => [row.name, row.remark]),
    style,
  )
  const indent = namesIndent(allRows, room, room - word + 1e-12)
  const names = { x: gutter + indent * size, width }
  const rule = drawRule(width, style)

  const rowBlock = (row, gap, group) => {
    const lines =
      indentPast(row) > indent
        ? rowLines(
            row,
            row.name,
            { ...names, over: textLines(row.amount, style, { x: gutter, width: width - gutter }) },
            style,
          )
        : rowLines(row, row.name, names, style, y => labelMarks(row.amount, { x: gutter, y, size }))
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
