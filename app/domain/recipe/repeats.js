import {
  amountOf,
  amountsInWords,
  convertQuantity,
  followsBatch,
  isFlour,
  pairedEnds,
  restateAmount,
  sameAmount,
  scaleAmount,
  scanAmounts,
  unitInfo,
  unitKey,
  withEdits,
} from '../amounts/index.js'
import { groupBy } from '../helpers.js'
import { anyOfList, pattern } from '../words/index.js'
import { LISTS } from './fields.js'
import { isSubstitution } from './sameRow.js'

/**
 * A recipe often gives an amount twice: "650 g water" in a step, or "120 g" in the note of a cup of flour. A repeat is such
 * a place that an edit has left behind.
 *
 * @typedef Repeat
 * @property list With `rowId` and `field`, where it stands.
 * @property from Its text, and `to` what it would become by its `edits`: nothing, if it measured a food that has been replaced.
 * @property cause The id of the ingredient that changed, or 'batch'.
 * @property isSure It can be of nothing else, and come to nothing else.
 */

const byId = rows => new Map(rows.map(row => [row.id, row]))

/** By how much an amount grew, if both its ends did alike. */
function growthOf(from, to) {
  const [low, high] = pairedEnds(from, to)?.map(([before, after]) => after / before) ?? []
  return low > 0 && Math.abs(high / low - 1) < 1e-6 ? low : undefined
}

/** Some amounts together, in `unit`; NaN if one doesn't convert. */
const sumIn = (unit, amounts) =>
  amounts.reduce((sum, one) => sum + (convertQuantity(one.quantity, one.unit, unit) ?? NaN), 0)

/** What becomes of an `amount` that was the whole of one ingredient: it is set `to` another, or takes a `scale`. */
function followWhole(amount, { left, right }) {
  if (sameAmount(amount, right)) return null
  const scale = growthOf(left, right)
  const isNowItsUnit = unitKey(amount.unit) === unitKey(right.unit) && unitKey(left.unit) !== unitKey(right.unit)
  // A step's "1 kg" for the list's 1000 g stays in kilos.
  const hasOwnUnit = scale && left.unit === right.unit && unitKey(amount.unit) !== unitKey(left.unit)
  if (sameAmount(amount, left) || isNowItsUnit)
    return { to: amountOf(hasOwnUnit ? scaleAmount(amount, scale) : right), isSure: true }
  const [olds, news] = [left, right].map(row => amountsInWords({}, 'ingredients', row))
  // A new weight in brackets is exact, where the cups beside it may be rounded.
  const second = olds.find(one => one.role === 'again' && one.unitId === amount.unitId && sameAmount(one, amount))
  const given = second && news.find(({ key, role }) => key === second.key && role === 'again')
  if (given && !sameAmount(given, second)) return { to: amountOf(given), isSure: true }
  const rest = olds.find(({ role }) => role === 'rest')
  if (!rest) return scale && { scale, isSure: true }
  // The weight of "1 cup plus 2 tbsp (225 g)" grows by less than the cup, and the spoons not at all.
  const whole = sumIn(left.unit, [right, rest]) / sumIn(left.unit, [left, rest])
  return amount.kind !== rest.kind && whole && { scale: whole }
}

/** The same where the words fit several ingredients: it is one of them, or all together. */
function followSeveral(amount, pairs) {
  const [scale, ...others] = pairs.map(({ left, right }) => growthOf(left, right))
  if (scale && others.every(other => other === scale)) return { scale, isSure: true }
  const equal = pairs.filter(({ left }) => sameAmount(amount, left))
  const changed = equal.find(({ isResized }) => isResized)
  if (equal.length) return changed && { to: amountOf(changed.right) }
  const [before, after] = ['left', 'right'].map(side =>
    sumIn(
      amount.unit,
      pairs.map(pair => pair[side]),
    ),
  )
  return after / before && { scale: after / before }
}

