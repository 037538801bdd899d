import { formatScore, revisionLabel } from '../../history/index.js'
import { chartStory, sayVerdict, showValue } from '../../tries/index.js'
import { isolate } from '../../words/index.js'
import { STAR } from '../html/pageHtml.js'
import { bar, block, labelMarks, textLines } from '../layout/textLines.js'
import { measureParagraph } from '../type/measureParagraph.js'
import { chartedValues } from './gatherLog.js'

// In ems.
const PLOT_HEIGHT = 4.5
const STAR_PITCH = 0.85
const LINE = 1.35
const WIDEST_SLOT = 7
const SLOT_GAP = 0.6

const HALF_STAR = 'M.5.03V.74L.2.94.31.6.02.38.38.37Z'

/** The verdict is the story's, which weighs every revision whichever of them the log keeps to. */
function describeVerdict({ document, table, scope }, { variable }, options) {
  if (!table.columns.some(({ cooks }) => cooks.average)) return ''
  const verdict = sayVerdict(
    chartStory(document, { variable, revision: table.shown }, { region: options.region }),
    options,
  )
  return scope.id === 'all' ? verdict : `Of all revisions: ${verdict}`
}

function describePoints({ table }, row, options) {
  const { voices, decimalMark } = options
  const values = chartedValues(row)
  return table.columns.map(({ at, revision, cooks: { average }, isBest }) => {
    const cell = row.cells[at]
    const shown = cell && !cell.value ? '?' : showValue(cell?.value, options).text
    const say = (voice, text) => measureParagraph([voice(text)])
    return {
      value: values[at],
      average,
      shown: say(values[at] ? voices.strong : voices.aside, shown),
      label: say(isBest ? voices.emphatic : voices.plain, revisionLabel(revision)),
      score: say(isBest ? voices.emphatic : voices.quiet, average ? formatScore(average, decimalMark) : '–'),
    }
  })
}

/** A column of stars, from the foot up, to the nearest half. */
function starMarks(average, middle, foot, size) {
  const side = size * 0.75
  const halves = Math.round(average * 2)
  return Array.from({ length: Math.ceil(halves / 2) }, (_, at) => ({
    kind: 'shape',
    d: at * 2 + 1 < halves ? STAR : HALF_STAR,
    x: middle - side / 2,
    y: foot - at * STAR_PITCH * size - side,
    width: side,
    height: side,
    ink: 'accent',
  }))
}

/** One line as tall as a chart: a level for each try, joined in steps, and under it the try's stars and label. */
function plotLine(points, { slot, size, low, high, isRated }) {
  const [text, weight] = [LINE * size, size * 0.16]
  const levelOf = ({ low: from, high: to }) =>
    text + PLOT_HEIGHT * size * (high > low ? (high - (from + to) / 2) / (high - low) : 0.5)
  const plotEnd = text + (PLOT_HEIGHT + 0.5) * size
  const axis = plotEnd + (isRated ? 5 * STAR_PITCH * size + text + size * 0.4 : 0)
  const marks = points.flatMap(({ value, average, shown, label, score }, at) => {
    const [x, middle] = [at * slot, (at + 0.5) * slot]
    const say = (paragraph, y) => labelMarks(paragraph, { x: middle, y, size, anchor: 'middle' })
    const before = points[at - 1]
    const own = [...say(label, axis + size * 1.15)]
    if (isRated) {
      const foot = axis - size * 0.2
      own.push(...say(score, foot - (Math.ceil(Math.round(average * 2) / 2) * STAR_PITCH + 0.3) * size))
      own.push(...starMarks(average, middle, foot, size))
    }
    if (!value) return [...say(shown, plotEnd - size * 0.5), ...own]
    const y = levelOf(value)
    const rise = before?.value ? levelOf(before.value) - y : 0
    const riser =
      Math.abs(rise) > weight && bar(x - 0.25, Math.min(y, y + rise) + weight, 0.5, Math.abs(rise) - weight, 'muted')
    const isNew = before?.shown.text !== shown.text
    return [
      bar(x, y, slot, weight, 'ink'),
      ...(riser ? [riser] : []),
      ...(isNew ? say(shown, y - size * 0.35) : []),
      ...own,
    ]
  })
  return { height: axis + text + size * 0.3, marks: [...marks, bar(0, axis, points.length * slot, 0.5, 'line')] }
}

/** Makers of the blocks that chart one row of the table. Tries that a line can't hold go on in another, to one scale. */
export function chartBlocks(log, row, options, { style, sheets }) {
  const { voices, textWidth } = style
  const points = describePoints(log, row, options)
  const values = points.flatMap(({ value }) => value ?? [])
  const low = values.reduce((least, value) => Math.min(least, value.low), Infinity)
  const high = values.reduce((most, value) => Math.max(most, value.high), -Infinity)
  const ems = SLOT_GAP + points.reduce((most, { shown, label }) => Math.max(most, shown.width, label.width), 1.5)
  const size = Math.floor(Math.min(style.runningSize * 0.9, sheets.emptyHeight / 24, textWidth / ems) * 2) / 2
  const lineCount = Math.ceil(points.length / Math.floor(textWidth / (ems * size)))
  const perLine = Math.ceil(points.length / lineCount)
  const slot = Math.min(textWidth / perLine, Math.max(ems, WIDEST_SLOT) * size)
  const scale = { slot, size, low, high, isRated: points.some(({ average }) => average) }

  const verdict = describeVerdict(log, row, options)
  const title = measureParagraph([
    voices.strong(isolate(row.name)),
    row.detail && voices.quiet(` (${row.detail})`),
    verdict && voices.aside(`\u00a0· ${verdict}`),
  ])
  const titleLines = textLines(title, style, { width: textWidth })
  return [
    () => block('chartTitle', titleLines, { id: row.id, gap: style.sectionSpace, keepsWithNext: true }),
    ...Array.from({ length: lineCount }, (_, at) => () => {
      const line = plotLine(points.slice(at * perLine, (at + 1) * perLine), scale)
      return block('chart', [line], { id: row.id, gap: style.stepSpace })
    }),
  ]
}
