import { Mutex } from 'async-mutex'
import { makeAutoObservable, observableRef, runInAction } from 'mobx'

import {
  addPhoto,
  captionPhoto,
  checkPictureBytes,
  chooseCover,
  coverOf,
  findPhotoHolder,
  MOST_PHOTOS,
  movePhoto,
  photosOf,
  removePhoto,
} from '../../domain/photos'
import { sayCount } from '../../domain/words'

const NOT_ADDED = 'The photo couldn’t be added.'

const WHERE_FROM = {
  title: 'Add a photo',
  choices: [
    { value: 'take', label: 'Take a photo', variant: 'primary' },
    { value: 'pick', label: 'Choose from your photos' },
  ],
}

const NO_CAMERA = {
  title: 'The camera is turned off for Proofbook',
  message: 'You can allow it in your phone’s settings, or choose a photo that you have already taken.',
  choices: [
    { value: 'pick', label: 'Choose from your photos', variant: 'primary' },
    { value: 'settings', label: 'Open settings' },
  ],
}

const noRoom = ({ sessionId }) =>
  sessionId
    ? `A session has room for ${MOST_PHOTOS} photos.`
    : `A recipe has room for ${MOST_PHOTOS} photos of its own.`

/** Adding and arranging photos. A `place` is `{ recipeId, sessionId }`, with no `sessionId` for the recipe's own. */
export class PhotoStore {
  /** The place that pictures are being made ready for. */
  adding = null
  turns = new Mutex()

  constructor({ camera, documents, photoFiles, stamp, stored, ui }) {
    makeAutoObservable(this, { adding: observableRef, turns: false }, { autoBind: true })
    Object.assign(this, { camera, documents, photoFiles, stamp, ui, awaited: stored.awaitedPhoto })
  }

  isAddingTo({ recipeId, sessionId }) {
    return this.adding?.recipeId === recipeId && this.adding.sessionId === sessionId
  }

  /** Takes or picks photos, and resolves to those that were added. */
  async add(place) {
    let added = []
    await this.ui.attempt(NOT_ADDED, async () => {
      if (this.turns.isLocked()) return this.ui.toast('Still adding photos. Try again in a moment.')
      const room = MOST_PHOTOS - (await this.heldAt(place)).length
      if (room <= 0) return this.ui.toast(`${noRoom(place)} Delete one to add another.`)
      const source = await this.askForSource()
      if (!source) return
      // Android may end the app while the camera is open.
      await this.awaited.change({ place }).catch(() => {})
      added = await this.receive(place, () => this.camera[source](room))
    })
    return added
  }

  /** At launch, adds what was being taken when the app was ended. */
  recover() {
    return this.ui.attempt(NOT_ADDED, () => this.receive(this.awaited.value.place, this.camera.recover))
  }

  async askForSource() {
    const { camera, ui } = this
    const source = camera.canTake ? await ui.ask(WHERE_FROM) : 'pick'
    if (source !== 'take' || (await camera.askPermission())) return source
    const instead = await ui.ask(NO_CAMERA)
    return instead === 'settings' ? void (await camera.openSettings()) : instead
  }

  async heldAt({ recipeId, sessionId }) {
    const document = await this.documents.open(recipeId)
    const holder = document && findPhotoHolder(document, sessionId)
    return holder ? photosOf(holder) : []
  }

  async receive(place, getPictures) {
    try {
      const pictures = await getPictures()
      runInAction(() => (this.adding = place))
      return await this.turns.runExclusive(() => this.keepAll(place, pictures))
    } finally {
      runInAction(() => (this.adding = null))
      this.camera.dropCopies()
      this.awaited.change({ place: null }).catch(() => {})
    }
  }

  /** Each is saved by itself, so one that is refused costs no other. */
  async keepAll(place, pictures) {
    const [added, refusals] = [[], []]
    if (pictures.length > 1) this.ui.toast(`Adding ${sayCount(pictures.length, 'photo')}…`)
    for (const [at, picture] of pictures.entries()) {
      await this.keep(place, picture).then(
        photo => added.push(photo),
        ({ message }) =>
          refusals.push(pictures.length > 1 ? `${picture.name || `Photo ${at + 1}`}: ${message}` : message),
      )
    }
    if (added.length) this.announce(place, added)
    if (refusals.length) {
      const which = pictures.length > 1 ? sayCount(refusals.length, 'photo') : 'The photo'
      this.ui.ask({ title: `${which} couldn’t be added`, message: refusals.join('\n') })
    }
    return added
  }

  async keep(place, { size, read }) {
    const held = await this.heldAt(place)
    if (held.length >= MOST_PHOTOS) throw new Error(noRoom(place))
    checkPictureBytes(size)
    const kept = await this.photoFiles.keep(await this.photoFiles.make(await read()))
    if (held.some(({ id }) => id === kept.id)) throw new Error('It is already here.')
    const photo = { ...kept, sessionId: place.sessionId }
    await this.documents.update(place.recipeId, stored => addPhoto(stored, photo, this.stamp()))
    return photo
  }

  announce({ recipeId }, added) {
    const isBare = added.length === 1 && !coverOf(this.documents.get(recipeId))
    const action = isBare ? { label: 'Make it the cover', onPress: () => this.setCover(recipeId, added[0]) } : undefined
    this.ui.toast(`Added ${sayCount(added.length, 'photo')}.`, { action })
  }

  change(recipeId, whatFailed, edit, ...given) {
    return this.ui.attempt(whatFailed, () =>
      this.documents.update(recipeId, stored => edit(stored, ...given, this.stamp())),
    )
  }

  caption(recipeId, photo, text) {
    return this.change(recipeId, 'The caption couldn’t be saved.', captionPhoto, photo, text)
  }

  move(recipeId, photo, by) {
    return this.change(recipeId, 'The photo couldn’t be moved.', movePhoto, photo, by)
  }

  async setCover(recipeId, photo) {
    if (await this.change(recipeId, 'The cover couldn’t be changed.', chooseCover, photo))
      this.ui.toast(photo ? 'It is now the cover.' : 'It is no longer the cover.')
  }

  /** The file stays until the next launch, and so outlasts the Undo. */
  async remove(recipeId, photo) {
    if (!(await this.change(recipeId, 'The photo couldn’t be deleted.', removePhoto, photo))) return
    this.ui.offerUndo('Photo deleted.', 'The photo couldn’t be brought back.', () =>
      this.documents.update(recipeId, stored => addPhoto(stored, photo, this.stamp())),
    )
  }
}
