import { unitInfo } from '../../amounts/index.js'
import { groupBy } from '../../helpers.js'
import { isAppeal, isPreparation, signsOff } from './captions.js'
import { isItem, isUnder } from './lines.js'
import {
  asIngredient,
  endsSentence,
  isChat,
  isMeasured,
  isProse,
  isShort,
  opensWithAction,
  readHeading,
  wordCount,
} from './looks.js'

// Where the ingredients and the method start and end. In a note, a caption settles it. A page has much else under its
// captions, so there a list is the stretch of lines that looks most like one.

function ingredientScore(line) {
  const zoned = line.zone === 'ingredients' ? 1 : line.zone ? -1 : 0
  if (isMeasured(line) && !line.rank) return zoned + (asIngredient(line).unit ? 2 : 1)
  if (isProse(line)) return zoned - (wordCount(line.text) > 15 ? 3 : 1.5)
  return zoned * 0.6 + (line.mark === 'bullet' && !line.shape ? 0.1 : -0.3)
}

function stepScore(line) {
  const zoned = line.zone === 'steps' ? 1 : line.zone === 'other' ? -2 : 0
  const words = wordCount(line.text)
  if (line.isLinked || (isAppeal(line.text) && words < 40) || line.text.endsWith('?')) return zoned - 2
  if (line.mark === 'number' || (isProse(line) && (endsSentence(line.text) || words > 15))) return zoned + 1
  return zoned + (line.rank ? -0.6 : opensWithAction(line.text) ? 0.3 : words > 5 ? -0.2 : -0.6)
}

const isStep = line => stepScore(line) > 0

/** The stretch of `lines` that looks most like ingredients, as `{ sum, start, end }`. */
function bestRun(lines) {
  let [best, start, sum] = [{ sum: 0, start: 0, end: 0 }, 0, 0]
  for (const [at, line] of lines.entries()) {
    if (sum <= 0) [start, sum] = [at, 0]
    sum += ingredientScore(line)
    if (sum > best.sum) best = { sum, start, end: at + 1 }
  }
  return best
}

/** The line that most of those with amounts are like. */
function typicalRow(lines) {
  const rows = lines.filter(line => isItem(line) || readHeading(line) === undefined)
  const alike = groupBy(
    rows.filter((line, at) => isMeasured(line) && !(at && isUnder(rows[at - 1], line) && !line.mark && !line.shape)),
    line => line.shape ?? line.mark,
  )
  return (
    [...alike.values()].reduce((most, some) => (some.length > most.length ? some : most), [])[0] ??
    rows.findLast(line => isItem(line) || line.indent < 2) ??
    lines[0]
  )
}

/** Where the ingredients end, given that they reach to `from`. */
function endOfIngredients(lines, from, isOfPage) {
  const row = typicalRow(lines.slice(0, from))
  const isSpaced = lines.slice(1, from + 2).every(line => line.afterGap)
  const lastGap = isSpaced ? -1 : lines.findLastIndex(line => line.afterGap)
  // On a page, a button ends the list. In a note, the last paragraph is the method, unless it is as terse as a list.
  const breaksOff = (line, at) =>
    isOfPage
      ? line.at > lines[at - 1].at + 1 || isAppeal(line.text)
      : at === lastGap && lines.slice(at).some(one => wordCount(one.text) > 2)
  function belongs(line, at) {
    const { text, mark, afterGap } = line
    const [tells, isBrief] = [opensWithAction(text), wordCount(text) < 20]
    if (isUnder(row, line)) return true
    if (row.shape) return line.shape === row.shape && !tells && (isBrief || !isProse(line))
    if (isItem(row)) return mark === row.mark && !(afterGap && !isSpaced && (tells || isProse(line)))
    if (isMeasured(line)) return true
    if (mark || tells || breaksOff(line, at)) return false
    const hasMethodBelow = isOfPage ? !endsSentence(text) : at < lastGap && !afterGap
    return isShort(line) || (hasMethodBelow && isBrief) || isPreparation(text.split(', ').pop().replace(/\.$/, ''))
  }
  let end = from
  for (let at = from; at < lines.length && at < end + 2; at++) {
    const isHeading = readHeading(lines[at]) !== undefined && !lines[at].indent && !(isItem(row) && isItem(lines[at]))
    if (!isHeading && belongs(lines[at], at)) end = at + 1
    else if (!isHeading && !(isItem(row) && isShort(lines[at]))) break
  }
  return end
}

