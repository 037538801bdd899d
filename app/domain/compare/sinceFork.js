import { nearestCommonAncestors } from '../history/index.js'
import { compareBy } from './compareBy.js'
import { compareRevisions } from './compareRevisions.js'
import { creditFinder } from './credits.js'
import { listChanges } from './outline.js'

const SIDES = ['left', 'right']

/** The revision that two branches grew from; null when one descends from the other or they share no history. */
export function findFork(document, { left, right }) {
  const ancestor = nearestCommonAncestors(document, left.id, right.id).at(-1)
  return !ancestor || ancestor === left || ancestor === right ? null : ancestor
}

/** Of two rows that changed places either can be called the moved one, and a side's own history may name the other. */
function asMovedBy(side, row, own) {
  const [from, to] = side === 'right' ? SIDES : ['right', 'left']
  return {
    ...(own ?? { id: row.id, status: 'same', fields: [], left: row[to], right: row[to] }),
    leftIndex: row[`${from}Index`],
    rightIndex: row[`${to}Index`],
    moved: true,
    movedUp: row.movedUp === (side === 'right'),
    movedPast: row.movedPast,
  }
}

/** As `attributeChanges`, or null if a revision on the way can't be measured in this basis. */
function editFinder(document, ancestor, pair, basis) {
  const sides = SIDES.map(side => {
    const comparison = compareBy(basis, compareRevisions(ancestor, pair[side]), ancestor, pair[side])
    const creditsOf = comparison && creditFinder(document, ancestor, pair[side], basis)
    return creditsOf && { side, creditsOf, changes: new Map(listChanges(comparison).map(({ key, row }) => [key, row])) }
  })
  if (sides.includes(null)) return null
  const reordered = section =>
    sides.filter(({ changes }) => [...changes].some(([key, row]) => row.moved && key.startsWith(section)))
  const reorderers = { ingredients: reordered('ingredients'), steps: reordered('steps') }

  return ({ key, section, row }) => {
    const isUnexplained = row.moved && !sides.some(({ changes }) => changes.get(key)?.moved)
    const mover = isUnexplained && reorderers[section].length === 1 && reorderers[section][0].side
    return sides.flatMap(({ side, changes, creditsOf }) => {
      const own = side === mover ? asMovedBy(side, row, changes.get(key)) : changes.get(key)
      return own ? { side, row: own, credits: creditsOf({ section, row: own }) } : []
    })
  }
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
