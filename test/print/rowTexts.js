import { formatAmount, showRow, spellRuns } from '../../app/domain/amounts/index.js'

/** A book curls its quotation marks. */
export const straightened = text => text.replace(/[‘’]/g, "'").replace(/[“”]/g, '"')

/** Text with nothing left that wrapping may add or take away. */
export const squeezed = text =>
  straightened(text)
    .normalize()
    .replace(/[\s\u00ad]/g, '')

/** Whether the amounts stand in columns of their own, apart from the names. */
export const isTable = ({ show, batches }) => show.percentages || batches.length > 0

/** What each ingredient and step should say in print, by id, in order. Beside batch columns, “½” is “½ | 1 | 1½”. */
export function rowTexts(revision, layout) {
  const { show, batches } = layout
  const words = (list, row, field) =>
    batches.length ? spellRuns(showRow(revision, list, row, { scales: batches })[field]) : row[field]
  return new Map([
    ...revision.ingredients.map(row => {
      const note = show.notes && row.note.trim() ? `, ${words('ingredients', row, 'note')}` : ''
      return [row.id, `${isTable(layout) ? '' : formatAmount(row)} ${words('ingredients', row, 'name')}${note}`]
    }),
    ...revision.steps.map((row, index) => [
      row.id,
      `${show.stepNumbers ? index + 1 : ''} ${words('steps', row, 'text')}`,
    ]),
  ])
}
