import { act, screen, waitFor } from '@testing-library/react-native'

import { currentRevision } from '../../app/domain/history'
import { notifications } from '../native/notifications'
import { renderApp } from '../renderApp'
import { press } from '../steps/controls'
import { finishCooking, startCooking, storedSessions } from '../steps/cooking'

const HOUR = 3600000

test('Acceptance check 6: finishing with 1 h awaits notes and schedules one notification an hour on', async () => {
  const now = new Date()
  const { root, recipe } = await startCooking(undefined, { services: { now: () => now } })
  await press('500 g flour', 'checkbox')
  await press('350 g water', 'checkbox')
  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ text: '2 of 5 done' })
  expect(notifications.prompts).toBe(0)
  await finishCooking(root, '1h')

  const [session] = await storedSessions(root, recipe)
  const [flour, water] = currentRevision(recipe).ingredients
  expect(session).toMatchObject({ state: 'awaiting_notes', checkedIngredientIds: [flour.id, water.id] })
  expect([...notifications.pending.values()]).toMatchObject([
    {
      identifier: session.id,
      content: { body: 'How did Bread turn out? Add your notes.' },
      trigger: { timestamp: now.getTime() + HOUR },
    },
  ])
})

test.each(['running', 'closed'])(
  'Acceptance check 7: tapping the reminder while the app is %s opens its form, and a rating makes it noted',
  async appState => {
    const { root, recipe } = await startCooking()
    await finishCooking(root, '1h')
    const [notificationId] = notifications.pending.keys()
    if (appState === 'closed') screen.unmount()
    notifications.deliver(notificationId)
    await act(async () => notifications.tap(notificationId))
    if (appState === 'closed') await renderApp()

    await press('4 stars', 'radio')
    await press('Save notes')
    expect(await screen.findByRole('button', { name: /Revision 1, 4 of 5 stars$/ })).toBeOnTheScreen()
    expect(await storedSessions(root, recipe)).toMatchObject([{ state: 'noted', rating: 4 }])
  },
)

test('Acceptance check 8: with permission denied, finishing shows no error and the Library shows a badge', async () => {
  notifications.answerToPrompt = 'denied'
  const { root, recipe } = await startCooking()
  await finishCooking(root, '1h')
  expect(notifications.prompts).toBe(1)
  expect(screen.queryByRole('alert')).toBeNull()
  expect(await storedSessions(root, recipe)).toMatchObject([{ state: 'awaiting_notes' }])
  expect(notifications.pending.size).toBe(0)

  await press('Back')
  await press('Add notes on Bread, 1 session waiting')
  await waitFor(() => expect(screen.getByText('How did it turn out?')).toBeOnTheScreen())
})
