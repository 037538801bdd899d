import { baseTotal, formatAmount, formatFactor } from '../amounts/index.js'
import { asCounted, chosenBaseIds } from '../compare/index.js'
import { groupBy } from '../helpers.js'
import { revisionLabel } from '../history/index.js'
import { LISTS, pairByWording, rowHeading, wordingKey, wordsKey, yieldText } from '../recipe/index.js'
import { fold } from '../words/index.js'
import { HYDRATION, hydrationDetail } from './hydration.js'
import { alignShares, batchAgainst, valueIn } from './values.js'
import { findIn, stepNumbers, variableName, variablesIn } from './variables.js'

// A row is `{ id, kind, name, detail, variable?, cells }`, with a cell for each revision. A cell is null where the try
// has no such thing. Two cells are the same exactly when their `key`s are, and a null key says nothing.
// Where the try only may have the thing, `mayBe` is the row that could be it.

function varies(cells, keyOf = cell => cell?.key) {
  const first = keyOf(cells[0])
  return cells.some(cell => keyOf(cell) !== first)
}

const layoutsOf = (document, revisions, list) => revisions.map(revision => variablesIn(document, revision, list))

/** The variables of any of the revisions, in the last one's order. One that it lacks follows its old neighbour. */
function variablesAcross(document, revisions, list) {
  const next = new Map([[null, null]])
  for (const layout of [...new Set(layoutsOf(document, revisions, list))].reverse()) {
    layout.forEach((variable, at) => {
      const before = layout[at - 1] ?? null
      if (!next.has(variable)) next.set(variable, next.get(before)).set(before, variable)
    })
  }
  const variables = []
  for (let variable = next.get(null); variable; variable = next.get(variable)) variables.push(variable)
  return variables
}

/** Most of a recipe is the same from try to try, so an amount is worked out again only when its row or batch changes. */
function valuesOf(document, variable, revisions, options) {
  const { basis, shown, region } = options
  let last = null
  const values = revisions.map((revision, at) => {
    const row = findIn(document, variable, revision)?.row
    const [batch, before] = [revision, revisions[at - 1] ?? revision].map(one =>
      batchAgainst(document, shown ?? one, one),
    )
    const isSame =
      basis === 'amount' && row && row === last?.row && batch.factor === before.factor && batch.isSure === before.isSure
    if (!isSame) last = valueIn(document, variable, revision, options)
    return last
  })
  const lead = values.findLast(value => value?.amount?.divided || value?.amount?.unit === '%')
  return lead?.axis === undefined ? values : values.map(alignShares(values, lead, region))
}

const AS_WRITTEN = { basis: 'amount', shown: undefined }
const lastHaving = (revisions, cells) => revisions[cells.findLastIndex(Boolean)]

/** Cells that the basis can't be worked out for differ only if what is written does. */
function variesOn(cells, writtenCells) {
  const known = cells.filter(cell => cell?.key !== null)
  return varies(known) || (known.length < cells.length && varies(writtenCells()))
}

/** The row that may be a variable under another name, in a revision that lacks it: "flour" for "bread flour". */
function findLookalike(document, variable, revision) {
  const { row } = findIn(document, variable, variable.latest)
  const own = variablesIn(document, revision, 'ingredients')
  const strangers = revision.ingredients.filter((_, at) => !findIn(document, own[at], variable.latest))
  return pairByWording('ingredients', [row], strangers)[0]?.right ?? {}
}

function ingredientCells(document, variable, revisions, options) {
  const values = valuesOf(document, variable, revisions, options)
  const rows = [...new Set(values.flatMap(value => value?.row ?? []))]
  const fields = ['name', 'note'].filter(field => varies(rows, row => wordingKey(row[field] ?? '')))
  const { name } = rows.at(-1)
  return values.map((value, at) => {
    if (!value?.row) return value && { key: null, mayBe: findLookalike(document, variable, revisions[at]) }
    const words = fields.flatMap(field => value.row[field] || [])
    const wording = words.join(', ')
    // The row's own name goes without saying.
    const detail = words.filter(word => word !== name).join(', ')
    return { key: value.key && `${value.key}\n${wordingKey(wording)}`, value, wording, detail }
  })
}

