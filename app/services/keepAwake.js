import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake'
import { AppState } from 'react-native'

// A browser may refuse, as on low battery. The screen then dims as usual.
const ignore = () => {}

let holds = 0

/** Keeps the screen on until the returned function is called. Each hold has its own tag, so none ends another. */
export function keepAwake() {
  const tag = `proofbook-${holds++}`
  const activate = () => activateKeepAwakeAsync(tag).catch(ignore)
  let activated = activate()
  // Browsers let go of the lock whenever the page is hidden.
  const subscription = AppState.addEventListener('change', state => {
    if (state === 'active') activated = activate()
  })
  return () => {
    subscription.remove()
    activated.then(() => deactivateKeepAwake(tag)).catch(ignore)
  }
}
