import { batchSection } from './batchTable.js'
import { headingBlock, headnoteBlocks } from './headingBlocks.js'
import { cookBlocks, ideaSections, removedBlocks, testFormSection, WRITING_LINE, writingBlock } from './noteBlocks.js'
import { pourCoverAtEnd, pourOpening } from './photoBlocks.js'
import { planColumns } from './planColumns.js'
import { ingredientBlocks, stepBlocks } from './rowBlocks.js'

const FEWEST_WRITING_LINES = 2

/** Ruled lines fill what is left of the last page, or if it `mayTurn` a page of their own where too few would fit. */
export function ruleForWriting(flow, { mayTurn = true } = {}) {
  const { sheets, style } = flow
  const heading = headingBlock('Notes', sheets.width, style)
  const top = () => flow.end.y + (flow.end.isTop ? 0 : style.sectionSpace)
  const count = () => Math.floor((sheets.bottom - top() - heading.height) / WRITING_LINE)
  if (count() < FEWEST_WRITING_LINES) {
    if (!mayTurn) return
    flow.turnPage()
  }
  const { page } = flow.end
  const lines = writingBlock(count(), sheets.width)
  sheets.place(page, heading, heading.lines, { x: 0, y: top(), width: sheets.width })
  sheets.place(page, lines, lines.lines, { x: 0, y: top() + heading.height, width: sheets.width })
  flow.end = { page, y: sheets.bottom }
}

/** The steps `width` wide for as long as they stand beside a list of this `height`, and then across the page. */
function stepsRoundList(steps, width, height, style) {
  const beside = []
  let used = 0
  for (const make of stepBlocks(steps, width, style)) {
    if (used >= height + style.rowSpace && !beside.at(-1)?.keepsWithNext) break
    const block = make()
    used += (beside.length ? block.gap : 0) + block.height
    beside.push(block)
  }
  return stepBlocks(steps, style.textWidth, style).map((make, at) => () => beside[at] ?? { ...make(), spansPage: true })
}

/**
 * Pours what `describeRecipe` gave. Returns the plan of columns that it followed, with the page where the list ends as
 * `listEndsOn`. It `lacksCover` if that was to end it and found no room.
 * If the layout `flowsUnder`, the method widens below side ingredients. With `methodFaces` it starts a page.
 */
export function pourRecipe(flow, content, layout) {
  const { sheets, style } = flow
  const plan = planColumns(layout, content, style)

  const headnoteLines = pourOpening(flow, content, layout)
  const headnote = flow.pour({ blocksAt: width => headnoteBlocks(headnoteLines, width, style) })
  const ingredients = flow.pour(
    content.batches
      ? batchSection(content, style)
      : {
          heading: 'Ingredients',
          blocksAt: width => ingredientBlocks(content.groups, width, style),
          frameOn: () => ({ ...plan, x: 0 }),
        },
  )
  const isSide = plan.placement === 'side'
  const xOn = page => (isSide && page <= ingredients.page ? plan.stepsX : 0)
  const flowsUnder = layout.flowsUnder && ingredients.page === headnote.page && !headnote.isTop
  const listTop = () =>
    headnote.y + style.sectionSpace + headingBlock('Method', sheets.width, style).height + style.headingSpace
  if (layout.methodFaces) flow.turnPage()
  flow.pour(
    {
      heading: 'Method',
      blocksAt: width =>
        flowsUnder && width < sheets.width
          ? stepsRoundList(content.steps, width, ingredients.y - listTop(), style)
          : stepBlocks(content.steps, width, style),
      frameOn: page => ({ x: xOn(page), width: sheets.width - xOn(page) }),
    },
    { after: isSide ? headnote : flow.end },
  )

  flow.pour({
    heading: `Removed since revision ${content.parentNumber}`,
    blocksAt: width => removedBlocks(content.removed, width, style),
  })
  flow.pour({ heading: 'Tasting notes', blocksAt: width => cookBlocks(content.cooks, width, style) })
  if (content.ideas) for (const section of ideaSections(content.ideas, style)) flow.pour(section)
  if (content.testForm) flow.pour(testFormSection(content.testForm, style))
  const lacksCover = content.cover && layout.coverPlace === 'end' && !pourCoverAtEnd(flow, content.cover, layout)
  if (layout.show.writingLines) ruleForWriting(flow, { mayTurn: !content.testForm })
  return { ...plan, lacksCover, listEndsOn: ingredients.page }
}
