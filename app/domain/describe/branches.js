import { compareBy, compareRevisions } from '../compare/index.js'
import { nearestCommonAncestors } from '../history/index.js'
import { changesOf } from './outline.js'

/** The revision that two branches grew from; null when one descends from the other or they share no history. */
export function forkOf(document, { left, right }) {
  const ancestor = nearestCommonAncestors(document, left.id, right.id).at(-1)
  return !ancestor || ancestor === left || ancestor === right ? null : ancestor
}

function changesSince(ancestor, revision, basis) {
  const comparison = compareBy(basis, compareRevisions(ancestor, revision), ancestor, revision)
  if (!comparison) return null

  return new Map(changesOf(comparison).map(({ key, row }) => [key, row]))
}

/**
 * Returns a function that tells, for an entry on which two branches differ, what each side did to it since their
 * `ancestor`, as `[{ side, row }]`. A row that only the left has is then the left's addition, not the right's deletion.
 */
export function attributeChanges(ancestor, pair, basis) {
  const sides = ['left', 'right'].map(side => ({ side, changes: changesSince(ancestor, pair[side], basis) }))
  if (sides.some(({ changes }) => !changes)) return () => []
  const reordered = section =>
    sides.filter(({ changes }) => [...changes].some(([key, row]) => row.moved && key.startsWith(section)))
  const reorderers = { ingredients: reordered('ingredients'), steps: reordered('steps') }

  return ({ key, section, row }) => {
    const edits = sides
      .filter(({ changes }) => changes.has(key))
      .map(({ side, changes }) => ({ side, row: changes.get(key) }))
    if (!row.moved || edits.some(edit => edit.row.moved) || reorderers[section].length !== 1) return edits
    // Of two rows that changed places either can be called the moved one, and the side's own history named the other.
    const [{ side }] = reorderers[section]
    const [from, to] = side === 'right' ? ['left', 'right'] : ['right', 'left']
    const own = edits.find(edit => edit.side === side)?.row ?? {
      status: 'same',
      fields: [],
      left: row[to],
      right: row[to],
    }
    const places = { leftIndex: row[`${from}Index`], rightIndex: row[`${to}Index`] }
    const move = {
      ...own,
      ...places,
      moved: true,
      movedUp: row.movedUp === (side === 'right'),
      movedPast: row.movedPast,
    }
    const others = edits.filter(edit => edit.side !== side)
    return side === 'left' ? [{ side, row: move }, ...others] : [...others, { side, row: move }]
  }
}
