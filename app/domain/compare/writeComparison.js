import { revisionAuthor, revisionLabel, revisionSummary } from '../history/index.js'
import { findField, LISTS, rowHeading } from '../recipe/index.js'
import { formatDate, fromTo, isolate } from '../words/index.js'
import { countChanges } from './countChanges.js'
import { creditText } from './credits.js'
import { describeRow, spell, wordsOn } from './describeRow.js'
import { listChanges } from './outline.js'
import { latestSide } from './rowText.js'
import { SECTION_NAMES } from './sections.js'

const SIGNS = { added: '+', removed: '−', changed: '~', moved: '↕' }

const hasEdits = words => words.some(word => word.status !== 'same')
const textOn = (side, words) => spell(wordsOn(side, words))

// Marks inside a sentence are hard to read without colour, so an edited text is given whole, twice.
const wasAndNow = words => [`Was: ${textOn('left', words)}`, `Now: ${textOn('right', words)}`]

function rowLines(section, { numbers, amount, words, noteWords, isList }) {
  if (isList) return words.filter(({ status }) => status !== 'same').map(({ status, text }) => `${text} ${status}`)
  if (numbers) {
    const step = `Step ${numbers.right ?? numbers.left}`
    if (!hasEdits(words)) return [`${step}: ${spell(words)}`]
    return [step, ...wasAndNow(words)]
  }
  if (findField('recipe', section)?.prose && hasEdits(words)) return wasAndNow(words)
  const name = hasEdits(words) ? fromTo(textOn('left', words), textOn('right', words)) : isolate(spell(words))
  const size = amount && (amount.from ? fromTo(amount.from, amount.to) : isolate(amount.right))
  const [was, now] = ['left', 'right'].map(side => textOn(side, noteWords))
  return [
    [size, name, amount?.difference && `(${amount.difference})`].filter(Boolean).join(' '),
    hasEdits(noteWords) && was && `Note was: ${was}`,
    now && `Note${hasEdits(noteWords) ? ' now' : ''}: ${now}`,
  ]
}

function writeRow(section, { row, credits = [] }, options) {
  const line = describeRow(section, row, options)
  const lines = [...rowLines(section, line), ...line.remarks, creditText(credits)].filter(Boolean)
  return `${SIGNS[line.mark]} ${lines.join('\n').replaceAll('\n', '\n  ')}`
}

function placeOf({ section, row }) {
  if (section === 'heading') return [SECTION_NAMES[row.list], row.to]
  return [SECTION_NAMES[section], LISTS.includes(section) && rowHeading(section, latestSide(row))]
}

function writeRevision(document, revision, locale) {
  const origin = [revisionLabel(revision), formatDate(revision.createdAt, locale), revisionAuthor(document, revision)]
  return [origin.filter(Boolean).join(', '), revisionSummary(document, revision)].filter(Boolean).join(': ')
}

/**
 * The changes of a comparison as plain text, for a message. `editsOf` is what `attributeChanges` returns, `notes` are
 * sentences to stand under the heading, and `options` are `{ locale, decimalMark, baseName }`.
 */
export function writeComparison({ document, pair, comparison, editsOf, notes }, options) {
  const { left, right } = pair
  const changes = listChanges(comparison)
  const span = fromTo(revisionLabel(left), revisionLabel(right))
  const lines = [
    `${isolate(right.title)}: ${span}, ${countChanges(document, pair, changes.length) || '0 changes'}`,
    ...[left, right].map(revision => writeRevision(document, revision, options.locale)),
    ...notes,
  ]
  let heading = ''
  for (const change of changes) {
    const { section, row } = change
    const ownHeading = placeOf(change).filter(Boolean).join(': ')
    if (ownHeading !== heading) lines.push('', (heading = ownHeading))
    const edits = editsOf(change)
    for (const edit of edits.length ? edits : [{ row }]) lines.push(writeRow(section, edit, options))
  }
  return lines.join('\n')
}
