import { lastStep } from '../../helpers.js'
import { columnLabel, tableCaption } from '../../tries/index.js'
import { describeIdeas } from '../content/describeIdeas.js'
import { describeRecipe } from '../content/describeRecipe.js'
import { drawPrint } from '../html/drawPrint.js'
import { mastheadBlocks } from '../layout/headingBlocks.js'
import { ideaSections } from '../layout/noteBlocks.js'
import { finishPrint, openFlow, readySection } from '../layout/openFlow.js'
import { pourRecipe } from '../layout/pourRecipe.js'
import { addRunningText, isHeaded } from '../layout/runningBlocks.js'
import { keyBlock } from '../layout/signs.js'
import { block, blocksHeight, textLines } from '../layout/textLines.js'
import { readLayout } from '../presets/layoutSchema.js'
import { measureParagraph } from '../type/measureParagraph.js'
import { chartBlocks } from './chartBlocks.js'
import { describeEntries, describeFindings, describeLogMasthead } from './describeLog.js'
import { describeTable } from './describeTable.js'
import { entryBlocks } from './entryBlocks.js'
import { gatherLog } from './gatherLog.js'
import { tableParts } from './tableParts.js'

/** What a log has unless told otherwise. */
export const LOG_PARTS = { hasNotes: true, hasWords: true, hasFindings: true, hasTable: true, hasKeeper: true }

const TABLE = 'Table of tries'
const MOST_LEFT_EMPTY = 0.45
const LEAST_CARRIED_OVER = 0.2
const SIGN_WORDS = { more: 'more', less: 'less', changed: 'different', added: 'added', removed: 'left out' }
// The log has told all this already.
const NOT_IN_THE_KEEPER = { changes: false, cookNotes: false, ideas: false, testForm: false, revisionLabel: true }

const proseBlock = (role, paragraph, style, { size, gap = style.rowSpace } = {}) =>
  block(role, textLines(paragraph, style, { width: style.textWidth, size }), { gap })

function pourTable(flow, log, options) {
  const { style, sheets } = flow
  const table = describeTable(log, options)
  const remarks = [
    `Marked against ${columnLabel(log.reference)}.`,
    tableCaption(log.document, { ...log, basis: 'amount' }),
    table.hasLetters && 'A letter stands for one wording of a step.',
  ]
  const caption = measureParagraph([style.voices.aside(remarks.filter(Boolean).join(' '))])
  const signs = Object.entries(SIGN_WORDS).filter(([sign]) => table.signs.has(sign))
  const key = [
    keyBlock(signs, sheets.width, style),
    proseBlock('caption', caption, style, { size: style.smallSize, gap: 0 }),
  ]

  tableParts(table, style).forEach(({ columnHeads, rows }, at, parts) => {
    const blocks = [...rows, ...(at ? [] : key.filter(({ lines }) => lines.length))].map(one => ({
      ...one,
      group: TABLE,
    }))
    // A table is read down its columns, so one that isn't long is worth a new page to keep whole.
    const height = style.headingSize * 2 + blocksHeight([columnHeads, ...blocks])
    const rest = sheets.bottom - flow.end.y - style.sectionSpace
    const page = sheets.emptyHeight
    // Nothing follows the last part on its page, so a short tail would stand there alone.
    const hasLoneTail = at === parts.length - 1 && height - rest < page * LEAST_CARRIED_OVER
    const isBadBreak = hasLoneTail || rest < page * MOST_LEFT_EMPTY
    if (height > rest && height < page && isBadBreak) flow.turnPage()
    flow.pour({ ...readySection(blocks, at ? `${TABLE}, continued` : TABLE), columnHeads })
  })
}

function pourFindings(flow, log, options) {
  const { style } = flow
  const { lead, items } = describeFindings(log, options)
  const blocks = [
    { ...proseBlock('caption', lead, style, { size: style.smallSize }), keepsWithNext: true },
    ...items.map(item => proseBlock('finding', item, style)),
  ]
  flow.pour(readySection(blocks, 'What made a difference'))
}

function pourClosing(flow, recipes, layout, isKeeper) {
  const { style } = flow
  const words = isKeeper ? 'The favourite' : 'As it stands'
  for (const recipe of recipes) {
    flow.turnPage()
    const kicker = proseBlock('kicker', measureParagraph([style.voices.subheading(words)]), style, {
      size: style.headingSize,
    })
    flow.pour(readySection([kicker]))
    flow.end = { ...flow.end, isTop: true }
    pourRecipe(flow, recipe, layout)
  }
}

/**
 * Returns what `gatherLog` gave as a print, and yields the second half of its progress.
 * `options` are `{ charts, hasNotes, hasWords, hasFindings, hasTable, hasKeeper }`, with `units`,
 * `locale`, `region` and `decimalMark`; `charts` are ids of the log's `chartable` rows.
 */
export function* layOutLogInSteps(log, preset, given = {}) {
  const { document, table, closing } = log
  const { charts = log.usualCharts, hasNotes, hasWords, hasFindings, hasTable, hasKeeper } = { ...LOG_PARTS, ...given }
  const { units, locale, region, decimalMark = '.', hasPhotos } = given
  const chosen = readLayout(preset)
  const coverPlace = chosen.coverPlace === 'end' ? 'beside' : chosen.coverPlace
  const layout = { ...chosen, coverPlace, show: { ...chosen.show, ...NOT_IN_THE_KEEPER } }
  const display = { units, locale, region, decimalMark, hasPhotos }
  const recipes = closing.revisions.map(({ id }) => describeRecipe(document, id, layout, display))
  const options = { ...display, voices: recipes[0].voices, hasNotes, hasWords }
  const flow = openFlow(recipes[0], layout, { hasHeader: isHeaded(layout) })
  const { sheets, style } = flow
  function finish() {
    const { title } = document
    addRunningText(flow, { title, label: 'Development log' })
    return finishPrint(flow, { title, label: 'development log', fontPt: style.size })
  }

  const area = { width: sheets.width, height: sheets.emptyHeight }
  flow.pour(readySection(mastheadBlocks(describeLogMasthead(log, options), area, style)))
  const entries = describeEntries(log, options)
  yield 0.6
  flow.pour({ heading: 'The tries', blocksAt: () => entryBlocks(entries, flow) })
  if (log.isOpening) return finish()
  yield 0.7
  if (hasFindings && log.hasFindings) pourFindings(flow, log, options)
  if (hasNotes) for (const section of ideaSections(describeIdeas(document, options), style)) flow.pour(section)
  const charted = log.chartable.filter(({ id }) => charts.includes(id))
  flow.pour({ heading: 'Try by try', blocksAt: () => charted.flatMap(row => chartBlocks(log, row, options, flow)) })
  yield 0.8
  if (hasTable && table.rows.length) pourTable(flow, log, options)
  yield 0.9
  if (hasKeeper) pourClosing(flow, recipes, layout, closing.isKeeper)
  return finish()
}

export const layOutLog = (log, preset, options) => lastStep(layOutLogInSteps(log, preset, options))

/** A recipe's development log: `layOutLog`'s print, with its `html`. `options` are also those of `gatherLog`. */
export const renderLog = (document, preset, options) =>
  drawPrint(layOutLog(gatherLog(document, options), preset, options))
