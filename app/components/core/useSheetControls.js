import { useEffect } from 'react'
import { AccessibilityInfo, Keyboard } from 'react-native'

import { useBackButton } from './LeaveModeButton'

export { BottomSheetTextInput as SheetInput } from '@gorhom/bottom-sheet'

// A screen reader passes over whatever is still off the screen.
const SLID_IN_MS = 400

/** While a sheet is on top it has the screen reader's focus, and Android's back button closes it. */
export function useSheetControls({ onTop, onClose, dialog }) {
  // A keyboard left open by the screen would cover the sheet.
  useEffect(() => Keyboard.dismiss(), [])

  useEffect(() => {
    if (!onTop) return
    const timer = setTimeout(() => AccessibilityInfo.sendAccessibilityEvent(dialog.current, 'focus'), SLID_IN_MS)
    return () => clearTimeout(timer)
  }, [onTop, dialog])

  useBackButton(onTop && onClose)
}
