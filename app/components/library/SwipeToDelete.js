import { useRef } from 'react'
import { StyleSheet, View } from 'react-native'
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable'

import { colors, radius } from '../../style/tokens'
import Icon from '../core/Icon'

const renderSign = () => (
  <View aria-hidden style={styles.sign}>
    <Icon name='trash-can-outline' size={26} tone='error' />
  </View>
)

/** A swipe to the left asks to delete, and the card slides back while the question is open. */
export default function SwipeToDelete({ onDelete, children }) {
  const swipeable = useRef(null)
  const askAndClose = () => {
    swipeable.current?.close()
    onDelete()
  }
  return (
    <ReanimatedSwipeable
      ref={swipeable}
      renderRightActions={renderSign}
      rightThreshold={72}
      onSwipeableOpen={askAndClose}
      containerStyle={styles.track}
    >
      {children}
    </ReanimatedSwipeable>
  )
}

const styles = StyleSheet.create({
  track: { borderRadius: radius.card, backgroundColor: colors.removedTint },
  sign: { width: 96, alignItems: 'center', justifyContent: 'center' },
})
