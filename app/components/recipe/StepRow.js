import { StyleSheet, View } from 'react-native'

import { colors, radius, space } from '../../style/tokens'
import LineMark from '../core/LineMark'
import Text from '../core/Text'
import Touchable from '../core/Touchable'

/** A numbered step. `mark` replaces its circle; other props reach the Touchable. */
export default function StepRow({ step, number, mark, textStyle, ...props }) {
  return (
    <Touchable label={`Step ${number}: ${step.text}`} style={styles.row} {...props}>
      <LineMark>
        {mark ?? (
          <View style={styles.circle}>
            <Text variant='label' tone='onAccent' maxFontSizeMultiplier={1.4}>
              {number}
            </Text>
          </View>
        )}
      </LineMark>
      <Text style={[styles.text, textStyle]}>{step.text}</Text>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: space.md, paddingVertical: space.gap },
  circle: {
    minWidth: 28,
    minHeight: 28,
    paddingHorizontal: space.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.accent,
  },
  text: { flex: 1 },
})
