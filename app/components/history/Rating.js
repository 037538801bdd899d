import { View } from 'react-native'

import { countOf } from '../../domain'
import { layout } from '../../style/layout'
import Stars from '../core/Stars'
import Text from '../core/Text'

/** The average rating of a tally of `cooks`, and how many there were. */
export default function Rating({ cooks: { sessions, average } }) {
  return (
    <View style={layout.wrap}>
      {average !== null && <Stars rating={average} />}
      <Text variant='caption' tone='muted'>
        {sessions.length ? `${countOf(sessions.length, 'cook')}${average ? '' : ', not rated'}` : 'Not cooked'}
      </Text>
    </View>
  )
}
