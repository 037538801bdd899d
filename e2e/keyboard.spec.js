import { generateRecipe } from '../test/builders/generate.js'
import { bread } from '../test/builders/index.js'
import { button, openApp } from './support/app.js'
import { field } from './support/editor.js'
import { expect, test } from './support/test.js'

const MOST_TABS = 60

const title = (page, name) => page.getByRole('heading', { name, level: 1 })
const focused = page => page.locator(':focus')
const focusedName = page => page.evaluate(() => document.activeElement.ariaLabel ?? document.activeElement.textContent)

/** Tabs until `control` has the focus. Each stop on the way must be in sight. */
async function tabTo(page, control, key = 'Tab') {
  await control.waitFor()
  for (let tabs = 0; !(await control.evaluate(element => element === document.activeElement)); tabs++) {
    expect(tabs, `Tab reaches ${control}`).toBeLessThan(MOST_TABS)
    await page.keyboard.press(key)
    if (await focused(page).count()) await expect(focused(page)).toBeInViewport()
  }
}

async function use(page, control, key = 'Enter') {
  await tabTo(page, control)
  await page.keyboard.press(key)
}

async function namesOfStops(page, key, count) {
  const names = []
  while (names.length < count) {
    await page.keyboard.press(key, { delay: 20 })
    names.push(await focusedName(page))
  }
  return names
}

test(
  'a recipe is written, revised, compared, cooked, rated, laid out and deleted by keyboard alone',
  { tag: '@full' },
  async ({ page }) => {
    const { keyboard } = page
    await openApp(page)
    await use(page, button(page, 'New Recipe'))
    await tabTo(page, field(page, 'Title'))
    await keyboard.type('Bread')
    await tabTo(page, field(page, 'Ingredient 1 quantity'))
    await keyboard.type('500\ng\nflour', { delay: 20 })
    await tabTo(page, field(page, 'Step 1'))
    await keyboard.type('Bake.')
    await use(page, button(page, 'Save'))
    await expect(title(page, 'Bread')).toBeFocused()

    await use(page, button(page, 'Edit'))
    await expect(title(page, 'Edit recipe')).toBeFocused()
    await tabTo(page, field(page, 'Ingredient 1 quantity'))
    await keyboard.type('520')
    await use(page, button(page, 'Save'))
    await expect(page.getByRole('dialog')).toBeFocused()
    await use(page, button(page, 'Save revision'))
    await expect(button(page, 'Edit')).toBeFocused()

    await use(page, button(page, 'Compare'))
    await expect(title(page, 'Compare')).toBeFocused()
    await use(page, button(page, 'Swap sides'))
    await expect(page.getByText('520→500 g')).toBeVisible()
    await use(page, button(page, 'Back'))
    await expect(button(page, 'Compare')).toBeFocused()

    await use(page, button(page, 'Cook'))
    await expect(title(page, 'Bread')).toBeFocused()
    await use(page, page.getByRole('checkbox', { name: /flour/ }), 'Space')
    await expect(page.getByText('1 of 2 done')).toBeVisible()
    await use(page, button(page, 'Finish'))
    await use(page, button(page, 'Add notes now'))
    await expect(page.getByRole('dialog', { name: 'How did it turn out?' })).toBeFocused()
    await use(page, page.getByRole('radio', { name: '4 stars' }), 'Space')
    await use(page, button(page, 'Save notes'))
    await expect(title(page, 'Notes')).toBeFocused()
    await expect(button(page, /Revision 2, 4 of 5 stars/)).toBeVisible()
    await use(page, button(page, 'Back'))

    await use(page, button(page, 'Print/PDF'))
    await expect(title(page, 'Print Layout')).toBeFocused()
    await use(page, page.getByRole('tab', { name: 'Show' }))
    await use(page, page.getByRole('switch', { name: 'Tags' }), 'Space')
    await expect(page.getByText(/Edited from Everyday/)).toBeVisible()
    await tabTo(page, button(page, 'Save PDF'))
    await use(page, button(page, 'Back'))

    await use(page, button(page, 'More for Bread'))
    await use(page, button(page, 'Delete'))
    await use(page, button(page, 'Cancel'))
    await expect(button(page, 'More for Bread')).toBeFocused()
    await keyboard.press('Enter')
    await use(page, button(page, 'Delete'))
    await use(page, button(page, 'Delete recipe'))
    await expect(title(page, 'Library')).toBeFocused()
    await use(page, button(page, 'Settings'))
    await use(page, page.getByRole('radio', { name: 'Metric' }), 'Space')
    await expect(page.getByRole('radio', { name: 'Metric' })).toBeChecked()
    await use(page, button(page, 'About'))
    await expect(title(page, 'About Proofbook')).toBeFocused()
  },
)

