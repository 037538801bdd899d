export { amountChange } from './amountChange.js'
export { makeCards } from './cards.js'
export { choosePair, neighbouringPairs, revisionsBetween } from './choosePair.js'
export {
  asCounted,
  baseIdsAcross,
  chosenBaseIds,
  countInBase,
  hasOwnBase,
  haveLikeBases,
  notPartsOf,
  resetBase,
  setPart,
} from './chosenBase.js'
export { compareBy } from './compareBy.js'
export { compareRevisions, idsUnderChangedHeadings, isChange } from './compareRevisions.js'
export { countChanges } from './countChanges.js'
export { compareDoughs, describeDough, explainHydration, explainTotal, listNames } from './describeDough.js'
export { besideAmount, describeRow, spell, wordsOn } from './describeRow.js'
export { describeChanges, digestChanges, findChanges, fitDigest, writtenSummary } from './digest.js'
export {
  basisNames,
  basisProblem,
  explainBasis,
  explainFork,
  explainScale,
  explainServings,
  listBaseChoices,
  nameBase,
  portionName,
  spellBase,
} from './explain.js'
export { listChanges, makeOutline } from './outline.js'
export { amountText, formatServings, ingredientNamer, rowMainText } from './rowText.js'
export { attributeChanges, findFork } from './sinceFork.js'
export { speakRow } from './speakRow.js'
export { takeBack } from './takeBack.js'
export { writeComparison } from './writeComparison.js'
