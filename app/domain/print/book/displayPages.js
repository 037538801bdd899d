import { photoLine } from '../layout/photoBlocks.js'
import { bar, block, linesHeight, textLines } from '../layout/textLines.js'
import { measureParagraph } from '../type/measureParagraph.js'
import { wrapParagraph } from '../type/wrapParagraph.js'

const point = (x, y) => `${x.toFixed(3)} ${y.toFixed(3)}`

/** A pointed oval that grows from a foot, leaning by `angle`. */
function grain(x, y, angle, length) {
  const along = (share, aside) =>
    point(
      x + length * (share * Math.sin(angle) + aside * Math.cos(angle)),
      y - length * (share * Math.cos(angle) - aside * Math.sin(angle)),
    )
  return `M${along(0, 0)}Q${along(0.4, 0.36)} ${along(1, 0)}Q${along(0.4, -0.36)} ${along(0, 0)}Z`
}

// An ear of wheat, upright in a square of side 1.
const EAR = [
  'M.493 .3H.507L.511 1H.489Z',
  grain(0.5, 0.27, 0, 0.27),
  ...[0.36, 0.5, 0.64, 0.78].flatMap((y, row) =>
    [-1, 1].map(side => grain(0.5 + side * 0.018, y, side * (0.62 + row * 0.04), 0.23 + row * 0.012)),
  ),
].join('')

const space = height => ({ height, marks: [] })

const ear = (side, width) => ({
  height: side,
  marks: [{ kind: 'shape', d: EAR, x: (width - side) / 2, y: 0, width: side, height: side, ink: 'accent' }],
})

const shortRule = (length, width) => ({ height: 1, marks: [bar((width - length) / 2, 0, length, 1, 'accent')] })

const centred = (run, style, size, inset, spacing = 1.3) =>
  textLines(measureParagraph([run]), style, {
    x: inset,
    width: style.textWidth - inset * 2,
    size,
    spacing,
    align: 'middle',
  })

/** The size, up to `largest`, at which a title takes no more than three lines. */
function displaySize(run, width, largest) {
  const title = measureParagraph([run])
  let size = largest
  while (size > largest / 3 && wrapParagraph(title, width / size).length > 3) size *= 0.9
  return size
}

function frame(inset, weight, width, height) {
  const [across, down] = [width - inset * 2, height - inset * 2 - weight * 2]
  return [
    ...[inset, height - inset - weight].map(y => bar(inset, y, across, weight, 'accent')),
    ...[inset, width - inset - weight].map(x => bar(x, inset + weight, weight, down, 'accent')),
  ]
}

/** A framed page. It is sized by the paper, not by the recipes' type, and shrinks until all of it fits. */
export function pourTitlePage({ sheets, style }, { title, subtitle, author, picture }) {
  const { width } = sheets
  const { voices } = style
  const top = sheets.topOf(0)
  const height = sheets.footerBottom - top
  const inset = width * 0.1
  const plate = unit => {
    const down = Math.min(unit * 19, height * 0.42)
    const across = Math.min(width - inset * 2, down * 1.5)
    return { x: (width - across) / 2, width: across, height: down }
  }
  const linesAt = unit => {
    const size = displaySize(voices.display(title), width - inset * 2, unit * 3.4)
    const under = (run, scale) => centred(run, style, unit * scale, inset)
    const byline = under(voices.display(author), 1.15)
    return [
      picture ? photoLine(picture, plate(unit)) : ear(unit * 5, width),
      space(unit * 1.8),
      ...centred(voices.display(title), style, size, inset, 1.15),
      space(unit * 1.3),
      shortRule(unit * 4, width),
      space(unit * 1.3),
      ...under(voices.dedication(subtitle), 1.3),
      ...(byline.length ? [space(unit * (subtitle.trim() ? 2.5 : 0)), ...byline] : []),
    ]
  }
  let unit = Math.min(width / 24, height / 26, 16)
  while (unit > 2 && linesHeight(linesAt(unit)) > height * 0.85) unit *= 0.9
  const lines = linesAt(unit)
  const border = { height, marks: [...frame(0, 1.2, width, height), ...frame(4, 0.4, width, height)] }
  sheets.place(0, { role: 'frame' }, [border], { x: 0, y: top, width })
  sheets.place(0, { role: 'bookTitle' }, lines, { x: 0, y: top + (height - linesHeight(lines)) * 0.4, width })
}

/** The heading of the contents or the index, or with `isChapter` a grander one, well down the page. */
export function openingBlock({ sheets, style }, title, isChapter) {
  const { width, emptyHeight } = sheets
  const unit = Math.min(width / 24, emptyHeight / 26, 14)
  const run = style.voices.display(title)
  const size = displaySize(run, width, unit * (isChapter ? 2.8 : 2.2))
  return block('opening', [
    ...(isChapter ? [space(emptyHeight * 0.14), ear(unit * 3.4, width), space(unit)] : []),
    ...centred(run, style, size, 0, 1.2),
    space(unit * 0.7),
    shortRule(unit * 3, width),
    space(unit * 0.6),
  ])
}
