import { action, observable, reaction } from 'mobx'

import { gatherLogInSteps, layOutLog, layOutLogInSteps } from '../../domain/print'
import { takeSteps } from '../core/Job'

// How often progress shows, in milliseconds.
const SHOW_EVERY = 300

const box = value => observable.box(value, { deep: false })
const put = action((target, value) => target.set(value))

/** A development log on the Print Layout screen. `pages` holds a long one's opening while the rest is worked out. */
export class LogPrint {
  pages = box({ pageCount: 0, progress: 0, adjustments: [] })
  /** What was last gathered. */
  log = box(null)
  // No print setting changes a log, so it is gathered once for each `request`.
  gatheredFor = null

  constructor({ printing, ui }) {
    Object.assign(this, { printing, ui })
  }

  /**
   * Makes the pages, and again when the settings change. `request` is the `document` with the options of `gatherLog`,
   * and `parts` are those of `layOutLog`. Returns the function that stops it.
   */
  follow(request, parts) {
    const { printing, ui } = this
    const onSome = progress => put(this.pages, { ...this.pages.get(), progress })
    let wanted = null
    const make = async settings => {
      wanted = settings
      // The pages in sight are out of date, so they can't be sent.
      onSome(0)
      const steps = this.steps(request, ...settings)
      await takeSteps(steps, { isWanted: () => wanted === settings, every: SHOW_EVERY, onSome })
    }
    const stop = reaction(
      () => [printing.layout, { ...printing.options, ...parts }],
      settings => ui.attempt('The log couldn’t be laid out.', () => make(settings)),
      { fireImmediately: true },
    )
    return () => {
      stop()
      wanted = null
    }
  }

  *steps(request, layout, options) {
    if (this.gatheredFor !== request) {
      const onOpening = opening => put(this.pages, { ...layOutLog(opening, layout, options), progress: 0 })
      put(this.log, yield* gatherLogInSteps(request.document, { ...request, onOpening }))
      this.gatheredFor = request
    }
    put(this.pages, yield* layOutLogInSteps(this.log.get(), layout, options))
  }
}
