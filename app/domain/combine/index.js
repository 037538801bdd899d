export { openBranchesOf } from './branches.js'
export { combineRevisions } from './combineRevisions.js'
