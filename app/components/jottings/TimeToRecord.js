import { observer } from 'mobx-react-lite'
import { StyleSheet, View } from 'react-native'

import { useStore } from '../../context/StoreContext'
import { findTimeToRecord } from '../../domain/cooking'
import { colors, space } from '../../style/tokens'
import QuietLine, { LineAction } from '../core/QuietLine'

/** Offers to record how long a step took, where the ticks or a timer suggest another time than it says. */
export default observer(function TimeToRecord({ cooked, session, style = styles.offer }) {
  const { jottings, steps } = useStore()
  const offer = findTimeToRecord(cooked.steps, session, stepId => steps.timesOf(session, stepId))
  if (!offer) return null
  return (
    <View style={style}>
      <QuietLine icon='clock-outline' title={offer.text}>
        <LineAction
          title='Record'
          label='Record that time'
          onPress={() => jottings.saveReadings(session, [offer.reading])}
        />
        <LineAction
          title='No'
          label='Don’t record that time'
          onPress={() => steps.declineTime(session, offer.stepId)}
        />
      </QuietLine>
    </View>
  )
})

const styles = StyleSheet.create({
  offer: { paddingHorizontal: space.lg, paddingVertical: space.xs, borderTopWidth: 1, borderColor: colors.rule },
})
