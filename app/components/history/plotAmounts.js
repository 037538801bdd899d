import { revisionLabel } from '../../domain/history'

const TOP = 26
const AMOUNTS_HEIGHT = 100
const GAP = 40
const RATINGS_HEIGHT = 50
const FOOT = 22
const LINE_HEIGHT = 13
const LETTER_WIDTH = 6.5

const highOf = amount => amount.quantityMax ?? amount.quantity

/** The amount stays level until a revision changes it, and the line breaks where there is none. */
const stepsThrough = columns =>
  columns
    .map(({ x, y }, at) => {
      const before = columns[at - 1]
      if (y === null) return ''
      return before?.y == null ? `M${x} ${y}` : `H${(before.x + x) / 2}V${y}H${x}`
    })
    .join('')

/** Where everything goes in a chart of this `width`. `spell` turns an amount into its label. */
export function plotAmounts({ points, levels }, best, width, spell) {
  const low = Math.min(...levels.map(({ amount }) => amount.quantity))
  const high = Math.max(...levels.map(({ amount }) => highOf(amount)))
  const rise = high === low ? 0 : AMOUNTS_HEIGHT
  const yOf = value => TOP + (rise && (rise * (high - value)) / (high - low))
  const ratings = { top: TOP + rise + GAP, bottom: TOP + rise + GAP + RATINGS_HEIGHT }
  const { unit } = levels[0].amount
  const isClear = value => [high, low].every(end => Math.abs(yOf(value) - yOf(end)) >= LINE_HEIGHT)
  const middle = best && isClear(best.amount.quantity) ? [best.amount.quantity] : []
  const ticks = [...new Set([high, ...middle, low])].map(quantity => ({
    y: yOf(quantity),
    label: spell({ quantity, unit }),
  }))
  const widthOf = labels => Math.max(...labels.map(label => label.length)) * LETTER_WIDTH + 8
  const left = Math.min(Math.max(widthOf(ticks.map(({ label }) => label)), 30), width / 3)
  const step = (width - left - 8) / points.length
  const labelEvery = Math.ceil((widthOf([revisionLabel(points.at(-1).revision)]) + 14) / step)

  const columns = points.map((point, at) => ({
    ...point,
    x: left + step * (at + 0.5),
    y: point.amount && yOf(point.amount.quantity),
    yHigh: point.amount && yOf(highOf(point.amount)),
    barTop: point.cooks.average && ratings.bottom - (RATINGS_HEIGHT * point.cooks.average) / 5,
    isNamed: (points.length - 1 - at) % labelEvery === 0,
  }))
  const hasRoomForAmounts = step >= widthOf(levels.map(({ amount }) => spell(amount)))
  return {
    height: ratings.bottom + FOOT,
    ratings,
    left,
    step,
    ticks,
    columns,
    hasRoomForAmounts,
    line: stepsThrough(columns),
  }
}
