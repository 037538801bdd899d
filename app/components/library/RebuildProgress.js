import { observer } from 'mobx-react-lite'
import { StyleSheet, View } from 'react-native'

import { useStore } from '../../context/StoreContext'
import { layout } from '../../style/layout'
import { colors, space } from '../../style/tokens'
import ProgressBar from '../core/ProgressBar'
import Text from '../core/Text'

/** Stands in for the first screen while a large Library's index is made again. */
export default observer(function RebuildProgress({ onShown }) {
  const { library, services } = useStore()
  if (!library.rebuild) return null
  const { done, total } = library.rebuild
  const words = [done, total].map(count => count.toLocaleString(services.device.locale)).join(' of ')
  return (
    <View role='main' style={styles.page} onLayout={onShown}>
      <View style={[layout.column, styles.progress]}>
        <Text variant='title' role='heading' aria-level={1}>
          Listing your recipes
        </Text>
        <ProgressBar label='Listing your recipes' done={done} total={total} words={words} />
      </View>
    </View>
  )
})

const styles = StyleSheet.create({
  page: { flex: 1, justifyContent: 'center', backgroundColor: colors.page },
  progress: { gap: space.md, padding: space.xl },
})
