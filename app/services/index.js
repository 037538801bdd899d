import { randomUUID } from 'expo-crypto'

import { readDevice } from './device'
import { createKeyValue } from './keyValue'
import { createNavigator } from './navigator'
import { createPicker } from './picker'
import { createRecipeStore } from './recipes'
import { createSharing } from './sharing'

/** Everything outside the app that the stores may touch. */
export function createServices() {
  return {
    recipes: createRecipeStore(),
    keyValue: createKeyValue(),
    sharing: createSharing(),
    picker: createPicker(),
    navigator: createNavigator(),
    device: readDevice(),
    now: () => new Date(),
    newId: () => randomUUID(),
  }
}