/** Where no caption says so, the ingredients are the best run of amounts, and the lines that go with it. */
function guessIngredients(lines, isOfPage) {
  // "3 Bean Chili" has a gap after it, and a first ingredient has none.
  const skipped = Number(Boolean(lines[1]?.afterGap && !lines[2]?.afterGap && !unitInfo(asIngredient(lines[0]).unit)))
  const run = bestRun(lines.slice(skipped))
  let [start, end] = [run.start + skipped, run.end + skipped]
  if (!run.sum) [start, end] = [1, lines.findIndex(isProse)]
  if (end <= start || (!run.sum && !lines.slice(0, end).every(isShort))) return [0, 0]
  const leads = (line, row) =>
    isShort(line) &&
    !isChat(line.text) &&
    !row.afterGap &&
    line.mark === row.mark &&
    (row.shape ? line.shape === row.shape : !isOfPage)
  const isName = line => line.mark === 'heading' || (isShort(line) && !isChat(line.text))
  const named = lines.findIndex(isName)
  // After a greeting, the first name is still the title.
  const isTitle = at => at === named && !isItem(lines[at]) && /^\P{Ll}/u.test(lines[at].text)
  while (start > 1 && !isTitle(start - 1) && leads(lines[start - 1], lines[start])) start--
  // What stands over the list is a heading, if a title stands over that.
  const isHeading = line => readHeading(line) !== undefined && !(line.rank < 3)
  if (start > 1 && isHeading(lines[start - 1]) && lines.slice(0, start - 1).some(isName)) start--
  return [start, start + endOfIngredients(lines.slice(start), end - start, isOfPage)]
}

/** A mail is signed after its method, and a page goes on. */
function endOfSteps(lines, isOfPage) {
  const lastItem = lines.findLastIndex(line => isItem(line) || line.indent > 1)
  const lastAction = lines.findLastIndex(({ text }) => !isAppeal(text) && (opensWithAction(text) || text.endsWith('.')))
  // Where no marks show how far the list goes, only a brief paragraph of its own is no step.
  const chats = ({ text, afterGap }, at) =>
    lastItem >= 0
      ? text.endsWith('?') || isAppeal(text)
      : at > lastAction && afterGap && wordCount(text) < 12 && isAppeal(text)
  const farewell = lines.findIndex(
    (line, at) => at > Math.max(0, lastItem) && (signsOff(line.text) || (!isOfPage && chats(line, at))),
  )
  const count = farewell < 0 ? lines.length : farewell
  if (!isOfPage) return count
  const first = lines.find(isStep)
  const isListed = first && isItem(first)
  let [lead, end] = [0, 0]
  // The method ends at the last step before a run of lines that are none.
  for (let at = 0; at < count && lead > (first?.shape ? -4 : -1.5); at++) {
    const line = lines[at]
    const isInList =
      isListed && (line.shape ? line.shape === first.shape && line.zone === first.zone : line.mark === first.mark)
    const isOutside = isListed && line.shape && line.zone !== 'steps'
    if (end) lead += isOutside ? Math.min(stepScore(line), -0.6) : stepScore(line)
    if (isInList || (!(isOutside && end) && isStep(line) && lead >= 0)) [lead, end] = [0, at + 1]
  }
  return end || count
}

const isIngredients = block => block.section === 'ingredients' || block.section === 'amounts'

/** Whether a page's heading opens another part of it, and isn't one within the list under `head`. */
const closes = (head, line, next) =>
  line.rank <= head.rank &&
  next &&
  !(head.caption.section === 'steps'
    ? next.zone === 'steps' || next.mark === 'number'
    : isMeasured(next) || next.zone === 'ingredients')

