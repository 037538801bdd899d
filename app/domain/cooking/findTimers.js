import { measureAt, nameMeasures } from '../amounts/index.js'
import { anyOfList, clip, matchAt, pattern, splitSentences } from '../words/index.js'
import { LONGEST_TIMER } from './timers.js'

// In minutes, as a measure's value is.
const [DAY, WEEK] = [1440, 10080]
// Nobody times "ten 1-second pulses".
const SHORTEST_SECONDS = 3
const LONGEST_LABEL = 28

const AT_MOST = pattern()`${anyOfList('atMost')} ?(?:${anyOfList('about')} ?)?$`
const AND_AT_MOST = pattern()`^[ ,(]*(?:${anyOfList('and', 'or', 'but')} )?(?:${anyOfList('for')} )?${anyOfList('atMost', 'noLonger')} ?$`
const EVERY = pattern()`${anyOfList('every')} ?$`
const FOR = pattern()`${anyOfList('for')} $`
const KEEPING = pattern()`${anyOfList('keeping')}`
const NO_WAIT = pattern('y')`\.?[ -]?${anyOfList('afterNoWait')}`
const OR_TWO = pattern('y')` ${anyOfList('orTwo')}(?![\d/])`
const THEN = pattern('y')`,? (?:${anyOfList('and')} )?${anyOfList('then')} (?:${anyOfList('for', 'about')} )*`
const MORE = pattern(
  'y',
)` ${anyOfList('further')}(?:[.,;)]|$| ${anyOfList('prepositions', 'until', 'covered', 'uncovered')})`

/** "Keeps for 3 days" and "up to 2 weeks" say how long food lasts, where "ferment for 3 days" is a wait. */
function isShelfLife({ value, before, topic }, isAboutKeeping) {
  const signs = [
    value >= DAY,
    AT_MOST.test(before),
    isAboutKeeping,
    value >= WEEK && ['cool', 'freeze'].includes(topic),
  ]
  return signs.filter(Boolean).length > 1
}

function isWait(text, time, isAboutKeeping) {
  const { value, unit, quantity, word, before, end } = time
  if (value * 60 < SHORTEST_SECONDS || time.valueMax * 60 > LONGEST_TIMER) return false
  // "The 1970s", and "twice a day".
  if ((unit === 's' && quantity > 999) || (word && quantity === 1 && value >= DAY && !FOR.test(before))) return false
  return !matchAt(NO_WAIT, text, end) && !isShelfLife(time, isAboutKeeping)
}

/** "20 minutes, then 10 more" leaves the second unit out. "Then 2 more eggs" doesn't. */
function findMore(text, { end, unitSize }, label) {
  const then = matchAt(THEN, text, end)
  const more = then && measureAt(text, end + then[0].length)
  if (more?.kind !== 'number' || !matchAt(MORE, text, more.end)) return []
  const [seconds, maxSeconds] = [more.value, more.valueMax].map(value => Math.round(value * unitSize * 60))
  return seconds >= SHORTEST_SECONDS && maxSeconds >= seconds && maxSeconds <= LONGEST_TIMER
    ? [{ seconds, maxSeconds, label: `${label}, continued` }]
    : []
}

/** Without a verb that the app knows, a sentence's first words name its timer. */
function labelFor(time, sentence) {
  // In "cook, stirring every 5 minutes" it isn't the cooking that comes round again.
  const name = time.isAside ? EVERY.exec(time.before)[0] + time.text : time.name
  const label = name || clip(sentence.trim().replace(/[.!。]$/, ''), LONGEST_LABEL)
  return label[0].toUpperCase() + label.slice(1)
}

/** The waits of a step in reading order, as `{ seconds, maxSeconds, label }`. The two are equal but for a range. */
export function findTimers(stepText) {
  if (typeof stepText !== 'string') throw new TypeError('findTimers takes the text of a step.')
  const times = nameMeasures(stepText).filter(({ kind }) => kind === 'time')
  const timers = []
  let [next, sentenceEnd, lastEnd] = [0, 0, 0]
  for (const sentence of times.length ? splitSentences(stepText) : []) {
    const isAboutKeeping = KEEPING.test(sentence)
    for (sentenceEnd += sentence.length; times[next]?.start < sentenceEnd; next++) {
      const time = times[next]
      const seconds = Math.round(time.value * 60)
      const isOrTwo =
        time.quantity === 1 && matchAt(OR_TWO, stepText, time.end) && !(times[next + 1]?.start < OR_TWO.lastIndex)
      const maxSeconds = isOrTwo ? 2 * seconds : Math.round(time.valueMax * 60)
      // "At least 2 hours and up to 2 days" is one wait.
      const last = lastEnd === times[next - 1]?.end && timers.at(-1)
      if (last && maxSeconds > last.maxSeconds && AND_AT_MOST.test(stepText.slice(lastEnd, time.start))) {
        last.maxSeconds = Math.min(maxSeconds, LONGEST_TIMER)
      } else if (isWait(stepText, time, isAboutKeeping)) {
        const label = labelFor(time, sentence)
        timers.push({ seconds, maxSeconds, label }, ...findMore(stepText, time, label))
        lastEnd = time.end
      }
    }
  }
  return timers
}
