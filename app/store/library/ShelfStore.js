import { createSample } from '../../domain/library'

/** What a cook does with a whole recipe: open it, add the sample, duplicate and delete. */
export class ShelfStore {
  constructor({ documents, drafts, library, navigator, stamp, timers, ui }) {
    Object.assign(this, { documents, drafts, library, navigator, stamp, timers, ui })
  }

  /** Reads it first, so that the screen comes in whole and not as a spinner. */
  async open(params) {
    const document = await this.documents.openOrLeave(params.recipeId)
    if (document && this.navigator.isShowing('Library')) this.navigator.navigate('Recipe', params)
  }

  addSample() {
    return this.ui.attempt('The sample couldn’t be added.', async () => {
      const { id } = await this.documents.add(createSample(this.stamp()))
      this.navigator.navigate('Recipe', { recipeId: id })
    })
  }

  duplicate({ id }) {
    const { documents, navigator, ui } = this
    return ui.attempt('The recipe couldn’t be duplicated.', async () => {
      const original = await documents.open(id)
      const copy = await documents.add(documents.copyOf(original, this.stamp(), { withSessions: false }))
      const action = { label: 'Open', onPress: () => navigator.navigate('Recipe', { recipeId: copy.id }) }
      ui.toast(`Made “${copy.title}”.`, { action })
    })
  }

  async remove({ id, title }) {
    const { documents, drafts, navigator, timers, ui } = this
    const stopping = timers.sayStopping(timers.all.filter(({ recipeId }) => recipeId === id))
    const hasPhotos = this.library.summaries.some(summary => summary.id === id && summary.photoKeys.length)
    const held = hasPhotos ? 'revisions, notes and photos' : 'revisions and notes'
    const confirmed = await ui.ask({
      title: 'Delete this recipe?',
      message: `“${title}” and all its ${held} will be deleted from this device.${stopping}`,
      choices: [{ value: true, label: 'Delete recipe', variant: 'danger' }],
    })
    if (!confirmed) return
    await ui.attempt('The recipe couldn’t be deleted.', async () => {
      await drafts.putAway(id)
      navigator.leave(id)
      const putBack = await documents.remove(id)
      if (!putBack) return ui.toast(`Deleted “${title}”.`)
      ui.offerUndo(`Deleted “${title}”.`, `“${title}” couldn’t be put back.`, async () => {
        await putBack()
        ui.toast(`“${title}” is back.`)
      })
    })
  }
}
