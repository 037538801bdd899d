import { compareShallow, computed, makeAutoObservable, observableRef, reaction, runInAction } from 'mobx'

import { addTime, hasRung, isPaused, pauseOrResume, startTimer } from '../../domain/cooking'
import { findRevision, titleAt } from '../../domain/history'
import { sayCount } from '../../domain/words'
import { cookKey } from '../core/storedKeys'

// With the reminders, they must fit the 64 notifications that iOS holds.
const MOST_TIMERS = 20

const keyOf = ({ recipeId, sessionId, id }) => `${recipeId}/${sessionId}/${id}`

/** Calls `begin` whenever `isOn` turns true, and what that returned when it turns false. */
function during(isOn, begin) {
  let end
  reaction(isOn, on => void (end = on ? begin() : end?.()), { fireImmediately: true })
}

/** The timers of every cook. `ReminderStore` follows them, and gives each its notification. */
export class TimerStore {
  /** In milliseconds. It moves each second while there is a timer, so only a countdown should read it. */
  clock = 0
  /** What `bell.hindrance` last said. */
  hindrance = null
  /** The hindrance that the cook has waved away, until the last timer stops. */
  accepted = null
  isAsking = false
  /** The open sheet: `{}` lists the timers, and `{ session, about }` sets one by hand. */
  sheet = null

  constructor({ bell, documents, navigator, newId, notifications, now, steps, stored, ui }) {
    makeAutoObservable(this, { rung: computed({ equals: compareShallow }), sheet: observableRef }, { autoBind: true })
    Object.assign(this, { bell, documents, navigator, newId, notifications, now, steps, ui, stored: stored.timers })
  }

  followClock() {
    during(() => this.all.length > 0, this.keepTime)
    during(() => this.rung.length > 0, this.bell.ring)
    during(() => Boolean(this.sheet) && !this.sheet.session && !this.counting.length, this.closeSheet)
  }

  /** In the order that they were started, so that none moves from under a finger. */
  get all() {
    return [...this.stored.entries.values()].sort((a, b) => Date.parse(a.startedAt) - Date.parse(b.startedAt))
  }

  get rung() {
    return this.all.filter(timer => hasRung(timer, this.clock))
  }

  get counting() {
    return this.all.filter(timer => !this.rung.includes(timer))
  }

  get warning() {
    return this.isAsking || this.hindrance === this.accepted ? null : this.hindrance
  }

  of(session) {
    return this.all.filter(timer => keyOf(timer).startsWith(`${cookKey(session)}/`))
  }

  /** The timer that a step's button has started. */
  startedBy(session, stepId, place) {
    return this.of(session).find(timer => timer.stepId === stepId && timer.place === place)
  }

  /** For a question whose yes stops these timers: a sentence with a space before it, or nothing. */
  sayStopping(timers) {
    return timers.length ? ` ${sayCount(timers.length, 'timer')} will stop.` : ''
  }

  /** `about` has `seconds`, any `maxSeconds`, and a Timer's `label` and step. */
  async start(session, about) {
    if (about.place !== undefined && this.startedBy(session, about.stepId, about.place)) return
    if (this.all.length >= MOST_TIMERS) return this.ui.fail(`${MOST_TIMERS} timers are the most. Stop one first.`)
    const document = this.documents.get(session.recipeId)
    const title = titleAt(document, findRevision(document, session.revisionId))
    const cook = { recipeId: document.id, sessionId: session.id, title }
    const label = session.letter ? `${about.label} (${session.letter})` : about.label
    const timer = startTimer({ ...about, ...cook, label }, { now: this.now(), newId: this.newId })
    this.isAsking = true
    if (timer.place !== undefined) this.steps.noteTimer(session, timer)
    await Promise.all([this.save(timer), this.notifications.askPermission().catch(() => false)])
    await this.checkBell()
    runInAction(() => (this.isAsking = false))
  }

  pauseOrResume(timer) {
    return this.save(pauseOrResume(timer, this.now().getTime()))
  }

  addTime(timer, seconds) {
    return this.save(addTime(timer, seconds, this.now().getTime()))
  }

  /** Stopping one early can be undone, since nobody remembers how much was left. */
  async stop(timer) {
    const isEarly = !hasRung(timer, this.now().getTime())
    const isStopped = await this.ui.attempt('That timer may ring again at the next start.', () =>
      this.stored.set(keyOf(timer)),
    )
    if (!isStopped || !isEarly) return
    this.ui.offerUndo(`Stopped “${timer.label}”.`, 'The timer couldn’t be put back.', () =>
      this.stored.set(keyOf(timer), timer),
    )
  }

  /** When a cook is abandoned. */
  stopAll(session) {
    return this.stored.clear(cookKey(session))
  }

  /** When a cook is finished, the loaf may still be cooling: only those that have rung stop. */
  outlive(session) {
    const now = this.now().getTime()
    const settle = timer => (hasRung(timer, now) ? this.stop(timer) : this.save({ ...timer, isCookOver: true }))
    return Promise.all(this.of(session).map(settle))
  }

  /** Where a timer leads, as a route's name and parameters. */
  routeOf({ recipeId, stepId, isCookOver }) {
    return isCookOver ? ['Recipe', { recipeId }] : ['Cook', { recipeId, stepId }]
  }

  /** From one cook to another it takes that screen's place, so a dinner doesn't pile up screens. */
  visit(timer) {
    const isCooking = this.all.some(({ recipeId }) => this.navigator.isShowing('Cook', { recipeId }))
    this.closeSheet()
    this.navigator[isCooking && !timer.isCookOver ? 'popTo' : 'navigate'](...this.routeOf(timer))
  }

  openSheet(sheet = {}) {
    this.sheet = sheet
  }

  closeSheet() {
    this.sheet = null
  }

  accept() {
    this.accepted = this.hindrance
  }

  mend() {
    return this.ui.attempt('The settings couldn’t be opened.', async () => {
      await this.bell.mend(this.hindrance)
      await this.checkBell()
    })
  }

  save(timer) {
    this.readClock()
    return this.ui.attempt('That timer couldn’t be saved, so keep the app open.', () =>
      this.stored.set(keyOf(timer), timer),
    )
  }

  async checkBell() {
    const hindrance = await this.bell.hindrance().catch(() => 'notificationsOff')
    runInAction(() => (this.hindrance = hindrance))
  }

  readClock() {
    this.clock = this.now().getTime()
    return this.clock
  }

  keepTime() {
    let waiting
    const beat = () => {
      const now = this.readClock()
      const ends = this.all.filter(timer => !isPaused(timer) && timer.endsAt > now).map(({ endsAt }) => endsAt)
      clearTimeout(waiting)
      // In step with the timer that ends first, so that it rings on the dot.
      waiting = setTimeout(beat, (Math.min(...ends) - now) % 1000 || 1000)
    }
    const stopBeating = reaction(() => this.all, beat, { fireImmediately: true })
    const stopListening = this.bell.onReturn(() => {
      beat()
      this.checkBell()
      // Another tab may have stopped one. If that can't be read, these run on.
      this.stored.load().catch(() => {})
    })
    this.checkBell()
    return () => {
      stopBeating()
      stopListening()
      clearTimeout(waiting)
      this.accepted = null
    }
  }
}