/** Whether the revisions all share one row for a variable, which then has nothing to show but as a share. */
function isUntouched(document, variable, revisions) {
  const rowIn = revision => findIn(document, variable, revision)?.row
  const first = rowIn(revisions[0])
  return revisions.every(revision => rowIn(revision) === first)
}

function ingredientRows(document, revisions, options) {
  const variables = variablesAcross(document, revisions, 'ingredients')
  const namesakes = groupBy(variables, variable => fold(variableName(document, variable)))
  const isOneBatch = !batchRow(document, revisions, options).length
  return variables.flatMap(variable => {
    if (options.basis === 'amount' && isOneBatch && isUntouched(document, variable, revisions)) return []
    const cellsOn = basis => ingredientCells(document, variable, revisions, { ...options, ...basis })
    const cells = cellsOn()
    if (!variesOn(cells, () => cellsOn(AS_WRITTEN))) return []
    const { row } = cells.findLast(cell => cell?.value).value
    const isShared = namesakes.get(fold(variableName(document, variable))).length > 1
    const detail = isShared ? rowHeading('ingredients', row) || row.note : ''
    return { id: variable.id, kind: 'ingredient', name: row.name, detail, variable, cells }
  })
}

const KIND_NAMES = { degrees: 'temperature', mass: 'weight', 'regional volume': 'volume', length: 'size' }
const NOT_FOLLOWED = Object.freeze({ key: null })

/** A row for each number that took two values, and one for the step if it came, went or was reworded around them. */
function rowsOfStep(document, step, revisions, options) {
  const found = revisions.map(revision => findIn(document, step, revision))
  const present = found.filter(Boolean)
  const isEdited = varies(present, ({ row }) => row.text)
  if (!isEdited && present.length === found.length) return []
  const newest = lastHaving(revisions, found)
  // Another step has its number by now.
  const stepName = variableName(document, step, newest) + (found.at(-1) ? '' : ` of ${revisionLabel(newest)}`)
  const numbers = isEdited ? stepNumbers(document, step) : []

  const numberRows = numbers.flatMap(variable => {
    const cellsOn = basis =>
      valuesOf(document, variable, revisions, { ...options, ...basis }).map(value => value && { key: value.key, value })
    const cells = cellsOn()
    const written = cellsOn(AS_WRITTEN).filter(Boolean)
    if (!varies(written) || !variesOn(cells.filter(Boolean), () => written)) return []
    const last = lastHaving(revisions, cells)
    const { name, kind, isAmount } = findIn(document, variable, last).measure
    const isRemeasured = isAmount && varies(written, ({ value }) => value.measure.kind)
    return {
      id: variable.id,
      kind: 'number',
      // A row that holds both "90 minutes" and "2 hours" can't be called either.
      name: varies(written, ({ value }) => value.measure.unitId)
        ? `${name || stepName.toLowerCase()}, ${isRemeasured ? 'amount' : (KIND_NAMES[kind] ?? kind)}`
        : variableName(document, variable, last),
      detail: name ? stepName : '',
      variable,
      cells: cells.map((cell, at) => cell ?? (found[at] && NOT_FOLLOWED)),
    }
  })

  const wordings = new Map()
  const cells = found.map((place, at) => {
    if (!place) return null
    const { text } = place.row
    if (!wordings.has(text)) {
      const measures = numbers.map(number => [number, findIn(document, number, revisions[at])?.measure])
      const own = new Map(measures.filter(([, measure]) => measure).sort(([, a], [, b]) => a.start - b.start))
      const key = [wordsKey(text, [...own.values()]), ...[...own.keys()].map(({ id }) => id)].join('\0')
      wordings.set(text, { text, numbers: own, key })
    }
    return wordings.get(text)
  })
  const wording = {
    id: step.id,
    kind: 'step',
    name: stepName,
    detail: cells.findLast(Boolean).text,
    variable: step,
    cells,
  }
  return varies(cells) ? [...numberRows, wording] : numberRows
}

const NOT_KNOWN = Object.freeze({ key: null, text: 'Not known' })

function factRow(id, kind, name, texts) {
  const cells = texts.map(text => (typeof text === 'string' ? { key: text, text } : text))
  return varies(cells) ? [{ id, kind, name, detail: '', cells }] : []
}

