import { observer } from 'mobx-react-lite'
import { useEffect, useState } from 'react'

import { useStore } from '../../context/StoreContext'
import { reminderTime } from '../../domain/cooking'
import { formatDateTime } from '../../domain/text'
import { NOTIFICATIONS_OFF } from '../../store/CookStore'
import Button from '../core/Button'
import Text from '../core/Text'
import ReminderChoice from './ReminderChoice'

function outcomeOf(delay, reminders, { now, device }) {
  if (!reminders.isAvailable) return 'A browser can’t send reminders. The Library shows a badge until you add notes.'
  if (delay === 'none') return 'No reminder. The Library shows a badge until you add notes.'
  if (reminders.permission === 'refused') return NOTIFICATIONS_OFF
  const promise = reminders.permission === 'granted' ? 'You’ll' : 'If you allow notifications, you’ll'
  return `${promise} be reminded on ${formatDateTime(reminderTime(delay, now()), device.locale)}.`
}

export default observer(function FinishForm({ document }) {
  const { cooking, reminders, settings, services } = useStore()
  const [delay, setDelay] = useState(settings.defaultReminder)
  const busy = Boolean(cooking.closing)
  useEffect(() => void reminders.checkPermission(), [reminders])
  return (
    <>
      <Text>Remind me to note how it turned out:</Text>
      <ReminderChoice label='Reminder' value={delay} onChange={setDelay} />
      <Text variant='small' tone='muted' aria-live='polite'>
        {outcomeOf(delay, reminders, services)}
      </Text>
      <Button title='Finish cooking' variant='primary' busy={busy} onPress={() => cooking.finish(document, delay)} />
      <Button title='Add notes now' disabled={busy} onPress={() => cooking.finishWithNotes(document)} />
    </>
  )
})
