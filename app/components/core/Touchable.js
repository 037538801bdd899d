import { Platform, Pressable, StyleSheet } from 'react-native'

import { size } from '../../style/tokens'

/** What every control is made of: a role, a thumb-sized target and a pressed look. */
export default function Touchable({ role = 'button', label, disabled, onPress, style, ...props }) {
  // react-native-web presses only buttons with the space bar.
  const pressOnSpace = event => {
    if (event.key !== ' ' || disabled) return
    event.preventDefault()
    onPress()
  }
  return (
    <Pressable
      role={role}
      aria-label={label}
      // Android enables a view again only when it is told `false`.
      disabled={Boolean(disabled)}
      onPress={onPress}
      onKeyDown={Platform.OS === 'web' && role !== 'button' ? pressOnSpace : undefined}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed, disabled && styles.disabled]}
      {...props}
    />
  )
}

const styles = StyleSheet.create({
  target: { minHeight: size.target, minWidth: size.target, justifyContent: 'center' },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.35 },
})
