import { groupBy } from '../../helpers.js'
import { LIMITS } from '../../recipe/index.js'
import { anyOfList } from '../../words/index.js'
import { DIGIT, takeAmount } from './amounts.js'
import {
  isAppeal,
  isButton,
  isCredit,
  isFact,
  isMailHead,
  isStamp,
  readCaption,
  readLabelled,
  readYieldLine,
  undecorated,
} from './captions.js'
import { findLists } from './findLists.js'
import { findTitle } from './findTitle.js'
import { isItem } from './lines.js'
import { sortIngredients, sortSteps } from './lists.js'
import { endsSentence, isMeasured, isShort, opensWithAction, wordCount } from './looks.js'
import { restoreEscapes } from './markup.js'
import { inlineItems } from './paragraph.js'

// "Ingredients for the sauce"
const NAMES_PART = new RegExp(`^${anyOfList('for', 'groupOpeners')} (?!${anyOfList('servings')}$)\\D{1,50}$`, 'i')

/** `{ servings, yieldUnit, isWhole }` for a yield in words, or null. `isKnown` is as for `readYieldLine`. */
export function readYield(text, isKnown) {
  const said = text.length < 200 && readYieldLine(text.startsWith('Makes ') ? text : undecorated(text), isKnown)
  // With its unit, "1.000 g" is a thousand, and "9 inch pie" is no count at all.
  const measured = said && !text.includes(' · ') && takeAmount(`${said.count} ${said.unit}`)
  if (!said || measured?.isLength) return null
  const servings = (measured?.unit === said.unit ? measured : takeAmount(`${said.count} l`))?.quantity
  return servings ? { servings, yieldUnit: restoreEscapes(said.unit), isWhole: said.isWhole } : null
}

/** The title, source, tags or yield that a line gives, as `{ details, isWhole }`. It `isWhole` if it says no more. */
function readDetails(text) {
  const { field, value } = readLabelled(text) ?? {}
  if (field) return { details: { [field]: value }, isWhole: true }
  const unit = /^Makes: ([^\d].*)/.exec(text)?.[1]
  if (unit && !readYield(text) && unit.length <= LIMITS.unit)
    return { details: { yieldUnit: restoreEscapes(unit) }, isWhole: true }
  if (text.length > 400 || !DIGIT.test(text)) return null
  const parts = /^Makes \S+ · /.test(text)
    ? [text]
    : text.split(/ [|•·] |\t| {2,}|(?<=[a-z][.,]) (?=[A-Z])|(?<=[a-z]) ?(?=[A-Z][a-z]+(?: [A-Z][a-z]+)?:)/)
  const { isWhole, ...details } = parts.map(part => readYield(part.replace(/ 1x$/, ''))).find(Boolean) ?? {}
  return details.servings ? { details, isWhole: isWhole && parts.length === 1 } : null
}

/** "Tip: …" is one remark. "Preparation: 20 min" is a fact, and so is "Method: Baked" among others. */
function isRemark({ section, rest }, above) {
  const isTerse = rest && wordCount(rest) < 5 && !endsSentence(rest)
  return section === 'notes'
    ? rest
    : section === 'steps' && isTerse && (/^\d/.test(rest) || above?.isFact || above?.details?.tags)
}

/** What a line is if it is no row: a `caption`, or something that `isAside` from any list. */
function readAside(line, section, above) {
  const { text, mark, shape } = line
  // A page's heading may say more, but at the top "How to make jam" is its title.
  const loose = line.rank > 1 ? ['ingredients', ...(section === 'top' ? [] : ['steps', 'notes'])] : []
  const caption = (mark !== 'aside' || shape) && readCaption(text, loose)
  if (caption && !isRemark(caption, above)) return { caption }
  if (isButton(text)) return { isAside: true, isButton: true }
  const isStep =
    section !== 'ingredients' &&
    ((section === 'steps' && opensWithAction(text)) || (endsSentence(text) && wordCount(text) > 4))
  if (!mark && !isStep && isStamp(text, !above, section === 'steps')) return { isAside: true, isEnvelope: true }
  const isAside = caption || mark === 'aside' || isCredit(text, section === 'steps')
  const given = !isAside && (readDetails(text) ?? (isFact(text) && { isFact: true }))
  // "Pile it on toast. Serves 4." is a step all the same.
  return { ...given, isAside: Boolean(isAside || (given && (given.isWhole || !isStep))) }
}

