import { groupBy } from '../../helpers.js'
import { capitalized, fold } from '../../words/index.js'

// A chapter is `{ id, title, text, tag? }`. An entry's `chapterId` is null outside every chapter. It is missing until the
// entry has been placed, and so long the `tag` that a chapter was made from decides.

const REST = { id: null, title: 'More recipes', text: '' }

export const chapterOfTag = (tag, id) => ({ id, title: capitalized(tag), text: '', tag })

export function chapterIdOf({ chapterId }, tags, chapters) {
  const folded = chapterId === undefined ? tags.map(fold) : []
  return chapters.find(({ id, tag }) => id === chapterId || (tag && folded.includes(fold(tag))))?.id ?? null
}

/**
 * Every chapter with its `items`, by their `chapterId`, and then any that are in none. Those have no title while the
 * chapters are empty.
 */
export function intoChapters(items, chapters) {
  const byId = groupBy(items, item => item.chapterId)
  const rest = byId.has(null) ? [byId.size > 1 ? REST : { ...REST, title: null }] : []
  return [...chapters, ...rest].map(chapter => ({ ...chapter, items: byId.get(chapter.id) ?? [] }))
}

/** A book's rows with a `{ chapter, before, after }` over those of each chapter, as the Book screen lists them. */
export function withChapterHeads(rows, chapters) {
  if (!chapters.length) return rows
  return intoChapters(rows, chapters).flatMap((chapter, at) => [
    { chapter, before: chapters[at - 1], after: chapters[at + 1] },
    ...chapter.items,
  ])
}

/** The entries with some of them at the end of another chapter. */
export function withChapterFor(entries, isMoved, chapterId) {
  const moves = entry => isMoved(entry) && entry.chapterId !== chapterId
  return [...entries.filter(entry => !moves(entry)), ...entries.filter(moves).map(entry => ({ ...entry, chapterId }))]
}
