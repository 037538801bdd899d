import { fieldText, formRow, ROW_FIELDS } from './form.js'

/** All that a row says, as one text. */
export function rowText(row, decimalMark) {
  const text = key => fieldText(row, key, decimalMark).trim()
  if (row.kind !== 'ingredient') return text(ROW_FIELDS[row.kind][0].key)
  return [['quantity', 'unit', 'name'].map(text).filter(Boolean).join(' '), text('note')].filter(Boolean).join(', ')
}

/** A new row of another `kind` that says `text`. `readLine` makes an ingredient of a text. */
export function rowSaying(kind, id, text, readLine) {
  const line = text.replace(/\s+/g, ' ')
  if (kind === 'step') return formRow(kind, id, { text })
  // Typed, so that one with no row under it is asked about and not dropped.
  if (kind === 'heading') return { ...formRow(kind, id, { group: '' }), typed: { group: line.replace(/[:：]$/, '') } }
  const read = readLine(line)
  return formRow(kind, id, read.name ? read : { quantity: null, unit: '', name: line, note: '' })
}
