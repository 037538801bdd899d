import { NavigationContext, useIsFocused } from '@react-navigation/native'
import { use } from 'react'
import { Portal } from 'react-native-paper'

import { LaterCodeContext } from '../../context/StoreContext'

/**
 * A bottom card with a `title`. `onClose` must hide it, since a swipe has already taken it off the screen.
 * Keep typed text in a store or in a component inside the sheet: props cross the portal a render late.
 */
export default function Sheet({ visible, ...props }) {
  return visible ? <OpenSheet {...props} /> : null
}

function OpenSheet(props) {
  const navigation = use(NavigationContext)
  const later = use(LaterCodeContext)
  if (!useIsFocused() || !later) return null
  return (
    <Portal>
      <NavigationContext value={navigation}>
        <later.SheetCard {...props} />
      </NavigationContext>
    </Portal>
  )
}
