import { unitInfo } from '../../amounts/index.js'
import { LIMITS } from '../../recipe/index.js'
import { takeAmount } from './amounts.js'
import {
  fieldOfLine,
  isCredit,
  isFact,
  isOfPage,
  readYieldLine,
  sectionNamed,
  signsOff,
  undecorated,
} from './captions.js'
import { contentFrom, idFrom } from './fit.js'
import { ingredientsIn, stepsIn } from './lists.js'
import { restoreEscapes } from './markup.js'
import { inlineItems, unfolded } from './paragraph.js'
import { readPlainIngredient } from './readIngredientLine.js'
import { endsSentence, markLines, readHeading } from './splitText.js'

const MEASURES_TIME =
  /^(?:h|hrs?|mins?|secs?|seconds?|std|minuten|stunden?|k?cal|calories|stars?|votes|reviews|ratings?|comments|from)\b/i
const wordCount = text => (text.length > 400 ? Infinity : text.split(/\s+|(?<=[\u3040-\u9fff]{2})/u).length)

function isMeasured({ text, mark }) {
  if (mark === 'quote' || mark === 'aside' || wordCount(text) > 30) return false
  const { quantity, unit, name } = readPlainIngredient(text)
  if (quantity === null || MEASURES_TIME.test(name) || !/\p{L}/u.test(unit + name)) return false
  // "Add the flour, 200 g" is a step, and "2 hours later, knead it." too.
  return takeAmount(text)
    ? !endsSentence(text) || Boolean(unit) || wordCount(text) < 6
    : wordCount(name) < 5 && !endsSentence(text)
}

const isShort = ({ text, mark }) => mark !== 'number' && wordCount(text) <= 6 && !endsSentence(text)
const isProse = line =>
  !isMeasured(line) &&
  !isShort(line) &&
  readHeading(line) === undefined &&
  (line.mark !== 'bullet' || endsSentence(line.text))

/** `{ servings, yieldUnit, isWhole }` for a yield in words, or null. `isKnown` is as for `readYieldLine`. */
export function readYield(text, isKnown) {
  const said = text.length < 200 && readYieldLine(text.startsWith('Makes ') ? text : undecorated(text), isKnown)
  // With its unit, "1.000 g" is a thousand, and "9 inch pie" is no count at all.
  const measured = said && !text.includes(' · ') && takeAmount(`${said.count} ${said.unit}`)
  if (!said || measured?.isLength) return null
  const servings = (measured?.unit === said.unit ? measured : takeAmount(`${said.count} l`))?.quantity
  return servings ? { servings, yieldUnit: restoreEscapes(said.unit), isWhole: said.isWhole } : null
}

/** Takes a line that gives the title, source, tags or yield into `read`, unless an earlier one gave it. */
function takeDetail(read, line) {
  const { field, value } = fieldOfLine(line.text) ?? {}
  if (field && !read[field]) return Boolean((read[field] = value))
  if (read.servings || read.yieldUnit) return false
  const unit = /^Makes: ([^\d].*)/.exec(line.text)?.[1]
  if (unit && !readYield(line.text) && unit.length <= LIMITS.unit)
    return Boolean((read.yieldUnit = restoreEscapes(unit)))
  const isOne = line.text.length >= 200 || /^Makes \S+ · /.test(line.text)
  const parts = isOne ? [line.text] : line.text.split(/ [|•·] |\t| {3,}|(?<=[a-z][.,]) (?=[A-Z])/)
  const { isWhole, ...amount } = parts.map(part => readYield(part)).find(Boolean) ?? {}
  Object.assign(read, amount)
  return isWhole && parts.length === 1
}

/**
 * Where the recipe itself starts on a page that first talks it over, under headings such as "Ingredients" and "How to
 * make it": at the first list with amounts, if a time or a button stands above it and a method follows. Otherwise 0.
 */
function cardStart(lines) {
  const headings = lines.flatMap((line, at) => {
    const section = (!line.mark || line.mark === 'heading') && sectionNamed(line.text)?.section
    return section && section !== 'description' ? { at, section } : []
  })
  if (headings.length < 3) return 0
  const under = index => lines.slice(headings[index].at + 1, headings[index + 1]?.at)
  const card = headings.findIndex(
    ({ section }, index) =>
      section === 'ingredients' && under(index).filter(isMeasured).length > under(index).filter(isProse).length / 2,
  )
  const isCard =
    card > 0 &&
    under(card - 1).some(line => !line.mark && !line.indent && isFact(line.text)) &&
    headings.slice(card).some(({ section }) => section === 'steps')
  return isCard ? headings[card].at : 0
}

// "Ingredients for the sauce"
const namesGroup = ({ aside }) => aside !== '' && readHeading({ text: aside }) !== undefined

