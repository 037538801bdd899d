import { bread } from '../test/builders/index.js'
import { button, libraryCard, openApp, press } from './support/app.js'
import { previewSheets } from './support/pdf.js'
import { expect, test } from './support/test.js'

const LATER_SCRIPT = /laterScript-/

test.use({ serviceWorkers: 'block' })

test('the Library shows on at most 2.4 MB of script, and an early tap waits for the rest', async ({ page }) => {
  const scripts = []
  page.on('response', response => response.url().endsWith('.js') && scripts.push(response.body()))
  let letThrough
  const held = new Promise(resolve => (letThrough = resolve))
  await page.route(LATER_SCRIPT, route => held.then(() => route.continue()))

  await openApp(page, { recipes: [bread()] })
  await libraryCard(page, 'Bread').click()
  await expect(page.getByRole('progressbar', { name: 'Opening' })).toBeVisible()
  const loaded = Buffer.concat(await Promise.all(scripts))
  expect(loaded.length).toBeGreaterThan(1e6)
  expect(loaded.length).toBeLessThan(2.4e6)

  letThrough()
  await press(page, 'Print/PDF')
  await expect(previewSheets(page).first()).toContainText('Bread')
})

test('a menu opened before the rest has come shows when it does', async ({ page }) => {
  const asked = new Promise(resolve => page.route(LATER_SCRIPT, resolve))
  await openApp(page, { recipes: [bread()] })
  await press(page, 'More for Bread')
  await (await asked).continue()
  await expect(button(page, 'Duplicate')).toBeVisible()
})
