import fc from 'fast-check'

import { bread, stamp } from '../../../test/builders/index.js'
import { withPhotos } from '../../../test/builders/withPhotos.js'
import { arbitraryPreset } from '../../../test/print/arbitraryPreset.js'
import { areaOf, blocksOf, pageFaults, textFaults } from '../../../test/print/pageFaults.js'
import { hardRecipes, plainPreset, revisedLoaf, weeknightSoup } from '../../../test/print/samples.js'
import { viewOf, withHistory } from '../../../test/print/stories.js'
import { currentRevision } from '../history/index.js'
import { captionPhoto, photosOf } from '../photos/index.js'
import { drawPrint, gatherLog, layOutComparison, layOutLog, layOutPrint, listCuts, renderBook } from './index.js'

const WITH = { hasPhotos: true }
const photosIn = ({ pages }) => pages.flat().flatMap(({ marks }) => marks.filter(({ kind }) => kind === 'photo'))
const printOf = (document, preset) => layOutPrint(document, document.currentRevisionId, preset, WITH)

const withCover = fc
  .tuple(
    arbitraryPreset,
    fc.record({
      coverPlace: fc.constantFrom('beside', 'above', 'end'),
      coverSize: fc.constantFrom('small', 'medium', 'large'),
      coverShape: fc.constantFrom('wide', 'square', 'tall', 'whole'),
    }),
  )
  .map(parts => Object.assign({}, ...parts))

test('a cover prints once, or is said not to fit, and costs no text under any settings', () => {
  const recipes = [weeknightSoup(), revisedLoaf(), ...Object.values(hardRecipes())].map(one => withPhotos(one, 1))
  const holds = (at, preset) => {
    const print = printOf(recipes[at], preset)
    const sized = { ...preset, fontPt: print.fontPt }
    expect(pageFaults(print, preset)).toEqual([])
    expect(textFaults(print.pages, currentRevision(recipes[at]), sized, areaOf(print, preset))).toEqual([])
    expect(photosIn(print)).toHaveLength(print.adjustments.includes('There is no room for the cover.') ? 0 : 1)
  }
  fc.assert(fc.property(fc.nat(recipes.length - 1), withCover, holds), { seed: 3, numRuns: 120 })
})

test('a cover at the end takes no page of its own', () => {
  const soup = withPhotos(weeknightSoup(), 1)
  const print = printOf(soup, plainPreset({ coverPlace: 'end', coverSize: 'large' }))
  expect(print.pageCount).toBe(1)
  expect(blocksOf(print, 'cover')[0].y).toBeGreaterThan(blocksOf(print, 'step').at(-1).y)
})

test.each([
  ['start', 0],
  ['middle', 256],
  ['end', 512],
])('a square crop keeps the %s of a 4:3 photo, at 300 dots to the inch', (coverFocus, x) => {
  const print = printOf(withPhotos(bread(), 1), plainPreset({ coverShape: 'square', coverFocus }))
  const side = Math.round((photosIn(print)[0].width / 72) * 300)
  expect(listCuts(print)[0].planFor({ width: 2048, height: 1536 })).toMatchObject({
    crop: { x, y: 0, width: 1536, height: 1536 },
    width: side,
    height: side,
  })
})

test('a book of 100 large covers keeps to 60 megapixels', () => {
  const entries = Array.from({ length: 100 }, () => ({ document: withPhotos(bread(), 1) }))
  const book = renderBook(entries, plainPreset({ coverPlace: 'end', coverSize: 'large' }), WITH)
  const plans = listCuts(book).map(({ planFor }) => planFor({ width: 2048, height: 1536 }))
  expect(plans).toHaveLength(100)
  expect(plans.reduce((sum, { width, height }) => sum + width * height, 0) / 1e6).toBeCloseTo(60, 0)
})

describe('the photos of tries', () => {
  const CAPTION = '"><script>Gummy</script> at the base, and a little pale on top'
  const [WIDE, UPRIGHT] = [
    { width: 2048, height: 1536 },
    { width: 1536, height: 2048 },
  ]
  const history = withHistory(revisedLoaf())
  const pictured = history.sessions.reduce(
    (document, { id }, at) => withPhotos(document, 1 + at * 2, id, at % 2 ? WIDE : UPRIGHT),
    history,
  )
  const document = captionPhoto(pictured, photosOf(pictured.sessions.at(-1))[0], CAPTION, stamp())
  const [first, last] = [document.sessions[0], document.sessions.at(-1)]
  const pair = [first, last].map(({ revisionId }) => document.revisions.find(({ id }) => id === revisionId))
  const hashesOf = photos => photos.map(({ hash }) => hash).sort()

  test('each print once in the log and the comparison, under any settings', () => {
    const compared = document.sessions.filter(({ revisionId }) => pair.some(({ id }) => id === revisionId))
    const holds = preset => {
      const log = layOutLog(gatherLog(document), preset, WITH)
      const comparison = layOutComparison(viewOf(document, ...pair), preset, { ...WITH, hasNotes: true })
      expect([log, comparison].flatMap(print => pageFaults(print, preset))).toEqual([])
      expect(hashesOf(photosIn(log))).toEqual(hashesOf(document.sessions.flatMap(photosOf)))
      expect(hashesOf(photosIn(comparison))).toEqual(hashesOf(compared.flatMap(photosOf)))
    }
    fc.assert(fc.property(arbitraryPreset, holds), { seed: 3, numRuns: 30 })
  })

  test.each([
    ['upright', UPRIGHT, UPRIGHT, 0.75],
    ['wide', WIDE, WIDE, 1.33],
    ['one of each', UPRIGHT, WIDE, 1],
    ['panoramas', { width: 2048, height: 400 }, { width: 2048, height: 600 }, 1.5],
  ])('that are %s are compared in one shape, which cuts little off', (_, left, right, ratio) => {
    const both = withPhotos(withPhotos(history, 1, first.id, left), 1, last.id, right)
    const printed = photosIn(layOutComparison(viewOf(both, ...pair), plainPreset(), WITH))
    expect(printed.map(({ width, height }) => width / height)).toEqual([expect.closeTo(ratio), expect.closeTo(ratio)])
  })

  test('have their captions as text, and only with the notes', () => {
    const htmlWith = hasNotes => drawPrint(layOutLog(gatherLog(document), plainPreset(), { ...WITH, hasNotes })).html
    expect(htmlWith(true)).toContain('aria-label="&quot;&gt;&lt;script&gt;Gummy')
    expect(htmlWith(true)).not.toContain('<script')
    expect(htmlWith(false)).not.toContain('Gummy')
  })
})
