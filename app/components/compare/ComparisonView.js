import { observer } from 'mobx-react-lite'
import { useCallback, useMemo, useRef, useState } from 'react'
import { StyleSheet, useWindowDimensions } from 'react-native'

import { useStore } from '../../context/StoreContext'
import { size, space } from '../../style/tokens'
import IconButton from '../core/IconButton'
import LeaveModeButton from '../core/LeaveModeButton'
import MenuButton from '../core/MenuButton'
import RecycledList from '../core/RecycledList'
import Screen from '../core/Screen'
import BasisSheet from './BasisSheet'
import ChangeStepper from './ChangeStepper'
import ComparisonHeader from './ComparisonHeader'
import OutlineItem from './OutlineItem'
import TakeBackBar from './TakeBackBar'
import { useChangeJumps } from './useChangeJumps'

// The list would otherwise hold on to a row that the next pair shows somewhere else.
const FREE_POSITION = { disabled: true }

// Any narrower, and a column can't hold a word.
const TWO_COLUMNS = 280
const keyOf = item => item.key
const typeOf = item => item.section + item.type

/** Two revisions of a document, compared. `onChoose` is given `{ leftId, rightId }`. */
export default observer(function ComparisonView({ document, left, right, onChoose }) {
  const root = useStore()
  const store = useMemo(() => root.openComparison(document, { left, right }), [root, document, left, right])
  const { width, fontScale } = useWindowDimensions()
  const hasRoomForTwo = width >= TWO_COLUMNS * fontScale
  const sideBySide = hasRoomForTwo && (root.compare.sideBySide ?? width >= size.tablet)
  const [choosingBasis, setChoosingBasis] = useState(false)
  const list = useRef(null)
  const jump = useChangeJumps(store, list)

  const renderItem = useCallback(
    ({ item }) => (
      <OutlineItem store={store} entry={item} sideBySide={sideBySide} onChooseBasis={() => setChoosingBasis(true)} />
    ),
    [store, sideBySide],
  )

  function startPicking() {
    store.startPicking()
    list.current.scrollToOffset({ offset: 0, animated: false })
  }

  const print = () =>
    root.navigator.navigate('ComparePrint', { recipeId: document.id, leftId: left.id, rightId: right.id })
  const hasNoChanges = store.written.changeCount === 0
  const actions = (
    <>
      {hasRoomForTwo && (
        <IconButton
          icon='view-split-vertical'
          role='switch'
          label='Side by side'
          aria-checked={sideBySide}
          active={sideBySide}
          onPress={() => root.compare.setSideBySide(!sideBySide)}
        />
      )}
      <MenuButton
        label='More for this comparison'
        title='This comparison'
        items={[
          { label: 'Take back changes', icon: 'undo-variant', disabled: hasNoChanges, onPress: startPicking },
          { label: 'Share as text', icon: 'share-variant-outline', onPress: store.share },
          { label: 'Print/PDF', icon: 'printer-outline', onPress: print },
        ]}
      />
    </>
  )
  const frame = store.isPicking
    ? {
        title: 'Take back',
        leading: <LeaveModeButton icon='close' label='Stop picking' onPress={store.stopPicking} />,
        footer: <TakeBackBar store={store} />,
      }
    : { title: 'Compare', actions, footer: <ChangeStepper store={store} onStep={jump} /> }

  return (
    <Screen subtitle={document.title} wide={sideBySide} {...frame}>
      <RecycledList
        ref={list}
        data={store.items}
        renderItem={renderItem}
        keyExtractor={keyOf}
        getItemType={typeOf}
        ListHeaderComponent={<ComparisonHeader store={store} onChoose={onChoose} />}
        maintainVisibleContentPosition={FREE_POSITION}
        contentContainerStyle={styles.list}
      />
      {choosingBasis && <BasisSheet store={store} onClose={() => setChoosingBasis(false)} />}
    </Screen>
  )
})

const styles = StyleSheet.create({ list: { padding: space.md } })
