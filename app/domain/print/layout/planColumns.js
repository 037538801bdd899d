import { ingredientNeeds, stepsNeed } from './rowBlocks.js'

// In ems.
const NARROWEST_COLUMN = 8.5
const EASY_COLUMN = 11
const NARROWEST_STEPS = 15
const EASY_STEPS = 19
const COLUMN_GAP = 1.5
const SIDE_GAP = 2.2
// A share of the text's width: about one press of Side width.
const NOTICEABLE = 0.045

/**
 * Where the ingredients go: `{ placement, columns, width, columnGap }`, and at the side also `stepsX`, the `least`
 * and `most` that the width could be, and whether it `strays` from the one asked for. Every column holds the longest
 * word. For that the side widens first; then columns are given up, and last the side placement.
 */
export function planColumns(layout, { groups, steps, batches }, style) {
  const { size, textWidth } = style
  const columnGap = size * COLUMN_GAP
  const onTop = columns => ({ placement: 'top', columns, width: textWidth, columnGap })
  if (batches) return onTop(1)

  const needs = ingredientNeeds(groups, style)
  const narrowest = Math.max(NARROWEST_COLUMN, needs.stacked)
  const spanOf = (columns, ems) => size * (columns * ems + (columns - 1) * COLUMN_GAP)
  const counts = [3, 2, 1].filter(columns => columns <= layout.ingredientColumns)
  const mostWithin = width => counts.find(columns => spanOf(columns, narrowest) <= width)
  const leaving = ems => textWidth - size * (SIDE_GAP + ems)

  const wantsSide = layout.ingredientPlacement === 'side' && groups.length > 0 && steps.length > 0
  const most = wantsSide ? leaving(stepsNeed(steps, NARROWEST_STEPS, style)) : 0
  const columns = mostWithin(most)
  if (!columns) return onTop(mostWithin(textWidth) ?? 1)

  const easy = spanOf(columns, Math.max(columns > 1 ? EASY_COLUMN : 0, needs.aligned))
  const least = Math.max(Math.min(easy, leaving(EASY_STEPS), most), spanOf(columns, narrowest))
  const asked = (textWidth * layout.sideWidthPercent) / 100
  const width = Math.min(Math.max(asked, least), most)
  const strays = Math.abs(width - asked) >= textWidth * NOTICEABLE
  return { placement: 'side', columns, width, least, most, strays, columnGap, stepsX: width + size * SIDE_GAP }
}
