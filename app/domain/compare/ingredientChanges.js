import { followsBatch, pairedEnds, sameAmount, scaleAmount, scanAmounts, withAmountFromName } from '../amounts/index.js'
import { ingredientKey, isSubstitution, wordingKey, wordsKey } from '../recipe/index.js'
import { clip, fromTo, isolate } from '../words/index.js'
import { amountChange, hasAmountChange } from './amountChange.js'
import { amountText, ingredientNamer, latestSide, quoteEdit } from './rowText.js'

const LONGEST_QUOTE = 36

/** By how much a row's amount changed, or undefined. */
export function growth({ left, right }) {
  const [from, to] = pairedEnds(left, right)?.[0] ?? []
  return from ? to / from : undefined
}

/** Whether a name or note says the same, but for amounts that grew by `factor`: "(120 g)" and "(180 g)" at ×1½. */
function saysTheSame(before, after, factor) {
  if (before === after) return true
  const [from, to] = [before, after].map(scanAmounts)
  const isAlike = (measure, at) =>
    measure.text === to[at].text || sameAmount(measure, to[at]) || (factor && followsBatch(factor, measure, to[at]))
  return wordsKey(before, from) === wordsKey(after, to) && from.every(isAlike)
}

/** A row's amount, which in a scaled batch is told against the rest: "+10%". Nothing if it has only followed them. */
function amountPhrase(row, factor, options) {
  const { left, right } = row
  if (factor !== 1 && followsBatch(factor, left, right)) return ''
  if (!hasAmountChange(row)) return factor !== 1 && right.quantity ? `still ${isolate(amountText(right, options))}` : ''
  const { text, to } = amountChange(row, options)
  const against = factor !== 1 && amountChange({ ...row, left: scaleAmount(left, factor) }, options).difference
  return against || (left.quantity === null && !left.unit ? `now ${isolate(to)}` : text)
}

function notePhrase({ left, right, noteWords }) {
  const quoted = note => `“${isolate(clip(note, LONGEST_QUOTE))}”`
  if (!left.note || !right.note) return right.note ? `now ${quoted(right.note)}` : `no longer ${quoted(left.note)}`
  return quoteEdit(noteWords, LONGEST_QUOTE) ?? `now ${quoted(right.note)}`
}

const withAmount = (row, options) => `${amountText(row, options)} ${isolate(clip(row.name))}`.trim()

function rowChanges(row, name, factor, options) {
  const { left, right, fields } = row
  const amount = amountPhrase(row, factor, options)
  const isResized = Boolean(amount) && !followsBatch(factor, left, right)
  const changes = amount ? [{ phrase: `${name} ${amount}`, count: Number(isResized) }] : []
  const [from, to] = [left, right].map(withAmountFromName)
  const ownFactor = left.quantity === null ? factor : growth({ left: from, right: to })
  const isRespelled = wordingKey(`${left.name} ${left.note}`) === wordingKey(`${right.name} ${right.note}`)
  if (isSubstitution('ingredients', left, right)) {
    // The honey was never 100 g: that was the sugar. Another food is one change, and less of it a second.
    const sides = [left, right].map(side => (amount ? withAmount(side, options) : clip(side.name)))
    changes[0] = { phrase: fromTo(...sides), count: 1 + isResized }
    // "Softened" was said of the butter, and goes with it.
    if (left.note) return changes
  } else if (fields.includes('name')) {
    const phrase =
      left.name.length + right.name.length <= LONGEST_QUOTE ? fromTo(left.name, right.name) : `${name} reworded`
    const isChange = !isRespelled && !saysTheSame(left.name, right.name, ownFactor)
    // "Egg" becomes "eggs" by itself.
    if (isChange || (!amount && factor === 1)) changes.unshift({ phrase, count: Number(isChange) })
  }
  if (fields.includes('note')) {
    const isChange = !isRespelled && !saysTheSame(left.note, right.note, ownFactor)
    if (isChange || (!amount && factor === 1))
      changes.push({ phrase: `${name} ${notePhrase(row)}`, count: Number(isChange) })
  }
  return changes
}

/**
 * What changed among a comparison's ingredients, as `findChanges` gives it. A scaled batch is told against its `factor`.
 */
export function ingredientChanges(rows, factor, options) {
  const changed = rows.filter(row => row.status !== 'same' || (factor !== 1 && row.right.quantity))
  const nameOf = ingredientNamer(changed.some(row => latestSide(row).group) ? rows.map(latestSide) : [])
  return changed.flatMap(row => {
    const name = isolate(nameOf(latestSide(row), clip(latestSide(row).name)))
    if (!row.left || !row.right) {
      const amount = row.right ? isolate(amountText(row.right, options)) : ''
      return { phrase: `${amount} ${name} ${row.status}`.trim(), count: 1 }
    }
    const changes = rowChanges(row, name, factor, options)
    const isSame = factor === 1 && ingredientKey(row.left) === ingredientKey(row.right)
    return isSame ? changes.map(({ phrase }) => ({ phrase, count: 0 })) : changes
  })
}
