import { isChange } from './compareRevisions.js'
import { creditText } from './credits.js'
import { describeRow } from './describeRow.js'
import { speakRow } from './speakRow.js'

const SIDES = ['left', 'right']

/** The cards of a row on which two branches differ: what each side did, and beside it the other side as it stands. */
function branchCards({ section, row }, edits, { wording, display }, sideBySide) {
  const cards = edits.map(edit => {
    const line = describeRow(section, edit.row, display)
    const credit = creditText(edit.credits) || null
    const speech = [credit, speakRow(section, edit.row, wording)].filter(Boolean).join(': ')
    return { column: edit.side, line, credit, speech }
  })
  const idle = sideBySide && SIDES.find(side => !edits.some(edit => edit.side === side) && row[side] !== null)
  return idle ? [...cards, { column: idle, line: describeRow(section, asItStands(row, idle), wording) }] : cards
}

const asItStands = (row, side) => ({
  status: 'same',
  fields: [],
  added: [],
  removed: [],
  left: row[side],
  right: row[side],
  rightIndex: row[`${side}Index`],
})

function pairCards({ section, row }, { wording, display }, sideBySide) {
  const line = describeRow(section, row, display)
  const speech = speakRow(section, row, wording)
  if (!sideBySide) return [{ column: 'right', line, speech }]
  return SIDES.filter(side => row[side] !== null).map((side, at) => ({
    column: side,
    side,
    line,
    speech: !at && speech,
  }))
}

/**
 * What an entry of the outline shows, as `{ column, line, side?, credit?, speech? }`. `line` is from `describeRow`, and
 * with a `side` only that side's half of it is shown. `view` is `{ editsOf, wording, display }`.
 */
export function makeCards(entry, view, sideBySide) {
  const edits = isChange(entry.row) ? view.editsOf(entry) : []
  return edits.length ? branchCards(entry, edits, view, sideBySide) : pairCards(entry, view, sideBySide)
}
