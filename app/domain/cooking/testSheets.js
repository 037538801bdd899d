import { ascending } from '../helpers.js'
import { findRevision, readMarks, revisionInWords, setMark } from '../history/index.js'
import { logCook } from './log.js'
import { recordChanges } from './recordChanges.js'

/**
 * A revision as it went out for testing. A reply is read against it, so that a batch or other units are no change.
 *
 * @typedef TestSheet
 * @property revisionId With the `scale`, `units` and `region` that it was written out in.
 * @property questions The cook's own, one to a line.
 * @property sentAt When it last went out.
 */

/** What every sheet asks. The lists for replies in languages/en.js read these back. */
export const TEST_FORM = {
  name: 'Your name',
  day: 'Date cooked',
  rating: 'Stars (1 to 5)',
  changed: 'What you changed',
  notes: 'How it went',
}

export const formHeading = revision => `Your test of ${revisionInWords(revision)}`

/** The sheets that went out, each with its `id`, the latest last. */
export const listTestSheets = document =>
  [...readMarks(document, 'testSheet')]
    .map(([id, sheet]) => ({ ...sheet, id }))
    .filter(({ revisionId }) => findRevision(document, revisionId))
    .sort((a, b) => ascending(a.sentAt, b.sentAt))

export const questionsOf = sheet =>
  sheet?.questions
    .split('\n')
    .map(line => line.trim())
    .filter(Boolean) ?? []

/** "4f2a-9c1b07", which a reply quotes back. Revisions' numbers can change in a merge, so it is made of ids. */
export const sheetCode = (recipeId, sheetId = '') => `${recipeId.slice(-4)}-${sheetId.slice(-6)}`

/** Records that a sheet goes out, as the last of `listTestSheets`. The same sheet for another tester is no new one. */
export function sendOut(document, { revisionId, scale, units, region, questions }, stamp) {
  const sheet = {
    revisionId,
    scale,
    units,
    ...(region && { region }),
    questions: questionsOf({ questions }).join('\n'),
  }
  const same = listTestSheets(document).find(other => Object.keys(sheet).every(key => other[key] === sheet[key]))
  // Another device's clock may be ahead.
  const after = Date.parse(listTestSheets(document).at(-1)?.sentAt) + 1 || 0
  const value = { ...sheet, sentAt: new Date(Math.max(stamp.now, after)).toISOString() }
  return setMark(document, { kind: 'testSheet', on: same?.id ?? stamp.newId(), value }, stamp)
}

/** Logs a tester's session, as the last of `sessions`, and on a try if they made `changes`. The rest is as for `logCook`. */
export function takeReply(document, { changes, ...facts }, stamp, options) {
  const logged = logCook(document, facts, stamp)
  // The try isn't yours, and their name would be frozen into it, where a file without notes couldn't leave it out.
  const nameless = { ...stamp, authorLabel: undefined }
  return recordChanges(logged, logged.sessions.at(-1).id, { revisionId: facts.revisionId, changes }, nameless, options)
}
