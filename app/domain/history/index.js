export { addRevision, addTry, createDocument, placeNewRevision } from './addRevision.js'
export { amountChoices, chooseFollows } from './amountChoices.js'
export { ancestorIds, findHeads, listParentIds, nearestCommonAncestors } from './ancestry.js'
export { batchBetween, batchesAmong, batchFromParent, guessBatch, servingsAtBatch, setBatch } from './batches.js'
export {
  isKeeper,
  isSummaryEdited,
  pinKeeper,
  relabelRevision,
  revisionAuthor,
  revisionName,
  revisionSummary,
  revisionTitle,
  savedSummary,
  unpinKeeper,
} from './keepersAndNames.js'
export {
  findHomeLine,
  findLine,
  isCurrent,
  lineName,
  listLines,
  listVariants,
  mainLine,
  withMainCurrent,
  withNewestCurrent,
} from './lines.js'
export {
  currentRevision,
  findRevision,
  linkedRevisionId,
  revisionInWords,
  revisionLabel,
  spanRevisions,
  titleAt,
} from './lookup.js'
export {
  authorsIn,
  cookName,
  furtherTastings,
  hasOwnWords,
  listOpinions,
  markDeleted,
  recordedAt,
  sessionsWithDeleted,
  testerOf,
  withCorrections,
  withoutOpinions,
  withSessions,
} from './marks/cookMarks.js'
export { isId, isScale, isSound, MARK_LIMITS, splitParagraphs, UUID } from './marks/kinds.js'
export {
  changedMarks,
  joinMarks,
  markVersions,
  readMark,
  readMarks,
  seenVersions,
  setMark,
  setMarks,
  withMarksFrom,
  withNewIds,
} from './marks/marks.js'
export { valueFingerprint } from './marks/versions.js'
export { byCreation, parentsFirst } from './order.js'
export {
  bestFirst,
  bestRated,
  bestRatedRevisions,
  byCookedAt,
  cookedAt,
  cookedScale,
  cookScore,
  formatScore,
  isFinished,
  listTastings,
  tallyCooks,
  tallyForRevision,
  tallyForTry,
} from './ratings.js'
export { combinedSummary, keepBranch, restoreRevision } from './restore.js'
export { layOutTimeline } from './timelineLanes.js'
export {
  addVariant,
  bringBack,
  checkVariantName,
  isTryPutAway,
  keepAsVariant,
  makeMain,
  putAway,
  putTryAway,
  renameVariant,
  startVariant,
} from './variants.js'
