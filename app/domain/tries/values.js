import {
  bothEnds,
  convertQuantity,
  isFlour,
  matchShares,
  meantBy,
  PERCENT,
  perServing,
  REFERENCE_UNITS,
  shareLeeway,
  sharePer,
  sharesOfBase,
  showAmount,
  showShare,
  sizeKeys,
} from '../amounts/index.js'
import { amountText, chosenBaseIds, hasOwnBase } from '../compare/index.js'
import { cached, remember } from '../helpers.js'
import { findIn, fullestForm } from './variables.js'

const basesOf = cached(document => {
  const ids = new Set(chosenBaseIds(document, ...document.revisions))
  const isOwn = hasOwnBase(document)
  return cached(({ ingredients }) => {
    const rows = ingredients.filter(({ id }) => ids.has(id))
    // A row that was a flour in one revision may have been overwritten with seeds in the next.
    const flours = rows.length > 1 && !isOwn ? rows.filter(isFlour) : []
    return flours.length ? flours : rows
  })
})

/** The rows of a revision that its percentages start from. One base serves the whole history. */
export const baseRowsIn = (document, revision) => basesOf(document)(revision)

const sharesByRegion = cached(() => new Map())

function sharesIn(ingredients, region) {
  return remember(sharesByRegion(ingredients), region, () => {
    const ids = ingredients.map(({ id }) => id)
    return sharesOfBase({ ingredients }, ids, region)
  })
}

// Each gives a row's amount on that basis, or nothing where the revision has no servings, or no base that adds up.
const SHARES = {
  serving: (row, { servings }) => perServing({ servings, ingredients: [row] })?.ingredients[0],
  percent: (row, revision, document, region) => sharesIn(baseRowsIn(document, revision), region)?.shareOf(row),
}

const unitsMet = new WeakMap()

/** The one unit that stands for all those of a variable that convert to this one: "g" for "kg", "clove" for "cloves". */
function commonUnit(variable, unit, region) {
  if (!unitsMet.has(variable)) unitsMet.set(variable, Object.values(REFERENCE_UNITS))
  const units = unitsMet.get(variable)
  return units.find(other => convertQuantity(1, unit, other, region) !== null) ?? units[units.push(unit) - 1]
}

// Shares that differ only past the figures shown were the same try, as far as a cook can tell.
const figuresOf = (size, isShare) => size.toPrecision(!isShare ? 6 : size < 100 ? 3 : 4)

const sized = (axis, [low, high], isShare) => ({
  key: `${figuresOf(low, isShare)}–${figuresOf(high, isShare)} ${axis}`,
  ...(Number.isFinite(high) && { axis, low, high }),
})

function amountValue(variable, amount, isShare, region) {
  // So much per cup of flour and so much per litre lie on one axis.
  const metric = ['kg', 'litre'].reduce((share, per) => sharePer(share, per), amount)
  const { unit, per, isByVolume } = metric
  const common = commonUnit(variable, unit, region)
  const sizes = bothEnds(metric).map(end => convertQuantity(meantBy(end, unit), unit, common, region))
  const axis = [common, per && `per ${per}`, isByVolume && 'by volume'].filter(Boolean).join(' ')
  const isRounded = isShare && Number.isFinite(sizes[1])
  return { ...sized(axis, sizes, isShare), amount: isRounded ? matchShares(null, amount, region)[1] : amount }
}

/** Heaped spoons have an axis of their own. The key also tells "375°F (180°C)" from the "350°F (180°C)" it was. */
function measureValue(measure) {
  const value = sized(measure.kind + measure.hedge + (measure.isFan ? ' fan' : ''), [measure.value, measure.valueMax])
  const sizes = sizeKeys(measure)
  return sizes.length > 1 ? { ...value, key: `${sizes} ${measure.kind}` } : value
}

/** A weight or volume in a step, as if it were an ingredient: it too follows the batch. A heaped spoon has no size. */
const asRow = ({ kind, name, value, valueMax, hedge }) =>
  !hedge &&
  REFERENCE_UNITS[kind] && {
    name,
    quantity: value,
    ...(valueMax !== value && { quantityMax: valueMax }),
    unit: REFERENCE_UNITS[kind],
  }

/**
 * A variable's value in a revision, or null where it has none: `{ row, place, measure?, key, amount?, axis?, low?, high? }`.
 * Two values are the same exactly when their `key`s are, however they are written; it is null where the `basis`
 * ('amount', 'serving' or 'percent') can't be worked out. Those with one `axis` compare by `low` and `high`.
 */
export function valueIn(document, variable, revision, { basis = 'amount', region } = {}) {
  const found = findIn(document, variable, revision)
  if (!found) return null
  const { row } = found
  if (variable.kind === 'step') return { ...found, key: row.text.normalize() }
  const measure = found.measure && fullestForm(document, variable, found.measure)
  const written = measure ? basis !== 'amount' && asRow(measure) : row
  if (!written) return { ...found, ...measureValue(measure) }
  if (written.quantity == null) return { ...found, key: `no amount ${row.unit}`, amount: row }
  const amount = basis === 'amount' ? written : SHARES[basis](written, revision, document, region)
  return { ...found, ...(amount ? amountValue(variable, amount, basis !== 'amount', region) : { key: null }) }
}

/**
 * Shares from `valueIn`, made fit to stand side by side. All that lie on the axis of `lead` take its unit, and one that
 * differs from another only by rounding in a smaller batch becomes that one. Returns a function from old value to new.
 */
export function alignShares(values, lead, region) {
  const weighedOf = value => value?.amount.weighed ?? 0
  const largest = new Map()
  for (const value of values.filter(value => value?.amount && value.axis === lead.axis)) {
    if (weighedOf(value) >= weighedOf(largest.get(value.key))) largest.set(value.key, value)
  }
  const rising = [...largest.values()].sort((a, b) => a.low - b.low)
  const isRounded = (value, exact) =>
    weighedOf(exact) > weighedOf(value) &&
    ['low', 'high'].every(end => Math.abs(value[end] / exact[end] - 1) <= shareLeeway(value.amount, exact.amount))
  const exacts = new Map(
    rising.map((value, at) => [value.key, [rising[at - 1], rising[at + 1]].find(other => isRounded(value, other))]),
  )
  return value => {
    if (!exacts.has(value?.key)) return value
    const { key, low, high, amount } = exacts.get(value.key) ?? value
    const isAlike = amount.unit === lead.amount.unit && amount.per === lead.amount.per
    const inUnit = isAlike ? amount : matchShares(amount, lead.amount, region)[0]
    return { ...value, key, low, high, amount: inUnit }
  }
}

/** A number of a step, with a weight or volume in the chosen units. */
function showMeasure(measure, options) {
  const shown = measure.forms.length === 1 && asRow(measure) ? showAmount(measure, options) : {}
  return shown.written ? { text: shown.text, written: measure.text } : { text: measure.text, written: null }
}

/** A value in words, as `{ text, written }`. `options` and `written` are as for `showAmount`. */
export function showValue(value, options) {
  const plain = text => ({ text, written: null })
  if (!value) return plain('None')
  const { key, amount, measure, row } = value
  if (key === null) return plain('Not known')
  if (!amount) return measure ? showMeasure(measure, options) : plain(row.text)
  if (amount.quantity == null) return plain(amount.unit || 'No amount')
  if (amount.unit === PERCENT) return plain(amountText(amount, options) + (amount.isByVolume ? ' by volume' : ''))
  const shown = showShare(amount, options)
  return amount.per ? { ...shown, text: `${shown.text} per ${amount.per}` } : shown
}
