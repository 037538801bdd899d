import { useStore } from '../../context/StoreContext'
import Button from '../core/Button'
import Notice from '../core/Notice'

const HINDRANCES = {
  notificationsOff: {
    message: 'Notifications are off, so timers ring only while Proofbook is on screen.',
    mend: 'Turn on notifications',
  },
  muted: {
    message: 'Notifications are silent, so timers ring only while Proofbook is on screen.',
    mend: 'Turn on their sound',
  },
  inexact: {
    message: 'Outside the app, Android rings late unless it allows Proofbook “Alarms & reminders”.',
    mend: 'Allow alarms',
  },
  browser: { message: 'A browser rings on time only with this page in front. To leave it, set your clock app too.' },
  untouched: { message: 'Timers can’t ring until you tap this page.', mend: 'Turn on the sound' },
}

/** Says why a timer might not be heard, with the way to mend it. */
export default function BellNotice({ hindrance, ...props }) {
  const { timers } = useStore()
  const { message, mend } = HINDRANCES[hindrance]
  return (
    <Notice icon='bell-alert-outline' message={message} {...props}>
      {mend && <Button title={mend} onPress={timers.mend} />}
    </Notice>
  )
}
