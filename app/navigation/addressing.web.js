import { getPathFromState, getStateFromPath } from '@react-navigation/native'

// The route rides in the query ("?/recipe/…"), so a reload works from any static folder.
export const addressing = {
  prefixes: [],
  getPathFromState(state, config) {
    const route = getPathFromState(state, config)
    return window.location.pathname + (route === '/' ? '' : `?${route}`)
  },
  getStateFromPath(path, config) {
    const start = path.indexOf('?/')
    return getStateFromPath(start < 0 ? '/' : path.slice(start + 1), config)
  },
}
