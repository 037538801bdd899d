import fc from 'fast-check'

import { readDocument } from '../app/domain/files/index.js'
import { builtInPresets, drawPrint, gatherLog, layOutComparison, layOutLog } from '../app/domain/print/index.js'
import { recipeFolder } from '../test/builders/recipeFolder.js'
import { twelveTries } from '../test/builders/twelveTries.js'
import { arbitraryPreset } from '../test/print/arbitraryPreset.js'
import { hardRecipes, revisedLoaf } from '../test/print/samples.js'
import { keeperStart, sidesOf, tellingsOf, viewOf, withHistory } from '../test/print/stories.js'
import { choose, openRecipe, press } from './support/app.js'
import { expectPreviewOf, previewSheets, printHtml, savePdf } from './support/pdf.js'
import { holdsInOrder, pdfFaults, pdfPageFaults, readable } from './support/pdfFaults.js'
import { expect, test } from './support/test.js'
import { hasWebKit, printWithWebKit } from './support/webkit.js'

const BUILT_IN = builtInPresets('A4')
const hard = Object.entries(hardRecipes()).map(([name, recipe]) => [name, withHistory(recipe)])
const given = recipeFolder().map(({ name, text }) => [name, readDocument(text)])
const histories = [['twelve tries', twelveTries()], ...hard, ...given]

const isRightToLeft = text => /[\u0590-\u06ff]/.test(text)

/** What the PDF has where the blocks that pass `isWanted` were placed, or only in one half of the page. */
function textUnder(pdf, print, isWanted, half) {
  const isInHalf = ({ x, width }) => half === undefined || Number(x + width / 2 > print.widthPt / 2) === half
  const texts = print.pages.flatMap((blocks, page) =>
    blocks
      .filter(isWanted)
      .flatMap(({ y, height }) =>
        pdf.pages[page].items
          .filter(item => item.y > y && item.y < y + height && isInHalf(item))
          .map(({ text }) => text),
      ),
  )
  return readable(texts.join(''))
}

function logJob(document, preset) {
  const log = gatherLog(document)
  const print = drawPrint(layOutLog(log, preset, { charts: log.chartable.map(({ id }) => id) }))
  function faultsOf(pdf) {
    const keeper = ({ pages }) => pages.slice(keeperStart(print))
    const keeperPrint = { ...print, pages: keeper(print), pageCount: keeper(print).length }
    const plain = { ...preset, show: { ...preset.show, changes: false } }
    const told = textUnder(pdf, print, ({ role }) => ['try', 'cook'].includes(role))
    const tellings = tellingsOf(document).filter(text => !isRightToLeft(text))
    return [
      ...pdfFaults({ pages: keeper(pdf) }, keeperPrint, log.closing.revisions[0], plain),
      ...(holdsInOrder(told, readable(tellings.join(''))) ? [] : ['a try or a note is missing']),
    ]
  }
  return { print, preset, faultsOf }
}

function comparisonJob(document, preset) {
  const view = viewOf(document)
  const print = drawPrint(layOutComparison(view, preset, { hasNotes: true }))
  const sides = sidesOf(view)
  const isMisread = pdf => side =>
    !holdsInOrder(
      textUnder(pdf, print, ({ id }) => id === side.key, side.column),
      readable(side.text),
    )
  // A PDF keeps right-to-left text in another order, and such a page is mirrored.
  const faultsOf = pdf => (sides.some(({ text }) => isRightToLeft(text)) ? [] : sides.filter(isMisread(pdf)))
  return { print, preset, faultsOf }
}

const jobsOf = (document, preset) => [logJob(document, preset), comparisonJob(document, preset)]
const builtInFor = at => BUILT_IN[at % BUILT_IN.length]

function check({ print, preset, faultsOf }, pdf) {
  const faults = pdfPageFaults(pdf, print, preset)
  const about = `${print.title} ${print.label} in ${JSON.stringify(preset)}`
  expect.soft(faults.length ? faults : faultsOf(pdf), about).toEqual([])
}

histories.forEach(([name, document], at) => {
  const printsIn =
    preset =>
    async ({ page }) => {
      for (const job of jobsOf(document, preset)) check(job, await printHtml(page, job.print.html))
    }
  const [own] = fc.sample(arbitraryPreset, { seed: at, numRuns: 1, unbiased: true })
  const details = at % 4 ? { tag: '@full' } : {}
  test(`Chromium prints the log and a comparison of ${name} as laid out`, details, printsIn(builtInFor(at)))
  test(`Chromium prints those of ${name} in further settings`, { tag: '@full' }, printsIn(own))
})

test('WebKit prints a sample of logs and comparisons as laid out', { tag: '@full' }, async () => {
  test.skip(!process.env.CI && !hasWebKit(), 'WebKitGTK and xvfb-run aren’t installed')
  test.slow()
  const jobs = histories.filter((_, at) => at % 4 === 0).flatMap(([, document], at) => jobsOf(document, builtInFor(at)))
  const pdfs = await printWithWebKit(
    jobs.map(({ print }) => print),
    name => test.info().outputPath(name),
  )
  jobs.forEach((job, at) => check(job, pdfs[at]))
})

test('a cook’s markup stays text in a log and a comparison', async ({ page }) => {
  for (const { print } of jobsOf(withHistory(hardRecipes().markup), BUILT_IN[0])) {
    await page.setContent(print.html)
    const tags = await page.locator('body *').evaluateAll(nodes => [...new Set(nodes.map(node => node.tagName))])
    expect(tags.sort()).toEqual(['path', 'rect', 'svg', 'text', 'tspan'])
    await expect(page.locator('body')).toContainText('<b>Bold</b>')
  }
})

test('the timeline prints the log of the revisions that it shows, as previewed', async ({ page }) => {
  await openRecipe(page, twelveTries(), '/timeline')
  await press(page, 'Timeline options')
  await page.getByLabel('Cooked only').click()
  await press(page, 'Done')
  await press(page, 'Print the development log')
  await expect(previewSheets(page).first()).toContainText('12 of 13 revisions')
  await page.getByLabel('Revisions in the log').selectOption('all')
  await choose(page, 'switch', 'Tasting notes')
  await choose(page, 'switch', 'starter')
  const pdf = await savePdf(page)
  expect(pdf.name).toBe('Country loaf development log')
  expect(pdf.text).toMatch(/13 revisions[^]*starter · [^]*Table of tries[^]*The favourite/)
  expect(pdf.text).not.toContain('Gone by lunch')
  await expectPreviewOf(page, pdf.pages)
})

test('Compare prints its pair in the amounts that it shows, as previewed', async ({ page }) => {
  await openRecipe(page, revisedLoaf(), '/compare')
  await press(page, /^Amounts:/)
  await choose(page, 'radio', 'Percentages')
  await press(page, 'Done', 'More for this comparison', 'Print/PDF')
  await choose(page, 'switch', 'Changes only')
  const pdf = await savePdf(page)
  expect(pdf.text).toMatch(/70% water[^]*75% water/)
  expect(pdf.text).not.toContain('Chill overnight')
  await expectPreviewOf(page, pdf.pages)
})
