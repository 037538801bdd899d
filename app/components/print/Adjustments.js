import { observer } from 'mobx-react-lite'
import { StyleSheet, View } from 'react-native'

import { colors, space } from '../../style/tokens'
import Text from '../core/Text'

/** Says where the layout couldn't follow the settings. */
export default observer(function Adjustments({ pages }) {
  const { adjustments } = pages.get()
  return (
    <View aria-live='polite'>
      {adjustments.length > 0 && (
        <Text role='status' variant='caption' maxFontSizeMultiplier={1.4} style={styles.words}>
          {adjustments.join(' ')}
        </Text>
      )}
    </View>
  )
})

const styles = StyleSheet.create({
  words: { paddingHorizontal: space.lg, paddingVertical: space.xs, backgroundColor: colors.changedTint },
})
