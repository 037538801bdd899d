import { observer } from 'mobx-react-lite'
import { Platform, StyleSheet, View } from 'react-native'
import Bar from 'react-native-progress/Bar'
import { useReducedMotion } from 'react-native-reanimated'

import { useStore } from '../../context/StoreContext'
import { layout } from '../../style/layout'
import { colors, space } from '../../style/tokens'
import Text from '../core/Text'

export default observer(function CookProgress({ revision, session }) {
  const { checkedIngredientIds, checkedStepIds } = useStore().cooking.ticksOf(revision, session)
  const done = checkedIngredientIds.length + checkedStepIds.length
  const total = revision.ingredients.length + revision.steps.length
  const words = `${done} of ${total} done`
  return (
    <View
      accessible
      role='progressbar'
      aria-label='Progress'
      aria-valuemin={0}
      aria-valuemax={total}
      aria-valuenow={done}
      aria-valuetext={words}
      style={[layout.row, styles.progress]}
    >
      <Bar
        progress={total && done / total}
        animated={!useReducedMotion()}
        useNativeDriver={Platform.OS !== 'web'}
        width={null}
        height={8}
        borderWidth={0}
        color={colors.brand}
        unfilledColor={colors.rule}
        style={layout.fill}
      />
      <Text variant='label' tone='muted' style={styles.words}>
        {words}
      </Text>
    </View>
  )
})

const styles = StyleSheet.create({
  progress: { paddingHorizontal: space.lg, paddingVertical: space.gap, borderBottomWidth: 1, borderColor: colors.rule },
  words: { minWidth: 96, textAlign: 'right' },
})
