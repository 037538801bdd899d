import { formatFactor } from '../amounts/index.js'
import { compareRevisions, findChanges } from '../compare/index.js'
import { bakeOf, LETTERS, sayPreference } from '../cooking/index.js'
import { ascending, groupBy } from '../helpers.js'
import {
  batchBetween,
  cookedAt,
  cookedScale,
  cookScore,
  findRevision,
  formatScore,
  revisionLabel,
  tallyCooks,
  testerOf,
} from '../history/index.js'
import { tryKey } from '../recipe/index.js'
import { calendarDay, fromTo, sayCount } from '../words/index.js'
import { differingReadings, leadReadings, oneReadingApart } from './readings.js'
import { makeRows } from './rows.js'

// Twelve tries that differ in the same one thing make 66 pairs. From then on, each is paired with the last.
const MOST_PARTNERS = 11
const FURTHEST_BACK = 300

/** Says which pairs `whatMadeADifference` left out, if it `isAbridged`. */
export const ABRIDGED = `Once ${MOST_PARTNERS + 1} tries differ in the same thing, each further one is paired only with the last, and with the one it was made from.`

/** Says why the pairs that were cooked `together` come first. */
export const TOGETHER = 'These come first because the day, the kitchen and the cook were the same for both.'

/** For each try, the place of the one that it was made from, or else of the one before it. */
function findForerunners(document, tries) {
  const places = new Map(tries.map(({ revision }, at) => [tryKey(document, revision), at]))
  const nearest = new Map()
  for (const revision of document.revisions) {
    nearest.set(revision.id, places.get(tryKey(document, revision)) ?? nearest.get(revision.parentRevisionId))
  }
  return tries.map(({ revision }, at) => {
    let first = revision
    while (nearest.get(first.parentRevisionId) === at) first = findRevision(document, first.parentRevisionId)
    return nearest.get(first.parentRevisionId) ?? at - 1
  })
}

/**
 * Gives a quick test of whether two tries, by place, could be one change apart: they differ in no two ingredients but for a
 * swap, and in no two times. It spares most pairs a full comparison.
 */
function makeSieve(rows) {
  const isTime = ({ cells }) => cells.some(cell => cell?.value?.measure?.kind === 'time')
  const telling = rows.filter(row => row.kind === 'ingredient' || isTime(row))
  return (first, second) => {
    let changes = 0
    for (let at = 0; at < telling.length && changes <= 1; at++) {
      const { [first]: from, [second]: to } = telling[at].cells
      if (from?.key !== to?.key) changes += from?.key && to?.key ? 1 : 0.5
    }
    return changes <= 1
  }
}

function pairUp(document, from, to, options) {
  const batch = batchBetween(document, from.revision, to.revision)
  const changes = findChanges(compareRevisions(from.revision, to.revision), { ...options, batch })
    .filter(({ count }) => count)
    .map(change => (change.isBatch ? { ...change, phrase: `batch ${change.phrase}` } : change))
  return { from, to, changes, count: changes.reduce((sum, { count }) => sum + count, 0) }
}

/** Equal for the cooks of one bake, unless one has since been put down to another day or person. */
const occasionOf = cook => [(bakeOf(cook) ?? cook).id, calendarDay(cookedAt(cook)), testerOf(cook)].join()

/** Each two rated versions of one bake, with only that day's stars, and what its tasters preferred. */
function pairsFromOneBake(document, tries, leads, options) {
  const sides = tries.flatMap(column =>
    column.cooks.sessions
      .filter(session => bakeOf(session) && cookScore(session))
      .map(session => ({ ...column, session, letter: bakeOf(session).letter, cooks: tallyCooks([session]) })),
  )
  sides.sort((a, b) => ascending(a.letter, b.letter))
  const pairOf = (from, to) => {
    const cooks = [from.session, to.session]
    const [before, after] = cooks.map(cook => formatFactor(cookedScale(cook), options?.decimalMark))
    const batch = before === after ? [] : [{ phrase: `batch ${fromTo(before, after)}` }]
    return {
      ...pairUp(document, from, to, options),
      id: `${from.session.id} ${to.session.id}`,
      readings: [...batch, ...differingReadings(leads, [[from.session], [to.session]], options)],
      preference: sayPreference(cooks),
    }
  }
  return [...groupBy(sides, ({ session }) => occasionOf(session)).values()]
    .map(bake => bake.slice(0, LETTERS.length))
    .flatMap(bake => bake.flatMap((to, at) => bake.slice(0, at).map(from => pairOf(from, to))))
    .filter(({ count }) => count)
}

/**
 * What the rated ones among a table's `columns` show, as `{ together, single, several, kitchen, isAbridged }`. Each list is of
 * `{ from, to, changes, readings }`, from the earlier column to the later, with the largest change in rating first. `single` has
 * the pairs that differ in one thing only, and `several` the tries that changed more at once, each with the `readings`
 * that differed too. `kitchen` has pairs of cooks of one try that differ in one reading only. `together` has the
 * pairs from one bake, those that differ in one thing first.
 */
