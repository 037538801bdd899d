import { readFile } from 'node:fs/promises'
import { expect } from '@playwright/test'

/** Puts files into the browser's recipe folder, as `[name, text]`, behind the app's back. */
export const putFiles = (page, files) =>
  page.evaluate(
    entries =>
      new Promise((resolve, reject) => {
        const opening = indexedDB.open('proofbook-recipes')
        opening.onupgradeneeded = () => opening.result.createObjectStore('files')
        opening.onsuccess = () => {
          const transaction = opening.result.transaction('files', 'readwrite')
          for (const [name, text] of entries) transaction.objectStore('files').put(text, name)
          Object.assign(transaction, { oncomplete: () => resolve(), onerror: reject })
        }
      }),
    files,
  )

/** Opens the app with `recipes` already stored, at a `route` such as `/recipe/<id>`. */
export async function openApp(page, { recipes = [], route } = {}) {
  if (recipes.length) {
    await page.goto(`${process.env.APP_URL}metadata.json`)
    await putFiles(
      page,
      recipes.map(document => [`${document.id}.json`, JSON.stringify(document)]),
    )
  }
  await page.goto(process.env.APP_URL + (route ? `?${route}` : ''))
  // A route that opens a sheet hides its screen's title.
  const title = page.getByRole('heading', { level: 1 }).filter({ hasNotText: 'Listing your recipes' })
  await title.or(page.getByRole('dialog')).first().waitFor()
}

/** Opens the app on a stored recipe, or on one of its screens, such as `/print`. */
export const openRecipe = (page, document, screen = '') =>
  openApp(page, { recipes: [document], route: `/recipe/${document.id}${screen}` })

/** The button of exactly this name that a cook could press now: not one under a sheet or on a screen further back. */
export const button = (page, name) => page.getByRole('button', { name, exact: true })

/** Presses the first button of each name in turn. */
export async function press(page, ...names) {
  for (const name of names) await button(page, name).first().click()
}

/** The line under the Recipe screen's title, while it shows this revision. */
export const revisionShown = (page, number) =>
  page.getByText(new RegExp(`^Revision ${number} · `)).filter({ visible: true })

/** An ingredient on the Recipe screen, which is a button only once it has a story. */
export const recipeRow = (page, text) =>
  page.getByText(text, { exact: true }).filter({ visible: true }).locator('../..')

export const choose = (page, role, name) => page.getByRole(role, { name }).first().click()

/** A long list draws only the rows near the screen. This scrolls down from `start` until it draws `target`. */
export async function scrollTo(target, start) {
  await start.hover()
  await expect(async () => {
    await start.page().mouse.wheel(0, 200)
    await expect(target).toBeAttached({ timeout: 300 })
  }).toPass()
}

export const libraryCard = (page, title) =>
  page.getByRole('button').filter({ has: page.getByText(title, { exact: true }) })

/** Imports from the Library. `file` is a path, or `{ name, text }`. */
export async function importFile(page, file) {
  const choosing = page.waitForEvent('filechooser')
  await button(page, 'Import File').click()
  const picked =
    file.text === undefined ? file : { name: file.name, mimeType: 'application/json', buffer: Buffer.from(file.text) }
  await (await choosing).setFiles(picked)
}

/** Presses "Add a photo" and picks `files`, each a path or `{ name, mimeType, buffer }`. */
export async function addPhotos(page, ...files) {
  const choosing = page.waitForEvent('filechooser')
  await press(page, 'Add a photo')
  await (await choosing).setFiles(files)
}

/** The recipe's file as the browser has stored it. */
export const storedRecipe = (page, recipeId) =>
  page.evaluate(
    name =>
      new Promise(resolve => {
        indexedDB.open('proofbook-recipes').onsuccess = ({ target }) => {
          const reading = target.result.transaction('files').objectStore('files').get(name)
          reading.onsuccess = () => resolve(JSON.parse(reading.result))
        }
      }),
    `${recipeId}.json`,
  )

/** Makes a `choice` in Share, skips the name if it is asked for, and returns the download as `{ name, text }`. */
export async function shareFile(page, choice = 'Whole recipe') {
  const downloading = page.waitForEvent('download')
  await press(page, 'Share', choice)
  await Promise.race([downloading, button(page, 'Skip').waitFor()])
  if (await button(page, 'Skip').isVisible()) await press(page, 'Skip')
  const download = await downloading
  return { name: download.suggestedFilename(), text: await readFile(await download.path(), 'utf8') }
}
