export { addRevision, addTry, createDocument, placeOf } from './addRevision.js'
export { ancestryOf, headsOf, nearestCommonAncestors, parentIdsOf } from './ancestry.js'
export {
  bestFirst,
  bestOf,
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
export {
  authorOf,
  isKeeper,
  isSummaryEdited,
  pinKeeper,
  relabelRevision,
  revisionName,
  revisionTitle,
  summaryOf,
  unpinKeeper,
} from './labels.js'
export {
  homeLineOf,
  isCurrent,
  labelInLine,
  lineName,
  lineOf,
  linesOf,
  mainLineOf,
  variantsOf,
  withMainCurrent,
  withNewestCurrent,
} from './lines.js'
export { currentRevision, linkedRevisionId, revisionLabel, revisionOf, titleAt } from './lookup.js'
export { byCreation, parentsFirst } from './order.js'
export { combinedSummary, keepBranch, restoreRevision } from './reuse.js'
export {
  addVariant,
  bringBack,
  checkVariantName,
  keepAsVariant,
  makeMain,
  putAway,
  renameVariant,
  startVariant,
} from './variants.js'
