import { formatAmount, formatFactor } from '../amounts/index.js'
import { formatServings, ingredientNamer, rowMainText } from '../compare/index.js'
import { revisionLabel } from '../history/index.js'
import { findField, readField, readYieldUnit, rowHeading, yieldText } from '../recipe/index.js'
import { clip, isolate } from '../words/index.js'
import { SIDES } from './threeWay.js'

const LONGEST_LINE = 60

function spellRow(list, row, options) {
  const line =
    list === 'steps'
      ? row.text
      : [`${formatAmount(row, options)} ${row.name}`.trim(), row.note].filter(Boolean).join(', ')
  return rowHeading(list, row) ? `${line} (${row.group})` : line
}

const WHOLE_ROWS = ['row', 'moved', 'addedByBoth', 'twice', 'swapped']

function wordsFor({ field, list, tag, isHeading, substitute }, options) {
  const removed = substitute ? `Removed, and ${spellRow(list, substitute, options)} added` : 'Removed'
  if (WHOLE_ROWS.includes(field)) return row => (row ? spellRow(list, row, options) : removed)
  const text = holder => {
    const declared = findField(list ?? 'recipe', field)
    return readField(declared, holder) || `No ${declared.label.toLowerCase()}`
  }
  const own = {
    servings: details =>
      readYieldUnit(details) ? yieldText(details, options) : formatServings(details.servings, options.decimalMark),
    tag: kept => `${kept ? 'Tagged' : 'Not tagged'} “${tag}”`,
    batch: factor => formatFactor(factor, options.decimalMark),
    amount: amount => formatAmount(amount, options) || 'No amount',
    group: isHeading ? text : row => `Under ${rowHeading(list, row) || 'no heading'}`,
  }
  return own[field] ?? text
}

function subjectOf({ field, list, row, base, isHeading, sentence }, sides) {
  if (field === 'swapped') return `${isolate(base.name)}: two in its place`
  if (field === 'batch') return 'Batch size'
  const quoted = sentence && `“${isolate(clip(sentence.trim(), LONGEST_LINE))}”`
  if (quoted) return field === 'moved' ? `${quoted}: moved by one, changed by the other` : `Which step says ${quoted}`
  if (!row) return field === 'tag' ? 'Tag' : findField('recipe', field).label
  const rows = sides.map(side => side[list]).find(rows => rows.some(({ id }) => id === row.id))
  const number = rows.findIndex(({ id }) => id === row.id) + 1
  const name = list === 'steps' ? `Step ${number}` : ingredientNamer(rows)(row)
  if (isHeading) return `Heading over ${list === 'steps' ? name.toLowerCase() : isolate(row.name)}`
  if (field === 'addedByBoth') return `${isolate(name)}: added by both`
  if (field === 'twice') return `${isolate(name)}: there twice`
  if (field === 'row' || field === 'text') return name
  return `${isolate(name)}: ${findField(list, field)?.label.toLowerCase() ?? field}`
}

/** Only the stretch of the list that the two orders have differently, a line a row. */
function describeOrders({ list, left, right }) {
  const differs = (row, at) => row !== right[at]
  const [from, to] = [left.findIndex(differs), left.findLastIndex(differs) + 1]
  const spell = rows =>
    rows
      .slice(from, to)
      .map(row => `• ${clip(rowMainText(list, row), LONGEST_LINE)}`)
      .join('\n')
  return { subject: `Order of the ${list}`, was: null, left: spell(left), right: spell(right) }
}

/** Captions for the options that aren't simply one side's. */
function scalingCaptions({ option, side, factor }, sides, decimalMark) {
  const label = revisionLabel(sides[SIDES.indexOf(side)])
  return {
    [option]: `From ${label}, scaled ${formatFactor(factor, decimalMark)}`,
    [option === side ? 'written' : side]: `As in ${label}, unscaled`,
  }
}

/**
 * A collision between the two revisions in `sides`, in words: its `subject`, what it `was` if known, and a text under
 * the name of each choice. A scaled amount also has `captions`, by choice.
 */
export function describeCollision(collision, sides, { decimalMark }) {
  if (collision.field === 'order') return describeOrders(collision)
  const { base, left, right, written, both } = collision.versions ?? collision
  const { scaling } = collision
  const rough = wordsFor(collision, { decimalMark })
  const spell = rough(left) === rough(right) ? wordsFor(collision, { decimalMark, exact: true }) : rough
  return {
    subject: subjectOf(collision, sides),
    was: base === undefined ? null : spell(base),
    left: spell(left),
    right: spell(right),
    ...(written && { written: spell(written) }),
    ...(both && { both: both === true ? 'Keep both' : `Both changes: ${spell(both)}` }),
    ...(scaling && { captions: scalingCaptions(scaling, sides, decimalMark) }),
  }
}