/** The lines from each caption to the next, without those that are aside, as `{ head, section, lines }`. */
function splitAtCaptions(lines, isOfPage) {
  const blocks = [{ section: 'top', lines: [] }]
  const kept = lines.filter(line => !line.isAside)
  for (const [at, line] of kept.entries()) {
    const { head, section, lines: under } = blocks.at(-1)
    const isOpen = head && section !== 'notes'
    const next = kept[at + 1]
    // Tabs name several parts in a row, above the ingredients.
    const isTab =
      section === 'ingredients' && !under.length && line.caption && line.caption.section !== section && !line.rank
    if (isTab && (line.caption.section === 'notes' || (next && isMeasured(next) && next.mark !== 'number')))
      line.isAside = true
    else if (line.caption) blocks.push({ head: line, section: line.caption.section, lines: [] })
    else if (isOfPage && isOpen && under.length && closes(head, line, next))
      blocks.push({ section: 'notes', lines: [line] })
    else under.push(line)
  }
  return blocks
}

/** Leaves a page only the captions of the recipe itself. It may talk it over first, and say it all twice. */
function passOverTalk(blocks) {
  const weights = blocks.map(block => (block.section === 'steps' ? 0 : bestRun(block.lines).sum))
  const most = weights.reduce((a, b) => Math.max(a, b))
  let start = blocks.findIndex((block, at) => isIngredients(block) && weights[at] >= most / 3)
  while (start > 0 && isIngredients(blocks[start - 1]) && weights[start - 1] > 0) start--
  const hasMethodBelow = start >= 0 && blocks.slice(start).some(block => block.section === 'steps')
  const said = new Set()
  const isNewHeading = line => readHeading(line) !== undefined && !said.has(line.text)
  let [hasMethod, isOver] = [false, false]
  for (const [at, block] of blocks.entries()) {
    const names = block.lines
      .map(line => (isIngredients(block) ? isMeasured(line) && asIngredient(line).name : line.text))
      .filter(Boolean)
    const isRepeat =
      names.length > 2 &&
      names.filter(name => said.has(name)).length > names.length * 0.7 &&
      !isNewHeading(block.lines[0])
    if (isIngredients(block)) {
      isOver = hasMethod && (isRepeat || weights[at] < 3)
      if (start < 0 || at < start || isRepeat || isOver) block.section = 'notes'
    } else if (block.section === 'steps') {
      if (isOver || isRepeat || (at < start && hasMethodBelow)) block.section = 'notes'
      else hasMethod ||= block.lines.some(isProse)
    } else isOver ||= hasMethod
    if (block.section !== 'notes' && block.head)
      for (const name of [...names, ...block.lines.map(line => line.text)]) said.add(name)
  }
}

/** A page's list ends with the element that holds both its caption and its first row. */
function withinElement(all, { head, lines }, row) {
  if (!head.shape || !row) return lines
  const depth = all.slice(head.at + 1, row.at + 1).reduce((least, line) => Math.min(least, line.joint), Infinity)
  let end = row.at + 1
  while (end < all.length && all[end].joint >= depth) end++
  return lines.filter(line => line.at < end || (line.zone === row.zone && line.zone === head.caption.section))
}

/** A page may give its list again, in other measures or for other screens. */
function withoutRepeat(lines) {
  const measured = lines.filter(line => isMeasured(line) && asIngredient(line).name)
  const names = measured.map(line => asIngredient(line).name.slice(0, 8))
  const half = names.length / 2
  if (half < 3 || names.slice(0, half).filter((name, at) => name === names[half + at]).length <= half * 0.7)
    return lines
  const end = lines.indexOf(measured[half]) - lines.indexOf(measured[0])
  // A levain and its dough may be of the same things, but have headings of their own.
  const said = new Set(lines.slice(0, end).map(line => line.text))
  return lines.slice(end).every(line => readHeading(line) === undefined || said.has(line.text))
    ? lines.slice(0, end)
    : lines
}

