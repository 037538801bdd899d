import { isId, readStoredDocument, Refusal, writeStoredDocument } from '../../domain/document'

const namesOf = id => ({ main: `${id}.json`, fresh: `${id}.new`, aside: `${id}.old` })
const withPath = document => ({ ...document, filePath: `recipes/${namesOf(document.id).main}` })

/**
 * Reads and replaces recipe files without ever losing one.
 *
 * Where writes aren't atomic, a save writes `.new`, reads it back, sets `.json` aside as `.old`, moves `.new` in and
 * drops `.old`. Wherever that stops, the first sound file of `.json`, `.old` and `.new` is the old recipe or the new.
 */
export class RecipeFiles {
  // The last recipe used, so that saving a long history doesn't parse and check all of it again.
  recent = null

  constructor(folder) {
    this.folder = folder
  }

  async ids() {
    const ids = (await this.folder.names()).map(name => name.replace(/\.(json|old|new)$/, ''))
    return [...new Set(ids)].filter(isId)
  }

  /** `{ document, name }` with the file it came from, `{ refusal }` for a damaged recipe, or neither for none. */
  async read(id) {
    // The id may come from a link, and is about to become part of a path.
    if (!isId(id)) return {}
    const { main, aside, fresh } = namesOf(id)
    let refusal
    for (const name of [main, aside, fresh]) {
      const found = await this.readFile(name, id)
      if (found.document || found.refusal?.isNewerFormat) return found
      // Half a `.new` is a save that never happened, not a damaged recipe.
      if (name !== fresh) refusal ??= found.refusal
    }
    return { refusal }
  }

  /** `found` is what `read` gave for this recipe. Returns the document as it will load. */
  async write(document, found) {
    const text = writeStoredDocument(document, found.document)
    if (!isId(document.id)) throw new Error("The recipe's id isn't a lower-case UUID.")
    const names = namesOf(document.id)
    await this.settle(document.id, found)
    await (this.folder.writesAtomically ? this.folder.write(names.main, text) : this.swapIn(text, names, found))
    this.recent = { text, document: withPath(document) }
    return this.recent.document
  }

  async swapIn(text, { main, fresh, aside }, found) {
    try {
      await this.folder.write(fresh, text)
      if ((await this.folder.read(fresh)) !== text) throw new Error('The storage may be full.')
    } catch (error) {
      await this.tidy(fresh)
      throw error
    }
    if (found.document) await this.folder.move(main, aside)
    await this.folder.move(fresh, main)
    await this.tidy(aside)
  }

  async remove(id) {
    if (!isId(id)) return
    const { main, fresh } = namesOf(id)
    await this.settle(id, await this.read(id))
    await this.folder.remove(fresh)
    // Last, so that no leftover can bring the recipe back.
    await this.folder.remove(main)
    this.recent = null
  }

  async readFile(name, id) {
    const text = await this.folder.read(name)
    if (text === null) return {}
    try {
      if (text !== this.recent?.text) this.recent = { text, document: withPath(readStoredDocument(text)) }
    } catch (refusal) {
      return { refusal }
    }
    const { document } = this.recent
    return document.id === id ? { document, name } : { refusal: new Refusal('It holds another recipe.') }
  }

  /** Finishes what an interrupted save left, so that `.json` is the recipe or is absent, and `.old` is absent. */
  async settle(id, { name, refusal }) {
    const { main, aside } = namesOf(id)
    if (refusal?.isNewerFormat) throw new Error('A newer version of the app saved this recipe. Update to change it.')
    if (name === main) return this.folder.remove(aside)
    await this.keepAsDamaged(main)
    if (name !== aside) await this.keepAsDamaged(aside)
    if (name) await this.folder.move(name, main)
  }

  // A file that can't be read may still be mended by hand, so it is renamed and never overwritten.
  async keepAsDamaged(name) {
    if (!(await this.folder.exists(name))) return
    let copy = 1
    while (await this.folder.exists(`${name}.damaged-${copy}`)) copy++
    await this.folder.move(name, `${name}.damaged-${copy}`)
  }

  // A leftover is harmless, and the recipe's next save or delete removes it.
  tidy(name) {
    return this.folder.remove(name).catch(() => {})
  }
}
