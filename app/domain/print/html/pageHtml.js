import { escapeHtml } from './escapeHtml.js'

// A drawing as tall as its paper can spill a sliver on to a blank page. The strip left off is margin.
const FOOT_SLACK = 4

const STAR = 'M.5.03.62.37.98.38.69.6.8.94.5.74.2.94.31.6.02.38.38.37Z'

const round = value => Math.round(value * 100) / 100
const classOf = ({ face, ink, underline }) => `${face} ${ink}${underline ? ' new' : ''}`
const boundsOf = ({ x, y, width, height }) =>
  `x="${round(x)}" y="${round(y)}" width="${round(width)}" height="${round(height)}"`

const spanHtml = ({ text, style }) => `<tspan class="${classOf(style)}">${escapeHtml(text)}</tspan>`

function textHtml({ x, y, width, size, anchor, runs, rtl }) {
  const isRight = anchor === 'right'
  const [first] = runs
  const classes = [runs.length === 1 && classOf(first.style), rtl && 'rtl', isRight !== rtl && 'end'].filter(Boolean)
  const innerHtml = runs.length === 1 ? escapeHtml(first.text) : runs.map(spanHtml).join('')
  const place = `x="${round(isRight ? x + width : x)}" y="${round(y)}" font-size="${round(size)}"`
  return `<text ${place} class="${classes.join(' ')}">${innerHtml}</text>`
}

const MARKS = {
  text: textHtml,
  bar: mark => `<rect ${boundsOf(mark)} class="${mark.ink}"/>`,
  box: mark => `<rect ${boundsOf(mark)} rx="${round(mark.width / 6)}" class="box"/>`,
  star: ({ x, y, width, isFilled }) =>
    `<path d="${STAR}" transform="translate(${round(x)} ${round(y)}) scale(${round(width)})" class="star${isFilled ? ' accent' : ''}"/>`,
}

/** One page as a drawing that scales to the paper's width, so no engine has anything left to lay out. */
export function pageHtml(blocks, { widthPt, heightPt }) {
  const marksHtml = blocks.map(block => block.marks.map(mark => MARKS[mark.kind](mark)).join('')).join('\n')
  return `<svg class="page" viewBox="0 0 ${widthPt} ${heightPt - FOOT_SLACK}">${marksHtml}</svg>`
}
