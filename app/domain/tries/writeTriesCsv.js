import Papa from 'papaparse'

import { formatFactor, inWrittenUnit } from '../amounts/index.js'
import { portionName } from '../compare/index.js'
import { revisionLabel } from '../history/index.js'
import { calendarDay, sayCount } from '../words/index.js'
import { columnNotes } from './columns.js'
import { makeTable, showCell } from './table.js'

// Without it, Excel reads the file in the computer's own code page.
const BYTE_ORDER_MARK = '\ufeff'
// Papa's own pattern misses a text of several lines. A plain negative number is no formula.
const FORMULA = /^(?!-\d+(?:[.,]\d+)?$)(?:\s*[=+\-@＝＋－＠]|[\t\r])/
// A spreadsheet takes "1/2" and "3-4" for dates, "1:2" for a time, and "1e5" and "007" for other numbers.
const MISREAD = /^\s*(?:\d[\d\s.,]*[/:\-e]\s*\d[\d\s.,/:-]*|0\d+\s*)$/i
const asText = text => (MISREAD.test(text) ? `'${text}` : text)

/** A value as a number and the unit that it is written in, or null for a range or an amount with no quantity. */
function figureOf({ amount, measure, low, high }, lead) {
  if (low === undefined || low !== high) return null
  if (amount) {
    const unit = [amount.unit, amount.per && `per ${amount.per}`, amount.isByVolume && 'by volume']
    return { number: amount.quantity, unit: unit.filter(Boolean).join(' ') }
  }
  const { kind, unitId, forms } = lead.measure
  const isPlain = measure.kind === kind && forms.length === 1 && measure.forms.length === 1 && !measure.hedge
  return isPlain ? { number: inWrittenUnit(lead.measure, measure.value), unit: unitId } : null
}

/** A row in one unit holds plain numbers, which a spreadsheet can chart, and its name says the unit. */
function writeRow({ kind, name, detail, cells }, columns, writeNumber, options) {
  const lead = cells.findLast(cell => cell?.value)?.value
  const figures = cells.map(cell => cell?.value && !cell.detail && figureOf(cell.value, lead))
  const units = new Set(figures.filter((_, at) => cells[at]?.value).map(figure => (figure ? figure.unit : null)))
  const [unit] = units
  const isNumeric = units.size === 1 && unit !== null
  const write = ({ at }) => {
    if (isNumeric && figures[at]) return writeNumber(figures[at].number)
    const shown = showCell(cells[at], options)
    return asText([shown.text, shown.detail].filter(Boolean).join(', '))
  }
  // A number's name already ends in a unit, or in "time" where they are mixed.
  const subject = kind === 'number' ? name.slice(0, name.lastIndexOf(', ')) : name
  const title = isNumeric && unit ? `${subject}, ${unit}` : name
  return [kind !== 'step' && detail ? `${title} (${detail})` : asText(title), ...columns.map(write)]
}

/** A reading has a line for each cook of a try, so that its cells stay plain numbers. */
function writeReadings({ name, lead, cells }, columns, writeNumber) {
  const unit = lead?.outOf ? `of ${lead.outOf}` : lead?.unit
  const most = cells.reduce((count, { values }) => Math.max(count, values.length), 0)
  const write = value => (value?.axis ? writeNumber(value.low) : (value?.text ?? ''))
  return Array.from({ length: most }, (_, time) => [
    asText([name, unit].filter(Boolean).join(', ') + (most > 1 ? ` (time ${time + 1})` : '')),
    ...columns.map(({ at }) => write(cells[at].values[time])),
  ]).filter(([, ...values]) => values.some(Boolean))
}

// Each note opens with its date, so that a spreadsheet can't take "3/4" for one.
function writeNote({ tastedAt, name, scale, rating, notes }, decimalMark) {
  const facts = [
    calendarDay(tastedAt),
    name,
    scale !== 1 && formatFactor(scale, decimalMark),
    rating && sayCount(rating, 'star'),
  ]
  return `${facts.filter(Boolean).join(', ')}: ${notes.trim()}`
}

/**
 * The table of tries as CSV text. `options` are those of `makeTable`. With a `decimalMark` of ',' the cells are parted by
 * semicolons, as spreadsheets in those countries expect.
 */
export function writeTriesCsv(document, options = {}) {
  const { decimalMark = '.' } = options
  const { columns, rows, shown } = makeTable(document, options)
  const writeNumber = number => String(Number(number.toPrecision(10))).replace('.', decimalMark)
  const line = (name, write) => [name, ...columns.map(write)]
  const title = ({ revision, repeats, name, line }) =>
    [[revision, ...repeats].map(revisionLabel).join(' = '), name, line].filter(Boolean).join(' · ')
  const lines = [
    line('Try', title),
    line('Date', ({ date }) => calendarDay(date)),
    ...(options.basis === 'serving' ? [line('Amounts', ({ revision }) => `for one ${portionName(revision)}`)] : []),
    ...(rows[0]?.id === 'size' ? [line('Amounts', () => `for the batch of ${revisionLabel(shown)}`)] : []),
    ...rows.flatMap(row =>
      row.kind === 'reading'
        ? writeReadings(row, columns, writeNumber)
        : [writeRow(row, columns, writeNumber, { decimalMark })],
    ),
    line('Score', ({ cooks }) => (cooks.average ? writeNumber(Number(cooks.average.toFixed(2))) : '')),
    line('Sessions', ({ cooks }) => cooks.sessions.length),
    line('Notes', column =>
      columnNotes(column)
        .map(note => writeNote(note, decimalMark))
        .join('\n'),
    ),
  ]
  return BYTE_ORDER_MARK + Papa.unparse(lines, { delimiter: decimalMark === ',' ? ';' : ',', escapeFormulae: FORMULA })
}
