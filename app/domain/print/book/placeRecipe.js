import { evenSpread, layOutAtSize, layOutRecipe, mightFitIn } from '../layout/layOutRecipe.js'
import { liesOnRight } from './createBinder.js'

// The least share of a page on which a longer recipe may start.
const ROOM_FOR_A_START = 0.42
// In ems.
const BETWEEN_RECIPES = 3

/** Whether a recipe is to start on a left-hand page, to have all of itself or of its list in sight. */
const wantsSpread = ({ pageCount, plan }) => pageCount === 2 || plan.listEndsOn === 1

/** The recipe under the one whose flow is `above`, or null if that would cost the cook a turn of the page. */
function sharing(content, layout, setup, { above, alone, lastPage, facingPages }) {
  const { end, sheets, style } = above
  const startY = end.y + style.size * BETWEEN_RECIPES
  const room = (sheets.bottom - startY) / sheets.emptyHeight
  // From a right-hand page, an even number of pages takes one more spread.
  const mostPages = alone.pageCount - (facingPages && liesOnRight(lastPage) && alone.pageCount % 2 === 0 ? 1 : 0)
  const pageLimit = room < ROOM_FOR_A_START || layout.fitToOnePage ? 1 : mostPages
  if (!mightFitIn(room + pageLimit - 1, alone)) return null
  const shared = layOutAtSize(content, layout, { ...setup, startY, pageLimit })
  const starts =
    shared?.plan.listEndsOn === 0 && (shared.pageCount === 1 || shared.flow.sheets.pages[0].some(({ id }) => id))
  return starts ? { ...shared, sharesPage: true } : null
}

/**
 * Lays a recipe out to follow the page numbered `lastPage`. With the flow `above`, it may share that page, and then has
 * `sharesPage`. With `needsFiller`, a page must go before it for it to lie open.
 */
export function placeRecipe(content, layout, setup, place) {
  const alone = layOutRecipe(content, layout, setup)
  const shared = place.above && sharing(content, layout, setup, { ...place, alone })
  const shape = { isOdd: alone.pageCount % 2 === 1, startsLeft: wantsSpread(alone) }
  const needsFiller = !shared && place.facingPages && shape.startsLeft && !liesOnRight(place.lastPage)
  return { ...(shared || alone), content, shape, needsFiller }
}

/**
 * A recipe on facing pages, once nothing more will join its last page. It takes as many pages as before. If it
 * `hasSparePage` after it, its cover may leave it for that page, as `plate`.
 */
export function settleRecipe(placed, layout, setup, hasSparePage) {
  const { content, pageCount, sharesPage } = placed
  if (sharesPage) return placed
  if (hasSparePage && content.cover && layout.coverPlace === 'end') {
    const bare = layOutRecipe({ ...content, cover: null }, layout, setup)
    if (bare.pageCount === pageCount) return { ...bare, plate: content.cover }
  }
  return evenSpread(content, layout, setup, placed)
}

/**
 * A chapter's recipes in an order near their own that leaves fewer pages spare: one with an odd number of pages waits
 * for the next such, and the two fill their spreads together.
 */
export function inSpreads(recipes) {
  const opener = liesOnRight(recipes[0].follows + 1) && recipes.find(({ shape }) => shape.isOdd && !shape.startsLeft)
  const order = opener ? [opener] : []
  let waiting = null
  for (const recipe of recipes.filter(one => one !== opener)) {
    if (!recipe.shape.isOdd) order.push(recipe)
    else if (!waiting) waiting = recipe
    else {
      order.push(...(recipe.shape.startsLeft && !waiting.shape.startsLeft ? [recipe, waiting] : [waiting, recipe]))
      waiting = null
    }
  }
  return waiting ? [...order, waiting] : order
}