/** Where steps or a note give 650 g of water as 600 g and 50 g, the largest of those `portions` may take up the difference. */
function followPortion(amount, { left, right }, portions) {
  const [before, after, together] = [[left], [right], portions].map(amounts => sumIn(amount.unit, amounts))
  const largest = portions.reduce((most, one) => (one.value > most.value ? one : most))
  const quantity = Number((amount.quantity + after - before).toFixed(6))
  const isMeant = amount === largest && Math.abs(together / before - 1) < 1e-6 && quantity > 0
  return isMeant && { to: { quantity, unit: amount.unit } }
}

/** The amounts among the words of `after` that read as they did `before`, each with what it was of then. */
function keptAmounts(before, after, pairs, choices) {
  return LISTS.flatMap(list => {
    const old = byId(before[list])
    return after[list].flatMap(row => {
      if (list === 'steps' ? !old.has(row.id) : !pairs.get(row.id)?.isResized) return []
      const former = old.get(row.id)
      return amountsInWords(before, list, list === 'steps' ? row : { ...row, ...amountOf(former) }, choices)
        .filter(amount => amount.scaling === 'follows' && amount.role !== 'pack')
        .filter(amount =>
          scanAmounts(former[amount.field]).some(({ forms }) => forms.some(one => sameAmount(one, amount))),
        )
        .map(amount => ({ list, row, amount, ids: list === 'steps' ? amount.ingredientIds : [row.id] }))
    })
  })
}

// Stands for a measure that is being taken out, so that its "about", commas and brackets can go with it.
const GONE = '\ufffc'
const HEDGED = `(?:(?:${anyOfList('about', 'or')}|[~≈]) ?)?${GONE}\\.?(?: ${anyOfList('inAll')})?`
const GONE_RUN = pattern('g')`${HEDGED}(?:[ ,;/]*(?:${HEDGED}|\(${HEDGED}\)))*`
const GONE_WITH_MARKS = pattern(
  'g',
)` ?[(（]${GONE}[)）]|(?<=^|[(（])${GONE}[,;]? ?|[,;] ?${GONE}(?=$|[,;)）])| ?${GONE}`

/** What is left in the words of `right` of the food that it was typed over: a cup of honey isn't the sugar's "200 g". */
function findOutdated(left, right, choices) {
  const isAsMuch = sameAmount(left, right)
  // Bakers swap flours weight for weight.
  if (isAsMuch && isFlour(left) && isFlour(right)) return []
  const measuresOf = ({ name, note }) =>
    amountsInWords({}, 'ingredients', { ...left, name, note }, choices).filter(
      ({ role, scaling, unit }) => role === 'again' || (scaling === 'follows' && unit && !unitInfo(unit)),
    )
  const old = new Set(measuresOf(left).map(({ text }) => text))
  const outdated = measuresOf(right).filter(
    ({ text, unit }) => old.has(text) && !(isAsMuch && convertQuantity(1, unit, right.unit)),
  )
  return [...groupBy(outdated, ({ field }) => field)].map(([field, amounts]) => {
    const marked = withEdits(
      right[field],
      amounts.map(({ start, end }) => ({ start, end, text: GONE })),
    )
    const text = marked.replace(GONE_RUN, GONE).replace(GONE_WITH_MARKS, '').trim()
    const edits = [{ start: 0, end: right[field].length, text }]
    const from = amounts.map(amount => amount.text).join(' / ')
    return { list: 'ingredients', rowId: right.id, field, from, to: '', edits, cause: right.id, isSure: true }
  })
}

/** The Repeats in `after` of amounts that have changed since `before`. `factor` is its batch, if it is another. */
export function findRepeats(before, after, options = {}) {
  const old = byId(before.ingredients)
  const outdated = after.ingredients.flatMap(right => {
    const left = old.get(right.id)
    return left?.quantity && isSubstitution('ingredients', left, right)
      ? findOutdated(left, right, options.choices)
      : []
  })
  return [...outdated, ...findResized(before, after, options)]
}

