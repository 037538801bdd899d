export {
  blankFields,
  contentKey,
  cookingKey,
  groupRows,
  listExtras,
  NO_CONTENT,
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
export { recogniseRows } from './pairRows.js'
export { kinshipOf, wordingKey } from './sameRow.js'
export { ingredientsKey, isRestated, plainWords, tryKey } from './sameTry.js'
