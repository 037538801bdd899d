const GUESSES = { step: 110, between: 110 }
export const USUAL_HEIGHT = 52

/** Where each item of the list lies, from measured heights and guesses, so that it can jump to one not yet drawn. */
export class RowHeights {
  measured = new Map()
  items = null
  offsets = []

  measure(id, height) {
    // A screen that is covered measures nothing on web.
    if (!height || this.measured.get(id) === height) return
    this.measured.set(id, height)
    this.items = null
  }

  /** How far apart two items begin. */
  between(items, a, b) {
    return Math.abs(this.layoutOf(items, a).offset - this.layoutOf(items, b).offset)
  }

  layoutOf = (items, index) => {
    if (this.items !== items) {
      this.items = items
      this.offsets = [this.measured.get('header') ?? 0]
      for (const { id, kind } of items) {
        this.offsets.push(this.offsets.at(-1) + (this.measured.get(id) ?? GUESSES[kind] ?? USUAL_HEIGHT))
      }
    }
    return { index, offset: this.offsets[index], length: this.offsets[index + 1] - this.offsets[index] }
  }
}
