import { View } from 'react-native'

import { useStore } from '../../context/StoreContext'
import { formatScore, tallyForTry } from '../../domain/history'
import { sayCount } from '../../domain/words'
import { layout } from '../../style/layout'
import Stars from '../core/Stars'
import Text from '../core/Text'
import { describeOrigin } from '../notes/describeCook'

/** A revision's score, wherever the stars of its one cook don't already say it. */
export default function Average({ document, revision }) {
  const { sessions, ratings, average } = tallyForTry(document, revision.id)
  const { decimalMark } = useStore().services.device
  const origin = describeOrigin(document, revision)
  if (average === null || (!origin && sessions.length === 1 && sessions[0].rating === average)) return null
  return (
    <View style={layout.wrap}>
      <Stars rating={average} />
      <Text variant='small' tone='muted'>
        {`${ratings.length > 1 ? 'Average ' : ''}${formatScore(average, decimalMark)} from ${sayCount(ratings.length, 'session')}`}
        {origin && `, ${origin}`}
      </Text>
    </View>
  )
}
