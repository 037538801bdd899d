import { makeAutoObservable, observableRef, runInAction } from 'mobx'

import { abandonCook, finishCook, hasTick, openSessionOf, recordTicks, reminderTime, startCook, ticksOf } from '../domain/cooking'
import { linkedRevisionId, revisionLabel, revisionOf } from '../domain/history'
import { formatDateTime } from '../domain/text'
import { StoredMap } from './StoredMap'

const tickKey = (session, section, rowId) => `${session.recipeId}/${session.id}/${section}/${rowId}`

/**
 * Cook Mode. Ticks are stored apart from the recipe, and join it only at Finish or Share. They are read again on
 * resuming and finishing, since another tab may have added some.
 */
export class CookStore {
  isStarting = false
  // The cook being finished or abandoned, which the screen goes on showing until it has left.
  closing = null

  constructor(root) {
    this.root = root
    this.ticks = new StoredMap(root.services.keyValue, 'tick/', value => typeof value === 'boolean')
    makeAutoObservable(this, { root: false, ticks: false, closing: observableRef }, { autoBind: true })
  }

  start() {
    return this.ticks.load()
  }

  forgetRecipe({ id }) {
    return this.ticks.clear(`${id}/`)
  }

  /** The session that Cook Mode shows for this recipe. */
  sessionOf(document) {
    return this.closing?.recipeId === document.id ? this.closing : openSessionOf(document)
  }

  /** `section` is "ingredients" or "steps". A cook that came in a file starts from the ticks in it. */
  isTicked(session, section, rowId) {
    return this.ticks.get(tickKey(session, section, rowId)) ?? hasTick(session, section, rowId)
  }

  ticksOf(revision, session) {
    return ticksOf(revision, (section, rowId) => this.isTicked(session, section, rowId))
  }

  withOpenTicks(document) {
    const session = openSessionOf(document)
    if (!session) return document
    return recordTicks(document, session.id, this.ticksOf(revisionOf(document, session.revisionId), session))
  }

  toggle(session, section, rowId) {
    this.root.services.haptics.tick()
    this.ticks
      .set(tickKey(session, section, rowId), !this.isTicked(session, section, rowId))
      .catch(error => this.root.ui.fail('That tick couldn’t be saved.', error))
  }

  async begin(recipeId, revisionId) {
    const { documents, navigator, ui } = this.root
    try {
      const document = await documents.open(recipeId)
      const choice = openSessionOf(document) ? await this.askToResume(document, revisionId) : 'start'
      if (!choice || this.isStarting) return
      await (choice === 'resume' ? this.ticks.load() : this.startAfresh(document, revisionId))
      navigator.navigate('Cook', { recipeId })
    } catch (error) {
      ui.fail('Cooking couldn’t be started.', error)
    }
  }

  async startAfresh(document, revisionId) {
    this.isStarting = true
    try {
      await this.root.documents.update(document.id, stored => startCook(stored, revisionId, this.root.stamp()))
      this.forgetRecipe(document)
    } finally {
      runInAction(() => (this.isStarting = false))
    }
  }

  askToResume(document, revisionId) {
    const { startedAt, revisionId: openId } = openSessionOf(document)
    const [open, asked] = [openId, revisionId].map(id => revisionLabel(revisionOf(document, id)))
    const started = formatDateTime(startedAt, this.root.services.device.locale)
    return this.root.ui.ask({
      title: 'Resume cooking?',
      message: `You started cooking ${open} on ${started}. Starting over throws those ticks away.`,
      choices: [
        { value: 'resume', label: `Resume ${open}`, variant: 'primary' },
        { value: 'start', label: `Start over with ${asked}` },
      ],
    })
  }

  async abandon(document) {
    const confirmed = await this.root.ui.ask({
      title: 'Abandon this cook?',
      message: 'Its ticks will be thrown away, and it won’t count as cooked.',
      choices: [{ value: true, label: 'Abandon cook', variant: 'danger' }],
      cancelLabel: 'Keep cooking',
    })
    if (!confirmed) return
    await this.close(document, 'The cook couldn’t be abandoned.', ({ id }) =>
      this.root.documents.update(document.id, stored => abandonCook(stored, id)),
    )
  }

  /** Resolves to the finished session, or to nothing if it couldn't be saved. */
  finish(document, delay) {
    const { documents, reminders, services, ui } = this.root
    return this.close(document, 'The cook couldn’t be saved.', async ({ id }) => {
      const notify = delay !== 'none' && (await reminders.askPermission())
      await this.ticks.load()
      const stamp = this.root.stamp()
      const reminderAt = reminderTime(delay, stamp.now)
      await documents.update(document.id, stored =>
        finishCook(this.withOpenTicks(stored), id, { reminderAt, notify }, stamp),
      )
      ui.toast(
        notify
          ? `Reminder set for ${formatDateTime(reminderAt, services.device.locale)}.`
          : 'Cook saved. Add your notes any time.',
      )
    })
  }

  async finishWithNotes(document) {
    const session = await this.finish(document, 'none')
    if (!session) return
    this.root.ui.dismissMessage()
    this.root.navigator.navigate('Notes', { recipeId: document.id, sessionId: session.id })
  }

  async close(document, whatFailed, save) {
    const session = openSessionOf(document)
    if (this.closing || !session) return
    this.closing = session
    try {
      await save(session)
      const revisionId = linkedRevisionId(document, session.revisionId)
      this.root.navigator.popTo('Recipe', { recipeId: document.id, revisionId })
      this.forgetRecipe(document)
      return session
    } catch (error) {
      this.root.ui.fail(whatFailed, error)
    } finally {
      runInAction(() => (this.closing = null))
    }
  }
}
