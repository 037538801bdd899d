import { formatQuantity } from '../amounts/index.js'
import {
  blankFields,
  FIELDS,
  groupRows,
  NO_CONTENT,
  readField,
  recipeDetails,
  ROW_NAMES,
  tagKey,
} from '../recipe/index.js'

/*
 * A form is content laid out for editing: `{ details, ingredients, steps }`, a row and two lists of rows.
 * A row is `{ id, kind, saved, typed, deleted }`. `saved` is what it started as and never changes; `typed` holds only
 * the fields that the cook touched. So an untouched value is never read back from its own rounded text.
 * Headings are rows of their lists, and a blank one ends the group above it.
 */

const isHeading = field => field.key === 'group'

// A range is typed into the quantity.
const typedIn = list => FIELDS[list].filter(field => !isHeading(field) && field.key !== 'quantityMax')

/** The fields that each kind of row has a box for. */
export const ROW_FIELDS = {
  details: FIELDS.recipe,
  heading: FIELDS.ingredients.filter(isHeading),
  ingredient: typedIn('ingredients'),
  step: typedIn('steps'),
}

export const BLANKS = {
  details: blankFields('recipe'),
  heading: { group: '' },
  ingredient: blankFields('ingredients'),
  step: blankFields('steps'),
}

export const fieldIn = (kind, key) => ROW_FIELDS[kind].find(field => field.key === key)

export const formRow = (kind, id, saved) => ({ id, kind, saved, typed: {}, deleted: false })

export const blankRow = (kind, id) => formRow(kind, id, BLANKS[kind])

function listOf(list, rows, newId) {
  if (!rows.length) return [blankRow(ROW_NAMES[list], newId())]
  return groupRows(list, rows).flatMap((run, index) => [
    ...(run.group || index > 0 ? [formRow('heading', newId(), { group: run.group })] : []),
    ...run.rows.map(row => formRow(ROW_NAMES[list], row.id, row)),
  ])
}

/** An empty list gets one blank row to type in. */
export const makeForm = (content = NO_CONTENT, newId) => ({
  details: formRow('details', 'details', recipeDetails(content)),
  ingredients: listOf('ingredients', content.ingredients, newId),
  steps: listOf('steps', content.steps, newId),
})

export function savedText({ kind, saved }, key, decimalMark) {
  if (key === 'quantity') return formatQuantity(saved, { decimalMark })
  const field = fieldIn(kind, key)
  if (!field) return ''
  const value = readField(field, saved)
  return field.type === 'number' ? formatQuantity({ quantity: value }, { decimalMark }) : value
}

/** What a field shows. */
export const fieldText = (row, key, decimalMark) => row.typed[key] ?? savedText(row, key, decimalMark)

export const isBlankRow = row => ROW_FIELDS[row.kind].every(({ key }) => !fieldText(row, key).trim())

/** The tags, with any still being typed in the field `newTags`. */
export function formTags({ saved, typed }) {
  const tags = [...(typed.tags ?? saved.tags)]
  const known = new Set(tags.map(tagKey))
  for (const tag of (typed.newTags ?? '').split(/[,，、]/).map(text => text.trim())) {
    if (tag && !known.has(tagKey(tag))) tags.push(tag)
    known.add(tagKey(tag))
  }
  return tags
}
