export { searchRecipes } from './searchRecipes.js'
export { sortRecipes } from './sortRecipes.js'
