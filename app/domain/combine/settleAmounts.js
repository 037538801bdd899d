import { atOwnBatch, defaultBaseIds, findMeasures, formatAmount, REFERENCE_UNITS, unitInfo } from '../amounts/index.js'
import { isRoughBatch, pairedEnds, portionName } from '../compare/index.js'
import { AMOUNT_FIELDS, FIELDS, fits, kinshipOf, LIMITS, readField, sameValue, withValue } from '../recipe/index.js'
import { mapSides, OPPOSITE, SIDES } from './threeWay.js'

const YIELD = FIELDS.recipe.filter(({ part }) => part === 'servings')
const WHOLE_ROW = FIELDS.ingredients.filter(({ key }) => key !== 'group')

// Cooks round as they scale: a third of 500 g is written 165 g.
const ROUNDING = 0.015
const isNear = (a, b, leeway = ROUNDING) => Math.abs(a - b) <= leeway * b

/** Whether the amount of `to` is that of `from` times `factor`, in whatever unit. */
export function isMultiple(from, to, factor = 1) {
  const ends = pairedEnds(from, to)
  if (!ends) return AMOUNT_FIELDS.every(field => sameValue(field, from, to))
  return ends.every(([before, after]) => isNear(before * factor, after, factor === 1 ? 1e-9 : ROUNDING))
}

const hasOneAmount = rows => [...rows.values()].filter(({ quantity }) => quantity).length === 1

/** The factor by which most amounts grew or shrank, with the servings as one more if they changed. Else 1. */
function factorOf(baseRows, base, side) {
  const ratiosOf = rows =>
    rows.flatMap(row => {
      const [from, to] = (baseRows.has(row.id) && pairedEnds(baseRows.get(row.id), row)?.[0]) || []
      return from && to ? [to / from] : []
    })
  const servings =
    base.servings && side.servings && base.servings !== side.servings ? [side.servings / base.servings] : []
  const ratios = [...ratiosOf(side.ingredients), ...servings].sort((a, b) => a - b)
  const alike = ratios.filter(ratio => isNear(ratio, ratios[ratios.length >> 1]))
  if (alike.length * 2 <= ratios.length) {
    const mainIds = defaultBaseIds(base)
    const leads = [...ratiosOf(side.ingredients.filter(({ id }) => mainIds.includes(id))), ...servings]
    return leads.find(lead => isRoughBatch(lead, ratios)) ?? 1
  }
  const factor = alike[alike.length >> 1]
  if (alike.length > 1) return isNear(factor, 1) ? 1 : factor
  // A recipe with a single amount has been scaled if that changed by more than anyone adjusts one.
  return hasOneAmount(baseRows) && Math.max(factor, 1 / factor) >= 1.5 ? factor : 1
}

/** The ingredients whose amount all the ancestors agree on, by id. */
function agreedRows([first, ...others]) {
  const rest = others.map(({ ingredients }) => new Map(ingredients.map(row => [row.id, row])))
  const isAgreed = row => rest.every(rows => rows.has(row.id) && isMultiple(row, rows.get(row.id)))
  return new Map(first?.ingredients.filter(isAgreed).map(row => [row.id, row]))
}

/**
 * Each side's batch as `factors` of the ancestor's. Where they differ, the result is at the batch of the side `kept`,
 * and the amounts of the side `scaled` need multiplying by `factor`.
 */
export function chooseBatch(revisions, ask) {
  const baseRows = agreedRows(revisions.bases)
  const [left, right] = SIDES.map(side => (baseRows.size ? factorOf(baseRows, revisions.bases[0], revisions[side]) : 1))
  const factors = { left, right }
  if (isNear(left, right)) return { baseRows, factors }
  const kept = right === 1 ? 'left' : left === 1 ? 'right' : ask({ key: 'batch', field: 'batch', left, right })
  return { baseRows, factors, kept, scaled: OPPOSITE[kept], factor: factors[kept] / factors[OPPOSITE[kept]] }
}

/**
 * An ingredient's `left` and `right` as options at the result's batch, with the scaled one also on offer as `written`.
 * Where only the side to be scaled has the row, the other side's option is the scaled amount.
 */
export function atBatch(rows, { kept, scaled: side, factor }) {
  const written = rows[side]
  if (!written?.quantity) return rows
  const option = rows[kept] ? side : kept
  const scaling = { option, side, factor }
  return { ...rows, [option]: atOwnBatch(written, 1 / factor), ...(rows[kept] && { written }), scaling }
}

const adopt = (row, fields, source) =>
  fields.reduce((changed, field) => withValue(field, changed, readField(field, source)), row)

// All that a note can say and leave the amount meaning what it did. How a thing is cut changes only what fills a cup.
const WARMTH =
  /\b(?:(?:luke|lau|zimmer)?warm|(?:ice[- ])?cold|iced|chilled|(?:at )?room temperature|soft(?:ened)?|kalt|weich)\b|[常室]温/g
const CUT =
  /\b(?:fine(?:ly)?|coarse(?:ly)?|roughly|thinly|sifted|chopped|diced|sliced|minced|grated|melted|beaten|fein|grob|gehackt|gerieben|gesiebt)\b|切[碎丁片丝]|みじん切り|薄切り/g

/** Whether the notes of two rows leave the amounts of `measured` meaning the same. Any word not known may not. */
function areNotesAlike(one, other, measured) {
  if (one.note === other.note) return true
  const isByVolume = measured.some(({ unit }) => unit && unitInfo(unit)?.kind !== 'mass')
  const [left, right] = [one, other].map(({ note }) => {
    const words = note.toLowerCase().replace(WARMTH, '')
    return (isByVolume ? words : words.replace(CUT, '')).replace(/[\s,.，、。](?!\d)|\s/g, '')
  })
  return left === right
}

