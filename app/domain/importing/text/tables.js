import { oneLine } from '../../words/index.js'
import { takeAmount, takeUnit } from './amounts.js'

// A table that is copied from a page or a spreadsheet has a tab between its cells.

const MOST_CELLS = 12

export function cellsOf(line) {
  const cells = line.includes('\t') ? line.split('\t').map(oneLine) : []
  return cells.length > MOST_CELLS ? [] : cells.filter(Boolean)
}

/** An amount that fills the cell `at`, with the next if that holds its unit. What follows a comma in it is a `remark`. */
function amountAt(cells, at) {
  const taken = takeUnit(cells[at + 1] ?? '')?.rest === '' && /\d$|[¼-¾⅐-⅞]$/.test(cells[at]) ? [at, at + 1] : [at]
  const amount = takeAmount(taken.map(index => cells[index]).join(' '))
  return amount && /^(?:,|$)/.test(amount.rest) && { amount, taken, remark: amount.rest }
}

/**
 * A table's row as `{ amount, rest, notes }`, whatever the order of its columns. The amount is the first with a unit, or
 * else the only number, and `rest` is the first cell of words. Null where that doesn't settle it.
 */
export function amountInCells(line) {
  const cells = cellsOf(line)
  const amounts = cells.map((cell, at) => amountAt(cells, at)).filter(Boolean)
  const found = amounts.find(({ amount }) => amount.unit) ?? (amounts.length === 1 && amounts[0])
  if (!found || (cells.length < 3 && !found.remark)) return null
  const others = cells.filter((cell, at) => !found.taken.includes(at))
  const nameAt = others.findIndex(cell => /\p{L}/u.test(cell) && !takeAmount(cell))
  if (nameAt < 0) return null
  return {
    amount: found.amount,
    rest: others[nameAt],
    notes: [found.remark, ...others.filter((cell, at) => at !== nameAt)],
  }
}
