import { findMissedOpenCook, findOpenSession, undoDeleteCook } from '../../domain/cooking'
import {
  claim,
  claimByName,
  idForCopy,
  lossesBeyondCorrections,
  prepareMerge,
  withoutDevice,
  yourIdsIn,
} from '../../domain/files'
import { cached } from '../../domain/helpers'
import { findPhotoHolder, listNewPhotos } from '../../domain/photos'
import { formatDate } from '../../domain/words'
import { PhotoArrivals } from '../photos/PhotoArrivals'

const ALREADY_HERE = {
  title: 'You already have some of these recipes',
  message:
    'This answer goes for each one whose file differs. Merging keeps your revisions, and asks before it replaces a note.',
  choices: [
    { value: 'merge', label: 'Merge revisions', variant: 'primary' },
    { value: 'copy', label: 'Import as copies' },
    { value: 'skip', label: 'Leave mine as they are' },
  ],
  cancelLabel: 'Stop importing',
}

const whoseBackup = made => ({
  title: 'Restore this backup?',
  message: `${made ? `It was made on ${made}. ` : ''}Its recipes, presets and settings join what is here, with any corrections you made. Nothing is removed.\nIf it is someone else’s, add only its recipes, and their sessions stay theirs.`,
  choices: [
    { value: 'yours', label: 'Restore my backup', variant: 'primary' },
    { value: 'theirs', label: 'Add only its recipes' },
  ],
})

const STOPPED = new Error('Stopped.')
// How many of another app's recipes are saved at once.
const BATCH = 25

/** Whether a backup that was made in several files came without one of them. */
const lacksAPart = devices =>
  devices.some(({ madeAt, part, isLastPart }) => {
    const has = number => devices.some(other => other.madeAt === madeAt && other.part === number)
    return part > 0 && ((part > 1 && !has(part - 1)) || (!isLastPart && !has(part + 1)))
  })

/** One import of many recipes. Each is saved whole, so it can stop anywhere and be run again. */
export class BulkImport {
  /**
   * `skipped` holds `{ name, cause }`. The other lists hold the titles of restored recipes: where something that the backup
   * has deleted was kept, where a cook or a photo stays deleted, and where its open cook gave way to the one here.
   */
  report = {
    added: 0,
    merged: 0,
    copied: 0,
    alreadyHere: 0,
    withPictures: 0,
    skipped: [],
    keptHere: [],
    leftDeleted: [],
    leftOpen: [],
    /** The titles of recipes in which a line had to be guessed at. */
    guessed: [],
  }
  /** What each backup that is being restored holds for the device. */
  devices = []
  standingAnswer = {}
  /** Whose each backup is, by when it was made, so that its parts get one question. */
  owners = new Map()
  /** Another app's recipes that are read, and wait to be saved together. */
  waiting = []
  /** `{ recipeId, readPictures }` for each recipe whose pictures are still in its file. */
  picturesToCome = []
  /** The id of each copy, by the current revision of what it was made from. */
  copyIds = new Map()
  count = 0
  progress = 0

  constructor({ backup, device, documents, ownership, photoFiles, recipes, stamp, ui }, job) {
    Object.assign(this, { backup, device, documents, job, ownership, recipes, stamp, ui })
    this.photos = new PhotoArrivals({ photoFiles, recipes, stamp }, async () => {
      await job.advance(this.count, this.progress)
      if (job.isCancelled) throw STOPPED
    })
  }

  /** Takes what `ImportStore.readAll` gives, and resolves to the report. */
  async run(results) {
    for await (const result of results) {
      const canWait = result.isForeign && !result.pictures
      if (!canWait || this.waiting.length === BATCH) await this.saveWaiting()
      if (this.job.isCancelled) break
      if (canWait) this.waiting.push(result)
      else await this.take(result)
      this.progress = result.progress
      await this.job.advance(this.count, this.progress)
    }
    await this.saveWaiting()
    const isStopped = this.job.isCancelled
    for (const device of this.devices)
      await this.backup.restoreWork(device).catch(error => this.skip('Unsaved drafts and notes', error.message))
    // Saying no to a backup, before anything has come in, needs no summary.
    if (isStopped && !this.count && !this.devices.length) return null
    const { count: photos, leftOut: photosLeftOut } = this.photos
    const picturesToCome = this.picturesToCome.length
    return { ...this.report, photos, photosLeftOut, picturesToCome, lacksAPart: lacksAPart(this.devices), isStopped }
  }

  async take(result) {
    try {
      if (result.refusal) throw result.refusal
      await (result.device ? this.takeDevice(result.device) : this.takeRecipe(result))
    } catch (error) {
      if (error === STOPPED) return
      this.skip(result.document?.title ?? result.name, error.reason ?? error.message)
    }
    if (result.document) this.count++
  }

  async saveWaiting() {
    const results = this.waiting.splice(0)
    if (!results.length || this.job.isCancelled) return
    // Taken alone, each tells its own failure.
    const added = await this.recipes.saveAllNew(results.map(({ document }) => document)).catch(() => [])
    this.count += added.length
    for (const result of results) {
      if (added.includes(result.document)) this.note(result, 'added')
      else if (!this.job.isCancelled) await this.take(result)
      await this.job.advance(this.count, this.progress)
    }
  }

