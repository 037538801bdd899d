import { CommonActions, createNavigationContainerRef, StackActions } from '@react-navigation/native'

import { ROUTES, routeTo } from './routes'

const recipeOf = route => route.params?.recipeId
const isSamePlace = (a, b) => a.name === b.name && recipeOf(a) === recipeOf(b)
const holdsWork = route => ROUTES[route.name].holdsWork

const popping = ({ key }, route, { name, params } = route) => ({
  ...StackActions.popTo(name, params),
  source: route.key,
  target: key,
})

function forwardTo(state, wanted) {
  const move = isSamePlace(state.routes.at(-1), wanted) ? CommonActions.navigate : StackActions.push
  return move(wanted.name, wanted.params)
}

function backTo(state, wanted) {
  const { routes } = state
  const index = routes.findLastIndex(route => isSamePlace(route, wanted))
  const inTheWay = holdsWork(wanted) ? null : routes.slice(index + 1, -1).findLast(holdsWork)
  if (index >= 0 && !inTheWay) return popping(state, routes[index], wanted)
  if (index === 0) return popping(state, inTheWay)
  return routes.length > 1 ? StackActions.replace(wanted.name, wanted.params) : forwardTo(state, wanted)
}

/**
 * Lets stores move between screens. A move asked for before the first screen exists waits for it.
 *
 * Screens only come and go at the top: react-native-screens can freeze on a reordered stack. So no screen has a `getId`,
 * with which the router lifts an open screen over the others.
 */
export function createNavigator() {
  const ref = createNavigationContainerRef()
  const waiting = []
  const send = actionFor => (ref.isReady() ? ref.dispatch(actionFor(ref.getRootState())) : waiting.push(actionFor))
  const moving = move => (name, params) => {
    const wanted = routeTo(name, params)
    send(state => move(state, wanted))
  }
  return {
    ref,
    onReady: () => waiting.splice(0).forEach(send),
    /** Opens a screen on top, unless the top one is already that screen of that recipe. */
    navigate: moving(forwardTo),
    /**
     * Goes back to a screen. If it isn't open, or an Editor lies in between, it takes the top one's place instead; the
     * way back to the Library stops at that Editor.
     */
    popTo: moving(backTo),
    /** Goes back to the Library, or to another recipe's Editor on the way. */
    leave: recipeId =>
      send(state =>
        popping(
          state,
          state.routes.findLast(route => holdsWork(route) && recipeOf(route) !== recipeId) ?? state.routes[0],
        ),
      ),
    /** Ask before a move that follows slow work, since the cook may have gone elsewhere meanwhile. */
    isShowing: (name, params) => !ref.isReady() || isSamePlace(ref.getRootState().routes.at(-1), routeTo(name, params)),
    goBack: () => send(() => CommonActions.goBack()),
  }
}
