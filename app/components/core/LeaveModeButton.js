import { useIsFocused } from '@react-navigation/native'

import IconButton from './IconButton'
import { useTapGuard } from './TapGuard'
import { useBackButton } from './useBackButton'

/** Stands in for the header's Back while a screen is in a mode of its own. Android's back button then does the same. */
export default function LeaveModeButton({ onPress, ...props }) {
  useBackButton(useIsFocused() && onPress)
  useTapGuard()
  return <IconButton tone='ink' onPress={onPress} {...props} />
}
