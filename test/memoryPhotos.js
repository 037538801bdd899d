import { createHash } from 'node:crypto'

import { imageDimensionsFromData } from 'image-dimensions'

import { encoded, shownIn } from './builders/pictures'

/** A folder for PhotoFiles over a Map of names to bytes. */
export const memoryPhotoFolder = files => ({
  read: async name => files.get(name) ?? null,
  write: async (name, bytes) => void files.set(name, bytes.slice()),
  remove: async name => void files.delete(name),
  names: async () => [...files.keys()],
  sizeOf: async name => files.get(name)?.length ?? 0,
  weigh: async () => [...files.values()].reduce((sum, { length }) => sum + length, 0),
  address: async name => (files.has(name) ? `memory:${name}` : null),
  whileAlone: work => work(),
})

export const plainCodec = {
  hash: async bytes => createHash('sha256').update(bytes).digest('hex'),
  redraw: async (bytes, planFor) => encoded(shownIn(bytes), planFor(imageDimensionsFromData(bytes))),
}
