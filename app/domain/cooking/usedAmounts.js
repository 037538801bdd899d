import {
  amountOf,
  amountsInWords,
  atOwnBatch,
  convertQuantity,
  restateAmount,
  sameAmount,
  scaleAmount,
  scanAmounts,
  showAmount,
  shownAmount,
  showRow,
  spellRuns,
  textsAround,
  unitKey,
  withEdits,
  wordsFor,
} from '../amounts/index.js'
import { isSubstitution, LISTS, resizedBy, rowKey } from '../recipe/index.js'
import { findChange, withChange, writtenRow } from './changes.js'

// A change is stored at the recipe's own batch, but seen and typed at the batch in hand. These carry it between the two.

const WORD_FIELDS = { ingredients: ['name', 'note'], steps: ['text'] }

/** The amount that the cook typed for a change, if they typed it at this batch. */
export const typedAt = (change, scale) => (change?.typed?.scale === scale ? change.typed.amount : undefined)

/** A row's words at a batch, as the Runs of each field, without anything that the app adds. */
export function wordsAtBatch(revision, list, row, options) {
  const shown = showRow(revision, list, row, { ...options, units: 'asWritten', isForKeeps: true })
  return WORD_FIELDS[list].map(field => [field, shown[field].filter(({ isAside }) => !isAside)])
}

const goesByBatch = ({ scaling, role, quantity, unit, ingredientIds }) =>
  quantity > 0 && role !== 'pack' && (scaling === 'follows' || (scaling === 'unsure' && (unit || ingredientIds.length)))

/** The words of a row, `typed` over as a batch showed them, at the recipe's own. An amount that was left alone is as it was. */
export function wordsAtOwnBatch(revision, list, row, typed, options) {
  const { scale, choices, decimalMark } = options
  const atBatch = { ingredients: revision.ingredients.map(one => scaleAmount(one, scale)) }
  const amounts = scale === 1 ? [] : amountsInWords(atBatch, list, typed, choices)
  const fields = wordsAtBatch(revision, list, row, options).map(([field, runs]) => {
    const text = typed[field]
    if (text === spellRuns(runs).trim()) return [field, row[field]]
    const shown = new Set(runs.filter(run => run.amount))
    const left = new Set(runs.flatMap(run => (run.amount ? [] : scanAmounts(run.text).map(one => one.text))))
    const isNew = amount => goesByBatch(amount) && !left.has(amount.text)
    const edits = amounts
      .filter(amount => amount.field === field)
      .flatMap(amount => {
        const run = [...shown].find(one => one.text.startsWith(amount.text) && text.startsWith(one.text, amount.start))
        if (!run)
          return isNew(amount) ? restateAmount(text, amount, { to: atOwnBatch(amount, scale), decimalMark }) : []
        shown.delete(run)
        if (!run.isChanged) return []
        const [edit, ...noun] = restateAmount(
          text,
          { ...amount, end: amount.start + run.text.length },
          { to: run.amount },
        )
        return [{ ...edit, text: row[field].slice(run.start, run.end) }, ...(run.amount.role === 'pack' ? [] : noun)]
      })
    return [field, withEdits(text, edits)]
  })
  return Object.fromEntries(fields)
}

/** A text that is equal for two that differ only in their numbers. */
export const wordsAlone = text => textsAround(text, scanAmounts(text)).join()

/** "1 egg" with a 2 typed over it is "2 eggs", and "2 cups" with a 1 is "1 cup". */
function agreeingWords(written, { name }, { quantity, quantityMax, unit }) {
  const [field, words] = unit ? ['unit', unit] : ['name', name]
  if (!written?.quantity || !quantity || wordsFor(1, words) !== wordsFor(1, written[field])) return null
  const count = quantityMax ?? quantity
  const isAsMany = count > 1 === (written.quantityMax ?? written.quantity) > 1
  return { [field]: isAsMany && !unit === !written.unit ? written[field] : wordsFor(count, words) }
}

/**
 * The change that an ingredient's `row` is once this `amount` of it was used. Grams of "2¼ cups flour, 280 g" go into its
 * note, and its cups follow, so that the row can still be compared with the recipe's.
 */
