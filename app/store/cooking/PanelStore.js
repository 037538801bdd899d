import { addTaster, bakeOf, hasOpinions, isPanelSaved, savePanel, servingsFor, startPanel } from '../../domain/cooking'
import { sayCount } from '../../domain/words'

const keyOf = ([cook]) => `${cook.recipeId}/${bakeOf(cook).id}`

/**
 * Tasting the `cooks` of one bake together. The form is kept on the device, and joins the recipe only when every verdict
 * is in, so no other screen can give a blind tasting away.
 */
export class PanelStore {
  constructor({ documents, stamp, stored, ui }) {
    Object.assign(this, { documents, stamp, ui, panels: stored.panels })
  }

  /** A tasting that came in a backup is over once a merge has brought all its tasters' verdicts. */
  of(cooks) {
    const panel = this.panels.get(keyOf(cooks))
    const tasters = panel?.tasters.filter(hasOpinions) ?? []
    const isSaved = taster => isPanelSaved({ sessions: cooks }, { tasters: [taster] })
    return tasters.length && tasters.every(isSaved) ? undefined : panel
  }

  edit(cooks, fields) {
    const [key, panel] = [keyOf(cooks), { ...this.of(cooks), ...fields }]
    return this.ui.attempt('This tasting won’t be kept if the app closes.', () => this.panels.set(key, panel), {
      about: key,
    })
  }

  start(cooks, isBlind) {
    return this.of(cooks) ? undefined : this.edit(cooks, startPanel(cooks, isBlind, this.stamp()))
  }

  addTaster(cooks) {
    return this.edit(cooks, addTaster(this.of(cooks), this.stamp()))
  }

  /** In a blind tasting, one taster's verdicts would sway the next. */
  async turnTo(cooks, taster) {
    const { labels, tasterId } = this.of(cooks)
    const name = taster.name.trim() || 'that taster'
    const question = {
      title: `Hand the phone to ${name}`,
      message: 'Their stars and notes will show, and could sway anyone else.',
      choices: [{ value: true, label: 'Show them' }],
    }
    const isPrivate = labels && taster.id !== tasterId && hasOpinions(taster)
    if (!isPrivate || (await this.ui.ask(question))) await this.edit(cooks, { tasterId: taster.id })
  }

  /** `change` gives the fields that differ for the taster whose turn it is. */
  editTaster(cooks, change) {
    const { tasters, tasterId } = this.of(cooks)
    return this.edit(cooks, { tasters: tasters.map(one => (one.id === tasterId ? { ...one, ...change(one) } : one)) })
  }

  /** `fields` has `rating`, `notes` or both. */
  rate(cooks, { id, opinion }, fields) {
    return this.editTaster(cooks, ({ opinions }) => ({
      opinions: { ...opinions, [id]: { ...opinion, ...opinions[id], ...fields } },
    }))
  }

  async discard(cooks) {
    const { labels, stage, tasters } = this.of(cooks)
    const question = {
      title: 'Discard this tasting?',
      message: `Its stars and notes will be thrown away${labels ? ', and you won’t be told which number was which' : ''}.`,
      choices: [{ value: true, label: 'Discard', variant: 'danger' }],
    }
    const isBegun = tasters.some(hasOpinions) || (labels && stage === 'tasting')
    if (!isBegun || (await this.ui.ask(question))) await this.panels.remove(keyOf(cooks))
  }

  askToReveal(panel, cooks) {
    const tasters = panel.tasters.filter(hasOpinions)
    const unrated = tasters.flatMap(one => servingsFor(panel, one, cooks)).filter(({ opinion }) => !opinion.rating)
    const missing = unrated.length ? `, with ${sayCount(unrated.length, 'rating')} missing` : ''
    return this.ui.ask({
      title: 'Has everyone tasted?',
      message: `${sayCount(tasters.length, 'taster')} so far${missing}. Next you will see which was which.`,
      choices: [{ value: true, label: 'Save and reveal', variant: 'primary' }],
      cancelLabel: 'Keep tasting',
    })
  }

  async save(cooks) {
    const panel = this.of(cooks)
    if (!panel?.tasters.some(hasOpinions) || (panel.labels && !(await this.askToReveal(panel, cooks)))) return
    const save = async () => {
      await this.documents.update(cooks[0].recipeId, stored => savePanel(stored, panel, cooks, this.stamp()))
      await this.panels.remove(keyOf(cooks))
    }
    await this.ui.attempt('The tasting couldn’t be saved.', save, { about: keyOf(cooks) })
  }
}
