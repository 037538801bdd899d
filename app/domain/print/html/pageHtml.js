import { ANCHORS } from '../layout/textLines.js'
import { cutKey, previewName } from './printedPhotos.js'

const ENTITIES = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;' }

export const escapeHtml = text => text.replace(/[&<>"]/g, character => ENTITIES[character])

// A drawing as tall as its paper can spill a sliver on to a blank page. The strip left off is margin.
const FOOT_SLACK = 4

export const STAR = 'M.5.03.62.37.98.38.69.6.8.94.5.74.2.94.31.6.02.38.38.37Z'

// Drawn in twentieths of a point. Some engines round each letter's width to a whole unit, which in points would
// stretch a line of small type by a tenth.
const units = points => Math.round(points * 20)

const classOf = ({ face, ink, underline, struck }) => `${face} ${ink}${underline ? ' new' : ''}${struck ? ' old' : ''}`
const boundsOf = ({ x, y, width, height }) =>
  `x="${units(x)}" y="${units(y)}" width="${units(width)}" height="${units(height)}"`

const spanHtml = ({ text, style }) => `<tspan class="${classOf(style)}">${escapeHtml(text)}</tspan>`

function textHtml({ x, y, width, size, anchor, runs, rtl }) {
  const [first] = runs
  const alignment = anchor === 'middle' ? 'middle' : (anchor === 'right') !== rtl && 'end'
  const classes = [runs.length === 1 && classOf(first.style), rtl && 'rtl', alignment].filter(Boolean)
  const innerHtml = runs.length === 1 ? escapeHtml(first.text) : runs.map(spanHtml).join('')
  const place = `x="${units(x + width * ANCHORS[anchor])}" y="${units(y)}" font-size="${units(size)}"`
  return `<text ${place} class="${classes.join(' ')}">${innerHtml}</text>`
}

const ALIGNMENTS = { start: 'xMinYMin', middle: 'xMidYMid', end: 'xMaxYMax' }

// Without `pictures` it is for the preview, which is sent each photo once and finds it by its name.
function photoHtml(mark, pictures) {
  const blank = `<rect ${boundsOf(mark)} class="rule" opacity=".4"/>`
  const address = pictures?.get(cutKey(mark))
  if (pictures && !address) return blank
  const source = address ? `href="${address}"` : `data-photo="${previewName(mark)}"`
  const fit = `preserveAspectRatio="${ALIGNMENTS[mark.focus]} slice"`
  return `${address ? '' : blank}<image ${boundsOf(mark)} ${fit} role="img" aria-label="${escapeHtml(mark.label)}" ${source}/>`
}

const MARKS = {
  photo: photoHtml,
  text: textHtml,
  bar: mark => `<rect ${boundsOf(mark)} class="${mark.ink}"/>`,
  box: mark => `<rect ${boundsOf(mark)} rx="${units(mark.width / 6)}" class="box"/>`,
  dots: ({ x, y, width }) => `<path d="M${units(x + width)} ${units(y)}H${units(x)}" class="dots"/>`,
  // `d` is SVG path data in a square of side 1, which is scaled to the mark's width.
  shape: ({ d, x, y, width, ink }) =>
    `<path d="${d}" transform="translate(${units(x)} ${units(y)}) scale(${units(width)})" class="${ink}"/>`,
  star: ({ x, y, width, isFilled }) =>
    `<path d="${STAR}" transform="translate(${units(x)} ${units(y)}) scale(${units(width)})" class="star${isFilled ? ' accent' : ''}"/>`,
}

/** One page as a drawing that scales to the paper's width, so no engine has anything left to lay out. */
export function pageHtml(blocks, { widthPt, heightPt, pictures }) {
  const marksHtml = blocks.map(block => block.marks.map(mark => MARKS[mark.kind](mark, pictures)).join('')).join('\n')
  return `<svg class="page" viewBox="0 0 ${units(widthPt)} ${units(heightPt - FOOT_SLACK)}">${marksHtml}</svg>`
}
