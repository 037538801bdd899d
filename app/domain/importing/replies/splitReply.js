import { listTestSheets, questionsOf } from '../../cooking/index.js'
import { cached } from '../../helpers.js'
import { LIMITS } from '../../recipe/index.js'
import { anyOfList, pattern, plainTerms } from '../../words/index.js'
import { isMailHead, isStamp, readCaption, readLabelled, signsOff } from '../text/captions.js'
import { isItem, markLines } from '../text/lines.js'
import { isMeasured, isShort, opensWithAction, readHeading } from '../text/looks.js'
import { restoreEscapes, splitLines } from '../text/markup.js'
import { PLEASE, SAID_SO_FAR } from './writeTestSheet.js'

export const SHEET_CODE = /(?<![\w-])[\da-f]{4}-[\da-f]{6}(?=\))/

const QUOTE_MARKS = /^ ?(?:> ?)+/
const LABELS = {
  name: 'askedName',
  day: 'askedDay',
  rating: 'askedStars',
  changed: 'askedChanges',
  notes: 'askedNotes',
}
const FIELDS = Object.entries(LABELS).map(([field, list]) => [
  field,
  pattern()`^${anyOfList(list)}(?: ?\(.{1,12}\))? ?(?:[:：?]|$)[ _]*(.*)`,
])
const WROTE = pattern()`${anyOfList('wrote')}.{0,60}:$`
const FROM = pattern()`^${anyOfList('from')} ?: "?([^<"@]+?)"?(?: ?<|$)`
const SENDER = /(?:\]| -|:\d\d(?:\s[AP]M)?) ([^:\]\d-][^:\]]*):$/
const FAREWELL = pattern()`^(?:${anyOfList('farewells', 'shortFarewells')}[,!.]*|[-–—~]+) ?`
const NAME = /^(\p{Lu}[\p{L}'’-]*\.?(?: \p{Lu}[\p{L}'’-]*\.?){0,2})(?: x+)?$/u
const POSTSCRIPT = /^p\.? ?s\b/i
// "10 g salt (I used 8)", "10 g salt <- too much", "10 g salt - used 8", "Bake for 10 minutes. Mine took 12."
const REMARK = anyOfList('oneself', 'remarkOpeners')
const IN_THE_MARGIN = pattern(
  'g',
)` [([](${REMARK}[^)\]]{0,300})[)\]]| (?:<-+|←|<<+) ?(.*)|(?:[,;:] | (?:[-–—=]+>?|//|\*+) ?|(?<=\D[.!]) )(${REMARK}.{0,300}?(?:[.!?](?= )|$))`
// A mail program breaks no line that is shorter than this.
const NARROWEST_WRAP = 60
// A remark this short may be among the recipe's words by chance.
const BY_CHANCE = 15

const wordsOfRows = cached(({ revisions }) => {
  const texts = revisions.flatMap(({ ingredients, steps }) =>
    [...ingredients, ...steps].map(row => row.text ?? `${row.name} ${row.note}`),
  )
  return [...new Set(texts)].map(plainTerms).join('\n')
})

/** `markLines`, with how deep in quote marks each line stands, and its `raw` text without them. */
function linesOf(text) {
  let afterGap = true
  return splitLines(text).flatMap(quoted => {
    const raw = quoted.replace(QUOTE_MARKS, '')
    const depth = quoted.slice(0, quoted.length - raw.length).split('>').length - 1
    const lines = markLines(raw).map((line, at) => {
      const written = restoreEscapes(line.written)
      // On its own, a line that is numbered 15 looks like the end of a broken sentence.
      const mark = line.mark ?? (/^\d{2,3}[.)] /.test(written) ? 'number' : undefined)
      return { ...line, mark, written, raw: at ? written : raw.trim(), terms: plainTerms(written), depth, afterGap }
    })
    afterGap = !lines.length
    return lines
  })
}

