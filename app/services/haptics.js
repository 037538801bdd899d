import { selectionAsync } from 'expo-haptics'

export const haptics = {
  // A tick counts whether or not the device can buzz.
  tick: () => selectionAsync().catch(() => {}),
}