export function withAmountUsed(revision, row, amount, { scale, region, decimalMark, choices, retyped = [] }) {
  const list = 'ingredients'
  const written = writtenRow(revision, list, row.id)
  const { quantityMax, ...bare } = row
  const withAmount = own => ({
    list,
    row: {
      ...bare,
      quantity: own.quantity,
      ...(own.quantityMax && { quantityMax: own.quantityMax }),
      unit: own.unit,
      ...agreeingWords(written, bare, own),
    },
    typed: { amount, scale },
  })
  if (!written?.quantity || !amount.quantity || isSubstitution(list, written, row))
    return withAmount(atOwnBatch(amount, scale, written, region))

  const measuresOf = one => amountsInWords(revision, list, { ...written, name: one.name, note: one.note }, choices)
  const closeness = ({ unit }) =>
    unitKey(unit) === unitKey(amount.unit) ? 2 : convertQuantity(1, unit, amount.unit) ? 1 : 0
  const measures = measuresOf(written)
  const seconds = measures.some(({ role }) => role === 'rest') ? [] : measures.filter(({ role }) => role === 'again')
  // What an earlier amount left there is out of date, unless the cook has just `retyped` it.
  for (const { field } of seconds)
    if (!retyped.includes(field) && wordsAlone(row[field]) === wordsAlone(written[field])) bare[field] = written[field]
  const second = seconds.find(one => closeness(one) > closeness(written))
  const place = second && measuresOf(bare).find(one => one.role === 'again' && one.unitId === second.unitId)
  const own = place && atOwnBatch(amount, scale, second, region)
  const resized = own && resizedBy(written, second, own)
  if (!resized) return withAmount(atOwnBatch(amount, scale, written, region))
  const text = bare[place.field]
  if (!sameAmount(place, own)) bare[place.field] = withEdits(text, restateAmount(text, place, { to: own, decimalMark }))
  return withAmount(resized)
}

/** What a change gives that the revision doesn't: whether it `isResized`, and the `amounts` among its words. */
function ownAmounts(revision, { list, row, isSkipped }, choices) {
  const written = writtenRow(revision, list, row.id)
  const isWritten = amount => written && amountsInWords(revision, list, written).some(one => sameAmount(one, amount))
  return {
    isResized: !isSkipped && row.quantity > 0 && !(written && sameAmount(written, row)),
    amounts: amountsInWords(revision, list, row, choices).filter(amount => goesByBatch(amount) && !isWritten(amount)),
  }
}

/** The amounts that a cook's changes give at the batch of `options`, each as `{ text, name }`: "195 g", "water". */
export const listUsed = (revision, changes, options) =>
  changes.flatMap(change => {
    const { isResized, amounts } = ownAmounts(revision, change, options.choices)
    const name = change.row.name ?? 'in a step'
    if (!isResized) return amounts.map(amount => ({ text: showAmount(amount, options).text, name }))
    const used = typedAt(change, options.scale) ?? shownAmount(change.row, options)
    return { text: showAmount(used, { decimalMark: options.decimalMark }).text, name }
  })

/** The changes that come to the same amounts at a batch of `to` as these do at that of `options`. */
export const keepUsed = (revision, changes, to, options) =>
  changes.reduce((kept, change) => {
    const { isResized, amounts } = ownAmounts(revision, change, options.choices)
    const row = { ...change.row }
    for (const field of WORD_FIELDS[change.list]) {
      const restate = amount =>
        restateAmount(row[field], amount, { ...options, to: atOwnBatch(scaleAmount(amount, options.scale), to) })
      row[field] = withEdits(row[field], amounts.filter(amount => amount.field === field).flatMap(restate))
    }
    const amount = typedAt(change, options.scale) ?? scaleAmount(amountOf(row), options.scale)
    const used = isResized && withAmountUsed(revision, row, amount, { ...options, scale: to })
    return withChange(revision, kept, used || { ...change, row })
  }, changes)

/** The rows that were changed or added on the way from the revision `followed` to the one `cooked`, as changes. */
export const changesBetween = (followed, cooked) =>
  LISTS.flatMap(list => {
    const keys = new Map(followed[list].map(row => [row.id, rowKey(list, row)]))
    return cooked[list].flatMap(row => (keys.get(row.id) === rowKey(list, row) ? [] : { list, row }))
  })

/** `keepUsed` for a cook that is over, as changes to the revision that it counts for. */
export function keepCooked(followed, cooked, to, options) {
  const made = changesBetween(followed, cooked)
  const kept = keepUsed(followed, made, to, options)
  return made.map(
    ({ list, row: { id } }) => findChange(kept, list, id) ?? { list, row: writtenRow(followed, list, id) },
  )
}