const wraps = (above, line) =>
  Boolean(above) &&
  !line.afterGap &&
  !isItem(line) &&
  above.depth === line.depth &&
  above.raw.length + line.raw.split(' ')[0].length >= NARROWEST_WRAP

/** Whether a line is the mail's or the messenger's own, as "On 3 March, Ann wrote:" is, on one line or two. */
function isEnvelope(lines, at) {
  const [line, next] = [lines[at], lines[at + 1]]
  const introduces = (one, quoted) =>
    Boolean(quoted) && WROTE.test(one.written) && (quoted.depth > one.depth || /@|\d:\d/.test(one.written))
  return (
    line.isEnvelope ||
    (!isItem(line) && (isMailHead(lines, at) || isStamp(line.text, !at, true))) ||
    introduces(line, next) ||
    (Boolean(next) &&
      line.afterGap &&
      wraps(line, next) &&
      /\d:\d/.test(line.written) &&
      introduces(next, lines[at + 2]))
  )
}

/** Some mail programs put no quote marks on the mail that is answered, only its head above it. */
function withAnsweredQuoted(lines) {
  const first = lines.findIndex((_, at) => !isEnvelope(lines, at))
  const from = lines.findIndex((line, at) => at > first && !isItem(line) && isMailHead(lines, at))
  return lines.map((line, at) => (from >= 0 && at >= from ? { ...line, depth: line.depth + 1 } : line))
}

function readField({ text }) {
  for (const [field, label] of FIELDS) {
    const rest = label.exec(restoreEscapes(text))?.[1]
    if (rest !== undefined) return { field, rest }
  }
  return null
}

/** The cook's question that a line asks again, and the `rest` of the line. Lines that it was wrapped over are taken too. */
function readQuestion(lines, at, questions) {
  for (const question of questions) {
    const asked = question.split(/\s+/)
    const words = lines[at].written.split(/\s+/)
    let end = at + 1
    while (words.length < asked.length && lines[end]) words.push(...lines[end++].written.split(/\s+/))
    if (plainTerms(words.slice(0, asked.length).join(' ')) === plainTerms(question))
      return { field: 'notes', question, rest: words.slice(asked.length).join(' '), end }
  }
  return null
}

/** The list that a line is the caption of. */
function listUnder(line) {
  const caption = !isItem(line) && readCaption(line.text)
  return caption && caption.section !== 'notes' && !caption.rest ? caption.section : null
}

/** Whether a line goes on with the row above it: it is indented or was wrapped, or a step of the recipe reads on so. */
function carriesOn(copy, line, { above, known }) {
  const last = copy.lines.at(-1)
  if (above !== copy.end || !last?.isRow) return false
  const across = `${above.terms.slice(-20)} ${line.terms.slice(0, 20)}`
  const readsOn = copy.list === 'steps' && across.length > 21 && known.includes(across)
  return readsOn || wraps(above, line) || (last.isMarked && line.indent > last.indent + 1)
}

/** Adds a line to a copy of the recipe, if it belongs there, and returns whether it did. */
function takeRow(copy, line, { above, next, known }) {
  const last = copy.lines.at(-1)
  const isKnown = line.terms.length > BY_CHANCE && known.includes(line.terms)
  const isHeading =
    readHeading(line) !== undefined && next && (isItem(next) || isMeasured(next)) && line.depth === copy.depth
  const isBare =
    copy.list === 'steps'
      ? !last?.isMarked && (!line.afterGap || !last?.isRow || opensWithAction(line.text))
      : isShort(line) && !line.afterGap
  if (carriesOn(copy, line, { above, known })) last.raw += ` ${line.raw}`
  else if (isHeading) copy.lines.push({ raw: line.raw })
  else if (
    isItem(line) ||
    isKnown ||
    (/^\P{L}/u.test(line.text) && isMeasured(line)) ||
    (isBare && line.depth === copy.depth)
  )
    copy.lines.push({
      raw: isItem(line) || !last?.isMarked ? line.raw : `- ${line.raw}`,
      isRow: true,
      indent: line.indent,
      isMarked: isItem(line) || last?.isMarked,
    })
  else return false
  copy.end = line
  return true
}

