import {
  assignToVersion,
  LETTERS,
  listJottings,
  listReadings,
  moveChanges,
  narrowToVersion,
  versionAsCook,
} from '../../domain/cooking'
import { findRevision } from '../../domain/history'
import { photosOf } from '../../domain/photos'
import { cookKey } from '../core/storedKeys'

/** The versions that an open cook makes side by side. Each is handed out as a cook, with its own ticks, batch and changes. */
export class VersionStore {
  constructor({ changes, documents, navigator, stamp, stored, timers, ui }) {
    Object.assign(this, { changes, documents, navigator, stamp, timers, ui, lists: stored.cookVersions })
    this.work = [stored.ticks, stored.cookScales, stored.cookChanges]
  }

  /** None for a cook of one thing. */
  of(session) {
    return this.listOf(session).map(versionAsCook(session))
  }

  listOf(session) {
    return this.lists.get(cookKey(session)) ?? []
  }

  reload() {
    return this.lists.load()
  }

  forget(session) {
    return this.lists.remove(cookKey(session))
  }

  /** Hands the ticks, batch and changes of one cook to another. They stand under both while `turn` switches over. */
  async handOver(from, to, turn) {
    const held = this.work.flatMap(map => map.under(cookKey(from)).map(entry => [map, ...entry]))
    await Promise.all(held.map(([map, key, value]) => map.set(key.replace(cookKey(from), cookKey(to)), value)))
    await turn()
    await Promise.all(held.map(([map, key]) => map.remove(key)))
  }

  /** Adds a version of a revision. What a plain cook has done so far becomes version A. */
  add(session, revisionId) {
    return this.ui.attempt('The version couldn’t be added.', async () => {
      const { newId } = this.stamp()
      const held = this.listOf(session)
      const list = held.length ? held : [{ id: newId(), letter: LETTERS[0], revisionId: session.revisionId }]
      // A letter may be written on a bowl by now, so none is ever changed.
      const letter = LETTERS.find(free => list.every(version => version.letter !== free))
      if (!letter) return this.ui.toast(`${LETTERS.length} versions are the most. Remove one first.`)
      const added = [...list, { id: newId(), letter, revisionId }].sort((a, b) => (a.letter < b.letter ? -1 : 1))
      const save = () => this.lists.set(cookKey(session), added)
      await (held.length ? save() : this.handOver(session, versionAsCook(session)(list[0]), save))
    })
  }

  edit(session, { versionId }, fields) {
    const list = this.listOf(session).map(version => (version.id === versionId ? { ...version, ...fields } : version))
    return this.ui.attempt('That won’t be kept if the app closes.', () => this.lists.set(cookKey(session), list))
  }

  /** Its changes go with it to the other revision. */
  setRevision(session, version, revisionId) {
    const document = this.documents.get(session.recipeId)
    const from = findRevision(document, version.revisionId)
    const changes = moveChanges(document, from, revisionId, this.changes.of(version))
    this.changes.take({ ...version, revisionId }, { changes })
    return this.edit(session, version, { revisionId })
  }

  change({ recipeId, versionId }) {
    this.navigator.navigate('Version', { recipeId, versionId })
  }

  /** With one version left, it is a plain cook again. */
  async remove(session, version) {
    const made = [this.changes.of(version), listJottings(version), listReadings(version), photosOf(version)]
    const timers = this.timers.of(version)
    const question = {
      title: `Remove version ${version.letter}?`,
      message: `What you changed or noted for it alone will be thrown away.${this.timers.sayStopping(timers)}`,
      choices: [{ value: true, label: 'Remove it', variant: 'danger' }],
    }
    if ([...made, timers].flat().length && !(await this.ui.ask(question))) return
    await this.ui.attempt('The version couldn’t be removed.', async () => {
      const rest = this.listOf(session).filter(({ id }) => id !== version.versionId)
      if (rest.length > 1) await this.lists.set(cookKey(session), rest)
      else if (rest.length) await this.narrow(session, versionAsCook(session)(rest[0]))
      await Promise.all([this.timers.stopAll(version), ...this.work.map(map => map.clear(cookKey(version)))])
    })
  }

  narrow(session, version) {
    return this.handOver(version, session, async () => {
      await this.documents.update(session.recipeId, stored =>
        narrowToVersion(stored, session.id, version, this.stamp()),
      )
      this.navigator.popTo('Cook', { recipeId: session.recipeId })
      await this.forget(session)
    })
  }

  /** Resolves to a version, to the cook itself for all of them, or to null. */
  async askWhich(session, title) {
    const cooks = [session, ...this.of(session)]
    const choices = cooks.map(({ id, letter }) =>
      letter ? { value: id, label: `Only ${letter}` } : { value: id, label: 'All versions', variant: 'primary' },
    )
    const chosenId = await this.ui.ask({ title, choices })
    return cooks.find(({ id }) => id === chosenId) ?? null
  }

  /** Photos that have just been added are of all versions, unless the cook says which. */
  async placePhotos(session, photos) {
    const { versionId } = (photos.length && (await this.askWhich(session, 'Which version does it show?'))) || {}
    if (!versionId) return
    const ids = photos.map(({ id }) => id)
    await this.ui.attempt('That couldn’t be saved, so the photo goes with all versions.', () =>
      this.documents.update(session.recipeId, stored =>
        assignToVersion(stored, session.id, ids, versionId, this.stamp()),
      ),
    )
  }
}
