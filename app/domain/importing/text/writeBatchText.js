import { formatFactor, showAmount } from '../../amounts/index.js'
import { findField, readField } from '../../recipe/index.js'
import { writeRecipeText } from './writeRecipeText.js'

/** A revision as plain text, with its amounts as the Recipe screen shows them at this `scale` and in these `units`. */
export function writeBatchText(revision, { scale = 1, units, region } = {}) {
  const measure = row => {
    const shown = showAmount(row, { scale, units, region })
    return row.quantity !== null && (scale !== 1 || shown.written) ? shown : null
  }
  if (scale === 1) return writeRecipeText(revision, { measure })
  const description = [
    readField(findField('recipe', 'description'), revision),
    `Amounts are ${formatFactor(scale)}. Numbers in names, notes and steps are as written for ×1.`,
  ].join('\n\n')
  const servings = revision.servings && revision.servings * scale
  return writeRecipeText({ ...revision, description, servings }, { exact: false, measure })
}
