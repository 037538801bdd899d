import { readLayout } from '../../app/domain/print/index.js'
import { isTable, rowTexts, straightened } from '../../test/print/rowTexts.js'

// In points. Engines round the paper's size to their own pixels.
const SLACK = 1

// A PDF keeps shaped glyphs for these, from which the letters can't all be read back.
const SHAPED = /[\u0590-\u10ff\ufb1d-\ufefe\p{Extended_Pictographic}\u{1f000}-\u{1faff}\u200d\0\ufffd]/gu
// These need the system's fonts, which are only counted on in CI and for a folder of recipes.
const EAST_ASIAN = /[\u2e80-\u9fff\uff00-\uffef]/g
// Where a font draws a character and a radical or rare variant with one glyph, pdf.js reads the latter.
const RADICAL = /[\u2e80-\u2eff\u3400-\u4dbf]/g
const RIGHT_TO_LEFT = /[\u0590-\u06ff]/

export function readable(text, isReordered) {
  const hasFonts = process.env.CI || process.env.RECIPES_DIR
  const kept = straightened(hasFonts ? text : text.replace(EAST_ASIAN, ''))
    .replace(SHAPED, '')
    .normalize('NFKC')
    .replace(/[\s\u00ad-]/g, '')
  return isReordered ? [...kept.replace(/[()]/g, '')].sort().join('') : kept
}

/** A table's figures come between the lines of a name. */
export function holdsInOrder(printed, wanted) {
  let at = 0
  for (const letter of printed.split('')) if (letter === wanted[at] || letter.match(RADICAL)) at++
  return at >= wanted.length
}

const inkOf = ({ x, y, width, size, text }) => ({
  text,
  left: x,
  right: x + width,
  top: y - size * 0.72,
  bottom: y + size * 0.22,
})
const overlap = (a, b) =>
  Math.min(a.right, b.right) - Math.max(a.left, b.left) > SLACK * 2 &&
  Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top) > SLACK
const holds = ({ x, y, width, height }, ink) =>
  ink.left > x - SLACK * 2 &&
  ink.right < x + width + SLACK * 2 &&
  ink.top > y - SLACK * 2 &&
  ink.bottom < y + height + SLACK * 2

function faultsOfPage(page, blocks, { widthPt, heightPt }, margin) {
  const faults = []
  if (Math.abs(page.width - widthPt) > SLACK || Math.abs(page.height - heightPt) > SLACK) {
    faults.push(`is ${page.width} × ${page.height}`)
  }
  if (!page.items.length && blocks.some(block => block.marks.some(mark => mark.fonts?.size))) faults.push('is blank')
  const inks = page.items.map(inkOf)
  inks.forEach((ink, index) => {
    const clearance = Math.min(ink.left, ink.top, page.width - ink.right, page.height - ink.bottom)
    if (clearance < margin - SLACK / 2) faults.push(`has “${ink.text}” in a margin`)
    if (!blocks.some(block => holds(block, ink))) faults.push(`has “${ink.text}” outside the room measured for it`)
    const other = readable(ink.text) && inks.find((later, at) => at > index && overlap(ink, later))
    if (other) faults.push(`has “${ink.text}” over “${other.text}”`)
  })
  return faults
}

/** Where a real PDF differs from the pages that were laid out, for any kind of print. */
export function pdfPageFaults(pdf, print, preset) {
  if (pdf.pages.length !== print.pageCount) return [`${pdf.pages.length} pages, not ${print.pageCount}`]
  const margin = (readLayout(preset).marginMm * 72) / 25.4
  return pdf.pages.flatMap((page, index) =>
    faultsOfPage(page, print.pages[index], print, margin).map(fault => `page ${index + 1} ${fault}`),
  )
}

/** Where a real PDF of one recipe differs from the pages that were laid out, or from the revision itself. */
export function pdfFaults(pdf, print, revision, preset) {
  const faults = pdfPageFaults(pdf, print, preset)
  if (pdf.pages.length !== print.pageCount) return faults
  const layout = readLayout(preset)
  const found = new Map()
  pdf.pages.forEach((page, index) => {
    for (const item of page.items) {
      const middle = { left: item.x + item.width / 2, right: item.x + item.width / 2, top: item.y - 2, bottom: item.y }
      const id = print.pages[index].findLast(block => holds({ ...block, y: block.y + SLACK * 2 }, middle))?.id
      found.set(id, (found.get(id) ?? '') + item.text)
    }
  })
  for (const [id, text] of rowTexts(revision, layout)) {
    const isReordered = RIGHT_TO_LEFT.test(text)
    const isAmongFigures = isTable(layout) && revision.ingredients.some(row => row.id === id)
    const [wanted, printed] = [text, found.get(id) ?? ''].map(side => readable(side, isReordered))
    if (isAmongFigures && holdsInOrder(printed, wanted)) continue
    // A change mark adds its remark after the row's own words.
    const own = layout.show.changes && !isReordered ? printed.slice(0, wanted.length) : printed
    if (own.replace(RADICAL, (_, at) => wanted[at]) !== wanted) faults.push(`“${wanted}” reads “${printed}”`)
  }
  return faults
}
