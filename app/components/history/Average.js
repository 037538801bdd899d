import { View } from 'react-native'

import { cooksOf, revisionOf } from '../../domain/history'
import { countOf } from '../../domain/text'
import { spanRevisions } from '../../domain/timeline'
import { layout } from '../../style/layout'
import Stars from '../core/Stars'
import Text from '../core/Text'

/** A revision's score, wherever the stars of its one cook don't already say it. */
export default function Average({ document, revision }) {
  const { sessions, ratings, average } = cooksOf(document, revision.id)
  const otherIds = new Set(sessions.map(({ revisionId }) => revisionId).filter(id => id !== revision.id))
  if (average === null || (!otherIds.size && sessions.length === 1 && sessions[0].rating === average)) return null
  const others = [...otherIds].map(id => revisionOf(document, id)).sort((a, b) => a.number - b.number)
  return (
    <View style={layout.wrap}>
      <Stars rating={average} />
      <Text variant='small' tone='muted'>
        {`${ratings.length > 1 ? 'Average ' : ''}${Number(average.toFixed(1))} from ${countOf(ratings.length, 'cook')}`}
        {others.length > 0 && `, counting ${spanRevisions(others)} (the same recipe)`}
      </Text>
    </View>
  )
}