/** Whether a recipe starts here with no caption: at a quoted row, or at three ingredients running. */
const startsList = (lines, at, ownDepth) =>
  (lines[at].depth > ownDepth && isItem(lines[at])) ||
  [0, 1, 2].every(more => lines[at + more] && isMeasured(lines[at + more]))

/** Takes what was written beside a row out of it, as a remark `about` that row. */
function marginNotes(copy, known) {
  return copy.lines.flatMap(line => {
    const notes = []
    line.raw = line.raw.replace(IN_THE_MARGIN, (all, bracketed, pointed, added, at, raw) => {
      const text = bracketed ?? pointed ?? added
      // The recipe may say "I" itself, and they may have edited what follows.
      const across = `${plainTerms(raw.slice(Math.max(0, at - 30), at))
        .split(' ')
        .at(-1)} ${plainTerms(text).split(' ', 2).join(' ')}`
      const isOwn = known.includes(across) || (text.length > BY_CHANCE && known.includes(plainTerms(text)))
      if (isOwn || !line.isRow) return all
      notes.push({ field: 'notes', text, about: line })
      return ''
    })
    return notes
  })
}

/**
 * Sorts a tester's message into `{ recipe, hasCaptions, said, sender }`. `recipe` is the text of their copy's lists, or ''.
 * `said` is all that they wrote besides, as `{ field, text }` with a field of `TEST_FORM`. An entry may answer a `question`,
 * be `about` a row, or stand in the recipe's head, where it `mayBeQuoted`.
 */
