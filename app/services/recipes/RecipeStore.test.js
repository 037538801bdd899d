import 'fake-indexeddb/auto'

import { Blob } from 'node:buffer'

import { Mutex } from 'async-mutex'
import { IDBFactory } from 'fake-indexeddb'

import { bread, cooked, newId, revise, setIngredient } from '../../../test/builders'
import { importOne } from '../../../test/builders/otherApps'
import { device } from '../../../test/native/device'
import { withDevice, writeDocument } from '../../domain/files'
import { summarizeDocument } from '../../domain/library'
import { LIMITS } from '../../domain/recipe'
import { holdPickedFile } from '../pickedFiles'
import { openFolder as openPhoneFolder } from './folder'
import { memoryFolder } from '../../../test/memoryFolder'
import { RecipeStore } from './RecipeStore'

// Required, since the linter takes a platform twin for a repeated import.
const { openFolder: openBrowserFolder } = require('./folder.web')

const blobOf = content => new Blob([content])

function browser() {
  const lock = new Mutex()
  Object.assign(global, {
    indexedDB: new IDBFactory(),
    navigator: { locks: { request: (_, work) => lock.runExclusive(work) }, storage: { persist: async () => true } },
    BroadcastChannel: class {
      postMessage() {}
    },
  })
  URL.revokeObjectURL = () => {}
  return { open: openBrowserFolder, offer: content => holdPickedFile({ uri: 'blob:1', file: blobOf(content) }) }
}

function memory() {
  const external = new Map()
  const folder = memoryFolder(external)
  return { open: () => folder, offer: content => external.set('memory:1', blobOf(content)) && 'memory:1' }
}

const phone = () => ({ open: openPhoneFolder, offer: content => device.receive(content) })

const moreFlour = document => revise(document, setIngredient('flour', { quantity: 520 }))

