import { cookKey } from '../core/storedKeys'

const stepKey = (session, stepId) => `${cookKey(session)}/${stepId}`

/** Where each open cook is among its steps, and when each step was timed and ticked. It lasts as long as the ticks. */
export class StepStore {
  constructor({ now, stored }) {
    Object.assign(this, { now, places: stored.cookPlaces, times: stored.stepTimes, views: stored.stepViews })
  }

  /** `{ stepId, isDone }`, or nothing before the first step. `cooking.stepInHand` gives the step that follows from it. */
  placeOf(session) {
    return this.places.get(cookKey(session))
  }

  /** `{ timedAt, tickedAt }`, each an ISO time or absent: when the step's first timer started, and when it was ticked. */
  timesOf(session, stepId) {
    return this.times.get(stepKey(session, stepId)) ?? {}
  }

  isOneAtATime(session) {
    return this.views.get(cookKey(session)) ?? false
  }

  showOneAtATime(session, isOn) {
    return this.keep(this.views, cookKey(session), isOn || undefined)
  }

  turnTo(session, stepId, isDone = false) {
    return this.keep(this.places, cookKey(session), { stepId, isDone })
  }

  noteTick(session, stepId, isTicked) {
    const tickedAt = isTicked ? this.now().toISOString() : undefined
    this.keep(this.times, stepKey(session, stepId), { ...this.timesOf(session, stepId), tickedAt })
    this.turnTo(session, stepId, isTicked)
  }

  noteTimer(session, { stepId, startedAt }) {
    this.keep(this.times, stepKey(session, stepId), { timedAt: startedAt, ...this.timesOf(session, stepId) })
    this.turnTo(session, stepId)
  }

  /** The cook doesn't want the time that this step took on record. */
  declineTime(session, stepId) {
    this.keep(this.times, stepKey(session, stepId), { ...this.timesOf(session, stepId), isDeclined: true })
  }

  // Where storage fails, the tick or the timer that this goes with says so. The place still holds until the app closes.
  keep(map, key, value) {
    return map.set(key, value).catch(() => {})
  }

  reload() {
    return Promise.all([this.places.load(), this.times.load()])
  }

  forget(session) {
    return Promise.all([this.places, this.times, this.views].map(map => map.clear(cookKey(session))))
  }
}
