import { getStateFromPath } from '@react-navigation/native'

import { ROUTES } from '../services/routes'
import { addressing } from './addressing'

export const linking = {
  ...addressing,
  config: {
    initialRouteName: 'Library',
    screens: Object.fromEntries(Object.entries(ROUTES).map(([name, { path }]) => [name, path])),
  },
}

/** Acts on tapped reminders and on files opened with the app, until the returned function is called. */
export function followOutsideLinks({ services, navigator, importing }) {
  const stops = [
    services.notifications.onTap(link => {
      // Going only to the link's last screen keeps those already open, such as an Editor with a draft.
      const { name, params } = getStateFromPath(link, linking.config).routes.at(-1)
      navigator.navigate(name, params)
    }),
    services.onFileOpened(uri => importing.importUri(uri)),
  ]
  return () => stops.forEach(stop => stop())
}
