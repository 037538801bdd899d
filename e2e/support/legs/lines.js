import { revise, setIngredient } from '../../../test/builders/index.js'
import { choose, openRecipe, press, revisionShown } from '../app.js'
import { field } from '../editor.js'

export const name = 'keepers, variants and branches'

export async function walk(page, document, stop) {
  await openRecipe(page, document)
  await press(page, /^Open the keeper/)
  await revisionShown(page, 4).waitFor()
  await stop('keeper')
  await press(page, /^More for/)
  await stop('revision menu')
  await press(page, 'Name r4 or correct its summary')
  await field(page, 'Name').fill(document.title.slice(0, 140))
  await stop('name and summary', 'Name and summary of r4')
  await press(page, 'Save', /^More for/, 'Start a variant from r4', 'Start the variant')
  await stop('variant name', 'Start a variant')
  await field(page, 'Variant name').fill(document.title.slice(0, 140))
  await press(page, 'Start the variant')
  await revisionShown(page, 8).waitFor()
  await stop('new variant')
  await choose(page, 'radio', 'Seeded')
  await press(page, 'More for the variant Seeded')
  await stop('variant menu', 'Seeded')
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
