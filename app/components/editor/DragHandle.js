import { observer } from 'mobx-react-lite'
import { use } from 'react'
import { Platform, StyleSheet } from 'react-native'
import { useReorderableDrag } from 'react-native-reorderable-list'

import IconButton from '../core/IconButton'
import { DragContext, HOLD_MS } from './useHoldToDrag'
import { useWantedFocus } from './useWantedFocus'

/** Hold it to drag the row; tap it for the row's buttons. */
export default observer(function DragHandle({ row, name }) {
  const drag = useReorderableDrag()
  const { isHeld, isPanning, remeasure } = use(DragContext)
  return (
    <IconButton
      ref={useWantedFocus(row, 'handle')}
      icon='drag-vertical'
      label={`Move or delete ${name}`}
      aria-expanded={row.isActive}
      onPress={() => row.form.activate(row)}
      onPressIn={remeasure}
      // A drag that began after the finger had lifted would never end, and the list would stay locked.
      onLongPress={() => isHeld.get() && drag()}
      // When JavaScript is busy, the gesture takes the finger and ends the press before it has counted as long.
      onPressOut={() => isPanning.get() && drag()}
      delayLongPress={HOLD_MS}
      style={styles.handle}
    />
  )
})

const styles = StyleSheet.create({
  handle: Platform.select({ web: { touchAction: 'none', cursor: 'grab' }, default: {} }),
})
