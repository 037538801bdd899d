// A browser moves the page clear of its keyboard itself. The library does nothing here, but would bring Reanimated.
export { Fragment as KeyboardProvider } from 'react'
export { ScrollView as KeyboardAwareScrollView, View as KeyboardStickyView } from 'react-native'

export const useKeyboardState = select => select({ isVisible: false })
