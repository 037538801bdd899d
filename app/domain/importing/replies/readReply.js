import { scanAmounts } from '../../amounts/index.js'
import { findChange, listTestSheets, problemWith, sheetCode, withChange } from '../../cooking/index.js'
import { ascending } from '../../helpers.js'
import { findLine, findRevision, MARK_LIMITS } from '../../history/index.js'
import { ingredientKey, rowKey, tryKey } from '../../recipe/index.js'
import { anyOfList, calendarDay, clip, fold, pattern, plainTerms } from '../../words/index.js'
import { readLabelled } from '../text/captions.js'
import { checkPaste } from '../text/paste.js'
import { countDiffering, editedChanges, readRows } from './editedChanges.js'
import { SHEET_CODE, splitReply } from './splitReply.js'
import { toldChanges } from './toldChanges.js'
import { writeSent } from './writeTestSheet.js'

const SCORE = String.raw`(?<![\d/.,])(\d(?:[.,]\d|½)?(?: ?(?:[-–]|${anyOfList('to', 'or')}) ?\d)?|[a-zü]{3,5})`
// "4/5" may be a day, or most of a cup.
const STARS = pattern(
  'g',
)`(?<!${anyOfList('beforeDay')} )${SCORE}(?:[ -]?${anyOfList('stars')}(?! ${anyOfList('outOf')} (?:10|ten))|(?: ?/ ?| ${anyOfList('outOf')} )(?:5|five)(?![\d/]))`
// "4*", "I'd give it a 4."
const BARE = pattern(
  'g',
)`(?<![\d/.,*])([1-5])\*(?![\d*])|${anyOfList('gaveIt')} (?:a )?([1-5])(?=[.,!]*(?:\n|$)|[.,!]+ )`
// "Not quite 5 stars", "it would be 5 stars with nuts"
const WITHHELD = pattern()`${anyOfList('denials', 'wouldBe')}(?: [a-z]+){0,3} $`
const DRAWN = /(?:[★⭐🌟]\ufe0f? ?)+/gu
// "4 (the kids say 5)"
const ASIDE = pattern()`^([1-5]) \((?!${anyOfList('outOf', 'or')})[a-z].*\)$`
const GREETING = pattern()`^${anyOfList('hellos')}(?: \S+)?[,!]*$`
const YESTERDAY = pattern()`${anyOfList('yesterday')}`
const TODAY = pattern()`${anyOfList('today')}`

const MOST_TOLD = 50
const IN_NOTES = { day: 'Cooked:', rating: 'Stars:', changed: 'Changed:' }

const asRating = ([only, other]) =>
  !other && !only?.quantityMax && [1, 2, 3, 4, 5].includes(only?.quantity) ? only.quantity : null

/** The stars that a text gives, if it gives just one whole number of them. Under "Stars", a bare number will do. */
function readRating(text, isAsked) {
  const measures = scanAmounts(text)
  const isAmount = ({ index }) => measures.some(({ start, isAmount }) => isAmount && start === index)
  // A number word is read only before a unit.
  const written = [...text.matchAll(STARS), ...text.matchAll(BARE)]
    .filter(match => !isAmount(match) && !WITHHELD.test(text.slice(Math.max(0, match.index - 40), match.index)))
    .map(([, score, given]) => scanAmounts(`${score ?? given} g`))
  const drawn = [...text.matchAll(DRAWN)].map(([stars]) => stars.match(/[★⭐🌟]/gu).length)
  const scores = written.filter(found => found.length).map(asRating)
  // One star by itself is a sign for the word, or an ornament.
  const [rating = null, other] = new Set([
    ...scores,
    ...drawn.filter(count => count <= 5 && (count > 1 || (isAsked && !measures.length))),
  ])
  if (other !== undefined) return null
  if (rating || !isAsked || scores.length || WITHHELD.test(text.slice(0, measures[0]?.start))) return rating
  return asRating(measures) ?? (/^\*{1,5}$/.test(text) ? text.length : null)
}