/** Sets each line's `section` by the headings above it, and takes the details. The first section is 'top'. */
function underSections(lines, read) {
  const placed = []
  let section = 'top'
  let startsList = false
  // A recipe in parts names each above its own "Ingredients" and "Method".
  const opensIngredients = ({ mark, text }) =>
    (!mark || mark === 'heading') && sectionNamed(text)?.section === 'ingredients' && !namesGroup(sectionNamed(text))
  const start = cardStart(lines)
  const isInParts = lines.slice(start).filter(opensIngredients).length > 1
  let part
  const place = (line, where = section) => {
    placed.push({ ...line, section: where, startsList: where === section && startsList })
    if (where === section) startsList = false
  }
  for (const [at, line] of lines.entries()) {
    const inList = section !== 'top' && section !== 'description'
    const isContent =
      inList &&
      (line.mark === 'bullet' ||
        line.mark === 'number' ||
        (line.indent > 1 && lines[at - 1].mark !== 'heading' && placed.at(-1)?.isContent))
    const isSetApart =
      !isContent && (line.mark === 'quote' || line.mark === 'aside' || isCredit(line.text, section === 'steps'))
    const isGroup = inList && /^\[.*\]:$/.test(line.text)
    const heading = at >= start && !isContent && !isSetApart && !isGroup && sectionNamed(line.text)
    // "Preparation: 20 min"
    const isTimeAtTop = heading && section === 'top' && /^\d+ ?(?:min|h|std)/i.test(heading.rest)
    if (isContent || isGroup) place({ ...line, isContent })
    else if (isSetApart) place(line, 'description')
    else if (heading?.section === 'description') {
      // "Tip: …" is one remark, and the list goes on after it. So it does after a tab's name, straight under its own.
      if (!heading.rest && !startsList && (inList || section === 'description')) section = 'description'
      place(line, 'description')
    } else if (heading && !isTimeAtTop) {
      ;[section, startsList] = [heading.section, true]
      const above = placed.at(-1)
      const namesPart =
        placed.length > 1 &&
        above.text === lines[at - 1].text &&
        !above.isContent &&
        above.section !== 'description' &&
        isShort(above) &&
        !isMeasured(above)
      if (isInParts && section === 'ingredients') part = namesPart ? placed.pop() : undefined
      if (part) place({ ...part, mark: 'heading' })
      const aside = { ...line, text: heading.aside, written: heading.aside }
      if (namesGroup(heading)) place({ ...aside, mark: 'heading' })
      else if (aside.text && !takeDetail(read, aside)) place(aside, 'description')
      const items = section === 'steps' ? [heading.rest].filter(Boolean) : inlineItems(heading.rest)
      for (const text of items) place({ text, written: text, indent: 0 })
    } else if (!takeDetail(read, line)) {
      const isRemark = isTimeAtTop || isFact(line.text) || readYield(line.text) || fieldOfLine(line.text)
      place(line, isRemark && !(section === 'steps' && endsSentence(line.text)) ? 'description' : section)
    }
  }
  return placed
}

/** Where no heading says so, the ingredients run from the first measured line, or list, to the next prose. */
function guessIngredients(top) {
  let start = top.findIndex(isMeasured)
  if (start < 0) start = top.findIndex(line => line.mark === 'bullet' && isShort(line))
  const prose = top.findIndex(isProse)
  if (start < 0 && prose > 1 && top.slice(0, prose).every(isShort)) start = prose - 1
  if (start < 0) return
  while (start > 0 && isShort(top[start - 1]) && (!top[start].afterGap || readHeading(top[start - 1]))) start--
  for (const line of top.slice(start)) line.section = 'ingredients'
}

/** Where no heading says so, the steps start at the first prose after the last ingredient. */
function guessSteps(lines) {
  const listed = lines.filter(line => line.section === 'ingredients')
  const listMark = listed.find(line => readHeading(line) === undefined)?.mark
  const isStep = (line, at) =>
    at > 0 &&
    !(line.isContent && line.indent > 1) &&
    (isProse(line) || line.mark === 'number') &&
    !isMeasured(line) &&
    (line.mark !== listMark || !line.mark || (line.afterGap && isProse(line)))
  const isBack = at => listed.slice(at + 1, at + 3).filter(isMeasured).length === 2
  let start = listed.findIndex((line, at) => isStep(line, at) && !isBack(at))
  // Short steps may stand before the first long one, in the same paragraph.
  const opening = listed.findLastIndex((line, at) => at <= start && line.afterGap)
  const isSpaced = listed.slice(1).every(line => line.afterGap)
  if (opening > 0 && !isSpaced && listed.slice(opening, start).every(line => !line.mark && !isMeasured(line)))
    start = opening
  if (start > 0 && readHeading(listed[start - 1]) !== undefined) start--
  if (start > 0) for (const line of listed.slice(start)) line.section = 'steps'
  if (listed.length) return
  const top = lines.filter(line => line.section === 'top')
  const first = top.findIndex(line => line.mark === 'number')
  if (first >= 0) for (const line of top.slice(first)) line.section = 'steps'
}

/** A mail's signature runs from its farewell to the end of the steps, unless a marked item shows that they go on. */
function dropSignature(list) {
  const lastItem = list.findLastIndex(line => line.isContent || line.mark === 'number' || line.mark === 'bullet')
  const start = list.findIndex((line, at) => at > Math.max(0, lastItem) && signsOff(line.text))
  if (start >= 0) for (const line of list.slice(start)) line.section = 'description'
}

