import { ingredient, recipe, step } from '../../../test/builders/index.js'
import { button, openRecipe, press, revisionShown } from '../app.js'
import { field } from '../editor.js'

export const name = 'the Editor'

export async function walk(page, document, stop) {
  const ingredients = [
    ingredient(1, 'cup', 'flour', { note: '120 g' }),
    ingredient(1, 'cup', 'sugar', { note: '200 g' }),
  ]
  await openRecipe(page, recipe({ ingredients, steps: [step('Sift 1 cup flour.')] }))
  await press(page, 'Edit')
  await field(page, 'Ingredient 1 quantity').fill('1.25')
  await field(page, 'Ingredient 2 name').fill('honey')
  await press(page, 'Save')
  await page.getByText(/^This also removes/).waitFor()
  await stop('repeated amounts', 'Save a revision')
  await press(page, 'Save revision')
  await revisionShown(page, 2).waitFor()
  await openRecipe(page, document)
  await press(page, 'Edit')
  await field(page, 'Ingredient 1 quantity').fill('some')
  await press(page, 'Save')
  await stop('Editor', 'Edit recipe')
  await field(page, 'Ingredient 1 quantity').fill('120')
  const deleted = await field(page, 'Ingredient 2 name').inputValue()
  await press(page, 'Move or delete ingredient 2', 'Change what ingredient 2 is')
  await stop('kind of row', 'Change what ingredient 2 is')
  await press(page, 'Close', 'Delete ingredient 2', 'Add ingredient')
  await page
    .getByRole('textbox', { name: /^Ingredient \d+ name$/ })
    .last()
    .fill(deleted)
  await press(page, 'Save')
  await button(page, /^(It isn’t|No)\./)
    .first()
    .waitFor()
  await stop('save sheet', 'Save a revision')
  await press(page, 'Close', 'Back')
  await stop('leave question', 'Leave without saving?')
  await press(page, 'Keep the draft for later')
  await revisionShown(page, 6).waitFor()
  await stop('draft offer')
  await press(page, 'Edit')
  await stop('draft question', 'You have an unsaved draft')
  await press(page, 'Cancel', /^Discard the draft/)
  await stop('discard question', 'Discard this draft?')
  await press(page, 'Cancel', 'Back', 'New Recipe', 'More details', 'Add step heading', 'Save')
  await stop('new recipe', 'New recipe')
}
