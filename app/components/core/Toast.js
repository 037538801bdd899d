import { observer } from 'mobx-react-lite'
import { useEffect, useLayoutEffect } from 'react'
import { Platform, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { useStore } from '../../context/StoreContext'
import { colors, radius, shadow, size, space } from '../../style/tokens'
import Icon from './Icon'
import IconButton from './IconButton'
import { KeyboardStickyView } from './keyboard'
import { useTapShield } from './TapGuard'
import Text from './Text'
import Touchable from './Touchable'

const ABOVE_FOOTER = 80
// A browser needs the region to be there before its message. On a phone the text announces itself.
const LIVE = Platform.select({ web: 'polite' })

/** Shows the message of `ui.toast` or `ui.fail`. A failure stays until it is dismissed or replaced. */
export default observer(function Toast() {
  const { ui } = useStore()
  const { message } = ui
  const insets = useSafeAreaInsets()
  const shieldTap = useTapShield()

  useLayoutEffect(() => {
    if (message?.action || message?.failed) shieldTap()
  }, [message, shieldTap])

  useEffect(() => {
    if (!message || message.failed) return
    const timer = setTimeout(ui.dismissMessage, message.action ? 8000 : 4000)
    return () => clearTimeout(timer)
  }, [ui, message])

  const dismiss = () => {
    shieldTap()
    ui.dismissMessage()
  }
  const act = () => {
    dismiss()
    message.action.onPress()
  }
  // Over a sheet it moves to the top, clear of the sheet's buttons.
  const place = ui.hasSheet ? { top: insets.top + space.sm } : { bottom: insets.bottom + ABOVE_FOOTER }
  return (
    <KeyboardStickyView enabled={!ui.hasSheet} aria-live={LIVE} style={[styles.region, place]}>
      {message && (
        <View style={[styles.toast, message.failed && styles.failed]}>
          {message.failed && <Icon name='alert-circle-outline' tone='onAccent' />}
          <Text
            role={message.failed ? 'alert' : 'status'}
            tone='onAccent'
            numberOfLines={message.failed ? undefined : 4}
            style={styles.text}
          >
            {message.text}
          </Text>
          {message.action && (
            <Touchable label={message.action.label} onPress={act}>
              <Text variant='strong' tone='accentTint'>
                {message.action.label}
              </Text>
            </Touchable>
          )}
          {message.failed && <IconButton icon='close' tone='onAccent' label='Dismiss message' onPress={dismiss} />}
        </View>
      )}
    </KeyboardStickyView>
  )
})

const styles = StyleSheet.create({
  region: { position: 'absolute', left: space.lg, right: space.lg, alignItems: 'center', pointerEvents: 'box-none' },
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
