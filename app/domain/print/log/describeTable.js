import { formatScore } from '../../history/index.js'
import { columnLabel, markCell, showCell } from '../../tries/index.js'
import { clip, formatDate } from '../../words/index.js'
import { dotted } from '../content/describeTastings.js'
import { measureParagraph } from '../type/measureParagraph.js'

const LONGEST_DETAIL = 60
const LONGEST_NAME = 80
const ABSENT = '–'

/** "A" to "Z", then "A2". */
const letterOf = count => String.fromCharCode(65 + (count % 26)) + (count < 26 ? '' : Math.floor(count / 26) + 1)

/** A step's words would fill the page, so each of its wordings has a letter. */
function wordsOf(row, options) {
  const letters = new Map()
  for (const cell of row.kind === 'step' ? row.cells : []) {
    if (cell && !letters.has(cell.key)) letters.set(cell.key, letterOf(letters.size))
  }
  return cell => {
    if (!cell) return { text: ABSENT, detail: '' }
    if (row.kind === 'step') return { text: letters.size > 1 ? letters.get(cell.key) : 'Yes', detail: '' }
    const { text, detail } = showCell(cell, options)
    // "No amount" says less than the name or note that differs.
    const isBare = cell.value?.amount?.quantity === null && !cell.value.amount.unit
    return {
      text: clip(isBare ? detail || 'Yes' : text, LONGEST_NAME),
      detail: isBare ? '' : clip(detail, LONGEST_DETAIL),
    }
  }
}

/**
 * The table of tries as cells of `{ text, detail, sign? }`: the heads of the `tries`, and `rows` of `{ id, head, cells }`.
 * What differs from the reference is bold, and has a sign.
 */
export function describeTable({ table: { columns, rows }, reference }, options) {
  const { voices, locale, decimalMark } = options
  // Most cells repeat their neighbours, and are measured once.
  const known = new Map()
  const cellOf = (voice, text, detail = '', sign) => {
    const key = `${voice} ${sign} ${text}\n${detail}`
    if (!known.has(key)) {
      const [main, small] = [voices[voice](text), voices.aside(detail)].map(run => measureParagraph([run]))
      known.set(key, { text: main, detail: small, sign })
    }
    return known.get(key)
  }

  function describeRow(row) {
    const words = wordsOf(row, options)
    const against = row.cells[reference.at]
    const cells = columns.map(column => {
      const cell = row.cells[column.at]
      const { text, detail } = words(cell)
      const mark = markCell(cell, against)
      if (column === reference) return cellOf('plain', text, detail)
      if (mark === 'same' || mark === 'unknown') return cellOf('quiet', text, detail)
      return cell ? cellOf('strong', text, detail, mark) : cellOf('strong', 'None', '', mark)
    })
    return { id: row.id, head: cellOf('plain', clip(row.name, LONGEST_NAME), clip(row.detail, LONGEST_DETAIL)), cells }
  }

  function ratingCell({ cooks: { average, ratings }, isBest }) {
    if (!average) return cellOf('quiet', ABSENT)
    const cooks = ratings.length > 1 ? `${ratings.length}\u00a0cooks` : ''
    return cellOf(isBest ? 'emphatic' : 'plain', formatScore(average, decimalMark), dotted([isBest && 'best', cooks]))
  }

  const described = rows.map(describeRow)
  const isRated = columns.some(({ cooks }) => cooks.average)
  const ratings = { id: 'stars', head: cellOf('strong', 'Stars'), cells: columns.map(ratingCell) }
  return {
    tries: columns.map(column => {
      const detail = [column.isKeeper && 'favourite', clip(column.line), formatDate(column.date, locale)]
      const label = columnLabel(column).replaceAll(' ', '\u00a0')
      const head = cellOf(column === reference ? 'emphatic' : 'strong', label, detail.filter(Boolean).join('\n'))
      return { id: column.id, head }
    }),
    rows: isRated ? [ratings, ...described] : described,
    signs: new Set([...known.values()].map(({ sign }) => sign)),
    hasLetters: rows.some(
      ({ kind, cells }) => kind === 'step' && new Set(cells.flatMap(cell => cell?.key ?? [])).size > 1,
    ),
  }
}
