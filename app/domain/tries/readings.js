import { findReading, inUnitOf, latestReadings, spellReading } from '../cooking/index.js'
import { ascending, groupBy } from '../helpers.js'
import { bestFirst, bestRated, byCookedAt, cookedScale, cookScore, formatScore, tallyCooks } from '../history/index.js'
import { fold, fromTo, isolate } from '../words/index.js'

// What the cooks' readings add to the table of tries. A reading belongs to a cook, so one try can have several.

const NOT_TAKEN = '–'
const MOST_IN_A_CELL = 6
const FURTHEST_BACK = 11

/** A column's cooks, oldest first. */
const cooksInOrder = ({ cooks }) => [...cooks.sessions].sort(byCookedAt)

/** The latest reading of each name among the columns' cooks. The others are shown in its unit. Scores come last. */
export const leadReadings = columns =>
  latestReadings(columns.flatMap(({ cooks }) => cooks.sessions)).sort(
    (a, b) => Boolean(a.outOf) - Boolean(b.outOf) || ascending(fold(a.name), fold(b.name)),
  )

/** A cook's reading as a value of the table, or null. Only those in the lead's unit have an `axis`. */
function valueOf(session, lead, options) {
  const taken = findReading(session, lead.id)
  if (!taken) return null
  const reading = inUnitOf(lead, taken)
  const text = spellReading(reading, options)
  const isAlike = reading.unit === lead.unit && reading.outOf === lead.outOf
  return { key: text, text, ...(isAlike && { axis: lead.id, low: reading.quantity, high: reading.quantity }) }
}

/** "21" of "21 °C", where it leads up to another value in that unit. */
function withoutUnitOf(later, { text }) {
  const [own, other] = [text, later.text].map(each => each.split(' '))
  return own.length === 2 && other.length === 2 && own[1] === other[1] ? own[0] : text
}

/** Several cooks' values as one: from the lowest to the highest. Null if none was taken. */
function spanOf(values) {
  const taken = [...new Map(values.flatMap(value => (value ? [[value.key, value]] : []))).values()]
  if (taken.length < 2) return taken[0] ?? null
  taken.sort((a, b) => a.low - b.low || ascending(a.key, b.key))
  const [least, most] = [taken[0], taken.at(-1)]
  const isOneAxis = taken.every(({ axis }) => axis)
  const text = isOneAxis ? `${withoutUnitOf(most, least)}–${most.text}` : taken.map(({ text }) => text).join(', ')
  return { key: text, text, ...(isOneAxis && { axis: least.axis, low: least.low, high: most.high }) }
}

function cellOf(values) {
  const span = spanOf(values)
  const lines = span ? values.map(value => value?.text ?? NOT_TAKEN) : [NOT_TAKEN]
  const shown = lines.length > MOST_IN_A_CELL ? ['…', ...lines.slice(1 - MOST_IN_A_CELL)] : lines
  return { key: span?.key ?? null, span, values, text: shown.join('\n') }
}

/**
 * A row for each reading, whose cells have a line and one of their `values` for each cook. Where a try was cooked more
 * than once, the cooks' stars follow in the same order.
 */
export function readingRows(columns, options) {
  const leads = leadReadings(columns)
  if (!leads.length) return []
  const cooks = columns.map(cooksInOrder)
  const row = (id, name, cellFor) => ({ id, kind: 'reading', name, detail: '', cells: cooks.map(cellFor) })
  const rows = leads.map(lead => ({
    ...row(lead.id, lead.name, sessions => cellOf(sessions.map(session => valueOf(session, lead, options)))),
    lead,
  }))
  if (cooks.every(sessions => sessions.length < 2)) return rows
  const starsOf = session => {
    const score = cookScore(session)
    return score && { key: score, text: formatScore(score, options?.decimalMark), axis: 'stars', low: score }
  }
  return [...rows, row('cook by cook', 'Stars each time', all => ({ ...cellOf(all.map(starsOf)), key: null }))]
}

/** The average that a column's cooks got on a score of the cook's own, as a share of full marks; or -1. */
export function averageOn(scoreId, { cooks }) {
  const scores = cooks.sessions.map(session => findReading(session, scoreId)).filter(reading => reading?.outOf)
  return scores.length ? scores.reduce((sum, { quantity, outOf }) => sum + quantity / outOf, 0) / scores.length : -1
}

/** The readings that two sets of cooks both have, and differ in, as `{ lead, phrase }`. A score is a result, not a cause. */
export function differingReadings(leads, sides, options) {
  return leads.flatMap(lead => {
    if (lead.outOf) return []
    const [from, to] = sides.map(cooks => spanOf(cooks.filter(cookScore).map(cook => valueOf(cook, lead, options))))
    return from && to && from.key !== to.key
      ? { lead, phrase: `${isolate(lead.name)} ${fromTo(withoutUnitOf(to, from), to.text)}` }
      : []
  })
}

/** Findings within one try: each rated cook, against the last of the same batch that differs in just one reading. */
export function oneReadingApart(leads, column, options) {
  const cooks = leads.length ? cooksInOrder(column).filter(cookScore) : []
  const side = session => ({ ...column, session, cooks: tallyCooks([session]) })
  return cooks.flatMap((later, at) => {
    for (const earlier of cooks.slice(Math.max(0, at - FURTHEST_BACK), at).reverse()) {
      const changes = differingReadings(leads, [[earlier], [later]], options)
      if (changes.length === 1 && cookedScale(earlier) === cookedScale(later))
        return { id: later.id, from: side(earlier), to: side(later), changes, readings: [] }
    }
    return []
  })
}

/**
 * A reading against the ratings. `levels` and `best` are as in `chartStory`, and `points` are the rated cooks that can
 * be drawn, as `{ value, score }`. It `isOneTry` if the recipe was the same each time.
 */
export function readingStory(columns, lead, options) {
  const taken = columns.flatMap(column =>
    column.cooks.sessions.flatMap(session => {
      const value = valueOf(session, lead, options)
      return value ? { value, session, revision: column.revision, score: cookScore(session) } : []
    }),
  )
  const revisionsOf = cooks => [...new Set(cooks.map(({ revision }) => revision))].sort((a, b) => a.number - b.number)
  const levels = [...groupBy(taken, ({ value }) => value.key).values()]
    .map(alike => ({
      value: alike[0].value,
      revisions: revisionsOf(alike),
      cooks: tallyCooks(alike.map(({ session }) => session)),
    }))
    .sort((a, b) => bestFirst(a.cooks, b.cooks) || b.value.low - a.value.low)
  const rated = taken.filter(({ score }) => score)
  return {
    levels,
    best: bestRated(levels, ({ cooks }) => cooks),
    points: rated.filter(({ value }) => value.axis),
    isOneTry: revisionsOf(rated).length < 2,
  }
}
