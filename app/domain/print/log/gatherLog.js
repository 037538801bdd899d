import { compareRevisions, describeChanges, digestChanges } from '../../compare/index.js'
import { cookedBy } from '../../cooking/index.js'
import { groupBy, lastStep } from '../../helpers.js'
import { batchBetween, findHomeLine, findRevision, lineName, listLines, tallyForTry } from '../../history/index.js'
import { cookedRevisions, defaultReference, makeColumns, makeTable, whatMadeADifference } from '../../tries/index.js'

const USUAL_CHARTS = 2
const FEWEST_RATED = 3
// About a page of tries.
const OPENING = 12

/**
 * The sets of revisions that a log can keep to, as `{ id, label, revisions }`: all, those picked, those cooked, and each
 * named line with its one-off tries. One that would be empty or the same as all is left out.
 */
function scopesOf(document, revisionIds = []) {
  const picked = new Set(revisionIds)
  const lines = listLines(document).filter(({ kind }) => kind !== 'try')
  const byLine = groupBy(document.revisions, ({ id }) => findHomeLine(document, id))
  const some = [
    { id: 'picked', label: 'Chosen revisions', revisions: document.revisions.filter(({ id }) => picked.has(id)) },
    { id: 'cooked', label: 'Cooked revisions', revisions: cookedRevisions(document) },
    ...lines.map(line => ({ id: line.id ?? 'main', label: lineName(line), revisions: byLine.get(line) ?? [] })),
  ]
  const isPart = ({ revisions: { length } }) => length > 0 && length < document.revisions.length
  return [{ id: 'all', label: 'All revisions', revisions: document.revisions }, ...some.filter(isPart)]
}

/** Each revision with what changed since the `earlier` one: the nearest in the log that it came from, or its parent. */
function* entriesOf(document, revisions, options) {
  const shown = new Set(revisions)
  const nearest = new Map()
  for (const revision of document.revisions) {
    nearest.set(revision.id, shown.has(revision) ? revision : nearest.get(revision.parentRevisionId))
  }
  for (const revision of revisions) {
    const earlier = nearest.get(revision.parentRevisionId) ?? findRevision(document, revision.parentRevisionId)
    const comparison = earlier && compareRevisions(earlier, revision)
    const phrases = comparison
      ? digestChanges(comparison, { ...options, batch: batchBetween(document, earlier, revision) })
      : []
    yield {
      revision,
      earlier,
      comparison,
      phrases: phrases.length ? phrases : [describeChanges(document, earlier, revision, options)],
    }
  }
}

/** A row's values on the axis of its last measured one, a try at a time; null where it has none. */
export function chartedValues({ cells }) {
  const axis = cells.findLast(cell => cell?.value?.axis !== undefined)?.value.axis
  return cells.map(cell => (axis !== undefined && cell?.value?.axis === axis ? cell.value : null))
}

const levelCount = row => new Set(chartedValues(row).flatMap(value => value?.key ?? [])).size

/** What the log ends on: the keepers of its revisions' lines, the main line's first, or else the current revision. */
function closingOf(document, revisions) {
  const homes = new Set(revisions.map(({ id }) => findHomeLine(document, id)))
  const lines = listLines(document).filter(line => homes.has(line))
  const keepers = lines.filter(line => !line.isPutAway || lines.length === 1).flatMap(line => line.keepers)
  return keepers.length ? { revisions: keepers, isKeeper: true } : { revisions: [lines[0].current], isKeeper: false }
}

/** The table's rows that took several values, and the ids of those that took the most, once a few tries are rated. */
function chartsOf({ rows, columns }) {
  const levels = new Map(rows.filter(row => row.variable).map(row => [row, levelCount(row)]))
  const chartable = [...levels.keys()].filter(row => levels.get(row) > 1)
  const mostVaried = [...chartable].sort((a, b) => levels.get(b) - levels.get(a)).slice(0, USUAL_CHARTS)
  const isRated = columns.filter(({ cooks }) => cooks.average).length >= FEWEST_RATED
  return { chartable, usualCharts: isRated ? mostVaried.map(({ id }) => id) : [] }
}

/**
 * Returns all that a log can tell, which no print setting changes. `scope` is the id of one of its `scopes`. On the way
 * it yields the first half of a print's progress. A long log hands `onOpening` a log of its first tries alone.
 * With a `person`, it tells of only their sessions.
 */
export function* gatherLogInSteps(
  whole,
  { revisionIds, scope: wanted = revisionIds ? 'picked' : 'all', person, region, decimalMark = '.', onOpening } = {},
) {
  const document = cookedBy(whole, person)
  const scopes = scopesOf(document, revisionIds)
  const scope = scopes.find(({ id }) => id === wanted) ?? scopes[0]
  const { revisions } = scope
  const options = { region, decimalMark }
  const best = makeColumns(document, revisions).filter(({ isBest }) => isBest)
  const bestTallies = new Set(best.map(({ cooks }) => cooks))
  const isBest = ({ id }) => bestTallies.has(tallyForTry(document, id))
  const head = {
    document,
    person: document !== whole && person,
    scopes,
    scope,
    best,
    isBest,
    closing: closingOf(document, revisions),
  }

  const entries = []
  for (const entry of entriesOf(document, revisions, options)) {
    if (entries.length === OPENING) onOpening?.({ ...head, entries: [...entries], isOpening: true })
    entries.push(entry)
    yield (0.3 * entries.length) / revisions.length
  }
  const table = makeTable(document, { ...options, revisions, atOneBatch: true })
  yield 0.4
  const findings = whatMadeADifference(document, table.columns, options)
  yield 0.5
  return {
    ...head,
    entries,
    table,
    reference: defaultReference(document, table.columns),
    findings,
    hasFindings: [findings.together, findings.single, findings.kitchen].flat().length > 0,
    ...chartsOf(table),
  }
}

export const gatherLog = (document, options) => lastStep(gatherLogInSteps(document, options))
