import { useIsFocused } from '@react-navigation/native'
import { useEffect } from 'react'
import { BackHandler, Platform } from 'react-native'

import IconButton from './IconButton'
import { useTapGuard } from './TapGuard'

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

/** Stands in for the header's Back while a screen is in a mode of its own. Android's back button then does the same. */
export default function LeaveModeButton({ onPress, ...props }) {
  useBackButton(useIsFocused() && onPress)
  useTapGuard()
  return <IconButton tone='ink' onPress={onPress} {...props} />
}
