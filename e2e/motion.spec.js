import { generateRecipe } from '../test/builders/generate.js'
import { bread } from '../test/builders/index.js'
import { button, libraryCard, openApp, openRecipe } from './support/app.js'
import { expect, test } from './support/test.js'

const WATCHED_FRAMES = 60

// A busy machine can drop every frame of a short glide.
test.describe.configure({ retries: 3 })

/** Does `act`, and counts the places in which the last element to match `selector` is drawn from then on. */
async function placesDrawn(page, selector, act) {
  const watcher = await page.evaluateHandle(watched => {
    const seen = { frames: 0, places: new Set() }
    const look = () => {
      const box = [...document.querySelectorAll(watched)].at(-1)?.getBoundingClientRect()
      if (box && box.top < innerHeight) seen.places.add([box.left, box.top, box.width].map(Math.round).join())
      seen.frames++
      requestAnimationFrame(look)
    }
    look()
    return seen
  }, selector)
  await act()
  const end = (await watcher.evaluate(({ frames }) => frames)) + WATCHED_FRAMES
  await page.waitForFunction(([seen, last]) => seen.frames > last, [watcher, end])
  return watcher.evaluate(({ places }) => places.size)
}

// Each gives the number of places between the first and the last.
const MOTIONS = {
  async 'a sheet'(page) {
    await openRecipe(page, bread())
    return (await placesDrawn(page, '[role=dialog] h2', () => button(page, 'More for Bread').click())) - 1
  },

  async 'the progress bar'(page) {
    await openRecipe(page, bread())
    await button(page, 'Cook').click()
    const flour = page.getByRole('checkbox', { name: /flour/ })
    await flour.hover()
    return (await placesDrawn(page, '[role=progressbar] [style*=scale]', () => flour.click())) - 2
  },

  async 'the revision strip'(page) {
    await openRecipe(page, generateRecipe({ revisions: 6 }))
    await button(page, 'History').click()
    return (await placesDrawn(page, '[role=radio]', () => page.getByRole('radio', { name: /^r5/ }).press('Space'))) - 2
  },

  async 'a swiped card'(page) {
    await openApp(page, { recipes: [bread()] })
    const { x, y } = await libraryCard(page, 'Bread').boundingBox()
    await page.mouse.move(x + 280, y + 30)
    await page.mouse.down()
    await page.mouse.move(x + 230, y + 30, { steps: 10 })
    await page.waitForTimeout(300)
    return (await placesDrawn(page, '[aria-label^="Bread,"]', () => page.mouse.up())) - 2
  },
}

for (const [name, placesBetween] of Object.entries(MOTIONS)) {
  const tag = name === 'a sheet' ? [] : '@full'
  test(`${name} glides, unless the system asks for less motion`, { tag }, async ({ page, otherCook: stillPage }) => {
    expect(await placesBetween(page)).toBeGreaterThan(0)
    await stillPage.setViewportSize(page.viewportSize())
    await stillPage.emulateMedia({ reducedMotion: 'reduce' })
    expect(await placesBetween(stillPage)).toBe(0)
  })
}

test('with less motion, no switch slides', async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' })
  await openRecipe(page, bread(), '/print')
  await page.getByRole('tab', { name: 'Show' }).click()
  await page.evaluate(() => document.addEventListener('transitionrun', () => (window.hasSlid = true)))
  await page.getByRole('switch', { name: 'Tags' }).click()
  await expect(page.getByRole('switch', { name: 'Tags' })).not.toBeChecked()
  expect(await page.evaluate(() => window.hasSlid)).toBeUndefined()
})
