import { compareRevisions, idsUnderChangedHeadings } from '../compare/index.js'
import { ancestorIds, findRevision, listParentIds, tallyCooks, tallyForTry } from '../history/index.js'
import { LISTS, rowHeading, rowKey, underHeading } from '../recipe/index.js'
import { HYDRATION } from './hydration.js'
import { valueIn } from './values.js'
import { findIn, findSubstitute, stepNumbers, variablesIn } from './variables.js'

// A row that came back under another id is still the same row.
const alone = (list, row) => ({ ingredients: [], steps: [], [list]: row ? [{ ...row, id: list }] : [] })

/** Whether two versions of one row of `list`, either of which may be missing, read the same. */
export const sameRow = (list, before, after) =>
  before === after || Boolean(before && after && rowKey(list, before) === rowKey(list, after))

/** A chapter of a story as a row of a comparison. Word diffs cost time, so ask only for the chapters in sight. */
export function compareChapter(list, { before, row, place }) {
  const [change] = compareRevisions(alone(list, before), alone(list, row))[list]
  return { ...change, leftIndex: place, rightIndex: place }
}

/** Whether all that befell a row is that its heading was renamed, added or removed. Moving to another is more. */
const isOnlyReheaded = (list, parent, revision, before, after) =>
  Boolean(before && after) &&
  sameRow(list, underHeading(list, before, rowHeading(list, after)), after) &&
  idsUnderChangedHeadings(list, parent[list], revision[list]).has(after.id)

function chaptersOf(document, variable, line) {
  const { list, step } = variable
  const stateIn = revision =>
    step ? valueIn(document, variable, revision)?.key : findIn(document, variable, revision)?.row
  const stateAt = new Map(line.map(revision => [revision.id, stateIn(revision)]))
  const isKept = (parent, revision) => {
    const [before, after] = [stateAt.get(parent?.id), stateAt.get(revision.id)]
    return step
      ? before === after
      : sameRow(list, before, after) || isOnlyReheaded(list, parent, revision, before, after)
  }
  const rowIn = revision => revision && findIn(document, step ?? variable, revision)

  const chapters = []
  const chapterAt = new Map()
  for (const revision of line) {
    const state = stateAt.get(revision.id)
    const parentIds = listParentIds(revision)
    const inherited = parentIds.map(id => chapterAt.get(id))
    const kept = inherited.filter((_, at) => isKept(findRevision(document, parentIds[at]), revision))
    const latest = chapters.at(-1)
    // A Combine that overrules the latest chapter is a chapter too, though one of its parents had the row that way.
    const overrules = inherited.length > 1 && inherited.includes(latest) && !kept.includes(latest)
    let chapter = kept.includes(latest) ? latest : kept[0]
    if (overrules || (!kept.length && (state || inherited.length))) {
      const parent = findRevision(document, parentIds[overrules ? inherited.indexOf(latest) : 0])
      const [now, then] = [revision, parent].map(rowIn)
      const replaced = now && !then && parent && findSubstitute(document, variable, parent)
      chapter = {
        revision,
        row: now?.row,
        place: (now ?? then).place,
        before: then?.row,
        replaced,
        substitute: !now && findSubstitute(document, variable, revision),
        parent,
        tallies: new Set(),
      }
      chapters.push(chapter)
    }
    chapterAt.set(revision.id, chapter)
    chapter?.tallies.add(tallyForTry(document, revision.id))
  }
  return chapters.reverse().map(({ tallies, ...chapter }) => ({ ...chapter, cooks: joinTallies(tallies) }))
}

export const joinTallies = tallies => tallyCooks([...tallies].flatMap(({ sessions }) => sessions))

function variableOf(document, revision, rowId) {
  const list = LISTS.find(name => revision[name].some(({ id }) => id === rowId))
  if (!list) return rowId === HYDRATION.id && HYDRATION
  return variablesIn(document, revision, list)[revision[list].findIndex(({ id }) => id === rowId)]
}

/**
 * What became of the hydration, an ingredient, a step, or the number that starts `at` a place in that step, on the way to a revision;
 * null if that revision has no such row. `chapters` are the revisions that changed it, newest first, each with the
 * `row`, the row `before` in its `parent` or the one it `replaced`, any `substitute` that it gave way to, its `place` in the list, and the `cooks` of all the
 * revisions that kept it that way. `numbers` are those that the step has in that revision.
 */
export function tellStory(document, revisionId, rowId, at) {
  const revision = findRevision(document, revisionId)
  const whole = revision && variableOf(document, revision, rowId)
  const found = whole && findIn(document, whole, revision)
  if (!found) return null
  const { list } = whole
  const startOf = number => findIn(document, number, revision)?.measure.start
  const numbers = (list === 'steps' ? stepNumbers(document, whole) : [])
    .filter(number => startOf(number) !== undefined)
    .sort((a, b) => startOf(a) - startOf(b))
  const variable = numbers.find(number => String(startOf(number)) === at) ?? whole
  const ancestry = ancestorIds(document, revisionId)
  const line = document.revisions.filter(({ id }) => ancestry.has(id))
  const chapters = chaptersOf(document, variable, line)
  return { list, revision, ...found, variable, numbers, chapters }
}
