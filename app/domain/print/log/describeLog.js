import { describeRow, fitDigest, listChanges } from '../../compare/index.js'
import { listTestSheets } from '../../cooking/index.js'
import {
  cookedAt,
  findLine,
  formatScore,
  isKeeper,
  lineName,
  revisionAuthor,
  revisionLabel,
  revisionName,
  revisionSummary,
  spanRevisions,
  tallyForRevision,
  tallyForTry,
} from '../../history/index.js'
import { photosOf } from '../../photos/index.js'
import { tryKey } from '../../recipe/index.js'
import {
  ABRIDGED,
  columnLabel,
  outcomeText,
  preferenceText,
  ratingText,
  readingsText,
  sideLabel,
  TOGETHER,
} from '../../tries/index.js'
import { formatDate, isolate, sayCount } from '../../words/index.js'
import { describePhotos } from '../content/describePhotos.js'
import { describeTastings, dotted, SEPARATOR } from '../content/describeTastings.js'
import { markedRuns } from '../content/markedRuns.js'
import { measureParagraph } from '../type/measureParagraph.js'

// The characters kept on each side of an edit in a long step.
const CONTEXT = 40
const MOST_TIED = 3
const MOST_FINDINGS = 8
const LONGEST_FINDING = 400

function describeBest({ best, scope }, decimalMark) {
  if (!best.length) return null
  const among = scope.id === 'all' ? '' : ' of these'
  const [{ cooks }] = best
  if (best.length === 1) return `Rated best${among}: ${columnLabel(best[0])}, ${ratingText(cooks, decimalMark)}.`
  const tied = best.length > MOST_TIED ? `${best.length} tries` : best.map(columnLabel).join(', ')
  return `Tied for best${among}, at ${formatScore(cooks.average, decimalMark)} of 5 stars: ${tied}.`
}

export function describeLogMasthead(log, { voices, locale, decimalMark }) {
  const { document, scope, closing } = log
  const { revisions } = scope
  const sessions = revisions.flatMap(({ id }) => tallyForRevision(document, id).sessions)
  const times = [...revisions.map(({ createdAt }) => createdAt), ...sessions.map(cookedAt)].map(Date.parse)
  const days = new Set(
    [Math.min, Math.max].map(end =>
      formatDate(
        times.reduce((a, b) => end(a, b)),
        locale,
      ),
    ),
  )
  const count = sayCount(document.revisions.length, 'revision')
  const facts = [
    scope.id === 'all' ? count : `${revisions.length} of ${count}`,
    sessions.length && sayCount(sessions.length, 'session'),
    [...days].join(' to '),
  ]
  const keepers = closing.revisions.map(revisionLabel).join(', ')
  const verdicts = [
    closing.isKeeper && `${closing.revisions.length > 1 ? 'Favourites' : 'Favourite'}: ${keepers}.`,
    describeBest(log, decimalMark),
  ]
  return {
    title: measureParagraph([voices.title(document.title)]),
    facts: measureParagraph([voices.emphatic('Development log'), voices.aside(SEPARATOR + dotted(facts))]),
    remarks: [
      scope.id !== 'all' && voices.quiet(`${isolate(scope.label)} only: ${spanRevisions(revisions)}.`),
      log.person && voices.quiet(`One cook’s sessions only: ${isolate(log.person)}.`),
      voices.quiet(verdicts.filter(Boolean).join(' ')),
    ].map(run => measureParagraph([run])),
  }
}

/** The steps that came, went or were reworded, which a digest only counts. */
function describeStepChanges(comparison, { voices, decimalMark }) {
  return listChanges(comparison)
    .filter(({ section, row }) => section === 'steps' && (row.words || row.status === 'added' || !row.right))
    .map(({ section, row }) => {
      const line = describeRow(section, row, { decimalMark, context: CONTEXT })
      const number = voices.strong(`Step ${line.numbers.right ?? line.numbers.left} `)
      return { mark: line.mark, text: measureParagraph([number, ...markedRuns(line, null, voices)]) }
    })
}

