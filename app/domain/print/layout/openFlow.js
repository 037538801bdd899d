import { createSheets } from './createSheets.js'
import { flowSection } from './flowSection.js'

const SMALLEST_TYPE = 8
// A title's size, as a share of the page's height. In a book it must rank below a chapter's.
const TITLE_SHARES = { alone: 0.052, inBook: 0.042 }

function styleOf({ voices, rtl = false, hasMarks = false }, { paper, typeface, lineSpacing, show, isTight }, size) {
  // A card has no room for a full sheet's white space, and Garamond looks smaller than Atkinson at the same size.
  const isCard = paper === 'Card4x6'
  const air = size * lineSpacing * (isCard || isTight ? 0.55 : 1)
  const smallSize = Math.max(SMALLEST_TYPE, size * 0.85)
  return {
    voices,
    rtl,
    hasMarks,
    hasBoxes: show.checkboxes,
    size,
    smallSize,
    runningSize: Math.min(smallSize, 10),
    runningSpace: isCard ? 0.5 : 1.3,
    headingSize: size * (typeface === 'sans' ? 1.4 : 1.25),
    spacing: lineSpacing,
    rowSpace: air * 0.13,
    stepSpace: air * 0.5,
    headingSpace: air * 0.25,
    sectionSpace: air * 1.1,
  }
}

/**
 * Empty pages to pour sections of blocks on to, one after another: `{ style, sheets, end, pour, turnPage }`.
 * `content` is `{ voices, rtl?, hasMarks? }`, and `setup` is `{ size?, hasHeader?, hasFooter?, binding?, pageLimit? }`.
 * With a `startY` too, the first page is taken down to there.
 */
export function openFlow(content, layout, { size = layout.fontPt, startY, ...setup } = {}) {
  const style = styleOf(content, layout, size)
  const sheets = createSheets(layout, style, setup)
  style.textWidth = sheets.width
  style.titleShare = setup.isInBook ? TITLE_SHARES.inBook : TITLE_SHARES.alone
  const wholeWidth = () => ({ x: 0, width: sheets.width })
  const topOf = page => ({ page, y: sheets.topOf(page), isTop: true })

  const flow = {
    style,
    sheets,
    /** Where the last thing poured ends, as `{ page, y }`. */
    end: { ...topOf(0), ...(startY && { y: startY }) },

    /** Pours a section (see `flowSection`) `gap` under `after`, and returns where it ends. */
    pour(section, { after = flow.end, gap = style.sectionSpace } = {}) {
      const start = { page: after.page, y: after.y + (after.isTop ? 0 : gap) }
      const end = flowSection({ frameOn: wholeWidth, ...section }, start, sheets, style)
      if (end === start) return after
      if (end.page > flow.end.page || (end.page === flow.end.page && end.y > flow.end.y)) flow.end = end
      return end
    },

    turnPage() {
      if (!flow.end.isTop) flow.end = topOf(flow.end.page + 1)
    },
  }
  return flow
}

/** A finished flow as a print. `fields` has its `title` and `label`, and any `adjustments`. */
export function finishPrint({ sheets }, fields) {
  const { pages, paper } = sheets
  return { pages, pageCount: pages.length, widthPt: paper.width, heightPt: paper.height, adjustments: [], ...fields }
}

/** A section of blocks that are already made, at the width of the page's text. */
export const readySection = (blocks, heading) => ({ heading, blocksAt: () => blocks.map(block => () => block) })
