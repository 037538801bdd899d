import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake'
import { AppState } from 'react-native'

import { keepAwake } from './keepAwake'

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}))

const settle = () => new Promise(setImmediate)

beforeEach(jest.clearAllMocks)

test('holds the screen again on coming back from another app, and lets go at the end', async () => {
  const release = keepAwake()
  const [, onChange] = AppState.addEventListener.mock.lastCall
  onChange('background')
  onChange('active')
  expect(activateKeepAwakeAsync).toHaveBeenCalledTimes(2)
  expect(deactivateKeepAwake).not.toHaveBeenCalled()

  release()
  await settle()
  expect(deactivateKeepAwake).toHaveBeenCalledTimes(1)
})

test('one hold ends without ending another', async () => {
  keepAwake()
  keepAwake()()
  await settle()
  const [[cookMode], [backup]] = activateKeepAwakeAsync.mock.calls
  expect(cookMode).not.toBe(backup)
  expect(deactivateKeepAwake.mock.calls).toEqual([[backup]])
})
