import { observer } from 'mobx-react-lite'
import { StyleSheet } from 'react-native'

import { useStore } from '../../context/StoreContext'
import { applyChanges } from '../../domain/cooking'
import { space } from '../../style/tokens'
import ProgressBar from '../core/ProgressBar'

export default observer(function CookProgress({ revision, session }) {
  const { changes, cooking } = useStore()
  const cooked = applyChanges(revision, changes.of(session))
  const { checkedIngredientIds, checkedStepIds } = cooking.ticksOf(cooked, session)
  const done = checkedIngredientIds.length + checkedStepIds.length
  const total = cooked.ingredients.length + cooked.steps.length
  const words = `${done} of ${total} done`
  return <ProgressBar glides label='Progress' done={done} total={total} words={words} style={styles.progress} />
})

const styles = StyleSheet.create({
  progress: { flexGrow: 1, paddingLeft: space.lg, paddingRight: space.md, paddingVertical: space.sm },
})
