export { pairedEnds } from './amountChange.js'
export { batchOf, isRoughBatch } from './batchOf.js'
export { attributeChanges, forkOf } from './branches.js'
export { cardsOf } from './cards.js'
export { describeRow, spell, wordsOn } from './describeRow.js'
export { digestOf, fitDigest } from './digest.js'
export {
  baseChoicesOf,
  baseNameOf,
  basisNames,
  basisProblem,
  explainBasis,
  explainFork,
  explainScale,
  portionOf,
} from './explain.js'
export { amountText, formatServings, ingredientNamer, mainTextOf } from './labels.js'
export { changesOf, outlineOf } from './outline.js'
export { speakRow } from './speakRow.js'
export { writeComparison } from './writeComparison.js'
