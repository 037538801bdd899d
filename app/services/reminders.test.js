import { Platform } from 'react-native'

import { device } from '../../test/native/device'
import { notifications } from '../../test/native/notifications'
import { reminders } from './reminders'

const LINK = 'proofbook://somewhere'
const inAnHour = () => new Date(Date.now() + 3600000)

async function scheduled(id = 'session') {
  await reminders.askPermission()
  return reminders.schedule(id, 'Bread', inAnHour(), LINK)
}

test('schedules the reminder for its time, under the id of its session', async () => {
  const when = inAnHour()
  expect(await reminders.askPermission()).toBe(true)
  expect(await reminders.schedule('session', 'Bread', when, LINK)).toBe('session')

  const { content, trigger } = notifications.pending.get('session')
  expect(content.body).toBe('How did Bread turn out? Add your notes.')
  expect(trigger).toMatchObject({ type: 'date', timestamp: when.getTime() })
  expect([...notifications.channels]).toEqual(Platform.OS === 'android' ? [trigger.channelId] : [])
})

test('schedules it in Expo Go, where no channel can be made', async () => {
  device.inExpoGo = true
  expect(await scheduled()).toBe('session')
  expect(await reminders.list()).toEqual(['session'])
})

test('asks once, and after a refusal schedules nothing', async () => {
  notifications.answerToPrompt = 'denied'
  expect([await scheduled(), await scheduled()]).toEqual([null, null])
  expect(notifications.prompts).toBe(1)
  expect(await reminders.list()).toEqual([])
})

test('scheduling alone never raises the permission prompt', async () => {
  expect(await reminders.schedule('session', 'Bread', inAnHour(), LINK)).toBeNull()
  expect(notifications.prompts).toBe(0)
})

test('lists and cancels both the pending and the delivered', async () => {
  await scheduled('pending')
  await scheduled('delivered')
  notifications.deliver('delivered')
  expect(await reminders.list()).toEqual(['pending', 'delivered'])

  await reminders.cancel('pending')
  await reminders.cancel('delivered')
  expect(await reminders.list()).toEqual([])
})

test('shows a reminder that falls due while the app is open', async () => {
  await scheduled()
  expect(await notifications.behaviourInForeground('session')).toMatchObject({ shouldShowBanner: true })
})

test.each(['before', 'after'])('a tap %s the app starts listening gives its link once', async order => {
  const handler = jest.fn()
  await scheduled()
  notifications.deliver('session')
  if (order === 'before') notifications.tap('session')
  const stop = reminders.onTap(handler)
  if (order === 'after') notifications.tap('session')
  stop()
  reminders.onTap(handler)
  expect(handler.mock.calls).toEqual([[LINK]])
})