const BYLINE = /^(?:(?:recipe |written |posted )?by|von|published|updated)\b|^\d[.,]\d+ /i
const NO_TITLE = /^(?:home|hi|hello|hey|dear|here(?:['’]s| is| you go)|hallo|hier ist)\b/i

/** A whole page opens with its menus. Its title is said again above the recipe, or else stands over the author. */
function titleOfPage(lines, isName) {
  if (!lines.some(line => isOfPage(line.text))) return undefined
  const names = lines.filter(line => line.section === 'top' && isName(line))
  const firstSaid = new Map(names.map(line => [line.text, line]).reverse())
  const overByline = new Set(lines.filter((line, at) => BYLINE.test(lines[at + 1]?.text ?? '')))
  const again = names.filter(line => firstSaid.get(line.text) !== line)
  return again.findLast(line => line.text.includes(' ')) ?? names.find(line => overByline.has(line))
}

function takeTitle(lines, read) {
  const top = lines.filter(line => line.section === 'top')
  const fits = line => line.text.length <= LIMITS.title && line.mark !== 'number' && line.mark !== 'bullet'
  // "3 Bean Chili" has a gap or a heading after it, and a first ingredient has neither.
  const standsAlone =
    top[0] && (top[1]?.afterGap || (top.length === 1 && lines.some(line => line.section === 'ingredients')))
  const isName = line =>
    fits(line) &&
    (!isMeasured(line) || (standsAlone && !unitInfo(readPlainIngredient(line.text).unit))) &&
    wordCount(line.text) < (endsSentence(line.text) ? 8 : 16)
  const marked = top.slice(0, 12).find(line => line.mark === 'heading' && fits(line) && !/[:：]$/.test(line.text))
  const isEarly = marked && !top.slice(0, top.indexOf(marked)).some(isMeasured)
  const opens = top[0] && isName(top[0]) && !(isEarly && (endsSentence(top[0].text) || NO_TITLE.test(top[0].text)))
  const isGreeted = top[1] && NO_TITLE.test(top[0].text) && /[,!:]$/.test(top[0].text) && isName(top[1])
  const title = titleOfPage(lines, isName) ?? (opens ? top[isGreeted ? 1 : 0] : isEarly && marked)
  if (!title) return
  read.title = title.text.replace(/[:：]$/, '')
  for (const line of top.slice(0, top.indexOf(title))) if (!isMeasured(line)) line.section = 'description'
  title.section = 'title'
}

/** Fills in the rows that a first list only named. */
function withAmounts(named, measured) {
  const unplaced = new Set(measured)
  const byName = new Map(measured.filter(row => !row.group).map(row => [row.name, row]))
  const filled = named.map(row => {
    const again = row.quantity === null && !row.note && byName.get(row.name)
    return unplaced.delete(again) ? { ...again, group: row.group } : row
  })
  return [...filled, ...unplaced]
}

const paragraphsOf = lines =>
  restoreEscapes(
    lines
      .map((line, at) => `${at && line.afterGap ? '\n' : ''}${line.mark === 'quote' ? line.text : line.written}`)
      .join('\n'),
  ).trim()

/** A mail that was answered or passed on quotes the whole recipe. */
function linesOf(text) {
  const lines = markLines(unfolded(text))
  const isQuoted =
    lines.some(line => line.mark === 'quote' && isMeasured({ text: line.text })) &&
    !lines.some(line => line.mark !== 'quote' && (sectionNamed(line.text) || isMeasured(line)))
  return isQuoted ? markLines(text.replace(/^> ?/gm, '')) : lines
}

/** What a text says, before it is fitted to the limits. `isHeaded` tells whether a heading announced a list. */
export function readParts(text) {
  const read = {}
  const lines = underSections(linesOf(text), read)
  const of = section => lines.filter(line => line.section === section)
  const isHeaded = of('ingredients').length + of('steps').length > 0
  if (!read.title) takeTitle(lines, read)
  if (!of('ingredients').length) guessIngredients(of('top'))
  if (!of('steps').length) guessSteps(lines)
  dropSignature(of('steps'))

  const [named, measured, steps] = [
    ingredientsIn(of('ingredients')),
    ingredientsIn(of('amounts')),
    stepsIn(of('steps')),
  ]
  const rest = new Set([...of('top'), ...of('description'), ...named.rest, ...measured.rest, ...steps.rest])
  const tags = (read.tags ?? '').replace(/^\[(.*)\]$/, '$1').split(/[,;]|(?:^| )#/)
  return {
    ...read,
    title: restoreEscapes(read.title ?? ''),
    source: restoreEscapes(read.source ?? ''),
    tags: tags.map(restoreEscapes),
    description: paragraphsOf([...new Set([...lines.filter(line => rest.has(line)), ...rest])]),
    ingredients: withAmounts(named.rows, measured.rows),
    steps: steps.rows,
    isHeaded,
  }
}

/**
 * A revision's content from a recipe in plain text or Markdown. What is no title, yield, tag, source, ingredient or step
 * goes to the description. Without `newId`, a row's id follows from its text.
 */
export const readRecipeText = (text, { newId } = {}) => contentFrom(readParts(text), newId ? () => newId() : idFrom)
