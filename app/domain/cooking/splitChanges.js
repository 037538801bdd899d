import { ingredientsOfStep } from '../amounts/index.js'
import {
  amountChange,
  amountText,
  compareRevisions,
  findChanges,
  ingredientNamer,
  listChanges,
  spell,
  takeBack,
  wordsOn,
} from '../compare/index.js'
import { LISTS, SAME_BATCH, wordingKey } from '../recipe/index.js'
import { clip, isolate, keyTerms, makeExcerpt, readableWords, sharedCount } from '../words/index.js'

// What a cook did differently, in pieces that can each be kept without the others, and in the cook's own words.

// Every pair of changed rows is weighed, and nobody chooses among more than these.
const MOST_ROWS = 16
const LONGEST_STEP = 120
const STEP_CONTEXT = 30

const isStep = ({ section }) => section === 'steps'
const total = changes => changes.reduce((sum, { count }) => sum + count, 0)

/** The left side of a comparison with only the changes that have these `keys`. */
export function keepOnly(comparison, keys) {
  const others = listChanges(comparison).filter(({ key }) => !keys.includes(key))
  return takeBack(
    comparison,
    others.map(({ key }) => key),
  )
}

/** How many decisions these changed rows come to, by themselves. */
function countDecisions({ left }, entries) {
  const rowsOn = (side, list) => entries.flatMap(({ section, row }) => (section === list && row[side]) || [])
  const content = side => ({ ...left, ...Object.fromEntries(LISTS.map(list => [list, rowsOn(side, list)])) })
  return total(findChanges(compareRevisions(content('left'), content('right')), { batch: SAME_BATCH }))
}

const termsOnlyIn = (text = '', other = '') => {
  const others = keyTerms(other)
  return new Set([...keyTerms(text)].filter(term => !others.has(term)))
}

/** Whether a step has taken up the name of a food that came, or dropped that of one that went. */
const followsName = (step, food) =>
  [
    ['left', 'right'],
    ['right', 'left'],
  ].some(([one, other]) =>
    sharedCount(termsOnlyIn(step[one]?.text, step[other]?.text), termsOnlyIn(food[one]?.name, food[other]?.name)),
  )

/** Rows belong together if they are fewer decisions together than apart, as two steps that set one oven are. */
function groupEntries(comparison, entries) {
  const foods = entries.filter(entry => !isStep(entry))
  const count = (...some) => countDecisions(comparison, some)
  const alone = new Map(entries.map(entry => [entry, count(entry)]))
  const belongs = (earlier, later) => {
    if (isStep(later)) {
      const isNamed = !isStep(earlier) && followsName(later.row, earlier.row)
      return isNamed || count(earlier, later) < alone.get(earlier) + alone.get(later)
    }
    // Whether one food came in place of another depends on what else came and went.
    if ([earlier, later].some(({ row }) => row.status !== 'added' && row.status !== 'removed')) return false
    const rest = foods.filter(entry => entry !== earlier && entry !== later)
    return count(...foods) + count(...rest) < count(...rest, earlier) + count(...rest, later)
  }
  let groups = []
  for (const entry of entries) {
    const joined = groups.filter(group => group.some(earlier => belongs(earlier, entry)))
    const whole = new Set([...joined.flat(), entry])
    groups = [...groups.filter(group => !joined.includes(group)), entries.filter(each => whole.has(each))]
  }
  return groups.sort((a, b) => entries.indexOf(a[0]) - entries.indexOf(b[0]))
}

/** "You used 1 cup of milk, not ⅔." Either side may be missing. */
function sayIngredient({ left, right, fields }, nameRow, who, options) {
  const isNoted = fields.includes('note')
  const note = row => (isNoted && row.note ? ` (${clip(row.note)})` : '')
  const name = row => isolate(nameRow(row, clip(row.name)) + note(row))
  const withAmount = (row, format = options) =>
    [amountText(row, format), row.quantity !== null && row.unit && 'of', name(row)].filter(Boolean).join(' ')
  if (!left) return `${who} added ${withAmount(right)}.`
  if (!right) return `${who} left out the ${name(left)}.`
  if (!fields.includes('quantity') && !fields.includes('unit')) return `${who} used ${name(right)}, not ${name(left)}.`
  const { from, format } = amountChange({ left, right, fields }, options)
  // "Egg" becomes "eggs" by itself.
  const isSameFood = left.quantity !== null && wordingKey(left.name) === wordingKey(right.name)
  const was = isNoted ? amountText(left, format) + note(left) : from
  return `${who} used ${withAmount(right, format)}, not ${isSameFood ? isolate(was) : withAmount(left, format)}.`
}

