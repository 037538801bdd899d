import { currentRevision } from '../app/domain/history/index.js'
import { generateRecipe } from '../test/builders/generate.js'
import { bread, cooked, ingredient, newId } from '../test/builders/index.js'
import { expectAccessible } from './support/accessibility.js'
import { button, openApp, storedRecipe } from './support/app.js'
import { expect, test } from './support/test.js'

const HOUR = 3600000

const checkbox = (page, name) => page.getByRole('checkbox', { name })
const radio = (page, name) => page.getByRole('radio', { name, exact: true })
const reminder = page => page.getByRole('combobox', { name: 'Reminder' })
const notesField = page => page.getByRole('textbox', { name: 'Notes' })
const badge = page => button(page, 'Add notes on Bread, 1 session waiting')
const onlySession = async (page, { id }) => (await storedRecipe(page, id)).sessions[0]

async function startCooking(page, recipe = bread()) {
  await openApp(page, { recipes: [recipe], route: `/recipe/${recipe.id}` })
  await button(page, 'Cook').click()
  await page.getByRole('progressbar', { name: 'Progress' }).waitFor()
  return recipe
}

test('Acceptance check 6: finishing with 1 h awaits notes, with the reminder an hour on', async ({ page }) => {
  const recipe = await startCooking(page)
  await checkbox(page, '500 g flour').click()
  await checkbox(page, '350 g water').click()
  await expect(page.getByRole('progressbar')).toHaveAttribute('aria-valuetext', '2 of 5 done')
  await expectAccessible(page)
  await button(page, 'Finish').click()
  await reminder(page).selectOption('In 1 h')
  await expect(page.getByText('A browser can’t send reminders')).toBeVisible()
  await expectAccessible(page)
  await button(page, 'Finish cooking').click()
  await expect(page.getByText('Cooked once')).toBeVisible()

  const session = await onlySession(page, recipe)
  const [flour, water] = currentRevision(recipe).ingredients
  expect(session).toMatchObject({ state: 'awaiting_notes', checkedIngredientIds: [flour.id, water.id] })
  expect(Date.parse(session.reminderAt) - Date.parse(session.finishedAt)).toBe(HOUR)
})

test('Acceptance check 7: the reminder’s link opens that cook’s form, and a rating makes it noted', async ({
  page,
}) => {
  const recipe = cooked(cooked(bread(), { state: 'awaiting_notes' }), { notes: 'Too pale.', rating: 2 })
  await openApp(page, { recipes: [recipe], route: `/recipe/${recipe.id}/notes/${recipe.sessions[0].id}` })
  await radio(page, '4 stars').click()
  await expectAccessible(page)
  await button(page, 'Save notes').click()
  await expect(page.getByRole('button', { name: /Revision 1, 4 of 5 stars$/ })).toBeVisible()
  await expectAccessible(page)
  expect(await onlySession(page, recipe)).toMatchObject({ state: 'noted', rating: 4 })
  await button(page, 'Back').click()
  await expect(page.getByText('Last cooked').last()).toBeVisible()
  await expect(badge(page)).toHaveCount(0)
})

test('Acceptance check 8: without notifications, finishing shows no error and the Library shows a badge', async ({
  page,
}) => {
  await startCooking(page)
  await button(page, 'Finish').click()
  await button(page, 'Finish cooking').click()
  await expect(page.getByText('Saved. Add your notes any time.')).toBeVisible()
  await expect(page.getByRole('alert')).toHaveCount(0)
  await button(page, 'Back').click()
  await badge(page).click()
  await expect(notesField(page)).toBeVisible()
})

