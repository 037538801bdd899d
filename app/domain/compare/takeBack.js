import { FIELDS, LISTS, readField, revisionContent, sameValue, underHeading, withValue } from '../recipe/index.js'
import { changeKey, headingKey } from './sections.js'

const takeFrom = (left, right, fields) =>
  fields.reduce(
    (taken, field) => (sameValue(field, left, taken) ? taken : withValue(field, taken, readField(field, left))),
    right,
  )

function takeBackRows(list, rows, isPicked) {
  // Fields that the app doesn't know stay, whichever side has them.
  const restored = ({ left, right }) => takeFrom(left, { ...right, ...left }, FIELDS[list])
  const isReturning = row => isPicked(row) && (row.status === 'removed' || row.moved)
  const hasStayed = row => row.left && row.right && !row.moved

  // A returning row follows the last row before it, on the left, that never left its place.
  const followers = new Map([[null, []]])
  let anchor = null
  for (const row of rows.filter(({ left }) => left).sort((a, b) => a.leftIndex - b.leftIndex)) {
    if (hasStayed(row)) followers.set((anchor = row), [])
    else if (isReturning(row)) followers.get(anchor).push(restored(row))
  }

  const inPlace = row => {
    if (!isPicked(row)) return row.right ? [row.right] : []
    return hasStayed(row) ? [restored(row)] : []
  }
  return [...followers.get(null), ...rows.flatMap(row => [...inPlace(row), ...(followers.get(row) ?? [])])]
}

/** A changed heading is taken back or left for all of its rows at once, whatever becomes of each. */
function underHeadings(list, rows, headings, picked) {
  const names = new Map()
  for (const heading of headings.filter(each => each.list === list)) {
    for (const id of heading.rowIds) names.set(id, picked.has(headingKey(heading)) ? heading.from : heading.to)
  }
  return rows.map(row => (names.has(row.id) ? underHeading(list, row, names.get(row.id)) : row))
}

/** The right side's content with the changes named by `keys` undone. Rows keep their ids. */
export function takeBack(comparison, keys) {
  const picked = new Set(keys)
  const details = FIELDS.recipe.filter(({ key }) => picked.has(key))
  const content = takeFrom(comparison.left, revisionContent(comparison.right), details)
  for (const list of LISTS) {
    const rows = takeBackRows(list, comparison[list], row => picked.has(changeKey(list, row.id)))
    content[list] = underHeadings(list, rows, comparison.headings, picked)
  }
  return content
}
