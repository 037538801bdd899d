export {
  blankFields,
  contentKey,
  groupRows,
  listExtras,
  NO_CONTENT,
  readsTheSame,
  readYieldUnit,
  recipeDetails,
  revisionContent,
  rowHeading,
  rowKey,
  searchableTexts,
  underHeading,
  yieldText,
} from './content.js'
export {
  AMOUNT_FIELDS,
  blankValue,
  EXTRAS,
  FIELDS,
  findField,
  fits,
  isBlank,
  LISTS,
  readField,
  REVISION_FACTS,
  ROW_NAMES,
  sameValue,
  spellValues,
  tagKey,
  withValue,
} from './fields.js'
export { FORMAT_VERSION, LIMITS, STORED_LIMITS } from './limits.js'
export { areToldApart, matchRows, pairByWording, withLeftIds, withRetypedRows } from './pairRows.js'
export { findBatch, findWholeBatch, SAME_BATCH } from './sameBatch.js'
export { foodKey, howAlike, isSubstitution, wordingKey } from './sameRow.js'
export { countPieces, ingredientKey, isRestated, tryKey, tryKeyWith, wordsKey } from './sameTry.js'
export { findSwaps } from './swaps.js'
export { findLeftBehind, findRepeats, resizedBy, withRepeats } from './repeats.js'
