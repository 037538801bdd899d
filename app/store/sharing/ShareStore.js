import { Mutex } from 'async-mutex'

import { findImportProblem, fitsImportLimit, safeFileName, sign, withoutNotes, writeDocument } from '../../domain/files'
import { amountChoices, findHomeLine, revisionLabel, titleAt } from '../../domain/history'
import { layOutPrint } from '../../domain/print'
import { loadReaders } from '../../services/readers'

const FAILED = 'The recipe couldn’t be shared.'

/** Recipes going out, and the name that goes on them. */
export class ShareStore {
  shares = new Mutex()

  constructor({ batches, cooking, device, documents, ownership, printing, settings, shareSheet, stamp, ui }) {
    Object.assign(this, { batches, cooking, device, documents, ownership, printing, settings, shareSheet, stamp, ui })
  }

  /** Sends the recipe's file. One without notes may still go `withOwnWords`: its summaries and revisions' names. */
  share(recipeId, options) {
    return this.once(() => this.send(recipeId, options))
  }

  /** Sends one revision as text, as the Recipe screen shows it. */
  shareText(document, revision) {
    const variant = findHomeLine(document, revision.id).name
    const title = titleAt(document, revision) + (variant && ` (${variant})`)
    const options = {
      scale: this.batches.scaleOf(document.id),
      units: this.settings.unitDisplay,
      region: this.device.region,
      choices: amountChoices(document),
    }
    const name = safeFileName(title, 'txt', revisionLabel(revision))
    return this.once(async () => {
      const { writeBatchText } = await loadReaders()
      await this.shareSheet.shareText(writeBatchText({ ...revision, title }, options), name)
    })
  }

  /** Sends the PDF that Print Layout would make now. */
  sharePdf(document, revision) {
    const { batches, printing } = this
    const options = { ...printing.options, scale: batches.scaleOf(document.id) }
    return this.once(() => printing.send('savePdf', layOutPrint(document, revision.id, printing.layout, options)))
  }

  async once(work) {
    if (!this.shares.isLocked()) await this.ui.attempt(FAILED, () => this.shares.runExclusive(work))
  }

  async send(recipeId, { withNotes = true, withOwnWords } = {}) {
    const { cooking, documents, shareSheet } = this
    const document = cooking.withOpenTicks(await documents.open(recipeId))
    const sent = withNotes ? document : withoutNotes(document, { withOwnWords })
    const text = writeDocument(sent)
    const problem = findImportProblem(text)
    if (problem && !(await this.askToSendAnyway(problem))) return
    await this.ownership.noteSent(document)
    const named = extension => safeFileName(document.title, extension, withNotes ? undefined : 'without notes')
    // Import takes a recipe past 5 MB only as a collection of one.
    const file = fitsImportLimit(text)
      ? { name: named('json'), text, mimeType: 'application/json' }
      : {
          name: named('zip'),
          pieces: (await loadReaders()).writeCollection([sent], this.stamp()),
          mimeType: 'application/zip',
        }
    await shareSheet.shareFile(file)
  }

  askToSendAnyway(problem) {
    return this.ui.ask({
      title: 'This file can’t be imported',
      message: `${problem}\nIt stays whole here, and you can still send or keep the file. Plain text and PDF open anywhere.`,
      choices: [{ value: true, label: 'Share anyway' }],
    })
  }

  get asksForName() {
    return !this.settings.authorLabel && !this.settings.values.wasAskedForName
  }

  /** The answer to the one question for a name, which is blank if it was skipped. Resolves to whether to go on. */
  async giveName(recipeId, name, { signsEarlier } = {}) {
    await this.settings.set({ authorLabel: name.trim(), wasAskedForName: true })
    return name.trim() && signsEarlier ? this.sign(recipeId) : true
  }

  /** Puts the author name on your revisions and cooks of this recipe that have none. */
  sign(recipeId) {
    return this.ui.attempt('Your name couldn’t be added.', () =>
      this.documents.update(recipeId, stored => sign(stored, this.stamp())),
    )
  }
}
