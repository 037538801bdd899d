import { findHomeLine, findLine, findRevision, listLines, mainLine, titleAt } from '../../history/index.js'
import { sortRecipes } from '../../library/index.js'
import { fold } from '../../words/index.js'
import { chapterIdOf, intoChapters } from './bookChapters.js'

export const keeperOrCurrent = line => line.keepers[0] ?? line.current

/** The revision that an entry names, or else the keeper or current one of its variant or the main line. May be missing. */
export function chosenRevision({ document, revisionId, variantId }) {
  if (revisionId) return findRevision(document, revisionId)
  const line = variantId ? listLines(document).find(({ id }) => id === variantId) : mainLine(document)
  return line && keeperOrCurrent(line)
}

/** A recipe goes by today's title, whichever revision prints. Only a variant with a title of its own differs. */
export function titleToday(document, revision) {
  const { current } = findHomeLine(document, revision.id)
  const main = mainLine(document)
  const isInherited = document.revisions.some(
    ({ id, title }) => title === current.title && findLine(document, id) === main,
  )
  return isInherited ? document.title : titleAt(document, current)
}

/** What the contents call a revision. A variant's name tells it from the main recipe. */
export function listedName(document, revision) {
  const title = titleToday(document, revision)
  const { name } = findLine(document, revision.id)
  return fold(title).includes(fold(name)) ? title : `${title} (${name})`
}

/**
 * A saved book's entries in the order that they print, as `{ entry, title, tags, chapterId, isGone }`, with the
 * entries `before` and `after` it in its chapter. `summaries` are the Library's: a deleted recipe isn't among them.
 */
export function bookRows({ entries, ownChapters }, summaries) {
  const byId = new Map(summaries.map(summary => [summary.id, summary]))
  const rows = entries.map(entry => {
    const { title = entry.title, tags = [] } = byId.get(entry.recipeId) ?? {}
    return { entry, title, tags, chapterId: chapterIdOf(entry, tags, ownChapters), isGone: !byId.has(entry.recipeId) }
  })
  return intoChapters(rows, ownChapters).flatMap(({ items }) =>
    items.map((row, at) => ({ ...row, before: items[at - 1]?.entry, after: items[at + 1]?.entry })),
  )
}

/** The book with each new entry given the chapter that its tags suggest, so that no later tag moves it. */
export function withEntriesPlaced(book, summaries) {
  const fresh = bookRows(book, summaries).filter(row => row.entry.chapterId === undefined && !row.isGone)
  const placed = new Map(fresh.map(({ entry, chapterId }) => [entry, { ...entry, chapterId }]))
  return placed.size ? { ...book, entries: book.entries.map(entry => placed.get(entry) ?? entry) } : book
}

/** The entries that print the same revision of this recipe as a `choice` would. */
export function entriesPrinting(entries, document, choice) {
  const revision = chosenRevision({ ...choice, document })
  return entries.filter(entry => entry.recipeId === document.id && chosenRevision({ ...entry, document }) === revision)
}

/** The entries with these recipes at the end, but for those already there. */
export function withRecipes(entries, summaries, newId) {
  const held = new Set(entries.map(entry => entry.recipeId))
  const added = summaries.filter(({ id }) => !held.has(id))
  return [...entries, ...added.map(({ id, title }) => ({ id: newId(), recipeId: id, title }))]
}

export function withoutRecipes(entries, summaries) {
  const ids = new Set(summaries.map(summary => summary.id))
  return entries.filter(entry => !ids.has(entry.recipeId))
}

/** Entries or chapters with one moved to where another is. */
export function withMoved(entries, id, targetId) {
  const [from, to] = [id, targetId].map(wanted => entries.findIndex(entry => entry.id === wanted))
  const moved = [...entries]
  moved.splice(to, 0, ...moved.splice(from, 1))
  return moved
}

/** The `former` entries in their order, keeping what has been chosen or added since. */
export function withRestored(entries, former) {
  const byId = new Map([...former, ...entries].map(entry => [entry.id, entry]))
  return [...byId.values()]
}

/** The entries with these ids in this order, and then any others. */
export function inOrderOf(entries, ids) {
  const places = new Map(ids.map((id, at) => [id, at]))
  const placeOf = ({ id }) => places.get(id) ?? ids.length
  return [...entries].sort((a, b) => placeOf(a) - placeOf(b))
}

export const entriesByTitle = rows => sortRecipes(rows, 'title').map(row => row.entry)

/** The summaries of a book's recipes that have a cover, in its order. */
export function coveredRecipes({ entries }, summaries) {
  const covered = new Map(summaries.filter(({ cover }) => cover).map(summary => [summary.id, summary]))
  return [...new Set(entries.flatMap(({ recipeId }) => covered.get(recipeId) ?? []))]
}

/** The one whose cover is on the title page: the one chosen, or else the first. An id of '' is the choice of none. */
export function titlePageRecipe(book, summaries) {
  const covered = book.coverRecipeId === '' ? [] : coveredRecipes(book, summaries)
  return covered.find(({ id }) => id === book.coverRecipeId) ?? covered[0]
}
