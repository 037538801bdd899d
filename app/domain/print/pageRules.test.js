import fc from 'fast-check'

import { cooked, ingredient, recipe, revise, step } from '../../../test/builders/index.js'
import { arbitraryPreset } from '../../../test/print/arbitraryPreset.js'
import { areaOf, pageFaults, textFaults } from '../../../test/print/pageFaults.js'
import { squeezed } from '../../../test/print/rowTexts.js'
import { hardRecipes, plainPreset } from '../../../test/print/samples.js'
import { currentRevision } from '../history/index.js'
import { layOutPrint } from './renderPrint.js'

function faultsOf(document, preset) {
  const revision = currentRevision(document)
  const print = layOutPrint(document, revision.id, preset)
  const groups = [...revision.ingredients, ...revision.steps].map(row => squeezed(row.group ?? ''))
  return [
    ...pageFaults(print, preset, { groups }),
    ...textFaults(print.pages, revision, { ...preset, fontPt: print.fontPt }, areaOf(print, preset)),
  ]
}

const runs = count => ({ seed: 5, numRuns: count * Number(process.env.FUZZ ?? 1) })

describe.each(Object.entries(hardRecipes()))('%s', (_, document) => {
  test('keeps the page rules under any settings', () => {
    fc.assert(
      fc.property(arbitraryPreset, preset => {
        expect(faultsOf(document, preset)).toEqual([])
      }),
      runs(40),
    )
  })

  test.each(['A4', 'Letter', 'Card4x6'])('keeps them at 20 pt within 40 mm margins on %s', paper => {
    for (const landscape of [false, true]) {
      const show = { checkboxes: true, changes: true, cookNotes: true, writingLines: true }
      const cramped = { paper, landscape, fontPt: 20, marginMm: 40, ingredientColumns: 3, lineSpacing: 2, show }
      expect(faultsOf(document, plainPreset(cramped))).toEqual([])
    }
  })
})

const WORDS = [
  'a',
  'stir',
  'gently,',
  'Wholewheat',
  '230 °C',
  'crème',
  '½',
  'мука',
  '豆腐',
  'عدس',
  '🍋',
  '<b>',
  '\n',
  'Worcestershiresauce',
  'Schwarzwälderkirschtortenboden',
  'm'.repeat(30),
]
const words = (most, limit) =>
  fc
    .array(fc.constantFrom(...WORDS), { maxLength: most, size: 'max' })
    .map(list => [...['mix', ...list].join(' ')].slice(0, limit).join(''))

const arbitraryIngredient = fc
  .record({
    quantity: fc.constantFrom(null, 0.25, 2, 1250),
    unit: fc.constantFrom('', 'g', 'tablespoons', 'generous handfuls, packed'),
    name: words(5, 120),
    note: fc.oneof(fc.constant(''), words(12, 2000)),
    group: fc.constantFrom(undefined, undefined, 'Dough', 'For the filling'),
  })
  .map(({ quantity, unit, name, ...fields }) => ingredient(quantity, unit, name, fields))

const arbitraryStep = fc
  .record({
    text: fc.oneof(words(15, 2000), words(200, 2000)),
    group: fc.constantFrom(undefined, undefined, 'Next day'),
  })
  .map(({ text, group }) => ({ ...step(text), group }))

const arbitraryRecipe = fc
  .record({
    title: words(12, 300),
    tags: fc.array(words(2, 40), { maxLength: 4 }),
    description: fc.array(words(120, 2000), { maxLength: 3 }).map(paragraphs => paragraphs.join('\n\n')),
    source: fc.oneof(fc.constant(''), words(12, 2000)),
    servings: fc.constantFrom(null, 4),
    ingredients: fc.array(arbitraryIngredient, { minLength: 1, maxLength: 20, size: 'max' }),
    steps: fc.array(arbitraryStep, { maxLength: 10 }),
  })
  .map(content => {
    const edit = ({ steps }) => ({
      steps: steps.slice(1).map(row => ({ ...row, text: row.text.replace('stir', 'whisk') })),
    })
    return cooked(revise(recipe(content), edit), { rating: 3, notes: content.title })
  })

test('any recipe keeps the page rules under any settings', () => {
  fc.assert(
    fc.property(arbitraryRecipe, arbitraryPreset, (document, preset) => {
      expect(faultsOf(document, preset)).toEqual([])
    }),
    runs(200),
  )
})
