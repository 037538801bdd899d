import { StyleSheet, useWindowDimensions, View } from 'react-native'

import { size, space } from '../../style/tokens'
import Icon from './Icon'
import Text from './Text'
import Touchable from './Touchable'

/** One of a QuietLine's actions. `label` replaces `title` for screen readers. */
export const LineAction = ({ title, label = title, onPress }) => (
  <Touchable label={label} onPress={onPress} style={styles.action}>
    <Text variant='label' tone='accent'>
      {title}
    </Text>
  </Touchable>
)

/** What a Notice says, in the height of one button and with no colour. Its children are its actions. */
export default function QuietLine({ icon, title, message, children }) {
  // With less room than this for the words, the actions go below them.
  const flexBasis = 84 * useWindowDimensions().fontScale
  return (
    <View style={styles.line}>
      <View style={[styles.says, { flexBasis }]}>
        <Icon name={icon} size={18} />
        <View role='status' style={styles.words}>
          <Text variant='small'>{title}</Text>
          {message && (
            <Text variant='caption' tone='muted'>
              {message}
            </Text>
          )}
        </View>
      </View>
      <View style={styles.actions}>{children}</View>
    </View>
  )
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', minHeight: size.target },
  says: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 6 },
  words: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', maxWidth: '100%', marginRight: -space.sm },
  action: { maxWidth: '100%', paddingHorizontal: space.sm },
})
