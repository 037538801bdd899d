import {
  findLine,
  isFinished,
  revisionAuthor,
  setMarks,
  spanRevisions,
  tallyForRevision,
  testerOf,
} from '../history/index.js'
import { sayCount } from '../words/index.js'
import { isYours } from './device.js'

const LONGEST_SPAN = 30

function isTestersTry(document, { id }) {
  const [first] = findLine(document, id).kind === 'try' ? tallyForRevision(document, id).sessions : []
  return Boolean(first && testerOf(first))
}

/** Your `revisions` and finished `cooks` that were made before you gave a name. */
function unsignedIn(document) {
  return {
    revisions: document.revisions.filter(
      revision =>
        !revisionAuthor(document, revision) && isYours(document, revision.id) && !isTestersTry(document, revision),
    ),
    cooks: document.sessions.filter(cook => !cook.authorLabel && isFinished(cook) && isYours(document, cook.id)),
  }
}

/** "r1–r3 and 2 sessions", or '' if there is nothing to sign. */
export function describeUnsigned(document) {
  const { revisions, cooks } = unsignedIn(document)
  const span = spanRevisions(revisions)
  return [
    span.length > LONGEST_SPAN ? sayCount(revisions.length, 'revision') : span,
    cooks.length && sayCount(cooks.length, 'session'),
  ]
    .filter(Boolean)
    .join(' and ')
}

/** Puts your name on them. A revision never changes, so there the name is a mark beside it. */
export function sign(document, { authorLabel, now }) {
  const { revisions, cooks } = unsignedIn(document)
  if (!authorLabel || !(revisions.length + cooks.length)) return document
  const unsigned = new Set(cooks)
  const sessions = document.sessions.map(cook => (unsigned.has(cook) ? { ...cook, authorLabel } : cook))
  const marks = revisions.map(({ id }) => ({ kind: 'author', on: id, value: authorLabel }))
  return setMarks({ ...document, sessions }, marks, { now })
}
