import { formatAmount, formatQuantity, isScoopShare, PERCENT, showShare } from '../amounts/index.js'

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
