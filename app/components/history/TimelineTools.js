import { StyleSheet, View } from 'react-native'

import { useStore } from '../../context/StoreContext'
import { currentRevision, revisionLabel } from '../../domain/history'
import { layout } from '../../style/layout'
import { space } from '../../style/tokens'
import Chip from '../core/Chip'
import SearchBox from '../core/SearchBox'

export default function TimelineTools({ document, best, cookedOnly, onCookedOnly, onSearch }) {
  const { history } = useStore()
  const current = currentRevision(document)
  return (
    <View style={styles.tools}>
      <SearchBox label='Search changes and notes' onSearch={onSearch} />
      <View style={[layout.wrap, styles.chips]}>
        <Chip
          title='Cooked'
          label='Cooked only'
          icon='pot-steam-outline'
          selected={cookedOnly}
          onPress={() => onCookedOnly(!cookedOnly)}
        />
        {best && best !== current && (
          <Chip
            title='Compare with best'
            label={`Compare with best (${revisionLabel(best)})`}
            icon='trophy-outline'
            onPress={() => history.compare(document, [best, current])}
          />
        )}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  tools: { gap: space.xs, paddingHorizontal: space.lg, paddingTop: space.md },
  chips: { rowGap: 0 },
})
