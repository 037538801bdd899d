import fs from 'node:fs'
import path from 'node:path'

import AsyncStorage from '@react-native-async-storage/async-storage'

import { createServices } from '../../app/services'
import { RootStore } from '../../app/store/RootStore'
import { device } from '../native/device'

/** Starts the real stores and services on the test device, with no screen. */
export async function launch() {
  const root = new RootStore(createServices())
  await root.start()
  return root
}

/** Launches on what a release left on a phone, from its `folder` in test/frozen. */
export async function launchOnFrozen(folder) {
  fs.cpSync(path.join(folder, 'documents'), device.path('documents'), { recursive: true })
  const values = Object.entries(JSON.parse(fs.readFileSync(path.join(folder, 'key-value.json'), 'utf8')))
  await AsyncStorage.multiSet(values.map(([key, value]) => [key, JSON.stringify(value)]))
  return launch()
}
