import fs from 'node:fs'

import { Share } from 'react-native'

import { bread } from '../../test/builders'
import { device } from '../../test/native/device'
import { safeFileName, writeDocument } from '../domain/document'
import { createPicker } from './picker'
import { createRecipeStore } from './recipes'
import { createSharing } from './sharing'

const json = { text: '{}', mimeType: 'application/json' }

test('a shared recipe can be picked, imported and saved', async () => {
  const document = bread()
  await createSharing().shareFile({ ...json, name: 'Bread.json', text: writeDocument(document) })
  expect(device.shared).toMatchObject([{ name: 'Bread.json', mimeType: 'application/json' }])

  device.pickNext(device.shared[0].text, 'DOC-2025.bin')
  const recipes = createRecipeStore()
  await recipes.save(await recipes.importFile(await createPicker().pick()))
  expect(await createRecipeStore().load(document.id)).toMatchObject(document)
})

test('a cancelled picker gives null', async () => {
  expect(await createPicker().pick()).toBeNull()
})

test.each(['../../Bread', 'Rye [50%] #2 ^ {best}?', '🍞'.repeat(300), 'é'.repeat(300), '..', 'a\\b `c` %2F'])(
  'a recipe titled %s can be shared',
  async title => {
    const name = safeFileName(title, 'json')
    await createSharing().shareFile({ ...json, name })
    expect(device.shared).toMatchObject([{ name, uri: expect.stringContaining('/cache/shared/') }])
  },
)

test('an existing file is shared under its new name, as often as wanted', async () => {
  const pdf = { uri: device.put(['cache', 'Print', '1.pdf'], '%PDF'), name: 'Bread r2.pdf' }
  await createSharing().shareExistingFile(pdf)
  await createSharing().shareExistingFile(pdf)
  expect(device.shared).toMatchObject(Array(2).fill({ name: 'Bread r2.pdf', text: '%PDF' }))
})

test('says when sharing is unavailable, and writes nothing', async () => {
  device.canShare = false
  expect(await createSharing().shareFile({ ...json, name: 'Bread.json' })).toBe(false)
  expect(fs.readdirSync(device.path('cache'))).toEqual([])
})

test('text goes to the share sheet', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' })
  expect(await createSharing().shareText('flour 500→520 g')).toBe(true)
  expect(share).toHaveBeenCalledWith({ message: 'flour 500→520 g' })
})

test('temporary files outlast the share sheet, until they are cleared', async () => {
  await createSharing().shareFile({ ...json, name: 'Bread.json' })
  device.put(['cache', 'Print', '1.pdf'], '%PDF')
  device.put(['cache', 'font.ttf'], '')
  expect(fs.readdirSync(device.path('cache', 'shared'))).toHaveLength(1)

  await createSharing().clearTemporaryFiles()
  expect(fs.readdirSync(device.path('cache'))).toEqual(['font.ttf'])
})
