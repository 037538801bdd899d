import { parseQuantity } from '../quantity/index.js'
import { isBlankRow, savedText, tagsOf } from './form.js'

export const keptRows = rows => rows.filter(row => !row.deleted && (row.kind === 'heading' || !isBlankRow(row)))

function readServings(text, decimalMark) {
  let read
  try {
    read = parseQuantity(text, decimalMark)
  } catch {
    read = null
  }
  if (!read || read.quantityMax) throw new Error('Use one number, such as 4.')
  return { servings: read.quantity }
}

function readField(field, text, decimalMark) {
  if (field === 'quantity') return parseQuantity(text, decimalMark)
  if (field === 'servings') return readServings(text, decimalMark)
  return { [field]: text.trim() }
}

function readRow({ id, saved, typed: { tags, newTags, ...texts } }, decimalMark, problems) {
  let values = saved
  for (const [field, text] of Object.entries(texts)) {
    if (text === savedText(saved, field, decimalMark)) continue
    try {
      const { quantityMax, ...withoutRange } = values
      values = { ...(field === 'quantity' ? withoutRange : values), ...readField(field, text, decimalMark) }
    } catch (error) {
      problems.push({ rowId: id, field, message: error.message })
    }
  }
  return values
}

const withId = (values, id) => (values.id ? values : { id, ...values })

function inGroup(ingredient, group) {
  const { group: before, ...ungrouped } = ingredient
  if ((before ?? '') === group) return ingredient
  return group ? { ...ungrouped, group } : ungrouped
}

/** The content that a form spells, and the numbers in it that can't be read. Untouched rows come back as they were. */
export function readForm(form, decimalMark) {
  const problems = []
  const read = row => readRow(row, decimalMark, problems)
  const { title, servings } = read(form.details)

  const ingredients = []
  let group = ''
  for (const row of keptRows(form.ingredients)) {
    if (row.kind === 'heading') group = read(row).group
    else ingredients.push(inGroup(withId(read(row), row.id), group))
  }
  const steps = keptRows(form.steps).map(row => withId(read(row), row.id))
  return { content: { title, tags: tagsOf(form.details), servings, ingredients, steps }, problems }
}
