import { parseQuantity } from '../amounts/index.js'
import { LISTS, ROW_NAMES, underHeading, withValue } from '../recipe/index.js'
import { fieldIn, formTags, isBlankRow, savedText } from './form.js'

export const keptRows = rows => rows.filter(row => !row.deleted && (row.kind === 'heading' || !isBlankRow(row)))

function readCount(text, decimalMark) {
  let read
  try {
    read = parseQuantity(text, decimalMark)
  } catch {
    read = null
  }
  if (!read || read.quantityMax) throw new Error('Use one number, such as 4.')
  if (read.quantity === 0) throw new Error('Use a number above 0, or leave it blank.')
  return read.quantity
}

function withTyped(values, field, text, decimalMark) {
  if (field.key !== 'quantity') {
    return withValue(field, values, field.type === 'number' ? readCount(text, decimalMark) : text.trim())
  }
  const { quantityMax, ...withoutRange } = values
  return { ...withoutRange, ...parseQuantity(text, decimalMark) }
}

function readRow(row, decimalMark, problems) {
  const { tags, newTags, ...texts } = row.typed
  let values = row.saved
  for (const [key, text] of Object.entries(texts)) {
    const field = fieldIn(row.kind, key)
    if (!field || text === savedText(row, key, decimalMark)) continue
    try {
      values = withTyped(values, field, text, decimalMark)
    } catch (error) {
      problems.push({ rowId: row.id, field: key, message: error.message })
    }
  }
  return values
}

const withId = (values, id) => (values.id ? values : { id, ...values })

function readList(list, formRows, read, problems) {
  const kept = keptRows(formRows)
  const rows = []
  let group = ''
  kept.forEach((row, at) => {
    if (row.kind !== 'heading') return rows.push(underHeading(list, withId(read(row), row.id), group))
    group = read(row).group ?? ''
    // A heading is stored on its rows. An old one goes with the last of them, but a typed one must not vanish.
    if (group && group !== row.saved.group && kept[at + 1]?.kind !== ROW_NAMES[list]) {
      const message = `Add ${list === 'steps' ? 'a step' : 'an ingredient'} under this heading, or delete it.`
      problems.push({ rowId: row.id, field: 'group', message })
    }
  })
  return rows
}

/** The content that a form spells, and what in it can't be read or kept. Untouched rows come back as they were. */
export function readForm(form, decimalMark) {
  const problems = []
  const read = row => readRow(row, decimalMark, problems)
  const content = { ...read(form.details), tags: formTags(form.details) }
  for (const list of LISTS) content[list] = readList(list, form[list], read, problems)
  return { content, problems }
}
