import { Platform, StyleSheet, View } from 'react-native'
import Bar from 'react-native-progress/Bar'

import { layout } from '../../style/layout'
import { colors } from '../../style/tokens'
import { useReducedMotion } from './motion'
import Text from './Text'

/**
 * A bar for `done` of `total`, with the `words` that say so beside it. One that follows long work never `glides`: in a
 * browser that would take a third of the work's time.
 */
export default function ProgressBar({ label, done, total, words, glides = false, style }) {
  return (
    <View
      accessible
      role='progressbar'
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={total}
      aria-valuenow={done}
      aria-valuetext={words}
      style={[layout.row, style]}
    >
      <Bar
        progress={total && done / total}
        animated={!useReducedMotion() && glides}
        useNativeDriver={Platform.OS !== 'web'}
        width={null}
        height={8}
        borderWidth={0}
        color={colors.brand}
        unfilledColor={colors.rule}
        style={layout.fill}
      />
      <Text variant='label' tone='muted' style={styles.words}>
        {words}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({ words: { minWidth: 96, textAlign: 'right' } })
