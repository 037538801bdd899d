export { searchRecipes } from './searchRecipes.js'
export { sortRecipes } from './sortRecipes.js'
export { summarizeDocument } from './summarizeDocument.js'
