import {
  amountKey,
  bothEnds,
  convertQuantity,
  isSameShare,
  matchShares,
  meantBy,
  PERCENT,
  perServing,
  REFERENCE_UNITS,
  sharePer,
  sharesOfBase,
  showAmount,
  showShare,
  sizeKeys,
  unitKey,
} from '../amounts/index.js'
import { amountText, asCounted, chosenBaseIds, haveLikeBases } from '../compare/index.js'
import { cached, remember } from '../helpers.js'
import { batchBetween, servingsAtBatch } from '../history/index.js'
import { findIn, fullestForm, mayHave } from './variables.js'

/** The rows of a revision that its percentages start from. */
export const baseRowsIn = (document, revision) =>
  revision.ingredients.filter(({ id }) => chosenBaseIds(document, revision).includes(id))

// Each of these is asked for every row of a revision.
const knownBatches = cached(document => cached(shown => cached(revision => batchBetween(document, shown, revision))))
export const knownServings = cached(document => cached(revision => servingsAtBatch(document, revision)))
const knownShares = cached(() => new Map())
const knownLikeness = cached(document =>
  cached(shown =>
    cached(revision =>
      cached(region => haveLikeBases(shown, revision, { baseIdsIn: one => chosenBaseIds(document, one), region })),
    ),
  ),
)

/** A revision's batch against that of the one `shown`, as `batchBetween` gives it. */
export const batchAgainst = (document, shown, revision) => knownBatches(document)(shown)(revision)

const divided = (row, servings) => perServing({ servings, ingredients: [row] })?.ingredients[0]

// Each gives a row's amount on that basis, or nothing where that can't be set beside the revision `shown`.
const SHARES = {
  amount(row, revision, document, { shown = revision }) {
    const { factor, isSure } = batchAgainst(document, shown, revision)
    return isSure && (factor === 1 ? row : { ...divided(row, factor), isRebatched: true })
  },
  serving: (row, revision, document) => divided(row, knownServings(document)(revision)),
  percent(row, revision, document, { shown = revision, region }) {
    const baseIds = chosenBaseIds(document, revision)
    const shares = remember(knownShares(baseIds), region, () =>
      sharesOfBase(asCounted(document, revision), baseIds, region),
    )
    return (shown === revision || knownLikeness(document)(shown)(revision)(region)) && shares?.shareOf(row)
  },
}

/** Whether an amount was worked out, and not written. */
const isShare = amount => Boolean(amount?.divided) || amount?.unit === PERCENT

// Shares that differ only past the figures shown were the same try, as far as a cook can tell.
const roughly = size => size.toPrecision(size < 100 ? 3 : 4)

function amountValue(amount, region) {
  // So much per cup of flour and so much per litre lie on one axis.
  const metric = ['kg', 'litre'].reduce((share, per) => sharePer(share, per), amount)
  const { unit, per, isByVolume, isRebatched } = metric
  const common = [...Object.values(REFERENCE_UNITS), 'pint'].find(other => convertQuantity(1, unit, other) !== null)
  const [low, high] = bothEnds(metric).map(end => convertQuantity(meantBy(end, unit), unit, common ?? unit))
  const axis = [common ?? unitKey(unit), per && `per ${per}`, isByVolume && 'by volume'].filter(Boolean).join(' ')
  const isRounded = isShare(amount) && !isRebatched && Number.isFinite(high)
  return {
    key: isRounded ? `${roughly(low)}–${roughly(high)} ${axis}` : amountKey(amount),
    amount: isRounded ? matchShares(null, amount, region)[1] : amount,
    ...(Number.isFinite(high) && { axis, low, high }),
  }
}

/** Heaped spoons and fan ovens have axes of their own. The key also tells "375°F (180°C)" from "350°F (180°C)". */
function measureValue(measure) {
  const { kind, hedge, value, valueMax, forms } = measure
  const axis = `${kind} ${forms.every(form => form.isFan) ? 'fan' : hedge}`
  return { key: String(sizeKeys(measure)), axis, low: value, high: valueMax }
}

/** A weight or volume in a step is like an ingredient, in that it follows the batch. A heaped spoon has no size. */
const isWeighable = ({ kind, hedge }) => Boolean(REFERENCE_UNITS[kind]) && !hedge

