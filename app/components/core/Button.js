import { ActivityIndicator, StyleSheet } from 'react-native'

import { colors, radius, space } from '../../style/tokens'
import Icon from './Icon'
import Text from './Text'
import Touchable from './Touchable'

const TONES = { primary: 'onAccent', secondary: 'ink', quiet: 'accent', danger: 'onAccent' }

/** `variant` is primary, secondary, quiet or danger. `label` replaces `title` for screen readers. */
export default function Button({ title, label = title, icon, variant = 'secondary', busy, disabled, style, ...props }) {
  const tone = TONES[variant]
  return (
    <Touchable
      label={label}
      disabled={disabled || busy}
      aria-busy={busy}
      style={[styles.button, styles[variant], style]}
      {...props}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[tone]} />
      ) : (
        icon && <Icon name={icon} size={20} tone={tone} />
      )}
      <Text variant='strong' tone={tone} style={styles.title}>
        {title}
      </Text>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    maxWidth: '100%',
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.button,
  },
  primary: { backgroundColor: colors.accent },
  secondary: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.rule },
  quiet: { paddingHorizontal: space.sm },
  danger: { backgroundColor: colors.error },
  title: { flexShrink: 1, textAlign: 'center' },
})
