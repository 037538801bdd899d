import { formatAmount, showOwnAmount } from '../amounts/index.js'
import { compareRevisions, rowMainText } from '../compare/index.js'
import { isCookedByYou } from '../files/index.js'
import { findHomeLine, findRevision, listTastings } from '../history/index.js'
import { LISTS } from '../recipe/index.js'
import { clip, diffText, readableWords } from '../words/index.js'
import { writtenRow } from './changes.js'
import { finishedSessions } from './sessions.js'
import { wordsAlone } from './usedAmounts.js'

// The words that Cook Mode puts under a row: how it differs from last time, or from the recipe.

const LONGEST_QUOTE = 60
const quote = text => `“${clip(text.trim(), LONGEST_QUOTE)}”`

/**
 * Your latest finished cook in the line of `now`, or else in any, as `{ session, revision, earlier, dropped }`; or null.
 * `earlier[list]` maps the id of each row that is different in `now` to what it was, or to null if it is new. `dropped`
 * names the rows that have gone.
 */
export function recallLastTime(document, now) {
  const yours = finishedSessions(document).filter(session => isCookedByYou(document, session))
  const line = findHomeLine(document, now.id)
  const session = yours.find(({ revisionId }) => findHomeLine(document, revisionId) === line) ?? yours[0]
  if (!session) return null
  const revision = findRevision(document, session.revisionId)
  const comparison = compareRevisions(revision, now)
  const differs = ({ status, fields }) => status === 'added' || fields.some(key => key !== 'group')
  const earlierIn = list => new Map(comparison[list].filter(differs).map(({ id, left }) => [id, left]))
  const droppedFrom = list =>
    comparison[list].flatMap(({ status, left }) => {
      if (status !== 'removed') return []
      return list === 'steps' ? quote(left.text) : clip(rowMainText(list, left))
    })
  return {
    session,
    revision,
    earlier: Object.fromEntries(LISTS.map(list => [list, earlierIn(list)])),
    dropped: LISTS.flatMap(droppedFrom),
  }
}

/**
 * Where a recipe stands, in the line of `now`: the latest cook that has been `judged`, yours before anyone's, and your
 * last one if it is `awaiting` its notes. Either may be missing.
 */
export function findLastCooks(document, now) {
  const line = findHomeLine(document, now.id)
  const cooks = finishedSessions(document).filter(({ revisionId }) => findHomeLine(document, revisionId) === line)
  const isJudged = session => listTastings(session).length > 0
  const yours = cooks.filter(session => isCookedByYou(document, session))
  const isAwaiting = yours[0]?.state === 'awaiting_notes' && !isJudged(yours[0])
  return { judged: yours.find(isJudged) ?? cooks.find(isJudged), awaiting: isAwaiting ? yours[0] : undefined }
}

function formerWords(before, after) {
  const gone = readableWords(diffText(before, after)).filter(({ status, text }) => status === 'removed' && text.trim())
  return gone.length ? quote(gone.map(({ text }) => text.trim()).join(' … ')) : ''
}

function formerAmount(before, after, options) {
  const { text, written } = showOwnAmount(before, options)
  // Two amounts can round to the same measure.
  return text === showOwnAmount(after, options).text && written ? `${text} (${written})` : text || 'no amount'
}

/** What a row had that it no longer has, such as "750 g", at the batch and in the units of `options`; or ''. */
function formerOf(list, before, after, options) {
  if (list === 'steps') return formerWords(before.text, after.text)
  const [was, is] = [before, after].map(row => formatAmount(row, { exact: true }))
  // A second measure that went with the amount needn't be quoted.
  const differs = field =>
    was === is ? before[field] !== after[field] : wordsAlone(before[field]) !== wordsAlone(after[field])
  const parts = [was !== is && formerAmount(before, after, options), differs('name') && clip(before.name)]
  const noted = before.note && differs('note') && quote(before.note)
  return [parts.filter(Boolean).join(' '), noted].filter(Boolean).join(', ')
}

/** How a row differs from the last one cooked, or undefined. `options` are those of `showAmount`. */
export function sinceLastTime(lastTime, list, row, options) {
  const before = lastTime?.earlier[list].get(row.id)
  if (before === undefined) return undefined
  if (before === null) return 'new this time'
  const former = formerOf(list, before, row, options)
  return former ? `was ${former}` : 'says more this time'
}

/** How a change differs from the revision. `options` are those of `showAmount`. */
export function againstWritten(revision, { list, row, isSkipped }, options) {
  const written = writtenRow(revision, list, row.id)
  if (isSkipped) return 'Left out'
  if (!written) return 'Added'
  const former = formerOf(list, written, row, options)
  return former ? `Changed from ${former}` : 'Changed'
}
