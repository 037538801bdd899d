import { formatFactor, measureChange, nameMeasures, pairMeasures, scaleAmount, textsAround } from '../amounts/index.js'
import { cached, groupBy } from '../helpers.js'
import { EXTRAS, kinshipOf, ROW_NAMES, rowHeading } from '../recipe/index.js'
import { clip, fromTo, isolate, readableWords, sayCount } from '../words/index.js'
import { amountChange, hasAmountChange } from './amountChange.js'
import { batchOf, followsBatch } from './batchOf.js'
import { isScaledBy } from './commonFactor.js'
import { compareRevisions } from './compareRevisions.js'
import { amountText, formatServings, ingredientNamer, latestSide } from './rowText.js'

const LONGEST_QUOTED_EDIT = 36
// Naming a step's numbers takes a phone about a millisecond, and a digest has room for no more than these.
const MOST_STEPS_READ = 12

function headPhrases(comparison, factor, decimalMark) {
  const { title, servings, yieldUnit, tags } = comparison
  const phrases = []
  if (title.status !== 'same') phrases.push(`renamed to “${clip(title.right)}”`)
  if (servings.status !== 'same' && !(factor && isScaledBy(factor, servings.left, servings.right))) {
    phrases.push(
      `${servings.counts ? isolate(clip(servings.counts)) : 'servings'} ${formatServings(servings.left, decimalMark)}→${formatServings(servings.right, decimalMark)}`,
    )
  }
  if (yieldUnit.status !== 'same') phrases.push(`counted in ${isolate(clip(yieldUnit.right ?? 'servings'))}`)
  for (const { key, label } of EXTRAS) {
    if (comparison[key].status !== 'same') phrases.push(`${label.toLowerCase()} ${comparison[key].status}`)
  }
  if (tags.added.length) phrases.push(`tagged ${clip(tags.added.join(', '))}`)
  if (tags.removed.length) phrases.push(`untagged ${clip(tags.removed.join(', '))}`)
  return phrases
}

/** A row's amount, which in a scaled batch is told against the rest: "+10%". Nothing if it has only followed them. */
function amountPhrase(row, batch, options) {
  const { left, right } = row
  if (batch?.rows.has(row)) return ''
  if (!hasAmountChange(row)) return batch && right.quantity ? `still ${isolate(amountText(right, options))}` : ''
  const { text, to } = amountChange(row, options)
  const against = batch && amountChange({ ...row, left: scaleAmount(left, batch.factor) }, options).difference
  return against || (left.quantity === null && !left.unit ? `now ${isolate(to)}` : text)
}

function changePhrases(row, name, batch, options) {
  const { left, right, fields } = row
  const amount = amountPhrase(row, batch, options)
  const phrases = amount ? [`${name} ${amount}`] : []
  if (fields.includes('name')) {
    const isShort = left.name.length + right.name.length <= LONGEST_QUOTED_EDIT
    const isSwap = kinshipOf('ingredients', left, right) === 'other'
    const side = ({ name, ...rest }) => `${amount ? amountText(rest, options) : ''} ${clip(name)}`.trim()
    // The honey was never 100 g: that was the sugar.
    if (isSwap) phrases[0] = fromTo(side(left), side(right))
    else phrases.unshift(isShort ? fromTo(left.name, right.name) : `${name} reworded`)
  }
  if (fields.includes('note')) phrases.push(`${name} note ${!left.note ? 'added' : right.note ? 'changed' : 'removed'}`)
  return phrases
}

function headingPhrase({ status, left, right }) {
  if (status === 'changed') return `heading ${fromTo(clip(left), clip(right))}`
  return `heading “${isolate(clip(right ?? left))}” ${status}`
}

/** The rows that passed from one heading to another. */
function groupPhrases(list, rows) {
  const regrouped = rows.filter(({ fields }) => fields.includes('group'))
  const nameOf = row => (list === 'steps' ? `step ${row.rightIndex + 1}` : isolate(clip(row.right.name)))
  return [...groupBy(regrouped, row => rowHeading(list, row.right))].map(([group, under]) => {
    const subject = under.length === 1 ? nameOf(under[0]) : sayCount(under.length, ROW_NAMES[list])
    return `${subject} ${group ? `now under ${isolate(group)}` : 'ungrouped'}`
  })
}

function ingredientPhrases(rows, batch, options) {
  const changed = rows.filter(row => row.status !== 'same' || (batch && row.right.quantity))
  const nameOf = ingredientNamer(changed.some(row => latestSide(row).group) ? rows.map(latestSide) : [])
  const phrases = changed.flatMap(row => {
    const name = isolate(nameOf(latestSide(row), clip(latestSide(row).name)))
    return row.left && row.right ? changePhrases(row, name, batch, options) : `${name} ${row.status}`
  })
  const isReordered = rows.some(row => row.moved && !row.fields.includes('group'))
  return [...phrases, ...groupPhrases('ingredients', changed), ...(isReordered ? ['ingredients reordered'] : [])]
}

