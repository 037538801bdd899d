import { makeAutoObservable, observableShallow } from 'mobx'

import { acceptMerge, copyDocument, mergeDocuments } from '../../domain/files'

const MOST_HELD = 8

/** The open recipe documents. Every write passes through here, so that screens and the Library follow it. */
export class DocumentStore {
  held = new Map()

  constructor({ library, navigator, recipes, stored, ui }) {
    makeAutoObservable(this, { held: observableShallow }, { autoBind: true })
    Object.assign(this, { library, navigator, recipes, stored, ui })
  }

  /** Hears of other tabs' changes, and of damage. */
  followStorage() {
    this.recipes.onFallback(({ title }) =>
      this.ui.ask({
        title: 'Your last change may be missing',
        message: `The last save of “${title}” was damaged or cut short, so this is the recipe as it was saved before that.`,
      }),
    )
    this.recipes.onChange(id => this.reread(id).catch(() => this.release(id)))
  }

  get(id) {
    return this.held.get(id)
  }

  async open(id) {
    if (this.get(id)) return this.get(id)
    const loaded = await this.recipes.load(id)
    // A write that finished meanwhile is newer than what was read.
    return this.get(id) ?? (loaded && this.hold(loaded))
  }

  async openOrLeave(id) {
    let document
    await this.ui.attempt('That recipe couldn’t be opened.', async () => {
      document = await this.open(id)
      if (document) return
      this.ui.toast('That recipe is no longer here.')
      // Its file may have turned out to be damaged, which the Library then says.
      await this.library.load()
    })
    if (!document) this.navigator.popTo('Library')
    return document
  }

  /** A copy to add, under a title that no recipe here has. */
  copyOf(document, stamp, options) {
    return copyDocument(document, stamp, { ...options, takenTitles: this.library.summaries.map(({ title }) => title) })
  }

  async add(document) {
    const added = this.publish(await this.recipes.save(document))
    this.library.reveal(added.id)
    return added
  }

  /** `change` is a pure function from the stored document to the one to store. */
  async update(id, change) {
    return this.publish(await this.recipes.update(id, change))
  }

  /** Also clears what the device keeps for it. Resolves to the function that undoes both, if the file was readable. */
  async remove(id) {
    const document = await this.recipes.load(id).catch(() => null)
    await this.recipes.remove(id)
    this.withdraw(id)
    const putBackKept = await this.stored.forgetRecipe(id)
    if (!document) return null
    return async () => {
      // Another tab may have imported it again.
      if (await this.open(id)) await this.update(id, stored => acceptMerge(mergeDocuments(document, stored)))
      else await this.add(document)
      await putBackKept()
    }
  }

  async reread(id) {
    const document = await this.recipes.load(id)
    if (document) this.publish(document)
    else this.withdraw(id)
  }

  publish(document) {
    this.library.show(document)
    return this.hold(document)
  }

  withdraw(id) {
    this.release(id)
    this.library.hide(id)
  }

  hold(document) {
    this.release(document.id)
    this.held.set(document.id, document)
    if (this.held.size > MOST_HELD) this.release(this.held.keys().next().value)
    return document
  }

  release(id) {
    this.held.delete(id)
  }
}
