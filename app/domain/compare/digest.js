import { formatFactor, isMultiple } from '../amounts/index.js'
import { groupBy } from '../helpers.js'
import { batchBetween, findRevision, isSummaryEdited, revisionSummary } from '../history/index.js'
import {
  countPieces,
  EXTRAS,
  findBatch,
  findRepeats,
  findSwaps,
  LISTS,
  matchRows,
  ROW_NAMES,
  rowHeading,
  withLeftIds,
  withRepeats,
  wordingKey,
} from '../recipe/index.js'
import { clip, fromTo, isolate, sayCount } from '../words/index.js'
import { compareRevisions } from './compareRevisions.js'
import { ingredientChanges } from './ingredientChanges.js'
import { formatServings } from './rowText.js'
import { stepChanges } from './stepChanges.js'

const noted = phrase => ({ phrase, count: 0 })

function detailChanges(comparison, factor, decimalMark) {
  const { left, right, title, servings, yieldUnit, tags } = comparison
  const changes = []
  const isScaled = factor !== 1 && isMultiple(factor, servings.left, servings.right)
  if (title.status !== 'same') changes.push(noted(`renamed to “${clip(title.right)}”`))
  if (servings.status !== 'same' && !isScaled) {
    const counts = [servings.left, servings.right].map(count => formatServings(count, decimalMark))
    const phrase = `${servings.counts ? isolate(clip(servings.counts)) : 'servings'} ${counts.join('→')}`
    // One dough cut into more pieces bakes differently.
    changes.push({ phrase, count: countPieces(left) && countPieces(right) ? 1 : 0 })
  }
  if (yieldUnit.status !== 'same') changes.push(noted(`counted in ${isolate(clip(yieldUnit.right ?? 'servings'))}`))
  for (const { key, label } of EXTRAS) {
    if (comparison[key].status !== 'same') changes.push(noted(`${label.toLowerCase()} ${comparison[key].status}`))
  }
  if (tags.added.length) changes.push(noted(`tagged ${clip(tags.added.join(', '))}`))
  if (tags.removed.length) changes.push(noted(`untagged ${clip(tags.removed.join(', '))}`))
  return changes
}

function headingChange({ status, left, right, from, to }) {
  const phrase = status === 'changed' ? fromTo(clip(left), clip(right)) : `“${isolate(clip(right ?? left))}” ${status}`
  return { phrase: `heading ${phrase}`, count: Number(wordingKey(from) !== wordingKey(to)) }
}

/** The rows that passed from one heading to another. */
function groupChanges(list, rows) {
  const regrouped = rows.filter(({ fields }) => fields.includes('group'))
  const nameOf = row => (list === 'steps' ? `step ${row.rightIndex + 1}` : isolate(clip(row.right.name)))
  return [...groupBy(regrouped, row => rowHeading(list, row.right))].map(([group, under]) => {
    const subject = under.length === 1 ? nameOf(under[0]) : sayCount(under.length, ROW_NAMES[list])
    const count = under.filter(row => wordingKey(rowHeading(list, row.left)) !== wordingKey(group)).length
    return { phrase: `${subject} ${group ? `now under ${isolate(group)}` : 'ungrouped'}`, count }
  })
}

/** The pairs of rows under two ids that are told as one: those typed again, and one food for as much of another. */
function pairsToJoin(list, { left, right }, factor) {
  const isJoined = ({ how }) => how === 'retyped' || (how === 'unsure' && list === 'ingredients')
  const swaps = list === 'ingredients' ? findSwaps(left, right, factor) : []
  return [
    ...matchRows(list, left[list], right[list]).filter(isJoined),
    ...swaps.filter(swap => swap.isSure && swap.left.id !== swap.right.id),
  ]
}

/** The comparison again, with such pairs under one id. */
function withRowsJoined(comparison, factor) {
  const { left, right } = comparison
  const mayJoin = list => comparison[list].some(row => row.status === 'removed' || row.nameWords)
  const pairs = LISTS.map(list => (mayJoin(list) ? pairsToJoin(list, comparison, factor) : []))
  if (!pairs.flat().length) return comparison
  const lists = LISTS.map((list, at) => [list, withLeftIds(right[list], pairs[at])])
  return compareRevisions(left, { ...right, ...Object.fromEntries(lists) })
}

const timesIn = (text, part) => text.replaceAll(',', '.').split(part.replaceAll(',', '.')).length

