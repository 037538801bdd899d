import { act, fireEvent, screen, within } from '@testing-library/react-native'
import { spy } from 'mobx'
import { AppState, Linking, Platform, Vibration } from 'react-native'

import { playing } from '../../../test/native/audio'
import { notifications } from '../../../test/native/notifications'
import { renderApp } from '../../../test/renderApp'
import { press } from '../../../test/steps/controls'
import { finishCooking, remindersSettled, startCooking } from '../../../test/steps/cooking'

const MINUTE = 60000
const BAKE = 'Start timer: Bake 40 min'
const pending = () => [...notifications.pending.values()].filter(({ content }) => content.data.isTimer)
const strip = () => screen.queryByLabelText('Timers')

let [start, ahead, listeners, roots] = []
const services = { now: () => new Date(start + ahead) }

/** The cook comes back to the app, this many minutes after the test began. */
async function returnAt(minutes) {
  ahead = minutes * MINUTE
  await act(async () => [...listeners].forEach(listener => listener('active')))
  await remindersSettled(roots.at(-1))
}

async function startBaking() {
  const cook = await startCooking(undefined, { services })
  roots.push(cook.root)
  await press(BAKE)
  await remindersSettled(cook.root)
  return cook
}

beforeEach(() => {
  ;[start, ahead, listeners, roots] = [Date.now(), 0, new Set(), []]
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_, listener) => {
    listeners.add(listener)
    return { remove: () => listeners.delete(listener) }
  })
  jest.spyOn(Vibration, 'vibrate').mockImplementation()
  jest.spyOn(Vibration, 'cancel').mockImplementation()
})

// A killed app's stores would otherwise keep time.
const kill = ({ stored }) => act(async () => [...stored.timers.entries.keys()].forEach(key => stored.timers.show(key)))
afterEach(() => kill(roots.at(-1)))

test('a timer’s notification follows its pauses and added minutes', async () => {
  const { root } = await startBaking()
  expect(pending()).toMatchObject([
    { content: { title: 'Bake: time’s up', body: 'Bread, step 2' }, trigger: { timestamp: start + 40 * MINUTE } },
  ])
  expect(await notifications.behaviourInForeground(pending()[0].identifier)).toMatchObject({ shouldPlaySound: false })

  await returnAt(10)
  await press('Open timer: Bake')
  await press('Pause')
  await returnAt(100)
  expect([pending(), playing.size]).toEqual([[], 0])
  await press('Resume')
  await press('+1 min')
  await remindersSettled(root)
  expect(pending()).toMatchObject([{ trigger: { timestamp: start + 131 * MINUTE } }])
})

test('it outlives the app, leads back to its step, and rings until it is stopped', async () => {
  const { root } = await startBaking()
  await press('One step at a time')
  await press('Previous step')
  const [{ identifier }] = pending()
  root.reminders.keepInStep = () => {}
  await kill(root)
  screen.unmount()
  notifications.deliver(identifier)
  notifications.tap(identifier)
  ahead = 42 * MINUTE
  roots.push(await renderApp({ services }))

  await screen.findByRole('checkbox', { name: 'Step 2 of 2' })
  expect(strip()).toHaveTextContent(/Bake: time’s up.*2:00 ago/)
  expect(playing.size).toBe(1)
  expect(Vibration.vibrate).toHaveBeenCalledWith(expect.any(Array), true)
  await press('Stop')
  expect([playing.size, strip()]).toEqual([0, null])
  expect(Vibration.cancel).toHaveBeenCalled()
})

test('time passing draws nothing but the countdowns', async () => {
  const { root } = await startBaking()
  const rendered = new Set()
  const stop = spy(({ type, name }) => type === 'reaction' && name.startsWith('observer') && rendered.add(name))
  ahead = 1000
  await act(async () => root.timers.readClock())
  stop()
  expect([...rendered]).toEqual(['observerCountdown'])
  expect(strip()).toHaveTextContent(/39:59/)
})

test('with notifications off it says so, and schedules once they are turned on', async () => {
  notifications.answerToPrompt = 'denied'
  await startBaking()
  within(strip()).getByText(/^Notifications are off/)
  await press('Turn on notifications')
  expect(Linking.openSettings).toHaveBeenCalled()
  notifications.permission = 'granted'
  await returnAt(1)
  expect([pending().length, screen.queryByText(/^Notifications are off/)]).toEqual([1, null])
})

if (Platform.OS === 'android') {
  test('without exact alarms it says so, and sets the alarm again once they are allowed', async () => {
    const version = jest.spyOn(Platform, 'Version', 'get').mockReturnValue(34)
    notifications.allowsExactAlarms = false
    await startBaking()
    await press('Allow alarms')
    expect(Linking.sendIntent).toHaveBeenCalledWith('android.settings.REQUEST_SCHEDULE_EXACT_ALARM')
    expect(pending()).toMatchObject([{ isInexact: true, trigger: { channelId: 'timers' } }])
    notifications.allowsExactAlarms = true
    await returnAt(1)
    expect([pending().map(({ isInexact }) => isInexact), screen.queryByText(/rings late/)]).toEqual([[undefined], null])
    version.mockRestore()
  })
}

test('Abandon stops it', async () => {
  const { root } = await startBaking()
  await press('Abandon')
  await screen.findByText(/1 timer will stop\./)
  await press('Abandon it')
  await screen.findByRole('button', { name: 'Cook' })
  await remindersSettled(root)
  expect([pending(), strip()]).toEqual([[], null])
})

test('Finish leaves it running, Delete stops it, and Undo brings it back', async () => {
  const { root, recipe } = await startBaking()
  await finishCooking(root)
  expect(pending()).toMatchObject([{ content: { data: { link: `/recipe/${recipe.id}` } } }])
  await act(async () => void root.shelf.remove(recipe))
  await screen.findByText(/1 timer will stop\./)
  await press('Delete recipe')
  await screen.findByRole('button', { name: 'Undo' })
  await remindersSettled(root)
  expect([pending(), strip()]).toEqual([[], null])
  await press('Undo')
  await screen.findByText(/is back/)
  await remindersSettled(root)
  expect(pending()).toMatchObject([{ trigger: { timestamp: start + 40 * MINUTE } }])
})

test('one is set by hand on the wheels', async () => {
  const { root } = await startBaking()
  await press('Jot something down')
  await press('Set a timer')
  await press('Choose the time')
  const [, minutes] = screen.getAllByTestId('duration-scroll-flatlist')
  // A row is 50 high.
  fireEvent.scroll(minutes, {
    nativeEvent: { contentOffset: { y: 250 }, contentSize: { height: 3100 }, layoutMeasurement: { height: 150 } },
  })
  await press('Start')
  await remindersSettled(root)
  expect(pending()[1]).toMatchObject({
    content: { title: '5 min: time’s up' },
    trigger: { timestamp: start + 5 * MINUTE },
  })
})
