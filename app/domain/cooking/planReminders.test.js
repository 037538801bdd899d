import { planReminders } from './planReminders.js'

const now = new Date('2025-06-10T12:00Z')
const waiting = (sessionId, minutes, notificationId = sessionId) => ({
  sessionId,
  reminderAt: minutes === null ? null : new Date(now.getTime() + minutes * 60000).toISOString(),
  notificationId,
})
const plan = awaitingNotes => planReminders([{ id: 'bread', title: 'Bread', awaitingNotes }], now)
const ids = reminders => reminders.map(({ sessionId }) => sessionId)

test('only reminders set on this device count, split at the present', () => {
  const { upcoming, passed } = plan([
    waiting('soon', 5),
    waiting('past', -5),
    waiting('imminent', 0.01),
    waiting('imported', 5, null),
    waiting('none', null, null),
  ])
  expect(upcoming).toEqual([
    { recipeId: 'bread', sessionId: 'soon', title: 'Bread', when: new Date('2025-06-10T12:05Z') },
  ])
  expect(ids(passed)).toEqual(['past', 'imminent'])
})

test('of more than iOS can hold, the soonest 64 are kept', () => {
  const { upcoming } = plan(Array.from({ length: 70 }, (_, index) => waiting(70 - index, 70 - index)))
  expect(ids(upcoming)).toEqual(Array.from({ length: 64 }, (_, index) => index + 1))
})
