import { StyleSheet, View } from 'react-native'

import { colors, radius, space } from '../../style/tokens'
import Icon from '../core/Icon'
import Text from '../core/Text'

const DIAMETER = 34

/** A round checkbox, large enough for a floury thumb. A step's shows its `number` until it is ticked. */
export default function TickMark({ ticked, number }) {
  return (
    <View style={[styles.mark, ticked && styles.ticked]}>
      {ticked && <Icon name='check' tone='onAccent' />}
      {!ticked && number && (
        <Text variant='strong' tone='accent' maxFontSizeMultiplier={1.3}>
          {number}
        </Text>
      )}
    </View>
  )
}

/** Stands in a checkbox's place on a row that is a button. */
export function RowIcon({ name }) {
  return (
    <View style={[styles.mark, styles.bare]}>
      <Icon name={name} tone='accent' />
    </View>
  )
}

const styles = StyleSheet.create({
  mark: {
    minWidth: DIAMETER,
    minHeight: DIAMETER,
    paddingHorizontal: space.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.accent,
    borderRadius: radius.round,
    backgroundColor: colors.field,
  },
  bare: { borderColor: 'transparent', backgroundColor: 'transparent' },
  // What is done recedes, so that the eye finds what is left.
  ticked: { borderColor: colors.muted, backgroundColor: colors.muted },
})
