import { formatISO } from 'date-fns/formatISO'

function formatter(options) {
  // Making an Intl formatter is slow on phones.
  const made = new Map()
  return (when, locale) => {
    const date = new Date(when)
    // A formatter keeps the time zone that it was made in, and a phone may travel.
    const key = `${locale} ${date.getTimezoneOffset()}`
    if (!made.has(key)) made.set(key, new Intl.DateTimeFormat(locale, options))
    return made.get(key).format(date)
  }
}

const DAY = { day: 'numeric', month: 'short', year: 'numeric' }
const TIME = { hour: 'numeric', minute: '2-digit' }

/** Without a locale, these use the device's. */
export const formatDate = formatter(DAY)
export const formatDateTime = formatter({ ...DAY, ...TIME })
export const formatTime = formatter(TIME)
export const formatDayAndTime = formatter({ weekday: 'short', ...TIME })

/** The day on the device's calendar, as "2025-03-01". */
export const calendarDay = when => formatISO(new Date(when), { representation: 'date' })

/** "at 14:30" for today, and "on 2 Mar 2025, 14:30" for another day. */
export const formatSoon = (when, now, locale) =>
  calendarDay(when) === calendarDay(now) ? `at ${formatTime(when, locale)}` : `on ${formatDateTime(when, locale)}`
