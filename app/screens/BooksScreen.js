import { observer } from 'mobx-react-lite'
import { useState } from 'react'
import { StyleSheet } from 'react-native'

import BookDetailsSheet from '../components/book/BookDetailsSheet'
import Button from '../components/core/Button'
import Card from '../components/core/Card'
import EmptyState from '../components/core/EmptyState'
import MenuButton from '../components/core/MenuButton'
import Screen from '../components/core/Screen'
import Text from '../components/core/Text'
import Touchable from '../components/core/Touchable'
import { useStore } from '../context/StoreContext'
import { sayCount } from '../domain/words'
import { layout } from '../style/layout'
import { space } from '../style/tokens'

const BookCard = observer(function BookCard({ book }) {
  const { books, navigator } = useStore()
  const count = sayCount(books.rowsOf(book).filter(row => !row.isGone).length, 'recipe')
  const items = [{ label: 'Delete book', icon: 'trash-can-outline', danger: true, onPress: () => books.remove(book) }]
  return (
    <Card style={styles.card}>
      <Touchable
        label={`${book.title}, ${count}`}
        onPress={() => navigator.navigate('Book', { bookId: book.id })}
        style={styles.words}
      >
        <Text variant='heading'>{book.title}</Text>
        <Text variant='small' tone='muted'>
          {count}
        </Text>
      </Touchable>
      <MenuButton label={`More for ${book.title}`} title={book.title} items={items} />
    </Card>
  )
})

export default observer(function BooksScreen() {
  const { books } = useStore()
  const [isNaming, setNaming] = useState(false)
  const footer = (
    <Button title='New book' icon='plus' variant='primary' onPress={() => setNaming(true)} style={layout.fill} />
  )
  return (
    <Screen scroll textOnly={!books.all.length} title='Books' footer={footer}>
      {books.all.map(book => (
        <BookCard key={book.id} book={book} />
      ))}
      {!books.all.length && (
        <EmptyState
          icon='book-open-variant'
          title='No books yet'
          message='Print several recipes as one book, with a title page, contents and an index, or as a set of cards.'
        />
      )}
      <BookDetailsSheet visible={isNaming} onClose={() => setNaming(false)} />
    </Screen>
  )
})

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: 0 },
  words: { flex: 1, paddingLeft: space.lg, paddingVertical: space.md },
})
