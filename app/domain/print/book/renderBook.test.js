import fc from 'fast-check'

import { caseCount, generateRecipe } from '../../../../test/builders/generate.js'
import { cooked, ingredient, recipe, revise, stamp, step } from '../../../../test/builders/index.js'
import { withPhotos } from '../../../../test/builders/withPhotos.js'
import { arbitraryPreset } from '../../../../test/print/arbitraryPreset.js'
import { areaOf, blocksByRecipe, blocksOf, pageFaults, textFaults, textOf } from '../../../../test/print/pageFaults.js'
import { squeezed } from '../../../../test/print/rowTexts.js'
import { hardRecipes, plainPreset, revisedLoaf, weeknightSoup } from '../../../../test/print/samples.js'
import { currentRevision, listVariants, pinKeeper, startVariant } from '../../history/index.js'
import { builtInPresets } from '../presets/builtInPresets.js'
import { byLetter } from './arrangeBook.js'
import { readBook } from './bookSchema.js'
import { layOutBook, renderBook } from './renderBook.js'

const [everyday, , card, testSheet] = builtInPresets('A4')
const entriesOf = documents => documents.map(document => ({ document }))
const textsOf = (print, role) => blocksOf(print, role).map(textOf)
const titled = (title, tags = [], stepCount = 1) =>
  recipe({
    title,
    tags,
    ingredients: [ingredient(1, 'g', 'salt')],
    steps: Array.from({ length: stepCount }, () => step('Stir slowly until the sauce coats a spoon.')),
  })
/** Each such block with the number of its page, found by looking. */
const pagesWith = (print, role) =>
  print.pages.flatMap((blocks, page) =>
    blocks.filter(block => block.role === role).map(block => `${textOf(block)} ${page + 1}`),
  )
const pagesOfTitles = print => pagesWith(print, 'title')
const BARE = { titlePage: false, contents: false, index: false }

test('a book has a title page, contents, its recipes in order, an index and running numbers', () => {
  const documents = [titled('Stew', [], 40), titled('Éclair'), titled('apple pie')]
  const book = renderBook(entriesOf(documents), everyday, { title: 'Ours', subtitle: 'For you', author: 'Cook A' })
  expect(textsOf(book, 'bookTitle')).toEqual(['Ours For you Cook A'])
  expect(pagesOfTitles(book)).toEqual(['Stew 3', 'Éclair 5', 'apple pie 6'])
  expect(textsOf(book, 'contents')).toEqual(['Stew 3', 'Éclair 5', 'apple pie 6'])
  expect(textsOf(book, 'index')).toEqual(['apple pie 6', 'Éclair 5', 'Stew 3'])
  expect(textsOf(book, 'footer')).toEqual(['Contents 2', 'Ours 3', 'Ours 4', 'Ours 5', 'Ours 6', 'Index 7'])
  expect(textsOf(book, 'header')).toEqual(['Stew'])
  expect(book).toMatchObject({ pageCount: 7, widthPt: 595, heightPt: 842 })
  expect(book.html.match(/<svg/g)).toHaveLength(7)
})

test('a recipe goes in the first chapter that it has the tag of, and the index lists each tag’s pages', () => {
  const documents = [
    titled('Tea'),
    titled('Pie', ['Sweet', 'baked']),
    titled('Loaf', ['baked']),
    titled('Jam', ['sweet']),
  ]
  const book = renderBook(entriesOf(documents), everyday, { chapters: ['baked', 'soup', 'sweet'], tags: true })
  expect(textsOf(book, 'contentsChapter')).toEqual(['Baked 3', 'Sweet 6', 'More recipes 8'])
  expect(pagesOfTitles(book)).toEqual(['Pie 4', 'Loaf 5', 'Jam 7', 'Tea 9'])
  expect(textsOf(book, 'chapterContents')).toEqual(pagesOfTitles(book))
  expect(textsOf(book, 'indexTag')).toEqual(['baked, 4, 5', 'Sweet, 4, 7'])
})

