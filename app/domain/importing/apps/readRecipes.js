import { strFromU8, strToU8 } from 'fflate'
import { decode as decodeLatin1 } from 'windows-1252'

import {
  decodeText,
  readBackedUpDocument,
  readCollectedDocument,
  readFileBytes,
  Refusal,
  withDevice,
} from '../../files/index.js'
import { isId } from '../../history/index.js'
import { listPhotoHashes } from '../../photos/index.js'
import { LIMITS } from '../../recipe/index.js'
import { checkTextSize, hasPicture, hasTooManyValues, tooMuchForOne } from '../bulk.js'
import { fromOtherApp, fromText } from './foreignDocument.js'
import { recipesIn } from './formats.js'
import { recipesInPage } from './page.js'
import { DEVICE_ENTRY, DEVICE_KEY, PHOTO_ENTRY } from './writeCollection.js'
import {
  checkCollectionSize,
  COLLECTION_LIMITS,
  gunzip,
  isGzip,
  isZip,
  largerThan,
  listEntries,
  openReader,
  readBytes,
  readEntry,
  unpackedSize,
} from './zip.js'

// Whatever has these is a recipe document, whole or broken, and is never read as anything else.
const OWN_FIELDS = /"(?:formatVersion|currentRevisionId|parentRevisionId)"\s*:/
const JSON_START = /^\s*(?:(?:```json|\/\/.*)\n\s*)?(?:\{|\[\s*(?:[[{"]|\]\s*$|$))/
const DEVICE_START = new RegExp(`^\\s*\\{\\s*"${DEVICE_KEY}"`)

const NO_ENTRY =
  /[/\\]$|(?:^|\/)(?:__MACOSX\/|\._|\.DS_Store$|Thumbs\.db$|desktop\.ini$)|\.(?:jpe?g|png|gif|webp|hei[cf]|avif|bmp|tiff?|svg)$/i
const LEAVES_ZIP = /^(?:[/\\]|[a-z]:[/\\])|(?:^|[/\\])\.\.(?:[/\\]|$)/i
const OFFICE_PART = /^(?:\[Content_Types\]\.xml|mimetype)$/

const signatureOf = bytes => String.fromCharCode(...bytes.subarray(0, 12))
const isPicture = bytes => /^(?:\xff\xd8\xff|\x89PNG|GIF8[79]a|RIFF[^]{4}WEBP|\0\0\0.ftyp)/.test(signatureOf(bytes))

const openingOf = bytes => strFromU8(bytes.subarray(0, 4096), true)
const ONE_FILE_PAGE = /^(?:From|MIME-Version):[^]*^Content-Type: ?multipart\/related/im
const DECLARES_LATIN_1 = /<meta[^<>]{0,100}charset=["']?(?:iso-8859-1|latin-?1|windows-1252)\b/i

function textIn(bytes, opening) {
  try {
    return decodeText(bytes)
  } catch (refusal) {
    // Only now, since a page that was saved again as UTF-8 often keeps its old declaration.
    if (DECLARES_LATIN_1.test(opening) && bytes.length <= LIMITS.importBytes) return decodeLatin1(bytes)
    throw refusal
  }
}

/** One recipe from Paprika or Mela holds its photos, so it may be as large as an entry of their collections. */
async function bytesOf(file) {
  const isOver = file.size > LIMITS.importBytes && file.size <= COLLECTION_LIMITS.entryBytes
  const start = isOver && (await readBytes(file, 0, 2 ** 17))
  const text = isOver && strFromU8(start, true)
  if (isOver && (isGzip(start) || (JSON_START.test(text) && hasPicture(text) && !OWN_FIELDS.test(text))))
    return readBytes(file, 0, file.size)
  return readFileBytes({ size: file.size, arrayBuffer: () => file.slice(0, file.size).arrayBuffer() })
}

function parseJson(text) {
  try {
    return JSON.parse(text)
  } catch {
    throw new Refusal("It is cut short, or its JSON isn't valid.")
  }
}

function orRefusal(name, error) {
  if (error instanceof Refusal) return { name, refusal: error }
  throw error
}

function fromBase64(text) {
  try {
    return strToU8(atob(text), true)
  } catch {
    return new Uint8Array()
  }
}

const picturesIn = ({ hasPictures, pictures = [] }) => ({
  hadPictures: hasPictures ?? pictures.length > 0,
  ...(pictures.length > 0 && { pictures: pictures.map(text => () => fromBase64(text)) }),
})

function* foreignRecipes(name, recipes, options) {
  if (!recipes.length) throw new Refusal('It is JSON, but not a recipe.')
  if (recipes.length > COLLECTION_LIMITS.recipes) throw tooMany()
  for (const recipe of recipes) {
    const itsName = recipes.length > 1 && recipe.title ? `${name}: ${recipe.title}` : name
    try {
      yield { name: itsName, ...fromOtherApp(recipe, options), isForeign: true, ...picturesIn(recipe) }
    } catch (error) {
      yield orRefusal(itsName, error)
    }
  }
}

const fromWordProcessor = () =>
  new Refusal('It is a word processor’s file or the like. Copy the recipe’s text and paste it.')
const tooMuch = () => new Refusal(`It ${largerThan(COLLECTION_LIMITS.bytes, ' once unpacked')}`)
// An entry past its own limit is never unpacked.
const ifUnpacked = size => (size > COLLECTION_LIMITS.entryBytes ? 0 : size)
const tooMany = () => new Refusal('It holds more than 10,000 recipes.')

/** The recipes in one file or entry that is no zip. */
function* recipesInBytes(name, packed, { now, onDevice, isBackup }) {
  const bytes = isGzip(packed) ? gunzip(packed) : packed
  if (isZip(bytes)) throw new Refusal('It is a zip file inside another. Unpack the outer one first.')
  if (signatureOf(bytes).startsWith('%PDF')) throw new Refusal('It is a PDF. Copy the recipe’s text and paste it.')
  if (signatureOf(bytes).startsWith('{\\rtf')) throw fromWordProcessor()
  const opening = openingOf(bytes)
  if (ONE_FILE_PAGE.test(opening))
    throw new Refusal('It is a web page packed as MHTML. Open it, copy the recipe’s text and paste it.')
  const text = textIn(bytes, opening)
  const options = { now, untitled: name.replace(/^.*[/\\]|\.\w+$/g, '').trim() || 'Untitled' }
  // Markdown may start with a tag too.
  const isPage = /^\s*</.test(text) && /<(?:!doctype|html|body|script)|itemtype/i.test(text)
  const isDevice = onDevice && DEVICE_START.test(text)
  const isOwn = !isPage && OWN_FIELDS.test(text)
  // Only in a zip may a recipe with a long history be larger than a file.
  if (!isDevice && !(isOwn && onDevice)) checkTextSize(text, bytes.length, !isOwn)
  else if (text.length > LIMITS.importBytes && hasTooManyValues(text)) throw tooMuchForOne()
  if (isDevice) onDevice(parseJson(text))
  else if (isPage) yield* foreignRecipes(name, recipesInPage(text), options)
  else if (isOwn || !/\S/.test(text) || text.includes('\0'))
    yield { name, document: (isBackup ? readBackedUpDocument : readCollectedDocument)(text) }
  else if (JSON_START.test(text)) yield* foreignRecipes(name, recipesInJson(text), options)
  else yield { name, ...fromText(text, options), isForeign: true, hadPictures: false }
}

function recipesInJson(text) {
  const data = parseJson(text)
  // A recipe document without its version gets its own refusal, which names what is missing.
  if (data.revisions) readCollectedDocument(text)
  return recipesIn(data)
}

/** Gives a document's `photoEntries` in a zip. Each is read when asked for, or gives null, and is to be checked by its hash. */
function photoFinder(entries, read) {
  const orNull = error => (orRefusal('', error), null)
  const byHash = new Map(
    entries.map(entry => {
      const [, hash] = PHOTO_ENTRY.exec(entry.name)
      return [hash, { hash, size: entry.size, read: () => readEntry(read, { ...entry, crc: null }).catch(orNull) }]
    }),
  )
  return document => {
    const photoEntries =
      document && byHash.size ? listPhotoHashes(document).flatMap(hash => byHash.get(hash) ?? []) : []
    return photoEntries.length > 0 && { photoEntries }
  }
}

async function entriesOf(file) {
  checkCollectionSize(file.size)
  const all = await listEntries(file)
  const photos = all.filter(({ name }) => PHOTO_ENTRY.test(name))
  const entries = all.filter(({ name }) => LEAVES_ZIP.test(name) || !NO_ENTRY.test(name))
  if (entries.some(({ name }) => OFFICE_PART.test(name))) throw fromWordProcessor()
  // A backup has one entry beside its recipes.
  const isDevice = ({ name }) => name.split('/').pop() === DEVICE_ENTRY
  const recipes = entries.filter(entry => !isDevice(entry))
  if (Math.max(recipes.length, entries.length - 1) > COLLECTION_LIMITS.recipes) throw tooMany()
  if ([...entries, ...photos].reduce((sum, { size }) => sum + ifUnpacked(size), 0) > COLLECTION_LIMITS.bytes)
    throw tooMuch()
  return { entries: [...entries.filter(isDevice), ...recipes], photos }
}

function restored(result, backup) {
  const theirIds = [backup.theirIds?.[result.document.id]].flat().filter(isId)
  return { ...result, document: withDevice(result.document, { theirIds }), isBackup: true }
}

// The pictures of no more recipes than this are soon in.
const FEW_ENTRIES = 10

/** The first recipe of an entry, without holding its pictures in memory: they are unpacked again when asked for. */
function leavingPictures({ pictures, ...result }, readAgain) {
  return pictures ? { ...result, readPictures: readAgain } : result
}

async function* recipesInZip(file, { now, onDevice = () => {}, mayLeavePictures }) {
  const { entries, photos } = await entriesOf(file)
  const read = openReader(file)
  const findPhotos = photoFinder(photos, read)
  const leavesPictures = mayLeavePictures && entries.length > FEW_ENTRIES
  const picturesOf = entry => async () => {
    const [{ pictures }] = recipesInBytes(entry.name, await readEntry(read, entry), { now })
    return pictures
  }
  let isEmpty = true
  let backup
  let unpacked = 0
  const takeDevice = fields => {
    ;[isEmpty, backup] = [false, fields]
    onDevice(fields[DEVICE_KEY])
  }
  for (const [at, entry] of entries.entries()) {
    const progress = (at + 1) / entries.length
    try {
      if (LEAVES_ZIP.test(entry.name)) throw new Refusal('Its name points outside the zip file.')
      const bytes = await readEntry(read, entry)
      // The directory can't tell what a gzipped entry holds.
      unpacked += Math.max(bytes.length, ifUnpacked(unpackedSize(bytes)))
      if (unpacked > COLLECTION_LIMITS.bytes) break
      if (isPicture(bytes)) continue
      let count = 0
      for (const found of recipesInBytes(entry.name, bytes, {
        now,
        onDevice: takeDevice,
        isBackup: Boolean(backup),
      })) {
        isEmpty = false
        const result = leavesPictures && count++ === 0 ? leavingPictures(found, picturesOf(entry)) : found
        yield {
          ...(backup && result.document ? restored(result, backup) : result),
          ...findPhotos(result.document),
          progress,
        }
      }
    } catch (error) {
      isEmpty = false
      yield { ...orRefusal(entry.name, error), progress }
    }
  }
  if (unpacked > COLLECTION_LIMITS.bytes) throw tooMuch()
  if (isEmpty) throw new Refusal('It is a zip file with no recipes in it.')
}

/**
 * The recipes in any file that Import takes, one at a time, as `{ name, document, isForeign, hadPictures, isGuessed,
 * progress }` or `{ name, refusal, progress }`. `isGuessed` says that nothing but its looks told what some line is, and
 * `progress` runs up to 1. It throws only if the file itself can't be read from.
 *
 * A result may have `photoEntries`, as `{ hash, size, read() }`, or another app's `pictures`, as functions that give bytes.
 * Where it `mayLeavePictures`, a large collection has `readPictures()` in their place, for as long as the file is open.
 *
 * `file` is a Blob, or any `{ name, size, slice(start, end) }` whose slices have `arrayBuffer()`. `onDevice` is given
 * what a backup holds for the device, unchecked, ahead of the recipes, which are then marked `isBackup`.
 */
export async function* readRecipes(file, { now = new Date(), ...options } = {}) {
  const name = file.name ?? ''
  try {
    if (isZip(await readBytes(file, 0, 4))) return yield* recipesInZip(file, { now, ...options })
    const bytes = await bytesOf(file)
    if (isPicture(bytes)) throw new Refusal('It is a picture.')
    for (const result of recipesInBytes(name, bytes, { now })) yield { ...result, progress: 1 }
  } catch (error) {
    yield { ...orRefusal(name, error), progress: 1 }
  }
}
