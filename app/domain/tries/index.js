export {
  cookedRevisionsOf,
  labelOf,
  notesOf,
  orderColumns,
  ratingText,
  referenceOf,
  scoreText,
  triedRevisionsOf,
} from './columns.js'
export { captionOf, differencesOf, remarkOf, speakTry } from './describe.js'
export { ABRIDGED, findingsOf, findingText, outcomeText, thingsBetween, widestSpreadOf } from './findings.js'
export { repeatOf } from './repeats.js'
export { markCell, showCell, tableBasesOf, tableOf, wordingChange } from './table.js'
export { writeTriesCsv } from './writeTriesCsv.js'
