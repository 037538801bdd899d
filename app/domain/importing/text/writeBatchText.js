import { formatAmount, formatFactor, showRow, spellRuns, wordsFor } from '../../amounts/index.js'
import { findField, readField, readYieldUnit } from '../../recipe/index.js'
import { writeRecipeText } from './writeRecipeText.js'

/** A revision as plain text, with its amounts as the Recipe screen shows them. `options` are those of `showRow`. */
export function writeBatchText(revision, options = {}) {
  const { scale = 1 } = options
  const ingredients = revision.ingredients.map(row => {
    const { amounts, name, note } = showRow(revision, 'ingredients', row, options)
    return { ...row, name: spellRuns(name), note: spellRuns(note), shown: amounts[0] }
  })
  const steps = revision.steps.map(row => ({ ...row, text: spellRuns(showRow(revision, 'steps', row, options).text) }))
  const measure = row => (row.quantity !== null && row.shown.text !== formatAmount(row) ? row.shown : null)
  const content = { ...revision, ingredients, steps }
  if (scale === 1) return writeRecipeText(content, { measure })
  const description = `${readField(findField('recipe', 'description'), revision)}\n\nAmounts are ${formatFactor(scale)}.`
  const servings = revision.servings && revision.servings * scale
  const yieldUnit = servings ? wordsFor(servings, readYieldUnit(revision)) : readYieldUnit(revision)
  return writeRecipeText({ ...content, description, servings, yieldUnit }, { exact: false, measure })
}
