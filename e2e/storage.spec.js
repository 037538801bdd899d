import { randomBytes } from 'node:crypto'

import { writeDocument } from '../app/domain/files/index.js'
import { LIMITS } from '../app/domain/recipe/index.js'
import { bread, newId } from '../test/builders/index.js'
import { expectAccessible } from './support/accessibility.js'
import { button, importFile, libraryCard, openApp, putFiles, revisionShown } from './support/app.js'
import { changeQuantity, field, saveRevision, writeRecipe } from './support/editor.js'
import { expect, test } from './support/test.js'

const REFUSAL = "This file isn't a recipe document this app can read."
const ROOM = 500_000
const FULL = 'The browser’s storage is full.'

test('two tabs that save at the same instant keep both revisions, and each shows the other’s', async ({ page }) => {
  const recipe = bread()
  const route = `/recipe/${recipe.id}`
  await openApp(page, { recipes: [recipe], route })
  const [second, onlooker] = [await page.context().newPage(), await page.context().newPage()]
  await openApp(second, { route })
  await openApp(onlooker)
  const edits = [
    [page, 'flour', '520'],
    [second, 'salt', '8'],
  ]
  for (const [tab] of edits) await button(tab, 'Edit').click()
  for (const [tab, name, quantity] of edits) {
    await changeQuantity(tab, name, quantity)
    await button(tab, 'Save').click()
  }

  // Holding the folder's lock lines both saves up, to be let go together.
  await onlooker.evaluate(() => {
    navigator.locks.request('proofbook-recipes', () => new Promise(resolve => (window.letGo = resolve)))
  })
  for (const [tab] of edits) await button(tab, 'Save revision').click()
  await expect.poll(() => onlooker.evaluate(async () => (await navigator.locks.query()).pending.length)).toBe(2)
  await onlooker.evaluate(() => window.letGo())

  await expect(libraryCard(onlooker, 'Bread')).toContainText('3 revisions')
  for (const [tab] of edits) await expect(revisionShown(tab, 3)).toBeVisible()
  await openApp(page, { route: `${route}/timeline` })
  await expect(page.getByText('flour 500→520 g').first()).toBeVisible()
  await expect(page.getByText('salt 10→8 g').first()).toBeVisible()
})

test('a recipe deleted in one tab leaves the other’s Library', async ({ page }) => {
  await openApp(page, { recipes: [bread()] })
  const second = await page.context().newPage()
  await openApp(second)
  await button(page, 'More for Bread').click()
  await page.getByRole('dialog').getByText('Delete').click()
  await button(page, 'Delete recipe').click()
  await expect(second.getByRole('heading', { name: 'No recipes yet' })).toBeVisible()
})

test('the first save asks the browser to keep the storage', async ({ page }) => {
  await page.addInitScript(() => {
    navigator.storage.persist = async () => (window.askedToPersist = true)
  })
  await openApp(page)
  expect(await page.evaluate(() => window.askedToPersist)).toBeUndefined()
  await writeRecipe(page, { title: 'Toast', steps: ['Toast the bread.'] })
  expect(await page.evaluate(() => window.askedToPersist)).toBe(true)
})

test('a full browser keeps the recipe and the draft, and says so', async ({ page }) => {
  const recipe = bread()
  await openApp(page, { recipes: [recipe], route: `/recipe/${recipe.id}` })
  await button(page, 'Edit').click()
  await changeQuantity(page, 'flour', '520')
  await page.evaluate(() => {
    window.put = IDBObjectStore.prototype.put
    IDBObjectStore.prototype.put = function (value, key) {
      if (key.endsWith('.json')) throw new DOMException('The quota has been exceeded.', 'QuotaExceededError')
      return window.put.call(this, value, key)
    }
  })
  await button(page, 'Save').click()
  await button(page, 'Save revision').click()
  await expect(page.getByText(FULL)).toBeVisible()

  await page.reload()
  await expect(field(page, 'Ingredient 1 quantity')).toHaveValue('520')
  await saveRevision(page)
  await expect(revisionShown(page, 2)).toBeVisible()
})

const overfill = text =>
  new Promise(resolve => {
    indexedDB.open('proofbook-recipes').onsuccess = ({ target }) => {
      const transaction = target.result.transaction('files', 'readwrite')
      transaction.objectStore('files').put(text, '.filler')
      transaction.onabort = () => resolve()
    }
  })

