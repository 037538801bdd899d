import { makeAutoObservable, observableShallow } from 'mobx'

const MOST_HELD = 8

/** The open recipe documents. Every write passes through here, so that screens and the Library follow it. */
export class DocumentStore {
  held = new Map()

  constructor(root) {
    this.root = root
    makeAutoObservable(this, { root: false, held: observableShallow }, { autoBind: true })
  }

  start() {
    this.root.services.recipes.onChange(id => this.reread(id).catch(() => this.release(id)))
  }

  get(id) {
    return this.held.get(id)
  }

  async open(id) {
    if (this.get(id)) return this.get(id)
    const loaded = await this.root.services.recipes.load(id)
    // A write that finished meanwhile is newer than what was read.
    return this.get(id) ?? (loaded && this.hold(loaded))
  }

  async openOrLeave(id) {
    const { ui, navigator } = this.root
    try {
      if (await this.open(id)) return
      ui.toast('That recipe is no longer here.')
      // Its file may have turned out to be damaged, which the Library then says.
      await this.root.library.load()
    } catch (error) {
      ui.fail('That recipe couldn’t be opened.', error)
    }
    // A reminder can open over an Editor, whose draft must stay.
    if (navigator.isOpen('Editor')) navigator.goBack()
    else navigator.popTo('Library')
  }

  async add(document) {
    return this.publish(await this.root.services.recipes.save(document))
  }

  /** `change` is a pure function from the stored document to the one to store. */
  async update(id, change) {
    return this.publish(await this.root.services.recipes.update(id, change))
  }

  async remove(id) {
    const document = await this.open(id).catch(() => null)
    await this.root.services.recipes.remove(id)
    this.withdraw(id)
    if (document) await this.root.forgetRecipe(document)
  }

  async reread(id) {
    const document = await this.root.services.recipes.load(id)
    if (document) this.publish(document)
    else this.withdraw(id)
  }

  publish(document) {
    this.root.library.show(document)
    return this.hold(document)
  }

  withdraw(id) {
    this.release(id)
    this.root.library.hide(id)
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
