import { measureChange, sameMeasure } from '../amounts/index.js'
import { batchOf, compareRevisions, digestChanges } from '../compare/index.js'
import { groupBy } from '../helpers.js'
import { findRevision } from '../history/index.js'
import { kinshipOf, tryKey } from '../recipe/index.js'
import { clip, fold, isolate, sayCount } from '../words/index.js'
import { scoreText } from './columns.js'
import { makeRows } from './rows.js'

const isIngredient = ({ kind }) => kind === 'ingredient'
const overlap = (a, b) => Boolean(a && b) && (fold(a).includes(fold(b)) || fold(b).includes(fold(a)))

/** Whether a number only says what another cell does: "add 10 g salt" beside the salt, or the bake beside the preheating. */
function echoes(cell, other) {
  const [value, twin] = [cell?.value, other?.value]
  if (!value?.measure || !twin) return false
  const { kind, topic, name, forms } = value.measure
  if (twin.measure) {
    const isOven = kind === 'temperature' && topic === 'bake' && twin.measure.topic === topic
    return isOven && sameMeasure(value.measure, twin.measure)
  }
  const isAsMuch = form => form.value === twin.low && form.valueMax === twin.high
  return ['mass', 'volume'].includes(kind) && forms.some(isAsMuch) && overlap(name, twin.row.name)
}

const repeats = (row, other) => row.cells.every((cell, at) => echoes(cell, other.cells[at]))

/** The rows that can change how a dish turns out. How many it serves can't. */
const decidingRows = (document, revisions, options) =>
  makeRows(document, revisions, { ...options, basis: 'amount' }).filter(
    (row, at, rows) => row.kind !== 'batch' && !rows.some((other, before) => before < at && repeats(row, other)),
  )

/** What was overwritten in place, as sugar with honey, has two rows and one id. */
function placeOf({ id, kind, variable, cells }) {
  if (kind === 'ingredient' && cells.includes(null)) return cells.find(Boolean).value.row.id
  return variable?.step?.id ?? id
}

/** Where an ingredient that some tries lack stands, and how much of it. Two alike in this took each other's place. */
function slotOf({ id, cells }) {
  const { place, key } = cells.find(Boolean).value
  return cells.includes(null) ? `${place} ${key}` : id
}

/** The ingredient rows between two tries, with each swap as one pair, whether it was typed over or put in anew. */
function swapsJoined(rows) {
  const places = [...groupBy(rows, placeOf).values()]
  const slots = groupBy(places, place => (place.length > 1 ? place : slotOf(place[0])))
  return [...slots.values()].map(slot => slot.flat())
}

const onlyIngredients = rows => ({ ingredients: rows, steps: [] })
const ungrouped = ({ group, ...row }) => row

/** Whether an ingredient became another kind, or got another note. "Egg" and "eggs" only follow the amount. */
const isRespecified = (left, right) =>
  kinshipOf('ingredients', left, right) !== 'same' || fold(left.note ?? '') !== fold(right.note ?? '')

/** A swap is one thing, but less of another flour is two. */
function ingredientThings(rows, options) {
  const [left, right] = [0, 1].map(side => rows.map(({ cells }) => cells[side]?.value).find(Boolean))
  const phraseOf = (...sides) => {
    const contents = sides.map(row => onlyIngredients(row ? [{ ...ungrouped(row), id: 'one' }] : []))
    const phrase = digestChanges(compareRevisions(...contents), options).join(', ')
    return { phrase: rows[0].detail ? `${phrase} (${isolate(clip(rows[0].detail))})` : phrase }
  }
  const isTwo = rows.length === 1 && left && right && left.key !== right.key && isRespecified(left.row, right.row)
  if (!isTwo) return [phraseOf(left?.row, right?.row)]
  const between = { ...left.row, name: right.row.name, note: right.row.note }
  return [phraseOf(left.row, between), phraseOf(between, right.row)]
}

/** The numbers of a reworded step that couldn't be followed. One may be all that the rewording is, but more are not. */
function strayNumbers({ kind, name, cells }) {
  if (kind !== 'step' || cells.includes(null)) return []
  const lone = cells.map(({ numbers }, side) =>
    [...numbers].flatMap(([number, measure]) => (cells[1 - side].numbers.has(number) ? [] : measure)),
  )
  const strays = lone.map((own, side) => own.filter(one => !lone[1 - side].some(other => sameMeasure(one, other))))
  const [before, after] = strays.map(own => isolate(own.map(({ text }) => text).join(' + ')) || 'none')
  return strays.flat().length > 1 ? { phrase: `numbers in ${name.toLowerCase()}: ${before}→${after}` } : []
}