test('with no room left, a save names the cause and deleting still works', { tag: '@full' }, async ({ page }) => {
  const devtools = await page.context().newCDPSession(page)
  const limit = quotaSize =>
    devtools.send('Storage.overrideQuotaForOrigin', { origin: new URL(process.env.APP_URL).origin, quotaSize })
  await limit(ROOM)
  await openApp(page, { recipes: [bread(), bread({ title: 'Rye' })] })
  await limit(1)
  // Chromium remembers that there was room, until a write needs more than it remembers.
  await page.evaluate(overfill, randomBytes(2 * ROOM).toString('base64'))

  await button(page, 'More for Rye').click()
  await page.getByRole('dialog').getByText('Duplicate').click()
  await expect(page.getByText(FULL)).toBeVisible()

  await button(page, 'More for Bread').click()
  await page.getByRole('dialog').getByText('Delete').click()
  await button(page, 'Delete recipe').click()
  await expect(page.getByText('Deleted “Bread”.')).toBeVisible()
  await page.reload()
  await expect(libraryCard(page, 'Rye')).toBeVisible()
  await expect(libraryCard(page, 'Bread')).toBeHidden()
})

test('a large Library with no index shows how far it has got', async ({ page }) => {
  await page.goto(`${process.env.APP_URL}metadata.json`)
  const recipes = Array.from({ length: 500 }, () => bread())
  await putFiles(
    page,
    recipes.map(recipe => [`${recipe.id}.json`, JSON.stringify(recipe)]),
  )
  await page.addInitScript(() => {
    const note = () => (window.said ||= document.querySelector('[role=progressbar]')?.textContent)
    new MutationObserver(note).observe(document, { childList: true, subtree: true })
  })
  await openApp(page)
  expect(await page.evaluate(() => window.said)).toMatch(/^\d+ of 500$/)
  await openApp(page)
  expect(await page.evaluate(() => window.said)).toBeUndefined()
})

test('damaged files are skipped and counted, whether found at launch or on opening', async ({ page }) => {
  const rye = bread({ title: 'Rye' })
  await openApp(page, { recipes: [bread(), rye] })
  await putFiles(page, [[`${newId()}.json`, '{"formatVersion":2}']])
  await page.reload()
  await expect(page.getByText('1 recipe file couldn’t be read')).toBeVisible()
  await expectAccessible(page)

  await putFiles(page, [[`${rye.id}.json`, '{"formatVersion":1,"ti']])
  await libraryCard(page, 'Rye').click()
  await expect(page.getByText('2 recipe files couldn’t be read')).toBeVisible()
  await expect(libraryCard(page, 'Rye')).toBeHidden()
  await expect(libraryCard(page, 'Bread')).toBeVisible()
})

test('a refused file names its cause and changes nothing', { tag: '@full' }, async ({ page }) => {
  const text = writeDocument(bread({ title: 'Crème' }))
  await openApp(page)
  for (const [content, cause] of [
    [Buffer.from(text, 'latin1'), "It isn't UTF-8 text."],
    [text.padEnd(LIMITS.importBytes + 1), 'It is larger than 5 MB.'],
    [text.replace('"water"', '""'), 'Revision 1, ingredient 2 has no name.'],
  ]) {
    await importFile(page, { name: 'Crème.json', text: content })
    await expect(page.getByRole('dialog')).toContainText(`${REFUSAL}\n${cause}`)
    await button(page, 'OK').click()
  }
  await page.reload()
  await expect(page.getByRole('heading', { name: 'No recipes yet' })).toBeVisible()

  await importFile(page, { name: 'attachment', text: `\ufeff${text.replaceAll('\n', '\r\n')}` })
  await expect(page.getByText('Imported “Crème”.')).toBeVisible()
})

test('a new recipe’s draft outlasts another tab saving its own, and a reload', async ({ page }) => {
  await openApp(page)
  const second = await page.context().newPage()
  await openApp(second)
  for (const tab of [page, second]) await button(tab, 'New Recipe').click()
  await field(page, 'Title').fill('Soup')
  await field(second, 'Title').fill('Stew')
  await field(second, 'Step 1').fill('Simmer.')
  await button(page, 'Back').click()
  await button(page, 'Keep the draft for later').click()
  await button(second, 'Save').click()
  await expect(button(second, 'Edit')).toBeVisible()

  await page.reload()
  await expect(libraryCard(page, 'Stew')).toBeVisible()
  await button(page, 'Continue the draft of Soup').click()
  await expect(field(page, 'Title')).toHaveValue('Soup')
})
