import { PRINT_RANGES } from '../presets/layoutSchema.js'
import { openFlow } from './openFlow.js'
import { pourRecipe } from './pourRecipe.js'

const SMALLEST = PRINT_RANGES.fontPt.min
const WIDER_SIDE = 45
// Lines to an ingredient, on average, past which a side column is hard to read.
const CRAMPED = 1.75
// The share of its length that a recipe can be hoped to lose.
const MOST_SAVED = 0.45
// In pages. A longer recipe gains too little from one page less to be laid out several times.
const LONGEST_TO_SHORTEN = 4

/**
 * Other ways to set a recipe at the same size, the least different first. Only in a book, where no one setting can suit
 * every recipe, may a list have fewer columns than were asked for.
 */
function otherArrangements({ ingredientPlacement, ingredientColumns, sideWidthPercent }, { isInBook }, first) {
  const isSide = ingredientPlacement === 'side'
  const wider = isSide && sideWidthPercent < WIDER_SIDE && { sideWidthPercent: WIDER_SIDE }
  const onTop = (isSide || ingredientColumns < 2) && {
    ingredientPlacement: 'top',
    ingredientColumns: Math.max(2, ingredientColumns),
  }
  const runsOver = first?.plan.listEndsOn > 0
  const widest = isInBook && runsOver && { ingredientPlacement: 'top', ingredientColumns: 3, isTight: true }
  if (first?.pageCount > LONGEST_TO_SHORTEN) return [runsOver && onTop, widest].filter(Boolean)
  const aside = isInBook &&
    !isSide && { ingredientPlacement: 'side', ingredientColumns: 1, sideWidthPercent: WIDER_SIDE }
  const closest = [{}, onTop, wider, aside].map(change => change && { ...change, flowsUnder: true, isTight: true })
  return [isSide && { flowsUnder: true }, wider, onTop, ...closest, widest].filter(Boolean)
}

function isCramped({ sheets, style }, plan) {
  const rows = plan.placement === 'side' ? sheets.pages.flat().filter(block => block.role === 'ingredient') : []
  const height = rows.reduce((sum, row) => sum + row.height - style.rowSpace, 0)
  return height > rows.length * CRAMPED * style.size * style.spacing
}

function arranged(content, layout, setup, change) {
  const changed = { ...layout, ...change }
  const flow = openFlow(content, changed, setup)
  const plan = pourRecipe(flow, content, changed)
  if (flow.end.page >= flow.sheets.pageLimit) return null
  if (plan.lacksCover) return arranged(content, layout, setup, { ...change, coverPlace: 'beside', coverSize: 'small' })
  return { flow, plan, change, pageCount: flow.sheets.pages.length, isCramped: isCramped(flow, plan) }
}

/** Whether another arrangement of a laid-out recipe could come within so many `pages`, which may be a fraction. */
export const mightFitIn = (pages, { flow: { end, sheets } }) =>
  (end.page + (end.y - sheets.topOf(end.page)) / sheets.emptyHeight) * (1 - MOST_SAVED) < pages

const isBetter = (a, b) =>
  (a.plan.listEndsOn - b.plan.listEndsOn || a.pageCount - b.pageCount || a.isCramped - b.isCramped) < 0

/**
 * `{ flow, plan, pageCount, change }` at one size of type, or null if it passes the setup's `pageLimit`. Where the layout
 * `savesPages`, `change` is what was set otherwise: to keep the list on the first page, to save a page, or to ease a
 * cramped side, in that order.
 */
export function layOutAtSize(content, layout, setup) {
  let best = arranged(content, layout, setup, {})
  if (!layout.savesPages || content.batches || !content.groups.length) return best
  for (const change of otherArrangements(layout, setup, best)) {
    const isSound = best?.plan.listEndsOn === 0 && !best.isCramped
    if (isSound && !mightFitIn(best.pageCount - 1, best)) break
    const other = arranged(content, layout, isSound ? { ...setup, pageLimit: best.pageCount - 1 } : setup, change)
    if (other && (!best || isBetter(other, best))) best = other
  }
  return best
}

// Every size is tried in turn: a smaller one can bring back a column and so take more room, not less.
function fewestPages(content, layout, setup, first) {
  let best = first
  for (let size = layout.fontPt - 1; size >= SMALLEST && best.pageCount > 1; size--) {
    best = layOutAtSize(content, layout, { ...setup, size, pageLimit: best.pageCount - 1 }) ?? best
  }
  return best
}

/** A cover that had to move beside the title is small only where a larger one would cost something. */
function withLargerCover(content, layout, setup, best) {
  if (!best.change.coverPlace || layout.coverSize === 'small') return best
  const larger = arranged(
    content,
    layout,
    { ...setup, size: best.flow.style.size },
    { ...best.change, coverSize: 'medium' },
  )
  return isBetter(best, larger) ? best : larger
}

/** One recipe on pages of its own. To fit, it takes the largest type that gives the fewest pages. */
export function layOutRecipe(content, layout, setup) {
  const first = layOutAtSize(content, layout, setup)
  const best = layout.fitToOnePage ? fewestPages(content, layout, setup, first) : first
  return withLargerCover(content, layout, setup, best)
}

const endOf = blocks => Math.max(0, ...blocks.map(({ role, y, height }) => (role === 'footer' ? 0 : y + height)))

/** How far down the emptiest of a recipe's pages is filled, from 0 to 1. */
const leastFill = ({ flow: { sheets } }) => Math.min(...sheets.pages.map(endOf)) / sheets.paper.height

/** A recipe that only just runs on to the facing page, set again with its list on one page and its method on the other. */
export function evenSpread(content, layout, setup, placed) {
  if (placed.pageCount !== 2 || !layout.savesPages || leastFill(placed) > 0.5) return placed
  const change = { ingredientPlacement: 'top', methodFaces: true }
  const onTwo = { ...setup, size: placed.flow.style.size, pageLimit: 2 }
  return [1, 2]
    .map(ingredientColumns => arranged(content, layout, onTwo, { ...change, ingredientColumns }))
    .filter(other => other?.pageCount === 2 && other.plan.listEndsOn === 0)
    .reduce((best, other) => (leastFill(other) > leastFill(best) ? other : best), placed)
}
