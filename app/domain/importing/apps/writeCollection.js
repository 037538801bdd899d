import { Zip, ZipDeflate, ZipPassThrough } from 'fflate'

import { deviceFacts, safeFileName, writeDocument } from '../../files/index.js'
import { listPhotoHashes } from '../../photos/index.js'
import { fold } from '../../words/index.js'
import { COLLECTION_LIMITS, largerThan } from './zip.js'

/** The first field of a backup's entry for what belongs to the device, by which that entry is known. */
export const DEVICE_KEY = 'proofbookDevice'
export const DEVICE_ENTRY = 'Settings and presets.json'

// For the device's entry, which is written last.
const ROOM_LEFT = 20 * 2 ** 20
// What a zip spends on an entry's two headers and its name, at most.
const ENTRY_COST = 700
// Past 65,535, a zip needs an extension that fflate doesn't write.
const MOST_ENTRIES = 60000

export const PHOTO_ENTRY = /(?:^|\/)photos\/([\da-f]{64})\.jpg$/
const photoEntry = hash => `photos/${hash}.jpg`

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

/** Each recipe's file, followed by each of its photos as `{ recipe, hash }`. */
async function* listContents(documents, { readPhoto, onLeftOut = refuse }) {
  for await (const document of documents) {
    const recipe = { document, bytes: encode(writeDocument(document)) }
    if (recipe.bytes.length > COLLECTION_LIMITS.entryBytes) {
      onLeftOut(document, `It ${largerThan(COLLECTION_LIMITS.entryBytes)}`)
      continue
    }
    yield { recipe }
    for (const hash of readPhoto ? listPhotoHashes(document) : []) yield { recipe, hash }
  }
}

function openZip(now) {
  const pieces = []
  const zip = new Zip((error, piece) => {
    if (error) throw error
    pieces.push(piece)
  })
  return {
    size: 0,
    add(name, bytes) {
      this.size += bytes.length + ENTRY_COST
      // Revisions repeat each other, so the quickest level packs them nearly as well.
      const entry = PHOTO_ENTRY.test(name) ? new ZipPassThrough(name) : new ZipDeflate(name, { level: 1 })
      entry.mtime = now.getFullYear() < 1980 ? new Date(1980, 0, 2) : now
      // Marked as from Unix, or unzip takes the name for a DOS one and garbles its accents.
      Object.assign(entry, { os: 3, attrs: (0o100644 << 16) >>> 0 })
      zip.add(entry)
      entry.push(bytes, true)
      return pieces.splice(0)
    },
    end: () => (zip.end(), pieces),
  }
}

/**
 * Zips of ordinary recipe files and their photos: one, or as many as it takes for `readRecipes` to accept each. A zip is
 * an async iterable of bytes, to be used up before the next is asked for. Each stands alone, so a recipe whose photos
 * run on into the next is in both. `documents` may be an async iterable, and one recipe and one photo are held at a time.
 *
 * `readPhoto(hash)` resolves to its bytes, or to null. `device`, an object, makes it a backup, which also says whose each
 * cook is. A recipe that is too large throws, unless there is an `onLeftOut(document, cause)`.
 */
export async function* writeCollection(documents, options = {}) {
  const { now = new Date(), device, readPhoto } = options
  const contents = listContents(documents, options)
  let next

  async function* writePart(part) {
    const [zip, nameFor, theirIds] = [openZip(now), namer(), {}]
    const [recipeIds, hashes] = [new Set(), new Set()]
    let latest
    for (next ??= await contents.next(); !next.done; next = await contents.next()) {
      const { recipe, hash } = next.value
      const photo = hash && !hashes.has(hash) && (await readPhoto(hash))
      if (hash && !photo) continue
      const isNew = recipe !== latest
      const size = zip.size + (isNew ? recipe.bytes.length : 0) + (photo ? photo.length : 0)
      if (size > COLLECTION_LIMITS.bytes - ROOM_LEFT || recipeIds.size + hashes.size >= MOST_ENTRIES) break
      if (isNew) {
        if (recipeIds.size === COLLECTION_LIMITS.recipes) break
        const { document, bytes } = (latest = recipe)
        recipeIds.add(document.id)
        if (deviceFacts(document).theirIds.length) theirIds[document.id] = deviceFacts(document).theirIds
        yield* zip.add(nameFor(document.title), bytes)
      }
      if (photo) yield* zip.add(photoEntry(hash), photo)
      if (photo) hashes.add(hash)
    }
    if (device) {
      const place = (part > 1 || !next.done) && { part, isLastPart: next.done }
      yield* zip.add(DEVICE_ENTRY, encode(JSON.stringify({ [DEVICE_KEY]: { ...device, ...place }, theirIds }, null, 2)))
    }
    yield* zip.end()
  }

  for (let part = 1; !next?.done; part++) {
    const before = next
    yield writePart(part)
    if (next === before) throw new Error('The file wasn’t written.')
  }
}
