import { StyleSheet, View } from 'react-native'

import { colors, radius, space } from '../../style/tokens'
import Icon from './Icon'
import Text from './Text'

/** A small pill that only informs. For one that can be pressed, use Chip. */
export default function Tag({ title, icon, highlighted }) {
  const tone = highlighted ? 'onAccent' : 'muted'
  return (
    <View style={[styles.tag, highlighted && styles.highlighted]}>
      {icon && <Icon name={icon} size={13} tone={tone} />}
      <Text variant='caption' tone={tone} style={styles.title}>
        {title}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    paddingVertical: 1,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.rule,
    backgroundColor: colors.page,
  },
  highlighted: { borderColor: colors.accent, backgroundColor: colors.accent },
  title: { flexShrink: 1 },
})
