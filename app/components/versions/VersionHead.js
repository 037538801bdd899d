import { StyleSheet, View } from 'react-native'

import { layout } from '../../style/layout'
import { colors, radius, space } from '../../style/tokens'
import Text from '../core/Text'

/** A version's letter, beside what it is. `children` end the row. */
export default function VersionHead({ letter, title, detail, children }) {
  return (
    <View style={styles.head}>
      <View style={styles.letter}>
        <Text variant='strong' tone='onAccent' maxFontSizeMultiplier={1.4}>
          {letter}
        </Text>
      </View>
      <View style={layout.fill}>
        <Text variant='strong'>{title}</Text>
        {Boolean(detail) && (
          <Text variant='small' tone='muted'>
            {detail}
          </Text>
        )}
      </View>
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  head: { ...layout.row, gap: space.md },
  letter: {
    minWidth: 32,
    minHeight: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.button,
    backgroundColor: colors.ink,
  },
})
