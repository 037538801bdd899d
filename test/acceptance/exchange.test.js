import { randomBytes } from 'node:crypto'
import fs from 'node:fs'
import { fileURLToPath } from 'node:url'

import { act, screen, waitFor } from '@testing-library/react-native'

import { readDocument, writeDocument } from '../../app/domain/files'
import { summarizeDocument } from '../../app/domain/library'
import { createRecipeStore } from '../../app/services/recipes'
import { bread, cooked, revise } from '../builders'
import { importOne } from '../builders/otherApps'
import { salt } from '../builders/histories'
import { device } from '../native/device'
import { renderApp } from '../renderApp'
import { press } from '../steps/controls'

const stored = async (root, { id }) => {
  const { filePath, ...document } = await root.services.recipes.load(id)
  return document
}
const onRecipe = document => renderApp({ recipes: [document], route: ['Recipe', { recipeId: document.id }] })

async function share() {
  for (const name of ['Share', 'Whole recipe', 'Skip']) await press(name)
}

async function importFile(file) {
  device.pickNext(typeof file === 'string' ? file : writeDocument(file))
  await press('Import File')
}

test('Acceptance check 9: a shared file brings a deleted recipe back with its revisions and cooks', async () => {
  const rated = cooked({ ...bread(), source: { book: 'Loaves' } }, { rating: 4, notes: 'Good.', oven: 'gas' })
  const document = cooked(revise(rated, salt(8), { authorLabel: 'Home' }), { state: 'awaiting_notes' })
  const root = await onRecipe(document)

  await share()
  expect(device.shared).toMatchObject([{ name: 'Bread.json', mimeType: 'application/json' }])
  await press('More for Bread')
  await press('Delete')
  await press('Delete recipe')
  expect(await screen.findByText('No recipes yet')).toBeOnTheScreen()
  await importFile(device.shared[0].text)

  expect(await screen.findByText(/^Revision 2 · /)).toBeOnTheScreen()
  expect(await stored(root, document)).toEqual(document)
})

test('Acceptance check 10: Merge adds the file’s extra revision and makes it current', async () => {
  const local = revise(bread(), salt(8))
  const file = cooked(revise(local, salt(7)), { state: 'awaiting_notes' })
  const root = await renderApp({ recipes: [local] })

  await importFile(file)
  expect(await screen.findByText('The file brings 1 new revision, 1 session to “Bread”.')).toBeOnTheScreen()
  await press('Merge revisions')

  expect(await screen.findByText(/^Revision 3 · /)).toBeOnTheScreen()
  const merged = await stored(root, local)
  expect(merged).toMatchObject(file)
  expect(summarizeDocument(merged).awaitingNotes).toEqual([])
})

test('a file with nothing new says so, and can be imported as a copy', async () => {
  const local = cooked(bread())
  const root = await renderApp({ recipes: [local] })
  await importFile(local)
  expect(await screen.findByText('The file has nothing new for “Bread”.')).toBeOnTheScreen()
  await press('Merge revisions')
  expect(await screen.findByText('There was nothing new to merge.')).toBeOnTheScreen()
  await press('Back')
  await importFile(local)
  await press('Import as copy')
  expect(await screen.findByRole('heading', { name: 'Bread (copy)' })).toBeOnTheScreen()
  expect(root.library.summaries).toHaveLength(2)
  expect(await stored(root, local)).toEqual(local)
})

test('an altered file can’t be merged, only copied', async () => {
  const local = bread()
  await renderApp({ recipes: [local] })
  await importFile(writeDocument(local).replace('"flour"', '"sand"'))
  expect(await screen.findByText(/^Revision 1 is different in this file/)).toBeOnTheScreen()
  expect(screen.queryByText('Merge revisions')).toBeNull()
  expect(screen.getByText('Import as copy')).toBeOnTheScreen()
})

