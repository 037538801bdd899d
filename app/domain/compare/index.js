export { pairedEnds } from './amountChange.js'
export { batchOf, isRoughBatch } from './batchOf.js'
export { makeCards } from './cards.js'
export { choosePair, neighbouringPairs, revisionsBetween } from './choosePair.js'
export { chosenBaseIds, countInBase, hasOwnBase, resetBase } from './chosenBase.js'
export { compareBy } from './compareBy.js'
export { compareRevisions, idsUnderChangedHeadings, isChange, sameContent } from './compareRevisions.js'
export { describeRow, spell, wordsOn } from './describeRow.js'
export { describeChanges, digestChanges, fitDigest } from './digest.js'
export {
  basisNames,
  basisProblem,
  explainBasis,
  explainFork,
  explainScale,
  listBaseChoices,
  nameBase,
  portionName,
} from './explain.js'
export { listChanges, makeOutline } from './outline.js'
export { amountText, formatServings, ingredientNamer, rowMainText } from './rowText.js'
export { attributeChanges, findFork } from './sinceFork.js'
export { speakRow } from './speakRow.js'
export { takeBack } from './takeBack.js'
export { writeComparison } from './writeComparison.js'
