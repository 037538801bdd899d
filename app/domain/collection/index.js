// The app loads both folders through this one: the web export would fetch at start-up whatever two chunks share.
export { pasteOver, readPaste, writeBatchText } from '../reading/index.js'
export { readRecipes } from './readRecipes.js'
export { writeCollection } from './writeCollection.js'
export { checkCollectionSize } from './zip.js'
