import { clip, formatDate } from '../words/index.js'
import { addRevision } from './addRevision.js'
import { isSummaryEdited, revisionAuthor, revisionName, revisionSummary } from './keepersAndNames.js'
import { findHomeLine, findLine } from './lines.js'
import { findRevision } from './lookup.js'

const QUOTABLE = /^[^“”]{1,48}$/

const whose = author => `${clip(author)}’s`

// Its summary speaks of other revisions, as "Combined two branches" does. One made from a one-off try has its own.
const closesBranch = (document, { mergedRevisionId }) =>
  Boolean(mergedRevisionId) && findLine(document, mergedRevisionId).kind !== 'try'

// A summary travels with the file and a number doesn't, so summaries name revisions in other ways.
function mention(document, revision) {
  let origin = revision
  while (findRevision(document, origin.restoredFromId)?.number < origin.number) {
    origin = findRevision(document, origin.restoredFromId)
  }
  if (!origin.parentRevisionId) return 'the first revision'
  const hasOwnSummary = isSummaryEdited(document, origin) || !closesBranch(document, origin)
  const summary = revisionName(document, origin) || (hasOwnSummary ? revisionSummary(document, origin).trim() : '')
  if (QUOTABLE.test(summary)) return `“${summary}”`
  const author = revisionAuthor(document, origin)
  return `${author ? whose(author) : 'the'} revision of ${formatDate(origin.createdAt)}`
}

/** Brings an older revision's content back, row ids included, as a child of its line's current one. */
export function restoreRevision(document, revisionId, stamp) {
  const old = findRevision(document, revisionId)
  const changeSummary = `Restored ${mention(document, old)}`
  const origin = { parentRevisionId: findHomeLine(document, old.id).current.id, restoredFromId: old.id, changeSummary }
  return addRevision(document, old, origin, stamp)
}

/** Closes two branches with a revision that takes one of them whole. */
export function keepBranch(document, keptId, otherId, stamp) {
  const kept = findRevision(document, keptId)
  const changeSummary = `Kept ${mention(document, kept)}`
  return addRevision(document, kept, { parentRevisionId: keptId, mergedRevisionId: otherId, changeSummary }, stamp)
}

/** It quotes neither side's summary, since the cook may have turned down what that one speaks of. */
export function combinedSummary(document, left, right) {
  if (findHomeLine(document, left.id).id && !findHomeLine(document, right.id).id)
    return 'Brought in the main recipe’s changes'
  const [one, other] = [left, right].map(revision => revisionAuthor(document, revision))
  const areTwoCooks = one && other && one !== other
  return areTwoCooks ? `Combined ${whose(one)} and ${whose(other)} changes` : 'Combined two branches'
}
