export { readRecipes } from './readRecipes.js'
export { writeCollection } from './writeCollection.js'
export { checkCollectionSize } from './zip.js'
