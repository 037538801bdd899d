import { StyleSheet, View } from 'react-native'

import { useStore } from '../../context/StoreContext'
import { amountText } from '../../domain/describe'
import { countOf } from '../../domain/text'
import { spanRevisions } from '../../domain/timeline'
import { layout } from '../../style/layout'
import { colors, space } from '../../style/tokens'
import Stars from '../core/Stars'
import Text from '../core/Text'

/** One line of the chart's text equivalent: an amount, the revisions that had it, and how they were rated. */
export default function AmountLevel({ level: { amount, revisions, cooks } }) {
  const { device } = useStore().services
  return (
    <View accessible style={[layout.wrap, styles.level]}>
      <Text variant='strong' style={styles.amount}>
        {amountText(amount, device)}
      </Text>
      <Text variant='small' tone='muted' style={styles.revisions}>
        {spanRevisions(revisions)}
      </Text>
      {cooks.average !== null && <Stars rating={cooks.average} />}
      <Text variant='caption' tone='muted' style={styles.count}>
        {cooks.sessions.length ? countOf(cooks.sessions.length, 'cook') : 'Not cooked'}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  level: { rowGap: 0, paddingVertical: space.sm, borderBottomWidth: 1, borderColor: colors.rule },
  amount: { minWidth: 60 },
  count: { minWidth: 52, textAlign: 'right' },
  revisions: { flex: 1, minWidth: 56 },
})
