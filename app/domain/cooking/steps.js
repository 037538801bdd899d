import { ingredientsOfStep } from '../amounts/index.js'
import { findTimers } from './findTimers.js'
import { findReading, readingId } from './readings.js'
import { formatWait } from './timers.js'

/**
 * The step that a cook is at. Its `place` is the step last turned to or ticked, if any. After a tick, that is the next
 * one left to do, and with none left below, the last.
 */
export function stepInHand(steps, place, isTicked) {
  const at = steps.findIndex(({ id }) => id === place?.stepId)
  if (at >= 0 && !place.isDone) return steps[at]
  return steps.slice(at + 1).find(({ id }) => !isTicked(id)) ?? steps.at(-1)
}

/** The rows of `cooked` that a step needs. "Add the sugar" still means the row where the cook has used honey instead. */
export function neededFor(step, written, cooked) {
  const ids = new Set([written, cooked].flatMap(content => ingredientsOfStep(content, step)).map(({ id }) => id))
  return cooked.ingredients.filter(({ id }) => ids.has(id))
}

// In seconds. Around a shorter wait, the work of the step itself would pass for lateness.
const SHORTEST_WAIT = 900
const LEAST_SLIP = 300
const LEEWAY = 0.15

/** How long a ticked step took, to the minute: from its timer, or else from the tick of the step before. */
function secondsTaken(steps, at, timesOf) {
  const { timedAt, tickedAt } = timesOf(steps[at].id)
  const from = timedAt ?? (at > 0 && timesOf(steps[at - 1].id).tickedAt)
  return from && tickedAt ? Math.round((Date.parse(tickedAt) - Date.parse(from)) / 60000) * 60 : 0
}

/**
 * The last step that seems to have taken another time than it says, as `{ stepId, text, reading }`, unless the cook has
 * recorded or declined that. `timesOf(stepId)` gives its `{ timedAt, tickedAt, isDeclined }`.
 */
export function findTimeToRecord(steps, session, timesOf) {
  for (let at = steps.length - 1; at >= 0; at--) {
    const took = secondsTaken(steps, at, timesOf)
    const timers = took > 0 && !timesOf(steps[at].id).isDeclined ? findTimers(steps[at].text) : []
    const main = timers.reduce((longest, timer) => (timer.seconds > longest.seconds ? timer : longest), timers[0])
    // Steps that are ticked off in one go say nothing of how long each took.
    if (!main || main.seconds < SHORTEST_WAIT || took < main.seconds / 3) continue
    const most = timers.reduce((sum, { maxSeconds }) => sum + maxSeconds, 0)
    if (Math.max(main.seconds - took, took - most) <= Math.max(LEAST_SLIP, main.seconds * LEEWAY)) continue
    const hasNamesake = steps.some(
      (step, other) => other !== at && findTimers(step.text).some(({ label }) => label === main.label),
    )
    const subject = hasNamesake || timers.length > 1 ? `${main.label} (step ${at + 1})` : main.label
    const reading = { name: `${subject} time`, value: { quantity: took / 60, unit: 'minutes' } }
    if (findReading(session, readingId(reading.name))) continue
    const planned = timers.length > 1 ? '' : `, not ${formatWait(main.seconds, main.maxSeconds)}`
    return { stepId: steps[at].id, text: `${subject} took ${formatWait(took)}${planned}?`, reading }
  }
}
