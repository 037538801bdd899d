import { imageDimensionsFromData } from 'image-dimensions'

/** What a picture may be as it arrives, and the `longSide` in pixels at which it is kept. */
export const PICTURE_LIMITS = { bytes: 50 * 2 ** 20, megapixels: 100, longSide: 2048 }

const [END, SCAN, JFIF, PROFILE, COMMENT] = [0xd9, 0xda, 0xe0, 0xe2, 0xfe]

const textAt = (bytes, start, end) => String.fromCharCode(...bytes.subarray(start, end))
const viewOf = bytes => new DataView(bytes.buffer, bytes.byteOffset, bytes.length)
const isWithinScan = code => code === 0 || (code >= 0xd0 && code <= 0xd7)

/** A JPEG's segments from its start to its end marker, or null if it stops short. Whatever follows that is left out. */
function segmentsOf(bytes) {
  const segments = [bytes.subarray(0, 2)]
  for (let at = 2; bytes[at] === 0xff;) {
    while (bytes[at + 1] === 0xff) at++
    if (bytes[at + 1] === END) return [...segments, bytes.subarray(at, at + 2)]
    let end = at + 2 + bytes[at + 2] * 256 + bytes[at + 3]
    if (!(end < bytes.length) || segments.length > 10000) return null
    // Some cameras leave a few stray bytes between segments.
    const next = from => bytes.indexOf(0xff, from)
    if (bytes[at + 1] === SCAN) for (end = next(end); end > 0 && isWithinScan(bytes[end + 1]);) end = next(end + 2)
    if (end < 0) return null
    segments.push(bytes.subarray(at, end))
    at = next(end)
  }
  return null
}

function isWholePng(bytes) {
  const view = viewOf(bytes)
  for (let at = 8; at + 12 <= bytes.length; at += 12 + view.getUint32(at)) {
    if (textAt(bytes, at + 4, at + 8) === 'IEND') return true
  }
  return false
}

/** HEIC and AVIF are a run of boxes, each starting with its size: 0 for "to the end", and 1 if a longer one follows. */
function hasWholeBoxes(bytes) {
  const view = viewOf(bytes)
  for (let at = 0; at + 16 <= bytes.length;) {
    const short = view.getUint32(at)
    const size = short === 1 ? view.getUint32(at + 12) : short
    if (textAt(bytes, at + 4, at + 8) === 'mdat') return at + size <= bytes.length
    if (size < 8) break
    at += size
  }
  return false
}

// Decoders draw half a picture without complaint, and leave the rest grey.
const IS_WHOLE = {
  jpeg: segmentsOf,
  png: isWholePng,
  gif: bytes => bytes.subarray(-16).includes(0x3b),
  webp: bytes => viewOf(bytes).getUint32(4, true) + 8 <= bytes.length,
}

function measure(bytes) {
  try {
    return imageDimensionsFromData(bytes)
  } catch {
    return undefined
  }
}

const isJpeg = bytes => textAt(bytes, 0, 3) === '\xff\xd8\xff'

export function checkPictureBytes(size) {
  if (size > PICTURE_LIMITS.bytes) throw new Error(`It is larger than ${PICTURE_LIMITS.bytes / 2 ** 20} MB.`)
}

/** Throws the cause unless these bytes are a whole picture that is safe to decode. Nothing is decoded to find out. */
export function checkPicture(bytes) {
  checkPictureBytes(bytes.length)
  const { type, width, height } = measure(bytes) ?? {}
  if (!type && !isJpeg(bytes)) throw new Error('It isn’t a JPEG, PNG, HEIC, WebP, AVIF or GIF picture.')
  if (width * height > PICTURE_LIMITS.megapixels * 1e6)
    throw new Error(`At ${width} × ${height}, it has more than ${PICTURE_LIMITS.megapixels} megapixels.`)
  if (!width || !height || !(IS_WHOLE[type] ?? hasWholeBoxes)(bytes)) throw new Error('It is cut short or damaged.')
}

/** What it takes to draw the picture. That includes a colour profile, unless it is the sRGB that goes without saying. */
function isForDrawing(segment) {
  const code = segment[1]
  if (code === JFIF) return segment.length === 18
  if (code !== PROFILE) return code !== COMMENT && (code < JFIF || code > 0xef)
  const opening = textAt(segment, 4, 1024)
  return opening.startsWith('ICC_PROFILE') && !opening.replaceAll('\0', '').includes('sRGB')
}

/** A JPEG without its Exif, XMP, comments, thumbnails and trailers. Encoders add some of their own. */
export function withoutMetadata(jpeg) {
  const kept = segmentsOf(jpeg)?.filter(isForDrawing)
  if (!kept) throw new Error('The storage may be full.')
  const bare = new Uint8Array(kept.reduce((sum, { length }) => sum + length, 0))
  kept.reduce((at, segment) => (bare.set(segment, at), at + segment.length), 0)
  return bare
}

/** `{ width, height }` if these bytes are a photo as the app keeps them: a whole, bare JPEG within the limit. */
export function measureKeptPhoto(bytes) {
  const { type, width, height } = measure(bytes) ?? {}
  if (type !== 'jpeg' || Math.max(width, height) > PICTURE_LIMITS.longSide) return null
  const drawn = segmentsOf(bytes)?.filter(isForDrawing)
  return drawn?.reduce((sum, { length }) => sum + length, 0) === bytes.length ? { width, height } : null
}

/** The size of a picture made to fit a `longSide`, and any `shortSide`. It never grows. */
export function fitPicture({ width, height }, { longSide, shortSide = longSide }) {
  const scale = Math.min(1, longSide / Math.max(width, height), shortSide / Math.min(width, height))
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) }
}

/** "340 KB", "12 MB" or "1.4 GB". */
export function formatBytes(bytes, decimalMark = '.') {
  const power = bytes < 1000 * 2 ** 10 ? 1 : bytes < 1000 * 2 ** 20 ? 2 : 3
  const count = bytes / 1024 ** power
  const figure = power > 1 && count < 9.95 ? count.toFixed(1) : String(Math.max(1, Math.round(count)))
  return `${figure.replace('.', decimalMark)} ${['KB', 'MB', 'GB'][power - 1]}`
}
