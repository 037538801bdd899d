import { createServices } from '../../app/services'
import { RootStore } from '../../app/store/RootStore'

/** Starts the real stores and services on the test device, with no screen. */
export async function launch() {
  const root = new RootStore(createServices())
  await root.start()
  return root
}
