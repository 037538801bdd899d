export { GestureHandlerRootView as GestureRoot } from 'react-native-gesture-handler'
export { default as Swipeable } from 'react-native-gesture-handler/ReanimatedSwipeable'
export { useReducedMotion } from 'react-native-reanimated'
