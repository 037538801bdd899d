export { canCombine, mainChangesFor, openBranchesOf } from './branches.js'
export { combineRevisions } from './combineRevisions.js'
export { describeCollision } from './describeCollision.js'