test('a cook works by keyboard, and its ticks and typed notes survive a reload', async ({ page }) => {
  await startCooking(page)
  await checkbox(page, 'Step 2').press('Space')
  await page.reload()
  await expect(checkbox(page, 'Step 2')).toBeChecked()
  await expect(checkbox(page, 'Step 1')).not.toBeChecked()

  await button(page, 'Finish').press('Enter')
  await button(page, 'Add notes now').press('Enter')
  await radio(page, '3 stars').press('Space')
  await notesField(page).pressSequentially('More salt.')
  await page.reload()
  await expect(notesField(page)).toHaveValue('More salt.')
  await page.keyboard.press('Escape')
  await page.getByRole('button', { name: /Unsaved changes/ }).press('Enter')
  await button(page, 'Save notes').press('Enter')
  await expect(page.getByRole('button', { name: /3 of 5 stars, More salt\.$/ })).toBeVisible()
})

test('two tabs keep each other’s ticks', { tag: '@full' }, async ({ page, context }) => {
  const recipe = await startCooking(page)
  const other = await context.newPage()
  await openApp(other, { route: `/recipe/${recipe.id}/cook` })
  await checkbox(page, 'flour').click()
  await checkbox(other, 'salt').click()
  await button(other, 'Finish').click()
  await button(other, 'Finish cooking').click()
  await expect(page.getByText('Nothing on the stove')).toBeVisible()
  await expectAccessible(page)
  expect((await onlySession(page, recipe)).checkedIngredientIds).toHaveLength(2)
})

test('the screen is kept awake while cooking, also after the page was hidden', async ({ page }) => {
  await page.addInitScript(() => {
    window.locks = []
    navigator.wakeLock.request = async () => {
      const lock = { released: false, release: () => (lock.released = true) }
      window.locks.push(lock)
      return lock
    }
  })
  const held = () => page.evaluate(() => window.locks.filter(({ released }) => !released).length)
  const turn = state =>
    page.evaluate(value => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true })
      if (value === 'hidden') window.locks.forEach(lock => lock.release())
      document.dispatchEvent(new Event('visibilitychange'))
    }, state)

  await startCooking(page)
  await expect.poll(held).toBe(1)
  await turn('hidden')
  await turn('visible')
  await expect.poll(held).toBe(1)
  await button(page, 'Back').click()
  await expect.poll(held).toBe(0)
})

test('the last step of 500 ingredients and 500 steps can be ticked', { tag: '@full' }, async ({ page }) => {
  await startCooking(page, generateRecipe({ revisions: 1, ingredients: 500, steps: 500 }))
  await page.mouse.move(200, 400)
  await expect(async () => {
    await page.mouse.wheel(0, 100000)
    await checkbox(page, 'Step 500:').check({ timeout: 200 })
  }).toPass({ intervals: [0] })
  await expect(page.getByRole('progressbar')).toHaveAttribute('aria-valuetext', '1 of 1000 done')
})

test('a link to a cook that is gone lands in the Library with a message', async ({ page }) => {
  const recipe = bread()
  await openApp(page, { recipes: [recipe], route: `/recipe/${recipe.id}/notes/${newId()}` })
  await expect(page.getByText('That session is no longer here.')).toBeVisible()
  await expect(page.getByRole('searchbox')).toBeVisible()
})

test('settings last, change how amounts show, and lead to About', async ({ page }) => {
  const recipe = bread({ ingredients: [ingredient(1, 'lb', 'flour')] })
  await openApp(page, { recipes: [recipe] })
  await button(page, 'Settings').click()
  await radio(page, 'Metric').click()
  await reminder(page).selectOption('Next morning')
  await page.getByRole('textbox', { name: 'Author name' }).pressSequentially('Cook A')
  await expectAccessible(page)
  await button(page, 'About').press('Enter')
  await expect(page.getByRole('heading', { name: 'No data is collected' })).toBeVisible()
  await expect(page.getByText('In this browser’s storage')).toBeVisible()
  await expectAccessible(page)

  await openApp(page, { route: `/recipe/${recipe.id}` })
  await button(page, 'Cook').click()
  await expect(checkbox(page, '≈ 455 g flour (1 lb)')).toBeVisible()
  await button(page, 'Finish').click()
  await expect(reminder(page)).toHaveValue('morning')
  expect(await onlySession(page, recipe)).toMatchObject({ authorLabel: 'Cook A' })
})
