import { bread, cooked, revise, setIngredient } from '../test/builders/index.js'
import { expectAccessible } from './support/accessibility.js'
import { button, libraryCard, openApp, press, recipeRow, revisionShown } from './support/app.js'
import { enlargeText } from './support/largeText.js'
import { expect, test } from './support/test.js'

const shelf = () => [
  cooked(bread({ title: 'Crème brûlée', tags: ['dessert'] }), { rating: 4 }),
  revise(bread({ title: 'Rye loaf' }), setIngredient('flour', { quantity: 520 }), { changeSummary: 'more flour' }),
  bread({ title: 'Apple cake', tags: ['dessert'] }),
]

/** Top to bottom on the screen: the list recycles its cards, so their order in the page says nothing. */
const titles = page =>
  page
    .getByRole('button', { name: / revisions? · / })
    .evaluateAll(cards =>
      cards
        .sort((a, b) => a.getBoundingClientRect().y - b.getBoundingClientRect().y)
        .map(card => card.firstChild.textContent),
    )

test('Acceptance check 1: a fresh install shows the empty Library', async ({ page }) => {
  await openApp(page)
  await expect(page.getByRole('heading', { name: 'No recipes yet' })).toBeVisible()
  await expect(button(page, 'New Recipe')).toBeVisible()
  await expect(button(page, 'Import File')).toBeVisible()
  await expectAccessible(page)
})

test('in large text the sort order is one list to pick from', async ({ page }) => {
  await enlargeText(page, 2)
  await openApp(page, { recipes: shelf() })
  await page.getByRole('combobox', { name: 'Sort by' }).selectOption('Title')
  await expect.poll(async () => (await titles(page))[0]).toBe('Apple cake')
})

test('the Library sorts three ways and searches titles and tags', async ({ page }) => {
  await openApp(page, { recipes: shelf() })
  await expect.poll(() => titles(page)).toEqual(['Apple cake', 'Rye loaf', 'Crème brûlée'])
  await expectAccessible(page)
  await page.getByRole('radio', { name: 'Title' }).press('Space')
  await expect.poll(() => titles(page)).toEqual(['Apple cake', 'Crème brûlée', 'Rye loaf'])
  await page.getByRole('radio', { name: 'Last cooked' }).click()
  await expect.poll(() => titles(page)).toEqual(['Crème brûlée', 'Apple cake', 'Rye loaf'])

  await page.getByRole('searchbox').fill('CREME')
  await expect.poll(() => titles(page)).toEqual(['Crème brûlée'])
  await page.getByRole('searchbox').fill('dessert')
  await expect.poll(() => titles(page)).toEqual(['Crème brûlée', 'Apple cake'])
  await page.getByRole('searchbox').fill('soup')
  await expect(page.getByText('No match')).toBeVisible()
})

test('a swipe asks before it deletes, and the recipe stays deleted', async ({ page }) => {
  await openApp(page, { recipes: shelf() })
  const swipe = async () => {
    const { x, y, width } = await libraryCard(page, 'Rye loaf').boundingBox()
    await page.mouse.move(x + width - 10, y + 30)
    await page.mouse.down()
    await page.mouse.move(x + 40, y + 30, { steps: 12 })
    await page.mouse.up()
  }
  await swipe()
  await button(page, 'Cancel').click()
  await expect.poll(async () => (await libraryCard(page, 'Rye loaf').boundingBox()).x).toBe(16)
  await swipe()
  await button(page, 'Delete recipe').click()
  await expect.poll(() => titles(page)).toEqual(['Apple cake', 'Crème brûlée'])
  await page.reload()
  await expect.poll(() => titles(page)).toEqual(['Apple cake', 'Crème brûlée'])
})

test('the menu duplicates, and works by keyboard', async ({ page }) => {
  await openApp(page, { recipes: shelf() })
  await button(page, 'More for Rye loaf').press('Enter')
  await expect(page.getByRole('dialog', { name: 'Rye loaf' })).toBeFocused()
  await expectAccessible(page)
  await page.keyboard.press('Escape')
  await expect(button(page, 'More for Rye loaf')).toBeFocused()
  for (const key of ['Enter', 'Tab', 'Tab', 'Tab', 'Enter']) await page.keyboard.press(key, { delay: 50 })
  await expect(libraryCard(page, 'Rye loaf (copy)')).toContainText('2 revisions')
})

test('a recipe opens from its card and again after a reload', async ({ page }) => {
  await openApp(page, { recipes: shelf() })
  await libraryCard(page, 'Rye loaf').click()
  await expect(recipeRow(page, '520 g flour')).toBeVisible()
  await expectAccessible(page)
  await page.reload()
  await expect(revisionShown(page, 2)).toBeVisible()
  await button(page, 'Back').click()
  await expect(libraryCard(page, 'Apple cake')).toBeVisible()
})

test('a long Library draws no more cards while a recipe covers it', async ({ page }) => {
  await openApp(page, { recipes: Array.from({ length: 200 }, () => bread()) })
  await libraryCard(page, 'Bread').first().click()
  await button(page, 'History').click()
  await button(page, 'Back').click()
  expect(await button(page, 'More for Bread').count()).toBeLessThan(40)
})

test('each of two deleted recipes keeps its Undo', async ({ page }) => {
  await openApp(page, { recipes: shelf() })
  for (const title of ['Rye loaf', 'Apple cake']) await press(page, `More for ${title}`, 'Delete', 'Delete recipe')
  await expect(button(page, 'Undo')).toHaveCount(2)
  await press(page, 'Undo')
  await expect(libraryCard(page, 'Rye loaf')).toBeVisible()
  await expect(libraryCard(page, 'Apple cake')).toBeHidden()
})
