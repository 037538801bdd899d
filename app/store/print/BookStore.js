import { makeAutoObservable } from 'mobx'

import { sortRecipes } from '../../domain/library'
import {
  BOOK_LIMITS,
  BOOK_PRESET_ID,
  bookRows,
  chapterOfTag,
  withChapterFor,
  withEntriesPlaced,
  entriesByTitle,
  inOrderOf,
  readBookOptions,
  withMoved,
  withoutRecipes,
  withRecipes,
  withRestored,
} from '../../domain/print'
import { copyName, fold } from '../../domain/words'
import { BookPrint } from './BookPrint'

/** The saved books. A book names its recipes and holds none of them, so it prints them as they are by then. */
export class BookStore {
  constructor({ library, navigator, newId, printing, recipes, stored, ui }) {
    makeAutoObservable(this, {}, { autoBind: true })
    Object.assign(this, { library, navigator, newId, printing, recipes, saved: stored.books, ui })
  }

  get all() {
    return sortRecipes([...this.saved.entries.values()], 'title')
  }

  get(id) {
    return this.saved.get(id)
  }

  rowsOf(book) {
    return bookRows(book, this.library.summaries)
  }

  /** `id` is the book being renamed, if any. */
  titleError(title, id) {
    if (!title.trim()) return 'Give the book a name.'
    const isTaken = this.all.some(book => book.id !== id && fold(book.title) === fold(title.trim()))
    return isTaken ? 'Another book has this name.' : null
  }

  /** Resolves to whether it was saved, and then goes on to choosing its recipes. */
  async create(details) {
    const book = {
      ...readBookOptions({ sharesPages: true, ...details }),
      id: this.newId(),
      entries: [],
      presetId: BOOK_PRESET_ID,
    }
    if (!(await this.attemptSave(() => this.saved.commit(book.id, book)))) return false
    this.navigator.navigate('Book', { bookId: book.id })
    this.navigator.navigate('BookRecipes', { bookId: book.id })
    return true
  }

  change(id, fields) {
    return this.attemptSave(() => this.saved.set(id, this.placed({ ...this.get(id), ...fields })))
  }

  placed(book) {
    return withEntriesPlaced(book, this.library.summaries)
  }

  /** The `value` and `onChange` that tie a control to one of a book's options. */
  bind(book, name) {
    return { value: book[name], onChange: value => this.change(book.id, { [name]: value }) }
  }

  attemptSave(write) {
    return this.ui.attempt('The book couldn’t be saved.', write)
  }

  remove(book) {
    return this.ui.attempt('The book couldn’t be deleted.', async () => {
      await this.saved.commit(book.id, undefined)
      const words = `Deleted the book “${book.title}”. Its recipes stay.`
      this.ui.offerUndo(words, 'The book couldn’t be brought back.', () => this.putBack(book))
    })
  }

  async putBack(book) {
    const taken = this.all.map(({ title }) => title)
    const title = this.titleError(book.title, book.id) ? copyName(book.title, taken, BOOK_LIMITS.title) : book.title
    await this.saved.commit(book.id, { ...book, title })
    if (title !== book.title) this.ui.toast(`It is back as “${title}”, since its name was taken.`)
  }

  changeEntries(id, change) {
    return this.change(id, { entries: change(this.placed(this.get(id)).entries) })
  }

  /** For a change that loses an order or a choice. `undo` takes the entries as they are by then, and as they were. */
  async changeWithUndo(id, change, words, undo = withRestored) {
    const { entries } = this.get(id)
    if (!(await this.changeEntries(id, change))) return
    const onPress = () => this.get(id) && this.changeEntries(id, now => undo(now, entries))
    this.ui.toast(words, { action: { label: 'Undo', onPress } })
  }

  /** A recipe that is among the `former` entries gets its places and chosen revisions back. */
  addRecipes(id, summaries, former = []) {
    return this.changeEntries(id, entries => this.withTicked(entries, summaries, former))
  }

  withTicked(entries, summaries, former) {
    const held = new Set(entries.map(entry => entry.id))
    const coming = new Set(summaries.map(summary => summary.id))
    for (const { recipeId } of entries) coming.delete(recipeId)
    const staying = former.filter(entry => held.has(entry.id) || coming.has(entry.recipeId))
    return withRecipes(withRestored(entries, staying), summaries, this.newId)
  }

  removeRecipes(id, summaries) {
    const which = summaries.length === 1 ? `“${summaries[0].title}”` : `${summaries.length} recipes`
    return this.changeWithUndo(
      id,
      entries => withoutRecipes(entries, summaries),
      `Took ${which} out of the book.`,
      (entries, former) => this.withTicked(entries, summaries, former),
    )
  }

