import { makeAutoObservable, observableRef, runInAction } from 'mobx'

import { presetCopyName } from '../../domain/print'
import { calendarDay, sayCount } from '../../domain/words'
import { loadReaders } from '../../services/readers'
import { Job } from '../core/Job'

/** Everything on this device as one zip, and the presets and settings out of one. */
export class BackupStore {
  job = null

  constructor({ cooking, now, presets, recipes, shareSheet, stored, ui }) {
    makeAutoObservable(this, { job: observableRef, load: false }, { autoBind: true })
    Object.assign(this, { cooking, now, presets, recipes, shareSheet, stored, ui })
  }

  get lastMadeAt() {
    return this.stored.lastBackup.value.madeAt
  }

  async backUp() {
    if (this.job) return
    const job = (this.job = new Job('Backing up'))
    const leftOut = []
    let count
    await this.ui.attempt('The backup couldn’t be made.', async () => {
      try {
        count = await this.write(job, leftOut)
      } catch (error) {
        if (!job.isCancelled) throw error
      }
    })
    this.endJob()
    if (count === undefined) return
    const made = `Backed up ${sayCount(count, 'recipe')}.`
    if (!leftOut.length) return this.ui.toast(`${made} Keep the file somewhere other than this device.`)
    await this.ui.ask({ title: 'The backup isn’t complete', message: [`${made} Left out:`, ...leftOut].join('\n') })
  }

  endJob() {
    runInAction(() => (this.job = null))
  }

  /** Resolves to how many recipes went in, and adds a line to `leftOut` for each that didn't. */
  async write(job, leftOut) {
    const { writeCollection } = await loadReaders()
    // Other tabs may have added to either.
    const [{ recipes: summaries, unreadableCount }] = await Promise.all([this.recipes.list(), this.stored.load()])
    const onLeftOut = ({ title }, cause) => leftOut.push(`“${title}”: ${cause}`)
    const now = this.now()
    const device = { ...this.stored.toBackup(), madeAt: now.toISOString() }
    const pieces = writeCollection(this.load(summaries, job, onLeftOut), { now, device, onLeftOut })
    const file = { name: `Proofbook backup ${calendarDay(now)}.zip`, pieces, mimeType: 'application/zip' }
    await this.shareSheet.shareFile(file)
    await this.stored.lastBackup.change({ madeAt: device.madeAt }).catch(() => {})
    const count = summaries.length - leftOut.length
    if (unreadableCount) leftOut.push(`${sayCount(unreadableCount, 'damaged file')} that the Library doesn’t list.`)
    return count
  }

  async *load(summaries, job, onLeftOut) {
    for (const [at, summary] of summaries.entries()) {
      const document = await this.recipes.load(summary.id).catch(() => null)
      if (document) yield this.cooking.withOpenTicks(document)
      else onLeftOut(summary, 'Its file couldn’t be read.')
      await job.advance(at + 1, (at + 1) / summaries.length)
      if (job.isCancelled) throw new Error('Cancelled.')
    }
    // The share sheet comes next, and there is nothing left to cancel.
    this.endJob()
  }

  /** Adds what a backup holds for the device. What is here already stays. */
  async restoreDevice(device) {
    const { presets, stored } = this
    const known = new Set(presets.own.map(({ id }) => id))
    await stored.restore(device)
    await stored.lastBackup.restore({ madeAt: device.madeAt })
    for (const preset of presets.own) {
      const isTaken = !known.has(preset.id) && presets.nameError(preset.name, preset.id)
      if (isTaken) await presets.rename(preset, presetCopyName(preset.name, presets.all))
    }
  }
}
