import { groupBy } from '../../helpers.js'
import { LIMITS } from '../../recipe/index.js'
import { anyOfList } from '../../words/index.js'
import { DIGIT, takeAmount } from './amounts.js'
import { isAppeal, isPreparation } from './captions.js'
import { isItem, isUnder } from './lines.js'
import {
  asIngredient,
  endsSentence,
  hasAmount,
  isInTitleCase,
  isMeasured,
  isShort,
  opensWithAction,
  readHeading,
  wordCount,
} from './looks.js'

// Within a list: which lines are rows, which are headings, and which belong to the line above.

const isCapitals = text => /\p{Lu}{3}/u.test(text) && !/[\p{Ll}\d.!]/u.test(text)
const couldHead = ({ text }) => text.length <= LIMITS.group && !endsSentence(text) && /^[^\p{Ll}\d]/u.test(text)
const [DISH_PART, LONE_PART] = [anyOfList('dishParts'), anyOfList('loneParts')]
const IS_PART = new RegExp(`^(?:${anyOfList('captionFillers')} )?(?:${DISH_PART}|${LONE_PART})(?: ${DISH_PART})?$`, 'i')
const ENDS_IN_PART = new RegExp(` ${DISH_PART}(?: \\(.*\\))?$|^${anyOfList('for')} `, 'i')

// Each line that is joined has the whole looked at again.
const LONGEST_JOINED = 3 * LIMITS.step

const joined = (first, second, between) => ({
  ...first,
  text: first.text + between + second.text,
  written: first.written + between + second.written,
})

/** Joins each line to the one before wherever `joint(above, line, next)` gives what goes between them. */
function joinLines(lines, joint) {
  const kept = []
  for (const [at, line] of lines.entries()) {
    const between =
      kept.at(-1)?.text.length < LONGEST_JOINED &&
      !line.startsList &&
      joint(kept.at(-1), line, lines[at + 1], lines[at - 1])
    kept.push(between ? joined(kept.pop(), line, between) : line)
  }
  return kept
}

const breakBefore = line => (line.afterGap ? '\n\n' : '\n')
const sortAs = (line, kind) => Object.assign(line, { kind })

