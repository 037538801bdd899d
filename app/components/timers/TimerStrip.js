import { observer } from 'mobx-react-lite'
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native'

import { useStore } from '../../context/StoreContext'
import { isPaused } from '../../domain/cooking'
import { colors, radius, space } from '../../style/tokens'
import Text from '../core/Text'
import Touchable from '../core/Touchable'
import BellNotice from './BellNotice'
import Countdown from './Countdown'
import RungTimers from './RungTimers'

const Timers = observer(function Timers() {
  const { timers, ui } = useStore()
  const { height, fontScale } = useWindowDimensions()
  return (
    <View role='region' aria-label='Timers' style={styles.strip}>
      <ScrollView
        // A timer that starts to ring stands at the top, so the strip goes back there.
        key={timers.rung.length}
        keyboardShouldPersistTaps='handled'
        style={{ maxHeight: height * 0.36 }}
        contentContainerStyle={styles.timers}
      >
        {timers.rung.length > 0 && !ui.hasSheet && <RungTimers onVisit={timers.visit} />}
        {timers.counting.map(timer => (
          <Touchable
            key={timer.id}
            aria-haspopup='dialog'
            onPress={() => timers.openSheet()}
            style={[styles.timer, { flexBasis: 110 * fontScale }]}
          >
            <Countdown timer={timer} variant='mediumStrong' tone={isPaused(timer) ? 'muted' : 'accent'} />
            <Text variant='caption' numberOfLines={1} style={styles.name}>
              {[isPaused(timer) && 'Paused', timer.label, timer.title].filter(Boolean).join(' · ')}
            </Text>
          </Touchable>
        ))}
        {timers.warning && <BellNotice hindrance={timers.warning} onDismiss={timers.accept} style={styles.notice} />}
      </ScrollView>
    </View>
  )
})

/** Every cook's timers, under the header of every screen. Nothing, without any. */
export default observer(function TimerStrip() {
  return useStore().timers.all.length > 0 ? <Timers /> : null
})

const styles = StyleSheet.create({
  strip: { backgroundColor: colors.surface },
  timers: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, paddingHorizontal: space.sm, paddingBottom: space.sm },
  timer: {
    flexGrow: 1,
    alignItems: 'center',
    paddingHorizontal: space.xs,
    borderWidth: 2,
    borderColor: colors.brand,
    borderRadius: radius.button,
    backgroundColor: colors.page,
  },
  name: { marginTop: -2, marginBottom: 2 },
  notice: { width: '100%' },
})