function findResized(before, after, { factor = 1, choices, decimalMark }) {
  const old = byId(before.ingredients)
  const pairs = new Map()
  for (const right of after.ingredients) {
    const left = old.get(right.id)
    if (left?.quantity && right.quantity && !isSubstitution('ingredients', left, right))
      pairs.set(right.id, { left, right, isResized: left !== right && !sameAmount(left, right) })
  }
  if (![...pairs.values()].some(({ isResized }) => isResized)) return []

  const kept = keptAmounts(before, after, pairs, choices)
  const isPortion = ({ amount, ids }) => amount.role === 'other' && ids.length === 1
  const wholeOf = ({ list, ids }) => `${list}/${ids[0]}`
  const portions = new Map(
    [...groupBy(kept.filter(isPortion), wholeOf)].map(([whole, some]) => [whole, some.map(({ amount }) => amount)]),
  )
  return kept.flatMap(found => {
    const { list, row, amount, ids } = found
    const own = ids.map(id => pairs.get(id))
    const resized = own.every(Boolean) && own.find(({ isResized }) => isResized)
    if (!resized) return []
    const isBatch = factor !== 1 && own.every(({ left, right }) => followsBatch(factor, left, right))
    const whole =
      amount.role === 'again' && (own.length > 1 ? followSeveral(amount, own) : followWhole(amount, resized))
    const change =
      isBatch && !whole?.isSure
        ? { scale: factor, isSure: true }
        : whole || (isPortion(found) && followPortion(amount, resized, portions.get(wholeOf(found))))
    const edits = change ? restateAmount(row[amount.field], amount, { ...change, decimalMark }) : []
    const [from, to = from] = [amount.text, edits[0]?.text]
    const cause = isBatch ? 'batch' : resized.right.id
    return from === to
      ? []
      : { list, rowId: row.id, field: amount.field, from, to, edits, cause, isSure: Boolean(change.isSure) }
  })
}

/** The content with these Repeats brought up to date. */
export function withRepeats(content, repeats) {
  if (!repeats.length) return content
  const places = groupBy(repeats, ({ list, rowId }) => `${list}/${rowId}`)
  const update = list => row =>
    [...groupBy(places.get(`${list}/${row.id}`) ?? [], ({ field }) => field)].reduce(
      (edited, [field, own]) => ({
        ...edited,
        [field]: withEdits(
          row[field],
          own.flatMap(({ edits }) => edits),
        ),
      }),
      row,
    )
  return { ...content, ...Object.fromEntries(LISTS.map(list => [list, content[list].map(update(list))])) }
}

/** An ingredient once another measure of all of it has gone `from` one amount `to` another: 1½ cups for 120→180 g. */
export function resizedBy(row, from, to) {
  const scale = growthOf(from, to)
  if (!scale) return null
  const { quantity, quantityMax, ...scaled } = scaleAmount(row, scale)
  const isExact = sameAmount(row, from)
  const round = value =>
    isExact || Number.isInteger(Number((value * 24).toFixed(6))) ? value : Number(value.toPrecision(3))
  return { ...scaled, quantity: round(quantity), ...(quantityMax && { quantityMax: round(quantityMax) }) }
}

/**
 * The other way round: the ingredients whose amount was changed only in their words or in a step, as `{ row, resized }`.
 * That may be a better weight for the same cup, or some water held back, so it is never sure.
 */
export function findLeftBehind(before, after, choices) {
  const [old, now] = [before, after].map(({ ingredients }) => byId(ingredients))
  const found = new Map()
  for (const list of LISTS) {
    const formers = byId(before[list])
    for (const row of after[list]) {
      const former = formers.get(row.id)
      if (!former || ['name', 'note', 'text'].every(field => row[field] === former[field])) continue
      const [froms, tos] = [former, row].map(one => amountsInWords(before, list, one, choices))
      froms.forEach((from, at) => {
        const [id, other] = from.ingredientIds
        const [left, right, to] = [old.get(id), now.get(id), tos[at]]
        const isEdited =
          from.role === 'again' && froms.length === tos.length && from.key === to.key && !sameAmount(from, to)
        const isBehind =
          isEdited &&
          !other &&
          right?.quantity &&
          !isSubstitution('ingredients', left, right) &&
          sameAmount(left, right)
        const resized = isBehind && !sameAmount(right, to) && resizedBy(right, from, to)
        if (resized) found.set(id, { row: right, resized })
      })
    }
  }
  return [...found.values()]
}
