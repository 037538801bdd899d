import { diffText } from '../words/index.js'
import { alignRows } from './alignRows.js'

const sameText = (left, right) => left === right || (left ?? '').normalize() === (right ?? '').normalize()
const sameNumber = (left, right) => (left ?? null) === (right ?? null)

// `isIdentical` is only a short cut, taken by nearly every row.
const INGREDIENT = {
  isIdentical: (left, right) =>
    left.quantity === right.quantity &&
    left.name === right.name &&
    left.unit === right.unit &&
    left.note === right.note &&
    left.quantityMax === right.quantityMax &&
    left.group === right.group,
  changedFields(left, right) {
    const fields = []
    if (!sameNumber(left.quantity, right.quantity) || !sameNumber(left.quantityMax, right.quantityMax)) {
      fields.push('quantity')
    }
    if (!sameText(left.unit, right.unit)) fields.push('unit')
    if (!sameText(left.name, right.name)) fields.push('name')
    if (!sameText(left.note, right.note)) fields.push('note')
    if (!sameText(left.group, right.group)) fields.push('group')
    return fields
  },
  addWords(row) {
    if (row.fields.includes('name')) row.nameWords = diffText(row.left.name, row.right.name)
    if (row.fields.includes('note')) row.noteWords = diffText(row.left.note ?? '', row.right.note ?? '')
  },
}

const STEP = {
  isIdentical: (left, right) => left.text === right.text,
  changedFields: (left, right) => (sameText(left.text, right.text) ? [] : ['text']),
  addWords(row) {
    row.words = diffText(row.left.text, row.right.text)
  },
}

function compareTitles(left = '', right = '') {
  if (sameText(left, right)) return { status: 'same', left, right }
  return { status: 'changed', left, right, words: diffText(left, right) }
}

function compareServings(left = null, right = null) {
  if (left === right) return { status: 'same', left, right }
  return { status: left === null ? 'added' : right === null ? 'removed' : 'changed', left, right }
}

function missingFrom(others, tags) {
  const known = new Set(others.map(tag => tag.normalize()))
  return tags.filter(tag => !known.has(tag.normalize()))
}

// Tags are a set: their order is no change.
function compareTags(left = [], right = []) {
  const isIdentical = left.length === right.length && left.every((tag, index) => tag === right[index])
  const added = isIdentical ? [] : missingFrom(left, right)
  const removed = isIdentical ? [] : missingFrom(right, left)
  return { status: added.length || removed.length ? 'changed' : 'same', left, right, added, removed }
}

/** Whether a row, or the title, servings or tags of a comparison, is marked in any way. */
export const isChange = row => row.status !== 'same' || row.moved === true

function countChanges(rows) {
  let count = 0
  for (let index = 0; index < rows.length; index++) if (rows[index].status !== 'same' || rows[index].moved) count++
  return count
}

/**
 * Compares any two contents. `ingredients` and `steps` are rows of
 * `{ id, status, moved, left, right, leftIndex, rightIndex, fields }`, null on the side that lacks the row. A changed
 * step has `words`; a changed ingredient has `nameWords` and `noteWords` where those fields changed. The field
 * `quantity` covers both ends of a range. A moved row has `movedUp`, and `movedPast`, the row it used to stand
 * beside. `title`, `servings` and `tags` are each `{ status, left, right }`.
 */
export function compareRevisions(left, right) {
  const title = compareTitles(left.title, right.title)
  const servings = compareServings(left.servings, right.servings)
  const tags = compareTags(left.tags, right.tags)
  const ingredients = alignRows(left.ingredients, right.ingredients, INGREDIENT)
  const steps = alignRows(left.steps, right.steps, STEP)
  const changeCount = countChanges([title, servings, tags]) + countChanges(ingredients) + countChanges(steps)
  return { title, servings, tags, ingredients, steps, changeCount }
}

const sameRows = (left, right, kind) =>
  left.length === right.length &&
  left.every(
    (row, index) =>
      row.id === right[index].id &&
      (kind.isIdentical(row, right[index]) || !kind.changedFields(row, right[index]).length),
  )

/** Whether a comparison would find no change, without making one. */
export const sameContent = (left, right) =>
  sameText(left.title, right.title) &&
  sameNumber(left.servings, right.servings) &&
  sameRows(left.ingredients, right.ingredients, INGREDIENT) &&
  sameRows(left.steps, right.steps, STEP) &&
  compareTags(left.tags, right.tags).status === 'same'
