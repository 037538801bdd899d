import { Gunzip, Inflate, ZipPassThrough } from 'fflate'

import { Refusal } from '../../files/index.js'

const MB = 2 ** 20

export const COLLECTION_LIMITS = { bytes: 500 * MB, recipes: 10000, entryBytes: 50 * MB }

export const largerThan = (bytes, when = '') => `is larger than ${bytes / MB} MB${when}.`

/** Refuses a file that is too large for anything that Import takes. */
export function checkCollectionSize(size) {
  if (size > COLLECTION_LIMITS.bytes) throw new Refusal(`It ${largerThan(COLLECTION_LIMITS.bytes)}`)
}

const cutShort = () => new Refusal('It is a zip file that is cut short or damaged.')
const damaged = () => new Refusal('It is damaged, and can’t be unpacked.')
const tooLarge = () => new Refusal(`It ${largerThan(COLLECTION_LIMITS.entryBytes, ' once unpacked')}`)

export const readBytes = async (file, start, end) => new Uint8Array(await file.slice(start, end).arrayBuffer())
const viewOf = bytes => new DataView(bytes.buffer, bytes.byteOffset, bytes.length)
const startsWith = (bytes, ...signature) => signature.every((byte, at) => bytes[at] === byte)

export const isZip = bytes => startsWith(bytes, 0x50, 0x4b, 3, 4) || startsWith(bytes, 0x50, 0x4b, 5, 6)
export const isGzip = bytes => startsWith(bytes, 0x1f, 0x8b)

// Deflate packs at most 1,032 bytes into one, so no piece of this size unpacks to more than 17 MB.
const PIECE = 16 * 1024

/** Unpacks to exactly `size` bytes, and stops as soon as there are more. */
function unpack(Decoder, packed, size) {
  if (size > COLLECTION_LIMITS.entryBytes) throw tooLarge()
  const bytes = new Uint8Array(size)
  let filled = 0
  const decoder = new Decoder(piece => {
    bytes.set(piece, filled)
    filled += piece.length
  })
  try {
    for (let at = 0; at < packed.length; at += PIECE)
      decoder.push(packed.subarray(at, at + PIECE), at + PIECE >= packed.length)
  } catch {
    throw damaged()
  }
  if (filled !== size) throw damaged()
  return bytes
}

function checked(bytes, crc) {
  const counter = new ZipPassThrough('')
  counter.ondata = () => {}
  counter.push(bytes, true)
  if (counter.crc >>> 0 !== crc) throw damaged()
  return bytes
}

/** How many bytes these come to, once they are out of any gzip. */
export const unpackedSize = bytes =>
  isGzip(bytes) && bytes.length >= 18 ? viewOf(bytes.subarray(-4)).getUint32(0, true) : bytes.length

export function gunzip(packed) {
  if (packed.length < 18) throw damaged()
  // A gzip file ends with the checksum and the size of what it holds.
  const size = unpackedSize(packed)
  if (size > packed.length * 1032) throw damaged()
  return checked(unpack(Gunzip, packed, size), viewOf(packed.subarray(-8)).getUint32(0, true))
}

// fflate reads a zip's directory only from a file that is wholly in memory. Its streaming reader does without, by
// guessing where an entry ends, and guesses wrong about once in 1.4 GB. So the directory is read here (APPNOTE 4.3).
const END = { signature: 0x06054b50, size: 22, longest: 22 + 0xffff }
const IN_ZIP64 = 0xffffffff
const LONGEST_DIRECTORY = 16 * MB

async function directoryOf(file) {
  const tailStart = Math.max(0, file.size - END.longest - 76)
  const tail = viewOf(await readBytes(file, tailStart, file.size))
  let end = tail.byteLength - END.size
  while (tail.getUint32(end, true) !== END.signature) end--
  const isZip64 = end >= 76 && tail.getUint32(end - 20, true) === 0x07064b50
  const record = isZip64 && tail.getUint32(end - 12, true) - tailStart
  const [size, start] = (isZip64 ? [record + 40, record + 48] : [end + 12, end + 16]).map(at =>
    tail.getUint32(at, true),
  )
  // A directory that ends long before the file does belongs to a zip inside this one.
  if (size > LONGEST_DIRECTORY || Math.abs(tailStart + end - start - size) > 76) throw cutShort()
  return readBytes(file, start, start + size)
}

function entryAt(directory, at) {
  const view = viewOf(directory)
  const [short, long] = [offset => view.getUint16(offset, true), offset => view.getUint32(offset, true)]
  if (long(at) !== 0x02014b50) throw cutShort()
  const nameEnd = at + 46 + short(at + 28)
  const extrasEnd = nameEnd + short(at + 30)
  let wide = nameEnd
  while (wide < extrasEnd && short(wide) !== 1) wide += 4 + short(wide + 2)
  const [size, packedSize, start] = [24, 20, 42].map(field => {
    if (long(at + field) !== IN_ZIP64 || wide >= extrasEnd) return long(at + field)
    wide += 8
    return long(wide - 4) + long(wide) * 2 ** 32
  })
  const name = new TextDecoder().decode(directory.subarray(at + 46, nameEnd))
  const [isLocked, method, crc] = [Boolean(short(at + 8) & 1), short(at + 10), long(at + 16)]
  return { name, size, packedSize, start, isLocked, method, crc, next: extrasEnd + short(at + 32) }
}

/** A zip's entries, as `{ name, size }` and what `readEntry` needs. Nothing but its directory is read. */
export async function listEntries(file) {
  const entries = []
  try {
    const directory = await directoryOf(file)
    for (let at = 0; at < directory.length; at = entries.at(-1).next) entries.push(entryAt(directory, at))
  } catch (error) {
    throw error instanceof RangeError ? cutShort() : error
  }
  // Entries that share their bytes could make a small file unpack for ever.
  if (entries.reduce((sum, entry) => sum + entry.packedSize, 0) > file.size) throw cutShort()
  return entries
}

const READ_AHEAD = 256 * 1024

/** Gives `read(start, end)` for a file's bytes. It reads ahead, since each trip to a file costs more than its bytes. */
export function openReader(file) {
  let from = 0
  let held = new Uint8Array()
  return async (start, end) => {
    if (start < from || end > from + held.length) {
      held = await readBytes(file, start, Math.max(end, start + READ_AHEAD))
      from = start
    }
    return held.subarray(start - from, end - from)
  }
}

/** An entry's bytes, through a `read` from `openReader`. A `crc` of null leaves the checking to the caller. */
export async function readEntry(read, { size, packedSize, start, isLocked, method, crc }) {
  if (isLocked) throw new Refusal('It is locked with a password.')
  if (method !== 0 && method !== 8) throw new Refusal('It is packed in a way that this app can’t unpack.')
  if (size > COLLECTION_LIMITS.entryBytes) throw tooLarge()
  const header = viewOf(await read(start, start + 30))
  if (header.byteLength < 30 || packedSize > size * 1.1 + 1024) throw damaged()
  const from = start + 30 + header.getUint16(26, true) + header.getUint16(28, true)
  const packed = await read(from, from + packedSize)
  const bytes = method ? unpack(Inflate, packed, size) : packed
  // A gzip file has its own checksum, which `gunzip` checks.
  return crc === null || isGzip(bytes) ? bytes : checked(bytes, crc)
}
