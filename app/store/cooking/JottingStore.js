import { deleteJotting, saveJotting, saveReadings } from '../../domain/cooking'

/** A cook's jottings and readings, during it or afterwards. Each action resolves to whether it could be saved. */
export class JottingStore {
  constructor({ documents, stamp, ui }) {
    Object.assign(this, { documents, stamp, ui })
  }

  write({ recipeId, id }, change, what) {
    return this.documents.update(recipeId, stored => change(stored, id, what, this.stamp()))
  }

  /** A jotting with no `id` is a new one. */
  save(session, { id = this.stamp().newId(), ...jotting }) {
    return this.ui.attempt('The jotting couldn’t be saved.', () => this.write(session, saveJotting, { ...jotting, id }))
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
    return this.ui.attempt('The readings couldn’t be saved.', () => this.write(session, saveReadings, readings))
  }
}
