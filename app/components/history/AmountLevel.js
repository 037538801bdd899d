import { StyleSheet, View } from 'react-native'

import { formatScore, spanRevisions } from '../../domain/history'
import { spellLevel } from '../../domain/tries'
import { sayCount } from '../../domain/words'
import { layout } from '../../style/layout'
import { colors, space } from '../../style/tokens'
import Stars from '../core/Stars'
import Text from '../core/Text'

/** One line of the chart's text equivalent: a value, the revisions that had it, and how they were rated. */
export default function AmountLevel({ level, display }) {
  const { revisions, cooks, isElsewhere, isOneOff } = level
  const { sessions, ratings, average } = cooks
  const count = ratings.length || sessions.length
  const score = average === null ? 'Not rated, ' : `${formatScore(average, display.decimalMark)} from `
  return (
    <View accessible style={[layout.wrap, styles.level]}>
      <View style={styles.what}>
        <Text variant='strong'>{spellLevel(level, display)}</Text>
        <Text variant='caption' tone='muted'>
          {spanRevisions(revisions)}
          {isOneOff ? ' · one-off try' : isElsewhere && ' · another branch'}
        </Text>
      </View>
      <View style={styles.rating}>
        {average !== null && <Stars rating={average} />}
        <Text variant='caption' tone='muted'>
          {count ? score + sayCount(count, 'session') : 'Not cooked'}
        </Text>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  level: { rowGap: 0, paddingVertical: space.sm, borderBottomWidth: 1, borderColor: colors.rule },
  what: { flex: 1, minWidth: 120 },
  rating: { alignItems: 'flex-end', gap: 2 },
})
