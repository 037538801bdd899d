import { makeAutoObservable, observableRef, runInAction } from 'mobx'

import {
  abandonCook,
  finishCook,
  hasTick,
  openSessionOf,
  recordTicks,
  reminderTime,
  startCook,
  ticksOf,
} from '../domain/cooking'
import { linkedRevisionId, revisionLabel, revisionOf } from '../domain/history'
import { formatDateTime } from '../domain/text'

export const NOTIFICATIONS_OFF = 'Notifications are off, so the Library shows a badge until you add notes.'

const tickKey = (session, section, rowId) => `${session.recipeId}/${session.id}/${section}/${rowId}`

/**
 * Cook Mode. Ticks are stored apart from the recipe, and join it only at Finish or Share. They are read again on
 * resuming and finishing, since another tab may have added some.
 */
export class CookStore {
  isStarting = false
  // The cook being finished or abandoned, which the screen goes on showing until it has left.
  closing = null

  constructor({ device, documents, haptics, navigator, reminders, stamp, stored, ui }) {
    makeAutoObservable(this, { closing: observableRef }, { autoBind: true })
    Object.assign(this, { device, documents, haptics, navigator, reminders, stamp, ticks: stored.ticks, ui })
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
    this.haptics.tick()
    const [key, isTicked] = [tickKey(session, section, rowId), !this.isTicked(session, section, rowId)]
    this.ui.attempt('That tick couldn’t be saved.', () => this.ticks.set(key, isTicked), { about: key })
  }

  begin(recipeId, revisionId) {
    return this.ui.attempt('Cooking couldn’t be started.', async () => {
      const document = await this.documents.open(recipeId)
      const choice = openSessionOf(document) ? await this.askToResume(document, revisionId) : 'start'
      if (!choice || this.isStarting) return
      await (choice === 'resume' ? this.ticks.load() : this.startAfresh(document, revisionId))
      this.navigator.navigate('Cook', { recipeId })
    })
  }

  async startAfresh(document, revisionId) {
    this.isStarting = true
    try {
      await this.documents.update(document.id, stored => startCook(stored, revisionId, this.stamp()))
      this.ticks.clear(document.id)
    } finally {
      runInAction(() => (this.isStarting = false))
    }
  }

  askToResume(document, revisionId) {
    const { startedAt, revisionId: openId } = openSessionOf(document)
    const [open, asked] = [openId, revisionId].map(id => revisionLabel(revisionOf(document, id)))
    const started = formatDateTime(startedAt, this.device.locale)
    return this.ui.ask({
      title: 'Resume cooking?',
      message: `You started cooking ${open} on ${started}. Starting over throws those ticks away.`,
      choices: [
        { value: 'resume', label: `Resume ${open}`, variant: 'primary' },
        { value: 'start', label: `Start over with ${asked}` },
      ],
    })
  }

  async abandon(document) {
    const confirmed = await this.ui.ask({
      title: 'Abandon this cook?',
      message: 'Its ticks will be thrown away, and it won’t count as cooked.',
      choices: [{ value: true, label: 'Abandon cook', variant: 'danger' }],
      cancelLabel: 'Keep cooking',
    })
    if (!confirmed) return
    await this.close(document, 'The cook couldn’t be abandoned.', ({ id }) =>
      this.documents.update(document.id, stored => abandonCook(stored, id)),
    )
  }

  /** Resolves to the finished session, or to nothing if it couldn't be saved. */
  finish(document, delay) {
    const { device, documents, reminders, ui } = this
    return this.close(document, 'The cook couldn’t be saved.', async ({ id }) => {
      const notify = delay !== 'none' && (await reminders.askPermission())
      await this.ticks.load()
      const stamp = this.stamp()
      const reminderAt = reminderTime(delay, stamp.now)
      await documents.update(document.id, stored =>
        finishCook(this.withOpenTicks(stored), id, { reminderAt, notify }, stamp),
      )
      if (notify) ui.toast(`Reminder set for ${formatDateTime(reminderAt, device.locale)}.`)
      else if (reminderAt && reminders.isAvailable) ui.toast(`Cook saved. ${NOTIFICATIONS_OFF}`)
      else ui.toast('Cook saved. Add your notes any time.')
    })
  }

  async finishWithNotes(document) {
    const session = await this.finish(document, 'none')
    if (!session) return
    this.ui.dismissMessage()
    this.navigator.navigate('Notes', { recipeId: document.id, sessionId: session.id })
  }

  async close(document, whatFailed, save) {
    const session = openSessionOf(document)
    if (this.closing || !session) return
    this.closing = session
    const isClosed = await this.ui.attempt(whatFailed, async () => {
      await save(session)
      const revisionId = linkedRevisionId(document, session.revisionId)
      this.navigator.popTo('Recipe', { recipeId: document.id, revisionId })
      this.ticks.clear(document.id)
    })
    runInAction(() => (this.closing = null))
    return isClosed ? session : undefined
  }
}
