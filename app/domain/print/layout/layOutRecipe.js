import { PRINT_RANGES } from '../presets/layoutSchema.js'
import { openFlow } from './openFlow.js'
import { pourRecipe } from './pourRecipe.js'

const SMALLEST = PRINT_RANGES.fontPt.min
const NEARLY_EMPTY = 1 / 3
const A_LITTLE_SMALLER = 0.86

/** `{ flow, plan, pageCount }` at one size of type, or null as soon as it passes the setup's `pageLimit`. */
export function layOutAtSize(content, layout, setup) {
  const flow = openFlow(content, layout, setup)
  const plan = pourRecipe(flow, content, layout)
  return flow.end.page >= flow.sheets.pageLimit ? null : { flow, plan, pageCount: flow.sheets.pages.length }
}

// Every size is tried in turn: a smaller one can bring back a column and so take more room, not less.
function fewestPages(content, layout, setup, first, smallest) {
  let best = first
  for (let size = layout.fontPt - 1; size >= smallest && best.pageCount > 1; size--) {
    best = layOutAtSize(content, layout, { ...setup, size, pageLimit: best.pageCount - 1 }) ?? best
  }
  return best
}

/**
 * One recipe on pages of its own. To fit, it takes the largest type that gives the fewest pages. With the setup's
 * `savesPages`, it goes a little smaller where that saves a nearly empty last page.
 */
export function layOutRecipe(content, layout, setup) {
  const first = layOutAtSize(content, layout, setup)
  if (layout.fitToOnePage) return fewestPages(content, layout, setup, first, SMALLEST)
  const { end, sheets } = first.flow
  if (!setup.savesPages || end.y - sheets.topOf(1) > sheets.emptyHeight * NEARLY_EMPTY) return first
  return fewestPages(content, layout, setup, first, Math.max(SMALLEST, Math.round(layout.fontPt * A_LITTLE_SMALLER)))
}
