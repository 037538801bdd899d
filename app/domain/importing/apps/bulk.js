import { Refusal } from '../../files/index.js'
import { LIMITS } from '../../recipe/index.js'
import { largerThan } from './zip.js'

// Parsed, a tag or a value takes up to a hundred times the bytes that spell it, so they are counted first.

function checkCount(text, signs, most) {
  let count = 0
  for (const sign of signs) {
    for (let at = text.indexOf(sign); at >= 0; at = text.indexOf(sign, at + 1))
      if (++count > most) throw new Refusal('It holds too much for one recipe.')
  }
}

export const checkTagCount = html => checkCount(html, '<', 200000)
export const checkValueCount = json => checkCount(json, '{[,', 5e6)

const PICTURE = /(?:"|;base64,)[\w+/\\]{1000}[\w+/\\]*/g

/** Holds whatever was unpacked to the limit of a file. Pictures don't count where the file `mayHavePictures`. */
export function checkTextSize(text, mayHavePictures) {
  const isOver = words => words.length > LIMITS.importBytes
  if (isOver(text) && (!mayHavePictures || isOver(text.replace(PICTURE, ''))))
    throw new Refusal(`It ${largerThan(LIMITS.importBytes)}`)
}
