import { useIsFocused } from '@react-navigation/native'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { layout } from '../../style/layout'
import { colors, space } from '../../style/tokens'
import TimerStrip from '../timers/TimerStrip'
import Header from './Header'
import { KeyboardAwareScrollView } from './keyboard'
import { useTapGuard } from './TapGuard'
import { useScreenFocus } from './useScreenFocus'

// Apart from the screen, which would otherwise be drawn again each time that it is covered.
function GuardOnFocus() {
  useTapGuard(useIsFocused())
  return null
}

/**
 * Owns the header (`title`, `subtitle`, `leading`, `actions`), the timers, the safe area and the keyboard.
 * With `scroll` the children are padded and scroll; without, they fill the screen and bring their own list.
 * `textOnly` lets a keyboard scroll a page with no control on it.
 * `footer` holds the main buttons, and `wide` lifts the limit on width.
 */
export default function Screen({ scroll, textOnly, wide, footer, children, ...header }) {
  const { bottom, left, right } = useSafeAreaInsets()
  return (
    <View
      ref={useScreenFocus()}
      style={[styles.screen, { paddingBottom: bottom, paddingLeft: left, paddingRight: right }]}
    >
      <GuardOnFocus />
      <Header {...header} />
      <TimerStrip />
      <View role='main' style={[layout.fill, !wide && !scroll && layout.column]}>
        {scroll ? (
          <KeyboardAwareScrollView
            tabIndex={textOnly ? 0 : undefined}
            bottomOffset={space.xl}
            keyboardShouldPersistTaps='handled'
            contentContainerStyle={[styles.padded, !wide && layout.column]}
          >
            {children}
          </KeyboardAwareScrollView>
        ) : (
          children
        )}
      </View>
      {footer && (
        <View style={styles.footer}>
          <View style={[layout.column, layout.wrap]}>{footer}</View>
        </View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  padded: { flexGrow: 1, gap: space.gap, padding: space.lg },
  footer: { paddingHorizontal: space.lg, paddingVertical: space.gap, borderTopWidth: 1, borderColor: colors.rule },
})
