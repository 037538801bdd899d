import { observer } from 'mobx-react-lite'
import { useState } from 'react'
import { View } from 'react-native'

import { useStore } from '../../context/StoreContext'
import { byTag } from '../../domain/print'
import { fold } from '../../domain/words'
import { layout } from '../../style/layout'
import Button from '../core/Button'
import Chip from '../core/Chip'
import Sheet from '../core/Sheet'
import Text from '../core/Text'

const FIRST_SHOWN = 24

export default function ChaptersSheet({ visible, bookId, onClose }) {
  return (
    <Sheet visible={visible} title='Chapters' onClose={onClose}>
      <TagChoices bookId={bookId} />
      <Button title='Done' variant='primary' onPress={onClose} />
    </Sheet>
  )
}

const TagChoices = observer(function TagChoices({ bookId }) {
  const { books } = useStore()
  const [showsAll, setShowsAll] = useState(false)
  const book = books.get(bookId)
  const tags = byTag(books.rowsOf(book), row => row.tags)
  const placeOf = tag => book.chapters.findIndex(chapter => fold(chapter) === fold(tag))
  const chosen = book.chapters.filter(chapter => tags.some(({ tag }) => fold(tag) === fold(chapter)))
  const toggle = tag => {
    const others = chosen.filter(chapter => fold(chapter) !== fold(tag))
    books.change(bookId, { chapters: placeOf(tag) < 0 ? [...others, tag] : others })
  }
  const shown = tags.filter(({ tag }, at) => showsAll || at < FIRST_SHOWN || placeOf(tag) >= 0)
  if (!tags.length)
    return <Text>Chapters are made from tags, and these recipes have none. Add some in the Editor.</Text>
  return (
    <>
      <Text variant='small' tone='muted'>
        Tap tags in the order that the chapters should come. A recipe goes in the first that fits it, and the rest go
        under “More recipes”.
      </Text>
      <View style={layout.wrap}>
        {shown.map(({ tag, items }) => (
          <Chip key={tag} title={`${tag} (${items.length})`} selected={placeOf(tag) >= 0} onPress={() => toggle(tag)} />
        ))}
        {shown.length < tags.length && <Button title='More tags' variant='quiet' onPress={() => setShowsAll(true)} />}
      </View>
      <Text variant='label' aria-live='polite'>
        {chosen.map((tag, at) => `${at + 1}.\u00a0${tag}`).join('   ') || 'No chapters'}
      </Text>
    </>
  )
})
