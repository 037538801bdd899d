import { basesOf, showValue, variablesIn } from '../timeline/index.js'
import { diffText, readableWords } from '../words/index.js'
import { columnsOf, orderColumns, triedRevisionsOf } from './columns.js'
import { rowsOf } from './rows.js'

/**
 * The table of tries, as `{ columns, rows }`: see `columnsOf` and `rowsOf`. A row's cell for a column is
 * `row.cells[column.at]`, in whichever `order` the columns are.
 */
export function tableOf(document, { revisions = triedRevisionsOf(document), order = 'date', ...options } = {}) {
  const columns = columnsOf(document, revisions).map((column, at) => ({ ...column, at }))
  const rows = rowsOf(
    document,
    columns.map(({ revision }) => revision),
    options,
  )
  return { columns: orderColumns(columns, order), rows }
}

/** The bases that a table ending in `revision` can show, and the `fairest`, which is a share where batches are mixed. */
export function tableBasesOf(document, revision, region) {
  // The base itself has no percentage worth showing, and the first rows are enough to find one that has.
  const offers = variablesIn(document, revision, 'ingredients')
    .filter((_, at) => revision.ingredients[at].quantity)
    .slice(0, 4)
    .map(variable => basesOf(document, { variable, revision }, region))
  return offers.reduce((most, offer) => (offer.bases.length > most.bases.length ? offer : most), {
    bases: [],
    fairest: 'amount',
  })
}

/** A cell against the reference's: 'same', 'more', 'less', 'changed', 'added', 'removed' or 'unknown'. */
export function markCell(cell, reference) {
  if (!cell || !reference) return cell ? 'added' : reference ? 'removed' : 'same'
  if (cell.key === null || reference.key === null) return 'unknown'
  if (cell.key === reference.key) return 'same'
  const [to, from] = [cell.value, reference.value]
  if (to?.axis === undefined || to.axis !== from.axis || to.key === from.key) return 'changed'
  if (to.low >= from.low && to.high >= from.high) return 'more'
  return to.low <= from.low && to.high <= from.high ? 'less' : 'changed'
}

/** A cell in words, as `{ text, detail }`. `options` are as for `showAmount`. */
export function showCell(cell, options) {
  if (!cell) return { text: 'None', detail: '' }
  if (!cell.value) return { text: cell.text ?? 'See the step', detail: '' }
  const { text, written } = showValue(cell.value, options)
  return { text, detail: [written, cell.detail].filter(Boolean).join(', ') }
}

/** How a step's wording differs from the reference's, as runs of words. Numbers that have rows are left out. */
export const wordingChange = (cell, reference) => readableWords(diffText(reference.words, cell.words))
