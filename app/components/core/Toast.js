import { observer } from 'mobx-react-lite'
import { useEffect, useLayoutEffect } from 'react'
import { Platform, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { useStore } from '../../context/StoreContext'
import { colors, radius, shadow, size, space } from '../../style/tokens'
import RungTimers from '../timers/RungTimers'
import Icon from './Icon'
import IconButton from './IconButton'
import { KeyboardStickyView } from './keyboard'
import { useTapShield } from './TapGuard'
import Text from './Text'
import Touchable from './Touchable'

const ABOVE_FOOTER = 80
// A browser needs the region to be there before its message. On a phone the text announces itself.
const LIVE = Platform.select({ web: 'polite' })

function Message({ message }) {
  const { ui } = useStore()
  const shieldTap = useTapShield()
  const { action, failed, text } = message

  useLayoutEffect(() => {
    if (action || failed) shieldTap()
  }, [action, failed, shieldTap])

  useEffect(() => {
    if (failed) return
    const timer = setTimeout(() => ui.dismissMessage(message), action ? 8000 : 4000)
    return () => clearTimeout(timer)
  }, [ui, message, action, failed])

  const dismiss = () => ui.dismissMessage(message)
  const act = () => {
    dismiss()
    action.onPress()
  }
  return (
    <View style={[styles.toast, failed && styles.failed]}>
      {failed && <Icon name='alert-circle-outline' tone='onAccent' />}
      <Text
        role={failed ? 'alert' : 'status'}
        tone='onAccent'
        numberOfLines={failed ? undefined : 4}
        style={styles.text}
      >
        {text}
      </Text>
      {action && (
        <Touchable label={action.label} accessibilityHint={text} onPress={act}>
          <Text variant='strong' tone='accentTint'>
            {action.label}
          </Text>
        </Touchable>
      )}
      {failed && <IconButton icon='close' tone='onAccent' label='Dismiss message' onPress={dismiss} />}
    </View>
  )
}

/** Shows the messages of `ui`. A failure stays until it is dismissed or replaced. A ringing timer shows here over a sheet. */
export default observer(function Toast() {
  const { ui } = useStore()
  const insets = useSafeAreaInsets()
  // Over a sheet it moves to the top, clear of the sheet's buttons.
  const place = ui.hasSheet ? { top: insets.top + space.sm } : { bottom: insets.bottom + ABOVE_FOOTER }
  const sides = { left: insets.left + space.lg, right: insets.right + space.lg }
  return (
    <KeyboardStickyView enabled={!ui.hasSheet} aria-live={LIVE} style={[styles.region, sides, place]}>
      {ui.hasSheet && <RungTimers />}
      {ui.messages.map(message => (
        <Message key={message.key} message={message} />
      ))}
    </KeyboardStickyView>
  )
})

const styles = StyleSheet.create({
  region: {
    position: 'absolute',
    alignItems: 'center',
    gap: space.sm,
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: size.target,
    maxWidth: '100%',
    paddingHorizontal: space.lg,
    borderRadius: radius.card,
    backgroundColor: colors.ink,
    boxShadow: shadow,
    pointerEvents: 'box-none',
  },
  failed: { paddingRight: space.xs, backgroundColor: colors.error },
  text: { flexShrink: 1, marginVertical: space.md, pointerEvents: 'none' },
})
