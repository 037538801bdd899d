import { makeAutoObservable } from 'mobx'

import { builtInPresets, paperOfRegion, presetCopyName, presetNameError } from '../domain/print'
import { fold } from '../domain/text'

const byName = (a, b) => (fold(a.name) < fold(b.name) ? -1 : 1)

/** The built-in print presets and the cook's own. */
export class PresetStore {
  constructor({ device, newId, stored, ui }) {
    makeAutoObservable(this, {}, { autoBind: true })
    Object.assign(this, { newId, saved: stored.presets, ui, builtIn: builtInPresets(paperOfRegion(device.region)) })
  }

  get own() {
    return [...this.saved.entries.values()].sort(byName)
  }

  get all() {
    return [...this.own, ...this.builtIn]
  }

  /** `id` is the preset being renamed, if any. */
  nameError(name, id) {
    return presetNameError(
      name,
      this.all.filter(preset => preset.id !== id),
    )
  }

  add(name, layout) {
    return this.save({ ...layout, id: this.newId(), name: name.trim() })
  }

  rename(preset, name) {
    return this.save({ ...preset, name: name.trim() })
  }

  duplicate({ isBuiltIn, ...preset }) {
    return this.add(presetCopyName(preset.name, this.all), preset)
  }

  /** Resolves to the preset, or to null after showing why it couldn't be saved. */
  async save(preset) {
    const isSaved = await this.ui.attempt('The preset couldn’t be saved.', () => this.saved.commit(preset.id, preset))
    return isSaved ? preset : null
  }

  remove(preset) {
    return this.ui.attempt('The preset couldn’t be deleted.', async () => {
      await this.saved.commit(preset.id, undefined)
      this.ui.toast(`Deleted “${preset.name}”.`, { action: { label: 'Undo', onPress: () => this.putBack(preset) } })
    })
  }

  async putBack(preset) {
    if (!this.nameError(preset.name, preset.id)) return this.save(preset)
    const renamed = await this.rename(preset, presetCopyName(preset.name, this.all))
    if (renamed) this.ui.toast(`It is back as “${renamed.name}”, since its name was taken.`)
  }
}
