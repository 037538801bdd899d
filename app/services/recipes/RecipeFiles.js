import { readStoredDocument, Refusal, writeStoredDocument } from '../../domain/files'
import { isId } from '../../domain/history'

const namesOf = id => ({ main: `${id}.json`, fresh: `${id}.new`, aside: `${id}.old` })
// Not enumerable, so that no copy or export of the document takes the path along.
const withPath = document =>
  Object.defineProperty({ ...document }, 'filePath', { value: `recipes/${namesOf(document.id).main}` })

/**
 * Reads and replaces recipe files without ever losing one.
 *
 * Where writes aren't atomic, a save writes `.new`, reads it back, sets `.json` aside as `.old` and moves `.new` in.
 * Wherever that stops, the first sound file of `.json`, `.old` and `.new` is the old recipe or the new. `.old` stays
 * until the next save, since nothing can be flushed and a power cut may yet damage `.json`.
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

  async weigh(ids) {
    return this.folder.weigh(ids.filter(isId).flatMap(id => Object.values(namesOf(id))))
  }

  /** Those of these ids that have no file, sound or damaged. */
  async unused(ids) {
    if (!(await this.weigh(ids))) return ids
    const weights = await Promise.all(ids.map(id => this.weigh([id])))
    return ids.filter((_, at) => !weights[at])
  }

  /**
   * `{ document, name, isPrevious }` with the file it came from and whether that is the save before last,
   * `{ refusal }` for a damaged recipe, or neither for none.
   */
  async read(id) {
    // The id may come from a link, and is about to become part of a path.
    if (!isId(id)) return {}
    const { main, aside, fresh } = namesOf(id)
    let refusal
    for (const name of [main, aside, fresh]) {
      const found = await this.readFile(name, id)
      if (found.document) return { ...found, isPrevious: name === aside }
      if (found.refusal?.isNewerFormat) return found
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
      // A leftover is harmless, and the recipe's next save or delete removes it.
      await this.folder.remove(fresh).catch(() => {})
      throw error
    }
    await this.folder.remove(aside)
    if (found.document) await this.folder.move(main, aside)
    await this.folder.move(fresh, main)
  }

  async remove(id) {
    if (!isId(id)) return
    const found = await this.read(id)
    if (!found.document) await this.settle(id, found)
    // The file that opens goes last, so that no other can bring an earlier state back.
    for (const name of Object.values(namesOf(id))) if (name !== found.name) await this.folder.remove(name)
    if (found.name) await this.folder.remove(found.name)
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

  /** Clears up after damage or an interrupted save, so that `.json` is the recipe or is absent. */
  async settle(id, { name, refusal }) {
    const { main, aside } = namesOf(id)
    if (refusal?.isNewerFormat) throw new Error('A newer version of the app saved this recipe. Update to change it.')
    if (name === main || (!name && !refusal)) return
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
}
