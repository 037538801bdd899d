import {
  amountOf,
  convertQuantity,
  formatAmount,
  hasAmountInName,
  inWrittenUnit,
  nameMeasures,
  scaleAmount,
  scanAmounts,
  shownAmount,
  textsAround,
} from '../../amounts/index.js'
import { withAmountUsed } from '../../cooking/index.js'
import { howAlike, rowHeading, underHeading } from '../../recipe/index.js'
import { anyOfList, keyTerms, pattern, sharedCount, splitSentences } from '../../words/index.js'
import { takeAmount } from '../text/amounts.js'
import { readPlainIngredient } from '../text/readIngredientLine.js'
import { isAsSent } from './editedChanges.js'

// What a tester says that they changed: "I used 8 g salt and left out the seeds". A clause is read only if all its words
// are accounted for. Each reader gives its changes, which are none for "as the recipe says", or null if it can't tell.

const has = (...lists) => pattern()`${anyOfList(...lists)}`
const VERBS = ['didUse', 'didAdd', 'didSkip', 'didSwap', 'didDouble', 'didHalve']
const [ADDED, SKIPPED, SWAPPED, DOUBLED, HALVED] = VERBS.slice(1).map(list => has(list))
const [MORE, LESS, BY, WISH, DENIED] = ['didMore', 'didLess', 'by', 'wishes', 'denials'].map(list => has(list))
const [DID_COOK, ONESELF] = [has('didCook'), has('oneself')]
const JUST_COOKED = pattern('g')`${anyOfList('today', 'yesterday', 'didCook', 'theDish', 'oneself', 'idleWords')}`
const CHANGED = has(...VERBS, 'insteadOf', 'didOtherwise')
const IDLE = pattern('g')`${anyOfList(...VERBS, 'didMore', 'didLess', 'oneself', 'idleWords')}`
const NOTHING = pattern('g')`${anyOfList('noChanges', 'oneself', 'idleWords')}`
const PART = has('partOf')
const I_DID = pattern()`${anyOfList('oneself')} ${anyOfList(...VERBS, 'didCook')}`
const JUST_STARS = pattern()`^\S+ ${anyOfList('stars')}\W*$|^\d/5\W*$`
const NONE_OF = pattern()`^${anyOfList('noneOf')} `
// "I used 8 g salt and | a smaller tin"
const ONE_MORE = pattern()`^${anyOfList('oneOrSome')} `
const INSTEAD = pattern()`[ (]+${anyOfList('insteadOf')} `
const IN_EXCHANGE = pattern()` ${anyOfList('inExchange')} `
const REASON = pattern()` ${anyOfList('reasons')} .*`
const PLACED = has('prepositions', 'to')
const CLAUSE_END = pattern()`(?:[,;]| [-–—]) (?!${anyOfList('insteadOf')})(?:${anyOfList('and', 'but', 'so')} )?| ${anyOfList('and', 'but', 'so')} (?!a half)`
const LONGEST_NAME = 3
const LONGEST_CLAUSE = 300

