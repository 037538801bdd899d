import { StyleSheet, View } from 'react-native'

import { useStore } from '../../context/StoreContext'
import { formatFactor } from '../../domain/amounts'
import { cookedAt, cookedScale, cookScore } from '../../domain/history'
import { clip, formatDate } from '../../domain/words'
import { layout } from '../../style/layout'
import { colors, space } from '../../style/tokens'
import Stars from '../core/Stars'
import Text from '../core/Text'
import { quoteCook } from '../notes/describeCook'
import { FoldedText } from '../recipe/Headnote'

const LONGEST_LIST = 130

/** What was said of the last cook, and what has gone since. Nothing, if it left no note and nothing is different. */
export default function LastTime({ lastTime: { session, earlier, dropped }, scale }) {
  const { locale, decimalMark } = useStore().services.device
  const said = quoteCook(session)
  const isDifferent = dropped.length + earlier.ingredients.size + earlier.steps.size > 0
  if (!said && !isDifferent) return null
  const isOtherBatch = cookedScale(session) !== scale
  const batch = isOtherBatch ? `, ${formatFactor(cookedScale(session), decimalMark)}` : ''
  return (
    <View style={[styles.aside, styles.lastTime]}>
      <View style={[layout.wrap, styles.about]}>
        <Text variant='label' tone='muted'>
          Last time: {formatDate(cookedAt(session), locale) + batch}
        </Text>
        {cookScore(session) !== null && <Stars rating={cookScore(session)} size={14} />}
      </View>
      {said !== '' && <FoldedText text={said} named='notes' variant='small' />}
      {dropped.length > 0 && (
        <Text variant='small' tone='muted'>
          Not this time: {clip(dropped.join(', '), LONGEST_LIST)}
        </Text>
      )}
      {isOtherBatch && earlier.ingredients.size > 0 && (
        <Text variant='small' tone='muted'>
          Its amounts below are scaled to this batch.
        </Text>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  aside: { gap: 2, paddingLeft: space.gap, borderLeftWidth: 3, borderColor: colors.brand },
  lastTime: { marginBottom: space.md },
  about: { rowGap: 0 },
})

/** The style of what the cook has said, beside the recipe's own words. */
export const { aside } = styles
