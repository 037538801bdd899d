import { formatFactor } from '../../amounts/index.js'
import { captionJottings, sayBake, sayReadings } from '../../cooking/index.js'
import {
  byCookedAt,
  cookedAt,
  cookedScale,
  cookName,
  findRevision,
  listTastings,
  revisionLabel,
} from '../../history/index.js'
import { formatDate, isolate } from '../../words/index.js'
import { measureParagraph } from '../type/measureParagraph.js'

export const SEPARATOR = '\u00a0· '

/** Those of the phrases that there are, on one line. */
export const dotted = phrases => phrases.filter(Boolean).map(isolate).join(SEPARATOR)

/**
 * Each cook and its further tastings, oldest first, as `{ id, rating, byline, notes }`. A cook of another revision than
 * `revision` says which.
 */
export function describeTastings(document, revision, sessions, { voices, locale, decimalMark, hasNotes }) {
  const describe = ({ id, rating, notes }, facts) => ({
    id,
    rating,
    byline: measureParagraph([voices.quiet(dotted(facts))]),
    notes: measureParagraph([hasNotes && voices.plain(notes)]),
  })
  const withCounterNotes = session => {
    const jottings = captionJottings(session, findRevision(document, session.revisionId), locale)
    const lines = [
      dotted(sayReadings(session, { decimalMark })),
      ...jottings.map(({ caption, text }) => `${caption}: ${isolate(text)}`),
      session.notes,
    ]
    return { ...session, notes: lines.filter(Boolean).join('\n') }
  }
  const inOrder = [...sessions].sort(byCookedAt)
  return inOrder.flatMap(session => [
    describe(withCounterNotes(session), [
      `Cooked ${formatDate(cookedAt(session), locale)}`,
      cookName(session),
      cookedScale(session) !== 1 && `${formatFactor(cookedScale(session), decimalMark)} batch`,
      sayBake(session),
      session.revisionId !== revision.id && `from ${revisionLabel(findRevision(document, session.revisionId))}`,
    ]),
    ...listTastings(session)
      .filter(({ id }) => id !== session.id)
      .map(tasting => describe(tasting, [`Tasted ${formatDate(tasting.tastedAt, locale)}`, tasting.name])),
  ])
}
