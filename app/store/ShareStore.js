import { Mutex } from 'async-mutex'

import { fitsImportLimit, safeFileName, writeDocument } from '../domain/document'

/** Recipes going out. */
export class ShareStore {
  shares = new Mutex()

  constructor({ cooking, documents, ownership, sharing, ui }) {
    Object.assign(this, { cooking, documents, ownership, sharing, ui })
  }

  async share(recipeId) {
    if (this.shares.isLocked()) return
    await this.ui.attempt('The recipe couldn’t be shared.', () => this.shares.runExclusive(() => this.send(recipeId)))
  }

  async send(recipeId) {
    const { cooking, documents, sharing, ui } = this
    const document = await documents.open(recipeId)
    const text = writeDocument(cooking.withOpenTicks(document))
    if (!fitsImportLimit(text) && !(await ui.ask(TOO_LARGE))) return
    await this.ownership.noteSent(document)
    const file = { name: safeFileName(document.title, 'json'), text, mimeType: 'application/json' }
    if (!(await sharing.shareFile(file))) ui.fail('Sharing isn’t available on this device.')
  }
}

const TOO_LARGE = {
  title: 'This file can’t be imported',
  message:
    'With all its history the recipe is over 5 MB, the most that the app imports. You can still send or keep it.',
  choices: [{ value: true, label: 'Share anyway' }],
}
