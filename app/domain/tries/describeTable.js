import { explainServings } from '../compare/index.js'
import { revisionLabel, spanRevisions } from '../history/index.js'
import { photosOfCooks } from '../photos/index.js'
import { clip, formatDate, isolate, sayCount } from '../words/index.js'
import { columnNotes, markedAgainst, ratingText } from './columns.js'
import { baseNameIn } from './storyChart.js'
import { markCell, showCell } from './table.js'
import { knownServings } from './values.js'

const LONGEST_STEP = 80
const STEP_VERBS = { added: 'added', removed: 'left out', changed: 'reworded' }

function spell(cell, options) {
  if (cell?.values) return cell.values.map(value => value?.text ?? 'none').join(', ') || 'none'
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
  if (against?.mayBe)
    return `${name}: ${spell(cell, options)}, perhaps ${against.mayBe.name ? `the ${isolate(against.mayBe.name)}` : 'there already'}`
  return `${name}: ${spell(cell, options)}, ${against ? `instead of ${spell(against, options)}` : 'added'}`
}

/** Where a try differs from what it is marked against, as `{ row, mark, text }`: "salt: 9 g, instead of 11 g". */
export function listDifferences(column, rows, reference, options) {
  return rows.flatMap(row => {
    const cells = [column, markedAgainst(column, reference)].map(({ at }) => row.cells[at])
    const mark = markCell(...cells)
    // A number that came or went with its step is told by the step, and a "Maybe" by the row that it may be.
    const isTold = row.kind === 'number' ? cells.some(cell => !cell?.value) : cells[0]?.mayBe
    if (row.kind === 'reading' && mark === 'unknown') return []
    const readsAlike = mark === 'unknown' && spell(cells[0], options) === spell(cells[1], options)
    return mark === 'same' || isTold || readsAlike ? [] : { row, mark, text: differenceText(row, mark, cells, options) }
  })
}

/** A whole column for a screen reader: the reference or the first with all its values, and any other with those that differ. */
export function speakTry(column, rows, reference, options) {
  const { revision, repeats, name, line, date, cooks, isKeeper, isBest, at } = column
  const photos = photosOfCooks(cooks.sessions)
  const facts = [
    revisionLabel(revision),
    name,
    line,
    repeats.length && `the same as ${spanRevisions(repeats)}`,
    isKeeper && 'favourite',
    isBest && 'rated best',
    formatDate(date),
    ratingText(cooks, options.decimalMark),
    photos.length && sayCount(photos.length, 'photo'),
    photos[0]?.caption,
  ]
  const against = markedAgainst(column, reference)
  const values =
    column === against
      ? rows.flatMap(({ kind, name, cells }) =>
          kind !== 'step' && cells[at] ? `${name}: ${spell(cells[at], options)}` : [],
        )
      : listDifferences(column, rows, reference, options).map(({ text }) => text)
  const lead =
    column !== against ? `Against ${revisionLabel(against.revision)}` : reference ? 'The reference' : 'The first try'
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

/** "Keeper r7", "Best r2" or "r3". */
export const referenceName = ({ revision, isKeeper, isBest }) =>
  `${isKeeper ? 'Favourite ' : isBest ? 'Best ' : ''}${revisionLabel(revision)}`

/** What the table's amounts are, where that isn't plain: "In percent of the flour." */
export function tableCaption(document, { table: { columns, rows, shown }, basis, portion }) {
  if (columns.length === 1) return 'One try so far.'
  const isScaled = rows.some(({ id }) => id === 'size')
  if (basis === 'amount') return isScaled ? `Amounts are scaled to the batch of ${revisionLabel(shown)}.` : ''
  if (basis === 'percent') return `In percent of the ${isolate(baseNameIn(document, shown) || 'base')}.`
  const revisions = columns.map(({ revision }) => revision)
  return `For one ${isolate(portion)}. ${explainServings(revisions, knownServings(document))}`.trim()
}

const UNSURE = [
  [
    cell => cell?.value?.key === null,
    '“Unscaled” can’t be set beside the others, since that try’s batch, servings or base may differ.',
  ],
  [cell => cell?.mayBe, '“Maybe” means that the try may have the same thing under another name.'],
]

/** What the table can't say or leaves out, or what would fill it. */
export function tableRemark({ columns, rows }) {
  if (columns.length === 1) return 'Change something and cook it again, and the two will stand side by side.'
  const same = rows.some(({ kind }) => kind !== 'reading')
    ? 'Everything else is the same in all these tries.'
    : 'These tries differ only in how they are written.'
  const isCooked = columns.some(({ cooks }) => cooks.sessions.length)
  const unsure = UNSURE.flatMap(([isMeant, text]) => (rows.some(({ cells }) => cells.some(isMeant)) ? text : []))
  return [
    ...unsure,
    same,
    ...(isCooked ? [] : ['None has been cooked yet: ratings and notes will show under each.']),
  ].join(' ')
}
