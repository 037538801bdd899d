import AsyncStorage from '@react-native-async-storage/async-storage'

import { device } from './device'
import { linking } from './linking'
import './network'
import { notifications } from './notifications'
import { printer } from './print'

beforeEach(() => {
  device.reset()
  linking.reset()
  notifications.reset()
  printer.reset()
  return AsyncStorage.clear()
})

afterAll(() => device.reset())
