import { LineBreaker } from 'linebreak'

const CONTINUES_CHARACTER = /^[\p{M}\u0e33\u0eb3\u200d\u{1f3fb}-\u{1f3ff}\u{e0020}-\u{e007f}]/u
const EPSILON = 1e-6

const knownBreaks = new WeakMap()

function breaksOf(paragraph) {
  if (!knownBreaks.has(paragraph)) {
    const breaker = new LineBreaker(paragraph.text)
    const breaks = []
    for (let next = breaker.nextBreak(); next; next = breaker.nextBreak()) breaks.push(next)
    knownBreaks.set(paragraph, breaks)
  }
  return knownBreaks.get(paragraph)
}

const isSpace = character => character === ' ' || character === '\n'
const isInsideSurrogatePair = (text, index) => text.codePointAt(index - 1) > 0xffff
const isInsideCharacter = (text, index) =>
  isInsideSurrogatePair(text, index) ||
  text[index - 1] === '\u200d' ||
  CONTINUES_CHARACTER.test(text.slice(index, index + 2))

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

/** Breaks a measured paragraph into lines of `{ runs, width }`, none wider than `width` ems. */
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

  skipSpaces()
  if (paragraph.width > width || text.includes('\n')) {
    let lastBreak = 0
    for (const { position, required } of breaksOf(paragraph)) {
      if (lastBreak > start && overflows(position)) endLine(lastBreak)
      while (start < position && overflows(position)) endLine(cutWithin(paragraph, start, width))
      if (required) endLine(position)
      lastBreak = position
    }
  }
  endLine(text.length)
  return lines
}
