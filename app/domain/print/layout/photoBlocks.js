import { headnoteBlocks, mastheadBlocks } from './headingBlocks.js'
import { readySection } from './openFlow.js'
import { block, blocksHeight, inColumns, textLines } from './textLines.js'

// Beside the title, a cover takes a share of the text's width. Elsewhere it takes one of the page's height.
const SHARES = {
  beside: { small: 0.24, medium: 0.34, large: 0.46 },
  above: { small: 0.18, medium: 0.28, large: 0.42 },
  end: { small: 0.22, medium: 0.34, large: 0.5 },
}
const RATIOS = { wide: 3 / 2, square: 1, tall: 4 / 5 }
const LEAST_AT_END = 0.2
const TALLEST_ROW = 0.42
// A wide cover runs across the page, unless that would leave only a sliver of the picture.
const WIDEST = 2.6
// In ems.
const NARROWEST_TITLE = 11
const NARROWEST_PHOTO = 6
const LOWEST = 3

/** The picture fills the box. Of what doesn't fit, `focus` keeps the 'start', the 'middle' or the 'end'. */
export const photoLine = ({ hash, label }, { x = 0, width, height, focus = 'middle' }) => ({
  height,
  marks: [{ kind: 'photo', hash, label, focus, x, y: 0, width, height }],
})

/** The one shape for these photos that cuts least off them: a square for an upright 3:4 beside a wide 4:3. */
export function commonRatio(photos) {
  const logs = photos.map(({ width, height }) => Math.log(Math.min(Math.max(width / height, 3 / 4), RATIOS.wide)))
  return Math.exp(logs.reduce((sum, log) => sum + log / logs.length, 0))
}

/** Photos with any captions under them, up to `across` in a row of this `width`. Gives the lines of each row. */
export function photoRows(photos, { x, width, across, ratio = commonRatio(photos) }, { style, sheets }) {
  const gap = style.size * 0.5
  const count = Math.max(1, Math.min(across, Math.floor(width / (NARROWEST_PHOTO * style.smallSize))))
  const each = Math.min((width - gap * (count - 1)) / count, sheets.emptyHeight * TALLEST_ROW * ratio)
  const cell = (photo, at) => {
    const box = { x: x + at * (each + gap), width: each }
    const picture = photoLine(photo, { ...box, height: each / ratio })
    const caption = textLines(photo.caption, style, { ...box, size: style.smallSize, spacing: 1.25 })
    return [{ ...picture, height: picture.height + gap / 2 }, ...caption]
  }
  return Array.from({ length: Math.ceil(photos.length / count) }, (_, row) =>
    inColumns(photos.slice(row * count, (row + 1) * count).map(cell)),
  )
}

const ratioOf = (cover, { coverShape }) => RATIOS[coverShape] ?? cover.width / cover.height

/** The cover in the middle of the text's width, at most `room` high. */
function centredCover({ sheets }, cover, layout, room) {
  const ratio = ratioOf(cover, layout)
  const height = Math.min(room, sheets.width / ratio)
  const width = layout.coverShape === 'wide' && sheets.width <= height * WIDEST ? sheets.width : height * ratio
  return block('cover', [photoLine(cover, { x: (sheets.width - width) / 2, width, height, focus: layout.coverFocus })])
}

/** The masthead, and a short headnote too, standing level with the cover's foot. Returns what is left of the headnote. */
function pourBeside(flow, { cover, masthead, headnote }, layout) {
  const { sheets, style, end } = flow
  const ratio = ratioOf(cover, layout)
  const height = Math.min((sheets.width * SHARES.beside[layout.coverSize]) / ratio, sheets.emptyHeight * 0.4)
  const box = { width: height * ratio, height, focus: layout.coverFocus }
  const width = sheets.width - box.width - style.size * 1.4
  if (width < NARROWEST_TITLE * style.size) return null
  const head = mastheadBlocks(masthead, { width, height: sheets.emptyHeight }, style)
  const note = headnoteBlocks(headnote, width, style).map((make, at) => ({
    ...make(),
    ...(!at && { gap: style.sectionSpace * 0.6 }),
  }))
  const takesNote = blocksHeight([...head, ...note]) < height * 1.5
  const blocks = takesNote ? [...head, ...note] : head
  if (end.y + Math.max(height, blocksHeight(blocks)) > sheets.bottom) return null
  const place = { x: sheets.width - box.width, y: end.y, width: box.width }
  sheets.place(end.page, { role: 'cover' }, [photoLine(cover, box)], place)
  flow.end = { ...end, y: end.y + Math.max(0, height - blocksHeight(blocks)) }
  flow.pour({ ...readySection(blocks), frameOn: () => ({ x: 0, width }) })
  return takesNote ? [] : headnote
}

/** Pours a recipe's masthead, with any cover that goes beside or above it. Returns the headnote's lines that are to follow. */
export function pourOpening(flow, content, layout) {
  const { sheets, style } = flow
  const place = content.cover && layout.coverPlace
  const rest = place === 'beside' && pourBeside(flow, content, layout)
  if (rest) return rest
  const head = mastheadBlocks(content.masthead, { width: sheets.width, height: sheets.emptyHeight }, style)
  if (place === 'beside' || place === 'above') {
    const free = sheets.bottom - flow.end.y - blocksHeight(head) - style.sectionSpace
    const room = Math.min(free, sheets.emptyHeight * SHARES.above[layout.coverSize])
    if (free > LOWEST * style.size) flow.pour(readySection([centredCover(flow, content.cover, layout, room)]))
  }
  flow.pour(readySection(head))
  return content.headnote
}

/** Puts the cover in what is left of the last page, and so never starts another. Returns whether there was room. */
export function pourCoverAtEnd(flow, cover, layout) {
  const { sheets, style } = flow
  const gap = style.sectionSpace * 1.3
  const free = sheets.bottom - flow.end.y - gap - style.rowSpace
  if (free < sheets.emptyHeight * LEAST_AT_END) return false
  const room = Math.min(free, sheets.emptyHeight * SHARES.end[layout.coverSize])
  flow.pour(readySection([centredCover(flow, cover, layout, room)]), { gap })
  return true
}

/** The cover on a page of its own, a little above the middle. */
export function pourPlate(flow, cover, layout) {
  const { sheets, end } = flow
  const coverShape = layout.coverShape === 'wide' && sheets.emptyHeight > sheets.width ? 'tall' : layout.coverShape
  const plate = centredCover(flow, cover, { ...layout, coverShape }, sheets.bottom - end.y)
  sheets.place(0, { role: 'plate' }, plate.lines, {
    x: 0,
    y: end.y + (sheets.bottom - end.y - plate.height) * 0.4,
    width: sheets.width,
  })
}
