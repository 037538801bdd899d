import { generateRecipe } from '../test/builders/generate.js'
import { fiveTries, twoBranches } from '../test/builders/histories.js'
import { expectAccessible } from './support/accessibility.js'
import { button, openApp, recipeRow, revisionShown } from './support/app.js'
import { changeQuantity, saveRevision } from './support/editor.js'
import { enlargeText } from './support/largeText.js'
import { expect, test } from './support/test.js'

const open = (page, document, screen = '') =>
  openApp(page, { recipes: [document], route: `/recipe/${document.id}${screen}` })
const entry = (page, label) => page.getByRole('group', { name: label, exact: true })
const entries = page => page.getByRole('group', { name: /^r\d+$/ })
const comparedIds = page => ['leftId', 'rightId'].map(side => page.url().match(`${side}=([\\w-]+)`)?.[1])

async function filter(page, name) {
  await button(page, /^Timeline options/).click()
  await page.getByRole('checkbox', { name }).click()
  await button(page, 'Done').click()
}

test('the strip opens an older revision read-only, which can be restored, all by keyboard', async ({ page }) => {
  await open(page, fiveTries())
  await button(page, 'History').press('Enter')
  await expect(page.getByRole('radio', { name: /^r5, current/ })).toBeChecked()
  await page.getByRole('radio', { name: /^r3, Meet in the middle.*5 of 5 stars$/ }).press('Space')
  await expect(page.getByText('r3 is read-only')).toBeVisible()
  await expect(button(page, 'Edit')).toBeHidden()
  await expectAccessible(page)

  await button(page, 'Restore').press('Enter')
  await button(page, 'Restore r3').press('Enter')
  await expect(page.getByRole('radio', { name: /^r6, current/ })).toBeChecked()
  await expect(page.getByRole('radio', { name: /^r6, current/ })).toBeInViewport()
  await expect(recipeRow(page, '500 g flour')).toBeVisible()
})

test('the timeline shows what each try changed, and searches and filters them', async ({ page }) => {
  await open(page, fiveTries(), '/timeline')
  await expect(entry(page, 'r5')).toContainText('flour 500→520 g · 1 tbsp honey added')
  await expect(entry(page, 'r3')).toContainText(/Home.*Best rated.*salt 6→8 g.*This is the one\./)
  await expectAccessible(page)

  await filter(page, 'Best rated only')
  await expect(entries(page)).toHaveText([/^r3/])
  await filter(page, 'Best rated only')
  await filter(page, 'Cooked only')
  await expect(page.getByText('4 of 5 revisions')).toBeVisible()
  await page.getByRole('searchbox').fill('bland')
  await expect(entries(page)).toHaveCount(1)
  await entry(page, 'r2').getByRole('button').click()
  await expect(revisionShown(page, 2)).toBeVisible()
  await button(page, 'Back to current').click()
  await expect(revisionShown(page, 5)).toBeVisible()
})

test('on a small phone the timeline’s filters wait in a sheet in ordinary text too', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 })
  await open(page, fiveTries(), '/timeline')
  await expect(button(page, 'Timeline options')).toBeVisible()
  expect((await page.getByText('Tick two revisions').boundingBox()).y).toBeLessThan(568 * 0.3)
})

test('in large text on a small phone the timeline has the room, and its filters a sheet', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 })
  await enlargeText(page, 2)
  await open(page, fiveTries(), '/timeline')
  expect((await page.getByText('Tick two revisions').boundingBox()).y).toBeLessThan(568 * 0.3)
  await button(page, 'Timeline options').click()
  await page.getByRole('checkbox', { name: 'Best rated only' }).click()
  await expectAccessible(page)
  await button(page, 'Done').click()
  await expect(entries(page)).toHaveCount(1)
  await button(page, 'Timeline options, 1 filter on').click()
  await button(page, 'Table of tries').click()
  await button(page, 'Back').click()
  await expect(entry(page, 'r3')).toBeVisible()
  await expect(page.getByRole('dialog')).toBeHidden()
})

