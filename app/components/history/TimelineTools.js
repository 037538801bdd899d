import { StyleSheet, View } from 'react-native'

import { useStore } from '../../context/StoreContext'
import { cooksOf, currentRevision, lineName, linesOf, revisionLabel } from '../../domain/history'
import { layout } from '../../style/layout'
import { space } from '../../style/tokens'
import Chip from '../core/Chip'
import SearchBox from '../core/SearchBox'
import LineChips from '../lines/LineChips'

const optionOf = line => ({ value: line.id, label: lineName(line) + (line.isPutAway ? ' (put away)' : '') })

/** `line` is the one that the timeline keeps to, if any. */
export default function TimelineTools({
  document,
  best,
  line,
  onLine,
  cookedOnly,
  onCookedOnly,
  bestOnly,
  onBestOnly,
  onSearch,
}) {
  const { history, tries } = useStore()
  const current = line?.current ?? currentRevision(document)
  const lines = linesOf(document).filter(({ kind }) => kind !== 'try')
  const rival = best.find(revision => cooksOf(document, revision.id) !== cooksOf(document, current.id))
  return (
    <View style={styles.tools}>
      <SearchBox label='Search changes and notes' onSearch={onSearch} />
      {lines.length > 1 && (
        <LineChips
          label='Show'
          options={[{ label: 'All' }, ...lines.map(optionOf)]}
          value={line?.id}
          onChange={onLine}
        />
      )}
      <View style={[layout.wrap, styles.chips]}>
        <Chip
          title='Cooked'
          label='Cooked only'
          icon='pot-steam-outline'
          selected={cookedOnly}
          onPress={() => onCookedOnly(!cookedOnly)}
        />
        {(best.length > 0 || bestOnly) && (
          <Chip
            title='Best'
            label='Best rated only'
            icon='trophy-outline'
            selected={bestOnly}
            onPress={() => onBestOnly(!bestOnly)}
          />
        )}
        <Chip title='Tries' label='Table of tries' icon='table' onPress={() => tries.open(document)} />
        {rival && (
          <Chip
            title='Compare with best'
            label={`Compare with best (${revisionLabel(rival)})`}
            onPress={() => history.compare(document, [rival, current])}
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
