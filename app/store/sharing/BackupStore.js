import { lightFormat } from 'date-fns/lightFormat'
import { makeAutoObservable, observableRef, runInAction } from 'mobx'

import { presetCopyName } from '../../domain/print'
import { sayCount } from '../../domain/words'
import { loadReaders } from '../../services/readers'
import { Job } from '../core/Job'

/** Everything on this device as one zip, and the presets and settings out of one. */
export class BackupStore {
  job = null
  isBusy = false

  constructor({ cooking, keepAwake, now, presets, recipes, shareSheet, stored, ui }) {
    makeAutoObservable(this, { job: observableRef, load: false }, { autoBind: true })
    Object.assign(this, { cooking, keepAwake, now, presets, recipes, shareSheet, stored, ui })
  }

  get lastMadeAt() {
    return this.stored.lastBackup.value.madeAt
  }

  /** Whether the last backup's file is known to have been saved, and not only handed to a browser or a share sheet. */
  get isLastSaved() {
    return this.stored.lastBackup.value.isSaved
  }

  async backUp() {
    if (this.isBusy) return
    this.isBusy = true
    let made
    await this.ui.attempt('The backup couldn’t be made.', async () => {
      const folder = await this.shareSheet.pickFolder()
      if (folder) made = await this.makeIn(folder)
      else this.ui.toast('No folder was chosen, so no backup was made.')
    })
    runInAction(() => (this.isBusy = false))
    if (!made) return
    const { count, leftOut, isSaved } = made
    const recipes = sayCount(count, 'recipe')
    const [done, advice] = isSaved
      ? [`Backed up ${recipes}.`, 'Keep a copy of the file somewhere other than this device.']
      : [`Your browser was given a backup of ${recipes}.`, 'Check that it is in your downloads.']
    if (!leftOut.length) return this.ui.toast(`${done} ${advice}`)
    await this.ui.ask({ title: 'The backup isn’t complete', message: [`${done} Left out:`, ...leftOut].join('\n') })
  }

  /** Resolves to nothing if it was cancelled. */
  async makeIn(folder) {
    const job = new Job('Backing up')
    runInAction(() => (this.job = job))
    const letSleep = this.keepAwake()
    try {
      return await this.write(folder, job)
    } catch (error) {
      if (!job.isCancelled) throw error
    } finally {
      letSleep()
      runInAction(() => (this.job = null))
    }
  }

  /** Resolves to the `count` of recipes that went in, with a line in `leftOut` for each that didn't. */
  async write(folder, job) {
    const leftOut = []
    const { writeCollection } = await loadReaders()
    // Other tabs may have added to either.
    const [{ recipes: summaries, unreadableCount }] = await Promise.all([this.recipes.list(), this.stored.load()])
    const onLeftOut = ({ title }, cause) => leftOut.push(`“${title}”: ${cause}`)
    const now = this.now()
    const device = { ...this.stored.toBackup(), madeAt: now.toISOString() }
    const pieces = writeCollection(this.load(summaries, job, onLeftOut), { now, device, onLeftOut })
    const name = `Proofbook backup ${lightFormat(now, 'yyyy-MM-dd HH.mm.ss')}.zip`
    await folder.save({ name, pieces, mimeType: 'application/zip' })
    const isSaved = !folder.isDownload
    await this.stored.lastBackup.change({ madeAt: device.madeAt, isSaved }).catch(() => {})
    const count = summaries.length - leftOut.length
    if (unreadableCount) leftOut.push(`${sayCount(unreadableCount, 'damaged file')} that the Library doesn’t list.`)
    return { count, leftOut, isSaved }
  }

  async *load(summaries, job, onLeftOut) {
    for (const [at, summary] of summaries.entries()) {
      const document = await this.recipes.load(summary.id).catch(() => null)
      if (document) yield this.cooking.withOpenTicks(document)
      else onLeftOut(summary, 'Its file couldn’t be read.')
      await job.advance(at + 1, (at + 1) / summaries.length)
      if (job.isCancelled) throw new Error('Cancelled.')
    }
  }

  /** Adds what a backup holds for the device. What is here already stays. */
  async restoreDevice(device) {
    const { presets, stored } = this
    const known = new Set(presets.own.map(({ id }) => id))
    await stored.restore(device)
    if (!this.lastMadeAt) await stored.lastBackup.restore({ madeAt: device.madeAt, isSaved: true })
    for (const preset of presets.own) {
      const isTaken = !known.has(preset.id) && presets.nameError(preset.name, preset.id)
      if (isTaken) await presets.rename(preset, presetCopyName(preset.name, presets.all))
    }
  }

  /** Adds a backup's unsaved drafts, notes and changes, once its recipes are here. */
  restoreWork(device) {
    return this.stored.restoreWork(device, id => this.recipes.load(id))
  }
}
