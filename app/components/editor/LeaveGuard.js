import { useNavigation, usePreventRemove } from '@react-navigation/native'
import { observer } from 'mobx-react-lite'
import { useEffect } from 'react'
import { AppState } from 'react-native'

import { useStore } from '../../context/StoreContext'
import { useClosingGuard } from './useClosingGuard'

/** Asks before the Editor is left with unsaved work, and backs the work up when the app is put away. */
export default observer(function LeaveGuard({ draft }) {
  const { drafts } = useStore()
  const navigation = useNavigation()

  usePreventRemove(draft.isTouched && !draft.isClosed, async ({ data }) => {
    if (await drafts.mayLeave(draft)) navigation.dispatch(data.action)
  })
  useClosingGuard(draft)

  useEffect(() => {
    const subscription = AppState.addEventListener('change', () => draft.backUpSoon.flush())
    return () => subscription.remove()
  }, [draft])

  return null
})
