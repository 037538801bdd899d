import { formatAmount, formatQuantity, isScoopShare, PERCENT, showShare } from '../amounts/index.js'
import { fromTo, readableWords } from '../words/index.js'

export function amountText(amount, options = {}) {
  if (amount.unit === PERCENT) return `${formatQuantity(amount, options)}%`
  if (!isScoopShare(amount)) return formatAmount(amount, options)
  const { text, written } = showShare(amount, { decimalMark: options.decimalMark })
  return (options.exact && written) || text
}

export const formatServings = (servings, decimalMark) =>
  servings === null ? 'not set' : formatQuantity({ quantity: servings, unit: '' }, { decimalMark, exact: true })

/** Returns a function that names one of these ingredients, adding its group where two share a name. */
export function ingredientNamer(ingredients) {
  const counts = new Map()
  const keyOf = ({ name }) => name.toLowerCase()
  for (const ingredient of ingredients) counts.set(keyOf(ingredient), (counts.get(keyOf(ingredient)) ?? 0) + 1)
  return (ingredient, name = ingredient.name) =>
    ingredient.group && counts.get(keyOf(ingredient)) > 1 ? `${name} (${ingredient.group})` : name
}

/** The words that a row of a list is known by. */
export const rowMainText = (list, row) => (list === 'steps' ? row.text : row.name)

/** The right side of a row, or the left where it has none. */
export const latestSide = row => row.right ?? row.left

/** "40→45" where one short phrase replaced another among these `words`, which says more than "reworded"; or null. */
export function quoteEdit(words, longest) {
  const runs = readableWords(words)
  const [removed, added, ...more] = runs.filter(word => word.status !== 'same')
  const isSwap = removed?.status === 'removed' && added?.status === 'added' && runs[runs.indexOf(removed) + 1] === added
  if (!isSwap || more.length) return null
  const [from, to] = [removed.text.trim(), added.text.trim()]
  return from && to && from.length + to.length < longest && !(from + to).includes('\n') ? fromTo(from, to) : null
}
