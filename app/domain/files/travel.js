import { LIMITS } from '../recipe/index.js'

// What a recipe meets on its way to another device, whether it is leaving or arriving.

/** Whether this text, saved as UTF-8, is small enough to be imported. */
export function fitsImportLimit(text) {
  if (text.length > LIMITS.importBytes) return false
  // A UTF-16 unit takes one to three bytes, so short texts need no encoding.
  return text.length * 3 <= LIMITS.importBytes || new TextEncoder().encode(text).length <= LIMITS.importBytes
}

/** Numbers are only a device's labels, so a history whose numbers have passed the limit counts from 1 again. */
export function withNumbersInRange(document) {
  if (document.revisions.every(({ number }) => number <= LIMITS.revisionNumber)) return document
  return { ...document, revisions: document.revisions.map((revision, at) => ({ ...revision, number: at + 1 })) }
}
