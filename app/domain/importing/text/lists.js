import { DIGIT, takeAmount } from './amounts.js'
import { anyWord, restoreEscapes } from './markup.js'
import { readPlainIngredient } from './readIngredientLine.js'
import { endsSentence, markLines, readHeading } from './splitText.js'

const isItem = line => line.mark === 'bullet' || line.mark === 'number'
const isCapitals = text => text.length < 40 && /\p{Lu}{3}/u.test(text) && !/[\p{Ll}\d.!]/u.test(text)
const join = (first, line) => `${first}${line.afterGap ? '\n\n' : '\n'}${line.written}`

// Alone on a line, these name a part of a dish, and nothing that could be bought.
const PART = new RegExp(
  `^(?:the )?${anyWord(`dry wet dough batter filling toppings? sauce dressing marinade glaze frosting icing crust base streusel
    crumble garnish coating cake levain soaker final_dough main_dough assembly teig vorteig hauptteig füllung belag soße guss
    glasur boden außerdem`)}(?: ingredients| mix| mixture)?$`,
  'i',
)

/** Gives `take` each line that is no heading, with its group. Returns the headings under which it added no `rows`. */
function underHeadings(lines, headingOf, rows, take) {
  const unused = new Set()
  let [group, above] = ['', null]
  for (const [at, line] of lines.entries()) {
    if (line.startsList) [group, above] = ['', null]
    const heading = headingOf(line, lines[at + 1])
    const count = rows.length
    if (heading === undefined) take(line, group, lines[at + 1])
    else {
      ;[group, above] = [restoreEscapes(heading), line]
      unused.add(line)
    }
    if (rows.length > count) unused.delete(above)
  }
  return [...unused]
}

/** Joins to a list's item the lines that are indented under it. `nests` says whether those may be items themselves. */
function withIndented(lines, nests) {
  const joined = []
  for (const line of lines) {
    const item = joined.at(-1)
    const isUnder = item && isItem(item) && line.indent > item.indent + 1 && (nests || !isItem(line))
    if (isUnder) joined[joined.length - 1] = { ...item, text: join(item.text, line), written: join(item.written, line) }
    else joined.push(line)
  }
  return joined
}

/** `{ rows, rest }`: the ingredients in these lines, and the lines that are none. */
export function ingredientsIn(allLines) {
  const lines = withIndented(allLines, false)
  const isBulleted = lines.filter(isItem).length > lines.length / 3
  const isShouted = lines.every(line => !/\p{Ll}/u.test(line.text))
  const hasAmount = line => readPlainIngredient(line.text).quantity !== null
  const mayHead = (line, next) =>
    !line.mark && next && /^\p{Lu}[\p{L} -]{2,30}$/u.test(line.text) && !hasAmount(line) && hasAmount(next)
  // Any word can be a heading where each of several paragraphs opens with one.
  const openings = lines.flatMap((line, at) => (!at || line.afterGap ? [[line, lines[at + 1]]] : []))
  const isInParts = openings.length > 1 && openings.every(([line, next]) => mayHead(line, next) && !next.afterGap)
  const isBareHeading = line =>
    !isBulleted && !line.mark && (PART.test(line.text) || (isInParts && (line.afterGap || line === lines[0])))
  const headingOf = (line, next) => {
    const named = readHeading(line)
    // A bold line with an amount is still an ingredient, and so is "Salt:" above "5 g".
    if (named !== undefined)
      return (line.mark === 'heading' && /^[\d¼-¾]/.test(line.text) && hasAmount(line)) ||
        (next && DIGIT.test(next.text[0]) && !readPlainIngredient(next.text).name && !line.text.startsWith('['))
        ? undefined
        : named
    if (!next || line.text.length > 40 || endsSentence(line.text)) return undefined
    if (isBareHeading(line)) return line.text
    const standsOver = isItem(line) ? isItem(next) && next.indent > line.indent + 1 : isBulleted && isItem(next)
    const isLoud = !line.mark && !isShouted && isCapitals(line.text) && !isCapitals(next.text)
    return (standsOver || isLoud) && !hasAmount(line) ? line.text : undefined
  }

  const rows = []
  const prose = []
  let amountAlone = ''
  // Where a table was copied a cell to a line, "2 cloves" is an amount too, and the name comes next.
  const isAmountCell = ({ text }) => takeAmount(text)?.rest === ''
  const isInCells = lines.filter(isAmountCell).length > Math.max(1, lines.length / 4)
  const unused = underHeadings(lines, headingOf, rows, (line, group, next) => {
    const text = `${amountAlone} ${line.text}`.trim()
    const row = readPlainIngredient(text)
    const above = rows.at(-1)
    amountAlone = ''
    if (!row.name && above?.quantity === null && above.endsOpen) {
      Object.assign(above, { ...row, name: above.name, note: above.note || row.note })
    } else if (
      (!row.name || (isInCells && isAmountCell({ text }))) &&
      next &&
      !DIGIT.test(next.text[0] ?? '') &&
      readHeading(next) === undefined
    ) {
      amountAlone = text
    } else if (
      !isItem(line) &&
      row.quantity === null &&
      endsSentence(text) &&
      (isBulleted || text.split(' ').length > 8)
    ) {
      prose.push(line)
    } else if (text) {
      const whole = row.name ? row : { quantity: null, unit: '', name: restoreEscapes(text), note: '' }
      rows.push({ ...whole, group, endsOpen: /[:：]$/.test(text) })
    }
  })
  return { rows: rows.map(({ endsOpen, ...row }) => row), rest: [...prose, ...unused] }
}

