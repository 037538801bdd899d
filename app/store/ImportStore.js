import { Mutex } from 'async-mutex'
import { makeAutoObservable, runInAction } from 'mobx'

import { Refusal } from '../domain/document'
import { copyDocument, describeMerge, mergeDocuments } from '../domain/merge'

const MERGE = { value: 'merge', label: 'Merge revisions', variant: 'primary' }
const COPY = { value: 'copy', label: 'Import as copy' }

/** Recipe files coming in. */
export class ImportStore {
  isWorking = false
  // Two files for one recipe must not both find it missing.
  imports = new Mutex()

  constructor({ documents, navigator, ownership, picker, recipes, stamp, ui }) {
    makeAutoObservable(this, { imports: false }, { autoBind: true })
    Object.assign(this, { documents, navigator, ownership, picker, recipes, stamp, ui })
  }

  pickAndImport() {
    return this.ui.attempt('A file couldn’t be picked.', async () => {
      const uri = await this.picker.pick()
      if (uri) await this.importUri(uri)
    })
  }

  importUri(uri) {
    return this.ui.attempt('The file couldn’t be imported.', async () => {
      try {
        await this.imports.runExclusive(async () => this.takeIn(await this.showWork(this.recipes.importFile(uri))))
      } catch (error) {
        if (!(error instanceof Refusal)) throw error
        await this.ui.ask({ title: 'Nothing was imported', message: error.message })
      }
    })
  }

  /** The Library shows a spinner until `work` settles. */
  async showWork(work) {
    this.isWorking = true
    try {
      return await work
    } finally {
      runInAction(() => (this.isWorking = false))
    }
  }

  async takeIn(incoming) {
    const local = await this.documents.open(incoming.id)
    const accepted = this.ownership.acceptImport(incoming, local)
    const question = local ? questionAbout(local, incoming) : await this.addOrExplain(accepted)
    const choice = question && (await this.ui.ask(question))
    if (choice === MERGE.value) await this.askAndMerge(incoming)
    if (choice === COPY.value) await this.add(copyDocument(accepted, this.stamp(), { withSessions: true }))
  }

  // The store refuses to replace a file that it can't read, which a copy doesn't need to.
  addOrExplain(incoming) {
    return this.add(incoming).catch(error => ({
      title: 'This recipe couldn’t be added',
      message: error.message,
      choices: [COPY],
    }))
  }

  async add(document) {
    await this.showWork(this.documents.add(document))
    this.show(document, `Imported “${document.title}”.`)
  }

  async askAndMerge(incoming) {
    const local = await this.documents.open(incoming.id)
    const answers = await this.ownership.askAboutLosses(local, local ? mergeDocuments(local, incoming).losses : [])
    if (answers) await this.showWork(this.merge(incoming, answers))
  }

  async merge(incoming, answers) {
    let brought
    // The recipe may have changed while the question was open, so the merge is made again under its lock.
    await this.documents.update(incoming.id, stored => {
      const result = mergeDocuments(stored, incoming)
      const merged = this.ownership.acceptMerge(result, answers)
      // What the cook turned down wasn't brought.
      brought = describeMerge(stored, result.losses.length ? mergeDocuments(stored, merged) : result)
      return merged
    })
    this.show(incoming, brought ? `Merged: ${brought}.` : 'There was nothing new to merge.')
  }

  show({ id }, message) {
    this.navigator.navigate('Recipe', { recipeId: id })
    this.ui.toast(message)
  }
}

function questionAbout(local, incoming) {
  const title = 'You already have this recipe'
  try {
    const result = mergeDocuments(local, incoming)
    const brings = describeMerge(local, result)
    const message = brings
      ? `The file brings ${brings} to “${local.title}”.`
      : `The file has nothing new for “${local.title}”.`
    return { title, message, merge: brings ? { local, result } : undefined, choices: [MERGE, COPY] }
  } catch (refusal) {
    return { title, message: refusal.message, choices: [COPY] }
  }
}
