import { summarizeDocument } from '../../domain/library'

// Raise this when a summary's fields change, and every device rebuilds its index.
const VERSION = 6
// Beyond this, a launch folds the lines into one.
const MOST_LINES = 100

// Runs for every recipe at start-up, so it checks only what would break the Library.
const isSummary = summary =>
  typeof summary.id === 'string' &&
  typeof summary.title === 'string' &&
  typeof summary.updatedAt === 'string' &&
  Array.isArray(summary.tags) &&
  // A tab still on version 1.1 appends summaries without these, and their photos would be cleared away.
  Array.isArray(summary.photoKeys) &&
  Array.isArray(summary.awaitingNotes)

/**
 * The summaries of all recipes in one text, so that the Library opens without reading any of them.
 *
 * Its first line is `{ version, weight, recipes, unreadableIds }`. A change only appends, so its cost doesn't grow with
 * the library: `{ id }` before it, which puts that recipe in doubt, and `{ id, summary, gain }` after it.
 * It is only a cache: it counts while its weight and gains add up to the folder's weight, and is otherwise rebuilt.
 */
export class LibraryIndex {
  constructor(folder, files) {
    this.folder = folder
    this.files = files
  }

  async list(onProgress) {
    const weight = await this.folder.weigh().catch(() => NaN)
    const stored = await this.read(weight).catch(() => null)
    const recipes = [...(stored?.summaries.values() ?? [])]
    const unreadableIds = []
    const toRead = stored ? [...stored.doubted] : await this.files.ids()
    for (const [done, id] of toRead.entries()) {
      if (!stored) onProgress?.(done, toRead.length)
      const { document, refusal } = await this.files.read(id).catch(error => ({ refusal: error }))
      if (document) recipes.push(summarizeDocument(document))
      else if (refusal) unreadableIds.push(id)
    }
    if (!stored || stored.lines > MOST_LINES || unreadableIds.length < toRead.length) {
      // If this fails the recipes are safe, and the next launch tries again.
      await this.folder.writeIndex(JSON.stringify({ version: VERSION, weight, recipes, unreadableIds })).catch(() => {})
    }
    return { recipes, unreadableCount: unreadableIds.length }
  }

  /**
   * Runs `work`, which changes the recipes of these `ids`, and follows that. It resolves to `{ id, document }` for each
   * that it has changed, with no document for one that is gone. Any other stays in doubt.
   */
  async across(ids, work) {
    const weigh = () => this.files.weigh(ids).catch(() => NaN)
    const [before] = await Promise.all([weigh(), this.doubt(...ids)])
    const changes = await work()
    const lines = changes.map(({ id, document }) => ({ id, summary: document ? summarizeDocument(document) : null }))
    // On the last line, so that the weights don't add up if any is lost.
    if (lines.length) lines.at(-1).gain = (await weigh()) - before
    await this.append(...lines)
    return changes
  }

  /** Has the next `list` read these recipes' files. */
  doubt(...ids) {
    return this.append(...ids.map(id => ({ id })))
  }

  // An index that misses a change must go. Removing it works on full storage too.
  append(...lines) {
    const text = lines.map(line => `\n${JSON.stringify(line)}`).join('')
    return this.folder.appendIndex(text).catch(() => this.folder.removeIndex().catch(() => {}))
  }

  /** The index, or null unless it is sound and describes a folder of this weight. */
  async read(weight) {
    const [first, ...changes] = (await this.folder.readIndex()).split('\n').map(line => JSON.parse(line))
    const summaries = new Map(first.recipes.map(summary => [summary.id, summary]))
    // An unreadable file is tried every time: the fault may have passed, or the app been updated.
    const doubted = new Set(first.unreadableIds)
    let expected = first.weight
    for (const { id, summary, gain } of changes) {
      summaries.delete(id)
      if (summary) summaries.set(id, summary)
      if (summary === undefined) doubted.add(id)
      else doubted.delete(id)
      expected += gain ?? 0
    }
    const isSound = first.version === VERSION && expected === weight && [...summaries.values()].every(isSummary)
    return isSound ? { summaries, doubted, lines: changes.length } : null
  }
}
