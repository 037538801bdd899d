import { appendFileSync, cpSync, readFileSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'

import { colors } from '../app/style/tokens.js'
import { serveWeb } from '../scripts/support/serveWeb.js'
import { bread } from '../test/builders/index.js'
import { button, libraryCard, openApp, press } from './support/app.js'
import { expect, test } from './support/test.js'

const isKept = page => page.waitForFunction(() => navigator.serviceWorker.controller)

test('Chromium would install it, and it starts from its icon with the server gone', async ({
  playwright,
  launchOptions,
}, testInfo) => {
  const { url, stop } = await serveWeb()
  // A private window installs nothing, so this takes a profile on disk.
  const context = await playwright.chromium.launchPersistentContext(testInfo.outputPath('profile'), {
    ...launchOptions,
    serviceWorkers: 'allow',
  })
  const page = await context.newPage()
  await page.goto(`${url}index.html?/settings`)
  await isKept(page)
  stop()

  const devtools = await context.newCDPSession(page)
  expect(await devtools.send('Page.getInstallabilityErrors')).toEqual({ installabilityErrors: [] })
  const { errors, manifest, data } = await devtools.send('Page.getAppManifest')
  expect(errors).toEqual([])
  expect(manifest).toMatchObject({ startUrl: url, scope: url, id: url, display: 'kStandalone' })
  const { icons, theme_color } = JSON.parse(data)
  expect([theme_color, await page.locator('meta[name=theme-color]').getAttribute('content')]).toEqual([
    colors.surface,
    colors.surface,
  ])

  await page.goto(manifest.startUrl)
  await expect(page.getByText('No recipes yet')).toBeVisible()
  expect(await page.evaluate(() => [...document.fonts].filter(font => font.status === 'error').length)).toBe(0)
  const apple = await page.locator('link[rel=apple-touch-icon]').getAttribute('href')
  const widthOf = src => fetch(src).then(async file => (await createImageBitmap(await file.blob())).width)
  const maskable = icons.find(icon => icon.purpose === 'maskable').src
  expect([await page.evaluate(widthOf, apple), await page.evaluate(widthOf, maskable)]).toEqual([180, 512])
  await context.close()
})

test('controls keep clear of the notch and the home bar, also after a turn', async ({ page }) => {
  const devtools = await page.context().newCDPSession(page)
  const setInsets = insets => devtools.send('Emulation.setSafeAreaInsetsOverride', { insets })
  const box = name => button(page, name).boundingBox()
  await page.emulateMedia({ reducedMotion: 'reduce' })
  await setInsets({ top: 47, bottom: 34 })
  await openApp(page, { recipes: [bread()] })
  await expect(page.locator('meta[name=viewport]')).toHaveAttribute('content', /viewport-fit=cover/)
  expect((await box('Settings')).y).toBeGreaterThanOrEqual(47)
  const plus = await box('New Recipe')
  expect(plus.y + plus.height).toBeLessThanOrEqual(844 - 34)

  await page.setViewportSize({ width: 844, height: 390 })
  await setInsets({ left: 47, right: 47, bottom: 21 })
  await expect.poll(async () => (await box('Settings')).x + 44).toBeLessThanOrEqual(844 - 47)
})

test('being installed asks the browser to keep the storage', async ({ page }) => {
  await page.addInitScript(() => {
    navigator.storage.persist = async () => (window.askedToPersist = true)
  })
  await openApp(page)
  await page.evaluate(() => dispatchEvent(new Event('appinstalled')))
  expect(await page.evaluate(() => window.askedToPersist)).toBe(true)
})

test('a new build is offered on coming back to the app, and the recipes stay', async ({ browser }, testInfo) => {
  const site = testInfo.outputPath('site')
  cpSync('dist', site, { recursive: true })
  const { url, stop } = await serveWeb(site)
  const context = await browser.newContext({ serviceWorkers: 'allow' })
  const [page, other] = [await context.newPage(), await context.newPage()]
  await page.goto(url)
  await press(page, 'Try a sample recipe', 'Back')
  await isKept(page)
  await other.goto(url)
  await expect(libraryCard(other, 'Weekend loaf')).toBeVisible()
  await expect(button(page, 'Restart now')).toBeHidden()

  appendFileSync(join(site, 'index.html'), '<script>window.isNew = true</script>')
  const worker = join(site, 'offline.js')
  writeFileSync(worker, readFileSync(worker, 'utf8').replace(/("index.html",revision:")/, '$1new'))
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')))
  for (const tab of [page, other]) {
    await button(tab, 'Restart now').waitFor()
    expect(await tab.evaluate(() => window.isNew)).toBeUndefined()
    await press(tab, 'Restart now')
    await tab.waitForFunction(() => window.isNew)
    await expect(libraryCard(tab, 'Weekend loaf')).toBeVisible()
    await expect(button(tab, 'Restart now')).toBeHidden()
  }
  await context.close()
  stop()
})
