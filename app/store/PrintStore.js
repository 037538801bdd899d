import { deepEqual } from 'fast-equals'
import { computed, makeAutoObservable, observableRef } from 'mobx'

import { safeFileName } from '../domain/document'
import { layoutOf, renderPrint } from '../domain/print'

const JOBS = {
  print: { failure: 'The recipe couldn’t be printed.', unavailable: 'This device can’t print. Save a PDF instead.' },
  savePdf: { failure: 'The PDF couldn’t be made.', unavailable: 'Sharing isn’t available on this device.' },
}

/** The print settings in hand, which are a preset and any changes made to it, and the sending of pages. */
export class PrintStore {
  changed = null
  job = null
  hasFailedToOpen = false

  constructor(root) {
    this.root = root
    makeAutoObservable(this, { root: false, changed: observableRef }, { autoBind: true })
  }

  get preset() {
    const { presets, settings } = this.root
    return presets.all.find(preset => preset.id === settings.lastPresetId) ?? presets.builtIn[0]
  }

  get layout() {
    return layoutOf(this.changed ?? this.preset)
  }

  get isModified() {
    return !deepEqual(this.layout, layoutOf(this.preset))
  }

  /** What `renderPrint` takes from the app's settings and the device. */
  get options() {
    const { locale, decimalMark } = this.root.services.device
    return { units: this.root.settings.unitDisplay, locale, decimalMark }
  }

  get canPrint() {
    return this.root.services.printing.mayPrint && !this.hasFailedToOpen
  }

  /** A box whose `get()` gives the revision's pages under the settings of the moment. */
  pagesOf(document, revisionId, scale) {
    return computed(() => renderPrint(document, revisionId, this.layout, { ...this.options, scale }))
  }

  // Kept as asked for, so a margin that a small paper narrows comes back on a larger one.
  change(fields) {
    const before = this.changed ?? this.layout
    this.changed = { ...before, ...fields, show: { ...before.show, ...fields.show } }
  }

  reset() {
    this.changed = null
  }

  choose(preset) {
    this.reset()
    this.root.settings.set({ lastPresetId: preset.id })
  }

  async saveAs(name) {
    return this.adopt(await this.root.presets.add(name, this.layout), 'Saved')
  }

  async updatePreset() {
    return this.adopt(await this.root.presets.save({ ...this.preset, ...this.layout }), 'Updated')
  }

  adopt(saved, verb) {
    if (!saved) return null
    this.choose(saved)
    this.root.ui.toast(`${verb} “${saved.name}”.`)
    return saved
  }

  /** `job` is 'print' or 'savePdf', and `pages` what `renderPrint` returned. */
  async send(job, pages) {
    if (this.job) return
    this.job = job
    let isAvailable = true
    try {
      isAvailable = await this.root.services.printing[job](pages, safeFileName(pages.title, 'pdf', pages.label))
      if (!isAvailable) this.root.ui.fail(JOBS[job].unavailable)
    } catch (error) {
      this.root.ui.fail(JOBS[job].failure, error)
    }
    this.finish(isAvailable)
  }

  finish(wasAvailable) {
    if (this.job === 'print' && !wasAvailable) this.hasFailedToOpen = true
    this.job = null
  }
}
