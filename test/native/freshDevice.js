import AsyncStorage from '@react-native-async-storage/async-storage'

import { device } from './device'

beforeEach(() => {
  device.reset()
  return AsyncStorage.clear()
})

afterAll(() => device.reset())