describe.each(Object.entries({ phone, browser, memory }))('RecipeStore on the %s', (_, makePlatform) => {
  let platform, folder, store, document, fileName
  const relaunch = () => new RecipeStore(platform.open())
  const titles = async from => (await from.list()).recipes.map(summary => summary.title).sort()

  beforeEach(async () => {
    platform = makePlatform()
    folder = platform.open()
    store = new RecipeStore(folder)
    document = cooked(bread({ title: 'Brot 🍞' }), { state: 'awaiting_notes', notificationId: 'n1' })
    fileName = `${document.id}.json`
    expect(await store.list()).toEqual({ recipes: [], unreadableCount: 0 })
    await store.save(document)
  })

  test('keeps a recipe, with its device-only fields, across a relaunch', async () => {
    const theirIds = [document.sessions[0].id]
    await store.update(document.id, held => withDevice(held, { theirIds }))
    const loaded = await relaunch().load(document.id)
    expect(loaded).toEqual(withDevice(document, { theirIds }))
    expect(loaded.filePath).toBe(`recipes/${fileName}`)
    expect(await folder.names()).toContain(fileName)
    expect(await folder.read(fileName)).not.toContain('filePath')
  })

  test('lists what was saved last', async () => {
    const saved = await store.update(document.id, moreFlour)
    expect(saved.revisions).toHaveLength(2)
    expect(await relaunch().list()).toEqual({ recipes: [summarizeDocument(saved)], unreadableCount: 0 })
  })

  test('a removed recipe is gone, and removing it again is harmless', async () => {
    await store.update(document.id, moreFlour)
    await store.remove(document.id)
    await store.remove(document.id)
    expect(await relaunch().load(document.id)).toBeNull()
    expect(await titles(relaunch())).toEqual([])
    expect(await folder.names()).toEqual([])
    await expect(store.update(document.id, moreFlour)).rejects.toThrow('no longer in the library')
  })

  test('an update that changes nothing, or throws, writes nothing', async () => {
    const write = jest.spyOn(folder, 'write')
    expect(await store.update(document.id, held => held)).toEqual(document)
    await expect(store.update(document.id, () => JSON.parse('{'))).rejects.toThrow()
    expect(write).not.toHaveBeenCalled()
  })

  test('refuses to store what it could not read back', async () => {
    const nameless = held => revise(held, setIngredient('water', { name: '' }))
    await expect(store.update(document.id, nameless)).rejects.toThrow('Revision 2, ingredient 2 has no name.')
    await expect(store.save({ ...document, currentRevisionId: newId() })).rejects.toThrow('current revision')
    await expect(store.update(document.id, held => ({ ...held, id: newId() }))).rejects.toThrow('id')
    expect(await relaunch().load(document.id)).toEqual(document)
  })

  test('a failed write keeps the old recipe', async () => {
    folder.write = () => Promise.reject(new Error('No space left'))
    await expect(store.update(document.id, moreFlour)).rejects.toThrow('No space left')
    expect(await store.load(document.id)).toEqual(document)
    expect((await store.list()).recipes).toEqual([summarizeDocument(document)])
  })

  test('notices a write that reports success but stored less', async () => {
    const write = folder.write
    Object.assign(folder, { writesAtomically: false, write: (name, text) => write(name, text.slice(0, 50)) })
    await expect(store.update(document.id, moreFlour)).rejects.toThrow('storage may be full')
    expect(await relaunch().load(document.id)).toEqual(document)
  })

  test('an id never reaches outside the folder', async () => {
    expect(await store.load('../library-index')).toBeNull()
    await store.remove('../library-index')
    await expect(store.save({ ...document, id: '../x' })).rejects.toThrow('UUID')
    expect(await folder.readIndex()).toContain('Brot')
  })

  test('overlapping updates all survive', async () => {
    await Promise.all([moreFlour, cooked, moreFlour, cooked].map(change => store.update(document.id, change)))
    const { revisions, sessions } = await relaunch().load(document.id)
    expect([revisions.length, sessions.length]).toEqual([3, 3])
  })

  test('stores and opens a recipe too large to import', async () => {
    await store.update(document.id, held => cooked(held, { notes: 'x'.repeat(LIMITS.importBytes) }))
    expect((await relaunch().load(document.id)).sessions[1].notes).toHaveLength(LIMITS.importBytes)
  })

  describe('importing', () => {
    test('gives the document and saves nothing', async () => {
      const other = bread({ title: 'Crème brûlée' })
      expect(await importOne(store, platform.offer(`\ufeff${writeDocument(other)}`))).toEqual(other)
      expect(await titles(store)).toEqual(['Brot 🍞'])
    })

    test.each([
      ['Latin-1', Buffer.from(writeDocument(bread({ title: 'Crème' })), 'latin1'), "It isn't UTF-8 text."],
      ['over 5 MB', Buffer.alloc(LIMITS.importBytes + 1, ' '), 'It is larger than 5 MB.'],
      ['empty', '', 'It is empty.'],
    ])('refuses a file that is %s', async (_, content, reason) => {
      await expect(importOne(store, platform.offer(content))).rejects.toThrow(
        `This file isn't a recipe document this app can read.\n${reason}`,
      )
    })
  })

  describe('a damaged file', () => {
    const damaged = '{"formatVersion":1,"title":"Bro'

    test('is skipped and counted until it is mended', async () => {
      const sound = await folder.read(fileName)
      await store.save(bread({ title: 'Rye' }))
      await folder.write(fileName, damaged)
      // A browser's records don't tell their size, so there it takes an opening.
      if (folder.writesAtomically) await store.load(document.id)
      expect(await relaunch().list()).toMatchObject({ recipes: [{ title: 'Rye' }], unreadableCount: 1 })
      expect(await relaunch().list()).toMatchObject({ unreadableCount: 1 })
      expect(await store.load(document.id)).toBeNull()
      await expect(store.update(document.id, moreFlour)).rejects.toThrow('cut short')
      expect(await folder.read(fileName)).toBe(damaged)

      await folder.write(fileName, sound)
      expect(await relaunch().list()).toMatchObject({ recipes: { length: 2 }, unreadableCount: 0 })
    })

    test('is kept when a copy of the recipe is imported over it, or the recipe is deleted', async () => {
      await folder.write(fileName, damaged)
      await store.save(document)
      expect(await relaunch().list()).toMatchObject({ recipes: { length: 1 }, unreadableCount: 0 })
      await folder.write(fileName, 'again')
      await store.remove(document.id)
      expect(await Promise.all((await folder.names()).sort().map(folder.read))).toEqual([damaged, 'again'])
    })

    test('is found on opening when the folder looks unchanged', async () => {
      await folder.write(fileName, ' '.repeat(Buffer.byteLength(await folder.read(fileName))))
      expect(await store.load(document.id)).toBeNull()
      expect(await store.list()).toEqual({ recipes: [], unreadableCount: 1 })
    })

    test('includes one that holds another recipe', async () => {
      await folder.write(`${newId()}.json`, await folder.read(fileName))
      expect(await store.list()).toMatchObject({ recipes: { length: 1 }, unreadableCount: 1 })
    })
  })

  test('a file in a newer format is skipped, and never replaced or removed', async () => {
    const newer = JSON.stringify({ ...document, formatVersion: 2 })
    await folder.write(`${document.id}.old`, await folder.read(fileName))
    await folder.write(fileName, newer)
    expect(await store.list()).toEqual({ recipes: [], unreadableCount: 1 })
    await expect(store.save(document)).rejects.toThrow('newer version')
    await expect(store.remove(document.id)).rejects.toThrow('newer version')
    expect(await folder.read(fileName)).toBe(newer)
  })

  describe('the index', () => {
    async function listsWithoutOpening(expected) {
      const watched = { ...platform.open(), read: jest.fn(), names: jest.fn() }
      expect(await titles(new RecipeStore(watched))).toEqual(expected)
      expect([...watched.read.mock.calls, ...watched.names.mock.calls]).toEqual([])
    }

    test('spares every recipe file at launch, after saves and deletes by anyone', async () => {
      const rye = bread({ title: 'Rye' })
      await relaunch().save(rye)
      await store.save(bread({ title: 'Spelt' }))
      await relaunch().remove(rye.id)
      await listsWithoutOpening(['Brot 🍞', 'Spelt'])
    })

    test.each([
      ['stale', index => index],
      ['lost', () => ''],
      ['cut short', (_, fresh) => fresh.slice(0, -20)],
      ['of the wrong shape', (_, fresh) => fresh.replace('"title":"Rye"', '"title":7')],
    ])('is rebuilt when %s', async (_, spoil) => {
      const before = await folder.readIndex()
      await store.save(bread({ title: 'Rye' }))
      await folder.writeIndex(spoil(before, await folder.readIndex()))
      expect(await titles(relaunch())).toEqual(['Brot 🍞', 'Rye'])
      await listsWithoutOpening(['Brot 🍞', 'Rye'])
    })

    test('is not made to look fresh by a later save', async () => {
      const added = bread({ title: 'Added behind its back' })
      await folder.write(`${added.id}.json`, JSON.stringify(added))
      await store.save(bread({ title: 'Rye' }))
      expect(await titles(relaunch())).toEqual(['Added behind its back', 'Brot 🍞', 'Rye'])
    })

    test('costs no save or delete when it cannot be written, and is not trusted afterwards', async () => {
      const full = () => Promise.reject(new Error('full'))
      const failing = new RecipeStore({ ...folder, writeIndex: full, appendIndex: full })
      await failing.save(bread({ title: 'Rye' }))
      await failing.remove(document.id)
      expect(await titles(relaunch())).toEqual(['Rye'])
    })

    test('is neither read nor rewritten by a save or a delete, which never look at the whole folder', async () => {
      const spies = ['readIndex', 'writeIndex', 'names'].map(name => jest.spyOn(folder, name))
      const weigh = jest.spyOn(folder, 'weigh')
      await store.update(document.id, moreFlour)
      await store.remove(document.id)
      expect(spies.flatMap(spy => spy.mock.calls)).toEqual([])
      expect(weigh.mock.calls.every(([names]) => names?.length === 3)).toBe(true)
    })

    test('is folded into one line at a launch after many changes', async () => {
      for (let turn = 1; turn <= 51; turn++) await store.save({ ...document, title: `Try ${turn}` })
      await listsWithoutOpening(['Try 51'])
      expect(await folder.readIndex()).not.toContain('\n')
      await listsWithoutOpening(['Try 51'])
    })

    test('tells the progress of a rebuild, and of nothing else', async () => {
      const onProgress = jest.fn()
      await store.save(bread())
      await store.list(onProgress)
      await folder.removeIndex()
      await store.list(onProgress)
      expect(onProgress.mock.calls.join(' ')).toBe('0,2 1,2')
    })
  })
})
