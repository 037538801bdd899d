import fc from 'fast-check'

import { readDocument } from '../app/domain/files/index.js'
import { currentRevision } from '../app/domain/history/index.js'
import { builtInPresets, renderPrint } from '../app/domain/print/index.js'
import { FACES } from '../app/domain/print/type/faces.generated.js'
import { recipe, step } from '../test/builders/index.js'
import { recipeFolder } from '../test/builders/recipeFolder.js'
import { arbitraryPreset } from '../test/print/arbitraryPreset.js'
import { hardRecipes, plainPreset, weeknightSoup } from '../test/print/samples.js'
import { printHtml } from './support/pdf.js'
import { pdfFaults } from './support/pdfFaults.js'
import { expect, test } from './support/test.js'
import { hasWebKit, printWithWebKit } from './support/webkit.js'

const CRAMPED = plainPreset({ fontPt: 20, marginMm: 40, ingredientColumns: 3 })
const BUILT_IN = builtInPresets('Letter')

const HARD = Object.entries(hardRecipes())
const recipes = [...HARD, ...recipeFolder().map(({ name, text }) => [name, readDocument(text)])]

/** Each recipe gets a built-in preset, the most cramped settings and some of its own. */
const presetsFor = seed => [
  BUILT_IN[seed % BUILT_IN.length],
  CRAMPED,
  ...fc.sample(arbitraryPreset, { seed, numRuns: 3, unbiased: true }),
]

function job(document, preset) {
  const revision = currentRevision(document)
  const print = renderPrint(document, revision.id, preset)
  return {
    print,
    check: pdf =>
      expect
        .soft(pdfFaults(pdf, print, revision, preset), `${revision.title} in ${JSON.stringify(preset)}`)
        .toEqual([]),
  }
}

recipes.forEach(([name, document], index) => {
  const printsIn =
    presets =>
    async ({ page }) => {
      for (const preset of presets) {
        const { print, check } = job(document, preset)
        check(await printHtml(page, print.html))
      }
    }
  const presets = presetsFor(index)
  const isRepeat = index >= HARD.length && index % 8 > 0
  test(`Chromium prints ${name} as laid out`, { tag: isRepeat ? '@full' : [] }, printsIn(presets.slice(0, 3)))
  test(`Chromium prints ${name} in further settings`, { tag: '@full' }, printsIn(presets.slice(3)))
})

test('WebKit prints a sample as laid out', { tag: '@full' }, async () => {
  test.skip(!process.env.CI && !hasWebKit(), 'WebKitGTK and xvfb-run aren’t installed')
  test.slow()
  const sample = recipes.filter((_, index) => index < HARD.length || index % 3 === 0)
  const jobs = sample.flatMap(([, document], index) => [0, 2].map(which => job(document, presetsFor(index)[which])))
  const pdfs = await printWithWebKit(
    jobs.map(({ print }) => print),
    name => test.info().outputPath(name),
  )
  jobs.forEach(({ check }, index) => check(pdfs[index]))
})

test('a PDF’s text reads in order and can be searched', async ({ page }) => {
  const { print } = job(weeknightSoup(), plainPreset({ ingredientColumns: 2, show: { revisionLabel: false } }))
  const { text } = await printHtml(page, print.html)
  expect(text.replace(/\s+/g, ' ')).toBe(
    'Leek Soup Serves 4 · weeknight · vegetarian Ingredients 3 leeks, sliced ⅔ cup cream 2–3½ potatoes 30 g butter ' +
      '1 l stock nutmeg Method 1 Soften the vegetables. 2 Simmer for 20 minutes. 3 Blend until smooth. ' +
      '4 Season and serve. Leek Soup Revision 1 · Page 1 of 1',
  )
})

test('right-to-left text starts at the right, in either direction of page', async ({ page }) => {
  const hebrew = step('מערבבים היטב!')
  for (const title of ['Soup', 'מרק']) {
    await page.setContent(job(recipe({ title, steps: [hebrew] }), plainPreset()).print.html)
    const [first, last] = await page
      .locator('text', { hasText: hebrew.text })
      .evaluate(text => [0, text.getNumberOfChars() - 1].map(index => text.getExtentOfChar(index).x / 20))
    expect(first).toBeGreaterThan(500)
    expect(last).toBeLessThan(first - 30)
  }
})

test('a cook’s markup stays text', async ({ page }) => {
  await page.setContent(job(hardRecipes().markup, plainPreset()).print.html)
  const tags = await page.locator('body *').evaluateAll(nodes => [...new Set(nodes.map(node => node.tagName))])
  expect(tags.sort()).toEqual(['rect', 'svg', 'text', 'tspan'])
  expect(await page.title()).toBe('</title></style><b>Bold</b> & "quoted" r1')
})

for (const typeface of ['serif', 'sans']) {
  test(`no ${typeface} line is drawn wider than it was measured`, async ({ page }) => {
    const letters = FACES[typeface].flatMap(part => [...part.characters])
    const texts = fc.sample(fc.string({ unit: fc.constantFrom(...letters), minLength: 300, maxLength: 400 }), {
      seed: 1,
      numRuns: 20,
    })
    const document = recipe({ steps: [...texts, 'fifbf)TVRAgj'.repeat(40)].map(step) })
    const { print } = job(document, plainPreset({ typeface }))
    await page.setContent(print.html)
    await page.evaluate(() => document.fonts.ready)
    const drawn = await page.locator('text').evaluateAll(lines => lines.map(line => line.getComputedTextLength() / 20))
    const measured = print.pages.flat().flatMap(block => block.marks.filter(mark => mark.kind === 'text'))
    expect(drawn).toHaveLength(measured.length)
    expect(Math.max(...drawn.map((width, index) => width - measured[index].width))).toBeLessThan(0.3)
  })
}
