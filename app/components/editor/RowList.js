import { computed, observable, runInAction } from 'mobx'
import { observer } from 'mobx-react-lite'
import { Fragment, memo, useEffect, useMemo, useRef, useState } from 'react'
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native'
import ReorderableList from 'react-native-reorderable-list'

import { size, space } from '../../style/tokens'
import { KeyboardAwareScrollView } from '../core/keyboard'
import EditorRow from './EditorRow'
import { AboveIngredients, BelowSteps, BetweenLists } from './ListParts'
import { RowHeights, USUAL_HEIGHT } from './RowHeights'
import { DragContext, useHoldToDrag } from './useHoldToDrag'
import { useRemeasure } from './useRemeasure'

const ABOVE = { id: 'header' }
const BETWEEN = { id: 'steps', kind: 'between' }

// The least that the header and the recipe's own fields take of the first screenful.
const ABOVE_ROWS = 400

// A browser's list draws every cell again to add one. So it keeps the whole of a usual recipe, which then scrolls with
// nothing to add, and little of a long one, to which it adds seldom.
const USUAL_ROWS = 60
const screensKept = items => (Platform.OS === 'web' && items.length > USUAL_ROWS ? 3 : 21)
const BATCHES = Platform.select({
  web: { maxToRenderPerBatch: 10, updateCellsBatchingPeriod: 250 },
  default: { maxToRenderPerBatch: 5 },
})
// Scrolling runs ahead of the news of it.
const SPARE_SCREENS = 2

/**
 * A list would keep the focused row wherever it is, but the reorderable cell doesn't tell it of the focus. So its window
 * grows to reach the row in use, lest scrolling take the field and the keyboard away. Call it in an observer.
 */
function useWindowToActiveRow(form, items, heights, height) {
  const [firstInSight] = useState(() => observable.box(0))
  const [onViewableItemsChanged] = useState(
    () =>
      ({ viewableItems: [first] }) =>
        first && runInAction(() => firstInSight.set(first.index)),
  )
  // Computed, so that the list is drawn again only when the window changes, not as each row scrolls by.
  const windowSize = computed(() => {
    const active = items.indexOf(form.activeRow)
    if (active < 0) return screensKept(items)
    // With a keyboard open, the list may have only half of the screen.
    const screens = heights.between(items, active, Math.min(firstInSight.get(), items.length - 1)) / (height / 2)
    return Math.max(screensKept(items), 2 * (Math.floor(screens) + SPARE_SCREENS) + 1)
  }).get()
  return { windowSize, onViewableItemsChanged }
}

// The offset leaves room for the note or the buttons under the field in use. The default mode would wrap the scroll
// view, and the drag gesture would attach to the wrapper.
const aboveKeyboard = props => (
  <KeyboardAwareScrollView mode='layout' bottomOffset={size.target + space.lg} {...props} />
)

// At each key, a browser's autofill looks through every field of the form, or of the page if there is none.
const OwnForm = Platform.select({
  web: ({ children }) => <form onSubmit={event => event.preventDefault()}>{children}</form>,
  default: Fragment,
})

const Item = memo(function Item({ item, form, heights }) {
  const Part = (item === ABOVE && AboveIngredients) || (item === BETWEEN && BetweenLists)
  return (
    <View style={styles.item} onLayout={event => heights.measure(item.id, event.nativeEvent.layout.height)}>
      <OwnForm>{Part ? <Part form={form} /> : <EditorRow row={item} />}</OwnForm>
    </View>
  )
})

/** The whole form as one virtualised list, in which a row can be dragged within its own section. */
export default observer(function RowList({ form, onDiscard }) {
  const { ingredients, steps, target } = form
  const items = useMemo(() => [...ingredients, BETWEEN, ...steps], [ingredients, steps])
  const { height } = useWindowDimensions()
  const list = useRef(null)
  const [heights] = useState(() => new RowHeights())
  const reach = useWindowToActiveRow(form, items, heights, height)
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

  const renderItem = ({ item }) => <Item item={item} form={form} heights={heights} />
  const drop = ({ from, to }) => form.place(items[from], from < ingredients.length ? to : to - ingredients.length - 1)

  return (
    <DragContext value={dragging}>
      <ReorderableList
        ref={list}
        data={items}
        renderItem={renderItem}
        keyExtractor={item => `${item.kind} ${item.id}`}
        getItemLayout={heights.layoutOf}
        initialNumToRender={Math.max(1, Math.ceil((height - ABOVE_ROWS) / USUAL_HEIGHT))}
        {...BATCHES}
        {...reach}
        onReorder={drop}
        panGesture={gesture}
        renderScrollComponent={aboveKeyboard}
        keyboardShouldPersistTaps='handled'
        ListHeaderComponent={<Item item={ABOVE} form={form} heights={heights} />}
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
