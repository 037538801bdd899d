export { acceptMerge } from './acceptMerge.js'
export { copyDocument } from './copyDocument.js'
export { describeMerge } from './describeMerge.js'
export { mergeDocuments } from './mergeDocuments.js'
