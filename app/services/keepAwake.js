import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake'
import { AppState } from 'react-native'

// A browser may refuse, as on low battery. The screen then dims as usual.
const ignore = () => {}

/** Keeps the screen on until the returned function is called. */
export function keepAwake() {
  const activate = () => activateKeepAwakeAsync().catch(ignore)
  // Browsers let go of the lock whenever the page is hidden.
  const subscription = AppState.addEventListener('change', state => state === 'active' && activate())
  const activated = activate()
  return () => {
    subscription.remove()
    activated.then(() => deactivateKeepAwake()).catch(ignore)
  }
}
