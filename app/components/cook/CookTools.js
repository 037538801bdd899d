import { observer } from 'mobx-react-lite'
import { StyleSheet, View } from 'react-native'

import { useStore } from '../../context/StoreContext'
import { layout } from '../../style/layout'
import Button from '../core/Button'
import HeaderButton from '../core/HeaderButton'
import { useListed } from './CookRows'

/** Opens the sheet that sets a timer by hand. `cooked` is the revision with the cook's changes. */
function useSetTimer({ revision, cooked, session }) {
  const { cooking, timers } = useStore()
  const listed = useListed(revision, session)
  return () => {
    const stepId = cooking.stepInHand(cooked, session)?.id
    const stepNumber = listed.steps.findIndex(({ id }) => id === stepId) + 1
    timers.openSheet({ session, about: { stepId, stepNumber } })
  }
}

/** What the checklist keeps behind Jot. `onLeave` closes that sheet. */
export const MoreToAdd = observer(function MoreToAdd({ onLeave, onIdea, ...cook }) {
  const { photos } = useStore()
  const setTimer = useSetTimer(cook)
  const addPhoto = () => photos.add({ recipeId: cook.session.recipeId, sessionId: cook.session.id })
  const leaveFor = action => () => {
    onLeave()
    action()
  }
  return (
    <View style={styles.more}>
      <Button title='Timer' label='Set a timer' icon='timer-outline' variant='quiet' onPress={leaveFor(setTimer)} />
      <Button
        title='Photo'
        label='Add a photo'
        icon='camera-plus-outline'
        variant='quiet'
        onPress={leaveFor(addPhoto)}
      />
      <Button title='Idea' label='Add an idea' icon='lightbulb-outline' variant='quiet' onPress={leaveFor(onIdea)} />
    </View>
  )
})

/** What stands beside the progress bar. */
export default observer(function CookTools(cook) {
  const { steps } = useStore()
  const isOneAtATime = steps.isOneAtATime(cook.session)
  const setTimer = useSetTimer(cook)
  if (!cook.cooked.steps.length) return null
  return (
    <>
      {isOneAtATime && <HeaderButton title='Timer' label='Set a timer' icon='timer-outline' onPress={setTimer} />}
      <HeaderButton
        title={isOneAtATime ? 'Checklist' : 'One step'}
        label={isOneAtATime ? 'Checklist' : 'One step at a time'}
        icon={isOneAtATime ? 'format-list-checks' : 'card-text-outline'}
        onPress={() => steps.showOneAtATime(cook.session, !isOneAtATime)}
      />
    </>
  )
})

const styles = StyleSheet.create({ more: { ...layout.wrap, justifyContent: 'space-evenly' } })
