export { createSample } from './createSample.js'
export { searchHits, searchRecipes } from './searchRecipes.js'
export { SORT_ORDERS, sortRecipes } from './sortRecipes.js'
export { summarizeDocument } from './summarizeDocument.js'