/** The comparison again, blind to the notes and steps that only repeat an ingredient's new amount. */
function withRepeatsTold(comparison, factor) {
  const { left, right, ingredients, steps } = comparison
  const [kept, reworded] = [ingredients.filter(row => row.left && row.right), steps.filter(row => row.words)]
  if (!reworded.length && !kept.some(row => row.nameWords || row.noteWords)) return comparison
  const unworded = {
    ingredients: kept.map(row =>
      row.status === 'same' ? row.left : { ...row.right, name: row.left.name, note: row.left.note },
    ),
    steps: reworded.map(row => row.left),
  }
  const alike = groupBy(findRepeats(left, unworded, { factor }), one => [one.rowId, one.field, one.from, one.to].join())
  const told = [...alike.values()].flatMap(repeats => {
    const [{ list, rowId, field, from, to }] = repeats
    // A substitution is one change, whatever becomes of its note.
    if (!to) return []
    const row = comparison[list].find(({ id }) => id === rowId)
    const gained = text => timesIn(row.right[field], text) - timesIn(row.left[field], text)
    const count = gained(from) < 0 || to.includes(from) ? Math.max(gained(to), 0) : 0
    return repeats.sort((a, b) => b.isSure - a.isSure).slice(0, count)
  })
  return told.length ? compareRevisions(withRepeats(left, told), right) : comparison
}

/**
 * The one answer to "what did the cook change?", as `{ phrase, count }`: "flour 500→520 g", "bake 245→260 °C". `count` is
 * how many decisions that is. It is 0 for what can't change how the dish turns out, such as a title or 0.5 kg for 500 g.
 * A scaled `batch` is one change, and what didn't follow it is told against it: "×½", "salt +10%".
 */
export function findChanges(
  written,
  { batch = findBatch(written.left, written.right), decimalMark = '.', region } = {},
) {
  const factor = batch.isSure ? batch.factor : 1
  const comparison = withRepeatsTold(withRowsJoined(written, factor), factor)
  const { ingredients, steps, headings } = comparison
  const isReordered = written.ingredients.some(row => row.moved && !row.fields.includes('group'))
  return [
    ...(factor === 1 ? [] : [{ phrase: formatFactor(factor, decimalMark), count: 1, isBatch: true }]),
    ...ingredientChanges(ingredients, factor, { decimalMark, region }),
    ...groupChanges('ingredients', ingredients),
    ...(isReordered ? [noted('ingredients reordered')] : []),
    ...stepChanges(comparison, factor),
    ...groupChanges('steps', steps),
    ...headings.map(headingChange),
    ...detailChanges(comparison, factor, decimalMark),
  ]
}

/** The phrases of `findChanges`. */
export const digestChanges = (comparison, options) => findChanges(comparison, options).map(({ phrase }) => phrase)

/** As many whole phrases as fit in `maxLength`: "a · b · +3 more". */
export function fitDigest(phrases, maxLength) {
  let fitted = phrases.length ? sayCount(phrases.length, 'change') : ''
  let shown = ''
  for (let count = 1; count <= phrases.length && shown.length <= maxLength; count++) {
    shown += `${count > 1 ? ' · ' : ''}${phrases[count - 1]}`
    const text = count < phrases.length ? `${shown} · +${phrases.length - count} more` : shown
    if (text.length <= maxLength) fitted = text
  }
  return fitted
}

const LONGEST_LINE = 200

/** One line on what `revision` changed since `earlier`, or on what it holds if nothing came before it. */
export function describeChanges(document, earlier, revision, options) {
  if (!earlier)
    return `${sayCount(revision.ingredients.length, 'ingredient')} · ${sayCount(revision.steps.length, 'step')}`
  const batch = batchBetween(document, earlier, revision)
  const phrases = digestChanges(compareRevisions(earlier, revision), { ...options, batch })
  return fitDigest(phrases, LONGEST_LINE) || 'No change to the recipe'
}

/** The summary that a cook wrote for a revision, or '' where it has only the app's. */
export function writtenSummary(document, revision) {
  const summary = revisionSummary(document, revision)
  if (!summary || isSummaryEdited(document, revision)) return summary
  if (summary === revision.madeSummary || revision.restoredFromId) return ''
  // What was saved before there was a `madeSummary` is known by making it again.
  const parent = findRevision(document, revision.parentRevisionId)
  return parent && summary === describeChanges(document, parent, revision) ? '' : summary
}
