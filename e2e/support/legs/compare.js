import { bread, ingredient, revise, step } from '../../../test/builders/index.js'
import { choose, openRecipe, press } from '../app.js'

export const name = 'Compare'

/** One branch doubles the batch and moves a sentence; the other takes that out and adds to the single batch. */
function withEveryQuestion() {
  const start = bread({ steps: [step('Mix the dough. Add the salt.'), step('Knead well.')] })
  const [mix, knead] = start.revisions[0].steps
  const mixed = { ...mix, text: 'Mix the dough.' }
  const doubled = revise(start, ({ ingredients }) => ({
    ingredients: [...ingredients.map(row => ({ ...row, quantity: row.quantity * 2 })), ingredient(10, 'g', 'yeast')],
    steps: [mixed, { ...knead, text: 'Add the salt. Knead well.' }],
  }))
  const added = ({ ingredients }) => ({
    ingredients: [...ingredients, ingredient(7, 'g', 'dried yeast'), ingredient(30, 'g', 'seeds')],
    steps: [mixed, knead, step('Brush with 20 g butter.')],
  })
  return revise(doubled, added, { from: start.currentRevisionId })
}

export async function walk(page, document, stop) {
  await openRecipe(page, document, `/compare?leftId=${document.revisions[0].id}`)
  await stop('Compare', 'Compare')
  await press(page, /revisions in between$/)
  // It is offered only where two columns have room.
  for (const sideBySide of await page.getByRole('switch').all()) await sideBySide.click()
  await stop('Compare, switched')
  await press(page, /revisions in between$/, 'Next change', /^Amounts:/)
  await choose(page, 'radio', 'Percentages')
  await stop('amounts sheet', 'Compare amounts')
  await press(page, 'Done', 'More for this comparison')
  await stop('comparison menu', 'This comparison')
  await press(page, 'Take back changes', 'Pick all')
  await stop('Take back', 'Take back')
  await openRecipe(page, bread(), '/compare')
  await stop('nothing to compare', 'Nothing to compare yet')
  const forked = withEveryQuestion()
  const [, left, right] = forked.revisions
  await openRecipe(page, forked, `/combine/${right.id}/${left.id}`)
  await stop('scaled, twin and moved questions', 'Combine')
}
