// Takes the manual's pictures from the running app: the sample recipe for the README, and the guide's plain loop.
import { button, choose, openApp, press } from '../e2e/support/app.js'
import { field } from '../e2e/support/editor.js'
import { previewSheets } from '../e2e/support/pdf.js'
import { launchChromium } from './support/chromium.js'
import { serveWeb } from './support/serveWeb.js'

const PHONE = { width: 390, height: 844 }
const QUICHE = `Quiche

1 pastry case
3 eggs
⅔ cup milk
100 g cheddar, grated

Whisk the eggs with the milk, and stir in the cheddar.
Pour into the case, and bake for 35 minutes.`

const server = await serveWeb()
process.env.APP_URL = server.url
// Without this flag the preview's frame is drawn at half the resolution.
const browser = await launchChromium({ args: ['--force-device-scale-factor=2'] })
const shots = []
let page

async function startAfresh() {
  page = await browser.newPage({ viewport: PHONE, deviceScaleFactor: 2, locale: 'en-GB', reducedMotion: 'reduce' })
  await openApp(page)
}

async function shoot() {
  await page.mouse.move(0, 0)
  // Long enough for a toast to go.
  await page.waitForTimeout(4200)
  shots.push((await page.screenshot()).toString('base64'))
}

/** Sets the shots taken since the last picture side by side. */
async function saveShots(path) {
  const sheet = await browser.newPage({ deviceScaleFactor: 1.25 })
  const phoneHtml = shot =>
    `<img src="data:image/png;base64,${shot}" width="${PHONE.width}" style="border-radius:24px;border:1px solid #dcd8c8">`
  const phones = shots.splice(0).map(phoneHtml).join('')
  await sheet.setContent(`<main style="display:flex;gap:20px;width:max-content">${phones}</main>`)
  await sheet.locator('main').screenshot({ path, omitBackground: true })
}

await startAfresh()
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
await saveShots('docs/screens.png')

await startAfresh()
await press(page, 'Paste a recipe')
await field(page, 'The recipe’s text').fill(QUICHE)
await shoot()
await press(page, 'Continue', 'Save', 'Cook', 'Change something', /milk/)
await field(page, 'Quantity').fill('1')
await press(page, 'Use this')
await choose(page, 'checkbox', /pastry/)
await shoot()
await press(page, 'Finish', 'Finish cooking', /Rate it$/)
await choose(page, 'radio', '4 stars')
await field(page, 'Notes').fill('Soggy base. Next time: blind bake.')
await shoot()
await press(page, 'Save notes')
await shoot()
await press(page, 'Keep it in the recipe', 'Add to the list', 'Back')
await shoot()
await saveShots('docs/loop.png')

await browser.close()
server.stop()
