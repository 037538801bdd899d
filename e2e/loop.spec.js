import { bread } from '../test/builders/index.js'
import { squeezed } from '../test/print/rowTexts.js'
import { button, choose, openApp, openRecipe, press, recipeRow } from './support/app.js'
import { field } from './support/editor.js'
import { savePdf } from './support/pdf.js'
import { expect, test } from './support/test.js'

const QUICHE = 'Quiche\n\n⅔ cup milk\n3 eggs\n1 pastry case\n\nWhisk it all, and bake in the case until set.'

test('a first-time cook pastes, cooks, rates, keeps a change, tries an idea and prints', async ({ page }) => {
  await openApp(page)
  await press(page, 'Paste a recipe')
  await field(page, 'The recipe’s text').fill(QUICHE)
  await press(page, 'Continue', 'Save')
  await expect(button(page, 'Compare')).toBeDisabled()
  await expect(button(page, /milk/)).toHaveCount(0)

  await press(page, 'Cook', 'Change something', /milk/)
  await field(page, 'Quantity').fill('1')
  await press(page, 'Use this', 'Finish', 'Finish cooking', /Rate it$/)
  await choose(page, 'radio', '4 stars')
  await field(page, 'Notes').fill('Soggy base. Next time: blind bake')
  await press(page, 'Save notes', 'Decide later', 'Add to the list', 'Back')
  await expect(button(page, /^Last time.*4 of 5 stars, Soggy base/)).toBeVisible()
  await press(page, 'Print/PDF', 'Not in this copy: You used 1 cup of milk, not ⅔. Keep that?', 'Keep it in the recipe')
  await expect(page.getByText('Quiche · revision 3')).toBeVisible()
  await press(page, 'Back')
  await expect(recipeRow(page, '1 cup milk')).toBeVisible()

  await press(page, 'Edit')
  await field(page, 'Step 1').fill('Blind bake the case. Whisk it all, and bake in the case until set.')
  await press(page, 'Save')
  await choose(page, 'checkbox', 'Blind bake')
  await press(page, 'Save revision', /^To try next/)
  await expect(page.getByRole('dialog')).toContainText(/Tried.*Blind bake.*not rated yet/s)
  await press(page, 'Close', 'Print/PDF')
  const printed = squeezed((await savePdf(page)).text)
  for (const text of ['1 cup milk', 'Blind bake the case.']) expect(printed).toContain(squeezed(text))
  expect(printed).not.toMatch(/reworded|Soggy/)
})

test('a variation shows the change that was kept in its notes', async ({ page }) => {
  await openRecipe(page, bread())
  await press(page, /^More for/, /^Start a variation/)
  await field(page, 'Variation name').fill('Wet')
  await press(page, 'Start the variation')
  await expect(page.getByRole('radio', { name: 'Wet' })).toBeChecked()
  await press(page, 'Cook', 'Change something', /^350 g water/)
  await page.getByRole('textbox', { name: 'Quantity' }).fill('400')
  await press(page, 'Use this', 'Finish', 'Add notes now')
  await choose(page, 'radio', '5 stars')
  await press(page, 'Save notes', 'Keep it in “Wet”', 'Back')
  await expect(recipeRow(page, /^400 g water/)).toBeVisible()
  await expect(button(page, 'Edit')).toBeVisible()
})
