import { observer } from 'mobx-react-lite'
import { StyleSheet } from 'react-native'

import { useStore } from '../../context/StoreContext'
import { colors, space } from '../../style/tokens'
import ProgressBar from '../core/ProgressBar'

export default observer(function CookProgress({ revision, session }) {
  const { checkedIngredientIds, checkedStepIds } = useStore().cooking.ticksOf(revision, session)
  const done = checkedIngredientIds.length + checkedStepIds.length
  const total = revision.ingredients.length + revision.steps.length
  const words = `${done} of ${total} done`
  return <ProgressBar label='Progress' done={done} total={total} words={words} style={styles.progress} />
})

const styles = StyleSheet.create({
  progress: { paddingHorizontal: space.lg, paddingVertical: space.gap, borderBottomWidth: 1, borderColor: colors.rule },
})