/** A clause without its numbers and its verbs, which should leave a food. */
const foodIn = text =>
  textsAround(
    text,
    scanAmounts(text).filter(({ word, unit }) => !word || unit || !HALVED.test(word)),
  )
    .join(' ')
    .replace(NONE_OF, '')
    .replace(IDLE, ' ')
    .replace(/[^\p{L}\p{M}'’-]+/gu, ' ')
    .trim()

const isName = food => food !== '' && food.split(' ').length <= LONGEST_NAME && !PLACED.test(food)

/** The rows that have all these words. "Sugar" is the sugar, if there is one, and not the brown sugar. */
function rowsCalled({ ingredients }, food) {
  const terms = keyTerms(food)
  const rows = terms.size ? ingredients.filter(({ name }) => sharedCount(terms, keyTerms(name)) === terms.size) : []
  const exact = rows.filter(({ name }) => keyTerms(name).size === terms.size)
  return exact.length ? exact : rows
}

const signOf = text => (LESS.test(text) ? -1 : MORE.test(text) ? 1 : 0)
const factorOf = text => (DOUBLED.test(text) ? 2 : HALVED.test(text) ? 0.5 : null)
const isSetting = ({ kind }) => kind === 'time' || kind === 'temperature'

/** "Baked for 45 minutes at 220 °C", "baked 5 minutes longer". An oven that two steps set is changed in both. */
function readSettings({ used, former }, { revision, about }) {
  const beside = revision.steps.filter(row => about && howAlike('steps', row, { text: about }) !== 'other')
  const all = (beside.length ? beside : revision.steps).flatMap(row =>
    nameMeasures(row.text).map(measure => ({ row, measure })),
  )
  const [sign, edits] = [signOf(used), []]
  for (const told of nameMeasures(used).filter(isSetting)) {
    const [was] = scanAmounts(former)
    const isMeant = ({ kind, quantity, topic }) =>
      kind === told.kind && (was ? was.quantity === quantity : beside.length || (told.topic && topic === told.topic))
    const meant = all.filter(({ measure }) => isMeant(measure))
    const count = told.kind === 'time' ? meant.length : new Set(meant.map(({ measure }) => measure.value)).size
    if (count !== 1) return null
    for (const { row, measure } of meant) {
      if (sign && (told.kind !== 'time' || measure.quantityMax || told.quantityMax)) return null
      const value = sign ? measure.value + sign * told.value : told.value
      if (value <= 0) return null
      const text = sign ? formatAmount({ quantity: inWrittenUnit(told, value), unit: told.unit }) : told.text
      const isWithin = form =>
        value >= form.value - 2 * (told.kind !== 'time') &&
        value <= (form.valueMax ?? form.value) + 2 * (told.kind !== 'time')
      if (!measure.forms.some(isWithin)) edits.push({ row, measure, text })
    }
  }
  return [...new Set(edits.map(({ row }) => row))].map(row => {
    const own = edits.filter(edit => edit.row === row).sort((a, b) => b.measure.start - a.measure.start)
    const text = own.reduce(
      (step, edit) => step.slice(0, edit.measure.start) + edit.text + step.slice(edit.measure.end),
      row.text,
    )
    return { list: 'steps', row: { ...row, text } }
  })
}

function readFood({ clause, used, former, isSkipping }, context) {
  const { revision, about, showing, newId } = context
  const { region } = showing
  const atAmount = (row, amount) => [withAmountUsed(revision, row, amountOf(amount), showing)]
  const factor = scanAmounts(used).every(({ word, unit }) => word && !unit) && factorOf(used)
  const last = !factor && scanAmounts(used).at(-1)
  const told = last && takeAmount(used.slice(last.start).replace(/[.!)]*$/, ''))
  if (last && !told) return null
  const [food, gone] = [foodIn(used), foodIn(former)]
  const [row, other] = rowsCalled(revision, gone || food || (about && foodIn(readPlainIngredient(about).name)))
  // "2 eggs instead of a yolk" bears on two rows.
  if (other || (gone && rowsCalled(revision, food).some(one => one !== row))) return null
  if (!row) {
    if (!told || former || !ADDED.test(clause) || !isName(food)) return null
    const heading = rowHeading('ingredients', revision.ingredients.at(-1) ?? {})
    return atAmount(underHeading('ingredients', { id: newId(), name: food, note: '' }, heading), told)
  }
  if (isSkipping)
    return told || former || factor || PART.test(used) ? null : [{ list: 'ingredients', row, isSkipped: true }]
  if (hasAmountInName(row)) return null
  const shown = shownAmount(row, showing)
  const amount = told && { ...told, unit: told.unit || shown.unit }
  const sign = signOf(used)
  if (gone && food && !rowsCalled(revision, food).includes(row)) {
    // "Swapped 50 g of the flour for cocoa" leaves the rest of the flour.
    const isAll = scanAmounts(former).every(one => isAsSent(shown, { ...one, unit: one.unit || shown.unit }, 1, region))
    if (!isName(food) || factor || sign || !isAll || PART.test(former)) return null
    const swapped = { ...row, name: food, note: '' }
    return told ? atAmount(swapped, told) : [{ list: 'ingredients', row: swapped }]
  }
  if (factor) return row.quantity ? atAmount(row, scaleAmount(row, showing.scale * factor)) : null
  if (!amount || BY.test(used)) return null
  if (!sign && isAsSent(shown, amount, 1, region)) return []
  // "Added 50 g sugar" may be all of it, or more.
  if (!sign) return ADDED.test(clause) ? null : atAmount(row, amount)
  const step = shown.quantity && !shown.quantityMax && convertQuantity(amount.quantity, amount.unit, shown.unit, region)
  const quantity = step && shown.quantity + sign * step
  return quantity > 0 ? atAmount(row, { quantity, unit: shown.unit }) : null
}

/** What was `used`, and the `former` thing that it stood in for. "Swapped A for B" is said both ways round. */
function sidesOf(clause, revision) {
  const [used, former = ''] = clause.split(INSTEAD)
  const sides = !former && SWAPPED.test(clause) ? clause.split(IN_EXCHANGE) : []
  const listed = sides.filter(side => rowsCalled(revision, foodIn(side)).length)
  if (sides.length !== 2 || listed.length !== 1) return { used, former }
  return { used: sides.find(side => side !== listed[0]), former: listed[0] }
}

function readClause(clause, isSkipping, context) {
  const sides = sidesOf(clause, context.revision)
  if (!isSkipping && DENIED.test(sides.used)) return null
  const measures = scanAmounts(sides.used)
  if (!measures.some(isSetting)) return readFood({ clause, ...sides, isSkipping }, context)
  return measures.every(isSetting) && !isSkipping ? readSettings(sides, context) : null
}

/**
 * The clauses that tell of what was done. A wish, as in "next time I'd use less", reaches to its sentence's end. "I used"
 * within a wish or a question `isHedged`.
 */
function clausesOf({ text, ...entry }) {
  return splitSentences(text).flatMap(sentence => {
    const clauses = sentence
      .trim()
      .replace(/^(?:[-*•]|\d[.)]) /, '')
      .split(CLAUSE_END)
    const wishAt = clauses.findIndex(clause => WISH.test(clause) && !SKIPPED.test(clause))
    const toldCount = sentence.endsWith('?') ? 0 : wishAt < 0 ? clauses.length : wishAt
    return clauses
      .map((words, at) => ({
        ...entry,
        words,
        clause: words.replace(REASON, ''),
        isFirst: !at,
        isHedged: at >= toldCount,
      }))
      .filter(({ clause, isHedged }) => !isHedged || I_DID.test(clause))
  })
}

