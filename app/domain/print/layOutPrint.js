import { revisionOf } from '../history/index.js'
import { countOf } from '../text/index.js'
import { describeRecipe } from './content/describeRecipe.js'
import { layOutPages } from './layout/layOutPages.js'
import { layoutOf, PRINT_RANGES } from './presets/layoutSchema.js'
import { pageSizeOf } from './presets/papers.js'

const SMALLEST = PRINT_RANGES.fontPt.min

// Every size is tried in turn: a smaller one can bring back a column and so take more room, not less.
function fitOnePage(content, layout) {
  for (let fontPt = layout.fontPt; fontPt >= SMALLEST; fontPt--) {
    const laidOut = layOutPages(content, layout, fontPt, 1)
    if (laidOut) return { ...laidOut, fontPt }
  }
  return null
}

function adjustmentsOf(layout, content, { plan, fontPt, pages }) {
  const hasIngredients = content.groups.length > 0
  const lostSide = layout.ingredientPlacement !== plan.placement && hasIngredients && content.steps.length > 0
  const lostColumns = plan.columns < layout.ingredientColumns && hasIngredients
  return [
    layout.fitToOnePage &&
      pages.length > 1 &&
      `This doesn’t fit one page even at ${SMALLEST} pt, so it stays at ${fontPt} pt.`,
    fontPt < layout.fontPt && `Set in ${fontPt} pt to fit one page.`,
    lostSide && 'There is no room beside the steps, so the ingredients are on top.',
    lostColumns &&
      `There is room for ${countOf(plan.columns, 'column')} of ingredients, not ${layout.ingredientColumns}.`,
  ].filter(Boolean)
}

/** The pages as placed blocks of marks, in points, and `adjustments`: sentences on where the settings had to give. */
export function layOutPrint(document, revisionId, preset, options = {}) {
  const { scale = 1, units = 'asWritten', locale, region, decimalMark = '.' } = options
  const written = revisionOf(document, revisionId)
  if (!written) throw new Error('This recipe has no such revision.')
  if (!(scale > 0 && Number.isFinite(scale))) throw new Error('The scale is not a number above 0.')

  const layout = layoutOf(preset)
  const revision = { ...written, title: written.title ?? document.title, tags: written.tags ?? document.tags }
  const content = describeRecipe(document, revision, layout, { scale, units, locale, region, decimalMark })
  const result = (layout.fitToOnePage && fitOnePage(content, layout)) || {
    ...layOutPages(content, layout, layout.fontPt),
    fontPt: layout.fontPt,
  }
  const { width, height } = pageSizeOf(layout)
  return {
    title: content.title,
    label: content.label,
    pages: result.pages,
    pageCount: result.pages.length,
    widthPt: width,
    heightPt: height,
    fontPt: result.fontPt,
    ingredientColumns: result.plan.columns,
    ingredientPlacement: result.plan.placement,
    adjustments: adjustmentsOf(layout, content, result),
  }
}
