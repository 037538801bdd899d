import { observer } from 'mobx-react-lite'
import { useState } from 'react'
import { View } from 'react-native'

import { useStore } from '../../context/StoreContext'
import { BOOK_LIMITS, coveredRecipes, titlePageRecipe } from '../../domain/print'
import { layout } from '../../style/layout'
import Button from '../core/Button'
import Select from '../core/Select'
import Stepper from '../core/Stepper'
import SwitchRow from '../core/SwitchRow'
import BookDetailsSheet from './BookDetailsSheet'
import IndexSheet from './IndexSheet'

const IndexButton = observer(function IndexButton({ pages, onOpen }) {
  const { index } = pages.get()
  return (
    <Button
      title='Edit the index'
      variant='quiet'
      icon='pencil-outline'
      disabled={!index}
      onPress={() => onOpen(index)}
    />
  )
})

const ReorderButton = observer(function ReorderButton({ bookId, pages }) {
  const { books } = useStore()
  const { closerOrder, progress } = pages.get()
  if (!closerOrder) return null
  return (
    <Button
      title='Reorder for fewer ruled pages'
      variant='quiet'
      icon='book-open-variant'
      disabled={progress !== undefined}
      onPress={() => books.reorder(bookId, closerOrder)}
    />
  )
})

const TitlePicture = observer(function TitlePicture({ book }) {
  const { books, library } = useStore()
  const covered = coveredRecipes(book, library.summaries)
  if (!covered.length) return null
  const options = covered.map(({ id, title }) => ({ value: id, label: `With the cover of ${title}` }))
  return (
    <Select
      label='Picture on the title page'
      options={[{ value: '', label: 'With no picture' }, ...options]}
      value={titlePageRecipe(book, library.summaries)?.id ?? ''}
      onChange={books.bind(book, 'coverRecipeId').onChange}
    />
  )
})

/** The Print Layout tab for what belongs to the book, whatever its preset. */
export default observer(function BookSettings({ book, printing, pages }) {
  const { books } = useStore()
  const [isEditing, setEditing] = useState(false)
  const [index, setIndex] = useState(null)
  const bind = name => books.bind(book, name)
  return (
    <View>
      <SwitchRow label='Title page' {...bind('titlePage')} />
      {book.titlePage && <TitlePicture book={book} />}
      <SwitchRow label='Contents' {...bind('contents')} />
      <SwitchRow label='Index' {...bind('index')} />
      <SwitchRow label='Tasting notes' hint='Ratings and notes on the revision that prints' {...bind('notes')} />
      <SwitchRow label='Tags' hint='Under each title, and in the index' {...bind('tags')} />
      {printing.layout.paper !== 'Card4x6' && (
        <>
          <Stepper
            label='Binding margin'
            {...BOOK_LIMITS.bindingMm}
            format={mm => (mm ? `${mm} mm` : 'None')}
            {...bind('bindingMm')}
          />
          <SwitchRow
            label='Facing pages'
            hint='Printed on both sides, chapters open on the right and a two-page recipe lies open'
            {...bind('facingPages')}
          />
          <SwitchRow
            label='Recipes share pages'
            hint='A recipe starts under the last one where there is room'
            {...bind('sharesPages')}
          />
        </>
      )}
      <View style={layout.wrap}>
        <Button title='Edit the title page' variant='quiet' icon='pencil-outline' onPress={() => setEditing(true)} />
        {book.index && <IndexButton pages={pages} onOpen={setIndex} />}
        <ReorderButton bookId={book.id} pages={pages} />
      </View>
      <IndexSheet bookId={book.id} index={index} onClose={() => setIndex(null)} />
      <BookDetailsSheet visible={isEditing} book={book} onClose={() => setEditing(false)} />
    </View>
  )
})
