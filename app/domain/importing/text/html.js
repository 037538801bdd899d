import { parseDocument } from 'htmlparser2'

import { cached } from '../../helpers.js'
import { hasTooManyTags, tooMuchForOne } from '../bulk.js'

const setOf = names => new Set(names.split(' '))
const BLOCKS = setOf(
  'address article aside blockquote br caption dd details div dl dt fieldset figcaption figure footer form h1 h2 h3 h4 h5 h6 header hr legend li main nav ol p pre section summary table tr ul',
)
const UNSEEN = setOf('head iframe noscript script style svg template textarea title')
const CONTROLS = setOf('button figcaption nav select')
const HEADINGS = setOf('h1 h2 h3 h4 h5 h6')
const WHOLES = setOf('html body main article')
const TELLING_STYLES = /font-weight: ?(?:bold|normal|\d+)|white-space[\w-]{0,9}: ?pre/g
// Whatever their site, pages name their parts in English.
const ZONES = Object.entries({
  ingredients: /ingredient/i,
  steps: /instruction|direction|method|step|preparation/i,
  other: /nutri|comment|review|related|newsletter|subscri|share|social|breadcrumb|rating|equipment|note|tip|advert/i,
})

export function parseHtml(html) {
  if (hasTooManyTags(html)) throw tooMuchForOne()
  return parseDocument(html)
}

/**
 * Visits the nodes under `root` in order. `enter(node, state)` gives the state for a node's children, or nothing to pass
 * them over, and `leave` is then given that state.
 */
export function walk(root, enter, leave, outermost = true) {
  const states = [outermost]
  let node = root
  for (;;) {
    const state = enter(node, states[states.length - 1])
    if (state && node.children?.length) {
      states.push(state)
      node = node.children[0]
      continue
    }
    if (state && node.children) leave?.(state)
    while (node !== root && !node.next) {
      node = node.parent
      const inner = states.pop()
      leave?.(inner)
    }
    if (node === root) return
    node = node.next
  }
}

const zoneIn = cached(names => ZONES.find(([, words]) => words.test(names))?.[0])

// A whole page's names may be those of its categories.
const zoneNamed = ({ name, attribs: { class: names = '', id = '', itemprop = '' } }) =>
  WHOLES.has(name) ? undefined : zoneIn(`${names} ${id} ${itemprop}`)

const besides = (node, way) => (node[way]?.type === 'text' ? node[way][way] : node[way])
const isTwin = (node, other) => other?.name === node.name && other.attribs.class === node.attribs.class

/** Whether an element is a row of a list of ingredients that is made without list tags. */
const isRow = (node, zone) =>
  zone === 'ingredients' &&
  node.attribs.class &&
  (isTwin(node, besides(node, 'prev')) || isTwin(node, besides(node, 'next')))

/** What holds for the texts within an element, given what holds for the `outer` one. `isMidLine` if words precede it. */
function stateWithin(node, outer, isMidLine) {
  const { name, attribs, parent } = node
  const zone = zoneNamed(node)
  const isTagged = name === 'li' || name === 'tr'
  const isItem = isTagged || (isRow(node, zone) && (BLOCKS.has(name) || !outer.item?.isTagged))
  // A step may have a button for its timer, or repeat its ingredients below it.
  const isControl = CONTROLS.has(name) && !(name === 'button' && (outer.item || (outer.rank && !isMidLine)))
  const isRecap =
    zone === 'ingredients' && outer.item?.isOpen && outer.item.zone === 'steps' && BLOCKS.has(name) && !isMidLine
  const breaks = BLOCKS.has(name) || isItem || isControl
  const state = { ...outer, breaks, depth: outer.depth + 1, zone: zone ?? outer.zone }
  if (breaks) state.shape = `${parent?.name} ${name} ${attribs.class?.split(' ', 1)[0].replace(/\d/g, '') ?? ''}`
  if (isItem) {
    const indent = outer.item?.isOpen ? outer.item.indent + 4 : 0
    state.item = {
      mark: parent?.name === 'ol' ? 'number' : 'bullet',
      isTagged,
      indent,
      shape: state.shape,
      zone: state.zone,
    }
  }
  if (isControl || isRecap) state.isAside = true
  if (HEADINGS.has(name)) state.rank = Number(name[1])
  else if (name === 'a' && 'href' in attribs) state.isLinked = true
  else if (name === 'b' || name === 'strong') state.isBold = true
  else if (name === 'pre') state.keepsBreaks = true
  for (const style of attribs.style?.match(TELLING_STYLES) ?? []) {
    if (style.startsWith('white')) state.keepsBreaks = true
    else state.isBold = /bold|[6-9]00/.test(style)
  }
  return state
}

/** Or "1<sup>1</sup>/<sub>2</sub>" would be eleven halves, and "<span>9</span><span>g</span>" one word. */
function gapBefore({ name, prev }, piece) {
  if (name === 'td' || name === 'th') return '\t'
  return (name === 'sup' ? /\d$/.test(piece) : prev?.attribs && name !== 'sub' && prev.name !== 'sup') && ' '
}

/**
 * A page's lines, as Markdown would lay them out, for `markLines`: `{ raw, mark, indent }`, and
 * - `rank`, 1 to 6, for a heading, and `isBold` or `isLinked` if all of it is;
 * - `shape`, which the rows of one list share, and `zone`, which is what the page calls that part of itself;
 * - `joint`, the depth of the innermost element that holds both this line and the one before.
 * `isShown(text)` may say that a text wasn't on show.
 */
