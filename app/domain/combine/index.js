export { collisionChoices, combineRevisions } from './combineRevisions.js'
export { carryEdits } from './combineText.js'
export { describeCollision } from './describeCollision.js'
export { canCombine, mainChangesFor, openBranches } from './openBranches.js'
