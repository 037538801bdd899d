import { createStore, get, keys, promisifyRequest } from 'idb-keyval'

import { externalBlob, takePickedFile } from '../pickedFiles'

const NAME = 'proofbook-recipes'
// The index is a run of records, `.index` and then numbered ones, so that adding to it rewrites nothing.
const INDEX = '.index'
const indexRecords = () => IDBKeyRange.bound(INDEX, `${INDEX}~`)
const recordAfter = (key = INDEX) => INDEX + String(Number(key.slice(INDEX.length)) + 1).padStart(12, '0')

// Chromium's own error has no text.
export function nameFullStorage(error) {
  if (error?.name !== 'QuotaExceededError') throw error
  throw new Error('The browser’s storage is full. Delete a recipe or free some space, then try again.')
}

/** The browser's folder for RecipeStore: one IndexedDB record a file, shared by all tabs. */
export function openFolder() {
  const store = createStore(NAME, 'files')
  const channel = new BroadcastChannel(NAME)
  let persistence

  const read = async name => (await get(name, store)) ?? null
  const exists = name => store('readonly', async files => (await promisifyRequest(files.getKey(name))) !== undefined)
  // A full browser still allows a transaction that only deletes.
  const change = work =>
    store('readwrite', files => {
      work(files)
      return promisifyRequest(files.transaction)
    }).catch(nameFullStorage)

  return {
    writesAtomically: true,
    read,
    exists,
    write(name, text) {
      // Some browsers ask the cook, so this waits for the first save and the save doesn't wait for it.
      persistence ??= navigator.storage.persist().catch(() => false)
      return change(files => files.put(text, name))
    },
    move: (from, to) =>
      change(files => {
        files.get(from).onsuccess = ({ target }) => {
          if (target.result === undefined) return files.transaction.abort()
          files.add(target.result, to)
          files.delete(from)
        }
      }),
    async remove(name) {
      if (await exists(name)) await change(files => files.delete(name))
    },
    names: async () => (await keys(store)).filter(name => !name.startsWith('.')),
    // A record can't be cut short, and its size can't be had without reading it, so each weighs one.
    weigh: names =>
      store('readonly', async files => {
        const counts = (names ?? [IDBKeyRange.lowerBound('0')]).map(key => promisifyRequest(files.count(key)))
        return (await Promise.all(counts)).reduce((sum, count) => sum + count, 0)
      }),
    readIndex: () => store('readonly', async files => (await promisifyRequest(files.getAll(indexRecords()))).join('')),
    writeIndex: text =>
      change(files => {
        files.delete(indexRecords())
        files.put(text, INDEX)
      }),
    appendIndex: text =>
      change(files => {
        files.openKeyCursor(indexRecords(), 'prev').onsuccess = ({ target }) =>
          files.put(text, recordAfter(target.result?.key))
      }),
    removeIndex: () => change(files => files.delete(indexRecords())),
    exclusively: work => navigator.locks.request(NAME, work),
    openExternal: async uri => externalBlob(takePickedFile(uri)),
    announce: id => channel.postMessage(id),
    onAnnounced(listener) {
      const hear = ({ data }) => listener(data)
      channel.addEventListener('message', hear)
      return () => channel.removeEventListener('message', hear)
    },
  }
}
