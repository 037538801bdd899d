import { Mutex } from 'async-mutex'

import { listTestSheets, sendOut } from '../../domain/cooking'
import { findImportProblem, fitsImportLimit, safeFileName, sign, withoutNotes, writeDocument } from '../../domain/files'
import { amountChoices, findHomeLine, revisionLabel, titleAt } from '../../domain/history'
import { listPhotoHashes, withoutPhotos } from '../../domain/photos'
import { layOutPrint, TEST_PRESET_ID } from '../../domain/print'
import { loadReaders } from '../../services/readers'

const FAILED = 'The recipe couldn’t be shared.'

/** Recipes going out, and the name that goes on them. */
export class ShareStore {
  shares = new Mutex()

  constructor({
    batches,
    cooking,
    device,
    documents,
    ownership,
    photoFiles,
    printing,
    settings,
    shareSheet,
    stamp,
    ui,
  }) {
    Object.assign(this, {
      batches,
      cooking,
      device,
      documents,
      ownership,
      photoFiles,
      printing,
      settings,
      shareSheet,
      stamp,
      ui,
    })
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

  /** Sends a revision out for testing, at the batch and in the units shown, and keeps a record for reading the replies. */
  sendForTesting({ id: recipeId }, revision, { asPdf, questions, withVerdicts }) {
    const { batches, documents, printing } = this
    const options = { ...printing.options, scale: batches.scaleOf(recipeId) }
    const sheet = { ...options, revisionId: revision.id, questions }
    return this.once(async () => {
      const document = await documents.update(recipeId, stored => sendOut(stored, sheet, this.stamp()))
      if (asPdf) {
        const { layout } = printing.apart({ presetId: TEST_PRESET_ID, layout: printing.changes.get(TEST_PRESET_ID) })
        const show = { ...layout.show, testForm: true, ideas: false, cookNotes: withVerdicts }
        return printing.send('savePdf', layOutPrint(document, revision.id, { ...layout, show }, options))
      }
      const text = (await loadReaders()).writeTestSheet(document, listTestSheets(document).at(-1), { withVerdicts })
      await this.shareSheet.shareText(text, safeFileName(titleAt(document, revision), 'txt', 'test sheet'))
    })
  }

  async once(work) {
    if (!this.shares.isLocked()) await this.ui.attempt(FAILED, () => this.shares.runExclusive(work))
  }

  async send(recipeId, { withNotes = true, withOwnWords, withPhotos = true } = {}) {
    const { cooking, documents, shareSheet } = this
    const document = cooking.withOpenTicks(await documents.open(recipeId))
    const told = withNotes ? document : withoutNotes(document, { withOwnWords })
    const sent = withPhotos ? told : withoutPhotos(told)
    const text = writeDocument(sent)
    const problem = findImportProblem(text)
    if (problem && !(await this.askToSendAnyway(problem))) return
    await this.ownership.noteSent(document)
    const named = (extension, part) => {
      const remarks = [!withNotes && 'without notes', part > 1 && `part ${part}`].filter(Boolean)
      return safeFileName(document.title, extension, remarks.join(' ') || undefined)
    }
    // Import takes a recipe past 5 MB only as a collection of one.
    if (fitsImportLimit(text) && !listPhotoHashes(sent).length)
      return shareSheet.shareFile({ name: named('json'), text, mimeType: 'application/json' })
    const { writeCollection } = await loadReaders()
    const readPhoto = hash => this.photoFiles.read(hash)
    let part = 0
    for await (const pieces of writeCollection([sent], { now: this.stamp().now, readPhoto }))
      await shareSheet.shareFile({ name: named('zip', ++part), pieces, mimeType: 'application/zip' })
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
