import { StyleSheet, View } from 'react-native'

import { colors, radius, space } from '../../style/tokens'
import Text from '../core/Text'

export default function StepNumber({ number, style }) {
  return (
    <View aria-hidden style={[styles.number, style]}>
      <Text variant='label' tone='onAccent' maxFontSizeMultiplier={1.4}>
        {number}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  number: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 28,
    minHeight: 28,
    paddingHorizontal: space.xs,
    borderRadius: radius.round,
    backgroundColor: colors.accent,
  },
})
