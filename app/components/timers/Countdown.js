import { useIsFocused } from '@react-navigation/native'
import { untracked } from 'mobx'
import { observer } from 'mobx-react-lite'
import { StyleSheet } from 'react-native'

import { useStore } from '../../context/StoreContext'
import { formatCountdown, msLeft } from '../../domain/cooking'
import Text from '../core/Text'

/** The time left, or how long ago it rang. This alone is drawn each second, and not on a screen that is covered. */
export default observer(function Countdown({ timer, ...props }) {
  const { timers } = useStore()
  const left = msLeft(timer, useIsFocused() ? timers.clock : untracked(() => timers.clock))
  const time = formatCountdown(Math.abs(Math.ceil(left / 1000)))
  return (
    <Text role='timer' variant='strong' style={styles.figures} {...props}>
      {left > 0 ? time : `${time} ago`}
    </Text>
  )
})

const styles = StyleSheet.create({ figures: { fontVariant: ['tabular-nums'] } })
