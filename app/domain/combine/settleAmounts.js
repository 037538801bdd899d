import {
  amountsInWords,
  atOwnBatch,
  followsBatch,
  isMultiple,
  REFERENCE_UNITS,
  scanAmounts,
  withScaledWords,
  unitInfo,
} from '../amounts/index.js'
import { portionName } from '../compare/index.js'
import { amountChoices, batchBetween } from '../history/index.js'
import {
  AMOUNT_FIELDS,
  FIELDS,
  findBatch,
  fits,
  howAlike,
  LIMITS,
  readField,
  spellValues,
  withValue,
} from '../recipe/index.js'
import { anyOfList, pattern } from '../words/index.js'
import { mapSides, OPPOSITE, SIDES } from './threeWay.js'

const YIELD = FIELDS.recipe.filter(({ part }) => part === 'servings')
const WHOLE_ROW = FIELDS.ingredients.filter(({ key }) => key !== 'group')

/** The ingredients whose amount all the ancestors agree on, by id. */
function agreedRows([first, ...others]) {
  const rest = others.map(({ ingredients }) => new Map(ingredients.map(row => [row.id, row])))
  const isAgreed = row => rest.every(rows => rows.has(row.id) && followsBatch(1, row, rows.get(row.id)))
  return new Map(first?.ingredients.filter(isAgreed).map(row => [row.id, row]))
}

/**
 * Each side's batch as `factors` of the ancestor's. Where they differ, the result is at the batch of the side `kept`,
 * and the amounts of the side `scaled` need multiplying by `factor`. `sure` has the factors that needn't be asked about.
 */
export function chooseBatch(document, sides, revisions, ask) {
  const baseRows = agreedRows(revisions.bases)
  const [ancestor, another] = sides.bases
  const batches = SIDES.map(side => {
    const agreed = () => findBatch({ ingredients: [...baseRows.values()] }, revisions[side])
    const known = ancestor && !another ? batchBetween(document, ancestor, sides[side]) : agreed()
    // No one revision was a batch, but together they may come to one. That is worth a question.
    return known.factor === 1 && !known.isTold ? { ...agreed(), isSure: false } : known
  })
  const [left, right] = batches.map(({ factor }) => factor)
  const factors = { left, right }
  const sure = Object.fromEntries(SIDES.map((side, at) => [side, batches[at].isSure ? batches[at].factor : 1]))
  if (left === right) return { baseRows, factors, sure }
  const kept = right === 1 ? 'left' : left === 1 ? 'right' : ask({ key: 'batch', field: 'batch', left, right })
  return {
    baseRows,
    factors,
    sure,
    kept,
    scaled: OPPOSITE[kept],
    factor: factors[kept] / factors[OPPOSITE[kept]],
    follows: amountChoices(document),
  }
}

const scaleWords = (content, list, row, options) =>
  withScaledWords(content, list, row, {
    ...options,
    decimalMark: /\d,\d{1,2}(?!\d)/.test(row.text ?? row.note) ? ',' : '.',
  })

/**
 * An ingredient's `left` and `right` as options at the result's batch, with the scaled one also on offer as `written`.
 * Where only the side to be scaled has the row, the other side's option is the scaled amount.
 */
export function atBatch(rows, { kept, scaled: side, factor, follows }) {
  const written = rows[side]
  if (!written?.quantity) return rows
  const option = rows[kept] ? side : kept
  const scaling = { option, side, factor }
  const reworded = scaleWords({ ingredients: [written] }, 'ingredients', written, { scale: factor, choices: follows })
  return { ...rows, [option]: atOwnBatch(reworded, 1 / factor), ...(rows[kept] && { written }), scaling }
}

const adopt = (row, fields, source) =>
  fields.reduce((changed, field) => withValue(field, changed, readField(field, source)), row)

// All that a note can say and leave the amount meaning what it did. How a thing is cut changes only what fills a cup.
const [WARMTH, CUT] = ['warmth', 'cut'].map(list => pattern('g')`(?:at )?${anyOfList(list)}`)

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
  const { baseRows, sure, kept, scaled } = batch
  const row = rows.left ?? rows.right
  const base = baseRows.get(row.id)
  const hasOwnAmount = side => Boolean(rows[side]) && !(base && followsBatch(sure[side], base, rows[side]))
  const choose = (part, both) => {
    const options = { ...atBatch(rows, batch), ...(both && { both }) }
    // A weight in brackets goes with its amount.
    const isReworded =
      options.scaling && ['name', 'note'].some(key => options[options.scaling.option][key] !== rows[scaled][key])
    const [field, fields] = part === 'row' || isReworded ? ['row', WHOLE_ROW] : ['amount', AMOUNT_FIELDS]
    const collision = { key: `ingredients/${row.id}/batch`, field, list: 'ingredients', row, base, ...options }
    const choice = ask(collision)
    return [choice === 'both' ? AMOUNT_FIELDS : fields, options[choice]]
  }
  const needsScaling = Boolean(rows[scaled]?.quantity) && hasOwnAmount(scaled)
  if (!rows.left || !rows.right) {
    // Scaling a row is no reason to keep it when the other side removed it.
    if (base && !SIDES.some(hasOwnAmount)) return [AMOUNT_FIELDS, base]
    return needsScaling ? choose('amount') : null
  }
  // An amount meant for sugar says nothing about the honey that took its place, nor one for eggs about "yolks only".
  const changedBy = isSame =>
    base && !isSame(rows.left, rows.right) ? SIDES.filter(side => !isSame(base, rows[side])) : []
  const renamers = changedBy((one, other) => one.name === other.name || howAlike('ingredients', one, other) === 'same')
  const noters = changedBy((one, other) => areNotesAlike(one, other, [rows.left, rows.right]))
  const changers = SIDES.filter(side => renamers.includes(side) || noters.includes(side))
  const isCrossed = renamers.some(side => noters.includes(OPPOSITE[side]))
  if (isCrossed || changers.some(side => needsScaling || hasOwnAmount(OPPOSITE[side]))) {
    // It may still be the same thing in better words.
    const [side] = changers
    const isWordsOnly = changers.length === 1 && !hasOwnAmount(side)
    return choose('row', isWordsOnly && adopt(rows[side], AMOUNT_FIELDS, atBatch(rows, batch)[OPPOSITE[side]]))
  }
  if (!kept || !rows[scaled].quantity) return null
  const isSettled = !needsScaling || followsBatch(batch.factor, rows[scaled], rows[kept])
  return isSettled ? [AMOUNT_FIELDS, rows[kept]] : choose('amount')
}

