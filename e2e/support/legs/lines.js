import { revise, setIngredient } from '../../../test/builders/index.js'
import { choose, openRecipe, press, revisionShown } from '../app.js'
import { field } from '../editor.js'

export const name = 'favourites, variations and branches'

export async function walk(page, document, stop) {
  await openRecipe(page, document)
  await press(page, /^Open the favourite/)
  await revisionShown(page, 4).waitFor()
  await stop('keeper')
  await press(page, /^More for/)
  await stop('revision menu')
  await press(page, 'Name revision 4 or correct its summary')
  await field(page, 'Name').fill(document.title.slice(0, 140))
  await stop('name and summary', 'Name and summary of revision 4')
  await press(page, 'Save', /^More for/, 'Start a variation from revision 4', 'Start the variation')
  await stop('variation name', 'Start a variation')
  await field(page, 'Variation name').fill(document.title.slice(0, 140))
  await press(page, 'Start the variation')
  await revisionShown(page, 8).waitFor()
  await stop('new variation')
  await choose(page, 'radio', 'Seeded')
  await press(page, 'More for the variation Seeded')
  await stop('variation menu', 'Seeded')
  await press(page, 'Make it the main recipe')
  await stop('main recipe question', 'Make it the main recipe')

  const from = document.revisions[3].id
  await openRecipe(page, revise(document, setIngredient('bread flour', { quantity: 120 }), { from }))
  await revisionShown(page, 8).waitFor()
  await stop('branch')
  await press(page, 'More for these branches')
  await stop('branch menu', 'r8 and r6 went different ways')
  await press(page, 'Go on with r8 only')
  await stop('one branch question', 'Go on with r8 only?')
  await press(page, 'Cancel', 'Combine')
  await stop('Combine', 'Combine')
}
