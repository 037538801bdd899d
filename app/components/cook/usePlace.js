import { useNavigation, useRoute } from '@react-navigation/native'
import { untracked } from 'mobx'
import { useEffect, useState } from 'react'

import { useStore } from '../../context/StoreContext'

/** The step that a timer has led to. It then leaves the route, so that a reload doesn't go back to it. */
export function useAskedStep(session) {
  const { steps } = useStore()
  const navigation = useNavigation()
  const { stepId } = useRoute().params
  useEffect(() => {
    if (!stepId) return
    steps.turnTo(session, stepId)
    navigation.setParams({ stepId: undefined })
  }, [navigation, session, stepId, steps])
  return stepId
}

/** The row that a checklist scrolls to: the one that `findResumed` gives, and then each step that is asked for. */
export function useTarget(findResumed, askedStepId) {
  // A tick mustn't draw the list again, or move it.
  const [target, setTarget] = useState(() => untracked(findResumed))
  const [answered, setAnswered] = useState()
  if (askedStepId !== answered) {
    setAnswered(askedStepId)
    if (askedStepId) setTarget({ id: askedStepId })
  }
  return target
}
