import { createContext, createElement, use, useId } from 'react'
import { StyleSheet, TextInput, View } from 'react-native'

import { colors, radius, size, space, type } from '../../style/tokens'
import Text from './Text'

/** The text input that a Field renders: a sheet needs its own kind to stay above the keyboard. */
export const InputContext = createContext(TextInput)

/**
 * A text input with its label above and its error below. `ref` and other props reach the input.
 * A field too narrow for its error gives the `errorId` of the text that shows it.
 */
export default function Field({ label, hideLabel, hint, error, errorId, style, inputStyle, ...props }) {
  const messageId = useId()
  const message = error || hint
  const input = createElement(use(InputContext), {
    'aria-label': label,
    'aria-invalid': Boolean(error),
    'aria-describedby': message ? (errorId ?? messageId) : undefined,
    // Phones know neither of those two.
    accessibilityHint: message || undefined,
    placeholderTextColor: colors.muted,
    selectionColor: colors.brand,
    style: [styles.input, props.multiline && styles.multiline, error && styles.invalid, inputStyle],
    ...props,
  })
  if (hideLabel && errorId && !style) return input
  return (
    <View style={[styles.field, style]}>
      {!hideLabel && (
        <Text variant='label' tone='muted' aria-hidden>
          {label}
        </Text>
      )}
      {input}
      {message && !errorId ? (
        <Text id={messageId} role={error ? 'alert' : undefined} variant='small' tone={error ? 'error' : 'muted'}>
          {message}
        </Text>
      ) : null}
    </View>
  )
}

const styles = StyleSheet.create({
  field: { gap: space.xs },
  input: {
    minHeight: size.target,
    minWidth: size.target,
    paddingHorizontal: space.gap,
    paddingVertical: space.sm,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.button,
    backgroundColor: colors.field,
    color: colors.ink,
    fontFamily: type.body.fontFamily,
    fontSize: type.body.fontSize,
  },
  multiline: { paddingTop: space.gap, lineHeight: type.body.lineHeight, textAlignVertical: 'top' },
  invalid: { borderColor: colors.error, borderWidth: 2 },
})
