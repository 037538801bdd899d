import { makeAutoObservable } from 'mobx'

// How long the screen may go without answering.
const LONGEST_TURN = 40

/** Long work that shows its progress and can be cancelled. */
export class Job {
  /** From 0 to 1. */
  progress = 0
  count = 0
  isCancelled = false

  constructor(title) {
    makeAutoObservable(this, {}, { autoBind: true })
    Object.assign(this, { title, drawnAt: Date.now() })
  }

  /** Call it after each recipe. Now and then it shows the progress, and lets the screen draw and hear a tap. */
  async advance(count, progress) {
    if (Date.now() - this.drawnAt < LONGEST_TURN) return
    Object.assign(this, { count, progress })
    await new Promise(resolve => setTimeout(resolve))
    this.drawnAt = Date.now()
  }

  cancel() {
    this.isCancelled = true
  }
}
