import { StyleSheet, View } from 'react-native'

import { colors, radius, space } from '../../style/tokens'
import Icon from './Icon'
import Text from './Text'
import Touchable from './Touchable'

/** A pill to press. Given `selected` it is a checkbox, or a radio if `role` says so. */
export default function Chip({ title, label = title, icon, selected, role, style, ...props }) {
  const tone = selected ? 'onAccent' : 'ink'
  const shownIcon = selected ? 'check' : icon
  const defaultRole = selected === undefined ? 'button' : 'checkbox'
  return (
    <Touchable
      role={role ?? defaultRole}
      label={label}
      aria-checked={selected}
      style={[styles.target, style]}
      {...props}
    >
      <View style={[styles.pill, selected && styles.selected]}>
        {shownIcon && <Icon name={shownIcon} size={16} tone={tone} />}
        <Text variant='small' tone={tone} style={styles.title}>
          {title}
        </Text>
      </View>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  target: { maxWidth: '100%', paddingVertical: space.xs },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: 6,
    borderRadius: radius.chip,
    borderWidth: 1,
    borderColor: colors.rule,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.muted, backgroundColor: colors.muted },
  title: { flexShrink: 1 },
})
