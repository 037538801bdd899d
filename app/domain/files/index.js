export { acceptImport, acceptMerge, claim, claimByName, withTheirs, yourIdsIn } from './acceptMerge.js'
export { copyDocument, idForCopy } from './copyDocument.js'
export { describeFile, explainOpening, findImportProblem } from './describeFile.js'
export { describeMerge } from './describeMerge.js'
export { deviceFacts, isCookedByYou, isYours, withDevice, withoutDevice } from './device.js'
export { idFrom } from './idFrom.js'
export { lossesBeyondCorrections, settleLosses } from './losses.js'
export { listArrivals, mergeDocuments, prepareMerge } from './mergeDocuments.js'
export { previewMerge } from './previewMerge.js'
export {
  decodeText,
  readBackedUpDocument,
  readCollectedDocument,
  readDocument,
  readFileBytes,
  readStoredDocument,
} from './readDocument.js'
export { Refusal } from './Refusal.js'
export { safeFileName } from './safeFileName.js'
export { contentIssues, summarySchema } from './schema.js'
export { describeUnsigned, sign } from './sign.js'
export { fitsImportLimit } from './travel.js'
export { previewWithoutNotes, withoutNotes } from './withoutNotes.js'
export { writeDocument, writeStoredDocument } from './writeDocument.js'