  move(id, entry, target) {
    return this.changeEntries(id, entries => withMoved(entries, entry.id, target.id))
  }

  sortByTitle(id) {
    return this.changeWithUndo(id, () => entriesByTitle(this.rowsOf(this.get(id))), 'Sorted by title.')
  }

  reorder(id, entryIds) {
    return this.changeWithUndo(id, entries => inOrderOf(entries, entryIds), 'Short recipes now face one another.')
  }

  takeOut(id, { entry, title }) {
    const without = entries => entries.filter(other => other.id !== entry.id)
    return this.changeWithUndo(id, without, `Took “${title}” out of the book.`)
  }

  /** `choice` is `{ revisionId?, variantId?, choiceLabel? }`. With `isAdded` it goes in after the entry, which stays. */
  choose(id, entry, choice, isAdded) {
    const { recipeId, title, chapterId } = entry
    const chosen = { id: isAdded ? this.newId() : entry.id, recipeId, title, chapterId, ...choice }
    const replacing = isAdded ? [entry, chosen] : [chosen]
    return this.changeEntries(id, entries => entries.flatMap(other => (other.id === entry.id ? replacing : [other])))
  }

  /** Returns the new chapter's id. */
  addChapter(id, title) {
    const chapter = { id: this.newId(), title: title.trim(), text: '' }
    this.changeChapters(id, chapters => [...chapters, chapter])
    return chapter.id
  }

  addChapterOfTag(id, tag, rows) {
    const chapter = chapterOfTag(tag, this.newId())
    const taken = new Set(rows.map(row => row.entry.id))
    return this.changeChapters(
      id,
      chapters => [...chapters, chapter],
      entry => taken.has(entry.id),
      chapter.id,
    )
  }

  /** Each entry that `isMoved` is given this `chapterId` too, and keeps its place in the order. */
  changeChapters(id, change, isMoved, chapterId) {
    const { entries, ownChapters } = this.placed(this.get(id))
    return this.change(id, {
      ownChapters: change(ownChapters),
      entries: isMoved ? entries.map(entry => (isMoved(entry) ? { ...entry, chapterId } : entry)) : entries,
    })
  }

  editChapter(id, chapterId, fields) {
    return this.changeChapters(id, chapters =>
      chapters.map(one => (one.id === chapterId ? { ...one, ...fields } : one)),
    )
  }

  moveChapter(id, chapter, target) {
    return this.changeChapters(id, chapters => withMoved(chapters, chapter.id, target.id))
  }

  async removeChapter(id, chapterId) {
    const book = this.get(id)
    const at = book.ownChapters.findIndex(chapter => chapter.id === chapterId)
    const chapter = book.ownChapters[at]
    const own = new Set(
      this.rowsOf(book)
        .filter(row => row.chapterId === chapterId)
        .map(row => row.entry.id),
    )
    const without = chapters => chapters.filter(other => other.id !== chapterId)
    if (!(await this.changeChapters(id, without, entry => own.has(entry.id), null))) return
    const restored = chapters => [...chapters.slice(0, at), chapter, ...chapters.slice(at)]
    const onPress = () =>
      this.get(id) && this.changeChapters(id, restored, entry => own.has(entry.id) && !entry.chapterId, chapterId)
    this.ui.toast(`Removed the chapter “${chapter.title}”. Its recipes stay.`, { action: { label: 'Undo', onPress } })
  }

  moveToChapter(id, isMoved, chapterId) {
    return this.changeEntries(id, entries => withChapterFor(entries, isMoved, chapterId))
  }

  /** Recipes that the book lacks are added to it. */
  putInChapter(id, summaries, chapterId) {
    const ids = new Set(summaries.map(summary => summary.id))
    return this.changeEntries(id, entries =>
      withChapterFor(withRecipes(entries, summaries, this.newId), entry => ids.has(entry.recipeId), chapterId),
    )
  }

  /** They stay in the book. */
  takeFromChapter(id, summaries, chapterId) {
    const ids = new Set(summaries.map(summary => summary.id))
    return this.moveToChapter(id, entry => ids.has(entry.recipeId) && entry.chapterId === chapterId, null)
  }

  printOf(id) {
    const { library, printing, recipes, ui } = this
    const kept = { get: () => this.get(id), change: fields => this.change(id, fields) }
    return new BookPrint({ kept, library, printing: printing.apart(this.get(id)), recipes, ui })
  }
}
