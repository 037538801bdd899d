/** The cook's settings. `readSettings` has each one's check and default. */
export class SettingsStore {
  constructor({ stored, ui }) {
    Object.assign(this, { stored: stored.settings, ui })
  }

  get values() {
    return this.stored.value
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
  set(changes) {
    return this.ui.attempt('The setting couldn’t be saved.', () => this.stored.change(changes))
  }
}
