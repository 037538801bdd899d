import { observer } from 'mobx-react-lite'
import { useEffect, useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { useStore } from '../../context/StoreContext'
import { NOTIFICATIONS_OFF } from '../../store/cooking/CookStore'
import { layout } from '../../style/layout'
import Button from '../core/Button'
import Text from '../core/Text'
import TimerCard from '../timers/TimerCard'
import ReminderChoice from './ReminderChoice'

function whyNoReminder({ isAvailable, permission }) {
  if (!isAvailable) return 'A browser can’t send reminders, so the Library shows a badge.'
  return permission === 'refused' ? NOTIFICATIONS_OFF : null
}

export default observer(function FinishForm({ document, session }) {
  const { cooking, reminders, settings, timers, versions } = useStore()
  const [delay, setDelay] = useState(settings.defaultReminder)
  const busy = Boolean(cooking.closing)
  const running = timers.of(session).filter(timer => timers.counting.includes(timer))
  const caveat = delay !== 'none' && whyNoReminder(reminders)
  useEffect(() => void reminders.checkPermission(), [reminders])
  return (
    <>
      {running.length > 0 && <Text>Timers keep running after you finish, unless you stop them below.</Text>}
      <View style={layout.wrap}>
        <Text style={styles.part}>Remind me to rate it</Text>
        <ReminderChoice label='Reminder' value={delay} onChange={setDelay} style={styles.part} />
      </View>
      {caveat && (
        <Text variant='small' tone='muted' aria-live='polite'>
          {caveat}
        </Text>
      )}
      <Button title='Finish cooking' variant='primary' busy={busy} onPress={() => cooking.finish(document, delay)} />
      <Button
        title={versions.of(session).length ? 'Taste them now' : 'Add notes now'}
        disabled={busy}
        onPress={() => cooking.finishWithNotes(document)}
      />
      {running.map(timer => (
        <TimerCard key={timer.id} timer={timer} />
      ))}
    </>
  )
})

const styles = StyleSheet.create({ part: { flexGrow: 1, flexBasis: 160 } })
