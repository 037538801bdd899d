import * as v from 'valibot'

import { idFrom, isYours } from '../files/index.js'
import { ascending } from '../helpers.js'
import { furtherTastings, isFinished, readMark, readMarks, setMark } from '../history/index.js'
import { sayCount } from '../words/index.js'
import { isBlankOpinion, OPINION_SHAPE, saveTasting, skipNotes } from './notes.js'
import { changeFinishedSession } from './sessions.js'

// A bake is the cooks that were made side by side. A panel is the form on which they are tasted together.

/** `{ id, letter }` for a cook that was one version of a bake, or null. */
export const bakeOf = session => (session.markVersions ? readMark(session, 'bake') : null)

/** The cooks of the same bake as this one, by letter. None unless there are still two. */
export function cookedTogether(document, session) {
  const bake = bakeOf(session)
  const cooks = bake ? document.sessions.filter(other => isFinished(other) && bakeOf(other)?.id === bake.id) : []
  return cooks.length > 1 ? cooks.sort((a, b) => ascending(bakeOf(a).letter, bakeOf(b).letter)) : []
}

/** Gives a filter of cooks that passes only the first of each bake. */
export function oncePerBake() {
  const seen = new Set()
  return session => {
    const { id } = bakeOf(session) ?? session
    return !seen.has(id) && seen.add(id)
  }
}

/** "Side by side: B", or nothing. */
export const sayBake = session => bakeOf(session) && `Side by side: ${bakeOf(session).letter}`

const panelShape = v.object({
  id: v.string(),
  stage: v.picklist(['labelling', 'tasting']),
  labels: v.optional(v.record(v.string(), v.string())),
  tasterId: v.string(),
  tasters: v.pipe(
    v.array(
      v.object({
        id: v.string(),
        name: v.string(),
        opinions: v.record(v.string(), v.object(OPINION_SHAPE)),
        preferredId: v.optional(v.string()),
      }),
    ),
    v.minLength(1),
  ),
})

export const isPanel = stored => v.is(panelShape, stored) && stored.tasters.some(({ id }) => id === stored.tasterId)

/**
 * Three-digit numbers, as in a tasting room: unlike letters, they suggest no order. No two have a digit in the same place,
 * since a taster takes 823 for 826.
 */
function drawLabels(seed, cooks) {
  const lot = (place, digit) => idFrom(`${seed} ${place} ${digit}`)
  const places = [0, 1, 2].map(place => [...'123456789'].sort((a, b) => ascending(lot(place, a), lot(place, b))))
  return Object.fromEntries(cooks.map(({ id }, at) => [id, places.map(digits => digits[at]).join('')]))
}

/** The panel with a further taster, whose turn it then is. */
export function addTaster(panel, { newId }, name = '') {
  const taster = { id: newId(), name, opinions: {} }
  return { ...panel, tasters: [...panel.tasters, taster], tasterId: taster.id }
}

/** A blind panel has `labels`, by the id of each cook, and starts with putting them on the plates. */
export function startPanel(cooks, isBlind, stamp) {
  const id = stamp.newId()
  const start = isBlind ? { stage: 'labelling', labels: drawLabels(id, cooks) } : { stage: 'tasting' }
  return addTaster({ id, ...start, tasters: [] }, stamp, isBlind ? '' : stamp.authorLabel)
}

const NO_OPINION = { rating: null, notes: '' }

/**
 * What a taster is served, in order, as `{ id, label, opinion }`. A blind order is drawn and then turned by one for each
 * taster, since whatever comes first is favoured: of three tasters, each starts on another of three versions.
 */
export function servingsFor(panel, taster, cooks) {
  const serve = (cook, label) => ({ id: cook.id, label, opinion: taster.opinions[cook.id] ?? NO_OPINION })
  if (!panel.labels) return cooks.map(cook => serve(cook, bakeOf(cook).letter))
  const labelled = cooks.filter(({ id }) => panel.labels[id]).map(cook => serve(cook, panel.labels[cook.id]))
  const place = panel.tasters.indexOf(taster)
  const lot = ({ id }) => idFrom(`${panel.id} ${Math.floor(place / labelled.length)} ${id}`)
  labelled.sort((a, b) => ascending(lot(a), lot(b)))
  return labelled.map((_, at) => labelled[(at + place) % labelled.length])
}

