import { LineBreaker } from 'linebreak'

import { glyphLookup } from './glyphLookup.js'

const CONTINUES_CHARACTER = /^[\p{M}\u0e33\u0eb3\u200d\u{1f3fb}-\u{1f3ff}\u{e0020}-\u{e007f}]/u
// Thai, Lao, Burmese and Khmer leave no space between words, and take no hyphen.
const UNSPACED = /[\u0e00-\u0eff\u1000-\u109f\u1780-\u17ff]/
const NUMBER_BEFORE_UNIT = /[\d¼-¾⅐-⅞] (?=[°%℃]|(?:[mk]?g|[mcd]?l|[cm]m|oz|lbs?|tb?sp|[et]l|min|h)(?!\p{L}))/giu
// In ems: the most that a hyphen takes in any face, with the letter before it leaning over.
const HYPHEN_ROOM = 0.5
const EPSILON = 1e-6

/** Where a line may end, which is not between a number and a short unit. Found once, when first needed. */
function breaksOf(paragraph) {
  if (!paragraph.breaks) {
    const { text } = paragraph
    const breaker = new LineBreaker(text)
    const units = new Set(Array.from(text.matchAll(NUMBER_BEFORE_UNIT), ({ index }) => index + 2))
    paragraph.breaks = []
    for (let next = breaker.nextBreak(); next; next = breaker.nextBreak()) {
      if (!units.has(next.position)) paragraph.breaks.push(next)
    }
  }
  return paragraph.breaks
}

const isSpace = character => character === ' ' || character === '\n'
const partsWords = character => isSpace(character) || character === '\u00a0'
const isInsideSurrogatePair = (text, index) => text.codePointAt(index - 1) > 0xffff
const isInsideCharacter = (text, index) =>
  isInsideSurrogatePair(text, index) ||
  text[index - 1] === '\u200d' ||
  CONTINUES_CHARACTER.test(text.slice(index, index + 2))

/** The width in ems of the widest word that is no wider than `limit`, or `atLeast` if that is more. */
export function widestWord(paragraph, limit, atLeast = 0) {
  if (paragraph.widestStretch <= atLeast) return atLeast
  const { text, edges } = paragraph
  let widest = atLeast
  let start = 0
  const endWord = (end, next) => {
    const width = edges[end] - edges[start]
    if (width > widest && width <= limit + EPSILON && !UNSPACED.test(text.slice(start, end))) widest = width
    start = next
  }
  for (const { position } of breaksOf(paragraph)) {
    for (let at = start; at < position; at++) if (partsWords(text[at])) endWord(at, at + 1)
    endWord(position, position)
  }
  return widest
}

/** Where to cut text that has no place to break within `width`: after the last whole character that fits. */
export function cutWithin({ text, edges }, start, width) {
  let limit = start + 1
  while (limit < text.length && edges[limit + 1] - edges[start] <= width + EPSILON) limit++
  let cut = limit
  while (cut > start && isInsideCharacter(text, cut)) cut--
  if (cut > start) return cut
  return isInsideSurrogatePair(text, limit) ? limit + 1 : limit
}

/** The runs between two indexes, as `{ text, style }`. */
const runsBetween = ({ text, runs }, from, to) =>
  runs
    .filter(run => run.end > from && run.start < to)
    .map(run => ({ style: run.style, text: text.slice(Math.max(from, run.start), Math.min(to, run.end)) }))

function hyphenated(line, fonts) {
  const { style } = line.runs.at(-1)
  return {
    runs: [...line.runs, { style, text: '-', isAdded: true }],
    width: line.width + HYPHEN_ROOM,
    fonts: new Set([...fonts, glyphLookup(style.face)(45).font]),
  }
}

/**
 * Breaks a measured paragraph into lines of `{ runs, width }`, none wider than `width` ems. A word that is wider than
 * that by itself is broken with a hyphen.
 */
export function wrapParagraph(paragraph, width) {
  const { text, edges } = paragraph
  const lines = []
  let start = 0
  const trimmed = end => {
    while (end > start && isSpace(text[end - 1])) end--
    return end
  }
  const overflows = end => edges[trimmed(end)] - edges[start] > width + EPSILON
  const skipSpaces = () => {
    while (isSpace(text[start])) start++
  }
  const endLine = at => {
    const end = trimmed(at)
    if (end > start) lines.push({ runs: runsBetween(paragraph, start, end), width: edges[end] - edges[start] })
    start = Math.max(start, at)
    skipSpaces()
  }
  const forceBreak = () => {
    const limit = cutWithin(paragraph, start, width)
    let space = limit
    while (space > start && !partsWords(text[space])) space--
    if (space > start) {
      endLine(space)
      start = space + 1
      return skipSpaces()
    }
    if (UNSPACED.test(text[limit - 1])) return endLine(limit)
    endLine(cutWithin(paragraph, start, width - HYPHEN_ROOM))
    lines.push(hyphenated(lines.pop(), paragraph.fonts))
  }

  skipSpaces()
  if (paragraph.width > width || text.includes('\n')) {
    let lastBreak = 0
    for (const { position, required } of breaksOf(paragraph)) {
      if (lastBreak > start && overflows(position)) endLine(lastBreak)
      while (start < position && overflows(position)) forceBreak()
      if (required) endLine(position)
      lastBreak = position
    }
  }
  endLine(text.length)
  return lines
}