test('Tab follows the Library’s cards after sorting and through recycling, both ways', async ({ page }) => {
  const titles = Array.from({ length: 40 }, (_, index) => `Loaf ${index + 10}`)
  await openApp(page, { recipes: titles.map(name => bread({ title: name })) })
  await tabTo(page, button(page, 'New Recipe'))
  await use(page, page.getByRole('radio', { name: 'Title' }), 'Space')
  await expect(button(page, 'More for Loaf 10')).toBeInViewport()
  await tabTo(page, page.getByRole('radio').last())
  const stops = titles.flatMap(name => [expect.stringMatching(`^${name},`), `More for ${name}`])
  expect(await namesOfStops(page, 'Tab', 80)).toEqual(stops)
  expect(await namesOfStops(page, 'Shift+Tab', 79)).toEqual(stops.reverse().slice(1))
})

test('a scrolled timeline lies in the page in the order that it is read in', async ({ page }) => {
  const document = generateRecipe({ revisions: 200 })
  await openApp(page, { recipes: [document], route: `/recipe/${document.id}/timeline` })
  const entries = page.getByRole('group', { name: /^r\d+$/ })
  await entries.first().hover()
  for (const distance of [3000, 700, -500]) await page.mouse.wheel(0, distance)
  await expect(page.getByRole('group', { name: 'r200' })).toBeHidden()
  await expect(async () => {
    const tops = await entries.evaluateAll(all => all.map(entry => entry.getBoundingClientRect().top))
    expect(tops).toEqual([...tops].sort((a, b) => a - b))
  }).toPass()
})

test('the focus shows inside each kind of control, where nothing can cut it off', async ({ page }) => {
  await openApp(page, { recipes: [bread()] })
  const controls = [
    ...['Settings', 'New Recipe', /^Bread,/, 'More for Bread'].map(name => button(page, name)),
    ...['Updated', 'Title'].map(name => page.getByRole('radio', { name })),
    page.getByRole('searchbox'),
  ]
  for (const control of controls) {
    const resting = await control.screenshot()
    await tabTo(page, control)
    expect((await control.screenshot()).equals(resting), `${control} shows its focus`).toBe(false)
  }
})

test('a sheet keeps the focus and gives it back, or to the title if its button has gone', async ({ page }) => {
  await openApp(page, { recipes: [bread({ title: 'Rye' }), bread()] })
  await use(page, button(page, 'More for Rye'))
  await expect(page.getByRole('dialog')).toBeFocused()
  expect(await namesOfStops(page, 'Tab', 4)).toEqual(['Close', 'Photos and cover', 'Duplicate', 'Delete'])
  await tabTo(page, button(page, 'Close'))
  await page.keyboard.press('Escape')
  await expect(button(page, 'More for Rye')).toBeFocused()

  await page.keyboard.press('Enter')
  await use(page, button(page, 'Delete'))
  await use(page, button(page, 'Delete recipe'))
  await expect(button(page, 'More for Rye')).toBeHidden()
  await expect(title(page, 'Library')).toBeFocused()
})
