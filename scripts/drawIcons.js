// Draws the app's icons and splash image: a scored loaf, rising try after try.
import { colors } from '../app/style/tokens.js'
import { launchChromium } from './support/chromium.js'

const loaf = (crust, cut) => `<g fill="none" stroke-linecap="round" transform="translate(0 55)">
  <path stroke="${crust}" stroke-width="24" opacity=".45" d="M-215-222Q0-380 215-222"/>
  <path stroke="${crust}" stroke-width="24" opacity=".75" d="M-255-115C-130-285 130-285 255-115"/>
  <path fill="${crust}" d="M-300 105C-300-55-165-170 0-170S300-55 300 105c0 62-45 95-115 95h-370c-70 0-115-33-115-95Z"/>
  <path stroke="${cut}" stroke-width="32" d="M-170 65q10-70 60-115M-35 70q12-95 75-160M100 70q8-60 50-105"/></g>`

const onBrand = loaf(colors.page, colors.brand)
// Android draws a notification's icon from its transparency alone, so the cuts are holes.
const stencil = `<mask id="loaf">${loaf('white', 'black')}</mask>
  <rect x="-320" y="-320" width="640" height="640" fill="white" mask="url(#loaf)"/>`
const tile = `<rect x="-450" y="-450" width="900" height="900" rx="200" fill="${colors.brand}"/>${onBrand}`
const PICTURES = [
  { file: 'assets/icon', pixels: 1024, span: 900, ground: colors.brand, drawing: onBrand },
  { file: 'assets/adaptive-icon', pixels: 1024, span: 1300, ground: 'none', drawing: onBrand },
  { file: 'assets/splash', pixels: 1024, span: 1000, ground: 'none', drawing: loaf(colors.brand, colors.surface) },
  { file: 'assets/favicon', pixels: 96, span: 640, ground: 'none', drawing: loaf(colors.brand, colors.page) },
  { file: 'assets/notification-icon', pixels: 96, span: 660, ground: 'none', drawing: stencil },
  { file: 'public/icons/192', pixels: 192, span: 900, ground: 'none', drawing: tile },
  { file: 'public/icons/512', pixels: 512, span: 900, ground: 'none', drawing: tile },
  // A launcher may cut away all but a circle of four fifths of the width.
  { file: 'public/icons/maskable', pixels: 512, span: 1040, ground: colors.brand, drawing: onBrand },
  { file: 'public/icons/apple', pixels: 180, span: 900, ground: colors.brand, drawing: onBrand },
]

const browser = await launchChromium()
for (const { file, pixels, span, ground, drawing } of PICTURES) {
  const page = await browser.newPage({ viewport: { width: pixels, height: pixels } })
  const viewBox = [-span / 2, -span / 2, span, span].join(' ')
  await page.setContent(`<body style="margin:0;background:${ground}"><svg viewBox="${viewBox}">${drawing}</svg>`)
  await page.screenshot({ path: `${file}.png`, omitBackground: ground === 'none' })
}
await browser.close()
