import { formatQuantity } from '../../amounts/index.js'
import { isChange } from '../../compare/index.js'
import { EXTRAS, listExtras, readYieldUnit, yieldText } from '../../recipe/index.js'
import { formatDate, sayCount } from '../../words/index.js'
import { measureParagraph } from '../type/measureParagraph.js'
import { markedWords } from './describeRows.js'

const SEPARATOR = '\u00a0· '

function describeScale({ scale, decimalMark }, servings, unit) {
  const factor = formatQuantity({ quantity: scale, unit: '' }, { decimalMark })
  const from = servings ? ` from ${servings} ${unit || (servings === '1' ? 'serving' : 'servings')}` : ''
  return `Amounts are scaled ×${factor}${from}.`
}

function describeHeading({ status, left, right }) {
  if (status === 'changed') return `The heading “${right}” was “${left}”.`
  return `The heading “${right ?? left}” is ${status === 'added' ? 'new' : 'gone'}.`
}

function describeYield(parent, options) {
  const was = yieldText(parent, { decimalMark: options.decimalMark })
  return was ? `It ${was.replace(/^Serves/, 'served').replace(/^Makes/, 'made')}.` : 'Servings are new.'
}

function describeChanges({ parent, comparison }, options) {
  const since = `revision ${parent.number}`
  if (!comparison.changeCount) return `Nothing changed since ${since}.`
  const { title, servings, yieldUnit, headings } = comparison
  return [
    `${sayCount(comparison.changeCount, 'change')} since ${since}: a bar marks each row, and new words are underlined.`,
    title.status === 'changed' && `The title was “${title.left}”.`,
    [servings, yieldUnit].some(isChange) && describeYield(parent, options),
    comparison.tags.status === 'changed' && 'The tags changed.',
    ...EXTRAS.filter(({ key }) => isChange(comparison[key])).map(
      ({ key, label }) => `The ${label.toLowerCase()} was ${comparison[key].status}.`,
    ),
    ...headings.map(describeHeading),
  ]
    .filter(Boolean)
    .join(' ')
}

const shownExtras = ({ revision, show }) => listExtras(revision).filter(({ field }) => show[field.key])

/** The description, a line at a time so that it can pass from page to page. A blank line starts a paragraph. */
export function describeHeadnote(source) {
  const { voices, changes } = source
  const lines = []
  for (const { field, text } of shownExtras(source).filter(extra => extra.field.prose)) {
    lines.push({ runs: [], startsParagraph: true })
    for (const run of markedWords(text, changes?.comparison[field.key].words, voices.plain)) {
      run.text.split(/(\n\s*)/).forEach((piece, at) => {
        if (at % 2) lines.push({ runs: [], startsParagraph: piece.includes('\n', 1) })
        else lines.at(-1).runs.push({ ...run, text: piece })
      })
    }
  }
  return lines
    .map(({ runs, startsParagraph }) => ({ text: measureParagraph(runs), startsParagraph }))
    .filter(({ text }) => text.text.trim())
}

/** The title and the lines under it: `facts` at the text's size, then `remarks` in smaller type. */
export function describeMasthead(source) {
  const { revision, show, options, voices, changes, variant, author, summary } = source
  const written = revision.servings && formatQuantity({ quantity: revision.servings, unit: '' }, options)
  const makes = yieldText(revision, options)
  const tags = show.tags ? revision.tags.filter(tag => tag.trim()) : []
  const label = [formatDate(revision.createdAt, options.locale), author].filter(Boolean)

  const facts = [
    variant && voices.emphatic(variant),
    makes && voices.strong(makes),
    tags.length && voices.aside(tags.join(SEPARATOR)),
  ]
    .filter(Boolean)
    .flatMap((run, at) => (at ? [voices.aside(SEPARATOR), run] : [run]))
  const remarks = [
    ...shownExtras(source)
      .filter(({ field }) => !field.prose)
      .map(({ field, text }) => [voices.quiet(`${field.label}: ${text}`)]),
    show.revisionLabel && [
      voices.quiet([`Revision ${revision.number}`, ...label].join(SEPARATOR)),
      summary && voices.aside(SEPARATOR + summary),
    ],
    options.scale !== 1 && [voices.strong(describeScale(options, written, readYieldUnit(revision)))],
    changes && [voices.quiet(describeChanges(changes, options))],
  ]
  return {
    title: measureParagraph([voices.title(revision.title)]),
    facts: measureParagraph(facts),
    remarks: remarks.filter(Boolean).map(measureParagraph),
  }
}