export function whatMadeADifference(document, columns, options) {
  const tries = columns.filter(({ cooks }) => cooks.average).sort((a, b) => a.at - b.at)
  const pairs = new Map()
  const addPair = (first, second) => {
    const [from, to] = [tries[Math.min(first, second)], tries[Math.max(first, second)]]
    const id = `${from.id} ${to.id}`
    if (pairs.has(id)) return pairs.get(id)
    return pairs.set(id, { id, ...pairUp(document, from, to, options) }).get(id)
  }
  const steps = findForerunners(document, tries).flatMap((first, second) => (first < 0 ? [] : addPair(first, second)))

  const revisions = tries.map(({ revision }) => revision)
  const mayBeOneApart = makeSieve(makeRows(document, revisions, { ...options, shown: revisions.at(-1) }))
  let isAbridged = tries.length > FURTHEST_BACK
  tries.forEach((_, second) => {
    const partners = []
    for (
      let first = second - 1;
      first >= Math.max(0, second - FURTHEST_BACK) && partners.length <= MOST_PARTNERS;
      first--
    ) {
      if (mayBeOneApart(first, second)) partners.push(first)
    }
    const isSeries = partners.length > MOST_PARTNERS
    isAbridged ||= isSeries
    for (const first of isSeries ? partners.slice(0, 1) : partners) addPair(first, second)
  })

  const gain = ({ from, to }) => Math.round(Math.abs(to.cooks.average - from.cooks.average) * 1e6)
  const ranked = list => list.sort((a, b) => gain(b) - gain(a) || a.to.at - b.to.at || a.from.at - b.from.at)
  const leads = leadReadings(tries)
  const withReadings = pair => ({
    ...pair,
    readings: differingReadings(leads, [pair.from.cooks.sessions, pair.to.cooks.sessions], options),
  })
  const together = ranked(pairsFromOneBake(document, tries, leads, options))
  // Two tries that were only ever rated side by side are told of there.
  const saysMore = ({ from, to }) =>
    new Set([from, to].flatMap(({ cooks }) => cooks.sessions.filter(cookScore)).map(occasionOf)).size > 1
  return {
    together: together.sort((a, b) => (a.count > 1) - (b.count > 1)),
    single: ranked([...pairs.values()].filter(pair => pair.count === 1 && saysMore(pair))).map(withReadings),
    several: ranked([...new Set(steps)].filter(pair => pair.count > 1 && saysMore(pair))).map(withReadings),
    kitchen: ranked(tries.flatMap(column => oneReadingApart(leads, column, options))),
    isAbridged,
  }
}

/** "3 to 4.5 stars, 1 and 2 cooks" */
export function outcomeText({ from, to }, decimalMark) {
  const [before, after] = [from, to].map(({ cooks }) => formatScore(cooks.average, decimalMark))
  const [few, more] = [from, to].map(({ cooks }) => cooks.ratings.length)
  const stars = after === '1' ? 'star' : 'stars'
  const scores = before === after ? `${after} ${stars} both times` : `${before} to ${after} ${stars}`
  return `${scores}, ${few === more ? `${sayCount(few, 'session')} each` : `${few} and ${more} sessions`}`
}

/** "r3", or "B, r3" for one side of a pair that was cooked together. */
export const sideLabel = ({ letter, revision }) => [letter, revisionLabel(revision)].filter(Boolean).join(', ')

/** What the tasters of a pair that was cooked together preferred, and how far that goes; or nothing. */
export function preferenceText({ from, preference, count }) {
  const doubt = from.letter && count > 1 && 'Several things differ, so this can’t tell them apart'
  return [preference, doubt].filter(Boolean).join('. ')
}

/** "Also different: room 21 °C→26 °C", or nothing. */
export const readingsText = ({ readings }) =>
  readings.length ? `Also different: ${readings.map(({ phrase }) => phrase).join(', ')}` : ''

/** "salt 9→11 g: 3 to 4.5 stars, 1 and 2 cooks" */
export const findingText = (finding, decimalMark) =>
  `${finding.changes.map(({ phrase }) => phrase).join(', ')}: ${outcomeText(finding, decimalMark)}`

/** The try whose own cooks were rated furthest apart, as `{ column, range }`; null if they all agree. */
export function widestSpread(columns) {
  const spreads = columns.map(column => ({
    column,
    range: [Math.min(...column.cooks.ratings), Math.max(...column.cooks.ratings)],
  }))
  const width = spread => (spread ? spread.range[1] - spread.range[0] : 0.1)
  return spreads.reduce((widest, spread) => (width(spread) > width(widest) ? spread : widest), null)
}
