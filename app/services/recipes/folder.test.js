import fs from 'node:fs'
import { fileURLToPath } from 'node:url'

import { zipSync } from 'fflate'
import { Platform } from 'react-native'

import { bread, cooked, revise, setIngredient } from '../../../test/builders'
import { importOne } from '../../../test/builders/otherApps'
import { device } from '../../../test/native/device'
import { writeDocument } from '../../domain/files'
import { LIMITS } from '../../domain/recipe'
import { createRecipeStore } from './'

test('a file over 5 MB is refused without being read', async () => {
  const uri = device.receive(Buffer.alloc(LIMITS.importBytes + 1))
  device.onOperation = jest.fn()
  await expect(importOne(createRecipeStore(), uri)).rejects.toThrow('larger than 5 MB')
  expect(device.onOperation).not.toHaveBeenCalledWith('read', expect.anything())
})

test('"Open with" reads a file of any name, and leaves no copy of it in the app', async () => {
  const document = bread()
  const uri = device.receive(writeDocument(document), "Nan's pain d'épices #2 (100%).json")
  expect(await importOne(createRecipeStore(), uri)).toEqual(document)
  const [folder, left] = Platform.OS === 'ios' ? [['documents', 'Inbox'], 0] : [['other-app'], 1]
  expect(fs.readdirSync(device.path(...folder))).toHaveLength(left)
})

const onAndroid = Platform.OS === 'android' ? describe : describe.skip

onAndroid('a file from a provider that streams', () => {
  const document = cooked(bread(), { notes: 'x'.repeat(1000) })
  const zipped = zipSync(
    { 'Bread.json': Buffer.from(writeDocument(document)), 'a.png': new Uint8Array(6e6) },
    { level: 0 },
  )

  test.each([
    ['its size', zipped.length],
    ['no size', 0],
  ])('comes in whole when it gives %s', async (_, size) => {
    expect(await importOne(createRecipeStore(), device.receiveStream(zipped, size))).toEqual(document)
    expect(fs.readdirSync(device.path('cache', 'DocumentPicker'))).toEqual([])
  })

  test.each([2000, 6e6])('isn’t called empty when none of its %i bytes arrive', async size => {
    await expect(importOne(createRecipeStore(), device.receiveStream('', size))).rejects.toThrow(/^Nothing arrived/)
  })
})

test("a file in another app's Inbox is left alone", async () => {
  const uri = device.put(['mail', 'Inbox', 'Bread.json'], writeDocument(bread()))
  await importOne(createRecipeStore(), uri)
  expect(fs.existsSync(fileURLToPath(uri))).toBe(true)
})

test('a stored file cut inside a character can be replaced by importing a copy', async () => {
  const document = bread()
  device.put(['documents', 'recipes', `${document.id}.json`], Buffer.from('{"title":"食').subarray(0, -1))
  const store = createRecipeStore()
  expect(await store.load(document.id)).toBeNull()
  await store.save(document)
  expect(await createRecipeStore().load(document.id)).toMatchObject(document)
})

test('failing storage is an error, so that nobody takes the recipe for gone', async () => {
  const document = await createRecipeStore().save(bread())
  device.onOperation = () => 'half'
  await expect(createRecipeStore().load(document.id)).rejects.toThrow('Input/output error')
})

describe.each([
  ['emptied', () => ''],
  ['zeroed', bytes => Buffer.alloc(bytes.length)],
])('a file %s by a power cut after its save', (_, spoil) => {
  const names = () => fs.readdirSync(device.path('documents', 'recipes'))
  let before, store, onFallback

  beforeEach(async () => {
    const earlier = createRecipeStore()
    await earlier.list()
    const { id } = await earlier.save(bread())
    before = await earlier.update(id, cooked)
    await earlier.update(id, held => revise(held, setIngredient('flour', { quantity: 520 })))
    const file = device.path('documents', 'recipes', `${id}.json`)
    fs.writeFileSync(file, spoil(fs.readFileSync(file)))
    store = createRecipeStore()
    store.onFallback((onFallback = jest.fn()))
  })

  test('gives way to the save before it, which is said once', async () => {
    expect(await store.load(before.id)).toEqual(before)
    expect(await store.list()).toMatchObject({ recipes: [{ revisionCount: 1 }], unreadableCount: 0 })
    const saved = await store.update(before.id, cooked)
    expect(await store.load(before.id)).toEqual(saved)
    expect(onFallback.mock.calls).toEqual([[before]])
    expect(names()).toContain(`${before.id}.json.damaged-1`)
  })

  test('is deleted with it', async () => {
    await store.remove(before.id)
    expect(names()).toEqual([])
  })
})
