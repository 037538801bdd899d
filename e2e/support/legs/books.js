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
  await press(page, 'Done', 'Opening pages')
  await field(page, 'Dedication').fill('For Gran, who never measured')
  await stop('opening pages', 'Opening pages')
  await press(page, 'Done', 'Add a chapter')
  await stop('chapters sheet', 'Add a chapter')
  await press(page, 'weeknight (1)', 'More for the chapter Weeknight', 'Title and opening text')
  await field(page, 'Opening text (optional)').fill('On the table in half an hour.')
  await stop('a chapter’s text', 'Chapter')
  await press(page, 'Done')
  await stop('a book', 'Weeknight')
  await press(page, 'More for Leek Soup', 'Choose revision or variation')
  await stop('revision sheet', 'Leek Soup')
  await press(page, 'Use this one', 'Print/PDF')
  await stop('a book’s Print Layout', 'Print Layout')
  await press(page, 'Edit the index')
  await stop('index sheet', 'Index entries')
  await press(page, 'Close')
  await choose(page, 'tab', 'Page')
  await page.getByLabel('Paper', { exact: true }).selectOption('Own')
  await press(page, 'Size: 170×240 mm')
  await stop('page size sheet', 'Page size')
}
