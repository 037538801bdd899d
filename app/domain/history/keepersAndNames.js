import { fits, LIMITS } from '../recipe/index.js'
import { findHomeLine } from './lines.js'
import { findRevision, revisionLabel } from './lookup.js'
import { readMark, setMark } from './marks/marks.js'

export const isKeeper = (document, revisionId) => Boolean(readMark(document, 'keeper', revisionId))

/** Pins a revision as the keeper of its line, and unpins the others. */
export function pinKeeper(document, revisionId, stamp) {
  const others = findHomeLine(document, revisionId).keepers.filter(({ id }) => id !== revisionId)
  const cleared = others.reduce((held, { id }) => unpinKeeper(held, id, stamp), document)
  return setMark(cleared, { kind: 'keeper', on: revisionId, value: true }, stamp)
}

export const unpinKeeper = (document, revisionId, stamp) =>
  setMark(document, { kind: 'keeper', on: revisionId, value: null }, stamp)

/** The name that a revision was saved with, or else the one that was put on it afterwards, or ''. */
export const revisionAuthor = (document, revision) =>
  revision.authorLabel || (readMark(document, 'author', revision.id) ?? '')

/** The name that a cook gave a revision, or ''. */
export const revisionName = (document, revision) => readMark(document, 'revisionName', revision.id) ?? ''

/** "r4", or "r4 · Christmas loaf". */
export const revisionTitle = (document, revision) =>
  [revisionLabel(revision), revisionName(document, revision)].filter(Boolean).join(' · ')

/** A revision's summary before any correction. Where a file without notes withheld it, the app has made one. */
export function savedSummary({ changeSummary, withheld, madeSummary }) {
  if (changeSummary || !Array.isArray(withheld) || !withheld.includes('changeSummary')) return changeSummary
  return typeof madeSummary === 'string' && fits(madeSummary, LIMITS.changeSummary) ? madeSummary : ''
}

/** A revision's summary as it reads now, with any correction. */
export const revisionSummary = (document, revision) =>
  readMark(document, 'summary', revision.id) ?? savedSummary(revision)

export const isSummaryEdited = (document, revision) => revisionSummary(document, revision) !== savedSummary(revision)

/** Names a revision and corrects its summary. A blank name is none, and the summary as it was saved is no correction. */
export function relabelRevision(document, revisionId, { name, summary }, stamp) {
  const isAsSaved = summary?.trim() === savedSummary(findRevision(document, revisionId)).trim()
  const edits = [
    name !== undefined && { kind: 'revisionName', value: name.trim() || null },
    summary !== undefined && { kind: 'summary', value: isAsSaved ? null : summary.trim() },
  ]
  return edits.filter(Boolean).reduce((held, edit) => setMark(held, { ...edit, on: revisionId }, stamp), document)
}
