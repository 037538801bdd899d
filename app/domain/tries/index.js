export {
  columnLabel,
  columnNotes,
  cookedRevisions,
  defaultReference,
  makeColumns,
  markedAgainst,
  orderColumns,
  ratingText,
} from './columns.js'
export { remarksOn } from './describeStory.js'
export { listDifferences, referenceName, speakTry, tableCaption, tableRemark } from './describeTable.js'
export {
  ABRIDGED,
  findingText,
  outcomeText,
  preferenceText,
  readingsText,
  sideLabel,
  TOGETHER,
  whatMadeADifference,
  widestSpread,
} from './findings.js'
export { hasStory } from './hasStory.js'
export { hydrationRemarks } from './hydration.js'
export { readingStory } from './readings.js'
export { findRepeatedTry } from './repeatedTry.js'
export { markMatches, matchesIn, searchTimeline } from './searchTimeline.js'
export { compareChapter, tellStory } from './story.js'
export { chartStory, sayVerdict, spellLevel, storyBases } from './storyChart.js'
export { makeTable, markCell, showCell, tableBases, wordingChange } from './table.js'
export { showValue } from './values.js'
export { linkToStory, variableName } from './variables.js'
export { writeTriesCsv } from './writeTriesCsv.js'
