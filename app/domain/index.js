// The calls for outside programs, in plain Node. The app itself imports each part by its folder.
export { readRecipes } from './collection/index.js'
export { combineRevisions } from './combine/index.js'
export { compareRevisions } from './compare/index.js'
export { readDocument, writeDocument } from './document/index.js'
export { mergeDocuments } from './merge/index.js'
export { renderBook, renderPrint } from './print/index.js'
export { defaultBaseIds, parseQuantity } from './quantity/index.js'
export { readIngredientLine, readRecipeText } from './reading/index.js'
