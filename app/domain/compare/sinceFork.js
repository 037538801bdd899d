import { cached } from '../helpers.js'
import { nearestCommonAncestors } from '../history/index.js'
import { compareBy } from './compareBy.js'
import { compareRevisions } from './compareRevisions.js'
import { creditFinder, findPlace } from './credits.js'
import { listChanges } from './outline.js'

const SIDES = ['left', 'right']

/** The revision that two branches grew from; null when one descends from the other or they share no history. */
export function findFork(document, { left, right }) {
  const ancestor = nearestCommonAncestors(document, left.id, right.id).at(-1)
  return !ancestor || ancestor === left || ancestor === right ? null : ancestor
}

/**
 * How one side moved a row, or null if it didn't. Where Ana swapped two steps, her own history may call the first one
 * moved and the comparison the second. Either way it is her move, since only her side has the two in a new order.
 * `stayed` are the rows that the comparison doesn't call moved.
 */
function findMove(list, { id }, stayed, { ancestor, own, other }) {
  const [was, now] = [ancestor, own].map(content => findPlace(content, list, id))
  const isAbove = (content, row) => findPlace(content, list, id) < findPlace(content, list, row.id)
  const passed = ancestor[list].filter(
    row =>
      stayed.has(row.id) && isAbove(own, row) !== isAbove(other, row) && isAbove(own, row) !== isAbove(ancestor, row),
  )
  if (was === undefined || !passed.length) return null
  const movedPast = passed.findLast(row => !isAbove(ancestor, row)) ?? passed[0]
  return { leftIndex: was, rightIndex: now, moved: true, movedUp: isAbove(own, movedPast), movedPast }
}

/** As `attributeChanges`, or null if a revision on the way can't be measured in this basis. */
function editFinder(document, ancestor, pair, basis) {
  const sides = SIDES.map(side => {
    const comparison = compareBy(basis, compareRevisions(ancestor, pair[side]), ancestor, pair[side])
    const creditsOf = comparison && creditFinder(document, ancestor, pair[side], basis)
    return creditsOf && { side, creditsOf, changes: new Map(listChanges(comparison).map(({ key, row }) => [key, row])) }
  })
  if (sides.includes(null)) return null
  const between = cached(list => compareRevisions(pair.left, pair.right)[list])
  const stayedIn = cached(
    list => new Set(between(list).flatMap(row => (row.left && row.right && !row.moved ? row.id : []))),
  )

  /** What one side did to an entry's row. A move is told once, on the row that the comparison calls moved. */
  function editOn(side, { section, row }, edit) {
    if (!row.moved)
      return edit?.moved && row.left && row.right ? edit.status !== 'same' && { ...edit, moved: false } : edit
    if (edit?.moved) return edit
    const [own, other] = side === 'left' ? [pair.left, pair.right] : [pair.right, pair.left]
    const move = findMove(section, row, stayedIn(section), { ancestor, own, other })
    const unedited = { id: row.id, status: 'same', fields: [], left: row[side], right: row[side] }
    return move ? { ...(edit ?? unedited), ...move } : edit
  }

  return change =>
    sides.flatMap(({ side, changes, creditsOf }) => {
      const row = editOn(side, change, changes.get(change.key))
      return row ? { side, row, credits: creditsOf({ section: change.section, row }) } : []
    })
}

const mirrored = row => ({
  ...row,
  left: row.right,
  right: row.left,
  leftIndex: row.rightIndex,
  rightIndex: row.leftIndex,
})

/** The two sides' shares as one edit, with the credits of what each side wrote. */
function betweenShares(row, edits) {
  if (row.left && row.right) return [{ side: 'right', row, credits: edits.flatMap(edit => edit.credits) }]
  const { side, credits } = edits.find(edit => !edit.row.left || !edit.row.right) ?? edits[0]
  const shown = side === 'left' ? { ...mirrored(row), status: row.left ? 'added' : 'removed' } : row
  return [{ side, row: shown, credits }]
}

/**
 * Returns a function that tells, for an entry on which two branches differ, what each side did to it since their
 * `ancestor` and in which revisions, as `[{ side, row, credits }]`. A row that only the left has is then the left's
 * addition, not the right's deletion.
 */
export function attributeChanges(document, ancestor, pair, basis) {
  const measured = editFinder(document, ancestor, pair, basis)
  if (measured) return measured
  const written = editFinder(document, ancestor, pair, { kind: 'written' })
  return change => {
    const edits = written(change)
    return change.section === 'ingredients' && edits.length ? betweenShares(change.row, edits) : edits
  }
}
