export { canCombine, mainChangesFor, openBranchesOf } from './branches.js'
export { choicesOf, combineRevisions } from './combineRevisions.js'
export { describeCollision } from './describeCollision.js'
