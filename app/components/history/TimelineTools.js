import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { useStore } from '../../context/StoreContext'
import { currentRevision, lineName, listLines, revisionLabel, tallyForTry } from '../../domain/history'
import { sayCount } from '../../domain/words'
import { layout } from '../../style/layout'
import { space } from '../../style/tokens'
import Button from '../core/Button'
import Chip from '../core/Chip'
import HeaderButton from '../core/HeaderButton'
import SearchBox from '../core/SearchBox'
import Sheet from '../core/Sheet'
import LineChips from '../lines/LineChips'

const optionOf = line => ({ value: line.id, label: lineName(line) + (line.isPutAway ? ' (put away)' : '') })

/** `line` is the one that the timeline keeps to, if any. The filters wait in a sheet. */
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
  const [isOpen, setOpen] = useState(false)
  const close = () => setOpen(false)
  const current = line?.current ?? currentRevision(document)
  const lines = listLines(document).filter(({ kind }) => kind !== 'try')
  const rival = best.find(revision => tallyForTry(document, revision.id) !== tallyForTry(document, current.id))
  const leaveFor = go => () => {
    close()
    go()
  }
  const filters = (
    <>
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
        <Chip title='Tries' label='Table of tries' icon='table' onPress={leaveFor(() => tries.open(document))} />
        {rival && (
          <Chip
            title='Compare with best'
            label={`Compare with best (${revisionLabel(rival)})`}
            onPress={leaveFor(() => history.compare(document, [rival, current]))}
          />
        )}
      </View>
    </>
  )
  const inUse = [line, cookedOnly, bestOnly].filter(Boolean).length
  return (
    <View style={styles.tools}>
      <View style={layout.row}>
        <SearchBox label='Search changes and notes' isNarrow onSearch={onSearch} style={layout.fill} />
        <HeaderButton
          icon='tune'
          title={inUse ? `${inUse} on` : 'Options'}
          label={inUse ? `Timeline options, ${sayCount(inUse, 'filter')} on` : 'Timeline options'}
          aria-haspopup='dialog'
          onPress={() => setOpen(true)}
        />
      </View>
      <Sheet visible={isOpen} title='Timeline options' onClose={close}>
        {filters}
        <Button title='Done' variant='primary' onPress={close} />
      </Sheet>
    </View>
  )
}

const styles = StyleSheet.create({
  tools: { gap: space.xs, paddingHorizontal: space.lg, paddingTop: space.md },
  chips: { rowGap: 0 },
})
