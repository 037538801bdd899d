import { StyleSheet } from 'react-native'

import { fromTo } from '../../domain/words'
import { colors, space } from '../../style/tokens'
import Text from '../core/Text'

/** An amount as `describeRow` gives it: "500→520 g", or on the left `side` the old amount alone. A change is highlighted. */
export default function AmountDiff({ amount, side, tone }) {
  const hasChanged = amount.from !== undefined
  return (
    <Text variant='strong' tone={tone} style={[styles.amount, hasChanged && styles.changed]}>
      {hasChanged && side !== 'left' ? fromTo(amount.from, amount.to) : amount[side ?? 'right']}
    </Text>
  )
}

const styles = StyleSheet.create({
  amount: { flexShrink: 1 },
  changed: { paddingHorizontal: space.xs, borderRadius: 3, backgroundColor: colors.changedTint },
})
