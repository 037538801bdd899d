import { createSample } from '../app/domain/library/index.js'
import { bread, stamp } from '../test/builders/index.js'
import { button, choose, libraryCard, openApp, openRecipe, press } from './support/app.js'
import { doubleEveryTap } from './support/doubleTaps.js'
import { expect, test } from './support/test.js'
import { tour } from './support/tour.js'

const GAPS = [100, 170, 250, 350, 450]
// One guard serves the whole app, and these legs have a sheet, a screen, a mode and a toast between them.
const QUICK_LEGS = /the Library|cooking and Notes/

// With less motion a sheet is under the thumb at once, which is the harder case.
for (const reducedMotion of ['reduce', 'no-preference']) {
  test.describe(`With motion set to ${reducedMotion}`, () => {
    test.use({ reducedMotion })
    for (const [leg, walk] of Object.entries(tour)) {
      const tag = reducedMotion === 'reduce' && QUICK_LEGS.test(leg) ? [] : '@full'
      test(`a double tap answers and dismisses nothing in ${leg}`, { tag }, async ({ page }) => {
        const { taps, settled } = await doubleEveryTap(page, GAPS)
        await walk(page, createSample(stamp()), async (_, heading) => {
          await settled()
          if (heading) await expect(page.getByRole('heading', { name: heading, exact: true }).first()).toBeVisible()
        })
        expect(taps.filter(({ takenBy }) => takenBy !== null)).toEqual([])
      })
    }
  })
}

test('without the shield, the second taps are noticed', async ({ page }) => {
  const { taps, settled } = await doubleEveryTap(page, GAPS)
  await openApp(page, { recipes: [bread()] })
  await page.addStyleTag({ content: '[data-testid=tap-shield] { display: none }' })
  await press(page, 'More for Bread')
  await settled()
  await expect(page.getByRole('dialog')).toHaveCount(0)
  expect(taps).toContainEqual(expect.objectContaining({ first: 'More for Bread', takenBy: expect.any(String) }))
})

test.describe('By touch, on a clock that the test turns', () => {
  test.use({ hasTouch: true })

  async function centreOf(control) {
    await control.click({ trial: true })
    const { x, y, width, height } = await control.boundingBox()
    return [x + width / 2, y + height / 2]
  }
  const stopClock = async page => page.clock.pauseAt((await page.evaluate(() => Date.now())) + 10000)

  test('Delete asks and goes on asking, and a quick tap elsewhere is heard', async ({ page }) => {
    await page.clock.install()
    await openApp(page, { recipes: [bread()] })
    const question = page.getByRole('dialog', { name: 'Delete this recipe?' })
    for (const gap of [100, 250, 450]) {
      await press(page, 'More for Bread')
      const spot = await centreOf(button(page, 'Delete'))
      await stopClock(page)
      await page.touchscreen.tap(...spot)
      await question.waitFor({ state: 'attached' })
      await page.clock.runFor(gap)
      await page.touchscreen.tap(...spot)
      await expect(question).toBeFocused()

      await page.touchscreen.tap(200, 100)
      await expect(question).toHaveCount(0)
      await page.clock.resume()
    }
    await page.reload()
    await expect(button(page, 'More for Bread')).toBeVisible()
  })

  test('what slides in where a control was takes no second tap', async ({ page }) => {
    async function tapTwice(name) {
      const spot = await centreOf(button(page, name))
      await stopClock(page)
      await page.touchscreen.tap(...spot)
      await page.clock.runFor(150)
      await page.touchscreen.tap(...spot)
      await page.clock.resume()
    }
    await page.clock.install()
    await openApp(page, {
      recipes: ['Rye', 'Spelt', 'Wheat'].map(title => bread({ title, tags: ['rye', 'oat', 'soy'] })),
    })
    await press(page, 'Books', 'New book')
    await page.getByLabel('Book name').fill('Loaves')
    await press(page, 'Choose recipes', 'Add all 3', 'Done', 'Sort by title')
    await tapTwice('Move Rye down')
    await expect(button(page, 'Move Spelt up')).toBeDisabled()

    await press(page, 'Back', 'Back')
    await libraryCard(page, 'Rye').click()
    await press(page, 'Edit')
    await tapTwice('Remove tag rye')
    await expect(page.getByRole('button', { name: /^Remove tag/ })).toHaveCount(2)
  })

  test('a stepper takes every tap, and a key works at once', async ({ page }) => {
    await page.clock.install()
    await openRecipe(page, bread(), '/print')
    await choose(page, 'tab', 'Text')
    const size = async () =>
      parseFloat((await page.getByRole('group', { name: 'Font size' }).innerText()).match(/[\d.]+/))
    const before = await size()
    const [more, less] = [
      await centreOf(button(page, 'Increase Font size')),
      await centreOf(button(page, 'Decrease Font size')),
    ]
    await stopClock(page)
    for (const spot of [more, more, more]) await page.touchscreen.tap(...spot)
    await expect.poll(size).toBeGreaterThan(before)
    await page.touchscreen.tap(...less)
    const afterOne = await size()
    for (const spot of [less, less]) await page.touchscreen.tap(...spot)
    await expect.poll(size).toBe(before)
    expect(afterOne).toBeGreaterThan(before)

    await page.clock.resume()
    const fullScreen = await centreOf(button(page, 'Full screen'))
    await stopClock(page)
    await page.touchscreen.tap(...fullScreen)
    await expect(page.getByTestId('tap-shield')).toBeAttached()
    await button(page, 'Exit full screen').press('Enter')
    await expect(button(page, 'Full screen')).toBeVisible()
  })
})
