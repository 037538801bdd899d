import { observer } from 'mobx-react-lite'
import { useState } from 'react'
import { View } from 'react-native'

import { useStore } from '../../context/StoreContext'
import { BOOK_LIMITS, byTag } from '../../domain/print'
import { layout } from '../../style/layout'
import Button from '../core/Button'
import Chip from '../core/Chip'
import Field from '../core/Field'
import Sheet from '../core/Sheet'
import Text from '../core/Text'

const MOST_SUGGESTED = 12

/** Adds chapters, by a title or from tags. */
export default function ChaptersSheet({ visible, bookId, onClose }) {
  return (
    <Sheet visible={visible} title='Add a chapter' onClose={onClose}>
      <NewChapter bookId={bookId} onClose={onClose} />
      <Suggestions bookId={bookId} onClose={onClose} />
    </Sheet>
  )
}

function NewChapter({ bookId, onClose }) {
  const { books, navigator } = useStore()
  const [title, setTitle] = useState('')
  const [state, setState] = useState('typing')
  const add = () => {
    if (state === 'added') return
    setState(title.trim() ? 'added' : 'refused')
    if (!title.trim()) return
    onClose()
    navigator.navigate('BookRecipes', { bookId, chapterId: books.addChapter(bookId, title) })
  }
  return (
    <>
      <Field
        label='Chapter title'
        value={title}
        maxLength={BOOK_LIMITS.title}
        error={state === 'refused' && !title.trim() ? 'Give the chapter a title.' : null}
        onChangeText={setTitle}
        onSubmitEditing={add}
      />
      <Button title='Choose its recipes' variant='primary' onPress={add} />
    </>
  )
}

const Suggestions = observer(function Suggestions({ bookId, onClose }) {
  const { books } = useStore()
  const loose = books.rowsOf(books.get(bookId)).filter(row => row.chapterId === null)
  const tags = byTag(loose, row => row.tags).slice(0, MOST_SUGGESTED)
  const add = (tag, rows) => () => {
    books.addChapterOfTag(bookId, tag, rows)
    onClose()
  }
  if (!tags.length) return null
  return (
    <>
      <Text variant='small' tone='muted'>
        Or start from a tag, with its recipes that are in no chapter yet:
      </Text>
      <View style={layout.wrap}>
        {tags.map(({ tag, items }) => (
          <Chip key={tag} title={`${tag} (${items.length})`} onPress={add(tag, items)} />
        ))}
      </View>
    </>
  )
})
