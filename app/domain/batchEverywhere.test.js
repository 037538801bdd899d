import { ingredient, recipe, stamp, step } from '../../test/builders/index.js'
import { amountsInWords } from './amounts/index.js'
import { measuredBy } from './compare/compareBy.js'
import { amountChoices, chooseFollows, currentRevision } from './history/index.js'
import { writeBatchText } from './importing/index.js'
import { mergeDocuments, readDocument, renderPrint, writeDocument } from './index.js'
import { builtInPresets } from './print/index.js'

const document = recipe({
  servings: 4,
  ingredients: [ingredient(2.25, 'cups', 'flour', { note: '280 g' }), ingredient(200, 'g', 'water')],
  steps: [step('Add 150 g of the water, and cut into 2 loaves.')],
})
const revision = currentRevision(document)
const [water, loaves] = amountsInWords(revision, 'steps', revision.steps[0])
const choose = ({ key }, follows) => chooseFollows(document, { rowId: revision.steps[0].id, key, follows }, stamp())

function printed(from, layout, options) {
  const { html } = renderPrint(from, revision.id, { ...builtInPresets('A4')[0], ...layout }, options)
  return html.replace(/<[^>]*>/g, '').replace(/\s|&nbsp;/g, ' ')
}

test('a page and a shared text say the same', () => {
  for (const text of [printed(document, {}, { scale: 2 }), writeBatchText(revision, { scale: 2 })]) {
    expect(text).toContain('flour, 560 g')
    expect(text).toMatch(/Add 300 g of the water, and cut into 2 loaves \[for\s×1]\./)
  }
})

test('batch columns give each batch’s amount among the words, with a key', () => {
  const text = printed(document, { batches: [1, 3] })
  expect(text).toContain('flour, 280 g | 840 g')
  expect(text).toContain('Add 150 g | 450 g of the water')
  expect(text).toContain('Amounts in notes and steps are for ×1 | ×3.')
})

test('compared for one serving, a second measure is for one serving too', () => {
  expect(measuredBy({ kind: 'serving' }, revision).ingredients[0].note).toBe('70 g')
})

test('two cooks’ answers about one step travel in the file, and both hold after a merge', () => {
  const sent = readDocument(writeDocument(choose(loaves, true)))
  const merged = mergeDocuments(choose(water, false), sent).document
  const words = 'Add 150 g of the water, and cut into 4 loaves.'
  expect(printed(merged, {}, { scale: 2 })).toContain(words)
  expect(writeBatchText(revision, { scale: 2, choices: amountChoices(merged) })).toContain(words)
})

test.each([true, 'yes', [true], { key: 1 }])('a file with %j for an answer is refused', value => {
  const chosen = choose(water, false)
  const markVersions = chosen.markVersions.map(version => ({ ...version, value }))
  expect(() => readDocument(JSON.stringify({ ...chosen, markVersions }))).toThrow(/suit its kind/)
})
