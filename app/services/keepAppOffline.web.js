import { loadReaders } from './readers'

const ignore = () => {}

function keepStorage() {
  // Browsers that refuse a mere tab grant this to an app on the home screen, without a question.
  const ask = () => navigator.storage?.persist().catch(ignore)
  if (matchMedia('(display-mode: standalone)').matches) ask()
  else addEventListener('appinstalled', ask)
}

function restartOnNewBuild({ waiting }) {
  // Another tab has switched to it already.
  if (!waiting) return location.reload()
  waiting.addEventListener('statechange', () => waiting.state === 'activated' && location.reload())
  waiting.postMessage({ type: 'SKIP_WAITING' })
}

function watchForNewBuild(registration, onUpdate) {
  async function offer() {
    if (!registration.waiting || !registration.active) return
    // Once any tab switches, this build's files are gone.
    await loadReaders().catch(ignore)
    onUpdate(() => restartOnNewBuild(registration))
  }
  const follow = () => registration.installing?.addEventListener('statechange', offer)
  registration.addEventListener('updatefound', follow)
  follow()
  offer()
  // A browser looks only when a page loads, and an app on the home screen can stay open for weeks.
  document.addEventListener('visibilitychange', () => document.hidden || registration.update().catch(ignore))
}

/**
 * Has the browser keep the exported build's files, so that the app opens with the network off. Once a newer build has
 * been fetched whole, `onUpdate` is given the function that restarts on it.
 */
export async function keepAppOffline(onUpdate) {
  if (__DEV__) return
  keepStorage()
  // Some private windows have no service workers; the app then runs only while its folder can be reached.
  const registration = await navigator.serviceWorker?.register('./offline.js').catch(ignore)
  if (registration) watchForNewBuild(registration, onUpdate)
}
