import { addDays } from 'date-fns/addDays'
import { addHours } from 'date-fns/addHours'
import { set } from 'date-fns/set'

const MORNING = { hours: 8, minutes: 0, seconds: 0, milliseconds: 0 }
const LEAST_HOURS_TO_MORNING = 3

function nextMorning(now) {
  const earliest = addHours(now, LEAST_HOURS_TO_MORNING)
  const sameDay = set(earliest, MORNING)
  // A calendar day, not 24 hours, so that it is still 08:00 after the clocks change.
  return sameDay >= earliest ? sameDay : addDays(sameDay, 1)
}

const TIMES = {
  '1h': now => addHours(now, 1),
  '3h': now => addHours(now, 3),
  morning: nextMorning,
  none: () => null,
}

export const REMINDER_DELAYS = Object.keys(TIMES)

/** When a cook finished at `now` is asked for notes, or null for "none". */
export const reminderTime = (delay, now) => TIMES[delay](now)