test('a refused file, a cancelled picker and a cancelled question change nothing', async () => {
  const local = bread()
  const root = await renderApp({ recipes: [local] })
  await importFile(writeDocument(local).replace('"formatVersion": 1', '"formatVersion": 2'))
  expect(
    await screen.findByText(/^This file isn't a recipe document this app can read\.\s+It is in format version 2/),
  ).toBeOnTheScreen()
  await press('OK')
  await press('Import File')
  await importFile(revise(local, salt(8)))
  await press('Cancel')
  expect(root.library.summaries).toHaveLength(1)
  expect(await stored(root, local)).toEqual(local)
})

test('a merge that can’t be written says so and keeps the recipe', async () => {
  const local = bread()
  const root = await renderApp({ recipes: [local] })
  await importFile(revise(local, salt(8)))
  device.failWrites()
  await press('Merge revisions')
  expect(await screen.findByText(/^The file couldn’t be imported/)).toBeOnTheScreen()
  device.failWrites(false)
  expect(await stored(root, local)).toEqual(local)
})

test('a revision saved while the question is open survives the merge', async () => {
  const local = bread()
  const root = await renderApp({ recipes: [local] })
  await importFile(revise(local, salt(8)))
  await screen.findByText('Merge revisions')
  await act(() => root.documents.update(local.id, document => revise(document, salt(6))))
  await press('Merge revisions')
  expect(await screen.findByText('This recipe has 2 branches')).toBeOnTheScreen()
})

describe('a stored file that can’t be read is never overwritten', () => {
  const recipeFiles = () =>
    fs
      .readdirSync(device.path('documents', 'recipes'))
      .map(name => fs.readFileSync(device.path('documents', 'recipes', name), 'utf8'))

  test.each([
    ['from a newer app', '{"formatVersion":2}', 'Bread (copy)'],
    ['damaged', '{"formatVersion":1,"ti', 'Bread'],
  ])('when it is %s', async (_, text, title) => {
    const document = bread()
    device.put(['documents', 'recipes', `${document.id}.json`], text)
    await renderApp()
    await importFile(document)
    if (title !== document.title) await press('Import as copy')
    expect(await screen.findByRole('heading', { name: title })).toBeOnTheScreen()
    expect(recipeFiles()).toContain(text)
  })
})

test('notes that arrive by Merge cancel the reminder here', async () => {
  const document = bread()
  const root = await onRecipe(document)
  await press('Cook')
  await screen.findByRole('button', { name: 'Finish' })
  await act(() => root.cooking.finish(root.documents.get(document.id), '1h'))
  await act(() => root.reminders.keepInStep())
  expect(await root.services.notifications.list()).toHaveLength(1)

  await share()
  const sent = readDocument(device.shared[0].text)
  await press('Back')
  await importFile({ ...sent, sessions: [{ ...sent.sessions[0], state: 'noted', rating: 5 }] })
  await press('Merge revisions')
  await screen.findByText('Merged: new notes on 1 session.')

  await waitFor(async () => expect(await root.services.notifications.list()).toEqual([]))
})

test('Share says when it is unavailable', async () => {
  await onRecipe(bread())
  device.canShare = false
  await share()
  expect(await screen.findByText(/Sharing isn’t available on this device\./)).toBeOnTheScreen()
})

test('a recipe past 5 MB is shared as a zip, which Import takes', async () => {
  // Noise, so that the zip too is past 5 MB and has to be read through a handle.
  const noted = document => cooked(document, { notes: randomBytes(700000).toString('base64') })
  const large = Array.from({ length: 8 }).reduce(noted, bread())
  await onRecipe(large)
  await share()
  await waitFor(() => expect(device.shared).toMatchObject([{ name: 'Bread.zip', mimeType: 'application/zip' }]))
  const uri = device.receive(fs.readFileSync(fileURLToPath(device.shared[0].uri)), 'Bread.zip')
  device.onOperation = jest.fn()
  expect((await importOne(createRecipeStore(), uri)).sessions).toEqual(large.sessions)
  expect(device.onOperation).not.toHaveBeenCalledWith('read', expect.anything())
})