function joinIngredients(lines) {
  const isAmount = ({ text }) => text.length < 40 && takeAmount(text)?.rest === ''
  // Where a table was copied a cell to a line, "2 cloves" is an amount too.
  const isInCells = lines.filter(isAmount).length > Math.max(1, lines.length / 4)
  const isBare = line => hasAmount(line) && (!asIngredient(line).name || (isInCells && isAmount(line)))
  const amountsFollow = isInCells && !isBare(lines[0]) && isBare(lines.at(-1))
  const isWhole = line => isMeasured(line) && !isBare(line)
  // A page may put a whole list in one item, a line to each row.
  const isInOneItem = lines.filter(line => !line.mark && isWhole(line)).length > lines.filter(isItem).length * 1.5
  return joinLines(lines, (above, line) => {
    if (isUnder(above, line) && !isItem(line)) return line.shape ? !isInOneItem && ' ' : breakBefore(line)
    if (line.mark === 'heading' || above.mark === 'heading' || isItem(line)) return false
    if (isPreparation(line.text) && readHeading(above) === undefined) return line.text[0] === '(' ? ' ' : ', '
    // "Salt:" above "5 g"
    if (isBare(line)) return !hasAmount(above) && (amountsFollow || /^[^[].*[:：]$/.test(above.text)) && '\t'
    return isBare(above) && !DIGIT.test(line.text[0] ?? '') && readHeading(line) === undefined && ' '
  })
}

/** The lines that name a part of the dish, where nothing but their words can say so. */
function guessParts(lines, isOfPage) {
  const measured = lines.filter(isMeasured)
  const isShouted = lines.every(line => !/\p{Ll}/u.test(line.text))
  const areRowsTitled = measured.filter(line => isInTitleCase(asIngredient(line).name)).length > measured.length / 2
  const isSure = ({ text }) => IS_PART.test(text) || (ENDS_IN_PART.test(text) && (isOfPage || isInTitleCase(text)))
  // "MSG" and "EVOO" aren't.
  const isLoud = ({ text }) => isCapitals(text) && !isShouted && text.length > 4
  const isNamed = ({ text }) => isOfPage && !areRowsTitled && isInTitleCase(text) && text.includes(' ')
  const standsOut = (line, at) => !at || isNamed(line) || (line.afterGap && !lines[at + 1].afterGap)
  const named = lines.filter((line, at) => {
    if (
      !lines[at + 1] ||
      (isItem(line) && !line.shape) ||
      !couldHead(line) ||
      /\d/.test(line.text) ||
      asIngredient(line).unit
    )
      return false
    return (
      isSure(line) ||
      isLoud(line) ||
      (!line.shape && !line.text.includes(',') && isMeasured(lines[at + 1]) && standsOut(line, at))
    )
  })
  // Any name can be a heading, in a list that opens with one and has another.
  const isInParts = named.length > 1 && named[0] === lines[0]
  const opensWithHeading = lines.length > 0 && readHeading(lines[0]) !== undefined
  return new Set(
    named.filter(
      line => isInParts || isSure(line) || (isLoud(line) && (isOfPage || opensWithHeading || line === lines[0])),
    ),
  )
}

/** The lines of a list of ingredients, each with its `kind`. Unless the list `isOfPage`, hardly a line is left out of it. */
export function sortIngredients(allLines, { isOfPage }) {
  const lines = joinIngredients(allLines)
  const shapeOf = line => line.shape ?? isItem(line)
  const measured = lines.filter(line => isMeasured(line) && line.mark !== 'heading')
  const models = measured.length ? measured : lines.filter(isItem)
  const shapes = groupBy(models, shapeOf)
  const isLikeRows = line =>
    !models.length ||
    shapes.get(shapeOf(line))?.length >= Math.min(2, models.length / 3) ||
    (isItem(line) && !line.shape)
  const isRow = line => isLikeRows(line) || isMeasured(line) || (isItem(line) && line.zone === 'ingredients')
  const areRowsBold = measured.some(line => line.isBold)
  const parts = guessParts(lines, isOfPage)

  function standsOver(line, next) {
    if (!next || isMeasured(line) || line.text.length > LIMITS.group || !isRow(next) || readHeading(next) !== undefined)
      return false
    if (isItem(line) && isItem(next) && next.indent > line.indent + 1) return true
    if (line.isBold && !areRowsBold && !next.isBold && !line.text.includes(',')) return true
    return (
      !isLikeRows(line) && isLikeRows(next) && !endsSentence(line.text) && !line.isLinked && /\p{L}/u.test(line.text)
    )
  }
  return lines.map((line, at) => {
    // A bold line with an amount is still an ingredient.
    const isBoldRow = line.mark === 'heading' && !line.rank && /^[\d¼-¾]/.test(line.text) && hasAmount(line)
    if ((readHeading(line) !== undefined && !isBoldRow) || standsOver(line, lines[at + 1]))
      return sortAs(line, 'heading')
    if (parts.has(line)) return Object.assign(line, { kind: 'heading', isGuess: true })
    const isKept = isOfPage
      ? isRow(line) && /\p{L}/u.test(line.text) && !isAppeal(line.text.replace(/^\d.*/, ''))
      : isRow(line) || wordCount(line.text) < 12
    return sortAs(line, isKept || (isItem(line) && isMeasured(line)) ? 'ingredient' : 'note')
  })
}

// Among ingredients, "2 - Eggs" would be an amount.
const DASHED_NUMBER = /^\d\d? ?[-–/] ?(?=\p{Lu})/u

/** Steps may be numbered as "1- Mix", or on a page by a bare figure on a line of its own. */
function withBareNumbers(lines) {
  let expected = 1
  const isNumber = line => line && (line.text === String(expected) || line.text === '1')
  return lines.flatMap((line, at) => {
    if (!line.mark && DASHED_NUMBER.test(line.text))
      return [{ ...line, mark: 'number', text: line.text.replace(DASHED_NUMBER, '') }]
    const isText = other => other && (!other.mark || other.shape) && !/^\d+$/.test(other.text)
    if (isNumber(line) && isText(lines[at + 1])) return []
    if (!isText(line) || !isNumber(lines[at - 1])) return [line]
    expected = Number(lines[at - 1].text) + 1
    return [{ ...line, mark: 'number', indent: lines[at - 1].indent, startsList: lines[at - 1].startsList }]
  })
}

/** The lines of a method, each with its `kind`. In another app's list a line `isWholeStep`, unless they are numbered. */
export function sortSteps(allLines, { isOfPage, isWholeStep }) {
  const numbered = withBareNumbers(allLines)
  const isNumbered = numbered.some(line => line.mark === 'number')
  const sentences = numbered.filter(line => endsSentence(line.text)).length
  const isStopped = sentences > numbered.length / 2
  function isHeading(line, next) {
    const { text, mark, shape } = line
    if (isItem(line) && !(line.isBold && couldHead(line))) return false
    // "whisk together the following:" is a step.
    const tells = wordCount(text) > 3 && (/^\p{Ll}/u.test(text) || opensWithAction(text)) && !isInTitleCase(text)
    if (readHeading(line) !== undefined)
      return mark === 'heading' || text[0] === '[' || !tells || (isOfPage && isStopped)
    if (!next || !couldHead(line) || (shape && line.indent > 1 && !isItem(line))) return false
    if (
      line.isBold ||
      isCapitals(text) ||
      (shape && isItem(next)) ||
      (isOfPage && isStopped && isShort(line) && endsSentence(next.text))
    )
      return true
    return text.length < 40 && next.mark === 'number' && Boolean(line.afterGap || line.startsList)
  }
  // Some pages say under each step which of the ingredients it takes.
  const isRecap = line =>
    isOfPage && isStopped && !isItem(line) && !endsSentence(line.text) && Boolean(takeAmount(line.text))
  const lines = joinLines(numbered, (above, line, next, last) => {
    if (isRecap(line) || isRecap(above)) return false
    if (isUnder(above, line)) return breakBefore(line)
    if (line.afterGap || line.shape || isHeading(line, next) || isHeading(above, line)) return false
    // Mail and PDFs break a line in mid-sentence. Steps that were typed without stops are no such lines.
    const wraps = !line.mark && !endsSentence(last.text) && last.text.length > 50 && /^[\p{Ll}\d(]/u.test(line.text)
    if (wraps && (isNumbered || (sentences > 0 && !isWholeStep && !isOfPage && /^\P{Ll}/u.test(above.text)))) return ' '
    return isNumbered && line.mark !== 'number' && '\n'
  })
  return lines.map((line, at) =>
    sortAs(line, isHeading(line, lines[at + 1]) ? 'heading' : isRecap(line) ? 'note' : 'step'),
  )
}