/** A page's steps may be numbered by a bare figure on a line of its own. */
function withBareNumbers(lines) {
  let expected = 1
  return lines.flatMap((line, at) => {
    const isNumber = other => other && !other.mark && other.text === String(expected)
    if (isNumber(line) && lines[at + 1] && !lines[at + 1].mark) return []
    if (line.mark || !isNumber(lines[at - 1])) return [line]
    expected++
    return [{ ...line, mark: 'number' }]
  })
}

/** `{ rows, rest }`: the steps in these lines, and the lines that are none. */
export function stepsIn(allLines) {
  const lines = withIndented(withBareNumbers(allLines), true)
  const isNumbered = lines.some(line => line.mark === 'number')
  const headingOf = (line, next) => {
    if (isItem(line)) return undefined
    const standsOver = next && line.text.length < 40 && !endsSentence(line.text) && /^\P{Ll}/u.test(line.text)
    return (
      readHeading(line) ??
      (standsOver && (isCapitals(line.text) || (next.mark === 'number' && (line.afterGap || line.startsList)))
        ? line.text
        : undefined)
    )
  }
  const rows = []
  const rest = underHeadings(lines, headingOf, rows, (line, group) => {
    const above = rows.at(-1)
    const follows = above?.group === group && !line.afterGap && !line.startsList
    // Mail and PDFs break a line in mid-sentence.
    const wraps =
      follows && !line.mark && !endsSentence(above.text) && above.text.length > 50 && /^[\p{Ll}\d(]/u.test(line.text)
    if (wraps) above.text += ` ${line.text}`
    else if (follows && isNumbered && line.mark !== 'number') above.text = join(above.text, line)
    else if (line.text) rows.push({ text: line.text, group })
  })
  return { rows: rows.map(row => ({ ...row, text: restoreEscapes(row.text) })), rest }
}

const fromText = read => text => {
  const { rows, rest } = read(markLines(text))
  return { rows, rest: rest.map(line => restoreEscapes(line.written)) }
}

/** For a text that is known to be a list of ingredients, or of steps: `{ rows, rest }`, with the rows' `group`s. */
export const readIngredientList = fromText(ingredientsIn)
export const readStepList = fromText(stepsIn)
