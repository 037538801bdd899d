import { Mutex } from 'async-mutex'
import { makeAutoObservable, observableRef, runInAction } from 'mobx'

import { readSettings } from '../domain/cooking'

const KEY = 'settings'

export class SettingsStore {
  values = readSettings(null)
  writes = new Mutex()

  constructor(root) {
    this.root = root
    makeAutoObservable(this, { root: false, writes: false, values: observableRef }, { autoBind: true })
  }

  async start() {
    const stored = await this.root.services.keyValue.get(KEY)
    runInAction(() => (this.values = readSettings(stored)))
  }

  get defaultReminder() {
    return this.values.defaultReminder
  }

  get unitDisplay() {
    return this.values.unitDisplay
  }

  get authorLabel() {
    return this.values.authorLabel.trim()
  }

  get lastPresetId() {
    return this.values.lastPresetId
  }

  /** Takes effect at once. A failure to store it is shown, not thrown. */
  async set(changes) {
    this.values = { ...this.values, ...changes }
    const { keyValue } = this.root.services
    try {
      // Reading first keeps what another tab has changed.
      await this.writes.runExclusive(async () =>
        keyValue.set(KEY, { ...readSettings(await keyValue.get(KEY)), ...changes }),
      )
    } catch (error) {
      this.root.ui.fail('The setting couldn’t be saved.', error)
    }
  }
}
