import { randomUUID } from 'expo-crypto'

import { bell } from './bell'
import { createCamera } from './camera'
import { createClipboard } from './clipboard'
import { haptics, readDevice } from './device'
import { keepAwake } from './keepAwake'
import { createKeyValue } from './keyValue'
import { createNavigator } from './navigator'
import { onFileOpened } from './openedFiles'
import { createPhotoFiles } from './photos'
import { createPicker } from './picker'
import { createPrinter } from './printer'
import { createRecipeStore } from './recipes'
import { reminders } from './reminders'
import { createShareSheet } from './shareSheet'

/** Everything outside the app that the stores may touch. */
export function createServices() {
  const shareSheet = createShareSheet()
  return {
    recipes: createRecipeStore(),
    photoFiles: createPhotoFiles(),
    camera: createCamera(),
    keyValue: createKeyValue(),
    shareSheet,
    printer: createPrinter(shareSheet),
    picker: createPicker(),
    clipboard: createClipboard(),
    onFileOpened,
    notifications: reminders,
    bell,
    haptics,
    keepAwake,
    navigator: createNavigator(),
    device: readDevice(),
    now: () => new Date(),
    newId: () => randomUUID(),
  }
}
