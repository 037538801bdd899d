import { FIELDS, isBlank, LISTS, readField, sameValue } from '../recipe/index.js'
import { diffText } from '../words/index.js'
import { alignRows } from './alignRows.js'
import { findHeadingChanges } from './headings.js'

// The loops in this file are plain and test for identity first, since a phone runs them without a JIT.
function markChanges(row, fields) {
  const { left, right } = row
  const changed = []
  for (let at = 0; at < fields.length; at++) {
    const field = fields[at]
    const { key } = field
    if (left[key] === right[key] || sameValue(field, left, right)) continue
    if (key !== 'quantityMax') changed.push(key)
    else if (!changed.length) changed.push('quantity')
    if (field.words) row[field.words] = diffText(readField(field, left), readField(field, right))
  }
  if (!changed.length) return
  row.status = 'changed'
  row.fields = changed
}

const MARKERS = Object.fromEntries(LISTS.map(list => [list, row => markChanges(row, FIELDS[list])]))

function missingFrom(others, tags) {
  const known = new Set(others.map(tag => tag.normalize()))
  return tags.filter(tag => !known.has(tag.normalize()))
}

function compareTags(left, right) {
  const isIdentical = left.length === right.length && left.every((tag, index) => tag === right[index])
  const added = isIdentical ? [] : missingFrom(left, right)
  const removed = isIdentical ? [] : missingFrom(right, left)
  return { status: added.length || removed.length ? 'changed' : 'same', left, right, added, removed }
}

const DETAILS = FIELDS.recipe
const ON_NEITHER_SIDE = Object.freeze({ status: 'same', left: null, right: null })

function compareDetail(field, leftContent, rightContent) {
  const written = leftContent[field.key]
  if (written === rightContent[field.key] && field.type !== 'tags') {
    if (written == null) return ON_NEITHER_SIDE
    if (!field.late) return { status: 'same', left: written, right: written }
  }
  const left = readField(field, leftContent)
  const right = readField(field, rightContent)
  if (field.type === 'tags') return compareTags(left, right)
  if (left === right || sameValue(field, leftContent, rightContent)) {
    return isBlank(left) ? ON_NEITHER_SIDE : { status: 'same', left, right }
  }
  if (isBlank(left)) return { status: 'added', left: null, right }
  if (isBlank(right)) return { status: 'removed', left, right: null }
  return { status: 'changed', left, right, ...(field.type === 'text' && { words: diffText(left, right) }) }
}

/** Moves a change of heading off the rows under it. Over one row, the row's own change says as much. */
function liftHeadings(list, rows, left, right) {
  return findHeadingChanges(list, rows, left, right)
    .filter(change => change.rows.length > 1)
    .map(({ status, from, to, rows: under }) => {
      for (const row of under.filter(({ fields }) => fields.length)) {
        row.fields = row.fields.filter(key => key !== 'group')
        if (!row.fields.length) row.status = 'same'
      }
      return {
        id: under[0].id,
        list,
        status,
        left: status === 'added' ? null : from,
        right: status === 'removed' ? null : to,
        from,
        to,
        rowIds: under.map(({ id }) => id),
      }
    })
}

/** Whether a row, a heading or a detail of a comparison is marked in any way. */
export const isChange = row => row.status !== 'same' || row.moved === true

/** Adds a list's rows to the comparison, with their headings and their count. */
function compareList(comparison, list) {
  const left = comparison.left[list]
  const right = comparison.right[list]
  const isBackwards = comparison.left.number > comparison.right.number
  const rows = (comparison[list] = alignRows(left, right, MARKERS[list], isBackwards))
  let count = 0
  let isRegrouped = false
  for (let at = 0; at < rows.length; at++) {
    const row = rows[at]
    if (row.status === 'same' && !row.moved) continue
    count++
    isRegrouped ||= row.fields.includes('group')
  }
  if (isRegrouped) {
    const headings = liftHeadings(list, rows, left, right)
    comparison.headings.push(...headings)
    count = headings.length + rows.filter(isChange).length
  }
  comparison.changeCount += count
}

/**
 * Compares any two contents, which it keeps as `left` and `right`.
 *
 * Each of the recipe's own fields (`title`, `servings`, `tags`, …) is `{ status, left, right }`, null on a side where
 * it is blank, with `words` for a changed text. `servings` says what it `counts`, if not servings.
 *
 * `ingredients` and `steps` are rows of `{ id, status, moved, left, right, leftIndex, rightIndex, fields }`, null on
 * the side that lacks the row. A changed step has `words`; a changed ingredient has `nameWords` and `noteWords` where
 * those fields changed. The field `quantity` covers both ends of a range. A moved row has `movedUp`, and `movedPast`,
 * the row it used to stand beside.
 *
 * `headings` are those renamed, added or removed over several rows, as `{ id, list, status, left, right, rowIds }`.
 * The rows went `from` one heading `to` another, and don't count as changed for that.
 */
export function compareRevisions(left, right) {
  const comparison = { left, right, headings: [], changeCount: 0 }
  for (let at = 0; at < DETAILS.length; at++) {
    const field = DETAILS[at]
    const detail = (comparison[field.key] = compareDetail(field, left, right))
    if (detail.status !== 'same') comparison.changeCount++
  }
  const counts = comparison.yieldUnit.right
  if (counts) comparison.servings = { ...comparison.servings, counts }
  for (let at = 0; at < LISTS.length; at++) compareList(comparison, LISTS[at])
  return comparison
}

/** The ids of the rows whose heading was itself renamed, added or removed, however few they are. */
export function idsUnderChangedHeadings(list, left, right) {
  const changes = findHeadingChanges(list, alignRows(left, right, MARKERS[list]), left, right)
  return new Set(changes.flatMap(({ rows }) => rows.map(({ id }) => id)))
}
