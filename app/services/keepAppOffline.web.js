/** Has the browser keep the exported build's files, so that the app opens with the network off. */
export function keepAppOffline() {
  // Some private windows have no service workers; the app then runs only while its folder can be reached.
  if (!__DEV__) navigator.serviceWorker?.register('./offline.js').catch(() => {})
}
