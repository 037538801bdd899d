import { Mutex } from 'async-mutex'

import {
  checkPicture,
  fitPicture,
  measureKeptPhoto,
  photoKey,
  PICTURE_LIMITS,
  withoutMetadata,
} from '../../domain/photos'

const WHOLE = { longSide: PICTURE_LIMITS.longSide, quality: 0.82 }
// Lists crop it to a square, so its short side counts.
const SMALL = { longSide: 960, shortSide: 320, quality: 0.72 }
const PREVIEW = { longSide: 1280, quality: 0.7 }

const fitting = copy => size => ({ ...fitPicture(size, copy), quality: copy.quality })
const wholeName = hash => `${hash}.jpg`
const smallName = hash => `${hash}.small.jpg`
const asId = hash => hash.replace(/^(.{8})(.{4})(.{4})(.{4})(.{12}).*/, '$1-$2-$3-$4-$5')

function dataUri(bytes) {
  let text = ''
  for (let at = 0; at < bytes.length; at += 8192) text += String.fromCharCode.apply(null, bytes.subarray(at, at + 8192))
  return `data:image/jpeg;base64,${btoa(text)}`
}

/**
 * Each photo as a bare JPEG named by its SHA-256, with a small copy that is made again whenever it is missing.
 *
 * The `folder` has `read(name)` → bytes or null, `write(name, bytes)`, which is all or nothing, `remove(name)`,
 * `names()`, `sizeOf(name)`, `weigh()` → the bytes of all, `address(name)` → a URI or null, and `whileAlone(work)`, which
 * skips `work` if the app is open in another tab. `codec` has `hash(bytes)` and `redraw(bytes, planFor)` → a JPEG, where
 * `planFor(uprightSize)` gives `{ width, height, quality, crop }`.
 */
export class PhotoFiles {
  /** The addresses found so far, so that a picture which comes back into sight is drawn at once. */
  addresses = new Map()
  // A decoded camera picture takes 50 MB or more.
  decoding = new Mutex()
  clearedUp = null

  constructor(folder, codec) {
    Object.assign(this, { folder, codec })
  }

  /**
   * Removes the files whose keys aren't among `wanted`, a promise of a Set, or of null to remove none. It is for the
   * launch alone, when no Undo is on offer and no file is waiting for its reference.
   */
  clearUp(wanted) {
    const sweep = async () => {
      const keys = await wanted
      if (!keys) return
      for (const name of await this.folder.names()) {
        if (!keys.has(photoKey(name)) || !name.endsWith('.jpg')) await this.folder.remove(name)
      }
    }
    // What stays behind only takes room until the next launch.
    this.clearedUp = this.folder.whileAlone(() => sweep().catch(() => {}))
  }

  async redraw(bytes, planFor) {
    return withoutMetadata(await this.decoding.runExclusive(() => this.codec.redraw(bytes, planFor)))
  }

  /** The id of the photo that this picture becomes. Unlike its hash, it doesn't depend on a device's encoder. */
  async idFor(picture) {
    return asId(await this.codec.hash(picture))
  }

  /** Any picture as a photo, upright and bare, for `keep`. Rejects with the cause if it can't be one. */
  async make(picture) {
    checkPicture(picture)
    const bytes = await this.redraw(picture, fitting(WHOLE))
    return { id: await this.idFor(picture), hash: await this.codec.hash(bytes), ...measureKeptPhoto(bytes), bytes }
  }

  /** Resolves to the `{ id, hash, width, height }` that a recipe may now refer to. */
  async keep({ bytes, ...photo }) {
    if (!(await this.has(photo.hash, bytes.length))) await this.folder.write(wholeName(photo.hash), bytes)
    await this.address(photo.hash, { isSmall: true })
    return photo
  }

  /** Keeps a photo from another device as it is, if it is what its name says and holds nothing but a picture. */
  async receive(hash, bytes) {
    if (!measureKeptPhoto(bytes) || (await this.codec.hash(bytes)) !== hash) return false
    await this.clearedUp
    await this.folder.write(wholeName(hash), bytes)
    return true
  }

  /** The `size` tells it from one that a power cut has left short. */
  async has(hash, size) {
    await this.clearedUp
    return size > 0 && (await this.folder.sizeOf(wholeName(hash))) === size
  }

  /** A photo's bytes, or null if it is missing or damaged. */
  async read(hash) {
    const bytes = await this.folder.read(wholeName(hash))
    return bytes && (await this.codec.hash(bytes)) === hash ? bytes : null
  }

  /** Calls `draw` with the photo's `address`, unless the function that this returns has been called first. */
  show(hash, options, draw) {
    let isWanted = true
    this.address(hash, options)
      .catch(() => null)
      .then(uri => isWanted && draw(uri))
    return () => void (isWanted = false)
  }

  /** A URI to show, or null for a photo that isn't on this device. */
  async address(hash, { isSmall }) {
    const name = (isSmall ? smallName : wholeName)(hash)
    const found = this.addresses.get(name) ?? (await this.folder.address(name))
    if (found) return this.addresses.set(name, this.addresses.get(name) ?? found).get(name)
    const whole = isSmall && (await this.read(hash))
    if (!whole) return null
    try {
      await this.folder.write(name, await this.redraw(whole, fitting(SMALL)))
    } catch {
      return this.address(hash, { isSmall: false })
    }
    return this.folder.address(name)
  }

  /** A photo redrawn by `planFor`, as a data URI for a page that may load nothing; or null if it isn't here. */
  async cut(hash, planFor) {
    const whole = await this.read(hash)
    return whole && dataUri(await this.redraw(whole, planFor))
  }

  /** The same for a preview, which does its own cropping. */
  async preview(hash, { isSmall }) {
    const small = isSmall && (await this.folder.read(smallName(hash)))
    return small ? dataUri(small) : this.cut(hash, fitting(isSmall ? SMALL : PREVIEW))
  }

  /** The `count` of these photos that are here, and their `bytes`. */
  async measure(hashes) {
    const sizes = (await Promise.all(hashes.map(hash => this.folder.sizeOf(wholeName(hash))))).filter(Boolean)
    return { count: sizes.length, bytes: sizes.reduce((sum, size) => sum + size, 0) }
  }

  /** The same for all, with their small copies. */
  async measureAll() {
    await this.clearedUp
    const names = await this.folder.names()
    return { count: names.filter(name => /^\w+\.jpg$/.test(name)).length, bytes: await this.folder.weigh() }
  }
}
