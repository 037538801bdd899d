import { addEventListener, clearInitialURL, getLinkingURL } from 'expo-linking'

/** Calls `handler` with each file that another app opens with this one, starting with the one that launched it. */
export function onFileOpened(handler) {
  const deliver = url => {
    if (!/^(file|content):/i.test(url)) return
    // The system keeps the last address, and would give it again after a reload.
    clearInitialURL()
    handler(url)
  }
  const subscription = addEventListener('url', ({ url }) => deliver(url))
  deliver(getLinkingURL())
  return () => subscription.remove()
}
