import { createStore, get, keys, promisifyRequest, set } from 'idb-keyval'

import { takePickedFile } from '../pickedFiles'

const NAME = 'proofbook-recipes'
// These two share the store with the files, so that a change and its count land in one transaction.
const CHANGES = '.changes'
const INDEX = '.index'

/** The browser's folder for RecipeStore: one IndexedDB record a file, shared by all tabs. */
export function openFolder() {
  const store = createStore(NAME, 'files')
  const channel = new BroadcastChannel(NAME)
  let persistence

  const read = async name => (await get(name, store)) ?? null
  const exists = name => store('readonly', async files => (await promisifyRequest(files.getKey(name))) !== undefined)
  const change = work =>
    store('readwrite', files => {
      files.put(crypto.randomUUID(), CHANGES)
      work(files)
      return promisifyRequest(files.transaction)
    })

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
    fingerprint: () =>
      store('readonly', async files => {
        const requests = [files.get(CHANGES), files.count(IDBKeyRange.lowerBound('0'))]
        return (await Promise.all(requests.map(promisifyRequest))).join(' ')
      }),
    readIndex: () => read(INDEX),
    writeIndex: text => set(INDEX, text, store),
    exclusively: work => navigator.locks.request(NAME, work),
    withExternal: async (uri, work) => work(takePickedFile(uri)),
    announce: id => channel.postMessage(id),
    onAnnounced(listener) {
      const hear = ({ data }) => listener(data)
      channel.addEventListener('message', hear)
      return () => channel.removeEventListener('message', hear)
    },
  }
}