function ingredientsOfPage(all, block) {
  const lines = withinElement(all, block, block.lines.length && typicalRow(block.lines))
  const { start, end } = bestRun(lines)
  if (!end) return lines
  // Whatever stands above the list's own buttons is no part of it.
  const first = lines.findIndex(line => isMeasured(line) || isItem(line))
  const button = all.slice(block.head.at, lines[Math.min(start, Math.max(0, first))].at).findLast(line => line.isButton)
  return lines
    .slice(0, endOfIngredients(lines, end, true))
    .filter(line => !(line.at < button?.at) || line.mark === 'heading')
}

/** The lines among which a page's method is, where no caption says so. */
function guessStepsOfPage(lines, after) {
  const free = lines.filter(line => !line.section && !line.isAside && !line.caption && line.zone !== 'other')
  const zoned = free.filter(line => line.zone === 'steps')
  const last = lines.findLastIndex(line => line.section)
  const later = free.filter(line => line.at > last)
  const below = [zoned, after, later.filter(line => !line.isRemark), later].find(some =>
    some.some(line => isProse(line) && isStep(line)),
  )
  if (!below) return after
  const numbered = below.findIndex(line => line.mark === 'number' && isProse(line) && !line.isLinked)
  const start = below !== zoned && numbered >= 0 ? numbered : below.findIndex(isStep)
  return below.slice(below[start - 1]?.rank > 2 ? start - 1 : start)
}

/** Gives each line of a list its `section`. Returns how many of the two lists a caption announced. */
export function findLists(lines, isOfPage) {
  const blocks = splitAtCaptions(lines, isOfPage)
  if (isOfPage) passOverTalk(blocks)
  const has = isList => blocks.some(block => isList(block) && block.lines.length > 0)
  const [hasIngredients, hasSteps] = [has(isIngredients), has(block => block.section === 'steps')]
  function put(some, section) {
    for (const line of section === 'ingredients' && some[0]?.shape ? withoutRepeat(some) : some) line.section = section
    if (some.length) some[0].startsList = true
  }
  const putSteps = some => put(some.slice(0, endOfSteps(some, isOfPage)), 'steps')

  // What follows the last of the ingredients, under the same caption.
  let after = []
  if (!hasIngredients) {
    const open = blocks.filter(block => block.section === 'top' || (isOfPage && block.section === 'notes'))
    const sums = open.map(block => bestRun(block.lines).sum)
    const { lines: some } = open[sums.indexOf(sums.reduce((a, b) => Math.max(a, b)))]
    const [start, end] = guessIngredients(some, isOfPage)
    put(some.slice(start, end), 'ingredients')
    const numbered = some.findIndex(line => line.mark === 'number')
    after = end ? some.slice(end) : numbered < 0 ? [] : some.slice(numbered)
  }
  for (const block of blocks) {
    const { head, section, lines: under } = block
    if (section === 'steps') putSteps(withinElement(lines, block, under.find(isStep)))
    else if (isIngredients(block) && under.length) {
      const first = under.findIndex(line => isItem(line) || readHeading(line) === undefined) + 1
      const rows = isOfPage
        ? ingredientsOfPage(lines, block)
        : under.slice(0, hasSteps ? undefined : endOfIngredients(under, Math.max(1, first, bestRun(under).end)))
      put(rows, section)
      after = under.slice(under.indexOf(rows.at(-1)) + 1)
    } else if (section === 'notes' && head) {
      head.isAside = true
      // What stands under "Tips" or "Equipment", as far as the next heading.
      const end = under.findIndex(line => line.rank)
      if (head.caption.section === 'notes')
        for (const line of under.slice(0, end < 0 ? undefined : end)) line.isRemark = true
    }
  }
  if (!hasSteps) putSteps(isOfPage ? guessStepsOfPage(lines, after) : after)
  return hasIngredients + hasSteps
}
