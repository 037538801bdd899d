import { cooked, ingredient, recipe, revise, stamp, step } from '../../../test/builders/index.js'
import { hardRecipes, plainPreset, revisedLoaf, weeknightSoup } from '../../../test/print/samples.js'
import { draftTasting, saveTasting } from '../cooking/index.js'
import { builtInPresets } from './presets/builtInPresets.js'
import { readLayout, readPreset } from './presets/layoutSchema.js'
import { presetCopyName } from './presets/presetNames.js'
import { renderPrint } from './renderPrint.js'

const render = (document, settings, options) =>
  renderPrint(document, document.currentRevisionId, plainPreset(settings), { locale: 'en-GB', ...options })
const blocksOf = (print, role) => print.pages.flat().filter(block => block.role === role)
const textMarks = block => block.marks.filter(mark => mark.kind === 'text')
const linesOf = block =>
  textMarks(block).map(mark =>
    mark.runs
      .map(run => run.text)
      .join('')
      .replaceAll('\u00a0', ' '),
  )
const textsOf = (print, role) => blocksOf(print, role).map(block => linesOf(block).join(' '))
const countMarks = (print, isWanted) => print.pages.flat().flatMap(block => block.marks.filter(isWanted)).length
const columnSizes = print =>
  [...new Set(blocksOf(print, 'ingredient').map(block => block.x))].map(
    x => blocksOf(print, 'ingredient').filter(block => block.x === x).length,
  )
const spices = (count, fields) => Array.from({ length: count }, () => ingredient(1, 'g', 'spice', fields))
const sentences = count => Array.from({ length: count }, () => step('Stir slowly until the sauce coats a spoon.'))

test('six ingredients and four short steps take one page in every built-in preset', () => {
  const soup = weeknightSoup()
  for (const preset of [plainPreset(), ...builtInPresets('A4')]) {
    expect(renderPrint(soup, soup.currentRevisionId, preset)).toMatchObject({ pageCount: 1, adjustments: [] })
  }
})

