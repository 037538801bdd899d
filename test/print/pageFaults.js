import { readLayout } from '../../app/domain/print/index.js'
import { measureParagraph } from '../../app/domain/print/type/measureParagraph.js'
import { isTable, rowTexts, squeezed } from './rowTexts.js'

const SLACK = 0.01
const RUNNING = ['header', 'footer']

export const linesOf = block => block.marks.filter(mark => mark.kind === 'text')
const lineText = ({ runs }) => runs.map(run => (run.isAdded ? '' : run.text)).join('')
const isHyphenated = line => line.runs.at(-1).isAdded

/** Lines as running text, with broken words joined again. */
export const joined = lines => lines.map(line => lineText(line) + (isHyphenated(line) ? '' : ' ')).join('')

export const textOf = block => joined(linesOf(block)).trim()

export const blocksOf = (print, role) => print.pages.flat().filter(block => block.role === role)

/** A book's recipes as found by their titles: the `page` that each starts on, and its own blocks as `pages`. */
export function blocksByRecipe(book) {
  const recipes = []
  let own = null
  let lastRole = null
  book.pages.forEach((blocks, at) => {
    for (const block of blocks.filter(({ role }) => !RUNNING.includes(role))) {
      if (block.role === 'opening') own = null
      if (block.role === 'title' && lastRole !== 'title') recipes.push((own = { page: at + 1, pages: [] }))
      if (own) (own.pages[at + 1 - own.page] ??= blocks.filter(({ role }) => RUNNING.includes(role))).push(block)
      lastRole = block.role
    }
  })
  return recipes
}

export const wordsOf = text => text.normalize().match(/[\p{Lu}\p{Ll}]+/gu) ?? []

/** Whether `printed` starts with the wanted text, or with `isWhole` is just that, with every word in one piece. */
function reads(printed, wanted, isWhole) {
  const [letters, wantedLetters] = [printed, wanted].map(squeezed)
  const words = wordsOf(printed)
  return (
    (isWhole ? letters === wantedLetters : letters.startsWith(wantedLetters)) &&
    wordsOf(wanted).every((word, at) => word === words[at])
  )
}

// From the top of a tall letter to the bottom of a descender.
const inkOf = mark =>
  mark.kind === 'text' ? { ...mark, y: mark.y - mark.size * 0.78, height: mark.size * 1.04 } : mark
const overlap = (a, b) =>
  a.x + SLACK < b.x + b.width &&
  b.x + SLACK < a.x + a.width &&
  a.y + SLACK < b.y + b.height &&
  b.y + SLACK < a.y + a.height
const isWithin = (inner, outer) =>
  inner.x >= outer.x - SLACK &&
  inner.y >= outer.y - SLACK &&
  inner.x + inner.width <= outer.x + outer.width + SLACK &&
  inner.y + inner.height <= outer.y + outer.height + SLACK

/** Where a page's ink may be. The binding is at the left of the first page, and then alternates. */
export function areaOf(print, preset, page = 0, bindingMm = 0) {
  const [margin, binding] = [readLayout(preset).marginMm, bindingMm].map(mm => (mm * 72) / 25.4)
  const [width, height] = [print.widthPt - margin * 2 - binding, print.heightPt - margin * 2]
  return { x: margin + (page % 2 ? 0 : binding), y: margin, width, height }
}

function faultsOfPage(blocks, area, groups) {
  const faults = []
  const body = blocks.filter(block => !RUNNING.includes(block.role))
  if (!body.some(block => textOf(block) || ['photos', 'plate'].includes(block.role))) faults.push('is blank')

  const marks = blocks.flatMap(block => block.marks.map(mark => ({ ...inkOf(mark), role: block.role })))
  marks.forEach((mark, index) => {
    if (!isWithin(mark, area)) faults.push(`has a ${mark.role}'s ${mark.kind} in a margin`)
    const other = marks.find((later, at) => at > index && overlap(mark, later))
    if (other) faults.push(`has a ${mark.role}'s ${mark.kind} over a ${other.role}'s ${other.kind}`)
  })

  body.forEach((block, index) => {
    const next = body[index + 1]
    const isFollowed = next && next.y >= block.y + block.height - SLACK
    // A group's name that had to be split was too long for any page to hold with its row.
    const isHeading = block.role === 'heading' || (block.role === 'group' && groups.includes(squeezed(textOf(block))))
    if (isHeading && !isFollowed) faults.push(`leaves a ${block.role} alone`)
  })
  return faults
}

