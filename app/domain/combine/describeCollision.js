import { formatServings, ingredientNamer } from '../describe/index.js'
import { formatAmount } from '../quantity/index.js'
import { isolate } from '../text/index.js'
import { clip } from '../words/index.js'

function wordsFor({ field, tag }, options) {
  const line = row =>
    row.text ?? [`${formatAmount(row, options)} ${row.name}`.trim(), row.note].filter(Boolean).join(', ')
  return {
    title: title => title,
    servings: servings => formatServings(servings, options.decimalMark),
    tag: kept => `${kept ? 'Tagged' : 'Not tagged'} “${tag}”`,
    row: row => (row ? `${line(row)}${row.group ? ` (${row.group})` : ''}` : 'Removed'),
    amount: amount => formatAmount(amount, options) || 'No amount',
    name: ({ name }) => name,
    note: ({ note }) => note || 'No note',
    group: ({ group }) => (group ? `Under ${group}` : 'Under no heading'),
    text: ({ text }) => text,
  }[field]
}

function subjectOf({ field, list, row }, sides) {
  if (!row) return { title: 'Title', servings: 'Servings', tag: 'Tag' }[field]
  const rows = sides.map(side => side[list]).find(rows => rows.some(({ id }) => id === row.id))
  if (list === 'steps') return `Step ${rows.findIndex(({ id }) => id === row.id) + 1}`
  const name = ingredientNamer(rows)(row)
  return field === 'row' ? name : `${isolate(name)}: ${field === 'group' ? 'heading' : field}`
}

const LONGEST_LINE = 60

/** Only the stretch of the list that the two orders have differently, a line a row. */
function describeOrders({ list, left, right }) {
  const differs = (row, at) => row !== right[at]
  const [from, to] = [left.findIndex(differs), left.findLastIndex(differs) + 1]
  const spell = rows =>
    rows
      .slice(from, to)
      .map(row => `• ${clip(row.text ?? row.name, LONGEST_LINE)}`)
      .join('\n')
  return { subject: `Order of the ${list}`, was: null, left: spell(left), right: spell(right) }
}

/** A collision between the two revisions in `sides`, in words: its `subject`, what it `was` if known, and both options. */
export function describeCollision(collision, sides, { decimalMark }) {
  if (collision.field === 'order') return describeOrders(collision)
  const { base, left, right } = collision
  const rough = wordsFor(collision, { decimalMark })
  const spell = rough(left) === rough(right) ? wordsFor(collision, { decimalMark, exact: true }) : rough
  return {
    subject: subjectOf(collision, sides),
    was: base === undefined ? null : spell(base),
    left: spell(left),
    right: spell(right),
  }
}