test('the HTML is the same each time, has no script and names nothing outside itself', () => {
  const document = hardRecipes().markup
  const { html } = render(document)
  expect(render(document).html).toBe(html)
  expect(html).not.toMatch(/<(script|img|a|b|u|h1)\b|url\((?!data:)/)
  expect(html.match(/<\/(style|title)>/g)).toEqual(['</title>', '</style>'])
})

test('only the fonts in use are embedded', () => {
  const fontsOf = text => Object.keys(render(recipe({ steps: [step(text)] }), { show: { headerFooter: false } }).styles)
  expect(fontsOf('Stir').sort()).toEqual(['page', 'serif-0', 'serifBold-0'])
  expect(fontsOf('Мука')).toContain('serif-1')
})

test.each([
  ['A4', false, 595, 842],
  ['Letter', true, 792, 612],
  ['A5', false, 420, 595],
  ['Legal', false, 612, 1008],
  ['Card4x6', true, 432, 288],
  ['Book6x9', false, 432, 648],
  ['Book7x10', false, 504, 720],
  ['Book8x10', false, 576, 720],
  ['Own', false, 396, 612],
  ['Own', true, 612, 396],
])('%s, landscape %s, is %i × %i pt', (paper, landscape, widthPt, heightPt) => {
  const print = render(weeknightSoup(), { paper, landscape, ownSize: { width: 5.5, height: 8.5, unit: 'in' } })
  expect(print).toMatchObject({ widthPt, heightPt })
  expect(print.html).toContain(`size:${widthPt}pt ${heightPt}pt`)
})

test.each([
  [{ fontPt: 21 }, 'The print setting fontPt is not a whole number from 8 to 20.'],
  [{ marginMm: NaN }, 'The print setting marginMm is not a whole number from 5 to 40.'],
  [
    { paper: 'A3' },
    'The print setting paper is not one of A4, Letter, A5, Legal, Card4x6, Book6x9, Book7x10, Book8x10, Own.',
  ],
  [
    { ownSize: { width: 3, height: 9, unit: 'in' } },
    'The print setting ownSize has a side that is not 100 to 360 mm or 4 to 14 in.',
  ],
  [{ ownSize: { width: 5, height: 9, unit: 'ft' } }, 'The print setting ownSize.unit is not one of mm, in.'],
  [{ show: { tags: 'no' } }, 'The print setting show.tags is not true or false.'],
])('%j is refused', (settings, message) => {
  expect(() => render(weeknightSoup(), settings)).toThrow(message)
  expect(readPreset(plainPreset(settings))).toBeNull()
})

test('an unknown revision and a scale of nothing are refused', () => {
  expect(() => renderPrint(weeknightSoup(), 'gone', plainPreset())).toThrow('no such revision')
  expect(() => render(weeknightSoup(), {}, { scale: 0 })).toThrow('above 0')
})

test('a margin is at most a quarter of a small paper’s shorter side', () => {
  const widest = paper => readLayout(plainPreset({ paper, marginMm: 40 })).marginMm
  expect(['Card4x6', 'A5', 'A4'].map(widest)).toEqual([25, 37, 40])
})

test('copies of a preset are numbered', () => {
  expect(presetCopyName('Card copy', [{ name: 'Card' }, { name: 'card copy' }])).toBe('Card copy 2')
  expect(presetCopyName('x'.repeat(40), [])).toHaveLength(40)
})

describe('ingredients', () => {
  test('amounts and names each line up, under their headings', () => {
    const print = render(revisedLoaf())
    const starts = place => new Set(blocksOf(print, 'ingredient').map(block => textMarks(block)[place].x))
    expect([...starts(0)]).toEqual([textMarks(blocksOf(print, 'group')[0])[0].x])
    expect(starts(1).size).toBe(1)
    expect(textsOf(print, 'group')).toEqual(['Levain', 'Dough'])
  })

  test.each([
    [6, 2, [3, 3]],
    [7, 3, [3, 2, 2]],
    [4, 3, [2, 1, 1]],
  ])('%i in %i columns are balanced', (count, ingredientColumns, sizes) => {
    expect(columnSizes(render(recipe({ ingredients: spices(count) }), { ingredientColumns }))).toEqual(sizes)
  })

  test('a group stays in one column where that costs little', () => {
    const inGroups = (...counts) => {
      const ingredients = counts.flatMap((count, index) => spices(count, { group: `Part ${index}` }))
      return columnSizes(render(recipe({ ingredients }), { ingredientColumns: 2 }))
    }
    expect(inGroups(6, 9)).toEqual([6, 9])
    expect(inGroups(1, 14)).toEqual([6, 9])
  })

  test('at the side they flow on, and the steps take the whole width once they end', () => {
    const print = render(recipe({ ingredients: spices(45, { group: 'Rub' }), steps: sentences(70) }))
    const widths = print.pages.map(blocks => Math.round(blocks.find(block => block.role === 'step').width))
    expect(widths).toEqual([303, 303, 506])
    expect(textsOf(print, 'heading')).toEqual([
      'Ingredients',
      'Method',
      'Rub, continued',
      'Method, continued',
      'Method, continued',
    ])
  })

  test('cramped settings give up columns first, then the side, and say so', () => {
    const at = (fontPt, marginMm) => render(weeknightSoup(), { fontPt, marginMm, ingredientColumns: 3 })
    expect(at(9, 10)).toMatchObject({ ingredientColumns: 3, ingredientPlacement: 'side' })
    expect(at(16, 15)).toMatchObject({ ingredientColumns: 1, ingredientPlacement: 'side' })
    expect(at(20, 40).adjustments).toEqual([
      'There is no room beside the steps, so the ingredients are on top.',
      'There is room for 1 column of ingredients, not 3.',
    ])
  })

  test('says when the side can’t have the width asked for, and what it can have', () => {
    const print = render(weeknightSoup(), { ingredientColumns: 2, sideWidthPercent: 25 })
    expect(print.adjustments).toEqual(['The side is widened to 50% to hold 2 columns.'])
    expect(print.sideWidth).toEqual({ percent: 50, min: 50, max: 59 })
  })

  test.each([{ ingredientColumns: 2 }, { paper: 'A5' }])('a long name stays whole in %j', settings => {
    const ingredients = [ingredient(2, 'Esslöffel', 'Tomatenmark'), ingredient(250, 'ml', 'Worcestershiresauce')]
    const print = render(recipe({ ingredients, steps: sentences(2) }), { marginMm: 18, ...settings })
    expect(textsOf(print, 'ingredient')).toEqual(['2 Esslöffel Tomatenmark', '250 ml Worcestershiresauce'])
    expect(print).toMatchObject({ ingredientPlacement: 'side', ingredientColumns: settings.ingredientColumns ?? 1 })
  })

  test('the side column takes its share of the width', () => {
    const widthAt = sideWidthPercent => blocksOf(render(weeknightSoup(), { sideWidthPercent }), 'ingredient')[0].width
    expect(widthAt(54) / widthAt(27)).toBeCloseTo(2)
  })
})

test('names start at one edge, with no amount or under a long one', () => {
  const ingredients = [
    ingredient(2, 'g', 'salt'),
    ingredient(2, 'generous handfuls', 'kale'),
    ...['pepper', 'oil', 'dill'].map(name => ingredient(null, '', name)),
  ]
  const rows = blocksOf(render(recipe({ ingredients, steps: sentences(1) })), 'ingredient').map(textMarks)
  expect(new Set(rows.map(marks => marks.at(-1).x)).size).toBe(1)
  expect(rows.map(marks => marks.at(-1).runs[0].text)).toEqual(['salt', 'kale', 'pepper', 'oil', 'dill'])
  expect(rows.map(marks => marks.at(-1).y > marks[0].y)).toEqual([false, true, false, false, false])
})

test('a word that has to be broken is reported', () => {
  const long = recipe({ steps: [step('Donaudampfschifffahrts'.repeat(3))] })
  expect(render(long, { paper: 'Card4x6' }).adjustments).toEqual([expect.stringMatching(/^A word is wider/)])
  expect(render(long).adjustments).toEqual([])
})

describe('Rearrange to fit', () => {
  const bothWays = document => [false, true].map(savesPages => render(document, { savesPages }))

  test('lets the method flow on under a short list', () => {
    const steps = Array.from({ length: 14 }, () => step('Stir slowly until the sauce coats a spoon. '.repeat(4)))
    const [plain, saved] = bothWays(recipe({ ingredients: spices(4), steps }))
    expect([plain.pageCount, saved.pageCount, saved.fontPt]).toEqual([2, 1, 12])
    const last = blocksOf(saved, 'ingredient').at(-1)
    for (const { x, y } of blocksOf(saved, 'step')) expect(x === last.x).toBe(y > last.y + last.height)
  })

  test('sets a long list in two columns on the first page, and says so', () => {
    const [plain, saved] = bothWays(recipe({ ingredients: spices(44), steps: sentences(30) }))
    const onFirstPage = print => print.pages[0].filter(block => block.role === 'ingredient').length
    expect(onFirstPage(plain)).toBeLessThan(44)
    expect([onFirstPage(saved), columnSizes(saved)]).toEqual([44, [22, 22]])
    expect(saved.adjustments).toEqual(['To fit better, the ingredients are on top in 2 columns.'])
  })

  test('leaves alone what fits as it was asked for', () => {
    const [plain, saved] = bothWays(weeknightSoup())
    expect(saved.html).toBe(plain.html)
  })
})

describe('switches', () => {
  const loaf = revisedLoaf()

  test.each([
    ['tags', 'facts', 'Serves 8 · bread'],
    ['notes', 'ingredient', '375 g water, lukewarm'],
    ['stepNumbers', 'step', '2 Chill overnight.'],
    ['revisionLabel', 'remark', expect.stringMatching(/^Revision 2 · \d+ \w+ 2025 · Cook A · Wetter dough$/)],
    ['headerFooter', 'footer', 'Country Loaf Revision 2 · Page 1 of 1'],
    ['cookNotes', 'cook', expect.stringContaining('Open crumb, but hard to shape.')],
    ['writingLines', 'heading', 'Notes'],
    ['changes', 'removed', '1 tbsp honey'],
  ])('%s', (name, role, text) => {
    expect(textsOf(render(loaf, { show: { [name]: true } }), role)).toContainEqual(text)
    expect(textsOf(render(loaf, { show: { [name]: false } }), role)).not.toContainEqual(text)
  })

  test('tick boxes stand by every row, and stars show the rating', () => {
    const print = render(loaf, { show: { checkboxes: true, cookNotes: true } })
    expect(countMarks(print, mark => mark.kind === 'box')).toBe(9)
    expect(countMarks(print, mark => mark.isFilled)).toBe(4)
    expect(countMarks(render(loaf), mark => mark.kind === 'box' || mark.kind === 'star')).toBe(0)
  })

  test('tasting notes are those of this revision’s finished cooks', () => {
    const document = cooked(cooked(loaf, { revisionId: loaf.revisions[0].id, notes: 'Dry' }), {
      state: 'abandoned',
      notes: 'Burnt',
    })
    expect(blocksOf(render(document, { show: { cookNotes: true } }), 'cook')).toHaveLength(1)
  })

  test('later pages have a header, and every page its number', () => {
    const print = render(recipe({ steps: sentences(60) }))
    expect(textsOf(print, 'header')).toEqual(['Bread Revision 1', 'Bread Revision 1'])
    expect(textsOf(print, 'footer')).toEqual(['Bread Revision 1 · Page 1 of 3', 'Page 2 of 3', 'Page 3 of 3'])
  })

  test.each([
    ['a hidden note', { note: 'cold' }, 'its note changed'],
    ['punctuation alone', { name: 'water' }, 'reworded'],
  ])('a bar for %s has its reason', (_, change, reason) => {
    const first = recipe({ ingredients: [ingredient(1, 'l', 'water!', { note: 'warm' })] })
    const second = revise(first, ({ ingredients: [water] }) => ({ ingredients: [{ ...water, ...change }] }))
    const print = render(second, { show: { changes: true, notes: false } })
    expect(linesOf(blocksOf(print, 'ingredient')[0]).at(-1)).toBe(reason)
  })

  test('changes are told by bars, underlining and words, not by colour', () => {
    const print = render(loaf, { show: { changes: true } })
    const isBarred = block => block.marks.some(mark => mark.kind === 'bar' && mark.ink === 'ink')
    const barred = print.pages[0].filter(isBarred)
    expect(barred.map(block => linesOf(block).at(-1))).toEqual(['was 350 g', 'new', 'was “an hour”', 'moved'])
    const runs = barred.flatMap(textMarks).flatMap(mark => mark.runs)
    expect(runs.filter(run => run.style.underline).map(run => run.text)).toEqual(['375 g', 'two hours'])
    expect(textsOf(print, 'remark')[1]).toMatch(/^5 changes since revision 1/)
  })
})

describe('scaling', () => {
  test('multiplies amounts and servings, leaves the times, and says so', () => {
    const print = render(weeknightSoup(), {}, { scale: 3 })
    expect(textsOf(print, 'ingredient')).toEqual([
      '9 leeks, sliced',
      '2 cups cream',
      '6–10½ potatoes',
      '90 g butter',
      '3 l stock',
      'nutmeg',
    ])
    expect(textsOf(print, 'facts')[0]).toMatch(/^Serves 12/)
    expect(textsOf(print, 'step')[1]).toBe('2 Simmer for 20 minutes.')
    expect(textsOf(print, 'remark')[1]).toBe('Amounts are scaled ×3 from 4 servings.')
    expect(textsOf(render(weeknightSoup(), {}, { scale: 2 }), 'ingredient')[2]).toBe('4–7 potatoes')
  })

  test('scales an amount that is in a name', () => {
    const names = ['pasta: 800g', 'salt', '00 flour, to dust']
    const document = recipe({ servings: 4, ingredients: names.map(name => ingredient(null, '', name)) })
    const print = render(document, {}, { scale: 1.5 })
    expect(textsOf(print, 'ingredient')).toEqual(['pasta: 1200g', 'salt', '00 flour, to dust'])
    expect(textsOf(render(document), 'ingredient')).toEqual(names)
  })

  test('gives what a scale can weigh, with the device’s decimal mark', () => {
    const print = render(revisedLoaf(), {}, { scale: 9 / 8, decimalMark: ',' })
    expect(textsOf(print, 'ingredient')[3]).toMatch(/^≈ 422 g .*\(375\sg\s×1⅛\)$/)
    const small = render(recipe({ ingredients: [ingredient(7, 'g', 'yeast')] }), {}, { scale: 9 / 8, decimalMark: ',' })
    expect(textsOf(small, 'ingredient')[0]).toMatch(/^≈ 7,9 g/)
  })

  test('keeps the written amount beside a converted one', () => {
    const print = render(weeknightSoup(), {}, { units: 'metric' })
    expect(textsOf(print, 'ingredient')[1]).toMatch(/^≈ 160 ml cream \(⅔\scup\)$/)
  })
})

test.each(['180 °C', '120 g', '1½ tsp', '2 EL'])('no line ends inside “%s”', amount => {
  const steps = Array.from({ length: 60 }, (_, count) => step(`${'i '.repeat(count + 30)}${amount}, then rest.`))
  const lines = blocksOf(render(recipe({ steps })), 'step').flatMap(block => block.marks)
  expect(lines.filter(mark => mark.runs?.some(run => run.text.includes(amount)))).toHaveLength(60)
})

describe('the baker’s sheet', () => {
  const sheet = builtInPresets('A4').find(preset => preset.name === 'Baker’s sheet')
  const dough = (...more) =>
    recipe({
      ingredients: [
        ingredient(0.4, 'kg', 'bread flour'),
        ingredient(100, 'g', 'rye flour'),
        ingredient(360, 'ml', 'water'),
        ...more,
      ],
    })

  test('has a percentage, three batches, their weights, and what those leave out', () => {
    const print = render(dough(ingredient(2, '', 'eggs'), ingredient(null, '', 'seeds: 30g')), sheet)
    expect(textsOf(print, 'columnHeads')).toEqual(['Baker’s % ×1 ×2 ×3'])
    expect(textsOf(print, 'ingredient')).toEqual([
      'bread flour 80% 0.4 kg 800 g 1.2 kg',
      'rye flour 20% 100 g 200 g 300 g',
      'water 72% 360 ml 720 ml 1080 ml',
      'eggs 2 4 6',
      'seeds: 30g | 60g | 90g',
    ])
    expect(textsOf(print, 'total')).toEqual(['Total weight 172% 860 g 1720 g 2580 g', 'Hydration 72%'])
    expect(textsOf(print, 'footnote')).toEqual([
      'Amounts in notes and steps are for ×1 | ×2 | ×3.',
      'Percentages are of bread flour + rye flour.',
      'Hydration leaves out eggs.',
      'The total leaves out what isn’t weighed: eggs, seeds: 30g.',
    ])
  })

  test('writes every percentage in decimals', () => {
    const print = render(dough(ingredient(12.5, 'g', 'salt')), sheet)
    expect(textsOf(print, 'ingredient').at(-1)).toMatch(/^salt 2\.5% /)
    expect(textsOf(print, 'total')[0]).toMatch(/^Total weight 174\.5% /)
  })

  test('wraps its heads on narrow paper, rather than part an amount from its unit', () => {
    const pancakes = recipe({
      servings: 1,
      ingredients: [ingredient(200, 'g', 'flour'), ingredient(200, 'ml', 'milk')],
    })
    const print = render(pancakes, { ...sheet, paper: 'A5' }, { scale: 1.5 })
    expect(blocksOf(print, 'ingredient')[1].marks.filter(mark => mark.runs)).toHaveLength(4)
  })

  test('says why there are no percentages where the flours don’t add up', () => {
    const print = render(dough(ingredient(1, 'cup', 'spelt flour')), sheet)
    expect(textsOf(print, 'ingredient').join()).not.toContain('%')
    expect(textsOf(print, 'footnote')[0]).toMatch(/^There are no percentages, since .*spelt flour can’t be added up/)
  })

  test('gives no total that would leave out the flour', () => {
    const cups = recipe({ ingredients: [ingredient(3, 'cups', 'flour'), ingredient(1, 'cup', 'water')] })
    const print = render(cups, sheet)
    expect(blocksOf(print, 'total')).toEqual([])
    expect(textsOf(print, 'footnote')).toEqual([
      'Percentages are by volume, of flour.',
      'There is no total weight, since these aren’t weighed: flour.',
    ])
  })

  test('keeps the written amount in sight where every column is rounded', () => {
    const print = render(dough(), { batches: [1 / 3] })
    expect(textsOf(print, 'ingredient')[1]).toBe('rye flour (100 g at ×1) ≈ 33 g')
  })

  test('repeats its heads on each page', () => {
    const print = render(dough(...spices(55)), sheet)
    expect(print.pageCount).toBe(2)
    expect(blocksOf(print, 'columnHeads')).toHaveLength(2)
  })
})

describe('Fit to one page', () => {
  test('takes the largest size that fits, and never a larger one than was chosen', () => {
    const long = recipe({ ingredients: spices(10), steps: sentences(30) })
    const print = render(long, { fontPt: 20, fitToOnePage: true })
    expect(print).toMatchObject({ pageCount: 1, adjustments: [`Set in ${print.fontPt} pt to fit one page.`] })
    for (let fontPt = print.fontPt + 1; fontPt <= 20; fontPt++)
      expect(render(long, { fontPt }).pageCount).toBeGreaterThan(1)
    expect(render(weeknightSoup(), { fontPt: 10, fitToOnePage: true }).fontPt).toBe(10)
  })

  test('where even 8 pt is too large, takes the largest size that gives the fewest pages', () => {
    const long = hardRecipes()['60 steps']
    const counts = [12, 11, 10, 9, 8].map(fontPt => render(long, { fontPt }).pageCount)
    const fewest = Math.min(...counts)
    expect(counts[0]).toBeGreaterThan(fewest)
    const print = render(long, { fitToOnePage: true })
    expect(print).toMatchObject({ pageCount: fewest, fontPt: 12 - counts.indexOf(fewest) })
    expect(print.adjustments[0]).toContain(`even at 8 pt, so it takes ${fewest} at ${print.fontPt} pt.`)
  })

  test('each further card names its recipe, and what is suggested does fit', () => {
    const card = builtInPresets('A4')[2]
    const long = recipe({ ingredients: spices(6), steps: sentences(19) })
    const print = render(long, card)
    expect(textsOf(print, 'header')).toEqual(['Bread 2 of 2'])
    expect(print.adjustments[0]).toMatch(/It would fit with A5 paper\.$/)
    expect(render(long, { ...card, paper: 'A5' }).pageCount).toBe(1)
  })
})

describe('lines', () => {
  const wrapped = text =>
    linesOf(
      blocksOf(render(recipe({ steps: [step(text)] }), { paper: 'Card4x6', show: { stepNumbers: false } }), 'step')[0],
    )

  test('keep the cook’s own line breaks, without blank lines or control characters', () => {
    expect(wrapped('\n Mix.\r\n\r\n\tRest\u0000.  Bake. ')).toEqual(['Mix.', 'Rest. Bake.'])
  })

  test('never part a letter from its marks, or start with closing punctuation', () => {
    expect(wrapped('น้ำ'.repeat(60)).every(line => line.startsWith('น'))).toBe(true)
    expect(wrapped('加盐，'.repeat(40)).some(line => line.startsWith('，'))).toBe(false)
  })

  test('a right-to-left recipe is mirrored', () => {
    const print = render(hardRecipes().Arabic)
    expect(blocksOf(print, 'ingredient')[0].x).toBeGreaterThan(blocksOf(print, 'step')[0].x)
    expect(textMarks(blocksOf(print, 'title')[0])).toMatchObject([{ rtl: true, anchor: 'right' }])
  })

  test('rows of nothing but invisible characters still lay out', () => {
    const unseen = '\u0001\u200b'
    const document = recipe({
      title: '\u0001',
      ingredients: [ingredient(1, 'g', unseen, { group: unseen })],
      steps: [step('\u0001')],
    })
    expect(render(document).pageCount).toBe(1)
  })
})

test('a retitled recipe prints every tasting of its cooks, and says where they came from', () => {
  const noted = cooked(recipe({ steps: [step('Bake.')] }), { notes: 'Dense.', finishedAt: '2025-05-01T12:00:00.000Z' })
  const [session] = noted.sessions
  const dayTwo = stamp({ now: new Date('2025-05-02T12:00Z'), authorLabel: 'Cook B' })
  const tasted = saveTasting(noted, session.id, { ...draftTasting(session, null, dayTwo), notes: 'Better.' }, dayTwo)
  const print = render(
    revise(tasted, () => ({ title: 'Loaf' })),
    { show: { cookNotes: true } },
  )
  expect(print.pages.flat().flatMap(linesOf).join(' | ')).toContain(
    '1 May 2025, from revision 1 | Dense. | 2 May 2025, Cook B, from revision 1 | Better.',
  )
})
