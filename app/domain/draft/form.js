import { formatQuantity, groupIngredients } from '../quantity/index.js'

/*
 * A form is content laid out for editing: `{ details, ingredients, steps }`, a row and two lists of rows.
 * A row is `{ id, kind, saved, typed, deleted }`. `saved` is what it started as and never changes; `typed` holds only
 * the fields that the cook touched. So an untouched value is never read back from its own rounded text.
 * Group headings are rows among the ingredients, and a blank one ends the group above it.
 */

export const NO_CONTENT = { title: '', tags: [], servings: null, ingredients: [], steps: [] }

export const BLANKS = {
  details: { title: '', tags: [], servings: null },
  heading: { group: '' },
  ingredient: { quantity: null, unit: '', name: '', note: '' },
  step: { text: '' },
}

const rowOf = (kind, id, saved) => ({ id, kind, saved, typed: {}, deleted: false })

export const blankRow = (kind, id) => rowOf(kind, id, BLANKS[kind])

/** An empty list gets one blank row to type in. */
export function formOf({ title, tags, servings, ingredients, steps } = NO_CONTENT, newId) {
  const ingredientRows = groupIngredients(ingredients).flatMap((run, index) => [
    ...(run.group || index > 0 ? [rowOf('heading', newId(), { group: run.group })] : []),
    ...run.ingredients.map(ingredient => rowOf('ingredient', ingredient.id, ingredient)),
  ])
  return {
    details: rowOf('details', 'details', { title, tags, servings }),
    ingredients: ingredients.length ? ingredientRows : [blankRow('ingredient', newId())],
    steps: steps.length ? steps.map(step => rowOf('step', step.id, step)) : [blankRow('step', newId())],
  }
}

export function savedText(saved, field, decimalMark) {
  if (field === 'quantity') return formatQuantity(saved, { decimalMark })
  if (field === 'servings') return formatQuantity({ quantity: saved.servings }, { decimalMark })
  return saved[field] ?? ''
}

/** What a field shows. */
export const textOf = (row, field, decimalMark) => row.typed[field] ?? savedText(row.saved, field, decimalMark)

export const isBlankRow = row => Object.keys(BLANKS[row.kind]).every(field => !textOf(row, field).trim())

/** The tags, with any still being typed in the field `newTags`. */
export function tagsOf({ saved, typed }) {
  const tags = [...(typed.tags ?? saved.tags)]
  const known = new Set(tags.map(tag => tag.toLowerCase()))
  for (const tag of (typed.newTags ?? '').split(/[,，、]/).map(text => text.trim())) {
    if (tag && !known.has(tag.toLowerCase())) tags.push(tag)
    known.add(tag.toLowerCase())
  }
  return tags
}
