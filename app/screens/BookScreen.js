import { observer } from 'mobx-react-lite'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import BookDetailsSheet from '../components/book/BookDetailsSheet'
import BookLoader from '../components/book/BookLoader'
import BookRow from '../components/book/BookRow'
import ChapterRow, { ChapterTextSheet } from '../components/book/ChapterRow'
import ChaptersSheet from '../components/book/ChaptersSheet'
import VersionSheet from '../components/book/VersionSheet'
import Button from '../components/core/Button'
import Chip from '../components/core/Chip'
import EmptyState from '../components/core/EmptyState'
import IconButton from '../components/core/IconButton'
import RecycledList from '../components/core/RecycledList'
import Screen from '../components/core/Screen'
import Text from '../components/core/Text'
import { useStore } from '../context/StoreContext'
import { withChapterHeads } from '../domain/print'
import { sayCount } from '../domain/words'
import { layout } from '../style/layout'
import { space } from '../style/tokens'

const KEEP_NO_POSITION = { disabled: true }

const NoRecipes = () => (
  <EmptyState icon='book-open-variant' title='No recipes in it yet' message='Choose some from your Library.' />
)

export default function BookScreen({ route }) {
  return <BookLoader bookId={route.params.bookId}>{book => <BookOrder book={book} />}</BookLoader>
}

const BookOrder = observer(function BookOrder({ book }) {
  const { books, navigator } = useStore()
  const [sheet, setSheet] = useState(null)
  const close = () => setSheet(null)
  const bookId = book.id
  const rows = books.rowsOf(book)
  const count = rows.filter(row => !row.isGone).length
  const open = name => ({ onPress: () => navigator.navigate(name, { bookId }), style: styles.action })
  const tools = (
    <View style={styles.tools}>
      <View style={layout.wrap}>
        <Chip title='Opening pages' icon='pencil-outline' onPress={open('BookOpening').onPress} />
        <Chip title='Add a chapter' icon='plus' onPress={() => setSheet('chapters')} />
        <Chip title='Sort by title' icon='sort-alphabetical-ascending' onPress={() => books.sortByTitle(bookId)} />
      </View>
      <Text variant='small' tone='muted'>
        Each recipe prints its favourite, or else its current revision, unless you choose another from its menu.
      </Text>
    </View>
  )
  const renderRow = ({ item }) =>
    item.entry ? (
      <BookRow bookId={bookId} chapters={book.ownChapters} row={item} onChooseVersion={setSheet} />
    ) : (
      <ChapterRow bookId={bookId} row={item} onEdit={chapter => setSheet({ chapter })} />
    )
  return (
    <Screen
      title={book.title}
      subtitle={sayCount(count, 'recipe')}
      actions={<IconButton icon='pencil-outline' label='Edit the title page' onPress={() => setSheet('details')} />}
      footer={
        <>
          <Button title='Choose recipes' {...open('BookRecipes')} />
          <Button title='Print/PDF' variant='primary' disabled={!count} {...open('BookPrint')} />
        </>
      }
    >
      <RecycledList
        data={withChapterHeads(rows, book.ownChapters)}
        keyExtractor={({ entry, chapter }) => entry?.id ?? `chapter ${chapter.id}`}
        getItemType={row => (row.entry ? 'recipe' : 'chapter')}
        renderItem={renderRow}
        ListHeaderComponent={rows.length ? tools : null}
        ListEmptyComponent={NoRecipes}
        maintainVisibleContentPosition={KEEP_NO_POSITION}
      />
      <BookDetailsSheet visible={sheet === 'details'} book={book} onClose={close} />
      <ChaptersSheet visible={sheet === 'chapters'} bookId={bookId} onClose={close} />
      <ChapterTextSheet bookId={bookId} chapter={sheet?.chapter} onClose={close} />
      <VersionSheet bookId={bookId} row={sheet?.entry && sheet} onClose={close} />
    </Screen>
  )
})

const styles = StyleSheet.create({
  tools: { paddingHorizontal: space.lg, paddingVertical: space.sm, gap: space.xs },
  action: { flexGrow: 1 },
})
