import { Zip, ZipDeflate } from 'fflate'

import { deviceOf, safeFileName, writeDocument } from '../document/index.js'
import { fold } from '../text/index.js'
import { COLLECTION_LIMITS, largerThan } from './zip.js'

/** The first field of a backup's entry for what belongs to the device, by which that entry is known. */
export const DEVICE_KEY = 'proofbookDevice'
export const DEVICE_ENTRY = 'Settings and presets.json'

/** Gives each title a file name of its own, even on a disk that is blind to case and accents. */
function namer() {
  const counts = new Map([[fold(DEVICE_ENTRY), 1]])
  return title => {
    let name = safeFileName(title, 'json')
    const key = fold(name)
    while (counts.has(fold(name)))
      name = safeFileName(title, 'json', `(${counts.set(key, counts.get(key) + 1).get(key)})`)
    counts.set(fold(name), 1)
    return name
  }
}

/**
 * A zip of ordinary recipe files, as pieces of bytes to be written in order. `documents` may be an async iterable, and
 * only one is held at a time. `device`, any JSON value, makes it a backup, which also says whose each cook is. Throws rather than finish a zip that
 * `readRecipes` would refuse.
 */
export async function* writeCollection(documents, { now = new Date(), device } = {}) {
  const pieces = []
  const zip = new Zip((error, piece) => {
    if (error) throw error
    pieces.push(piece)
  })
  let total = 0
  function add(name, text) {
    const bytes = new TextEncoder().encode(text)
    total += bytes.length
    if (bytes.length > COLLECTION_LIMITS.entryBytes)
      throw new Error(`${name} ${largerThan(COLLECTION_LIMITS.entryBytes)}`)
    if (total > COLLECTION_LIMITS.bytes) throw new Error(`The collection ${largerThan(COLLECTION_LIMITS.bytes)}`)
    // Revisions repeat each other, so the quickest level packs them nearly as well.
    const entry = new ZipDeflate(name, { level: 1 })
    entry.mtime = now.getFullYear() < 1980 ? new Date(1980, 0, 2) : now
    // Marked as from Unix, or unzip takes the name for a DOS one and garbles its accents.
    Object.assign(entry, { os: 3, attrs: (0o100644 << 16) >>> 0 })
    zip.add(entry)
    entry.push(bytes, true)
    return pieces.splice(0)
  }

  const theirIds = {}
  const nameFor = namer()
  let count = 0
  for await (const document of documents) {
    if (++count > COLLECTION_LIMITS.recipes) throw new Error('A collection can hold at most 10,000 recipes.')
    yield* add(nameFor(document.title), writeDocument(document))
    if (deviceOf(document).theirIds.length) theirIds[document.id] = deviceOf(document).theirIds
  }
  if (device !== undefined) yield* add(DEVICE_ENTRY, JSON.stringify({ [DEVICE_KEY]: device, theirIds }, null, 2))
  zip.end()
  yield* pieces
}
