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

  /**
   * Saves those that are plainly new, in far fewer trips to the storage than one by one, and resolves to them. Any other
   * is left to `saveIfNew`, which tells why.
   */
  saveAllNew(documents) {
    const firstWith = id => documents.find(document => document.id === id)
    const write = async id => ({ id, document: await this.files.write(firstWith(id), {}) })
    return this.folder.exclusively(async () => {
      const ids = await this.files.unused([...new Set(documents.map(({ id }) => id))])
      const writeAll = async () => (await Promise.allSettled(ids.map(write))).flatMap(({ value }) => value ?? [])
      const saved = ids.length ? await this.change(ids, writeAll) : []
      return saved.map(({ id }) => firstWith(id))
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
      await this.change([id], () => this.files.remove(id).then(() => [{ id }]))
    })
  }

  /**
   * The recipes in a file from elsewhere as `readRecipes` gives them: checked, but not saved. With `keepOpen`, pictures
   * may be left for later, and it is then handed the file to close.
   */
  async *importFile(uri, { name, keepOpen, ...given } = {}) {
    const { checkCollectionSize, readRecipes } = await loadReaders()
    const file = await this.folder.openExternal(uri, checkCollectionSize)
    const options = { ...given, mayLeavePictures: Boolean(keepOpen) }
    let hasMore = false
    try {
      for await (const result of readRecipes({ ...file, name: name ?? file.name }, options)) {
        hasMore ||= Boolean(result.readPictures)
        yield result
      }
    } finally {
      if (hasMore) keepOpen(file)
      else file.close()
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
    const { id } = document
    const [saved] = await this.change([id], async () => [{ id, document: await this.files.write(document, found) }])
    this.fallenBack.delete(id)
    return saved.document
  }

  async change(ids, work) {
    const changes = await this.index.across(ids, work)
    for (const { id } of changes) this.folder.announce?.(id)
    return changes
  }
}
