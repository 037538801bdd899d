import { when } from 'mobx'

import { ingredient, recipe, revise, step } from '../../../test/builders'
import { answering, memoryDevice } from '../../../test/memoryApp'
import { blocksOf, textOf } from '../../../test/print/pageFaults'
import { withChapterHeads } from '../../domain/print'

const textsOf = (print, role) => blocksOf(print, role).map(textOf)

/** A book of recipes called A to F, with E alone in the first chapter. */
async function openBook() {
  const recipes = [...'ABCDEF'].map(title =>
    recipe({ title, tags: title === 'E' ? ['soup'] : [], ingredients: [ingredient(1, 'g', 'salt')] }),
  )
  const device = memoryDevice()
  const root = await device.launch({ recipes })
  await root.books.create({ title: 'Ours', chapters: ['soup'], sharesPages: false })
  const [{ id }] = root.books.all
  await root.books.addRecipes(id, recipes)
  return { device, root, id, recipes, print: root.books.printOf(id) }
}

async function finished({ pages }) {
  await when(() => pages.get().progress === undefined, { timeout: 5000 })
  return pages.get()
}

test('the contents and the first recipes show before the others have been read', async () => {
  const { root, recipes, print } = await openBook()
  const storage = root.services.recipes
  const load = storage.load.bind(storage)
  let release
  const slow = new Promise(resolve => (release = resolve))
  storage.load = id => (id === recipes[2].id ? slow.then(() => load(id)) : load(id))
  const stop = print.start()

  await when(() => print.pages.get().pageCount > 1, { timeout: 5000 })
  const opening = print.pages.get()
  expect(opening.progress).toBeLessThan(1)
  expect(textsOf(opening, 'contents')).toEqual([...'EABCDF'])
  expect(textsOf(opening, 'title')).toEqual([...'EAB'])

  release()
  const whole = await finished(print)
  expect(textsOf(whole, 'contents')).toEqual(['E 4', 'A 6', 'B 7', 'C 8', 'D 9', 'F 10'])
  expect(whole.pages[6]).toEqual(opening.pages[6])
  stop()
})

test('a book offers an order that needs no ruled pages, and changes only when that is taken', async () => {
  const recipes = Object.entries({ A: 1, B: 40, C: 1, D: 40 }).map(([title, length]) =>
    recipe({ title, ingredients: [ingredient(1, 'g', 'salt')], steps: Array.from({ length }, () => step('Stir.')) }),
  )
  const { books } = await memoryDevice().launch({ recipes })
  await books.create({ title: 'Ours', contents: false, facingPages: true, sharesPages: false })
  const [{ id }] = books.all
  await books.addRecipes(id, recipes)
  const print = books.printOf(id)
  const stop = print.start()
  const before = await finished(print)
  expect([textsOf(before, 'title').join(''), blocksOf(before, 'writing').length]).toEqual(['ABCD', 2])

  await books.reorder(id, before.closerOrder)
  const after = await finished(print)
  expect([textsOf(after, 'title').join(''), blocksOf(after, 'writing').length]).toEqual(['BACD', 0])
  expect(after.closerOrder).toBeNull()
  stop()
})

test('a recipe that is deleted while its book is open drops out, and its chapter with it', async () => {
  const { root, recipes, print } = await openBook()
  const stop = print.start()
  await finished(print)
  await answering(root, 'Delete recipe', root.shelf.remove(recipes[4]))
  const whole = await finished(print)
  expect(textsOf(whole, 'contents')).toEqual(['A 3', 'B 4', 'C 5', 'D 6', 'F 7'])
  expect(whole.adjustments).toEqual(['Left out, since no longer in the Library: “E”.'])
  stop()
})

test('a book keeps what was set on each preset, through a restart', async () => {
  const { device, root, id, print } = await openBook()
  const preset = name => root.presets.all.find(preset => preset.name === name)
  const stop = print.start()
  print.printing.change({ paper: 'A5', fontPt: 10 })
  print.printing.choose(preset('Card'))
  print.printing.change({ fontPt: 9 })
  stop()

  const { printing } = (await device.launch()).books.printOf(id)
  expect([printing.preset.name, printing.layout.fontPt]).toEqual(['Card', 9])
  printing.choose(preset('Cookbook'))
  expect(printing.layout).toMatchObject({ paper: 'A5', fontPt: 10 })
})

test('a damaged layout costs a book only that layout', async () => {
  const { device, root, id } = await openBook()
  const [everyday, large] = root.presets.all
  await root.books.change(id, {
    otherLayouts: { [everyday.id]: { ...everyday, fontPt: 'big' }, [large.id]: { ...large, fontPt: 19 } },
  })
  const { printing } = (await device.launch()).books.printOf(id)
  const sizeOn = preset => (printing.choose(preset), printing.layout.fontPt)
  expect([everyday, large].map(sizeOn)).toEqual([12, 19])
})

