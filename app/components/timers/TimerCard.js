import { StyleSheet, View } from 'react-native'

import { useStore } from '../../context/StoreContext'
import { isPaused, sayTimerPlace } from '../../domain/cooking'
import { formatSoon } from '../../domain/words'
import { layout } from '../../style/layout'
import { colors, radius, space } from '../../style/tokens'
import Button from '../core/Button'
import Icon from '../core/Icon'
import Text from '../core/Text'
import Touchable from '../core/Touchable'
import Countdown from './Countdown'

/** A timer with all that can be done to it. `onVisit` leads to its step. */
export default function TimerCard({ timer, onVisit }) {
  const { services, timers } = useStore()
  const ending = isPaused(timer)
    ? 'Paused'
    : `Rings ${formatSoon(timer.endsAt, services.now(), services.device.locale)}`
  const Words = onVisit ? Touchable : View
  return (
    <View role='group' aria-label={timer.label} style={styles.card}>
      <Words onPress={onVisit && (() => onVisit(timer))} style={layout.row}>
        <View style={[layout.fill, layout.wrap]}>
          <View style={styles.name}>
            <Text variant='strong'>{timer.label}</Text>
            <Text variant='small' tone='muted'>
              {`${sayTimerPlace(timer)}\n${ending}`}
            </Text>
          </View>
          <Countdown timer={timer} variant='large' tone='accent' />
        </View>
        {onVisit && <Icon name='chevron-right' />}
      </Words>
      <View style={layout.wrap}>
        <Button
          title={isPaused(timer) ? 'Resume' : 'Pause'}
          onPress={() => timers.pauseOrResume(timer)}
          style={styles.button}
        />
        <Button title='+1 min' onPress={() => timers.addTime(timer, 60)} style={styles.button} />
        <Button title='Stop' onPress={() => timers.stop(timer)} style={styles.button} />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  card: { gap: space.sm, padding: space.gap, borderWidth: 2, borderColor: colors.brand, borderRadius: radius.card },
  name: { flexGrow: 1, flexShrink: 1, flexBasis: 130 },
  button: { flexGrow: 1, paddingHorizontal: space.sm },
})
