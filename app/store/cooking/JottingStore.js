import { assignToVersion, deleteJotting, saveJotting, saveReadings, versionReadingId } from '../../domain/cooking'

/** A cook's jottings and readings, during it or afterwards. Each action resolves to whether it could be saved. */
export class JottingStore {
  constructor({ documents, stamp, ui }) {
    Object.assign(this, { documents, stamp, ui })
  }

  /** What is written for one version is held by its cook, under these `ids`. */
  write({ recipeId, id, cookId = id, versionId }, change, what, ids = []) {
    return this.documents.update(recipeId, stored => {
      const changed = change(stored, cookId, what, this.stamp())
      return versionId ? assignToVersion(changed, cookId, ids, versionId, this.stamp()) : changed
    })
  }

  /** A jotting with no `id` is a new one. */
  save(session, { id = this.stamp().newId(), ...jotting }) {
    const saved = { ...jotting, id, ...(session.versionId && { seen: undefined }) }
    return this.ui.attempt('The jotting couldn’t be saved.', () => this.write(session, saveJotting, saved, [id]))
  }

  remove(session, jotting) {
    return this.ui.attempt('The jotting couldn’t be deleted.', async () => {
      await this.write(session, deleteJotting, jotting.id)
      this.ui.offerUndo('Jotting deleted.', 'The jotting couldn’t be brought back.', () =>
        this.write(session, saveJotting, jotting),
      )
    })
  }

  saveReadings(session, readings) {
    const { versionId } = session
    const saved = versionId
      ? readings.map(({ name, value }) => ({ name, value, id: versionReadingId(versionId, name) }))
      : readings
    const ids = saved.map(({ id }) => id)
    return this.ui.attempt('The readings couldn’t be saved.', () => this.write(session, saveReadings, saved, ids))
  }
}
