import { Mutex } from 'async-mutex'
import { makeObservable, observableRef, reaction, runInAction } from 'mobx'

import { isPaused, planReminders, sayRung, sayTimerPlace } from '../../domain/cooking'
import { linkTo } from '../../services/routes'

// iOS rounds a time down to the second, and refuses one that has passed.
const SOONEST_MS = 2000

// With its end in the id, a timer that is given more time also leaves the tray.
const alarmId = ({ id, endsAt }) => `${id}-${endsAt}`

/**
 * The one place that schedules and cancels notifications. It follows the Library's summaries and the timers, so a launch, a
 * finished cook, saved notes, a merge, a pause and a deleted recipe all take the same path, and no recipe file is opened.
 */
export class ReminderStore {
  /** What the system last said: "granted", "refused" or "open". */
  permission = 'open'
  turns = new Mutex()
  // What this run has scheduled, by id. Each launch schedules afresh, because Android still lists the
  // alarms that a force stop has cleared.
  scheduled = new Map()

  constructor({ bell, library, notifications, now, timers, ui }) {
    makeObservable(this, { permission: observableRef })
    Object.assign(this, { bell, library, notifications, now, timers, ui })
  }

  followLibrary() {
    reaction(
      () => [this.library.summaries, this.timers.all, this.timers.hindrance, this.timers.isAsking],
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
    const whatFailed = this.timers.all.length
      ? 'Timers may not ring outside the app.'
      : 'Reminders couldn’t be updated.'
    return this.ui.attempt(whatFailed, () => this.turns.runExclusive(() => this.reconcile()))
  }

  async reconcile() {
    const { library, notifications } = this
    const running = this.timers.all.filter(timer => !isPaused(timer))
    // A Library that failed to load is not an empty one.
    if (library.failure) return this.scheduleTimers(running)
    const held = await notifications.list()
    const { upcoming, passed } = planReminders(library.summaries, this.now(), running.length)
    const wanted = new Set([...upcoming, ...passed].map(({ sessionId }) => sessionId).concat(running.map(alarmId)))
    for (const id of held.filter(id => !wanted.has(id))) {
      await notifications.cancel(id)
      this.scheduled.delete(id)
    }
    await this.scheduleTimers(running)
    for (const reminder of upcoming) await this.schedule(reminder)
  }

  async scheduleTimers(running) {
    // An alarm that was set inexact stays so, and must be set again once the cook allows exact ones.
    const { hindrance } = this.timers
    for (const timer of running) {
      const [id, when] = [alarmId(timer), new Date(timer.endsAt)]
      const link = linkTo(...this.timers.routeOf(timer))
      const summary = `${hindrance} ${link}`
      if (this.scheduled.get(id) === summary || when - this.now() < SOONEST_MS) continue
      if (await this.bell.schedule({ id, title: sayRung(timer), body: sayTimerPlace(timer), when, link }))
        this.scheduled.set(id, summary)
    }
  }

  async schedule(reminder) {
    const { recipeId, sessionId, isBake, title, when } = reminder
    const summary = `${when.getTime()} ${title}`
    if (this.scheduled.get(sessionId) === summary) return
    const link = linkTo(isBake ? 'Taste' : 'Notes', { recipeId, sessionId })
    const id = await this.notifications.schedule(sessionId, title, when, link)
    if (id) this.scheduled.set(id, summary)
  }
}
