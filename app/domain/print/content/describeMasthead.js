import { formatQuantity, spellRuns } from '../../amounts/index.js'
import { isChange } from '../../compare/index.js'
import { EXTRAS, listExtras, readYieldUnit, yieldText } from '../../recipe/index.js'
import { anyOfList, formatDate, pattern, sayCount } from '../../words/index.js'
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

// "Prep time: 15 min", but not the sentence "Tip: chill it first."
const DETAIL = /^\p{L}[^:.!?]{0,23}: .*[^.!?:\s]\s*$/u
const TAGS = pattern()`^${anyOfList('tagLabels')}:`
const ADDRESS = /https?:\/\/(?:www\.)?([^\s/?#]+)[^\s)]*/g

/** Lines such as times and nutrition as one paragraph, with their labels in italics. */
function runTogether(lines, { voices, show, isInBook }) {
  return lines
    .filter(runs => !isInBook || show.tags || !TAGS.test(spellRuns(runs)))
    .flatMap((runs, line) => {
      let toValue = spellRuns(runs).indexOf(':') + 1
      const voiced = runs.flatMap(run => {
        const label = run.text.slice(0, toValue)
        toValue -= label.length
        return [
          { ...voices.aside(label), underline: run.underline },
          { ...run, text: run.text.slice(label.length) },
        ]
      })
      return [line > 0 && voices.plain('\u00a0\u00a0 '), ...voiced]
    })
}

/**
 * The description, a line at a time so that it can pass from page to page. A blank line starts a paragraph. One that is
 * only a list of details is run together, and `isSmall`.
 */
export function describeHeadnote(source) {
  const { voices, changes } = source
  const paragraphs = []
  for (const { field, text } of shownExtras(source).filter(extra => extra.field.prose)) {
    paragraphs.push([[]])
    for (const run of markedWords(text, changes?.comparison[field.key].words, voices.plain)) {
      run.text.split(/(\n\s*)/).forEach((piece, at) => {
        const lines = paragraphs.at(-1)
        if (at % 2 === 0) lines.at(-1).push({ ...run, text: piece })
        else if (piece.includes('\n', 1)) paragraphs.push([[]])
        else lines.push([])
      })
    }
  }
  return paragraphs
    .flatMap(lines =>
      lines.length > 1 && lines.every(runs => DETAIL.test(spellRuns(runs)))
        ? { text: measureParagraph(runTogether(lines, source)), startsParagraph: true, isSmall: true }
        : lines.map((runs, at) => ({ text: measureParagraph(runs), startsParagraph: !at })),
    )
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
      .map(({ field, text }) => [
        voices.quiet(`${field.label}: ${source.isInBook ? text.replace(ADDRESS, '$1') : text}`),
      ]),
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
