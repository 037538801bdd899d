import * as v from 'valibot'

/**
 * A timer is a stored end time, since nothing counts while the app is closed.
 *
 * @typedef Timer
 * @property recipeId With `sessionId`, its cook. `title` is the recipe's.
 * @property stepId With `stepNumber`, its step, and `place` among that step's timers. One set by hand has no `place`.
 * @property startedAt When it was first started, whatever came after.
 * @property endsAt In milliseconds since 1970, or null while it is paused with `pausedMs` left.
 * @property spareSeconds What is left of a range: 300 for "25–30 minutes", until time is added.
 * @property isCookOver It was left running at Finish.
 */

/** In seconds: eight weeks. */
export const LONGEST_TIMER = 56 * 86400

const span = v.pipe(v.number(), v.minValue(0), v.maxValue(8e15))
const timerShape = v.object({
  ...v.entriesFromList(['id', 'recipeId', 'sessionId', 'title', 'label'], v.string()),
  ...v.entriesFromList(['stepNumber', 'place'], v.optional(span)),
  ...v.entriesFromList(['pausedMs', 'spareSeconds'], span),
  stepId: v.optional(v.string()),
  startedAt: v.pipe(v.string(), v.isoTimestamp()),
  endsAt: v.nullable(span),
})

export const isTimer = value => v.is(timerShape, value)

export const startTimer = ({ seconds, maxSeconds = seconds, ...about }, { now, newId }) => ({
  ...about,
  id: newId(),
  startedAt: now.toISOString(),
  endsAt: now.getTime() + seconds * 1000,
  pausedMs: 0,
  spareSeconds: maxSeconds - seconds,
})

export const isPaused = timer => timer.endsAt === null

/** Below zero once it has rung. Here and below, `now` is in milliseconds. */
export const msLeft = (timer, now) => (isPaused(timer) ? timer.pausedMs : timer.endsAt - now)

export const hasRung = (timer, now) => !isPaused(timer) && timer.endsAt <= now

export function pauseOrResume(timer, now) {
  if (isPaused(timer)) return { ...timer, endsAt: now + timer.pausedMs, pausedMs: 0 }
  return hasRung(timer, now) ? timer : { ...timer, endsAt: null, pausedMs: timer.endsAt - now }
}

/** What a range still allows. The oven stayed on meanwhile, so 2 minutes after "25–30" rang, that is 3 minutes. */
export const restOfRange = (timer, now) =>
  Math.max(0, timer.spareSeconds + Math.min(0, Math.ceil(msLeft(timer, now) / 1000)))

/** One that has rung gets its time from now. */
export function addTime(timer, seconds, now) {
  const later = isPaused(timer)
    ? { pausedMs: timer.pausedMs + seconds * 1000 }
    : { endsAt: Math.max(timer.endsAt, now) + seconds * 1000 }
  return { ...timer, ...later, spareSeconds: Math.max(0, restOfRange(timer, now) - seconds) }
}

const inParts = seconds => [Math.floor(seconds / 3600), Math.floor(seconds / 60) % 60, seconds % 60]

/** "4:05", or "1:04:05". */
export function formatCountdown(seconds) {
  const [hours, ...rest] = inParts(seconds)
  return (hours ? [hours, ...rest] : rest).map((part, at) => String(part).padStart(at ? 2 : 1, '0')).join(':')
}

/** "1 h 30 min", or with `maxSeconds` "25–30 min". */
export function formatWait(seconds, maxSeconds = seconds) {
  const [low, high] = [seconds, maxSeconds].map(whole => {
    const days = whole >= 2 * 86400 ? Math.floor(whole / 86400) : 0
    const parts = [days, ...inParts(whole - days * 86400)]
    return parts.flatMap((part, at) => (part ? [part, ['days', 'h', 'min', 's'][at]] : []))
  })
  if (seconds === maxSeconds) return low.join(' ')
  const isOneUnit = low.length === 2 && high.length === 2 && low[1] === high[1]
  return isOneUnit ? `${low[0]}–${high.join(' ')}` : `${low.join(' ')} – ${high.join(' ')}`
}

/** At a range's low end the food may not be done yet. */
export const sayRung = ({ label, spareSeconds }) => `${label}: ${spareSeconds ? 'check it' : 'time’s up'}`

/** "Ragù, step 3" */
export const sayTimerPlace = ({ title, stepNumber }) => (stepNumber ? `${title}, step ${stepNumber}` : title)

/** Hours, minutes and seconds as they were typed or picked, as `{ seconds }` or `{ problem }`. */
export function readWait(parts) {
  const texts = parts.map(part => String(part).normalize('NFKC').trim())
  if (!texts.every(text => /^\d{0,3}$/.test(text)))
    return { problem: 'Use whole numbers, such as 1 hour and 30 minutes.' }
  const seconds = texts.reduce((sum, text) => sum * 60 + Number(text), 0)
  return seconds ? { seconds } : { problem: 'Say how long the timer should run.' }
}
