import { isYours } from '../document/index.js'
import { isFinished } from '../history/index.js'
import { namelessIn } from '../merge/index.js'
import { countOf } from '../text/index.js'
import { spanRevisions } from '../timeline/index.js'

const LONGEST_SPAN = 30

/** Your `revisions` and finished `cooks` that were made before you gave a name. */
export function unsignedIn(document) {
  const yours = items => namelessIn(items).filter(({ id }) => isYours(document, id))
  return { revisions: yours(document.revisions), cooks: yours(document.sessions.filter(isFinished)) }
}

/** "r1–r3 and 2 cooks", or '' if there is nothing to sign. */
export function describeUnsigned(document) {
  const { revisions, cooks } = unsignedIn(document)
  const span = spanRevisions(revisions)
  return [
    span.length > LONGEST_SPAN ? countOf(revisions.length, 'revision') : span,
    cooks.length && countOf(cooks.length, 'cook'),
  ]
    .filter(Boolean)
    .join(' and ')
}

/** Puts your name on them. `signedAt` tells a merge that the revision was signed afterwards, and not altered. */
export function sign(document, { authorLabel, now }) {
  const { revisions, cooks } = unsignedIn(document)
  const unsigned = new Set([...revisions, ...cooks])
  if (!authorLabel || !unsigned.size) return document
  const signed = (items, fields) => items.map(item => (unsigned.has(item) ? { ...item, ...fields } : item))
  return {
    ...document,
    revisions: signed(document.revisions, { authorLabel, signedAt: now.toISOString() }),
    sessions: signed(document.sessions, { authorLabel }),
  }
}
