import { observer } from 'mobx-react-lite'
import { useCallback, useEffect, useRef } from 'react'
import { StyleSheet, View } from 'react-native'

import { useStore } from '../../context/StoreContext'
import { space } from '../../style/tokens'
import EmptyState from '../core/EmptyState'
import RecycledList from '../core/RecycledList'
import SearchBox from '../core/SearchBox'
import Segmented from '../core/Segmented'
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
  <EmptyState icon='magnify' title='No match' message='Try a word from a title, a tag or an ingredient.' />
)

/** The search box, the sort order and the cards. */
export default observer(function RecipeShelf() {
  const { library } = useStore()
  const list = useRef(null)

  const { query } = library
  const renderCard = useCallback(({ item }) => <RecipeCard summary={item} query={query} />, [query])

  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false })
  }, [library.query, library.order])

  return (
    <>
      <View style={styles.controls}>
        <SearchBox
          key={library.searchesEnded}
          label='Search recipes'
          initialText={library.query}
          onSearch={library.search}
        />
        <Segmented label='Sort by' options={ORDERS} value={library.order} onChange={library.sortBy} />
      </View>
      <RecycledList
        ref={list}
        data={library.visible}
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
    </>
  )
})

const styles = StyleSheet.create({
  controls: { gap: space.gap, padding: space.lg, paddingBottom: space.gap },
  notices: { paddingHorizontal: space.lg },
  clearOfButton: { paddingBottom: 88 },
})
