import { useEffect } from 'react'
import { BackHandler, Keyboard } from 'react-native'

export { BottomSheetTextInput as SheetInput } from '@gorhom/bottom-sheet'

/** While a sheet is on top, Android's back button closes it. */
export function useSheetControls({ onTop, onClose }) {
  // A keyboard left open by the screen would cover the sheet.
  useEffect(() => Keyboard.dismiss(), [])

  useEffect(() => {
    if (!onTop) return
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose()
      return true
    })
    return () => subscription.remove()
  }, [onTop, onClose])
}
