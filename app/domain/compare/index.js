export { compareRevisions, isChange, sameContent } from './compareRevisions.js'
export { diffText, readableWords } from './diffText.js'
export { tokenize } from './tokenize.js'