  skip(name, cause) {
    this.report.skipped.push({ name: name || 'The file', cause })
  }

  async ask(question) {
    const answer = await this.ui.ask(question)
    if (!answer) this.job.cancel()
    return answer
  }

  async takeDevice(device) {
    const made = Date.parse(device.madeAt) > 0 && formatDate(device.madeAt, this.device.locale)
    const owner = (device.part && this.owners.get(device.madeAt)) || (await this.ask(whoseBackup(made)))
    this.owners.set(device.madeAt, owner)
    this.isOwnBackup = owner === 'yours'
    if (!this.isOwnBackup) return
    this.report.isBackup = true
    this.devices.push(device)
    await this.backup.restoreDevice(device)
    this.report.hasSettings = true
  }

  async takeRecipe(result) {
    const { isBackup, isForeign } = result
    const document = await this.photos.take(result)
    const outcome = await (isBackup && this.isOwnBackup
      ? this.restore(document)
      : this.bringIn(withoutDevice(document), isForeign))
    if (outcome) this.note(result, outcome)
    if (outcome !== 'added') await this.photos.discountUnused(this.idHereOf(document))
  }

  idHereOf({ id, currentRevisionId }) {
    return this.copyIds.get(currentRevisionId) ?? id
  }

  note({ document, hadPictures, pictures, readPictures, isGuessed }, outcome) {
    this.report[outcome]++
    if (readPictures) this.picturesToCome.push({ recipeId: this.idHereOf(document), readPictures })
    if (outcome === 'alreadyHere') return
    if (hadPictures && !pictures && !readPictures) this.report.withPictures++
    if (isGuessed) this.report.guessed.push(document.title)
  }

  /** Resolves to what became of the recipe, as a count of the report; or to nothing if it was left. */
  async bringIn(incoming, isForeign) {
    const { documents, ownership, recipes } = this
    const accepted = held => (isForeign ? incoming : ownership.acceptImport(incoming, held))
    const local = await recipes.saveIfNew(accepted())
    if (!local) return 'added'
    const mergeInto = prepareMerge(incoming)
    if (mergeInto(local).document === local) return 'alreadyHere'
    this.choice ??= await this.ask(ALREADY_HERE)
    if (this.choice === 'skip') this.skip(local.title, 'You chose to leave yours as it is.')
    if (this.choice === 'copy') {
      const copy = documents.copyOf(accepted(local), this.stamp(), { id: idForCopy(incoming), withSessions: true })
      this.copyIds.set(incoming.currentRevisionId, copy.id)
      return (await recipes.saveIfNew(copy)) ? 'alreadyHere' : 'copied'
    }
    const answers = this.choice === 'merge' && (await this.askAboutLosses(local, mergeInto(local).losses))
    if (!answers) return undefined
    await documents.update(local.id, stored => ownership.acceptMerge(mergeInto(stored), answers))
    return 'merged'
  }

  async askAboutLosses(local, losses) {
    const answers = await this.ownership.askAboutLosses(local, losses, this.standingAnswer)
    if (!answers) this.job.cancel()
    return answers
  }

  /** As `bringIn`, from your own backup: its corrections are taken, and its deletions are not. */
  async restore(incoming) {
    const named = document => claimByName(document, this.stamp().authorLabel)
    const local = await this.recipes.saveIfNew(named(incoming))
    if (!local) return 'added'
    const merge = prepareMerge(incoming)
    const mergeInto = stored => ({ ...merge(stored), losses: lossesBeyondCorrections(stored, merge(stored)) })
    const { losses, deletedCooks } = mergeInto(local)
    const disputes = losses.filter(({ theirs }) => theirs)
    const answers = await this.askAboutLosses(local, disputes)
    if (!answers) return undefined
    const restoreInto = cached(stored => named(this.restoredFrom(incoming, mergeInto(stored), answers)))
    const isChanged = restoreInto(local) !== local
    const saved = isChanged ? await this.documents.update(local.id, restoreInto) : local
    const { keptHere, leftDeleted, leftOpen } = this.report
    const deletedIds = new Set(saved.deletedSessions?.map(({ id }) => id))
    if (deletedCooks.length || losses.length > disputes.length) keptHere.push(saved.title)
    const lacksAPhoto = listNewPhotos(saved, incoming).some(({ sessionId }) => findPhotoHolder(saved, sessionId))
    if (lacksAPhoto || incoming.sessions.some(({ id }) => deletedIds.has(id))) leftDeleted.push(saved.title)
    if (findMissedOpenCook(saved, incoming)) leftOpen.push(saved.title)
    return isChanged ? 'merged' : 'alreadyHere'
  }

  restoredFrom(incoming, result, answers) {
    const merged = this.ownership.acceptMerge(result, answers)
    const whole = result.deletedCooks.reduce((document, cook) => undoDeleteCook(document, cook, this.stamp()), merged)
    const open = !findOpenSession(whole) && findMissedOpenCook(whole, incoming)
    return claim(open ? { ...whole, sessions: [...whole.sessions, open] } : whole, yourIdsIn(incoming))
  }
}
