import { expect } from '@playwright/test'
import { getDocument } from 'pdfjs-dist/legacy/build/pdf.mjs'

import { button } from './app.js'

/**
 * A PDF as `{ pages, text }`. A page is `{ width, height, text, items }`, and an item is a run of text with its
 * `x`, `width`, `size` and baseline `y`, in points from the top left corner.
 */
export async function readPdf(bytes) {
  const loading = getDocument({ data: new Uint8Array(bytes), verbosity: 0 })
  const pdf = await loading.promise
  const pages = []
  for (let number = 1; number <= pdf.numPages; number++) {
    const page = await pdf.getPage(number)
    const viewport = page.getViewport({ scale: 1 })
    const content = await page.getTextContent({ disableNormalization: true })
    const items = content.items
      .filter(item => item.str.trim())
      .map(({ str, transform, width, height }) => {
        const [x, y] = viewport.convertToViewportPoint(transform[4], transform[5])
        return { text: str, x, y, width, size: height }
      })
    const text = content.items.map(item => item.str + (item.hasEOL ? '\n' : '')).join('')
    pages.push({ width: viewport.width, height: viewport.height, text, items })
  }
  await loading.destroy()
  return { pages, text: pages.map(page => page.text).join('\n') }
}

/** Prints a whole HTML document with Chromium, in `sheet`, a page kept for the purpose. */
export async function printHtml(sheet, html) {
  await sheet.setContent(html)
  return readPdf(await sheet.pdf({ preferCSSPageSize: true }))
}

// A headless browser has no print dialog, so this notes what the dialog would have been opened on.
function catchNextPrint() {
  window.nextPrint = new Promise(resolve => {
    const note = view => () => resolve({ html: view.frameElement?.srcdoc, name: document.title })
    const watchFrame = ({ target }) => {
      if (target.contentDocument) target.contentWindow.print = note(target.contentWindow)
    }
    window.print = note(window)
    document.addEventListener('load', watchFrame, { capture: true })
  })
}

/**
 * On the Print Layout screen, presses Save PDF (or another button) and returns the real PDF of what the app printed:
 * `readPdf`'s result, with the `name` that the browser would offer for the file.
 */
export async function savePdf(page, buttonName = 'Save PDF') {
  await page.evaluate(catchNextPrint)
  await button(page, buttonName).click()
  const { html, name } = await page.evaluate(() => window.nextPrint)
  if (!html) throw new Error('The app printed its own window, not the pages.')
  const sheet = await page.context().newPage()
  const pdf = await printHtml(sheet, html)
  await sheet.close()
  return { ...pdf, name }
}

/** The sheets of paper in the preview. */
export const previewSheets = page => page.frameLocator('iframe[title="Page preview"]').getByRole('region')

/** Scrolls through the preview, and finds each of a PDF's `pages` on its sheet. */
export async function expectPreviewOf(page, pages) {
  const squeezed = text => text.replace(/\s/g, '')
  await expect(previewSheets(page)).toHaveCount(pages.length)
  for (const [index, { text }] of pages.entries()) {
    const sheet = previewSheets(page).nth(index)
    await sheet.evaluate(section => section.scrollIntoView())
    await expect.poll(async () => squeezed(await sheet.textContent())).toBe(squeezed(text))
  }
}
