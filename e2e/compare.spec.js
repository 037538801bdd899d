import { readFile } from 'node:fs/promises'

import { generateRewording } from '../test/builders/generate.js'
import { bread, revise, setIngredient, step } from '../test/builders/index.js'
import { expectAccessible } from './support/accessibility.js'
import { button, openApp } from './support/app.js'
import { expect, test } from './support/test.js'

const moreFlour = () => revise(bread(), setIngredient('flour', { quantity: 520 }), { changeSummary: 'more flour' })
const everyKindOfChange = () =>
  revise(bread(), ({ ingredients: [flour, water], steps: [mix, bake] }) => ({
    title: 'A loaf whose name is a good deal longer than any phone is wide',
    tags: ['weekend'],
    ingredients: [{ ...water, quantity: 0.38, unit: 'kg', note: 'x'.repeat(120) }, flour],
    steps: [{ ...bake, text: bake.text.replace('40', '45') }, step('Cool on a rack.'), mix],
  }))

const compare = (page, document) => openApp(page, { recipes: [document], route: `/recipe/${document.id}/compare` })
const row = (page, name) => page.getByRole('group', { name })

async function choose(page, action) {
  await button(page, 'More for this comparison').click()
  await button(page, action).click()
}

test('Acceptance check 4: comparing r1 with r2 marks the flour alone, 500→520', async ({ page }) => {
  const document = moreFlour()
  await openApp(page, { recipes: [document], route: `/recipe/${document.id}` })
  await button(page, 'Compare').click()
  await page.getByRole('checkbox', { name: 'Changes only' }).click()
  await expect(row(page, /unchanged/)).toHaveCount(7)
  const marked = row(page, /\b(changed|added|removed|moved)\b/i)
  await expect(marked).toHaveAccessibleName('flour, changed from 500 to 520 grams')
  await expect(marked).toContainText('500→520 g')
  await expectAccessible(page)
})

test('the chosen pair survives a reload', async ({ page }) => {
  const document = revise(moreFlour(), setIngredient('flour', { quantity: 550 }))
  await compare(page, document)
  await page.getByRole('combobox', { name: 'Left revision' }).selectOption(document.revisions[0].id)
  await button(page, 'Swap sides').click()
  await expect(page.getByText('550→500 g')).toBeVisible()
  await page.reload()
  await expect(page.getByText('550→500 g')).toBeVisible()
})

test('a tablet shows the sides beside each other, until switched', async ({ page }) => {
  await page.setViewportSize({ width: 1024, height: 768 })
  await compare(page, moreFlour())
  const [before, after] = await Promise.all(['500 g', '500→520 g'].map(text => page.getByText(text).boundingBox()))
  expect(after.y).toBeCloseTo(before.y)
  expect(after.x).toBeGreaterThan(512)
  await expectAccessible(page)
  await page.getByRole('switch', { name: 'Side by side' }).click()
  await expect(page.getByText('500 g')).toBeHidden()
  await expect(page.getByText('500→520 g')).toBeVisible()
})

test('every kind of row and sheet is accessible, and nothing runs off a small phone', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 1400 })
  await compare(page, everyKindOfChange())
  await expect(row(page, /Moved from step/)).toBeVisible()
  await expectAccessible(page)
  const rightEdges = page.getByRole('main').locator('[dir=auto]')
  expect(
    Math.max(...(await rightEdges.evaluateAll(all => all.map(text => text.getBoundingClientRect().right)))),
  ).toBeLessThanOrEqual(320)

  await button(page, 'Amounts: Unscaled').click()
  await page.getByRole('radio', { name: 'Percentages' }).click()
  await expect(page.getByRole('checkbox', { name: 'flour' })).toBeChecked()
  await expectAccessible(page)
  await button(page, 'Done').click()
  await choose(page, 'Take back changes')
  await expect(page.getByRole('dialog')).toBeHidden()
  await expectAccessible(page)
})

test('the keyboard steps through 500 changes, round either end', async ({ page }) => {
  await compare(page, generateRewording(500))
  await button(page, 'Previous change').press('Enter')
  await expect(row(page, /^Step 500,/)).toBeInViewport()
  await expect(page.getByText('500 of 500')).toBeVisible()
  await button(page, 'Next change').press('Enter')
  await expect(row(page, /^Step 1,/)).toBeInViewport()
  for (let number = 2; number <= 15; number++) await page.keyboard.press('Enter')
  await expect(page.getByText('15 of 500')).toBeVisible()
  await expect(row(page, /^Step 15,/)).toBeInViewport()
  expect(await row(page, /^Step/).count()).toBeLessThan(50)
})

test('taking every change back and saving gives the left revision, row for row', { tag: '@full' }, async ({ page }) => {
  const document = everyKindOfChange()
  await compare(page, document)
  await choose(page, 'Take back changes')
  await button(page, 'Pick all').click()
  await button(page, /^Take back \d/).click()
  await button(page, 'Save').click()
  await page.getByRole('dialog').getByRole('button', { name: /^Save/ }).click()
  await button(page, 'Compare').click()
  await page.getByRole('combobox', { name: 'Left revision' }).selectOption(document.revisions[0].id)
  await expect(page.getByText('r1 and r3 are identical.')).toBeVisible()
})

test('the comparison is shared as a text file', async ({ page }) => {
  await compare(page, moreFlour())
  const downloading = page.waitForEvent('download')
  await choose(page, 'Share as text')
  const download = await downloading
  expect(download.suggestedFilename()).toBe('Bread r1-r2.txt')
  expect(await readFile(await download.path(), 'utf8')).toContain('~ 500→520 g flour (+4%)')
})