/** The servings that share the most stars, if there are several. Only then is a taster asked which they prefer. */
export function tiedForBest(servings) {
  const most = Math.max(...servings.map(({ opinion }) => opinion.rating ?? 0))
  const best = servings.filter(({ opinion }) => opinion.rating === most)
  return best.length > 1 ? best : []
}

export const hasOpinions = taster => !Object.values(taster.opinions).every(isBlankOpinion)

/** Whether a recipe has any of this panel's verdicts already. */
export const isPanelSaved = (document, { tasters }) =>
  document.sessions
    .flatMap(session => [...readMarks(session, 'verdict').values()])
    .some(({ tasterId }) => tasters.some(({ id }) => id === tasterId))

/** Saves each opinion as a tasting of its cook. A `verdict` beside it says which tastings are one person's. */
export function savePanel(document, panel, cooks, stamp) {
  let saved = document
  for (const taster of panel.tasters) {
    const servings = servingsFor(panel, taster, cooks)
    const preferred = tiedForBest(servings).find(({ id }) => id === taster.preferredId)
    // A millisecond apart, so that the tasters keep their order.
    const tastedAt = new Date(stamp.now.getTime() + panel.tasters.indexOf(taster)).toISOString()
    for (const serving of servings.filter(({ opinion }) => !isBlankOpinion(opinion))) {
      const id = idFrom(`tasting ${taster.id} ${serving.id}`)
      const value = {
        tasterId: taster.id,
        ...(panel.labels && { blindLabel: serving.label }),
        ...(serving === preferred && { isPreferred: true }),
      }
      saved = saveTasting(saved, serving.id, { id, name: taster.name, tastedAt, ...serving.opinion }, stamp)
      saved = changeFinishedSession(saved, serving.id, cook => setMark(cook, { kind: 'verdict', on: id, value }, stamp))
    }
  }
  return cooks.filter(({ id }) => isYours(document, id)).reduce((result, { id }) => skipNotes(result, id), saved)
}

/** The tastings of a cook that were given beside other versions, with their `tasterId`, `blindLabel` and `isPreferred`. */
export const listVerdicts = session =>
  furtherTastings(session).flatMap(tasting => {
    const { tasterId, blindLabel, isPreferred } = readMark(session, 'verdict', tasting.id) ?? {}
    return tasterId ? { ...tasting, tasterId, blindLabel, isPreferred } : []
  })

/**
 * "3 of 4 tasters preferred B, tasting blind", counting those who rated all of these cooks of a bake; or '' if nobody did.
 * A version is named as preferred only by more than half of them.
 */
export function sayPreference(cooks) {
  const rated = cooks.map(cook => new Map(listVerdicts(cook).flatMap(one => (one.rating ? [[one.tasterId, one]] : []))))
  const tasters = [...rated[0].keys()].map(id => rated.map(all => all.get(id))).filter(all => all.every(Boolean))
  if (!tasters.length) return ''
  const votes = cooks.map(() => 0)
  for (const verdicts of tasters) {
    const marks = verdicts.map(({ rating, isPreferred }) => rating + (isPreferred ? 0.5 : 0))
    const best = marks.indexOf(Math.max(...marks))
    if (best === marks.lastIndexOf(marks[best])) votes[best]++
  }
  const [most, letters] = [Math.max(...votes), cooks.map(cook => bakeOf(cook).letter)]
  const blind = tasters.flat().every(({ blindLabel }) => blindLabel) ? ', tasting blind' : ''
  const [all, first] = [sayCount(tasters.length, 'taster'), votes.indexOf(most)]
  // The better of a pair may not be the best of its bake.
  const winner = cooks.length > 2 ? letters[first] : `${letters[first]} to ${letters[1 - first]}`
  if (tasters.length === 1) return `The one taster ${most ? `preferred ${winner}` : 'had no preference'}${blind}`
  if (most > tasters.length / 2) return `${most} of ${all} preferred ${winner}${blind}`
  const split = letters.flatMap((letter, at) => (votes[at] ? `${votes[at]} for ${letter}` : []))
  return `No clear preference among ${all}${split.length ? ` (${split.join(', ')})` : ''}${blind}`
}