// A table's figures are bold or upright grey, which no name or note is.
const isFigure = ({ runs }) =>
  runs.every(({ style }) => style.face.endsWith('Bold') || (style.ink === 'muted' && !style.face.endsWith('Italic')))

function ownLines(block) {
  const lines = linesOf(block)
  // A name's own amounts are bold too, and may fill one of its lines.
  const { x } = lines.find(line => !isFigure(line)) ?? {}
  return lines.filter(line => !block.isInTable || line.x === x || !isFigure(line))
}

/** Words that were given a hyphen though the page's text is wide enough for them. */
export function needlessHyphens(lines, width, fontPt) {
  return lines.flatMap((line, at) => {
    if (!isHyphenated(line) || (at && isHyphenated(lines[at - 1]) && !/\s/.test(lineText(line)))) return []
    const end = lines.findIndex((later, index) => index > at && !isHyphenated(later))
    const [word] = (lineText(line).match(/\S*$/)[0] + joined(lines.slice(at + 1, end + 1))).match(/^\S*/)
    const ems = measureParagraph([{ ...line.runs.at(-1).style, text: word }]).width
    return ems * Math.max(line.size, fontPt) > width - fontPt * 0.3 ? [] : [`“${word}” is broken though it fits`]
  })
}

/** Where any laid-out print has a blank page, ink in a margin or over other ink, or a heading left alone. */
export function pageFaults(print, preset, { bindingMm, groups = [] } = {}) {
  return print.pages.flatMap((blocks, page) =>
    faultsOfPage(blocks, areaOf(print, preset, page, bindingMm), groups).map(fault => `page ${page + 1} ${fault}`),
  )
}

/** Where these pages lack, repeat, split or cut any of a revision's text. */
export function textFaults(pages, revision, preset, area) {
  const layout = readLayout(preset)
  const inTable = block => ({ ...block, isInTable: block.role === 'ingredient' && isTable(layout) })
  const blocks = pages.flat().map(inTable)
  const withRole = (...roles) => blocks.filter(block => roles.includes(block.role))
  const rows = withRole('ingredient', 'step')
  const faults = []
  for (const [role, list] of [
    ['ingredient', revision.ingredients],
    ['step', revision.steps],
  ]) {
    const order = [...new Set(withRole(role).map(row => row.id))]
    if (order.join() !== list.map(row => row.id).join()) faults.push(`${role}s are missing or out of order`)
  }

  const running = withRole(...RUNNING)[0]?.height ?? 0
  const emptyPage = area.height - running * 4 - layout.fontPt * 0.6
  const headings = withRole('group', 'columnHeads').reduce((sum, block) => sum + block.height + layout.fontPt, 0)
  for (const [id, wanted] of rowTexts(revision, layout)) {
    const pieces = rows.filter(row => row.id === id)
    const printed = joined(pieces.flatMap(ownLines))
    if (!reads(printed, wanted, !layout.show.changes && !isTable(layout))) faults.push(`“${wanted}” reads “${printed}”`)
    const height = pieces.reduce((sum, piece) => sum + piece.height, headings)
    if (pieces.length > 1 && height <= emptyPage) faults.push(`“${wanted}” is split though it fits a page`)
  }

  for (const [role, wanted] of [
    ['title', revision.title],
    ['headnote', (layout.show.description && revision.description) || ''],
  ]) {
    if (!reads(joined(withRole(role).flatMap(linesOf)), wanted, true)) faults.push(`the ${role} is cut`)
  }
  const body = blocks.filter(block => ![...RUNNING, 'heading', 'columnHeads'].includes(block.role))
  const byRole = [...new Set(body.map(block => block.role))].map(role => withRole(role).flatMap(ownLines))
  return [...faults, ...byRole.flatMap(lines => needlessHyphens(lines, area.width, layout.fontPt))]
}
