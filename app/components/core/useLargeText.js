import { useWindowDimensions } from 'react-native'

/** Whether the system's text size is so large that a phone's line holds only a few words. */
export const useLargeText = () => useWindowDimensions().fontScale > 1.35