function findAsides(lines) {
  let [section, isInItem] = ['top', false]
  for (const [at, line] of lines.entries()) {
    const { text, mark, shape } = line
    const isInList = section !== 'top' && section !== 'notes'
    isInItem = isItem(line) || (isInItem && line.indent > 1 && !mark)
    // In text, a list's mark is the writer's word that a line belongs. A page puts its tabs and buttons in lists too.
    const isRow = isInList && (shape ? isInItem && endsSentence(text) : isInItem || /^\[.*\]:$/.test(text))
    if (mark === 'quote') line.isAside = true
    else if (!isRow && isMailHead(lines, at))
      Object.assign(line, readDetails(text), { isAside: true, isEnvelope: true })
    else if (!isRow) Object.assign(line, readAside(line, section, lines[at - 1]))
    section = line.caption?.section ?? section
  }
}

/** What a caption says after its name becomes lines of its own: "Ingredients: 2 eggs, salt", "Method (for the sauce)". */
function withCaptionsApart(lines) {
  // A recipe in parts names each above its own "Ingredients" and "Method".
  const isInParts =
    lines.filter(({ caption, shape }) => caption?.section === 'ingredients' && !caption.aside && !shape).length > 1
  const namesPart = line =>
    !line.isAside && !line.caption && !isItem(line) && line.indent < 2 && isShort(line) && !isMeasured(line)
  const laidOut = []
  const add = (text, fields) => laidOut.push({ text, written: text, indent: 0, joint: Infinity, ...fields })
  let part
  for (const line of lines) {
    const { section = 'notes', rest, aside } = line.caption ?? {}
    if (isInParts && section === 'ingredients') part = laidOut.length > 1 && namesPart(laidOut.at(-1)) && laidOut.pop()
    if (section === 'notes') {
      laidOut.push(line)
      continue
    }
    const text = line.text.replace(rest || aside, '').replace(/[ (（)）]+:?$/, '')
    laidOut.push({ ...line, text, written: text })
    if (part) add(part.text, { mark: 'heading' })
    if (aside)
      add(
        aside,
        NAMES_PART.test(aside) && !readDetails(aside) ? { mark: 'heading' } : { ...readDetails(aside), isAside: true },
      )
    for (const item of section === 'steps' ? [rest].filter(Boolean) : inlineItems(rest)) add(item)
  }
  return laidOut.map((line, at) => Object.assign(line, { at }))
}

// A note may well have a link, a time or a line that says "Recipe", but hardly several.
const pageScore = line =>
  line.zone ? 3 : line.isButton ? 2 : line.isFact || line.isLinked || isAppeal(line.text) ? 1 : 0

/**
 * Says what each of `markLines`' lines is. Returns `{ lines, captions }`: the lines, some of them joined, and how many of
 * the two lists had a caption. A line's `kind` is 'title', 'caption', 'heading', 'ingredient', 'step' or 'note'.
 */
export function sortLines(marked) {
  findAsides(marked)
  const lines = withCaptionsApart(marked)
  const isOfPage = lines.reduce((sum, line) => sum + (line.isEnvelope ? 0 : pageScore(line)), 0) >= 3
  const captions = findLists(lines, isOfPage)
  const title = findTitle(lines, isOfPage)
  const sections = groupBy(lines, line => line.section)
  const kindOf = line => (line === title ? 'title' : line.caption && !line.isAside ? 'caption' : 'note')
  const sorted = [
    ...['ingredients', 'amounts'].flatMap(section => sortIngredients(sections.get(section) ?? [], { isOfPage })),
    ...sortSteps(sections.get('steps') ?? [], { isOfPage }),
    ...(sections.get(undefined) ?? []).map(line => Object.assign(line, { kind: kindOf(line) })),
  ]
  return { lines: sorted.sort((a, b) => a.at - b.at), captions }
}
