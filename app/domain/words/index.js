export { diffText, readableWords } from './diffText.js'
export { clip, excerptOf } from './excerpt.js'
export { longestRise } from './longestRise.js'
export { tokenize } from './tokenize.js'
