import { isUnitWord, parseQuantity } from '../amounts/index.js'

/** `{ quantity, unit }` as texts, for "200g" or "1½ cups" typed as a quantity; otherwise null. */
export function splitUnit(text, decimalMark) {
  const [, quantity, unit] = /^(.*\p{N}[.,]?) ?(\p{L}\P{N}*)$/u.exec(text.trim()) ?? []
  if (!unit || !isUnitWord(unit)) return null
  try {
    parseQuantity(quantity, decimalMark)
  } catch {
    return null
  }
  return { quantity, unit }
}

const lineCount = text => text.match(/\S.*/g)?.length ?? 0

/**
 * The lines that were pasted into a box, from its text before and after: `{ text, replaces }`, or null if the change
 * was typing. Unless all of the old text is still there around them, they are the whole of the new text, and replace it.
 */
export function pastedLines(before, after) {
  if (lineCount(after) < 2 || lineCount(after) <= lineCount(before)) return null
  let start = 0
  while (start < before.length && before[start] === after[start]) start++
  const end = after.length - (before.length - start)
  if (!before.trim() || end <= start || !after.endsWith(before.slice(start))) return { text: after, replaces: true }
  const text = after.slice(start, end)
  return lineCount(text) > 1 ? { text, replaces: false } : null
}