/** Each try, as `{ id, label, headline, byline, changes, steps, tastings }`. */
export function describeEntries(log, options) {
  const { document, entries } = log
  const { voices, locale, decimalMark, hasWords } = options
  const sentAt = new Map(listTestSheets(document).map(sheet => [sheet.revisionId, sheet.sentAt]))
  const firstAlike = new Map()
  for (const revision of [...document.revisions].reverse()) firstAlike.set(tryKey(document, revision), revision)

  return entries.map(({ revision, earlier, comparison, phrases }, at) => {
    const { id } = revision
    const line = findLine(document, id)
    const original = firstAlike.get(tryKey(document, revision))
    const cooks = tallyForTry(document, id)
    const own = tallyForRevision(document, id).sessions
    const summary = revisionSummary(document, revision)
    const digest = dotted(phrases).replace(/^×/, 'batch ×')
    // The save sheet offers the digest as the summary, and once is enough.
    const isOwnWords = summary.trim() && summary !== fitDigest(phrases, summary.length)
    const headline = dotted([revisionName(document, revision), isOwnWords && summary])
    const since = earlier && earlier !== entries[at - 1]?.revision ? `Since ${revisionLabel(earlier)}: ` : ''
    const rank = log.isBest(revision) && (log.best.length > 1 ? 'Tied for best' : 'Best rated')
    const standing = dotted([isKeeper(document, id) && 'Favourite', rank])
    const facts = dotted([
      formatDate(revision.createdAt, locale),
      revisionAuthor(document, revision),
      line.kind !== 'main' && lineName(line),
      sentAt.has(id) && `sent out for testing ${formatDate(sentAt.get(id), locale)}`,
      original !== revision && `ingredients and steps as in ${revisionLabel(original)}`,
      // One cook's stars say it all.
      cooks.sessions.length > Math.min(own.length, 1) && ratingText(cooks, decimalMark),
    ])
    return {
      id,
      name: revisionLabel(revision),
      label: measureParagraph([voices.heading(revisionLabel(revision))]),
      byline: measureParagraph([standing && voices.emphatic(standing + SEPARATOR), voices.quiet(facts)]),
      headline: measureParagraph(headline ? [voices.strong(headline)] : [voices.aside(since), voices.strong(digest)]),
      changes: measureParagraph(headline ? [voices.aside(since), voices.plain(digest)] : []),
      steps: hasWords && comparison ? describeStepChanges(comparison, options) : [],
      photos: describePhotos(document, own.flatMap(photosOf), options),
      tastings: describeTastings(document, revision, own, options),
    }
  })
}

/** The pairs of rated tries that differ in one thing only, the largest effect first, as `{ lead, items }`. */
export function describeFindings(
  { findings: { together, single: findings, kitchen, isAbridged } },
  { voices, decimalMark },
) {
  const some = findings.length > MOST_FINDINGS ? ` These ${MOST_FINDINGS} of ${findings.length} differ most.` : ''
  const leftOut = isAbridged ? ` ${ABRIDGED}` : ''
  const first = together.length ? `Pairs cooked side by side. ${TOGETHER} ` : ''
  const rest =
    findings.length + kitchen.length ? `${first ? 'Then rated' : 'Rated'} tries that differ in one thing only.` : ''
  return {
    lead: measureParagraph([
      voices.aside(`${(first + rest).trim()}${leftOut}${some} A few sessions are a hint, not proof.`),
    ]),
    items: [together, findings, kitchen]
      .flatMap(list => list.slice(0, MOST_FINDINGS))
      .map(finding => {
        const [from, to] = [finding.from, finding.to].map(sideLabel)
        const pair = from === to ? `${from} both times` : `${from} ${finding.from.letter ? 'beside' : 'and'} ${to}`
        return measureParagraph([
          voices.strong(
            `${fitDigest(
              finding.changes.map(({ phrase }) => phrase),
              LONGEST_FINDING,
            )}: `,
          ),
          voices.plain(outcomeText(finding, decimalMark)),
          voices.aside(` (${pair})`),
          preferenceText(finding) && voices.plain(`. ${preferenceText(finding)}`),
          readingsText(finding) && voices.plain(`. ${readingsText(finding)}`),
        ])
      }),
  }
}