const isBatch = ({ clause, about, isHedged }) =>
  !about && !isHedged && factorOf(clause) && !foodIn(clause) && scanAmounts(clause).every(({ unit }) => !unit)

const hasWords = text => /[\p{L}\p{N}]/u.test(text)

/**
 * Gives a test of whether a clause says how they cooked it or names a listed food: "baked at 350", "rye flour worked fine".
 * Someone who `hasListed` their changes must be speaking of themselves.
 */
function mayTell({ title = '', ingredients }, hasListed) {
  const foods = new Set(ingredients.flatMap(({ name }) => [...keyTerms(name)]).filter(term => isName(foodIn(term))))
  const dish = [...keyTerms(title)]
  return clause => {
    if (DID_COOK.test(clause)) return hasWords(clause.replace(JUST_COOKED, ''))
    const terms = [...keyTerms(clause)]
    // "The carrot cake was good" isn't about carrots.
    const named = terms.includes(dish.at(-1)) ? terms.filter(term => !dish.includes(term)) : terms
    return ONESELF.test(clause)
      ? terms.some(term => foods.has(term))
      : !hasListed && named.some(term => foods.has(term))
  }
}

/**
 * What `splitReply` found `said`, as `{ changes, scale, doubts }`. Each of the `changes` is `{ change, words }`. The
 * `doubts` are words that may tell of a change, which couldn't be read for sure.
 */
export function toldChanges(revision, said, { scale: sentScale, isScaleKnown, units, region, newId }) {
  const clauses = said
    .flatMap(clausesOf)
    .filter(({ clause }) => hasWords(clause.replace(NOTHING, '')) && !JUST_STARS.test(clause))
  const tellsOfDoing = mayTell(
    revision,
    said.some(({ field }) => field === 'changed'),
  )
  const scale = isScaleKnown ? sentScale : sentScale * (factorOf(clauses.find(isBatch)?.clause ?? '') ?? 1)
  const [changes, doubts] = [[], []]
  let [isTelling, isSkipping] = [false, false]
  for (const { clause, words, field, about, isFirst, isHedged } of clauses.filter(entry => !isBatch(entry))) {
    const hasVerb = CHANGED.test(clause)
    const isMeasured =
      scanAmounts(clause).some(({ isAmount }) => isAmount) ||
      nameMeasures(clause).some(one => one.topic || (isSetting(one) && !one.word))
    const isTold = field === 'changed' || hasVerb
    // "Left out the salt and pepper" says it of both.
    isTelling = isTold || (isTelling && !isFirst)
    isSkipping =
      SKIPPED.test(clause) || (isTelling && NONE_OF.test(clause)) || (isSkipping && !isFirst && !hasVerb && !isMeasured)
    const isDone = isTelling || DID_COOK.test(clause)
    const context = { revision, about, newId, showing: { scale, units, region } }
    const read = isDone && !isHedged && clause.length < LONGEST_CLAUSE ? readClause(clause, isSkipping, context) : null
    if (read) changes.push(...read.map(change => ({ change, words })))
    else if (isTold || isMeasured || (isTelling && (ONE_MORE.test(clause) || isName(clause)))) doubts.push(words)
    else if (tellsOfDoing(clause) || (about && ONESELF.test(clause))) doubts.push(words)
  }
  return { changes, scale, doubts }
}
