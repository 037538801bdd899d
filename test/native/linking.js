/** Stands in for expo-linking. Like the real one, it keeps the last address it was handed until that is cleared. */
const listeners = new Set()
let lastUrl = null

export const linking = {
  reset() {
    listeners.clear()
    lastUrl = null
  },

  /** Hands the app an address, whether or not it is running. */
  open(url) {
    lastUrl = url
    listeners.forEach(listener => listener({ url }))
  },
}

export const getLinkingURL = () => lastUrl

export const clearInitialURL = () => void (lastUrl = null)

export function addEventListener(type, listener) {
  listeners.add(listener)
  return { remove: () => listeners.delete(listener) }
}
