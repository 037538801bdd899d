import { Zip, ZipDeflate } from 'fflate'

import { deviceFacts, safeFileName, writeDocument } from '../../files/index.js'
import { fold } from '../../words/index.js'
import { COLLECTION_LIMITS, largerThan } from './zip.js'

/** The first field of a backup's entry for what belongs to the device, by which that entry is known. */
export const DEVICE_KEY = 'proofbookDevice'
export const DEVICE_ENTRY = 'Settings and presets.json'

// For the device's entry, which is written last.
const ROOM_LEFT = 20 * 2 ** 20

const encode = text => new TextEncoder().encode(text)

function refuse({ title }, cause) {
  throw new Error(`“${title}” doesn’t fit. ${cause}`)
}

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
 * only one is held at a time. `device`, any JSON value, makes it a backup, which also says whose each cook is.
 *
 * It never finishes a zip that `readRecipes` would refuse: it throws, or, given `onLeftOut(document, cause)`, goes on
 * without the recipe that doesn't fit.
 */
export async function* writeCollection(documents, { now = new Date(), device, onLeftOut = refuse } = {}) {
  const pieces = []
  const zip = new Zip((error, piece) => {
    if (error) throw error
    pieces.push(piece)
  })
  let total = 0
  let count = 0
  function obstacleTo(bytes) {
    const { entryBytes, recipes } = COLLECTION_LIMITS
    if (bytes.length > entryBytes) return `It ${largerThan(entryBytes)}`
    if (count === recipes) return 'A collection can hold at most 10,000 recipes.'
    const isFull = total + bytes.length > COLLECTION_LIMITS.bytes - ROOM_LEFT
    return isFull && `With it, the collection ${largerThan(COLLECTION_LIMITS.bytes)}`
  }
  function add(name, bytes) {
    total += bytes.length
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
  for await (const document of documents) {
    const bytes = encode(writeDocument(document))
    const obstacle = obstacleTo(bytes)
    if (obstacle) {
      onLeftOut(document, obstacle)
      continue
    }
    count++
    yield* add(nameFor(document.title), bytes)
    if (deviceFacts(document).theirIds.length) theirIds[document.id] = deviceFacts(document).theirIds
  }
  if (device !== undefined)
    yield* add(DEVICE_ENTRY, encode(JSON.stringify({ [DEVICE_KEY]: device, theirIds }, null, 2)))
  zip.end()
  yield* pieces
}
