import { makeAutoObservable, observableRef } from 'mobx'

import { builtInPresets, paperOfRegion, presetCopyName, presetNameError, readPreset } from '../domain/print'
import { fold } from '../domain/text'

const PREFIX = 'preset:'

const byName = (a, b) => (fold(a.name) < fold(b.name) ? -1 : 1)

/** The built-in print presets and the cook's own. Each is stored under its own key, so damage costs only that one. */
export class PresetStore {
  own = []

  constructor(root) {
    this.root = root
    makeAutoObservable(this, { root: false, own: observableRef }, { autoBind: true })
  }

  async start() {
    const entries = await this.root.services.keyValue.entries(PREFIX)
    const presets = entries.map(([key, stored]) => key === PREFIX + stored.id && readPreset(stored))
    this.setOwn(presets.filter(Boolean))
  }

  get builtIn() {
    return builtInPresets(paperOfRegion(this.root.services.device.region))
  }

  get all() {
    return [...this.builtIn, ...this.own]
  }

  /** `id` is the preset being renamed, if any. */
  nameError(name, id) {
    return presetNameError(
      name,
      this.all.filter(preset => preset.id !== id),
    )
  }

  add(name, layout) {
    return this.save({ ...layout, id: this.root.services.newId(), name: name.trim() })
  }

  rename(preset, name) {
    return this.save({ ...preset, name: name.trim() })
  }

  duplicate({ isBuiltIn, ...preset }) {
    return this.add(presetCopyName(preset.name, this.all), preset)
  }

  /** Resolves to the preset, or to null after showing why it couldn't be saved. */
  async save(preset) {
    try {
      await this.root.services.keyValue.set(PREFIX + preset.id, preset)
    } catch (error) {
      this.root.ui.fail('The preset couldn’t be saved.', error)
      return null
    }
    this.setOwn([...this.ownBut(preset), preset])
    return preset
  }

  async remove(preset) {
    try {
      await this.root.services.keyValue.remove(PREFIX + preset.id)
    } catch (error) {
      return this.root.ui.fail('The preset couldn’t be deleted.', error)
    }
    this.setOwn(this.ownBut(preset))
    this.root.ui.toast(`Deleted “${preset.name}”.`, { action: { label: 'Undo', onPress: () => this.save(preset) } })
  }

  ownBut({ id }) {
    return this.own.filter(preset => preset.id !== id)
  }

  setOwn(presets) {
    this.own = presets.sort(byName)
  }
}
