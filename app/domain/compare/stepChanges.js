import {
  followsBatch,
  measureChange,
  pairMeasures,
  sameAmount,
  sameMeasure,
  scanAmounts,
  textsAround,
} from '../amounts/index.js'
import { groupBy } from '../helpers.js'
import { wordsKey } from '../recipe/index.js'
import { clip, fold, isolate, keyTerms, sayCount, sharedCount } from '../words/index.js'
import { growth } from './ingredientChanges.js'
import { quoteEdit } from './rowText.js'

const LONGEST_QUOTE = 36
// Naming a step's numbers takes a phone about a millisecond, and a digest has room for no more than these.
const MOST_STEPS_READ = 12

/** Whether an amount in a step changed only because the list did: "add 8 g salt", or "2 eggs" in a double batch. */
function followsTheList({ left, right }, { factor, resized }) {
  if (!left.isAmount && left.kind !== 'number') return false
  if (factor !== 1 && followsBatch(factor, left, right)) return true
  return resized.some(row => {
    if (sameAmount(left, row.left) && sameAmount(right, row.right)) return !right.name || namesRow(right, row)
    return namesRow(right, row) && followsBatch(growth(row), left, right)
  })
}

const namesRow = ({ name = '' }, row) => sharedCount(keyTerms(name), keyTerms(`${row.left.name} ${row.right.name}`)) > 0

/** The plain numbers of two wordings, such as that of "add 2 eggs", if they have as many. */
function pairPlainNumbers(texts) {
  const [lefts, rights] = texts.map(text => scanAmounts(text).filter(({ kind }) => kind === 'number'))
  return lefts.length === rights.length ? lefts.map((left, at) => ({ left, right: rights[at] })) : []
}

const letters = text => fold(text).replace(/\P{L}/gu, '')

/** One step's changed `numbers`, and as `rewording` how many changes its other words come to. */
function readStep({ left, right }, list) {
  const texts = [left.text, right.text]
  const { pairs, removed, added, unsure } = pairMeasures(...texts)
  const followed = [...pairs, ...pairPlainNumbers(texts).filter(pair => followsTheList(pair, list))]
  const measures = ['left', 'right'].map(side => followed.map(pair => pair[side]).sort((a, b) => a.start - b.start))
  const numbers = pairs.filter(pair => pair.isChanged && !followsTheList(pair, list))
  const [before, after] = texts.map((text, side) => wordsKey(text, measures[side]))
  if (before === after) {
    // "Add the egg" becomes "add the eggs" when the list has two.
    const isPlural = list.resized.length > 0 && letters(left.text) !== letters(right.text)
    return { numbers, rewording: 0, isTold: isPlural || followed.some(pair => pair.isChanged !== false) }
  }
  // "Cream the honey" for "cream the sugar" is no change beside the list's.
  const [rest, otherRest] = texts.map((text, side) => [...keyTerms(textsAround(text, measures[side]).join(' '))])
  const beside = terms => String(terms.filter(term => !list.swappedTerms.has(term)))
  if (String(rest) !== String(otherRest) && beside(rest) === beside(otherRest))
    return { numbers, rewording: 0, isTold: true }
  // New words may bring one number with them, or take one away. More than that is a second change.
  const unfollowed = [...removed, ...added, ...unsure.left, ...unsure.right]
  const lone = unfollowed.filter(one => !unfollowed.some(other => other !== one && sameMeasure(one, other)))
  return { numbers, rewording: lone.length > 1 ? 2 : 1 }
}

const isOvenHeat = ({ kind, value, unitId }) =>
  unitId === 'gas mark' || (['temperature', 'degrees'].includes(kind) && value >= 100)

/** An oven is set once, though "preheat to 350°F" and "bake at 350°F" both say so. */
const isSameOven = (pair, other) =>
  isOvenHeat(pair.left) && sameMeasure(pair.left, other.left) && sameMeasure(pair.right, other.right)

function numberChanges(read) {
  const all = read.flatMap(({ row, numbers }) => numbers.map(pair => ({ ...pair, step: row.rightIndex + 1 })))
  const own = all.filter((pair, at) => !all.slice(0, at).some(other => isSameOven(pair, other)))
  return [...groupBy(own, ({ step, right }) => `${step} ${right.name}`).values()].map(pairs => {
    const [{ step, right }] = pairs
    return {
      phrase: `${isolate(right.name) || `step ${step}:`} ${pairs.map(measureChange).join(', ')}`,
      count: pairs.length,
    }
  })
}

const sum = numbers => numbers.reduce((total, number) => total + number, 0)

function rewordings(read) {
  const reworded = read.filter(({ rewording, isTold }) => rewording || !isTold)
  if (reworded.length > 2) {
    return [
      { phrase: `${sayCount(reworded.length, 'step')} reworded`, count: sum(reworded.map(step => step.rewording)) },
    ]
  }
  return reworded.map(({ row, numbers, rewording }) => {
    const edit = !numbers.length && rewording < 2 && quoteEdit(row.words, LONGEST_QUOTE)
    return {
      phrase: `step ${row.rightIndex + 1}${edit ? `: ${edit}` : ' reworded'}`,
      count: rewording,
      words: edit ? undefined : row.words,
    }
  })
}

function cameOrWent(rows, status) {
  const steps = rows.filter(row => row.status === status).map(row => row.right ?? row.left)
  const subject = steps.length === 1 ? `step “${isolate(clip(steps[0].text))}”` : sayCount(steps.length, 'step')
  return steps.length ? [{ phrase: `${subject} ${status}`, count: steps.length }] : []
}

/** What changed among a comparison's steps, as `findChanges` gives it, beside what its ingredients account for. */
export function stepChanges({ ingredients, steps }, factor) {
  const swapped = ingredients.filter(
    ({ status, fields }) => status !== 'same' && (status !== 'changed' || fields.includes('name')),
  )
  const list = {
    factor,
    resized: ingredients.filter(row => row.status === 'changed' && growth(row) && growth(row) !== 1),
    swappedTerms: keyTerms(swapped.map(({ left, right }) => `${left?.name ?? ''} ${right?.name ?? ''}`).join(' ')),
  }
  const read = steps
    .filter(row => row.words)
    .map((row, at) => ({ row, ...(at < MOST_STEPS_READ ? readStep(row, list) : { numbers: [], rewording: 1 }) }))
  const moved = steps.filter(row => row.moved).length
  return [
    ...numberChanges(read),
    ...cameOrWent(steps, 'added'),
    ...cameOrWent(steps, 'removed'),
    ...rewordings(read),
    ...(moved ? [{ phrase: `${sayCount(moved, 'step')} moved`, count: moved }] : []),
  ]
}
