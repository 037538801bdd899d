import { observer } from 'mobx-react-lite'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import BookLoader from '../components/book/BookLoader'
import Button from '../components/core/Button'
import EmptyState from '../components/core/EmptyState'
import Icon from '../components/core/Icon'
import RecycledList from '../components/core/RecycledList'
import Screen from '../components/core/Screen'
import SearchBox from '../components/core/SearchBox'
import Text from '../components/core/Text'
import Touchable from '../components/core/Touchable'
import { useStore } from '../context/StoreContext'
import { searchRecipes } from '../domain/library'
import { layout } from '../style/layout'
import { colors, space } from '../style/tokens'

const KEEP_NO_POSITION = { disabled: true }

const NoMatch = () => <EmptyState icon='magnify' title='No match' message='Try another word from a title or a tag.' />

export default function BookRecipesScreen({ route }) {
  return (
    <BookLoader bookId={route.params.bookId}>
      {book => <RecipeChoices book={book} chapterId={route.params.chapterId} />}
    </BookLoader>
  )
}

/** The Library's recipes, in its order and starting from its search, ticked if they are in the book or the chapter. */
const RecipeChoices = observer(function RecipeChoices({ book, chapterId }) {
  const { books, library, navigator } = useStore()
  const [query, setQuery] = useState(library.query)
  const [formerEntries] = useState(book.entries)
  const found = searchRecipes(library.sorted, query)
  const chapter = book.ownChapters.find(({ id }) => id === chapterId)
  const entries = books
    .rowsOf(book)
    .filter(row => !chapter || row.chapterId === chapterId)
    .map(row => row.entry)
  const held = new Set(entries.map(entry => entry.recipeId))
  const isHeld = summary => held.has(summary.id)
  const toggle = summaries => {
    const areIn = summaries.every(isHeld)
    if (chapter) return books[areIn ? 'takeFromChapter' : 'putInChapter'](book.id, summaries, chapterId)
    return areIn ? books.removeRecipes(book.id, summaries) : books.addRecipes(book.id, summaries, formerEntries)
  }
  const all = query.trim() ? `the ${found.length} found` : `all ${found.length}`

  const renderChoice = ({ item }) => (
    <Touchable
      role='checkbox'
      label={item.title}
      aria-checked={isHeld(item)}
      onPress={() => toggle([item])}
      style={styles.row}
    >
      <Icon
        name={isHeld(item) ? 'check-circle' : 'circle-outline'}
        size={28}
        tone={isHeld(item) ? 'accent' : 'muted'}
      />
      <View style={layout.fill}>
        <Text>{item.title}</Text>
        {item.tags.length > 0 && (
          <Text variant='caption' tone='muted' numberOfLines={1}>
            {item.tags.join(' · ')}
          </Text>
        )}
      </View>
    </Touchable>
  )
  const done = () => navigator.popTo('Book', { bookId: book.id })
  return (
    <Screen
      title='Choose recipes'
      subtitle={`${library.summaries.filter(isHeld).length} in ${(chapter ?? book).title}`}
      footer={<Button title='Done' variant='primary' onPress={done} style={layout.fill} />}
    >
      <View style={styles.controls}>
        <SearchBox label='Search recipes' initialText={query} onSearch={setQuery} />
        {found.length > 1 && (
          <Button
            variant='quiet'
            title={found.every(isHeld) ? `Take out ${all}` : `Add ${all}`}
            onPress={() => toggle(found)}
            style={styles.all}
          />
        )}
      </View>
      <RecycledList
        key={query}
        data={found}
        extraData={book.entries}
        keyExtractor={summary => summary.id}
        renderItem={renderChoice}
        ListEmptyComponent={NoMatch}
        maintainVisibleContentPosition={KEEP_NO_POSITION}
        keyboardShouldPersistTaps='handled'
        keyboardDismissMode='on-drag'
      />
    </Screen>
  )
})

const styles = StyleSheet.create({
  controls: { paddingHorizontal: space.lg, paddingTop: space.lg, gap: space.xs },
  all: { alignSelf: 'flex-start' },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    marginHorizontal: space.lg,
    paddingVertical: space.gap,
    borderTopWidth: 1,
    borderColor: colors.rule,
  },
})
