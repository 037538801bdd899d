import fc from 'fast-check'

import { generateRecipe } from '../../../../test/builders/generate.js'
import { salt } from '../../../../test/builders/histories.js'
import { bread, cooked, revise, setIngredient, stamp } from '../../../../test/builders/index.js'
import { cookEveryRevision, twelveTries } from '../../../../test/builders/twelveTries.js'
import { arbitraryPreset } from '../../../../test/print/arbitraryPreset.js'
import {
  areaOf,
  blocksOf,
  linesOf,
  needlessHyphens,
  pageFaults,
  textFaults,
  textOf,
} from '../../../../test/print/pageFaults.js'
import { squeezed } from '../../../../test/print/rowTexts.js'
import { hardRecipes, plainPreset } from '../../../../test/print/samples.js'
import { keeperStart, tellingsOf, withHistory } from '../../../../test/print/stories.js'
import { saveIdeas, tickIdeas } from '../../cooking/index.js'
import { renderLog, renderPrint } from '../../index.js'
import { gatherLog } from './gatherLog.js'
import { layOutLog } from './renderLog.js'

const loaf = twelveTries()
const logOf = (document, options, preset) => renderLog(document, plainPreset(preset), { locale: 'en-GB', ...options })
const textsOf = (print, role) => blocksOf(print, role).map(block => textOf(block).replaceAll('\u00a0', ' '))
const labelsOf = print => textsOf(print, 'try').map(text => text.split(' ')[0])
const allText = print => print.pages.flat().map(textOf).join(' ')

/** A row of the table as the first line of each cell, across all its parts. */
const cellsOf = (print, name) =>
  blocksOf(print, 'tableRow')
    .map(block => linesOf(block).filter((line, at, lines) => line.column !== lines[at - 1]?.column))
    .map(lines => lines.map(({ runs }) => runs[0].text))
    .flatMap(([head, ...cells]) => (head === name ? cells : []))

test('tells every revision in order, with its changes, cooks and standing', () => {
  const print = logOf(loaf)
  expect(print).toMatchObject({ widthPt: 595, heightPt: 842, pageCount: print.html.match(/<svg/g).length })
  expect(labelsOf(print)).toEqual(loaf.revisions.map((_, at) => `r${at + 1}`))
  const tries = textsOf(print, 'try')
  expect(tries[1]).toMatch(/salt 9→11 g .*4\.5 stars from 2 sessions .*Much more flavour\. .*Gone by lunch\./)
  expect(tries[3]).toContain('ingredients and steps as in r2')
  expect(tries[3]).not.toContain('Gone by lunch')
  expect(tries[6]).toContain('Favourite · Best rated')
  expect(tries[8]).toMatch(/Since r7: .*rye flour/)
  expect(tries[10]).toContain('Step 6 Cool on a rack before slicing.')
  expect(textsOf(print, 'remark')).toContain('Favourite: r7. Rated best: r7, 5 stars from 2 sessions.')
  const stars = blocksOf(print, 'try')[1].marks.filter(({ kind, isFilled }) => kind === 'star' && isFilled)
  expect(stars).toHaveLength(4 + 5)
})

test('keeps to the cooked revisions, one line or those chosen, and skips no change', () => {
  expect(labelsOf(logOf(loaf, { scope: 'cooked' }))).not.toContain('r4')
  const seeded = gatherLog(loaf).scopes.find(({ label }) => label === 'Seeded')
  const variant = logOf(loaf, { scope: seeded.id })
  expect(labelsOf(variant)).toEqual(['r8'])
  expect(textsOf(variant, 'kicker')).toEqual(['As it stands'])
  expect(textsOf(variant, 'ingredient')).toContain('60 g sunflower seeds')

  const picked = logOf(loaf, { revisionIds: [0, 2].map(at => loaf.revisions[at].id) })
  expect(textsOf(picked, 'try')[1]).toContain('water 350→400 g · salt 9→11 g')
  expect(textsOf(picked, 'remark').join(' ')).toMatch(/only: r1, r3\..*Rated best of these: r1/)
})

test('calls a tie a tie', () => {
  const tied = cooked(revise(cooked(bread(), { rating: 4 }), salt(8)), { rating: 4 })
  expect(textsOf(logOf(tied), 'remark')).toContain('Tied for best, at 4 of 5 stars: r1, r2.')
  expect(textsOf(logOf(tied), 'try')).toEqual(Array(2).fill(expect.stringContaining('Tied for best')))
})

test('continues the table with every try once, at one batch', () => {
  const print = logOf(loaf)
  expect(blocksOf(print, 'columnHeads').length).toBeGreaterThan(1)
  expect(cellsOf(print, 'water').join(' ')).toBe(
    [700, 700, 800, 700, 700, ...Array(7).fill(740)].map(grams => `${grams} g`).join(' '),
  )
  expect(cellsOf(print, 'Stars').join(' ')).toBe('3 4.5 2 4 4 5 4 3 4.5 4 4 –')
})

test('turns a table of many tries at few things', () => {
  let document = bread()
  for (let grams = 11; grams < 40; grams++) document = cooked(revise(document, salt(grams)), { rating: 3 })
  const print = logOf(document)
  expect(textsOf(print, 'columnHeads')[0]).toBe('Stars salt')
  expect(blocksOf(print, 'tableRow').map(({ id }) => id)).toEqual(document.revisions.map(({ id }) => id))
  expect(cellsOf(print, 'r30')).toEqual(['3', '39 g'])
})