test('the timeline compares any two revisions, or the current one with the best', async ({ page }) => {
  const document = fiveTries()
  const ids = document.revisions.map(({ id }) => id)
  await open(page, document, '/timeline')
  await button(page, 'Timeline options').click()
  await button(page, 'Compare with best (r3)').click()
  await expect.poll(() => comparedIds(page)).toEqual([ids[2], ids[4]])
  await button(page, 'Back').click()
  for (const label of ['r4', 'r2']) await page.getByRole('checkbox', { name: `Pick ${label}` }).press('Space')
  await button(page, 'Compare r2 and r4').click()
  await expect.poll(() => comparedIds(page)).toEqual([ids[1], ids[3]])
})

test('a long timeline draws only what is in sight, and a search starts from the top', async ({ page }) => {
  await open(page, generateRecipe({ revisions: 1000 }), '/timeline')
  await entry(page, 'r1000').hover()
  expect(await entries(page).count()).toBeLessThan(20)
  await page.mouse.wheel(0, 20000)
  await expect(entry(page, 'r1000')).toBeHidden()
  await filter(page, 'Cooked only')
  await expect(entry(page, 'r999')).toBeInViewport()
})

test('a long strip stays light under another screen, and keeps its place', { tag: '@full' }, async ({ page }) => {
  const document = generateRecipe({ revisions: 1000 })
  await open(page, document, `?revisionId=${document.revisions[499].id}`)
  await button(page, 'History').click()
  await expect(page.getByRole('radio', { name: /^r500,/ })).toBeInViewport()
  await button(page, 'Full timeline').click()
  await entry(page, 'r1000').waitFor()
  expect(await page.getByRole('radio', { includeHidden: true }).count()).toBeLessThan(40)
  await button(page, 'Back').click()
  await expect(page.getByRole('radio', { name: /^r500,/ })).toBeInViewport()
  await button(page, 'Full timeline').click()
  await entry(page, 'r998').getByRole('button').click()
  await expect(page.getByRole('radio', { name: /^r998,/ })).toBeInViewport()
})

test('an ingredient’s story shows which amount got five stars, and a step’s its words', async ({ page }) => {
  await open(page, fiveTries())
  await button(page, '8 g salt').click()
  await expect(page.getByRole('img', { name: /^Chart of salt and ratings, r1 to r5/ })).toBeVisible()
  await expect(page.getByText('8 g rated best: 4.7 of 5 stars')).toBeVisible()
  await expectAccessible(page)
  await page.getByRole('radio', { name: 'Percentages' }).click()
  await expect(page.getByText('1.6% of the flour rated best')).toBeVisible()

  await button(page, 'Back').click()
  await page.getByRole('button', { name: /Mix everything/ }).click()
  await expect(page.getByRole('button', { name: /^r4.*an hour.*two hours/ })).toBeVisible()
  await page.getByRole('radio', { name: 'rest, hours' }).click()
  await expect(page.getByRole('img', { name: /^Chart of rest, hours and ratings, r1 to r5/ })).toBeVisible()
  await expectAccessible(page)
})

test('a dismissed branch stays dismissed, and can still be combined from the timeline', async ({ page }) => {
  await open(page, twoBranches())
  await expect(page.getByText('This recipe has 2 branches')).toBeVisible()
  await expectAccessible(page)
  await button(page, 'More for these branches').click()
  await button(page, 'Dismiss').click()
  await expect(page.getByText(/^The branches stay in the timeline/)).toBeVisible()
  await page.reload()
  await button(page, 'History').click()
  await expect(page.getByText('This recipe has 2 branches')).toBeHidden()

  await button(page, 'Full timeline').click()
  await button(page, 'Combine r2 with the current revision').click()
  await page.getByRole('radio', { name: 'r3 by Cook A: 6 g' }).press('Space')
  await expectAccessible(page)
  await button(page, 'Review and save').click()
  await changeQuantity(page, 'water', '360')
  await saveRevision(page)
  for (const row of ['520 g flour', '360 g water', '6 g salt']) await expect(recipeRow(page, row)).toBeVisible()
  await expect(page.getByText('Cool on a rack.')).toBeVisible()
})
