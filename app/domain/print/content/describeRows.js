import { formatAmount, formatFactor, showOwnAmount, showRow } from '../../amounts/index.js'
import { isChange } from '../../compare/index.js'
import { groupRows, rowHeading } from '../../recipe/index.js'
import { clip, readableWords } from '../../words/index.js'
import { measureParagraph } from '../type/measureParagraph.js'

const QUOTED_PIECES = 3
const QUOTED_LENGTH = 40

const amountText = (row, options) => showOwnAmount(row, options).text

/** The runs of `showRow` in a `voice`, with a scaled amount in bold. With a word diff, the new words come underlined. */
function voiceRuns(runs, words, voice, strong = voice) {
  const say = (run, text = run.text) => (run.isChanged || (run.isAside && run.amount) ? strong : voice)(text)
  if (!words) return runs.map(run => say(run))
  const kept = readableWords(words).filter(word => word.status !== 'removed')
  const isNew = kept.flatMap(({ text, status }) => Array(text.length).fill(status === 'added'))
  return runs.flatMap(run => {
    const marks = isNew.slice(run.start, run.end)
    if (run.isChanged || run.text.length !== marks.length) return { ...say(run), underline: marks.includes(true) }
    const cuts = marks.flatMap((mark, at) => (mark === marks[at - 1] ? [] : at))
    return cuts.map((cut, at) => ({ ...say(run, run.text.slice(cut, cuts[at + 1])), underline: marks[cut] }))
  })
}

/** The same for a text that is shown as written. */
export const markedWords = (text, words, voice) => voiceRuns([{ text, start: 0, end: text.length }], words, voice)

const shownRow = (list, row, { revision, options, batches }) =>
  showRow(revision, list, row, { ...options, scales: batches?.scales })

/** What a changed row no longer says: enough to recognise it, since the page is there to cook from. */
function lostWords(...diffs) {
  const lost = diffs
    .flatMap(words => readableWords(words ?? []))
    .filter(word => word.status === 'removed' && /[\p{L}\p{N}]/u.test(word.text))
    .map(word => `“${clip(word.text.trim(), QUOTED_LENGTH)}”`)
  return lost.length > QUOTED_PIECES ? [...lost.slice(0, QUOTED_PIECES), '…'] : lost
}

const hasUnderline = runs => runs.some(run => run.underline && run.text.trim())

/** Whether a row has a bar, and the words under it. A barred row always shows why. */
function marksOf(change, { was, runs, hidden }, voices) {
  const isMarked = Boolean(change && isChange(change))
  const phrases = isMarked
    ? [change.status === 'added' && 'new', change.moved && 'moved', was.length && `was ${was.join(', ')}`, hidden]
    : []
  const reason = phrases.filter(Boolean).join('; ') || (isMarked && !hasUnderline(runs) ? 'reworded' : '')
  return { isMarked, remark: reason ? measureParagraph([voices.aside(reason)]) : null }
}

function formerAmount({ left, right }, options) {
  const former = amountText(left, options)
  if (former !== amountText(right, options)) return former || 'unmeasured'
  // Rounding or conversion hides the difference, so give the old amount to the digit.
  const { scale, decimalMark } = options
  return formatAmount(left, { decimalMark, exact: true }) + (scale === 1 ? '' : ` ${formatFactor(scale, decimalMark)}`)
}

function formerHeading(list, change) {
  if (!change?.fields.includes('group')) return null
  const heading = rowHeading(list, change.left)
  return heading ? `under “${heading}”` : 'under no heading'
}

function describeIngredient(ingredient, source) {
  const { show, options, voices, changes, batches } = source
  const shown = shownRow('ingredients', ingredient, source)
  const change = changes?.ingredients.get(ingredient.id)
  const fields = change?.status === 'changed' ? change.fields : []
  const hasNewAmount = fields.includes('quantity') || fields.includes('unit')
  const { text = '', written, cells } = batches ? batches.cellsOf(ingredient, shown.amounts) : shown.amounts[0]
  const amount = { ...voices.strong(text), underline: hasNewAmount }
  const hasNote = show.notes && ingredient.note.trim()
  const name = [
    ...voiceRuns(shown.name, change?.nameWords, voices.plain, voices.strong),
    ...(hasNote ? [voices.aside(', '), ...voiceRuns(shown.note, change?.noteWords, voices.aside, voices.strong)] : []),
    ...(written ? [voices.aside(` (${written.replace(/ /g, '\u00a0')})`)] : []),
  ]
  const was = [
    hasNewAmount && formerAmount(change, options),
    ...lostWords(change?.nameWords, show.notes ? change?.noteWords : null),
    formerHeading('ingredients', change),
  ]
  const hidden = !show.notes && fields.includes('note') && 'its note changed'
  return {
    id: ingredient.id,
    amount: measureParagraph([amount]),
    name: measureParagraph(name),
    cells,
    ...marksOf(change, { was: was.filter(Boolean), runs: [amount, ...name], hidden }, voices),
  }
}

const describeGroups = (list, { revision, voices }, describe) =>
  groupRows(list, revision[list]).map(({ group, rows }) => ({
    heading: /[^\s\p{C}]/u.test(group) ? measureParagraph([voices.subheading(group)]) : null,
    rows: rows.map(describe),
  }))

export const describeIngredients = source =>
  describeGroups('ingredients', source, ingredient => describeIngredient(ingredient, source))

export function describeSteps(source) {
  const { show, voices, changes } = source
  let count = 0
  return describeGroups('steps', source, step => {
    const change = changes?.steps.get(step.id)
    const runs = voiceRuns(shownRow('steps', step, source).text, change?.words, voices.plain, voices.strong)
    const was = [...lostWords(change?.words), formerHeading('steps', change)].filter(Boolean)
    return {
      id: step.id,
      number: show.stepNumbers ? measureParagraph([voices.heading(String(++count))]) : null,
      text: measureParagraph(runs),
      ...marksOf(change, { was, runs }, voices),
    }
  })
}

/** The rows of the parent revision that this one dropped. */
export function describeRemoved({ options, voices, changes }) {
  if (!changes) return []
  const removed = rows => rows.filter(row => row.status === 'removed').map(row => row.left)
  return [
    ...removed(changes.comparison.ingredients).map(row => `${amountText(row, options)} ${row.name}`),
    ...removed(changes.comparison.steps).map(row => row.text),
  ].map(text => measureParagraph([voices.quiet(text)]))
}
