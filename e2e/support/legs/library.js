import { writeDocument } from '../../../app/domain/files/index.js'
import { bread } from '../../../test/builders/index.js'
import { choose, importFile, openApp, press, putFiles, revisionShown } from '../app.js'

export const name = 'the Library and Settings'

/** Runs in the page. After `count` reads the storage answers no more, which holds the app on its progress. */
function stallReading(count) {
  const { get } = IDBObjectStore.prototype
  IDBObjectStore.prototype.get = function (key) {
    return this.name === 'files' && count-- <= 0 ? {} : get.call(this, key)
  }
}

export async function walk(page, document, stop) {
  await openApp(page)
  await stop('empty Library')
  await importFile(page, { name: 'bad.json', text: '{' })
  await stop('refused file', 'Nothing was imported')
  await press(page, 'OK')
  const file = { name: 'recipe.json', text: writeDocument(document) }
  await importFile(page, file)
  await revisionShown(page, 6).waitFor()
  await stop('toast')
  await press(page, 'Back')
  await importFile(page, file)
  await stop('merge question', 'You already have this recipe')
  await choose(page, 'button', /copy/i)
  await revisionShown(page, 6).waitFor()
  await press(page, 'Back')
  await page.reload()
  await stop('Library', 'Library')
  await press(page, /^More for/)
  await stop('recipe menu')
  await press(page, 'Delete')
  await stop('delete question', 'Delete this recipe?')
  await press(page, 'Cancel')
  await page.getByRole('searchbox').fill('soup')
  await stop('no match', 'No match')
  await press(page, 'Settings')
  await stop('Settings', 'Settings')
  await press(page, 'About')
  await stop('About', 'About Proofbook')

  const many = Array.from({ length: 80 }, () => bread())
  await putFiles(
    page,
    many.map(recipe => [`${recipe.id}.json`, JSON.stringify(recipe)]),
  )
  await page.addInitScript(stallReading, 60)
  await page.goto(process.env.APP_URL)
  await stop('making the index', 'Listing your recipes')
}
