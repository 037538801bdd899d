import { weeknightSoup } from '../../../test/print/samples.js'
import { choose, openApp, press } from '../app.js'
import { field } from '../editor.js'

export const name = 'books'

export async function walk(page, document, stop) {
  await openApp(page, { recipes: [document, weeknightSoup()] })
  await press(page, 'Books')
  await stop('no books', 'No books yet')
  await press(page, 'New book')
  await field(page, 'Book name').fill(document.title.slice(0, 100))
  await stop('new book sheet', 'New book')
  await press(page, 'Choose recipes', 'Add all 2')
  await stop('choosing recipes', 'Choose recipes')
  await press(page, 'Done', 'Chapters')
  await choose(page, 'checkbox', 'weeknight')
  await stop('chapters sheet', 'Chapters')
  await press(page, 'Done')
  await stop('a book', 'Weeknight')
  await press(page, 'More for Leek Soup', 'Choose revision or variation')
  await stop('revision sheet', 'Leek Soup')
  await press(page, 'Use this one', 'Print/PDF')
  await stop('a book’s Print Layout', 'Print Layout')
}
