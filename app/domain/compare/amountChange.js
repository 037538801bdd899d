import { formatQuantity, isScoopShare, pairedEnds, PERCENT, sameAmount } from '../amounts/index.js'
import { fold, fromTo, isolate } from '../words/index.js'
import { amountText } from './rowText.js'

// Converting between units leaves noise in a float's last digits.
const NOISE = 1e-9
// Past this, as from nothing at all, a percentage says nothing.
const LARGEST_RISE = 1e6

function formatRise(from, to, decimalMark) {
  if (Math.abs(to - from) <= NOISE * from) return '0%'
  const percent = Math.abs(to / from - 1) * 100
  // Neither a small change nor one that leaves a little may round to nothing or to everything.
  const isNearAll = to > 0 && to < from && percent >= 99.5
  const size = percent < 1 ? Number(percent.toPrecision(1)) : isNearAll ? 99 : Math.round(percent)
  return `${to > from ? '+' : '−'}${String(size).replace('.', decimalMark)}%`
}

function differenceOf(left, right, { decimalMark, region }) {
  if (right.unit !== PERCENT && left.quantity != null && sameAmount(left, right)) return 'same amount'
  const ends = pairedEnds(left, right, region)
  // "72→75%" beside "+4%" would be two meanings of one sign.
  if (!ends || right.unit === PERCENT || ends.some(([from, to]) => !(to <= from * LARGEST_RISE && from < Infinity)))
    return ''
  const [low, high] = ends.map(([from, to]) => formatRise(from, to, decimalMark))
  if (low !== high) return `${low} to ${high}`
  return low === '0%' ? '' : low
}

export const hasAmountChange = row => row.fields.includes('quantity') || row.fields.includes('unit')

/**
 * How an ingredient's amount changed: `from` "500", `to` "520 g", `text` "500→520 g" and `difference` "+4%".
 * The difference is "same amount" when only the unit it is written in changed, and "" where there is none to give.
 * `format` holds the options under which the two quantities don't look alike.
 */
export function amountChange({ left, right, fields }, { decimalMark = '.', region } = {}) {
  // Each share of cups or spoons steps to the measure that fits it.
  const isScooped = isScoopShare(left) || isScoopShare(right)
  const spell = isScooped ? amountText : formatQuantity
  const exact = fields.includes('quantity') && spell(left).replace('≈ ', '') === spell(right).replace('≈ ', '')
  const format = { decimalMark, exact }
  const sharesUnit = !isScooped && !fields.includes('unit') && left.quantity != null && right.quantity != null
  // "1→50 g" would read as 1 g.
  const lacksUnit = !sharesUnit && left.quantity != null && !left.unit && right.unit && right.quantity != null
  const aside = left.per && !right.per ? ` per ${left.per}` : lacksUnit ? ' (no unit)' : ''
  const from = ((sharesUnit ? formatQuantity : amountText)(left, format) || 'no amount') + aside
  const to = amountText(right, format) || 'no amount'
  return {
    from,
    to,
    text: fromTo(from, to),
    difference: differenceOf(left, right, { decimalMark, region }),
    sharesUnit,
    format,
  }
}

/**
 * What a share is a share of, to follow the ingredient's name: "of the flour", or "per kg of flour" after "4 eggs".
 * It is "" for any other amount.
 */
export function shareOfText({ name, unit, per, isBase, isByVolume }, baseName) {
  if (!baseName || !(per || unit === PERCENT)) return ''
  if (per) return `per ${per} of ${isolate(baseName)}`
  // Never "flour of the flour".
  const isAlike = isBase || fold(name).includes(fold(baseName))
  const whole = !isAlike ? `the ${isolate(baseName)}` : baseName === 'flour' ? 'total flour' : 'the base'
  return `of ${whole}${isByVolume ? ', by volume' : ''}`
}