/**
 * A variable's value in a revision, or null where it has none: `{ row, place, measure?, key, amount?, axis?, low?, high? }`.
 * Two values are the same exactly when their `key`s are, however they are written; it is null where the value isn't
 * known. Those with one `axis` compare by `low` and `high`. The `basis` is 'amount', 'serving' or 'percent'. Given the
 * revision `shown`, amounts are at its batch, and percentages only of bases like its own.
 */
export function valueIn(document, variable, revision, { basis = 'amount', ...options } = {}) {
  const found = findIn(document, variable, revision)
  if (!found) return variable.kind === 'ingredient' && mayHave(document, variable, revision) ? UNKNOWN : null
  const { row } = found
  if (variable.kind === 'step') return { ...found, key: row.text.normalize() }
  if (variable.kind === 'figure') return { ...found, ...amountValue(row) }
  const measure = found.measure && fullestForm(document, variable, found.measure)
  if (measure && !isWeighable(measure)) return { ...found, ...measureValue(measure) }
  const written = measure ?? row
  if (written.quantity == null) return { ...found, key: amountKey(row), amount: row }
  const amount = SHARES[basis](written, revision, document, options)
  // "1 lb (450 g)" stays as it is written.
  if (measure && amount === measure)
    return {
      ...found,
      ...amountValue(measure),
      amount: undefined,
      ...(measure.forms.length > 1 && { key: String(sizeKeys(measure)) }),
    }
  return { ...found, ...(amount ? amountValue(amount, options.region) : { key: null }) }
}

const UNKNOWN = Object.freeze({ key: null })

/**
 * Values from `valueIn`, made fit to stand side by side. Shares that lie on the axis of `lead` take its unit, and one that
 * differs from another only by rounding in a smaller batch becomes that one. Returns a function from old value to new.
 */
export function alignShares(values, lead, region) {
  const weighed = ({ amount, low }) =>
    amount?.isRebatched ? low * amount.divided.by : isShare(amount) ? (amount.weighed ?? 0) : low
  const largest = new Map()
  for (const value of values.filter(value => value?.axis === lead.axis)) {
    if (!largest.has(value.key) || weighed(value) >= weighed(largest.get(value.key))) largest.set(value.key, value)
  }
  const rising = [...largest.values()].sort((a, b) => a.low - b.low)
  const isRounded = (value, exact) =>
    (isShare(value.amount) || isShare(exact.amount)) &&
    (weighed(exact) - weighed(value) || exact.low - value.low) > 0 &&
    ['low', 'high'].every(end => isSameShare(value[end], exact[end], [value, exact].map(weighed)))
  const exacts = new Map(
    rising.map((value, at) => [
      value.key,
      rising
        .slice(Math.max(0, at - 3), at + 4)
        .filter(other => isRounded(value, other))
        .sort((a, b) => Math.abs(a.low - value.low) - Math.abs(b.low - value.low))[0],
    ]),
  )
  return value => {
    if (!exacts.has(value?.key)) return value
    let exact = value
    while (exacts.get(exact.key)) exact = exacts.get(exact.key)
    const { key, low, high, amount } = exact
    // What was written for the batch shown is the amount to name.
    if (!isShare(value.amount)) return { ...value, key }
    const isAlike =
      !amount ||
      amount.isRebatched ||
      !amount.divided ||
      (amount.unit === lead.amount.unit && amount.per === lead.amount.per)
    return { ...value, key, low, high, amount: isAlike ? amount : matchShares(amount, lead.amount, region)[0] }
  }
}

/** A number of a step, with a weight or volume in the chosen units. */
function showMeasure(measure, options) {
  const shown = measure.forms.length === 1 && isWeighable(measure) ? showAmount(measure, options) : {}
  return shown.written ? { text: shown.text, written: measure.text } : { text: measure.text, written: null }
}

/** A value in words, as `{ text, written }`. `options` and `written` are as for `showAmount`. */
export function showValue(value, options) {
  const plain = text => ({ text, written: null })
  if (!value) return plain('None')
  const { key, amount, measure, row } = value
  if (key === null) return plain('Not known')
  if (value.text) return plain(value.text)
  if (!amount) return measure ? showMeasure(measure, options) : plain(row.text)
  if (amount.quantity == null) return plain(amount.unit || 'No amount')
  if (amount.unit === PERCENT) return plain(amountText(amount, options) + (amount.isByVolume ? ' by volume' : ''))
  if (amount.isRebatched) return showAmount(amount.divided.amount, { ...options, scale: 1 / amount.divided.by })
  const shown = showShare(amount, options)
  return amount.per ? { ...shown, text: `${shown.text} per ${amount.per}` } : shown
}
