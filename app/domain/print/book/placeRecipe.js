import { layOutAtSize, layOutRecipe, mightFitIn } from '../layout/layOutRecipe.js'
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
  return shared || { ...alone, needsFiller: place.facingPages && wantsSpread(alone) && !liesOnRight(place.lastPage) }
}
