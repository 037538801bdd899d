import { summarizeDocument } from '../../domain/library'

// Raise this when a summary's fields change, and every device rebuilds its index.
const VERSION = 1

// Runs for every recipe at start-up, so it checks only what would break the Library.
const isSummary = summary =>
  typeof summary.id === 'string' &&
  typeof summary.title === 'string' &&
  typeof summary.updatedAt === 'string' &&
  Array.isArray(summary.tags) &&
  Array.isArray(summary.awaitingNotes)

/**
 * The summaries of all recipes in one text, so that the Library opens without reading any of them.
 * It is only a cache: it counts while it carries the folder's fingerprint, and is otherwise rebuilt from the files.
 */
export class LibraryIndex {
  held = null

  constructor(folder, files) {
    this.folder = folder
    this.files = files
  }

  async list() {
    const current = await this.current()
    // An unreadable file is tried every time: the fault may have passed, or the app been updated.
    const toRead = current ? current.unreadableIds : await this.files.ids()
    const index = { recipes: [...(current?.recipes ?? [])], unreadableIds: [] }
    for (const id of toRead) {
      const { document, refusal } = await this.files.read(id).catch(error => ({ refusal: error }))
      if (document) index.recipes.push(summarizeDocument(document))
      else if (refusal) index.unreadableIds.push(id)
    }
    if (index.unreadableIds.length !== current?.unreadableIds.length) await this.keep(index)
    return { recipes: index.recipes, unreadableCount: index.unreadableIds.length }
  }

  /** Runs `work`, which leaves recipe `id` as the document it returns (none if it is gone), and follows that change. */
  async across(id, work) {
    const index = await this.without(id)
    const document = await work()
    if (document) index?.recipes.push(summarizeDocument(document))
    if (index) await this.keep(index)
    return document
  }

  async noteUnreadable(id) {
    const index = await this.without(id)
    if (index) await this.keep({ ...index, unreadableIds: [...index.unreadableIds, id] })
  }

  async without(id) {
    const current = await this.current()
    return (
      current && {
        recipes: current.recipes.filter(summary => summary.id !== id),
        unreadableIds: current.unreadableIds.filter(other => other !== id),
      }
    )
  }

  /** The index if it is sound and describes the folder as it is now, or else null. */
  async current() {
    try {
      const fingerprint = `${VERSION} ${await this.folder.fingerprint()}`
      if (this.held?.fingerprint === fingerprint) return this.held
      const stored = JSON.parse(await this.folder.readIndex())
      const isSound = stored.recipes.every(isSummary) && Array.isArray(stored.unreadableIds)
      this.held = isSound && stored.fingerprint === fingerprint ? stored : null
    } catch {
      this.held = null
    }
    return this.held
  }

  async keep(index) {
    try {
      this.held = null
      this.held = { ...index, fingerprint: `${VERSION} ${await this.folder.fingerprint()}` }
      await this.folder.writeIndex(JSON.stringify(this.held))
    } catch {
      // The recipes are safe, and the next start finds the index stale.
    }
  }
}
