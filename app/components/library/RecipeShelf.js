import { observer } from 'mobx-react-lite'
import { memo, useCallback, useEffect, useRef, useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { useStore } from '../../context/StoreContext'
import { space } from '../../style/tokens'
import EmptyState from '../core/EmptyState'
import RecycledList from '../core/RecycledList'
import SearchBox from '../core/SearchBox'
import Segmented from '../core/Segmented'
import Select from '../core/Select'
import { useLargeText } from '../core/Text'
import LibraryNotices from './LibraryNotices'
import RecipeCard from './RecipeCard'

const ORDERS = [
  { value: 'updated', label: 'Updated' },
  { value: 'title', label: 'Title' },
  { value: 'cooked', label: 'Last cooked' },
  { value: 'rating', label: 'Rating' },
]
const KEEP_NO_POSITION = { disabled: true }

const idOf = summary => summary.id
const NoMatch = () => (
  <EmptyState icon='magnify' title='No match' message='Try a word from a title, a tag, an ingredient or your notes.' />
)

const Cards = memo(function Cards({ summaries, query, order }) {
  const list = useRef(null)
  const renderCard = useCallback(({ item }) => <RecipeCard summary={item} query={query} />, [query])

  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false })
  }, [query, order])

  return (
    <RecycledList
      ref={list}
      data={summaries}
      renderItem={renderCard}
      keyExtractor={idOf}
      ListHeaderComponent={<LibraryNotices />}
      ListHeaderComponentStyle={styles.notices}
      ListEmptyComponent={NoMatch}
      maintainVisibleContentPosition={KEEP_NO_POSITION}
      keyboardShouldPersistTaps='handled'
      keyboardDismissMode='on-drag'
      contentContainerStyle={styles.clearOfButton}
    />
  )
})

// Every save changes the Library, which lies under the screen that the cook is waiting for. So the cards come second.
// Not by `useDeferredValue`: FlashList keeps the places of a render that React throws away, and then draws past its data.
function DeferredCards({ summaries, query, order }) {
  const [shown, setShown] = useState({ summaries, query, order })
  useEffect(() => {
    const frame = requestAnimationFrame(() => setShown({ summaries, query, order }))
    return () => cancelAnimationFrame(frame)
  }, [summaries, query, order])
  return <Cards {...shown} />
}

const FoundCards = observer(function FoundCards() {
  const { visible, query, order } = useStore().library
  return <DeferredCards summaries={visible} query={query} order={order} />
})

/** The search box, the sort order and the cards. */
export default observer(function RecipeShelf() {
  const { library } = useStore()
  const Choice = useLargeText() ? Select : Segmented
  return (
    <>
      <View style={styles.controls}>
        <SearchBox
          key={library.searchesEnded}
          label='Search recipes'
          initialText={library.query}
          onSearch={library.search}
        />
        <Choice label='Sort by' options={ORDERS} value={library.order} onChange={library.sortBy} />
      </View>
      <FoundCards />
    </>
  )
})

const styles = StyleSheet.create({
  controls: { gap: space.gap, padding: space.lg, paddingBottom: space.gap },
  notices: { paddingHorizontal: space.lg },
  clearOfButton: { paddingBottom: 88 },
})
