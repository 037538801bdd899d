import { compareRevisions, writtenSummary } from '../../compare/index.js'
import { formHeading, listTestSheets, questionsOf, TEST_FORM } from '../../cooking/index.js'
import {
  amountChoices,
  findLine,
  findRevision,
  listTastings,
  revisionAuthor,
  revisionInWords,
  revisionLabel,
  revisionSummary,
  tallyForTry,
  titleAt,
} from '../../history/index.js'
import { coverOf } from '../../photos/index.js'
import { capitalized, formatDate, isRightToLeft } from '../../words/index.js'
import { measureParagraph } from '../type/measureParagraph.js'
import { describeBatches } from './describeBatches.js'
import { describeIdeas } from './describeIdeas.js'
import { describeHeadnote, describeMasthead } from './describeMasthead.js'
import { describePhotos } from './describePhotos.js'
import { describeIngredients, describeRemoved, describeSteps } from './describeRows.js'
import { makeVoices } from './voices.js'

function changesSinceParent(document, revision) {
  const parent = findRevision(document, revision.parentRevisionId)
  if (!parent) return null
  const comparison = compareRevisions(parent, revision)
  const byId = rows => new Map(rows.map(row => [row.id, row]))
  return { parent, comparison, ingredients: byId(comparison.ingredients), steps: byId(comparison.steps) }
}

function describeCooks(document, { revision, options, voices }) {
  return tallyForTry(document, revision.id).sessions.flatMap(session => {
    const cooked = findRevision(document, session.revisionId)
    const origin = cooked.id !== revision.id && `from ${revisionInWords(cooked)}`
    return listTastings(session).map(({ id, name, tastedAt, rating, notes }) => {
      const byline = [formatDate(tastedAt, options.locale), name, origin].filter(Boolean).join(', ')
      return {
        id,
        rating,
        byline: measureParagraph([voices.strong(byline)]),
        notes: measureParagraph([voices.plain(notes)]),
      }
    })
  })
}

function describeTestForm(document, { revision, voices }) {
  const label = text => measureParagraph([voices.strong(text)])
  const { name, day, rating, changed, notes } = TEST_FORM
  return {
    heading: formHeading(revision),
    blanks: [name, day].map(label),
    rating: label(rating),
    questions: [changed, notes, ...questionsOf(listTestSheets(document).at(-1))].map(label),
  }
}

export function readsRightToLeft({ title, ingredients, steps }) {
  const texts = [title, ...ingredients.map(row => row.name), ...steps.map(row => row.text)]
  return texts.filter(isRightToLeft).length > texts.length / 2
}

/**
 * Everything that a revision's pages will say, measured but not yet sized, wrapped or placed. The option `names` is a
 * `{ title, tags }` to print in place of the revision's own.
 */
export function describeRecipe(document, revisionId, layout, given = {}) {
  const { scale = 1, units = 'asWritten', locale, region, decimalMark = '.' } = given
  const written = findRevision(document, revisionId)
  if (!written) throw new Error('This recipe has no such revision.')
  if (!(scale > 0 && Number.isFinite(scale))) throw new Error('The scale is not a number above 0.')

  const { show } = layout
  const revision = { ...written, title: titleAt(document, written), tags: written.tags ?? document.tags }
  const voices = makeVoices(layout.typeface, given)
  const changes = show.changes ? changesSinceParent(document, revision) : null
  const options = { scale, units, locale, region, decimalMark, choices: amountChoices(document) }
  const source = { revision: { ...revision, ...given.names }, show, options, voices, changes, isInBook: given.isInBook }
  source.variant = findLine(document, revisionId).name
  source.author = revisionAuthor(document, revision)
  // A summary may well quote the last tester.
  const keepsQuiet = show.testForm && !show.cookNotes
  source.summary =
    keepsQuiet || !show.revisionLabel ? '' : (show.changes ? revisionSummary : writtenSummary)(document, written)
  source.batches = describeBatches(document, source, layout.batches)
  const covers = [layout.coverPlace !== 'none' && coverOf(document)].filter(Boolean)
  return {
    voices,
    rtl: readsRightToLeft(revision),
    title: source.revision.title,
    label: revisionLabel(revision),
    runningLabel: capitalized(revisionInWords(revision)),
    parentNumber: changes?.parent.number,
    hasMarks: changes?.comparison.changeCount > 0,
    batches: source.batches,
    cover: describePhotos(document, covers, { hasPhotos: given.hasPhotos, locale })[0],
    masthead: describeMasthead(source),
    headnote: describeHeadnote(source),
    groups: describeIngredients(source),
    steps: describeSteps(source),
    removed: describeRemoved(source),
    ideas: show.ideas ? describeIdeas(document, { voices, decimalMark }) : null,
    testForm: show.testForm ? describeTestForm(document, source) : null,
    cooks: show.cookNotes ? describeCooks(document, source) : [],
  }
}
