import { createSample } from '../app/domain/index.js'
import { inAwkwardWords } from '../test/builders/awkward.js'
import { stamp } from '../test/builders/index.js'
import { expectAccessible } from './support/accessibility.js'
import { enlargeText } from './support/largeText.js'
import { layoutFaults } from './support/layoutFaults.js'
import { expect, test } from './support/test.js'
import { tour } from './support/tour.js'

const DEVICES = {
  'a small phone': { viewport: { width: 320, height: 568 } },
  'a tablet': { viewport: { width: 1024, height: 768 } },
  'a phone with 200% text': { viewport: { width: 390, height: 844 }, textScale: 2 },
}
// Set it to a folder to keep a picture of everything inspected.
const TOUR_PICTURES = process.env.TOUR_PICTURES

test.use({ serviceWorkers: 'block', reducedMotion: 'reduce' })

/** Runs in the page. Scrolls the top sheet or the screen down a page and says whether it moved, or to its top. */
async function turnPage(toTop) {
  const list = [...document.querySelectorAll('#root div')].findLast(
    div =>
      getComputedStyle(div).overflowY === 'auto' &&
      div.checkVisibility({ visibilityProperty: true }) &&
      !div.closest('[inert]'),
  )
  if (!list) return false
  const before = list.scrollTop
  list.scrollTop = toTop ? 0 : before + list.clientHeight
  await new Promise(resolve => setTimeout(resolve, 60))
  return list.scrollTop > before
}

async function inspect(page, name, picture) {
  await page.evaluate(turnPage, true)
  let part = 0
  do {
    await expect
      .configure({ soft: true })
      .poll(() => page.evaluate(layoutFaults), { message: name, timeout: 1500 })
      .toEqual([])
    if (TOUR_PICTURES)
      await page.screenshot({ path: `${TOUR_PICTURES}/${picture} ${String(part++).padStart(2, 0)}.png` })
  } while (await page.evaluate(turnPage, false))
  await page.evaluate(turnPage, true)
}

for (const [device, { viewport, textScale }] of Object.entries(DEVICES)) {
  for (const awkward of [false, true]) {
    const setting = device + (awkward ? ', in awkward words' : '')
    test.describe(`On ${setting}`, () => {
      test.use({ viewport })
      for (const [leg, walk] of Object.entries(tour)) {
        test(`nothing is cut off or out of reach in ${leg}`, async ({ page }) => {
          if (textScale) await enlargeText(page, textScale)
          const sample = createSample(stamp())
          let count = 0
          await walk(page, awkward ? inAwkwardWords(sample) : sample, async (name, heading) => {
            if (heading) await page.getByRole('heading', { name: heading, exact: true }).first().waitFor()
            await inspect(page, name, `${setting}/${leg} ${String(++count).padStart(2, 0)} ${name}`)
            if (!awkward) await expectAccessible(page)
          })
        })
      }
    })
  }
}
