import { formatServings, ingredientNamer } from '../compare/labels.js'
import { formatAmount } from '../quantity/index.js'

function wordsFor({ field, list, tag }, options) {
  const line = row =>
    row.text ?? [`${formatAmount(row, options)} ${row.name}`.trim(), row.note].filter(Boolean).join(', ')
  return {
    title: title => title,
    servings: servings => formatServings(servings, options.decimalMark),
    tag: kept => `${kept ? 'Tagged' : 'Not tagged'} “${tag}”`,
    order: rows =>
      list === 'steps'
        ? rows.map(({ text }, at) => `${at + 1}. ${text}`).join('\n')
        : rows.map(({ name }) => name).join(', '),
    row: row => (row ? `${line(row)}${row.group ? ` (${row.group})` : ''}` : 'Removed'),
    amount: amount => formatAmount(amount, options) || 'No amount',
    name: ({ name }) => name,
    note: ({ note }) => note || 'No note',
    group: ({ group }) => (group ? `Under ${group}` : 'Under no heading'),
    text: ({ text }) => text,
  }[field]
}

function subjectOf({ field, list, row }, sides) {
  if (field === 'order') return `Order of the ${list}`
  if (!row) return { title: 'Title', servings: 'Servings', tag: 'Tag' }[field]
  const rows = sides.map(side => side[list]).find(rows => rows.some(({ id }) => id === row.id))
  if (list === 'steps') return `Step ${rows.findIndex(({ id }) => id === row.id) + 1}`
  const name = ingredientNamer(rows)(row)
  return field === 'row' ? name : `${name}: ${field === 'group' ? 'heading' : field}`
}

/** A collision between the two revisions in `sides`, in words: its `subject`, what it `was` if known, and both options. */
export function describeCollision(collision, sides, { decimalMark }) {
  const lookAlike = ({ left, right }, spell) => spell(left) === spell(right)
  const exact = lookAlike(collision, wordsFor(collision, { decimalMark }))
  const spell = wordsFor(collision, { decimalMark, exact })
  const { base, left, right } = collision
  return {
    subject: subjectOf(collision, sides),
    was: base === undefined ? null : spell(base),
    left: spell(left),
    right: spell(right),
  }
}
