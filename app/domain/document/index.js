export { isId } from '../marks/index.js'
export { deviceOf, isYours, setApart, withDevice, withoutDevice } from './device.js'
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
export { fitsImportLimit } from './travel.js'
export { writeDocument, writeStoredDocument } from './writeDocument.js'
