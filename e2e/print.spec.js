import { readDocument } from '../app/domain/files/index.js'
import { recipeFolder } from '../test/builders/recipeFolder.js'
import { hardRecipes, weeknightSoup } from '../test/print/samples.js'
import { expectAccessible } from './support/accessibility.js'
import { button, libraryCard, openApp } from './support/app.js'
import { expectPreviewOf, previewSheets, savePdf } from './support/pdf.js'
import { expect, test } from './support/test.js'

const tab = (page, name) => page.getByRole('tab', { name, exact: true })
const radio = (page, name) => page.getByRole('radio', { name, exact: true })
const toggle = (page, name) => page.getByRole('switch', { name, exact: true })
const inPreview = (page, work, detail) =>
  page.frameLocator('iframe[title="Page preview"]').locator('main').evaluate(work, detail)

async function openPrint(page, document = weeknightSoup()) {
  await openApp(page, { recipes: [document], route: `/recipe/${document.id}/print/${document.currentRevisionId}` })
  await expect(previewSheets(page).first()).toBeVisible()
}

test('Acceptance check 11: the PDF is Letter size, in 2 columns, without tags', async ({ page }) => {
  await openApp(page, { recipes: [weeknightSoup()] })
  await libraryCard(page, 'Leek Soup').click()
  await button(page, 'Print/PDF').click()
  const before = await savePdf(page)
  expect(before.text).toContain('weeknight')
  expect(before.pages[0].width).toBeCloseTo(595, 0)

  await tab(page, 'Page').click()
  await page.getByLabel('Paper').selectOption('Letter')
  await button(page, 'Increase Columns').click()
  await tab(page, 'Show').click()
  await toggle(page, 'Tags').click()
  const pdf = await savePdf(page)

  expect(pdf.name).toBe('Leek Soup r1')
  expect(pdf.pages).toMatchObject([{ width: 612, height: 792 }])
  expect(pdf.text).not.toMatch(/weeknight|vegetarian|Save PDF/)
  const names = ['leeks', 'cream', 'potatoes', 'butter', 'stock', 'nutmeg']
  const places = names.map(name => pdf.pages[0].items.find(item => item.text.includes(name)))
  const [left, right] = [places.slice(0, 3), places.slice(3)]
  left.forEach((place, row) => {
    expect(place.x).toBeCloseTo(left[0].x, 0)
    expect(right[row].x).toBeCloseTo(right[0].x, 0)
    expect(right[row].x).toBeGreaterThan(place.x + 100)
    expect(right[row].y).toBeCloseTo(place.y, 0)
  })
})

test('the preview shows what is printed, page for page', async ({ page }) => {
  test.slow()
  for (const document of [
    hardRecipes()['60 steps'],
    ...recipeFolder()
      .slice(10, 14)
      .map(({ text }) => readDocument(text)),
  ]) {
    await openPrint(page, document)
    for (const preset of ['Large kitchen type', 'Card']) {
      await radio(page, preset).click()
      const { pages } = await savePdf(page, 'Print')
      await expect(page.getByText(new RegExp(`^${pages.length} pages?$`))).toBeVisible()
      await expectPreviewOf(page, pages)
    }
  }
})

test('a change keeps the scroll position, and never shows an empty desk or a stand-in font', async ({ page }) => {
  await openPrint(page, hardRecipes()['60 steps'])
  await inPreview(page, desk => {
    window.scrollTo(0, 500)
    window.flashes = 0
    const look = () => {
      const isWaiting = desk.querySelector('.sans') && !document.fonts.check('12px sans-0')
      if (isWaiting || !desk.querySelector('svg')) window.flashes++
    }
    new MutationObserver(look).observe(desk, { childList: true, subtree: true })
  })
  await tab(page, 'Text').click()
  await radio(page, 'Sans serif').click()
  await button(page, 'Increase Font size').click()
  await expect(previewSheets(page).locator('.sans[font-size="260"]').first()).toBeAttached()
  expect(await inPreview(page, () => [window.scrollY, window.flashes])).toEqual([500, 0])
})

test('zoom and full screen enlarge the sheets and stay on the same one', async ({ page }) => {
  await openPrint(page, hardRecipes()['60 steps'])
  const second = previewSheets(page).nth(1)
  const box = () => second.evaluate(sheet => sheet.getBoundingClientRect().toJSON())
  await second.evaluate(sheet => sheet.scrollIntoView())
  const { width } = await box()
  const expectLarger = async () => {
    await expect.poll(async () => (await box()).width).toBeGreaterThan(width * 1.3)
    await expect.poll(async () => Math.abs((await box()).top)).toBeLessThan(25)
  }
  await button(page, 'Zoom in').click()
  await expectLarger()
  await button(page, 'Zoom out').click()
  await expect.poll(async () => (await box()).width).toBe(width)
  await button(page, 'Full screen').click()
  await expectLarger()
  await expect(tab(page, 'Page')).toBeHidden()
  await button(page, 'Exit full screen').click()
  await expect(tab(page, 'Page')).toBeVisible()
})

test('the screen says where the settings had to give way', async ({ page }) => {
  await openPrint(page, hardRecipes()['60 steps'])
  await tab(page, 'Text').click()
  await toggle(page, 'Fit to one page').click()
  await expect(page.getByText(/doesn’t fit one page even at 8 pt/)).toBeVisible()
})

