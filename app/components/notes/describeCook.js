import { formatFactor } from '../../domain/amounts'
import { bakeOf, sayBake } from '../../domain/cooking'
import {
  cookedAt,
  cookedScale,
  cookName,
  findHomeLine,
  findLine,
  findRevision,
  isCurrent,
  listTastings,
  revisionInWords,
  revisionName,
  revisionSummary,
  spanRevisions,
  tallyForTry,
} from '../../domain/history'
import { capitalized, formatDate, formatDateTime } from '../../domain/words'

/** "×½ batch", or nothing for the recipe's own. */
export const describeBatch = (session, { decimalMark }) =>
  cookedScale(session) !== 1 && `${formatFactor(cookedScale(session), decimalMark)} batch`

/** "Revision 3", and then its variant's name, which is blank for the main recipe. */
export const nameRevision = (document, revision) => [
  capitalized(revisionInWords(revision)),
  findHomeLine(document, revision.id).name,
]

function optionOf(document, revision) {
  const parts = [
    ...nameRevision(document, revision),
    revisionName(document, revision),
    isCurrent(document, revision.id) && 'current',
  ]
  return { value: revision.id, label: [...parts, revisionSummary(document, revision)].filter(Boolean).join(' · ') }
}

/** Every revision, latest first, as the options of a Select. */
export const revisionOptions = document => document.revisions.map(revision => optionOf(document, revision)).reverse()

/** One cook of a bake, as `{ letter, title, detail }`. */
export function describeVersion(document, session, device) {
  const revision = findRevision(document, session.revisionId)
  const [label, line] = nameRevision(document, revision)
  const tried = findLine(document, revision.id).kind === 'try' && revisionSummary(document, revision)
  const [title, ...rest] = [tried, line, !tried && label, describeBatch(session, device)].filter(Boolean)
  return { letter: bakeOf(session).letter, title, detail: rest.join(' · ') }
}

/** The phrases that tell one cook from another: when, from which revision, how much and, if known, by whom. */
export function describeCook(document, session, device) {
  // Of a cook that was logged or moved later, only the day is known.
  const isTimed = session.startedAt !== session.finishedAt && !session.firstFinishedAt
  return [
    (isTimed ? formatDateTime : formatDate)(cookedAt(session), device.locale),
    ...nameRevision(document, findRevision(document, session.revisionId)),
    describeBatch(session, device),
    sayBake(session),
    cookName(session),
  ].filter(Boolean)
}

/** "Changed: water 750→770 g", or nothing for a cook that followed a recipe. */
export function describeTry(document, { revisionId }) {
  if (findLine(document, revisionId).kind !== 'try') return ''
  return ['Changed', revisionSummary(document, findRevision(document, revisionId))].filter(Boolean).join(': ')
}

/** "Tasted 3 Mar 2025 · Ana" */
export const describeTasting = ({ tastedAt, name }, { locale }) =>
  [`Tasted ${formatDate(tastedAt, locale)}`, name].filter(Boolean).join(' · ')

/** Where a revision's cooks came from: "from r7" if all are other revisions', "counting r7" if some are, or nothing. */
export function describeOrigin(document, revision) {
  const ids = new Set(tallyForTry(document, revision.id).sessions.map(({ revisionId }) => revisionId))
  const hasOwn = ids.delete(revision.id)
  const others = [...ids].map(id => findRevision(document, id)).sort((a, b) => a.number - b.number)
  return others.length ? `${hasOwn ? 'counting' : 'from'} ${spanRevisions(others)}` : ''
}

/** "Sam: Best yet", where several opinions run on as one text. The cook's own need no name. */
export const quoteTasting = ({ name, notes }, isCooksOwn) => `${name && !isCooksOwn ? `${name}: ` : ''}${notes.trim()}`

/** All that was written of a cook, an opinion a line. */
export const quoteCook = session =>
  listTastings(session)
    .filter(({ notes }) => notes.trim())
    .map(tasting => quoteTasting(tasting, tasting.id === session.id))
    .join('\n')
