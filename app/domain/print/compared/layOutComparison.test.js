import fc from 'fast-check'

import { twoBranches } from '../../../../test/builders/histories.js'
import { bread, ingredient, revise, setIngredient } from '../../../../test/builders/index.js'
import { arbitraryPreset } from '../../../../test/print/arbitraryPreset.js'
import {
  areaOf,
  blocksOf,
  joined,
  linesOf,
  needlessHyphens,
  pageFaults,
  textOf,
} from '../../../../test/print/pageFaults.js'
import { squeezed } from '../../../../test/print/rowTexts.js'
import { hardRecipes, plainPreset, revisedLoaf } from '../../../../test/print/samples.js'
import { sidesOf, viewOf, withHistory } from '../../../../test/print/stories.js'
import { chosenBaseIds, compareBy } from '../../compare/index.js'
import { layOutComparison } from './layOutComparison.js'

const sideLines = (blocks, column) => blocks.flatMap(linesOf).filter(line => line.column === column)

/** Each row as its two sides, with ~old~ and _new_ words. */
function rowsOf(print) {
  const spell = ({ text, style }) => (style.struck ? `~${text}~` : style.underline ? `_${text}_` : text)
  const side = (block, column) => sideLines([block], column).map(({ runs }) => runs.map(spell).join(''))
  return blocksOf(print, 'compared').map(block => [0, 1].map(column => side(block, column).join(' ')))
}

test('sets each row beside its like, with old words struck out and new ones underlined', () => {
  const print = layOutComparison(viewOf(revisedLoaf()), plainPreset())
  expect(print).toMatchObject({ title: 'Country Loaf', label: 'r1–r2', pageCount: 1 })
  expect(rowsOf(print)).toEqual([
    ['8 servings', '8 servings'],
    ['50 g ripe starter', '50 g ripe starter'],
    ['50 g rye flour', '50 g rye flour'],
    ['450 g bread flour', '450 g bread flour'],
    ['~350 g~ water, lukewarm', '_375 g_ water, lukewarm (+7%)'],
    ['1 tbsp honey', ''],
    ['', '2 tbsp sesame'],
    ['1 Mix and rest for ~an hour~.', '1 Mix and rest for _two hours_.'],
    ['3 Chill overnight.', '2 Chill overnight.'],
    ['4 Bake in a lidded pot.', '3 Bake in a lidded pot.'],
    ['2 Fold four times.', '4 Fold four times. Moved from step 2'],
  ])
})

test('leaves a text that was rewritten whole readable, and says so', () => {
  const text = 'Stir until shaggy, cover, then leave somewhere warm overnight.'
  const document = revise(bread(), ({ steps: [first, last] }) => ({ steps: [{ ...first, text }, last] }))
  expect(rowsOf(layOutComparison(viewOf(document), plainPreset()))).toContainEqual([
    '1 Mix everything and rest for an hour.',
    `1 ${text} Rewritten`,
  ])
})

test('gives every changed row a sign that the key explains, for printers with no colour', () => {
  const print = layOutComparison(viewOf(revisedLoaf()), plainPreset())
  const signsOf = block => block.marks.filter(({ kind }) => kind === 'shape').map(({ d }) => d)
  const [key] = blocksOf(print, 'key')
  const names = textOf(key).split(' ')
  const nameOf = block => names[signsOf(key).indexOf(signsOf(block)[0])]
  expect(blocksOf(print, 'compared').flatMap(block => nameOf(block) ?? [])).toEqual([
    'changed',
    'removed',
    'added',
    'changed',
    'moved',
  ])
})

test('counts what Changes only leaves out, and prints tasting notes only when asked', () => {
  const [view, preset] = [viewOf(revisedLoaf()), plainPreset({ show: { cookNotes: true } })]
  const print = layOutComparison(view, preset, { changesOnly: true })
  expect(blocksOf(print, 'fold').map(textOf)).toEqual(['3 unchanged ingredients', '2 unchanged steps'])
  expect(blocksOf(print, 'cook')).toEqual([])
  expect(blocksOf(layOutComparison(view, preset, { hasNotes: true }), 'cook').map(textOf)).toEqual([
    expect.stringContaining('Open crumb, but hard to shape.'),
  ])
})

test('shows on each branch what that branch did, and who', () => {
  const document = twoBranches()
  const print = layOutComparison(viewOf(document, document.revisions[1]), plainPreset())
  expect(rowsOf(print)).toContainEqual(['~500 g~ _520 g_ flour (+4%) Changed in r2 by Home', '500 g flour'])
  expect(blocksOf(print, 'remark').map(textOf).join()).toContain('separate branches of r1')
})

test('says so when nothing differs, and when the type had to shrink', () => {
  const print = layOutComparison(viewOf(bread()), plainPreset({ paper: 'A5', fontPt: 20 }))
  expect(blocksOf(print, 'facts').map(textOf).join()).toContain('no changes')
  expect(print.adjustments).toEqual(['Set in 13 pt, so that two revisions fit side by side.'])
})

test.each(Object.entries(hardRecipes()))('%s keeps the page rules, with every row whole on its side', (_, recipe) => {
  const view = viewOf(withHistory(recipe))
  const check = preset => {
    const print = layOutComparison(view, preset, { hasNotes: true })
    const blocks = blocksOf(print, 'compared')
    const misread = sidesOf(view).filter(({ key, column, text }) => {
      const lines = sideLines(
        blocks.filter(({ id }) => id === key),
        column,
      )
      return !squeezed(joined(lines)).includes(squeezed(text))
    })
    const { width } = areaOf(print, preset)
    const cut = [0, 1].flatMap(column => needlessHyphens(sideLines(blocks, column), width, print.fontPt))
    expect([...pageFaults(print, preset), ...misread, ...cut]).toEqual([])
  }
  fc.assert(fc.property(arbitraryPreset, check), { seed: 3, numRuns: 8 * Number(process.env.FUZZ ?? 1) })
})

test('in percentages, a count says what it is per on both sides', () => {
  const first = bread({
    servings: null,
    steps: [],
    ingredients: [ingredient(500, 'g', 'flour'), ingredient(1, '', 'egg')],
  })
  const view = viewOf(revise(first, setIngredient('egg', { quantity: 2 })))
  const basis = { kind: 'base', baseIdsIn: content => chosenBaseIds(view.document, content) }
  const comparison = compareBy(basis, view.comparison, view.pair.left, view.pair.right)
  const print = layOutComparison({ ...view, comparison, wording: { baseName: 'flour' } }, plainPreset())
  expect(rowsOf(print).at(-1)).toEqual(['~2~ egg (per kg of flour)', '_4_ egg (per kg of flour) Unscaled: 1→2'])
})
