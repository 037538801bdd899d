import { createStore, del, get, keys, set, values } from 'idb-keyval'

import { nameFullStorage } from '../recipes/folder.web'

const NAME = 'proofbook-photos'

/** The browser's folder for PhotoFiles. Each record is a Blob, whose bytes stay on disk until they are drawn. */
export function openFolder() {
  const store = createStore(NAME, 'files')
  const ifThere = async (name, take) => {
    const blob = await get(name, store)
    return blob ? take(blob) : null
  }
  return {
    read: name => ifThere(name, async blob => new Uint8Array(await blob.arrayBuffer())),
    write: (name, bytes) => set(name, new Blob([bytes], { type: 'image/jpeg' }), store).catch(nameFullStorage),
    remove: name => del(name, store),
    names: () => keys(store),
    sizeOf: async name => (await ifThere(name, blob => blob.size)) ?? 0,
    weigh: async () => (await values(store)).reduce((sum, blob) => sum + blob.size, 0),
    address: name => ifThere(name, URL.createObjectURL),
    // Each tab then shares the lock for as long as it is open, since its Undo may want a file that no recipe does.
    async whileAlone(work) {
      await navigator.locks.request(NAME, { ifAvailable: true }, lock => lock && work())
      await new Promise(onHeld => navigator.locks.request(NAME, { mode: 'shared' }, () => new Promise(() => onHeld())))
    },
  }
}