const quote = text => `“${isolate(clip(text.trim(), LONGEST_STEP))}”`

function sayStep({ left, right, leftIndex, words }, who) {
  if (!left) return { sentence: `${who} added the step ${quote(right.text)}` }
  if (!right) return { sentence: `${who} skipped the step ${quote(left.text)}` }
  const near = makeExcerpt(readableWords(words), STEP_CONTEXT)
  const [was, is] = ['left', 'right'].map(side => quote(spell(wordsOn(side, near))))
  return { sentence: `${who} changed step ${leftIndex + 1} to ${is}`, detail: `The recipe says ${was}` }
}

/** Keeping honey for molasses leaves "Stir in the molasses" as it is, since only the cook can reword it. */
function sayStillNamed(comparison, { left }) {
  const lost = termsOnlyIn(left?.name, comparison.right.ingredients.map(({ name }) => name).join(', '))
  const isStale = step =>
    sharedCount(lost, keyTerms(step.text)) && ingredientsOfStep(comparison.left, step).some(({ id }) => id === left.id)
  const numbers = comparison.right.steps.flatMap((step, at) => (isStale(step) ? at + 1 : []))
  const subject = numbers.length > 1 ? `Steps ${numbers.join(', ')} still name` : `Step ${numbers[0]} still names`
  return numbers.length ? { detail: `${subject} the ${isolate(clip(left.name))}.` } : null
}

/** `{ sentence, detail }`, or nothing for what a sentence can't tell. */
function sayGroup(comparison, group, changes, who, options) {
  const [foods, steps] = [false, true].map(wanted => group.filter(entry => isStep(entry) === wanted))
  const [one, other] = group.map(({ row }) => row)
  if (group.some(({ row }) => row.moved || row.fields.includes('group'))) return undefined
  if (!foods.length) return other ? undefined : sayStep(one, who)
  const [gone, come] = ['removed', 'added'].map(status => foods.find(({ row }) => row.status === status)?.row)
  if (foods.length > (gone && come ? 2 : 1)) return undefined
  const row = gone && come ? { left: gone.left, right: come.right, fields: ['quantity', 'unit'] } : one
  const sentence = sayIngredient(row, ingredientNamer(comparison.left.ingredients), who, options)
  if (!steps.length) return { sentence, ...sayStillNamed(comparison, row) }
  // A step that says more than the new name is quoted, so that nothing is kept unseen.
  if (total(changes) > countDecisions(comparison, foods))
    return { sentence, detail: steps.map(({ row: step }) => sayStep(step, who).sentence).join(' ') }
  const numbers = steps.map(({ row: step }) => (step.leftIndex ?? step.rightIndex) + 1)
  const detail = `${numbers.length > 1 ? `Steps ${numbers.join(', ')} change` : `Step ${numbers[0]} changes`} with it.`
  return { sentence, detail }
}

/**
 * A comparison's changes to the rows, as `{ keys, phrase, sentence, detail }`: "milk ⅔→1 cup" and "You used 1 cup of milk,
 * not ⅔." `keepOnly` takes their `keys`.
 */
export function splitChanges(comparison, options, who = 'You') {
  const entries = listChanges(comparison)
  const isWhole =
    entries.length > MOST_ROWS ||
    entries.some(({ section }) => !LISTS.includes(section)) ||
    findChanges(comparison).some(({ isBatch }) => isBatch)
  return (isWhole ? [entries] : groupEntries(comparison, entries)).flatMap(group => {
    const keys = group.map(({ key }) => key)
    const alone = compareRevisions(comparison.left, keepOnly(comparison, keys))
    const changes = findChanges(alone, { ...options, ...(!isWhole && { batch: SAME_BATCH }) })
    if (!total(changes)) return []
    const phrase = changes.map(change => change.phrase).join(' · ')
    const said = !isWhole && sayGroup(comparison, group, changes, who, options)
    return { keys, phrase, ...(said || { sentence: `${who} changed: ${phrase}.` }) }
  })
}