test('the index follows the language’s alphabet, and looks past quotes', () => {
  const names = ['Zimt', 'Äpple', '“Best” buns', '10 eggs', '2 eggs', 'Anis', '豆腐'].map(name => ({ name }))
  const index = locale =>
    byLetter(names, locale).map(({ letter, items }) => [letter, ...items.map(item => item.name)].join())
  expect(index('de')).toEqual(['0–9,2 eggs,10 eggs', 'A,Anis,Äpple', 'B,“Best” buns', 'Z,Zimt', 'Other,豆腐'])
  expect(index('sv').slice(3, 5)).toEqual(['Z,Zimt', 'Ä,Äpple'])
})

test.each(['en', 'cs', 'da', 'ja', 'zh'])('the index has each heading once in %s, and “Other” last', locale => {
  const names = ['🍕', '½ cake', '3 eggs', 'Aal', 'Apple', 'Chléb', 'Cake', 'Ham', 'だし', '豆腐', '김치', 'Икра']
  const groups = byLetter(
    names.map(name => ({ name })),
    locale,
  )
  expect(groups.map(group => group.letter)).toEqual(['0–9', 'A', 'C', 'H', 'И', 'Other'])
  expect(groups.map(group => group.items.length)).toEqual([2, 2, 2, 1, 1, 4])
})

test('only a two-page recipe that would start on the right is moved, by a page ruled for notes', () => {
  const documents = [titled('Long', [], 40), titled('Short'), titled('Longer', [], 40), titled('Last', [], 40)]
  const book = renderBook(entriesOf(documents), everyday, { facingPages: true })
  expect(pagesOfTitles(book)).toEqual(['Long 4', 'Short 6', 'Longer 8', 'Last 10'])
  expect(blocksOf(book, 'writing')).toHaveLength(1)
  expect(book.adjustments).toEqual(['Lying open takes 1 more page, ruled for writing on.'])
})

test('a spare page shows the cover of the recipe that faces it, and that cover prints once', () => {
  const entries = entriesOf([withPhotos(titled('Short'), 1), titled('Long', [], 40)])
  const options = { contents: false, facingPages: true, hasPhotos: true }
  const book = renderBook(entries, { ...everyday, coverPlace: 'end' }, options)
  expect([...pagesOfTitles(book), ...pagesWith(book, 'plate')]).toEqual(['Short 2', 'Long 4', ' 3'])
  expect([...blocksOf(book, 'cover'), ...book.adjustments, ...pageFaults(book, everyday)]).toEqual([])
  expect(pagesWith(renderBook(entries, { ...everyday, coverPlace: 'above' }, options), 'cover')).toEqual([' 2'])
})

test('a recipe that only just runs on has its list on the left and its whole method on the right', () => {
  const document = revise(titled('Stew', [], 27), () => ({
    description: 'We make it every winter. '.repeat(45),
    ingredients: Array.from({ length: 12 }, () => ingredient(1, 'g', 'salt')),
  }))
  const book = renderBook([{ document }], everyday, { contents: false, facingPages: true })
  const count = role => book.pages.slice(1, 3).map(blocks => blocks.filter(block => block.role === role).length)
  expect(['ingredient', 'step', 'header', 'footer'].map(role => count(role).join())).toEqual([
    '12,0',
    '0,27',
    '0,1',
    '1,1',
  ])
})

test('a page’s details run together in small type, without its keywords or its long address', () => {
  const document = revise(titled('Pie'), () => ({
    description: 'Tip: chill it.\nNote: it keeps.\n\nPrep time: 5 min\nOven: 180 °C\nKeywords: best pie',
    source: 'Cook A, https://www.example.com/best-pie?from=feed',
  }))
  const book = renderBook([{ document }], everyday)
  const lines = blocksOf(book, 'headnote').map(block => [textOf(block).replace(/\s+/g, ' '), block.marks[0].size < 12])
  expect(lines).toEqual([
    ['Tip: chill it.', false],
    ['Note: it keeps.', false],
    ['Prep time: 5 min Oven: 180 °C', true],
  ])
  expect(textsOf(book, 'remark')).toContain('Source: Cook A, example.com')
  expect(renderBook([{ document }], everyday, { tags: true }).html).toContain('best pie')
})

