import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { useStore } from '../../context/StoreContext'
import { cooksOf } from '../../domain/history'
import { countOf, formatDate, isolate } from '../../domain/text'
import { layout } from '../../style/layout'
import Stars from '../core/Stars'
import Text from '../core/Text'
import Touchable from '../core/Touchable'

// Longer summaries are cut to two lines until pressed, so that the changes stay in sight.
const SHORT_SUMMARY = 32

/** A revision's summary, date, author and ratings. */
export default function RevisionFacts({ document, revision }) {
  const { locale } = useStore().services.device
  const { ratings, average } = cooksOf(document, revision.id)
  const [isWhole, setWhole] = useState(false)
  const summary = revision.changeSummary
  const isLong = summary.length > SHORT_SUMMARY
  const Frame = isLong ? Touchable : View
  return (
    <Frame {...(isLong && { 'aria-expanded': isWhole, onPress: () => setWhole(!isWhole) })} style={styles.facts}>
      <Text
        variant={summary ? 'label' : 'small'}
        tone={summary ? 'ink' : 'muted'}
        numberOfLines={isLong && !isWhole ? 2 : undefined}
      >
        {summary || 'No summary'}
      </Text>
      <Text variant='caption' tone='muted'>
        {formatDate(revision.createdAt, locale)}
        {revision.authorLabel ? ` · ${isolate(revision.authorLabel)}` : ''}
      </Text>
      {average !== null && (
        <View style={styles.ratings}>
          <Stars rating={average} size={14} />
          <Text variant='caption' tone='muted'>
            {countOf(ratings.length, 'rating')}
          </Text>
        </View>
      )}
    </Frame>
  )
}

const styles = StyleSheet.create({
  facts: { flexShrink: 1 },
  ratings: { ...layout.wrap, rowGap: 0, columnGap: 4 },
})