/** The latest day of the past year that a text names, as "3 March", "3/3", "Saturday" and "yesterday" do; or null. */
function readDay(text, now, locale) {
  const daysAgo = count => new Date(now.getFullYear(), now.getMonth(), now.getDate() - count, 12)
  if (YESTERDAY.test(text) || TODAY.test(text)) return calendarDay(daysAgo(YESTERDAY.test(text) ? 1 : 0))
  const [numbers, words] = [(text.match(/\d+/g) ?? []).map(Number), fold(text).match(/\p{L}{3,}/gu) ?? []]
  const namer = part => {
    const formats = [locale, 'en'].map(each => new Intl.DateTimeFormat(each, { [part]: 'long' }))
    return date => formats.some(format => words.some(word => fold(format.format(date)).startsWith(word)))
  }
  const [namesMonth, namesWeekday] = ['month', 'weekday'].map(namer)
  for (let count = 0; count < (numbers.length ? 366 : 7); count++) {
    const date = daysAgo(count)
    const [day, month, year] = [date.getDate(), date.getMonth() + 1, date.getFullYear()]
    const orders = numbers.includes(day)
      ? namesMonth(date)
        ? [[day]]
        : [
            [day, month],
            [month, day],
          ]
      : []
    const forms = orders.flatMap(order => [order, [...order, year], [...order, year % 100], [year, month, day]])
    if (numbers.length ? forms.some(form => String(form) === String(numbers)) : namesWeekday(date))
      return calendarDay(date)
  }
  return null
}

const plainSheet = revisionId => ({ revisionId, scale: 1, units: 'asWritten' })
const rowsSent = (document, sheet, newId) => readRows(splitReply(document, writeSent(document, sheet)).recipe, newId)

/** The latest sheet that went out of a revision, or else the revision as it is written. */
export const sheetOf = (document, revisionId) =>
  listTestSheets(document).findLast(sheet => sheet.revisionId === revisionId) ?? plainSheet(revisionId)

/** The one answer to "which revision did they have?": a TestSheet, or null where the cook must be asked. */
function findSheet(document, text, { recipe, hasCaptions }) {
  const sheets = listTestSheets(document)
  const quoted = sheets.filter(({ id }) => text.includes(sheetCode(document.id, id)))
  const only = some => {
    const keys = some.map(({ revisionId, scale }) => `${scale} ${tryKey(document, findRevision(document, revisionId))}`)
    return new Set(keys).size === 1 ? some.at(-1) : null
  }
  if (quoted.length) return only(quoted)
  // A one-off try is someone's answer, and went out only if a sheet says so.
  const saved = document.revisions.filter(({ id }) => findLine(document, id).kind !== 'try')
  if (!hasCaptions) {
    if (SHEET_CODE.test(text)) return null
    const since = saved.filter(({ createdAt }) => !sheets.length || createdAt > sheets.at(-1).sentAt)
    return only([...since.map(({ id }) => plainSheet(id)), ...sheets])
  }
  const theirs = readRows(recipe)
  const offers = [
    ...saved.map(revision => [plainSheet(revision.id), countDiffering(revision, theirs)]),
    ...sheets.map(sheet => [sheet, countDiffering(rowsSent(document, sheet), theirs)]),
  ]
  const fewest = offers.reduce(
    (least, [, count]) => Math.min(least, count),
    theirs.ingredients.length + theirs.steps.length,
  )
  const nearest = offers.filter(([, count]) => count === fewest).map(([sheet]) => sheet)
  return only(nearest.some(({ id }) => id) ? nearest.filter(({ id }) => id) : nearest)
}

/**
 * What a tester's message says of their session: `{ sheet, tester, day, rating, notes }`. Whatever it doesn't surely say is
 * null or blank, and an answer that couldn't be read stays in the notes.
 */