test('charts the chosen rows to scale', () => {
  const { id } = gatherLog(loaf).chartable.find(({ name }) => name === 'water')
  const print = logOf(loaf, { charts: [id] })
  expect(textsOf(print, 'chartTitle')).toEqual(['water · 740 g rated best: 4.3 of 5 stars, the average of 8 sessions'])
  const levels = blocksOf(print, 'chart')[0].marks.filter(({ kind, ink }) => kind === 'bar' && ink === 'ink')
  const [at70, , at80, , , at74] = levels.map(({ y }) => y)
  expect((at70 - at74) / (at70 - at80)).toBeCloseTo(0.4)
  expect(blocksOf(logOf(loaf, { charts: [] }), 'chart')).toEqual([])
})

test('ends on the keeper, and leaves out what is switched off', () => {
  expect(textsOf(logOf(loaf), 'ingredient')).toContain('370 g water')
  const bare = logOf(loaf, { hasNotes: false, hasWords: false, hasTable: false, hasKeeper: false })
  expect(allText(bare)).not.toMatch(/Gone by lunch|Step \d|Table of tries|The favourite/)
})

test('the table of tries and what made a difference each have their own switch', () => {
  const parts = options =>
    textsOf(logOf(loaf, options), 'heading').filter(text => /^(Table of tries|What made a difference)$/.test(text))
  expect([parts({ hasTable: false }), parts({ hasFindings: false })]).toEqual([
    ['What made a difference'],
    ['Table of tries'],
  ])
})

test('a recipe with one revision has a log too', () => {
  expect(textsOf(logOf(bread()), 'heading')).toEqual(['The tries', 'Ingredients', 'Method'])
})

const histories = [
  ['twelve tries', loaf],
  ['forty revisions', generateRecipe({ revisions: 40 })],
  ...Object.entries(hardRecipes()).map(([name, recipe]) => [name, withHistory(recipe)]),
]

test.each(histories)('the log of %s keeps the page rules under any settings', (_, document) => {
  const log = gatherLog(document)
  const check = preset => {
    const print = layOutLog(log, preset, { charts: log.chartable.slice(0, 3).map(({ id }) => id) })
    const start = keeperStart(print)
    const area = areaOf(print, preset)
    const before = print.pages.slice(0, start).flat()
    const told = before.filter(({ role }) => ['try', 'edit', 'cook'].includes(role)).flatMap(linesOf)
    const keeperPreset = { ...preset, show: { ...preset.show, changes: false } }
    expect([
      ...pageFaults(print, preset),
      ...textFaults(print.pages.slice(start), log.closing.revisions[0], keeperPreset, area),
      ...needlessHyphens(told, area.width, preset.fontPt),
    ]).toEqual([])

    const letters = squeezed(told.flatMap(({ runs }) => runs.flatMap(run => (run.isAdded ? [] : run.text))).join(''))
    let at = 0
    for (const text of tellingsOf(document)) expect((at = letters.indexOf(squeezed(text), at))).not.toBe(-1)
  }
  fc.assert(fc.property(arbitraryPreset, check), { seed: 3, numRuns: 5 * Number(process.env.FUZZ ?? 1) })
})

test('a long series says which of its pairs are left out', () => {
  const amounts = Array.from({ length: 13 }, (_, at) => 11 + at)
  const series = cookEveryRevision(amounts.reduce((document, grams) => revise(document, salt(grams)), bread()))
  expect(textsOf(logOf(series), 'caption').join(' ')).toContain('paired only with the last')
  expect(textsOf(logOf(loaf), 'caption').join(' ')).not.toContain('paired only')
})

test('keeps a table whole that would run over by only a few rows', () => {
  let salted = bread()
  for (let grams = 11; grams < 27; grams++) {
    salted = cooked(revise(salted, setIngredient('salt', { quantity: grams })), { rating: 1 + (grams % 5) })
    for (const marginMm of [12, 18, 24]) {
      const { pages } = logOf(salted, {}, { marginMm })
      const rowCounts = pages.map(page => page.filter(({ role }) => role === 'tableRow').length).filter(Boolean)
      expect(rowCounts.slice(1).filter(count => count < 5)).toEqual([])
    }
  }
})

test('ideas print with how they went, in the log and on a sheet that asks for them', () => {
  const rated = cooked(bread(), { rating: 4 })
  const [rye, seeds] = ['Some rye', 'Seeds on top'].map(text => ({ id: stamp().newId(), text }))
  const document = tickIdeas(saveIdeas(rated, [rye, seeds], stamp()), [rye.id], rated.currentRevisionId, stamp())
  const sheetWith = show => renderPrint(document, document.currentRevisionId, plainPreset({ show }))
  for (const print of [logOf(document), sheetWith({ ideas: true })])
    expect(textsOf(print, 'idea')).toEqual(['Seeds on top', 'Some rye (revision 1, 4 of 5 stars)'])
  for (const print of [logOf(document, { hasNotes: false }), sheetWith({})]) expect(textsOf(print, 'idea')).toEqual([])
})
