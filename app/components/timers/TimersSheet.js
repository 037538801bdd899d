import { observer } from 'mobx-react-lite'
import { Platform } from 'react-native'

import { useStore } from '../../context/StoreContext'
import Sheet from '../core/Sheet'
import Text from '../core/Text'
import BellNotice from './BellNotice'
import NewTimer from './NewTimer'
import TimerCard from './TimerCard'

export default observer(function TimersSheet() {
  const { timers } = useStore()
  if (!timers.sheet) return null
  const { session, about } = timers.sheet
  return (
    <Sheet visible title={session ? 'Set a timer' : 'Timers'} onClose={timers.closeSheet}>
      {session ? <NewTimer session={session} about={about} /> : <Running />}
    </Sheet>
  )
})

const Running = observer(function Running() {
  const { timers } = useStore()
  return (
    <>
      {timers.counting.map(timer => (
        <TimerCard key={timer.id} timer={timer} onVisit={timers.visit} />
      ))}
      {timers.hindrance && <BellNotice hindrance={timers.hindrance} />}
      {!timers.hindrance && Platform.OS === 'ios' && (
        <Text variant='small' tone='muted'>
          Outside the app, Silent mode or a Focus can mute a timer.
        </Text>
      )}
    </>
  )
})