test('a book follows a preset that it hasn’t changed, and keeps its settings if that is deleted', async () => {
  const { root, id, print } = await openBook()
  const stop = print.start()
  print.printing.change({ fontPt: 10 })
  const preset = await print.printing.saveAs('Mine')
  stop()
  const seen = () => {
    const { printing } = root.books.printOf(id)
    return [printing.layout.fontPt, printing.isModified]
  }
  await root.presets.save({ ...preset, fontPt: 14 })
  expect(seen()).toEqual([14, false])
  await root.presets.remove(preset)
  expect(seen()).toEqual([10, true])
})

describe('chapters', () => {
  const outline = ({ books }, id) =>
    withChapterHeads(books.rowsOf(books.get(id)), books.get(id).ownChapters)
      .map(row => row.title ?? `${row.chapter.title}:`)
      .join(' ')

  test('a book from 1.1 has its tags as chapters, which are its own from the first change', async () => {
    const recipes = Object.entries({ A: ['sweet', 'Baked'], B: [], C: ['sweet'], D: ['baked'] }).map(([title, tags]) =>
      recipe({ title, tags, ingredients: [ingredient(1, 'g', 'salt')] }),
    )
    const entries = recipes.map(({ id, title }) => ({ id: title, recipeId: id, title })).reverse()
    const device = memoryDevice()
    const first = await device.launch({ recipes })
    await first.stored.books.commit('old', {
      id: 'old',
      title: 'Old',
      chapters: ['baked', 'sweet'],
      savesPages: true,
      entries,
    })

    const root = await device.launch()
    expect(outline(root, 'old')).toBe('Baked: D A Sweet: C More recipes: B')
    await root.books.editChapter('old', root.books.get('old').ownChapters[0].id, { title: 'Oven' })
    await root.documents.update(recipes[3].id, document => revise(document, () => ({ tags: ['sweet'] })))
    expect(outline(await device.launch(), 'old')).toBe('Oven: D A Sweet: C More recipes: B')
  })

  test('take any recipes in any order, make no revision, and come back whole on Undo', async () => {
    const { root, id, recipes, print } = await openBook()
    const { books } = root
    const chapterId = books.addChapter(id, 'Picnics')
    await books.putInChapter(id, [recipes[3]], chapterId)
    await books.putInChapter(id, [recipes[0], recipes[1]], chapterId)
    await books.takeFromChapter(id, [recipes[1]], chapterId)
    await books.editChapter(id, chapterId, { text: 'Bring a rug.' })
    const [soup, picnics] = books.get(id).ownChapters
    await books.moveChapter(id, picnics, soup)
    await books.removeChapter(id, chapterId)
    expect(outline(root, id)).toBe('Soup: E More recipes: C F D A B')
    await root.ui.message.action.onPress()
    expect(outline(root, id)).toBe('Picnics: D A Soup: E More recipes: C F B')

    const stop = print.start()
    const whole = await finished(print)
    stop()
    expect([textsOf(whole, 'title').join(''), ...textsOf(whole, 'prose')]).toEqual(['DAECFB', 'Bring a rug.'])
    expect(root.library.summaries.map(summary => summary.revisionCount)).toEqual([1, 1, 1, 1, 1, 1])
  })
})

describe('an unticked recipe gets its places and chosen revisions back', () => {
  /** B is in it twice, the second time at a chosen revision. */
  async function untickB() {
    const { root, id, recipes } = await openBook()
    const { books } = root
    await books.choose(id, books.get(id).entries[1], { revisionId: recipes[1].currentRevisionId }, true)
    const { entries } = books.get(id)
    await books.removeRecipes(id, [recipes[1]])
    expect(books.get(id).entries.map(({ title }) => title)).toEqual([...'ACDEF'])
    return { books, id, recipes, entries, undo: root.ui.message?.action.onPress }
  }

  test('on Undo', async () => {
    const { books, id, entries, undo } = await untickB()
    await undo()
    expect(books.get(id).entries).toEqual(entries)
  })

  test('when it is ticked again, while others stay out', async () => {
    const { books, id, recipes, entries } = await untickB()
    await books.removeRecipes(id, [recipes[3]])
    await books.addRecipes(id, [recipes[1]], entries)
    expect(books.get(id).entries).toEqual(entries.filter(({ title }) => title !== 'D'))
  })

  test('but Undo doesn’t add it a second time', async () => {
    const { books, id, recipes, undo } = await untickB()
    await books.addRecipes(id, [recipes[1]])
    await undo()
    expect(books.get(id).entries.map(({ title }) => title)).toEqual([...'ACDEFB'])
  })
})
