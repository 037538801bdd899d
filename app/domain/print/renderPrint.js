import { sayCount } from '../words/index.js'
import { describeRecipe } from './content/describeRecipe.js'
import { drawPrint } from './html/drawPrint.js'
import { fitAdvice } from './layout/fitAdvice.js'
import { layOutRecipe } from './layout/layOutRecipe.js'
import { finishPrint } from './layout/openFlow.js'
import { addRunningText, isHeaded } from './layout/runningBlocks.js'
import { breaksAWord } from './layout/textLines.js'
import { PRINT_RANGES, readLayout } from './presets/layoutSchema.js'

/** The side's width as it came out, and the narrowest and widest that it could be, in percent of the text's. */
function sideWidthOf({ placement, width, least, most }, textWidth) {
  const [percent, min, max] = [width, least, most].map(points => Math.round((points / textWidth) * 100))
  return placement === 'side' ? { percent, min, max } : null
}

function columnAdjustments(layout, content, { plan, change }, side) {
  if (!content.groups.length || content.batches) return []
  if (change.ingredientPlacement)
    return [`To fit better, the ingredients are on top in ${sayCount(plan.columns, 'column')}.`]
  const held = plan.columns > 1 ? `${plan.columns} columns` : 'its longest words'
  return [
    layout.ingredientPlacement !== plan.placement &&
      content.steps.length > 0 &&
      'There is no room beside the steps, so the ingredients are on top.',
    plan.columns < layout.ingredientColumns &&
      `There is room for ${sayCount(plan.columns, 'column')} of ingredients, not ${layout.ingredientColumns}.`,
    change.sideWidthPercent && side && `To fit better, the side is widened to ${side.percent}%.`,
    plan.strays &&
      !change.sideWidthPercent &&
      (side.percent > layout.sideWidthPercent
        ? `The side is widened to ${side.percent}% to hold ${held}.`
        : `The side is narrowed to ${side.percent}% to leave room for the steps.`),
  ]
}

function coverAdjustment({ cover }, { sheets }, change) {
  if (cover && !sheets.pages.flat().some(({ role }) => role === 'cover')) return 'There is no room for the cover.'
  return change.coverPlace && 'The last page is full, so the cover is small and with the title.'
}

/** The pages as placed blocks of marks, in points, and `adjustments`: sentences on where the settings had to give. */
export function layOutPrint(document, revisionId, preset, options) {
  const layout = readLayout(preset)
  const describe = settings => describeRecipe(document, revisionId, settings, options)
  const content = describe(layout)
  const { flow, plan, change, pageCount } = layOutRecipe(content, layout, { hasHeader: isHeaded(layout) })
  addRunningText(flow, { title: content.title, label: content.runningLabel })

  const fontPt = flow.style.size
  const sideWidth = sideWidthOf(plan, flow.sheets.width)
  return finishPrint(flow, {
    title: content.title,
    label: content.label,
    fontPt,
    ingredientColumns: plan.columns,
    ingredientPlacement: plan.placement,
    sideWidth: change.sideWidthPercent ? null : sideWidth,
    adjustments: [
      layout.fitToOnePage &&
        pageCount > 1 &&
        `This doesn’t fit one page even at ${PRINT_RANGES.fontPt.min} pt, so it takes ${pageCount} at ${fontPt} pt. ${fitAdvice(layout, describe)}`,
      pageCount === 1 && fontPt < layout.fontPt && `Set in ${fontPt} pt to fit one page.`,
      ...columnAdjustments(layout, content, { plan, change }, sideWidth),
      coverAdjustment(content, flow, change),
      breaksAWord(flow.sheets.pages) && 'A word is wider than the page, so it is broken with a hyphen.',
    ].filter(Boolean),
  })
}

/**
 * A revision as printed pages: what `layOutPrint` gives, with its `html`.
 * `options` is `{ scale, units, locale, region, decimalMark }`, all optional.
 */
export const renderPrint = (document, revisionId, preset, options) =>
  drawPrint(layOutPrint(document, revisionId, preset, options))
