import { DomUtils, parseDocument } from 'htmlparser2'

import { remember } from '../../helpers.js'
import { checkTagCount } from './bulk.js'

const BREAKS = new Set('br p div li ul ol tr section h1 h2 h3 h4 h5 h6'.split(' '))
const UNSEEN = new Set(['script', 'style', 'noscript', 'template', 'svg'])
const HAS_HTML = /<\/?(?:br|p|div|li|[uo]l|h\d|a|b|i|u|em|strong|span|img|su[bp])\b[^<>]{0,2000}>|&#?\w{1,30};/i

function parse(html) {
  checkTagCount(html)
  return parseDocument(html)
}

/** Visits the nodes under `root` in order, but not those under one for which `enter` returns false. */
function walk(root, enter, leave = () => {}) {
  const stack = [[root, false]]
  while (stack.length) {
    const [node, isLeaving] = stack.pop()
    if (isLeaving) leave(node)
    else if (enter(node) !== false) {
      stack.push([node, true])
      for (let at = (node.children?.length ?? 0) - 1; at >= 0; at--) stack.push([node.children[at], false])
    }
  }
}

function textUnder(root, keepsBreaks) {
  const pieces = []
  const mark = node => {
    if (BREAKS.has(node.name)) pieces.push('\n')
  }
  const enter = node => {
    if (node.type === 'text') pieces.push(keepsBreaks ? node.data : node.data.replace(/\s+/g, ' '))
    // Or "1<sup>1</sup>/<sub>2</sub>" would be eleven halves.
    const startsWord =
      (node.name === 'sup' && /\d$/.test(pieces.at(-1) ?? '')) || (node.name === 'span' && node.prev?.name === 'span')
    if (startsWord) pieces.push(' ')
    mark(node)
    return !UNSEEN.has(node.name)
  }
  walk(root, enter, mark)
  return pieces
    .join('')
    .split('\n')
    .map(line => line.trim())
    .filter(Boolean)
    .join('\n')
}

/** Text without its tags and entities. Many sites escape theirs twice. */
export function withoutHtml(text) {
  const once = text => (HAS_HTML.test(text) ? textUnder(parse(text), true) : text)
  return once(once(text))
}

function itemOf(scope, depth = 0) {
  const values = new Map([['@type', [scope.attribs.itemtype]]])
  walk(scope, node => {
    const { itemprop, itemscope, content, datetime, href, src } = node.attribs ?? {}
    if (node === scope || (!itemprop && itemscope === undefined)) return true
    const isItem = itemscope !== undefined && depth < 3
    const value = isItem
      ? itemOf(node, depth + 1)
      : (content ?? datetime ?? src ?? (itemprop === 'url' && href ? href : textUnder(node)))
    if (isItem) value.text ??= textUnder(node)
    for (const key of new Set(itemprop?.match(/\b[a-z]\w+/gi))) remember(values, key, () => []).push(value)
    return false
  })
  return Object.fromEntries([...values].map(([key, all]) => [key, all.length > 1 ? all : all[0]]))
}

function parsed(script) {
  try {
    // Sites leave raw line breaks in their strings, which JSON forbids, and wrap it as CDATA.
    return JSON.parse(DomUtils.textContent(script).replace(/[\n\r\t]|(?:\/\/ ?)?(?:<!\[CDATA\[|\]\]>)/g, ' '))
  } catch {
    return null
  }
}

/** What a web page says about itself: its JSON-LD, and its recipes in microdata, in the same shape. */
export function dataInPage(html) {
  const page = parse(html)
  const [linked, marked] = [[], []]
  walk(page, node => {
    if (node.name === 'script' && /ld\+json/i.test(node.attribs.type ?? '')) linked.push(parsed(node))
  })
  walk(page, node => {
    const isRecipe = /\/Recipe\/?$/i.test(node.attribs?.itemtype ?? '')
    if (isRecipe) marked.push(itemOf(node))
    return !isRecipe
  })
  return { linked, marked }
}
