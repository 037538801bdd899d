import { computed } from 'mobx'
import { observer } from 'mobx-react-lite'
import { StyleSheet, View } from 'react-native'

import { useStore } from '../../context/StoreContext'
import { formatWait, restOfRange, sayRung, sayTimerPlace } from '../../domain/cooking'
import { layout } from '../../style/layout'
import { colors, radius, space } from '../../style/tokens'
import Button from '../core/Button'
import Icon from '../core/Icon'
import Text from '../core/Text'
import Touchable from '../core/Touchable'
import Countdown from './Countdown'

const roughly = seconds => (seconds < 60 ? seconds : Math.round(seconds / 60) * 60)

const RungTimer = observer(function RungTimer({ timer, onVisit }) {
  const { timers } = useStore()
  const rest = () => restOfRange(timer, timers.clock)
  const offered = computed(() => roughly(rest())).get()
  const Words = onVisit ? Touchable : View
  return (
    <View role='group' aria-label={timer.label} style={[layout.wrap, styles.card]}>
      <Words onPress={onVisit && (() => onVisit(timer))} style={[layout.row, styles.words]}>
        <Icon name='bell-ring-outline' tone='onAccent' />
        <View style={layout.fill}>
          <Text role='alert' variant='strong' tone='onAccent'>
            {sayRung(timer)}
          </Text>
          <Text variant='small' tone='onAccent'>
            {sayTimerPlace(timer)} · <Countdown timer={timer} variant='small' tone='onAccent' />
          </Text>
        </View>
      </Words>
      <View style={[layout.wrap, styles.buttons]}>
        {offered > 0 && offered !== 60 && (
          <Button
            title={`${formatWait(offered)} more`}
            onPress={() => timers.addTime(timer, rest())}
            style={styles.button}
          />
        )}
        <Button title='+1 min' onPress={() => timers.addTime(timer, 60)} style={styles.button} />
        <Button title='Stop' onPress={() => timers.stop(timer)} style={styles.button} />
      </View>
    </View>
  )
})

/** Each timer that is ringing, with the rest of its range on offer. `onVisit` leads to its step. */
export default observer(function RungTimers({ onVisit }) {
  return useStore().timers.rung.map(timer => <RungTimer key={timer.id} timer={timer} onVisit={onVisit} />)
})

const styles = StyleSheet.create({
  card: { width: '100%', padding: space.gap, borderRadius: radius.card, backgroundColor: colors.accent },
  words: { flexGrow: 99, flexShrink: 1, flexBasis: 240 },
  buttons: { flexGrow: 1, flexShrink: 1 },
  button: { flexGrow: 1, paddingHorizontal: space.md },
})
