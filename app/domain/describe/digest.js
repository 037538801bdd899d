import { EXTRAS, headingOf, ROW_NAMES } from '../content/index.js'
import { formatFactor } from '../quantity/index.js'
import { countOf, fromTo, isolate } from '../text/index.js'
import { clip, readableWords } from '../words/index.js'
import { amountChange, hasAmountChange } from './amountChange.js'
import { commonFactor, isScaledBy } from './commonFactor.js'
import { formatServings, ingredientNamer, latestOf } from './labels.js'

const LONGEST_QUOTED_EDIT = 36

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

function changePhrases(row, name, factor, decimalMark) {
  const { left, right, fields } = row
  const phrases = []
  if (fields.includes('name')) {
    const isShort = left.name.length + right.name.length <= LONGEST_QUOTED_EDIT
    phrases.push(isShort ? fromTo(left.name, right.name) : `${name} reworded`)
  }
  if (hasAmountChange(row) && !(factor && right.quantity)) {
    const { text, to } = amountChange(row, { decimalMark })
    phrases.push(`${name} ${left.quantity === null && !left.unit ? `now ${isolate(to)}` : text}`)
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
  const regrouped = new Map()
  for (const row of rows.filter(({ fields }) => fields.includes('group'))) {
    const group = headingOf(list, row.right)
    if (!regrouped.has(group)) regrouped.set(group, [])
    regrouped.get(group).push(list === 'steps' ? `step ${row.rightIndex + 1}` : isolate(clip(row.right.name)))
  }
  return [...regrouped].map(([group, names]) => {
    const subject = names.length === 1 ? names[0] : countOf(names.length, ROW_NAMES[list])
    return `${subject} ${group ? `now under ${isolate(group)}` : 'ungrouped'}`
  })
}

function ingredientPhrases(rows, factor, decimalMark) {
  const changed = rows.filter(row => row.status !== 'same')
  const nameOf = ingredientNamer(changed.some(row => latestOf(row).group) ? rows.map(latestOf) : [])
  const phrases = changed.flatMap(row => {
    const name = isolate(nameOf(latestOf(row), clip(latestOf(row).name)))
    return row.status === 'changed' ? changePhrases(row, name, factor, decimalMark) : `${name} ${row.status}`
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

function stepPhrases(rows) {
  const having = status => rows.filter(row => row.status === status)
  const counted = (count, verb) => (count ? [`${countOf(count, 'step')} ${verb}`] : [])
  const reworded = rows.filter(row => row.words)
  const named = reworded.length <= 2 ? reworded : []
  return [
    ...counted(having('added').length, 'added'),
    ...counted(having('removed').length, 'removed'),
    ...counted(reworded.length - named.length, 'reworded'),
    ...named.map(row => {
      const edit = quotedEdit(row)
      return `step ${row.rightIndex + 1}${edit ? `: ${edit}` : ' reworded'}`
    }),
    ...groupPhrases('steps', rows),
    ...counted(rows.filter(row => row.moved).length, 'moved'),
  ]
}

/** What changed, as short phrases: "flour 500→520 g", "1 step added". A batch scaled as a whole is one phrase, "×2". */
export function digestOf(comparison, { decimalMark = '.' } = {}) {
  const factor = commonFactor(comparison)
  return [
    ...(factor ? [formatFactor(factor, decimalMark)] : []),
    ...ingredientPhrases(comparison.ingredients, factor, decimalMark),
    ...stepPhrases(comparison.steps),
    ...comparison.headings.map(headingPhrase),
    ...headPhrases(comparison, factor, decimalMark),
  ]
}

/** As many whole phrases as fit in `maxLength`: "a · b · +3 more". */
export function fitDigest(phrases, maxLength) {
  let fitted = phrases.length ? countOf(phrases.length, 'change') : ''
  let shown = ''
  for (let count = 1; count <= phrases.length && shown.length <= maxLength; count++) {
    shown += `${count > 1 ? ' · ' : ''}${phrases[count - 1]}`
    const text = count < phrases.length ? `${shown} · +${phrases.length - count} more` : shown
    if (text.length <= maxLength) fitted = text
  }
  return fitted
}
