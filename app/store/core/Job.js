import { makeAutoObservable } from 'mobx'

// In milliseconds: how long work may hold up a tap.
const SLICE = 30
// Each showing moves a bar, which in a browser takes its time from the work.
const SHOW_EVERY = 500

/** Returns a function to await between pieces of work. It lets the screen draw, and calls `report` `every` so many ms. */
export function pacer(every) {
  let pausedAt = performance.now()
  let reportedAt = pausedAt
  return async report => {
    if (performance.now() - pausedAt < SLICE) return
    if (performance.now() - reportedAt >= every) {
      report()
      reportedAt = performance.now()
    }
    await new Promise(resolve => setTimeout(resolve))
    pausedAt = performance.now()
  }
}

/** Resolves to what a generator returns, or to null once it isn't wanted. `onSome` hears of a step `every` so many ms. */
export async function takeSteps(steps, { isWanted, every, onSome }) {
  const pace = pacer(every)
  while (isWanted()) {
    const { value, done } = steps.next()
    if (done) return value
    await pace(() => onSome?.(value))
  }
  return null
}

/** Long work that shows its progress and can be cancelled. */
export class Job {
  /** From 0 to 1. */
  progress = 0
  count = 0
  isCancelled = false

  constructor(title) {
    makeAutoObservable(this, {}, { autoBind: true })
    Object.assign(this, { title, pace: pacer(SHOW_EVERY) })
  }

  /** Call it after each recipe. Now and then it shows the progress, and lets the screen draw and hear a tap. */
  advance(count, progress) {
    return this.pace(() => this.show(count, progress))
  }

  show(count, progress) {
    Object.assign(this, { count, progress })
  }

  cancel() {
    this.isCancelled = true
  }
}
