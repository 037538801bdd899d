import { View } from 'react-native'

import Text from '../core/Text'
import { FoldedText } from '../recipe/Headnote'

/** The `ideas` that are still to be tried, to read while cooking or editing. */
export default function IdeasAtHand({ ideas, isHeaded = true, style }) {
  if (!ideas.length) return null
  const lines = ideas.map(({ text }) => (ideas.length > 1 ? `• ${text}` : text))
  return (
    <View style={style}>
      {isHeaded && (
        <Text variant='label' tone='muted'>
          To try next
        </Text>
      )}
      <FoldedText text={lines.join('\n')} named='ideas' variant='small' />
    </View>
  )
}
