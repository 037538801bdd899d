import { undoDeleteCook } from '../../domain/cooking'
import { claim, prepareMerge, withoutDevice, yourIdsIn } from '../../domain/files'
import { formatDate } from '../../domain/words'

const ALREADY_HERE = {
  title: 'You already have some of these recipes',
  message: 'This answer goes for each one whose file differs. Merging keeps all your revisions and notes.',
  choices: [
    { value: 'merge', label: 'Merge revisions', variant: 'primary' },
    { value: 'copy', label: 'Import as copies' },
    { value: 'skip', label: 'Leave mine as they are' },
  ],
  cancelLabel: 'Stop importing',
}

const whoseBackup = made => ({
  title: 'Restore this backup?',
  message: `${made ? `It was made on ${made}. ` : ''}Its recipes, presets and settings join what is here. Nothing is removed.\nIf it is someone else’s, add only its recipes, and their cooks stay theirs.`,
  choices: [
    { value: 'yours', label: 'Restore my backup', variant: 'primary' },
    { value: 'theirs', label: 'Add only its recipes' },
  ],
})

/** One import of many recipes. Each is saved whole before the next is read, so it can stop anywhere and be run again. */
export class BulkImport {
  /** `skipped` holds `{ name, cause }`, and `notesKept` the titles of recipes whose file would have replaced a note. */
  report = { added: 0, merged: 0, copied: 0, alreadyHere: 0, withPictures: 0, skipped: [], notesKept: [] }

  constructor({ backup, device, documents, ownership, recipes, stamp, ui }, job) {
    Object.assign(this, { backup, device, documents, job, ownership, recipes, stamp, ui })
  }

  /** Takes what `ImportStore.readAll` gives, and resolves to the report. */
  async run(results) {
    let count = 0
    for await (const result of results) {
      if (this.job.isCancelled) break
      try {
        if (result.refusal) throw result.refusal
        await (result.device ? this.takeDevice(result.device) : this.takeRecipe(result))
      } catch (error) {
        this.skip(result.document?.title ?? result.name, error.reason ?? error.message)
      }
      if (result.document) count++
      await this.job.advance(count, result.progress)
    }
    const isStopped = this.job.isCancelled
    // Saying no to a backup, before anything has come in, needs no summary.
    return isStopped && !count ? null : { ...this.report, isStopped }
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
    this.isOwnBackup = (await this.ask(whoseBackup(made))) === 'yours'
    if (!this.isOwnBackup) return
    await this.backup.restoreDevice(device)
    this.report.isRestored = true
  }

  async takeRecipe({ document, isBackup, isForeign, hadPictures }) {
    const isRestored = isBackup && this.isOwnBackup
    const incoming = isRestored ? document : withoutDevice(document)
    const accepted = held => (isRestored || isForeign ? incoming : this.ownership.acceptImport(incoming, held))
    const local = await this.recipes.saveIfNew(accepted())
    const arrival = { incoming, isRestored, mergeInto: prepareMerge(incoming) }
    const outcome = local ? await this.reconcile(local, arrival) : 'added'
    if (outcome === 'copied')
      await this.recipes.save(this.documents.copyOf(accepted(local), this.stamp(), { withSessions: true }))
    if (outcome === 'merged') await this.merge(arrival)
    if (outcome) this.report[outcome]++
    if (hadPictures && outcome && outcome !== 'alreadyHere') this.report.withPictures++
  }

  /** What becomes of a recipe that is here already, as a count of the report; nothing if it is left. */
  async reconcile(local, { incoming, isRestored, mergeInto }) {
    const isClaimed = !isRestored || claim(local, yourIdsIn(incoming)) === local
    if (isClaimed && mergeInto(local).document === local) return 'alreadyHere'
    const choice = isRestored ? 'merge' : (this.choice ??= await this.ask(ALREADY_HERE))
    if (choice === 'skip') this.skip(local.title, 'You chose to leave yours as it is.')
    return { merge: 'merged', copy: 'copied' }[choice]
  }

  async merge({ incoming, isRestored, mergeInto }) {
    let losses
    const { title } = await this.documents.update(incoming.id, stored => {
      const result = mergeInto(stored)
      losses = result.losses
      // With no answers, a note written here stays, and the file's comes beside it.
      const merged = this.ownership.acceptMerge(result, [])
      if (!isRestored) return merged
      const bringBack = (document, cook) => undoDeleteCook(document, cook, this.stamp())
      return claim(result.deletedCooks.reduce(bringBack, merged), yourIdsIn(incoming))
    })
    if (losses.length) this.report.notesKept.push(title)
  }
}
