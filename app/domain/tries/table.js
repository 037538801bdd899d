import { baseTotal, showAmount } from '../amounts/index.js'
import { chosenBaseIds, portionName } from '../compare/index.js'
import { diffText, fold, readableWords } from '../words/index.js'
import { makeColumns, orderColumns, triedRevisions } from './columns.js'
import { readingRows } from './readings.js'
import { makeRows } from './rows.js'
import { showValue } from './values.js'

/**
 * The table of tries, as `{ columns, rows }`: see `makeColumns`, `makeRows` and `readingRows`. A row's cell for a column is
 * `row.cells[column.at]`, in whichever `order` the columns are. With `atOneBatch`, amounts are scaled to the batch of the
 * main recipe's latest try, which is `shown`.
 */
export function makeTable(
  document,
  { revisions = triedRevisions(document), order = 'date', atOneBatch, ...options } = {},
) {
  const columns = makeColumns(document, revisions)
  const shown =
    atOneBatch || (options.basis ?? 'amount') !== 'amount'
      ? (columns.findLast(({ line }) => !line) ?? columns.at(-1))?.revision
      : undefined
  const rows = makeRows(
    document,
    columns.map(({ revision }) => revision),
    { ...options, shown },
  )
  return { columns: orderColumns(columns, order), rows: [...rows, ...readingRows(columns, options)], shown }
}

/** The `bases` that a table of these revisions can show. `portion` is one of what they all make: "serving", "cookie". */
export function tableBases(document, revisions, region) {
  const portions = revisions.filter(({ servings }) => servings).map(portionName)
  const offers = {
    amount: true,
    // A cookie can't be set against a tray.
    serving: new Set(portions.map(fold)).size === 1,
    percent: revisions.some(revision => baseTotal(revision, chosenBaseIds(document, revision), region)),
  }
  return { bases: Object.keys(offers).filter(basis => offers[basis]), portion: portions.at(-1) ?? 'serving' }
}

/** A cell against the reference's: 'same', 'more', 'less', 'changed', 'added', 'removed' or 'unknown'. */
export function markCell(cell, reference) {
  if (cell?.mayBe || reference?.mayBe) return 'unknown'
  if (!cell || !reference) return cell ? 'added' : reference ? 'removed' : 'same'
  if (cell.key === null || reference.key === null) return 'unknown'
  if (cell.key === reference.key) return 'same'
  const [to, from] = [cell, reference].map(({ value, span }) => value ?? span)
  if (to?.axis === undefined || to.axis !== from.axis || to.key === from.key) return 'changed'
  if (to.low === from.low && to.high === from.high) return 'changed'
  if (to.low >= from.low && to.high >= from.high) return 'more'
  return to.low <= from.low && to.high <= from.high ? 'less' : 'changed'
}

/** A cell in words, as `{ text, detail }`. `options` are as for `showAmount`. */
export function showCell(cell, options) {
  if (!cell) return { text: 'None', detail: '' }
  if (cell.mayBe) return { text: 'Maybe', detail: cell.mayBe.name ? `as ${cell.mayBe.name}` : '' }
  if (!cell.value) return { text: cell.text ?? 'See the step', detail: '' }
  // It can't be set beside the others, but the cook can still read it.
  if (cell.value.key === null) {
    const { measure, row } = cell.value
    return { text: measure?.text ?? showAmount(row, options).text, detail: 'unscaled' }
  }
  const { text, written } = showValue(cell.value, options)
  const { quantity, unit } = cell.value.row
  if (quantity === null && !unit) return { text: 'Yes', detail: cell.detail }
  return { text, detail: [written, cell.detail].filter(Boolean).join(', ') }
}

/**
 * How a step's wording, or an ingredient's name and note, differs from the reference's, as runs of words. A step's
 * numbers have rows of their own, and aren't marked.
 */
export function wordingChange(cell, reference) {
  if (cell.value) return readableWords(diffText(reference.wording, cell.wording))
  const before = [...reference.numbers].reduceRight(
    (text, [number, own]) => text.slice(0, own.start) + (cell.numbers.get(number) ?? own).text + text.slice(own.end),
    reference.text,
  )
  return readableWords(diffText(before, cell.text))
}
