import { compareStructural, observable, reaction, runInAction } from 'mobx'

import { bookOptionsOf, chosenRevision, layOutBook, someTitles } from '../domain/print'

// In milliseconds: how long work may hold up a tap, and how often progress shows.
const SLICE = 30
const SHOW_EVERY = 150
// The part of the progress that reading the recipes stands for.
const READING = 0.5

/** Returns a function to await between pieces of work. It lets the screen draw, and now and then calls `report`. */
function pacer() {
  let pausedAt = performance.now()
  let reportedAt = pausedAt
  return async report => {
    if (performance.now() - pausedAt < SLICE) return
    if (performance.now() - reportedAt >= SHOW_EVERY) {
      report()
      reportedAt = performance.now()
    }
    await new Promise(resolve => setTimeout(resolve))
    pausedAt = performance.now()
  }
}

/** One book on the Print Layout screen. `pages` holds its title page at once, and the rest as they are made. */
export class BookPrint {
  // Whatever runs for another `job` or `reading` has been overtaken, and stops.
  job = null
  reading = null

  constructor({ kept, library, printing, recipes, ui }) {
    Object.assign(this, { kept, library, printing, recipes, ui })
    this.pages = observable.box(layOutBook([], ...this.settings).next().value, { deep: false })
  }

  get settings() {
    return [this.printing.layout, { ...this.printing.options, ...bookOptionsOf(this.kept.get()) }]
  }

  /** Follows the settings and the recipes, and keeps the layout with the book. Returns the function that stops it. */
  start() {
    const { kept, library, printing } = this
    const again = () => this.ui.attempt('The book couldn’t be laid out.', () => this.layOut())
    const stops = [
      reaction(
        () => ({ entries: kept.get()?.entries ?? [], summaries: library.summaries }),
        ({ entries }) => {
          this.reading = { entries }
          again()
        },
        { fireImmediately: true, equals: (a, b) => a.entries === b.entries && a.summaries === b.summaries },
      ),
      reaction(() => this.settings, again, { equals: compareStructural }),
      reaction(() => ({ presetId: printing.preset.id, layout: printing.layout }), kept.change, {
        equals: compareStructural,
      }),
    ]
    return () => {
      stops.forEach(stop => stop())
      this.job = this.reading = null
    }
  }

  show(print) {
    runInAction(() => this.pages.set(print))
  }

  /** The entries with their documents, and sentences on those that can't print as they were chosen. */
  async read(reading) {
    const pace = pacer()
    const [found, gone, changed] = [[], [], []]
    for (const [at, entry] of reading.entries.entries()) {
      const document = await this.recipes.load(entry.recipeId)
      if (this.reading !== reading) break
      if (!document) gone.push(entry.title)
      else if (chosenRevision({ ...entry, document })) found.push({ ...entry, document })
      else {
        found.push({ document })
        changed.push(document.title)
      }
      await pace(() => this.show({ ...this.pages.get(), progress: (READING * at) / reading.entries.length }))
    }
    const remarks = [
      gone.length && `Left out, since no longer in the Library: ${someTitles(gone)}.`,
      changed.length && `The chosen revision is gone, so the usual one prints, for ${someTitles(changed)}.`,
    ]
    return { found, remarks: remarks.filter(Boolean) }
  }

  async layOut() {
    const job = (this.job = {})
    const { reading } = this
    const from = reading.isDone ? 0 : READING
    // The pages in sight are out of date, so they can't be sent.
    this.show({ ...this.pages.get(), progress: 0 })
    const { found, remarks } = await (reading.result ??= this.read(reading))
    reading.isDone = true
    const steps = layOutBook(found, ...this.settings)
    const pace = pacer()
    while (this.job === job) {
      const { value: print, done } = steps.next()
      if (done) return this.show({ ...print, adjustments: [...remarks, ...print.adjustments] })
      await pace(() => this.show({ ...print, progress: from + (1 - from) * print.progress }))
    }
  }
}
