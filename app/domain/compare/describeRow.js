import { isRestated, rowHeading } from '../recipe/index.js'
import { clip, isolate, makeExcerpt, readableWords } from '../words/index.js'
import { amountChange, hasAmountChange, shareOfText } from './amountChange.js'
import { amountText, formatServings, latestSide, rowMainText } from './rowText.js'

const HEADING_REMARKS = { same: '', changed: 'Heading renamed', added: 'New heading', removed: 'Heading removed' }

const plain = text => (text ? [{ status: 'same', text }] : [])
const wordsOr = (words, text, context = Infinity) => (words ? makeExcerpt(readableWords(words), context) : plain(text))

function moveRemarks(list, { moved, movedUp, movedPast, leftIndex, rightIndex }) {
  if (!moved) return []
  // Ingredients show no numbers, and rows added or removed above a step can leave it with its old one.
  if (list === 'steps' && leftIndex !== rightIndex) return [`Moved from step ${leftIndex + 1}`]
  const neighbour = isolate(clip(rowMainText(list, movedPast)))
  return [`Moved ${movedUp ? 'up from below' : 'down from above'} “${neighbour}”`]
}

function groupRemarks(list, { fields, left }) {
  if (!fields.includes('group')) return []
  return [`Was under ${isolate(rowHeading(list, left) || 'no heading')}`]
}

// The table of tries doesn't count this as a change, so Compare says why.
const restatedRemarks = ({ words, left, right }) =>
  words && isRestated(left, right) ? ['Same numbers, written another way'] : []

function describeAmount(row, options) {
  const shareOf = shareOfText(latestSide(row), options.baseName)
  // A percentage speaks for itself, but "4 eggs" doesn't.
  const leftPer = row.left?.per && { leftPer: shareOfText(row.left, options.baseName) }
  if (!hasAmountChange(row)) {
    const text = amountText(latestSide(row), { decimalMark: options.decimalMark })
    return text ? { left: text, right: text, ...leftPer, ...(latestSide(row).per && { difference: shareOf }) } : null
  }
  const { from, to, difference, format } = amountChange(row, options)
  return {
    from,
    to,
    left: amountText(row.left, format) || from,
    right: to,
    ...leftPer,
    difference: shareOf || difference,
  }
}

function writtenRemarks({ written }, options) {
  if (!written || latestSide(written).quantity === null) return []
  const { text } = hasAmountChange(written) ? amountChange(written, options) : {}
  return [`Unscaled: ${text ?? isolate(amountText(latestSide(written), { decimalMark: options.decimalMark }))}`]
}

const describeText = (row, { context }) => ({ words: wordsOr(row.words, latestSide(row), context) })

const DESCRIBERS = {
  title: row => describeText(row, {}),
  heading: row => ({
    words:
      row.status === 'changed'
        ? [
            { status: 'removed', text: row.left },
            { status: 'added', text: row.right },
          ]
        : plain(latestSide(row)),
    remarks: [HEADING_REMARKS[row.status]].filter(Boolean),
  }),
  servings(row, { decimalMark }) {
    const [left, right] = [row.left, row.right].map(servings => formatServings(servings, decimalMark))
    const only = row.status === 'removed' ? left : right
    return {
      amount: row.status === 'changed' ? { from: left, to: right, left, right } : { left: only, right: only },
      words: plain(row.counts ?? (latestSide(row) === 1 ? 'serving' : 'servings')),
    }
  },
  tags: ({ right, added, removed }) => ({
    isList: true,
    words: [
      ...removed.map(text => ({ status: 'removed', text })),
      ...right.map(text => ({ status: added.includes(text) ? 'added' : 'same', text })),
    ],
  }),
  ingredients: (row, options) => ({
    amount: describeAmount(row, options),
    words: wordsOr(row.nameWords, latestSide(row).name),
    noteWords: wordsOr(row.noteWords, latestSide(row).note, options.context),
    remarks: [...groupRemarks('ingredients', row), ...moveRemarks('ingredients', row), ...writtenRemarks(row, options)],
  }),
  steps: (row, { context }) => ({
    numbers: { left: row.left && row.leftIndex + 1, right: row.right && row.rightIndex + 1 },
    words: wordsOr(row.words, latestSide(row).text, context),
    remarks: [...restatedRemarks(row), ...groupRemarks('steps', row), ...moveRemarks('steps', row)],
  }),
}

/**
 * What a row of any section shows: `{ mark, numbers, amount, words, noteWords, remarks }`. `mark` is its status, or
 * 'moved'. An amount has its `left` and `right` text, and `from`, `to` and `difference` if it changed.
 * `options` are `{ decimalMark, baseName, context }`; given a `context`, long unchanged stretches of text are cut.
 */
export function describeRow(section, row, options) {
  const mark = row.status === 'same' && row.moved ? 'moved' : row.status
  const describe = DESCRIBERS[section] ?? describeText
  return { mark, numbers: null, amount: null, noteWords: [], remarks: [], ...describe(row, options) }
}

/** What follows the name beside a described `amount`, on one side or on both: "+4%", "per kg of flour". */
export const besideAmount = (amount, side) => (side === 'left' ? amount?.leftPer : amount?.difference) ?? ''

const FOREIGN = { left: 'added', right: 'removed' }

/** The runs that belong to one side's text; all of them without a side. */
export const wordsOn = (side, words) => words.filter(({ status }) => status !== FOREIGN[side])

export const spell = words => words.map(word => word.text).join('')
