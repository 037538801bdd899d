import { ingredient, recipe, step } from '../test/builders/index.js'
import { expectAccessible } from './support/accessibility.js'
import { choose, openRecipe, press, storedRecipe } from './support/app.js'
import { expect, test } from './support/test.js'

test('a batch reaches notes and steps, and a tap on an amount settles whether it follows', async ({ page }) => {
  const document = recipe({
    ingredients: [ingredient(2.25, 'cups', 'flour', { note: '280 g' }), ingredient(200, 'g', 'water')],
    steps: [step('Add 150 g of the water, and cut into 2 loaves.')],
  })
  await openRecipe(page, document)
  await press(page, 'Batch ×1')
  await choose(page, 'radio', '×2')
  await press(page, 'Done', 'Cook')
  await expect(page.getByRole('checkbox', { name: '4½ cups flour 560 g' })).toBeVisible()
  const row = page.getByRole('checkbox', { name: /^Step 1/ })
  await expect(row).toContainText('Add 300 g of the water, and cut into 2 loaves [for ×1].')
  await expectAccessible(page)

  await row.getByText('2 loaves', { exact: true }).click()
  await press(page, 'Follow the batch')
  await expect(row).toContainText('cut into 4 loaves.')
  await expect(row).not.toBeChecked()
  expect((await storedRecipe(page, document.id)).revisions).toEqual(document.revisions)
  await page.reload()
  await expect(row).toContainText('cut into 4 loaves.')
})
