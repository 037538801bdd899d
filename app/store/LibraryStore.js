import { makeAutoObservable, observableRef, runInAction } from 'mobx'

import { searchRecipes, sortRecipes, summarizeDocument } from '../domain/library'
import { copyDocument } from '../domain/merge'
import { createSample } from '../domain/sample'

/** The list of recipes, as summaries: showing it opens no recipe file. */
export class LibraryStore {
  summaries = []
  unreadableCount = 0
  failure = null
  query = ''
  order = 'updated'

  constructor(root) {
    this.root = root
    makeAutoObservable(this, { root: false, summaries: observableRef, failure: observableRef }, { autoBind: true })
  }

  async load() {
    try {
      const { recipes, unreadableCount } = await this.root.services.recipes.list()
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

  async addSample() {
    const { ui, documents, navigator } = this.root
    try {
      navigator.navigate('Recipe', { recipeId: (await documents.add(createSample(this.root.stamp()))).id })
    } catch (error) {
      ui.fail('The sample couldn’t be added.', error)
    }
  }

  async duplicate({ id }) {
    const { ui, documents, navigator } = this.root
    try {
      const copy = await documents.add(
        copyDocument(await documents.open(id), this.root.stamp(), { withSessions: false }),
      )
      const action = { label: 'Open', onPress: () => navigator.push('Recipe', { recipeId: copy.id }) }
      ui.toast(`Made “${copy.title}”.`, { action })
    } catch (error) {
      ui.fail('The recipe couldn’t be duplicated.', error)
    }
  }

  async remove({ id, title }) {
    const { ui, documents, navigator } = this.root
    const confirmed = await ui.ask({
      title: 'Delete this recipe?',
      message: `“${title}” and all its revisions and notes will be deleted from this device. This can’t be undone.`,
      choices: [{ value: true, label: 'Delete recipe', variant: 'danger' }],
    })
    if (!confirmed) return
    navigator.popTo('Library')
    try {
      await documents.remove(id)
      ui.toast(`Deleted “${title}”.`)
    } catch (error) {
      ui.fail('The recipe couldn’t be deleted.', error)
    }
  }
}
