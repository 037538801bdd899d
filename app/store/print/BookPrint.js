import { compareStructural, observable, reaction, runInAction } from 'mobx'

import { bookRows, chosenRevision, layOutBook, readBookOptions, someTitles, titlePageRecipe } from '../../domain/print'
import { pacer, takeSteps } from '../core/Job'

// How often progress shows, in milliseconds.
const SHOW_EVERY = 150
// The part of the progress that reading the recipes stands for.
const READING = 0.5
// How many recipes are shown before the others have been read.
const OPENING = 3

/** One book on the Print Layout screen. `pages` holds its title page at once, then its opening, then the rest as it is made. */
export class BookPrint {
  // Whatever runs for another `job` or `reading` has been overtaken, and stops.
  job = null
  reading = null

  constructor({ kept, library, printing, recipes, ui }) {
    Object.assign(this, { kept, library, printing, recipes, ui })
    this.pages = observable.box(layOutBook([], ...this.settings).next().value, { deep: false })
  }

  get settings() {
    const book = this.kept.get()
    const shown = book && titlePageRecipe(book, this.library.summaries)
    const titlePicture = shown && { hash: shown.cover, label: `Photo of ${shown.title}` }
    return [this.printing.layout, { ...this.printing.options, ...readBookOptions(book), titlePicture }]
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
      reaction(() => printing.toKeep, kept.change, { equals: compareStructural }),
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
  async read(entries, isWanted, onSome) {
    const pace = pacer(SHOW_EVERY)
    const [found, gone, changed] = [[], [], []]
    for (const [at, entry] of entries.entries()) {
      const document = await this.recipes.load(entry.recipeId)
      if (!isWanted()) break
      if (!document) gone.push(entry.title)
      else if (chosenRevision({ ...entry, document })) found.push({ ...entry, document })
      else {
        found.push({ id: entry.id, chapterId: entry.chapterId, document })
        changed.push(document.title)
      }
      await pace(() => onSome?.(at / entries.length))
    }
    const remarks = [
      gone.length && `Left out, since no longer in the Library: ${someTitles(gone)}.`,
      changed.length && `The chosen revision is gone, so the usual one prints, for ${someTitles(changed)}.`,
    ]
    return { found, remarks: remarks.filter(Boolean) }
  }

  /** Resolves to the print that `steps` end with, or to null once `job` is overtaken. `onSome` hears of those between. */
  run(steps, job, onSome) {
    return takeSteps(steps, { isWanted: () => this.job === job, every: SHOW_EVERY, onSome })
  }

  /** The contents and the first recipes, so that a thick book has pages to look at while the rest is read. */
  async showOpening(job) {
    const book = this.kept.get()
    const rows = book ? bookRows(book, this.library.summaries).filter(row => !row.isGone) : []
    if (rows.length <= OPENING) return
    const first = rows.slice(0, OPENING).map(row => row.entry)
    const { found } = await this.read(first, () => this.job === job)
    const unread = rows.slice(OPENING).map(row => ({ unread: row }))
    const opening = await this.run(layOutBook([...found, ...unread], ...this.settings), job)
    if (opening) this.show(opening)
  }

  async layOut() {
    const job = (this.job = {})
    const { reading } = this
    const from = reading.isDone ? 0 : READING
    // The pages in sight are out of date, so they can't be sent.
    this.show({ ...this.pages.get(), progress: 0 })
    if (!reading.isDone) await this.showOpening(job)
    if (this.job !== job) return
    reading.result ??= this.read(
      reading.entries,
      () => this.reading === reading,
      share => this.show({ ...this.pages.get(), progress: READING * share }),
    )
    const { found, remarks } = await reading.result
    reading.isDone = true
    const print = await this.run(layOutBook(found, ...this.settings), job, some =>
      this.show({ ...some, progress: from + (1 - from) * some.progress }),
    )
    if (print) this.show({ ...print, adjustments: [...remarks, ...print.adjustments] })
  }
}
