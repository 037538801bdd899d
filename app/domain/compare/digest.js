import { countOf } from '../text/index.js'
import { amountChange, formatFactor, hasAmountChange } from './amountChange.js'
import { commonFactor, isScaledBy } from './commonFactor.js'
import { readableWords } from './diffText.js'
import { formatServings, ingredientNamer, latestOf } from './labels.js'
import { tokenize } from './tokenize.js'

const LONGEST_NAME = 36
const LONGEST_QUOTED_EDIT = 32

function clip(text) {
  const line = text.replace(/\s+/g, ' ')
  if (line.length <= LONGEST_NAME) return line
  let kept = ''
  for (const token of tokenize(line)) {
    if (kept.length + token.length >= LONGEST_NAME) break
    kept += token
  }
  return `${kept.trimEnd() || [...line].slice(0, LONGEST_NAME - 1).join('')}…`
}

function headPhrases({ title, servings, tags }, factor, decimalMark) {
  const phrases = []
  if (title.status !== 'same') phrases.push(`renamed to “${clip(title.right)}”`)
  if (servings.status !== 'same' && !(factor && isScaledBy(factor, servings.left, servings.right))) {
    phrases.push(
      `servings ${formatServings(servings.left, decimalMark)}→${formatServings(servings.right, decimalMark)}`,
    )
  }
  if (tags.added.length) phrases.push(`tagged ${clip(tags.added.join(', '))}`)
  if (tags.removed.length) phrases.push(`untagged ${clip(tags.removed.join(', '))}`)
  return phrases
}

function ingredientPhrases(rows, factor, decimalMark) {
  const changed = rows.filter(row => row.status !== 'same')
  const nameOf = ingredientNamer(changed.some(row => latestOf(row).group) ? rows.map(latestOf) : [])
  const phrases = []
  for (const row of changed) {
    const { left, right, fields } = row
    const shortName = clip(latestOf(row).name)
    const name = nameOf(latestOf(row), shortName)
    if (row.status !== 'changed') phrases.push(`${name} ${row.status}`)
    if (fields.includes('name')) {
      phrases.push(clip(left.name) === shortName ? `${name} reworded` : `${clip(left.name)}→${name}`)
    }
    if (hasAmountChange(row) && !(factor && right.quantity)) {
      phrases.push(`${name} ${amountChange(row, { decimalMark }).text}`)
    }
    if (fields.includes('note'))
      phrases.push(`${name} note ${left.note ? (right.note ? 'changed' : 'removed') : 'added'}`)
    if (fields.includes('group')) {
      phrases.push(`${shortName} ${right.group ? `now under ${right.group}` : `out of ${left.group}`}`)
    }
  }
  if (rows.some(row => row.moved && !row.fields.includes('group'))) phrases.push('ingredients reordered')
  return phrases
}

/** "40→45" where one short phrase replaced another, which says more than "reworded". */
function quotedEdit({ words }) {
  const [removed, added, ...more] = readableWords(words).filter(word => word.status !== 'same')
  if (more.length || removed?.status !== 'removed' || words[words.indexOf(removed) + 1] !== added) return null
  const sides = [removed.text.trim(), added?.text.trim()]
  const edit = sides.join('→')
  return sides.every(Boolean) && edit.length <= LONGEST_QUOTED_EDIT && !edit.includes('\n') ? edit : null
}

function stepPhrases(rows) {
  const having = status => rows.filter(row => row.status === status)
  const counted = (count, verb) => (count ? [`${countOf(count, 'step')} ${verb}`] : [])
  const reworded = having('changed')
  const named = reworded.length <= 2 ? reworded : []
  return [
    ...counted(having('added').length, 'added'),
    ...counted(having('removed').length, 'removed'),
    ...counted(reworded.length - named.length, 'reworded'),
    ...named.map(row => {
      const edit = quotedEdit(row)
      return `step ${row.rightIndex + 1}${edit ? `: ${edit}` : ' reworded'}`
    }),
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
