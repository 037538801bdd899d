// iOS drops pending notifications beyond this many.
const MOST_PENDING = 64
// It also refuses a time that has passed by the moment it is asked, so one this near is left alone.
const NOTICE_MS = 10000

/**
 * The notifications that this device should hold, given the library's summaries: those `upcoming`, soonest first,
 * and those `passed`, which are in the tray or about to be. A session without a `notificationId` has none, since it
 * was finished on another device or without leave to notify. Room is left for the timers'.
 */
export function planReminders(summaries, now, timerCount = 0) {
  const reminders = summaries.flatMap(({ id: recipeId, title, awaitingNotes }) =>
    awaitingNotes
      .filter(({ notificationId, reminderAt }) => notificationId && reminderAt)
      .map(({ sessionId, reminderAt, isBake }) => ({ recipeId, sessionId, isBake, title, when: new Date(reminderAt) })),
  )
  const isUpcoming = ({ when }) => when - now > NOTICE_MS
  return {
    upcoming: reminders
      .filter(isUpcoming)
      .sort((a, b) => a.when - b.when)
      .slice(0, MOST_PENDING - timerCount),
    passed: reminders.filter(reminder => !isUpcoming(reminder)),
  }
}
