import { bread } from '../test/builders/index.js'
import { expectAccessible } from './support/accessibility.js'
import { button, openRecipe, press, storedRecipe } from './support/app.js'
import { field } from './support/editor.js'
import { expect, test } from './support/test.js'

test('a description, a source, a yield and step headings are written, shown and cooked from', async ({ page }) => {
  const document = bread()
  await openRecipe(page, document)
  await press(page, 'Edit')
  await expect(button(page, 'More details')).toBeVisible()
  await expect(field(page, 'Description')).toBeHidden()
  await press(page, 'More details')
  await expect(field(page, 'Description')).toBeFocused()
  await page.keyboard.type('A plain loaf.\nKeeps well.')
  await field(page, 'Source').fill('The miller’s leaflet')
  await field(page, 'What it makes').fill('rolls')
  await press(page, 'Add step heading')
  await page.keyboard.type('Next day')
  await press(page, 'Save')
  await expect(page.getByRole('alert')).toHaveText('Add a step under this heading, or delete it.')
  await page.keyboard.press('Enter')
  await page.keyboard.type('Slice.')
  await expect(page.getByRole('alert')).toBeHidden()
  await expectAccessible(page)
  await press(page, 'Save', 'Save revision')

  await expect(page.getByText('Makes 8 rolls')).toBeVisible()
  expect((await storedRecipe(page, document.id)).revisions[1]).toMatchObject({
    description: 'A plain loaf.\nKeeps well.',
    source: 'The miller’s leaflet',
    yieldUnit: 'rolls',
    steps: [{}, {}, { text: 'Slice.', group: 'Next day' }],
  })
  await press(page, 'Cook')
  for (const text of ['Cooking · Makes 8 rolls', 'Keeps well.', 'Source: The miller’s leaflet', 'Next day']) {
    await expect(page.getByText(text).last()).toBeVisible()
  }
})

test('the error for too long a step is in sight, while typing and on Save', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 })
  await openRecipe(page, bread())
  await press(page, 'Edit')
  await field(page, 'Step 2').fill('Stir well. '.repeat(190))
  await expect(page.getByRole('alert')).toHaveText('The step is longer than 2000 characters, by 89.')
  await expect(page.getByRole('alert')).toBeInViewport()
  await field(page, 'Title').focus()
  await press(page, 'Save')
  await expect(page.getByRole('alert')).toBeInViewport({ ratio: 1 })
})
