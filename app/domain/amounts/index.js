export { isReadable } from './actions.js'
export { bothEnds, meantBy, scaleAmount } from './amount.js'
export { baseIdsFor, baseTotal, defaultBaseIds } from './base.js'
export {
  asAmount,
  findMeasures,
  inWrittenUnit,
  isRestated,
  mayRestate,
  sameMeasure,
  sizeKeys,
  textsAround,
  wordsAround,
} from './findMeasures.js'
export { formatAmount, formatFactor, formatQuantity } from './formatQuantity.js'
export { measuresIn } from './nameMeasures.js'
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
export { numbersIn } from './readNumber.js'
export { AMOUNTS } from './readUnit.js'
export { atOwnBatch, hasAmountInName, scaleForAmount } from './scaling.js'
export { isScoopShare, showAmount, showShare } from './showAmount.js'
export { isFlour } from './staples.js'
export { convertQuantity, isUnitWord, PERCENT, REFERENCE_UNITS, unitFor, unitInfo } from './units.js'
