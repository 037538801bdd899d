import { createSample } from '../app/domain/library/index.js'
import { size } from '../app/style/tokens.js'
import { inAwkwardWords } from '../test/builders/awkward.js'
import { stamp } from '../test/builders/index.js'
import { expectAccessible } from './support/accessibility.js'
import { button, openApp } from './support/app.js'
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

test.use({ reducedMotion: 'reduce' })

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
      .poll(() => page.evaluate(layoutFaults), { message: name, timeout: 5000 })
      .toEqual([])
    if (TOUR_PICTURES)
      await page.screenshot({ path: `${TOUR_PICTURES}/${picture} ${String(part++).padStart(2, 0)}.png` })
  } while (await page.evaluate(turnPage, false))
  await page.evaluate(turnPage, true)
}

for (const [device, { viewport, textScale }] of Object.entries(DEVICES)) {
  // What fits a phone has room on a tablet.
  for (const awkward of viewport.width < size.tablet ? [false, true] : [false]) {
    const setting = device + (awkward ? ', in awkward words' : '')
    test.describe(`On ${setting}`, { tag: setting === 'a small phone' ? [] : '@full' }, () => {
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

test('large text is emulated as a phone draws it', async ({ page }) => {
  await enlargeText(page, 2)
  await openApp(page)
  await button(page, 'Try a sample recipe').click()
  await expect(page.getByText('Cook', { exact: true })).toHaveCSS('font-size', '32px')
  await expect(page.getByText('Cook', { exact: true })).toHaveCSS('line-height', '46px')
  await expect(page.getByRole('heading', { name: 'Weekend loaf' })).toHaveCSS('font-size', '32.5px')
  await expect(button(page, 'Back').locator('[dir]')).toHaveCSS('font-size', '24px')
  await button(page, 'History').click()
  await expect(page.getByRole('radio').first()).toHaveCSS('width', '296px')
})

test('axe notices faint text, also on its second look at a page', async ({ page }) => {
  await openApp(page)
  await expectAccessible(page)
  await page.getByText('New Recipe').evaluate(text => Object.assign(text.style, { color: '#999', background: '#aaa' }))
  await expect(expectAccessible(page)).rejects.toThrow('color-contrast')
})

test('the inspection notices text that is cut off, spilt, overlaid or squeezed', async ({ page }) => {
  const spoilers = {
    Clipped: { height: '8px', overflow: 'hidden' },
    'Outside its box': { position: 'relative', left: '300px' },
    Overlaps: { position: 'relative', top: '54px' },
    Split: { width: '20px' },
  }
  await openApp(page)
  const label = page.getByText('New Recipe')
  for (const [fault, style] of Object.entries(spoilers)) {
    await label.evaluate((text, spoilt) => Object.assign(text.style, spoilt), style)
    expect(await page.evaluate(layoutFaults)).toContainEqual(expect.stringContaining(fault))
    await label.evaluate(text => text.removeAttribute('style'))
  }
})
