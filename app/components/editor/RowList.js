import { observer } from 'mobx-react-lite'
import { useEffect, useMemo, useRef, useState } from 'react'
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native'
import ReorderableList from 'react-native-reorderable-list'

import { size, space } from '../../style/tokens'
import { KeyboardAwareScrollView } from '../core/keyboard'
import EditorRow from './EditorRow'
import { AboveIngredients, BelowSteps, BetweenLists } from './ListParts'
import { RowHeights } from './RowHeights'
import { DragContext, useHoldToDrag } from './useHoldToDrag'
import { useRemeasure } from './useRemeasure'

const BETWEEN = { id: 'steps', kind: 'between' }

const SCREENS_KEPT = Platform.OS === 'web' ? 3 : 21
// Scrolling runs ahead of the news of it.
const SPARE_SCREENS = 2

/**
 * A list would keep the focused row wherever it is, but the reorderable cell doesn't tell it of the focus. So its window
 * grows to reach the row in use, lest scrolling take the field and the keyboard away. Call it in an observer.
 */
function useWindowToActiveRow(form, items, heights) {
  const [firstInSight, setFirstInSight] = useState(0)
  const [onViewableItemsChanged] = useState(
    () =>
      ({ viewableItems: [first] }) =>
        first && setFirstInSight(first.index),
  )
  const { height } = useWindowDimensions()
  const active = items.indexOf(form.activeRow)
  if (active < 0) return { windowSize: SCREENS_KEPT, onViewableItemsChanged }
  // With a keyboard open, the list may have only half of the screen.
  const screens = heights.between(items, active, Math.min(firstInSight, items.length - 1)) / (height / 2)
  return { windowSize: Math.max(SCREENS_KEPT, 2 * (Math.floor(screens) + SPARE_SCREENS) + 1), onViewableItemsChanged }
}

// The offset leaves room for the note or the buttons under the field in use. The default mode would wrap the scroll
// view, and the drag gesture would attach to the wrapper.
const aboveKeyboard = props => (
  <KeyboardAwareScrollView mode='layout' bottomOffset={size.target + space.lg} {...props} />
)

/** The whole form as one virtualised list, in which a row can be dragged within its own section. */
export default observer(function RowList({ form, onDiscard }) {
  const { ingredients, steps, target } = form
  const items = useMemo(() => [...ingredients, BETWEEN, ...steps], [ingredients, steps])
  const list = useRef(null)
  const [heights] = useState(() => new RowHeights())
  const reach = useWindowToActiveRow(form, items, heights)
  const { gesture, isHeld, isPanning } = useHoldToDrag()
  const { nudge, remeasure } = useRemeasure()
  const dragging = useMemo(() => ({ isHeld, isPanning, remeasure }), [isHeld, isPanning, remeasure])

  useEffect(() => {
    if (!target) return
    const index = items.findIndex(({ id }) => id === target.id)
    if (index < 0) list.current.scrollToOffset({ offset: 0, animated: false })
    else list.current.scrollToIndex({ index, viewOffset: size.target, animated: false })
    form.reachedTarget()
  }, [form, items, target])

  const measured = (id, children) => (
    <View style={styles.item} onLayout={event => heights.measure(id, event.nativeEvent.layout.height)}>
      {children}
    </View>
  )
  const renderItem = ({ item }) =>
    measured(item.id, item === BETWEEN ? <BetweenLists form={form} /> : <EditorRow row={item} />)
  const drop = ({ from, to }) => form.place(items[from], from < ingredients.length ? to : to - ingredients.length - 1)

  return (
    <DragContext value={dragging}>
      <ReorderableList
        ref={list}
        data={items}
        renderItem={renderItem}
        keyExtractor={item => `${item.kind} ${item.id}`}
        getItemLayout={heights.layoutOf}
        initialNumToRender={12}
        maxToRenderPerBatch={5}
        {...reach}
        onReorder={drop}
        panGesture={gesture}
        renderScrollComponent={aboveKeyboard}
        keyboardShouldPersistTaps='handled'
        ListHeaderComponent={measured('header', <AboveIngredients form={form} />)}
        ListFooterComponent={<BelowSteps form={form} onDiscard={onDiscard} />}
        contentContainerStyle={nudge}
        style={styles.list}
      />
    </DragContext>
  )
})

const styles = StyleSheet.create({
  list: { flex: 1, maxWidth: size.readingWidth, ...Platform.select({ web: { scrollPaddingBottom: 2 * size.target } }) },
  // Spares a browser from laying out and painting the other rows at each keystroke.
  item: Platform.select({ web: { contain: 'content' }, default: {} }),
})
