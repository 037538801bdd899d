import { when } from 'mobx'

import { ingredient, recipe } from '../../../test/builders'
import { answering, memoryDevice } from '../../../test/memoryApp'
import { blocksOf, textOf } from '../../../test/print/pageFaults'

const textsOf = (print, role) => blocksOf(print, role).map(textOf)

/** A book of recipes called A to F, with E alone in the first chapter. */
async function openBook() {
  const recipes = [...'ABCDEF'].map(title =>
    recipe({ title, tags: title === 'E' ? ['soup'] : [], ingredients: [ingredient(1, 'g', 'salt')] }),
  )
  const root = await memoryDevice().launch({ recipes })
  await root.books.create({ title: 'Ours', chapters: ['soup'] })
  const [{ id }] = root.books.all
  await root.books.addRecipes(id, recipes)
  return { root, recipes, print: root.books.printOf(id) }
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