export function linesInPage(root, { isShown, keepsBreaks = false } = {}) {
  const lines = []
  let [pieces, line, joint] = [[], null, 0]
  function endLine() {
    if (!line) return
    line.raw = pieces.join('').replace(/ {2,}/g, ' ').trim()
    lines.push(line)
    ;[pieces, line] = [[], null]
  }
  function startLine({ item, rank, shape, zone, isAside, depth }) {
    const opens = item && !item.isOpen && !rank && !isAside
    if (opens) item.isOpen = true
    const mark = isAside ? 'aside' : rank ? 'heading' : opens ? item.mark : undefined
    const indent = item ? item.indent + (mark ? 0 : 3) : 0
    line = { mark, indent, rank, shape: item && !rank ? item.shape : shape, zone, joint }
    joint = depth
  }
  function write(text, state) {
    if (!text.trim()) return line && pieces.push(' ')
    if (isShown && !isShown(text)) return
    if (!line) startLine(state)
    if (/\p{L}/u.test(text)) {
      line.isBold = (line.isBold ?? true) && state.isBold
      line.isLinked = (line.isLinked ?? true) && state.isLinked
    }
    pieces.push(text.replace(/[\n\r\t\f]/g, ' '))
  }
  function enter(node, outer) {
    if (node.type === 'text') {
      const texts = outer.keepsBreaks ? node.data.split('\n') : [node.data]
      for (let at = 0; at < texts.length; at++) {
        if (at) endLine()
        write(texts[at], outer)
      }
    }
    if (!node.attribs || UNSEEN.has(node.name)) return !node.attribs && outer
    const state = stateWithin(node, outer, Boolean(line))
    if (state.breaks) endLine()
    const gap = line && gapBefore(node, pieces.at(-1))
    if (gap) pieces.push(gap)
    // Some browsers copy a picture as the words that describe it.
    const { alt } = node.attribs
    if (alt?.trim() && isShown?.(alt)) lines.push({ raw: alt, mark: 'aside', indent: 0, joint: state.depth })
    return state
  }
  function leave({ breaks, depth }) {
    if (breaks) endLine()
    if (!line) joint = Math.min(joint, depth - 1)
  }
  walk(root, enter, leave, { depth: 0, keepsBreaks, isBold: false, isLinked: false, shape: 'page' })
  endLine()
  return lines
}

/** The words under a node, a line for each block. */
export const textUnder = (node, options) =>
  linesInPage(node, options)
    .map(line => line.raw)
    .join('\n')

const HAS_HTML = /<\/?(?:br|p|div|li|[uo]l|h\d|a|b|i|u|em|strong|span|img|su[bp])\b[^<>]{0,2000}>|&#?\w{1,30};/i

/** Text without its tags and entities. Many sites escape theirs twice. */
export function withoutHtml(text) {
  const once = text => (HAS_HTML.test(text) ? textUnder(parseHtml(text), { keepsBreaks: true }) : text)
  return once(once(text))
}

// Most of a clipboard's markup is styles and drawings, which a pattern passes over far sooner than a parser.
const UNTOLD =
  / (?!(?:class|id|itemprop|alt|style|href)=)[\w:-]{1,40}="[^"]*"|<\/?(?:path|circle|rect|polygon|use|stop|input|source)\b[^<>]*>/g

const slimmed = html =>
  html
    .replace(UNTOLD, '')
    .replace(/(<span class="[^" ]*) [^"]*/g, '$1')
    .replace(/ href="[^"]*"/g, ' href')
    .replace(/ style="[^"]*"/g, style => {
      const told = style.match(TELLING_STYLES)
      return told ? ` style="${told.join(';')}"` : ''
    })

const squeezed = text => text.toLowerCase().replace(/[\s\u200b\u00ad\ufeff]+/g, '')

/** A test of whether `whole` has a text in it, which is quick while the texts come in its order. */
function searchIn(whole) {
  let [from, misses] = [0, 0]
  return text => {
    const part = squeezed(text)
    if (misses > 2000) return false
    const at = whole.indexOf(part, from)
    if (at === from || (at > from && part.length > 11)) from = at + part.length
    else misses++
    return at >= 0 || whole.includes(part)
  }
}

/**
 * The lines of a copied selection, from its markup. The `text` settles what was copied: what only the markup has was
 * hidden, and what only the text has is set aside. Null if the markup has no structure, or is of some other text.
 */
export function linesInCopy(text, html) {
  if (!/<(?:li|h[1-6]|tr)\b|class="[^"<>]{0,200}ingredient/i.test(html)) return null
  const isShown = searchIn(squeezed(text))
  const slim = slimmed(html)
  if (hasTooManyTags(slim)) return null
  const lines = linesInPage(parseDocument(slim), { isShown })
  const isInMarkup = searchIn(squeezed(lines.map(line => line.raw).join('')))
  // Some browsers write out a list's bullets and numbers.
  const missing = text.split(/[\n\r]+/).filter(line => !isInMarkup(line.replace(/^\s*(?:\d+\.|[•◦*-])\s/, '')))
  const words = new Set(lines.flatMap(line => line.raw.toLowerCase().split(/\s+/)))
  const lost = missing.filter(line =>
    line
      .toLowerCase()
      .split(/\s+/)
      .some(word => word && !words.has(word) && !isInMarkup(word)),
  )
  if (lost.join('').length > text.length / 4) return null
  return [...lines, ...lost.map(raw => ({ raw, mark: 'aside', indent: 0, joint: 0 }))]
}
