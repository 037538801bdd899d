import { LIMITS } from '../content/index.js'
import { Refusal } from './Refusal.js'

/** Whether this text, saved as UTF-8, is small enough to be imported. */
export function fitsImportLimit(text) {
  if (text.length > LIMITS.importBytes) return false
  // A UTF-16 unit takes one to three bytes, so short texts need no encoding.
  return text.length * 3 <= LIMITS.importBytes || new TextEncoder().encode(text).length <= LIMITS.importBytes
}

export const tooLarge = () => new Refusal(`It is larger than ${LIMITS.importBytes / 2 ** 20} MB.`)
