import { ancestryOf, cooksOf, parentIdsOf, revisionOf, tallyOf } from '../history/index.js'
import { sameRow } from './oneRow.js'

/**
 * What became of one ingredient or step on the way to a revision; null if that revision has no such row.
 * `line` is every revision on the way, oldest first, as `{ revision, row }`. `chapters` are those that changed the row,
 * newest first, each with the row `before`, its `place` in the list, and the `cooks` of all the revisions that kept it that way.
 */
export function storyOf(document, revisionId, rowId) {
  const shown = revisionOf(document, revisionId)
  const list = ['ingredients', 'steps'].find(name => shown?.[name].some(({ id }) => id === rowId))
  if (!list) return null
  const ancestry = ancestryOf(document, revisionId)
  const line = document.revisions
    .filter(({ id }) => ancestry.has(id))
    .map(revision => ({
      revision,
      row: revision[list].find(({ id }) => id === rowId),
    }))

  const chapters = []
  const chapterAt = new Map()
  for (const { revision, row } of line) {
    const inherited = parentIdsOf(revision).map(id => chapterAt.get(id))
    const kept = inherited.filter(chapter => sameRow(list, chapter?.row, row))
    const latest = chapters.at(-1)
    // A Combine that overrules the latest chapter is a chapter too, though one of its parents had the row that way.
    const overrules = inherited.length > 1 && inherited.includes(latest) && !kept.includes(latest)
    let chapter = kept.includes(latest) ? latest : kept[0]
    if (overrules || (!kept.length && (row || inherited.length))) {
      const previous = overrules ? latest : inherited[0]
      const place = row ? revision[list].indexOf(row) : previous.place
      chapter = { revision, row, place, before: previous?.row, sessions: [] }
      chapters.push(chapter)
    }
    chapterAt.set(revision.id, chapter)
    chapter?.sessions.push(...cooksOf(document, revision.id).sessions)
  }
  const told = chapters.reverse().map(({ sessions, ...chapter }) => ({ ...chapter, cooks: tallyOf(sessions) }))
  return { list, row: line.at(-1).row, line, chapters: told }
}
