import { deepEqual } from 'fast-equals'
import { computed, makeAutoObservable, observable, observableShallow } from 'mobx'

import { safeFileName } from '../../domain/files'
import { drawPrint, listCuts, readLayout, readPreset } from '../../domain/print'

const FAILURES = { print: 'The pages couldn’t be printed.', savePdf: 'The PDF couldn’t be saved.' }

/** The print settings in hand, which are a preset and any changes made to it, and the sending of pages. */
export class PrintStore {
  /** Each preset's unsaved settings, by its id, so that trying another preset loses none. */
  changes = new Map()
  job = null
  hasFailedToOpen = false

  constructor({ device, photoFiles, presets, printer, settings, ui }) {
    makeAutoObservable(this, { changes: observableShallow }, { autoBind: true })
    Object.assign(this, { device, photoFiles, presets, printer, settings, ui })
  }

  get preset() {
    const { presets, settings } = this
    return presets.all.find(preset => preset.id === settings.lastPresetId) ?? presets.builtIn[0]
  }

  get changed() {
    return this.changes.get(this.preset.id)
  }

  get layout() {
    return readLayout(this.changed ?? this.preset)
  }

  get isModified() {
    return !deepEqual(this.layout, readLayout(this.preset))
  }

  /** What `renderPrint` takes from the app's settings and the device. */
  get options() {
    const { locale, region, decimalMark } = this.device
    return { units: this.settings.unitDisplay, locale, region, decimalMark, hasPhotos: true }
  }

  get canPrint() {
    return this.printer.mayPrint && !this.hasFailedToOpen
  }

  /** A box whose `get()` gives what `layOut(layout, options)` does under the settings of the moment. */
  pagesOf(layOut) {
    return computed(() => layOut(this.layout, this.options))
  }

  /** All the settings in hand, in the shape that `apart` takes. */
  get toKeep() {
    const presetId = this.preset.id
    const differs = ([id, layout]) => {
      const preset = this.presets.all.find(preset => preset.id === id)
      return id !== presetId && !(preset && deepEqual(readLayout(layout), readLayout(preset)))
    }
    const otherLayouts = Object.fromEntries([...this.changes].filter(differs))
    return { presetId, layout: this.layout, followsPreset: !this.isModified, otherLayouts }
  }

  /**
   * Settings in hand for something that keeps its own, such as a book. They leave the last preset chosen alone. One that
   * `followsPreset` needs its `layout` only once the preset is deleted.
   */
  apart({ presetId, layout, followsPreset, otherLayouts }) {
    const { device, photoFiles, presets, printer, settings: shared, ui } = this
    const settings = observable({
      lastPresetId: presetId,
      get unitDisplay() {
        return shared.unitDisplay
      },
      set(fields) {
        Object.assign(this, fields)
      },
    })
    const printing = new PrintStore({ device, photoFiles, presets, printer, settings, ui })
    if (layout && !(followsPreset && printing.preset.id === presetId)) printing.change(layout)
    printing.takeUp(otherLayouts ?? {})
    return printing
  }

  takeUp(layouts) {
    for (const [id, layout] of Object.entries(layouts)) {
      const isSound = readPreset({ ...layout, id, name: id })
      if (isSound && !this.changes.has(id)) this.changes.set(id, layout)
    }
  }

  // Kept as asked for, so a margin that a small paper narrows comes back on a larger one.
  change(fields) {
    const before = this.changed ?? this.layout
    this.changes.set(this.preset.id, { ...before, ...fields, show: { ...before.show, ...fields.show } })
  }

  /** The `value` and `onChange` that tie a control to one of the settings. */
  bind(name) {
    return { value: this.layout[name], onChange: value => this.change({ [name]: value }) }
  }

  reset() {
    this.changes.delete(this.preset.id)
  }

  choose(preset) {
    if (preset.id === this.preset.id) return
    if (this.isModified) this.ui.toast(`Your unsaved changes stay with “${this.preset.name}”.`)
    this.settings.set({ lastPresetId: preset.id })
  }

  async saveAs(name) {
    return this.adopt(await this.presets.add(name, this.layout), 'Saved')
  }

  async updatePreset() {
    return this.adopt(await this.presets.save({ ...this.preset, ...this.layout }), 'Updated')
  }

  adopt(saved, verb) {
    if (!saved) return null
    this.reset()
    this.choose(saved)
    this.ui.toast(`${verb} “${saved.name}”.`)
    return saved
  }

  /** `job` is 'print' or 'savePdf', and `pages` any laid-out print. */
  async send(job, pages) {
    if (this.job) return
    this.job = job
    await this.ui.attempt(FAILURES[job], async () => {
      const pictures = new Map()
      for (const { key, hash, planFor } of listCuts(pages)) pictures.set(key, await this.photoFiles.cut(hash, planFor))
      const drawn = drawPrint({ ...pages, pictures })
      const hasOpened = await this.printer[job](drawn, safeFileName(pages.title, 'pdf', pages.label))
      if (hasOpened === false) this.giveUpPrinting()
    })
    this.finish()
  }

  giveUpPrinting() {
    this.hasFailedToOpen = true
    this.ui.fail('This device can’t print. Save a PDF instead.')
  }

  finish() {
    this.job = null
  }
}
