import { act, render, screen } from '@testing-library/react-native'

import App from '../App'
import { createServices } from '../app/services'
import { RootStore } from '../app/store/RootStore'

/**
 * Launches the whole app on the real services, over the stand-ins for native modules, and returns its root store.
 * `recipes` are stored first, `route` is `[name, params]`, and `services` replace the real ones by name.
 * Calling it again within a test kills the app and starts it anew on the same device.
 */
export async function renderApp({ recipes = [], route, services } = {}) {
  if (!screen.isDetached) screen.unmount()
  const root = new RootStore({ ...createServices(), ...services })
  for (const document of recipes) await root.services.recipes.save(document)
  render(<App root={root} />)
  await screen.findAllByRole('heading')
  if (route) await act(async () => root.navigator.navigate(...route))
  return root
}
