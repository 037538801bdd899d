import { observer } from 'mobx-react-lite'

import { useStore } from '../../context/StoreContext'
import EmptyState from '../core/EmptyState'
import Screen from '../core/Screen'

/** Calls `children` with the saved book, and again when it changes. */
export default observer(function BookLoader({ bookId, children }) {
  const book = useStore().books.get(bookId)
  if (book) return children(book)
  return (
    <Screen scroll textOnly title='Book'>
      <EmptyState icon='book-open-variant' title='That book is no longer here' />
    </Screen>
  )
})