const PHRASES = {
  number({ cells }) {
    const [left, right] = cells.map(({ value }) => value.measure)
    return `${isolate(right.name) || `step ${cells[1].value.place + 1}:`} ${measureChange({ left, right })}`
  },
  step: ({ name, cells: [left, right] }) =>
    left && right
      ? `${name.toLowerCase()} reworded`
      : `step “${isolate(clip((left ?? right).text))}” ${right ? 'added' : 'removed'}`,
  order: () => 'steps in another order',
  headings: () => 'headings changed',
}

const isAmount = ({ kind, cells }) =>
  kind === 'ingredient' || cells.some(cell => ['mass', 'volume', 'pieces'].includes(cell?.value?.measure.kind))

function followsBatch({ factor }, row) {
  if (!isAmount(row)) return false
  const [left, right] = row.cells.map(({ value }) => value.measure)
  return left.kind === right.kind && Math.abs(right.value / left.value / factor - 1) < 0.01
}

/** A larger or smaller batch is one thing, and what didn't follow it is told against it. Null if it is no batch. */
function batchThings(from, to, options) {
  const [left, right] = [from, to].map(({ servings, ingredients }) => ({
    servings,
    ...onlyIngredients(ingredients.map(ungrouped)),
  }))
  const comparison = compareRevisions(left, right)
  const batch = batchOf(comparison)
  if (!batch) return null
  const ingredients = comparison.ingredients.map(row => ({ ...row, moved: false }))
  const [size, ...rest] = digestChanges({ ...comparison, ingredients }, options)
  const phrases = [`batch ${size}`, ...rest.filter(phrase => !phrase.startsWith('servings '))]
  return { ...batch, things: phrases.map((phrase, at) => ({ phrase, isBatch: at === 0 })) }
}

/** The things that differ between two revisions, as `{ phrase }`: "salt 9→11 g". A step's also has its `row`. */
export function thingsBetween(document, from, to, options = {}) {
  const rows = decidingRows(document, [from, to], options)
  const places = swapsJoined(rows.filter(isIngredient))
  const batch = places.length > 1 && batchThings(from, to, options)
  const others = rows.filter(row => !isIngredient(row) && !(batch && followsBatch(batch, row)))
  return [
    ...(batch?.things ?? places.flatMap(rows => ingredientThings(rows, options))),
    ...others.map(row => ({ phrase: PHRASES[row.kind](row), row })),
    ...others.flatMap(strayNumbers),
  ]
}

// Twelve tries that differ in the same one thing make 66 pairs. A longer series is told from each try to the next.
const LONGEST_SERIES = 12

/** Says which pairs `whatMadeADifference` left out, if it `isAbridged`. */
export const ABRIDGED = `Where more than ${LONGEST_SERIES} tries differ in the same thing, each is paired only with the next and with the one it was made from.`

// Any well-spread whole number will do, as every pair that the sums suggest is checked afterwards.
const scatter = count => Math.floor(Math.abs(Math.sin(count)) * 2 ** 40)

/** A try's ingredients against the first that has an amount, which is the same for a batch of any size. */
function proportionsAt(rows, at) {
  const values = rows.filter(isIngredient).map(({ cells }) => cells[at]?.value)
  const unit = values.find(value => value?.low)?.low
  return values.map(value => (value?.low ? (value.low / unit).toPrecision(3) : value?.key)).join()
}

/**
 * The sets of tries, by place, that may differ in one thing only. They are found without trying every pair. `origins`
 * has for each try the place of the one that it is a batch of, since rounding hides that from its proportions.
 */
function seriesOf(rows, origins) {
  let made = 0
  const codes = new Map()
  for (const row of rows.filter(({ variable }) => variable)) {
    const known = new Map()
    const codeOf = cell => known.get(cell?.key) ?? known.set(cell?.key, scatter(++made)).get(cell?.key)
    codes.set(row, row.cells.map(codeOf))
  }
  const places = [...origins.keys()]
  const sumOf = (some, at) => some.reduce((sum, row) => sum + codes.get(row)[at], 0)
  const coded = [...codes.keys()]
  const totals = places.map(at => sumOf(coded, at))
  const numbers = coded.filter(({ kind }) => kind === 'number')
  const withEchoes = row => [
    row,
    ...numbers.filter(other => other !== row && other.cells.some((cell, at) => echoes(cell, row.cells[at]))),
  ]
  const families = [
    ...groupBy(coded, placeOf).values(),
    ...groupBy(coded.filter(isIngredient), slotOf).values(),
    ...coded.map(withEchoes),
  ].filter(({ length }) => length > 1)
  const amounts = coded.filter(isAmount)
  const shapes = places.map(at => `${totals[at] - sumOf(amounts, at)} ${proportionsAt(coded, at)}`)
  return [
    ...[[], ...coded.map(row => [row]), ...families].map(free => at => totals[at] - sumOf(free, at)),
    at => shapes[at],
    at => shapes[origins[at]],
  ].flatMap(keyOf => [...groupBy(places, keyOf).values()].filter(({ length }) => length > 1))
}

