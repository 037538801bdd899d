import { loadReaders } from '../readers'
import { LibraryIndex } from './LibraryIndex'
import { RecipeFiles } from './RecipeFiles'

/**
 * One JSON file a recipe, in a folder that each platform provides:
 *
 * - `read(name)` → text or null, `write(name, text)`, `move(from, to)`, `remove(name)`, `exists(name)`, `names()`.
 *   Any of them may fail, or be cut short unless the folder `writesAtomically`. `move` needs a free target.
 * - `weigh(names)` → a number to which each of those files that exists adds; without `names`, all files do.
 * - `readIndex()`, `writeIndex(text)`, `appendIndex(text)` and `removeIndex()`, for one text kept outside the folder.
 * - `exclusively(work)` runs `work` while nobody else, in any tab, uses the folder.
 * - `openExternal(uri, checkSize)` → `{ name, size, slice(start, end), close() }` for a file that the cook chose.
 * - Where several tabs share the folder, `announce(id)` and `onAnnounced(listener)`.
 */
export class RecipeStore {
  fallbackListeners = new Set()
  fallenBack = new Set()

  constructor(folder) {
    this.folder = folder
    this.files = new RecipeFiles(folder)
    this.index = new LibraryIndex(folder, this.files)
  }

  /** `{ recipes, unreadableCount }`, where `recipes` are summaries. `onProgress(done, total)` follows a rebuild. */
  list(onProgress) {
    return this.folder.exclusively(() => this.index.list(onProgress))
  }

  /** The document, or null if it is gone or its file is damaged. Rejects if the storage itself fails. */
  load(id) {
    return this.folder.exclusively(async () => {
      return (await this.read(id)).document ?? null
    })
  }

  save(document) {
    return this.folder.exclusively(async () => this.write(document, await this.files.read(document.id)))
  }

  /** Saves a recipe unless one with its id is here. Resolves to that one, or to null once it is saved. */
  saveIfNew(document) {
    return this.folder.exclusively(async () => {
      const found = await this.files.read(document.id)
      if (!found.document) await this.write(document, found)
      return found.document ?? null
    })
  }

  /** Saves what `change` makes of the stored document. Nothing is written if it returns its argument. */
  update(id, change) {
    return this.folder.exclusively(async () => {
      const found = await this.read(id)
      if (!found.document) throw found.refusal ?? new Error('This recipe is no longer in the library.')
      const changed = change(found.document)
      if (changed.id !== id) throw new Error("A change can't give a recipe another id.")
      return changed === found.document ? changed : this.write(changed, found)
    })
  }

  remove(id) {
    return this.folder.exclusively(async () => {
      await this.index.across(id, () => this.files.remove(id))
      this.folder.announce?.(id)
    })
  }

  /** The recipes in a file from elsewhere as `readRecipes` gives them: checked, but not saved. */
  async *importFile(uri, { name, ...options } = {}) {
    const { checkCollectionSize, readRecipes } = await loadReaders()
    const file = await this.folder.openExternal(uri, checkCollectionSize)
    try {
      yield* readRecipes({ ...file, name: name ?? file.name }, options)
    } finally {
      file.close()
    }
  }

  /** Calls `listener(id)` when another tab has changed that recipe. Returns the way to stop. */
  onChange(listener) {
    return this.folder.onAnnounced?.(listener) ?? (() => {})
  }

  /** Calls `listener(document)` when a recipe opens as it was one save earlier, because the last is damaged. */
  onFallback(listener) {
    this.fallbackListeners.add(listener)
  }

  async read(id) {
    const found = await this.files.read(id)
    if (found.refusal || found.isPrevious) await this.index.doubt(id)
    if (found.isPrevious && !this.fallenBack.has(id)) {
      this.fallenBack.add(id)
      this.fallbackListeners.forEach(listener => listener(found.document))
    }
    return found
  }

  async write(document, found) {
    const saved = await this.index.across(document.id, () => this.files.write(document, found))
    this.fallenBack.delete(document.id)
    this.folder.announce?.(document.id)
    return saved
  }
}
