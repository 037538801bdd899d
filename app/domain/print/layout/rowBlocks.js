import { bar, baselineOf, block, labelMarks, ruledOff, textLines } from './lines.js'

// In ems.
const CHANGE_GUTTER = 0.65
const BOX_GUTTER = 1.3
const BOX = 0.72
const AMOUNT_GAP = 0.7
const WIDEST_AMOUNT = 6
const NUMBER_SCALE = 1.2

/** Where a row's own text may start, past the change bars and tick boxes. */
const gutterOf = ({ size, hasMarks, hasBoxes }) => size * ((hasMarks ? CHANGE_GUTTER : 0) + (hasBoxes ? BOX_GUTTER : 0))

/** The lines of an ingredient or step: its text from `x`, whatever `lead` puts before that, and its remark below. */
function rowLines(row, text, { x, width }, style, lead) {
  const { size } = style
  const box = { x, width: width - x }
  const lines = textLines(text, style, box)
  if (!lines.length) lines.push({ height: size * style.spacing, marks: [] })
  const y = baselineOf(lines[0].height, size)
  lines[0].marks.unshift(...lead(y))
  if (style.hasBoxes) {
    const side = size * BOX
    lines[0].marks.push({
      kind: 'box',
      x: gutterOf(style) - size * BOX_GUTTER,
      y: y + size * 0.06 - side,
      width: side,
      height: side,
    })
  }
  if (!row.isMarked) return lines
  lines.push(...textLines(row.remark, style, { ...box, size: style.smallSize, spacing: 1.3 }))
  for (const line of lines) line.marks.push(bar(0, 0, size * 0.2, line.height, 'ink'))
  return lines
}

/** The width of the amounts' column in ems. An amount too long for it runs on into its name instead. */
function amountColumn(rows, room) {
  const limit = Math.min(WIDEST_AMOUNT, room * 0.45 - AMOUNT_GAP)
  return Math.max(0, ...rows.map(row => row.amount.width).filter(width => width <= limit))
}

function ruleOf(width, style) {
  const x = style.hasMarks ? style.size * CHANGE_GUTTER : 0
  return { x, width: width - x, space: style.rowSpace, weight: 0.4, ink: 'rule' }
}

/** Makers of the blocks of rows that stand `space` apart, and of the headings over them. */
function underHeadings(groups, width, style, space, rowBlock) {
  const rule = ruleOf(width, style)
  const gap = Math.max(style.size * 0.9, space * 1.6)
  const groupBlock = heading => {
    const box = { x: rule.x, width: rule.width, size: style.headingSize * 0.88, spacing: 1.2 }
    const lines = ruledOff(textLines(heading, style, box), { ...rule, ink: 'accent' })
    return block('group', lines, { gap, keepsWithNext: true })
  }
  return groups.flatMap(({ heading, rows }) => [
    ...(heading ? [() => groupBlock(heading)] : []),
    ...rows.map((row, index) => () => rowBlock(row, index || heading ? space : gap * 1.5, heading?.text)),
  ])
}

/** A list of functions that each make a block, so that only rows that reach a page of this width are wrapped to it. */
export function ingredientBlocks(groups, width, style) {
  const { size } = style
  const gutter = gutterOf(style)
  const allRows = groups.flatMap(group => group.rows)
  const column = amountColumn(allRows, (width - gutter) / size)
  // Where most rows have no amount, indenting them all past an empty column would waste it.
  const isSparse = allRows.filter(row => row.amount.width).length < allRows.length / 2
  const nameX = gutter + (column ? (column + AMOUNT_GAP) * size : 0)
  const rule = ruleOf(width, style)

  const rowBlock = (row, gap, group) => {
    const lines =
      row.amount.width > column || (isSparse && !row.amount.width)
        ? rowLines(row, row.runIn(), { x: gutter, width }, style, () => [])
        : rowLines(row, row.name, { x: nameX, width }, style, y => labelMarks(row.amount, { x: gutter, y, size }))
    return block('ingredient', ruledOff(lines, rule), { id: row.id, gap, group })
  }
  return underHeadings(groups, width, style, style.rowSpace, rowBlock)
}

export function stepBlocks(groups, width, style) {
  const gutter = gutterOf(style)
  const numberSize = style.size * NUMBER_SCALE
  const widestNumber = groups.at(-1)?.rows.at(-1).number
  const numberEnd = gutter + (widestNumber?.width ?? 0) * numberSize
  const x = numberEnd + (widestNumber ? style.size * 0.7 : 0)
  const stepBlock = (step, gap, group) => {
    const lead = y =>
      step.number ? labelMarks(step.number, { x: numberEnd, y, size: numberSize, anchor: 'right' }) : []
    return block('step', rowLines(step, step.text, { x, width }, style, lead), { id: step.id, gap, group })
  }
  return underHeadings(groups, width, style, style.stepSpace, stepBlock)
}
