import { randomUUID } from 'expo-crypto'

import { haptics, readDevice } from './device'
import { keepAwake } from './keepAwake'
import { createKeyValue } from './keyValue'
import { createNavigator } from './navigator'
import { onFileOpened } from './openedFiles'
import { createPicker } from './picker'
import { createPrinting } from './printing'
import { createRecipeStore } from './recipes'
import { reminders } from './reminders'
import { createSharing } from './sharing'

/** Everything outside the app that the stores may touch. */
export function createServices() {
  const sharing = createSharing()
  return {
    recipes: createRecipeStore(),
    keyValue: createKeyValue(),
    sharing,
    printing: createPrinting(sharing),
    picker: createPicker(),
    onFileOpened,
    reminders,
    haptics,
    keepAwake,
    navigator: createNavigator(),
    device: readDevice(),
    now: () => new Date(),
    newId: () => randomUUID(),
  }
}
