import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { useStore } from '../../context/StoreContext'
import { cooksOf, countOf, formatDate, isolate } from '../../domain'
import { layout } from '../../style/layout'
import Stars from '../core/Stars'
import Text from '../core/Text'
import Touchable from '../core/Touchable'

// Longer summaries are cut to two lines until pressed, so that the changes stay in sight.
const SHORT_SUMMARY = 40

function Summary({ text }) {
  const [isWhole, setWhole] = useState(false)
  if (text.length <= SHORT_SUMMARY) {
    return (
      <Text variant={text ? 'label' : 'small'} tone={text ? 'ink' : 'muted'}>
        {text || 'No summary'}
      </Text>
    )
  }
  return (
    <Touchable label={text} aria-expanded={isWhole} onPress={() => setWhole(!isWhole)} style={styles.summary}>
      <Text variant='label' numberOfLines={isWhole ? undefined : 2}>
        {text}
      </Text>
    </Touchable>
  )
}

/** A revision's summary, date, author and ratings. */
export default function RevisionFacts({ document, revision }) {
  const { locale } = useStore().services.device
  const { ratings, average } = cooksOf(document, revision.id)
  return (
    <View style={layout.fill}>
      <Summary key={revision.id} text={revision.changeSummary} />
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
    </View>
  )
}

const styles = StyleSheet.create({
  summary: { justifyContent: 'flex-start' },
  ratings: { ...layout.wrap, rowGap: 0, columnGap: 4 },
})
