// The calls for outside programs, in plain Node. The app itself imports each part by its folder.
export { defaultBaseIds, parseQuantity } from './amounts/index.js'
export { combineRevisions } from './combine/index.js'
export { compareRevisions } from './compare/index.js'
export { findTimers } from './cooking/index.js'
export { mergeDocuments, readDocument, writeDocument } from './files/index.js'
export { readIngredientLine, readRecipes, readRecipeText } from './importing/index.js'
export { renderBook, renderLog, renderPrint } from './print/index.js'
export { writeTriesCsv } from './tries/index.js'
