import { formatQuantity, isScoopShare, PERCENT, unitInfo } from '../amounts/index.js'
import { amountChange, hasAmountChange, shareOfText } from './amountChange.js'
import { describeRow, spell, wordsOn } from './describeRow.js'
import { amountText, formatServings, latestSide } from './rowText.js'
import { SECTION_NAMES } from './sections.js'

const MARK_NAMES = {
  '.': 'full stop',
  ',': 'comma',
  ';': 'semicolon',
  ':': 'colon',
  '!': 'exclamation mark',
  '?': 'question mark',
  '(': 'opening bracket',
  ')': 'closing bracket',
  '-': 'hyphen',
}

// Screen readers pass over punctuation and spaces, so a change of nothing else would be silent.
function speakRun({ text }) {
  if (!text.trim()) return text.includes('\n') ? 'a line break' : 'a space'
  return MARK_NAMES[text.trim().normalize('NFKC')] ?? `“${text.trim()}”`
}

function speakEdits(words) {
  const isSwap = at => words[at]?.status === 'removed' && words[at + 1]?.status === 'added'
  const phrases = words.flatMap((word, at) => {
    if (word.status === 'same' || isSwap(at - 1)) return []
    return isSwap(at) ? `${speakRun(word)} replaced by ${speakRun(words[at + 1])}` : `${speakRun(word)} ${word.status}`
  })
  return phrases.join(', ')
}

const speakQuantity = (amount, format) => formatQuantity(amount, format).replace('–', ' to ')

function speakAmount(amount, format, baseName) {
  const info = unitInfo(amount.unit)
  const size = amount.quantityMax ?? amount.quantity
  const name = info?.[size > 0 && size <= 1 ? 'name' : 'pluralName'] ?? amount.unit
  const unit = amount.unit === PERCENT ? 'percent' : name
  const said = isScoopShare(amount)
    ? [amountText(amount, format).replace('≈', 'about').replace('–', ' to ')]
    : [speakQuantity(amount, format), unit]
  return [...said, shareOfText(amount, baseName)].filter(Boolean).join(' ')
}

function speakAmountChange(row, options) {
  const { sharesUnit, format, difference } = amountChange(row, options)
  const [from, to] = [row.left, row.right].map(amount => speakAmount(amount, format, options.baseName) || 'no amount')
  const change = `changed from ${sharesUnit ? speakQuantity(row.left, format) : from} to ${to}`
  return difference === 'same amount' ? `${change}, the same amount` : change
}

const statusOf = ({ status, moved }) => (status === 'same' ? !moved && 'unchanged' : status)

const speakText = (row, words) => (row.words ? `changed: ${speakEdits(words)}` : `${statusOf(row)}: ${latestSide(row)}`)

const SPEAKERS = {
  heading: row => ['Heading', row.status === 'changed' ? `renamed from ${row.left} to ${row.right}` : speakText(row)],
  title: row => ['Title', row.words ? `changed from ${row.left} to ${row.right}` : `unchanged, ${row.right}`],
  servings(row, _, { decimalMark }) {
    const [from, to] = [row.left, row.right].map(servings => formatServings(servings, decimalMark))
    return [
      row.counts ? `Number of ${row.counts}` : 'Servings',
      row.status === 'same' ? `unchanged, ${to}` : `changed from ${from} to ${to}`,
    ]
  },
  tags: ({ status, right, added, removed }) => [
    'Tags',
    ...(status === 'same' ? ['unchanged', ...right] : []),
    ...added.map(tag => `${tag} added`),
    ...removed.map(tag => `${tag} removed`),
  ],
  ingredients(row, line, options) {
    const ingredient = latestSide(row)
    return [
      ingredient.group ? `${ingredient.name} in ${ingredient.group}` : ingredient.name,
      ...(hasAmountChange(row)
        ? [speakAmountChange(row, options)]
        : [statusOf(row), speakAmount(ingredient, { decimalMark: options.decimalMark }, options.baseName)]),
      row.nameWords && `was named ${row.left.name}`,
      row.noteWords ? `note: ${speakEdits(line.noteWords)}` : ingredient.note,
    ]
  },
  steps(row, { numbers, words }) {
    const text = spell(wordsOn('right', words))
    const change = row.words
      ? `changed: ${speakEdits(words)}. It now reads: ${text}`
      : `${statusOf(row) || 'moved'}: ${text}`
    return [`Step ${numbers.right ?? numbers.left}`, change]
  },
}

/** A row as a screen reader should say it: "flour, changed from 500 to 520 grams". */
export function speakRow(section, row, options) {
  const line = describeRow(section, row, options)
  const remarks = section === 'heading' ? [] : line.remarks.map(remark => remark.replace('→', ' to '))
  const said = SPEAKERS[section]?.(row, line, options) ?? [SECTION_NAMES[section], speakText(row, line.words)]
  return [...said, ...remarks].filter(Boolean).join(', ')
}