test('quotation marks curl, and inches don’t', () => {
  const dedication = `Gran's "good" 9" tin, and the cooks' 'best' 8" one`
  const book = renderBook(entriesOf([titled('A')]), everyday, { dedication })
  expect(textsOf(book, 'prose')).toEqual(['Gran’s “good” 9" tin, and the cooks’ ‘best’ 8" one'])
})

test('an author whose type is too large for the paper is told of the preset for it', () => {
  const entries = entriesOf([titled('Long', [], 42)])
  expect(renderBook(entries, { ...everyday, paper: 'A5' }).adjustments.join()).toContain('Paperback')
  expect(renderBook(entries, everyday).adjustments).toEqual([])
})

test('a food’s heading has all of its recipes, and those with a kind of it', () => {
  const made = ([title, name]) => recipe({ title, ingredients: [ingredient(500, 'g', name)] })
  const dishes = {
    Mash: 'potatoes',
    'Potato Pie': 'potatoes',
    Chips: 'russet potatoes',
    Hash: 'sweet potatoes',
    'Beef Tea': 'beef',
  }
  const { index } = renderBook(entriesOf(Object.entries(dishes).map(made)), everyday)
  const headings = index
    .filter(line => line.recipes)
    .map(line => [line, ...line.recipes].map(({ name }) => name).join())
  expect(headings).toEqual(['Potatoes,Chips,Mash,Potato Pie', 'Sweet potatoes,Hash'])
})

test('a low, wide page takes more columns, to keep a chapter’s list and a recipe’s on one page', () => {
  const ingredients = Array.from({ length: 45 }, () => ingredient(1, 'g', 'salt'))
  const feast = recipe({ title: 'Feast', tags: ['all'], ingredients, steps: [step('Stir.')] })
  const entries = entriesOf([feast, ...[...'ABCDEFGHIJKLMNO'].map(title => titled(title, ['all']))])
  const wide = { ...everyday, landscape: true }
  const book = renderBook(entries, wide, { ...BARE, chapters: ['all'] })
  const count = (page, role) => book.pages[page].filter(block => block.role === role).length
  expect([count(0, 'chapterContents'), count(1, 'ingredient')]).toEqual([16, 45])
  expect(pageFaults(book, wide)).toEqual([])
})

test('the binding margin and the page’s number change sides', () => {
  const book = renderBook(entriesOf([titled('A'), titled('B')]), everyday, { ...BARE, bindingMm: 10 })
  const [right, left] = blocksOf(book, 'title')
  expect(right.x - left.x).toBeCloseTo(28.35, 1)
  expect(blocksOf(book, 'footer').map(footer => footer.marks.at(-1).x > 300)).toEqual([true, false])
})

test('the type is one size through the book, however little of a recipe is left for its last page', () => {
  const documents = [24, 25, 26, 27, 28, 45].map(count => titled('A', [], count))
  const steps = blocksOf(renderBook(entriesOf(documents), everyday), 'step')
  expect(new Set(steps.map(block => block.marks.at(-1).size))).toEqual(new Set([12]))
})

test('cards hold one recipe each, with no binding or filler', () => {
  const documents = [weeknightSoup(), revisedLoaf(), titled('Long', [], 40)]
  const deck = renderBook(entriesOf(documents), card, { ...BARE, facingPages: true, bindingMm: 10 })
  expect(pagesOfTitles(deck)).toEqual(['Leek Soup 1', 'Country Loaf 2', 'Long 3'])
  expect(textsOf(deck, 'header')).toEqual(['Long 2 of 3', 'Long 3 of 3'])
})

