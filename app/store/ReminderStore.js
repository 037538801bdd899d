import { Mutex } from 'async-mutex'
import { reaction } from 'mobx'

import { planReminders } from '../domain/cooking'

const notesLink = ({ recipeId, sessionId }) => `/recipe/${recipeId}/notes/${sessionId}`

/**
 * The one place that schedules and cancels notifications. It follows the Library's summaries, so a launch, a finished
 * cook, saved notes, a merge, a new title and a deleted recipe all take the same path, and no recipe file is opened.
 */
export class ReminderStore {
  turns = new Mutex()
  // What this run has scheduled, by session id. Each launch schedules afresh, because Android still lists the
  // alarms that a force stop has cleared.
  scheduled = new Map()

  constructor(root) {
    this.root = root
  }

  start() {
    reaction(
      () => this.root.library.summaries,
      () => this.keepInStep(),
      { fireImmediately: true },
    )
  }

  /** Whether reminders may be shown. Anything but a yes leaves the job to the Library's badge. */
  askPermission() {
    return this.root.services.reminders.askPermission().catch(() => false)
  }

  keepInStep() {
    return this.turns
      .runExclusive(() => this.reconcile())
      .catch(error => this.root.ui.fail('Reminders couldn’t be updated.', error))
  }

  async reconcile() {
    const { library, services } = this.root
    // A Library that failed to load is not an empty one.
    if (library.failure) return
    const held = await services.reminders.list()
    const { upcoming, passed } = planReminders(library.summaries, services.now())
    const wanted = new Set([...upcoming, ...passed].map(({ sessionId }) => sessionId))
    for (const id of held.filter(id => !wanted.has(id))) {
      await services.reminders.cancel(id)
      this.scheduled.delete(id)
    }
    for (const reminder of upcoming) await this.schedule(reminder)
  }

  async schedule(reminder) {
    const { sessionId, title, when } = reminder
    const summary = `${when.getTime()} ${title}`
    if (this.scheduled.get(sessionId) === summary) return
    const id = await this.root.services.reminders.schedule(sessionId, title, when, notesLink(reminder))
    if (id) this.scheduled.set(id, summary)
  }
}
