import { bread, cooked } from '../test/builders/index.js'
import { copiedCard, paprikaFile, paprikaRecipe } from '../test/builders/otherApps.js'
import { button, importFile, libraryCard, openApp, openRecipe, press, storedRecipe } from './support/app.js'
import { field } from './support/editor.js'
import { expect, test } from './support/test.js'

test.use({ serviceWorkers: 'allow' })

test('start-up loads no reader, and a paste opens as rows with the network off', async ({ page, context }) => {
  const scripts = []
  page.on('response', response => response.url().endsWith('.js') && scripts.push(response))
  await openApp(page)
  const loaded = (await Promise.all(scripts.map(response => response.text()))).join()
  for (const word of ['recipeIngredient', 'never goes online. Open the page', 'proofbookDevice'])
    expect(loaded.includes(word)).toBe(false)
  await page.waitForFunction(() => navigator.serviceWorker.controller)
  await context.setOffline(true)

  await press(page, 'Paste a recipe')
  await field(page, 'The recipe’s text').fill('Rice\n\n200g/7oz rice, rinsed\n2 cups water\n\nSimmer until it is dry.')
  await press(page, 'Continue')
  await expect(field(page, 'Ingredient 1 note')).toHaveValue('7oz, rinsed')
  await press(page, 'Save', 'Back')
  await page.getByRole('searchbox').fill('water')
  await expect(libraryCard(page, 'Rice')).toContainText('water')
})

test('a copied card is read with its markup, put right and saved', async ({ page, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write'])
  await openApp(page)
  // Only the markup says that this is a heading.
  const [text, html] = Object.values(copiedCard()).map(copy => copy.replace('Lemon Glaze', 'on top'))
  await page.evaluate(copy => navigator.clipboard.write([new ClipboardItem(copy)]), {
    'text/plain': text,
    'text/html': html,
  })
  await press(page, 'Paste a recipe')
  await field(page, 'The recipe’s text').press('ControlOrMeta+v')
  await expect(button(page, 'Heading: on top')).toBeVisible()
  await press(page, 'Clear', 'Paste from the clipboard', 'Step: Bake for 20 minutes.', 'Drop this and all below')
  await press(page, 'Continue', 'Save')
  await expect(page.getByText('on top', { exact: true })).toBeVisible()
  await expect(page.getByText(/Bake for|Tried this/)).toHaveCount(0)
})

test('lines pasted into a quantity become rows, and "200g" typed there fills the unit', async ({ page, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write'])
  await openRecipe(page, bread())
  await press(page, 'Edit')
  await page.evaluate(() => navigator.clipboard.writeText('2 eggs\n1 tsp honey\n'))
  await field(page, 'Ingredient 1 quantity').press('ControlOrMeta+v')
  await expect(field(page, 'Ingredient 3 name')).toHaveValue('honey')
  await field(page, 'Ingredient 1 quantity').fill('1,5kg')
  await field(page, 'Title').focus()
  await expect(field(page, 'Ingredient 1 unit')).toHaveValue('kg')
})

test('a collection comes in, is backed up, and is restored on another phone', async ({ page, otherCook }) => {
  const recipe = cooked(bread())
  await openApp(page, { recipes: [recipe] })
  const text = paprikaFile(['Beets', 'Leeks'].map(name => paprikaRecipe({ uid: name, name })))
  await importFile(page, { name: 'export.paprikarecipes', text })
  await expect(page.getByRole('group', { name: 'Added: 2' })).toBeVisible()
  await press(page, 'Done', 'Settings')
  const downloading = page.waitForEvent('download')
  await press(page, 'Back up everything')
  await expect(page.getByText(/^Last made .* can’t tell whether the file was kept/)).toBeVisible()

  await openApp(otherCook)
  await importFile(otherCook, await (await downloading).path())
  await press(otherCook, 'Restore my backup')
  await expect(otherCook.getByRole('group', { name: 'Added: 3' })).toBeVisible()
  await button(otherCook, 'Done').click()
  await expect(libraryCard(otherCook, 'Leeks')).toBeVisible()
  expect(await storedRecipe(otherCook, recipe.id)).toEqual(await storedRecipe(page, recipe.id))
})
