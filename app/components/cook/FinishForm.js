import { observer } from 'mobx-react-lite'
import { useEffect, useState } from 'react'

import { useStore } from '../../context/StoreContext'
import { reminderTime } from '../../domain/cooking'
import { formatDateTime } from '../../domain/words'
import { NOTIFICATIONS_OFF } from '../../store/cooking/CookStore'
import Button from '../core/Button'
import Text from '../core/Text'
import KeepChoice, { useChangePlan } from './KeepChoice'
import ReminderChoice from './ReminderChoice'

function outcomeOf(delay, reminders, { now, device }) {
  if (!reminders.isAvailable) return 'A browser can’t send reminders. The Library shows a badge until you add notes.'
  if (delay === 'none') return 'No reminder. The Library shows a badge until you add notes.'
  if (reminders.permission === 'refused') return NOTIFICATIONS_OFF
  const promise = reminders.permission === 'granted' ? 'You’ll' : 'If you allow notifications, you’ll'
  return `${promise} be reminded on ${formatDateTime(reminderTime(delay, now()), device.locale)}.`
}

export default observer(function FinishForm({ document, session }) {
  const { changes, cooking, reminders, settings, services } = useStore()
  const [delay, setDelay] = useState(settings.defaultReminder)
  const [asCurrent, setAsCurrent] = useState(false)
  const plan = useChangePlan(document, session)
  const busy = Boolean(cooking.closing)
  useEffect(() => void reminders.checkPermission(), [reminders])
  return (
    <>
      {plan && (
        <KeepChoice plan={plan} scale={changes.scaleOf(session)} asCurrent={asCurrent} onChange={setAsCurrent} />
      )}
      <Text>Remind me to note how it turned out:</Text>
      <ReminderChoice label='Reminder' value={delay} onChange={setDelay} />
      <Text variant='small' tone='muted' aria-live='polite'>
        {outcomeOf(delay, reminders, services)}
      </Text>
      <Button
        title='Finish cooking'
        variant='primary'
        busy={busy}
        onPress={() => cooking.finish(document, delay, { asCurrent })}
      />
      <Button title='Add notes now' disabled={busy} onPress={() => cooking.finishWithNotes(document, { asCurrent })} />
    </>
  )
})
