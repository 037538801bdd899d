import * as v from 'valibot'

import { showRow, spellRuns } from '../amounts/index.js'
import { idFrom } from '../files/index.js'
import { cached } from '../helpers.js'
import { isId, listOpinions, readMark, setMark, setMarks } from '../history/index.js'
import { LISTS, matchRows, rowHeading, rowKey } from '../recipe/index.js'
import { findChange } from './changes.js'
import { tickIdeas } from './ideas.js'
import { readingId } from './readings.js'
import { recordChanges } from './recordChanges.js'
import { changeLiveSession, findSession, finishCook, recordCooked, recordTicks, replaceSession } from './sessions.js'
import { typedAt } from './usedAmounts.js'

// One open cook can make several versions side by side, each `{ id, letter, revisionId, ideaId? }`. Finish makes a cook of each.

export const LETTERS = ['A', 'B', 'C', 'D']

const id = v.custom(isId)
const versionsShape = v.pipe(
  v.array(v.object({ id, revisionId: id, ideaId: v.optional(id), letter: v.picklist(LETTERS) })),
  v.minLength(2),
  v.maxLength(LETTERS.length),
)

export const areVersions = stored => v.is(versionsShape, stored)

/** Each version can have a reading of the same name, so until Finish it goes by an id of its own. */
export const versionReadingId = (versionId, name) => idFrom(`${versionId} ${readingId(name)}`)

/** Says that these jottings, readings or photos of an open cook are of one version only. */
export const assignToVersion = (document, sessionId, ids, versionId, stamp) =>
  changeLiveSession(document, sessionId, session =>
    setMarks(
      session,
      ids.map(on => ({ kind: 'ofVersion', on, value: versionId })),
      stamp,
    ),
  )

const ownerOf = (session, { on }) => readMark(session, 'ofVersion', on)

/** What was noted of one version, or with null of them all. */
const notedOf = (session, versionId) =>
  listOpinions(session)
    .filter(mark => mark.kind !== 'ofVersion' && ownerOf(session, mark) === versionId)
    .map(mark => (mark.kind === 'reading' ? { ...mark, on: readingId(mark.value.name) } : mark))

const unmarked = ({ markVersions, ...session }) => session

/** An open cook with only what was noted of all its versions. */
export const sharedByVersions = cached(session => ({
  ...session,
  markVersions: session.markVersions?.filter(mark => !ownerOf(session, mark)),
}))

/**
 * A version in the shape of a cook, so that whatever ticks, changes or times a cook serves it too. Its id stands under its
 * cook's, so all that is stored for it goes when the cook's does.
 */
export const versionAsCook = cached(session =>
  cached(({ id: versionId, ...version }) => {
    const cook = { ...unmarked(session), ...version, id: `${session.id}/${versionId}`, cookId: session.id, versionId }
    return setMarks(cook, notedOf(session, versionId), { now: new Date(session.startedAt) })
  }),
)

/** Makes the open cook that of one of its versions, with what was noted of that one or of all. */
export function narrowToVersion(document, sessionId, { versionId, revisionId }, stamp) {
  const narrowed = changeLiveSession(document, sessionId, session => {
    const assigned = listOpinions(session).filter(mark => ownerOf(session, mark))
    const cleared = assigned.map(mark => ({ ...mark, value: null }))
    return setMarks(setMarks(session, cleared, stamp), notedOf(session, versionId), stamp)
  })
  return recordCooked(narrowed, sessionId, { revisionId })
}

/**
 * Finishes an open cook as one cook for each of its `versions`, given as `versionAsCook` does with their `scale`, `changes`
 * and `ticks`. `reminder` is that of `finishCook`.
 */
export function finishVersions(document, sessionId, versions, reminder, stamp, options) {
  const open = findSession(document, sessionId)
  if (open?.state !== 'cooking') return document
  const others = versions.slice(1).map(({ versionId }) => {
    const shared = setMarks({ ...unmarked(open), id: versionId }, notedOf(open, null), stamp)
    return setMarks(shared, notedOf(open, versionId), stamp)
  })
  let result = narrowToVersion(
    { ...document, sessions: [...document.sessions, ...others] },
    sessionId,
    versions[0],
    stamp,
  )
  versions.forEach(({ versionId, letter, revisionId, ideaId, scale, changes, ticks }, at) => {
    const cookId = at ? versionId : sessionId
    result = recordTicks(recordCooked(result, cookId, { revisionId, scale }), cookId, ticks)
    result = recordChanges(result, cookId, { revisionId, changes }, stamp, options)
    const cook = setMark(findSession(result, cookId), { kind: 'bake', value: { id: sessionId, letter } }, stamp)
    result = finishCook(replaceSession(result, cook), cookId, reminder, stamp)
    if (ideaId && cook.revisionId !== revisionId) result = tickIdeas(result, [ideaId], cook.revisionId, stamp)
  })
  return result
}

/** For each row of any of these lists, that row in each of them, or null. */
function alignRows(list, lists) {
  const aligned = []
  lists.forEach((rows, column) => {
    const known = new Map(aligned.map(cells => [cells.find(Boolean), cells]))
    const matches = new Map(matchRows(list, [...known.keys()], rows).map(({ left, right }) => [right, known.get(left)]))
    let last = -1
    for (const row of rows) {
      const at = aligned.indexOf(matches.get(row))
      // Each version's steps must read in its own order, so one that has moved is listed in both places.
      if (at < 0 || (list === 'steps' && at < last))
        aligned.splice(
          ++last,
          0,
          lists.map(() => null),
        )
      else last = at
      aligned[last][column] = row
    }
  })
  return aligned
}

/** A row as its version shows it: `{ row, used, amount, words }`. */
function cellOf(list, row, { cooked, changes, showing }) {
  if (list === 'steps') return { row, words: spellRuns(showRow(cooked, list, row, showing).text) }
  const used = typedAt(findChange(changes, list, row.id), showing.scale)
  const { amounts, name, note } = showRow(cooked, list, row, { ...showing, used })
  const [{ text, written }] = amounts
  const words = [name, note].map(runs => spellRuns(runs)).filter(Boolean)
  return { row, used, amount: written ? `${text} (${written})` : text, words: words.join(', ') }
}

/**
 * Versions, each `{ cooked, changes, showing }`, as one list of `ingredients` and one of `steps`. A row has `cells`, with
 * null for a version that lacks it, and `isShared` if it reads the same in all, each at its own batch. A cell `isChanged`
 * if more than a batch sets it apart from the first version's.
 */
export function lineUpVersions(versions) {
  const rowsOf = list =>
    alignRows(
      list,
      versions.map(({ cooked }) => cooked[list]),
    ).map(rows => {
      const isChanged = row => !rows[0] || rowKey(list, row) !== rowKey(list, rows[0])
      const cells = rows.map((row, at) => row && { ...cellOf(list, row, versions[at]), isChanged: isChanged(row) })
      const keys = cells.map(cell => cell && JSON.stringify([cell.amount, cell.words, rowHeading(list, cell.row)]))
      const first = rows.findIndex(Boolean)
      return { ...rows[first], id: `${rows[first].id} ${first}`, list, cells, isShared: new Set(keys).size === 1 }
    })
  return Object.fromEntries(LISTS.map(list => [list, rowsOf(list)]))
}
