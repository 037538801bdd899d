import { tryKey } from '../content/index.js'
import {
  bestFirst,
  bestOf,
  cookedAt,
  cooksMadeFrom,
  cooksOf,
  homeLineOf,
  isKeeper,
  lineName,
  lineOf,
  revisionLabel,
  revisionName,
  scaleOf,
  tastingsOf,
} from '../history/index.js'
import { formatQuantity } from '../quantity/index.js'
import { countOf, groupBy } from '../text/index.js'

export const cookedRevisionsOf = document =>
  document.revisions.filter(({ id }) => cooksMadeFrom(document, id).sessions.length)

/** What the table starts on: the revisions that were cooked, or all of them until one is. */
export function triedRevisionsOf(document) {
  const cooked = cookedRevisionsOf(document)
  return cooked.length ? cooked : document.revisions
}

/**
 * A column for each different recipe among `revisions`, oldest first:
 * `{ id, revision, twins, cooks, date, name, line, isKeeper, isBest }`. Its `twins` are the other revisions with the same
 * ingredients and steps, and its `date` is that of its first cook, or else of its saving. `line` is '' on the main line.
 */
export function columnsOf(document, revisions) {
  const keyOf = revision => tryKey(document, revision)
  const alike = groupBy(document.revisions, keyOf)
  const columns = [...groupBy(revisions, keyOf)].map(([key, [revision]]) => {
    const twins = alike.get(key).filter(({ id }) => id !== revision.id)
    const all = [revision, ...twins]
    const cooks = cooksOf(document, revision.id)
    const line = lineOf(document, revision.id)
    const times = cooks.sessions.length ? cooks.sessions.map(cookedAt) : [revision.createdAt]
    return {
      id: revision.id,
      revision,
      twins,
      cooks,
      date: times.map(Date.parse).reduce((a, b) => Math.min(a, b)),
      name: all.map(twin => revisionName(document, twin)).find(Boolean) ?? '',
      line: line.kind === 'main' ? '' : lineName(line),
      isKeeper: all.some(({ id }) => isKeeper(document, id)),
    }
  })
  const rated = columns.filter(({ cooks }) => cooks.average)
  const best = new Set(rated.length > 1 ? bestOf(rated, ({ cooks }) => cooks) : [])
  for (const column of columns) column.isBest = best.has(column)
  return columns.sort((a, b) => a.date - b.date || a.revision.number - b.revision.number)
}

/** `order` is 'date' or 'rating'. */
export const orderColumns = (columns, order) =>
  order === 'rating' ? [...columns].sort((a, b) => bestFirst(a.cooks, b.cooks)) : columns

/** The column that the others are marked against until one is chosen: the keeper, or the best, or the first. */
export function referenceOf(document, columns) {
  const keepers = columns.filter(column => column.isKeeper)
  const [best] = bestOf([...columns].reverse(), ({ cooks }) => cooks)
  return keepers.findLast(({ id }) => homeLineOf(document, id).kind === 'main') ?? keepers.at(-1) ?? best ?? columns[0]
}

/** "r2", or "r2 = r5" for a try that was saved twice. */
export function labelOf({ revision, twins }) {
  const [twin] = twins
  return twin
    ? `${revisionLabel(revision)} = ${revisionLabel(twin)}${twins.length > 1 ? '…' : ''}`
    : revisionLabel(revision)
}

/** All that was written of a column's cooks, oldest first, as tastings with the `scale` of their batch. */
export const notesOf = ({ cooks }) =>
  cooks.sessions
    .flatMap(session => tastingsOf(session).map(tasting => ({ ...tasting, scale: scaleOf(session) })))
    .filter(({ notes }) => notes.trim())
    .sort((a, b) => Date.parse(a.tastedAt) - Date.parse(b.tastedAt))

/** "4.5" */
export const scoreText = (score, decimalMark) =>
  formatQuantity({ quantity: Number(score.toFixed(1)), unit: 'g' }, { decimalMark })

/** "4.5 stars from 2 cooks", "cooked once, not rated", "not cooked yet". */
export function ratingText({ sessions, ratings, average }, decimalMark) {
  if (!sessions.length) return 'not cooked yet'
  if (!average) return `${countOf(sessions.length, 'cook')}, not rated`
  const score = scoreText(average, decimalMark)
  const cooks = ratings.length < sessions.length ? `${ratings.length} of ${sessions.length} cooks` : ''
  return `${score} ${score === '1' ? 'star' : 'stars'} from ${cooks || countOf(ratings.length, 'cook')}`
}