export function splitReply(document, text) {
  const lines = withAnsweredQuoted(linesOf(text))
  const questions = [...new Set(listTestSheets(document).flatMap(questionsOf))]
  const titles = new Set([document, ...document.revisions].map(({ title = document.title }) => plainTerms(title)))
  const known = wordsOfRows(document)
  const ownDepth = lines.reduce(
    (least, { depth }, at) => (depth < least && !isEnvelope(lines, at) ? depth : least),
    Infinity,
  )
  const lastListAt = lines.findLastIndex(listUnder)
  const [said, copies, names] = [[], [], {}]
  // Where the lines in hand stand: in `talk`, the recipe's `head`, its `lists`, a `field`, a `signature` or `verdicts`.
  let [place, asked] = ['talk']

  for (let at = 0; at < lines.length; at++) {
    const [above, line, next] = [lines[at - 1], lines[at], lines[at + 1]]
    const isInRow = place === 'lists' && (isItem(line) || carriesOn(copies.at(-1), line, { above, known }))
    const label =
      !isInRow && !(place === 'head' && at < lastListAt) && (readQuestion(lines, at, questions) ?? readField(line))
    const list = !isInRow && listUnder(line)
    // "Notes:" may be a heading among the steps.
    const isRowsHeading = place === 'lists' && next?.mark === 'number' && !/^1\D/.test(next.raw)
    const signed = line.depth === ownDepth && NAME.exec(line.written.replace(FAREWELL, ''))?.[1]
    const isLast = !next || next.depth > line.depth || isEnvelope(lines, at + 1) || signsOff(next.written)
    if (place === 'signature' && (line.depth !== above.depth || POSTSCRIPT.test(line.text))) place = 'talk'

    if (SHEET_CODE.test(line.written) || line.written === PLEASE) place = 'talk'
    else if (line.written === SAID_SO_FAR) place = 'verdicts'
    else if (place === 'verdicts' && !line.afterGap) continue
    else if (!isInRow && isEnvelope(lines, at)) {
      // A head further down is that of the mail which they answer.
      if (!said.length && !copies.length && !WROTE.test(line.written))
        names.envelope ??= (FROM.exec(line.raw) ?? SENDER.exec(line.written))?.[1]
      place = 'talk'
    } else if (label && !isRowsHeading) {
      ;[place, asked] = ['field', { field: label.field, question: label.question, text: label.rest }]
      said.push(asked)
      at = (label.end ?? at + 1) - 1
    } else if (list) {
      if (!copies.at(-1)?.hasCaptions || (list !== 'steps' && copies.at(-1).list === 'steps'))
        copies.push({ lines: [], depth: line.depth, hasCaptions: true })
      Object.assign(copies.at(-1), { list }).lines.push({ raw: line.raw })
      place = 'lists'
    } else if (
      place !== 'field' &&
      !isInRow &&
      at < lastListAt &&
      (titles.has(line.terms) || readLabelled(line.text)?.field === 'title') &&
      !line.written.endsWith(':')
    )
      place = 'head'
    else if (place === 'signature') names.signed ??= signsOff(above.written) ? signed || undefined : undefined
    else if ((!wraps(above, line) || /[.!?]$/.test(above.raw)) && signsOff(line.written))
      [place, names.signed] = ['signature', names.signed ?? (signed || undefined)]
    else if (
      signed &&
      isLast &&
      (line.afterGap || signed !== line.written) &&
      place === 'talk' &&
      said.length &&
      !signed.endsWith('.')
    ) {
      // It may be a last word, such as "Delicious", so it stays among the remarks unless it is the sender's name.
      said.push({ field: 'notes', text: line.written, signed })
    } else {
      if (place === 'talk' && !copies.length && startsList(lines, at, ownDepth) && lastListAt < 0) {
        copies.push({ lines: [], depth: line.depth, list: 'ingredients' })
        place = 'lists'
      }
      const copy = place === 'lists' && copies.at(-1)
      if (copy && takeRow(copy, line, { above, next, known })) continue
      const isOneLine = asked && asked.field !== 'notes' && asked.field !== 'changed'
      const isAnswer = place === 'field' && (!asked.text || (!line.afterGap && !isOneLine))
      if (isAnswer) asked.text += `${!asked.text ? '' : wraps(above, line) ? ' ' : '\n'}${line.written}`
      // What is quoted above the sheet is your own covering note.
      else if (line.depth > ownDepth && !(copies.at(-1)?.hasCaptions && line.depth === copies[0].depth)) continue
      else if (wraps(above, line) && said.at(-1)?.end === above)
        Object.assign(said.at(-1), { end: line }).text += ` ${line.written}`
      else {
        const isBeside = copy && above === copy.end && (line.depth < copy.depth || !line.afterGap)
        said.push({
          field: 'notes',
          text: line.written,
          end: line,
          mayBeQuoted: place === 'head' || (at < lastListAt && line.terms.length > BY_CHANCE),
          about: isBeside && copy.lines.at(-1),
        })
        if (place === 'field') place = 'talk'
      }
    }
  }

  // Under an edited copy, a mail may quote the one that was sent.
  const [copy = { lines: [] }] = copies.sort((a, b) => a.depth - b.depth)
  if (copy.lines.length > 2 * LIMITS.rows) throw new Error('That has too many rows. Paste one reply at a time.')
  said.push(...marginNotes(copy, known))
  return {
    recipe: copy.lines
      .map(({ raw, isRow }) => (isRow ? raw : `\n${raw}`))
      .join('\n')
      .trim(),
    hasCaptions: Boolean(copy.hasCaptions),
    said: said
      .map(({ about, end, ...entry }) => ({
        ...entry,
        text: entry.text.replace(/_{2,}/g, '').trim(),
        about: about?.isRow ? restoreEscapes(markLines(about.raw)[0]?.text ?? '') : '',
      }))
      .filter(entry => entry.text),
    sender: names.signed ?? names.envelope,
  }
}
