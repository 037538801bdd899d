import { revisionLabel } from '../../domain/history'

const TOP = 26
const AMOUNTS_HEIGHT = 100
const GAP = 40
const RATINGS_HEIGHT = 50
const FOOT = 22
const LINE_HEIGHT = 13
const LETTER_WIDTH = 6.5

/** The amount stays level until a revision changes it, and the line breaks where there is none. */
const stepsThrough = (columns, step) =>
  columns
    .map(({ x, y }, at) => {
      const before = columns[at - 1]
      if (y === null) return ''
      return before?.y == null ? `M${x} ${y}` : `H${x - step / 2}V${y}H${x}`
    })
    .join('')

const widthOf = labels => labels.reduce((most, label) => Math.max(most, label.length), 0) * LETTER_WIDTH + 8

/** Where everything goes in a chart of this `width`. `spell` turns a value into its label. */
export function plotAmounts({ points, best }, width, spell) {
  const drawn = points.filter(({ isDrawn }) => isDrawn).map(({ value }) => value)
  const lowest = drawn.reduce((a, b) => (b.low <= a.low ? b : a))
  const highest = drawn.reduce((a, b) => (b.high >= a.high ? b : a))
  const span = highest.high - lowest.low
  const rise = span ? AMOUNTS_HEIGHT : 0
  // Dividing first keeps the largest number that a file can hold finite.
  const yOf = size => TOP + (rise && rise * ((highest.high - size) / span))
  const ratings = { top: TOP + rise + GAP, bottom: TOP + rise + GAP + RATINGS_HEIGHT }
  const ticks = []
  for (const value of [highest, lowest, ...best.flatMap(({ value }) => (value?.axis === lowest.axis ? value : []))]) {
    const y = (yOf(value.low) + yOf(value.high)) / 2
    if (ticks.every(tick => Math.abs(tick.y - y) >= LINE_HEIGHT)) ticks.push({ y, label: spell(value) })
  }
  const left = Math.min(Math.max(widthOf(ticks.map(({ label }) => label)) + 4, 30), width / 2.5)
  const step = (width - left - 8) / points.length
  const labelEvery = Math.ceil((widthOf([revisionLabel(points.at(-1).revision)]) + 6) / step)

  const columns = points.map((point, at) => ({
    ...point,
    x: left + step * (at + 0.5),
    y: point.isDrawn ? yOf(point.value.low) : null,
    yHigh: point.isDrawn ? yOf(point.value.high) : null,
    barTop: point.cooks.average && ratings.bottom - (RATINGS_HEIGHT * point.cooks.average) / 5,
    isNamed: (points.length - 1 - at) % labelEvery === 0,
  }))
  return {
    height: ratings.bottom + FOOT,
    ratings,
    left,
    step,
    ticks,
    columns,
    hasRoomForAmounts: step >= 20 && step >= widthOf(drawn.map(spell)) - 6,
    line: stepsThrough(
      columns.filter(({ isElsewhere }) => !isElsewhere),
      step,
    ),
  }
}
