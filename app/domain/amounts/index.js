export { isReadable } from './actions.js'
export {
  amountKey,
  amountOf,
  bothEnds,
  followsBatch,
  isMultiple,
  meantBy,
  pairedEnds,
  sameAmount,
  scaleAmount,
} from './amount.js'
export { amountsInWords, ingredientsOfStep, quoteAmount } from './amountsInWords.js'
export { baseIdsFor, baseTotal, defaultBaseIds, withAmountFromName } from './base.js'
export { doughFigures, doughWeight, totalWeight } from './dough.js'
export { formatAmount, formatFactor, formatQuantity } from './formatQuantity.js'
export { nameMeasures } from './nameMeasures.js'
export { plainFactor } from './numbers.js'
export { measureChange, pairMeasures } from './pairMeasures.js'
export { parseQuantity } from './parseQuantity.js'
export { countParts, guessParts } from './parts.js'
export { wordsFor } from './plurals.js'
export {
  againstBase,
  bakersPercentages,
  isSameShare,
  matchShares,
  percentOfBase,
  perServing,
  sharePer,
  sharesOfBase,
} from './proportions.js'
export { FIGURE } from './readNumber.js'
export { unitAfter, unitBefore } from './readUnit.js'
export { mayRestate, sameMeasure, sizeKeys, textsAround } from './restated.js'
export { byWeight } from './rowAmounts.js'
export { atOwnBatch, hasAmountInName, saysHowMuch, scaleForAmount } from './scaling.js'
export { findMeasures, inWrittenUnit, measureAt, scanAmounts } from './scanAmounts.js'
export { isScoopShare, measureOut, showAmount, showShare } from './showAmount.js'
export { restateAmount, shownAmount, showOwnAmount, showRow, spellRuns, withEdits, withScaledWords } from './showRow.js'
export { isFlour, isMeat, isSeasoning, isStock, isWater } from './staples.js'
export { convertQuantity, findUnit, isUnitWord, PERCENT, REFERENCE_UNITS, unitInfo, unitKey } from './units.js'
export { roughGrams } from './weights.js'
