// Draws the app's icons and splash image: a loaf scored with the plus and minus of a comparison.
import { colors } from '../app/style/tokens.js'
import { launchChromium } from './support/chromium.js'

const loaf = (crust, cut) => `
  <path fill="${crust}" d="M-300 95C-300-85-165-205 0-205S300-85 300 95c0 70-45 105-115 105h-370c-70 0-115-35-115-105Z"/>
  <path stroke="${cut}" stroke-width="38" stroke-linecap="round" transform="rotate(-10)" d="M-180 5h140M-110-65v140M50 20h130"/>`

const onBrand = loaf(colors.page, colors.brand)
const PICTURES = [
  { file: 'icon', pixels: 1024, span: 900, ground: colors.brand, drawing: onBrand },
  { file: 'adaptive-icon', pixels: 1024, span: 1300, ground: 'none', drawing: onBrand },
  { file: 'splash', pixels: 1024, span: 1000, ground: 'none', drawing: loaf(colors.brand, colors.surface) },
  { file: 'favicon', pixels: 96, span: 640, ground: 'none', drawing: loaf(colors.brand, colors.page) },
]

const browser = await launchChromium()
for (const { file, pixels, span, ground, drawing } of PICTURES) {
  const page = await browser.newPage({ viewport: { width: pixels, height: pixels } })
  const viewBox = [-span / 2, -span / 2, span, span].join(' ')
  await page.setContent(`<body style="margin:0;background:${ground}"><svg viewBox="${viewBox}">${drawing}</svg>`)
  await page.screenshot({ path: `assets/${file}.png`, omitBackground: ground === 'none' })
}
await browser.close()