/** The yield for both sides to hold, where that of the side to be scaled was written for another batch; or null. */
function settleYield(revisions, { kept, scaled: side, factors, factor }, ask) {
  const [[base], own, other] = [revisions.bases, revisions[side], revisions[kept]]
  if (!own.servings || spellValues(YIELD, base) === spellValues(YIELD, own)) return null
  const hasFollowed = isMultiple(factors[side], base.servings, own.servings)
  if (hasFollowed && factors[side] === 1 && other.servings === base.servings) return null
  const agrees = hasFollowed || isMultiple(factor, own.servings, other.servings)
  if (agrees && portionName(own) === portionName(other)) return other
  const servings = Math.min(Math.round(own.servings * factor * 100) / 100 || own.servings, LIMITS.servings)
  const options = { [kept]: other, [side]: { ...own, servings }, written: own }
  return options[ask({ key: 'servings', field: 'servings', base, ...options, scaling: { option: side, side, factor } })]
}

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
  const made = batch.kept && settleYield(revisions, batch, ask)
  const result = { ...revisions }
  for (const side of SIDES) {
    const revision = made ? adopt(revisions[side], YIELD, made) : revisions[side]
    result[side] = { ...revision, ingredients: revision.ingredients.map(settle) }
  }
  return result
}

const amountsIn = step => scanAmounts(step?.text ?? '').flatMap(({ forms }) => forms)

/** By id, the scaled side's steps at the result's batch, where both sides changed an amount and so will be asked about. */
export function scaleRivalSteps(revisions, { kept, scaled: side, factor, follows }) {
  if (!kept) return new Map()
  const spell = step =>
    amountsIn(step)
      .flatMap(({ isAmount, text }) => (isAmount ? text : []))
      .join()
  const spelled = mapSides(revisions, ({ steps }) => new Map(steps.map(step => [step.id, spell(step)])))
  const isRival = ({ id }) => {
    const all = [spelled.left, spelled.right, spelled.bases[0]].map(steps => steps?.get(id))
    return all.every(Boolean) && new Set(all).size === 3
  }
  const scale = row => scaleWords(revisions[side], 'steps', row, { scale: factor, choices: follows })
  return new Map(
    revisions[side].steps.filter(row => isRival(row) && scale(row) !== row).map(row => [row.id, scale(row)]),
  )
}

/** The combined `steps`, after offering to scale each amount that was written into one for the other batch. */
export function settleStepAmounts(steps, revisions, { kept, scaled: side, factor, follows }, rivals, ask) {
  if (!kept) return steps
  const byId = mapSides(revisions, revision => new Map(revision.steps.map(step => [step.id, step])))
  return steps.map(row => {
    if (rivals.has(row.id)) return row
    const has = (rows, { text }) => amountsIn(rows.get(row.id)).some(other => other.text === text)
    const isOwn = amount => has(byId[side], amount) && ![byId[kept], ...byId.bases].some(rows => has(rows, amount))
    // The cook is asked, so a weight or volume that only may follow is offered too.
    const mayFollow = ({ scaling, kind }) => scaling === 'follows' || (scaling === 'unsure' && kind in REFERENCE_UNITS)
    const answers = amountsInWords(revisions[side], 'steps', row, follows).map(one => [
      one.key,
      mayFollow(one) && isOwn(one),
    ])
    const { text } = scaleWords(revisions[side], 'steps', row, {
      scale: factor,
      choices: new Map([[row.id, Object.fromEntries(answers)]]),
    })
    if (text === row.text || !fits(text, LIMITS.step)) return row
    const options = { [kept]: { ...row, text }, [side]: row }
    const scaling = { option: kept, side, factor }
    return options[ask({ key: `steps/${row.id}/batch`, field: 'row', list: 'steps', row, ...options, scaling })]
  })
}
