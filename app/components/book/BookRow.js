import { StyleSheet, View } from 'react-native'

import { useStore } from '../../context/StoreContext'
import { colors, radius, space } from '../../style/tokens'
import IconButton from '../core/IconButton'
import MenuButton from '../core/MenuButton'
import Text from '../core/Text'

/** One recipe in a book's order. */
export default function BookRow({ bookId, chapters, row, onChooseVersion }) {
  const { books } = useStore()
  const { entry, title, chapterId, isGone, before, after } = row
  const moveTo = findTarget => () => books.move(bookId, entry, findTarget(books.get(bookId).entries))
  const items = [
    !isGone && { label: 'Choose revision or variation', icon: 'history', onPress: () => onChooseVersion(row) },
    before && { label: 'Move to the start', icon: 'arrow-collapse-up', onPress: moveTo(entries => entries[0]) },
    after && { label: 'Move to the end', icon: 'arrow-collapse-down', onPress: moveTo(entries => entries.at(-1)) },
    { label: 'Take out of the book', icon: 'close', onPress: () => books.takeOut(bookId, row) },
    ...chapters.map(
      chapter =>
        chapter.id !== chapterId && {
          label: `Move to “${chapter.title}”`,
          icon: 'book-open-variant',
          onPress: () => books.moveToChapter(bookId, other => other.id === entry.id, chapter.id),
        },
    ),
  ]
  const caption = isGone ? 'No longer in the Library, so left out' : entry.choiceLabel
  return (
    <View style={styles.slot}>
      <View style={styles.card}>
        <View style={styles.words}>
          <Text tone={isGone ? 'muted' : 'ink'}>{title}</Text>
          {caption && (
            <Text variant='caption' tone={isGone ? 'error' : 'muted'}>
              {caption}
            </Text>
          )}
        </View>
        <View style={styles.controls}>
          <IconButton icon='arrow-up' label={`Move ${title} up`} disabled={!before} onPress={moveTo(() => before)} />
          <IconButton icon='arrow-down' label={`Move ${title} down`} disabled={!after} onPress={moveTo(() => after)} />
          <MenuButton label={`More for ${title}`} title={title} items={items.filter(Boolean)} />
        </View>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  slot: { paddingHorizontal: space.lg, paddingBottom: space.sm },
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 120, paddingLeft: space.md, paddingVertical: space.md },
  controls: { flexDirection: 'row', marginLeft: 'auto' },
})
