import { readDocument } from '../app/domain/files/index.js'
import { currentRevision } from '../app/domain/history/index.js'
import { builtInPresets, renderBook } from '../app/domain/print/index.js'
import { generateRecipe } from '../test/builders/generate.js'
import { recipeFolder } from '../test/builders/recipeFolder.js'
import { hardRecipes } from '../test/print/samples.js'
import { choose, openApp, press } from './support/app.js'
import { expectPreviewOf, previewSheets, printHtml, savePdf } from './support/pdf.js'
import { pdfFaults, pdfPageFaults, readable } from './support/pdfFaults.js'
import { expect, test } from './support/test.js'
import { hasWebKit, printWithWebKit } from './support/webkit.js'

const [everyday, , card, , bakersSheet, cookbook, paperback] = builtInPresets('A4')
const documents = [...Object.values(hardRecipes()), ...recipeFolder().map(({ text }) => readDocument(text))]
const entries = documents.map(document => ({ document }))
const BOUND = {
  title: '<b>Ours</b> & yours',
  chapters: ['soup', 'bread'],
  bindingMm: 10,
  facingPages: true,
  sharesPages: true,
  copyright: '© Cook A',
  dedication: 'For Gran',
  introduction: 'We cooked it again. '.repeat(300),
}

/** The text of the page that the PDF itself shows this number on. */
function pageNumbered(pdf, number) {
  const isFolio = (item, page) => item.text.trim() === String(number) && page.items.every(({ y }) => y < item.y + 1)
  return pdf.pages.find(page => page.items.some(item => isFolio(item, page)))?.text ?? ''
}

function bookFaults(pdf, book, preset) {
  const faults = pdfPageFaults(pdf, book, preset)
  const textOf = pages => readable(pages.map(page => page.text).join(''))
  const last = book.recipes.at(-1)
  const lists = {
    contents: textOf(pdf.pages.slice(1, book.recipes[0].page - 1)),
    index: textOf(pdf.pages.slice(last.page + last.pageCount - 1)),
  }
  for (const { recipeId, page, pageCount } of book.recipes) {
    const revision = currentRevision(documents.find(document => document.id === recipeId))
    const own = ({ pages }) => pages.slice(page - 1, page - 1 + pageCount)
    faults.push(...pdfFaults({ pages: own(pdf) }, { ...book, pages: own(book), pageCount }, revision, preset))
    // A PDF may name an East Asian character by another with the same glyph.
    const title = readable(revision.title).replace(/^.*[\u2e80-\u9fff]/s, '')
    if (!readable(pageNumbered(pdf, page)).includes(title) || pageNumbered(pdf, page) !== pdf.pages[page - 1].text) {
      faults.push(`page ${page} isn’t “${title}”`)
    }
    for (const [name, text] of Object.entries(lists)) {
      if (!text.includes(title + page)) faults.push(`the ${name} lacks “${title} ${page}”`)
    }
  }
  return faults
}

for (const [name, preset, details] of [
  ['a bound book', cookbook, {}],
  ['a book in two columns', { ...everyday, ingredientColumns: 2 }, { tag: '@full' }],
  ['an A5 book', { ...everyday, paper: 'A5' }, { tag: '@full' }],
  ['a 6×9 in book', paperback, { tag: '@full' }],
  [
    'a book of its own size',
    { ...cookbook, paper: 'Own', ownSize: { width: 189, height: 246, unit: 'mm' } },
    { tag: '@full' },
  ],
  ['a book of baker’s sheets', bakersSheet, { tag: '@full' }],
  ['a set of cards', card, { tag: '@full' }],
]) {
  test(`Chromium prints ${name} as laid out, with the right numbers`, details, async ({ page }) => {
    test.slow()
    const book = renderBook(entries, preset, BOUND)
    const pdf = await printHtml(page, book.html)
    expect(bookFaults(pdf, book, preset)).toEqual([])
    expect(readable(pdf.pages[0].text)).toBe(readable(BOUND.title))
  })
}

test('WebKit prints a sample book as laid out, with the right numbers', { tag: '@full' }, async () => {
  test.skip(!process.env.CI && !hasWebKit(), 'WebKitGTK and xvfb-run aren’t installed')
  test.slow()
  const sample = entries.filter((_, index) => index < 4 || index % 3 === 0)
  const presets = [cookbook, paperback]
  const books = presets.map(preset => renderBook(sample, preset, BOUND))
  const pdfs = await printWithWebKit(books, name => test.info().outputPath(name))
  expect(pdfs.flatMap((pdf, at) => bookFaults(pdf, books[at], presets[at]))).toEqual([])
})

test('a book’s preview shows its PDF page for page, holding only a few at a time', async ({ page }) => {
  test.slow()
  await openApp(page, { recipes: Array.from({ length: 20 }, (_, seed) => generateRecipe({ seed, revisions: 1 })) })
  await press(page, 'Books', 'New book')
  await page.getByLabel('Book name').fill('Loaves')
  await press(page, 'Choose recipes', 'Add all 20', 'Done', 'Sort by title', 'Print/PDF')
  await choose(page, 'switch', 'Title page')
  const { name, pages } = await savePdf(page)
  expect([name, pages[0].text]).toEqual(['Loaves', expect.stringMatching(/^Contents/)])
  await expectPreviewOf(page, pages)
  expect(await previewSheets(page).locator('svg').count()).toBeLessThanOrEqual(15)

  await choose(page, 'tab', 'Text')
  await press(page, 'Decrease Font size')
  await expect(previewSheets(page).last().locator('[font-size="220"]').first()).toBeInViewport()
  await page.reload()
  await expect(page.getByText(/Edited from Cookbook/)).toBeVisible()
})
