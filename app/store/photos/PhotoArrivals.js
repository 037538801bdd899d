import { addPhoto, listPhotoHashes, MOST_PHOTOS, photosOf, withPictureFrom } from '../../domain/photos'

/** The photos of one import. Each file is written before the recipe that refers to it is saved. */
export class PhotoArrivals {
  count = 0
  /** Those that were damaged, or no picture, or past what a recipe has room for. */
  leftOut = 0
  /** The hashes that the latest `take` counted. */
  latest = []
  refused = new WeakSet()

  /** `between` is awaited after each photo, and may throw to stop. */
  constructor({ photoFiles, recipes, stamp }, between = () => {}) {
    Object.assign(this, { between, photoFiles, recipes, stamp })
  }

  /** Stores the photos of one of `readRecipes`' results, and resolves to its document. Rejects if the storage fails. */
  async take({ document, photoEntries = [], pictures = [] }) {
    this.latest = []
    for (const entry of photoEntries) {
      if (!this.refused.has(entry) && !(await this.photoFiles.has(entry.hash, entry.size))) await this.receive(entry)
      await this.between()
    }
    return pictures.length ? this.withPictures(document, pictures) : document
  }

  /** Stops counting those of the latest `take` that this recipe didn't end up with. The next launch clears them up. */
  async discountUnused(recipeId) {
    if (!this.latest.length) return
    const saved = await this.recipes.load(recipeId)
    const used = new Set(saved ? listPhotoHashes(saved) : [])
    this.count -= this.latest.filter(hash => !used.has(hash)).length
  }

  note({ hash }) {
    this.latest.push(hash)
    this.count++
  }

  async receive(entry) {
    const bytes = await entry.read()
    if (bytes && (await this.photoFiles.receive(entry.hash, bytes))) return this.note(entry)
    this.refused.add(entry)
    this.leftOut++
  }

  /** Another app's pictures become the recipe's own. One that came before isn't added again, even if it was deleted. */
  async withPictures(incoming, pictures) {
    const held = await this.recipes.load(incoming.id)
    let document = incoming
    for await (const { id, bytes } of this.distinct(pictures)) {
      const known = held && withPictureFrom(held, id, document)
      const photo = !known && (await this.keep(bytes))
      // After those that are here, since the first is the cover.
      const position = 1 + Math.max(...[held ?? document, document].map(one => photosOf(one).at(-1)?.position ?? 0))
      document = photo ? this.add(document, { ...photo, position }) : known || document
    }
    return document
  }

  /** The same for a recipe that is already stored, and may be in use or deleted by now. */
  async addTo(recipeId, pictures) {
    const held = await this.recipes.load(recipeId)
    for await (const { id, bytes } of this.distinct(held ? pictures : [])) {
      const photo = !withPictureFrom(held, id, held) && (await this.keep(bytes))
      if (photo) await this.recipes.update(recipeId, stored => this.add(stored, photo))
    }
  }

  async *distinct(pictures) {
    const seen = new Set()
    this.leftOut += Math.max(0, pictures.length - MOST_PHOTOS)
    for (const read of pictures.slice(0, MOST_PHOTOS)) {
      const bytes = read()
      const id = await this.photoFiles.idFor(bytes)
      if (!seen.has(id)) yield { id, bytes }
      seen.add(id)
      await this.between()
    }
  }

  async keep(bytes) {
    const made = await this.photoFiles.make(bytes).catch(() => void this.leftOut++)
    return made && this.photoFiles.keep(made)
  }

  add(document, photo) {
    const pictured = addPhoto(document, photo, { now: this.stamp().now })
    this.note(photo)
    return pictured
  }
}
