import { makeAutoObservable, observableRef, runInAction } from 'mobx'

import { searchRecipes, sortRecipes, summarizeDocument } from '../../domain/library'

// Fewer recipes than this are read before anyone wonders.
const PROGRESS_STEP = 50

/** The list of recipes, as summaries: showing it opens no recipe file. */
export class LibraryStore {
  summaries = []
  unreadableCount = 0
  failure = null
  /** `{ done, total }` once making the index again has taken a while. */
  rebuild = null
  query = ''
  // Counts the searches that the app has ended, for the search box to follow.
  searchesEnded = 0
  /** `{ restart }` once a newer web build is ready. */
  update = null

  constructor({ recipes, stored, ui }) {
    makeAutoObservable(
      this,
      { summaries: observableRef, failure: observableRef, update: observableRef },
      { autoBind: true },
    )
    Object.assign(this, { recipes, ui, view: stored.libraryView })
  }

  async load() {
    try {
      const { recipes, unreadableCount } = await this.recipes.list(this.noteProgress)
      runInAction(() => Object.assign(this, { summaries: recipes, unreadableCount, failure: null }))
    } catch (failure) {
      runInAction(() => (this.failure = failure))
    }
  }

  get count() {
    return this.summaries.length
  }

  /** The keys of all photos that a recipe refers to, or null if a recipe that couldn't be read may want others. */
  get wantedPhotos() {
    if (this.failure || this.unreadableCount) return null
    return new Set(this.summaries.flatMap(({ photoKeys }) => photoKeys))
  }

  get order() {
    return this.view.value.order
  }

  noteProgress(done, total) {
    if (done > 0 && done % PROGRESS_STEP === 0) this.rebuild = { done, total }
  }

  offerUpdate(restart) {
    this.update = { restart }
  }

  get sorted() {
    return sortRecipes(this.summaries, this.order)
  }

  get visible() {
    return searchRecipes(this.sorted, this.query)
  }

  search(query) {
    this.query = query
  }

  endSearch() {
    this.query = ''
    this.searchesEnded++
  }

  sortBy(order) {
    return this.ui.attempt('The sort order couldn’t be saved.', () => this.view.change({ order }))
  }

  /** Ends a search that would hide this recipe. */
  reveal(recipeId) {
    if (this.query && !this.visible.some(({ id }) => id === recipeId)) this.endSearch()
  }

  show(document) {
    this.summaries = [summarizeDocument(document), ...this.summaries.filter(({ id }) => id !== document.id)]
  }

  hide(recipeId) {
    this.summaries = this.summaries.filter(({ id }) => id !== recipeId)
    if (!this.summaries.length) this.endSearch()
  }
}
