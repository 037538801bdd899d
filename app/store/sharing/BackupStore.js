import { lightFormat } from 'date-fns/lightFormat'
import { makeAutoObservable, observableRef, runInAction } from 'mobx'

import { presetCopyName } from '../../domain/print'
import { sayCount } from '../../domain/words'
import { loadReaders } from '../../services/readers'
import { Job } from '../core/Job'

/** Gives the function to await after a recipe, with 1, or a photo, with 0. It throws once the job is cancelled. */
function stepper(job, summaries) {
  const total = summaries.reduce((sum, { photoKeys }) => sum + 1 + photoKeys.length, 0)
  let [steps, count] = [0, 0]
  return async recipes => {
    await job.advance((count += recipes), Math.min(1, ++steps / total))
    if (job.isCancelled) throw new Error('Cancelled.')
  }
}

/** Everything on this device as a zip, or several if it is large, and the presets and settings out of one. */
export class BackupStore {
  job = null
  isBusy = false

  constructor({ cooking, keepAwake, now, photoFiles, presets, recipes, shareSheet, stored, ui }) {
    makeAutoObservable(this, { job: observableRef, load: false }, { autoBind: true })
    Object.assign(this, { cooking, keepAwake, now, photoFiles, presets, recipes, shareSheet, stored, ui })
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
    const { count, photoCount, parts, leftOut, isSaved } = made
    const photos = photoCount ? ` and ${sayCount(photoCount, 'photo')}` : ''
    const recipes = `${sayCount(count, 'recipe')}${photos}${parts > 1 ? `, in ${parts} files` : ''}`
    const [done, advice] = isSaved
      ? [`Backed up ${recipes}.`, `Keep a copy of ${parts > 1 ? 'each' : 'the file'} somewhere other than this device.`]
      : [
          `Your browser was given a backup of ${recipes}.`,
          `Check that ${parts > 1 ? 'each' : 'it'} is in your downloads.`,
        ]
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
    const step = stepper(job, summaries)
    const [kept, lost] = [new Set(), new Set()]
    const readPhoto = async hash => {
      await step(0)
      const bytes = await this.photoFiles.read(hash).catch(() => null)
      ;(bytes ? kept : lost).add(hash)
      return bytes
    }
    const zips = writeCollection(this.load(summaries, step, onLeftOut), { now, device, readPhoto, onLeftOut })
    const parts = await this.saveParts(folder, zips, `Proofbook backup ${lightFormat(now, 'yyyy-MM-dd HH.mm.ss')}`, job)
    const isSaved = !folder.isDownload
    await this.stored.lastBackup.change({ madeAt: device.madeAt, isSaved }).catch(() => {})
    const count = summaries.length - leftOut.length
    if (unreadableCount) leftOut.push(`${sayCount(unreadableCount, 'damaged file')} that the Library doesn’t list.`)
    if (lost.size) leftOut.push(`${sayCount(lost.size, 'photo')} that this device doesn’t have.`)
    return { count, photoCount: kept.size, parts, leftOut, isSaved }
  }

  /** Resolves to how many files that took. */
  async saveParts(folder, zips, name, job) {
    let parts = 0
    try {
      for await (const pieces of zips) {
        await folder.save({
          name: `${name}${parts ? ` part ${parts + 1}` : ''}.zip`,
          pieces,
          mimeType: 'application/zip',
        })
        parts++
      }
    } catch (error) {
      if (!parts) throw error
      const warning = `What was saved as “${name}” is only part of a backup.`
      if (job.isCancelled) this.ui.toast(warning)
      throw new Error(`${error.message}\n${warning}`)
    }
    return parts
  }

  async *load(summaries, step, onLeftOut) {
    for (const summary of summaries) {
      const document = await this.recipes.load(summary.id).catch(() => null)
      if (document) yield this.cooking.withOpenTicks(document)
      else onLeftOut(summary, 'Its file couldn’t be read.')
      await step(1)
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
