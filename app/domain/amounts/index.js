export { isReadable } from './actions.js'
export { bothEnds, meantBy, scaleAmount } from './amount.js'
export { baseIdsFor, baseTotal, defaultBaseIds } from './base.js'
export { formatAmount, formatFactor, formatQuantity } from './formatQuantity.js'
export { nameMeasures } from './nameMeasures.js'
export { measureChange, pairMeasures } from './pairMeasures.js'
export { parseQuantity } from './parseQuantity.js'
export {
  againstBase,
  bakersPercentages,
  haveLikeBases,
  matchShares,
  OTHER_BATCH,
  percentOfBase,
  perServing,
  shareLeeway,
  sharePer,
  sharesOfBase,
  totalWeight,
} from './proportions.js'
export { FIGURE } from './readNumber.js'
export { unitAfter, unitBefore } from './readUnit.js'
export { mayRestate, sameMeasure, sizeKeys, textsAround, wordsAround } from './restated.js'
export { atOwnBatch, hasAmountInName, saysHowMuch, scaleForAmount } from './scaling.js'
export { findMeasures, inWrittenUnit, measureAt, scanAmounts } from './scanAmounts.js'
export { isScoopShare, showAmount, showShare } from './showAmount.js'
export { isFlour } from './staples.js'
export { convertQuantity, findUnit, isUnitWord, PERCENT, REFERENCE_UNITS, unitFor, unitInfo } from './units.js'
