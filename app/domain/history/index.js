export { addRevision, createDocument } from './addRevision.js'
export { ancestryOf, headsOf, nearestCommonAncestors, parentIdsOf } from './ancestry.js'
export {
  bestFirst,
  bestOf,
  bestRevisionOf,
  bestRevisionsOf,
  cookedAt,
  cooksMadeFrom,
  cooksOf,
  isFinished,
  scaleOf,
  scoreOf,
  tallyOf,
  tastingsOf,
} from './cooks.js'
export { currentRevision, linkedRevisionId, revisionLabel, revisionOf } from './lookup.js'
export { byCreation, parentsFirst } from './order.js'
export { combinedSummary, keepBranch, restoreRevision } from './reuse.js'