export function readReply(document, text, { now, locale }) {
  checkPaste(text)
  const parts = splitReply(document, text)
  const sheet = findSheet(document, text, parts)
  const answer = name => parts.said.find(({ field }) => field === name)?.text ?? ''
  const remarks = ownWords(document, parts.said)
  const signed = parts.said.find(entry => entry.signed)?.signed
  const chat = remarks
    .filter(({ field, question }) => field === 'notes' && !question)
    .map(entry => entry.text)
    .join('\n')
  const read = {
    rating: answer('rating') ? readRating(answer('rating').replace(ASIDE, '$1'), true) : readRating(chat),
    day: readDay(answer('day') || (YESTERDAY.exec(chat)?.[0] ?? ''), now, locale),
  }
  const tester = clip(answer('name') || parts.sender || signed || '', MARK_LIMITS.name - 1)
  const isSpent = ({ field, text: words }) =>
    field === 'name' || (read[field] && (field === 'day' || words.length < 12))
  const notes = remarks
    .filter(entry => !isSpent(entry) && !(entry.signed && tester.startsWith(entry.signed)))
    .map(({ field, question, about, text: words }) =>
      [question ?? IN_NOTES[field], about && `“${clip(about, 60)}”:`, words].filter(Boolean).join(' '),
    )
  return { sheet, tester, ...read, notes: notes.join('\n') }
}

/** What was `said`, less the greeting and the lines of the recipe's own head. */
function ownWords(document, said) {
  const heads = said.some(entry => entry.mayBeQuoted)
    ? [
        ...[...listTestSheets(document), plainSheet(document.currentRevisionId)].map(sheet =>
          writeSent(document, sheet),
        ),
        ...new Set(document.revisions.map(({ description }) => String(description ?? ''))),
      ].map(plainTerms)
    : []
  const isQuoted = ({ text, mayBeQuoted }) =>
    mayBeQuoted && (readLabelled(text) || heads.some(head => head.includes(plainTerms(text))))
  return said.filter(entry => !isQuoted(entry) && !GREETING.test(entry.text))
}

/**
 * What the tester who had this `sheet` did differently: `{ changes, scale, doubts }`. They may have edited the recipe, or
 * told of it in words, or both. The `doubts` are words that the cook must be asked about.
 */
export function readTheirChanges(document, text, sheet, newId) {
  const { recipe, hasCaptions, said } = splitReply(document, text)
  const revision = findRevision(document, sheet.revisionId)
  const edited = recipe
    ? editedChanges(revision, rowsSent(document, sheet, newId), readRows(recipe, newId), {
        ...sheet,
        isExcerpt: !hasCaptions,
      })
    : { changes: [], scale: sheet.scale }
  const problem = edited.changes.length > 0 && problemWith(revision, edited.changes)
  if (problem) throw new Error(problem.message)
  const remarks = ownWords(document, said).filter(({ field }) => field === 'changed' || field === 'notes')
  const told = toldChanges(revision, remarks, {
    ...sheet,
    scale: edited.scale,
    isScaleKnown: edited.scale !== sheet.scale,
    newId,
  })
  if (told.changes.length > MOST_TOLD)
    throw new Error(`That tells of more than ${MOST_TOLD} changes. Paste one reply at a time.`)
  const doubts = new Set(told.doubts)
  let { changes } = edited
  for (const { change, words } of told.changes) {
    const earlier = findChange(changes, change.list, change.row.id)
    const isAdded =
      change.list === 'ingredients' &&
      changes.some(({ row }) => row.name && ingredientKey(row) === ingredientKey(change.row))
    if (isAdded || (earlier && rowKey(change.list, earlier.row) === rowKey(change.list, change.row))) continue
    const more = withChange(revision, changes, change)
    if (earlier || problemWith(revision, more)) doubts.add(words)
    else changes = more
  }
  return { changes, scale: told.scale, doubts: [...doubts] }
}

/**
 * The Library's `summaries` that a pasted text may be a reply about, as `{ recipes, isSure }`. It is sure of one whose sheet
 * is quoted. Otherwise it offers those that are named in a message, or, for a text with no rows, all that are out for testing.
 */
export function findReplied(summaries, text, { hasRows }) {
  const code = SHEET_CODE.exec(text)?.[0]
  const terms = ` ${plainTerms(text)} `
  const isNamed = ({ title }) => terms.includes(` ${plainTerms(title)} `)
  const coded = summaries.filter(({ id }) => code?.startsWith(sheetCode(id)))
  if (coded.length) return { recipes: coded, isSure: true }
  const out = summaries.filter(({ sentOutAt }) => sentOutAt).sort((a, b) => ascending(b.sentOutAt, a.sentOutAt))
  const named = (!hasRows || /^>/m.test(text) ? summaries : out).filter(isNamed)
  return { recipes: [...new Set([...named, ...(hasRows ? [] : out)])], isSure: false }
}