/** "40→45" where one short phrase replaced another, which says more than "reworded". */
function quotedEdit(row) {
  const words = readableWords(row.words)
  const [removed, added, ...more] = words.filter(word => word.status !== 'same')
  const isSwap =
    removed?.status === 'removed' && added?.status === 'added' && words[words.indexOf(removed) + 1] === added
  if (!isSwap || more.length) return null
  const [from, to] = [removed.text.trim(), added.text.trim()]
  const isQuotable = from && to && from.length + to.length < LONGEST_QUOTED_EDIT && !(from + to).includes('\n')
  return isQuotable ? fromTo(from, to) : null
}

const wordingOf = (text, measures) => textsAround(text, measures).join('#')

const isScaledMeasure = (batch, { left, right }) =>
  batch &&
  left.kind === right.kind &&
  ['mass', 'volume', 'pieces'].includes(right.kind) &&
  followsBatch(batch.factor, left.value, right.value)

// Down a history, one comparison's right is the next one's left.
const measuresOf = cached(step => nameMeasures(step.text))

/** A reworded step's changed numbers as `phrases`, and whether it `isReworded` apart from those. */
function numberPhrases({ left, right, rightIndex }, batch) {
  const read = text => measuresOf(text === left.text ? left : right)
  const changed = pairMeasures(left.text, right.text, read).pairs.filter(({ isChanged }) => isChanged)
  const byName = new Map()
  for (const pair of changed.filter(pair => !isScaledMeasure(batch, pair))) {
    const name = isolate(pair.right.name) || `step ${rightIndex + 1}:`
    byName.set(name, [...(byName.get(name) ?? []), measureChange(pair)])
  }
  const inOrder = side => changed.map(pair => pair[side]).sort((a, b) => a.start - b.start)
  return {
    phrases: [...byName].map(([name, changes]) => `${name} ${changes.join(', ')}`),
    hasNumbers: changed.length > 0,
    isReworded: wordingOf(left.text, inOrder('left')) !== wordingOf(right.text, inOrder('right')),
  }
}

function stepPhrases(rows, batch) {
  const having = status => rows.filter(row => row.status === status)
  const counted = (count, verb) => (count ? [`${sayCount(count, 'step')} ${verb}`] : [])
  const edited = rows.filter(row => row.words)
  const read = edited.map((row, at) => ({
    row,
    ...(at < MOST_STEPS_READ ? numberPhrases(row, batch) : { phrases: [], isReworded: true }),
  }))
  const reworded = read.filter(({ isReworded }) => isReworded)
  const named = reworded.length <= 2 ? reworded : []
  return [
    ...read.flatMap(({ phrases }) => phrases),
    ...counted(having('added').length, 'added'),
    ...counted(having('removed').length, 'removed'),
    ...counted(reworded.length - named.length, 'reworded'),
    ...named.map(({ row, hasNumbers }) => {
      const edit = !hasNumbers && quotedEdit(row)
      return `step ${row.rightIndex + 1}${edit ? `: ${edit}` : ' reworded'}`
    }),
    ...groupPhrases('steps', rows),
    ...counted(rows.filter(row => row.moved).length, 'moved'),
  ]
}

/**
 * What changed, as short phrases: "flour 500→520 g", "bake 245→260 °C", "1 step added". A scaled batch is one phrase,
 * and what didn't follow it is told against it: "×½", "salt +10%".
 */
export function digestChanges(comparison, { decimalMark = '.', region } = {}) {
  const batch = batchOf(comparison)
  const ingredients = ingredientPhrases(comparison.ingredients, batch, { decimalMark, region })
  return [
    ...(batch ? [formatFactor(batch.factor, decimalMark)] : []),
    ...ingredients,
    // An amount that a step repeats was changed once.
    ...stepPhrases(comparison.steps, batch).filter(phrase => !ingredients.includes(phrase)),
    ...comparison.headings.map(headingPhrase),
    ...headPhrases(comparison, batch?.factor, decimalMark),
  ]
}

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
export function describeChanges(earlier, revision, options) {
  if (!earlier)
    return `${sayCount(revision.ingredients.length, 'ingredient')} · ${sayCount(revision.steps.length, 'step')}`
  return (
    fitDigest(digestChanges(compareRevisions(earlier, revision), options), LONGEST_LINE) || 'No change to the recipe'
  )
}
