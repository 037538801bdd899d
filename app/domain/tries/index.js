export {
  cookedRevisionsOf,
  labelOf,
  notesOf,
  orderColumns,
  ratingText,
  referenceOf,
  repeatOf,
  scoreText,
  triedRevisionsOf,
} from './columns.js'
export { captionOf, differencesOf, remarkOf, speakTry } from './describe.js'
export { findingsOf, findingText, outcomeText, thingsBetween, widestSpreadOf } from './findings.js'
export { markCell, showCell, tableBasesOf, tableOf, wordingChange } from './table.js'
export { writeTriesCsv } from './writeTriesCsv.js'