/** What both sides should hold of one ingredient for the rest of Combine to come out right: `[fields, source]` or null. */
function settleRow(rows, batch, ask) {
  const { baseRows, factors, kept, scaled } = batch
  const row = rows.left ?? rows.right
  const base = baseRows.get(row.id)
  const hasOwnAmount = side => Boolean(rows[side]) && !(base && isMultiple(base, rows[side], factors[side]))
  const choose = (field, fields, both) => {
    const options = { ...atBatch(rows, batch), ...(both && { both }) }
    const collision = { key: `ingredients/${row.id}/batch`, field, list: 'ingredients', row, base, ...options }
    const choice = ask(collision)
    return [choice === 'both' ? AMOUNT_FIELDS : fields, options[choice]]
  }
  const needsScaling = Boolean(rows[scaled]?.quantity) && hasOwnAmount(scaled)
  if (!rows.left || !rows.right) {
    // Scaling a row is no reason to keep it when the other side removed it. A lone amount may only have been changed.
    if (base && !SIDES.some(hasOwnAmount)) return hasOneAmount(baseRows) ? null : [AMOUNT_FIELDS, base]
    return needsScaling ? choose('amount', AMOUNT_FIELDS) : null
  }
  // An amount meant for sugar says nothing about the honey that took its place, nor one for eggs about "yolks only".
  const changedBy = isSame =>
    base && !isSame(rows.left, rows.right) ? SIDES.filter(side => !isSame(base, rows[side])) : []
  const renamers = changedBy((one, other) => one.name === other.name || kinshipOf('ingredients', one, other) === 'same')
  const noters = changedBy((one, other) => areNotesAlike(one, other, [rows.left, rows.right]))
  const changers = SIDES.filter(side => renamers.includes(side) || noters.includes(side))
  const isCrossed = renamers.some(side => noters.includes(OPPOSITE[side]))
  if (isCrossed || changers.some(side => needsScaling || hasOwnAmount(OPPOSITE[side]))) {
    // It may still be the same thing in better words.
    const [side] = changers
    const isWordsOnly = changers.length === 1 && !hasOwnAmount(side)
    return choose(
      'row',
      WHOLE_ROW,
      isWordsOnly && adopt(rows[side], AMOUNT_FIELDS, atBatch(rows, batch)[OPPOSITE[side]]),
    )
  }
  if (!kept || !rows[scaled].quantity) return null
  const isSettled = !needsScaling || isMultiple(rows[scaled], rows[kept], batch.factor)
  return isSettled ? [AMOUNT_FIELDS, rows[kept]] : choose('amount', AMOUNT_FIELDS)
}

/** Whether the side to be scaled changed its yield only along with its batch. */
const hasYieldOfBatch = (revisions, { kept, scaled, factors }) =>
  isNear(revisions[scaled].servings, revisions.bases[0].servings * factors[scaled]) &&
  factors[scaled] !== 1 &&
  portionName(revisions[scaled]) === portionName(revisions[kept])

/**
 * The revisions with each amount settled that can't just be taken from the side that changed it: one written for
 * another batch, or for another ingredient. Rows whose ids are in `settled` are left alone.
 */
export function settleAmounts(revisions, batch, settled, ask) {
  const { left, right } = mapSides(revisions, ({ ingredients }) => new Map(ingredients.map(row => [row.id, row])))
  const outcomes = new Map()
  for (const id of new Set([...left.keys(), ...right.keys()])) {
    const rows = { left: left.get(id), right: right.get(id) }
    if (!settled.has(id) && (batch.kept || rows.left !== rows.right)) outcomes.set(id, settleRow(rows, batch, ask))
  }
  const settle = row => (outcomes.get(row.id) ? adopt(row, ...outcomes.get(row.id)) : row)
  const result = { ...revisions }
  for (const side of SIDES) result[side] = { ...revisions[side], ingredients: revisions[side].ingredients.map(settle) }
  if (batch.kept && hasYieldOfBatch(revisions, batch)) {
    result[batch.scaled] = adopt(result[batch.scaled], YIELD, revisions[batch.kept])
  }
  return result
}

const amountsIn = step =>
  findMeasures(step?.text ?? '').flatMap(({ kind, forms }) => (REFERENCE_UNITS[kind] ? forms : []))

function scaleInText(text, amount, factor) {
  const decimalMark = /\d,\d{1,2}(?!\d)/.test(text) ? ',' : '.'
  return (
    text.slice(0, amount.start) + formatAmount(atOwnBatch(amount, 1 / factor), { decimalMark }) + text.slice(amount.end)
  )
}

/** The combined `steps`, after offering to scale each weight or volume that was written into one for the other batch. */
export function settleStepAmounts(steps, revisions, { kept, scaled: side, factor }, ask) {
  if (!kept) return steps
  const byId = mapSides(revisions, revision => new Map(revision.steps.map(step => [step.id, step])))
  return steps.map(row => {
    const has = (rows, { text }) => amountsIn(rows.get(row.id)).some(other => other.text === text)
    const isOwn = amount => has(byId[side], amount) && ![byId[kept], ...byId.bases].some(rows => has(rows, amount))
    const text = amountsIn(row)
      .filter(isOwn)
      .reduceRight((rest, amount) => scaleInText(rest, amount, factor), row.text)
    if (text === row.text || !fits(text, LIMITS.step)) return row
    const options = { [kept]: { ...row, text }, [side]: row }
    const scaling = { option: kept, side, factor }
    return options[ask({ key: `steps/${row.id}/batch`, field: 'row', list: 'steps', row, ...options, scaling })]
  })
}
