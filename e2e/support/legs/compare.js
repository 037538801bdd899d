import { bread } from '../../../test/builders/index.js'
import { choose, openRecipe, press } from '../app.js'

export const name = 'Compare'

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
}
