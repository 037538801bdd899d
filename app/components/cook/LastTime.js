import { StyleSheet, View } from 'react-native'

import { useStore } from '../../context/StoreContext'
import { formatFactor } from '../../domain/amounts'
import { cookedAt, cookedScale, cookScore, listTastings, revisionLabel } from '../../domain/history'
import { clip, formatDate } from '../../domain/words'
import { layout } from '../../style/layout'
import { colors, space } from '../../style/tokens'
import Stars from '../core/Stars'
import Text from '../core/Text'
import { quoteTasting } from '../notes/describeCook'
import { FoldedText } from '../recipe/Headnote'

const LONGEST_LIST = 130

/** What was said of the last cook, and what has gone since. Nothing, if it left no note and nothing is different. */
export default function LastTime({ lastTime: { session, revision, earlier, dropped }, scale }) {
  const { locale, decimalMark } = useStore().services.device
  const said = listTastings(session)
    .filter(({ notes }) => notes.trim())
    .map(tasting => quoteTasting(tasting, tasting.id === session.id))
    .join('\n')
  const isDifferent = dropped.length + earlier.ingredients.size + earlier.steps.size > 0
  if (!said && !isDifferent) return null
  const isOtherBatch = cookedScale(session) !== scale
  const about = [revisionLabel(revision), isOtherBatch && formatFactor(cookedScale(session), decimalMark)]
  return (
    <View style={styles.lastTime}>
      <View style={[layout.wrap, styles.about]}>
        <Text variant='label' tone='muted'>
          Last time: {about.filter(Boolean).join(' ')}, {formatDate(cookedAt(session), locale)}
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
  lastTime: { gap: 2, marginBottom: space.md, paddingLeft: space.gap, borderLeftWidth: 3, borderColor: colors.brand },
  about: { rowGap: 0 },
})
