import fs from 'node:fs'
import { fileURLToPath } from 'node:url'

import { Share } from 'react-native'

import { bread } from '../../test/builders'
import { importOne } from '../../test/builders/otherApps'
import { device } from '../../test/native/device'
import { printer } from '../../test/native/print'
import { safeFileName, writeDocument } from '../domain/files'
import { createPicker } from './picker'
import { createPrinter } from './printer'
import { createRecipeStore } from './recipes'
import { createShareSheet } from './shareSheet'

const json = { text: '{}', mimeType: 'application/json' }

test('a shared recipe can be picked, imported and saved', async () => {
  const document = bread()
  await createShareSheet().shareFile({ ...json, name: 'Bread.json', text: writeDocument(document) })
  expect(device.shared).toMatchObject([{ name: 'Bread.json', mimeType: 'application/json' }])

  device.pickNext(device.shared[0].text, 'DOC-2025.bin')
  const recipes = createRecipeStore()
  await recipes.save(await importOne(recipes, (await createPicker().pick())[0].uri))
  expect(await createRecipeStore().load(document.id)).toMatchObject(document)
})

test('a cancelled picker gives no files', async () => {
  expect(await createPicker().pick()).toEqual([])
})

test.each(['../../Bread', 'Rye [50%] #2 ^ {best}?', '🍞'.repeat(300), 'é'.repeat(300), '..', 'a\\b `c` %2F'])(
  'a recipe titled %s can be shared',
  async title => {
    const name = safeFileName(title, 'json')
    await createShareSheet().shareFile({ ...json, name })
    expect(device.shared).toMatchObject([{ name, uri: expect.stringContaining('/cache/shared/') }])
  },
)

describe('a PDF, in Expo Go too,', () => {
  const pages = { html: '<p>Crème</p>', widthPt: 595, heightPt: 842 }
  beforeEach(() => void (device.inExpoGo = true))

  test('is shared under its name, as often as wanted', async () => {
    await createPrinter(createShareSheet()).savePdf(pages, 'Bread r2.pdf')
    await createPrinter(createShareSheet()).savePdf(pages, 'Bread r2.pdf')
    expect(device.shared).toMatchObject(Array(2).fill({ name: 'Bread r2.pdf', text: pages.html }))
  })

  test('is printed under its name', async () => {
    await createPrinter(createShareSheet()).print(pages, 'Bread r2.pdf')
    const { uri, name } = printer.jobs[0]
    expect([name, fs.readFileSync(fileURLToPath(uri), 'utf8')]).toEqual(['Bread r2.pdf', pages.html])
  })
})

test('says when sharing is unavailable, and writes nothing', async () => {
  device.canShare = false
  await expect(createShareSheet().shareFile({ ...json, name: 'Bread.json' })).rejects.toThrow('Sharing isn’t available')
  expect(fs.readdirSync(device.path('cache'))).toEqual([])
})

test('text goes to the share sheet', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' })
  await createShareSheet().shareText('flour 500→520 g')
  expect(share).toHaveBeenCalledWith({ message: 'flour 500→520 g' })
})

test('temporary files outlast the share sheet, until they are cleared', async () => {
  await createShareSheet().shareFile({ ...json, name: 'Bread.json' })
  device.put(['cache', 'Print', '1.pdf'], '%PDF')
  device.put(['cache', 'font.ttf'], '')
  expect(fs.readdirSync(device.path('cache', 'shared'))).toHaveLength(1)

  await createShareSheet().clearTemporaryFiles()
  expect(fs.readdirSync(device.path('cache'))).toEqual(['font.ttf'])
})
