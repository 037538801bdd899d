import { LIMITS } from '../content/index.js'

// What a recipe meets on its way to another device, whether it is leaving or arriving.

const PIECE = 2 ** 16

/** Counted a piece at a time, so that the text isn't held twice. `encodeInto` stops short of half a character. */
function byteCountOf(text) {
  const [encoder, piece] = [new TextEncoder(), new Uint8Array(PIECE)]
  let bytes = 0
  for (let at = 0; at < text.length;) {
    const { read, written } = encoder.encodeInto(text.slice(at, at + PIECE), piece)
    at += read
    bytes += written
  }
  return bytes
}

/** Whether this text, saved as UTF-8, is small enough to be imported. */
export function fitsImportLimit(text) {
  if (text.length > LIMITS.importBytes) return false
  // A UTF-16 unit takes one to three bytes, so short texts need no encoding.
  return text.length * 3 <= LIMITS.importBytes || byteCountOf(text) <= LIMITS.importBytes
}

/** Numbers are only a device's labels, so a history whose numbers have passed the limit counts from 1 again. */
export function withNumbersInRange(document) {
  if (document.revisions.every(({ number }) => number <= LIMITS.revisionNumber)) return document
  return { ...document, revisions: document.revisions.map((revision, at) => ({ ...revision, number: at + 1 })) }
}
