import { isScale, MARK_LIMITS } from '../marks/index.js'
import { endsOf, parseQuantity, scaleForAmount } from '../quantity/index.js'

// What a cook types at the counter: a batch, or what they really used.

/** The ingredients that a batch can be worked out from. */
export const scalableRows = content => content.ingredients.filter(row => endsOf(row)[1] > 0)

function parseTyped(text, decimalMark) {
  try {
    return { amount: parseQuantity(text, decimalMark) }
  } catch ({ message }) {
    return { problem: message }
  }
}

/** `{ scale }` for the typed `quantity` and `unit` of an ingredient, or with no `row` for a factor; else `{ problem }`. */
export function readBatch(row, typed, { decimalMark, region } = {}) {
  const { amount, problem } = parseTyped(typed.quantity, decimalMark)
  if (problem) return { problem }
  if (!amount.quantity || amount.quantityMax) return { problem: 'Use one number above 0.' }
  const unit = typed.unit?.trim()
  const scale = row ? scaleForAmount([row], { ...amount, unit }, region) : amount.quantity
  if (scale === null) return { problem: `Give it ${row.unit ? `in ${row.unit}` : 'with no unit'}, as the recipe does.` }
  return isScale(scale) ? { scale } : { problem: `A batch can be up to ${MARK_LIMITS.scale} times smaller or larger.` }
}
