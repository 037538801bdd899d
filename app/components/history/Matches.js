import { StyleSheet, View } from 'react-native'

import { colors, radius, space } from '../../style/tokens'
import Text from '../core/Text'

/** The runs of `markMatches`, to stand inside a Text. A match is underlined as well as tinted. */
export const Marked = ({ runs, variant }) =>
  runs.map(({ status, text }, at) =>
    status === 'found' ? (
      <Text key={at} variant={variant} style={styles.found}>
        {text}
      </Text>
    ) : (
      text
    ),
  )

/** The passages that a search found in one revision. */
export default function Matches({ matches }) {
  if (!matches.length) return null
  return (
    <View style={styles.matches}>
      {matches.map(({ label, runs }, at) => (
        <View key={at}>
          <Text variant='caption' tone='muted'>
            {label}
          </Text>
          <Text variant='small'>
            <Marked runs={runs} variant='small' />
          </Text>
        </View>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  matches: { gap: space.xs, padding: space.sm, borderRadius: radius.button, backgroundColor: colors.page },
  found: { backgroundColor: colors.changedTint, textDecorationLine: 'underline' },
})
