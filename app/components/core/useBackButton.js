import { useEffect } from 'react'
import { BackHandler, Platform } from 'react-native'

/** Given `onBack`, Android's back button calls it and leaves the screen where it is. */
export function useBackButton(onBack) {
  useEffect(() => {
    if (!onBack || Platform.OS !== 'android') return
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack()
      return true
    })
    return () => subscription.remove()
  }, [onBack])
}
