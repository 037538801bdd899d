import { CommonActions, createNavigationContainerRef, StackActions } from '@react-navigation/native'

/** Lets stores move between screens. A move asked for before the first screen exists waits for it. */
export function createNavigator() {
  const ref = createNavigationContainerRef()
  const waiting = []
  const send = action => (ref.isReady() ? ref.dispatch(action) : waiting.push(action))
  return {
    ref,
    onReady: () => waiting.splice(0).forEach(send),
    navigate: (name, params) => send(CommonActions.navigate(name, params)),
    push: (name, params) => send(StackActions.push(name, params)),
    popTo: (name, params) => send(StackActions.popTo(name, params)),
    isOpen: name => ref.isReady() && ref.getRootState().routes.some(route => route.name === name),
    goBack: () => send(CommonActions.goBack()),
  }
}