test('a recipe that is too long for its card is named, with a change that does make it fit', () => {
  const entries = entriesOf([weeknightSoup(), titled('Long', [], 36)])
  const [remark] = renderBook(entries, card, BARE).adjustments
  expect(remark).toMatch(/^One page is too small, even at 8 pt, for “Long”\. “Long” would fit with .*A4 paper\.$/)
  const pagesOn = paper => renderBook(entries, { ...card, paper }, BARE).recipes[1].pageCount
  expect([pagesOn('A5'), pagesOn('A4')]).toEqual([2, 1])
})

test('tasting notes print only when the book says so, whatever the preset', () => {
  const entries = entriesOf([cooked(weeknightSoup(), { rating: 2, notes: 'Too salty for Gran' })])
  expect(renderBook(entries, testSheet).html).not.toContain('salty')
  expect(renderBook(entries, everyday, { notes: true }).html).toContain('Too salty for Gran')
})

test('an entry prints the revision that it names', () => {
  const document = revisedLoaf()
  expect(renderBook([{ document, revisionId: document.revisions[0].id }], everyday).html).toContain('350 g')
  expect(renderBook([{ document }], everyday).html).toContain('375 g')
})

test('otherwise it prints the keeper of the main recipe, or of the variant that it names', () => {
  const loaf = revisedLoaf()
  const [first, second] = loaf.revisions
  const document = startVariant(pinKeeper(loaf, first.id, stamp()), second.id, 'Seeded', stamp())
  const [variant] = listVariants(document)
  const entries = [{ document }, { document, variantId: variant.id }, { document, revisionId: second.id }]
  const book = renderBook(entries, everyday)
  expect(book.recipes.map(({ revisionId }) => revisionId)).toEqual([first.id, variant.current.id, second.id])
  expect(textsOf(book, 'contents')).toEqual(['Country Loaf (r1) 3', 'Country Loaf (Seeded) 4', 'Country Loaf (r2) 5'])
  expect(textsOf(book, 'facts')[1]).toMatch(/^Seeded\s· Serves 8/)
})

test('the author’s pages come in a book’s usual order, and with facing pages each part opens on the right', () => {
  const ownChapters = [
    { id: 'b', title: 'Sweet', text: 'For after.' },
    { id: 'a', title: 'Plain' },
    { id: 'c', title: 'Fish', text: 'Soon.' },
  ]
  const entries = [
    ['Loaf', 'a'],
    ['Jam', 'b'],
    ['Pie', 'b'],
  ].map(([title, chapterId]) => ({ document: titled(title, ['to-do']), chapterId }))
  const options = { copyright: '© Cook A', dedication: 'For Gran', introduction: 'Hello.', ownChapters }
  const book = renderBook(entries, everyday, { ...options, facingPages: true })
  expect(pagesWith(book, 'prose')).toEqual(['© Cook A 2', 'For Gran 3', 'Hello. 7', 'For after. 9'])
  expect(pagesWith(book, 'opening')).toEqual(['Contents 5', 'Introduction 7', 'Sweet 9', 'Plain 13', 'Index 15'])
  expect(textsOf(book, 'contentsPart')).toEqual(['Introduction 7', 'Index 15'])
  expect(textsOf(book, 'contentsChapter')).toEqual(['Sweet 9', 'Plain 13'])
  expect(book.adjustments).toEqual(['A chapter with no recipes is left out: “Fish”.'])
  expect(book.html).not.toContain('to-do')
  expect(renderBook(entries, everyday, options).pageCount).toBe(11)
})

