import { isRightToLeft } from '../../words/index.js'
import { glyphLookup } from './glyphLookup.js'

const PLAIN = /^(?:[!-~]| (?! ))*$/
const UNPRINTABLE = /[\0-\x08\x0e-\x1f\x7f-\x84\x86-\x9f\u00ad\ufeff\ufffe\uffff]/g
const SPACES = /[ \t\u1680\u2000-\u200a\u205f]+/g
// Blank lines go too, or a run of them could fill a page.
const LINE_ENDS = / ?[\n-\r\x85\u2028\u2029][\s\x85\u200b-\u200f\u2060]*/g

const printable = text =>
  PLAIN.test(text) ? text : text.normalize().replace(UNPRINTABLE, '').replace(SPACES, ' ').replace(LINE_ENDS, '\n')

/**
 * Measures runs of `{ text, face, ink?, underline? }` once, in ems, so that they can be wrapped at any size and width.
 * `edges[i]` is the width of the text before index `i`, and `fonts` names the embedded fonts that it needs.
 * No word is wider than `widestStretch`, the most that stands between two spaces.
 */
export function measureParagraph(writtenRuns) {
  const runs = []
  const edges = [0]
  const fonts = new Set()
  let text = ''
  let hasFallback = false
  let width = 0
  let lastSpace = 0
  let widestStretch = 0
  for (const written of writtenRuns) {
    const runText = written ? printable(written.text) : ''
    if (!runText) continue
    runs.push({ style: written, start: text.length, end: text.length + runText.length })
    text += runText
    const glyphOf = glyphLookup(written.face)
    let font
    for (let index = 0; index < runText.length; index++) {
      const codePoint = runText.codePointAt(index)
      if (codePoint !== 10) {
        const glyph = glyphOf(codePoint)
        width += glyph.advance
        if (glyph.widenings) width += (glyph.widenings[runText[index + 1]] ?? 0) / 1000
        if (!glyph.font) hasFallback = true
        else if (glyph.font !== font) fonts.add((font = glyph.font))
      }
      edges.push(width)
      if (codePoint === 32) lastSpace = width
      else if (width - lastSpace > widestStretch) widestStretch = width - lastSpace
      if (codePoint > 0xffff) {
        edges.push(width)
        index++
      }
    }
  }
  const rtl = hasFallback && isRightToLeft(text)
  return { text, runs, edges, width, widestStretch, fonts, hasFallback, rtl, breaks: null }
}
