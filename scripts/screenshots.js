// Takes the README's picture from the running app, on the sample recipe.
import { button, openApp } from '../e2e/support/app.js'
import { previewSheets } from '../e2e/support/pdf.js'
import { launchChromium } from './support/chromium.js'
import { serveWeb } from './support/serveWeb.js'

const PHONE = { width: 390, height: 844 }

const server = await serveWeb()
process.env.APP_URL = server.url
// Without this flag the preview's frame is drawn at half the resolution.
const browser = await launchChromium({ args: ['--force-device-scale-factor=2'] })
const page = await browser.newPage({ viewport: PHONE, deviceScaleFactor: 2, locale: 'en-GB', reducedMotion: 'reduce' })
const shots = []

async function shoot() {
  await page.mouse.move(0, 0)
  await page.waitForTimeout(800)
  shots.push((await page.screenshot()).toString('base64'))
}

await openApp(page)
await button(page, 'Try a sample recipe').click()
await button(page, 'History').click()
await button(page, 'Full timeline').click()
await shoot()
await button(page, 'Back').click()

await page.getByRole('radio', { name: /^r3/ }).click()
await button(page, 'Compare').last().click()
await shoot()
await button(page, 'Back').click()

await button(page, 'Tries').click()
await shoot()
await button(page, 'Back').click()

await page.getByRole('radio', { name: /^r6/ }).click()
await page.getByRole('button', { name: /fine salt/ }).click()
await shoot()
await button(page, 'Back').click()

await button(page, 'Print/PDF').click()
await page.getByRole('radio', { name: /^Large kitchen type/ }).click()
await previewSheets(page).first().waitFor()
await shoot()

const sheet = await browser.newPage({ deviceScaleFactor: 1.25 })
const phoneHtml = shot =>
  `<img src="data:image/png;base64,${shot}" width="${PHONE.width}" style="border-radius:24px;border:1px solid #dcd8c8">`
await sheet.setContent(`<main style="display:flex;gap:20px;width:max-content">${shots.map(phoneHtml).join('')}</main>`)
await sheet.locator('main').screenshot({ path: 'docs/screens.png', omitBackground: true })
await browser.close()
server.stop()
