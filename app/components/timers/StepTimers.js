import { observer } from 'mobx-react-lite'
import { StyleSheet, View } from 'react-native'

import { useStore } from '../../context/StoreContext'
import { findTimers, formatWait, isPaused } from '../../domain/cooking'
import { layout } from '../../style/layout'
import { colors, radius, space } from '../../style/tokens'
import Icon from '../core/Icon'
import Text from '../core/Text'
import Touchable from '../core/Touchable'
import Countdown from './Countdown'

const TimerButton = observer(function TimerButton({ session, about, isLarge }) {
  const { timers } = useStore()
  const timer = timers.startedBy(session, about.stepId, about.place)
  const wait = formatWait(about.seconds, about.maxSeconds)
  const variant = isLarge ? 'large' : 'label'
  const { icon, ...press } = !timer
    ? {
        icon: 'timer-outline',
        label: `Start timer: ${about.label} ${wait}`,
        onPress: () => timers.start(session, about),
      }
    : timers.rung.includes(timer)
      ? { icon: 'bell-ring-outline', label: `Stop timer: ${about.label}`, onPress: () => timers.stop(timer) }
      : {
          icon: isPaused(timer) ? 'pause' : 'timer-sand',
          label: `Open timer: ${about.label}`,
          'aria-haspopup': 'dialog',
          onPress: () => timers.openSheet(),
        }
  return (
    <Touchable {...press} style={styles.target}>
      <View style={[styles.pill, isLarge && styles.large, timer && styles.running]}>
        <Icon name={icon} size={isLarge ? 22 : 16} tone='accent' />
        {timer ? (
          <Countdown timer={timer} variant={variant} />
        ) : (
          <Text variant={variant} style={styles.words}>
            {wait}
          </Text>
        )}
      </View>
    </Touchable>
  )
})

/** A button for each wait in a step, which counts down once it is pressed. Nothing, without any. */
export default function StepTimers({ session, step, number, isLarge, style }) {
  const found = findTimers(step.text)
  if (!found.length) return null
  return (
    <View style={[layout.wrap, !isLarge && styles.close, style]}>
      {found.map((wait, place) => (
        <TimerButton
          key={place}
          {...{ session, isLarge }}
          about={{ ...wait, stepId: step.id, stepNumber: number, place }}
        />
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  close: { rowGap: 0 },
  target: { maxWidth: '100%' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingLeft: space.sm,
    paddingRight: space.md,
    paddingVertical: 6,
    borderWidth: 1,
    borderColor: colors.rule,
    borderRadius: radius.chip,
    backgroundColor: colors.surface,
  },
  large: { gap: space.sm, paddingLeft: space.lg, paddingRight: space.xl, paddingVertical: space.gap },
  running: { borderColor: colors.brand, backgroundColor: colors.accentTint },
  words: { flexShrink: 1 },
})
