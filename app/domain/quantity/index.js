export { endsOf, meantBy, scaleAmount } from './amount.js'
export { atOwnBatch, hasAmountInName, scaleForAmount } from './batch.js'
export { formatAmount, formatFactor, formatQuantity } from './formatQuantity.js'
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
export { baseIdsFor, baseTotal, defaultBaseIds } from './base.js'
export { isFlour } from './staples.js'
export { isScoopShare, showAmount, showShare } from './showAmount.js'
export { convertQuantity, isUnitWord, PERCENT, REFERENCE_UNITS, unitFor, unitInfo } from './units.js'
