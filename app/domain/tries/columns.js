import { groupBy } from '../helpers.js'
import {
  bestFirst,
  bestRated,
  cookedAt,
  cookedScale,
  findHomeLine,
  findLine,
  formatScore,
  isKeeper,
  lineName,
  listTastings,
  revisionLabel,
  revisionName,
  tallyForRevision,
  tallyForTry,
} from '../history/index.js'
import { tryKey } from '../recipe/index.js'
import { sayCount } from '../words/index.js'
import { averageOn } from './readings.js'

export const cookedRevisions = document =>
  document.revisions.filter(({ id }) => tallyForRevision(document, id).sessions.length)

/** What the table starts on: the revisions that were cooked, or all of them until one is. */
export function triedRevisions(document) {
  const cooked = cookedRevisions(document)
  return cooked.length ? cooked : document.revisions
}

/**
 * A column for each different recipe among `revisions`, oldest first:
 * `{ id, revision, repeats, cooks, date, name, line, isKeeper, isBest }`. Its `repeats` are the other revisions with the same
 * ingredients and steps, and its `date` is that of its first cook, or else of its saving. `line` is '' on the main line.
 * It stands `at` a place, after the column `before` it.
 */
export function makeColumns(document, revisions) {
  const keyOf = revision => tryKey(document, revision)
  const alike = groupBy(document.revisions, keyOf)
  const columns = [...groupBy(revisions, keyOf)].map(([key, [revision]]) => {
    const repeats = alike.get(key).filter(({ id }) => id !== revision.id)
    const all = [revision, ...repeats]
    const cooks = tallyForTry(document, revision.id)
    const line = findLine(document, revision.id)
    const times = cooks.sessions.length ? cooks.sessions.map(cookedAt) : [revision.createdAt]
    return {
      id: revision.id,
      revision,
      repeats,
      cooks,
      date: times.map(Date.parse).reduce((a, b) => Math.min(a, b)),
      name: all.map(repeat => revisionName(document, repeat)).find(Boolean) ?? '',
      line: line.kind === 'main' ? '' : lineName(line),
      isKeeper: all.some(({ id }) => isKeeper(document, id)),
    }
  })
  const rated = columns.filter(({ cooks }) => cooks.average)
  const best = new Set(rated.length > 1 ? bestRated(rated, ({ cooks }) => cooks) : [])
  for (const column of columns) column.isBest = best.has(column)
  columns.sort((a, b) => a.date - b.date || a.revision.number - b.revision.number)
  return columns.map((column, at) => Object.assign(column, { at, before: columns[at - 1] }))
}

/** The column that one is marked against: the `reference`, or without one the try before it. The first has only itself. */
export const markedAgainst = (column, reference) => reference ?? column.before ?? column

/** `order` is 'date', 'rating', or the id of a score of the cook's own, with the rating to break its ties. */
export const orderColumns = (columns, order) =>
  order === 'date'
    ? columns
    : [...columns].sort((a, b) => averageOn(order, b) - averageOn(order, a) || bestFirst(a.cooks, b.cooks))

/** The column to mark all the others against, until one is chosen: the keeper, or the best, or the first. Of equals, the main recipe's. */
export function defaultReference(document, columns) {
  const keepers = columns.filter(column => column.isKeeper)
  const tied = bestRated([...columns].reverse(), ({ cooks }) => cooks)
  const best = tied.find(({ line }) => !line) ?? tied[0]
  return (
    keepers.findLast(({ id }) => findHomeLine(document, id).kind === 'main') ?? keepers.at(-1) ?? best ?? columns[0]
  )
}

/** "r2", or "r2 = r5" for a try that was saved twice. */
export function columnLabel({ revision, repeats }) {
  const [repeat] = repeats
  return repeat
    ? `${revisionLabel(revision)} = ${revisionLabel(repeat)}${repeats.length > 1 ? '…' : ''}`
    : revisionLabel(revision)
}

/** All that was written of a column's cooks, oldest first, as tastings with the `scale` of their batch. */
export const columnNotes = ({ cooks }) =>
  cooks.sessions
    .flatMap(session => listTastings(session).map(tasting => ({ ...tasting, scale: cookedScale(session) })))
    .filter(({ notes }) => notes.trim())
    .sort((a, b) => Date.parse(a.tastedAt) - Date.parse(b.tastedAt))

/** "4.5 stars from 2 cooks", "cooked once, not rated", "not cooked yet". */
export function ratingText({ sessions, ratings, average }, decimalMark) {
  if (!sessions.length) return 'not cooked yet'
  if (!average) return `${sayCount(sessions.length, 'session')}, not rated`
  const score = formatScore(average, decimalMark)
  const cooks = ratings.length < sessions.length ? `${ratings.length} of ${sessions.length} sessions` : ''
  return `${score} ${score === '1' ? 'star' : 'stars'} from ${cooks || sayCount(ratings.length, 'session')}`
}
