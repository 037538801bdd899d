import { observer } from 'mobx-react-lite'

import { useStore } from '../../context/StoreContext'
import HeaderButton from '../core/HeaderButton'
import { useListed } from './CookRows'

/** What is at hand in both of Cook Mode's views. `cooked` is the revision with the cook's changes. */
export default observer(function CookTools({ revision, cooked, session }) {
  const { cooking, steps, timers } = useStore()
  const isOneAtATime = steps.isOneAtATime(session)
  const listed = useListed(revision, session)
  const setTimer = () => {
    const stepId = cooking.stepInHand(cooked, session)?.id
    const stepNumber = listed.steps.findIndex(({ id }) => id === stepId) + 1
    timers.openSheet({ session, about: { stepId, stepNumber } })
  }
  return (
    <>
      <HeaderButton title='Timer' label='Set a timer' icon='timer-outline' onPress={setTimer} />
      {cooked.steps.length > 0 && (
        <HeaderButton
          title={isOneAtATime ? 'Checklist' : 'One step'}
          label={isOneAtATime ? 'Checklist' : 'One step at a time'}
          icon={isOneAtATime ? 'format-list-checks' : 'card-text-outline'}
          onPress={() => steps.showOneAtATime(session, !isOneAtATime)}
        />
      )}
    </>
  )
})
