import { observable, runInAction } from 'mobx'

import { safeFileName } from '../../domain/files'
import { linkToStory, writeTriesCsv } from '../../domain/tries'

/** The ways into the table of tries and out of it, and how the cook likes to read it. */
export class TriesStore {
  /** Each recipe's `{ basis, order, referenceId }`. As in Compare, they last until the app closes. */
  views = observable.map({}, { deep: false })

  constructor({ device, navigator, shareSheet, ui }) {
    Object.assign(this, { device, navigator, shareSheet, ui })
  }

  viewOf(recipeId) {
    return { order: 'date', ...this.views.get(recipeId) }
  }

  setView(recipeId, changes) {
    runInAction(() => this.views.set(recipeId, { ...this.viewOf(recipeId), ...changes }))
  }

  /** On these `revisions`, or else on those that were cooked. */
  open(document, revisions) {
    const picked = revisions && { revisionIds: revisions.map(({ id }) => id).join() }
    this.navigator.navigate('Tries', { recipeId: document.id, ...picked })
  }

  /** A row's story, up to the newest try that has it. */
  openStory(document, { columns }, { variable, cells }) {
    const having = columns.filter(({ at }) => cells[at]?.value || cells[at]?.key).map(({ revision }) => revision)
    const newest = having.reduce((a, b) => (b.number > a.number ? b : a))
    this.navigator.navigate('Story', linkToStory(document, variable, newest))
  }

  /** `options` are those of `makeTable`. */
  exportCsv(document, options) {
    return this.ui.attempt('The table couldn’t be exported.', async () => {
      const text = writeTriesCsv(document, { ...this.device, ...options })
      const name = safeFileName(document.title, 'csv', 'tries')
      await this.shareSheet.shareFile({ name, text, mimeType: 'text/csv' })
    })
  }
}