test('short recipes share a page only if the book says so, and none is split for it', () => {
  const entries = entriesOf([titled('A'), titled('B'), titled('C', [], 20), titled('D', [], 22)])
  const pages = options => pagesOfTitles(renderBook(entries, everyday, { ...BARE, ...options }))
  expect(pages()).toEqual(['A 1', 'B 2', 'C 3', 'D 4'])
  expect(pages({ sharesPages: true })).toEqual(['A 1', 'B 1', 'C 2', 'D 3'])
})

test('the index lists recipes under their main ingredients, but for the lines that are struck out', () => {
  const made = (title, ...names) => recipe({ title, ingredients: names.map(name => ingredient(500, 'g', name)) })
  const entries = entriesOf([made('Stew', 'beef', 'large potatoes'), made('Mash', 'Potato', 'butter')])
  const linesOf = book =>
    book.pages
      .at(-1)
      .filter(({ role }) => role.startsWith('index'))
      .map(textOf)
  const book = renderBook(entries, everyday)
  expect(linesOf(book)).toEqual(['Beef', 'Stew 3', 'Mash 4', 'Potato', 'Mash 4', 'Stew 3', 'Stew 3'])
  const [beef, mash, potato] = book.index
  const without = (...lines) => linesOf(renderBook(entries, everyday, { struckOut: lines.map(line => line.key) }))
  expect(without(beef.recipes[0], mash)).toEqual(['Potato', 'Mash 4', 'Stew 3', 'Stew 3'])
  expect(without(potato)).toEqual(['Beef', 'Stew 3', 'Mash 4', 'Stew 3'])
})

test('a keeper from before a renaming prints, and is listed, under today’s title and tags', () => {
  const first = titled('Test loaf', ['draft'])
  const pinned = pinKeeper(first, first.currentRevisionId, stamp())
  const document = revise(pinned, () => ({ title: 'Rye', tags: ['bread'], steps: [step('Burn it.')] }))
  const book = renderBook([{ document }], everyday, { tags: true })
  expect(['title', 'facts', 'contents', 'index', 'indexTag'].flatMap(role => textsOf(book, role))).toEqual([
    'Rye',
    'bread',
    'Rye 3',
    'Rye 3',
    'bread, 3',
  ])
  expect(book.pagesHtml.join()).not.toMatch(/Test loaf|draft|Burn/)
})

test('a revision that two entries come to prints once, and a broken word is reported', () => {
  const document = titled('W'.repeat(60))
  const deck = renderBook([{ document }, { document, revisionId: document.currentRevisionId }], card, BARE)
  expect(deck.recipes).toHaveLength(1)
  expect(deck.adjustments).toEqual([expect.stringMatching(/^A word is wider/), expect.stringMatching(/prints once/)])
})

test('the cook’s words stay text', () => {
  const words = '</title><script>alert(1)</script>'
  const book = renderBook(entriesOf([titled(words, [words])]), everyday, {
    title: words,
    author: words,
    dedication: words,
    copyright: words,
    introduction: words,
    tags: true,
    ownChapters: [{ id: 'a', title: words, text: words, tag: words }],
  })
  expect(book.html).not.toContain('<script')
})

test('what can’t be a book is refused, with the cause', () => {
  const document = weeknightSoup()
  expect(() => renderBook([], everyday)).toThrow('at least one recipe')
  expect(() => renderBook([{ document, revisionId: 'gone' }], everyday)).toThrow('“Leek Soup” has no such revision.')
  expect(() => renderBook([{ document }], everyday, { bindingMm: 90 })).toThrow(
    'bindingMm is not a number from 0 to 20',
  )
  expect(readBook({ id: 'a', entries: [{}] })).toBeNull()
  expect(readBook({ id: 'a', entries: [], layout: { paper: 'A0' } })).toMatchObject({ notes: false, layout: undefined })
})

test('the title page comes before any recipe is read, and progress only grows', () => {
  const entries = []
  const steps = layOutBook(entries, everyday)
  expect(steps.next().value).toMatchObject({ pageCount: 1, progress: 0 })
  entries.push(...entriesOf([titled('A'), titled('B'), titled('C')]))
  expect([...steps].map(print => print.progress)).toEqual([0.25, 0.5, 0.75])
})