/** For each try, the place of the one that it was made from, or else of the one before it. */
function forerunnersOf(document, tries) {
  const places = new Map(tries.map(({ revision }, at) => [tryKey(document, revision), at]))
  const nearest = new Map()
  for (const revision of document.revisions) {
    nearest.set(revision.id, places.get(tryKey(document, revision)) ?? nearest.get(revision.parentRevisionId))
  }
  return tries.map(({ revision }, at) => {
    let first = revision
    while (nearest.get(first.parentRevisionId) === at) first = findRevision(document, first.parentRevisionId)
    return nearest.get(first.parentRevisionId) ?? at - 1
  })
}

/**
 * What the rated ones among a table's `columns` show, as `{ single, several, isAbridged }`. Each list is of
 * `{ from, to, things }`, from the earlier column to the later, with the largest change in rating first. `single` has
 * the pairs that differ in one thing only, and `several` the tries that changed more at once.
 */
export function whatMadeADifference(document, columns, options) {
  const tries = columns.filter(({ cooks }) => cooks.average).sort((a, b) => a.at - b.at)
  const pairs = new Map()
  const pairOf = (first, second) => {
    const [from, to] = [tries[Math.min(first, second)], tries[Math.max(first, second)]]
    const id = `${from.id} ${to.id}`
    if (!pairs.has(id))
      pairs.set(id, { id, from, to, things: thingsBetween(document, from.revision, to.revision, options) })
    return pairs.get(id)
  }
  const origins = [...tries.keys()]
  const steps = forerunnersOf(document, tries).flatMap((first, second) => {
    if (first < 0) return []
    const pair = pairOf(first, second)
    if (pair.things.length === 1 && pair.things[0].isBatch) origins[second] = origins[first]
    return pair
  })
  const revisions = tries.map(({ revision }) => revision)
  const allSeries = seriesOf(decidingRows(document, revisions, options), origins)
  for (const series of allSeries) {
    const reach = series.length > LONGEST_SERIES ? 1 : series.length
    series.forEach((first, at) => series.slice(at + 1, at + 1 + reach).forEach(second => pairOf(first, second)))
  }

  const sizeOf = ({ from, to }) => Math.round(Math.abs(to.cooks.average - from.cooks.average) * 1e6)
  const ranked = list => list.sort((a, b) => sizeOf(b) - sizeOf(a) || a.to.at - b.to.at || a.from.at - b.from.at)
  return {
    single: ranked([...pairs.values()].filter(({ things }) => things.length === 1)),
    several: ranked([...new Set(steps)].filter(({ things }) => things.length > 1)),
    isAbridged: allSeries.some(({ length }) => length > LONGEST_SERIES),
  }
}

/** "3 to 4.5 stars, 1 and 2 cooks" */
export function outcomeText({ from, to }, decimalMark) {
  const [before, after] = [from, to].map(({ cooks }) => scoreText(cooks.average, decimalMark))
  const [few, more] = [from, to].map(({ cooks }) => cooks.ratings.length)
  const stars = after === '1' ? 'star' : 'stars'
  const scores = before === after ? `${after} ${stars} both times` : `${before} to ${after} ${stars}`
  return `${scores}, ${few === more ? `${sayCount(few, 'cook')} each` : `${few} and ${more} cooks`}`
}

/** "salt 9→11 g: 3 to 4.5 stars, 1 and 2 cooks" */
export const findingText = (finding, decimalMark) =>
  `${finding.things.map(({ phrase }) => phrase).join(', ')}: ${outcomeText(finding, decimalMark)}`

/** The try whose own cooks were rated furthest apart, as `{ column, range }`; null if they all agree. */
export function widestSpread(columns) {
  const spreads = columns.map(column => ({
    column,
    range: [Math.min(...column.cooks.ratings), Math.max(...column.cooks.ratings)],
  }))
  const widthOf = spread => (spread ? spread.range[1] - spread.range[0] : 0.1)
  return spreads.reduce((widest, spread) => (widthOf(spread) > widthOf(widest) ? spread : widest), null)
}
