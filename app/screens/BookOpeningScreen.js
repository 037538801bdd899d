import BookLoader from '../components/book/BookLoader'
import KeptField from '../components/book/KeptField'
import Button from '../components/core/Button'
import Screen from '../components/core/Screen'
import Text from '../components/core/Text'
import { useStore } from '../context/StoreContext'
import { BOOK_LIMITS } from '../domain/print'
import { layout } from '../style/layout'

const PAGES = [
  {
    name: 'copyright',
    label: 'Copyright page',
    lines: 3,
    hint: 'Your notice, the edition and any ISBN, behind the title page',
  },
  { name: 'dedication', label: 'Dedication', lines: 3 },
  { name: 'introduction', label: 'Introduction', lines: 8, hint: 'Leave a blank line between paragraphs' },
]

export default function BookOpeningScreen({ route }) {
  const { books, navigator } = useStore()
  const { bookId } = route.params
  const done = () => navigator.popTo('Book', { bookId })
  const footer = <Button title='Done' variant='primary' onPress={done} style={layout.fill} />
  return (
    <BookLoader bookId={bookId}>
      {book => (
        <Screen scroll title='Opening pages' subtitle={book.title} footer={footer}>
          <Text variant='small' tone='muted'>
            Each one that you write gets a page of its own. They are saved as you type.
          </Text>
          {PAGES.map(({ name, ...field }) => (
            <KeptField key={name} {...field} maxLength={BOOK_LIMITS[name]} {...books.bind(book, name)} />
          ))}
        </Screen>
      )}
    </BookLoader>
  )
}
