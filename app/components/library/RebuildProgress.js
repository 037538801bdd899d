import { observer } from 'mobx-react-lite'
import { StyleSheet, View } from 'react-native'
import Bar from 'react-native-progress/Bar'

import { useStore } from '../../context/StoreContext'
import { layout } from '../../style/layout'
import { colors, space } from '../../style/tokens'
import Text from '../core/Text'

/** Stands in for the first screen while a large Library's index is made again. */
export default observer(function RebuildProgress({ onShown }) {
  const { library, services } = useStore()
  if (!library.rebuild) return null
  const { done, total } = library.rebuild
  const words = [done, total].map(count => count.toLocaleString(services.device.locale)).join(' of ')
  return (
    <View style={styles.page} onLayout={onShown}>
      <View
        accessible
        role='progressbar'
        aria-label='Listing your recipes'
        aria-valuemin={0}
        aria-valuemax={total}
        aria-valuenow={done}
        style={[layout.column, styles.progress]}
      >
        <Text variant='title'>Listing your recipes</Text>
        <Bar
          progress={done / total}
          animated={false}
          width={null}
          height={8}
          borderWidth={0}
          color={colors.brand}
          unfilledColor={colors.rule}
        />
        <Text tone='muted'>{words}</Text>
      </View>
    </View>
  )
})

const styles = StyleSheet.create({
  page: { flex: 1, justifyContent: 'center', backgroundColor: colors.page },
  progress: { gap: space.md, padding: space.xl },
})