function hydrationRow(document, revisions) {
  const values = revisions.map(revision => valueIn(document, HYDRATION, revision))
  const known = values.filter(Boolean)
  if (!varies(known)) return []
  const cells = values.map(value => (value ? { key: value.key, value } : NOT_KNOWN))
  const { id, kind } = HYDRATION
  return [
    { id, kind, name: known[0].row.name, detail: hydrationDetail(document, revisions), variable: HYDRATION, cells },
  ]
}

/** Each try's steps against the order in which two steps were first seen together. */
function orderRow(document, revisions) {
  const layouts = layoutsOf(document, revisions, 'steps')
  const distinct = [...new Set(layouts)]
  if (distinct.length < 2) return []
  const followers = new Map(distinct.flat().map(step => [step, new Set()]))
  const orders = new Map()
  const cellOf = layout => {
    const swaps = []
    layout.forEach((step, at) => {
      for (let later = at + 1; later < layout.length; later++) {
        if (followers.get(layout[later]).has(step)) swaps.push(step.id + layout[later].id)
        else followers.get(step).add(layout[later])
      }
    })
    const key = swaps.join()
    if (!orders.has(key)) orders.set(key, `Order ${orders.size + 1}`)
    return orders.get(key)
  }
  const cells = new Map(distinct.map(layout => [layout, cellOf(layout)]))
  return factRow(
    'order',
    'order',
    'Order of steps',
    layouts.map(layout => cells.get(layout)),
  )
}

/** The rows that stand under another heading than they first did. */
function headingsRow(document, revisions) {
  const first = new Map()
  const cells = revisions.map(revision => {
    const moved = []
    for (const list of LISTS) {
      variablesIn(document, revision, list).forEach((variable, at) => {
        const heading = rowHeading(list, revision[list][at])
        if (!first.has(variable)) first.set(variable, heading)
        if (wordingKey(first.get(variable)) !== wordingKey(heading)) moved.push({ variable, heading })
      })
    }
    const subject = moved.length === 1 ? variableName(document, moved[0].variable, revision) : ''
    const headings = [...new Set(moved.map(({ heading }) => heading || 'no heading'))].join(', ')
    return {
      key: moved
        .map(({ variable, heading }) => variable.id + heading)
        .sort()
        .join(),
      text: moved.length ? [subject, headings].filter(Boolean).join(': ') : 'As at first',
    }
  })
  return factRow('headings', 'headings', 'Headings', cells)
}

/** How large each try was, where amounts have been scaled to one batch. */
function batchRow(document, revisions, { shown, basis, decimalMark }) {
  if (!shown || basis !== 'amount') return []
  const sizes = revisions.map(revision => batchAgainst(document, shown, revision))
  const texts = sizes.map(({ factor, isSure }) => (isSure ? formatFactor(factor, decimalMark) : NOT_KNOWN))
  return factRow('size', 'batch', 'Recipe’s own batch', texts)
}

/** How much each try makes, and in percentages what 100% is, since the shares no longer show it. */
function yieldRows(document, revisions, { basis, region, decimalMark }) {
  const baseText = revision => {
    const total = baseTotal(asCounted(document, revision), chosenBaseIds(document, revision), region)
    return total ? formatAmount(total, { decimalMark }) : NOT_KNOWN
  }
  const yields = revisions.map(revision => yieldText(revision, { decimalMark }) || 'Not set')
  return [
    ...factRow('yield', 'batch', 'Yield', yields),
    ...(basis === 'percent' ? factRow('base', 'batch', '100% is', revisions.map(baseText)) : []),
  ]
}

/**
 * What varied among some revisions, in the recipe's order. `kind` is 'batch', 'ingredient', 'figure', 'number', 'step',
 * 'order' or 'headings'. `options` are `{ basis: 'amount' | 'serving' | 'percent', shown, region, decimalMark }`, as for `valueIn`.
 */
export function makeRows(document, revisions, { basis = 'amount', ...rest } = {}) {
  if (revisions.length < 2) return []
  const options = { basis, ...rest }
  return [
    ...batchRow(document, revisions, options),
    ...ingredientRows(document, revisions, options),
    ...hydrationRow(document, revisions),
    ...variablesAcross(document, revisions, 'steps').flatMap(step => rowsOfStep(document, step, revisions, options)),
    ...orderRow(document, revisions),
    ...headingsRow(document, revisions),
    ...yieldRows(document, revisions, options),
  ]
}
