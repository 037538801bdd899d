import { revisionLabel, spanRevisions } from '../history/index.js'
import { clip, formatDate, isolate } from '../words/index.js'
import { columnNotes, ratingText } from './columns.js'
import { baseNameIn } from './storyChart.js'
import { markCell, showCell } from './table.js'

const LONGEST_STEP = 80
const STEP_VERBS = { added: 'added', removed: 'left out', changed: 'reworded' }

function spell(cell, options) {
  const { text, detail } = showCell(cell, options)
  return isolate(detail ? `${text} (${detail})` : text)
}

function differenceText(row, mark, [cell, against], options) {
  if (row.kind === 'step') {
    const words = mark === 'changed' ? '' : `: ${isolate(clip((cell ?? against).text, LONGEST_STEP))}`
    return `${row.name} ${STEP_VERBS[mark]}${words}`
  }
  const name = isolate(row.name)
  if (!cell) return `${name}: left out`
  return `${name}: ${spell(cell, options)}, ${against ? `instead of ${spell(against, options)}` : 'added'}`
}

/** Where a try differs from the reference, as `{ row, mark, text }`: "salt: 9 g, instead of 11 g". */
export function listDifferences(column, rows, reference, options) {
  return rows.flatMap(row => {
    const cells = [column, reference].map(({ at }) => row.cells[at])
    const mark = markCell(...cells)
    // A number that came or went with its step is told by the step.
    const isTold = mark === 'same' || (row.kind === 'number' && cells.some(cell => !cell?.value))
    return isTold ? [] : { row, mark, text: differenceText(row, mark, cells, options) }
  })
}

/** A whole column for a screen reader: the reference with all its values, and any other with those that differ. */
export function speakTry(column, rows, reference, options) {
  const { revision, repeats, name, line, date, cooks, isKeeper, isBest, at } = column
  const facts = [
    revisionLabel(revision),
    name,
    line,
    repeats.length && `the same as ${spanRevisions(repeats)}`,
    isKeeper && 'keeper',
    isBest && 'rated best',
    formatDate(date),
    ratingText(cooks, options.decimalMark),
  ]
  const values =
    column === reference
      ? rows.flatMap(({ kind, name, cells }) =>
          kind !== 'step' && cells[at] ? `${name}: ${spell(cells[at], options)}` : [],
        )
      : listDifferences(column, rows, reference, options).map(({ text }) => text)
  const lead = column === reference ? 'The reference' : `Against ${revisionLabel(reference.revision)}`
  const notes = columnNotes(column).map(({ notes }) => clip(notes, 300))
  return [
    facts.filter(Boolean).join(', '),
    values.length && lead,
    ...values,
    notes.length && `Notes: ${notes.join(' ')}`,
  ]
    .filter(Boolean)
    .join('. ')
}

/** What the table shows: "Marked against r7, the keeper. In percent of the flour." */
export function tableCaption(document, { table: { columns, rows, shown }, reference, basis, portion }) {
  if (columns.length === 1) return 'One try so far.'
  const isOnlyBest = reference.isBest && columns.filter(({ isBest }) => isBest).length === 1
  const standing = reference.isKeeper
    ? ', the keeper'
    : isOnlyBest
      ? ', the best'
      : reference.isBest
        ? ', tied for best'
        : ''
  const against = `Marked against ${revisionLabel(reference.revision)}${standing}.`
  const isScaled = rows.some(({ id }) => id === 'size')
  if (basis === 'amount')
    return isScaled ? `${against} All amounts are for the batch of ${revisionLabel(shown)}.` : against
  const base = basis === 'percent' && baseNameIn(document, columns.at(-1).revision)
  const share = basis === 'percent' ? `In percent of the ${isolate(base || 'base')}` : `For one ${isolate(portion)}`
  return `${against} ${share}.`
}

/** What the table leaves out, or what would fill it. */
export function tableRemark({ columns, rows }) {
  if (columns.length === 1) return 'Change something and cook it again, and the two will stand side by side.'
  const same = rows.length
    ? 'Everything else is the same in all these tries.'
    : 'These tries differ only in how they are written.'
  const isCooked = columns.some(({ cooks }) => cooks.sessions.length)
  return isCooked ? same : `${same} None has been cooked yet: ratings and notes will show under each.`
}
