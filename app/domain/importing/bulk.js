import { Refusal } from '../files/index.js'
import { LIMITS } from '../recipe/index.js'
import { largerThan } from './apps/zip.js'

// Parsed, a tag or a value takes up to a hundred times the bytes that spell it, so they are counted first.

function hasMore(text, signs, most) {
  let count = 0
  for (const sign of signs) {
    for (let at = text.indexOf(sign); at >= 0 && count <= most; at = text.indexOf(sign, at + 1)) count++
  }
  return count > most
}

export const hasTooManyTags = html => hasMore(html, '<', 200000)
export const hasTooManyValues = json => hasMore(json, '{[,', 5e6)
export const tooMuchForOne = () => new Refusal('It holds too much for one recipe.')

const PICTURE = /(?:"|;base64,)[\w+/\\]{1000}[\w+/\\]*/g

export const hasPicture = text => text.search(PICTURE) >= 0

/** Holds a `text` of `size` bytes to the limit of a file. Its pictures don't count where it `mayHavePictures`. */
export function checkTextSize(text, size, mayHavePictures) {
  const pictures = () => (mayHavePictures ? text.length - text.replace(PICTURE, '').length : 0)
  if (size > LIMITS.importBytes && size - pictures() > LIMITS.importBytes)
    throw new Refusal(`It ${largerThan(LIMITS.importBytes)}`)
}
