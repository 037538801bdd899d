import { formatISO } from 'date-fns/formatISO'

function formatter(options) {
  // Making an Intl formatter is slow on phones.
  const byLocale = new Map()
  return (when, locale) => {
    if (!byLocale.has(locale)) byLocale.set(locale, new Intl.DateTimeFormat(locale, options))
    return byLocale.get(locale).format(new Date(when))
  }
}

const DAY = { day: 'numeric', month: 'short', year: 'numeric' }

/** Without a locale, both use the device's. */
export const formatDate = formatter(DAY)
export const formatDateTime = formatter({ ...DAY, hour: 'numeric', minute: '2-digit' })

/** The day on the device's calendar, as "2025-03-01". */
export const calendarDay = when => formatISO(new Date(when), { representation: 'date' })
