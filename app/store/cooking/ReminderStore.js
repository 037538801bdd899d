import { Mutex } from 'async-mutex'
import { makeObservable, observableRef, reaction, runInAction } from 'mobx'

import { planReminders } from '../../domain/cooking'
import { linkTo } from '../../services/routes'

/**
 * The one place that schedules and cancels notifications. It follows the Library's summaries, so a launch, a finished
 * cook, saved notes, a merge, a new title and a deleted recipe all take the same path, and no recipe file is opened.
 */
export class ReminderStore {
  /** What the system last said: "granted", "refused" or "open". */
  permission = 'open'
  turns = new Mutex()
  // What this run has scheduled, by session id. Each launch schedules afresh, because Android still lists the
  // alarms that a force stop has cleared.
  scheduled = new Map()

  constructor({ library, notifications, now, ui }) {
    makeObservable(this, { permission: observableRef })
    Object.assign(this, { library, notifications, now, ui })
  }

  followLibrary() {
    reaction(
      () => this.library.summaries,
      () => this.keepInStep(),
      { fireImmediately: true },
    )
  }

  get isAvailable() {
    return this.notifications.isAvailable
  }

  /** The cook can change it in the phone's settings at any time. */
  async checkPermission() {
    const permission = await this.notifications.permission().catch(() => 'open')
    runInAction(() => (this.permission = permission))
  }

  /** Whether reminders may be shown. Anything but a yes leaves the job to the Library's badge. */
  askPermission() {
    return this.notifications.askPermission().catch(() => false)
  }

  keepInStep() {
    return this.ui.attempt('Reminders couldn’t be updated.', () => this.turns.runExclusive(() => this.reconcile()))
  }

  async reconcile() {
    const { library, notifications } = this
    // A Library that failed to load is not an empty one.
    if (library.failure) return
    const held = await notifications.list()
    const { upcoming, passed } = planReminders(library.summaries, this.now())
    const wanted = new Set([...upcoming, ...passed].map(({ sessionId }) => sessionId))
    for (const id of held.filter(id => !wanted.has(id))) {
      await notifications.cancel(id)
      this.scheduled.delete(id)
    }
    for (const reminder of upcoming) await this.schedule(reminder)
  }

  async schedule(reminder) {
    const { recipeId, sessionId, title, when } = reminder
    const summary = `${when.getTime()} ${title}`
    if (this.scheduled.get(sessionId) === summary) return
    const id = await this.notifications.schedule(sessionId, title, when, linkTo('Notes', { recipeId, sessionId }))
    if (id) this.scheduled.set(id, summary)
  }
}
