import AsyncStorage from '@react-native-async-storage/async-storage'

import { device } from './device'
import { linking } from './linking'
import { notifications } from './notifications'

beforeEach(() => {
  device.reset()
  linking.reset()
  notifications.reset()
  return AsyncStorage.clear()
})

afterAll(() => device.reset())
