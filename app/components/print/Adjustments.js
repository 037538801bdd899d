import { observer } from 'mobx-react-lite'
import { StyleSheet, View } from 'react-native'

import { useStore } from '../../context/StoreContext'
import { colors, space } from '../../style/tokens'
import IconButton from '../core/IconButton'
import Text from '../core/Text'
import Touchable from '../core/Touchable'
import { usePagesSoon } from './usePreviewFeed'

/**
 * Says where the pages couldn't follow the settings: in a few lines, or on a short screen as a button. Either opens the
 * whole of it, so that it never takes the preview's room.
 */
export default observer(function Adjustments({ pages, isButton }) {
  const { ui } = useStore()
  const { adjustments } = usePagesSoon(pages).get()
  const words = adjustments.join(' ')
  const control = {
    label: words,
    'aria-haspopup': 'dialog',
    onPress: () => ui.ask({ title: 'About these pages', message: adjustments.join('\n\n') }),
  }
  return (
    <View role='status' aria-live='polite'>
      {words !== '' &&
        (isButton ? (
          <IconButton icon='alert-outline' tone='ink' style={styles.tint} {...control} />
        ) : (
          <Touchable style={[styles.tint, styles.strip]} {...control}>
            <Text variant='caption' numberOfLines={3} maxFontSizeMultiplier={1.4}>
              {words}
            </Text>
          </Touchable>
        ))}
    </View>
  )
})

const styles = StyleSheet.create({
  tint: { backgroundColor: colors.changedTint },
  strip: { paddingHorizontal: space.lg, paddingVertical: space.xs },
})