test('the preview can load nothing, run nothing and reach nothing of the app', async ({ page, faults }) => {
  await openPrint(page)
  const outcome = await inPreview(
    page,
    async (desk, url) => {
      const refused = []
      document.addEventListener('securitypolicyviolation', event => refused.push(event.effectiveDirective))
      desk.innerHTML = `<img src="${url}" onerror="window.ran = true"><link rel="stylesheet" href="${url}">`
      const fetched = await fetch(url).then(Boolean, () => false)
      while (refused.length < 4) await new Promise(resolve => setTimeout(resolve, 20))
      return { refused: refused.sort(), fetched, ran: Boolean(window.ran), origin: window.origin }
    },
    `${process.env.APP_URL}metadata.json`,
  )
  expect(outcome).toEqual({
    refused: ['connect-src', 'img-src', 'script-src-attr', 'style-src-elem'],
    fetched: false,
    ran: false,
    origin: 'null',
  })
  await expect(page.getByTitle('Page preview')).toHaveAttribute('sandbox', 'allow-scripts')
  expect(faults.splice(0).filter(fault => !/Content Security Policy/.test(fault))).toEqual([])
})

test('without a print dialog, only Save PDF is offered', async ({ page }) => {
  await page.addInitScript(() => (window.print = undefined))
  await openPrint(page)
  await expect(button(page, 'Save PDF')).toBeVisible()
  await expect(button(page, 'Print')).toHaveCount(0)
})

test('print fonts and layout code first run when Print Layout opens, and code for books not even then', async ({
  page,
}) => {
  const MARKERS = ['woff2:', 'nextBreak()', 'To fit better, the side', 'font-variant-ligatures:none']
  const BOOK_MARKERS = ['The book option', 'Give the book a name', 'A book needs at least one recipe']
  // A module has run if the outermost function round its marker has.
  const markersRun = async visit => {
    await page.coverage.startJSCoverage()
    await visit()
    const scripts = await page.coverage.stopJSCoverage()
    const { source, functions } = scripts.find(script => script.source.includes(MARKERS[0]))
    const ranges = functions.slice(1).map(({ ranges: [whole] }) => whole)
    return [...MARKERS, ...BOOK_MARKERS].filter(marker => {
      const at = source.indexOf(marker)
      expect(at).toBeGreaterThan(0)
      return ranges.find(({ startOffset, endOffset }) => startOffset < at && at < endOffset)?.count > 0
    })
  }
  const openRecipe = async () => {
    await openApp(page, { recipes: [soup] })
    await libraryCard(page, 'Leek Soup').click()
    await button(page, 'Print/PDF').waitFor()
    // Long enough for any work that the screen put off.
    await page.waitForTimeout(2000)
  }
  const soup = weeknightSoup()
  expect(await markersRun(openRecipe)).toEqual([])
  expect(await markersRun(() => openPrint(page, hardRecipes()['60 steps']))).toEqual(MARKERS)
})

test('a preset is made by keyboard, and is back after a reload', async ({ page }) => {
  await openPrint(page)
  await tab(page, 'Text').press('Space')
  await button(page, 'Increase Font size').press('Enter')
  await tab(page, 'Presets').press('Enter')
  await button(page, 'Save as preset').press('Enter')
  await expect(page.getByLabel('Preset name')).toBeFocused()
  await page.keyboard.type('Fridge door')
  await page.keyboard.press('Enter')
  await expect(radio(page, 'Fridge door')).toBeChecked()
  await page.reload()
  await expect(radio(page, 'Fridge door')).toBeChecked()
  const { pages } = await savePdf(page)
  expect(pages[0].items.find(item => item.text.includes('Simmer')).size).toBeCloseTo(13, 1)
})

for (const viewport of [
  { width: 320, height: 568 },
  { width: 1024, height: 768 },
]) {
  const tag = viewport.width > 320 ? '@full' : []
  test(
    `every tab, sheet and the Presets screen are accessible at ${viewport.width} px, with the pages in sight`,
    { tag },
    async ({ page }) => {
      await page.setViewportSize(viewport)
      await openPrint(page)
      await tab(page, 'Text').click()
      await button(page, 'Increase Font size').click()
      for (const name of ['Page', 'Text', 'Show', 'Batch', 'Presets']) {
        await tab(page, name).click()
        await expect(page.getByTitle('Page preview')).toBeInViewport({ ratio: 0.99 })
        expect(await page.getByRole('tabpanel').evaluate(panel => panel.scrollWidth - panel.clientWidth)).toBe(0)
        await expectAccessible(page)
      }
      await button(page, 'Save as preset').click()
      await button(page, 'Save preset').click()
      await expect(page.getByText('Give the preset a name.')).toBeVisible()
      await expectAccessible(page)
      await page.getByLabel('Preset name').fill('Fridge door')
      await button(page, 'Save preset').click()
      await button(page, 'Manage presets').click()
      await button(page, 'More for Card').click()
      await button(page, 'Duplicate').click()
      await expect(page.getByText('Card copy').last()).toBeVisible()
      await expectAccessible(page)
    },
  )
}
