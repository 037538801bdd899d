import { useRef, useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { colors, radius } from '../../style/tokens'
import Icon from '../core/Icon'
import { Swipeable } from '../core/motion'

const renderSign = () => (
  <View aria-hidden style={styles.sign}>
    <Icon name='trash-can-outline' size={26} tone='error' />
  </View>
)

/**
 * A swipe to the left asks to delete, and the card slides back while the question is open, so a recycled card is never
 * left ajar. `children` is told when a swipe is under way, since a mouse ends its swipe with a click.
 */
export default function SwipeToDelete({ onDelete, children }) {
  const swipeable = useRef(null)
  const [swiping, setSwiping] = useState(false)
  const askAndClose = () => {
    swipeable.current?.close()
    onDelete()
  }
  return (
    <Swipeable
      ref={swipeable}
      renderRightActions={renderSign}
      rightThreshold={72}
      onSwipeableOpenStartDrag={() => setSwiping(true)}
      onSwipeableClose={() => setSwiping(false)}
      onSwipeableOpen={askAndClose}
      containerStyle={styles.track}
    >
      {children(swiping)}
    </Swipeable>
  )
}

const styles = StyleSheet.create({
  track: { borderRadius: radius.card, backgroundColor: colors.removedTint },
  sign: { width: 96, alignItems: 'center', justifyContent: 'center' },
})
