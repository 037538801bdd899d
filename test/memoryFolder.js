import { Mutex } from 'async-mutex'

import { externalBlob } from '../app/services/pickedFiles'

/** A folder for RecipeStore that lives in memory. `external` maps a URI to the Blob that can be imported from it. */
export function memoryFolder(external = new Map()) {
  const files = new Map()
  const mutex = new Mutex()
  let index = null

  return {
    read: async name => files.get(name) ?? null,
    exists: async name => files.has(name),
    async write(name, text) {
      files.set(name, text)
    },
    async move(from, to) {
      if (!files.has(from) || files.has(to)) throw new Error(`Can't move ${from} to ${to}.`)
      files.set(to, files.get(from)).delete(from)
    },
    async remove(name) {
      files.delete(name)
    },
    names: async () => [...files.keys()],
    weigh: async (names = [...files.keys()]) =>
      names.reduce((sum, name) => sum + (files.get(name)?.length ?? -1) + 1, 0),
    readIndex: async () => index,
    async writeIndex(text) {
      index = text
    },
    async appendIndex(text) {
      index = (index ?? '') + text
    },
    async removeIndex() {
      index = null
    },
    exclusively: work => mutex.runExclusive(work),
    openExternal: async uri => externalBlob(external.get(uri)),
  }
}
