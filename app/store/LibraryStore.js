import { makeAutoObservable, observableRef, runInAction } from 'mobx'

import { searchRecipes, sortRecipes, summarizeDocument } from '../domain/library'

/** The list of recipes, as summaries: showing it opens no recipe file. */
export class LibraryStore {
  summaries = []
  unreadableCount = 0
  failure = null
  query = ''
  order = 'updated'

  constructor({ recipes }) {
    makeAutoObservable(this, { summaries: observableRef, failure: observableRef }, { autoBind: true })
    Object.assign(this, { recipes })
  }

  async load() {
    try {
      const { recipes, unreadableCount } = await this.recipes.list()
      runInAction(() => Object.assign(this, { summaries: recipes, unreadableCount, failure: null }))
    } catch (failure) {
      runInAction(() => (this.failure = failure))
    }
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

  sortBy(order) {
    this.order = order
  }

  show(document) {
    this.summaries = [summarizeDocument(document), ...this.summaries.filter(({ id }) => id !== document.id)]
  }

  hide(recipeId) {
    this.summaries = this.summaries.filter(({ id }) => id !== recipeId)
  }
}
