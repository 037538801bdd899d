// In ems.
const NARROWEST_COLUMN = 8.5
const EASY_COLUMN = 11
const NARROWEST_STEPS = 15
const EASY_STEPS = 19
const COLUMN_GAP = 1.5
const SIDE_GAP = 2.2

/**
 * Where the ingredients go on a page this wide: `{ placement, columns, width, columnGap, stepsX }`.
 * What can't hold its text is given up: first columns, then the side placement.
 */
export function planColumns(layout, pageWidth, size, canStandBeside) {
  const spanOf = (columns, ems) => size * (columns * ems + (columns - 1) * COLUMN_GAP)
  const counts = [3, 2, 1].filter(columns => columns <= layout.ingredientColumns)
  const mostWithin = width => counts.find(columns => spanOf(columns, NARROWEST_COLUMN) <= width)
  const leaving = steps => pageWidth - size * (SIDE_GAP + steps)
  const columnGap = size * COLUMN_GAP

  const columns = layout.ingredientPlacement === 'side' && canStandBeside && mostWithin(leaving(NARROWEST_STEPS))
  if (!columns) return { placement: 'top', columns: mostWithin(pageWidth) ?? 1, width: pageWidth, columnGap }

  const asked = (pageWidth * layout.sideWidthPercent) / 100
  const easy = columns > 1 ? Math.min(spanOf(columns, EASY_COLUMN), leaving(EASY_STEPS)) : 0
  const width = Math.min(Math.max(asked, easy, spanOf(columns, NARROWEST_COLUMN)), leaving(NARROWEST_STEPS))
  return { placement: 'side', columns, width, columnGap, stepsX: width + size * SIDE_GAP }
}
