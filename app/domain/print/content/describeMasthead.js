import { formatQuantity } from '../../quantity/index.js'
import { countOf, formatDate } from '../../text/index.js'
import { measureParagraph } from '../type/measureParagraph.js'

const SEPARATOR = '\u00a0· '

function describeScale({ scale, decimalMark }, servings) {
  const factor = formatQuantity({ quantity: scale, unit: '' }, { decimalMark })
  const from = servings ? ` from ${servings} ${servings === '1' ? 'serving' : 'servings'}` : ''
  return `Amounts are scaled ×${factor}${from}. Numbers inside the steps, notes and ingredient names are as written.`
}

function describeChanges({ parent, comparison }, formatServings) {
  const since = `revision ${parent.number}`
  if (!comparison.changeCount) return `Nothing changed since ${since}.`
  const { title, servings } = comparison
  return [
    `${countOf(comparison.changeCount, 'change')} since ${since}: a bar marks each row, and new words are underlined.`,
    title.status === 'changed' && `The title was “${title.left}”.`,
    servings.status !== 'same' && (servings.left ? `It served ${formatServings(servings.left)}.` : 'Servings are new.'),
    comparison.tags.status === 'changed' && 'The tags changed.',
  ]
    .filter(Boolean)
    .join(' ')
}

/** The title and the lines under it: `facts` at the text's size, then `remarks` in smaller type. */
export function describeMasthead({ revision, show, options, voices, changes }) {
  const formatServings = quantity => formatQuantity({ quantity, unit: '' }, options)
  const written = revision.servings && formatServings(revision.servings)
  const tags = show.tags ? revision.tags.filter(tag => tag.trim()) : []
  const label = [formatDate(revision.createdAt, options.locale), revision.authorLabel].filter(Boolean)

  const facts = [
    written && voices.strong(`Serves ${formatServings(revision.servings * options.scale)}`),
    tags.length && voices.aside((written ? SEPARATOR : '') + tags.join(SEPARATOR)),
  ]
  const remarks = [
    show.revisionLabel && [
      voices.quiet([`Revision ${revision.number}`, ...label].join(SEPARATOR)),
      revision.changeSummary && voices.aside(SEPARATOR + revision.changeSummary),
    ],
    options.scale !== 1 && [voices.strong(describeScale(options, written))],
    changes && [voices.quiet(describeChanges(changes, formatServings))],
  ]
  return {
    title: measureParagraph([voices.title(revision.title)]),
    facts: measureParagraph(facts),
    remarks: remarks.filter(Boolean).map(measureParagraph),
  }
}
