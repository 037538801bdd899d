import { makeAutoObservable } from 'mobx'

import { builtInPresets, paperOfRegion, presetCopyName, presetNameError } from '../../domain/print'
import { fold } from '../../domain/words'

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
      this.ui.offerUndo(`Deleted “${preset.name}”.`, 'The preset couldn’t be brought back.', () => this.putBack(preset))
    })
  }

  async putBack(preset) {
    const name = this.nameError(preset.name, preset.id) ? presetCopyName(preset.name, this.all) : preset.name
    await this.saved.commit(preset.id, { ...preset, name })
    if (name !== preset.name) this.ui.toast(`It is back as “${name}”, since its name was taken.`)
  }
}
