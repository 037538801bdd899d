import { createSheets } from './createSheets.js'
import { flowSection } from './flowSection.js'
import { headingBlock, headnoteBlocks, mastheadBlocks } from './headingBlocks.js'
import { cookBlocks, removedBlocks, WRITING_LINE, writingBlock } from './noteBlocks.js'
import { planColumns } from './planColumns.js'
import { ingredientBlocks, stepBlocks } from './rowBlocks.js'
import { footerBlock, headerBlock } from './runningBlocks.js'

const SMALLEST_TYPE = 8
const FEWEST_WRITING_LINES = 2

function styleOf({ voices, rtl, hasMarks }, { paper, typeface, lineSpacing, show }, size) {
  // A card has no room for a full sheet's white space, and Garamond looks smaller than Atkinson at the same size.
  const air = size * lineSpacing * (paper === 'Card4x6' ? 0.55 : 1)
  const smallSize = Math.max(SMALLEST_TYPE, size * 0.85)
  return {
    voices,
    rtl,
    hasMarks,
    hasBoxes: show.checkboxes,
    size,
    smallSize,
    runningSize: Math.min(smallSize, 10),
    headingSize: size * (typeface === 'sans' ? 1.4 : 1.25),
    spacing: lineSpacing,
    rowSpace: air * 0.13,
    stepSpace: air * 0.5,
    headingSpace: air * 0.25,
    sectionSpace: air * 1.1,
  }
}

const laterOf = (a, b) => (a.page > b.page || (a.page === b.page && a.y > b.y) ? a : b)

/** Ruled lines fill what is left of the last page, or a page of their own where too few would fit. */
function ruleForWriting(start, sheets, style) {
  const heading = headingBlock('Notes', sheets.width, style)
  const countFrom = y => Math.floor((sheets.bottom - y - heading.height) / WRITING_LINE)
  const { page, y } = countFrom(start.y) < FEWEST_WRITING_LINES ? { page: start.page + 1, y: sheets.topOf(1) } : start
  const lines = writingBlock(countFrom(y), sheets.width)
  sheets.place(page, heading, heading.lines, { x: 0, y, width: sheets.width })
  sheets.place(page, lines, lines.lines, { x: 0, y: y + heading.height, width: sheets.width })
  return { page }
}

function addRunningText(content, sheets, style) {
  const { pages, width } = sheets
  const header = headerBlock(content, width, style)
  pages.forEach((blocks, page) => {
    const footer = footerBlock(content, { page, pageCount: pages.length }, width, style)
    sheets.place(page, footer, footer.lines, { x: 0, y: sheets.footerBottom - footer.height, width })
    if (!page) return
    sheets.place(page, header, header.lines, { x: 0, y: sheets.headerTop, width })
    blocks.unshift(blocks.pop())
  })
}

/**
 * Lays the content out at one size of type. Returns `{ pages, plan }`, a page being its blocks in reading order, or
 * null as soon as it passes `pageLimit`.
 */
export function layOutPages(content, layout, size, pageLimit = Infinity) {
  const style = styleOf(content, layout, size)
  const sheets = createSheets(layout, style, pageLimit)
  const plan = planColumns(layout, sheets.width, size, content.groups.length > 0 && content.steps.length > 0)
  const wholeWidth = () => ({ x: 0, width: sheets.width })
  const below = ({ page, y }) => ({ page, y: y + style.sectionSpace })
  const flow = (after, heading, blocksAt, frameOn = wholeWidth) => {
    const start = below(after)
    const end = flowSection({ heading, blocksAt, frameOn }, start, sheets, style)
    return end === start ? after : end
  }

  const area = { width: sheets.width, height: sheets.emptyHeight }
  const titleBlocks = () => mastheadBlocks(content.masthead, area, style).map(block => () => block)
  const masthead = flowSection(
    { blocksAt: titleBlocks, frameOn: wholeWidth },
    { page: 0, y: sheets.topOf(0) },
    sheets,
    style,
  )

  const headnote = flow(masthead, null, width => headnoteBlocks(content.headnote, width, style))
  const ingredients = flow(
    headnote,
    'Ingredients',
    width => ingredientBlocks(content.groups, width, style),
    () => ({ ...plan, x: 0 }),
  )
  const isSide = plan.placement === 'side'
  const beside = { x: plan.stepsX, width: sheets.width - plan.stepsX }
  const steps = flow(
    isSide ? headnote : ingredients,
    'Method',
    width => stepBlocks(content.steps, width, style),
    page => (isSide && page <= ingredients.page ? beside : wholeWidth()),
  )

  let end = laterOf(ingredients, steps)
  end = flow(end, `Removed since revision ${content.parentNumber}`, width =>
    removedBlocks(content.removed, width, style),
  )
  end = flow(end, 'Tasting notes', width => cookBlocks(content.cooks, width, style))
  if (layout.show.writingLines) end = ruleForWriting(below(end), sheets, style)
  if (end.page >= pageLimit) return null

  if (layout.show.headerFooter) addRunningText(content, sheets, style)
  return { pages: sheets.pages, plan }
}
