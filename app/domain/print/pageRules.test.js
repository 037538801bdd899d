import fc from 'fast-check'

import { cooked, ingredient, recipe, revise, step } from '../../../test/builders/index.js'
import { arbitraryPreset } from '../../../test/print/arbitraryPreset.js'
import { rowTexts, squeezed } from '../../../test/print/rowTexts.js'
import { hardRecipes, plainPreset } from '../../../test/print/samples.js'
import { currentRevision } from '../history/index.js'
import { layoutOf } from './presets/layoutSchema.js'
import { renderPrint } from './renderPrint.js'

const SLACK = 0.01
const RUNNING = ['header', 'footer']

const textOf = block =>
  block.marks
    .flatMap(mark => mark.runs ?? [])
    .map(run => run.text)
    .join('')
// From the top of a tall letter to the bottom of a descender.
const inkOf = mark =>
  mark.kind === 'text' ? { ...mark, y: mark.y - mark.size * 0.78, height: mark.size * 1.04 } : mark
const overlap = (a, b) =>
  a.x + SLACK < b.x + b.width &&
  b.x + SLACK < a.x + a.width &&
  a.y + SLACK < b.y + b.height &&
  b.y + SLACK < a.y + a.height
const isWithin = (inner, outer) =>
  inner.x >= outer.x - SLACK &&
  inner.y >= outer.y - SLACK &&
  inner.x + inner.width <= outer.x + outer.width + SLACK &&
  inner.y + inner.height <= outer.y + outer.height + SLACK

function faultsOfPage(blocks, area, groups) {
  const faults = []
  const body = blocks.filter(block => !RUNNING.includes(block.role))
  if (!body.some(textOf)) faults.push('is blank')

  const marks = blocks.flatMap(block => block.marks.map(mark => ({ ...inkOf(mark), role: block.role })))
  marks.forEach((mark, index) => {
    if (!isWithin(mark, area)) faults.push(`has a ${mark.role}'s ${mark.kind} in a margin`)
    const other = marks.find((later, at) => at > index && overlap(mark, later))
    if (other) faults.push(`has a ${mark.role}'s ${mark.kind} over a ${other.role}'s ${other.kind}`)
  })

  body.forEach((block, index) => {
    const next = body[index + 1]
    const isFollowed = next && next.y >= block.y + block.height - SLACK
    // A group's name that had to be split was too long for any page to hold with its row.
    const isHeading = block.role === 'heading' || (block.role === 'group' && groups.includes(squeezed(textOf(block))))
    if (isHeading && !isFollowed) faults.push(`leaves a ${block.role} alone`)
  })
  return faults
}

function faultsOfRows(print, revision, layout, area) {
  const blocks = print.pages.flat()
  const rows = blocks.filter(block => block.role === 'ingredient' || block.role === 'step')
  const expected = rowTexts(revision, layout)
  const faults = []
  for (const [role, list] of [
    ['ingredient', revision.ingredients],
    ['step', revision.steps],
  ]) {
    const order = [...new Set(rows.filter(row => row.role === role).map(row => row.id))]
    if (order.join() !== list.map(row => row.id).join()) faults.push(`${role}s are missing or out of order`)
  }
  const footer = blocks.find(block => block.role === 'footer')
  const emptyPage = area.height - (footer ? footer.height * 4 : 0) - print.fontPt * 0.6
  const groupHeight = blocks
    .filter(block => block.role === 'group')
    .reduce((sum, block) => sum + block.height + print.fontPt, 0)
  for (const [id, wanted] of expected) {
    const pieces = rows.filter(row => row.id === id)
    const printed = squeezed(pieces.map(textOf).join(''))
    if (layout.show.changes ? !printed.startsWith(wanted) : printed !== wanted)
      faults.push(`“${wanted}” reads “${printed}”`)
    const height = pieces.reduce((sum, piece) => sum + piece.height, groupHeight)
    if (pieces.length > 1 && height <= emptyPage) faults.push(`“${wanted}” is split though it fits a page`)
  }
  return faults
}

function faultsOf(document, preset) {
  const layout = layoutOf(preset)
  const revision = currentRevision(document)
  const print = renderPrint(document, revision.id, preset)
  const margin = (layout.marginMm * 72) / 25.4
  const area = { x: margin, y: margin, width: print.widthPt - margin * 2, height: print.heightPt - margin * 2 }
  const textIn = role =>
    print.pages
      .flat()
      .filter(block => block.role === role)
      .map(textOf)
      .join('')
  const groups = [...revision.ingredients, ...revision.steps].map(row => squeezed(row.group ?? ''))
  return [
    ...print.pages.flatMap((blocks, page) =>
      faultsOfPage(blocks, area, groups).map(fault => `page ${page + 1} ${fault}`),
    ),
    ...faultsOfRows(print, revision, layout, area),
    ...(squeezed(textIn('headnote')) === squeezed(revision.description ?? '') ? [] : ['the description is cut']),
    ...(squeezed(textIn('title')) === squeezed(revision.title) ? [] : ['the title is cut']),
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