const POOL = [
  titled('Tea'),
  titled('Toast'),
  withPhotos(titled('Jam'), 1),
  withPhotos(titled('Stew', [], 25), 1),
  ...Object.values(hardRecipes()),
  ...[1, 2, 3].map(seed => generateRecipe({ seed, steps: seed * 9 })),
]
const arbitraryOptions = fc.record({
  title: fc.constantFrom('', 'Sunday', 'Donaudampfschifffahrtskapitäns Kochbuch '.repeat(2), 'شوربة'),
  subtitle: fc.constantFrom('', 'with love '.repeat(20)),
  titlePage: fc.boolean(),
  chapters: fc.subarray(['bread', 'weeknight']),
  bindingMm: fc.constantFrom(0, 8, 20),
  facingPages: fc.boolean(),
  sharesPages: fc.constantFrom(true, true, false),
  savesPages: fc.boolean(),
  tags: fc.boolean(),
  dedication: fc.constantFrom('', 'For you,\n'.repeat(40)),
  copyright: fc.constantFrom('', ' \n', '© Cook A'),
  introduction: fc.constantFrom('', `${'We cooked it again. '.repeat(70)}\n\n`.repeat(3)),
  notes: fc.boolean(),
  hasPhotos: fc.boolean(),
})

test('any book keeps the page rules, and every number in its contents and index is right', () => {
  const arbitraryDocuments = fc.shuffledSubarray(POOL, { minLength: 1, maxLength: 4 })
  const property = fc.property(arbitraryDocuments, arbitraryPreset, arbitraryOptions, (documents, preset, options) => {
    const book = renderBook(entriesOf(documents), plainPreset({ ...preset, coverPlace: 'end' }), options)
    const bindingMm = preset.paper === 'Card4x6' ? 0 : options.bindingMm
    const rolesOn = number => book.pages[number - 1].map(block => block.role)
    // Only the back of a leaf may be blank, before a part that opens on the right.
    const blanks = book.pages
      .map((_, at) => at + 1)
      .filter(
        number =>
          options.facingPages &&
          number % 2 === 0 &&
          !rolesOn(number).length &&
          ['opening', 'prose'].includes(rolesOn(number + 1)[0]),
      )
    expect(pageFaults(book, preset, { bindingMm })).toEqual(blanks.map(number => `page ${number} is blank`))
    const { copyright, dedication, introduction } = options
    expect(squeezed(textsOf(book, 'prose').join(''))).toBe(squeezed(copyright + dedication + introduction))
    const listed = (...roles) => squeezed(roles.flatMap(role => textsOf(book, role)).join(''))
    for (const opening of pagesWith(book, 'opening').slice(1)) {
      expect(listed('contentsPart', 'contentsChapter')).toContain(squeezed(opening))
    }

    const found = blocksByRecipe(book)
    expect(found).toHaveLength(documents.length)
    const starts = []
    book.recipes.forEach(({ recipeId, title, page }, at) => {
      const revision = currentRevision(documents.find(document => document.id === recipeId))
      expect(found[at].page).toBe(page)
      starts.push(title + page)
      expect(textFaults(found[at].pages, revision, preset, areaOf(book, preset, 0, bindingMm))).toEqual([])
      for (const list of ['contents', 'index']) expect(listed(list)).toContain(squeezed(revision.title) + page)
    })
    const underFoods = book.index.flatMap(line => line.recipes ?? []).map(({ name, page }) => name + page)
    expect(starts).toEqual(expect.arrayContaining(underFoods))
    expect(listed('indexUnderFood')).toBe(squeezed(underFoods.join('')))
    expect(book.recipes).toHaveLength(documents.length)
  })
  fc.assert(property, { seed: 5, numRuns: caseCount(60) * Number(process.env.FUZZ ?? 1) })
})
