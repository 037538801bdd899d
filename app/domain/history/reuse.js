import { formatDate } from '../text/index.js'
import { clip } from '../words/index.js'
import { addRevision } from './addRevision.js'
import { revisionName, summaryOf } from './labels.js'
import { homeLineOf } from './lines.js'
import { revisionOf } from './lookup.js'

const QUOTED = 80

// A summary travels with the file and a number doesn't, so summaries name revisions in other ways.
function mention(document, revision) {
  const { parentRevisionId, createdAt } = revision
  const changeSummary = revisionName(document, revision) || summaryOf(document, revision)
  if (!parentRevisionId) return 'the first revision'
  return changeSummary.trim() ? `“${clip(changeSummary, QUOTED)}”` : `the revision of ${formatDate(createdAt)}`
}

/** Brings an older revision's content back, row ids included, as a child of its line's current one. */
export function restoreRevision(document, revisionId, stamp) {
  const old = revisionOf(document, revisionId)
  const changeSummary = `Restored ${mention(document, old)}`
  const origin = { parentRevisionId: homeLineOf(document, old.id).current.id, restoredFromId: old.id, changeSummary }
  return addRevision(document, old, origin, stamp)
}

/** Closes two branches with a revision that takes one of them whole. */
export function keepBranch(document, keptId, otherId, stamp) {
  const [kept, other] = [keptId, otherId].map(id => revisionOf(document, id))
  const changeSummary = `Kept ${mention(document, kept)} over ${mention(document, other)}`
  return addRevision(document, kept, { parentRevisionId: keptId, mergedRevisionId: otherId, changeSummary }, stamp)
}

export const combinedSummary = (document, left, right) =>
  homeLineOf(document, left.id).id && !homeLineOf(document, right.id).id
    ? 'Brought in the main recipe’s changes'
    : `Combined ${mention(document, left)} with ${mention(document, right)}`
