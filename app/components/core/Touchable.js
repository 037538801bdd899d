import { Platform, Pressable, StyleSheet } from 'react-native'

import { size } from '../../style/tokens'
import { useGuardedPress } from './TapGuard'

/** What every control is made of: a role, a thumb-sized target, a pressed look and a guard against double taps. */
export default function Touchable({ role = 'button', label, disabled, onPress, style, ...props }) {
  const press = useGuardedPress(onPress, label)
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
      onPress={press}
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
