import { StyleSheet, View } from 'react-native'

import { useStore } from '../../context/StoreContext'
import { BOOK_LIMITS } from '../../domain/print'
import { layout } from '../../style/layout'
import { space } from '../../style/tokens'
import Button from '../core/Button'
import MenuButton from '../core/MenuButton'
import Sheet from '../core/Sheet'
import Text from '../core/Text'
import KeptField from './KeptField'

/** A chapter's head in a book's order. */
export default function ChapterRow({ bookId, row: { chapter, before, after }, onEdit }) {
  const { books, navigator } = useStore()
  const { id: chapterId, title, text, items } = chapter
  const menu = [
    { label: 'Title and opening text', icon: 'pencil-outline', onPress: () => onEdit(chapter) },
    {
      label: 'Choose its recipes',
      icon: 'check',
      onPress: () => navigator.navigate('BookRecipes', { bookId, chapterId }),
    },
    before && { label: 'Move up', icon: 'arrow-up', onPress: () => books.moveChapter(bookId, chapter, before) },
    after && { label: 'Move down', icon: 'arrow-down', onPress: () => books.moveChapter(bookId, chapter, after) },
    { label: 'Remove the chapter', icon: 'close', onPress: () => books.removeChapter(bookId, chapterId) },
  ]
  const caption = items.length ? text.trim() : 'No recipes yet, so left out'
  return (
    <View style={[layout.row, styles.head]}>
      <View style={layout.fill}>
        <Text variant='heading' tone='accent' role='heading' aria-level={2}>
          {title ?? 'In no chapter'}
        </Text>
        {caption !== '' && (
          <Text variant='caption' tone='muted' numberOfLines={2}>
            {caption}
          </Text>
        )}
      </View>
      {chapterId && <MenuButton label={`More for the chapter ${title}`} title={title} items={menu.filter(Boolean)} />}
    </View>
  )
}

export function ChapterTextSheet({ bookId, chapter, onClose }) {
  const { books } = useStore()
  const edit = fields => books.editChapter(bookId, chapter.id, fields)
  if (!chapter) return null
  return (
    <Sheet visible title='Chapter' onClose={onClose}>
      <KeptField
        label='Chapter title'
        value={chapter.title}
        maxLength={BOOK_LIMITS.title}
        onChange={title => edit({ title: title.trim() || chapter.title })}
      />
      <KeptField
        label='Opening text (optional)'
        lines={5}
        value={chapter.text}
        maxLength={BOOK_LIMITS.chapterText}
        onChange={text => edit({ text })}
      />
      <Button title='Done' variant='primary' onPress={onClose} />
    </Sheet>
  )
}

const styles = StyleSheet.create({
  head: { paddingHorizontal: space.lg, paddingVertical: space.sm },
})
