import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet'
import { observer } from 'mobx-react-lite'
import { useEffect, useId, useRef } from 'react'
import { Pressable, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { useStore } from '../../context/StoreContext'
import { layout } from '../../style/layout'
import { colors, radius, space } from '../../style/tokens'
import { InputContext } from './Field'
import IconButton from './IconButton'
import { useTapGuard } from './TapGuard'
import Text from './Text'
import { SheetInput, useSheetControls } from './useSheetControls'

const SLIDE = { duration: 200 }

// The library's own handle and background announce themselves as sliders.
const Handle = () => <View style={styles.handle} />
const Background = ({ style }) => <View style={[style, styles.background]} />

export default observer(function SheetCard({ title, onClose, children }) {
  const { ui } = useStore()
  const insets = useSafeAreaInsets()
  const id = useId()
  const dialog = useRef(null)
  const covered = ui.isSheetCovered(id)
  useSheetControls({ onTop: !covered, onClose, dialog })
  useTapGuard()
  useEffect(() => ui.stackSheet(id), [ui, id])

  return (
    <View
      ref={dialog}
      role='dialog'
      aria-label={title}
      aria-modal={!covered}
      aria-hidden={covered}
      inert={covered}
      tabIndex={-1}
      // A phone would otherwise make no view for it, to take focus or VoiceOver's escape gesture.
      collapsable={false}
      onAccessibilityEscape={onClose}
      style={styles.dialog}
    >
      <Pressable aria-hidden accessible={false} tabIndex={-1} onPress={onClose} style={styles.scrim} />
      <View style={[layout.column, styles.frame]}>
        <BottomSheet
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          enablePanDownToClose
          enableContentPanningGesture={false}
          keyboardBlurBehavior='restore'
          animationConfigs={SLIDE}
          topInset={insets.top + space.xl}
          handleComponent={Handle}
          backgroundComponent={Background}
          onClose={onClose}
        >
          <BottomSheetScrollView keyboardShouldPersistTaps='handled'>
            <View style={[styles.content, { paddingBottom: insets.bottom + space.lg }]}>
              <View style={layout.row}>
                <Text
                  variant='title'
                  role='heading'
                  aria-level={2}
                  numberOfLines={3}
                  maxFontSizeMultiplier={1.5}
                  style={layout.fill}
                >
                  {title}
                </Text>
                <IconButton icon='close' label='Close' onPress={onClose} style={styles.close} />
              </View>
              <InputContext value={SheetInput}>{children}</InputContext>
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </View>
    </View>
  )
})

const styles = StyleSheet.create({
  dialog: { position: 'absolute', inset: 0 },
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  frame: { flex: 1, pointerEvents: 'box-none' },
  background: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card, backgroundColor: colors.page },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginTop: space.md,
    marginBottom: space.sm,
    borderRadius: 2,
    backgroundColor: colors.rule,
  },
  content: { paddingHorizontal: space.lg, gap: space.gap },
  close: { alignSelf: 'flex-start', marginRight: -space.sm },
})
